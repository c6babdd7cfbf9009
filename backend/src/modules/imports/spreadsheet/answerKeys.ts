import { ANSWER_WORDS, CONJUNCTION_WORDS, OPTION_WORDS } from './labelWords.js';

/** The ways in which a key cell can refer to option columns. */
export const KEY_NOTATIONS = ['letter', 'text', 'oneBased', 'zeroBased'] as const;
export type KeyNotation = (typeof KEY_NOTATIONS)[number];

const MAX_LIST_KEY_LENGTH = 2000;
const LABEL_WORD_PATTERN = new RegExp(
  `(?<![a-z])(?:${OPTION_WORDS}|${ANSWER_WORDS}|${CONJUNCTION_WORDS})(?![a-z]{2})`,
  'g',
);
// Portuguese "A e C" and Spanish "A y C".
const LETTER_CONJUNCTION_PATTERN = /(?<=[A-Z\d]\)?) [ey] /g;
const LETTER_WITH_TEXT_PATTERN = /^\(?([a-z])\s*(?:[).:–-]\s*(\S.*)|\((.+)\))$/s;
const TRUE_WORDS = ['true', 't', 'vrai', 'verdadero', 'verdadeiro', 'vero', 'wahr', '对', '正确', '√'];
const FALSE_WORDS = ['false', 'f', 'faux', 'falso', 'falsch', '错', '错误', '×'];

export function getOptionLetter(index: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + index);
}

export function parseTrueFalse(text: string): boolean | null {
  const word = text.toLowerCase().replace(/\.$/, '');
  if (TRUE_WORDS.includes(word)) return true;
  return FALSE_WORDS.includes(word) ? false : null;
}

function foldText(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim().toLowerCase();
}

/** Prefers an exact match, because options may differ only by case (`Co`, `CO`). */
function findOptionByText(text: string, options: string[]): number | null {
  if (options.includes(text)) return options.indexOf(text);
  const foldedText = foldText(text);
  const indexes = options.flatMap((option, index) => (foldText(option) === foldedText ? [index] : []));
  return indexes.length === 1 ? (indexes[0] ?? null) : null;
}

/** Matches "F" or "FALSE" to the option "False", when the options are only true and false. */
function findTrueFalseOption(key: string, options: string[]): number | null {
  const values = options.map(parseTrueFalse);
  const keyValue = parseTrueFalse(key);
  const isTrueFalse = options.filter(Boolean).length === 2 && values.includes(true) && values.includes(false);
  return isTrueFalse && keyValue !== null ? values.indexOf(keyValue) : null;
}

function readTexts(key: string, options: string[]): number[] | null {
  const wholeIndex = findOptionByText(key, options) ?? findTrueFalseOption(key, options);
  if (wholeIndex !== null) return [wholeIndex];
  if (key.length > MAX_LIST_KEY_LENGTH) return null;
  for (const separator of ['\n', '|', ';', ',']) {
    const indexes = key.split(separator).map((part) => findOptionByText(part.trim(), options));
    if (indexes.every((index) => index !== null)) return indexes;
  }
  return null;
}

function removeLabelWords(key: string): string {
  return key
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(LETTER_CONJUNCTION_PATTERN, ' ')
    .toLowerCase()
    .replaceAll('_', ' ')
    .replace(LABEL_WORD_PATTERN, ' ')
    .replace(/^\s*:/, '');
}

function readLetters(key: string, options: string[]): number[] | null {
  const toIndex = (letter: string): number => letter.charCodeAt(0) - 'a'.charCodeAt(0);
  const [, labelLetter, text, bracketedText] = LETTER_WITH_TEXT_PATTERN.exec(foldText(key)) ?? [];
  if (labelLetter && (text ?? bracketedText) === foldText(options[toIndex(labelLetter)] ?? ''))
    return [toIndex(labelLetter)];

  // In "a e c" the "e" could be an option or Portuguese "and".
  if (/[a-z]\)? e /.test(key)) return null;
  // In "A-C" the hyphen could mean a range or a list, so it is not a separator.
  const letters = removeLabelWords(key).replace(/[\s,;.、/|&+()[\]"']/g, '');
  if (!/^[a-z]+$/.test(letters)) return null;
  // A word such as "Bad" or "CAB" that is also an option is that option's text.
  if (letters.length > 1 && /^[a-z]+$/i.test(key) && findOptionByText(key, options) !== null) return null;
  return [...letters].map(toIndex);
}

function readNumbers(key: string, options: string[], firstNumber: number): number[] | null {
  // "1.3" that is also an option is that option's text, not the list of 1 and 3.
  if (/^\d+[.,]\d*[1-9]$/.test(key) && options.includes(key)) return null;
  // Data tools write 2 as "2.0"; a spreadsheet with a decimal comma turns the list "1,3" into 1.3.
  const list = removeLabelWords(key).replace(/^(\d+)\.0+$/, '$1');
  if (!/^[\d\s,;.、/|&+()[\]"']+$/.test(list)) return null;
  return list.match(/\d+/g)?.map((digits) => Number(digits) - firstNumber) ?? null;
}

function readIndexes(key: string, options: string[], notation: KeyNotation): number[] | null {
  if (notation === 'text') return readTexts(key, options);
  if (key.length > MAX_LIST_KEY_LENGTH) return null;
  return notation === 'letter'
    ? readLetters(key, options)
    : readNumbers(key, options, notation === 'oneBased' ? 1 : 0);
}

/**
 * Returns the indexes into `options` that `key` names, in its order, or null if it names anything else.
 * `options` has one entry per option column, including empty ones. Only drag and drop may repeat an index.
 */
export function resolveKey(
  key: string,
  options: string[],
  notation: KeyNotation,
  allowRepeats = false,
): number[] | null {
  const indexes = key === '' ? null : readIndexes(key, options, notation);
  if (!indexes?.every((index) => options[index])) return null;
  return allowRepeats || new Set(indexes).size === indexes.length ? indexes : null;
}

/** Reads `key` as the options' own text, unless it could also be their letters or numbers. */
export function resolveSpelledOutKey(key: string, options: string[], allowRepeats = false): number[] | null {
  const isLabel =
    /^(?:[a-z]|[\d\s.,;]+)$/i.test(key) &&
    KEY_NOTATIONS.some((notation) => notation !== 'text' && resolveKey(key, options, notation, true));
  return isLabel ? null : resolveKey(key, options, 'text', allowRepeats);
}

export function formatAcceptedAnswers(answers: string[]): string {
  return answers.map((answer) => answer.replaceAll('|', '\\|')).join(' | ');
}

/** Splits at `|`, unless the result shows that the bar is part of one answer, as in `|x|` or `P(A|B)`. */
export function parseAcceptedAnswers(cell: string): string[] {
  const parts = cell.split(/(?<!\\)\||\n/).map((part) => part.trim());
  const isBalanced = (part: string): boolean => part.split('(').length === part.split(')').length;
  const isList = cell.includes(' | ') || parts.every((part) => part !== '' && isBalanced(part));
  return (isList ? parts : [cell]).filter((part) => part !== '').map((part) => part.replaceAll('\\|', '|'));
}
