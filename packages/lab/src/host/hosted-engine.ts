import type { LabLanguage, RunOutcome } from '@datacairn/core/check';

import type { Dataset, EngineStatus, LabEngine, RunRequest, StatusListener } from '../engine/types';
import { PageLost, type PageApi, type PageConnection } from '../page/protocol';

export interface PageEvents {
  statusChanged: StatusListener;
  /** The system ended the page's process. */
  lost: () => void;
  /** The page should make way for a new one, which takes over the calls that wait. */
  spoilt: () => void;
}

export type OpenPage = (events: PageEvents) => Promise<PageConnection>;

const PING_INTERVAL_MS = 1000;
/** Pings are counted, not seconds, so that time spent suspended is not held against the page. */
const MAX_UNANSWERED_PINGS = 15;

/** The engine as the app sees it: in a page that is opened on demand and replaced when lost. */
export class HostedEngine implements LabEngine {
  private connection?: Promise<PageConnection>;
  private readonly statuses = new Map<LabLanguage, EngineStatus>();
  private readonly spoilt = new WeakSet<Promise<PageConnection>>();
  private lastUsed?: { language: LabLanguage; dataset: Dataset };

  constructor(
    private readonly openPage: OpenPage,
    private readonly onStatus?: StatusListener,
  ) {}

  prepare(language: LabLanguage, dataset: Dataset): Promise<void> {
    this.lastUsed = { language, dataset };
    return this.call((page) => page.prepare(language, dataset));
  }

  run(request: RunRequest): Promise<RunOutcome> {
    this.lastUsed = request;
    return this.call((page) => page.run(request)).catch((error: unknown): RunOutcome => {
      if (error instanceof PageLost) return { kind: 'crashed' };
      throw error;
    });
  }

  stop(): void {
    // If the page is lost meanwhile, so is the code that was to be stopped.
    if (this.connection) this.call(async (page) => page.stop()).catch(() => undefined);
  }

  status(language: LabLanguage): EngineStatus {
    return this.statuses.get(language) ?? 'off';
  }

  private async call<T>(use: (page: PageApi) => Promise<T>): Promise<T> {
    const connection = (this.connection ??= this.open());
    const { page } = await connection;
    let unanswered = 0;
    const watchdog = setInterval(() => {
      unanswered += 1;
      if (unanswered > MAX_UNANSWERED_PINGS) return this.discard(connection);
      page
        .then((api) => api.ping())
        .then(() => (unanswered = 0))
        .catch(() => undefined);
    }, PING_INTERVAL_MS);
    try {
      return await use(await page);
    } catch (error) {
      if (this.spoilt.has(connection)) return this.call(use);
      throw error;
    } finally {
      clearInterval(watchdog);
    }
  }

  private open(): Promise<PageConnection> {
    const lost = (): void => this.discard(connection);
    const spoilt = (): void => {
      this.spoilt.add(connection);
      this.discard(connection);
    };
    const connection = this.openPage({ statusChanged: this.setStatus, lost, spoilt });
    connection.then(({ page }) => page).catch(lost);
    return connection;
  }

  private discard(connection: Promise<PageConnection>): void {
    if (connection !== this.connection) return;
    this.connection = undefined;
    connection.then(({ close }) => close()).catch(() => undefined);

    // Only an engine that had started is brought back, or a start that kills the page would loop.
    const last = this.lastUsed;
    const hadStarted = last && ['ready', 'running'].includes(this.status(last.language));
    for (const language of this.statuses.keys()) this.setStatus(language, 'off');
    if (hadStarted) this.prepare(last.language, last.dataset).catch(() => undefined);
  }

  private readonly setStatus: StatusListener = (language, status) => {
    this.statuses.set(language, status);
    this.onStatus?.(language, status);
  };
}
