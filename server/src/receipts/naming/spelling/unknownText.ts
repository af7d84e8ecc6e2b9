import { Counter } from '../counter';
import { isDictionaryWord } from '../dictionary';
import { getOrCreate } from '../maps';
import { MEANINGS_BY_ABBREVIATION, WORDS_BY_SPELLING } from '../model/corpus';

const COSTS = { base: 6.75, dictionaryWord: 12, number: 5, maxPerCharacter: 2.9 };
const END = '$';
/** The probabilities of a character in a code, as opposed to a word, and the share of such text. */
const CODE = { share: 0.3, letter: 0.03, end: 0.25 };
const PRIOR_WEIGHT = 20;

/** Returns each character of `text`, and its end, with the two characters before it. */
function listTrigrams(text: string): { context: string; character: string }[] {
  const paddedText = `^^${text}`;
  return [...text, END].map((character, index) => ({
    context: paddedText.slice(index, index + 2),
    character,
  }));
}

const charactersByContext = new Map<string, Counter<string>>();
for (const spelling of [...WORDS_BY_SPELLING.keys(), ...MEANINGS_BY_ABBREVIATION.keys()])
  for (const { context, character } of listTrigrams(spelling))
    getOrCreate(charactersByContext, context, () => new Counter()).add(character);

/** Returns the cost of `text` as a word outside the vocabulary, by a character trigram model. */
export function getUnknownCost(text: string): number {
  if (/^\d+$/.test(text)) return COSTS.number;
  if (isDictionaryWord(text)) return COSTS.dictionaryWord;
  const trigramCost = listTrigrams(text).reduce((cost, { context, character }) => {
    const codeProbability = character === END ? CODE.end : CODE.letter;
    const wordProbability =
      charactersByContext.get(context)?.getSmoothedShare(character, codeProbability, PRIOR_WEIGHT) ??
      codeProbability;
    return cost - Math.log((1 - CODE.share) * wordProbability + CODE.share * codeProbability);
  }, 0);
  return COSTS.base + Math.min(trigramCost, COSTS.maxPerCharacter * text.length);
}
