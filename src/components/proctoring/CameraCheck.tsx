import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radius } from '../../theme';
import { Card, Icon, Notice, Row, StatusPill, Text } from '../ui';
import { SnapshotCamera } from './SnapshotCamera';

const CHECK_TIMEOUT_MS = 20_000;

export type CameraCheckState = 'checking' | 'passed' | 'failed';

type Props = { state: CameraCheckState; onStateChange: (state: CameraCheckState) => void };

/** Shows the front camera and takes one test picture, which never leaves the phone. */
export function CameraCheck({ state, onStateChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();

  useEffect(() => {
    if (state !== 'checking') return;
    const timeout = setTimeout(onStateChange, CHECK_TIMEOUT_MS, 'failed');
    return () => clearTimeout(timeout);
  }, [state, onStateChange]);

  if (state === 'failed') {
    return (
      <Notice
        tone="danger"
        title={t('monitor.check.cameraFailed.title')}
        message={t('monitor.check.cameraFailed.message')}
        action={{ label: t('common.retry'), onPress: () => onStateChange('checking') }}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <View role="img" aria-label={t('monitor.check.preview')} style={styles.preview}>
        <Icon name="profile" size={48} color="textSecondary" />
        <SnapshotCamera onCapture={() => onStateChange('passed')} onError={() => onStateChange('failed')} />
      </View>
      <Row wrap justify="center" aria-live="polite">
        {state === 'passed' ? (
          <StatusPill tone="success" icon="check" label={t('monitor.check.cameraWorks')} />
        ) : (
          <StatusPill icon="camera" label={t('monitor.check.checkingCamera')} />
        )}
        <StatusPill tone="success" icon="check" label={t('monitor.check.locationAllowed')} />
      </Row>
      <Text variant="caption" color="textSecondary" align="center">
        {t('monitor.check.previewHint')}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { alignItems: 'center' },
  preview: {
    width: 132,
    aspectRatio: 3 / 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.muted,
    overflow: 'hidden',
  },
}));
