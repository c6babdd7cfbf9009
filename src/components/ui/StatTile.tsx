import { StyleSheet } from 'react-native';

import { fonts, spacing, toneColorNames, type Tone } from '../../theme';
import { Card } from './Card';
import { Text } from './Text';

type Props = { value: string | number; label: string; tone?: Tone; onPress?: () => void; selected?: boolean };

export function StatTile({ value, label, tone = 'neutral', onPress, selected }: Props) {
  const color = tone === 'neutral' ? 'text' : toneColorNames[tone].foreground;

  return (
    <Card aria-label={`${label}: ${value}`} onPress={onPress} selected={selected} style={styles.tile}>
      <Text
        variant="question"
        color={color}
        tabular
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.value}
      >
        {value}
      </Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignSelf: 'stretch', padding: spacing.md, paddingRight: 2, gap: 0 },
  value: { fontFamily: fonts.bold },
});
