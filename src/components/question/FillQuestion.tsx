import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { getBlankTexts } from '../../utils/answers';
import { RichText } from '../content/RichText';
import { Card, Stack, Text } from '../ui';
import { BlankInput } from './BlankInput';
import { BlankKeyList } from './BlankKeyList';
import { countBlanks } from './blanks';
import { ReadOnlyBlank } from './ReadOnlyBlank';
import type { QuestionViewProps } from './types';

export function FillQuestion(props: QuestionViewProps): ReactElement {
  const { question, assets, answer, answerKey, blankResults, onAnswerChange } = props;
  const { t } = useTranslation();
  const inputs = useRef<(TextInput | null)[]>([]);
  const texts = getBlankTexts(answer, countBlanks(question.stem));

  function changeText(blankIndex: number, text: string) {
    const nextTexts = texts.map((currentText, index) => (index === blankIndex ? text : currentText));
    onAnswerChange?.(nextTexts.some((nextText) => nextText !== '') ? nextTexts : null);
  }

  function renderBlank(blankNumber: number) {
    const blankIndex = blankNumber - 1;
    const text = texts[blankIndex] ?? '';
    if (!onAnswerChange) {
      return (
        <ReadOnlyBlank blankNumber={blankNumber} text={text} isCorrect={blankResults?.[blankIndex]}>
          {text !== '' && <Text variant="option">{text}</Text>}
        </ReadOnlyBlank>
      );
    }
    return (
      <BlankInput
        ref={(input) => {
          inputs.current[blankIndex] = input;
        }}
        blankNumber={blankNumber}
        text={text}
        onChangeText={(nextText) => changeText(blankIndex, nextText)}
        onNext={blankNumber < texts.length ? () => inputs.current[blankIndex + 1]?.focus() : undefined}
      />
    );
  }

  return (
    <Stack gap="md">
      <Card>
        <RichText source={question.stem} assets={assets} variant="question" renderBlank={renderBlank} />
      </Card>
      {Array.isArray(answerKey) ? (
        <BlankKeyList
          correctAnswers={answerKey.map((acceptedTexts, blankIndex) => (
            <Text key={blankIndex} variant="option">
              {[acceptedTexts].flat().join(t('question.alternativeSeparator'))}
            </Text>
          ))}
        />
      ) : (
        <Text variant="caption" color="textSecondary">
          {t('question.hints.fill', { count: texts.length })}
        </Text>
      )}
    </Stack>
  );
}
