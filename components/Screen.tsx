import { useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_PINNED_FONT_SCALE, ThemeScope } from '../theme';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useBottomInset } from './useBottomInset';
import { useIsLargeText } from './useIsLargeText';

const SCREEN_PADDING = 20;
const KEYBOARD_GAP = 12;
/** Leaves room for the error message or hint under the focused field. */
const FOCUSED_FIELD_GAP = 44;

/** The page background, padded below the status bar. */
export function Screen({ children }: { children: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  );
}

/** Renders a screen in the dark scheme, with light status bar icons, whatever the app's appearance. */
export function DarkScreenScope({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return (
    <ThemeScope scheme="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      {children}
    </ThemeScope>
  );
}

interface TabScreenProps {
  title: string;
  /** Text, or a component that renders text. */
  subtitle?: ReactNode;
  actions?: ReactNode;
  banner?: ReactNode;
  children: ReactNode;
}

export function TabScreen({ title, subtitle, actions, banner, children }: TabScreenProps) {
  const isLargeText = useIsLargeText();
  // One line, so that a change of the subtitle moves no content.
  const subtitleText = subtitle ? (
    <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
      {subtitle}
    </Text>
  ) : null;

  return (
    <Screen>
      <View className="px-5 pb-3 pt-2.5">
        <View className="flex-row items-center gap-2.5">
          <View className="flex-1">
            <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
              {title}
            </Text>
            {!isLargeText && subtitleText}
          </View>
          {actions}
        </View>
        {isLargeText && subtitleText}
      </View>
      {banner}
      <View className="flex-1">{children}</View>
    </Screen>
  );
}

interface StackScreenProps {
  title?: string;
  actions?: ReactNode;
  /** Defaults to `navigation.goBack`. */
  onBack?: () => void;
  backButton?: 'back' | 'close' | 'none';
  footer?: ReactNode;
  children: ReactNode;
}

export function StackScreen({
  title,
  actions,
  onBack,
  backButton = 'back',
  footer,
  children,
}: StackScreenProps) {
  const navigation = useNavigation();
  const goBack = onBack ?? (() => navigation.goBack());

  return (
    <Screen>
      <View className="min-h-16 flex-row items-center gap-2.5 px-5 py-2.5">
        {backButton === 'back' && <IconButton icon={ChevronLeft} label="Back" onPress={goBack} />}
        {backButton === 'close' && <IconButton icon={X} label="Close" onPress={goBack} />}
        <View className="flex-1">
          {title ? (
            <Text
              role="heading"
              variant="section"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            >
              {title}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      <View className="flex-1">{children}</View>
      {footer ? <Footer>{footer}</Footer> : null}
    </Screen>
  );
}

/** A stack screen that scrolls, and keeps the focused field and the footer above the keyboard. */
export function FormScreen({ footer, children, ...stackScreenProps }: StackScreenProps) {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const keyboardOverlap = bottomInset - KEYBOARD_GAP;

  return (
    <StackScreen {...stackScreenProps}>
      <KeyboardAwareScrollView
        bottomOffset={(footer ? footerHeight - keyboardOverlap : 0) + FOCUSED_FIELD_GAP}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          paddingHorizontal: SCREEN_PADDING,
          paddingTop: 8,
          paddingBottom: SCREEN_PADDING + (footer ? 0 : bottomInset),
        }}
      >
        <View className="grow gap-4">{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: keyboardOverlap }}>
          <Footer onHeightChange={setFooterHeight}>{footer}</Footer>
        </KeyboardStickyView>
      ) : null}
    </StackScreen>
  );
}
