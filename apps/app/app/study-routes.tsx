import { useEffect, type ComponentType, type ReactNode } from 'react';
import { create } from 'zustand';

import { SimplePage } from '@/components/layout/SimplePage';
import { QueryState } from '@/components/ui/QueryState';
import { Failure } from '@/src/services/failure';

import type * as StudyRoutes from './routes/study';

const PRELOAD_AFTER_MS = 1200;

// Not React.lazy: it suspends even for code that has arrived, and Suspense then waits 300 ms.
const useStudyCode = create<{ routes?: typeof StudyRoutes; error: Error | null }>(() => ({
  error: null,
}));

function load(): void {
  useStudyCode.setState({ error: null });
  // One import for all, since Metro moves code that two imports share into the first download.
  import('./routes/study').then(
    (routes) => useStudyCode.setState({ routes }),
    (error: Error) =>
      useStudyCode.setState({
        error: error.name === 'AsyncRequireError' ? new Failure('unreachable') : error,
      }),
  );
}

function Waiting(): ReactNode {
  const error = useStudyCode((code) => code.error);
  useEffect(load, []);
  return (
    <SimplePage>
      <QueryState query={{ error, refetch: load }} />
    </SimplePage>
  );
}

function deferred<Props extends object>(
  pick: (routes: typeof StudyRoutes) => ComponentType<Props>,
): ComponentType<Props> {
  return function StudyRoute(props: Props): ReactNode {
    const Route = useStudyCode(({ routes }) => routes && pick(routes));
    return Route ? <Route {...props} /> : <Waiting />;
  };
}

/** The screens with Markdown, the editor or charts, which the web fetches after its first page. */
export const studyRoutes = {
  Lesson: deferred((routes) => routes.LessonRoute),
  Exam: deferred((routes) => routes.ExamRoute),
  Certificate: deferred((routes) => routes.CertificateRoute),
  Review: deferred((routes) => routes.ReviewScreen),
  Playground: deferred((routes) => routes.PlaygroundScreen),
};

export function usePreloadStudyRoutes(): void {
  useEffect(() => {
    const timer = setTimeout(load, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
}
