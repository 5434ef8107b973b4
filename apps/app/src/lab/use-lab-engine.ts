import type { LabLanguage } from '@datacairn/core/check';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { ensureLabFiles } from '@/src/offline/needs';
import type { DatasetRef } from '@/src/services/content.service';
import { useOnline } from '@/src/stores/connection.store';
import { engine, useEngineStatus } from './engine';
import { createLabSession, type LabSession } from './lab-session';
import type { LabEngineState } from './types';

export interface LabEngineHandle extends Pick<LabSession, 'run' | 'stop'> {
  state: LabEngineState;
  retry: () => void;
}

const STARTING: LabEngineState = { kind: 'starting' };

function sessionFor(language: LabLanguage, dataset: DatasetRef): LabSession {
  return createLabSession(engine, language, (options) =>
    ensureLabFiles(dataset, language, options),
  );
}

/** Starts the engine for a screen that runs code. Leaving the screen stops that code. */
export function useLabEngine(language: LabLanguage, { id, version }: DatasetRef): LabEngineHandle {
  const session = useMemo(() => sessionFor(language, { id, version }), [language, id, version]);
  const online = useOnline();
  useEffect(() => session.start(), [session, online]);
  useEffect(() => session.stop, [session]);

  const state = useStore(session.store);
  const restarting = useEngineStatus((statuses) => statuses[language] === 'starting');
  return {
    state: state.kind === 'ready' && restarting ? STARTING : state,
    run: session.run,
    stop: session.stop,
    retry: session.start,
  };
}

/** Starts the engine while the learner reads. A failure stays quiet until a lab is opened. */
export function useWarmEngine(language?: LabLanguage, dataset?: DatasetRef): void {
  const { id, version } = dataset ?? {};
  useEffect(() => {
    if (language && id && version !== undefined) sessionFor(language, { id, version }).start();
  }, [language, id, version]);
}
