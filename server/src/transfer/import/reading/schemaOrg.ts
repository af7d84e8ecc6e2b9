import {
  cleanName,
  inferMealTypes,
  parseServings,
  parseStepLines,
  splitInstructions,
  type RecipeDraft,
} from '../../../../../domain';
import { isJsonObject, listValues, readText, readTexts, readUrl, type JsonObject } from './jsonValues';
import { readTotalMinutes } from './totalMinutes';

/** Also accepts the prefixed forms "schema:Recipe" and "https://schema.org/Recipe". */
function hasType(node: JsonObject, typeName: string): boolean {
  const pattern = new RegExp(`(?:^|[:/])${typeName}$`, 'i');
  return listValues(node['@type']).some((type) => typeof type === 'string' && pattern.test(type.trim()));
}

export function isSchemaOrgRecipe(node: JsonObject): boolean {
  return hasType(node, 'Recipe') || 'recipeIngredient' in node;
}

/** Flattens nested lists. The name of a section becomes a sub-heading before its steps. */
function listInstructionTexts(value: unknown): string[] {
  return listValues(value).flatMap((item) => {
    if (!isJsonObject(item)) return readTexts(item);
    const children = listInstructionTexts(item.itemListElement ?? item.item);
    if (children.length === 0) return readTexts(item.text || item.description || item);
    const sectionName = hasType(item, 'HowToSection') ? readText(item.name).replace(/:$/, '') : '';
    const [firstStep = '', ...otherSteps] = parseStepLines(children.map(cleanName));
    return sectionName ? [`${sectionName}: ${firstStep}`, ...otherSteps] : children;
  });
}

function readSteps(value: unknown): string[] {
  const texts = listInstructionTexts(value);
  // Some sites put the whole method into the only item of the list.
  return parseStepLines(texts.length === 1 ? texts.flatMap(splitInstructions) : texts.map(cleanName));
}

function readIngredientLines(value: unknown): string[] {
  return listValues(value).flatMap((item) => {
    if (isJsonObject(item) && 'itemListElement' in item) return readIngredientLines(item.itemListElement);
    // A PropertyValue has its amount in separate properties.
    if (isJsonObject(item) && 'value' in item)
      return readTexts([item.value, item.unitText ?? item.unitCode, item.name]).join(' ');
    return readText(item).split('\n').filter(Boolean);
  });
}

export function readSchemaOrgDraft(node: JsonObject): RecipeDraft {
  const yields = listValues(node.recipeYield ?? node.yield).map((item) =>
    isJsonObject(item) ? (item.value ?? item) : item,
  );
  return {
    title: readText([node.name, node.headline]),
    description: readTexts(node.description).join('\n\n'),
    cuisine: cleanName(readText(node.recipeCuisine)) || null,
    mealTypes: inferMealTypes(readTexts(node.recipeCategory)),
    servings: parseServings(readTexts(yields)),
    totalMinutes: readTotalMinutes(node.totalTime, node.prepTime, node.cookTime),
    ingredientLines: readIngredientLines(node.recipeIngredient ?? node.ingredients),
    steps: readSteps(node.recipeInstructions),
    source: readUrl([node.url, node.mainEntityOfPage]) ?? (readText([node.citation, node.author]) || null),
  };
}

/** Returns the recipe's images as data URLs, relative paths or web addresses. */
export function listImageReferences(node: JsonObject): string[] {
  return listValues(node.image)
    .map((image) => (isJsonObject(image) ? (image.contentUrl ?? image.url) : image))
    .filter((reference) => typeof reference === 'string');
}
