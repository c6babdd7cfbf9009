import { listBlankNumbers, scanContent } from '../../content/contentTokens.js';
import { truncateText } from '../notices.js';
import type { PortableQuestion } from '../parsedQuestion.js';
import { BLANK_ORDER_ELEMENT, EXPORT_TAG, formatClozeGap } from '../parsers/cloze.js';
import { replaceBlanks } from '../text/blanks.js';
import { MOODLE_FILE_PREFIX } from '../text/images.js';

/** The exported files by image ID. */
export type ExportedImages = ReadonlyMap<string, { extension: string; base64: string }>;

type QuestionElements = { type: string; stem: string; elements: string[] };

// XML 1.0 cannot hold these characters, not even as references.
const NON_XML_CHARACTER_PATTERN = /[^\t\n\r\u0020-\ufffd\u{10000}-\u{10ffff}]/gu;

function formatText(text: string): string {
  const escapedText = text
    .replace(NON_XML_CHARACTER_PATTERN, '')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
  return `<text>${escapedText}</text>`;
}

function formatContent(tagName: string, content: string, images: ExportedImages, attributes = ''): string {
  const fileElements = new Set<string>();
  const text = scanContent(content)
    .map((token) => {
      const image = token.type === 'image' ? images.get(token.imageId) : undefined;
      if (token.type !== 'image' || !image) return token.source;
      const fileName = `${token.imageId}.${image.extension}`;
      fileElements.add(`<file name="${fileName}" path="/" encoding="base64">${image.base64}</file>`);
      return `![${token.altText}](${MOODLE_FILE_PREFIX}${fileName})`;
    })
    .join('');
  return `<${tagName}${attributes} format="markdown">${formatText(text)}${[...fileElements].join('')}</${tagName}>`;
}

function formatChoice(
  question: PortableQuestion,
  correctIndexes: number[],
  images: ExportedImages,
): QuestionElements {
  const isSingle = question.type === 'single';
  const correctPercent = Number((100 / correctIndexes.length).toFixed(5));
  // Moodle has no all-or-nothing rule; -100 at least gives no marks once a wrong option is chosen.
  const wrongPercent = isSingle ? 0 : -100;
  const answers = question.options.map((option, index) => {
    const percent = correctIndexes.includes(index) ? correctPercent : wrongPercent;
    return formatContent('answer', option, images, ` fraction="${percent}"`);
  });
  const settings = [`<single>${isSingle}</single>`, '<shuffleanswers>false</shuffleanswers>'];
  return { type: 'multichoice', stem: question.stem, elements: [...settings, ...answers] };
}

/** Moodle's short answer has one blank, at the stem's row of underscores. Other questions need a cloze. */
function formatFill(stem: string, correct: string[][]): QuestionElements {
  const [acceptedAnswers = []] = correct;
  if (listBlankNumbers(stem).length > 1 || /___|[_\\]\[\[|\]\]_/.test(stem)) {
    const clozeStem = replaceBlanks(stem, (blankNumber) => formatClozeGap(correct[blankNumber - 1] ?? []));
    return { type: 'cloze', stem: clozeStem, elements: [] };
  }
  const answers = acceptedAnswers.map(
    (answer) => `<answer fraction="100">${formatText(answer.replaceAll('*', '\\*'))}</answer>`,
  );
  const shortAnswerStem = replaceBlanks(stem, () => '_____');
  return { type: 'shortanswer', stem: shortAnswerStem, elements: ['<usecase>0</usecase>', ...answers] };
}

function formatDragDrop(
  question: PortableQuestion,
  correct: number[],
  images: ExportedImages,
): QuestionElements {
  const settings = `<group>1</group>${question.allowChipReuse ? '<infinite/>' : ''}`;
  const chips = question.options.map((option) =>
    formatContent('dragbox', option, images).replace(/<\/dragbox>$/, `${settings}$&`),
  );
  const stem = replaceBlanks(question.stem, (blankNumber) => `[[${(correct[blankNumber - 1] ?? 0) + 1}]]`);
  return { type: 'ddwtos', stem, elements: ['<shuffleanswers>1</shuffleanswers>', ...chips] };
}

function formatByType(question: PortableQuestion, images: ExportedImages): QuestionElements {
  if (question.type === 'fill') return formatFill(question.stem, question.correct);
  if (question.type === 'dragdrop') return formatDragDrop(question, question.correct, images);
  return formatChoice(question, [question.correct].flat(), images);
}

function formatBlankOrder(stem: string): string[] {
  const blankNumbers = listBlankNumbers(stem);
  const isInOrder = blankNumbers.every((blankNumber, index) => blankNumber === index + 1);
  return isInOrder ? [] : [`<${BLANK_ORDER_ELEMENT}>${blankNumbers.join()}</${BLANK_ORDER_ELEMENT}>`];
}

function formatQuestion(question: PortableQuestion, images: ExportedImages): string {
  const { type, stem, elements } = formatByType(question, images);
  const children = [
    `<name>${formatText(truncateText(question.stem))}</name>`,
    formatContent('questiontext', stem, images),
    formatContent('generalfeedback', question.explanation, images),
    `<defaultgrade>${question.marks}</defaultgrade>`,
    ...elements,
    ...formatBlankOrder(question.stem),
    ...(question.flashCard ? [formatContent('hint', question.flashCard, images)] : []),
    `<tags><tag>${formatText(EXPORT_TAG)}</tag></tags>`,
  ];
  return `  <question type="${type}">\n${children.map((child) => `    ${child}\n`).join('')}  </question>\n`;
}

function formatCategory(topicName: string | null): string {
  const path = `$course$/top/${(topicName ?? '').replaceAll('/', '//')}`;
  return `  <question type="category">\n    <category>${formatText(path)}</category>\n  </question>\n`;
}

export function formatMoodleXml(questions: PortableQuestion[], images: ExportedImages): string {
  const elements = questions.map((question, index) => {
    const startsTopic = question.topicName !== questions[index - 1]?.topicName;
    return (startsTopic ? formatCategory(question.topicName) : '') + formatQuestion(question, images);
  });
  return `<?xml version="1.0" encoding="UTF-8"?>\n<quiz>\n${elements.join('')}</quiz>\n`;
}
