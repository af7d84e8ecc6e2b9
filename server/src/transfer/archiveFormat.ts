// What the export writes and the import reads back. docs/import-export.md describes the archive.
import { formatIngredientLine, type RecipeContent } from '../../../domain';

export const ARCHIVE_VERSION = 1;
export const LIBRARY_PHOTO_DIRECTORY = 'library-photos';
export const PHOTO_FILE_NAME = 'full.jpg';
export const CONTENT_MEDIA_TYPE = `application/vnd.sorrel.recipe.v${ARCHIVE_VERSION}+json`;

/** Returns the schema.org properties that other apps read. An unknown value is undefined. */
export function buildStandardProperties(content: RecipeContent) {
  const isSourceUrl = /^https?:\/\/\S+$/.test(content.source ?? '');
  return {
    name: content.title,
    description: content.description || undefined,
    recipeCuisine: content.cuisine ?? undefined,
    recipeCategory: content.mealTypes,
    recipeYield: String(content.servings),
    totalTime: content.totalMinutes > 0 ? `PT${content.totalMinutes}M` : undefined,
    recipeIngredient: content.ingredients.map(formatIngredientLine),
    recipeInstructions: content.steps.map((text) => ({ '@type': 'HowToStep', text })),
    url: isSourceUrl ? content.source : undefined,
    citation: isSourceUrl ? undefined : (content.source ?? undefined),
  };
}

/** schema.org has no properties for parsed amounts, timers or oven steps, so `encoding` holds the exact content. */
export function buildSchemaOrgRecipe(id: string, content: RecipeContent, hasPhoto: boolean) {
  return {
    '@context': 'https://schema.org',
    '@type': 'Recipe',
    identifier: id,
    ...buildStandardProperties(content),
    image: hasPhoto ? PHOTO_FILE_NAME : undefined,
    encoding: { '@type': 'MediaObject', encodingFormat: CONTENT_MEDIA_TYPE, text: JSON.stringify(content) },
  };
}
