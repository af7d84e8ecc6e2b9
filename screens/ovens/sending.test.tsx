import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { queryKeys } from '../../services/queryKeys';
import { createTestRecipe } from '../../test/createTestRecipe';
import { createErrorResponse, throwNetworkError } from '../../test/fakeApi';
import { pressButton, pressControl } from '../../test/interactions';
import { createAppliances, KITCHEN_OVEN, NO_LINK, OFFLINE_OVEN } from '../../test/ovenFixtures';
import { renderScreen, TEST_USER } from '../../test/renderScreen';
import { OvenStepCard } from './OvenStepCard';
import { SendToOven } from './SendToOven';

const STEP = { stepIndex: 0, program: 'fan', tempC: 260, minutes: 10 };
const RECIPE = createTestRecipe({ title: 'Pizza', applianceSteps: [STEP] });
const SEND_ROUTE = 'POST /appliance-commands';

const StepCard = () => <OvenStepCard recipeId={RECIPE.id} step={STEP} />;
const RecipeAction = () => <SendToOven recipe={RECIPE} />;

function renderOven({
  Screen = StepCard,
  appliances = createAppliances(),
  outcome = { state: 'sent' },
  api = {},
  ...options
} = {}) {
  const commands = [];
  const handlers = {
    'GET /appliances': () => appliances,
    'GET /appliance-commands': () => ({ items: commands.slice(-1) }),
    [SEND_ROUTE]({ body }) {
      commands.push({ ...body, payload: body.expectedSetting, error: null, errorDetail: null, ...outcome });
      return commands.at(-1);
    },
  };
  const view = renderScreen(Screen, { api: { ...handlers, ...api }, ...options });
  const listSentBodies = () =>
    view.requests.filter(({ route }) => route === SEND_ROUTE).map(({ body }) => body);
  return { ...view, listSentBodies };
}

test("shows the clamped temperature in the user's units before sending", async () => {
  renderOven({ user: { ...TEST_USER, unitSystem: 'us' } });

  expect(await screen.findByText(/^Fan · 446.°F · 10 min$/)).toBeOnTheScreen();
  expect(screen.getByText(/The recipe says 500.°F/)).toBeOnTheScreen();
});

test('sends the shown setting to the oven that can run it', async () => {
  const { listSentBodies } = renderOven({ appliances: createAppliances([OFFLINE_OVEN, KITCHEN_OVEN]) });

  await pressButton('Send');

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(listSentBodies()).toMatchObject([
    { applianceId: 'kitchen', expectedSetting: { program: 'fan', tempC: 230, minutes: 10 } },
  ]);
});

test('uses one command id for a double tap', async () => {
  const { listSentBodies } = renderOven();
  const button = await screen.findByRole('button', { name: 'Send' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText('Sent');
  expect(new Set(listSentBodies().map(({ id }) => id)).size).toBe(1);
});

test.each([
  ['Oven offline', OFFLINE_OVEN],
  ['Remote start is off', { ...KITCHEN_OVEN, isRemoteStartEnabled: false }],
  ["This oven doesn't offer the program", { ...KITCHEN_OVEN, programs: [] }],
])('disables Send with the notice "%s"', async (notice, oven) => {
  renderOven({ appliances: createAppliances([oven]) });

  expect(await screen.findByText(notice)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('disables Send when an offline oven is chosen', async () => {
  renderOven({ appliances: createAppliances([KITCHEN_OVEN, OFFLINE_OVEN]) });

  await pressControl('radio', 'Steam oven');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('disables Send while the phone is offline', async () => {
  renderOven({ isOnline: false });

  expect(await screen.findByRole('button', { name: 'Send' })).toBeDisabled();
});

test("shows the oven's reason for a failure", async () => {
  renderOven({ outcome: { state: 'failed', error: 'command_refused', errorDetail: 'The door is open' } });

  await pressButton('Send');

  expect(await screen.findByText(/The door is open/)).toBeOnTheScreen();
});

test('sends again with a new id after a refusal', async () => {
  const { listSentBodies } = renderOven({
    api: { [SEND_ROUTE]: () => createErrorResponse(409, 'setting_changed') },
  });

  await pressButton('Send');
  await pressButton('Send again');

  await waitFor(() => expect(new Set(listSentBodies().map(({ id }) => id)).size).toBe(2));
});

describe('after a lost response', () => {
  const api = { [SEND_ROUTE]: throwNetworkError };

  test('asks to check the oven', async () => {
    renderOven({ api });

    await pressButton('Send');

    expect(await screen.findByText('Check the oven')).toBeOnTheScreen();
    expect(screen.getByText('No answer')).toBeOnTheScreen();
  });

  test('does not retry automatically', async () => {
    const { listSentBodies } = renderOven({ api });

    await pressButton('Send');
    await screen.findByText('No answer');

    expect(listSentBodies()).toHaveLength(1);
  });

  test('sends again with the same id', async () => {
    const { listSentBodies } = renderOven({ api });

    await pressButton('Send');
    await pressButton('Send again');

    await waitFor(() => expect(listSentBodies()).toHaveLength(2));
    expect(listSentBodies()[1].id).toBe(listSentBodies()[0].id);
  });
});

describe('after a command whose response was lost has run and finished', () => {
  async function finishLostCommand() {
    let commands = [];
    const view = renderOven({
      api: {
        'GET /appliance-commands': () => ({ items: commands }),
        [SEND_ROUTE]({ body }) {
          commands = [{ ...body, payload: body.expectedSetting, state: 'running' }];
          throwNetworkError();
        },
      },
    });
    await pressButton('Send');
    await screen.findByText('Running');

    commands = [];
    await act(() => view.queryClient.refetchQueries());
    await screen.findByRole('button', { name: /^Send/ });
    return view;
  }

  test('shows no failure', async () => {
    await finishLostCommand();

    expect(screen.queryByText('No answer')).toBeNull();
  });

  test('sends with a new id', async () => {
    const { listSentBodies } = await finishLostCommand();

    await pressButton(/^Send/);
    await screen.findByText('Running');

    expect(listSentBodies()[1].id).not.toBe(listSentBodies()[0].id);
  });
});

test('prompts a re-link for an expired link', async () => {
  const { navigations } = renderOven({ appliances: createAppliances([OFFLINE_OVEN], 'expired') });

  await pressButton('Re-link');

  expect(navigations).toMatchObject([{ name: 'LinkOvens', params: { address: 'https://home.example' } }]);
});

describe('Send to oven', () => {
  test("opens the recipe's oven steps", async () => {
    renderOven({ Screen: RecipeAction });

    await pressButton('Send to oven');

    expect(await screen.findByRole('button', { name: 'Send' })).toBeEnabled();
  });

  test('is absent without a linked oven', async () => {
    const { queryClient } = renderOven({ Screen: RecipeAction, appliances: NO_LINK });

    await waitFor(() => expect(queryClient.getQueryData(queryKeys.appliances)).toEqual(NO_LINK));

    expect(screen.queryByRole('button', { name: 'Send to oven' })).toBeNull();
  });
});
