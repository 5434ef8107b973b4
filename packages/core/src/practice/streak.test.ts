import { expect, it } from 'vitest';
import { streakOf } from '.';

const log = (...days: string[]) => days.map((day) => ({ day }));
// Europe's clocks go forward on 28 March 2027.
const overClockChange = log('2027-03-29', '2027-03-27', '2027-03-28', '2027-03-28');

it.each([
  ['on its last day', '2027-03-29', 3],
  ['while the next day is open', '2027-03-30', 3],
  ['after a day missed', '2027-03-31', 0],
  ['after flying back over the date line', '2027-03-28', 3],
])('counts a three-day run %s', (_, today, current) => {
  expect(streakOf(overClockChange, today)).toMatchObject({ current, longest: 3 });
});

it('starts again after a gap and remembers the longest run, over New Year too', () => {
  const days = log('2026-12-31', '2027-01-01', '2027-01-03');
  expect(streakOf(days, '2027-01-03')).toMatchObject({ current: 1, longest: 2 });
});

it('is zero for a new learner', () => {
  expect(streakOf([], '2027-01-03')).toMatchObject({ current: 0, longest: 0 });
});
