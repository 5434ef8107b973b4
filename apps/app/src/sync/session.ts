import {
  sessionSchema,
  type EmailVerify,
  type Profile,
  type ProfileUpdate,
  type Session,
} from '@datacairn/core/api';
import { shallow } from 'zustand/shallow';
import { authService } from '@/src/services/auth.service';
import { ignoreFailure } from '@/src/services/failure';
import { parseJson } from '@/src/storage/json';
import { eraseUserStorage } from '@/src/storage/places';
import { sessionVault } from '@/src/storage/session-vault';
import { currentUserId, useSessionStore } from '@/src/stores/session.store';
import { trackWrite } from '@/src/stores/space.store';
import { useWorkStore } from '@/src/stores/work.store';
import { Account } from './account';
import { createSerial } from './serial';

let account: Account | undefined;
const inTurn = createSerial();

export function currentAccount(): Account | undefined {
  return account;
}

async function readStoredSession(): Promise<Session | undefined> {
  return parseJson(await sessionVault.read().catch(() => null), sessionSchema);
}

function storeSession(session: Session): Promise<void> {
  return trackWrite('session', () => sessionVault.write(JSON.stringify(session))).catch(
    ignoreFailure,
  );
}

function showProfile(fields: Partial<Profile>): void {
  const { session } = useSessionStore.getState();
  if (!session) return;
  const changed = { ...session, profile: { ...session.profile, ...fields } };
  if (shallow(changed.profile, session.profile)) return;
  useSessionStore.setState({ session: changed });
  void inTurn(() => storeSession(changed));
}

async function open(session: Session): Promise<void> {
  const opened = new Account(session);
  const restored = await opened.restore();
  void account?.stop();
  account = opened;
  opened.start({ onWork: useWorkStore.setState, onProfile: showProfile });
  useSessionStore.setState({ session: restored, expired: false });
}

/** The queue and the caches stay on the device, for this learner's return. */
function close({ token }: Session): void {
  void account?.stop();
  account = undefined;
  useWorkStore.setState(useWorkStore.getInitialState());
  void inTurn(async () => {
    // Another tab may have signed someone in since.
    if ((await readStoredSession())?.token === token) await sessionVault.clear();
  });
}

function followStoredSession(): Promise<void> {
  return inTurn(async () => {
    const stored = await readStoredSession();
    if (stored?.token === useSessionStore.getState().session?.token) return;
    useSessionStore.setState({ session: null });
    if (stored) await open(stored);
  });
}

export async function restoreSession(): Promise<void> {
  try {
    await followStoredSession();
  } finally {
    useSessionStore.setState({ restored: true });
  }
}

/** Closes the account whenever the session ends, and follows other tabs. Returns how to stop. */
export function watchSession(): () => void {
  const unwatchVault = sessionVault.watch?.(() => void followStoredSession());
  const unwatchStore = useSessionStore.subscribe((state, before) => {
    if (before.session && !state.session) close(before.session);
  });
  return () => {
    unwatchVault?.();
    unwatchStore();
    void account?.stop();
    account = undefined;
    useSessionStore.setState(useSessionStore.getInitialState());
  };
}

/** Signs in with a session that the server has issued, by whichever way. */
export function adoptSession(session: Session): Promise<void> {
  return inTurn(async () => {
    await storeSession(session);
    await open(session);
  });
}

export async function signInWithCode(attempt: EmailVerify): Promise<void> {
  await adoptSession(await authService.verifyCode(attempt));
}

/** Shows at once, offline too, and reaches the server with the next round. */
export async function updateProfile(fields: ProfileUpdate): Promise<void> {
  await account?.updateProfile(fields);
}

/** Sends all queued work and profile changes now. Rejects when the server cannot be reached. */
export async function flush(): Promise<void> {
  await account?.sync();
}

/** Leaves at once. What is still queued gets one last try before the token is given up. */
export function signOut(): void {
  const { session } = useSessionStore.getState();
  if (!session) return;
  const lastRound = flush().catch(ignoreFailure);
  useSessionStore.setState({ session: null });
  void lastRound.then(() => authService.logOut(session.token)).catch(ignoreFailure);
}

/** Deletes the account on the server, then this device's copy of it. */
export async function deleteAccount(): Promise<void> {
  const [deleted, userId] = [account, currentUserId()];
  if (!deleted || !userId) return;
  await authService.deleteAccount();
  useSessionStore.setState({ session: null, expired: false });
  await deleted.stop();
  await eraseUserStorage(userId);
}
