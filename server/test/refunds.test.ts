import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createOwner, readBody, useTestServer } from './helpers';
import { createRow, readItems, sendOperations } from './helpers/kitchen';

const server = useTestServer();

/** Creates a household with 6 eggs and deducts 4. */
async function createHouseholdWithDeduction() {
  const owner = await createOwner(server);
  const id = await createRow(owner, '/pantry', { name: 'eggs', quantity: 6, unit: 'pcs' });
  const mutationId = randomUUID();
  const operation = { type: 'deduct', id, quantity: 4, unit: 'pcs', deleteIfEmpty: false };
  readBody(await sendOperations(owner, '/pantry', [operation], mutationId));
  return { owner, refund: { type: 'refund', id, deduction: { mutationId, operationIndex: 0 } } };
}

test('a refund that is delivered twice is applied once', async () => {
  const { owner, refund } = await createHouseholdWithDeduction();
  const mutationId = randomUUID();
  readBody(await sendOperations(owner, '/pantry', [refund], mutationId));
  readBody(await sendOperations(owner, '/pantry', [refund], mutationId));
  expect(await readItems(owner, '/pantry')).toMatchObject([{ quantity: 6 }]);
});

test("a refund of another household's deduction changes nothing", async () => {
  const { owner, refund } = await createHouseholdWithDeduction();
  const { deduction } = (await createHouseholdWithDeduction()).refund;
  const amount = { quantity: 4, unit: 'pcs' };
  readBody(await sendOperations(owner, '/pantry', [{ ...refund, deduction, amount }]));
  expect(await readItems(owner, '/pantry')).toMatchObject([{ quantity: 2 }]);
});
