import { useDeviceState } from '@/src/storage/use-device-state';
import { clock } from '@/src/sync/clock';

import {
  deskSchema,
  EMPTY_DESK,
  historySchema,
  remember,
  withWork,
  workOn,
  type History,
  type Work,
} from '../desk';

const NO_HISTORY: History = [];

export interface DeskState {
  isLoaded: boolean;
  work: Work;
  history: History;
  edit: (change: Partial<Omit<Work, 'language'>>) => void;
  switchLanguage: (language: Work['language']) => void;
  /** Puts work on the desk and into the history, which also keeps the code that it covers. */
  open: (work: Work) => void;
}

/** The Playground's code and history, kept on this device. */
export function useDesk(): DeskState {
  const [desk, setDesk, hasDesk] = useDeviceState('playground', deskSchema, EMPTY_DESK);
  const [history, setHistory, hasHistory] = useDeviceState('runs', historySchema, NO_HISTORY);
  const work = workOn(desk, desk.language);

  function open(opened: Work): void {
    const covered = workOn(desk, opened.language);
    const isKnown = history.some(({ code }) => code === covered.code);
    const now = clock.now();
    setHistory(remember(isKnown ? history : remember(history, covered, now), opened, now));
    setDesk(withWork(desk, opened));
  }

  return {
    isLoaded: hasDesk && hasHistory,
    work,
    history,
    edit: (change) => setDesk(withWork(desk, { ...work, ...change })),
    switchLanguage: (language) => setDesk({ ...desk, language }),
    open,
  };
}
