import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { LIMITS } from '../../domain';
import { OcrReader } from '../src/ocr/ocrReader';
import { MAX_CORRECTIONS } from '../src/receipts/corrections';
import { createFakeReceiptReader } from './fakes/receiptReader';
import {
  addMember,
  createClient,
  createOwner,
  expectError,
  readBody,
  signUp,
  useTestServer,
} from './helpers';
import { uploadFile } from './helpers/uploads';

const SAMPLE_RECEIPT = await readFile(new URL('../../dev/fakes/sample-receipt.png', import.meta.url));

type Client = ReturnType<typeof createClient>;

function uploadImage(client: Client, image: Buffer = SAMPLE_RECEIPT, fieldName = 'image') {
  return uploadFile(client, 'POST', '/receipts/parse', fieldName, image);
}

async function scanNames(client: Client) {
  return readBody(await uploadImage(client)).lines.map(({ name }) => name);
}

const correctName = (client: Client, name: string) =>
  client.put('/receipts/corrections', { corrections: [{ raw: 'XQ ZRBL', name }] });

describe('with a fake reader', () => {
  const server = useTestServer({ gateways: { receiptReader: createFakeReceiptReader() } });

  test('returns the products and no other line', async () => {
    const { lines } = readBody(await uploadImage(await createOwner(server)));
    expect(lines).toEqual([
      {
        raw: 'WHOLE MILK 1GAL',
        name: 'Whole milk',
        quantity: 3.785,
        unit: 'l',
        selected: true,
        category: 'dairy',
        isFood: true,
      },
      {
        raw: 'XQ ZRBL',
        name: 'Xq zrbl',
        quantity: 1,
        unit: 'pcs',
        selected: true,
        category: 'other',
        isFood: true,
      },
      {
        raw: 'DISH SOAP',
        name: 'Dish soap',
        quantity: 1,
        unit: 'pack',
        selected: false,
        category: 'household',
        isFood: false,
      },
    ]);
  });

  test('requires a session', async () => {
    expectError(await uploadImage(createClient(server)), 401, 'unauthorized');
  });

  test('requires a household', async () => {
    expectError(await uploadImage(await signUp(server)), 403, 'household_required');
  });

  test.each([
    ['an empty file', Buffer.alloc(0)],
    ['a text file', Buffer.from('milk, eggs')],
    ['an SVG file', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a truncated image', SAMPLE_RECEIPT.subarray(0, SAMPLE_RECEIPT.length / 2)],
  ])('refuses %s', async (_name, image) => {
    expectError(await uploadImage(await createOwner(server), image), 400, 'invalid_image');
  });

  test('refuses a file above the byte limit', async () => {
    const image = Buffer.alloc(LIMITS.imageBytes + 1);
    expectError(await uploadImage(await createOwner(server), image), 413, 'image_too_large');
  });

  test('refuses an image above the pixel limit', async () => {
    const create = { width: 8000, height: 7501, channels: 3, background: 'white' } as const;
    const image = await sharp({ create }).jpeg().toBuffer();
    expectError(await uploadImage(await createOwner(server), image), 413, 'image_too_large');
  });

  test('refuses a file in another field', async () => {
    expectError(
      await uploadImage(await createOwner(server), SAMPLE_RECEIPT, 'photo'),
      400,
      'invalid_request',
    );
  });

  test('refuses a body that is not multipart', async () => {
    const owner = await createOwner(server);
    expectError(await owner.post('/receipts/parse', { image: 'abc' }), 400, 'invalid_request');
  });

  test("applies a correction to the scans of the household's other members", async () => {
    const owner = await createOwner(server);
    expect((await correctName(owner, 'Oat milk')).statusCode).toBe(204);
    expect(await scanNames(await addMember(server, owner.household))).toContain('Oat milk');
  });

  test('does not apply a correction to another household', async () => {
    await correctName(await createOwner(server), 'Oat milk');
    expect(await scanNames(await createOwner(server))).toContain('Xq zrbl');
  });

  test('replaces an earlier correction', async () => {
    const owner = await createOwner(server);
    await correctName(owner, 'Oat milk');
    await correctName(owner, 'Soy milk');
    expect(await scanNames(owner)).toEqual(['Whole milk', 'Soy milk', 'Dish soap']);
  });

  test('refuses a blank name', async () => {
    expectError(await correctName(await createOwner(server), ' '), 400, 'invalid_request');
  });

  test('forgets the oldest correction above the limit', async () => {
    const owner = await createOwner(server);
    await correctName(owner, 'Oat milk');
    const batchSize = LIMITS.operationsPerMutation;
    for (let offset = 0; offset < MAX_CORRECTIONS; offset += batchSize) {
      const corrections = Array.from({ length: batchSize }, (_, index) => ({
        raw: `ITEM ${offset + index}`,
        name: 'Tea',
      }));
      await owner.put('/receipts/corrections', { corrections });
    }
    expect(await scanNames(owner)).toContain('Xq zrbl');
  });
});

describe('with a rate limit of one scan', () => {
  const server = useTestServer({
    config: { RATE_LIMIT_MULTIPLIER: 1 / 60 },
    gateways: { receiptReader: createFakeReceiptReader() },
  });

  test('refuses the second scan', async () => {
    const owner = await createOwner(server);
    readBody(await uploadImage(owner));
    expectError(await uploadImage(owner), 429, 'rate_limited');
  });
});

describe('with the real engine', () => {
  const timeout = 300_000;
  const receiptReader = new OcrReader({ scanTimeoutMs: timeout });
  const server = useTestServer({ gateways: { receiptReader } });

  test('reads the three products of the sample receipt', { timeout }, async () => {
    expect(readBody(await uploadImage(await createOwner(server))).lines).toMatchObject([
      { name: 'Whole milk', quantity: 3.785, unit: 'l' },
      { name: 'Bananas', quantity: 1.139, unit: 'kg' },
      { name: 'Chicken breasts', quantity: 1, unit: 'pack' },
    ]);
  });
});
