import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../../test/interactions';
import { renderScreen, TEST_HOUSEHOLD, TEST_USER } from '../../test/renderScreen';
import { HouseholdScreen } from './HouseholdScreen';

const MEMBER = { ...TEST_USER, id: 'jon', displayName: 'Jon' };
const EXPIRED_HOUSEHOLD = { ...TEST_HOUSEHOLD, inviteExpiresAt: '2020-01-01T00:00:00.000Z' };

test("hides the owner's controls from a member", () => {
  renderScreen(HouseholdScreen, { user: MEMBER });
  expect(screen.queryByRole('button', { name: /Manage|Get a new code|Delete household/ })).toBeNull();
});

test('does not offer the owner to leave', () => {
  renderScreen(HouseholdScreen);
  expect(screen.queryByRole('button', { name: 'Leave household' })).toBeNull();
});

test('copies the invite code offline', async () => {
  const { adapters } = renderScreen(HouseholdScreen, { isOnline: false });
  await pressButton('Copy');
  expect(await adapters.clipboard.getText()).toBe('AB3K9X');
});

test.each(['Rename household', 'Get a new code', 'Manage Jon', 'Delete household'])(
  'disables "%s" offline',
  (name) => {
    renderScreen(HouseholdScreen, { isOnline: false });
    expect(screen.getByRole('button', { name })).toBeDisabled();
  },
);

test('tells a member whom to ask when the code has expired', () => {
  renderScreen(HouseholdScreen, { user: MEMBER, household: EXPIRED_HOUSEHOLD });
  expect(screen.getByText(/ask Mia for a new code/)).toBeOnTheScreen();
});

test('does not offer to share an expired code', () => {
  renderScreen(HouseholdScreen, { user: MEMBER, household: EXPIRED_HOUSEHOLD });
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

test('says when the household is full', () => {
  const members = Array.from({ length: 12 }, (_, index) => ({
    ...TEST_HOUSEHOLD.members[1],
    id: `${index}`,
  }));
  renderScreen(HouseholdScreen, { household: { ...TEST_HOUSEHOLD, members } });
  expect(screen.getByText('Your household is full')).toBeOnTheScreen();
});

test('renames the household', async () => {
  const { requests } = renderScreen(HouseholdScreen, { api: { 'PATCH /household': () => TEST_HOUSEHOLD } });
  await pressButton('Rename household');
  await fillField('Household name', 'The Lodge');
  await pressButton('Save');
  await waitFor(() => expect(requests).toEqual([{ route: 'PATCH /household', body: { name: 'The Lodge' } }]));
});

test('transfers ownership after a confirmation', async () => {
  const { requests } = renderScreen(HouseholdScreen, {
    api: { 'PUT /household/owner': () => TEST_HOUSEHOLD },
  });
  await pressButton('Manage Jon');
  await pressButton('Make owner');
  await pressButton('Transfer ownership');
  await screen.findByText('Jon is now the owner');
  expect(requests[0].body).toEqual({ userId: 'jon' });
});

test('warns about unsent changes before leaving', async () => {
  const { addRow } = renderScreen(HouseholdScreen, { user: MEMBER });
  addRow('list', { name: 'Apples' });
  await pressButton('Leave household');
  expect(screen.getByText(/1 change on this phone hasn't been sent/)).toBeOnTheScreen();
});

test('restarts the sync loop when leaving fails', async () => {
  const { syncLoop } = renderScreen(HouseholdScreen, { user: MEMBER });
  const startSync = jest.spyOn(syncLoop, 'start').mockImplementation(() => {});
  await pressButton('Leave household');
  await pressButton('Leave');
  await screen.findByText("Can't reach the server, try again");
  expect(startSync).toHaveBeenCalledTimes(1);
});

test("requires the household's name before deleting it", async () => {
  renderScreen(HouseholdScreen);
  await pressButton('Delete household');
  expect(screen.getByRole('button', { name: 'Delete for good' })).toBeDisabled();
});
