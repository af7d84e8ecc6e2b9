import { expect, test } from 'vitest';
import { addMember, createOwner, useTestServer } from './helpers';

const server = useTestServer();

test('joining lists the members with their roles in joining order', async () => {
  const owner = await createOwner(server);
  const member = await addMember(server, owner.household);

  expect(member.household.members).toMatchObject([
    { id: owner.id, displayName: 'Mia', role: 'owner' },
    { id: member.id, displayName: 'Jon', role: 'member' },
  ]);
});
