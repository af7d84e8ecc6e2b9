import { nativeFiles } from '../../adapters/native/files';
import { createTestAdapters, TEST_PHOTO } from '../../test/createTestAdapters';
import { installNativeFetch } from '../../test/nativeFetch';
import { refreshRecipeLibrary } from '../recipeLibrary';
import { createApiClient, createTimedFetch, readData } from './client';

jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-file-access', () => ({}));

const UNREACHABLE_ERROR = { status: 0, code: 'unreachable' };

function createClient(onSend = () => {}) {
  const requests = installNativeFetch(onSend);
  const api = createApiClient({ baseUrl: 'https://api.test', getToken: () => 'token', onUnauthorized() {} });
  return { api, requests };
}

test('sends a JSON body with the token', async () => {
  const { api, requests } = createClient((request) => request.respond(200, {}));

  await api.PATCH('/me', { body: { displayName: 'Zoë' } });

  expect(requests[0]).toMatchObject({
    method: 'PATCH',
    url: 'https://api.test/me',
    headers: { authorization: 'Bearer token', 'content-type': 'application/json' },
    body: '{"displayName":"Zoë"}',
  });
});

test('sends no content type with a POST that has no body', async () => {
  const { api, requests } = createClient((request) => request.respond(204));

  await api.POST('/auth/logout');

  expect(requests[0].headers).toEqual({ authorization: 'Bearer token' });
});

test('serializes the query without its undefined values', async () => {
  const { api, requests } = createClient((request) => request.respond(200, {}));

  await api.GET('/changes', { params: { query: { since: 7, lastMutationId: undefined, waitMs: 0 } } });

  expect(requests[0].url).toBe('https://api.test/changes?since=7&waitMs=0');
});

test.each([{ 'Content-Length': '12' }, {}])('parses a response with the headers %j', async (headers) => {
  const { api } = createClient((request) => request.respond(200, { id: 'mia' }, headers));

  expect(await readData(api.GET('/me'))).toEqual({ id: 'mia' });
});

test('throws the code of an API error', async () => {
  const { api } = createClient((request) => request.respond(409, { code: 'email_taken', message: '' }));

  await expect(api.GET('/me')).rejects.toMatchObject({ status: 409, code: 'email_taken' });
});

test('keeps the cached recipe library on status 304', async () => {
  const { api } = createClient((request) =>
    request.respond(request.headers['if-none-match'] === 'W/"1"' ? 304 : 500),
  );
  const cached = { etag: 'W/"1"', recipes: [] };

  expect(await refreshRecipeLibrary(api, createTestAdapters().storage, cached)).toBe(cached);
});

describe('an upload', () => {
  async function uploadPhoto() {
    const { api, requests } = createClient((request) => request.respond(200, { lines: [] }));
    const body = await nativeFiles.createUploadBody('image', TEST_PHOTO);
    await api.POST('/receipts/parse', { body: { image: TEST_PHOTO.name }, bodySerializer: () => body });
    return requests[0];
  }

  test('passes the file by URI', async () => {
    const { body } = await uploadPhoto();

    expect(body.getParts()).toMatchObject([
      {
        uri: TEST_PHOTO.uri,
        headers: {
          'content-disposition': 'form-data; name="image"; filename="photo.jpg"',
          'content-type': 'image/jpeg',
        },
      },
    ]);
  });

  test('leaves the content type and its boundary to the native layer', async () => {
    expect((await uploadPhoto()).headers).not.toHaveProperty('content-type');
  });
});

test('reports a network failure as unreachable', async () => {
  const { api } = createClient((request) => request.onerror());

  await expect(api.GET('/me')).rejects.toMatchObject(UNREACHABLE_ERROR);
});

test('reports a timeout as unreachable', async () => {
  const { api } = createClient();

  await expect(api.GET('/me', { fetch: createTimedFetch(1) })).rejects.toMatchObject(UNREACHABLE_ERROR);
});

test('aborts a request in flight when its signal aborts', async () => {
  const { api } = createClient(() => controller.abort());
  const controller = new AbortController();

  const request = api.GET('/me', { signal: controller.signal, fetch: createTimedFetch(3_600_000) });

  await expect(request).rejects.toMatchObject(UNREACHABLE_ERROR);
});

test('sends no request whose signal aborted before it started', async () => {
  const { api, requests } = createClient((request) => request.respond(200, {}));
  const controller = new AbortController();

  const request = api.GET('/me', { signal: controller.signal });
  controller.abort();
  await request.catch(() => {});

  expect(requests).toEqual([]);
});
