import type { Random } from '../simulation/random';
import { required } from '../simulation/required';

/**
 * Deals keys from a shuffled deck that holds each of them `count` times. Unlike independent draws,
 * this keeps every share under any seed, and keeps rare cases alive in the small twin.
 */
export function dealer<Key extends string>(
  random: Random,
  counts: Readonly<Record<Key, number>>,
): () => Key {
  const cards = (Object.keys(counts) as Key[]).flatMap((key) => Array<Key>(counts[key]).fill(key));
  let deck: Key[] = [];
  return () => {
    if (deck.length === 0) deck = random.shuffled(cards);
    return required(deck.pop(), 'a card to deal');
  };
}

/** Answers yes exactly `times` in every `outOf` calls. */
export function quota(random: Random, times: number, outOf: number): () => boolean {
  const deal = dealer(random, { yes: times, no: outOf - times });
  return () => deal() === 'yes';
}

/** `count` different items, in random order. */
export function sample<T>(random: Random, items: readonly T[], count: number): T[] {
  return random.shuffled(items).slice(0, Math.round(count));
}

const MAX_DRAWS = 20_000;

export function redrawUntil<T>(draw: () => T, accept: (drawn: T) => boolean): T {
  for (let attempt = 0; attempt < MAX_DRAWS; attempt++) {
    const drawn = draw();
    if (accept(drawn)) return drawn;
  }
  throw new Error(`The data generator found nothing acceptable in ${MAX_DRAWS} draws.`);
}
