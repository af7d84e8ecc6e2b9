import { useFocusEffect } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useCallback, useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { useToastStore } from '../stores/toastStore';
import { MAX_PINNED_FONT_SCALE, SHADOWS } from '../theme';
import { Button, type ButtonProps } from './Button';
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
  hasDivider?: boolean;
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

/** The actions at the bottom of a stack screen, above the home indicator. */
export function Footer({ hasDivider = true, onHeightChange, children }: FooterProps) {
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
      className={clsx('gap-2.5 bg-background px-5 pt-3', hasDivider && 'border-t border-border')}
      style={{ paddingBottom: bottomInset }}
    >
      {children}
    </View>
  );
}

/** A button that floats above the tab bar. */
export function FloatingButton(props: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>) {
  const [height, setHeight] = useState(0);
  const tabBarInset = useTabBarInset();
  useToastClearance(tabBarInset + height);

  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      className="absolute max-w-[90%] self-center rounded-full"
      style={{ ...SHADOWS.floating, bottom: tabBarInset }}
    >
      <Button variant="dark" size="medium" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE} {...props} />
    </View>
  );
}
