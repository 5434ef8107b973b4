import { create } from 'zustand';

/** Online means that our own server answered last time, whatever the device says of its network. */
export const useConnectionStore = create(() => ({ online: true }));

export function setOnline(online: boolean): void {
  if (useConnectionStore.getState().online !== online) useConnectionStore.setState({ online });
}

export function useOnline(): boolean {
  return useConnectionStore((state) => state.online);
}
