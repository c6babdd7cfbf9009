import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BlankBox } from './BlankBox';

type Props = { blankNumber: number; text: string; isCorrect?: boolean; children?: ReactNode };

export function ReadOnlyBlank({ blankNumber, text, isCorrect, children }: Props): ReactElement {
  const { t } = useTranslation();
  const label = t(text ? 'question.filledBlank' : 'question.emptyBlank', { number: blankNumber, text });
  const verdict = t(isCorrect ? 'question.verdicts.correct' : 'question.verdicts.incorrect');

  return (
    <View accessible role="group" aria-label={isCorrect === undefined ? label : `${label}, ${verdict}`}>
      <BlankBox blankNumber={blankNumber} isCorrect={isCorrect}>
        {children}
      </BlankBox>
    </View>
  );
}
