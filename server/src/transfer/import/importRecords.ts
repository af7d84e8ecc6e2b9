// The household's latest import is a row in PostgreSQL, so that any API process can report its progress.
import type { EntityManager } from 'typeorm';
import { ApiError } from '../../http/errors';
import { createId } from '../../ids';
import type { ImportResult, RecipeImport } from './schemas';

/** Every batch updates the row. Without an update for this long, the process that ran the import has died. */
const IS_ALIVE_SQL = `recipe_imports.status = 'running' AND recipe_imports."updatedAt" > now() - interval '2 minutes'`;

/** Replaces the household's previous import. Refuses while that one is running. */
export async function createImport(
  manager: EntityManager,
  householdId: string,
  totalCount: number,
): Promise<RecipeImport> {
  const [recipeImport] = await manager.query<RecipeImport[]>(
    `INSERT INTO recipe_imports ("householdId", id, status, "totalCount", "processedCount", results, "updatedAt")
     VALUES ($1, $2, 'running', $3, 0, '[]', now())
     ON CONFLICT ("householdId") DO UPDATE
       SET id = $2, status = 'running', "totalCount" = $3, "processedCount" = 0, results = '[]', "updatedAt" = now()
       WHERE NOT (${IS_ALIVE_SQL})
     RETURNING id, status, "totalCount", "processedCount", results`,
    [householdId, createId(), totalCount],
  );
  if (!recipeImport) throw new ApiError(409, 'import_running', 'The household already has a running import.');
  return recipeImport;
}

export async function appendResults(
  manager: EntityManager,
  importId: string,
  results: ImportResult[],
): Promise<void> {
  await manager.query(
    `UPDATE recipe_imports
     SET results = results || $2::jsonb, "processedCount" = "processedCount" + $3, "updatedAt" = now()
     WHERE id = $1`,
    [importId, JSON.stringify(results), results.length],
  );
}

export async function endImport(manager: EntityManager, importId: string): Promise<void> {
  await manager.query(
    `UPDATE recipe_imports
     SET status = CASE WHEN "processedCount" = "totalCount" THEN 'finished' ELSE 'interrupted' END
     WHERE id = $1`,
    [importId],
  );
}

export async function findLatestImport(
  manager: EntityManager,
  householdId: string,
): Promise<RecipeImport | null> {
  const [recipeImport] = await manager.query<RecipeImport[]>(
    `SELECT id, "totalCount", "processedCount",
       CASE WHEN ${IS_ALIVE_SQL} OR status = 'finished' THEN status ELSE 'interrupted' END AS status,
       CASE WHEN ${IS_ALIVE_SQL} THEN '[]' ELSE results END AS results
     FROM recipe_imports WHERE "householdId" = $1`,
    [householdId],
  );
  return recipeImport ?? null;
}

export async function pruneImports(manager: EntityManager): Promise<void> {
  await manager.query(`DELETE FROM recipe_imports WHERE "updatedAt" < now() - interval '7 days'`);
}
