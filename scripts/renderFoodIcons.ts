// Renders each SVG in assets/foodIcons/drawings to a WebP beside it, at the size of the emoji images.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

const DRAWINGS_DIRECTORY = 'assets/foodIcons/drawings';
const ICON_SIZE = 256;

async function renderFoodIcons() {
  for (const fileName of readdirSync(DRAWINGS_DIRECTORY).filter((name) => name.endsWith('.svg'))) {
    const sourcePath = join(DRAWINGS_DIRECTORY, fileName);
    await sharp(sourcePath)
      .resize(ICON_SIZE)
      .webp({ quality: 88 })
      .toFile(sourcePath.replace(/svg$/, 'webp'));
  }
}

void renderFoodIcons();
