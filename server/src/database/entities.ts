import { SessionEntity } from '../auth/entities';
import { FeedbackEntity } from '../feedback/entities';
import { HouseholdEntity, MemberEntity } from '../households/entities';
import { ReceiptCorrectionEntity } from '../receipts/entities';
import { LibraryRecipeEntity } from '../recipes/entities';
import { UserEntity } from '../users/entities';

export const ENTITIES = [
  // Accounts
  UserEntity,
  SessionEntity,
  HouseholdEntity,
  MemberEntity,
  FeedbackEntity,
  // Recipe library
  LibraryRecipeEntity,
  // Receipts
  ReceiptCorrectionEntity,
];
