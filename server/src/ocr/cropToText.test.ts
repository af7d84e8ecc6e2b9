import sharp from 'sharp';
import { expect, test } from 'vitest';
import { cropToText } from './cropToText';

const PHOTO = await sharp({ create: { width: 768, height: 1024, channels: 3, background: 'white' } })
  .png()
  .toBuffer();
const FOOTER_LINE = { x: 300, y: 900, width: 100, height: 24 };

test('keeps the whole length of a photo in which only the last line was located', async () => {
  const image = await cropToText(PHOTO, async () => [FOOTER_LINE]);

  expect(image?.height).toBe(2048);
});

test('removes the background beside the text', async () => {
  const image = await cropToText(PHOTO, async () => [FOOTER_LINE]);

  expect(image?.width).toBe(680);
});
