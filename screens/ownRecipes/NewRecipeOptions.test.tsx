import { act, screen, waitFor } from '@testing-library/react-native';
import { createTestAdapters, TEST_PHOTO } from '../../test/createTestAdapters';
import { createErrorResponse, throwNetworkError } from '../../test/fakeApi';
import { pressButton } from '../../test/interactions';
import { renderScreen } from '../../test/renderScreen';
import { RecipeEditorScreen } from './RecipeEditorScreen';

const RECIPE_TEXT = 'Leek soup\nServes 2\n3 leeks\n1 l stock\nFry the leeks for 5 minutes.';

describe('pasting', () => {
  async function pasteText(text) {
    const { adapters } = renderScreen(RecipeEditorScreen);
    adapters.clipboard.setText(text);
    await pressButton(/Paste a recipe/);
    await pressButton('Paste from clipboard');
    await pressButton('Review recipe');
  }

  test('splits the text for review', async () => {
    await pasteText(RECIPE_TEXT);
    const labels = ['Title', 'Servings', 'Ingredient 2', 'Step 1'];
    expect(labels.map((label) => screen.getByLabelText(label).props.value)).toEqual([
      'Leek soup',
      '2',
      '1 l stock',
      'Fry the leeks for 5 minutes.',
    ]);
  });

  test.each([
    ['a link', 'https://example.com/soup', /That's a link/],
    ['text without a recipe', 'Hello there', /no ingredients or steps/],
    ['too many ingredients', '1 egg\n'.repeat(201), /up to 200 ingredients/],
    ['a whole book', 'word '.repeat(20_000), /too much text/],
  ])('refuses %s', async (_description, text, expectedMessage) => {
    await pasteText(text);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('photographing a page', () => {
  async function photographPage(handleRead, options = {}) {
    const view = renderScreen(RecipeEditorScreen, {
      api: { 'POST /cookbook-pages/read': handleRead },
      ...options,
    });
    await pressButton(/Photograph a page/);
    await pressButton('Take a photo');
    return view;
  }

  test('splits the page for review', async () => {
    await photographPage(() => ({ text: RECIPE_TEXT }));
    expect(await screen.findByLabelText('Ingredient 1')).toHaveDisplayValue('3 leeks');
  });

  test.each([
    ['success', () => ({ text: RECIPE_TEXT })],
    ['refusal', () => createErrorResponse(400, 'invalid_image')],
  ])('removes the photo after a %s', async (_outcome, handleRead) => {
    const { adapters } = await photographPage(handleRead);
    await waitFor(() => expect(adapters.files.remove).toHaveBeenCalledWith(TEST_PHOTO));
  });

  describe('after a network failure', () => {
    async function failFirstUpload() {
      const view = await photographPage(
        jest.fn(() => ({ text: RECIPE_TEXT })).mockImplementationOnce(throwNetworkError),
      );
      await screen.findByRole('button', { name: 'Try again' });
      return view;
    }

    test('keeps the photo', async () => {
      const { adapters } = await failFirstUpload();
      expect(adapters.files.remove).not.toHaveBeenCalled();
    });

    test('reads the same photo on Try again', async () => {
      await failFirstUpload();
      await pressButton('Try again');
      expect(await screen.findByLabelText('Ingredient 1')).toHaveDisplayValue('3 leeks');
    });

    test('removes the photo when the user gives up', async () => {
      const { adapters } = await failFirstUpload();
      await pressButton('Paste or type it instead');
      expect(adapters.files.remove).toHaveBeenCalledWith(TEST_PHOTO);
    });
  });

  test('offers a retake of an unreadable page', async () => {
    await photographPage(() => ({ text: '' }));
    expect(await screen.findByRole('button', { name: 'Retake' })).toBeOnTheScreen();
  });

  test('ignores the response to a cancelled scan', async () => {
    let resolveRead;
    const { adapters } = await photographPage(() => new Promise((resolve) => (resolveRead = resolve)));
    await pressButton('Cancel');
    await act(async () => resolveRead({ text: RECIPE_TEXT }));
    await waitFor(() => expect(adapters.files.remove).toHaveBeenCalled());
    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  test('takes no photo while offline', async () => {
    const { adapters } = await photographPage(jest.fn(), { isOnline: false });
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(adapters.imagePicker.takePhoto).not.toHaveBeenCalled();
  });

  test('leads to the settings if the camera is denied', async () => {
    const adapters = createTestAdapters({ cameraPermission: 'denied' });
    await photographPage(jest.fn(), { adapters });
    await pressButton('Open settings');
    expect(adapters.system.openSettings).toHaveBeenCalled();
  });
});
