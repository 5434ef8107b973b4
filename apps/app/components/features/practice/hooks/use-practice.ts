import { planPractice } from '@datacairn/core/practice';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useCatalogue } from '@/src/queries/catalogue';
import { coursesToPractise, deckQuery, type Deck } from '@/src/queries/deck';
import { useOnline } from '@/src/stores/connection.store';
import { useWorkStore } from '@/src/stores/work.store';
import { useProgress } from '@/src/sync/progress';
import type { Practice } from '../types';
import { useToday } from './use-today';

interface PracticeQuery {
  data: Practice | undefined;
  error: Error | null;
  refetch: () => unknown;
}

interface Decks {
  /** Those that could be loaded, once all have been tried. */
  decks: Deck[] | undefined;
  error: Error | null;
}

function combine(results: UseQueryResult<Deck>[]): Decks {
  const error = results.find((result) => !result.data && result.error)?.error ?? null;
  if (results.some((result) => result.isPending)) return { decks: undefined, error: null };
  const decks = results.flatMap((result) => result.data ?? []);
  return { decks: error && decks.length === 0 ? undefined : decks, error };
}

export function usePractice(): PracticeQuery {
  const catalogue = useCatalogue();
  const progress = useProgress();
  const activity = useWorkStore((state) => state.activity);
  const today = useToday();
  const online = useOnline();
  const awaitsFirstSync = useWorkStore((state) => online && !state.pulled);

  const courses = useMemo(
    () => catalogue.data && coursesToPractise(catalogue.data, progress),
    [catalogue.data, progress],
  );
  const queries = (courses ?? []).map((course) => deckQuery(course.id));
  const { decks, error } = useQueries({ queries, combine });

  const data = useMemo(() => {
    if (!courses || !decks || awaitsFirstSync) return undefined;
    const lessons = decks
      .flatMap((deck) => deck.lessons)
      .map((lesson) => ({ ...lesson, done: progress[lesson.id]?.status === 'done' }));
    const places = courses.flatMap((course) =>
      course.lessons.map((lesson) => [lesson.id, { course, lesson }] as const),
    );
    return {
      plan: planPractice(Object.values(activity), lessons, today),
      places: new Map(places),
      isIncomplete: decks.length < courses.length,
    };
  }, [activity, awaitsFirstSync, courses, decks, progress, today]);

  // A fresh catalogue has the decks fetched again too.
  return { data, error: courses ? error : catalogue.error, refetch: catalogue.refetch };
}
