import type { EngineDownloads } from './types';

/** Phones have the engines in the app's bundle. */
export const engineDownloads: EngineDownloads = () => [];
