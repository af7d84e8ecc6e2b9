import { useNavigation } from '@react-navigation/native';
import { RecipePicture, Row, RowGroup } from '../../components';
import type { ListItem } from '../../domain';
import { useRecipes } from '../../hooks/useRecipes';

/** Lists the recipes that put `item` on the list. */
export function NeededFor({ item, onNavigate }: { item: ListItem; onNavigate: () => void }) {
  const navigation = useNavigation();
  const { recipesById } = useRecipes();
  const recipeIds = new Set(item.contributions.flatMap((contribution) => contribution.recipeIds));
  const recipes = [...recipeIds].flatMap((recipeId) => recipesById.get(recipeId) ?? []);
  if (recipes.length === 0) return null;

  function openRecipe(recipeId: string) {
    onNavigate();
    navigation.navigate('RecipeDetail', { recipeId });
  }

  return (
    <RowGroup title="Needed for">
      {recipes.map((recipe) => (
        <Row
          key={recipe.id}
          title={recipe.title}
          leading={<RecipePicture recipe={recipe} size="thumbnail" className="h-10 w-10 rounded-badge" />}
          onPress={() => openRecipe(recipe.id)}
        />
      ))}
    </RowGroup>
  );
}
