import type { Question } from '@datacairn/core/content';
import { countAnswered, type Answers } from '@datacairn/core/quiz';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PagerBar } from '@/components/layout/PagerBar';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { QuestionCounter } from '@/components/question/QuestionCounter';
import { QuestionView } from '@/components/question/QuestionView';
import type { ButtonProps } from '@/components/ui/Button';
import { useScrollReset } from '@/src/hooks/use-scroll-reset';

interface QuizFormProps {
  questions: Question[];
  draft: Answers;
  onDraft: (answers: Answers) => void;
  onSubmit: (answers: Answers) => void;
  onLeave: () => void;
}

export function QuizForm({
  questions,
  draft,
  onDraft,
  onSubmit,
  onLeave,
}: QuizFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm<Answers>({ defaultValues: draft });
  const [page, setPage] = useState(() => countAnswered(questions, draft));
  const index = Math.min(page, questions.length - 1);
  const scrollView = useScrollReset(index);
  const answers = form.watch();
  const question = questions[index];
  if (!question) return null;

  const chosen = answers[question.id] ?? [];
  const next: ButtonProps =
    index === questions.length - 1
      ? {
          label: t('question.submit'),
          onPress: () => void form.handleSubmit((all) => onSubmit(all))(),
        }
      : { label: t('common.next'), trailingIcon: 'arrow-right', onPress: () => setPage(index + 1) };

  return (
    <>
      <ScrollArea ref={scrollView} width="text" className="gap-4">
        <QuestionCounter
          index={index}
          answered={countAnswered(questions, answers)}
          total={questions.length}
        />
        <QuestionView
          key={question.id}
          question={question}
          chosen={chosen}
          onChange={(changed) => {
            form.setValue(question.id, changed);
            onDraft(form.getValues());
          }}
        />
      </ScrollArea>
      <PagerBar
        width="text"
        onPrevious={index === 0 ? onLeave : () => setPage(index - 1)}
        next={{ ...next, disabled: chosen.length === 0 }}
      />
    </>
  );
}
