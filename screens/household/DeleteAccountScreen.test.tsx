import { screen } from '@testing-library/react-native';
import { createNoContentResponse } from '../../test/fakeApi';
import { fillField, pressButton } from '../../test/interactions';
import { renderScreen, TEST_USER } from '../../test/renderScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';

const api = { 'DELETE /me': createNoContentResponse };

test('offers an owner to transfer the household first', () => {
  renderScreen(DeleteAccountScreen);
  expect(screen.getByText('This also deletes your household')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Make Jon the owner/ })).toBeOnTheScreen();
});

test("sends an owner's typed confirmation", async () => {
  const { requests } = renderScreen(DeleteAccountScreen, { api });
  await pressButton('Delete account and household');
  await fillField('Type “Home” to confirm', 'home');
  await pressButton('Delete for good');
  await screen.findByText('Your account was deleted');
  expect(requests[0].body).toEqual({ confirmation: 'Home' });
});

test('sends no confirmation for a member, so the household cannot be deleted', async () => {
  const { requests } = renderScreen(DeleteAccountScreen, { api, user: { ...TEST_USER, id: 'jon' } });
  await pressButton('Delete account');
  await pressButton('Delete for good');
  await screen.findByText('Your account was deleted');
  expect(requests[0].body).toEqual({});
});
