import { hash } from 'node:crypto';
import type { Catalogue, Course, Dataset } from '@datacairn/core/api';
import type { PullReply } from '@datacairn/core/sync';
import { afterEach, describe, expect, test } from 'vitest';
import { storeContent } from '../publishing/publish-content';
import { finishedLessons } from '../test/learner';
import { idOf, sampleContent, sampleLab, withFreeCourse } from '../test/sample-content';
import { serverForTests } from '../test/test-server';

const server = await serverForTests();
const free = await server.signIn();
const pro = await server.signIn();
await server.webhook({ user_id: pro.id });

const catalogue = async (learner = free) => (await learner.get<Catalogue>('/catalogue')).body;
const course = async (slug: string) => (await pro.get<Course>(`/courses/${idOf(slug)}`)).body;

async function datasetOf(slug: string) {
  const [pinned] = (await course(slug)).datasets;
  const { body } = await pro.get<Dataset>(`/datasets/${pinned?.id}?version=${pinned?.version}`);
  return { ...body, files: body.tables.flatMap(({ data, twin }) => [data, twin]) };
}

test('the catalogue lists courses in order, locked for those without Pro', async () => {
  expect(await catalogue()).toMatchObject({
    courses: [
      { slug: 'free', lesson_count: 5, locked: false },
      { slug: 'pro', lesson_count: 5, locked: true },
      { slug: 'empty', lesson_count: 0, locked: true },
    ],
    datasets: [
      { name: 'shop', locked: false },
      { name: 'growth', locked: true },
    ],
  });
  expect((await catalogue(pro)).courses.map(({ locked }) => locked)).toEqual([false, false, false]);
});

test('a course comes back as it was built, without its exam', async () => {
  const served = await course('free');
  const [built] = sampleContent().courses;
  expect(served.lessons).toEqual(
    built?.lessons.map((lesson) => ({ ...lesson, dataset_id: served.datasets[0]?.id })),
  );
  expect(JSON.stringify([served, await catalogue()])).not.toContain('/exam/');
});

test('each Parquet file has the hash and size that its dataset gives', async () => {
  const { files, examples } = await datasetOf('free');
  expect([files.length, examples.length]).toEqual([2, 1]);
  for (const file of files) {
    const { bytes } = await free.get(file.url);
    expect(file).toMatchObject({ sha256: hash('sha256', bytes), bytes: bytes.length });
  }
});

test("a Pro file cannot be had through a free dataset's address", async () => {
  const [shop, growth] = [await datasetOf('free'), await datasetOf('pro')];
  expect((await free.get(`/datasets/${shop.id}/1/${growth.files[0]?.sha256}.parquet`)).code).toBe(
    'not_found',
  );
});

describe('republishing', () => {
  afterEach(() => storeContent(server.db, sampleContent()));

  test('gives a new version only to the course that changed', async () => {
    const before = (await catalogue()).courses;
    expect((await storeContent(server.db, sampleContent())).changedCourses).toBe(0);
    await storeContent(
      server.db,
      withFreeCourse(() => ({ title: { en: 'Renamed' } })),
    );
    const after = (await catalogue()).courses;
    expect(
      after.map((each, index) => each.content_version === before[index]?.content_version),
    ).toEqual([false, true, true]);
  });

  test('keeps a lesson done when it gains a lab or moves', async () => {
    const learner = await server.signIn();
    await learner.put('/progress', finishedLessons('free'));
    await storeContent(
      server.db,
      withFreeCourse(({ lessons }) => ({
        lessons: lessons.map((lesson) => ({
          ...lesson,
          order: 6 - lesson.order,
          labs: [...lesson.labs, sampleLab(`free/${lesson.order}`, 4)],
        })),
      })),
    );
    expect((await course('free')).lessons[0]?.slug).toBe('lesson-5');
    const { body } = await learner.push({
      lesson_id: idOf('free/1'),
      updated_at: server.clock.in(),
    });
    expect(body.items).toMatchObject([{ status: 'done', labs_passed: [1, 2, 3] }]);
  });

  test('hides a course that is left out, and loses neither its progress nor its certificates', async () => {
    const learner = await server.signIn();
    const { code } = await learner.earnCertificate('Ada');
    const content = sampleContent();
    await storeContent(server.db, { ...content, courses: content.courses.slice(1) });

    expect((await learner.get(`/courses/${idOf('free')}`)).code).toBe('not_found');
    expect((await learner.get(`/verify/${code}`)).body).toMatchObject({ status: 'valid' });
    await storeContent(server.db, content);
    expect((await course('free')).lessons).toHaveLength(5);
    expect((await learner.get<PullReply>('/progress')).body.items).toHaveLength(5);
  });

  test('keeps serving the dataset version that a cached course names', async () => {
    const old = await datasetOf('free');
    await storeContent(server.db, sampleContent(2));
    expect(await datasetOf('free')).toMatchObject({ id: old.id, version: 2 });
    expect((await free.get<Dataset>(`/datasets/${old.id}`)).body.version).toBe(2);
    expect((await free.get<Dataset>(`/datasets/${old.id}?version=1`)).body.tables).toEqual(
      old.tables,
    );
    expect((await free.get(old.files[0]?.url ?? '')).bytes.toString()).toBe('shop 1');
  });

  test('changes nothing when any of it is refused', async () => {
    const before = await catalogue();
    const broken = withFreeCourse(({ exam }) => ({
      title: { en: 'Half published' },
      exam: exam.map((question) => ({ ...question, correct: [4] })),
    }));
    await expect(storeContent(server.db, broken)).rejects.toMatchObject({
      cause: { constraint: 'quiz_questions_key_in_range' },
    });
    expect(await catalogue()).toEqual(before);
  });
});
