import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useGoBack } from '@/src/hooks/use-go-back';

import { Column, type ColumnWidth } from './Column';

interface HeaderProps {
  title?: string;
  width?: ColumnWidth;
  onBack?: () => void;
  /** Stands after the title. */
  children?: ReactNode;
}

export function Header({ title, width, onBack, children }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Column width={width} className="flex-row items-center gap-[12px] py-[12px]">
      <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack ?? goBack} />
      {title !== undefined && (
        <Text variant="card" heading={1} className="min-w-0 flex-1 max-[359px]:text-sm">
          {title}
        </Text>
      )}
      {children}
    </Column>
  );
}
