import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDevice } from '../../hooks/useAppServices';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { needsSettings, PROCTORING_SENSORS, useProctoringAccess } from '../../hooks/useProctoringAccess';
import {
  useExitReports,
  useLocationReports,
  useProctorReporter,
  useRevocationReport,
} from '../../hooks/useProctorReports';
import { createThemedStyles, spacing } from '../../theme';
import { Icon, Notice, Row, Text } from '../ui';
import { PeriodicSnapshots } from './PeriodicSnapshots';

type Props = {
  attemptId: string;
  isProctored: boolean;
  /** True while the attempt is in progress on this phone. */
  isActive: boolean;
};

/** Blocks screen capture for any exam-mode attempt, and monitors a proctored one. */
export function ProctoringSession({ attemptId, isProctored, isActive }: Props) {
  const { screenCapture } = useDevice();

  useEffect(() => {
    // A phone that cannot block capture still runs the exam.
    screenCapture.block().catch(() => undefined);
    return () => void screenCapture.allow().catch(() => undefined);
  }, [screenCapture]);

  return isProctored ? <MonitoringIndicator attemptId={attemptId} isActive={isActive} /> : null;
}

function MonitoringIndicator({ attemptId, isActive }: Omit<Props, 'isProctored'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openSettings } = useDevice();
  const reporter = useProctorReporter(attemptId);
  const { access, requestAccess } = useProctoringAccess();
  const isCapturing = useIsAppActive() && isActive;
  const missingSensors =
    isActive && access ? PROCTORING_SENSORS.filter((sensor) => access[sensor] !== 'granted') : [];

  useLocationReports(reporter, isCapturing && access?.location === 'granted');
  useExitReports(reporter, isActive);
  useRevocationReport(reporter, 'camera', missingSensors.includes('camera'));
  useRevocationReport(reporter, 'location', missingSensors.includes('location'));

  const [missingSensor] = missingSensors;

  return (
    <>
      <Row>
        <View style={styles.viewfinder}>
          <Icon name="proctored" size={15} color={isActive ? 'primary' : 'textSecondary'} />
          {isCapturing && access?.camera === 'granted' && <PeriodicSnapshots reporter={reporter} />}
        </View>
        <Text variant="caption" color="textSecondary" style={styles.label}>
          {t(isActive ? 'monitor.session.active' : 'monitor.session.stopped')}
        </Text>
      </Row>
      {missingSensor && (
        <Notice
          tone="warning"
          message={t(`monitor.session.revoked.${missingSensor}`)}
          action={{
            label: t('monitor.session.turnOn'),
            onPress: access && needsSettings(access) ? () => void openSettings() : requestAccess,
          }}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewfinder: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm,
    backgroundColor: colors.primaryTint,
    overflow: 'hidden',
  },
  label: { flex: 1 },
}));
