import type { EngineManifest } from '../engine/manifest';
import { connect, type Channel, type Remote } from '../engine/rpc';
import type { LabEngine, StatusListener } from '../engine/types';

export interface PageApi extends Pick<LabEngine, 'prepare' | 'run'> {
  stop: () => void | Promise<void>;
  ping: () => void | Promise<void>;
}

/** What a page may ask of its host. Asking for the settings also says that it is listening. */
export interface HostApi<Settings> {
  settings: () => Settings;
  statusChanged: StatusListener;
}

export interface FrameSettings {
  manifest: EngineManifest;
  oneAtATime: boolean;
}

export interface FrameHostApi extends HostApi<FrameSettings> {
  readFile: (sha256: string) => Promise<Blob>;
}

export interface PhoneSettings {
  manifest: EngineManifest;
  /** The `file://` folder of Parquet files. The engine's own files lie beside the page. */
  dataFolder: string;
}

export class PageLost extends Error {}

export interface PageConnection {
  page: Promise<PageApi>;
  /** Discards the page and rejects the calls that wait for it with `PageLost`. */
  close: () => void;
}

/** The host's end. */
export function connectPage<Settings>(channel: Channel, host: HostApi<Settings>): PageConnection {
  let close = (): void => undefined;
  const page = new Promise<PageApi>((resolve, reject) => {
    const settings = (): Settings => {
      resolve(remote);
      return host.settings();
    };
    const remote = connect<PageApi>(channel, { ...host, settings });
    close = () => {
      const cause = new PageLost('The engine page was closed.');
      remote.$close(cause);
      reject(cause);
    };
  });
  return { page, close };
}

/** The page's end. */
export function servePage<Host extends object>(
  channel: Channel,
  start: (host: Remote<Host>) => Promise<PageApi>,
): void {
  const api: PageApi = {
    prepare: async (language, dataset) => (await engine).prepare(language, dataset),
    run: async (request) => (await engine).run(request),
    stop: async () => (await engine).stop(),
    ping: async () => (await engine).ping(),
  };
  const engine = start(connect<Host>(channel, api));
}
