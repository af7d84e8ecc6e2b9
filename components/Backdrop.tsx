import { useEffect, useLayoutEffect, useState } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

export const OVERLAY_TRANSITION_MS = 220;
const DOUBLE_TAP_INTERVAL_MS = 400;

/** Dims the screen under a sheet or dialog. Screen readers use the overlay's own close button instead. */
export function Backdrop({ isVisible, onPress }: { isVisible: boolean; onPress: () => void }) {
  const [mountedAt] = useState(Date.now);
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  // Blurs a field under the overlay. A layout effect runs before an `autoFocus` field inside it takes focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    opacity.set(withTiming(isVisible ? 1 : 0, { duration: OVERLAY_TRANSITION_MS }));
  }, [isVisible, opacity]);

  // The second tap of a double tap on the control that opened the overlay lands here.
  function handlePress() {
    if (Date.now() - mountedAt >= DOUBLE_TAP_INTERVAL_MS) onPress();
  }

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, animatedStyle]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        testID="backdrop"
        onPress={handlePress}
        className="flex-1 bg-black/50"
      />
    </Animated.View>
  );
}
