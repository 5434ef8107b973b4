/** A mistake in the set-up. Its message tells the person who started the program what to do. */
export class SetupError extends Error {
  override name = 'SetupError';
}
