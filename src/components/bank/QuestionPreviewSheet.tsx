import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useContentPreview } from '../../hooks/useContentPreview';
import type { Answer } from '../../utils/answers';
import { RichText } from '../content/RichText';
import { QuestionView } from '../question/QuestionView';
import { BottomSheet, Card, Notice, SegmentedControl, StatusPill } from '../ui';
import { buildQuestionContent, type QuestionFormValues } from './questionForm';

type Props = { values: QuestionFormValues; onClose: () => void };

export function QuestionPreviewSheet({ values, onClose }: Props) {
  const { t } = useTranslation();

  return (
    <BottomSheet visible title={t('common.preview')} onClose={onClose}>
      {values.stem.trim() ? (
        <QuestionPreview values={values} />
      ) : (
        <Notice tone="neutral" message={t('bank.preview.empty')} />
      )}
    </BottomSheet>
  );
}

function QuestionPreview({ values }: Pick<Props, 'values'>) {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState<Answer | null>(null);
  const [isKeyShown, setIsKeyShown] = useState(false);
  const { correct, ...question } = buildQuestionContent(values);
  const { assets } = useContentPreview([
    question.stem,
    ...question.options,
    values.explanation,
    values.flashCard,
  ]);
  const notes = [
    { label: t('bank.editor.explanation'), text: values.explanation, icon: 'info', tone: 'primary' },
    { label: t('bank.editor.flashCard'), text: values.flashCard, icon: 'flashCard', tone: 'warning' },
  ] as const;

  return (
    <>
      <SegmentedControl
        label={t('common.preview')}
        value={isKeyShown}
        onChange={setIsKeyShown}
        options={[
          { value: false, label: t('bank.preview.inExam') },
          { value: true, label: t('bank.preview.withAnswer') },
        ]}
      />
      <QuestionView
        question={question}
        assets={assets}
        answer={answer}
        onAnswerChange={setAnswer}
        answerKey={isKeyShown ? correct : undefined}
      />
      {notes
        .filter(({ text }) => isKeyShown && text.trim())
        .map(({ text, ...pillProps }) => (
          <Card key={pillProps.label}>
            <StatusPill {...pillProps} />
            <RichText source={text} assets={assets} />
          </Card>
        ))}
    </>
  );
}
