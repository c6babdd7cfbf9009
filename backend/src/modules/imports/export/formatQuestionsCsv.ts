import { formatCsv, type CsvCell } from '../../../csv/formatCsv.js';
import type { PortableQuestion } from '../parsedQuestion.js';
import { formatAcceptedAnswers, getOptionLetter } from '../spreadsheet/answerKeys.js';

const TYPE_LABELS = {
  single: 'Single choice',
  multi: 'Multiple answer',
  fill: 'Fill in the blank',
  dragdrop: 'Drag and drop',
};

function listBlankAnswers(question: PortableQuestion): string[] {
  return question.type === 'fill' ? question.correct.map(formatAcceptedAnswers) : [];
}

function formatKey(question: PortableQuestion): string {
  return question.type === 'fill' ? '' : [question.correct].flat().map(getOptionLetter).join(', ');
}

function createCells(count: number, getCell: (index: number) => string | undefined): CsvCell[] {
  return Array.from({ length: count }, (_, index) => getCell(index) ?? null);
}

/** `textFormat` tells the importer whether to read the texts as Markdown or literally. */
export function formatQuestionsCsv(questions: PortableQuestion[], textFormat: 'Markdown' | 'Plain'): string {
  const optionCount = questions.reduce((count, { options }) => Math.max(count, options.length), 4);
  const blankCount = questions.reduce(
    (count, question) => Math.max(count, listBlankAnswers(question).length),
    1,
  );
  const header = [
    'Type',
    'Question',
    ...createCells(optionCount, (index) => `Option ${getOptionLetter(index)}`),
    'Correct letter',
    ...createCells(blankCount, (index) => `Blank ${index + 1}`),
    ...['Explanation', 'Flash card', 'Topic', 'Marks', 'Reuse chips', 'Text format'],
  ];
  const rows = questions.map((question) => {
    const blankAnswers = listBlankAnswers(question);
    return [
      TYPE_LABELS[question.type],
      question.stem,
      ...createCells(optionCount, (index) => question.options[index]),
      formatKey(question),
      ...createCells(blankCount, (index) => blankAnswers[index]),
      ...[question.explanation, question.flashCard, question.topicName, question.marks],
      question.allowChipReuse ? 'Yes' : null,
      textFormat,
    ];
  });
  return formatCsv([header, ...rows]);
}
