import { useNavigation } from '@react-navigation/native';

import type { RouteProps } from '@/src/types/routes';

/** Leaves a lesson or the exam for its course, past all the steps that led there. */
export function useBackToCourse(slug: string): () => void {
  const navigation = useNavigation<RouteProps<'Lesson' | 'Exam'>['navigation']>();
  return () => {
    // Where the course is not on the stack, it takes the place of the first step opened.
    const { routes, index } = navigation.getState();
    const firstStep = routes.findLastIndex(({ name }) => name !== 'Lesson' && name !== 'Exam') + 1;
    if (index > firstStep) navigation.pop(index - firstStep);
    navigation.popTo('Course', { course: slug });
  };
}
