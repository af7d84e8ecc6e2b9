import type { EntityManager } from 'typeorm';
import type { Author } from '../../kitchen/commitMutation';
import { ImportBatch } from './importBatch';
import type { ImportReader } from './importReader';
import { endImport } from './importRecords';
import type { RecipeImport } from './schemas';

const MAX_BATCH_SIZE = 100;
/** Keeps the progress moving while large photos are resized. */
const MAX_BATCH_DURATION_MS = 1000;

interface ImportRun {
  recipeImport: RecipeImport;
  reader: ImportReader;
  author: Author;
  /** Ends the import after the current batch. */
  signal: AbortSignal;
}

/** Imports every item. If it ends early, the stored batches remain and the import is marked as interrupted. */
export async function runImport(
  manager: EntityManager,
  { recipeImport, reader, author, signal }: ImportRun,
): Promise<void> {
  try {
    let index = 0;
    while (index < recipeImport.totalCount && !signal.aborted) {
      const batch = await ImportBatch.create(manager, author);
      const endIndex = Math.min(index + MAX_BATCH_SIZE, recipeImport.totalCount);
      const deadline = Date.now() + MAX_BATCH_DURATION_MS;
      while (index < endIndex && Date.now() < deadline) await batch.addItem(await reader.readItem(index++));
      await batch.commit(recipeImport.id);
    }
  } finally {
    await endImport(manager, recipeImport.id);
  }
}
