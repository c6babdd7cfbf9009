import { View } from 'react-native';

import { icons, useTheme, type ColorName, type IconName } from '../../theme';

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the enclosing control or the adjacent text carries the meaning. */
export function Icon({ name, size = 20, color = 'text' }: Props) {
  const { colors } = useTheme();
  const Glyph = icons[name];

  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
