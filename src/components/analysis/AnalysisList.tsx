import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ExamAnalysis, QuestionAnalysis } from '../../lib/regradesApi';
import { summarizeRichText } from '../../lib/richText/summarizeRichText';
import { spacing } from '../../theme';
import { formatPercent } from '../../utils/numbers';
import { ListRow, Row, SectionHeading, Stack, StatusPill, usePullToRefresh } from '../ui';
import { AnalysisSummary } from './AnalysisSummary';
import { VERDICT_STYLES } from './verdictStyles';

const VERDICTS_BY_URGENCY = Object.keys(VERDICT_STYLES);

type Props = { analysis: ExamAnalysis; onRefresh: () => unknown };

function compareUrgency(first: QuestionAnalysis, second: QuestionAnalysis): number {
  return (
    VERDICTS_BY_URGENCY.indexOf(first.verdict) - VERDICTS_BY_URGENCY.indexOf(second.verdict) ||
    first.questionNumber - second.questionNumber
  );
}

export function AnalysisList({ analysis, onRefresh }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshControl = usePullToRefresh(onRefresh);

  function renderQuestion({
    questionId,
    questionNumber,
    stem,
    facilityIndex,
    verdict,
    isRegraded,
  }: QuestionAnalysis) {
    return (
      <View style={styles.item}>
        <ListRow
          title={`${questionNumber}. ${summarizeRichText(stem)}`}
          subtitle={t('gradebook.analysis.marksEarned', {
            percent: formatPercent(100 * (facilityIndex ?? 0), 0),
          })}
          onPress={() => navigation.navigate('QuestionRegrade', { examId: analysis.examId, questionId })}
        >
          <Row wrap gap="xs" style={styles.pills}>
            <StatusPill {...VERDICT_STYLES[verdict]} label={t(`gradebook.verdicts.${verdict}.title`)} />
            {isRegraded && (
              <StatusPill tone="primary" icon="history" label={t('results.adjustments.regrade')} />
            )}
          </Row>
        </ListRow>
      </View>
    );
  }

  return (
    <FlashList
      data={[...analysis.questions].sort(compareUrgency)}
      keyExtractor={(question) => question.questionId}
      renderItem={({ item }) => renderQuestion(item)}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Stack style={styles.item}>
          <AnalysisSummary analysis={analysis} />
          <SectionHeading title={t('gradebook.analysis.questions')} />
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  pills: { marginTop: spacing.xs },
});
