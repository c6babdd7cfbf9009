import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLiveExams } from '../../hooks/useMonitor';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { LiveExam } from '../../lib/monitorApi';
import { spacing } from '../../theme';
import { Button, LinearProgress, ListRow, ListSkeleton, Notice, SectionHeading } from '../ui';

export function LiveExamList() {
  const { t } = useTranslation();
  const query = useLiveExams();

  function renderContent() {
    if (query.data?.length) return query.data.map((exam) => <LiveExamRow key={exam.id} exam={exam} />);
    if (query.data) {
      return (
        <ListRow
          icon="monitor"
          tone="neutral"
          title={t('monitor.liveExams.empty')}
          subtitle={t('monitor.liveExams.emptyHint')}
        />
      );
    }
    if (!query.isError) return <ListSkeleton rowCount={1} />;
    return (
      <Notice
        tone="danger"
        message={getErrorMessage(query.error)}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }

  return (
    <>
      <SectionHeading title={t('monitor.liveExams.title')} />
      {renderContent()}
      {query.hasNextPage && (
        <Button
          compact
          variant="text"
          label={t('monitor.liveExams.showMore')}
          loading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}

function LiveExamRow({ exam }: { exam: LiveExam }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { inProgressCount, submittedCount, assignedCount } = exam;

  return (
    <ListRow
      icon={exam.proctored ? 'proctored' : 'monitor'}
      tone={inProgressCount > 0 ? 'success' : 'primary'}
      title={exam.title}
      subtitle={t('monitor.liveExams.counts', { inProgressCount, submittedCount, assignedCount })}
      onPress={() => navigation.navigate('LiveMonitor', { examId: exam.id })}
    >
      <View style={styles.progress}>
        <LinearProgress
          tone="success"
          height={4}
          label={t('monitor.filters.submitted')}
          progress={submittedCount / Math.max(assignedCount, 1)}
        />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  progress: { paddingTop: spacing.xs },
});
