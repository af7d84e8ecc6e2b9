import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { Pressable, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Icon, SlidingIndicator, TAB_BAR_HEIGHT, Text, useBottomInset } from '../components';
import { SHADOWS } from '../theme';

const TAB_ICONS: Record<string, LucideIcon> = {
  Pantry: Refrigerator,
  Recipes: ChefHat,
  Plan: CalendarDays,
  List: ShoppingBasket,
  More: Ellipsis,
};

type TabRoute = BottomTabBarProps['state']['routes'][number];

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const bottomInset = useBottomInset();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isKeyboardVisible) return null;

  function selectTab(route: TabRoute, isSelected: boolean) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <>
      {/* Hides the scrolled content that would show in the gap under the bar. */}
      <View
        className="absolute bottom-0 left-0 right-0 bg-background"
        style={{ height: bottomInset + TAB_BAR_HEIGHT / 2 }}
      />
      <View
        className="absolute left-4 right-4 rounded-full border border-border bg-surface p-1"
        style={{ ...SHADOWS.floating, bottom: bottomInset, height: TAB_BAR_HEIGHT }}
      >
        <View role="tablist" className="flex-1 flex-row">
          <SlidingIndicator index={state.index} count={state.routes.length} color="primary" />
          {state.routes.map((route, index) => {
            const isSelected = index === state.index;
            const color = isSelected ? 'on-primary' : 'foreground-muted';
            return (
              <Pressable
                key={route.key}
                role="tab"
                aria-label={route.name}
                aria-selected={isSelected}
                onPress={() => selectTab(route, isSelected)}
                className="flex-1 items-center justify-center gap-0.5 rounded-full active:opacity-70"
              >
                <Icon icon={TAB_ICONS[route.name] ?? Ellipsis} color={color} />
                <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
                  {route.name}
                </Text>
              </Pressable>
            );
          })}
        </View>
      </View>
    </>
  );
}
