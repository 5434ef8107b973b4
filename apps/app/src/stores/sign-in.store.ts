import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useSessionStore } from './session.store';

export interface SentCode {
  email: string;
  sentAt: number;
}

/** Outlasts a reload, which a phone may do while its owner fetches the code from the mail. */
export const useSignInStore = create<{ sent: SentCode | null }>()(
  persist((): { sent: SentCode | null } => ({ sent: null }), {
    name: 'datacairn/sign-in',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

useSessionStore.subscribe(({ session }, before) => {
  if (session && !before.session) useSignInStore.setState({ sent: null });
});
