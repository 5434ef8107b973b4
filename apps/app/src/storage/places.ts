import { Failure } from '@/src/services/failure';
import { currentUserId } from '@/src/stores/session.store';
import { cacheFolder } from './large-store';
import { smallStore } from './small-store';
import type { Folder, JsonStore } from './types';

export const deviceStore = smallStore('device');

export interface UserStorage {
  /** Small state, such as unsent exam answers. */
  state: JsonStore;
  queue: JsonStore;
  keptCourses: JsonStore;
  /** The work that the server has confirmed. */
  work: Folder;
  /** The server's replies, such as the catalogue and courses. */
  replies: Folder;
}

export function userStorage(userId: string): UserStorage {
  const home = `users/${userId}`;
  return {
    state: smallStore(`${home}/state`),
    queue: smallStore(`${home}/queue`),
    keptCourses: smallStore(`${home}/kept-courses`),
    work: cacheFolder(`${home}/work`),
    replies: cacheFolder(`${home}/replies`),
  };
}

/** The signed-in learner's. */
export function currentStorage(): UserStorage {
  const userId = currentUserId();
  if (!userId) throw new Failure('unauthorised');
  return userStorage(userId);
}

export async function eraseUserStorage(userId: string): Promise<void> {
  const everything = smallStore(`users/${userId}`);
  const { work, replies } = userStorage(userId);
  const names = await everything.names();
  await Promise.all([...names.map(everything.remove), work.clear(), replies.clear()]);
}
