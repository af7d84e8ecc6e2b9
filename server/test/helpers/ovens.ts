import { onTestFinished } from 'vitest';
import { createHomeAssistantGateway } from '../../src/appliances/homeAssistant/homeAssistantGateway';
import { startHomeAssistant } from '../fakes/homeAssistant';
import { createOwner, readBody } from './clients';
import { startTestServer, type TestServer } from './server';

/** Starts another API process on the database of `server`, with the production gateway. */
export async function startOvenApi(server: TestServer, origin?: string, tokenKey = 'ab'.repeat(32)) {
  const api = await startTestServer(server.config.DATABASE_URL, {
    config: { HOME_ASSISTANT_ORIGINS: origin, APPLIANCE_TOKEN_KEY: tokenKey },
    gateways: { createApplianceGateway: createHomeAssistantGateway },
  });
  onTestFinished(() => api.close());
  return api;
}

export async function createUnlinkedHousehold(server: TestServer) {
  const hub = await startHomeAssistant();
  const api = await startOvenApi(server, hub.origin);
  return { hub, api, owner: await createOwner(api) };
}

export async function createLinkedHousehold(server: TestServer) {
  const { hub, api, owner } = await createUnlinkedHousehold(server);
  const { items } = readBody(await owner.put('/appliance-link', { address: hub.origin, token: hub.token }));
  return { hub, api, owner, oven: items[0] };
}
