import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { fonts, useTheme, useToneColors, type Tone } from '../../theme';
import { clamp, formatPercent } from '../../utils/numbers';
import { Text } from './Text';

const FILL_DURATION_MS = 600;
const COMPACT_MAX_SIZE = 72;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type Props = { percent: number; size?: number; tone?: Tone };

export function ScoreRing({ percent, size = 120, tone = 'primary' }: Props) {
  const { colors } = useTheme();
  const { foreground } = useToneColors(tone);
  const isCompact = size <= COMPACT_MAX_SIZE;
  const label = formatPercent(percent, isCompact ? 0 : 2);
  // A label with two decimals shrinks to stay clear of the ring.
  const fontSize = size * (isCompact ? 0.26 : Math.min(0.19, 0.98 / label.length));
  const strokeWidth = size * 0.09;
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;

  const filledRatio = useSharedValue(0);
  useEffect(() => {
    filledRatio.set(withTiming(clamp(percent / 100, 0, 1), { duration: FILL_DURATION_MS }));
  }, [filledRatio, percent]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - filledRatio.get()),
  }));

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.muted} />
          {percent > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={foreground}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      <Text allowFontScaling={false} style={{ fontFamily: fonts.bold, fontSize, lineHeight: fontSize * 1.3 }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
