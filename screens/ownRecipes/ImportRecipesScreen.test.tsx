import { screen, waitFor } from '@testing-library/react-native';
import { buildRecipeContent, LIMITS } from '../../domain';
import { createTestAdapters } from '../../test/createTestAdapters';
import { createErrorResponse } from '../../test/fakeApi';
import { pressButton } from '../../test/interactions';
import { renderScreen } from '../../test/renderScreen';
import { ImportRecipesScreen } from './ImportRecipesScreen';

const FILE = { uri: 'file:///cache/a.zip', name: 'a.zip', mimeType: 'application/zip', byteCount: 2048 };
const RUNNING_IMPORT = { id: 'i1', status: 'running', totalCount: 2, processedCount: 1, results: [] };
const FINISHED_IMPORT = {
  ...RUNNING_IMPORT,
  status: 'finished',
  processedCount: 2,
  results: [
    { kind: 'recipe', title: 'Toast', status: 'imported', recipeId: 'toast' },
    { kind: 'recipe', title: 'Stew', status: 'failed', failure: { code: 'step_too_long', index: 2 } },
  ],
};

jest.useFakeTimers();

function renderImport({
  file = FILE,
  latestImport = null,
  onUpload = () => RUNNING_IMPORT,
  ...options
} = {}) {
  const adapters = createTestAdapters();
  adapters.files.pickDocument.mockResolvedValue(file);
  const server = { latestImport };
  const content = buildRecipeContent({ title: 'Toast', ingredientLines: ['1 egg'], steps: ['Fry.'] });
  const api = {
    'GET /recipe-imports/latest': () => ({ recipeImport: server.latestImport }),
    'POST /recipe-imports': onUpload,
  };
  const rows = { ownRecipes: [{ id: 'toast', ...content }] };
  return { server, ...renderScreen(ImportRecipesScreen, { adapters, api, rows, ...options }) };
}

const chooseFile = () => pressButton('Choose a file');
const openLastImport = () => pressButton(/Last import/);
const listUploads = (requests) => requests.filter(({ route }) => route === 'POST /recipe-imports');

test('shows the results when the running import finishes', async () => {
  const { server } = renderImport();
  await chooseFile();
  await screen.findByText('1 of 2 recipes');

  server.latestImport = FINISHED_IMPORT;

  expect(await screen.findByText('1 recipe added', {}, { timeout: 5000 })).toBeOnTheScreen();
});

test('returns to an import that is still running', async () => {
  renderImport({ latestImport: RUNNING_IMPORT });

  expect(await screen.findByText('1 of 2 recipes')).toBeOnTheScreen();
});

test('says why a recipe failed', async () => {
  renderImport({ latestImport: FINISHED_IMPORT });

  await openLastImport();

  expect(await screen.findByText(/^Step 3 is longer than/)).toBeOnTheScreen();
});

test('opens an imported recipe', async () => {
  const { navigations } = renderImport({ latestImport: FINISHED_IMPORT });
  await openLastImport();

  await pressButton(/Toast/);

  expect(navigations).toMatchObject([{ name: 'RecipeDetail', params: { recipeId: 'toast' } }]);
});

test('says how to complete an interrupted import', async () => {
  renderImport({ latestImport: { ...FINISHED_IMPORT, status: 'interrupted', totalCount: 9 } });

  await openLastImport();

  expect(await screen.findByText('The import stopped after 2 of 9')).toBeOnTheScreen();
});

test('names the cause of a refusal', async () => {
  renderImport({ onUpload: () => createErrorResponse(400, 'import_no_recipes') });

  await chooseFile();

  expect(await screen.findByText(/no recipes in it/)).toBeOnTheScreen();
});

test('refuses a file above the limit without uploading it', async () => {
  const { requests } = renderImport({ file: { ...FILE, byteCount: LIMITS.importUnpackedBytes + 1 } });

  await chooseFile();

  expect(await screen.findByText(/more than 200 MB/)).toBeOnTheScreen();
  expect(listUploads(requests)).toEqual([]);
});

test("removes the picker's copy of the file", async () => {
  const { adapters } = renderImport();

  await chooseFile();

  await waitFor(() => expect(adapters.files.remove).toHaveBeenCalledWith(FILE));
});

test('returns to the start when the upload is cancelled', async () => {
  renderImport({ onUpload: () => new Promise((resolve) => setTimeout(resolve, 500, RUNNING_IMPORT)) });
  await chooseFile();

  await pressButton('Cancel');

  expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

test('cannot start offline', async () => {
  renderImport({ isOnline: false });

  expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeDisabled();
});
