import type { CourseLesson } from '@datacairn/core/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PagerBar } from '@/components/layout/PagerBar';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { SplitView } from '@/components/layout/SplitView';
import { Card } from '@/components/ui/Card';
import { ContentText } from '@/components/ui/ContentText';
import { Text } from '@/components/ui/Text';
import { useIsWide } from '@/src/hooks/use-breakpoint';

import type { StepPosition } from '../types';
import { LessonBody } from './LessonBody';
import { Outline } from './Outline';

interface TextStepProps extends StepPosition {
  lesson: CourseLesson;
  onPrevious: (() => void) | undefined;
  onNext: () => void;
}

export function TextStep({ lesson, onPrevious, onNext, ...position }: TextStepProps): ReactNode {
  const { t } = useTranslation();
  const outline = useIsWide() && (
    <Card>
      <Text variant="eyebrow" heading={2} className="px-3 text-ink-muted">
        {t('lesson.outline')}
      </Text>
      <Outline {...position} />
    </Card>
  );
  return (
    <>
      <ScrollArea>
        <SplitView aside={outline} asideWidth={320}>
          <View className="w-full max-w-[720px] gap-5 self-center">
            <View className="items-start gap-2">
              <Text variant="eyebrow" className="text-brand">
                {t('lesson.number', { number: lesson.order })}
              </Text>
              <ContentText text={lesson.title} variant="hero" className="max-w-full" />
            </View>
            <LessonBody lesson={lesson} />
          </View>
        </SplitView>
      </ScrollArea>
      <PagerBar
        onPrevious={onPrevious}
        next={{ label: t('common.next'), trailingIcon: 'arrow-right', onPress: onNext }}
      />
    </>
  );
}
