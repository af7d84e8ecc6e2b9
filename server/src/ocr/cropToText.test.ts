import sharp from 'sharp';
import { expect, test } from 'vitest';
import { cropToText } from './cropToText';

const createPhoto = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } })
    .png()
    .toBuffer();

function createBox(x: number, y: number, width: number, height: number) {
  const [right, bottom] = [x + width, y + height];
  return {
    x,
    y,
    width,
    height,
    points: [
      { x, y },
      { x: right, y },
      { x: right, y: bottom },
      { x, y: bottom },
    ],
  };
}

const PHOTO = await createPhoto(768, 1024);
const FOOTER_LINE = createBox(300, 900, 100, 24);

test('keeps the whole length of a photo in which only the last line was located', async () => {
  const crop = await cropToText(PHOTO, async () => [FOOTER_LINE]);

  expect(crop?.image.height).toBe(2048);
});

test('removes the background beside the text', async () => {
  const crop = await cropToText(PHOTO, async () => [FOOTER_LINE]);

  expect(crop?.image.width).toBe(680);
});

test('levels vertical lines', async () => {
  const crop = await cropToText(PHOTO, async () => [createBox(300, 400, 24, 100)]);

  expect(crop?.image.height).toBeCloseTo(2 * 768, -1);
});

test('locates print that the overview is too coarse for', async () => {
  const photo = await createPhoto(1200, 1600);

  const crop = await cropToText(photo, async ({ height }) => (height > 1024 ? [FOOTER_LINE] : []));

  expect(crop?.image.width).toBe(680);
});

test('measures small print again in a larger overview', async () => {
  const detectBoxes = async ({ height }) => Array(20).fill(createBox(300, 900, 100, height > 1024 ? 24 : 15));

  const crop = await cropToText(await createPhoto(1200, 1600), detectBoxes);

  expect(crop?.image.height).toBe(2 * 1600);
});
