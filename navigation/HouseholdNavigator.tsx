import { useExpiryReminders } from '../hooks/useExpiryReminders';
import { useReceiptCorrectionSync } from '../hooks/useReceiptCorrectionSync';
import { useRecipeLibraryPrefetch } from '../hooks/useRecipeLibraryQuery';
import { useUnitSystemSync } from '../hooks/useUnitSystemSync';
import { CookingScreen } from '../screens/cooking/CookingScreen';
import { FinishCookingScreen } from '../screens/cooking/FinishCookingScreen';
import { TimerAlerts } from '../screens/cooking/TimerAlerts';
import { VoiceAndDevicesScreen } from '../screens/devices/VoiceAndDevicesScreen';
import { DeleteAccountScreen } from '../screens/household/DeleteAccountScreen';
import { HouseholdScreen } from '../screens/household/HouseholdScreen';
import { AboutScreen } from '../screens/more/AboutScreen';
import { FeedbackScreen } from '../screens/more/FeedbackScreen';
import { LinkOvensScreen } from '../screens/ovens/LinkOvensScreen';
import { ImportRecipesScreen } from '../screens/ownRecipes/ImportRecipesScreen';
import { RecipeEditorScreen } from '../screens/ownRecipes/RecipeEditorScreen';
import { PantryBasicsScreen } from '../screens/pantry/PantryBasicsScreen';
import { PantryItemScreen } from '../screens/pantry/PantryItemScreen';
import { RecipeDetailScreen } from '../screens/recipes/RecipeDetailScreen';
import { SavedRecipesScreen } from '../screens/recipes/SavedRecipesScreen';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { ReviewReceiptScreen } from '../screens/scan/ReviewReceiptScreen';
import { ScanBarcodeScreen } from '../screens/scan/ScanBarcodeScreen';
import { ScanReceiptScreen } from '../screens/scan/ScanReceiptScreen';
import { StackNavigator, StackRoute } from './StackNavigator';
import { TabNavigator } from './TabNavigator';

// In Cooking Mode a horizontal swipe changes the step, so it must not also go back.
const COOKING_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

/** A frozen screen cannot render the change that stops its camera. */
const CAMERA_OPTIONS = { freezeOnBlur: false };

export function HouseholdNavigator() {
  useUnitSystemSync();
  useReceiptCorrectionSync();
  useRecipeLibraryPrefetch();
  useExpiryReminders();

  return (
    <>
      <StackNavigator>
        <StackRoute name="Tabs" component={TabNavigator} />
        <StackRoute name="PantryItem" component={PantryItemScreen} />
        <StackRoute name="PantryBasics" component={PantryBasicsScreen} />
        <StackRoute name="Reminders" component={RemindersScreen} />
        <StackRoute name="ScanBarcode" component={ScanBarcodeScreen} options={CAMERA_OPTIONS} />
        <StackRoute name="ScanReceipt" component={ScanReceiptScreen} options={CAMERA_OPTIONS} />
        <StackRoute name="ReviewReceipt" component={ReviewReceiptScreen} />
        <StackRoute name="RecipeDetail" component={RecipeDetailScreen} />
        <StackRoute name="SavedRecipes" component={SavedRecipesScreen} />
        <StackRoute name="Cooking" component={CookingScreen} options={COOKING_OPTIONS} />
        <StackRoute name="FinishCooking" component={FinishCookingScreen} />
        <StackRoute name="RecipeEditor" component={RecipeEditorScreen} />
        <StackRoute name="ImportRecipes" component={ImportRecipesScreen} />
        <StackRoute name="VoiceAndDevices" component={VoiceAndDevicesScreen} />
        <StackRoute name="LinkOvens" component={LinkOvensScreen} />
        <StackRoute name="Household" component={HouseholdScreen} />
        <StackRoute name="Feedback" component={FeedbackScreen} />
        <StackRoute name="About" component={AboutScreen} />
        <StackRoute name="DeleteAccount" component={DeleteAccountScreen} />
      </StackNavigator>
      <TimerAlerts />
    </>
  );
}
