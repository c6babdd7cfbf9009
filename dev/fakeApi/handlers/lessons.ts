import type { Lesson } from '../../../src/lib/lessonsApi';
import { EMPTY_CONTENT_ASSETS } from '../../../src/lib/richText/contentAssets';
import { buildPage } from '../rows/institute';
import { buildContentImage, buildLesson } from '../rows/lessons';
import type { FakeHandlers } from '../types';

export function createLessonsHandlers(): FakeHandlers {
  const lessons = new Map<string, Lesson>();
  const importedIds = new Set<string>();

  const getLesson = (id: string) => lessons.get(id) ?? buildLesson({ id });

  return {
    listLessons: () => buildPage([...lessons.values()]),
    getLesson: ({ path }) => getLesson(path.id),
    saveLesson({ path: { id }, body }) {
      const sections = body.sections.map((section) => ({ title: '', ...section }));
      lessons.set(id, buildLesson({ ...body, id, sections, version: body.version + 1 }));
      return getLesson(id);
    },
    deleteLesson: ({ path }) => void lessons.delete(path.id),

    listMyLessons: () => buildPage([...importedIds].map(getLesson)),
    importLesson({ path }) {
      importedIds.add(path.id);
      return getLesson(path.id);
    },
    removeMyLesson: ({ path }) => void importedIds.delete(path.id),

    uploadContentImage: () => buildContentImage(),
    previewContent: () => ({ assets: EMPTY_CONTENT_ASSETS, invalidFormulas: [] }),
  };
}
