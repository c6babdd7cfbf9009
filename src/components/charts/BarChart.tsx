import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';

import { fonts, useTheme, type ColorName } from '../../theme';

const PLOT_HEIGHT = 104;
const LABEL_HEIGHT = 20;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_WIDTH = 28;
const MIN_SLOT_WIDTH = 8;
const MIN_LABEL_SPACING = 22;
const CHARACTER_WIDTH = 8;
const LABEL_INTERVALS = [1, 2, 5, 10];

export type Bar = { label: string; value: number; valueText: string; color: ColorName };

/** `description` is the chart's text equivalent. */
type Props = { bars: Bar[]; description: string };

/** Vertical bars. Values are written above them when there is room; a long series scrolls sideways. */
export function BarChart({ bars, description }: Props) {
  const { colors } = useTheme();
  const [viewWidth, setViewWidth] = useState(0);

  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  const slotWidth = Math.max(viewWidth / Math.max(bars.length, 1), MIN_SLOT_WIDTH);
  const barWidth = Math.min(slotWidth * 0.7, MAX_BAR_WIDTH);
  const labelInterval = LABEL_INTERVALS.find((interval) => interval * slotWidth >= MIN_LABEL_SPACING) ?? 1;
  const showsValues = bars.every(({ valueText }) => valueText.length * CHARACTER_WIDTH <= slotWidth);
  const baselineY = PLOT_HEIGHT + (showsValues ? LABEL_HEIGHT : 0);
  const textProps = {
    fill: colors.textSecondary,
    fontFamily: fonts.regular,
    fontSize: 12,
    textAnchor: 'middle' as const,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={(event) => setViewWidth(event.nativeEvent.layout.width)}
    >
      <ScrollView horizontal scrollEnabled={slotWidth === MIN_SLOT_WIDTH}>
        <Svg width={slotWidth * bars.length} height={baselineY + LABEL_HEIGHT}>
          {bars.map(({ label, value, valueText, color }, index) => {
            const centerX = slotWidth * (index + 0.5);
            const height = Math.max((PLOT_HEIGHT * value) / maxValue, MIN_BAR_HEIGHT);
            return (
              <G key={index}>
                <Rect
                  x={centerX - barWidth / 2}
                  y={baselineY - height}
                  width={barWidth}
                  height={height}
                  rx={Math.min(4, height / 2)}
                  fill={colors[color]}
                />
                {showsValues && (
                  <SvgText {...textProps} x={centerX} y={baselineY - height - 6}>
                    {valueText}
                  </SvgText>
                )}
                {index % labelInterval === 0 && (
                  <SvgText {...textProps} x={centerX} y={baselineY + LABEL_HEIGHT - 4}>
                    {label}
                  </SvgText>
                )}
              </G>
            );
          })}
        </Svg>
      </ScrollView>
    </View>
  );
}
