import { request as sendRequest } from 'node:http';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createOwner, expectError, useTestServer } from './helpers';
import { uploadFile } from './helpers/uploads';

const server = useTestServer();

let serverUrl;
beforeAll(async () => {
  serverUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });
});

describe.each([
  { url: '/recipe-imports', field: 'file', code: 'import_busy', userLimit: 2, userCount: 3 },
  { url: '/receipts/parse', field: 'image', code: 'upload_busy', userLimit: 12, userCount: 2 },
])('$url', ({ url, field, code, userLimit, userCount }) => {
  /** Starts one upload more than a user may and finishes none. Resolves when the server refuses the extra one. */
  async function saturateUploads({ token }) {
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'multipart/form-data; boundary=b' };
    const statusCodes = [];
    const requests = Array.from({ length: userLimit + 1 }, () => {
      const request = sendRequest(serverUrl + url, { method: 'POST', headers }).on('error', () => {});
      request.on('response', ({ statusCode }) => statusCodes.push(statusCode));
      request.write(`--b\r\nContent-Disposition: form-data; name="${field}"; filename="a"\r\n\r\nbytes`);
      return request;
    });
    const abortUploads = () => requests.forEach((request) => request.destroy());
    onTestFinished(abortUploads);
    await vi.waitFor(() => expect(statusCodes).toEqual([503]), { timeout: 5000 });
    return abortUploads;
  }

  /** The file is invalid, so an admitted upload gets a 400. */
  const uploadText = (user) => uploadFile(user, 'POST', url, field, Buffer.from('text'));

  test("admits an upload while another user's are at their limit", async () => {
    await saturateUploads(await createOwner(server));

    expect((await uploadText(await createOwner(server))).statusCode).toBe(400);
  });

  test('refuses an upload while the process is at its limit', async () => {
    for (let index = 0; index < userCount; index++) await saturateUploads(await createOwner(server));

    expectError(await uploadText(await createOwner(server)), 503, code);
  });

  test('admits an upload after the others were aborted', async () => {
    const owner = await createOwner(server);
    const abortUploads = await saturateUploads(owner);

    abortUploads();

    await vi.waitFor(async () => expect((await uploadText(owner)).statusCode).toBe(400), { timeout: 10_000 });
  });
});
