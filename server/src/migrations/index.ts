import { Accounts1799000000000 } from './1799000000000-accounts';
import { AccountServices1799000000001 } from './1799000000001-accountServices';
import { Kitchen1799000000010 } from './1799000000010-kitchen';
import { Products1799000000050 } from './1799000000050-products';
import { ReceiptCorrections1799000000060 } from './1799000000060-receipt-corrections';
import { Voice1799000000070 } from './1799000000070-voice';
import { RecipePhotoFiles1799000000080 } from './1799000000080-recipe-photo-files';
import { RecipeImports1799000000081 } from './1799000000081-recipe-imports';
import { Appliances1799000000090 } from './1799000000090-appliances';
import { Recipes1799000100000 } from './1799000100000-recipes';
import { RetiredRecipes1799000100001 } from './1799000100001-retiredRecipes';

/** TypeORM runs migrations in the order of the timestamps that end their names. */
export const MIGRATIONS = [
  // Accounts
  Accounts1799000000000,
  AccountServices1799000000001,
  // Kitchen
  Kitchen1799000000010,
  // Recipe library
  Recipes1799000100000,
  RetiredRecipes1799000100001,
  // Products
  Products1799000000050,
  // Receipts
  ReceiptCorrections1799000000060,
  // Own recipes
  RecipePhotoFiles1799000000080,
  RecipeImports1799000000081,
  // Voice
  Voice1799000000070,
  // Ovens
  Appliances1799000000090,
];
