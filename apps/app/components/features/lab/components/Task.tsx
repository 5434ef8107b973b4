import type { Lab } from '@datacairn/core/content';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CodeBlock } from '@/components/markdown/CodeBlock';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ScrollPane } from '@/components/workbench/ScrollPane';
import { useIsWide } from '@/src/hooks/use-breakpoint';

import type { LabSession } from '../hooks/use-lab';
import { useLabCode } from '../hooks/use-lab-code';
import { ExpectedColumns } from './ExpectedColumns';
import { LabHelp } from './LabHelp';
import { Prose } from './Prose';

/** Where the editor is in another pane: the code that the task speaks of, and the way to it. */
function CodePreview({ session }: { session: LabSession }): ReactNode {
  const { t } = useTranslation();
  const { code } = useLabCode();
  return (
    <Touchable
      aria-label={t('lab.editCode')}
      onPress={() => session.show('code')}
      className="rounded-panel bg-editor-raised"
    >
      <View className="min-h-11 flex-row items-center gap-2 px-3 md:px-4">
        <Icon name="edit-3" size={16} colour="white" />
        <Text variant="small" typeface="bold" className="flex-1 text-white">
          {t('lab.editCode')}
        </Text>
        <Icon name="arrow-right" size={16} colour="white" />
      </View>
      {code.trim() !== '' && (
        <View aria-hidden className="pointer-events-none">
          <CodeBlock code={code} language={session.lab.language} />
        </View>
      )}
    </Touchable>
  );
}

export function Task({ session }: { session: LabSession }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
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
      {!isWide && <CodePreview session={session} />}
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
