import { setImmediate as settled } from 'node:timers/promises';
import fc from 'fast-check';
import { assert, expect, it } from 'vitest';
import { Failure, ignoreFailure } from '@/src/services/failure';
import * as edits from './edits';
import { LESSONS, snippet, YEAR } from './test/course';
import { Device } from './test/device';
import { MemoryServer } from './test/memory-server';
import type { Work } from './work';

const WEIGHTS = {
  type: 5,
  pass: 2,
  quiz: 1,
  review: 1,
  saveSnippet: 1,
  deleteSnippet: 1,
  sync: 6,
  deliver: 20,
  lose: 2,
  repeat: 3,
  kill: 1,
  setClock: 1,
};

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(WEIGHTS).map(([action, weight]) => ({
      arbitrary: fc.constant(action as keyof typeof WEIGHTS),
      weight,
    })),
  ),
  device: fc.nat(2),
  choice: fc.nat(100),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer T> ? T : never;

/** Requests and replies each wait in flight until a step delivers or loses them. */
class Network {
  readonly inFlight: { deliver: () => void; lose: () => void }[] = [];
  readonly writes: (() => unknown)[] = [];

  call<Reply>(handle: () => Reply): Promise<Reply> {
    return new Promise((resolve, reject) => {
      const lose = () => reject(new Failure('unreachable'));
      const deliver = () => {
        const reply = handle();
        this.inFlight.push({ deliver: () => resolve(reply), lose });
      };
      this.inFlight.push({ deliver, lose });
    });
  }

  take(choice: number) {
    return this.inFlight.splice(choice % this.inFlight.length, 1)[0];
  }
}

/** Fails when something that a learner has seen on one device is taken back. */
class Witness {
  private last: Work = { lessons: {}, activity: {}, snippets: {} };
  private readonly replacedCode = new Set<string>();

  see(work: Work) {
    for (const [id, before] of Object.entries(this.last.lessons)) {
      const now = work.lessons[id];
      assert(now, 'a lesson vanished');
      assert(
        before.labs_passed.every((lab) => now.labs_passed.includes(lab)),
        'a lab was unpassed',
      );
      assert(now.quiz_best >= before.quiz_best, 'a score fell');
      assert(before.status !== 'done' || now.status === 'done', 'a lesson was undone');
      for (const [step, code] of Object.entries(before.last_code)) {
        const current = now.last_code[step];
        assert(current !== undefined, 'code vanished');
        assert(!this.replacedCode.has(current), 'replaced code came back');
        if (current !== code) this.replacedCode.add(code);
      }
    }
    assert(
      Object.keys(this.last.activity).every((id) => id in work.activity),
      'the log shrank',
    );
    this.last = work;
  }
}

async function live(history: Step[]) {
  const server = new MemoryServer();
  const network = new Network();
  const devices = [0, YEAR, -YEAR].map((skew) => {
    const device = Object.assign(new Device(server), { skew, witness: new Witness() });
    device.transport.pull = (since) => network.call(() => server.pull(since));
    device.transport.push = (request) => {
      network.writes.push(() => server.push(request));
      return network.call(() => server.push(request));
    };
    return device;
  });
  await Promise.all(devices.map((device) => device.start()));

  async function observe() {
    await settled();
    devices.forEach((device) => device.witness.see(device.state));
  }

  for (const [index, { action, choice, ...step }] of history.entries()) {
    const device = devices[step.device]!;
    const lesson = LESSONS[choice % 4 === 0 ? 1 : 0];
    const lab = lesson.labs[choice % 3 === 0 ? 1 : 0];
    const saved = snippet(choice % 2, `SELECT ${index}`);
    server.now += 700;
    await {
      type: () => device.do(edits.codeTyped(lesson, lab.id, `SELECT ${index}`)),
      pass: () => device.do(edits.labPassed(lesson, lab, 'hint')),
      quiz: () => device.do(edits.quizTaken(lesson, { score: choice, missed: [] })),
      review: () => device.do(edits.cardReviewed({ id: lab.id, lessonId: lesson.id }, 'right')),
      saveSnippet: () => device.do(edits.snippetSaved(saved)),
      deleteSnippet: () => device.do(edits.snippetDeleted(saved.id)),
      sync: () => void device.sync().catch(ignoreFailure),
      deliver: () => network.take(choice)?.deliver(),
      lose: () => network.take(choice)?.lose(),
      repeat: () => network.writes[choice % network.writes.length]?.(),
      kill: () => device.kill(),
      setClock: () => (device.skew = ((choice % 3) - 1) * YEAR),
    }[action]();
    await observe();
    if (action === 'type') {
      assert.equal(device.state.lessons[lesson.id]?.last_code[lab.id], `SELECT ${index}`);
    }
  }

  for (const device of [...devices, ...devices]) {
    void device.sync();
    do {
      network.inFlight.splice(0).forEach((message) => message.deliver());
      await observe();
    } while (network.inFlight.length > 0);
  }
  return { server, devices };
}

it('converges on three devices and never goes backwards, over 1,000 random histories', async () => {
  const histories = fc.array(stepArbitrary, { maxLength: 120, size: 'max' });
  await fc.assert(
    fc.asyncProperty(histories, async (history) => {
      const { server, devices } = await live(history);
      for (const device of devices) {
        expect(device.state).toEqual({ ...server.work, unsynced: 0, pulled: true });
        expect(device.disk.queue.files.size).toBe(0);
      }
      const logged = history.filter(({ action }) => ['pass', 'quiz', 'review'].includes(action));
      expect(Object.keys(server.work.activity)).toHaveLength(logged.length);
    }),
    { seed: 6, numRuns: 1000 },
  );
}, 180_000);
