export const SKIP_CODES = [
  'unsupportedType',
  'notAQuestion',
  'syntaxError',
  'missingStem',
  'tooFewOptions',
  'optionsOutOfOrder',
  'missingKey',
  'unknownKey',
  'severalKeys',
  'conflictingKeys',
  'blankCountMismatch',
  'tooManyCells',
  'aboveHeader',
  'belowOtherHeader',
  'invalidMarks',
  'tooLong',
  'invalidFormula',
  'invalidQuestion',
] as const;

export const WARNING_CODES = [
  'missingImage',
  'missingMedia',
  'partialCredit',
  'negativeMarks',
  'caseSensitive',
  'wildcard',
  'mergedChipGroups',
  'reorderedOptions',
  'assumedTrueFalse',
] as const;

export type SkipCode = (typeof SKIP_CODES)[number];
export type WarningCode = (typeof WARNING_CODES)[number];

/** `detail` quotes the file, for example the unsupported type or the image's name. */
export type Notice<Code> = { code: Code; detail: string | null };

const MAX_DETAIL_LENGTH = 160;

export function truncateText(text: string): string {
  const characters = [
    ...text
      .slice(0, MAX_DETAIL_LENGTH * 4)
      .replace(/\s+/g, ' ')
      .trim(),
  ];
  const suffix = characters.length > MAX_DETAIL_LENGTH ? '…' : '';
  return characters.slice(0, MAX_DETAIL_LENGTH).join('') + suffix;
}

export function createNotice<Code>(code: Code, detail?: string): Notice<Code> {
  return { code, detail: detail ? truncateText(detail) : null };
}

/** Skips one question; the rest of the file is still read. */
export class SkippedQuestionError extends Error {
  readonly notice: Notice<SkipCode>;

  constructor(code: SkipCode, detail?: string) {
    super(`question skipped: ${code}`);
    this.notice = createNotice(code, detail);
  }
}
