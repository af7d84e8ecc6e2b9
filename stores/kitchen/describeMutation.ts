import { formatDate, type Kitchen, type Mutation, type PlanEntry } from '../../domain';

/** Names what `mutation` changes, in the user's words: "Milk", "Milk and 2 more", "Monday's dinner". */
export function describeMutation(mutation: Mutation, kitchen: Kitchen): string {
  const [firstName, ...otherNames] = listNames(mutation, kitchen);
  const name = firstName ?? 'A change';
  return otherNames.length > 0 ? `${name} and ${otherNames.length} more` : name;
}

function listNames({ collection, operations }: Mutation, kitchen: Kitchen): (string | undefined)[] {
  switch (collection) {
    case 'pantry':
    case 'list':
      return operations.flatMap((operation) => {
        if (operation.type === 'contribute') return operation.items.map((item) => item.name);
        return (
          kitchen[collection].get(operation.id)?.name ??
          ('fields' in operation ? operation.fields.name : undefined)
        );
      });
    case 'plan':
      return operations.map((operation) =>
        describeMeal(kitchen.plan.get(operation.id) ?? ('fields' in operation ? operation.fields : {})),
      );
    case 'ownRecipes':
      return operations.map(
        (operation) =>
          kitchen.ownRecipes.get(operation.id)?.content.title ??
          ('fields' in operation ? operation.fields.title : undefined),
      );
    case 'savedRecipes':
      return ['A saved recipe'];
    case 'recipePhotos':
      return ['A recipe photo'];
    case 'settings':
      return ['The category order'];
  }
}

function describeMeal({ date, slot }: Partial<Pick<PlanEntry, 'date' | 'slot'>>): string | undefined {
  return date && slot ? `${formatDate(date, 'dddd')}'s ${slot}` : undefined;
}
