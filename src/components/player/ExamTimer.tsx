import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCountdown } from '../../hooks/useCountdown';
import type { AttemptStore } from '../../store/attemptStore';
import { radius, spacing, useToneColors } from '../../theme';
import { formatCountdown, formatDuration } from '../../utils/durations';
import { playWarningHaptic } from '../../utils/haptics';
import { Icon, Row, Text, useSnackbar } from '../ui';

const FIRST_WARNING_SEC = 300;
const LAST_WARNING_SEC = 60;
// A smaller increase is a correction of the clock and not worth an interruption.
const MIN_ANNOUNCED_INCREASE_SEC = 30;

export function ExamTimer({ store }: { store: AttemptStore }): ReactElement {
  const { t } = useTranslation();
  const remainingSec = useCountdown(store.getState().getRemainingMs);
  const tone = getTimerTone(remainingSec);
  const { background } = useToneColors(tone);
  useTimerAnnouncements(remainingSec);

  return (
    <Row
      gap="xs"
      accessible
      role="timer"
      // A label that changed every second would keep a focused screen reader talking.
      aria-label={t('player.timer.label', { count: Math.ceil(remainingSec / 60) })}
      style={[styles.pill, { backgroundColor: background }]}
    >
      <Icon name="timer" size={16} color={tone} />
      <Text variant="label" color={tone} tabular maxFontSizeMultiplier={1.3}>
        {formatCountdown(remainingSec)}
      </Text>
    </Row>
  );
}

function getTimerTone(remainingSec: number) {
  if (remainingSec <= LAST_WARNING_SEC) return 'danger';
  return remainingSec <= FIRST_WARNING_SEC ? 'warning' : 'primary';
}

function useTimerAnnouncements(remainingSec: number): void {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const previousSecRef = useRef(remainingSec);

  useEffect(() => {
    const previousSec = previousSecRef.current;
    previousSecRef.current = remainingSec;
    const hasCrossedWarning = [FIRST_WARNING_SEC, LAST_WARNING_SEC].some(
      (warningSec) => previousSec > warningSec && remainingSec <= warningSec,
    );
    const duration = formatDuration(remainingSec);
    if (hasCrossedWarning && remainingSec > 0) {
      playWarningHaptic();
      showMessage(t('player.timer.warning', { duration }));
    } else if (remainingSec - previousSec >= MIN_ANNOUNCED_INCREASE_SEC) {
      showMessage(t('player.timer.increased', { duration }));
    }
  }, [remainingSec, showMessage, t]);
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: spacing.md, paddingVertical: 6, borderRadius: radius.pill },
});
