import type { Mutation } from '../../../domain';
import type { RowSelection } from './rowQueries';

/** Returns the ids of the recipes that `mutation` refers to. */
export function listRecipeIds({ collection, operations }: Mutation): string[] {
  if (collection === 'savedRecipes' || collection === 'recipePhotos') return operations.map(({ id }) => id);
  if (collection !== 'plan') return [];
  return operations.flatMap((operation) => {
    if (operation.type === 'delete') return [];
    return ('to' in operation ? operation.to : operation.fields).recipeId ?? [];
  });
}

/** Returns the rows that `applyMutation` reads for `mutation`. */
export function selectMutationRows(mutation: Mutation): RowSelection {
  const ids = mutation.operations.map(({ id }) => id);
  const hasType = (...types: string[]) => mutation.operations.some(({ type }) => types.includes(type));

  switch (mutation.collection) {
    case 'pantry':
      return { pantry: hasType('create', 'restore', 'patch', 'refund') ? 'all' : ids };
    case 'list': {
      const correctsCategory = mutation.operations.some(
        (operation) => operation.type === 'update' && operation.fields.category !== undefined,
      );
      return {
        list: hasType('create', 'restore', 'patch', 'contribute') ? 'all' : ids,
        ...((hasType('create', 'contribute') || correctsCategory) && { itemHistory: 'all' }),
        ...(hasType('moveToPantry') && { pantry: 'all' }),
      };
    }
    case 'plan':
      return { plan: 'all', ownRecipes: listRecipeIds(mutation) };
    case 'savedRecipes':
      return { savedRecipes: ids, ownRecipes: ids };
    case 'recipePhotos':
      return { recipePhotos: ids, ownRecipes: ids };
    case 'ownRecipes':
      return {
        ownRecipes: ids,
        ...(hasType('delete') && { plan: 'all', savedRecipes: ids, recipePhotos: ids }),
      };
    case 'settings':
      return { settings: 'all' };
  }
}
