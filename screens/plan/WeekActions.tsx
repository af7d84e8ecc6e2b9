import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { isNeededForWeek, type CalendarDate, type PlanEntry } from '../../domain';
import { useKitchenStore } from '../../hooks/useKitchenStore';
import { useRecipes } from '../../hooks/useRecipes';
import { useShopForWeek, type ShoppingOutcome } from '../../hooks/useShopForWeek';
import { FillChoicesSheet, type FillResult } from './FillChoicesSheet';
import { FillResultSheet } from './FillResultSheet';
import { ShoppingSummarySheet } from './ShoppingSummarySheet';
import { WeekButton } from './WeekButton';

type OpenSheet =
  | { name: 'choices' }
  | { name: 'result'; result: FillResult }
  | { name: 'summary'; outcome: ShoppingOutcome };

interface WeekActionsProps {
  weekStart: CalendarDate;
  weekMeals: readonly PlanEntry[];
  onShowNextWeek: () => void;
  /** Further buttons for the row. */
  children: ReactNode;
}

/** "Fill my week" and "Shop for this week", with their sheets. */
export function WeekActions({ weekStart, weekMeals, onShowNextWeek, children }: WeekActionsProps) {
  const { status } = useRecipes();
  const shopForWeek = useShopForWeek();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);
  // After the last meal is removed, shopping again takes the week's items off the list.
  const hasListItems = useKitchenStore(({ kitchen }) =>
    [...kitchen.list.values()].some((item) => isNeededForWeek(item, weekStart)),
  );
  const canShop = hasListItems || weekMeals.some(({ cooked }) => !cooked);

  function showShoppingSummary() {
    const outcome = shopForWeek(weekStart);
    setSheet(outcome && { name: 'summary', outcome });
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <WeekButton
        variant={canShop ? 'secondary' : 'primary'}
        icon={Sparkles}
        label="Fill my week"
        isDisabled={status !== 'ready'}
        onPress={() => setSheet({ name: 'choices' })}
      />
      {canShop && (
        <WeekButton icon={ShoppingBasket} label="Shop for this week" onPress={showShoppingSummary} />
      )}
      {children}
      <FillChoicesSheet
        isOpen={sheet?.name === 'choices'}
        weekStart={weekStart}
        onClose={closeSheet}
        onShowNextWeek={onShowNextWeek}
        onFilled={(result) => setSheet({ name: 'result', result })}
      />
      <FillResultSheet
        result={sheet?.name === 'result' ? sheet.result : null}
        weekStart={weekStart}
        onClose={closeSheet}
        onShop={showShoppingSummary}
      />
      <ShoppingSummarySheet outcome={sheet?.name === 'summary' ? sheet.outcome : null} onClose={closeSheet} />
    </View>
  );
}
