import { memoize, type Category } from '../../../../../domain';
import { removeNegatedWords } from '../dietQualifiers';
import { createLattice } from '../spelling/lattice';
import { listCandidateTypes } from './candidates';
import { UNKNOWN_TYPE, type ProductType } from './corpus';
import { findCheapestPath, type Path } from './decode';
import { getFeatures } from './features';
import { getLanguageModel } from './languageModel';
import { FEATURE_NAMES, WEIGHTS, type Features } from './weights';

/** The parser asks about each line of a receipt more than once. */
const CACHE_SIZE = 200;

/** One reading of a printed line. */
export interface Candidate {
  type: ProductType;
  path: Path;
  features: Features;
  probability: number;
}

const decodeDescription = memoize((description) => {
  const lattice = createLattice(removeNegatedWords(description));
  // The digits beside a name in another script do not tell the food: "кефир 1%".
  const types = /[a-z]/i.test(description) ? listCandidateTypes(lattice) : [];
  return [...types, UNKNOWN_TYPE].map((type) => ({
    type,
    path: findCheapestPath(lattice, getLanguageModel(type)),
  }));
}, CACHE_SIZE);

/** Returns the probability of each element of `featureSets` under a log-linear model. They sum to 1. */
export function computeProbabilities(featureSets: readonly Features[], weights: Features): number[] {
  const scores = featureSets.map((features) =>
    FEATURE_NAMES.reduce((sum, name) => sum + weights[name] * features[name], 0),
  );
  const maxScore = Math.max(...scores);
  const odds = scores.map((score) => Math.exp(score - maxScore));
  const totalOdds = odds.reduce((sum, value) => sum + value, 0);
  return odds.map((value) => value / totalOdds);
}

/**
 * Returns what `description` may be, the likeliest first. One candidate has the unknown type.
 * @param expectedCategory The category that the line's department or its weight suggests.
 */
export function rankTypes(description: string, expectedCategory: Category | null = null): Candidate[] {
  const readings = decodeDescription(description).map(({ type, path }) => ({
    type,
    path,
    features: getFeatures(type, path, expectedCategory),
  }));
  const probabilities = computeProbabilities(
    readings.map(({ features }) => features),
    WEIGHTS,
  );
  return readings
    .map((reading, index) => ({ ...reading, probability: probabilities[index] ?? 0 }))
    .sort((first, second) => second.probability - first.probability);
}
