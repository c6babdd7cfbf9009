import { createNotice, SkippedQuestionError } from '../notices.js';
import {
  createEntry,
  parseMarks,
  type ConversionContext,
  type EmbeddedImages,
  type ParsedEntry,
  type QuestionFields,
} from '../parsedQuestion.js';
import { BLANK_MARKER, numberBlankMarkers, replaceBlanks } from '../text/blanks.js';
import { convertPlainText } from '../text/convertPlainText.js';
import { convertText, stripTags, type SourceText, type TextFormat } from '../text/convertText.js';
import { convertImage, getFileName } from '../text/images.js';
import { BLANK_ORDER_ELEMENT, EXPORT_TAG, extractClozeGaps } from './cloze.js';
import {
  composeExplanation,
  convertAcceptedAnswers,
  convertCategoryPath,
  convertWeightedChoices,
  createShortAnswerBody,
  type WeightedAnswer,
} from './moodleRules.js';
import {
  getAttribute,
  getChildText,
  getSourceText,
  getText,
  listChildren,
  readQuestionElements,
  type XmlElement,
} from './moodleXmlDocument.js';

type QuestionSource = {
  element: XmlElement;
  stem: SourceText;
  format: TextFormat;
  context: ConversionContext;
};
type ConvertedQuestion = QuestionFields & { answers?: WeightedAnswer[] };

const TRUE_FALSE_LABELS = new Map([
  ['true', 'True'],
  ['false', 'False'],
]);

// Shorter combined feedback is Moodle's stock "Your answer is correct." in some language.
const MIN_COMBINED_FEEDBACK_LENGTH = 60;

function convertChildren({ element, format, context }: QuestionSource, name: string): string[] {
  return listChildren(element, name).map((child) => convertText(getSourceText(child, format), context));
}

/** Moodle 1.9 keeps a question's image outside its text. */
function convertStem({ element, stem, context }: QuestionSource, text = stem.text): string {
  const imageSource = getChildText(element, 'image');
  const convertedText = convertText({ ...stem, text }, context);
  if (imageSource === '') return convertedText;
  const base64 = getChildText(element, 'image_base64');
  const files = new Map(base64 === '' ? [] : [[getFileName(imageSource), base64]]);
  return `${convertedText}\n\n${convertImage(imageSource, '', files, context)}`.trim();
}

function readAnswers(source: QuestionSource, readText: (answer: XmlElement) => string): WeightedAnswer[] {
  return listChildren(source.element, 'answer').map((answer) => {
    const fraction = getAttribute(answer, 'fraction');
    const percent = Number(fraction.replace(',', '.'));
    if (Number.isNaN(percent)) throw new SkippedQuestionError('unknownKey', fraction);
    const [feedback = ''] = convertChildren({ ...source, element: answer }, 'feedback');
    return { text: readText(answer), percent, feedback };
  });
}

function convertMultipleChoice(source: QuestionSource): ConvertedQuestion {
  const { element, format, context } = source;
  const answers = readAnswers(source, (answer) => convertText(getSourceText(answer, format), context));
  const isSingle =
    getAttribute(element, 'type') === 'multichoice' &&
    !/^(?:false|0)$/i.test(getChildText(element, 'single'));
  return { ...convertWeightedChoices(convertStem(source), answers, isSingle, context), answers };
}

/** Moodle writes `true` and `false`; texts in another language are kept as the options. */
function convertTrueFalse(source: QuestionSource): ConvertedQuestion {
  const answers = readAnswers(source, (answer) => {
    const text = getText(answer);
    return TRUE_FALSE_LABELS.get(text.toLowerCase()) ?? convertPlainText(text);
  });
  return { ...convertWeightedChoices(convertStem(source), answers, true, source.context), answers };
}

function convertShortAnswer(source: QuestionSource): ConvertedQuestion {
  const answers = readAnswers(source, getText);
  if (getChildText(source.element, 'usecase') === '1')
    source.context.warnings.push(createNotice('caseSensitive'));
  return {
    ...createShortAnswerBody(convertStem(source), convertAcceptedAnswers(answers, source.context)),
    answers,
  };
}

