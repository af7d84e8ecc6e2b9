import { createTestAdapters } from '../test/createTestAdapters';
import { createAppServices } from './appServices';

const USER = { id: 'mia', displayName: 'Mia', householdId: null };

let adapters, respond, sentAuthorizations;
beforeEach(() => {
  adapters = createTestAdapters();
  sentAuthorizations = [];
  respond = () => Promise.reject(new TypeError('Network request failed'));
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (request) => {
    const response = await respond();
    sentAuthorizations.push(request.headers.get('Authorization'));
    return response;
  });
});

const launchApp = () => createAppServices(adapters, 'http://api.test');
const acceptRequests = () => (respond = () => new Response(null, { status: 204 }));

test('revokes after a restart a token whose request failed', async () => {
  await launchApp().sessionRevoker.revoke('old-token');
  acceptRequests();
  await launchApp().sessionRevoker.retryPending();
  expect(sentAuthorizations).toEqual(['Bearer old-token']);
});

test('revokes the old token and not that of a later session', async () => {
  const { sessionRevoker, sessionStore } = launchApp();
  await sessionRevoker.revoke('old-token');
  await sessionStore.getState().signIn({ token: 'new-token', user: USER });
  acceptRequests();
  await sessionRevoker.retryPending();
  expect(sentAuthorizations).toEqual(['Bearer old-token']);
});

test('forgets a token that the API no longer knows', async () => {
  respond = () => Response.json({ code: 'unauthorized' }, { status: 401 });
  await launchApp().sessionRevoker.revoke('old-token');
  expect(await adapters.keychain.getTokensToRevoke()).toEqual([]);
});

test('revokes a token while the keychain fails', async () => {
  adapters.keychain.getTokensToRevoke.mockRejectedValue(new Error('The keychain is locked'));
  acceptRequests();
  await launchApp().sessionRevoker.revoke('old-token');
  expect(sentAuthorizations).toEqual(['Bearer old-token']);
});
