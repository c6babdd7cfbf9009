import { buildExam } from '../../../dev/fakeApi/rows/exams';
import { MODE_PRESETS } from './examForm';
import { isReleasedSooner } from './releaseRisks';

const NOW_MS = Date.parse('2030-03-04T09:00:00Z');
const [PAST, FUTURE] = ['2030-03-04T08:00:00Z', '2030-03-04T10:00:00Z'];
const { formal, classTest, practice } = MODE_PRESETS;

it.each([
  ['formal to class test', { ...formal }, { modeRules: classTest }, true],
  ['class test to practice', { ...classTest }, { modeRules: practice }, true],
  ['a closing time in the past', { ...formal }, { modeRules: formal, closesAt: PAST }, true],
  [
    'fewer attempts of a started class test',
    { ...classTest, maxAttempts: 2, isLocked: true },
    { modeRules: classTest },
    true,
  ],
  [
    'learn mode for a closed exam',
    { ...formal, status: 'closed', learnModeAvailability: 'never' },
    { modeRules: formal, closesAt: PAST },
    true,
  ],
  ['practice to formal', { ...practice }, { modeRules: formal }, false],
  ['an unchanged closed exam', { ...formal, status: 'closed' }, { modeRules: formal, closesAt: PAST }, false],
  ['a draft', { ...formal, status: 'draft' }, { modeRules: practice }, false],
] as const)('tells whether the key is released sooner: %s', (_, saved, edited, expected) => {
  const exam = buildExam({ status: 'published', maxAttempts: 1, ...saved });

  expect(isReleasedSooner(exam, { closesAt: FUTURE, maxAttempts: 1, ...edited }, NOW_MS)).toBe(expected);
});
