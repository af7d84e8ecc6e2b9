import { useEffect } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PHOTO_WIDTH = 168;
const PHOTO_HEIGHT = 224;
const LINE_HEIGHT = 4;
const SWEEP_DURATION_MS = 1400;

/** A photo under a sweeping line, shown while the API reads its text. */
export function ScannedPhoto({ uri }: { uri: string }) {
  const isMotionReduced = useReducedMotion();
  const offsetY = useSharedValue(isMotionReduced ? PHOTO_HEIGHT / 2 : 0);
  const lineStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    if (isMotionReduced) return;
    offsetY.set(
      withRepeat(withTiming(PHOTO_HEIGHT - LINE_HEIGHT, { duration: SWEEP_DURATION_MS }), -1, true),
    );
  }, [isMotionReduced, offsetY]);

  return (
    <View accessible role="progressbar" aria-label="Reading" className="mb-4 items-center">
      <View className="overflow-hidden rounded-card border border-border bg-surface">
        <Image aria-hidden source={{ uri }} resizeMethod="resize" style={styles.photo} />
      </View>
      <Animated.View style={[styles.line, lineStyle]}>
        <View className="flex-1 rounded-full bg-primary" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { width: PHOTO_WIDTH, height: PHOTO_HEIGHT },
  line: { position: 'absolute', top: 0, width: PHOTO_WIDTH + 32, height: LINE_HEIGHT },
});
