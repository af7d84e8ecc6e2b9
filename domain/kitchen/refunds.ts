import { convertAmount } from '../quantities';
import type { Kitchen } from './kitchen';
import type { Mutation, RefundOperation } from './operations';
import { toStoredFields } from './patches';

/** A mutation with the id under which the server records its results. */
export interface IdentifiedMutation {
  mutationId: string;
  mutation: Mutation;
}

/** Returns a refund for each deduction of `mutation`, with the amount that `pantry` held for it. */
export function createRefunds(
  { mutationId, mutation }: IdentifiedMutation,
  pantry: Kitchen['pantry'],
): RefundOperation[] {
  return mutation.operations.flatMap<RefundOperation>((operation, operationIndex) => {
    const item = pantry.get(operation.id);
    if (operation.type !== 'deduct' || !item) return [];
    const quantity = Math.min(item.quantity, convertAmount(operation, item.unit) ?? 0);
    return {
      type: 'refund',
      id: item.id,
      deduction: { mutationId, operationIndex },
      amount: { quantity, unit: item.unit },
      ...(operation.deleteIfEmpty && { deletedFields: toStoredFields(item) }),
    };
  });
}
