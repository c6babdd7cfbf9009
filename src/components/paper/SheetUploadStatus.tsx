import { useTranslation } from 'react-i18next';

import { useAppServices } from '../../hooks/useAppServices';
import type { SheetUpload } from '../../hooks/useSheetUpload';
import { getErrorMessage } from '../../i18n/errorMessages';
import { ApiError } from '../../lib/apiError';
import { formatPercent } from '../../utils/numbers';
import { Button, Card, LinearProgress, ListRow, Row } from '../ui';

type Props = { upload: SheetUpload; onEditPages: () => void };

/** A sheet that is on this phone and has not reached the server. */
export function SheetUploadStatus({ upload, onEditPages }: Props) {
  const { t } = useTranslation();
  const { sheetUploads } = useAppServices().paper;

  async function cancelAndEdit() {
    await sheetUploads.remove(upload.id);
    onEditPages();
  }

  if (upload.refusal) {
    const message = getErrorMessage(new ApiError(upload.refusal.status, upload.refusal.body));
    return (
      <Card>
        <ListRow plain icon="error" tone="danger" title={t('paper.upload.refused')} subtitle={message} />
        <Button
          compact
          variant="tonal"
          label={t('paper.upload.reviewPages')}
          onPress={() => void cancelAndEdit()}
        />
      </Card>
    );
  }

  if (upload.status === 'retrying') {
    return (
      <Card>
        <ListRow
          plain
          icon="offline"
          tone="warning"
          title={t('paper.upload.retrying')}
          subtitle={t('paper.upload.retryingMessage')}
        />
        <Row>
          <Button
            grow
            compact
            variant="secondary"
            label={t('paper.upload.editPages')}
            onPress={() => void cancelAndEdit()}
          />
          <Button
            grow
            compact
            variant="tonal"
            label={t('paper.upload.retryNow')}
            onPress={sheetUploads.retryNow}
          />
        </Row>
      </Card>
    );
  }

  const title =
    upload.progress < 1
      ? t('paper.upload.sending', { percent: formatPercent(upload.progress * 100, 0) })
      : t('paper.upload.processing');
  return (
    <Card>
      <ListRow plain icon="upload" tone="primary" title={title} subtitle={t('paper.upload.sendingMessage')} />
      <LinearProgress progress={upload.progress} label={t('paper.upload.progressLabel')} />
      <Button compact variant="text" label={t('paper.upload.cancel')} onPress={() => void cancelAndEdit()} />
    </Card>
  );
}
