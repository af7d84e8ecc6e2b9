import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { memo, useDeferredValue, useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_PINNED_FONT_SCALE, SPRING } from '../theme';
import { Backdrop, OVERLAY_TRANSITION_MS } from './Backdrop';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useBottomInset } from './useBottomInset';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const TOP_GAP = 16;

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** `content` fits and scrolls the children. `full` fills the window, and the children bring their own list. */
  height?: 'content' | 'full';
  children: ReactNode;
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={style} className="rounded-t-[28px] border-t border-border bg-background" />;
}

function SheetHandle() {
  return <View className="my-2 h-1 w-10 self-center rounded-full bg-outline/40" />;
}

const SheetContent = memo(
  function SheetContent({ title, subtitle, height, onClose, children }: SheetProps) {
    const bottomInset = useBottomInset();
    const header = (
      <View className="flex-row items-center gap-3 px-5 pb-3">
        <View className="flex-1">
          <Text role="heading" variant="headline" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <IconButton variant="muted" icon={X} label="Close" onPress={onClose} />
      </View>
    );

    if (height === 'full') {
      return (
        <View className="flex-1">
          {header}
          {children}
        </View>
      );
    }

    return (
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        {header}
        <View className="gap-4 px-5 pt-1" style={{ paddingBottom: bottomInset + 8 }}>
          {children}
        </View>
      </BottomSheetScrollView>
    );
  },
  // A closing sheet keeps its last content, although the caller has usually cleared the data behind it.
  (_previousProps, nextProps) => !nextProps.isOpen,
);

function MountedSheet(props: SheetProps) {
  const { isOpen, onClose, title, height } = props;
  const { top } = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [swipeCloseCount, setSwipeCloseCount] = useState(0);
  // The tap that opens the sheet paints only the backdrop; the content renders in the background.
  const isSheetRendered = useDeferredValue(true, false);

  // Also runs after a swipe, to reopen the sheet when the caller declined to close it.
  useEffect(() => {
    if (isOpen) sheetRef.current?.expand();
    else sheetRef.current?.close({ duration: OVERLAY_TRANSITION_MS });
  }, [isOpen, swipeCloseCount]);

  function requestClose() {
    if (isOpen) onClose();
  }

  function handleSwipeClose() {
    requestClose();
    setSwipeCloseCount((count) => count + 1);
  }

  return (
    <Overlay
      label={title}
      onRequestClose={requestClose}
      backdrop={<Backdrop isVisible={isOpen} onPress={requestClose} />}
    >
      {isSheetRendered && (
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          topInset={top + TOP_GAP}
          snapPoints={height === 'full' ? FULL_HEIGHT_SNAP_POINTS : undefined}
          enableDynamicSizing={height !== 'full'}
          enablePanDownToClose
          animationConfigs={SPRING}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={handleSwipeClose}
        >
          <View className="flex-1" style={{ pointerEvents: isOpen ? 'auto' : 'none' }}>
            <SheetContent {...props} />
          </View>
        </BottomSheet>
      )}
    </Overlay>
  );
}

/** A modal bottom sheet. Its children are mounted from `isOpen` until the closing animation ends. */
export function Sheet(props: SheetProps) {
  const { isOpen } = props;
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isOpen || !isMounted) return;
    const timeoutId = setTimeout(() => setIsMounted(false), OVERLAY_TRANSITION_MS);
    return () => clearTimeout(timeoutId);
  }, [isOpen, isMounted]);

  return isMounted ? <MountedSheet {...props} /> : null;
}
