import type { EntityManager } from 'typeorm';
import { deleteOldestRows } from '../database/pruning';
import { parseName } from '../http/names';
import { ReceiptCorrectionEntity } from './entities';
import { createDescriptionKey } from './parser/purchases';
import type { Correction } from './schemas';

/** Beyond this number, a household's oldest corrections are deleted. */
export const MAX_CORRECTIONS = 5000;

/** Returns the household's names for printed texts, keyed by `createDescriptionKey`. */
export async function readCorrectedNames(
  manager: EntityManager,
  householdId: string,
): Promise<Map<string, string>> {
  const rows = await manager.find(ReceiptCorrectionEntity, {
    select: { descriptionKey: true, name: true },
    where: { householdId },
  });
  return new Map(rows.map(({ descriptionKey, name }) => [descriptionKey, name]));
}

export async function saveCorrections(
  manager: EntityManager,
  householdId: string,
  corrections: readonly Correction[],
): Promise<void> {
  // One statement cannot update a row twice, so the last correction of each key is kept.
  const namesByKey = new Map(
    corrections.map(({ raw, name }) => [createDescriptionKey(raw), parseName(name, 'name')]),
  );
  if (namesByKey.size === 0) return;

  const updatedAt = new Date();
  const rows = [...namesByKey].map(([descriptionKey, name]) => ({
    householdId,
    descriptionKey,
    name,
    updatedAt,
  }));
  await manager.upsert(ReceiptCorrectionEntity, rows, ['householdId', 'descriptionKey']);
  await deleteOldestRows(manager, ReceiptCorrectionEntity, householdId, MAX_CORRECTIONS);
}
