import { ApiError } from '../../errors.js';
import { sumMarks } from '../attempts/marks.js';
import type { SchemeRow } from '../papers/tables.js';
import type { Correction } from './correctionSchemas.js';
import type { MarkedRow, SheetTopicScore } from './tables.js';

export type SheetScore = { totalScore: number; marks: MarkedRow[]; topicScores: SheetTopicScore[] };

function calculateTopicScores(marks: MarkedRow[]): SheetTopicScore[] {
  const topicIds = new Set(marks.map((row) => row.topicId).filter((topicId) => topicId !== null));
  return [...topicIds].map((topicId) => {
    const rows = marks.filter((row) => row.topicId === topicId);
    return {
      topicId,
      score: sumMarks(rows.map((row) => row.score)),
      totalMarks: sumMarks(rows.map((row) => row.maxMarks)),
    };
  });
}

/**
 * A row with no mark scores 0. The rows' maximums may add up to more than `totalMarks`,
 * as on a paper that offers a choice of questions, but the marks may not.
 * On such a paper a row with no mark is left out of its topic's score.
 */
export function scoreSheet(
  scheme: SchemeRow[],
  totalMarks: number,
  enteredMarks: Correction['marks'],
): SheetScore {
  if (scheme.length === 0) throw new ApiError(409, 'scheme_required', 'exam has no marking scheme');
  const unknownMark = enteredMarks.find(({ label }) => !scheme.some((row) => row.label === label));
  if (unknownMark)
    throw new ApiError(409, 'scheme_changed', `scheme has no row labelled ${unknownMark.label}`);

  const scoresByLabel = new Map(enteredMarks.map(({ label, score }) => [label, score]));
  const offersChoice = sumMarks(scheme.map((row) => row.maxMarks)) > totalMarks;
  const marks = scheme.map((row) => ({
    ...row,
    score: scoresByLabel.get(row.label) ?? 0,
    isUnchosen: offersChoice && !scoresByLabel.has(row.label),
  }));
  const excessiveRow = marks.find((row) => row.score > row.maxMarks);
  if (excessiveRow) {
    const { label, score, maxMarks } = excessiveRow;
    throw new ApiError(400, 'mark_above_maximum', `row ${label} has score ${score}, maxMarks is ${maxMarks}`);
  }

  const totalScore = sumMarks(marks.map((row) => row.score));
  if (totalScore > totalMarks) {
    throw new ApiError(
      400,
      'total_above_maximum',
      `marks add up to ${totalScore}, totalMarks is ${totalMarks}`,
    );
  }
  return { totalScore, marks, topicScores: calculateTopicScores(marks.filter((row) => !row.isUnchosen)) };
}
