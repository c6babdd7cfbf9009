import { createHash } from 'node:crypto';
import { normalizeHeader, type SheetRow } from '../files/sheet.js';
import { createNotice, SkippedQuestionError } from '../notices.js';
import {
  createChoiceBody,
  createTrueFalseBody,
  parseMarks,
  type ConversionContext,
  type QuestionBody,
  type QuestionFields,
} from '../parsedQuestion.js';
import { BLANK_MARKER, countBlankMarkers, numberBlankMarkers } from '../text/blanks.js';
import { convertText, type TextFormat } from '../text/convertText.js';
import { reportMissingImage } from '../text/images.js';
import { parseAcceptedAnswers, parseTrueFalse, resolveKey, resolveSpelledOutKey } from './answerKeys.js';
import { getCell, listCells, type ColumnMapping, type ColumnRole } from './columnMapping.js';
import {
  hasOptionColumns,
  listOptionCells,
  removeOptionLabels,
  splitOptionsFromStem,
} from './optionCells.js';

export const BLANK_PATTERN = /\[\[\d{1,2}\]\]|\(%_+%\)|_{3,}|\[blank\]|\{blank\}/gi;

type RowType = QuestionBody['type'] | 'choice' | 'trueFalse';

// "Multiple choice" usually means one answer, so for `choice` the key decides.
const TYPE_PATTERNS: [RowType, RegExp][] = [
  ['multi', /^(?:multi|msq|ma|mr|checkbox(?:es)?|multi(?:ple)? ?(?:select|answers?|response)|多选题?)$/],
  ['single', /^(?:single(?: (?:choice|answer|select))?|radio|单选题?)$/],
  ['trueFalse', /^(?:t ?f|true ?(?:or )?false|boolean|判断题?)$/],
  ['fill', /^(?:fill.*|fib|sa|short ?answer|填空题?)$/],
  ['dragdrop', /^drag ?(?:and )?drop$/],
];
const UNSUPPORTED_TYPE_PATTERN =
  /^(?:essay|open ended|long answer|match(?:ing)?|order(?:ing)?|poll|draw|简答题?)$/;

const TEXT_FORMATS = new Map<string, TextFormat>([
  ['markdown', 'native'],
  ['html', 'html'],
]);

type RowSource = {
  mapping: ColumnMapping;
  context: ConversionContext;
  format: TextFormat;
  stem: string;
  key: string;
  optionCells: string[];
  blankCells: string[];
};

function convertCell(text: string, { format, context }: RowSource): string {
  return convertText({ text, format }, context);
}

function getRowType(typeCell: string, source: RowSource): RowType {
  const { key, stem, optionCells, blankCells, mapping, context } = source;
  const typeName = normalizeHeader(typeCell);
  if (UNSUPPORTED_TYPE_PATTERN.test(typeName)) throw new SkippedQuestionError('unsupportedType', typeCell);
  const declaredType = TYPE_PATTERNS.find(([, pattern]) => pattern.test(typeName))?.[0];
  const hasOptions = optionCells.some((cell) => cell !== '');
  if (declaredType) return declaredType === 'trueFalse' && hasOptions ? 'single' : declaredType;
  if (hasOptions) return 'choice';
  if (blankCells.length > 0) return 'fill';
  if (parseTrueFalse(key) !== null && !stem.match(BLANK_PATTERN)) {
    // "F" also answers "What is the symbol of fluorine?".
    if (key.length === 1 && stem.endsWith('?')) context.warnings.push(createNotice('assumedTrueFalse', key));
    return 'trueFalse';
  }
  const isOptionLabel = hasOptionColumns(mapping.columnRoles) && /^[a-z\d]$/i.test(key);
  return isOptionLabel ? 'choice' : 'fill';
}

/** Returns indexes into the non-empty options. */
function resolveRowKey({ key, optionCells, mapping }: RowSource, allowRepeats: boolean): number[] {
  const notation = mapping.keyConvention;
  if (key === '') throw new SkippedQuestionError('missingKey');
  const isNotation = notation !== null && notation !== 'firstOption' && notation !== 'extraOption';
  const columnIndexes =
    (isNotation ? resolveKey(key, optionCells, notation, allowRepeats) : null) ??
    resolveSpelledOutKey(key, optionCells, allowRepeats);
  if (!columnIndexes) throw new SkippedQuestionError('unknownKey', key);
  return columnIndexes.map(
    (columnIndex) => optionCells.slice(0, columnIndex).filter((cell) => cell !== '').length,
  );
}

/** Orders by a hash, so that the key's position is unpredictable and the same row always gives the same order. */
function shuffleAroundKey(stem: string, options: string[], isMulti: boolean): QuestionBody {
  const shuffled = options
    .map((text, index) => ({
      text,
      index,
      rank: createHash('sha1').update(`${stem}\n${text}`).digest('hex'),
    }))
    .sort((left, right) => left.rank.localeCompare(right.rank));
  const texts = shuffled.map(({ text }) => text);
  return createChoiceBody(stem, texts, [shuffled.findIndex(({ index }) => index === 0)], isMulti);
}

