import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useMember } from '../../hooks/useSession';
import type { SheetSummary } from '../../lib/sheetsApi';
import { formatRelativeTime } from '../../utils/dates';
import { Avatar, Fact, ListRow } from '../ui';
import { SheetStatusPill } from './SheetStatusPill';

const MIN_WIDTH_FOR_AVATAR = 360;

type Props = {
  candidate: SheetSummary['candidate'];
  sheet: SheetSummary | null;
  showsExamTitle?: boolean;
  /** The state of a sheet for this candidate that is queued on this phone. */
  uploadLabel?: string;
  onPress?: () => void;
};

export function SheetRow({ candidate, sheet, showsExamTitle, uploadLabel, onPress }: Props) {
  const { t } = useTranslation();
  const member = useMember();
  const hasAvatar = useWindowDimensions().width >= MIN_WIDTH_FOR_AVATAR;
  const colleagueName = sheet?.claim?.memberId === member.id ? undefined : sheet?.claim?.displayName;

  function listDetails(): (string | null)[] {
    if (!sheet) return [candidate.rollNumber];
    const time = formatRelativeTime(sheet.result?.correctedAt ?? sheet.uploadedAt);
    if (showsExamTitle) return [sheet.examTitle, time];
    const pages = sheet.pageCount > 0 ? t('common.pages', { count: sheet.pageCount }) : t('paper.noScan');
    return [candidate.rollNumber, pages, sheet.result ? null : time];
  }

  return (
    <ListRow
      title={candidate.displayName}
      subtitle={listDetails()
        .filter(Boolean)
        .join(showsExamTitle ? '\n' : ' · ')}
      leading={hasAvatar && <Avatar name={candidate.displayName} size={40} />}
      trailing={<SheetStatusPill sheet={sheet} />}
      onPress={onPress}
    >
      {colleagueName && (
        <Fact icon="profile" color="warning" label={t('paper.status.claimedBy', { name: colleagueName })} />
      )}
      {uploadLabel && <Fact icon="upload" color="primary" label={uploadLabel} />}
    </ListRow>
  );
}
