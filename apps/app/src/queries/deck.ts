import type { Catalogue, CatalogueCourse, Course } from '@datacairn/core/api';
import type { MarksByLesson } from '@datacairn/core/progress';
import { z } from 'zod';
import { cachedQuery, type CachedQuery } from './cached-query';
import { queryClient } from './client';
import { courseQuery, isCurrent } from './course';

export const DECKS_KEY = ['deck'] as const;

/** The ids in a course: all that Practice needs to plan a review, at a hundredth of the size. */
const deckSchema = z.object({
  id: z.string(),
  content_version: z.string(),
  lessons: z.array(
    z.object({ id: z.string(), questionIds: z.array(z.string()), labIds: z.array(z.string()) }),
  ),
});
export type Deck = z.infer<typeof deckSchema>;

/** The courses that the learner has begun and may still open. */
export function coursesToPractise(
  { courses }: Catalogue,
  progress: MarksByLesson,
): CatalogueCourse[] {
  return courses.filter(
    ({ locked, lessons }) => !locked && lessons.some(({ id }) => id in progress),
  );
}

function deckOf({ id, content_version, lessons }: Course): Deck {
  return {
    id,
    content_version,
    lessons: lessons.map((lesson) => ({
      id: lesson.id,
      questionIds: lesson.quiz.map((question) => question.id),
      labIds: lesson.labs.map((lab) => lab.id),
    })),
  };
}

async function latestCourse(id: string): Promise<Course> {
  const query = courseQuery(id);
  try {
    return await queryClient.fetchQuery({ ...query, staleTime: 0 });
  } catch (error) {
    const older = queryClient.getQueryData(query.queryKey);
    if (!older) throw error;
    return older;
  }
}

export function deckQuery(courseId: string): CachedQuery<Deck> {
  return cachedQuery({
    key: [...DECKS_KEY, courseId],
    schema: deckSchema,
    fetch: async () => deckOf(await latestCourse(courseId)),
    isCurrent,
  });
}
