import { expect, test, vi } from 'vitest';
import { isUpsideDown } from './orientation';

interface Line {
  uprightText: string;
  rotatedText: string;
}

const UPRIGHT_LINE = { uprightText: 'WHOLE MILK', rotatedText: '' };
const ROTATED_LINE = { uprightText: '', rotatedText: 'WHOLE MILK' };

const readUpright = async (line: Line) => ({ text: line.uprightText, confidence: 0.95 });
const readRotated = async (line: Line) => ({ text: line.rotatedText, confidence: 0.95 });
const repeatLine = (line: Line, count: number): Line[] => Array(count).fill(line);

test.each(['************', 'XXXXXXXXXXXX', '0000 8888 6969'])(
  'ignores the symmetric rows "%s"',
  async (text) => {
    const lines = [
      ...repeatLine({ uprightText: text, rotatedText: text }, 12),
      ...repeatLine(ROTATED_LINE, 3),
    ];

    expect(await isUpsideDown(lines, readUpright, readRotated)).toBe(true);
  },
);

test('follows the majority of the lines', async () => {
  const lines = [...repeatLine(ROTATED_LINE, 3), ...repeatLine(UPRIGHT_LINE, 4)];

  expect(await isUpsideDown(lines, readUpright, readRotated)).toBe(false);
});

test('ignores a reading of low confidence', async () => {
  const readNoise = async () => ({ text: 'XTIW 3TOHM', confidence: 0.5 });

  expect(await isUpsideDown([ROTATED_LINE], readNoise, readRotated)).toBe(true);
});

test('reads no rotated line of a legible upright photo', async () => {
  const readRotatedSpy = vi.fn(readRotated);

  await isUpsideDown(repeatLine(UPRIGHT_LINE, 20), readUpright, readRotatedSpy);

  expect(readRotatedSpy).not.toHaveBeenCalled();
});
