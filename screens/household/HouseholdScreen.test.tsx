import { act, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../../test/interactions';
import { renderScreen, TEST_HOUSEHOLD, TEST_USER } from '../../test/renderScreen';
import { HouseholdScreen } from './HouseholdScreen';
import { formatInviteTimeLeft } from './inviteText';

const MEMBER = { ...TEST_USER, id: 'jon', displayName: 'Jon' };
const EXPIRED_HOUSEHOLD = { ...TEST_HOUSEHOLD, inviteExpiresAt: '2020-01-01T00:00:00.000Z' };

it("hides the owner's controls from a member", () => {
  renderScreen(HouseholdScreen, { user: MEMBER });
  expect(screen.queryByRole('button', { name: /Manage|Get a new code|Delete household/ })).toBeNull();
});

it('does not offer the owner to leave', () => {
  renderScreen(HouseholdScreen);
  expect(screen.queryByRole('button', { name: 'Leave household' })).toBeNull();
});

it('copies the invite code offline', async () => {
  const { adapters } = renderScreen(HouseholdScreen, { isOnline: false });
  await pressButton('Copy');
  expect(await adapters.clipboard.getText()).toBe('AB3K9X');
});

it('disables changes offline', () => {
  renderScreen(HouseholdScreen, { isOnline: false });
  for (const name of ['Rename household', 'Get a new code', 'Manage Jon', 'Delete household']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

it('tells a member whom to ask when the code has expired', () => {
  renderScreen(HouseholdScreen, { user: MEMBER, household: EXPIRED_HOUSEHOLD });
  expect(screen.getByText(/ask Mia for a new code/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

it('offers no invite code when the household is full', () => {
  const members = Array.from({ length: 12 }, (_, index) => ({
    ...TEST_HOUSEHOLD.members[1],
    id: `${index}`,
  }));
  renderScreen(HouseholdScreen, { household: { ...TEST_HOUSEHOLD, members } });
  expect(screen.getByText('Your household is full')).toBeOnTheScreen();
});

it('renames the household', async () => {
  const { requests } = renderScreen(HouseholdScreen, { api: { 'PATCH /household': () => TEST_HOUSEHOLD } });
  await pressButton('Rename household');
  await fillField('Household name', 'The Lodge');
  await pressButton('Save');
  await waitFor(() => expect(requests).toEqual([{ route: 'PATCH /household', body: { name: 'The Lodge' } }]));
});

it('transfers ownership after a confirmation', async () => {
  const { requests } = renderScreen(HouseholdScreen, {
    api: { 'PUT /household/owner': () => TEST_HOUSEHOLD },
  });
  await pressButton('Manage Jon');
  await pressButton('Make owner');
  await pressButton('Transfer ownership');
  await screen.findByText('Jon is now the owner');
  expect(requests[0].body).toEqual({ userId: 'jon' });
});

it('warns about unsent changes before leaving', async () => {
  const { kitchenStore } = renderScreen(HouseholdScreen, { user: MEMBER });
  const operations = [{ type: 'create', id: 'apples', fields: { name: 'Apples' } }];
  act(() => void kitchenStore.getState().enqueue({ collection: 'list', operations }));
  await pressButton('Leave household');
  expect(screen.getByText(/1 change on this phone hasn't been sent/)).toBeOnTheScreen();
});

it('restarts the sync loop when leaving fails', async () => {
  const { syncLoop } = renderScreen(HouseholdScreen, { user: MEMBER });
  const startSync = jest.spyOn(syncLoop, 'start').mockImplementation(() => {});
  await pressButton('Leave household');
  await pressButton('Leave');
  await screen.findByText("Can't reach the server, try again");
  expect(startSync).toHaveBeenCalledTimes(1);
});

it("requires the household's name before deleting it", async () => {
  renderScreen(HouseholdScreen);
  await pressButton('Delete household');
  expect(screen.getByRole('button', { name: 'Delete for good' })).toBeDisabled();
});

it.each([
  [48 * 3_600_000 - 500, '48 hours left'],
  [3_600_000, '1 hour left'],
  [59 * 60_000, '59 minutes left'],
  [1, '1 minute left'],
])('formats %i ms as "%s"', (remainingMs, expected) => {
  expect(formatInviteTimeLeft(remainingMs)).toBe(expected);
});
