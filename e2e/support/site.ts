import { randomUUID } from 'node:crypto';

import type { ProfileUpdate, Session } from '@datacairn/core/api';
import type { Lesson } from '@datacairn/core/content';
import { startDevStack } from '@datacairn/dev/server/dev-stack';
import { createScratchDatabase } from '@datacairn/server/test/database';
import type { Page } from '@playwright/test';

export type Site = Awaited<ReturnType<typeof startSite>>;

/** The real server and the stand-ins, on a database of their own. */
export async function startSite(webRoot?: string) {
  const database = await createScratchDatabase(process.env.PUBLISHED_DATABASE_URL);
  const clock = { aheadMs: 0 };
  const stack = await startDevStack({
    databaseUrl: database.url,
    webRoot,
    clock: () => new Date(Date.now() + clock.aheadMs),
  });
  return {
    ...stack,
    clock,
    databaseUrl: database.url,
    close: () => stack.close().then(database.drop),
  };
}

export function newAddress() {
  return `learner-${randomUUID().slice(0, 8)}@example.com`;
}

/** An account, with short cuts past the screens that a journey is not about. */
export class Learner {
  private constructor(
    private readonly site: Site,
    readonly session: Session,
  ) {}

  static async create(site: Site, profile: ProfileUpdate = {}) {
    const learner = new Learner(site, await site.testLogin.signIn(newAddress()));
    await learner.api('PUT', '/me', { display_name: 'Mira Keller', goal: 'beginner', ...profile });
    return learner;
  }

  get id() {
    return this.session.profile.id;
  }

  get email() {
    return this.session.profile.email;
  }

  async api(method: 'GET' | 'PUT' | 'POST', path: string, payload?: object) {
    const headers = { authorization: `Bearer ${this.session.token}` };
    const reply = await this.site.server.app.inject({
      method,
      url: `/api${path}`,
      payload,
      headers,
    });
    if (reply.statusCode >= 400) throw new Error(`${method} ${path}: ${reply.body}`);
    return reply.body ? reply.json() : undefined;
  }

  /** Signs this device in with a token of its own, and opens the app. */
  async open(page: Page, path = '/') {
    const session = JSON.stringify(await this.site.testLogin.signIn(this.email));
    await page.goto('/verify');
    await page.evaluate((stored) => localStorage.setItem('datacairn/session', stored), session);
    await page.goto(path);
  }

  subscribe() {
    return this.site.billing.act({ user_id: this.id, action: 'pay' });
  }

  finishLessons(lessons: Lesson[]) {
    const items = lessons.map(({ id, labs }) => ({
      lesson_id: id,
      labs_passed: labs.map(({ number }) => number),
      quiz_best: 100,
      updated_at: new Date().toISOString(),
    }));
    return this.api('PUT', '/progress', { items });
  }
}
