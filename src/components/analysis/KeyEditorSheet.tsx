import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { QuestionAnalysis } from '../../lib/regradesApi';
import type { ContentAssets } from '../../lib/richText/contentAssets';
import type { Answer } from '../../utils/answers';
import { RichText } from '../content/RichText';
import { QuestionView } from '../question/QuestionView';
import { BottomSheet, Button, FormTextField } from '../ui';

type AnswerKey = QuestionAnalysis['correct'];

type Props = {
  question: QuestionAnalysis;
  assets: ContentAssets;
  onDone: (correct: AnswerKey) => void;
  onClose: () => void;
};

function KeySheet({
  draftKey,
  onDone,
  onClose,
  children,
}: Pick<Props, 'onDone' | 'onClose'> & { draftKey: AnswerKey | null; children: ReactNode }) {
  const { t } = useTranslation();
  const footer = (
    <Button
      grow
      label={t('common.continue')}
      disabled={draftKey === null}
      onPress={() => draftKey !== null && onDone(draftKey)}
    />
  );

  return (
    <BottomSheet visible onClose={onClose} title={t('gradebook.regrade.correctKey')} footer={footer}>
      {children}
    </BottomSheet>
  );
}

function AcceptedAnswersEditor({ question, assets, ...sheetProps }: Props) {
  const { t } = useTranslation();
  const blankTexts = (question.correct as string[][]).map((accepted) => accepted.join('\n'));
  const { control } = useForm({ defaultValues: { blankTexts } });
  const accepted = useWatch({ control, name: 'blankTexts' }).map((text) =>
    text.split('\n').filter((line) => line.trim() !== ''),
  );

  return (
    <KeySheet {...sheetProps} draftKey={accepted.every((lines) => lines.length > 0) ? accepted : null}>
      <RichText source={question.stem} assets={assets} variant="label" />
      {blankTexts.map((_, index) => (
        <FormTextField
          key={index}
          control={control}
          name={`blankTexts.${index}`}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          label={t('question.blank', { number: index + 1 })}
          hint={t('gradebook.regrade.onePerLine')}
        />
      ))}
    </KeySheet>
  );
}

/** The author sets the key by answering the question. */
function OptionKeyEditor({ question: { type, stem, options, correct }, assets, ...sheetProps }: Props) {
  const [answer, setAnswer] = useState<Answer | null>(correct as number | number[]);
  const isComplete = answer !== null && [answer].flat().every((index) => typeof index === 'number');

  return (
    <KeySheet {...sheetProps} draftKey={isComplete ? (answer as number | number[]) : null}>
      <QuestionView
        question={{ type, stem, options: options.map(({ text }) => text), allowChipReuse: true }}
        assets={assets}
        answer={answer}
        onAnswerChange={setAnswer}
      />
    </KeySheet>
  );
}

export function KeyEditorSheet(props: Props) {
  return props.question.type === 'fill' ? (
    <AcceptedAnswersEditor {...props} />
  ) : (
    <OptionKeyEditor {...props} />
  );
}
