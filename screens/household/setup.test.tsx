import { screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse, createNoContentResponse } from '../../test/fakeApi';
import { fillField, pressButton } from '../../test/interactions';
import { renderScreen, TEST_HOUSEHOLD, TEST_USER } from '../../test/renderScreen';
import { CreateHouseholdScreen } from './CreateHouseholdScreen';
import { HouseholdSetupScreen } from './HouseholdSetupScreen';
import { formatInvitation } from './inviteText';
import { JoinHouseholdScreen } from './JoinHouseholdScreen';

const CREATION_API = { 'POST /households': () => TEST_HOUSEHOLD };

const renderSetup = (Screen, api = {}) =>
  renderScreen(Screen, { user: { ...TEST_USER, householdId: null }, api });

async function submitName(name) {
  await fillField('Household name', name);
  await pressButton('Create household');
}

test("creates a household in the device's time zone", async () => {
  const { requests } = renderSetup(CreateHouseholdScreen, CREATION_API);
  await submitName('Home');
  await waitFor(() => expect(requests[0].body).toEqual({ name: 'Home', timeZone: 'UTC' }));
});

test('opens the created household', async () => {
  const { sessionStore } = renderSetup(CreateHouseholdScreen, CREATION_API);
  await submitName('Home');
  await waitFor(() => expect(sessionStore.getState().user.householdId).toBe('home'));
});

test('refuses a blank name', async () => {
  renderSetup(CreateHouseholdScreen);
  await submitName('   ');
  expect(screen.getByText('Give your household a name')).toBeOnTheScreen();
});

test('opens the household whose creation response was lost', async () => {
  const { sessionStore } = renderSetup(CreateHouseholdScreen, {
    'POST /households': () => createErrorResponse(409, 'already_in_household'),
    'GET /me': () => TEST_USER,
  });
  await submitName('Home');
  await waitFor(() => expect(sessionStore.getState().user.householdId).toBe('home'));
});

test('pastes the code from a shared invitation', async () => {
  const { adapters } = renderSetup(JoinHouseholdScreen);
  adapters.clipboard.setText(formatInvitation(TEST_HOUSEHOLD));
  await pressButton('Paste');
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('AB3K9X');
});

test.each([
  ['invite_expired', /Code expired/],
  ['invite_not_found', /No household has this code/],
  ['household_full', /This household is full/],
])('shows %s beside the code', async (code, expectedText) => {
  renderSetup(JoinHouseholdScreen, { 'POST /households/join': () => createErrorResponse(409, code) });
  await fillField('Invite code', ' Ab3 k9x ');
  await pressButton('Join household');
  expect(await screen.findByHintText(expectedText)).toHaveAccessibleName('Invite code');
});

test('deletes an account that has no household', async () => {
  const { sessionStore } = renderSetup(HouseholdSetupScreen, {
    'DELETE /me': createNoContentResponse,
  });
  await pressButton('Delete account');
  await pressButton('Delete for good');
  await waitFor(() => expect(sessionStore.getState().user).toBeNull());
});
