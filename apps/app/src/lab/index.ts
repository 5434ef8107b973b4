export type { LabEngineState } from './types';
export { useLabEngine, useWarmEngine, type LabEngineHandle } from './use-lab-engine';