/** In Moodle, `[[n]]` names the correct choice; here it numbers the blank. */
function convertMissingWords(
  source: QuestionSource,
  choiceName: 'dragbox' | 'selectoption',
): ConvertedQuestion {
  const choices = listChildren(source.element, choiceName);
  const allOptions = convertChildren(source, choiceName);
  const keptIndexes = allOptions.flatMap((option, index) => (option === '' ? [] : [index]));
  const correct: number[] = [];
  const text = source.stem.text.replace(/\[\[(\d+)\]\]/g, (gap, choiceNumber: string) => {
    const optionIndex = keptIndexes.indexOf(Number(choiceNumber) - 1);
    if (optionIndex === -1) throw new SkippedQuestionError('unknownKey', gap);
    correct.push(optionIndex);
    return BLANK_MARKER;
  });
  if (correct.length === 0) throw new SkippedQuestionError('missingKey');
  if (new Set(choices.map((choice) => getChildText(choice, 'group'))).size > 1) {
    source.context.warnings.push(createNotice('mergedChipGroups'));
  }
  return {
    type: 'dragdrop',
    stem: numberBlankMarkers(convertStem(source, text)),
    options: allOptions.filter((option) => option !== ''),
    correct,
    allowChipReuse: new Set(correct).size < correct.length || choices.some((choice) => 'infinite' in choice),
  };
}

function convertExportedCloze(source: QuestionSource): ConvertedQuestion {
  const { text, acceptedAnswers } = extractClozeGaps(source.stem.text);
  return {
    type: 'fill',
    stem: numberBlankMarkers(convertStem(source, text)),
    options: [],
    correct: acceptedAnswers,
  };
}

function convertByType(source: QuestionSource): ConvertedQuestion {
  const type = getAttribute(source.element, 'type');
  switch (type) {
    case 'multichoice':
    case 'multichoiceset':
    case 'oumultiresponse':
      return convertMultipleChoice(source);
    case 'truefalse':
      return convertTrueFalse(source);
    case 'shortanswer':
      return convertShortAnswer(source);
    case 'ddwtos':
      return convertMissingWords(source, 'dragbox');
    case 'gapselect':
      return convertMissingWords(source, 'selectoption');
    case 'description':
      throw new SkippedQuestionError('notAQuestion');
    default:
      if (type === 'cloze' && source.format === 'native') return convertExportedCloze(source);
      throw new SkippedQuestionError('unsupportedType', type);
  }
}

function restoreBlankOrder(question: ConvertedQuestion, blankOrder: string): ConvertedQuestion {
  if (blankOrder === '' || (question.type !== 'fill' && question.type !== 'dragdrop')) return question;
  const blankNumbers = blankOrder.split(',').map(Number);
  const stem = replaceBlanks(question.stem, (position) => `[[${blankNumbers[position - 1]}]]`);
  const sortByBlankNumber = <Key>(keys: Key[]): Key[] =>
    keys.map((key, index) => keys[blankNumbers.indexOf(index + 1)] ?? key);
  return question.type === 'fill'
    ? { ...question, stem, correct: sortByBlankNumber(question.correct) }
    : { ...question, stem, correct: sortByBlankNumber(question.correct) };
}

function convertQuestion(element: XmlElement, context: ConversionContext): QuestionFields {
  const tags = listChildren(listChildren(element, 'tags')[0], 'tag').map(getText);
  const format = tags.includes(EXPORT_TAG) ? 'native' : 'auto';
  const stem = getSourceText(listChildren(element, 'questiontext')[0], format);
  const source: QuestionSource = { element, stem, format, context };

  const { answers = [], ...fields } = restoreBlankOrder(
    convertByType(source),
    getChildText(element, BLANK_ORDER_ELEMENT),
  );
  const combinedFeedback = ['correctfeedback', 'partiallycorrectfeedback', 'incorrectfeedback']
    .flatMap((name) => convertChildren(source, name))
    .filter((text) => text.length >= MIN_COMBINED_FEEDBACK_LENGTH);
  const feedback = [...convertChildren(source, 'generalfeedback'), ...new Set(combinedFeedback)];
  const hints = convertChildren(source, 'hint').filter((hint) => hint !== '');
  return {
    ...fields,
    explanation: composeExplanation(feedback, answers),
    flashCard: hints.length > 0 ? hints.join('\n\n') : null,
    marks: parseMarks(getChildText(element, 'defaultgrade')),
  };
}

export function parseMoodleXml(text: string, images: EmbeddedImages): ParsedEntry[] {
  let topicName: string | null = null;
  return readQuestionElements(text).flatMap(({ line, element }) => {
    if (getAttribute(element, 'type') === 'category') {
      topicName = convertCategoryPath(getChildText(element, 'category'));
      return [];
    }
    const excerpt = stripTags(getChildText(element, 'questiontext')).trim() || getChildText(element, 'name');
    return [
      createEntry({ line, excerpt }, images, (context) => ({
        ...convertQuestion(element, context),
        topicName,
      })),
    ];
  });
}
