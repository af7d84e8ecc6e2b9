import type { Category } from '../categories';

/** Wording that moves a food of one of the `sources` to the `target` category. */
interface ProductForm {
  pattern: RegExp;
  sources: readonly Category[];
  target: Category;
}

/** Returns a pattern for any of the comma-separated `phrases`, which may use regular expression syntax. */
function createPattern(phrases: string): RegExp {
  return new RegExp(`\\b(?:${phrases.split(/,\s+/).join('|')})\\b`, 'i');
}

const PRODUCT_FORMS: readonly ProductForm[] = [
  {
    pattern: createPattern('(?:chocolate|yogh?urt|candy|fudge)[ -](?:covered|coated|dipped), covered in'),
    sources: ['produce', 'dairy', 'meat', 'dry_goods', 'canned', 'condiments', 'spices', 'other'],
    target: 'snacks',
  },
  {
    pattern: createPattern('canned, tinned, (?:cans?|tins?) of'),
    sources: ['produce', 'dairy', 'meat', 'seafood', 'dry_goods', 'frozen', 'other'],
    target: 'canned',
  },
  {
    pattern: /\sin\s(?:\S+\s){0,3}(?:water|brine|syrup|juice|oil|gel)\b/i,
    sources: ['produce', 'seafood'],
    target: 'canned',
  },
  { pattern: createPattern('chili,? with beans'), sources: ['produce', 'meat'], target: 'canned' },
  {
    pattern: createPattern('fl oz, fluid ounces?, liters?, litres?'),
    sources: ['produce'],
    target: 'beverages',
  },
  { pattern: createPattern('mix, kit'), sources: ['bakery'], target: 'dry_goods' },
  { pattern: createPattern('freeze[ -]dried'), sources: ['produce', 'dry_goods'], target: 'snacks' },
  { pattern: createPattern('dried, dry, dehydrated, instant'), sources: ['produce'], target: 'dry_goods' },
  { pattern: createPattern('pickled, marinated, dilled'), sources: ['produce'], target: 'condiments' },
  {
    pattern: createPattern(`steam(?:able|ing|in|ers?)?, (?:cut|cut leaf|chopped) spinach, cut (?:corn|okra),
      vegetable (?:blend|medley), blend vegetables, (?:berry|fruit) (?:blend|medley), dark sweet cherries,
      (?:whole|sliced) strawberries, (?:cheese|butter) sauce, peas (?:&|and) carrots, iqf`),
    sources: ['produce'],
    target: 'frozen',
  },
  {
    pattern: createPattern(`no salt added, (?:low|reduced) sodium, whole kernel, cream style, stewed,
      (?:cut|sliced|style) (?:green|wax) beans, (?:sweet|early|young) peas, (?:golden|whole) sweet corn,
      (?:diced|peeled|whole|roasted|style|cut) (?:\\w+ )?tomatoes, (?:sliced|whole|cut|diced) beets,
      (?:sliced|diced|whole) (?:new |white )?potatoes, (?:sliced|diced) (?:peaches|pears), sliced carrots,
      (?:peach|pear|apricot) (?:halves|slices|chunks), pineapple (?:chunks|tidbits|slices|rings),
      crushed pineapple, pure pumpkin, (?:pieces|stems) (?:&|and) (?:stems|pieces)`),
    sources: ['produce'],
    target: 'canned',
  },
  {
    pattern: createPattern('breaded, battered, crispy, tempura, crusted, encrusted'),
    sources: ['meat', 'seafood'],
    target: 'frozen',
  },
  {
    // A prepared meal: "chicken with rice".
    pattern: /\swith\s.*\b(?:rice|pasta|noodles|potatoes|vegetables|broccoli)\b/i,
    sources: ['meat', 'seafood'],
    target: 'frozen',
  },
  {
    // A breakfast sandwich: "bacon, egg & cheese biscuit".
    pattern: createPattern('egg,? (?:&|and) cheese'),
    sources: ['dairy', 'meat', 'bakery', 'snacks'],
    target: 'frozen',
  },
  {
    pattern:
      /\b(?:roasted|salted|glazed|smoked|bbq|chocolate)\b.*\b(?:almonds|pecans|walnuts|seeds|raisins)\b/i,
    sources: ['dry_goods'],
    target: 'snacks',
  },
];

/** Returns the category of the form that `name` states, such as canned or breaded; otherwise `category`. */
export function applyProductForm(name: string, category: Category): Category {
  const form = PRODUCT_FORMS.find(({ pattern, sources }) => sources.includes(category) && pattern.test(name));
  return form?.target ?? category;
}
