import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/src/hooks/use-announcement';

import { Icon } from './Icon';
import { Text } from './Text';

/** The line under a field: its error if it has one, else its hint. */
export function FieldNote({
  id,
  hint,
  error,
}: {
  id: string;
  hint?: string;
  error?: string;
}): ReactNode {
  useAnnouncement(error);
  return (
    <View id={id} aria-live="polite" className="max-w-full flex-row items-center gap-2 px-1">
      {error !== undefined && <Icon name="alert-circle" size={16} colour="danger" />}
      {(error ?? hint) !== undefined && (
        <Text
          variant="small"
          className={error === undefined ? 'shrink text-ink-muted' : 'shrink text-danger'}
        >
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}
