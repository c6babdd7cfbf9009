import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDownloadedPapers } from '../../hooks/useCandidatePaper';
import { formatDateTime } from '../../utils/dates';
import { ListRow, SectionHeading, Stack } from '../ui';

/** The way to a downloaded paper while the list of exams cannot be loaded. */
export function DownloadedPapersSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: papers = [] } = useDownloadedPapers();
  if (papers.length === 0) return null;

  return (
    <Stack>
      <SectionHeading title={t('paper.exam.downloadedPapers')} />
      {papers.map(({ examId, title, closesAt }) => (
        <ListRow
          key={examId}
          icon="paper"
          tone="warning"
          title={title}
          subtitle={t('paper.exam.dueAt', { time: formatDateTime(closesAt) })}
          onPress={() => navigation.navigate('PaperExam', { examId })}
        />
      ))}
    </Stack>
  );
}
