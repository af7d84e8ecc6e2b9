// Usage: npm run artwork -- [recipe id...]. Without ids, renders every scene.
import sharp from 'sharp';
import { drawScene } from './drawScene';
import { listImageFiles } from './imageFiles';
import { SCENES } from './scenes';
import type { Scene } from './types';

const WEBP_OPTIONS = { quality: 72, smartSubsample: true };

async function renderScene(recipeId: string, scene: Scene): Promise<void> {
  const svg = Buffer.from(drawScene(recipeId, scene));
  const { data, info } = await sharp(svg).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  for (const { path, width, height } of listImageFiles(recipeId)) {
    await sharp(data, { raw: info }).resize(width, height).webp(WEBP_OPTIONS).toFile(path);
  }
}

const requestedIds = process.argv.slice(2);
const unknownIds = requestedIds.filter((recipeId) => !SCENES.has(recipeId));
if (unknownIds.length > 0) {
  console.error(`No scene is defined in seed/artwork/scenes for: ${unknownIds.join(', ')}`);
  process.exit(1);
}

for (const [recipeId, scene] of SCENES) {
  if (requestedIds.length === 0 || requestedIds.includes(recipeId)) {
    await renderScene(recipeId, scene);
    console.log(`Rendered ${recipeId}`);
  }
}
