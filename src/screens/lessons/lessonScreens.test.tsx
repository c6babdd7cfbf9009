import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { buildPage } from '../../../dev/fakeApi/rows/institute';
import { buildLesson } from '../../../dev/fakeApi/rows/lessons';
import { renderScreen, renderWithServices } from '../../../test/render';
import { TopicLessonLinks } from '../../components/lessons/TopicLessonLinks';
import type { Lesson } from '../../lib/lessonsApi';
import { LessonEditorScreen } from './LessonEditorScreen';
import { LessonLibraryScreen } from './LessonLibraryScreen';
import { LessonReaderScreen } from './LessonReaderScreen';

const sections = [
  { id: 'first', title: 'First', body: 'one' },
  { id: 'second', title: 'Second', body: 'two' },
];
const lesson = buildLesson({ sections });
const params = { lessonId: lesson.id };

function createApiWithLesson(storedLesson: Lesson = lesson) {
  const fakeApi = createFakeApi();
  fakeApi.setResponse('getLesson', storedLesson);
  fakeApi.setResponse('listLessons', buildPage([storedLesson]));
  return fakeApi;
}

async function pressButton(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

describe('LessonLibraryScreen', () => {
  it('shows an author who edited a lesson last', async () => {
    await renderScreen(LessonLibraryScreen, { role: 'author', fakeApi: createApiWithLesson() });

    expect(await screen.findByText(/Last edited by Mei Tanaka/)).toBeOnTheScreen();
  });

  it('marks a lesson that the candidate imports', async () => {
    await renderScreen(LessonLibraryScreen, { fakeApi: createApiWithLesson() });

    await pressButton('Import Inside the cell');

    expect(await screen.findByText('In My Lessons')).toBeOnTheScreen();
  });

  it('removes a lesson from My Lessons after confirmation', async () => {
    const fakeApi = createApiWithLesson();
    fakeApi.setResponse('listMyLessons', buildPage([lesson]));
    await renderScreen(LessonLibraryScreen, { fakeApi, params: { view: 'saved' } });

    await pressButton('Remove Inside the cell');
    await pressButton('Remove');

    expect(await screen.findByText('Nothing in My Lessons yet')).toBeOnTheScreen();
  });
});

describe('LessonReaderScreen', () => {
  it.each([
    ['many sections', 200],
    ['one section', 1],
  ])('renders only the start of a 200,000-character lesson with %s', async (_description, sectionCount) => {
    const body = `${'Paragraph'.padEnd(98, '.')}\n\n`.repeat(2000 / sectionCount);
    const longLesson = buildLesson({
      sections: Array.from({ length: sectionCount }, (_item, index) => ({ id: `${index}`, title: '', body })),
    });

    await renderScreen(LessonReaderScreen, { params, fakeApi: createApiWithLesson(longLesson) });

    expect((await screen.findAllByText(/^Paragraph/)).length).toBeLessThan(50);
  });
});

describe('LessonEditorScreen', () => {
  async function renderEditor() {
    const result = await renderScreen(LessonEditorScreen, {
      role: 'author',
      params,
      fakeApi: createApiWithLesson(),
    });
    await screen.findByLabelText('Title');
    const getLastSave = () => result.fakeApi.getRequests('saveLesson').at(-1)?.body;
    return { ...result, getLastSave };
  }

  it('saves the sections in their new order', async () => {
    const { getLastSave } = await renderEditor();

    await pressButton('Section 2 actions');
    await pressButton('Move up', 'menuitem');
    await pressButton('Save');

    await waitFor(() => expect(getLastSave()?.sections).toEqual([sections[1], sections[0]]));
  });

  it('refuses to save an empty section', async () => {
    await renderEditor();

    await pressButton('Add a section');
    await pressButton('Save');

    expect(await screen.findByText('Write something here, or remove the section')).toBeOnTheScreen();
  });

  it("keeps the author's text and saves it on the current version after a conflict", async () => {
    const { fakeApi, getLastSave } = await renderEditor();
    fakeApi.setError('saveLesson', {
      status: 409,
      code: 'version_conflict',
      current: { ...lesson, version: 5, title: 'Theirs' },
    });
    fireEvent.changeText(screen.getByLabelText('Title'), 'Mine');
    await pressButton('Save');

    await pressButton('Keep these choices');
    await pressButton('Save');

    await waitFor(() => expect(getLastSave()).toMatchObject({ title: 'Mine', version: 5 }));
  });

  it('offers to restore a lesson that was deleted meanwhile', async () => {
    const { fakeApi, getLastSave } = await renderEditor();
    fakeApi.setError('saveLesson', { status: 404, code: 'lesson_deleted' });
    await pressButton('Save');

    await pressButton('Put it back');

    await waitFor(() => expect(getLastSave()).toMatchObject({ version: 0, sections }));
  });

  it('deletes the lesson after confirmation', async () => {
    const { fakeApi } = await renderEditor();

    await pressButton('Delete lesson');
    await pressButton('Delete');

    await waitFor(() => expect(fakeApi.getRequests('deleteLesson')).toHaveLength(1));
  });
});

describe('TopicLessonLinks', () => {
  it('lists lessons of the topics that lost marks, weakest first', async () => {
    const fakeApi = createFakeApi();
    fakeApi.setResponse('listLessons', ({ query }) =>
      buildPage([buildLesson({ id: query.topicId, title: `About ${query.topicId}` })]),
    );
    const topicScores = [
      { topicId: 'cells', score: 3, totalMarks: 4 },
      { topicId: 'algebra', score: 2, totalMarks: 2 },
      { topicId: 'genes', score: 1, totalMarks: 4 },
    ];

    await renderWithServices(<TopicLessonLinks topicScores={topicScores} />, { fakeApi });

    await waitFor(() =>
      expect(screen.getAllByText(/^About/).map(({ props }) => props.children)).toEqual([
        'About genes',
        'About cells',
      ]),
    );
  });
});
