import { StyleSheet, View } from 'react-native';

import { radius, toneColorNames, useToneColors, type IconName, type Tone } from '../../theme';
import { Icon } from './Icon';

type Props = { icon: IconName; tone?: Tone; size?: number };

export function IconTile({ icon, tone = 'primary', size = 44 }: Props) {
  const { background } = useToneColors(tone);

  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: background }]}>
      <Icon name={icon} size={size / 2} color={toneColorNames[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
});
