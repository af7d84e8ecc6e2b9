import { useNavigation } from '@react-navigation/native';
import { act } from '@testing-library/react-native';
import { createTestRecipe } from '../test/createTestRecipe';
import { renderScreen } from '../test/renderScreen';
import { useRankedRecipes } from './useRankedRecipes';

function renderRanking() {
  const rankings = new Set();
  let navigation;
  function RankingProbe({ route }) {
    const { rankedRecipes } = useRankedRecipes();
    navigation = useNavigation();
    if (!route.params) rankings.add(rankedRecipes);
    return null;
  }

  const { addRow } = renderScreen(RankingProbe, {
    recipes: [createTestRecipe({ ingredients: ['eggs', 'milk'] })],
    rows: { pantry: [{ name: 'eggs' }] },
  });
  const addToPantry = (name) => addRow('pantry', { name });
  const blurScreen = () => act(() => navigation.push('ScreenUnderTest', { isSecondInstance: true }));
  return { rankings, addToPantry, blurScreen };
}

test('ranks again when a food is stocked', () => {
  const { rankings, addToPantry } = renderRanking();

  addToPantry('milk');

  expect([...rankings].map(([{ match }]) => match.percent)).toEqual([50, 100]);
});

test('keeps the ranking when only a quantity changes', () => {
  const { rankings, addToPantry } = renderRanking();

  addToPantry('eggs');

  expect(rankings.size).toBe(1);
});

test('keeps the ranking of a blurred screen until idle time', () => {
  const { rankings, addToPantry, blurScreen } = renderRanking();
  blurScreen();

  addToPantry('milk');

  expect(rankings.size).toBe(1);
});
