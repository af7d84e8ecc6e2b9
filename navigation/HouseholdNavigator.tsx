import { useExpiryReminders } from '../hooks/useExpiryReminders';
import { CookingScreen } from '../screens/cooking/CookingScreen';
import { VoiceAndDevicesScreen } from '../screens/devices/VoiceAndDevicesScreen';
import { ImportRecipesScreen } from '../screens/ownRecipes/ImportRecipesScreen';
import { RecipeEditorScreen } from '../screens/ownRecipes/RecipeEditorScreen';
import { PantryBasicsScreen } from '../screens/pantry/PantryBasicsScreen';
import { PantryItemScreen } from '../screens/pantry/PantryItemScreen';
import { RecipeDetailScreen } from '../screens/recipes/RecipeDetailScreen';
import { SavedRecipesScreen } from '../screens/recipes/SavedRecipesScreen';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { ScanBarcodeScreen } from '../screens/scan/ScanBarcodeScreen';
import { ScanReceiptScreen } from '../screens/scan/ScanReceiptScreen';
import { StackNavigator, StackRoute } from './StackNavigator';
import { TabNavigator } from './TabNavigator';

export function HouseholdNavigator() {
  useExpiryReminders();

  return (
    <StackNavigator>
      <StackRoute name="Tabs" component={TabNavigator} />
      <StackRoute name="PantryItem" component={PantryItemScreen} />
      <StackRoute name="PantryBasics" component={PantryBasicsScreen} />
      <StackRoute name="Reminders" component={RemindersScreen} />
      <StackRoute name="ScanBarcode" component={ScanBarcodeScreen} />
      <StackRoute name="ScanReceipt" component={ScanReceiptScreen} />
      <StackRoute name="RecipeDetail" component={RecipeDetailScreen} />
      <StackRoute name="SavedRecipes" component={SavedRecipesScreen} />
      <StackRoute name="Cooking" component={CookingScreen} />
      <StackRoute name="RecipeEditor" component={RecipeEditorScreen} />
      <StackRoute name="ImportRecipes" component={ImportRecipesScreen} />
      <StackRoute name="VoiceAndDevices" component={VoiceAndDevicesScreen} />
    </StackNavigator>
  );
}
