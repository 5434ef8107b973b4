import { create } from 'zustand';
import type { SyncState } from '@/src/sync/sync-engine';
import { NO_WORK } from '@/src/sync/work';

/** The signed-in learner's work: what the server has confirmed, with the queue laid over it. */
export const useWorkStore = create<SyncState>(() => ({ ...NO_WORK, unsynced: 0, pulled: false }));
