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

export function listQuestionConflictSections(topics: Topic[]): ConflictSection<QuestionFormValues>[] {
  return [
    { label: i18n.t('bank.editor.stem'), keys: ['stem'], describe: ({ stem }) => stem },
    {
      label: i18n.t('bank.editor.answer'),
      keys: ['type', 'choices', 'acceptedAnswers', 'blankChips', 'distractors', 'allowChipReuse'],
      describe: (values) =>
        [i18n.t(`common.questionTypes.${values.type}`), ...describeAnswer(values)].join('\n'),
    },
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
