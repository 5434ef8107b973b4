import { MAX_CODE_LENGTH } from '@datacairn/core/progress';
import { MAX_REQUEST_BYTES } from '@datacairn/core/sync';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { Failure } from '@/src/services/failure';
import { codeTyped, labPassed, quizTaken, snippetDeleted, snippetSaved } from './edits';
import { LESSONS, snippet, uuid, YEAR } from './test/course';
import { Device } from './test/device';
import { MemoryServer } from './test/memory-server';

const [lesson] = LESSONS;
const [lab1, lab2] = lesson.labs;

let server: MemoryServer;
let phone: Device;
let laptop: Device;

const onServer = () => server.work.lessons[lesson.id];
const codeOn = (device: Device) => device.state.lessons[lesson.id]?.last_code[lab1.id];

async function syncAll() {
  for (const device of [phone, laptop, phone]) await device.sync();
  server.now += 60_000;
}

beforeEach(async () => {
  server = new MemoryServer();
  phone = await new Device(server).start();
  laptop = await new Device(server).start();
});

describe('two devices', () => {
  it('keeps labs that were passed apart, and finishes the lesson with the quiz', async () => {
    phone.do(labPassed(lesson, lab1, 'none'));
    laptop.do(labPassed(lesson, lab2, 'none'));
    laptop.do(quizTaken(lesson, { score: 80, missed: [] }));
    expect(laptop.state.lessons[lesson.id]?.status).toBe('in_progress');
    await syncAll();
    for (const { state } of [phone, laptop]) {
      expect(state.lessons[lesson.id]).toMatchObject({ labs_passed: [1, 2], status: 'done' });
    }
  });

  it('keeps the code of different labs, and the later code of the same lab', async () => {
    phone.do(codeTyped(lesson, lab1.id, 'earlier'));
    server.now += 5000;
    laptop.do(codeTyped(lesson, lab1.id, 'later'));
    await laptop.sync();
    server.now += 5000;
    phone.do(codeTyped(lesson, lab2.id, 'other lab'));
    await syncAll();
    expect(onServer()?.last_code).toEqual({ [lab1.id]: 'later', [lab2.id]: 'other lab' });
  });

  it('deletes a snippet everywhere, code and all', async () => {
    const saved = snippet(1, 'SELECT 1');
    phone.do(snippetSaved(saved));
    await syncAll();
    laptop.do(snippetDeleted(saved.id));
    await syncAll();
    expect(phone.state.snippets[saved.id]).toMatchObject({ deleted: true, name: '', code: '' });
  });

  it.each([YEAR, -YEAR])('saves every later edit with a clock off by %d ms', async (skew) => {
    laptop.do(codeTyped(lesson, lab1.id, 'first'));
    await syncAll();
    phone.skew = skew;
    for (const [turn, device] of [phone, laptop, phone].entries()) {
      device.do(codeTyped(lesson, lab1.id, `edit ${9 - turn}`));
      await syncAll();
      expect([codeOn(phone), codeOn(laptop)]).toEqual([`edit ${9 - turn}`, `edit ${9 - turn}`]);
    }
  });
});

