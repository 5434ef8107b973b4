import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import type { RunRequest } from '../engine/types';
import { textChannel } from '../page/channels';
import { servePage, type HostApi, type PhoneSettings } from '../page/protocol';
import { HostedEngine, type PageEvents } from './hosted-engine';
import { connectWebView } from './web-view';

const SETTINGS = { manifest: { page: [], parquet: [], sql: [], python: [] }, dataFolder: '' };
const request = (code: string): RunRequest => ({
  language: 'sql',
  dataset: { tables: [] },
  code,
  variant: 'data',
});

/** Pages that speak the real protocol and can be frozen. They answer all code but `endless`. */
function setUp() {
  const pages: { frozen: boolean; events: PageEvents }[] = [];
  const openPage = vi.fn(async (events: PageEvents) => {
    const page = { frozen: false, events };
    pages.push(page);
    let toPage: (text: string) => void;
    const connection = connectWebView((text) => page.frozen || toPage(text), SETTINGS, events);
    const channel = textChannel(connection.receive, (receive) => (toPage = receive));
    servePage<HostApi<PhoneSettings>>(channel, async (host) => {
      await host.settings();
      return {
        prepare: (language) => host.statusChanged(language, 'ready'),
        run: async ({ code }) =>
          code === 'endless' ? new Promise(() => {}) : { kind: 'no_result' },
        stop: () => {},
        ping: () => {},
      };
    });
    return connection;
  });
  return { pages, openPage, engine: new HostedEngine(openPage) };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('waits as long as the page answers, and replaces it once it does not', async () => {
  const { engine, pages } = setUp();
  const ended = vi.fn();
  void engine.run(request('endless')).then(ended);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(ended).not.toHaveBeenCalled();

  pages[0]!.frozen = true;
  await vi.advanceTimersByTimeAsync(20_000);
  expect(ended).toHaveBeenCalledWith({ kind: 'crashed' });
  expect(await engine.run(request(''))).toEqual({ kind: 'no_result' });
  expect(pages).toHaveLength(2);
});

it('brings back a started engine whose page the system ended', async () => {
  const { engine, pages } = setUp();
  await engine.prepare('sql', { tables: [] });
  pages[0]!.events.lost();
  pages[0]!.events.lost();
  expect(engine.status('sql')).toBe('off');
  await vi.advanceTimersByTimeAsync(0);
  expect(engine.status('sql')).toBe('ready');
  expect(pages).toHaveLength(2);
});

it('tries again after a page could not be opened', async () => {
  const { engine, openPage } = setUp();
  openPage.mockRejectedValueOnce(new Error('no space'));
  await expect(engine.run(request(''))).rejects.toThrow('no space');
  expect(await engine.run(request(''))).toEqual({ kind: 'no_result' });
});
