import { useTranslation } from 'react-i18next';

import { useInstitute } from '../../hooks/useSession';
import type { IconName } from '../../theme';
import { Card, ListRow } from '../ui';

const TOPICS = [
  { name: 'snapshots', icon: 'camera' },
  { name: 'location', icon: 'location' },
  { name: 'exits', icon: 'phone' },
  { name: 'audience', icon: 'lock' },
] as const satisfies { name: string; icon: IconName }[];

/** States what is collected, who sees it and for how long. */
export function ProctoringDisclosure() {
  const { t } = useTranslation();
  const institute = useInstitute();
  const values = {
    institute: institute.name,
    days: t('monitor.check.days', { count: institute.proctoringRetentionDays }),
  };

  return (
    <Card>
      {TOPICS.map(({ name, icon }) => (
        <ListRow
          key={name}
          plain
          icon={icon}
          title={t(`monitor.check.disclosure.${name}.title`)}
          subtitle={t(`monitor.check.disclosure.${name}.message`, values)}
        />
      ))}
    </Card>
  );
}
