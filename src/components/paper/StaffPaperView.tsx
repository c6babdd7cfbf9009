import { useTranslation } from 'react-i18next';

import { useApiClient } from '../../hooks/useAppServices';
import { usePaper } from '../../hooks/usePapers';
import { formatRowTitle } from '../../lib/paper/formatRowTitle';
import { toViewablePages } from '../../lib/paper/pages';
import { Card, DetailRow, EmptyState, QueryView, ScreenLayout, SectionHeading } from '../ui';

import { PageStrip } from './PageThumbnail';
import { PaperHero, SharePaperButton } from './PaperOverview';

export function StaffPaperView({ examId }: { examId: string }) {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const paperQuery = usePaper(examId);

  return (
    <ScreenLayout headerTitle={t('paper.exam.questionPaper')} onRefresh={paperQuery.refetch}>
      <QueryView query={paperQuery}>
        {(paper) => (
          <>
            <PaperHero paper={paper} />
            {paper.pageCount === 0 && (
              <EmptyState
                icon="paper"
                title={t('paper.exam.noPaper')}
                message={t('paper.exam.noPaperMessage')}
              />
            )}
            <PageStrip title={paper.title} pages={toViewablePages(apiClient, paper.pages)} />
            <SharePaperButton paper={paper} />
            {paper.scheme.length > 0 && (
              <>
                <SectionHeading title={t('paper.scheme.title')} />
                <Card>
                  {paper.scheme.map((row) => (
                    <DetailRow
                      key={row.label}
                      label={[formatRowTitle(row.label), row.topicName].filter(Boolean).join(' · ')}
                      value={t('common.marks', { count: row.maxMarks })}
                    />
                  ))}
                </Card>
              </>
            )}
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
