import { UNKNOWN_TYPE } from '../naming/model/corpus';
import { computeProbabilities, rankTypes } from '../naming/model/rankTypes';
import { FEATURE_NAMES, WEIGHTS, type Features } from '../naming/model/weights';
import { removeSizes } from '../parser/sizes';
import { isCorrectName } from './scoreReceipt';

const STEP_COUNT = 300;
const LEARNING_RATE = 0.3;
/** Keeps a line that is mislabelled, or that no reader could name, from dominating the gradient. */
const LABEL_NOISE = 0.01;

/** The candidates for one labelled line. */
export interface Example {
  featureSets: Features[];
  isCorrect: boolean[];
}

/**
 * If no type fits `label`, the unknown type is correct.
 * @param label A food, "-" for non-food, or "?" for text that a person cannot decode.
 */
export function createExample(printed: string, label: string): Example {
  const candidates = rankTypes(removeSizes(printed) || printed);
  const fitsLabel = candidates.map(({ type }) =>
    label === '-'
      ? type.category === 'household'
      : label !== '?' && type.food !== null && isCorrectName(type.food.name, label),
  );
  return {
    featureSets: candidates.map(({ features }) => features),
    isCorrect: fitsLabel.includes(true) ? fitsLabel : candidates.map(({ type }) => type === UNKNOWN_TYPE),
  };
}

const createZeros = (): Features => Object.fromEntries(FEATURE_NAMES.map((name) => [name, 0])) as Features;

/** Returns the gradient of the sum of log(probability of the correct candidates + `LABEL_NOISE`). */
function computeGradient(examples: readonly Example[], weights: Features): Features {
  const gradient = createZeros();
  for (const { featureSets, isCorrect } of examples) {
    const probabilities = computeProbabilities(featureSets, weights);
    const correctProbability = probabilities.reduce(
      (sum, value, index) => sum + (isCorrect[index] ? value : 0),
      0,
    );
    featureSets.forEach((features, index) => {
      const error = (Number(isCorrect[index]) - correctProbability) / (correctProbability + LABEL_NOISE);
      for (const name of FEATURE_NAMES)
        gradient[name] += (probabilities[index] ?? 0) * error * features[name];
    });
  }
  return gradient;
}

/** Returns the weights that make the correct candidates likeliest, by AdaGrad from the current weights. */
export function fitWeights(examples: readonly Example[]): Features {
  const weights = { ...WEIGHTS };
  const squaredGradients = createZeros();
  for (let step = 0; step < STEP_COUNT; step++) {
    const gradient = computeGradient(examples, weights);
    for (const name of FEATURE_NAMES) {
      squaredGradients[name] += gradient[name] ** 2;
      if (gradient[name] !== 0)
        weights[name] += (LEARNING_RATE * gradient[name]) / Math.sqrt(squaredGradients[name]);
    }
  }
  return weights;
}
