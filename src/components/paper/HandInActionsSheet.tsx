import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCreateUnscannedSheet } from '../../hooks/useSheets';
import { useSheetUpload } from '../../hooks/useSheetUpload';
import type { HandIn } from '../../lib/papersApi';
import { BottomSheet, ErrorNotice, ListRow } from '../ui';
import { SheetUploadStatus } from './SheetUploadStatus';

type Props = { examId: string; handIn: HandIn; onClose: () => void };

/** What an examiner can do for a candidate whose sheet is missing or not yet in correction. */
export function HandInActionsSheet({ examId, handIn: { candidate, sheet }, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const upload = useSheetUpload(examId, candidate.id);
  const createSheet = useCreateUnscannedSheet(examId);

  function openUpload() {
    onClose();
    navigation.navigate('AnswerSheetUpload', { examId, candidate });
  }

  function openCorrection({ id }: { id: string }) {
    onClose();
    navigation.navigate('SheetCorrection', { sheetId: id });
  }

  return (
    <BottomSheet visible title={candidate.displayName} onClose={onClose}>
      {upload ? (
        <SheetUploadStatus upload={upload} onEditPages={openUpload} />
      ) : (
        <>
          {sheet && (
            <ListRow
              icon="correction"
              title={t('paper.handIns.correct')}
              subtitle={t('common.pages', { count: sheet.pageCount })}
              onPress={() => openCorrection(sheet)}
            />
          )}
          <ListRow
            icon="scan"
            title={t(sheet ? 'paper.handIns.replace' : 'paper.handIns.upload')}
            subtitle={t('paper.handIns.uploadHint')}
            onPress={openUpload}
          />
          {!sheet && (
            <ListRow
              icon="edit"
              title={t('paper.handIns.enterMarks')}
              subtitle={t('paper.handIns.enterMarksHint')}
              onPress={() => createSheet.mutate(candidate.id, { onSuccess: openCorrection })}
            />
          )}
        </>
      )}
      <ErrorNotice error={createSheet.error} />
    </BottomSheet>
  );
}
