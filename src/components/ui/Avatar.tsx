import { View } from 'react-native';

import { createThemedStyles, radius } from '../../theme';
import { Text } from './Text';

type Props = { name: string; size?: number };

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  // Array.from splits by code point, so a surrogate pair stays whole.
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 44 }: Props) {
  const styles = useStyles();

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text
        variant="label"
        color="primary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
}));
