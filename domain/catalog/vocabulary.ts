// Word classes for name parsing. Each word is in the form that `tokenize` returns.

export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Words for size, quality and preparation, which change neither the food nor its diet attributes. */
export const DESCRIPTORS = createWordSet(`
  a an the of some baby mini small medium large big jumbo extra giant thick thin long fine coarse
  organic natural pure fresh freshly ripe overripe raw unwaxed wild farmed free range grass fed local
  good best quality premium finest select choice value essential classic original regular plain homemade
  store bought british scottish welsh irish loose whole lean boneless skinless bone skin on trimmed
  chopped diced sliced minced grated shredded crushed cracked cubed crumbled torn halved quartered cut
  mashed peeled pitted stoned seedless deseeded deveined shelled hulled washed rinsed drained beaten sifted
  melted softened soft firm packed finely roughly coarsely thinly thickly lightly very
  cold iced chilled warm lukewarm boiling room temperature frozen thawed uncooked toasted
  unsalted salted unsweetened unsmoked low reduced less no added sodium lowfat nonfat light lite
  mild mature sharp aged virgin pressed unbleached pasteurized pasteurised optional
`);

/** Words for a natural part of a food, which may follow its name: "basil leaves", "salmon fillets". */
export const PART_WORDS = createWordSet(`
  fillet half floret leaf sprig stalk stem spear head heart bulb clove root kernel rasher segment flesh loin
`);

/** Words for a portion or a package, which may follow or precede the food: "cheddar slices", "bag of rice". */
export const PORTION_WORDS = createWordSet(`
  slice piece chunk cube strip wedge stick portion joint block ball round ring shaving sliver sheet crown cutlet
  bunch bag box bottle jar tub carton can tin pack packet package pot punnet multipack pouch tray
  g kg ml l oz fl lb ct pk x count dozen pint quart gallon liter litre fluid ounce size family
  platter medley assortment
`);

/** Words that turn a fresh food into a different product: dried mango is not mango. */
export const PROCESSING_WORDS = createWordSet(`
  dried dehydrated canned jarred pickled candied crystallized glace preserved powdered instant
  ground gummy jelly chocolate breaded battered stuffed creamed
`);

/** Words that mark an imitation of an animal product. */
export const IMITATION_WORDS = createWordSet('vegan vegetarian veggie plant meatless imitation nondairy');

/** Head nouns whose meaning depends on the food named before them: apple butter is not butter. */
export const DERIVATIVE_HEADS = createWordSet(`
  milk butter cream flour oil water salt pepper sugar rice egg steak bean pea nut ice fat chip salad loaf
`);

/** Words that start a clause after the head noun: "tuna in olive oil", "oil for frying". */
export const CLAUSE_WORDS = createWordSet('in with for from to plus by such');

/** Head nouns too general to identify a food on their own. */
export const GENERIC_HEADS = createWordSet(`
  sauce paste powder mix seasoning spice seed syrup extract spread drink bar snack meat food
`);

const NON_KEYWORDS = new Set([...DESCRIPTORS, ...PART_WORDS, ...PORTION_WORDS]);
const LEADING_DIGIT = /^\d/;

/** Returns whether `token` helps to identify a food, unlike a descriptor, a part, a portion or a number. */
export function isKeyword(token: string): boolean {
  return !NON_KEYWORDS.has(token) && !LEADING_DIGIT.test(token);
}
