import type { LabLanguage } from '@datacairn/core/check';
import { repairCode } from '@datacairn/core/repair';

import { Supervisor, type SupervisorOptions } from './supervisor';
import type { LabEngine } from './types';

export interface EngineOptions extends SupervisorOptions {
  /** Using one language ends the other, for devices that lack the memory for both. */
  oneAtATime: boolean;
}

export interface ClosableEngine extends LabEngine {
  close: () => Promise<void>;
}

/** The engine as both the page and Node run it. */
export function createEngine(options: EngineOptions): ClosableEngine {
  const supervisors: Record<LabLanguage, Supervisor> = {
    sql: new Supervisor('sql', options),
    python: new Supervisor('python', options),
  };
  const all = Object.values(supervisors);

  function switchTo(language: LabLanguage): Supervisor {
    const chosen = supervisors[language];
    if (options.oneAtATime) for (const other of all) if (other !== chosen) void other.shutDown();
    return chosen;
  }

  return {
    prepare: (language, dataset) => switchTo(language).prepare(dataset),
    run: ({ language, dataset, code, ...run }) =>
      switchTo(language).run(dataset, { ...run, code: repairCode(code, language) }),
    stop: () => all.forEach((supervisor) => supervisor.stop()),
    status: (language) => supervisors[language].status,
    close: async () => {
      await Promise.all(all.map((supervisor) => supervisor.shutDown()));
    },
  };
}
