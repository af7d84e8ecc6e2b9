import { applyMutation, createKitchen } from '../domain';

const MEMBER_NAMES = new Map([
  ['mia', 'Mia'],
  ['jon', 'Jon'],
]);

/** A kitchen that applies mutations in memory, as Mia on Wednesday 2027-06-09 unless `context` overrides it. */
export function createTestKitchen() {
  let kitchen = createKitchen();
  let idCount = 0;
  const createId = () => `id-${String(++idCount).padStart(5, '0')}`;

  function mutate(collection, operations, context = {}) {
    const outcome = applyMutation(
      kitchen,
      { collection, operations },
      {
        userId: 'mia',
        now: '2027-06-09T12:00:00.000Z',
        today: '2027-06-09',
        memberNames: MEMBER_NAMES,
        isLibraryRecipe: (recipeId) => recipeId.startsWith('library-'),
        ...context,
      },
    );
    kitchen = outcome.kitchen;
    return outcome.results;
  }

  return {
    createId,
    mutate,
    getState: () => kitchen,
    listRows: (collection) => [...kitchen[collection].values()],
    create: (collection, fields, context?) =>
      mutate(collection, [{ type: 'create', id: createId(), fields }], context)[0],
    update: (
      collection,
      id,
      fields,
      { baseVersion = kitchen[collection].get(id)?.version, ...context } = {},
    ) => mutate(collection, [{ type: 'update', id, baseVersion, fields }], context)[0],
  };
}
