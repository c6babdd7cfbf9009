import { i18n } from '../../i18n';
import type { Topic } from '../../lib/topicsApi';
import { formatNumber } from '../../utils/numbers';
import type { ConflictSection } from '../ui';
import { hasBlanks, type QuestionFormValues } from './questionForm';

function describeBlanks(answers: string[]): string[] {
  return answers.flatMap((answer, index) =>
    answer ? [`[[${index + 1}]] ${answer.replaceAll('\n', ' / ')}`] : [],
  );
}

function describeAnswer(values: QuestionFormValues): string[] {
  if (!hasBlanks(values.type))
    return values.choices
      .filter(({ text }) => text)
      .map(({ text, isCorrect }) => `${isCorrect ? '✓' : '•'} ${text}`);
  if (values.type === 'fill') return describeBlanks(values.acceptedAnswers);

  return [
    ...describeBlanks(values.blankChips),
    ...values.distractors.map(({ text }) => `• ${text}`),
    ...(values.allowChipReuse ? [i18n.t('bank.editor.allowChipReuse')] : []),
  ];
}

function listContentSections(
  original: QuestionFormValues,
  theirs: QuestionFormValues,
): ConflictSection<QuestionFormValues>[] {
  const answerSection: ConflictSection<QuestionFormValues> = {
    label: i18n.t('bank.editor.answer'),
    keys: ['type', 'choices', 'acceptedAnswers', 'blankChips', 'distractors', 'allowChipReuse'],
    describe: (values) =>
      [i18n.t(`common.questionTypes.${values.type}`), ...describeAnswer(values)].join('\n'),
  };
  // Saving renumbers the blanks, so after their edit of the stem neither key fits the other author's stem.
  const isKeyTiedToStem =
    theirs.stem !== original.stem && (hasBlanks(original.type) || hasBlanks(theirs.type));
  if (!isKeyTiedToStem) {
    return [
      { label: i18n.t('bank.editor.stem'), keys: ['stem'], describe: ({ stem }) => stem },
      answerSection,
    ];
  }

  return [
    {
      label: i18n.t('bank.editor.stemAndAnswer'),
      keys: ['stem', ...answerSection.keys],
      describe: (values) => `${values.stem}\n\n${answerSection.describe(values)}`,
    },
  ];
}

export function listQuestionConflictSections(
  topics: Topic[],
  original: QuestionFormValues,
  theirs: QuestionFormValues,
): ConflictSection<QuestionFormValues>[] {
  return [
    ...listContentSections(original, theirs),
    {
      label: i18n.t('bank.editor.explanation'),
      keys: ['explanation'],
      describe: ({ explanation }) => explanation,
    },
    { label: i18n.t('bank.editor.flashCard'), keys: ['flashCard'], describe: ({ flashCard }) => flashCard },
    {
      label: i18n.t('bank.topic'),
      keys: ['topicId'],
      describe: ({ topicId }) => topics.find((topic) => topic.id === topicId)?.name ?? '',
    },
    { label: i18n.t('bank.editor.marks'), keys: ['marks'], describe: ({ marks }) => formatNumber(marks) },
  ];
}
