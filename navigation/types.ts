import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PantryFields } from '../domain';
import type { ReceiptLine } from '../services/api/types';

export interface ScannedBarcode {
  barcode: string;
  /** null if the barcode is not in the product table, or the lookup failed. */
  product: Omit<PantryFields, 'expiresOn' | 'barcode'> | null;
}

export type TabParamList = {
  Pantry: undefined;
  /** `useItUp` shows only the recipes that use food which expires soon. */
  Recipes: { useItUp?: true } | undefined;
  Plan: undefined;
  List: undefined;
  More: undefined;
};

export type RootStackParamList = {
  // Signed out
  Welcome: undefined;
  EmailSignIn: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string; resendAfterSeconds: number };
  PhoneSignIn: undefined;
  /** `phone` is in E.164 format. */
  PhoneCode: { phone: string; formattedPhone?: string; resendAfterSeconds: number };
  PhoneName: { phone: string; code: string };
  // Signed in without a household
  HouseholdSetup: undefined;
  CreateHousehold: undefined;
  JoinHousehold: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  // Pantry
  /** Edits the item `itemId`, or adds one, prefilled from the other parameters. */
  PantryItem:
    | { itemId?: string; scanned?: ScannedBarcode; name?: string; location?: PantryFields['location'] }
    | undefined;
  PantryBasics: undefined;
  Reminders: undefined;

  // Scanning
  ScanBarcode: undefined;
  ScanReceipt: undefined;
  ReviewReceipt: { lines: ReceiptLine[] };

  // Recipes
  RecipeDetail: { recipeId: string; servings?: number; planEntryId?: string };
  SavedRecipes: undefined;

  // Cooking
  /** Finishing marks the plan entry `planEntryId` as cooked. */
  Cooking: { recipeId: string; servings: number; planEntryId?: string };
  FinishCooking: RootStackParamList['Cooking'];

  // Own recipes
  /** Edits the own recipe `recipeId`, starts from a copy of `copyFromId`, or starts empty. */
  RecipeEditor: { recipeId?: string; copyFromId?: string } | undefined;
  ImportRecipes: undefined;

  // More
  Household: undefined;
  Feedback: undefined;
  About: undefined;
  DeleteAccount: undefined;
  VoiceAndDevices: undefined;
  /** `address` is that of an expired link. */
  LinkOvens: { address: string } | undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's documented way to type useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends RootStackParamList {}
  }
}
