import { useTranslation } from 'react-i18next';

import { isAccessRefused, PROCTORING_SENSORS, type ProctoringAccess } from '../../hooks/useProctoringAccess';
import { useProctorReporter, useRevocationReport } from '../../hooks/useProctorReports';
import { Notice, Text } from '../ui';

type Props = { access: ProctoringAccess; openAttemptId: string | null };

/** Explains each refused permission, and what that means for the timer. */
export function AccessRefusals({ access, openAttemptId }: Props) {
  const { t } = useTranslation();

  return (
    <>
      {PROCTORING_SENSORS.filter((sensor) => isAccessRefused(access[sensor])).map((sensor) => {
        const cause = access[sensor] === 'turnedOff' ? 'locationServices' : sensor;
        return (
          <Notice
            key={sensor}
            tone="danger"
            icon={sensor}
            title={t(`monitor.check.refused.${cause}.title`)}
            message={t(`monitor.check.refused.${cause}.message`)}
          />
        );
      })}
      <Text variant="caption" color="textSecondary">
        {t(openAttemptId ? 'monitor.check.timerRunning' : 'monitor.check.timerNotStarted')}
      </Text>
      {openAttemptId && <RevocationReports access={access} attemptId={openAttemptId} />}
    </>
  );
}

/** Revoking a permission in Settings restarts the app, so it is often noticed here and not in the player. */
function RevocationReports({ access, attemptId }: { access: ProctoringAccess; attemptId: string }) {
  const reporter = useProctorReporter(attemptId);
  useRevocationReport(reporter, 'camera', isAccessRefused(access.camera));
  useRevocationReport(reporter, 'location', isAccessRefused(access.location));
  return null;
}
