import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { FAKE_OVEN_ADDRESS, FAKE_OVEN_SETTINGS } from '../dev/fakeOvens';
import { pruneCommands } from '../src/appliances/commandStatus';
import { createOwner, readBody, signUp, startTestServer, useTestServer } from './helpers';

const server = useTestServer({ config: FAKE_OVEN_SETTINGS });

test('an API process prunes when it starts to listen', async () => {
  await signUp(server);
  await server.dataSource.query(`UPDATE sessions SET "expiresAt" = now() - interval '1 day'`);

  const listeningServer = await startTestServer(server.config.DATABASE_URL);
  await listeningServer.app.listen({ path: join(tmpdir(), `sorrel-${randomUUID()}.sock`) });
  await listeningServer.close();

  expect(await server.dataSource.query('SELECT * FROM sessions')).toEqual([]);
});

test('appliance commands are kept for 30 days', async () => {
  const owner = await createOwner(server);
  const { items } = readBody(
    await owner.put('/appliance-link', { address: FAKE_OVEN_ADDRESS, token: 'token' }),
  );
  await server.dataSource.query(
    `INSERT INTO appliance_commands ("linkId", id, "applianceId", "recipeId", "stepIndex", payload, state, "createdAt")
     SELECT "linkId", gen_random_uuid(), id, age, 0, '{}', 'failed', now() - age::interval
     FROM appliances, unnest(ARRAY['29 days', '31 days']) age WHERE id = $1`,
    [items[0].id],
  );

  await pruneCommands(server.dataSource);

  expect(await server.dataSource.query('SELECT "recipeId" AS age FROM appliance_commands')).toEqual([
    { age: '29 days' },
  ]);
});
