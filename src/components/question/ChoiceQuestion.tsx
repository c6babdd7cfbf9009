import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getSelectedIndexes } from '../../utils/answers';
import { toggleItem } from '../../utils/arrays';
import { RichText } from '../content/RichText';
import { Stack, Text } from '../ui';
import { AnswerOption, type AnswerOutcome } from './AnswerOption';
import type { QuestionViewProps } from './types';

export function ChoiceQuestion(props: QuestionViewProps): ReactElement {
  const { question, assets, answer, answerKey, onAnswerChange } = props;
  const { t } = useTranslation();
  const isMultiple = question.type === 'multi';
  const selectedIndexes = getSelectedIndexes(answer);
  const correctIndexes: unknown[] = [answerKey].flat();

  function toggleOption(optionIndex: number) {
    if (!isMultiple) return onAnswerChange?.(answer === optionIndex ? null : optionIndex);
    const indexes = toggleItem(selectedIndexes, optionIndex).sort((first, second) => first - second);
    onAnswerChange?.(indexes.length > 0 ? indexes : null);
  }

  function getVerdict(optionIndex: number): AnswerOutcome | undefined {
    if (answerKey === undefined) return undefined;
    if (correctIndexes.includes(optionIndex)) return 'correct';
    return selectedIndexes.includes(optionIndex) ? 'incorrect' : undefined;
  }

  return (
    <Stack gap="md">
      <RichText source={question.stem} assets={assets} variant="question" />
      {answerKey === undefined && (
        <Text variant="caption" color="textSecondary">
          {t(isMultiple ? 'question.hints.multi' : 'question.hints.single')}
        </Text>
      )}
      {question.options.map((option, optionIndex) => (
        <AnswerOption
          key={optionIndex}
          optionIndex={optionIndex}
          text={option}
          assets={assets}
          isMultiple={isMultiple}
          isSelected={selectedIndexes.includes(optionIndex)}
          verdict={getVerdict(optionIndex)}
          onPress={onAnswerChange && (() => toggleOption(optionIndex))}
        />
      ))}
    </Stack>
  );
}
