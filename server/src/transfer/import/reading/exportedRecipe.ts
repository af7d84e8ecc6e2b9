import { isDeepStrictEqual } from 'node:util';
import { Ajv } from 'ajv';
import { validate as isUuid } from 'uuid';
import type { RecipeContent } from '../../../../../domain';
import { RecipeContentSchema } from '../../../recipes/schemas';
import { buildStandardProperties, CONTENT_MEDIA_TYPE } from '../../archiveFormat';
import { isJsonObject, type JsonObject } from './jsonValues';

const isRecipeContent = new Ajv({ allowUnionTypes: true }).compile<RecipeContent>(RecipeContentSchema);

/**
 * Returns the id and exact content of a recipe from our own export. Returns null for any other recipe,
 * and for one whose schema.org properties were edited after the export, so that the edit is imported.
 */
export function readExportedRecipe(node: JsonObject): { recipeId: string; content: RecipeContent } | null {
  const { encoding, identifier } = node;
  if (!isJsonObject(encoding) || encoding.encodingFormat !== CONTENT_MEDIA_TYPE) return null;
  const content: unknown = JSON.parse(String(encoding.text));
  if (!isRecipeContent(content) || typeof identifier !== 'string' || !isUuid(identifier)) return null;

  const isUnedited = Object.entries(buildStandardProperties(content)).every(([name, value]) =>
    isDeepStrictEqual(node[name], value),
  );
  return isUnedited ? { recipeId: identifier.toLowerCase(), content } : null;
}
