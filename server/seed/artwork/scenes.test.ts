import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { RECIPE_DEFINITIONS } from '../recipes';
import { drawScene } from './drawScene';
import { listImageFiles } from './imageFiles';
import { SCENES } from './scenes';

const recipeIds = RECIPE_DEFINITIONS.map((recipe) => recipe.id);
const imageFiles = recipeIds.flatMap(listImageFiles);

describe('scenes', () => {
  test('defines a scene for every library recipe and for no other id', () => {
    expect([...SCENES.keys()].sort()).toEqual([...recipeIds].sort());
  });

  test('draws every scene without an invalid number or color', () => {
    const invalidIds = [...SCENES]
      .filter(([recipeId, scene]) => /NaN|Infinity|undefined/.test(drawScene(recipeId, scene)))
      .map(([recipeId]) => recipeId);

    expect(invalidIds).toEqual([]);
  });
});

describe('image files', () => {
  test('has each image of every library recipe as WebP in its declared size', async () => {
    for (const { path, width, height } of imageFiles) {
      expect(await sharp(path).metadata(), path).toMatchObject({ format: 'webp', width, height });
    }
  });

  test('has no image without a recipe', () => {
    const expectedNames = new Set(imageFiles.map(({ path }) => basename(path)));

    const actualNames = readdirSync(new URL('../images', import.meta.url));

    expect(actualNames.filter((name) => !expectedNames.has(name))).toEqual([]);
  });
});
