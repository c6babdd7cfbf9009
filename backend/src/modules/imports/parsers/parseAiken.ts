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
import { getOptionLetter, parseTrueFalse, resolveKey } from '../spreadsheet/answerKeys.js';
import { convertText } from '../text/convertText.js';
import { QUESTION_NUMBER_PATTERN, splitAikenBlocks, type AikenBlock } from './aikenBlocks.js';
import { createShortAnswerBody } from './moodleRules.js';

function findCorrectIndexes({ options, key }: AikenBlock): number[] {
  if (!key) return options.flatMap(({ isStarred }, index) => (isStarred ? [index] : []));
  const optionTexts = options.map(({ text }) => text);
  const indexes = resolveKey(key, optionTexts, 'letter') ?? resolveKey(key, optionTexts, 'text');
  // A number could be an option's text or its position.
  if (!indexes || /^\d+$/.test(key)) throw new SkippedQuestionError('unknownKey', key);
  return indexes;
}

function convertWithoutOptions(stem: string, key: string): QuestionBody {
  const isTrue = parseTrueFalse(key);
  if (isTrue !== null) return createTrueFalseBody(stem, isTrue);
  if (!stem.includes('___')) throw new SkippedQuestionError('tooFewOptions');
  return createShortAnswerBody(stem, [key]);
}

function convertBlock(block: AikenBlock, context: ConversionContext): QuestionFields {
  const { options, key } = block;
  if (block.stem === '' || (options.length === 0 && !key)) {
    throw new SkippedQuestionError(options.length > 1 ? 'missingStem' : 'notAQuestion');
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

/** Reads Aiken files, and the looser forms of it that people paste from a document. */
export function parseAiken(text: string, images: EmbeddedImages): ParsedEntry[] {
  return splitAikenBlocks(text).map((block) => {
    const excerpt = block.stem || (block.options[0]?.text ?? block.key ?? '');
    return createEntry({ line: block.line, excerpt }, images, (context) => convertBlock(block, context));
  });
}
