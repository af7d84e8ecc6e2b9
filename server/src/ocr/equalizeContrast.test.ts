import { Image } from 'paddleocr';
import { expect, test } from 'vitest';
import { equalizeContrast } from './equalizeContrast';

const [WIDTH, HEIGHT] = [96, 480];

/** Returns the equalized gray levels of a stroke and of the paper beside it, in the lower half of an image. */
async function equalizeLowerHalf(lowerHalf: { ink: number; paper: number }) {
  const pixels = Uint8Array.from({ length: WIDTH * HEIGHT }, (_, index) => {
    const { ink, paper } = index < (WIDTH * HEIGHT) / 2 ? { ink: 0, paper: 255 } : lowerHalf;
    return index % 4 === 0 ? ink : paper;
  });
  const { data } = await equalizeContrast(new Image(WIDTH, HEIGHT, 1, pixels));
  const strokeIndex = 400 * WIDTH + 48;
  return { ink: data[strokeIndex], paper: data[strokeIndex + 1] };
}

test('brightens the paper in a shadow', async () => {
  expect((await equalizeLowerHalf({ ink: 10, paper: 50 })).paper).toBeGreaterThan(200);
});

test('darkens faded print', async () => {
  expect((await equalizeLowerHalf({ ink: 225, paper: 255 })).ink).toBeLessThan(130);
});

test('leaves the noise on blank paper faint', async () => {
  const { ink, paper } = await equalizeLowerHalf({ ink: 253, paper: 255 });
  expect(paper - ink).toBeLessThan(30);
});
