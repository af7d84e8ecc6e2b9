import { findExactFood, findFood } from '../../catalog';
import { NUMBER_SOURCE } from '../../text/numbers';

const PREPARATIONS =
  `beaten blanched boiled chilled chopped cleaned cooked cooled cored crumbled crushed cubed
  deseeded deveined diced drained flaked grated halved hulled julienned mashed melted minced packed peeled picked
  pitted pureed puréed quartered rinsed scalded scrubbed seeded shaved shelled shredded shucked sieved sifted skinned
  sliced slivered snipped soaked softened squeezed steamed stemmed strained thawed toasted torn trimmed warmed washed`
    .split(/\s+/)
    .join('|');
const ADVERBS =
  'very|finely|thinly|thickly|roughly|coarsely|freshly|fresh|lightly|loosely|firmly|tightly|well';
const SIZES =
  '(?:extra[ -]|very )?(?:large|small|medium|big|jumbo)(?:[ -]sized?)?|heaped|heaping|level|scant';

/** One leading word or phrase that tells how to prepare or choose the ingredient. */
const LEADING_MODIFIER = new RegExp(
  `^(?:(?:(?:${ADVERBS})[ -]){0,2}(?:${PREPARATIONS})|(?:freshly|finely|coarsely) (?:ground|cracked)|${SIZES})(?:,? (?:and|or|to)(?= (?:${ADVERBS}|${PREPARATIONS}|${SIZES}) ))?,? (?=\\S)(?!and |or )`,
  'i',
);

const NOTE_START = new RegExp(
  [
    '[,;:([]',
    ' [-–—] ',
    ' (?:to (?:taste|serve|garnish|decorate|finish|dust|glaze|cover|coat|make)|for|plus|such as|preferably)\\b',
    ' (?:or (?:more|less|to|as)|as (?:needed|required)|if|optional|divided|at room|about|from|weighing|cut)\\b',
    ` (?:(?:${ADVERBS}) )?(?:${PREPARATIONS})(?=$|[,;]| (?:and|into|in|to|with|\\(|\\w+ly\\b))`,
    ` (?:or )?${NUMBER_SOURCE} ?(?:g|kg|ml|l|oz|lb|cups?|tsp|tbsp|teaspoons?|tablespoons?|ounces?)\\b`,
  ].join('|'),
  'gi',
);

/** Adjectives that a comma may separate from the rest of the name: "skinless, boneless chicken". */
const ADJECTIVES_ONLY =
  /^(?:(?:skinless|boneless|bone-in|skin-on|fresh|ripe|firm|tart|sweet|thick|thin|raw|cold|warm|hot|lean|dry|dried|plain|whole|soft|unsalted|unsweetened|organic|frozen|crisp|good|low-fat|fat-free),? ?)+$/i;

/** Returns whether dropping a modifier would name another product: "minced beef" is not "beef". */
function isProductName(name: string, nameWithoutModifier: string): boolean {
  const food = findExactFood(name);
  return food !== null && food !== findFood(nameWithoutModifier);
}

function findNoteStart(text: string): number {
  for (const { index = 0 } of text.matchAll(NOTE_START)) {
    if (index > 0 && !ADJECTIVES_ONLY.test(text.slice(0, index))) return index;
  }
  return text.length;
}

function cleanNote(note: string): string {
  return note
    .replace(/^[ ,;:–—-]+/, '')
    .replace(/^\((\([^()]*\)) ?\)$/, '$1')
    .replace(/^\(([^()]*)\)(,? |,|$)/, (_, inner: string, separator: string) => inner + (separator && ', '))
    .trim();
}

/** Moves a parenthesis inside a name behind it: "caster (superfine) sugar" → "caster sugar (superfine)". */
function moveInnerParenthesis(text: string): string {
  const [matchedText, head = '', parenthesis, tail = ''] =
    /^([^,()]+) (\([^()]*\)) ([^,()]+)/.exec(text) ?? [];
  const food = findFood(`${head} ${tail}`);
  if (matchedText === undefined || food === null || food === findFood(head)) return text;
  return `${head} ${tail.trim()} ${parenthesis}${text.slice(matchedText.length)}`;
}

/**
 * Splits the text after the amount into the ingredient's name and the notes around it. If `isCountOrCups`,
 * "chopped" is always a preparation: "2 chopped tomatoes" are fresh, "400 g chopped tomatoes" canned.
 */
export function splitNameAndNotes(text: string, isCountOrCups: boolean): { name: string; notes: string[] } {
  const aside = /^\(([^()]*)\) ?/.exec(text);
  let rest = text.slice(aside?.[0].length ?? 0).replace(/^(?:[,:–-] ?)?(?:of (?:an? )?)?/i, '');

  rest = moveInnerParenthesis(rest);

  let modifiers = '';
  for (let match = LEADING_MODIFIER.exec(rest); match; match = LEADING_MODIFIER.exec(rest)) {
    const name = rest.slice(0, findNoteStart(rest));
    const isPreparation = isCountOrCups && /^(?:chopped|diced) /i.test(match[0]);
    if (!isPreparation && isProductName(name, name.slice(match[0].length))) break;
    modifiers += match[0];
    rest = rest.slice(match[0].length);
  }

  const noteStart = findNoteStart(rest);
  const notes = [aside?.[1] ?? '', modifiers.replace(/,? $/, ''), cleanNote(rest.slice(noteStart))];
  return { name: rest.slice(0, noteStart).replace(/[ .*]+$/, ''), notes };
}
