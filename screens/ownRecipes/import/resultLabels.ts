import pluralize from 'pluralize';
import { joinFacts } from '../../../components';
import { LIMITS } from '../../../domain';
import type { ImportResult } from '../../../hooks/useLatestImportQuery';
import { describeRecipeProblem } from '../describeRecipeProblem';

export type ResultStatus = ImportResult['status'];

const SKIPPED_LABELS: [ResultStatus, string][] = [
  ['duplicate', 'already here'],
  ['failed', 'not imported'],
];

export function filterResults(results: ImportResult[], status: ResultStatus): ImportResult[] {
  return results.filter((result) => result.status === status);
}

/** Returns a text such as "2 already here · 1 not imported", or null if every result is imported. */
export function summarizeSkipped(results: ImportResult[]): string | null {
  const parts = SKIPPED_LABELS.map(([status, label]) => ({
    count: filterResults(results, status).length,
    label,
  }))
    .filter(({ count }) => count > 0)
    .map(({ count, label }) => `${count} ${label}`);
  return joinFacts(parts) || null;
}

export function getResultsHeadline(results: ImportResult[]): string {
  const imported = filterResults(results, 'imported');
  const recipeCount = imported.filter(({ kind }) => kind === 'recipe').length;
  if (recipeCount > 0) return `${pluralize('recipe', recipeCount, true)} added`;
  if (imported.length > 0) return `${pluralize('photo', imported.length, true)} added`;
  return filterResults(results, 'duplicate').length > 0 ? 'Nothing new to add' : 'No recipes added';
}

function describeFailure({ code, index }: NonNullable<ImportResult['failure']>): string {
  switch (code) {
    case 'unreadable':
      return 'This part of the file is damaged';
    case 'recipe_empty':
      return 'It has no ingredients or steps';
    case 'household_full':
      return `Your household already has ${LIMITS.ownRecipes} recipes`;
    default:
      return describeRecipeProblem({ code, index });
  }
}

/** Returns what the user should know about a result beyond its status, or null. */
export function describeResult({ kind, failure, isPhotoUnreadable }: ImportResult): string | null {
  if (failure) return describeFailure(failure);
  if (isPhotoUnreadable) return "Its photo couldn't be read";
  return kind === 'libraryPhoto' ? 'Your photo of this recipe' : null;
}
