import type { Lesson } from '../../../src/lib/lessonsApi';
import type { ContentImage, Formula } from '../../../src/lib/richText/contentAssets';

export function buildFormula(overrides: Partial<Formula> = {}): Formula {
  return {
    tex: 'x^2',
    isBlock: false,
    svg: '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 -800 1000 1000" fill="currentColor"><path d="M0 0H9V9Z"></path></svg>',
    widthEm: 1,
    heightEm: 1,
    depthEm: 0.2,
    ...overrides,
  };
}

export function buildContentImage(id = 'a'.repeat(32)): ContentImage {
  return { id, url: `/files/content/${id}.png?signature=fake`, width: 400, height: 300 };
}

export function buildLesson(overrides: Partial<Lesson> = {}): Lesson {
  return {
    id: 'lesson-1',
    version: 1,
    title: 'Inside the cell',
    topicId: 'topic-1',
    topicName: 'Cell biology',
    sectionCount: 1,
    readingTimeMin: 3,
    updatedByName: 'Mei Tanaka',
    updatedAt: '2030-03-04T09:00:00.000Z',
    sections: [{ id: 'section-1', title: 'Organelles', body: 'Ribosomes assemble proteins.' }],
    assets: { formulas: [], images: [] },
    ...overrides,
  };
}
