// A record holds the response of an applied mutation, which a retry receives again.
import type { EntityManager } from 'typeorm';
import type { OperationResult } from '../../../domain';
import { runPreparedQuery } from '../database/preparedQuery';

export interface MutationResponse {
  revision: number;
  results: OperationResult[];
}

export async function findMutationRecord(
  manager: EntityManager,
  householdId: string,
  mutationId: string,
): Promise<MutationResponse | undefined> {
  const [record] = await runPreparedQuery<MutationResponse>(
    manager,
    'SELECT revision, results FROM mutation_records WHERE "householdId" = $1 AND "mutationId" = $2',
    [householdId, mutationId],
  );
  return record;
}

export async function findResultsByMutationId(
  manager: EntityManager,
  householdId: string,
  mutationIds: string[],
): Promise<Map<string, OperationResult[]>> {
  const records = await runPreparedQuery<{ mutationId: string; results: OperationResult[] }>(
    manager,
    'SELECT "mutationId", results FROM mutation_records WHERE "householdId" = $1 AND "mutationId" = ANY($2)',
    [householdId, mutationIds],
  );
  return new Map(records.map(({ mutationId, results }) => [mutationId, results]));
}

export async function insertMutationRecord(
  manager: EntityManager,
  householdId: string,
  mutationId: string,
  { revision, results }: MutationResponse,
): Promise<void> {
  await runPreparedQuery(
    manager,
    `INSERT INTO mutation_records ("householdId", "mutationId", revision, results, "createdAt")
     VALUES ($1, $2, $3, $4, now())`,
    [householdId, mutationId, revision, JSON.stringify(results)],
  );
}
