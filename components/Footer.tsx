import { useFocusEffect } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useCallback, useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { useToastStore } from '../stores/toastStore';
import { useBottomInset, useTabBarInset } from './useBottomInset';

/** Keeps toasts above the bottom `footerHeight` points of the window while this screen is focused. */
function useToastClearance(footerHeight: number): void {
  useFocusEffect(
    useCallback(() => {
      useToastStore.setState({ footerHeight });
      return () => useToastStore.setState({ footerHeight: 0 });
    }, [footerHeight]),
  );
}

interface FooterProps {
  className?: string;
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

/** The actions at the bottom of a stack screen, above the home indicator. */
export function Footer({ className, onHeightChange, children }: FooterProps) {
  const [height, setHeight] = useState(0);
  const bottomInset = useBottomInset();
  useToastClearance(height);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setHeight(layout.height);
    onHeightChange?.(layout.height);
  }

  return (
    <View
      onLayout={handleLayout}
      className={clsx('gap-2.5 bg-background px-5 pt-3', className)}
      style={{ paddingBottom: bottomInset }}
    >
      {children}
    </View>
  );
}

/** An action that floats above the tab bar. */
export function FloatingFooter({ children }: { children: ReactNode }) {
  const [height, setHeight] = useState(0);
  const tabBarInset = useTabBarInset();
  useToastClearance(tabBarInset + height);

  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      className="absolute max-w-[90%] self-center"
      style={{ bottom: tabBarInset }}
    >
      {children}
    </View>
  );
}
