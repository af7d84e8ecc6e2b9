import { screen } from '@testing-library/react-native';
import { buildRecipeContent, LIMITS } from '../../domain';
import { createTestAdapters } from '../../test/createTestAdapters';
import { createTestRecipe } from '../../test/createTestRecipe';
import { fillField, pressButton } from '../../test/interactions';
import { renderScreen } from '../../test/renderScreen';
import { RecipeEditorScreen } from './RecipeEditorScreen';

const SOUP = buildRecipeContent({
  title: 'Leek soup',
  ingredientLines: ['3 leeks', '1 l stock'],
  steps: ['Fry the leeks for 5 minutes.', 'Add the stock.'],
  source: 'Grandma',
});

const renderEdit = (options = {}) =>
  renderScreen(RecipeEditorScreen, {
    params: { recipeId: 'soup' },
    rows: { ownRecipes: [{ id: 'soup', ...SOUP }] },
    ...options,
  });

describe('a typed recipe', () => {
  async function renderTyped(options) {
    const view = renderScreen(RecipeEditorScreen, options);
    await pressButton(/Type it in/);
    await fillField('Title', 'Omelette');
    await fillField('Ingredient 1', '3 eggs, beaten');
    return view;
  }

  test('saves offline with its original lines', async () => {
    const { listRows } = await renderTyped({ isOnline: false });
    await pressButton('Save recipe');
    expect(listRows('ownRecipes')[0].content).toMatchObject({
      title: 'Omelette',
      ingredients: [{ name: 'eggs', quantity: 3, originalText: '3 eggs, beaten' }],
      steps: [],
    });
  });

  test('opens the saved recipe', async () => {
    const { listRows, navigations } = await renderTyped();
    await pressButton('Save recipe');
    expect(navigations).toMatchObject([
      { name: 'RecipeDetail', params: { recipeId: listRows('ownRecipes')[0].id } },
    ]);
  });

  test('needs an ingredient', async () => {
    const { listRows } = await renderTyped();
    await fillField('Ingredient 1', '');
    await pressButton('Save recipe');
    expect(screen.getAllByText('Add at least one ingredient')).not.toHaveLength(0);
    expect(listRows('ownRecipes')).toEqual([]);
  });
});

