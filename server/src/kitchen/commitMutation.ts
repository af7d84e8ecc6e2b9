import { In, type EntityManager } from 'typeorm';
import {
  assertRowCount,
  diffKitchens,
  getCalendarDate,
  hasValidStepIndexes,
  MutationRefusedError,
  prepareMutation,
  type Kitchen,
  type Mutation,
  type MutationContext,
} from '../../../domain';
import { createHouseholdRequiredError, type Member } from '../households/access';
import { readHousehold } from '../households/readHousehold';
import { advanceRevision, lockHousehold } from '../households/revisions';
import { ApiError } from '../http/errors';
import { runInTimeSlices } from '../http/timeSlices';
import { recordHouseholdProducts } from '../products/householdProducts';
import { LibraryRecipeEntity } from '../recipes/entities';
import { COLLECTION_ENTITIES } from './entities';
import { findMutationRecord, insertMutationRecord, type MutationResponse } from './mutationRecords';
import { listRecipeIds, selectMutationRows } from './mutationScope';
import { resolveRefunds } from './refunds';
import { readKitchen, writeKitchenChanges } from './rowQueries';

export type Author = Pick<Member, 'id' | 'householdId'>;

/**
 * Applies `mutation` to the author's household in one transaction, which joins that of `manager` if it has one.
 * A repeated `mutationId` changes nothing and returns the first response.
 */
export async function commitMutation(
  manager: EntityManager,
  author: Author,
  mutationId: string,
  mutation: Mutation,
): Promise<MutationResponse> {
  const { householdId } = author;
  try {
    return await manager.transaction(async (transaction) => {
      await lockHousehold(transaction, householdId);
      const context = await readMutationContext(transaction, author, mutation);
      const record = await findMutationRecord(transaction, householdId, mutationId);
      if (record) return resolveMemberNames(record, context);

      const resolvedMutation = await resolveRefunds(transaction, householdId, mutation);
      const response = await storeMutation(transaction, householdId, resolvedMutation, context);
      await insertMutationRecord(transaction, householdId, mutationId, response);
      return resolveMemberNames(response, context);
    });
  } catch (error) {
    throw error instanceof MutationRefusedError ? new ApiError(409, error.code, error.message) : error;
  }
}

/** A record holds `changedBy` as a user id, so that no name outlives a deleted account. */
function resolveMemberNames(
  { revision, results }: MutationResponse,
  { memberNames }: MutationContext,
): MutationResponse {
  return {
    revision,
    results: results.map(({ id, changedBy }) => ({ id, changedBy: changedBy && memberNames.get(changedBy) })),
  };
}

async function storeMutation(
  transaction: EntityManager,
  householdId: string,
  mutation: Mutation,
  context: MutationContext,
): Promise<MutationResponse> {
  const before = await readKitchen(transaction, householdId, selectMutationRows(mutation));
  const { steps, finish } = prepareMutation(before, mutation, context);
  const { kitchen: after, results } = finish(await runInTimeSlices(steps));
  if (mutation.collection === 'ownRecipes') assertValidStepIndexes(after);
  const revision = await advanceRevision(transaction, householdId);
  await writeKitchenChanges(transaction, { householdId, revision }, diffKitchens(before, after));
  await recordHouseholdProducts(transaction, householdId, mutation);

  // Own recipes are too large to read in full, so the domain cannot count them.
  if (after.ownRecipes.size > before.ownRecipes.size) {
    assertRowCount('ownRecipes', await transaction.countBy(COLLECTION_ENTITIES.ownRecipes, { householdId }));
  }
  return { revision, results };
}

/** A schema cannot check this, and an update of single fields can break it. */
function assertValidStepIndexes({ ownRecipes }: Kitchen): void {
  for (const { id, content } of ownRecipes.values()) {
    if (!hasValidStepIndexes(content)) {
      throw new ApiError(409, 'invalid_recipe', `Recipe ${id} has a step index outside its steps.`);
    }
  }
}

async function readMutationContext(
  transaction: EntityManager,
  author: Author,
  mutation: Mutation,
): Promise<MutationContext> {
  const { members, timeZone } = await readHousehold(transaction, author.householdId);
  const memberNames = new Map(members.map(({ id, displayName }) => [id, displayName]));
  // The author may have been removed while this request waited for the lock.
  if (!memberNames.has(author.id)) throw createHouseholdRequiredError();

  const libraryRecipeIds = await findLibraryRecipeIds(transaction, listRecipeIds(mutation));
  const now = new Date();
  return {
    userId: author.id,
    now: now.toISOString(),
    today: getCalendarDate(now, timeZone),
    memberNames,
    isLibraryRecipe: (recipeId) => libraryRecipeIds.has(recipeId),
  };
}

async function findLibraryRecipeIds(manager: EntityManager, recipeIds: string[]): Promise<Set<string>> {
  if (recipeIds.length === 0) return new Set();
  const recipes = await manager.find(LibraryRecipeEntity, {
    select: { id: true },
    where: { id: In(recipeIds) },
  });
  return new Set(recipes.map(({ id }) => id));
}
