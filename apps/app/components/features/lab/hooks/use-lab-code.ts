import { createContext, use } from 'react';

interface LabCodeState {
  code: string;
  setCode: (code: string) => void;
}

/** Apart from the rest of the lab's state, so that a keystroke redraws only what reads the code. */
export const LabCodeContext = createContext<LabCodeState | null>(null);

export function useLabCode(): LabCodeState {
  const state = use(LabCodeContext);
  if (!state) throw new Error('useLabCode needs a lab above it.');
  return state;
}
