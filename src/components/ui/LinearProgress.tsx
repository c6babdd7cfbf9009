import { View } from 'react-native';

import { createThemedStyles, radius, useToneColors, type Tone } from '../../theme';
import { clamp } from '../../utils/numbers';

type Props = {
  /** From 0 to 1. */
  progress: number;
  label: string;
  tone?: Tone;
  height?: number;
};

export function LinearProgress({ progress, label, tone = 'primary', height = 6 }: Props) {
  const styles = useStyles();
  const { foreground } = useToneColors(tone);
  const percent = Number.isFinite(progress) ? Math.round(clamp(progress, 0, 1) * 100) : 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: foreground }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { backgroundColor: colors.muted, borderRadius: radius.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.pill },
}));
