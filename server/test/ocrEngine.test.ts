import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { OcrReader } from '../src/ocr/ocrReader';
import { parseReceipt } from '../src/receipts/parser/parseReceipt';

const SAMPLE_RECEIPT = await readFile(new URL('../../dev/fakes/sample-receipt.png', import.meta.url));

const { width: receiptWidth, height: receiptHeight } = await sharp(SAMPLE_RECEIPT).metadata();
const SHADOW = {
  create: { width: receiptWidth, height: receiptHeight >> 1, channels: 4, background: '#000000d0' },
};

const timeout = 300_000;
const reader = new OcrReader({ scanTimeoutMs: timeout });
afterAll(() => reader.close());

const PHOTO_TRANSFORMS = {
  sideways: (photo) => photo.rotate(90),
  'upside-down': (photo) => photo.rotate(180),
  tilted: (photo) => photo.rotate(42, { background: '#654' }),
  'half in shadow': (photo) => photo.composite([{ input: SHADOW, gravity: 'north' }]),
  dim: (photo) => photo.linear(0.15, 50),
  distant: (photo) => photo.extend({ top: 1400, bottom: 1400, left: 1100, right: 1100, background: '#654' }),
};

test.each(Object.keys(PHOTO_TRANSFORMS))('reads a photo that is %s', { timeout }, async (transformName) => {
  const photo = await PHOTO_TRANSFORMS[transformName](sharp(SAMPLE_RECEIPT)).jpeg().toBuffer();

  const items = parseReceipt(await reader.read(photo));

  expect(items.map(({ name }) => name)).toEqual(['Whole milk', 'Bananas', 'Chicken breasts']);
});

test.each([
  [800, 600],
  [1, 1],
  [9000, 2],
])('reads no row from a blank image of %i × %i pixels', { timeout }, async (width, height) => {
  const image = sharp({ create: { width, height, channels: 3, background: 'white' } });

  expect(await reader.read(await image.png().toBuffer())).toEqual([]);
});
