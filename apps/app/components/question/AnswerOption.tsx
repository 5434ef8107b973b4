import type { LocalisedText } from '@datacairn/core/locale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Markdown } from '@/components/markdown/Markdown';
import { Option } from '@/components/ui/Option';
import { Text } from '@/components/ui/Text';

const MARKS = {
  chosenRight: { look: 'brand', icon: 'check', text: 'text-brand' },
  chosenWrong: { look: 'danger', icon: 'x', text: 'text-danger' },
  missed: { look: 'outlined', icon: 'check', text: 'text-brand' },
} as const;

function markOf(selected: boolean, isCorrect: boolean | undefined): keyof typeof MARKS | undefined {
  if (isCorrect) return selected ? 'chosenRight' : 'missed';
  return isCorrect === false && selected ? 'chosenWrong' : undefined;
}

interface AnswerOptionProps {
  text: LocalisedText;
  index: number;
  multiple: boolean;
  selected: boolean;
  /** Undefined until the answer is revealed. */
  isCorrect: boolean | undefined;
  onPress: () => void;
}

export function AnswerOption({ text, index, isCorrect, ...option }: AnswerOptionProps): ReactNode {
  const { t } = useTranslation();
  const mark = markOf(option.selected, isCorrect);
  return (
    <Option
      {...option}
      letter={String.fromCharCode('A'.charCodeAt(0) + index)}
      disabled={isCorrect !== undefined}
      look={mark && MARKS[mark].look}
      icon={mark && MARKS[mark].icon}
    >
      <Markdown text={text} />
      {mark && (
        <Text variant="caption" className={`pt-1 ${MARKS[mark].text}`}>
          {t(`question.mark.${mark}`)}
        </Text>
      )}
    </Option>
  );
}
