/** Every rule reads the time from here, never from PostgreSQL, so that tests can hand it in. */
export type Clock = () => Date;

export function systemClock(): Date {
  return new Date();
}
