import { useTranslation } from 'react-i18next';

import { TopicLessonLinks } from '../../components/lessons/TopicLessonLinks';
import { SheetMarksView } from '../../components/paper/SheetMarksView';
import { SheetPageList } from '../../components/paper/SheetPageList';
import { SheetReceiptCard } from '../../components/paper/SheetReceiptCard';
import { Button, Fact, QueryPlaceholder, ScreenLayout, useSnackbar } from '../../components/ui';
import { useApiClient } from '../../hooks/useAppServices';
import { useMember } from '../../hooks/useSession';
import { useSheetExport } from '../../hooks/useSheetExport';
import { useSheetResult } from '../../hooks/useSheets';
import { toViewablePages } from '../../lib/paper/pages';
import type { StackScreenProps } from '../../navigation/types';
import { formatDateTime } from '../../utils/dates';

export function PaperResultScreen({ navigation, route }: StackScreenProps<'PaperResult'>) {
  const { t } = useTranslation();
  const { sheetId } = route.params;
  const apiClient = useApiClient();
  const { role } = useMember();
  const { showError } = useSnackbar();
  const sheetQuery = useSheetResult(sheetId);
  const sheetExport = useSheetExport();
  const sheet = sheetQuery.data;

  if (!sheet) {
    return (
      <ScreenLayout headerTitle={t('results.result')}>
        <QueryPlaceholder query={sheetQuery} />
      </ScreenLayout>
    );
  }

  const { result, staffUploaderName } = sheet;
  const pages = toViewablePages(apiClient, sheet.pages, result?.pageMarkups);
  const pagesTitle = t(result ? 'paper.result.correctedSheet' : 'paper.result.answerSheet');

  function renderMainAction() {
    if (role === 'admin' || role === 'examiner') {
      return (
        <Button
          grow
          label={t('paper.amend.action')}
          onPress={() => navigation.navigate('SheetCorrection', { sheetId })}
        />
      );
    }
    const openViewer = () => navigation.navigate('PageViewer', { title: pagesTitle, pages, initialIndex: 0 });
    return pages.length > 0 && <Button grow label={t('paper.result.viewSheet')} onPress={openViewer} />;
  }

  const footer = result && (
    <>
      <Button
        grow
        variant="secondary"
        icon="share"
        label={t('results.exportPdf')}
        loading={sheetExport.isPending}
        onPress={() => sheetExport.mutate({ sheet, result }, { onError: showError })}
      />
      {renderMainAction()}
    </>
  );

  return (
    <ScreenLayout
      headerTitle={sheet.examTitle}
      title={role === 'candidate' ? undefined : sheet.candidate.displayName}
      subtitle={sheet.candidate.rollNumber ?? undefined}
      onRefresh={sheetQuery.refetch}
      footer={footer}
    >
      {result ? (
        <SheetMarksView result={result} totalMarks={sheet.totalMarks} />
      ) : (
        <SheetReceiptCard sheet={sheet} />
      )}
      {result && role === 'candidate' && <TopicLessonLinks topicScores={result.topicScores} />}
      <SheetPageList title={pagesTitle} pages={pages} />
      {result && staffUploaderName && (
        <Fact
          icon="info"
          label={t(pages.length > 0 ? 'paper.result.uploadedBy' : 'paper.result.enteredBy', {
            name: staffUploaderName,
            time: formatDateTime(sheet.uploadedAt),
          })}
        />
      )}
    </ScreenLayout>
  );
}
