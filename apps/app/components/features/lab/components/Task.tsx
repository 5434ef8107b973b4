import type { Lab } from '@datacairn/core/content';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { ScrollPane } from '@/components/workbench/ScrollPane';

import type { LabSession } from '../hooks/use-lab';
import { ExpectedColumns } from './ExpectedColumns';
import { LabHelp } from './LabHelp';
import { Prose } from './Prose';

export function Task({ session }: { session: LabSession }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="card" heading={2}>
          {t('lab.yourTask')}
        </Text>
        {session.isPassed && <Badge icon="check" label={t('lab.passed')} className="self-center" />}
      </View>
      <Prose text={session.lab.prompt} />
      <ExpectedColumns lab={session.lab} />
      <LabHelp session={session} />
    </View>
  );
}

/** The task above a phone's editor, so that nobody has to flip back and forth. */
export function TaskReminder({ lab }: { lab: Lab }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollPane
      label={t('lab.pane.task')}
      className="max-h-[30%] grow-0 rounded-panel border border-line"
      contentContainerClassName="px-4 py-3"
    >
      <Prose text={lab.prompt} variant="small" />
    </ScrollPane>
  );
}
