import type { ExamQuestion } from '@datacairn/core/api';
import { isAnswered, type Answers } from '@datacairn/core/quiz';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { classes } from '@/src/lib/classes';
import { TONES } from '@/src/theme/tones';

interface QuestionMapProps {
  questions: ExamQuestion[];
  answers: Answers;
  current: number;
  onOpen: (index: number) => void;
}

export function QuestionMap({ questions, answers, current, onOpen }: QuestionMapProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={t('exam.map')} className="-m-[2px] flex-row flex-wrap">
      {questions.map((question, index) => {
        const number = index + 1;
        const hasAnswer = isAnswered(question, answers);
        const tone = hasAnswer ? TONES.brand : TONES.neutral;
        return (
          <View key={question.id} className="w-1/5 p-[2px]">
            <Touchable
              aria-label={
                hasAnswer ? t('exam.cellAnswered', { number }) : t('exam.cellOpen', { number })
              }
              aria-current={index === current ? 'step' : undefined}
              onPress={() => onOpen(index)}
              className={classes(
                'min-h-11 flex-row items-center justify-center rounded-option border-2',
                tone.tint,
                index === current ? 'border-brand' : 'border-transparent',
              )}
            >
              <Text variant="small" typeface="bold" className={tone.text}>
                {number}
              </Text>
              {hasAnswer && <Icon name="check" size={12} colour="brand" />}
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}
