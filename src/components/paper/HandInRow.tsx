import { useTranslation } from 'react-i18next';

import { useSheetUpload } from '../../hooks/useSheetUpload';
import type { HandIn } from '../../lib/papersApi';
import { SheetRow } from './SheetRow';

const UPLOAD_LABEL_KEYS = {
  waiting: 'paper.handIns.uploading',
  sending: 'paper.handIns.uploading',
  retrying: 'paper.upload.retrying',
  refused: 'paper.upload.refused',
} as const;

export function HandInRow({
  examId,
  handIn,
  onPress,
}: {
  examId: string;
  handIn: HandIn;
  onPress?: () => void;
}) {
  const { t } = useTranslation();
  const upload = useSheetUpload(examId, handIn.candidate.id);
  return (
    <SheetRow {...handIn} uploadLabel={upload && t(UPLOAD_LABEL_KEYS[upload.status])} onPress={onPress} />
  );
}
