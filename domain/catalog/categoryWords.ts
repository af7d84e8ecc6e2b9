import type { Category } from '../categories';
import { createLazyGetter } from './memoize';
import { createKey } from './tokenize';

type WordLists = Partial<Record<Category, string>>;

/** Nouns for kinds of product, which give a category but are too general or too rare to be catalog foods. */
const PRODUCT_NOUNS: WordLists = {
  produce: 'greens, slaw, shoots, kraut',
  dairy: 'curds, yogurt tubes, oil spread, cheese sticks, cheese snacks, crema, parfait, flan, trifle',
  meat: `meat, chops, patties, links, tenderloin, cracklins, breast, thighs, tenders, shanks, salame, wurst, liverwurst,
    braunschweiger, soppressata, capicola, scrapple, carnitas, meatloaf, kebabs, charcuterie, snack sticks`,
  seafood: 'shellfish, cuttlefish, whiting, perch, roe, eel, langoustines, cockles, sashimi',
  bakery: `toast, sandwich thins, strudel, turnovers, torte, gateau, stollen, panettone,
    madeleines, pasties, baklava, churros, crust, dough`,
  dry_goods: `mix, flakes, meal, grains, bran, groats, starch, seeds, pilaf, risotto, dal, baking chips, morsels,
    decorations, coating, batter, whey, soup mix, rice mix, hamburger helper`,
  canned: 'bisque, stew, gumbo, consommé, purée, garbanzos',
  condiments: `sauce, paste, spread, syrup, glaze, topping, curd, compote, nut spread, simmer sauce, bruschetta, sofrito,
    chimichurri, giardiniera, pickled`,
  spices: 'seasoning, seasoning mix, spice, spice mix, spice blend, rub, powder, masala, extract, grinder',
  snacks: `bars, snacks, chocolate covered, yogurt covered, chocolate coated, peppermint patties,
    bites, puffs, thins, clusters, chews, truffles, treats, bark, brittle, taffy, nougat, pralines,
    bonbons, gummy, sours, drops, twists, straws, crunch, kettle corn, candy corn, candy canes, bubblegum, gumballs,
    grahams, party mix, nut mix, candy mix, butter cups, milk balls, fruit leather, chicharrones`,
  beverages: `drink, beverage, punch, nectar, shake, cocktail, mixer, limeade, enhancer, cooler, refresher, spritz,
    liqueur, pilsner, porter, cappuccino, mocha, frappuccino, dark roast, medium roast, roast coffee, cabernet,
    riesling, zinfandel, moscato, sangria, margarita`,
  frozen: `entrée, bowl, skillet, taquitos, enchiladas, chimichangas, empanadas, tamales, pizza rolls, fried rice,
    pops, fruit bars, sundae, sorbetto, italian ice, tots, poppers, wontons, breaded`,
  household: `cleaning, spray, refill, wash, scrub, tablets, capsules, liners, gel, foam, balm, brush, paper, towels,
    laundry, dishwasher, toilet, kitten, puppy, medicine, ointment, supplement`,
};

/** Brands that sell in one category. */
const BRANDS: WordLists = {
  dairy: `activia, babybel, chobani, danone, dannon, oikos, yoplait, müller, lurpak, flora, kerrygold, boursin, velveeta,
    sargento, cathedral city, dairylea, laughing cow, oatly, alpro, silk, lactaid,
    country crock, international delight, yakult, coffee mate`,
  meat: 'oscar mayer, hillshire, johnsonville, butterball, lunchables, peperami',
  bakery: 'hovis, warburtons, kingsmill, entenmanns, hostess, little debbie, mr kipling, twinkies',
  dry_goods: `special k, chex, froot loops, lucky charms, coco pops, shreddies,
    trix, kix, quaker, bisquick, betty crocker,
    duncan hines, barilla, rice-a-roni, pot noodle`,
  canned: 'campbells, progresso, chef boyardee, del monte, bushs, starkist, john west',
  condiments: 'hellmanns, ragu, prego, dolmio, smuckers, jif, skippy, miracle whip, hidden valley, bisto',
  spices: 'mccormick, schwartz',
  snacks: `nabisco, keebler, ritz, triscuit, cheez-it, goldfish, pringles, lays, ruffles, fritos, tostitos, sunchips,
    walkers, hula hoops, mcvities, hobnobs, belvita, biscoff, clif, hersheys, reeses, m&ms, snickers, twix, kit kat,
    kitkat, skittles, starburst, twizzlers, haribo, sour patch, cadbury, maltesers, lindt, ghirardelli, toblerone,
    ferrero, kinder, tic tac, nerds, life savers, lifesavers, brachs, newtons,
    mentos, slim jim`,
  beverages: `fanta, dr pepper, 7up, mountain dew, mtn dew, canada dry, schweppes, snapple, powerade, lucozade, ribena,
    robinsons, irn bru, tropicana, minute maid, capri sun, kool-aid, la croix, lacroix, perrier, pellegrino, evian,
    nescafé, nespresso, folgers, lipton, twinings, pg tips, budweiser, heineken, corona, coors, stella artois,
    michelob, asahi, peroni, smirnoff, bacardi`,
  frozen: `birds eye, stouffers, lean cuisine, marie callenders, digiorno, totinos, hot pockets, eggo, ore-ida, mccain,
    häagen-dazs, ben & jerrys, breyers, magnum, talenti, cool whip`,
  household: `tide, persil, ariel, downy, lenor, fairy, dawn, clorox, lysol, dettol, domestos, windex, febreze, swiffer,
    charmin, andrex, colgate, listerine, gillette, nivea, pampers, huggies, duracell, purina, whiskas, calpol`,
};

/** Catalog foods outside produce and spices that often name the flavor of another product. */
export const FLAVOR_FOOD_NAMES: ReadonlySet<string> = new Set([
  'almonds',
  'bacon',
  'brown sugar',
  'cheddar',
  'chocolate',
  'chocolate chips',
  'cocoa powder',
  'cream',
  'dark chocolate',
  'hazelnuts',
  'honey',
  'milk chocolate',
  'oats',
  'peanut butter',
  'sugar',
  'toffee',
  'vanilla extract',
  'vitamins',
]);

function indexWordLists(wordLists: WordLists): ReadonlyMap<string, Category> {
  const entries = Object.entries(wordLists) as [Category, string][];
  return new Map(
    entries.flatMap(([category, words]) => words.split(',').map((word) => [createKey(word), category])),
  );
}

export const getProductNounCategories = createLazyGetter(() => indexWordLists(PRODUCT_NOUNS));
export const getBrandCategories = createLazyGetter(() => indexWordLists(BRANDS));
