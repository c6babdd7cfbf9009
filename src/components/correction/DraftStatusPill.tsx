import { useTranslation } from 'react-i18next';

import type { DraftStatus } from '../../hooks/useCorrectionEditor';
import type { IconName, Tone } from '../../theme';
import { StatusPill } from '../ui';

const APPEARANCES: Record<DraftStatus, { tone: Tone; icon: IconName }> = {
  saved: { tone: 'success', icon: 'saved' },
  saving: { tone: 'neutral', icon: 'saving' },
  onPhone: { tone: 'warning', icon: 'offline' },
  unsaved: { tone: 'danger', icon: 'error' },
  refused: { tone: 'danger', icon: 'error' },
};

export function DraftStatusPill({ status }: { status: DraftStatus }) {
  const { t } = useTranslation();
  return <StatusPill {...APPEARANCES[status]} label={t(`paper.draftStatus.${status}`)} />;
}
