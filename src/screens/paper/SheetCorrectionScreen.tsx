import { useTranslation } from 'react-i18next';
import { useState } from 'react';

import { ClaimedSheetView } from '../../components/correction/ClaimedSheetView';
import { CorrectionWorkspace } from '../../components/correction/CorrectionWorkspace';
import { QueryPlaceholder, ScreenLayout, Skeleton, Stack, useSnackbar } from '../../components/ui';
import { useMember } from '../../hooks/useSession';
import { useOpenedSheet } from '../../hooks/useSheets';
import type { StackScreenProps } from '../../navigation/types';
import { radius } from '../../theme';

const SKELETON_HEIGHTS = [400, 160, 48];

export function SheetCorrectionScreen({ route }: StackScreenProps<'SheetCorrection'>) {
  const { t } = useTranslation();
  const member = useMember();
  const { showError } = useSnackbar();
  const sheetQuery = useOpenedSheet(route.params.sheetId);
  const [reloadCount, setReloadCount] = useState(0);
  const sheet = sheetQuery.data;

  async function reloadSheet() {
    const { error } = await sheetQuery.refetch();
    if (error) showError(error);
    else setReloadCount(reloadCount + 1);
  }

  if (!sheet) {
    const skeleton = (
      <Stack gap="sm" role="progressbar" aria-label={t('common.loading')}>
        {SKELETON_HEIGHTS.map((height) => (
          <Skeleton key={height} height={height} borderRadius={radius.card} />
        ))}
      </Stack>
    );
    return (
      <ScreenLayout headerTitle={t('paper.correction.title')}>
        <QueryPlaceholder query={sheetQuery} skeleton={skeleton} />
      </ScreenLayout>
    );
  }

  if (sheet.claim && sheet.claim.memberId !== member.id) {
    return <ClaimedSheetView key={sheet.id} sheet={sheet} claim={sheet.claim} onReload={reloadSheet} />;
  }
  // The key keeps unsaved edits through a change of the scheme, and drops them with the pages or result they were for.
  return (
    <CorrectionWorkspace
      key={`${sheet.uploadId}/${sheet.version}/${reloadCount}`}
      sheet={sheet}
      onReload={reloadSheet}
    />
  );
}
