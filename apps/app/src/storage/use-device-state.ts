import { useCallback, useEffect } from 'react';
import type { z } from 'zod';
import { create } from 'zustand';
import { ignoreFailure } from '@/src/services/failure';
import { useProfile } from '@/src/stores/session.store';
import { userStorage } from './places';

type DeviceState<T> = [value: T, setValue: (value: T) => void, loaded: boolean];

/** By user and name. A key is present once storage has been read, even if it held nothing. */
const useValues = create<Record<string, unknown>>(() => ({}));

/** Small state of the signed-in learner's that outlasts a restart but stays on this device. */
export function useDeviceState<T>(name: string, schema: z.ZodType<T>, initial: T): DeviceState<T> {
  const userId = useProfile()?.id;
  const key = `${userId}/${name}`;
  const loaded = useValues((values) => key in values);
  const value = useValues((values) => values[key] as T | undefined);

  useEffect(() => {
    if (loaded || !userId) return;
    void userStorage(userId)
      .state.read(name, schema)
      .then((stored) => useValues.setState((values) => ({ [key]: stored, ...values })));
  }, [key, loaded, name, schema, userId]);

  const setValue = useCallback(
    (next: T) => {
      if (!userId) return;
      useValues.setState({ [key]: next });
      userStorage(userId).state.write(name, next).catch(ignoreFailure);
    },
    [key, name, userId],
  );

  return [value ?? initial, setValue, loaded];
}
