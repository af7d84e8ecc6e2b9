import { expect, test } from 'vitest';
import { createFakeReceiptReader } from './fakes/receiptReader';
import { createOwner, readBody, useTestServer } from './helpers';
import { createImage, uploadFile } from './helpers/uploads';

const server = useTestServer({ gateways: { receiptReader: createFakeReceiptReader(['Toast', '1 egg']) } });

test('returns the text of a cookbook page', async () => {
  const image = await createImage().toBuffer();

  const response = await uploadFile(
    await createOwner(server),
    'POST',
    '/cookbook-pages/read',
    'image',
    image,
  );

  expect(readBody(response)).toEqual({ text: 'Toast\n1 egg' });
});
