import type { ExamAttempt } from '@datacairn/core/api';
import { countAnswered, isAnswered } from '@datacairn/core/quiz';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/layout/Header';
import { PagerBar } from '@/components/layout/PagerBar';
import { Screen } from '@/components/layout/Screen';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { SplitView } from '@/components/layout/SplitView';
import { QuestionCounter } from '@/components/question/QuestionCounter';
import { QuestionView } from '@/components/question/QuestionView';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { giveAnswer } from '@/src/exam/unsent-answers';
import { useIsWide } from '@/src/hooks/use-breakpoint';
import { useScrollReset } from '@/src/hooks/use-scroll-reset';
import { useExamStore } from '@/src/stores/exam.store';

import { Countdown, TimeNotice } from './Countdown';
import { QuestionMap } from './QuestionMap';
import { SubmitDialog } from './SubmitDialog';

interface ExamPaperProps {
  courseId: string;
  attempt: ExamAttempt;
  onBack: () => void;
}

export function ExamPaper({ courseId, attempt, onBack }: ExamPaperProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { attempt_id: attemptId, ends_at: endsAt, questions } = attempt;
  const unsent = useExamStore((store) => store.unsent[attemptId]?.answers);
  const hasSaveFailed = useExamStore((store) => store.failedCall !== null) && unsent !== undefined;
  const answers = { ...attempt.answers, ...unsent };
  const answered = countAnswered(questions, answers);
  const [index, setIndex] = useState(() =>
    Math.max(
      0,
      questions.findIndex((question) => !isAnswered(question, answers)),
    ),
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const scrollView = useScrollReset(index);
  const question = questions[index];
  const finish = { label: t('exam.finish'), onPress: () => setIsConfirming(true) };
  const isLast = index === questions.length - 1;

  const overview = (
    <Card>
      {isWide && <Countdown endsAt={endsAt} />}
      <Text variant="eyebrow" heading={2} className="text-ink-muted">
        {t('exam.map')}
      </Text>
      <QuestionMap questions={questions} answers={answers} current={index} onOpen={setIndex} />
      {!isLast && <Button variant="secondary" size="small" {...finish} />}
    </Card>
  );

  return (
    <Screen>
      <Header title={t('exam.title')} onBack={onBack}>
        {!isWide && <Countdown endsAt={endsAt} />}
      </Header>
      <ScrollArea ref={scrollView}>
        <SplitView aside={overview} asideWidth={280}>
          <TimeNotice endsAt={endsAt} />
          <QuestionCounter index={index} answered={answered} total={questions.length} />
          {question && (
            <QuestionView
              key={question.id}
              question={question}
              chosen={answers[question.id] ?? []}
              onChange={(chosen) => giveAnswer(attemptId, courseId, { [question.id]: chosen })}
            />
          )}
          {hasSaveFailed && (
            <Notice
              tone="warning"
              icon="cloud-off"
              message={t('exam.unsent', { count: Object.keys(unsent).length })}
            />
          )}
        </SplitView>
      </ScrollArea>
      <PagerBar
        onPrevious={index > 0 ? () => setIndex(index - 1) : undefined}
        next={
          isLast
            ? finish
            : {
                label: t('common.next'),
                trailingIcon: 'arrow-right',
                onPress: () => setIndex(index + 1),
              }
        }
      />
      {isConfirming && (
        <SubmitDialog
          courseId={courseId}
          attemptId={attemptId}
          openQuestions={questions.length - answered}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
