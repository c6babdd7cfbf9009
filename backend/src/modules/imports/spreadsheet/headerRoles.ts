import { normalizeHeader } from '../files/sheet.js';
import type { ColumnRole } from './columnMapping.js';
import { ANSWER_WORDS as ANSWER, OPTION_WORDS as OPTION } from './labelWords.js';

const CORRECT = 'correct[aeo]?s?|right|correta|corretta|richtige?|bonnes?|正确|правильныи|सही';
// A column headed only "False" belongs to a true/false sheet.
const WRONG = '(?:incorrect|wrong|false(?= ))(?: (?:answer|option|choice))?|distractor|distracter';
// A final "s" is a plural, not a label.
const LABEL = '(\\d{1,2}|[a-rt-z]|(?<= )s)';

function matchWhole(pattern: string): RegExp {
  return new RegExp(`^(?:${pattern})$`, 'u');
}

const DISTRACTOR_PATTERN = matchWhole(`(?:${WRONG}) ?${LABEL}?`);
const PARTIAL_KEY_PATTERN = matchWhole(`(?:is )?(?:${CORRECT})(?: (?:${ANSWER}|${OPTION}))?(?: \\d{1,2})?`);
const LABELLED_OPTION_PATTERN = matchWhole(`(?:(?:(?:${ANSWER}) )?(?:${OPTION}|${ANSWER}) ?)?${LABEL}`);

/** Patterns for normalized headers. The first match wins. */
const ROLE_PATTERNS: [ColumnRole, RegExp][] = [
  ['type', matchWhole('(?:question |item |q )?type|qtype|tipo|typ|题型')],
  [
    'stem',
    matchWhole(
      'questions? ?(?:text|stem|title|statement)?|(?:item )?stem|prompt|pregunta|pergunta|questao|enunciado|enonce|' +
        'frage|domanda|vraag|soal|pertanyaan|题干|题目|問題|问题|вопрос|प्रश्न',
    ),
  ],
  [
    'key',
    matchWhole(
      `(?:is )?(?:${CORRECT}) ?(?:${ANSWER}|${OPTION})?(?: (?:letter|index|number|no|key|text))?|` +
        `(?:${ANSWER}|${OPTION}) (?:${CORRECT})|(?:${ANSWER})(?: (?:key|letter|index|number|text))?|key|gabarito|losung`,
    ),
  ],
  ['blankAnswer', matchWhole('(?:blank|gap) \\d{1,2}(?: answers?)?')],
  ['optionList', matchWhole('(?:answer )?(?:options|choices|alternatives)|alternativas|opciones|选项')],
  ['option', DISTRACTOR_PATTERN],
  ['option', LABELLED_OPTION_PATTERN],
  [
    'explanation',
    matchWhole(
      '(?:answer |overall )?explanation|(?:general )?feedback|rationale|solution|explicacion|explicacao|explication|erklarung|解析',
    ),
  ],
  ['flashCard', matchWhole('flash ?card|hint')],
  [
    'topic',
    matchWhole(
      'topic|domain|category|subject|chapter|unit|section|tema|theme|thema|categori[ae]|bloque|知识点|章节',
    ),
  ],
  ['marks', matchWhole('marks?|points?|score|default ?(?:mark|grade)|puntos|pontos|punkte|分值|分数')],
  [
    'image',
    matchWhole(
      '(?:question )?(?:image[mn]?|img|figur[ae]|picture|bild|图片(?:名称)?)(?: (?:url|link|file|\\d+))?',
    ),
  ],
  ['chipReuse', matchWhole('reuse chips')],
  ['textFormat', matchWhole('text format')],
];

const ONE_BASED_TEMPLATES = [
  ['answer 1', 'time limit', 'correct answer'],
  ['option 1', 'time in seconds', 'correct answer'],
];

const REPEATABLE_ROLES: ColumnRole[] = ['stem', 'option', 'blankAnswer', 'image', 'key'];

function recognizeHeader(header: string): ColumnRole {
  const words = normalizeHeader(header);
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? 'ignore';
}

