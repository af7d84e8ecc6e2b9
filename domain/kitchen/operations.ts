import type { CalendarDate } from '../dates';
import type { Amount } from '../quantities';
import type {
  Contribution,
  ContributionSource,
  HouseholdSettings,
  ListItem,
  OwnRecipe,
  PantryItem,
  PlanEntry,
  RecipePhoto,
  Row,
} from './rows';

export interface CreateOperation<Fields> {
  type: 'create';
  id: string;
  fields: Fields;
}

/** Writes only the given fields, so that concurrent edits to different fields both survive. */
export interface UpdateOperation<Fields> {
  type: 'update';
  id: string;
  baseVersion: number;
  fields: Partial<Fields>;
}

export interface DeleteOperation {
  type: 'delete';
  id: string;
}

export type StoredFields<StoredRow extends Row> = Omit<StoredRow, keyof Row | 'normalizedName'>;

/** Sets the row to exactly these fields. */
export interface RestoreOperation<RestoredRow extends Row> {
  type: 'restore';
  id: string;
  fields: StoredFields<RestoredRow>;
  /** Leaves an existing row, or an occupied slot of the plan, as it is. */
  onlyIfAbsent?: boolean;
  /** Adds an absent item to a matching row, if there is one. */
  canMerge?: boolean;
}

/** The same fields of a row in two states. */
export interface RowChange<ChangedRow extends Row> {
  from: Partial<StoredFields<ChangedRow>>;
  to: Partial<StoredFields<ChangedRow>>;
}

/** Changes the quantity by the difference, and every other field only if it still has its value of `from`. */
export interface PatchOperation<PatchedRow extends Row> extends RowChange<PatchedRow> {
  type: 'patch';
  id: string;
  /** A row with this version is left as it is: it never received the change that the patch reverts. */
  unlessVersion?: number;
  /** Moves the addition `id` to a row of its own if its name, location or unit no longer matches the rest of the row. */
  canSplit?: boolean;
}

/** Takes back the additions `id` and `mergedIds`: deletes their row if it holds no others, or else patches it. */
export interface RetractOperation<RetractedRow extends Row> extends RowChange<RetractedRow> {
  type: 'retract';
  id: string;
  mergedIds: string[];
}

export type PantryFields = Pick<
  PantryItem,
  'name' | 'quantity' | 'unit' | 'location' | 'category' | 'expiresOn' | 'barcode'
>;

export interface NewPantryFields extends Partial<PantryFields & Pick<PantryItem, 'source'>> {
  name: string;
  /** If `expiresOn` is omitted, the catalog proposes an expiry date counted from this date. */
  purchasedOn?: CalendarDate;
}

/** Subtracts an amount, so that a concurrent restock is kept. */
export interface DeductOperation extends Amount {
  type: 'deduct';
  id: string;
  deleteIfEmpty: boolean;
}

/** Reverts a deduction by the amount that it subtracted, which is less than requested if the stock was lower. */
export interface RefundOperation {
  type: 'refund';
  id: string;
  deduction: { mutationId: string; operationIndex: number };
  /** The device's prediction, which the server replaces with `OperationResult.deducted`. If absent, nothing changes. */
  amount?: Amount;
  /** Restores the item with these fields if it is gone. */
  deletedFields?: StoredFields<PantryItem>;
}

export type PantryOperation =
  | CreateOperation<NewPantryFields>
  | UpdateOperation<PantryFields>
  | DeleteOperation
  | RestoreOperation<PantryItem>
  | PatchOperation<PantryItem>
  | RetractOperation<PantryItem>
  | DeductOperation
  | RefundOperation;

export type ListFields = Pick<ListItem, 'name' | 'quantity' | 'unit' | 'category' | 'checked'>;

export interface NewListFields extends Partial<ListFields & Pick<ListItem, 'source'>> {
  name: string;
}

export interface MoveToPantryOperation {
  type: 'moveToPantry';
  id: string;
  purchasedOn: CalendarDate;
}

export interface NeededItem extends Pick<Contribution, 'quantity' | 'unit' | 'recipeIds'> {
  /** The list item that meets this demand is created with this id, or also answers to it. */
  id: string;
  name: string;
}

/** Replaces what one recipe or week contributed to the list with `items`. */
export interface ContributeOperation {
  type: 'contribute';
  source: ContributionSource;
  /** The recipe id, or the Monday of the planned week. */
  id: string;
  /** Every recipe that the demand covers. Their own earlier contributions are replaced too. */
  recipeIds: string[];
  /** The demand that the pantry does not cover. Checked list items are subtracted when it is applied. */
  items: NeededItem[];
}

export type ListOperation =
  | CreateOperation<NewListFields>
  | UpdateOperation<ListFields>
  | DeleteOperation
  | RestoreOperation<ListItem>
  | PatchOperation<ListItem>
  | RetractOperation<ListItem>
  | MoveToPantryOperation
  | ContributeOperation;

export type PlanFields = Pick<PlanEntry, 'date' | 'slot' | 'recipeId' | 'servings' | 'cooked'>;

export interface NewPlanFields
  extends Pick<PlanFields, 'date' | 'slot' | 'recipeId'>, Partial<Pick<PlanFields, 'servings' | 'cooked'>> {
  /** Leaves an occupied slot as it is. By default the new meal replaces the slot's meal. */
  onlyIfEmpty?: boolean;
}

export type PlanOperation =
  | CreateOperation<NewPlanFields>
  | UpdateOperation<PlanFields>
  | DeleteOperation
  | RestoreOperation<PlanEntry>
  | PatchOperation<PlanEntry>
  | RetractOperation<PlanEntry>;

export type SavedRecipeOperation = { type: 'create'; id: string } | DeleteOperation;

export type OwnRecipeOperation =
  CreateOperation<OwnRecipe['content']> | UpdateOperation<OwnRecipe['content']> | DeleteOperation;

export type RecipePhotoOperation = CreateOperation<Pick<RecipePhoto, 'photoId'>> | DeleteOperation;

export type SettingsOperation = UpdateOperation<Pick<HouseholdSettings, 'categoryOrder'>>;

/** The operations of one mutation apply in order, and all or none of them take effect. */
export type Mutation =
  | { collection: 'pantry'; operations: PantryOperation[] }
  | { collection: 'list'; operations: ListOperation[] }
  | { collection: 'plan'; operations: PlanOperation[] }
  | { collection: 'savedRecipes'; operations: SavedRecipeOperation[] }
  | { collection: 'ownRecipes'; operations: OwnRecipeOperation[] }
  | { collection: 'recipePhotos'; operations: RecipePhotoOperation[] }
  | { collection: 'settings'; operations: SettingsOperation[] };

export interface OperationResult {
  /** The id of the row that holds the outcome: after a merge, that of the row that already existed. */
  id: string;
  /** The user id of the member whose change the operation was not based on. */
  changedBy?: string;
  /** What a deduction subtracted. Absent if it found no item with a compatible unit. */
  deducted?: Amount;
}
