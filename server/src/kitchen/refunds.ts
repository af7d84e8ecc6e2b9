import type { EntityManager } from 'typeorm';
import type { Mutation } from '../../../domain';
import { findResultsByMutationId } from './mutationRecords';

/** Returns `mutation` with the recorded amount of each refunded deduction in place of the device's prediction. */
export async function resolveRefunds(
  manager: EntityManager,
  householdId: string,
  mutation: Mutation,
): Promise<Mutation> {
  if (mutation.collection !== 'pantry') return mutation;
  const mutationIds = mutation.operations.flatMap((operation) =>
    operation.type === 'refund' ? operation.deduction.mutationId : [],
  );
  if (mutationIds.length === 0) return mutation;

  const resultsByMutationId = await findResultsByMutationId(manager, householdId, mutationIds);
  const operations = mutation.operations.map((operation) => {
    if (operation.type !== 'refund') return operation;
    const { mutationId, operationIndex } = operation.deduction;
    return { ...operation, amount: resultsByMutationId.get(mutationId)?.[operationIndex]?.deducted };
  });
  return { ...mutation, operations };
}
