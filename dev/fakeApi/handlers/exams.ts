import type { Exam } from '../../../src/lib/examsApi';
import { buildQuestion } from '../rows/bank';
import { buildExam } from '../rows/exams';
import { buildPage } from '../rows/institute';
import type { FakeHandlers } from '../types';

export function createExamsHandlers(): FakeHandlers {
  const exams = new Map<string, Exam>();

  function storeExam(id: string, changes: Partial<Exam> = {}): Exam {
    const exam = buildExam({ ...exams.get(id), ...changes, id });
    exams.set(id, exam);
    return exam;
  }

  return {
    listExams: () => buildPage([...exams.values()]),
    getExam: ({ path }) => storeExam(path.id),
    listExamQuestions: ({ path }) => ({
      items: storeExam(path.id).questionIds.map((id) => buildQuestion({ id })),
    }),
    listExposedQuestions: () => ({ items: [] }),
    listExamOverlaps: () => ({ items: [] }),
    saveExam: ({ path, body }) =>
      storeExam(path.id, { ...body, totalMarks: body.totalMarks ?? 0, version: body.version + 1 }),
    addExamQuestions: ({ path, body }) =>
      storeExam(path.id, { questionIds: [...storeExam(path.id).questionIds, ...body.questionIds] }),
    publishExam: ({ path }) => storeExam(path.id, { status: 'published' }),
    closeExam: ({ path }) => storeExam(path.id, { status: 'closed', isOpen: false }),
    deleteExam: ({ path }) => void exams.delete(path.id),
  };
}
