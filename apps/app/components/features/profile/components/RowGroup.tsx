import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/src/theme/tones';

export function RowGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-3">
      <Text variant="eyebrow" heading={2} className="px-4 text-ink-muted">
        {title}
      </Text>
      <Card className="gap-0 rounded-group p-3">{children}</Card>
    </View>
  );
}

interface GroupRowProps {
  icon: IconName;
  tone?: Tone;
  label: string;
  value?: string;
  onPress: () => void;
}

export function GroupRow({ icon, tone, label, value, onPress }: GroupRowProps): ReactNode {
  return (
    <ListRow
      className="rounded-card"
      leading={<IconDisc icon={icon} tone={tone} />}
      detail={value}
      onPress={onPress}
    >
      <Text typeface="bold">{label}</Text>
    </ListRow>
  );
}
