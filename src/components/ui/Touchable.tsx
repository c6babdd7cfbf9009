import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { playSelectionHaptic } from '../../utils/haptics';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a role, a pressed state and a haptic. */
export function Touchable({ onPress, style, ...pressableProps }: Props) {
  function handlePress(event: GestureResponderEvent) {
    playSelectionHaptic();
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

export const touchableStyles = StyleSheet.create({
  disabled: { opacity: 0.45 },
});

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
