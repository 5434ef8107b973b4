export interface CrashReporter {
  identify: (userId: string | undefined) => void;
  /** Never throws: a report that cannot be sent is dropped. */
  report: (error: AnonymousError) => void;
}

// "at name (file:1:2)" in V8 and Hermes, "name@file:1:2" elsewhere.
const STACK_FRAME = /^(\s+at .*|\S*@\S+):\d+:\d+\)?$/;
const TYPE_NAME = /^[A-Za-z]\w{0,63}$/;

/** An error's type and stack alone, since its message could quote a name, an address or code. */
export class AnonymousError extends Error {
  /** Keeps a plain Error from passing for one. */
  readonly isAnonymous = true;

  constructor(thrown: unknown) {
    const source = thrown instanceof Error ? thrown : { name: 'NonError', message: '', stack: '' };
    const type = TYPE_NAME.test(source.name) ? source.name : 'Error';
    super(type);
    const lines = (source.stack ?? '').replace(`: ${source.message}`, '').split('\n');
    this.name = type;
    this.stack = [type, ...lines.filter((line) => STACK_FRAME.test(line))].join('\n');
  }
}
