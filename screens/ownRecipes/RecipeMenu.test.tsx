import { screen } from '@testing-library/react-native';
import { addDays, buildRecipeContent, formatDate, getCalendarDate } from '../../domain';
import { TEST_PHOTO } from '../../test/createTestAdapters';
import { createTestRecipe } from '../../test/createTestRecipe';
import { createErrorResponse, throwNetworkError } from '../../test/fakeApi';
import { pressButton } from '../../test/interactions';
import { renderScreen } from '../../test/renderScreen';
import { RecipeMenu } from './RecipeMenu';

const SOUP = buildRecipeContent({ title: 'Leek soup', ingredientLines: ['3 leeks'], steps: [] });
const TOMORROW = addDays(getCalendarDate(Date.now(), 'UTC'), 1);
const PLAN = [{ date: TOMORROW, slot: 'lunch', recipeId: 'soup' }];

async function openMenu({ origin = 'household', rows = {}, ...options } = {}) {
  const recipe = createTestRecipe({ id: 'soup', title: SOUP.title, origin });
  const view = renderScreen(() => <RecipeMenu recipe={recipe} />, {
    rows: { ownRecipes: [{ id: 'soup', ...SOUP }], ...rows },
    ...options,
  });
  await pressButton('Recipe options');
  return view;
}

test('offers neither Edit nor Delete for a library recipe', async () => {
  await openMenu({ origin: 'library' });
  expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
});

test.each([
  ['Edit', { recipeId: 'soup' }],
  [/Make a copy/, { copyFromId: 'soup' }],
])('opens the editor from %s', async (name, params) => {
  const { navigations } = await openMenu();
  await pressButton(name);
  expect(navigations).toMatchObject([{ name: 'RecipeEditor', params }]);
});

describe('deleting', () => {
  test('names the planned meals first', async () => {
    await openMenu({ rows: { plan: PLAN } });
    await pressButton('Delete');
    expect(screen.getByText(formatDate(TOMORROW, 'dddd [lunch], D MMM'))).toBeOnTheScreen();
  });

  test('removes the recipe and its meals', async () => {
    const { listRows } = await openMenu({ rows: { plan: PLAN } });
    await pressButton('Delete');
    await pressButton('Delete recipe');
    expect([...listRows('ownRecipes'), ...listRows('plan')]).toEqual([]);
  });
});

describe('the photo', () => {
  async function addPhoto(handleUpload) {
    const view = await openMenu({ api: { 'PUT /recipes/soup/photo': handleUpload } });
    await pressButton('Add photo');
    await pressButton('Choose from library');
    return view;
  }

  test('is uploaded and then removed from the device', async () => {
    const { adapters } = await addPhoto(() => ({ photoId: 'photo', revision: 2 }));
    await screen.findByText('Photo saved');
    expect(adapters.files.remove).toHaveBeenCalledWith(TEST_PHOTO);
  });

  test('reports why an upload failed', async () => {
    await addPhoto(() => createErrorResponse(413, 'image_too_large'));
    expect(await screen.findByText('Photo not saved. That photo is too large')).toBeOnTheScreen();
  });

  test('can be sent again after a network failure', async () => {
    await addPhoto(
      jest.fn(() => ({ photoId: 'photo', revision: 2 })).mockImplementationOnce(throwNetworkError),
    );
    await screen.findByText('Photo not saved');
    await pressButton('Try again');
    expect(await screen.findByText('Photo saved')).toBeOnTheScreen();
  });

  test('needs a connection', async () => {
    await openMenu({ isOnline: false });
    await pressButton('Add photo');
    expect(screen.getByRole('button', { name: 'Choose from library' })).toBeDisabled();
  });

  test('is deleted after a confirmation', async () => {
    const { listRows } = await openMenu({ rows: { recipePhotos: [{ id: 'soup', photoId: 'photo' }] } });
    await pressButton('Remove photo');
    expect(listRows('recipePhotos')).toHaveLength(1);
    await pressButton('Remove photo');
    expect(listRows('recipePhotos')).toEqual([]);
  });
});