describe('lines', () => {
  test.each([
    ['Ingredient 1', '200g/7oz plain flour', '200 g · Plain flour'],
    ['Ingredient 1', '1 tbsp zorblat', 'Unknown food'],
    ['Ingredient 1', '1%2 tsp thyme', 'Check the amount'],
    ['Step 2', 'Simmer for 25 minutes.', '25 min'],
    ['Step 2', 'Bake at 180°C for 30 minutes.', 'Conventional · 180 °C · 30 min'],
  ])('%s "%s" shows "%s"', async (label, text, expected) => {
    renderEdit();
    await fillField(label, text);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('splits a pasted list into lines', async () => {
    renderEdit();
    await fillField('Ingredient 1', '- 3 leeks\n\n- 2 potatoes');
    const texts = screen.getAllByLabelText(/^Ingredient \d/).map((input) => input.props.value);
    expect(texts).toEqual(['3 leeks', '2 potatoes', '1 l stock']);
  });

  test('restores a removed line with Undo', async () => {
    renderEdit();
    await pressButton('Options for ingredient 1');
    await pressButton('Remove');
    await pressButton('Undo');
    expect(screen.getByLabelText('Ingredient 1')).toHaveDisplayValue('3 leeks');
  });
});

describe('limits', () => {
  test.each([
    ['Title', 'x'.repeat(LIMITS.nameLength + 1)],
    ['Servings', '0'],
    ['Total minutes', '1.5'],
    ['Ingredient 2', 'x'.repeat(LIMITS.recipeLineLength + 1)],
    ['Step 1', 'x'.repeat(LIMITS.recipeTextLength + 1)],
  ])('marks an invalid %s and queues nothing', async (label, text) => {
    const { listQueuedOperations } = renderEdit();
    await fillField(label, text);
    await pressButton('Save recipe');
    expect(screen.getByLabelText(label)).toHaveProp('aria-invalid', true);
    expect(listQueuedOperations()).toEqual([]);
  });

  test('removes characters that the API refuses', async () => {
    const { listRows } = renderEdit();
    await fillField('Description', 'Warm\0\ud83d 🍲');
    await pressButton('Save recipe');
    expect(listRows('ownRecipes')[0].content.description).toBe('Warm 🍲');
  });
});

describe('an edit', () => {
  test('updates only the changed field', async () => {
    const { listQueuedOperations } = renderEdit();
    await fillField('Servings', '6');
    await pressButton('Save recipe');
    expect(listQueuedOperations().at(-1).fields).toEqual({ servings: 6 });
  });

  test('updates the steps and what refers to them as one unit', async () => {
    const { listQueuedOperations } = renderEdit();
    await pressButton('Options for step 1');
    await pressButton('Move down');
    await pressButton('Save recipe');
    expect(listQueuedOperations().at(-1).fields).toEqual({
      ingredients: [
        { ...SOUP.ingredients[0], stepIndexes: [1] },
        { ...SOUP.ingredients[1], stepIndexes: [0] },
      ],
      steps: [SOUP.steps[1], SOUP.steps[0]],
      timers: [{ stepIndex: 1, seconds: 300 }],
      applianceSteps: [],
    });
  });

  test('keeps a concurrent change to another field', async () => {
    const { applyOperation, listRows } = renderEdit();
    await fillField('Servings', '6');
    applyOperation('ownRecipes', { type: 'update', id: 'soup', baseVersion: 1, fields: { title: 'Potage' } });
    await pressButton('Save recipe');
    expect(listRows('ownRecipes')[0].content).toEqual({ ...SOUP, title: 'Potage', servings: 6 });
  });

  test('shows a warning if the recipe was deleted meanwhile', async () => {
    const { applyOperation } = renderEdit();
    await fillField('Servings', '6');
    applyOperation('ownRecipes', { type: 'delete', id: 'soup' });
    expect(screen.getByText('Someone deleted this recipe')).toBeOnTheScreen();
  });

  test('is saved as a new recipe if the recipe was deleted meanwhile', async () => {
    const { applyOperation, listRows } = renderEdit();
    await fillField('Servings', '6');
    applyOperation('ownRecipes', { type: 'delete', id: 'soup' });
    await pressButton('Save recipe');
    expect(listRows('ownRecipes')[0].content).toEqual({ ...SOUP, servings: 6 });
  });
});

describe('a copy of a library recipe', () => {
  const recipe = createTestRecipe({
    ingredients: [['flour', 125, 'gram']],
    cuisine: 'French',
    timers: [{ stepIndex: 0, seconds: 90 }],
  });
  const options = { params: { copyFromId: recipe.id }, recipes: [recipe] };

  test('shows each ingredient as a line of text', async () => {
    renderScreen(RecipeEditorScreen, options);
    expect(await screen.findByLabelText('Ingredient 1')).toHaveDisplayValue('125 g flour');
  });

  test('keeps the data that its text does not give', async () => {
    const { listRows } = renderScreen(RecipeEditorScreen, options);
    await pressButton('Save recipe');
    const { cuisine, ingredients, timers } = recipe;
    expect(listRows('ownRecipes')[0].content).toMatchObject({ cuisine, ingredients, timers });
  });
});

describe('a draft', () => {
  async function restartWithDraft() {
    const adapters = createTestAdapters();
    const { unmount } = renderEdit({ adapters });
    await fillField('Title', 'Potage');
    unmount();
    return renderEdit({ adapters });
  }

  test('survives a restart', async () => {
    await restartWithDraft();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Potage');
  });

  test('can be discarded', async () => {
    const { recipeDraftStore } = await restartWithDraft();
    await pressButton('Discard');
    await pressButton('Discard changes');
    expect(recipeDraftStore.getState().drafts).toEqual([]);
  });

  test('is removed by saving', async () => {
    const { recipeDraftStore } = await restartWithDraft();
    await pressButton('Save recipe');
    expect(recipeDraftStore.getState().drafts).toEqual([]);
  });

  test('is not stored without a change', () => {
    expect(renderEdit().recipeDraftStore.getState().drafts).toEqual([]);
  });
});
