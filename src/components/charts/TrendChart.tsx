import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text as SvgText } from 'react-native-svg';

import { fonts, useTheme } from '../../theme';
import { formatDate } from '../../utils/dates';
import { formatPercent } from '../../utils/numbers';
import { Row, Text } from '../ui';

const HEIGHT = 104;
const PADDING = 8;
const AXIS_WIDTH = 44;
const GRID_PERCENTS = [0, 50, 100];

/** Oldest first, at least two. */
type Props = { points: { examTitle: string; completedAt: string; percent: number }[] };

export function TrendChart({ points }: Props) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const getY = (percent: number) => PADDING + (HEIGHT - 2 * PADDING) * (1 - percent / 100);
  const stepWidth = (width - AXIS_WIDTH - 2 * PADDING) / (points.length - 1);
  const positions = points.map(({ percent }, index) => ({
    x: AXIS_WIDTH + PADDING + stepWidth * index,
    y: getY(percent),
  }));
  const description = points
    .map(({ examTitle, percent }) => `${examTitle}: ${formatPercent(percent, 0)}`)
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        {GRID_PERCENTS.map((percent) => (
          <G key={percent}>
            <Line x1={AXIS_WIDTH} x2={width} y1={getY(percent)} y2={getY(percent)} stroke={colors.border} />
            <SvgText
              y={getY(percent) + 4}
              fill={colors.textSecondary}
              fontFamily={fonts.regular}
              fontSize={12}
            >
              {formatPercent(percent)}
            </SvgText>
          </G>
        ))}
        <Polyline
          points={positions.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {positions.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={4}
            fill={colors.surface}
            stroke={colors.primary}
            strokeWidth={2.5}
          />
        ))}
      </Svg>
      <Row justify="space-between" style={{ paddingLeft: AXIS_WIDTH }}>
        {[points[0], points[points.length - 1]].map((point, index) => (
          <Text key={index} variant="caption" color="textSecondary">
            {point && formatDate(point.completedAt)}
          </Text>
        ))}
      </Row>
    </View>
  );
}
