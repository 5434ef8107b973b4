import { deviceStore } from '@/src/storage/places';
import { ServerClock } from './server-clock';

export const clock = new ServerClock(deviceStore, () => Date.now());
