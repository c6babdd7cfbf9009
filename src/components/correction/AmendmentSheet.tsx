import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SheetCorrection } from '../../lib/sheetsApi';
import { formatScore } from '../../utils/numbers';
import { BottomSheet, Button, DetailRow, FormTextField } from '../ui';

const MAX_REASON_LENGTH = 1000;

type Props = {
  visible: boolean;
  sheet: SheetCorrection;
  totalScore: number;
  onSubmit: (reason: string) => void;
  onClose: () => void;
};

/** Stays mounted while hidden, so that the reason survives a failed save. */
export function AmendmentSheet({ visible, sheet, totalScore, onSubmit, onClose }: Props) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { reason: '' } });
  const submit = handleSubmit(({ reason }) => onSubmit(reason));

  return (
    <BottomSheet
      visible={visible}
      title={t('paper.amend.title')}
      onClose={onClose}
      footer={<Button grow label={t('paper.amend.confirm')} onPress={() => void submit()} />}
    >
      <DetailRow
        label={t('paper.amend.before')}
        value={formatScore(sheet.result?.totalScore ?? 0, sheet.totalMarks)}
      />
      <DetailRow label={t('paper.amend.after')} value={formatScore(totalScore, sheet.totalMarks)} />
      <FormTextField
        control={control}
        name="reason"
        rules={{ validate: (reason) => reason.trim() !== '' || t('paper.amend.reasonRequired') }}
        label={t('paper.amend.reason')}
        hint={t(sheet.result?.isHeld ? 'paper.amend.heldHint' : 'paper.amend.reasonHint')}
        maxLength={MAX_REASON_LENGTH}
        multiline
        autoFocus
      />
    </BottomSheet>
  );
}
