import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerBreakdown } from '../../components/analysis/AnswerBreakdown';
import { KeyEditorSheet } from '../../components/analysis/KeyEditorSheet';
import { QuestionStatistics } from '../../components/analysis/QuestionStatistics';
import { RegradeSheet } from '../../components/analysis/RegradeSheet';
import { VERDICT_STYLES } from '../../components/analysis/verdictStyles';
import { Button, Notice, QueryPlaceholder, ScreenLayout } from '../../components/ui';
import { useExamAnalysis } from '../../hooks/useRegrades';
import type { RegradeChange } from '../../lib/regradesApi';
import type { StackScreenProps } from '../../navigation/types';

export function QuestionRegradeScreen({ navigation, route }: StackScreenProps<'QuestionRegrade'>) {
  const { t } = useTranslation();
  const { examId, questionId } = route.params;
  const [isEditingKey, setIsEditingKey] = useState(false);
  const [change, setChange] = useState<RegradeChange | null>(null);
  const analysisQuery = useExamAnalysis(examId);
  const analysis = analysisQuery.data;
  const question = analysis?.questions.find((entry) => entry.questionId === questionId);

  if (!analysis || !question) {
    return (
      <ScreenLayout headerTitle={t('gradebook.analysis.title')}>
        <QueryPlaceholder query={analysisQuery} />
      </ScreenLayout>
    );
  }

  const { verdict, questionNumber, questionVersion, isRegraded, hasFullMarks } = question;
  const footer = (
    <>
      <Button
        grow
        variant="secondary"
        label={t('gradebook.regrade.fullMarks')}
        disabled={hasFullMarks}
        onPress={() => setChange({ kind: 'fullMarks' })}
      />
      <Button grow label={t('gradebook.regrade.correctKey')} onPress={() => setIsEditingKey(true)} />
    </>
  );

  return (
    <ScreenLayout
      headerTitle={t('results.questionNumber', { number: questionNumber })}
      footer={footer}
      onRefresh={analysisQuery.refetch}
    >
      {isRegraded || hasFullMarks ? (
        <Notice
          icon="history"
          title={t(hasFullMarks ? 'results.adjustments.fullMarks' : 'results.adjustments.regrade')}
          message={t('gradebook.regrade.bankUnchanged')}
          action={{
            label: t('common.edit'),
            onPress: () => navigation.navigate('QuestionEditor', { questionId }),
          }}
        />
      ) : (
        <Notice
          {...VERDICT_STYLES[verdict]}
          title={t(`gradebook.verdicts.${verdict}.title`)}
          message={t(`gradebook.verdicts.${verdict}.message`)}
        />
      )}
      <AnswerBreakdown analysis={analysis} question={question} onRegrade={setChange} />
      <QuestionStatistics question={question} />

      {isEditingKey && (
        <KeyEditorSheet
          question={question}
          assets={analysis.assets}
          onClose={() => setIsEditingKey(false)}
          onDone={(correct) => {
            setIsEditingKey(false);
            setChange({ kind: 'key', questionVersion, correct });
          }}
        />
      )}
      {change && (
        <RegradeSheet
          examId={examId}
          questionId={questionId}
          change={change}
          onClose={() => setChange(null)}
        />
      )}
    </ScreenLayout>
  );
}
