import type { DraftPage } from '../../device/pagePicker';
import { createDefaultWindow } from '../examFields';
import type { Exam, ExamInput } from '../examsApi';
import type { Paper, PaperInput } from '../papersApi';
import { buildSchemeInput, convertToRowValues, type SchemeRowValues } from './schemeRows';

export type SavedPaperExam = { exam: Exam; paper: Paper };

export type PaperFormValues = Pick<Exam, 'title' | 'opensAt' | 'closesAt' | 'passPercent'> & {
  totalMarks: number | null;
  audience: Pick<Exam, 'candidateIds' | 'groupIds'>;
  topicIds: string[];
  scheme: SchemeRowValues[];
  areResultsHeld: boolean;
  /** Picked files that replace the stored paper on save. */
  newPages: DraftPage[];
};

export function createEmptyPaperValues(nowMs: number): PaperFormValues {
  return {
    title: '',
    ...createDefaultWindow(nowMs),
    passPercent: null,
    totalMarks: null,
    audience: { candidateIds: [], groupIds: [] },
    topicIds: [],
    scheme: [],
    areResultsHeld: false,
    newPages: [],
  };
}

export function convertToPaperValues({ exam, paper }: SavedPaperExam): PaperFormValues {
  return {
    title: exam.title,
    opensAt: exam.opensAt,
    closesAt: exam.closesAt,
    passPercent: exam.passPercent,
    totalMarks: exam.totalMarks || null,
    audience: { candidateIds: exam.candidateIds, groupIds: exam.groupIds },
    topicIds: paper.topics.map((topic) => topic.id),
    scheme: convertToRowValues(paper.scheme),
    areResultsHeld: paper.areResultsHeld,
    newPages: [],
  };
}

export function buildPaperExamInput(values: PaperFormValues, version: number): ExamInput {
  const { title, opensAt, closesAt, passPercent, totalMarks, audience } = values;
  return { kind: 'paper', version, title, opensAt, closesAt, passPercent, totalMarks, ...audience };
}

/** Omits an unchanged scheme or hold, which an examiner may have set since the form was opened. */
export function buildPaperInput(values: PaperFormValues, saved: Paper | undefined): PaperInput {
  const scheme = buildSchemeInput(values.scheme, values.topicIds);
  const isSchemeChanged = JSON.stringify(scheme) !== JSON.stringify(convertToRowValues(saved?.scheme ?? []));
  return {
    topicIds: values.topicIds,
    ...(isSchemeChanged && !saved?.isSchemeLocked && { scheme }),
    ...(values.areResultsHeld !== saved?.areResultsHeld && { areResultsHeld: values.areResultsHeld }),
  };
}
