import { useTranslation } from 'react-i18next';

import { useMember } from '../../hooks/useSession';
import type { SheetSummary } from '../../lib/sheetsApi';
import { formatScore } from '../../utils/numbers';
import { StatusPill } from '../ui';

export function SheetStatusPill({ sheet }: { sheet: SheetSummary | null }) {
  const { t } = useTranslation();
  const member = useMember();

  if (!sheet) return <StatusPill tone="danger" label={t('paper.status.missing')} />;
  if (sheet.result) {
    const { totalScore, isHeld } = sheet.result;
    const score = formatScore(totalScore, sheet.totalMarks);
    return isHeld ? (
      <StatusPill icon="lock" label={t('paper.status.held', { score })} />
    ) : (
      <StatusPill tone="success" icon="check" label={score} />
    );
  }
  if (!sheet.claim) return <StatusPill tone="primary" label={t('paper.status.uploaded')} />;
  return (
    <StatusPill
      tone="warning"
      icon="pen"
      label={t(sheet.claim.memberId === member.id ? 'paper.status.yours' : 'paper.status.claimed')}
    />
  );
}
