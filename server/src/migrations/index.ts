import { Accounts1799000000000 } from './1799000000000-accounts';
import { AccountServices1799000000001 } from './1799000000001-accountServices';
import { Kitchen1799000000010 } from './1799000000010-kitchen';
import { Products1799000000050 } from './1799000000050-products';
import { ReceiptCorrections1799000000060 } from './1799000000060-receiptCorrections';
import { Voice1799000000070 } from './1799000000070-voice';
import { RecipePhotoFiles1799000000080 } from './1799000000080-recipePhotoFiles';
import { RecipeImports1799000000081 } from './1799000000081-recipeImports';
import { Appliances1799000000090 } from './1799000000090-appliances';
import { Recipes1799000100000 } from './1799000100000-recipes';
import { RetiredRecipes1799000100001 } from './1799000100001-retiredRecipes';

/** TypeORM runs migrations in the order of the timestamps that end their names. */
export const MIGRATIONS = [
  Accounts1799000000000,
  AccountServices1799000000001,
  Kitchen1799000000010,
  Products1799000000050,
  ReceiptCorrections1799000000060,
  Voice1799000000070,
  RecipePhotoFiles1799000000080,
  RecipeImports1799000000081,
  Appliances1799000000090,
  Recipes1799000100000,
  RetiredRecipes1799000100001,
];
