import gift, { type GIFTQuestion, type TextChoice, type TextFormat as GiftText } from 'gift-pegjs';
import { MAX_MARKUP_LENGTH } from '../limits.js';
import { SkippedQuestionError } from '../notices.js';
import {
  createEntry,
  createTrueFalseBody,
  type ConversionContext,
  type EmbeddedImages,
  type ParsedEntry,
  type QuestionFields,
} from '../parsedQuestion.js';
import { BLANK_MARKER } from '../text/blanks.js';
import { convertPlainText } from '../text/convertPlainText.js';
import { convertText, stripTags } from '../text/convertText.js';
import { detachDataImages, NO_ATTACHED_FILES, type AttachedFiles } from '../text/images.js';
import {
  CATEGORY_PATTERN,
  removeGiftTitle,
  splitGiftBlocks,
  splitGiftParts,
  type GiftParts,
} from './giftBlocks.js';
import {
  composeExplanation,
  convertAcceptedAnswers,
  convertCategoryPath,
  convertWeightedChoices,
  createShortAnswerBody,
  hasFullCredit,
  type WeightedAnswer,
} from './moodleRules.js';

const VISIBLE_GAP = '_____';

// Moodle reads `\n` as a line break; before these letters it starts a LaTeX command such as `\neq`.
const LATEX_N_COMMAND_PATTERN = /\\\\|\\(?=n(?:eq?|u|abla|eg|ot|otin|i|leq|geq|mid)(?![a-zA-Z]))/g;

function escapeCharacters(text: string, characters: string): string {
  return text.replace(/\\[^]|[:=~#]/g, (match) => (characters.includes(match) ? `\\${match}` : match));
}

function protectLatexCommands(text: string): string {
  return /\\[([]|\$\$/.test(text) ? text.replace(LATEX_N_COMMAND_PATTERN, '\\\\') : text;
}

/**
 * gift-pegjs rejects control characters that Moodle reads literally, such as a colon in a stem, and does not
 * report where embedded answers stood. This rewrites the question as `stem {answers}` in the strict grammar.
 */
function formatStrictSource({ format, before, answers, after }: GiftParts): string {
  const stem = after.trim() === '' ? before : before + BLANK_MARKER + after;
  const feedbackIndex = answers.includes('####') ? answers.lastIndexOf('####') : answers.length;
  const choices = answers.slice(0, feedbackIndex).trim();
  const feedback = answers.slice(feedbackIndex + 4).trim();
  const strictChoices = escapeCharacters(choices, ':').replace(/^(?:true|false|t|f)(?=\s*(?:#|$))/i, (word) =>
    word.toUpperCase(),
  );
  const strictFeedback = feedback === '' ? '' : `####${escapeCharacters(feedback, ':=~#')}`;
  return protectLatexCommands(
    `${format}${escapeCharacters(stem, ':=~#')} {${strictChoices} ${strictFeedback}}`,
  );
}

function parseStrictSource(source: string): GIFTQuestion {
  try {
    const [question] = gift.parse(source);
    if (question) return question;
  } catch (error) {
    if (!(error instanceof gift.SyntaxError)) throw error;
  }
  throw new SkippedQuestionError('syntaxError');
}

function convertQuestion(
  parsed: GIFTQuestion,
  files: AttachedFiles,
  context: ConversionContext,
): QuestionFields {
  const convert = (source: GiftText | null): string =>
    source
      ? convertText(
          { text: source.text, format: source.format === 'moodle' ? 'auto' : source.format, files },
          context,
        )
      : '';
  const toAnswer = (choice: TextChoice, text: string): WeightedAnswer => ({
    text,
    percent: choice.weight ?? (choice.isCorrect ? 100 : 0),
    feedback: convert(choice.feedback),
  });

  switch (parsed.type) {
    case 'TF': {
      // The first feedback is for a wrong response and the second for a right one, whatever the library calls them.
      const answers = [
        { text: parsed.isTrue ? 'False' : 'True', percent: 0, feedback: convert(parsed.trueFeedback) },
        { text: parsed.isTrue ? 'True' : 'False', percent: 100, feedback: convert(parsed.falseFeedback) },
      ];
      const stem = convert(parsed.stem).replace(BLANK_MARKER, ' ').trim();
      const explanation = composeExplanation([convert(parsed.globalFeedback)], answers);
      return { ...createTrueFalseBody(stem, parsed.isTrue), explanation };
    }
    case 'MC': {
      const answers = parsed.choices.map((choice) => toAnswer(choice, convert(choice.text)));
      const stem = convert(parsed.stem).replace(BLANK_MARKER, VISIBLE_GAP);
      const explanation = composeExplanation([convert(parsed.globalFeedback)], answers);
      return { ...convertWeightedChoices(stem, answers, answers.some(hasFullCredit), context), explanation };
    }
    case 'Short': {
      const answers = parsed.choices.map((choice) => toAnswer(choice, choice.text.text));
      const labelledAnswers = answers.map((answer) =>
        answer.text === '*' ? answer : { ...answer, text: convertPlainText(answer.text) },
      );
      const explanation = composeExplanation([convert(parsed.globalFeedback)], labelledAnswers);
      return {
        ...createShortAnswerBody(convert(parsed.stem), convertAcceptedAnswers(answers, context)),
        explanation,
      };
    }
    default:
      throw new SkippedQuestionError('unsupportedType', parsed.type.toLowerCase());
  }
}

function parseBlock(blockText: string, context: ConversionContext): QuestionFields {
  const unescapedDataUris = blockText.replace(
    /data\\(:image\/[\w.+-]+;base64,[A-Za-z0-9+/]+)(?:\\=)*/g,
    'data$1',
  );
  const { markup, files } = detachDataImages(unescapedDataUris, NO_ATTACHED_FILES);
  if (markup.length > MAX_MARKUP_LENGTH) throw new SkippedQuestionError('tooLong');
  const parts = splitGiftParts(markup);
  if (parts === 'description') throw new SkippedQuestionError('notAQuestion');
  if (parts === 'invalid') throw new SkippedQuestionError('syntaxError');
  if (/^\s*#(?!###)/.test(parts.answers)) throw new SkippedQuestionError('unsupportedType', 'numerical');
  return convertQuestion(parseStrictSource(formatStrictSource(parts)), files, context);
}

export function parseGift(text: string, images: EmbeddedImages): ParsedEntry[] {
  let topicName: string | null = null;
  return splitGiftBlocks(text).flatMap(({ line, text: blockText }) => {
    if (CATEGORY_PATTERN.test(blockText)) {
      topicName = convertCategoryPath(blockText.replace(CATEGORY_PATTERN, ''));
      return [];
    }
    const excerpt = stripTags(removeGiftTitle(blockText)).replace(/^\[\w+\]|\\n|\\(?=[:=~#{}])/g, '');
    return [
      createEntry({ line, excerpt }, images, (context) => ({ ...parseBlock(blockText, context), topicName })),
    ];
  });
}
