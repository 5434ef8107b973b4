import type { Profile, Session } from '@datacairn/core/api';
import { create } from 'zustand';

interface SessionState {
  /** False until the device's stored session and work have been read. */
  restored: boolean;
  session: Session | null;
  /** The server refused the last session, which Welcome explains. */
  expired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  restored: false,
  session: null,
  expired: false,
}));

/** A late refusal of an earlier token must not sign out the present learner. */
export function expireSession(token: string): void {
  if (useSessionStore.getState().session?.token === token) {
    useSessionStore.setState({ session: null, expired: true });
  }
}

export function currentUserId(): string | undefined {
  return useSessionStore.getState().session?.profile.id;
}

export function useProfile(): Profile | undefined {
  return useSessionStore((state) => state.session?.profile);
}
