import X from 'lucide-react-native/icons/x';
import { memo, useDeferredValue, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_PINNED_FONT_SCALE } from '../theme';
import { Backdrop, OVERLAY_TRANSITION_MS } from './Backdrop';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { SheetBody } from './SheetBody';
import { SheetPanel } from './SheetPanel';
import { Text } from './Text';

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** `content` fits and scrolls the children. `full` fills the window, and the children bring their own list. */
  height?: 'content' | 'full';
  /** The children render their own `SheetBody`, to give it actions. `full` implies this. */
  hasOwnBody?: boolean;
  /** In a sheet with several pages, a change replaces the panel, which rises again over the same backdrop. */
  pageKey?: string;
  children: ReactNode;
}

function SheetHeader({ title, subtitle, onClose }: Pick<SheetProps, 'title' | 'subtitle' | 'onClose'>) {
  return (
    <View className="flex-row items-start gap-3 px-5 pb-3">
      <View className="flex-1 self-center">
        <Text
          role="heading"
          variant="headline"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={3} maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <IconButton variant="muted" icon={X} label="Close" onPress={onClose} />
    </View>
  );
}

/** A closing sheet keeps its last content, although the caller has usually cleared the data behind it. */
const FrozenWhileClosing = memo(
  function FrozenWhileClosing({ children }: { isOpen: boolean; children: ReactNode }) {
    return children;
  },
  (_previousProps, nextProps) => !nextProps.isOpen,
);

function SheetPage({ isOpen, onClose, title, subtitle, height, hasOwnBody, children }: SheetProps) {
  const isFullHeight = height === 'full';
  // The tap paints the header at the window's edge, and the body renders in the background.
  const hasBody = useDeferredValue(true, false);
  // A fitted panel rises only once its body has set its height.
  const openState = hasBody || isFullHeight ? 'open' : 'peeking';

  return (
    <SheetPanel
      state={isOpen ? openState : 'closed'}
      isFullHeight={isFullHeight}
      onDismiss={onClose}
      header={
        <FrozenWhileClosing isOpen={isOpen}>
          <SheetHeader title={title} subtitle={subtitle} onClose={onClose} />
        </FrozenWhileClosing>
      }
    >
      <FrozenWhileClosing isOpen={isOpen}>
        {hasBody && (isFullHeight || hasOwnBody ? children : <SheetBody>{children}</SheetBody>)}
      </FrozenWhileClosing>
    </SheetPanel>
  );
}

function MountedSheet(props: SheetProps) {
  const { isOpen, onClose, title, pageKey } = props;

  function requestClose() {
    if (isOpen) onClose();
  }

  return (
    <Overlay
      label={title}
      onRequestClose={requestClose}
      backdrop={<Backdrop isVisible={isOpen} onPress={requestClose} />}
    >
      <SheetPage key={pageKey} {...props} onClose={requestClose} />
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
