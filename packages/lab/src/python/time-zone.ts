const FIELDS = ['FullYear', 'Month', 'Date', 'Day', 'Hours', 'Minutes', 'Seconds'] as const;

/**
 * Python takes its local time from JavaScript's Date. With that in UTC, `fromtimestamp()` and
 * `timestamp()` give the same answer on every device.
 */
export function setTimeZoneToUtc(): void {
  for (const field of FIELDS) {
    Reflect.set(Date.prototype, `get${field}`, Reflect.get(Date.prototype, `getUTC${field}`));
  }
  Reflect.set(Date.prototype, 'getTimezoneOffset', () => 0);
  globalThis.Date = new Proxy(Date, {
    construct: (target, parts: Parameters<typeof Date.UTC>) =>
      Reflect.construct(target, parts.length > 1 ? [target.UTC(...parts)] : parts) as Date,
  });
}
