import MiniSearch from 'minisearch';
import { findFood } from '../catalog';
import { tokenize } from '../catalog/tokenize';
import { LIMITS } from '../limits';
import type { MatchableRecipe } from './ranking';

type SearchableRecipe = MatchableRecipe & { title: string; cuisine?: string | null };

export interface RecipeSearchIndex<RecipeType> {
  /** Indexes the next `recipeCount` recipes ahead of time. `search` indexes those that remain. */
  indexRecipes(recipeCount: number): void;
  /** Returns the recipes that match every word of `query`, most relevant first; all of them for a blank query. */
  search(query: string): RecipeType[];
}

const STOP_WORDS = new Set(['a', 'an', 'and', 'in', 'of', 'on', 'the', 'with']);
const FIELD_BOOSTS = { title: 4, ingredients: 1.5, cuisine: 1.5, synonyms: 1 };
/** One letter begins an ingredient or a synonym in nearly every recipe, so it searches only titles. */
const SINGLE_LETTER = /^[a-z]$/;
const MIN_FUZZY_LENGTH = 4;
/** From this length on, two edits are tolerated, which covers two swapped letters. */
const TWO_EDIT_LENGTH = 6;

function listSynonyms(ingredientName: string): readonly string[] {
  const food = findFood(ingredientName);
  return food ? [food.name, food.parent ?? '', ...food.synonyms] : [];
}

/** Indexes titles, cuisines and ingredients with their catalog synonyms. Build it once per recipe list. */
export function createRecipeSearchIndex<RecipeType extends SearchableRecipe>(
  recipes: readonly RecipeType[],
): RecipeSearchIndex<RecipeType> {
  const index = new MiniSearch({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize,
    searchOptions: { boost: FIELD_BOOSTS, combineWith: 'AND', prefix: true },
  });

  function indexRecipes(recipeCount: number): void {
    const start = index.documentCount;
    index.addAll(
      recipes.slice(start, start + recipeCount).map(({ title, cuisine, ingredients }, offset) => ({
        id: start + offset,
        title,
        cuisine,
        ingredients: ingredients.map(({ name }) => name).join(' '),
        synonyms: ingredients.flatMap(({ name }) => listSynonyms(name)).join(' '),
      })),
    );
  }

  // Only a word without a match of its own is taken for a typo, so "beef" never finds "beet".
  function getEditDistance(term: string): number | false {
    if (term.length < MIN_FUZZY_LENGTH || index.search(term).length > 0) return false;
    return term.length < TWO_EDIT_LENGTH ? 1 : 2;
  }

  function search(query: string): RecipeType[] {
    const terms = tokenize(query.slice(0, LIMITS.nameLength));
    if (terms.length === 0) return [...recipes];
    const keywords = terms.filter((term) => !STOP_WORDS.has(term));
    indexRecipes(recipes.length);
    const text = (keywords.length > 0 ? keywords : terms).join(' ');
    const options = SINGLE_LETTER.test(text) ? { fields: ['title'] } : { fuzzy: getEditDistance };
    const results = index.search(text, options);
    return results.flatMap(({ id }) => recipes[id] ?? []);
  }

  return { indexRecipes, search };
}
