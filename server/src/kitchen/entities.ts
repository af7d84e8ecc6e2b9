import { EntitySchema, type EntitySchemaColumnOptions } from 'typeorm';
import type { CollectionName, KitchenRows, Row } from '../../../domain';

export type StoredRow<KitchenRow extends Row = Row> = KitchenRow & { householdId: string; revision: number };

function createCollectionEntity<KitchenRow extends Row>(
  name: string,
  tableName: string,
  columns: Record<Exclude<keyof KitchenRow, keyof Row>, EntitySchemaColumnOptions>,
): EntitySchema<StoredRow> {
  return new EntitySchema<StoredRow>({
    name,
    tableName,
    columns: {
      householdId: { type: 'uuid', primary: true },
      id: { type: 'text', primary: true },
      revision: { type: 'bigint' },
      version: { type: 'integer' },
      updatedAt: { type: 'timestamptz' },
      updatedBy: { type: 'uuid', nullable: true },
      mergedIds: { type: 'text', array: true },
      ...columns,
    },
  });
}

export const COLLECTION_ENTITIES: Record<CollectionName, EntitySchema<StoredRow>> = {
  pantry: createCollectionEntity<KitchenRows['pantry']>('PantryItem', 'pantry_items', {
    name: { type: 'text' },
    normalizedName: { type: 'text' },
    quantity: { type: 'numeric' },
    unit: { type: 'text' },
    location: { type: 'text' },
    category: { type: 'text' },
    expiresOn: { type: 'date', nullable: true },
    barcode: { type: 'text', nullable: true },
    source: { type: 'text' },
  }),
  list: createCollectionEntity<KitchenRows['list']>('ListItem', 'list_items', {
    name: { type: 'text' },
    normalizedName: { type: 'text' },
    quantity: { type: 'numeric', nullable: true },
    unit: { type: 'text', nullable: true },
    category: { type: 'text' },
    checked: { type: 'boolean' },
    source: { type: 'text' },
    addedBy: { type: 'uuid', nullable: true },
    isTyped: { type: 'boolean' },
    contributions: { type: 'jsonb' },
  }),
  plan: createCollectionEntity<KitchenRows['plan']>('PlanEntry', 'plan_entries', {
    date: { type: 'date' },
    slot: { type: 'text' },
    recipeId: { type: 'text' },
    servings: { type: 'integer' },
    cooked: { type: 'boolean' },
    createdBy: { type: 'uuid', nullable: true },
  }),
  savedRecipes: createCollectionEntity<KitchenRows['savedRecipes']>('SavedRecipe', 'saved_recipes', {}),
  ownRecipes: createCollectionEntity<KitchenRows['ownRecipes']>('OwnRecipe', 'own_recipes', {
    content: { type: 'jsonb' },
  }),
  recipePhotos: createCollectionEntity<KitchenRows['recipePhotos']>('RecipePhoto', 'recipe_photos', {
    photoId: { type: 'uuid' },
  }),
  itemHistory: createCollectionEntity<KitchenRows['itemHistory']>('ItemHistoryEntry', 'item_history', {
    name: { type: 'text' },
    addCount: { type: 'integer' },
    category: { type: 'text', nullable: true },
  }),
  settings: createCollectionEntity<KitchenRows['settings']>('HouseholdSettings', 'household_settings', {
    categoryOrder: { type: 'text', array: true },
  }),
};

export const KITCHEN_ENTITIES = Object.values(COLLECTION_ENTITIES);
