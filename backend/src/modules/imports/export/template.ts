import type { PortableQuestion } from '../parsedQuestion.js';
import { formatQuestionsCsv } from './formatQuestionsCsv.js';

const COMMON_FIELDS = { allowChipReuse: false, flashCard: null, topicName: 'Examples', marks: 1 };

export const TEMPLATE_QUESTIONS: PortableQuestion[] = [
  {
    ...COMMON_FIELDS,
    type: 'single',
    stem: 'Which planet is closest to the Sun?',
    options: ['Venus', 'Mercury', 'Mars', 'Earth'],
    correct: 1,
    explanation: 'Mercury orbits about 58 million km from the Sun.',
    flashCard: 'The inner planets, in order: Mercury, Venus, Earth, Mars.',
  },
  {
    ...COMMON_FIELDS,
    type: 'multi',
    stem: 'Which of these numbers are prime?',
    options: ['2', '9', '11', '15'],
    correct: [0, 2],
    explanation: '9 and 15 are divisible by 3.',
    marks: 2,
  },
  {
    ...COMMON_FIELDS,
    type: 'fill',
    stem: 'Water freezes at [[1]] °C and boils at [[2]] °C.',
    options: [],
    correct: [['0', 'zero'], ['100']],
    explanation: 'These two points once defined the Celsius scale.',
  },
  {
    ...COMMON_FIELDS,
    type: 'dragdrop',
    stem: 'Plants take in [[1]] and give off [[2]].',
    options: ['oxygen', 'carbon dioxide', 'nitrogen'],
    correct: [1, 0],
    explanation: 'Photosynthesis turns carbon dioxide and water into glucose and oxygen.',
  },
];

export function formatTemplateCsv(): string {
  return formatQuestionsCsv(TEMPLATE_QUESTIONS, 'Plain');
}
