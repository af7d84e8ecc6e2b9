import { describe, expect, test } from 'vitest';
import { LIMITS } from '../../domain';
import { addMember, createOwner, expectError, readBody, signUp, useTestServer } from './helpers';

const server = useTestServer();

const join = (user, code) => user.post('/households/join', { code });
const backdateInvite = (household, hours) =>
  server.dataSource.query(
    'UPDATE households SET "inviteExpiresAt" = "inviteExpiresAt" - make_interval(hours => $2) WHERE id = $1',
    [household.id, hours],
  );

describe('creating', () => {
  test('makes the user the owner', async () => {
    const user = await signUp(server);

    const household = readBody(
      await user.post('/households', { name: ' Home ', timeZone: 'Pacific/Auckland' }),
    );

    expect(household).toMatchObject({ name: 'Home', timeZone: 'Pacific/Auckland', ownerId: user.id });
    expect(household.inviteCode).toMatch(/^[A-Z2-9]{6}$/);
    expect(readBody(await user.get('/me')).householdId).toBe(household.id);
  });

  test.each([
    [{ name: '' }, 'invalid_request'],
    [{ name: '  ' }, 'invalid_request'],
    [{ name: 'x'.repeat(41) }, 'invalid_request'],
    [{ name: 'Home', timeZone: 'Mars/Olympus' }, 'invalid_time_zone'],
  ])('refuses %j', async (body, expectedCode) => {
    const user = await signUp(server);

    expectError(await user.post('/households', body), 400, expectedCode);
  });
});

describe('joining', () => {
  test('lists the members with their roles in joining order', async () => {
    const owner = await createOwner(server);
    const member = await addMember(server, owner.household);

    expect(member.household.members).toMatchObject([
      { id: owner.id, displayName: 'Mia', role: 'owner' },
      { id: member.id, displayName: 'Jon', role: 'member' },
    ]);
  });

  test('ignores the case and the spaces of the code', async () => {
    const { household } = await createOwner(server);
    const typedCode = ` ${household.inviteCode.slice(0, 3)} ${household.inviteCode.slice(3)} `.toLowerCase();

    expect(readBody(await join(await signUp(server), typedCode)).id).toBe(household.id);
  });

  test('refuses an unknown code', async () => {
    expectError(await join(await signUp(server), '000000'), 404, 'invite_not_found');
  });

  test('accepts a code that is 47 hours old', async () => {
    const { household } = await createOwner(server);
    await backdateInvite(household, 47);

    expect((await join(await signUp(server), household.inviteCode)).statusCode).toBe(200);
  });

  test('refuses a code that is 49 hours old', async () => {
    const { household } = await createOwner(server);
    await backdateInvite(household, 49);

    expectError(await join(await signUp(server), household.inviteCode), 410, 'invite_expired');
  });

  test('admits 12 members when 20 joins race', async () => {
    const owner = await createOwner(server);
    const users = await Promise.all(Array.from({ length: 20 }, () => signUp(server)));

    const responses = await Promise.all(users.map((user) => join(user, owner.household.inviteCode)));

    expect(responses.filter((response) => response.json().code === 'household_full')).toHaveLength(9);
    expect(readBody(await owner.get('/household')).members).toHaveLength(LIMITS.householdMembers);
  });
});

test('a user gets one household when two joins and a creation race', async () => {
  const [first, second, user] = await Promise.all([createOwner(server), createOwner(server), signUp(server)]);

  const responses = await Promise.all([
    join(user, first.household.inviteCode),
    join(user, second.household.inviteCode),
    user.post('/households', { name: 'Mine' }),
  ]);

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409, 409]);
});

test('a user without a household cannot read one', async () => {
  const user = await signUp(server);

  expectError(await user.get('/household'), 403, 'household_required');
});
