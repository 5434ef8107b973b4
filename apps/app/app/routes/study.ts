export { PlaygroundScreen } from '@/components/features/playground/PlaygroundScreen';
export { ReviewScreen } from '@/components/features/practice/ReviewScreen';

export { CertificateRoute } from './CertificateRoute';
export { ExamRoute } from './ExamRoute';
export { LessonRoute } from './LessonRoute';
