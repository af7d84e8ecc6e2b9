import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, RecipePicture, StatusBarScrim, Text } from '../../components';
import type { Recipe } from '../../domain';
import { MAX_PINNED_FONT_SCALE } from '../../theme';

const BAR_HEIGHT = 60;
/** The library's illustrations are 4:3, and the dish fills most of their height. */
const PICTURE_ASPECT_RATIO = 4 / 3;
const FADE_DURATION_MS = 160;

interface RecipeHeroLayoutProps {
  recipe: Recipe;
  /** One icon button at the end of the top bar. A second would cover the dish. */
  action: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** A page under the recipe's picture. The top bar gains a background and the title once the picture has gone. */
export function RecipeHeroLayout({ recipe, action, footer, children }: RecipeHeroLayoutProps) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const pictureHeight = Math.min(width / PICTURE_ASPECT_RATIO, height / 2);
  const collapseOffset = pictureHeight - top - BAR_HEIGHT;
  const [isCollapsed, setIsCollapsed] = useState(false);
  const barStyle = useAnimatedStyle(
    () => ({ opacity: withTiming(isCollapsed ? 1 : 0, { duration: FADE_DURATION_MS }) }),
    [isCollapsed],
  );

  return (
    <View className="flex-1 bg-background">
      <View className="absolute left-0 right-0 top-0 z-10" style={[styles.passThrough, { paddingTop: top }]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.inert, barStyle]}>
          <View className="flex-1 border-b border-border bg-background" />
        </Animated.View>
        <View className="flex-row items-center gap-2.5 px-5" style={[styles.passThrough, styles.bar]}>
          <IconButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />
          <View className="flex-1" style={styles.inert}>
            {isCollapsed && (
              <Text
                aria-hidden
                variant="section"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
              >
                {recipe.title}
              </Text>
            )}
          </View>
          {action}
        </View>
      </View>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsCollapsed(nativeEvent.contentOffset.y > collapseOffset)}
      >
        <RecipePicture
          recipe={recipe}
          size="full"
          className="rounded-b-[28px]"
          style={{ height: pictureHeight }}
        >
          <StatusBarScrim height={top * 1.2} topOpacity={0.7} />
        </RecipePicture>
        <View className="gap-6 px-5 pb-6 pt-4">{children}</View>
      </ScrollView>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT },
  inert: { pointerEvents: 'none' },
  passThrough: { pointerEvents: 'box-none' },
});
