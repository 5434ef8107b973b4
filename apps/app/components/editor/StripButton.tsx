import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';

interface StripButtonProps extends Pick<TouchableProps, 'onPress' | 'aria-label'> {
  icon: IconName;
  label: string;
  iconOnly?: boolean;
}

/** A button on the dark strip above the code. */
export function StripButton({ icon, label, iconOnly, ...rest }: StripButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      className="min-h-[44px] min-w-[44px] shrink flex-row items-center justify-center gap-1.5 rounded-option px-[12px] web:-outline-offset-2 web:hover:bg-editor-line web:focus-visible:!outline-accent"
      {...rest}
    >
      <Icon name={icon} size={16} colour="editor-text" />
      {!iconOnly && (
        <Text variant="caption" className="shrink text-editor-text">
          {label}
        </Text>
      )}
    </Touchable>
  );
}
