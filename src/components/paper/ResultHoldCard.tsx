import { useTranslation } from 'react-i18next';

import { useUpdatePaper } from '../../hooks/usePapers';
import type { PaperProgress } from '../../lib/papersApi';
import { Button, Card, SwitchRow, useConfirm, useSnackbar } from '../ui';

export function ResultHoldCard({
  progress: { examId, title, areResultsHeld, heldCount },
}: {
  progress: PaperProgress;
}) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showMessage, showError } = useSnackbar();
  const updatePaper = useUpdatePaper(examId);

  async function releaseResults() {
    const isConfirmed = await confirm({
      title: t('paper.hold.confirmTitle', { title }),
      message: t('paper.hold.confirmMessage', { count: heldCount }),
      confirmLabel: t('paper.hold.confirm'),
    });
    if (!isConfirmed) return;
    updatePaper.mutate(
      { areResultsHeld: false },
      { onSuccess: () => showMessage(t('paper.hold.released')), onError: showError },
    );
  }

  function changeHold(isHeld: boolean) {
    if (!isHeld && heldCount > 0) void releaseResults();
    else updatePaper.mutate({ areResultsHeld: isHeld }, { onError: showError });
  }

  return (
    <Card>
      <SwitchRow
        label={t('paper.hold.label')}
        description={t('paper.hold.description')}
        value={areResultsHeld}
        disabled={updatePaper.isPending}
        onChange={changeHold}
      />
      {heldCount > 0 && (
        <Button
          compact
          icon="unlock"
          label={t('paper.hold.release', { count: heldCount })}
          loading={updatePaper.isPending}
          onPress={() => void releaseResults()}
        />
      )}
    </Card>
  );
}