function convertChoice(source: RowSource, type: RowType): QuestionBody {
  const { keyConvention } = source.mapping;
  const cells = keyConvention === 'extraOption' ? [source.key, ...source.optionCells] : source.optionCells;
  const stem = convertCell(source.stem, source);
  const options = removeOptionLabels(cells.filter((cell) => cell !== '')).map((cell) =>
    convertCell(cell, source),
  );
  if (options.length < 2) throw new SkippedQuestionError('tooFewOptions');
  if (keyConvention !== 'firstOption' && keyConvention !== 'extraOption') {
    return createChoiceBody(
      stem,
      options,
      resolveRowKey(source, false),
      type === 'choice' ? undefined : type === 'multi',
    );
  }
  if (cells[0] === '') throw new SkippedQuestionError('missingKey');
  const positionalOption = options.find((option) =>
    /\b(?:of the above|both [a-d] and [a-d])\b/i.test(option),
  );
  if (positionalOption) source.context.warnings.push(createNotice('reorderedOptions', positionalOption));
  return shuffleAroundKey(stem, options, type === 'multi');
}

/** Returns the stem with numbered blanks, and for each blank in order the index of its answer. */
function convertStemWithBlanks(source: RowSource, answerCount: number): { stem: string; order: number[] } {
  const positions = Array.from({ length: answerCount }, (_, index) => index);
  if (source.format === 'native' && source.stem.includes('[[1]]'))
    return { stem: source.stem, order: positions };
  const numberedBlanks = source.stem.match(/\[\[\d{1,2}\]\]/g);
  const markedStem = source.stem.replace(numberedBlanks ? /\[\[\d{1,2}\]\]/g : BLANK_PATTERN, BLANK_MARKER);
  const order = numberedBlanks?.map((blank) => Number(blank.slice(2, -2)) - 1) ?? positions;
  const blankCount = Math.max(1, countBlankMarkers(markedStem));
  if (blankCount !== answerCount || !positions.every((position) => order.includes(position))) {
    throw new SkippedQuestionError('blankCountMismatch');
  }
  return { stem: numberBlankMarkers(convertCell(markedStem, source)), order };
}

function convertFill(source: RowSource): QuestionBody {
  const { key, blankCells, optionCells } = source;
  const filledOptions = optionCells.filter((cell) => cell !== '');
  if (key !== '' && blankCells.length === 0 && filledOptions.length > 0)
    return convertChoice(source, 'choice');
  // Some templates list the accepted answers in the option columns and leave the key empty.
  const keyAnswers = key === '' ? filledOptions : parseAcceptedAnswers(key);
  const answers = blankCells.length > 0 ? blankCells.map(parseAcceptedAnswers) : [keyAnswers];
  if (answers[0]?.length === 0) throw new SkippedQuestionError('missingKey');
  const { stem, order } = convertStemWithBlanks(source, answers.length);
  return { type: 'fill', stem, options: [], correct: order.map((index) => answers[index] ?? []) };
}

function convertDragDrop(source: RowSource): QuestionBody {
  const chipIndexes = resolveRowKey(source, true);
  const { stem, order } = convertStemWithBlanks(source, chipIndexes.length);
  const options = source.optionCells.filter((cell) => cell !== '').map((cell) => convertCell(cell, source));
  return { type: 'dragdrop', stem, options, correct: order.flatMap((index) => chipIndexes[index] ?? []) };
}

function convertBody(source: RowSource, type: RowType): QuestionBody {
  if (type === 'fill') return convertFill(source);
  if (type === 'dragdrop') return convertDragDrop(source);
  if (type !== 'trueFalse') return convertChoice(source, type);
  const isTrue = parseTrueFalse(source.key);
  if (isTrue === null)
    throw new SkippedQuestionError(source.key === '' ? 'missingKey' : 'unknownKey', source.key);
  return createTrueFalseBody(convertCell(source.stem, source), isTrue);
}

/** A row with no options of its own may list them in its question cell, with a letter as its key. */
function moveOptionsFromStem(source: RowSource): RowSource {
  if (source.format !== 'plain' || source.optionCells.some(Boolean)) return source;
  const parts = splitOptionsFromStem(source.stem);
  if (!parts || !resolveKey(source.key, parts.optionCells, 'letter')) return source;
  return { ...source, ...parts, mapping: { ...source.mapping, keyConvention: 'letter' } };
}

export function convertRow(
  row: SheetRow,
  mapping: ColumnMapping,
  context: ConversionContext,
): QuestionFields {
  const readCell = (role: ColumnRole): string => getCell(row, mapping.columnRoles, role);
  const readFilledCells = (role: ColumnRole): string[] =>
    listCells(row, mapping.columnRoles, role).filter((cell) => cell !== '');
  const source = moveOptionsFromStem({
    mapping,
    context,
    format: TEXT_FORMATS.get(readCell('textFormat').toLowerCase()) ?? 'plain',
    stem: readCell('stem'),
    key: readCell('key'),
    optionCells: listOptionCells(row, mapping.columnRoles),
    blankCells: readFilledCells('blankAnswer'),
  });
  if (source.stem === '') throw new SkippedQuestionError('missingStem');

  const body = convertBody(source, getRowType(readCell('type'), source));
  const imageNotes = readFilledCells('image').map((name) => reportMissingImage(name, context));
  const repeatsChips = body.type === 'dragdrop' && new Set(body.correct).size < body.correct.length;
  return {
    ...body,
    stem: [body.stem, ...imageNotes].join('\n\n'),
    allowChipReuse:
      repeatsChips || (body.type === 'dragdrop' && /^(?:yes|true|1)$/i.test(readCell('chipReuse'))),
    explanation: convertCell(readCell('explanation'), source),
    flashCard: convertCell(readCell('flashCard'), source) || null,
    topicName: readCell('topic') || null,
    marks: parseMarks(readCell('marks')),
  };
}
