import {
  inferMealTypes,
  parseServings,
  parseStepLines,
  splitInstructions,
  type RecipeDraft,
} from '../../../../../domain';
import { isJsonObject, listValues, readText, readTexts, readUrl, type JsonObject } from './jsonValues';
import { readTotalMinutes } from './totalMinutes';

export function isPaprikaRecipe(node: JsonObject): boolean {
  return !('@type' in node) && 'name' in node && ('directions' in node || 'photo_data' in node);
}

/** Removes Paprika's bold markers and its links to other recipes and photos. */
function readMarkedUpText(value: unknown): string {
  return readTexts(value)
    .join('\n')
    .replaceAll('**', '')
    .replace(/\[recipe:([^[\]]*)\]/g, '$1')
    .replace(/\[photo:[^[\]]*\]/g, '');
}

export function readPaprikaDraft(node: JsonObject): RecipeDraft {
  return {
    title: readText(node.name),
    description: [node.description, node.notes].map(readMarkedUpText).filter(Boolean).join('\n\n'),
    mealTypes: inferMealTypes(readTexts(node.categories)),
    servings: parseServings(readTexts(node.servings)),
    totalMinutes: readTotalMinutes(node.total_time, node.prep_time, node.cook_time),
    ingredientLines: readMarkedUpText(node.ingredients).split('\n').filter(Boolean),
    steps: parseStepLines(splitInstructions(readMarkedUpText(node.directions))),
    source: readUrl(node.source_url) ?? (readText(node.source) || null),
  };
}

/** `photo_data` is a thumbnail. If the recipe has the same photo in full size, `photo_large` names it. */
export function readPaprikaPhotoBase64(node: JsonObject): string | null {
  const photos = listValues(node.photos).filter(isJsonObject);
  const largePhoto = photos.find(({ filename }) => filename === node.photo_large);
  const base64 = largePhoto?.data || node.photo_data || photos[0]?.data;
  return typeof base64 === 'string' && base64 !== '' ? base64 : null;
}
