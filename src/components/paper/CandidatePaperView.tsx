import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCandidatePaper, useDownloadPaper, type ReadablePaper } from '../../hooks/useCandidatePaper';
import { useMember } from '../../hooks/useSession';
import { usePageDraft, useSheetUpload } from '../../hooks/useSheetUpload';
import { formatDateTimeWithZone } from '../../utils/dates';
import { formatPercent } from '../../utils/numbers';
import { Button, Fact, Notice, QueryPlaceholder, ScreenLayout, SectionHeading, useSnackbar } from '../ui';
import { PageStrip } from './PageThumbnail';
import { PaperHero, SharePaperButton } from './PaperOverview';
import { SheetReceiptCard } from './SheetReceiptCard';
import { SheetUploadStatus } from './SheetUploadStatus';

export function CandidatePaperView({ examId }: { examId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paperQuery = useCandidatePaper(examId);
  const member = useMember();
  const upload = useSheetUpload(examId, member.id);
  const draftPageCount = usePageDraft(examId, member.id).query.data?.length ?? 0;
  const paper = paperQuery.data;
  const openUpload = () => navigation.navigate('AnswerSheetUpload', { examId });

  if (!paper) {
    return (
      <ScreenLayout headerTitle={t('paper.exam.title')}>
        {upload && <SheetUploadStatus upload={upload} onEditPages={openUpload} />}
        <QueryPlaceholder query={paperQuery} />
      </ScreenLayout>
    );
  }

  const { title, sheet, availability, viewablePages } = paper;
  // A refused upload stays until it is reviewed, and must not hide the sheet that the server has.
  const hasActions = upload ? Boolean(upload.refusal && sheet) : paper.canUpload || sheet !== null;
  const readAction = {
    label: t('paper.exam.read'),
    onPress: () => navigation.navigate('PageViewer', { title, pages: viewablePages, initialIndex: 0 }),
  };

  return (
    <ScreenLayout
      headerTitle={t('paper.exam.title')}
      onRefresh={paperQuery.refetch}
      footer={hasActions && <PaperActions paper={paper} onUpload={openUpload} />}
    >
      <PaperHero
        paper={paper}
        isClosed={availability === 'closed'}
        action={viewablePages.length > 0 ? readAction : undefined}
      />
      {upload && <SheetUploadStatus upload={upload} onEditPages={openUpload} />}
      {!upload && draftPageCount > 0 && !paper.hasResult && (
        <Notice
          tone="warning"
          message={t('paper.upload.draftPages', { count: draftPageCount })}
          action={{ label: t('paper.upload.openDraft'), onPress: openUpload }}
        />
      )}
      {sheet && <SheetReceiptCard sheet={sheet} hasResult={paper.hasResult} />}
      {availability === 'upcoming' && (
        <Notice
          icon="lock"
          title={t('paper.exam.opensAt', { time: formatDateTimeWithZone(paper.opensAt) })}
          message={t('paper.exam.upcomingMessage')}
        />
      )}
      {availability === 'closed' && !sheet && !upload && (
        <Notice tone="warning" title={t('paper.exam.missed')} message={t('paper.exam.missedMessage')} />
      )}
      {viewablePages.length > 0 && (
        <>
          <SectionHeading title={t('paper.exam.questionPaper')} />
          <PageStrip title={title} pages={viewablePages} />
          <DownloadControl paper={paper} />
          <SharePaperButton paper={paper} />
        </>
      )}
    </ScreenLayout>
  );
}

function PaperActions({
  paper: { sheet, canUpload, hasResult },
  onUpload,
}: {
  paper: ReadablePaper;
  onUpload: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!sheet) return <Button grow icon="upload" label={t('paper.upload.title')} onPress={onUpload} />;

  return (
    <>
      {canUpload && (
        <Button grow variant="secondary" label={t('paper.exam.replaceSheet')} onPress={onUpload} />
      )}
      <Button
        grow
        label={t(hasResult ? 'paper.exam.seeResult' : 'paper.exam.seeSheet')}
        onPress={() => navigation.navigate('PaperResult', { sheetId: sheet.id })}
      />
    </>
  );
}

function DownloadControl({ paper }: { paper: ReadablePaper }) {
  const { t } = useTranslation();
  const { showError } = useSnackbar();
  const download = useDownloadPaper();
  if (paper.isDownloaded) return <Fact icon="success" color="success" label={t('paper.exam.downloaded')} />;

  return (
    <Button
      compact
      variant="tonal"
      icon="download"
      label={
        download.isPending
          ? t('paper.exam.downloading', { percent: formatPercent(download.progress * 100, 0) })
          : t('paper.exam.download')
      }
      loading={download.isPending}
      onPress={() => download.mutate(paper, { onError: showError })}
    />
  );
}