describe('the queue', () => {
  it('holds one entry for a lab however much is typed, and survives a restart', async () => {
    for (const code of ['S', 'SE', 'SEL']) {
      phone.do(codeTyped(lesson, lab1.id, code));
      await phone.engine.settle();
    }
    await phone.kill();
    expect(phone.disk.queue.files.size).toBe(1);
    expect(codeOn(phone)).toBe('SEL');
  });

  it('doubles nothing when the reply to a write is lost and the app is killed', async () => {
    const push = vi.spyOn(phone.transport, 'push').mockImplementationOnce((request) => {
      server.push(request);
      return new Promise(() => {});
    });
    phone.do(labPassed(lesson, lab1, 'none'));
    void phone.sync();
    await vi.waitFor(() => expect(push).toHaveBeenCalled());
    await phone.kill();
    expect(phone.state.unsynced).toBe(2);
    await phone.sync();
    expect(Object.keys(server.work.activity)).toHaveLength(1);
    expect(phone.state.unsynced).toBe(0);
  });

  it('keeps what is typed while an earlier version is on its way', async () => {
    vi.spyOn(phone.transport, 'push').mockImplementationOnce(async (request) => {
      phone.do(codeTyped(lesson, lab1.id, 'SELECT 1'));
      return server.push(request);
    });
    phone.do(codeTyped(lesson, lab1.id, 'SELECT 12'));
    await phone.sync();
    expect(codeOn(phone)).toBe('SELECT 1');
    await syncAll();
    expect(codeOn(laptop)).toBe('SELECT 1');
  });

  it('splits by count and by size, and pulls page after page', async () => {
    const push = vi.spyOn(phone.transport, 'push');
    for (let n = 0; n < 170; n++) {
      phone.do(snippetSaved(snippet(n, n < 30 ? '表'.repeat(MAX_CODE_LENGTH) : '')));
    }
    await syncAll();
    const sizes = push.mock.calls.map(([request]) => Buffer.byteLength(JSON.stringify(request)));
    expect(sizes).toHaveLength(3);
    expect(Math.max(...sizes)).toBeLessThanOrEqual(MAX_REQUEST_BYTES);
    expect(Object.keys(laptop.state.snippets)).toHaveLength(170);
  });

  it('loses nothing to a second tab, which also sends what a closed tab left', async () => {
    const secondTab = await new Device(server, laptop.disk).start();
    laptop.do(labPassed(lesson, lab1, 'none'));
    secondTab.do(labPassed(lesson, lab2, 'none'));
    await laptop.engine.settle();
    await secondTab.sync();
    expect(onServer()?.labs_passed).toEqual([1, 2]);
    await laptop.sync();
    expect(laptop.state).toEqual(secondTab.state);
    expect(laptop.disk.queue.files.size).toBe(0);
  });
});

describe('one bad entry blocks nothing', () => {
  it('when it is damaged, or from a newer release', async () => {
    phone.disk.queue.files.set('torn', '{"version":1,"id":"to').set('newer', '{"version":2}');
    await phone.kill();
    phone.do(labPassed(lesson, lab1, 'none'));
    await phone.sync();
    expect(onServer()?.labs_passed).toEqual([1]);
    expect(phone.disk.queue.files.has('newer')).toBe(true);
  });

  it('when the server rejects it', async () => {
    phone.do(labPassed({ id: uuid(77), labs: [] }, lab2, 'none'));
    phone.do(labPassed(lesson, lab1, 'none'));
    await phone.sync();
    expect(phone.state).toMatchObject({ unsynced: 0, lessons: server.work.lessons });
    expect(onServer()?.labs_passed).toEqual([1]);
  });

  it('when a firewall refuses any request that holds it', async () => {
    phone.transport.push = async (request) => {
      if (JSON.stringify(request).includes('UNION')) throw new Failure('unreachable');
      return server.push(request);
    };
    phone.do(codeTyped(lesson, lab1.id, 'SELECT 1 UNION SELECT 2'));
    phone.do(labPassed(lesson, lab1, 'none'));
    await phone.sync();
    expect(onServer()?.labs_passed).toEqual([1]);
    expect(phone.state.unsynced).toBe(1);
    expect(codeOn(phone)).toBe('SELECT 1 UNION SELECT 2');
  });
});

describe('failing storage', () => {
  it('still sends work when it is full', async () => {
    phone.disk.queue.full = phone.disk.work.full = true;
    phone.do(labPassed(lesson, lab1, 'none'));
    await phone.sync();
    expect(onServer()?.labs_passed).toEqual([1]);
  });

  it('keeps the last stored code while newer code does not fit, then stores that', async () => {
    const afterRestart = async () => codeOn(await new Device(server, phone.disk).start());
    phone.do(codeTyped(lesson, lab1.id, 'stored'));
    await phone.engine.settle();
    phone.disk.queue.full = true;
    phone.do(codeTyped(lesson, lab1.id, 'newer'));
    await phone.engine.settle();
    expect(await afterRestart()).toBe('stored');
    phone.disk.queue.full = false;
    await phone.engine.settle();
    expect(await afterRestart()).toBe('newer');
  });

  it('fetches everything again when the snapshot is damaged', async () => {
    phone.do(labPassed(lesson, lab1, 'none'));
    await syncAll();
    phone.disk.work.files.set('confirmed', '{"vers');
    await phone.kill();
    await phone.sync();
    expect(phone.state.lessons[lesson.id]?.labs_passed).toEqual([1]);
  });
});
