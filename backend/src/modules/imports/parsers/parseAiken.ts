import { SkippedQuestionError } from '../notices.js';
import {
  createChoiceBody,
  createEntry,
  createTrueFalseBody,
  type ConversionContext,
  type EmbeddedImages,
  type ParsedEntry,
  type QuestionBody,
  type QuestionFields,
} from '../parsedQuestion.js';
import {
  getOptionLetter,
  parseTrueFalse,
  resolveKey,
  resolveSpelledOutKey,
} from '../spreadsheet/answerKeys.js';
import { convertText } from '../text/convertText.js';
import {
  getQuestionNumber,
  QUESTION_NUMBER_PATTERN,
  splitAikenBlocks,
  type AikenBlock,
} from './aikenBlocks.js';
import { splitAnswerList } from './answerList.js';
import { createShortAnswerBody } from './moodleRules.js';

function findCorrectIndexes({ options, keys }: AikenBlock): number[] {
  const optionTexts = options.map(({ text }) => text);
  const starredIndexes = options.flatMap(({ isStarred }, index) => (isStarred ? [index] : []));
  const readings = keys.filter(Boolean).map((key) => {
    const indexes = resolveKey(key, optionTexts, 'letter') ?? resolveSpelledOutKey(key, optionTexts);
    if (!indexes) throw new SkippedQuestionError('unknownKey', key);
    return indexes.toSorted((left, right) => left - right);
  });
  if (starredIndexes.length > 0) readings.push(starredIndexes);
  if (new Set(readings.map(String)).size > 1) throw new SkippedQuestionError('conflictingKeys');
  return readings[0] ?? [];
}

function convertWithoutOptions(stem: string, key: string): QuestionBody {
  const isTrue = parseTrueFalse(key);
  if (isTrue !== null) return createTrueFalseBody(stem, isTrue);
  if (!stem.includes('___')) throw new SkippedQuestionError('tooFewOptions');
  return createShortAnswerBody(stem, [key]);
}

function convertBlock(block: AikenBlock, context: ConversionContext): QuestionFields {
  const { options } = block;
  const [key] = block.keys;
  if (block.stem === '') throw new SkippedQuestionError(options.length > 1 ? 'missingStem' : 'notAQuestion');
  if (options.length === 0 && !key) {
    throw new SkippedQuestionError(getQuestionNumber(block.stem) === null ? 'notAQuestion' : 'tooFewOptions');
  }
  const convert = (text: string): string => convertText({ text, format: 'plain' }, context);
  const stem = convert(block.stem.trim().replace(QUESTION_NUMBER_PATTERN, ''));
  const explanation = convert(block.explanation);
  if (options.length === 0 && key) return { ...convertWithoutOptions(stem, key), explanation };

  const misplacedOption = options.find(
    ({ letter }, index) => letter.toUpperCase() !== getOptionLetter(index),
  );
  if (misplacedOption) throw new SkippedQuestionError('optionsOutOfOrder', misplacedOption.letter);
  const optionTexts = options.map(({ text }) => convert(text));
  return { ...createChoiceBody(stem, optionTexts, findCorrectIndexes(block)), explanation };
}

/** Gives each question its entry of the closing list, unless sections repeat the question numbers. */
function applyAnswerList(blocks: AikenBlock[], keysByNumber: Map<number, string>): AikenBlock[] {
  const numbers = blocks.flatMap(({ stem }) => getQuestionNumber(stem) ?? []);
  if (new Set(numbers).size < numbers.length) return blocks;
  return blocks.map((block) => {
    const key = keysByNumber.get(getQuestionNumber(block.stem) ?? NaN);
    return key ? { ...block, keys: [...block.keys, key] } : block;
  });
}

/** When only the last of several questions has an answer line, "Answers: A, B" is the key of them all. */
function discardUnnumberedAnswerList(blocks: AikenBlock[]): AikenBlock[] {
  const questions = blocks.filter(({ options }) => options.length > 0);
  const [firstKeyed, ...otherKeyed] = questions.filter(({ keys }) => keys.length > 0);
  const letterCount = firstKeyed?.keys[0]?.match(/\b[a-z]\b/gi)?.length ?? 0;
  const isList = questions.length > 1 && otherKeyed.length === 0 && letterCount === questions.length;
  return blocks.map((block) => (isList && block === firstKeyed ? { ...block, keys: [] } : block));
}

/** Reads Aiken files, and the looser forms of it that people paste from a document. */
export function parseAiken(text: string, images: EmbeddedImages): ParsedEntry[] {
  const { questionText, keysByNumber } = splitAnswerList(text);
  const blocks = applyAnswerList(discardUnnumberedAnswerList(splitAikenBlocks(questionText)), keysByNumber);
  return blocks.map((block) => {
    const excerpt = block.stem || (block.options[0]?.text ?? block.keys[0] ?? '');
    return createEntry({ line: block.line, excerpt }, images, (context) => convertBlock(block, context));
  });
}
