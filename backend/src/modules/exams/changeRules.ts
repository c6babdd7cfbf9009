import { isDeepStrictEqual } from 'node:util';
import { ApiError, createFieldError } from '../../errors.js';
import type { Exam, ExamInput } from './schemas.js';

const FIELDS_FIXED_AFTER_START = ['questionIds', 'totalMarks', 'negativeMarkPercent', 'passPercent'] as const;

function getComparableValue(exam: Exam | ExamInput, field: keyof ExamInput): unknown {
  if (field === 'candidateIds' || field === 'groupIds') return exam[field].toSorted();
  if (field === 'totalMarks') return exam.kind === 'paper' ? exam.totalMarks || null : null;
  return exam[field];
}

export function isFieldChanged(current: Exam, input: ExamInput, field: keyof ExamInput): boolean {
  return !isDeepStrictEqual(getComparableValue(current, field), getComparableValue(input, field));
}

export function isRepeatedSave(current: Exam, input: ExamInput): boolean {
  const fields = (Object.keys(input) as (keyof ExamInput)[]).filter((field) => field !== 'version');
  return (
    current.version === input.version + 1 && !fields.some((field) => isFieldChanged(current, input, field))
  );
}

export function requireAllowedChanges(current: Exam, input: ExamInput): void {
  if (input.kind !== current.kind)
    throw createFieldError('kind', 'fixed', `exam ${current.id} has kind ${current.kind}`);

  const fixedField = FIELDS_FIXED_AFTER_START.find((field) => isFieldChanged(current, input, field));
  if (current.isLocked && fixedField) {
    throw new ApiError(
      409,
      'exam_locked',
      `${fixedField} of exam ${current.id} is fixed, because a candidate has started it`,
      { fields: { [fixedField]: 'exam_locked' } },
    );
  }

  if (current.status === 'draft') return;
  if (input.kind === 'paper') {
    if (input.totalMarks === null)
      throw createFieldError('totalMarks', 'no_total_marks', 'a published paper exam needs totalMarks');
  } else if (input.questionIds.length === 0) {
    throw createFieldError('questionIds', 'no_questions', 'a published exam needs a question');
  } else if (input.answerRelease === null || input.learnModeAvailability === null) {
    throw createFieldError(
      'answerRelease',
      'no_mode_rules',
      'a published exam needs answerRelease and learnModeAvailability',
    );
  }
}
