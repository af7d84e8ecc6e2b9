import { APPLIANCE_ENTITIES } from '../appliances/entities';
import { SessionEntity } from '../auth/entities';
import { FeedbackEntity } from '../feedback/entities';
import { HouseholdEntity, MemberEntity } from '../households/entities';
import { KITCHEN_ENTITIES } from '../kitchen/entities';
import { AuthorizationCodeEntity } from '../oauth/entities';
import { RecipePhotoFileEntity } from '../photos/entities';
import { HouseholdProductEntity, ProductEntity } from '../products/entities';
import { ReceiptCorrectionEntity } from '../receipts/entities';
import { LibraryRecipeEntity } from '../recipes/entities';
import { UserEntity } from '../users/entities';
import { VOICE_ENTITIES } from '../voice/entities';

export const ENTITIES = [
  // Accounts
  UserEntity,
  SessionEntity,
  HouseholdEntity,
  MemberEntity,
  FeedbackEntity,
  // Kitchen
  ...KITCHEN_ENTITIES,
  // Recipe library
  LibraryRecipeEntity,
  // Products
  ProductEntity,
  HouseholdProductEntity,
  // Receipts
  ReceiptCorrectionEntity,
  // Own recipes
  RecipePhotoFileEntity,
  // Voice
  ...VOICE_ENTITIES,
  AuthorizationCodeEntity,
  // Ovens
  ...APPLIANCE_ENTITIES,
];
