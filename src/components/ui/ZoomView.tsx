import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp } from '../../utils/numbers';

const DOUBLE_TAP_SCALE = 2.5;

type Props = { children: ReactNode; enabled?: boolean; maxScale?: number; style?: StyleProp<ViewStyle> };

/** Returns the translation along one axis, limited so that the scaled content still covers the viewport. */
function clampOffset(offset: number, viewportLength: number, scale: number): number {
  'worklet';
  const maxOffset = (viewportLength * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Pinch and double-tap to zoom. Panning is active only while zoomed, so an enclosing list still scrolls. */
export function ZoomView({ children, enabled = true, maxScale = 5, style }: Props) {
  const [{ width, height }, setViewport] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .withTestId('zoom-pinch')
    .enabled(enabled)
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, maxScale);
      const ratio = nextScale / scale.get();
      // Keeps the content under the fingers stationary.
      offsetX.set(clampOffset(offsetX.get() * ratio + (focalX - width / 2) * (1 - ratio), width, nextScale));
      offsetY.set(
        clampOffset(offsetY.get() * ratio + (focalY - height / 2) * (1 - ratio), height, nextScale),
      );
      scale.set(nextScale);
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, scale.get() > 1));

  const pan = Gesture.Pan()
    .withTestId('zoom-pan')
    .enabled(enabled && isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    });

  const doubleTap = Gesture.Tap()
    .enabled(enabled)
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      offsetX.set(withTiming((x - width / 2) * (1 - nextScale)));
      offsetY.set(withTiming((y - height / 2) * (1 - nextScale)));
      scale.set(withTiming(nextScale));
      scheduleOnRN(setIsZoomed, nextScale > 1);
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        onLayout={(event) => setViewport(event.nativeEvent.layout)}
        style={[styles.viewport, style]}
      >
        <Animated.View style={[styles.content, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  content: { flexGrow: 1 },
});
