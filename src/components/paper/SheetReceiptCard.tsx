import { useTranslation } from 'react-i18next';

import type { SheetReceipt } from '../../lib/sheetsApi';
import { formatDateTimeWithZone } from '../../utils/dates';
import { Card, DetailRow, Divider, ListRow } from '../ui';

const RECEIPT_NUMBER_LENGTH = 8;

type Props = { sheet: SheetReceipt; hasResult?: boolean };

export function SheetReceiptCard({ sheet, hasResult }: Props) {
  const { t } = useTranslation();
  const pendingStatus = sheet.state === 'corrected' ? 'held' : sheet.state;
  const status = hasResult ? 'released' : pendingStatus;

  return (
    <Card>
      <ListRow
        plain
        icon="success"
        tone="success"
        title={t(`paper.receipt.${status}.title`)}
        subtitle={t(`paper.receipt.${status}.message`)}
      />
      <Divider />
      <DetailRow label={t('paper.receipt.received')} value={formatDateTimeWithZone(sheet.uploadedAt)} />
      <DetailRow
        label={t('paper.receipt.pages')}
        value={sheet.pageCount > 0 ? t('common.pages', { count: sheet.pageCount }) : t('paper.noScan')}
      />
      {sheet.staffUploaderName && (
        <DetailRow label={t('paper.receipt.enteredBy')} value={sheet.staffUploaderName} />
      )}
      <DetailRow
        label={t('paper.receipt.number')}
        value={sheet.uploadId.slice(0, RECEIPT_NUMBER_LENGTH).toUpperCase()}
      />
    </Card>
  );
}
