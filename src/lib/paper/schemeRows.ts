import type { PaperInput, SchemeRow } from '../papersApi';

export const MAX_LABEL_LENGTH = 40;
export const MAX_SCHEME_ROW_COUNT = 200;

export type SchemeRowValues = { label: string; maxMarks: number | null; topicId: string | null };

/** "3" is followed by "4", and "3a" by "3b". */
function getNextLabel(rows: SchemeRowValues[]): string {
  const [, number, letter] = /^(\d+)([a-y])?$/.exec(rows.at(-1)?.label.trim() ?? '') ?? [];
  if (number === undefined) return String(rows.length + 1);
  return letter ? number + String.fromCharCode(letter.charCodeAt(0) + 1) : String(Number(number) + 1);
}

/** Repeats the last row's marks and topic, because neighbouring questions usually share them. */
export function createNextRow(rows: SchemeRowValues[]): SchemeRowValues {
  const { maxMarks = null, topicId = null } = rows.at(-1) ?? {};
  return { label: getNextLabel(rows), maxMarks, topicId };
}

export function convertToRowValues(scheme: SchemeRow[]): SchemeRowValues[] {
  return scheme.map(({ label, maxMarks, topicId }) => ({ label, maxMarks, topicId }));
}

/** A row loses a topic that is no longer one of `topicIds`. */
export function buildSchemeInput(
  rows: SchemeRowValues[],
  topicIds: string[],
): NonNullable<PaperInput['scheme']> {
  return rows.map(({ label, maxMarks, topicId }) => ({
    label,
    maxMarks: maxMarks ?? 0,
    topicId: topicIds.find((id) => id === topicId) ?? null,
  }));
}
