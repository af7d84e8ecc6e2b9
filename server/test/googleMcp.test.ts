import { Client } from '@modelcontextprotocol/sdk/client/index.js';
import { StreamableHTTPClientTransport } from '@modelcontextprotocol/sdk/client/streamableHttp.js';
import { OAuthMetadataSchema } from '@modelcontextprotocol/sdk/shared/auth.js';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { createClient, createOwner, expectError, readBody, useTestServer } from './helpers';
import { createRow, readItems } from './helpers/kitchen';
import { createVoiceToken, linkAccount, listItemNames, VOICE_SETTINGS } from './helpers/voice';

const server = useTestServer({ config: VOICE_SETTINGS });
const PING = { jsonrpc: '2.0', id: 1, method: 'ping' };

beforeAll(async () => {
  await server.app.listen({ host: '127.0.0.1', port: 0 });
});

async function connectLinkedClient() {
  const owner = await createOwner(server);
  const { access_token } = await linkAccount(server, owner, 'google');
  const client = new Client({ name: 'test', version: '1.0.0' });
  await client.connect(
    new StreamableHTTPClientTransport(new URL('/voice/google/mcp', server.app.listeningOrigin), {
      requestInit: { headers: { authorization: `Bearer ${access_token}` } },
    }),
  );
  onTestFinished(() => client.close());
  return { owner, client };
}

test('the official client adds an item', async () => {
  const { owner, client } = await connectLinkedClient();

  const result = await client.callTool({ name: 'add_item', arguments: { item: 'milk' } });

  expect(result.content).toEqual([{ type: 'text', text: 'I added milk to your list.' }]);
  expect(await readItems(owner, '/list')).toMatchObject([{ name: 'milk', source: 'voice' }]);
});

test('the official client removes an item', async () => {
  const { owner, client } = await connectLinkedClient();
  await createRow(owner, '/list', { name: 'milk' });

  await client.callTool({ name: 'remove_item', arguments: { item: 'milk' } });

  expect(await listItemNames(owner)).toEqual([]);
});

test('annotates each tool with its effect', async () => {
  const { client } = await connectLinkedClient();

  expect((await client.listTools()).tools).toMatchObject([
    { name: 'add_item', annotations: { destructiveHint: false } },
    { name: 'remove_item', annotations: { destructiveHint: true } },
    { name: 'read_list', annotations: { readOnlyHint: true } },
  ]);
});

test('leads a client without a token to the authorization endpoint', async () => {
  const client = createClient(server);
  const getDocument = async (url) => readBody(await client.get(new URL(url).pathname));

  const response = await client.post('/voice/google/mcp', PING);

  expectError(response, 401, 'unauthorized');
  const resource = await getDocument(
    /resource_metadata="(.+)"/.exec(response.headers['www-authenticate'])[1],
  );
  const metadata = await getDocument(
    `${resource.authorization_servers[0]}/.well-known/oauth-authorization-server`,
  );
  expect(OAuthMetadataSchema.parse(metadata).authorization_endpoint).toBe(
    'https://sorrel.test/oauth/authorize',
  );
});

test('refuses a batch', async () => {
  const token = await createVoiceToken(await createOwner(server), 'google');

  expectError(
    await createClient(server, token).post('/voice/google/mcp', [PING, PING]),
    400,
    'invalid_request',
  );
});

test('offers no event stream', async () => {
  expectError(await createClient(server).get('/voice/google/mcp'), 405, 'method_not_allowed');
});
