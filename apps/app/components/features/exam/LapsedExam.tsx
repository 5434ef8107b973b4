import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CertificateScreen } from '@/components/features/certificate/CertificateScreen';
import { useGoHome } from '@/src/hooks/use-go-back';
import { useExam } from '@/src/queries/exam';
import { failureCode } from '@/src/services/failure';

import { ExamPaper } from './components/ExamPaper';

interface LapsedExamProps {
  courseId: string;
  paywall: ReactNode;
}

/** An attempt that began before Pro ended may be finished. */
export function LapsedExam({ courseId, paywall }: LapsedExamProps): ReactNode {
  const goHome = useGoHome();
  const exam = useExam(courseId, useIsFocused());
  const { state, attempt } = exam.data ?? {};

  if (state?.status === 'passed') return <CertificateScreen id={state.certificate.id} />;
  if (!attempt || failureCode(exam.error) === 'pro_required') return paywall;
  return <ExamPaper courseId={courseId} attempt={attempt} onBack={goHome} />;
}
