import type { Question } from '@datacairn/core/content';
import { isAnswerRight } from '@datacairn/core/quiz';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Markdown } from '@/components/markdown/Markdown';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

import { AnswerOption } from './AnswerOption';

interface QuestionViewProps {
  question: Pick<Question, 'kind' | 'prompt' | 'options'>;
  chosen: readonly number[];
  onChange?: (chosen: number[]) => void;
  /** Locks the options, marks them and explains the answer. */
  review?: Pick<Question, 'correct' | 'explanation'>;
}

export function QuestionView({ question, chosen, onChange, review }: QuestionViewProps): ReactNode {
  const { t } = useTranslation();
  const multiple = question.kind === 'multi';
  const instruction = multiple ? t('question.chooseAll') : t('question.chooseOne');
  const isRight = review && isAnswerRight(review.correct, chosen);

  function choose(index: number): void {
    if (!multiple) onChange?.([index]);
    else if (chosen.includes(index)) onChange?.(chosen.filter((other) => other !== index));
    else onChange?.([...chosen, index]);
  }

  return (
    <View className="gap-3">
      <View className="rounded-panel bg-sunken p-[16px] md:p-5">
        <Markdown text={question.prompt} variant="lead" />
      </View>
      {!review && (
        <Text variant="eyebrow" className="px-1 pt-2 text-ink-muted">
          {instruction}
        </Text>
      )}
      <View role={multiple ? 'group' : 'radiogroup'} aria-label={instruction} className="gap-3">
        {question.options.map((text, index) => (
          <AnswerOption
            key={index}
            text={text}
            index={index}
            multiple={multiple}
            selected={chosen.includes(index)}
            isCorrect={review?.correct.includes(index)}
            onPress={() => choose(index)}
          />
        ))}
      </View>
      {review && (
        <Notice
          tone={isRight ? 'brand' : 'danger'}
          title={isRight ? t('question.right') : t('question.wrong')}
        >
          <Markdown text={review.explanation} variant="small" />
        </Notice>
      )}
    </View>
  );
}
