import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Sheet, useAnnouncement, type SheetProps } from '../../components';
import { isNeededForWeek, type CalendarDate, type PlanEntry } from '../../domain';
import { useKitchenStore } from '../../hooks/useKitchenStore';
import { useRecipes } from '../../hooks/useRecipes';
import { useShopForWeek, type ShoppingOutcome } from '../../hooks/useShopForWeek';
import { FillChoicesForm, type FillResult } from './FillChoicesForm';
import { FillResultList } from './FillResultList';
import { formatMealCount, formatWeekRange } from './labels';
import { getShoppingSheetProps, ShoppingSummary } from './ShoppingSummary';
import { WeekButton } from './WeekButton';

type SheetPage =
  | { name: 'choices' }
  | { name: 'result'; result: FillResult }
  | { name: 'summary'; outcome: ShoppingOutcome };

function getPageProps(
  page: SheetPage,
  weekStart: CalendarDate,
): Pick<SheetProps, 'title' | 'subtitle' | 'height'> {
  switch (page.name) {
    case 'choices':
      return { title: 'Fill my week', subtitle: formatWeekRange(weekStart) };
    case 'result':
      return {
        title: `${formatMealCount(page.result.entryIds.length)} planned`,
        subtitle: 'Swap any meal with one tap',
        height: 'full',
      };
    case 'summary':
      return getShoppingSheetProps(page.outcome);
  }
}

interface WeekActionsProps {
  weekStart: CalendarDate;
  weekMeals: readonly PlanEntry[];
  onShowNextWeek: () => void;
  /** Further buttons for the row. */
  children: ReactNode;
}

/** "Fill my week" and "Shop for this week", which share one sheet. */
export function WeekActions({ weekStart, weekMeals, onShowNextWeek, children }: WeekActionsProps) {
  const { status } = useRecipes();
  const shopForWeek = useShopForWeek();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [page, setPage] = useState<SheetPage>({ name: 'choices' });
  const pageProps = getPageProps(page, weekStart);
  useAnnouncement(isSheetOpen && page.name !== 'choices' ? pageProps.title : undefined);
  const closeSheet = () => setIsSheetOpen(false);
  // After the last meal is removed, shopping again takes the week's items off the list.
  const hasListItems = useKitchenStore(({ kitchen }) =>
    [...kitchen.list.values()].some((item) => isNeededForWeek(item, weekStart)),
  );
  const canShop = hasListItems || weekMeals.some(({ cooked }) => !cooked);

  function showPage(nextPage: SheetPage) {
    setPage(nextPage);
    setIsSheetOpen(true);
  }

  function showShoppingSummary() {
    const outcome = shopForWeek(weekStart);
    if (outcome) showPage({ name: 'summary', outcome });
    else closeSheet();
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <WeekButton
        variant={canShop ? 'secondary' : 'primary'}
        icon={Sparkles}
        label="Fill my week"
        isDisabled={status !== 'ready'}
        onPress={() => showPage({ name: 'choices' })}
      />
      {canShop && (
        <WeekButton icon={ShoppingBasket} label="Shop for this week" onPress={showShoppingSummary} />
      )}
      {children}
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} pageKey={page.name} hasOwnBody {...pageProps}>
        {page.name === 'choices' && (
          <FillChoicesForm
            weekStart={weekStart}
            onShowNextWeek={onShowNextWeek}
            onFilled={(result) => showPage({ name: 'result', result })}
          />
        )}
        {page.name === 'result' && (
          <FillResultList
            result={page.result}
            weekStart={weekStart}
            onClose={closeSheet}
            onShop={showShoppingSummary}
          />
        )}
        {page.name === 'summary' && <ShoppingSummary outcome={page.outcome} onClose={closeSheet} />}
      </Sheet>
    </View>
  );
}
