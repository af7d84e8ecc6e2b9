import { act, fireEvent, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../domain';
import { createTestAdapters } from '../../test/createTestAdapters';
import { createTestRecipe } from '../../test/createTestRecipe';
import { renderScreen } from '../../test/renderScreen';
import { CookingScreen } from './CookingScreen';
import { TimerAlerts } from './TimerAlerts';

const RECIPE = createTestRecipe({
  title: 'Pasta bake',
  ingredients: [['pasta', 200, 'gram']],
  steps: ['Boil the pasta.', 'Bake until golden.'],
  timers: [
    { stepIndex: 0, seconds: 600 },
    { stepIndex: 1, seconds: 1200 },
  ],
  applianceSteps: [{ stepIndex: 1, program: 'fan', tempC: 200, minutes: 20 }],
});

function CookingWithAlerts(props) {
  return (
    <>
      <CookingScreen {...props} />
      <TimerAlerts />
    </>
  );
}

/** Advances the clock, and then settles the permission query. */
async function advanceMinutes(minutes) {
  await act(() => jest.advanceTimersByTimeAsync(minutes * MINUTE_MS));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

async function renderCooking(adapters = createTestAdapters()) {
  const params = { recipeId: RECIPE.id, servings: 4 };
  const view = renderScreen(CookingWithAlerts, { params, recipes: [RECIPE], adapters });
  await advanceMinutes(0);
  return view;
}

async function pressAndSettle(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceMinutes(0);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('steps', () => {
  test("shows the step's ingredients, scaled to the servings", async () => {
    await renderCooking();

    expect(screen.getByText('400 g')).toBeOnTheScreen();
  });

  test('shows the oven setting of an oven step', async () => {
    await renderCooking();

    await pressAndSettle('Next step');

    expect(screen.getByText(/^Fan · 200.°C · 20 min$/)).toBeOnTheScreen();
  });

  test('jumps to a step from the overview', async () => {
    await renderCooking();
    await pressAndSettle('All ingredients and steps');

    await pressAndSettle(/Step 2/);

    expect(screen.getByText('Step 2 of 2')).toBeOnTheScreen();
  });

  test('resumes at the same step after a restart', async () => {
    const { adapters, unmount } = await renderCooking();
    await pressAndSettle('Next step');
    unmount();

    await renderCooking(adapters);

    expect(screen.getByText('Step 2 of 2')).toBeOnTheScreen();
  });

  test('opens the review from the last step', async () => {
    const { navigations } = await renderCooking();
    await pressAndSettle('Next step');

    await pressAndSettle('Finish');

    expect(navigations).toMatchObject([
      { name: 'FinishCooking', params: { recipeId: RECIPE.id, servings: 4 } },
    ]);
  });

  test('keeps the screen awake until it closes', async () => {
    const { adapters, unmount } = await renderCooking();
    expect(adapters.keepAwake.activate).toHaveBeenCalled();
    expect(adapters.keepAwake.deactivate).not.toHaveBeenCalled();

    unmount();

    expect(adapters.keepAwake.deactivate).toHaveBeenCalled();
  });
});

describe('timers', () => {
  test('has 6 of 10 minutes left after the app was closed for 4', async () => {
    const { adapters, unmount } = await renderCooking();
    await pressAndSettle('Start timer');
    unmount();
    await advanceMinutes(4);

    await renderCooking(adapters);

    expect(screen.getByText('6:00')).toBeOnTheScreen();
  });

  test('counts down the timers of several steps at once', async () => {
    await renderCooking();
    await pressAndSettle('Start timer');
    await pressAndSettle('Next step');
    await pressAndSettle('Start timer');

    await advanceMinutes(1);

    expect(screen.getByText('19:00')).toBeOnTheScreen();
    expect(screen.getByText('9:00 · Step 1')).toBeOnTheScreen();
  });

  test('starts a timer that the recipe does not have', async () => {
    await renderCooking();
    await pressAndSettle('Add a timer');

    await pressAndSettle('Start 5 min timer');

    expect(screen.getByText('5:00')).toBeOnTheScreen();
  });

  test('returns to the full time when it is reset', async () => {
    await renderCooking();
    await pressAndSettle('Start timer');
    await advanceMinutes(4);
    await pressAndSettle('Pause timer');

    await pressAndSettle('Reset timer');

    expect(screen.getByText('10:00')).toBeOnTheScreen();
  });

  test('shows an alert at the end', async () => {
    await renderCooking();
    await pressAndSettle('Start timer');

    await advanceMinutes(10);

    expect(screen.getByText("Time's up")).toBeOnTheScreen();
  });

  test('triggers a haptic at the end', async () => {
    const { adapters } = await renderCooking();
    await pressAndSettle('Start timer');

    await advanceMinutes(10);

    expect(adapters.haptics.trigger).toHaveBeenCalledWith('warning');
  });

  test('runs for one more minute from the alert', async () => {
    await renderCooking();
    await pressAndSettle('Start timer');
    await advanceMinutes(12);

    await pressAndSettle('1 more minute');

    expect(screen.getByText('1:00')).toBeOnTheScreen();
  });
});

describe("a timer's notification", () => {
  test('stays scheduled for the end time after the app closes', async () => {
    const { adapters, unmount } = await renderCooking();
    await pressAndSettle('Start timer');

    unmount();

    expect(adapters.notifications.listScheduled()).toMatchObject([{ fireAt: Date.now() + 10 * MINUTE_MS }]);
  });

  test('moves when a minute is added', async () => {
    const { adapters } = await renderCooking();
    await pressAndSettle('Start timer');

    await pressAndSettle('+1 min');

    expect(adapters.notifications.listScheduled()).toMatchObject([{ fireAt: Date.now() + 11 * MINUTE_MS }]);
  });

  test('is cancelled by pausing', async () => {
    const { adapters } = await renderCooking();
    await pressAndSettle('Start timer');

    await pressAndSettle('Pause timer');

    expect(adapters.notifications.listScheduled()).toEqual([]);
  });

  test('is cancelled on sign-out', async () => {
    const { adapters, sessionStore } = await renderCooking();
    await pressAndSettle('Start timer');

    await act(() => sessionStore.getState().signOut());

    expect(adapters.notifications.listScheduled()).toEqual([]);
  });

  test('asks for the permission at the first timer', async () => {
    const { adapters } = await renderCooking(createTestAdapters({ notificationPermission: 'undetermined' }));
    expect(adapters.notifications.requestPermission).not.toHaveBeenCalled();

    await pressAndSettle('Start timer');

    expect(adapters.notifications.listScheduled()).toHaveLength(1);
  });

  test('says when notifications are off', async () => {
    await renderCooking(createTestAdapters({ notificationPermission: 'denied' }));

    await pressAndSettle('Start timer');

    expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
  });

  test("opens the timer's step when pressed", async () => {
    const { adapters, navigations } = await renderCooking();
    await pressAndSettle('Start timer');
    await pressAndSettle('Next step');

    act(() => adapters.notifications.emitPress(adapters.notifications.listScheduled()[0].data));

    expect(navigations).toMatchObject([{ name: 'Cooking', params: { recipeId: RECIPE.id } }]);
    expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
  });
});
