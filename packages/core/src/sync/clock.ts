/** A smaller difference is the network's delay rather than the clock's error. */
export const CLOCK_TOLERANCE_MS = 1000;

/**
 * What to add to the device's clock to get the server's. The reply's travel time is left out, so
 * the corrected clock errs behind, where the server has nothing to clamp.
 */
export function clockOffset(serverNow: string, receivedAt: number, knownOffset: number): number {
  const measured = Date.parse(serverNow) - receivedAt;
  return Math.abs(measured - knownOffset) > CLOCK_TOLERANCE_MS ? measured : knownOffset;
}
