import { fileURLToPath } from 'node:url';
import { IMAGE_HEIGHT, IMAGE_WIDTH } from './drawScene';

export interface ImageFile {
  path: string;
  width: number;
  height: number;
}

/** The recipes whose square crops the app bundles for the Welcome collage. */
const WELCOME_RECIPE_IDS = ['fluffy-pancakes', 'spaghetti-pomodoro', 'shakshuka', 'salmon-rice-bowl'];

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

/** Lists the WebP files that are rendered from the scene of `recipeId`. */
export function listImageFiles(recipeId: string): ImageFile[] {
  const files = [
    { path: resolvePath(`../images/${recipeId}.webp`), width: IMAGE_WIDTH, height: IMAGE_HEIGHT },
    { path: resolvePath(`../images/${recipeId}-thumbnail.webp`), width: 480, height: 360 },
  ];
  if (!WELCOME_RECIPE_IDS.includes(recipeId)) return files;
  return [
    ...files,
    { path: resolvePath(`../../../assets/welcome/${recipeId}.webp`), width: 600, height: 600 },
  ];
}
