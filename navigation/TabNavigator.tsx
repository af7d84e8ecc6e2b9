import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ErrorBoundary } from '../components';
import { useHouseholdServices } from '../contexts/HouseholdContext';
import { useCatalogWarmUp } from '../hooks/useCatalogWarmUp';
import { ListScreen } from '../screens/list/ListScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { PantryScreen } from '../screens/pantry/PantryScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { RecipesScreen } from '../screens/recipes/RecipesScreen';
import { TabBar } from './TabBar';
import { TabPreloader } from './TabPreloader';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  useCatalogWarmUp();
  const { cookingStore } = useHouseholdServices();
  // The Recipes tab offers to continue an interrupted cook.
  const isCooking = cookingStore.getState().sessions.length > 0;

  return (
    <Tab.Navigator
      initialRouteName={isCooking ? 'Recipes' : 'Pantry'}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      layout={(props) => <TabPreloader {...props} />}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Pantry" component={PantryScreen} />
      <Tab.Screen name="Recipes" component={RecipesScreen} />
      <Tab.Screen name="Plan" component={PlanScreen} />
      <Tab.Screen name="List" component={ListScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
