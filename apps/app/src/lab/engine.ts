import type { LabLanguage } from '@datacairn/core/check';
import type { EngineStatus, LabEngine } from '@datacairn/lab';
import { HostedEngine } from '@datacairn/lab/host';
import { create } from 'zustand';
import { openPage } from './open-page';

export const useEngineStatus = create<Record<LabLanguage, EngineStatus>>(() => ({
  sql: 'off',
  python: 'off',
}));

/** The one engine that all screens share. */
export const engine: LabEngine = new HostedEngine(openPage, (language, status) =>
  useEngineStatus.setState({ [language]: status }),
);
