import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useApiClient } from '../../hooks/useAppServices';
import { useCorrectionEditor, type CorrectionEditor } from '../../hooks/useCorrectionEditor';
import { getErrorMessage } from '../../i18n/errorMessages';
import { isApiError } from '../../lib/apiError';
import { getScore } from '../../lib/paper/correctionEdits';
import { toViewablePages } from '../../lib/paper/pages';
import type { SheetCorrection } from '../../lib/sheetsApi';
import { spacing } from '../../theme';
import { formatScore } from '../../utils/numbers';
import { Button, Card, Notice, OverflowMenu, ScreenLayout, Stack, Text, type MenuItem } from '../ui';
import { AmendmentSheet } from './AmendmentSheet';
import { AnnotationArea } from './AnnotationArea';
import { CommentButton } from './CommentButton';
import { DraftStatusPill } from './DraftStatusPill';
import { MarkRow } from './MarkRow';
import { MarksPanel } from './MarksPanel';
import { MissingSchemeCard } from './MissingSchemeCard';
import { useCorrectionActions } from './useCorrectionActions';

/** Below this window height the comment moves into the header, which leaves more room for the page. */
const MIN_HEIGHT_FOR_COMMENT_ROW = 700;

type Props = { sheet: SheetCorrection; onReload: () => void };

/** Corrects a sheet that this examiner holds, or amends a corrected one. */
export function CorrectionWorkspace({ sheet, onReload }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const apiClient = useApiClient();
  const editor = useCorrectionEditor(sheet);
  const actions = useCorrectionActions(sheet, editor);
  const [isAskingReason, setIsAskingReason] = useState(false);
  const hasCommentRow = useWindowDimensions().height >= MIN_HEIGHT_FOR_COMMENT_ROW || sheet.pageCount === 0;

  const isAmendment = sheet.state === 'corrected';
  const isOverTotal = editor.totalScore > sheet.totalMarks;
  const canSave = sheet.scheme.length > 0 && !isOverTotal && (editor.isDirty || !isAmendment);
  // Marks with no scan are entered from the list of candidates, which is where the next one is chosen.
  const opensNext = !isAmendment && sheet.pageCount > 0;
  const hasDraft = editor.isDirty && !isAmendment;
  const { examId } = sheet;

  const menuItems: MenuItem[] = [
    {
      icon: 'paper',
      label: t('paper.correction.seePaper'),
      onPress: () => navigation.navigate('PaperExam', { examId }),
    },
  ];
  if (!sheet.isSchemeLocked)
    menuItems.push({
      icon: 'numberedList',
      label: t('paper.scheme.edit'),
      onPress: () => navigation.navigate('MarkingScheme', { examId }),
    });
  if (opensNext)
    menuItems.push({
      icon: 'check',
      label: t('paper.correction.saveAndClose'),
      disabled: !canSave,
      onPress: () => void actions.save({ opensNext: false }),
    });
  if (!isAmendment)
    menuItems.push({
      icon: 'unlock',
      label: t('paper.claim.releaseAction'),
      onPress: () => void actions.release(),
    });

  function renderProblem() {
    if (isOverTotal) return <Notice tone="danger" message={t('paper.errors.total_above_maximum')} />;
    const error = actions.saveError ?? editor.draftError;
    if (!error || actions.isSaving) return null;
    const reloadAction = { label: t('paper.correction.reload'), onPress: onReload };
    return (
      <Notice
        tone="danger"
        message={getErrorMessage(error)}
        action={isApiError(error) && error.status === 409 ? reloadAction : undefined}
      />
    );
  }

  function saveAmendment(reason: string) {
    setIsAskingReason(false);
    void actions.save({ opensNext: false, reason });
  }

  const saveLabel = t(opensNext ? 'paper.correction.saveAndNext' : 'paper.correction.saveMarks');
  const footer = (
    <>
      <View accessible aria-live="polite" style={styles.total}>
        <Text variant="caption" color="textSecondary">
          {t('paper.correction.total')}
        </Text>
        <Text variant="heading" role="none" tabular color={isOverTotal ? 'danger' : 'text'}>
          {formatScore(editor.totalScore, sheet.totalMarks)}
        </Text>
      </View>
      <Button
        grow
        label={isAmendment ? t('paper.amend.save') : saveLabel}
        disabled={!canSave}
        loading={actions.isSaving}
        onPress={() => (isAmendment ? setIsAskingReason(true) : void actions.save({ opensNext }))}
      />
    </>
  );

  return (
    <ScreenLayout
      scroll={false}
      hideOfflineNotice={!isAmendment}
      headerTitle={sheet.candidate.displayName}
      headerRight={
        <>
          {!hasCommentRow && <CommentButton isIconOnly editor={editor} />}
          <OverflowMenu items={menuItems} />
        </>
      }
      belowHeader={renderProblem()}
      footer={footer}
    >
      <Stack gap="sm" pointerEvents={actions.isSaving ? 'none' : 'auto'} style={styles.body}>
        {sheet.pageCount === 0 ? (
          <>
            <UnscannedMarks sheet={sheet} editor={editor} />
            {hasDraft && <DraftStatusPill status={editor.draftStatus} />}
          </>
        ) : (
          <>
            <AnnotationArea
              pages={toViewablePages(apiClient, sheet.pages, editor.correction.pageMarkups)}
              editor={editor}
            >
              <View pointerEvents="none" style={styles.draftStatus}>
                {hasDraft && <DraftStatusPill status={editor.draftStatus} />}
              </View>
            </AnnotationArea>
            <MarksPanel scheme={sheet.scheme} editor={editor} />
          </>
        )}
        {sheet.scheme.length === 0 && <MissingSchemeCard sheet={sheet} />}
        {hasCommentRow && <CommentButton editor={editor} />}
      </Stack>
      <AmendmentSheet
        visible={isAskingReason}
        sheet={sheet}
        totalScore={editor.totalScore}
        onSubmit={saveAmendment}
        onClose={() => setIsAskingReason(false)}
      />
    </ScreenLayout>
  );
}

function UnscannedMarks({ sheet, editor }: { sheet: SheetCorrection; editor: CorrectionEditor }) {
  const { t } = useTranslation();

  return (
    <ScrollView contentContainerStyle={styles.rows}>
      <Notice
        tone="neutral"
        icon="edit"
        title={sheet.examTitle}
        message={t('paper.correction.noScanMessage')}
      />
      {sheet.scheme.map((row) => (
        <Card key={row.label} style={styles.rowCard}>
          <MarkRow
            row={row}
            score={getScore(editor.correction.marks, row.label)}
            onChange={(score) => editor.setScore(row.label, score)}
          />
        </Card>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  draftStatus: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  total: { minWidth: 84 },
  rows: { gap: spacing.sm },
  rowCard: { padding: spacing.md },
});
