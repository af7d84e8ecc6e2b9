import { clsx } from 'clsx';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { projectOffset, SPRING } from '../theme';
import { OVERLAY_TRANSITION_MS } from './Backdrop';

const TOP_GAP = 16;
/** The height that shows before the panel rises: its handle and title. */
const PEEK_HEIGHT = 72;
const DRAG_SLOP = 8;
const DISMISS_DISTANCE = 120;
const RISE_SPRING = { ...SPRING, overshootClamping: true };
const CLOSE_TIMING = { duration: OVERLAY_TRANSITION_MS };

interface SheetPanelProps {
  state: 'peeking' | 'open' | 'closed';
  isFullHeight: boolean;
  onDismiss: () => void;
  /** Only the header drags. On Android, a pan around the body would take fast flicks from its scroll view. */
  header: ReactNode;
  children: ReactNode;
}

/** The sliding surface of a sheet. It moves by a share of its own height, so it never waits for a measurement. */
export function SheetPanel({ state, isFullHeight, onDismiss, header, children }: SheetPanelProps) {
  const { top } = useSafeAreaInsets();
  const [dismissCount, setDismissCount] = useState(0);
  const hiddenShare = useSharedValue(1);
  const offsetY = useSharedValue(-PEEK_HEIGHT);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${hiddenShare.get() * 100}%` }, { translateY: offsetY.get() }],
  }));

  // Also runs after a dismissal, to raise the panel again when the caller declined to close it.
  useEffect(() => {
    if (state === 'open') {
      hiddenShare.set(withSpring(0, RISE_SPRING));
      offsetY.set(withSpring(0, RISE_SPRING));
    } else if (state === 'closed') {
      hiddenShare.set(withTiming(1, CLOSE_TIMING));
      offsetY.set(withTiming(0, CLOSE_TIMING));
    }
  }, [state, dismissCount, hiddenShare, offsetY]);

  function dismissPanel() {
    onDismiss();
    setDismissCount((count) => count + 1);
  }

  const drag = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(DRAG_SLOP)
    .onUpdate(({ translationY }) => {
      'worklet';
      offsetY.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      'worklet';
      if (isCompleted && projectOffset(translationY, velocityY) > DISMISS_DISTANCE)
        scheduleOnRN(dismissPanel);
      else offsetY.set(withSpring(0, RISE_SPRING));
    });

  return (
    <View style={[styles.container, { paddingTop: top + TOP_GAP }]}>
      <Animated.View style={[isFullHeight ? styles.full : styles.fitted, animatedStyle]}>
        <View
          className={clsx(
            'rounded-t-[28px] border-t border-border bg-background',
            isFullHeight ? 'flex-1' : 'shrink',
          )}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false}>
              <View className="my-2 h-1 w-10 self-center rounded-full bg-outline/40" />
              {header}
            </View>
          </GestureDetector>
          {children}
          {/* Takes the second tap of a double tap, which would repeat the action that closed the sheet. */}
          {state === 'closed' && <View style={StyleSheet.absoluteFill} />}
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', pointerEvents: 'box-none' },
  full: { flex: 1 },
  fitted: { flexShrink: 1 },
});
