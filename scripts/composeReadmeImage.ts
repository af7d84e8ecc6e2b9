// Writes the README's picture from the captures of e2e/screenshots/readme.screenshots.ts.
import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp from 'sharp';

const OUTPUT_PATH = 'docs/images/screens.webp';
const CAPTURE_NAMES = ['pantry-light', 'recipes-light', 'plan-light', 'list-light', 'cooking-dark'];

// Lengths are in points.
const PHONE = { width: 390, height: 844, radius: 48 };
const MARGIN = 56;
const GAP = 32;
const PIXELS_PER_POINT = 1.5;
const BACKGROUND_COLOR = '#EADBCB';

const getPhoneLeft = (index: number) => MARGIN + index * (PHONE.width + GAP);
const toPixels = (points: number) => Math.round(points * PIXELS_PER_POINT);

function createSvg(width: number, height: number, content: string): Buffer {
  const size = `width="${toPixels(width)}" height="${toPixels(height)}" viewBox="0 0 ${width} ${height}"`;
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${content}</svg>`);
}

function drawPhoneShape(x: number, y: number): string {
  return `<rect x="${x}" y="${y}" width="${PHONE.width}" height="${PHONE.height}" rx="${PHONE.radius}"/>`;
}

function createBackground(): Buffer {
  const width = getPhoneLeft(CAPTURE_NAMES.length) - GAP + MARGIN;
  const shadows = CAPTURE_NAMES.map((_, index) => drawPhoneShape(getPhoneLeft(index), MARGIN + 12));
  return createSvg(
    width,
    PHONE.height + 2 * MARGIN,
    `<filter id="blur"><feGaussianBlur stdDeviation="14"/></filter>
     <rect width="100%" height="100%" fill="${BACKGROUND_COLOR}"/>
     <g fill="#5A3418" opacity="0.28" filter="url(#blur)">${shadows.join('')}</g>`,
  );
}

async function createPhoneLayer(captureName: string, index: number) {
  const input = await sharp(`output/screenshots/readme-${captureName}-${PHONE.width}.png`)
    .resize(toPixels(PHONE.width), toPixels(PHONE.height))
    .composite([{ input: createSvg(PHONE.width, PHONE.height, drawPhoneShape(0, 0)), blend: 'dest-in' }])
    .toBuffer();
  return { input, left: toPixels(getPhoneLeft(index)), top: toPixels(MARGIN) };
}

async function composeReadmeImage() {
  mkdirSync(dirname(OUTPUT_PATH), { recursive: true });
  const { size } = await sharp(createBackground())
    .composite(await Promise.all(CAPTURE_NAMES.map(createPhoneLayer)))
    .webp({ quality: 86, smartSubsample: true })
    .toFile(OUTPUT_PATH);
  console.log(`Wrote ${OUTPUT_PATH} (${Math.round(size / 1000)} KB).`);
}

void composeReadmeImage();