function getOptionLabel(header: string): string | undefined {
  // "Option (A)" has its label in the part that normalizeHeader takes for a remark.
  const words = normalizeHeader(header.replace(/\((\w)\)\s*$/, ' $1'));
  return DISTRACTOR_PATTERN.test(words) ? undefined : LABELLED_OPTION_PATTERN.exec(words)?.[1];
}

function listLabelledColumns(headers: string[]): { index: number; rank: number }[] {
  return headers.flatMap((header, index) => {
    const label = getOptionLabel(header);
    return label ? [{ index, rank: /\d/.test(label) ? Number(label) : parseInt(label, 36) - 9 }] : [];
  });
}

/**
 * Returns the indexes of the option columns in label order. Labels must count up from A, 0 or 1,
 * so that a lone "Q" or "N" column is no option.
 */
export function findOptionColumns(headers: string[]): number[] {
  const columns = listLabelledColumns(headers).sort((left, right) => left.rank - right.rank);
  const ranks = new Set(columns.map(({ rank }) => rank));
  let lastRank = 0;
  while (ranks.has(lastRank + 1)) lastRank++;
  return columns.filter(({ rank }) => rank <= lastRank).map(({ index }) => index);
}

/** True when a label repeats or is left out (A, B, D), or distractors are mixed in: a key has no certain column. */
export function hasIrregularOptionLabels(headers: string[]): boolean {
  const ranks = listLabelledColumns(headers).map(({ rank }) => rank);
  const optionCount = findOptionColumns(headers).length;
  const isMixed = optionCount > 0 && hasDistractorHeaders(headers);
  return isMixed || new Set(ranks).size < ranks.length || ranks.includes(optionCount + 2);
}

/** Returns the indexes of the columns headed "Correct" or "Correct answer 2", which may each hold part of a key. */
export function findPartialKeyColumns(headers: string[]): number[] {
  return headers.flatMap((header, index) => (PARTIAL_KEY_PATTERN.test(normalizeHeader(header)) ? index : []));
}

export function hasDistractorHeaders(headers: string[]): boolean {
  return headers.some((header) => DISTRACTOR_PATTERN.test(normalizeHeader(header)));
}

/** True when every key repeats a header such as "Option 2", and the headers count from 1. */
export function areKeysNumberedHeaders(headers: string[], keys: string[]): boolean {
  const names = findOptionColumns(headers).map((index) => normalizeHeader(headers[index] ?? ''));
  return (
    /\D 1$/.test(names[0] ?? '') && keys.every((key) => key === '' || names.includes(normalizeHeader(key)))
  );
}

/** The templates of Kahoot, Blooket and Quizizz number their options from 1. */
export function isOneBasedTemplate(headers: string[]): boolean {
  const names = headers.map(normalizeHeader);
  return ONE_BASED_TEMPLATES.some((template) => template.every((name) => names.includes(name)));
}

/** Returns a role for each header. Several columns may be proposed as the stem or the key. */
export function recognizeHeaders(headers: string[]): ColumnRole[] {
  const optionIndexes = findOptionColumns(headers);
  const roles = headers.map((header, index) => {
    if (optionIndexes.includes(index)) return 'option';
    return getOptionLabel(header) ? 'ignore' : recognizeHeader(header);
  });
  return roles.map((role, index) =>
    REPEATABLE_ROLES.includes(role) || roles.indexOf(role) === index ? role : 'ignore',
  );
}

/** A question row can hold "A" or "2" too, so a header needs a named stem, a named key or named options. */
export function scoreQuestionHeader(cells: string[]): number {
  const roles = recognizeHeaders(cells);
  const namedCount = roles.filter(
    (role, index) => role !== 'ignore' && (cells[index]?.length ?? 0) > 1,
  ).length;
  const knownCount = roles.filter((role) => role !== 'ignore').length;
  const hasLetterHeaders = cells.join().toUpperCase().includes('A,B,C');
  const isHeader = cells.length > 1 && (roles.includes('stem') || namedCount > 1 || hasLetterHeaders);
  return isHeader ? knownCount + (roles.includes('stem') ? 2 : 0) : 0;
}
