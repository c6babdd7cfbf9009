import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useApiClient } from '../../hooks/useAppServices';
import { useMember } from '../../hooks/useSession';
import { useClaimNextSheet, useReleaseSheet } from '../../hooks/useSheets';
import { toViewablePages } from '../../lib/paper/pages';
import type { SheetCorrection } from '../../lib/sheetsApi';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { formatRelativeTime } from '../../utils/dates';
import { Button, Notice, ScreenLayout, Stack, useConfirm, useSnackbar } from '../ui';
import { AnnotationArea } from './AnnotationArea';

type Props = { sheet: SheetCorrection; claim: NonNullable<SheetCorrection['claim']>; onReload: () => void };

/** A sheet that another examiner holds: read-only, with their draft so far. */
export function ClaimedSheetView({ sheet, claim, onReload }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation<StackScreenProps<'SheetCorrection'>['navigation']>();
  const apiClient = useApiClient();
  const confirm = useConfirm();
  const { showMessage, showError } = useSnackbar();
  const isAdmin = useMember().role === 'admin';
  const releaseSheet = useReleaseSheet(sheet.id);
  const claimNextSheet = useClaimNextSheet();
  const name = claim.displayName;
  const hasScan = sheet.pageCount > 0;

  async function releaseClaim() {
    const isConfirmed = await confirm({
      title: t('paper.claim.takeOverTitle', { name }),
      message: t(hasScan ? 'paper.claim.takeOverMessage' : 'paper.claim.releaseUnscannedMessage'),
      confirmLabel: t('paper.claim.release'),
      destructive: true,
    });
    if (isConfirmed)
      releaseSheet.mutate(undefined, {
        onSuccess: hasScan ? onReload : navigation.goBack,
        onError: showError,
      });
  }

  function openNextSheet() {
    claimNextSheet.mutate(sheet.examId, {
      onSuccess: (sheetId) =>
        sheetId ? navigation.setParams({ sheetId }) : showMessage(t('paper.queue.noneLeft')),
      onError: showError,
    });
  }

  return (
    <ScreenLayout
      scroll={false}
      headerTitle={sheet.candidate.displayName}
      footer={
        <>
          {isAdmin && (
            <Button
              grow
              variant="secondary"
              label={t('paper.claim.releaseAction')}
              loading={releaseSheet.isPending}
              onPress={() => void releaseClaim()}
            />
          )}
          <Button
            grow
            label={t('paper.claim.openNext')}
            loading={claimNextSheet.isPending}
            onPress={openNextSheet}
          />
        </>
      }
    >
      <Stack gap="sm" style={styles.body}>
        <Notice
          tone="warning"
          icon="lock"
          title={t('paper.claim.title', { name })}
          message={t('paper.claim.message', { time: formatRelativeTime(claim.claimedAt) })}
        />
        <AnnotationArea pages={toViewablePages(apiClient, sheet.pages, sheet.correction.pageMarkups)} />
      </Stack>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
