import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  addMember,
  createOwner,
  expectError,
  listRowsContaining,
  readBody,
  signUp,
  useTestServer,
} from './helpers';

const server = useTestServer();

describe('profile', () => {
  test('the other members see a new display name', async () => {
    const owner = await createOwner(server);
    const member = await addMember(server, owner.household);

    readBody(await member.patch('/me', { displayName: ' Jonas ' }));

    expect(readBody(await owner.get('/household')).members[1].displayName).toBe('Jonas');
  });

  test('an omitted field keeps its value', async () => {
    const user = await signUp(server);
    await user.patch('/me', { unitSystem: 'us' });

    await user.patch('/me', { displayName: 'Maria' });

    expect(readBody(await user.get('/me'))).toMatchObject({ displayName: 'Maria', unitSystem: 'us' });
  });

  test('null clears the unit system', async () => {
    const user = await signUp(server);
    await user.patch('/me', { unitSystem: 'us' });

    await user.patch('/me', { unitSystem: null });

    expect(readBody(await user.get('/me')).unitSystem).toBeNull();
  });

  test('other fields cannot be set', async () => {
    const [user, owner] = await Promise.all([signUp(server), createOwner(server)]);

    await user.patch('/me', { email: 'other@example.com', householdId: owner.household.id });

    expect(readBody(await user.get('/me'))).toMatchObject({ email: user.email, householdId: null });
  });
});

describe('account deletion', () => {
  test('leaves no row that refers to the user', async () => {
    const owner = await createOwner(server);
    const member = await addMember(server, owner.household);
    await member.post('/feedback', { category: 'idea', text: 'More soup recipes' });
    await member.post('/auth/password-reset/request', { email: member.email });

    expect((await member.delete('/me')).statusCode).toBe(204);

    expect(await listRowsContaining(server, [member.id, member.email])).toEqual([]);
  });

  test("keeps a member's household", async () => {
    const owner = await createOwner(server);
    const member = await addMember(server, owner.household);

    await member.delete('/me');

    expect(readBody(await owner.get('/household')).members).toMatchObject([{ id: owner.id }]);
  });

  test('keeps the items that the user added, without the user', async () => {
    const owner = await createOwner(server);
    const member = await addMember(server, owner.household);
    const operations = [{ type: 'create', id: randomUUID(), fields: { name: 'Apples' } }];
    readBody(await member.put('/list', { mutationId: randomUUID(), operations }));

    await member.delete('/me');

    expect(readBody(await owner.get('/list')).items).toMatchObject([{ name: 'Apples', addedBy: null }]);
  });

  test('requires the confirmation of an owner', async () => {
    const owner = await createOwner(server);

    expectError(await owner.delete('/me'), 400, 'confirmation_mismatch');
    expect((await owner.get('/household')).statusCode).toBe(200);
  });

  test("deletes an owner's household", async () => {
    const owner = await createOwner(server);

    expect((await owner.delete('/me', { confirmation: 'Home' })).statusCode).toBe(204);

    expect(await listRowsContaining(server, [owner.id, owner.household.id])).toEqual([]);
  });
});
