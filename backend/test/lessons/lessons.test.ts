import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/apiClient.js';
import { MAX_LESSON_LENGTH } from '../../src/modules/lessons/schemas.js';
import { uploadImage } from '../content/imageUploads.js';
import {
  addMember,
  createInstitute,
  createTopic,
  queryAsMember,
  type TestInstitute,
} from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let institute: TestInstitute;

beforeEach(async () => {
  institute = await createInstitute(server);
});

function buildSection(body: string) {
  return { id: randomUUID(), title: '', body };
}

const DEFAULT_SECTIONS = [buildSection('Ribosomes assemble proteins.')];

function buildLessonBody(overrides = {}) {
  return {
    version: 0,
    title: 'Inside the cell',
    topicId: institute.topicId,
    sections: DEFAULT_SECTIONS,
    ...overrides,
  };
}

function putLesson(overrides = {}, id = randomUUID(), member = institute.author) {
  return member.put(`/lessons/${id}`, buildLessonBody(overrides));
}

async function listTitles(path: string, member = institute.candidate): Promise<string[]> {
  const page = await requireBody(member.get(path));
  return page.items.map((lesson) => lesson.title);
}

describe('PUT /lessons/:id', () => {
  it('stores the sections in order', async () => {
    const sections = [buildSection('first'), buildSection('second')];
    const lesson = await requireBody(putLesson({ sections }));

    const response = await institute.candidate.get(`/lessons/${lesson.id}`);

    expect(response.body.sections).toEqual(sections);
  });

  it('returns the formulas and images of the sections', async () => {
    const image = await uploadImage(institute.author);

    const lesson = await requireBody(putLesson({ sections: [buildSection(`$x^2$ ${image.reference}`)] }));

    expect(lesson.assets).toMatchObject({
      formulas: [{ tex: 'x^2' }],
      images: [{ id: image.id, url: image.url }],
    });
  });

  it('names the last editor', async () => {
    const lesson = await requireBody(putLesson());
    const otherAuthor = await addMember(institute, 'author', { displayName: 'Mei Tanaka' });

    const response = await putLesson({ version: 1, title: 'Cells' }, lesson.id, otherAuthor);

    expect(response.body).toMatchObject({ version: 2, updatedByName: 'Mei Tanaka' });
  });

  it('returns 409 with the current lesson for a stale version', async () => {
    const lesson = await requireBody(putLesson());
    await requireBody(putLesson({ version: 1, title: 'Theirs' }, lesson.id));

    const response = await putLesson({ version: 1, title: 'Mine' }, lesson.id);

    expect(response.body).toMatchObject({
      code: 'version_conflict',
      current: { title: 'Theirs', version: 2 },
    });
  });

  it('accepts only one of two concurrent edits', async () => {
    const lesson = await requireBody(putLesson());

    const responses = await Promise.all(
      ['A', 'B'].map((title) => putLesson({ version: 1, title }, lesson.id)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('keeps the version when a request is repeated', async () => {
    const lesson = await requireBody(putLesson());

    expect((await putLesson({}, lesson.id)).body.version).toBe(1);
  });

  it('does not recreate a deleted lesson from an edit', async () => {
    expect((await putLesson({ version: 3 })).body.code).toBe('lesson_deleted');
  });

  it('refuses an invalid formula', async () => {
    expect((await putLesson({ sections: [buildSection('$\\frac{1$')] })).body.code).toBe('invalid_formula');
  });

  it('accepts a lesson at the length limit', async () => {
    expect((await putLesson({ sections: [buildSection('细'.repeat(MAX_LESSON_LENGTH))] })).status).toBe(200);
  });

  it('refuses sections that together exceed the length limit', async () => {
    const sections = [buildSection('a'.repeat(MAX_LESSON_LENGTH)), buildSection('a')];

    expect((await putLesson({ sections })).body.code).toBe('lesson_too_long');
  });

  it("refuses another institute's topic", async () => {
    const { topicId } = await createInstitute(server);

    expect((await putLesson({ topicId })).status).toBe(400);
  });

  it("returns 404 for the ID of another institute's lesson", async () => {
    const lesson = await requireBody(putLesson());
    const { author, topicId } = await createInstitute(server);

    expect((await putLesson({ topicId }, lesson.id, author)).status).toBe(404);
  });

  it.each(['candidate', 'examiner'])('returns 403 to the role %s', async (role) => {
    expect((await putLesson({}, randomUUID(), institute[role])).status).toBe(403);
  });
});

describe('GET /lessons', () => {
  it('searches the text of the sections', async () => {
    await requireBody(putLesson());
    await requireBody(putLesson({ title: 'Leaves', sections: [buildSection('Chlorophyll absorbs light.')] }));

    expect(await listTitles('/lessons?search=CHLORO')).toEqual(['Leaves']);
  });

  it('filters by topic', async () => {
    const topic = await createTopic(institute.author, 'Algebra');
    await requireBody(putLesson());
    await requireBody(putLesson({ title: 'Quadratics', topicId: topic.id }));

    expect(await listTitles(`/lessons?topicId=${topic.id}`)).toEqual(['Quadratics']);
  });

  it('continues with older lessons from the cursor', async () => {
    await requireBody(putLesson({ title: 'Older' }));
    server.clock.advanceSeconds(1);
    await requireBody(putLesson({ title: 'Newer' }));
    const { nextCursor } = await requireBody(institute.author.get('/lessons?limit=1'));

    expect(await listTitles(`/lessons?cursor=${nextCursor}`)).toEqual(['Older']);
  });
});

describe('My Lessons', () => {
  let lessonId: string;

  beforeEach(async () => {
    lessonId = (await requireBody(putLesson())).id;
    await requireBody(institute.candidate.put(`/my/lessons/${lessonId}`));
  });

  it('lists a lesson once after a repeated import', async () => {
    await requireBody(institute.candidate.put(`/my/lessons/${lessonId}`));

    expect(await listTitles('/my/lessons')).toEqual(['Inside the cell']);
  });

  it("omits another candidate's imports", async () => {
    expect(await listTitles('/my/lessons', await addMember(institute))).toEqual([]);
  });

  it('omits a removed lesson', async () => {
    await requireBody(institute.candidate.delete(`/my/lessons/${lessonId}`));

    expect(await listTitles('/my/lessons')).toEqual([]);
  });

  it('omits a lesson that an author deleted', async () => {
    await requireBody(institute.author.delete(`/lessons/${lessonId}`));

    expect(await listTitles('/my/lessons')).toEqual([]);
  });

  it("returns 404 for an import of another institute's lesson", async () => {
    const { candidate } = await createInstitute(server);

    expect((await candidate.put(`/my/lessons/${lessonId}`)).status).toBe(404);
  });

  it("hides a candidate's import rows from other candidates", async () => {
    expect(await queryAsMember(server, await addMember(institute), 'SELECT * FROM lesson_imports')).toEqual(
      [],
    );
  });
});

describe('row-level security of lessons', () => {
  beforeEach(async () => void (await requireBody(putLesson())));

  it('hides them from another institute', async () => {
    const { admin } = await createInstitute(server);

    expect(await queryAsMember(server, admin, 'SELECT id FROM lessons')).toEqual([]);
  });

  it('lets a candidate change no row', async () => {
    expect(
      await queryAsMember(server, institute.candidate, "UPDATE lessons SET title = 'x' RETURNING id"),
    ).toEqual([]);
  });
});
