import type { Category } from '../categories';
import { createLazyGetter } from './memoize';
import { createKey } from './tokenize';

type WordLists = Partial<Record<Category, string>>;

/** Nouns for kinds of product, which give a category but are too general or too rare to be catalog foods. */
const PRODUCT_NOUNS: WordLists = {
  produce: 'slaw, kraut',
  dairy: `curds, oil spread, cheese sticks, cheese snacks, dairy snack, crema, parfait, flan, trifle, cheeze,
    dairy drink, dairy beverage, nut milk, barista blend, neufchatel, buttery sticks`,
  meat: `chops, patties, links, tenderloin, breast, thighs, tenders, shanks, salame, wurst, liverwurst,
    knockwurst, braunschweiger, soppressata, capicola, scrapple, carnitas, meatloaf, kebabs, charcuterie,
    snack sticks`,
  seafood: 'shellfish, cuttlefish, whiting, perch, roe, eel, abalone, langoustines, cockles, sashimi',
  bakery: `sandwich thins, strudel, turnovers, torte, gateau, stollen, panettone, madeleines, pasties,
    baklava, churros, dough, blondies, gingerbread`,
  dry_goods: `groats, starch, pilaf, risotto, dal, baking chips, morsels, decorations, breading, whey,
    soup mix, rice mix, bread mix, biscuit mix, cookie mix, waffle mix, cornbread mix, dinner kit, food color,
    shells and cheese, campanelle, sunflower kernels, ramyun, coating mix, instant pudding, macaroni product,
    cavatappi, gemelli, rotelle, paccheri, manicotti, tagliolini, amaranth`,
  canned: `bisque, stew, gumbo, consommé, garbanzos, fruit cups, fruit filling, cream of chicken,
    cream of coconut, cling peaches, chili beans, pork and beans, cooking base, chicken base, beef base,
    beef chili, turkey chili, bean chili`,
  condiments: `sauce, paste, syrup, glaze, curd, compote, bruschetta, sofrito, chimichurri, giardiniera,
    non-stick spray, seed butter, guac, baba ganoush, dill spears, kosher dills, mole, aminos`,
  spices: `seasoning, seasoning mix, spice mix, spice blend, rub, extract, grinder, parsley flakes,
    onion flakes, sauce mix, marinade mix, dip mix`,
  snacks: `bars, thins, chews, brittle, taffy, nougat, pralines, bonbons, gummy, sours, kettle corn,
    candy corn, candy canes, bubblegum, gumballs, grahams, party mix, nut mix, butter cups, milk balls,
    cheese balls, fruit leather, fruit strips, fruit roll-ups, chicharrones, pork skins, cracklins, snacks,
    gumdrops, confections, puffcorn, cheese curls, fruit rolls, candy rolls, pretzel sticks, creme pies,
    peppermint patties, fruit wrap, fruit mix, chex mix, beef sticks, meat sticks, cordials, peppermint bark,
    caramel corn, corn nuts, nonpareils, pizzelle`,
  beverages: `drink, beverage, punch, nectar, shake, mixer, cocktail mix, margarita mix, cocoa mix, limeade,
    enhancer, refresher, spritz, liqueur, pilsner, cappuccino, macchiato, frappuccino, dark roast,
    medium roast, yerba mate, agua fresca, cabernet, riesling, zinfandel, moscato, sangria, thirst quencher,
    aranciata, sencha, oolong, saison, horchata`,
  frozen: `entrée, taquitos, enchiladas, chimichangas, quesadillas, empanadas, tamales, pizza rolls,
    pizza bagels, bagel bites, chik'n, chick'n, pockets, pops, bowl, stroganoff, casserole, bourekas,
    fruit bars, sorbetto, italian ice, tots, poppers, wontons`,
  household: 'cleaning, laundry, dishwasher, toilet, kitten, puppy, medicine, ointment, supplement',
};

/** Words that suggest a category but also occur in others, so they count only without a product or a brand. */
const AMBIGUOUS_WORDS: WordLists = {
  produce: 'greens, shoots',
  dairy: 'swiss, greek, cultured, lowfat, nonfat, milkfat',
  meat: 'meat, uncured, pig',
  bakery: 'toast, crust, sub, sandwich, panini',
  dry_goods: 'mix, seeds, grains, flakes, meal, bran, coating, batter',
  canned: 'purée, filling',
  condiments: 'spread, topping, pickled',
  spices: 'spice, powder, masala',
  snacks: 'bites, puffs, clusters, truffles, treats, bark, drops, twists, squares, crunch, cacao, worms',
  beverages: 'cocktail, cooler, sparkling, mocha, margarita, porter, café, energy, fl oz',
  frozen: 'skillet, sundae, breaded',
  household: 'spray, refill, wash, scrub, tablets, capsules, liners, foam, balm, brush, paper, towels',
};

/** Brands that sell in one category. */
const BRANDS: WordLists = {
  dairy: `activia, babybel, chobani, danone, dannon, oikos, yoplait, müller, lurpak, flora, kerrygold,
    boursin, velveeta, sargento, cathedral city, dairylea, laughing cow, oatly, alpro, silk, lactaid,
    country crock, international delight, yakult, coffee mate`,
  meat: 'oscar mayer, hillshire, johnsonville, butterball, lunchables, peperami',
  bakery: 'hovis, warburtons, kingsmill, entenmanns, hostess, little debbie, mr kipling, twinkies',
  dry_goods: `special k, chex, froot loops, lucky charms, coco pops, shreddies, trix, kix, toast crunch,
    cocoa puffs, corn puffs, capn crunch, grape-nuts, wheaties, frosties, alpen, ready brek, wilton,
    uncle bens, maruchan, nissin, quaker, bisquick, betty crocker, duncan hines, barilla, rice-a-roni,
    pot noodle, hamburger helper`,
  canned:
    'campbells, progresso, chef boyardee, del monte, libby, goya, spaghettios, bushs, starkist, john west',
  condiments: `hellmanns, ragu, prego, dolmio, smuckers, jif, skippy, peter pan, heinz, frenchs, colmans,
    kikkoman, pataks, miracle whip, hidden valley, bisto`,
  spices: 'mccormick, schwartz',
  snacks: `nabisco, keebler, ritz, triscuit, cheez-it, goldfish, pringles, lays, ruffles, fritos, tostitos,
    sunchips, walkers, hula hoops, mcvities, hobnobs, belvita, biscoff, clif, hersheys, reeses, m&ms,
    snickers, twix, kit kat, kitkat, skittles, starburst, twizzlers, haribo, sour patch, cadbury, maltesers,
    lindt, ghirardelli, toblerone, ferrero, kinder, tic tac, nerds, life savers, lifesavers, brachs, newtons,
    mentos, slim jim, takis, chesters, funyuns, popcorners, pepperidge farm, milano, chips ahoy,
    nutter butter, nutri-grain, larabar, nature valley, planters, godiva, milka, milky way, butterfinger,
    trolli, jolly rancher, airheads, tootsie, werthers, whoppers, almond joy, milk duds, mike and ike,
    breath savers, wrigleys, honey maid, snyders, utz, dunkaroos, altoids, trident, quavers, wotsits,
    monster munch, skips, jacobs, ryvita, smarties, rowntrees`,
  beverages: `fanta, dr pepper, 7up, mountain dew, mtn dew, canada dry, schweppes, snapple, powerade,
    lucozade, ribena, robinsons, irn bru, tropicana, minute maid, capri sun, kool-aid, la croix, lacroix,
    perrier, pellegrino, evian, nescafé, nespresso, folgers, lipton, twinings, pg tips, budweiser, heineken,
    corona, coors, stella artois, michelob, asahi, peroni, smirnoff, bacardi, bud light, carling, fosters,
    strongbow, jack daniels, sunkist, 7-up, monster, rockstar, brisk, nestea, gold peak, ocean spray, zevia,
    crystal light, sunny d, a&w, barqs, amstel, orangina, vimto, dasani, aquafina, smartwater, vitaminwater,
    volvic, v8, starbucks, keurig, kenco, tetley, ovaltine`,
  frozen: `birds eye, stouffers, lean cuisine, marie callenders, digiorno, totinos, hot pockets, eggo,
    ore-ida, mccain, häagen-dazs, ben & jerrys, breyers, magnum, talenti, cool whip, toaster strudel,
    el monterey`,
  household: `tide, persil, ariel, downy, lenor, fairy, dawn, clorox, lysol, dettol, domestos, windex,
    febreze, swiffer, charmin, andrex, colgate, listerine, gillette, nivea, pampers, huggies, duracell,
    purina, whiskas, calpol`,
};

/** Catalog foods outside produce and spices that often name the flavor of another product. */
export const FLAVOR_FOOD_NAMES: ReadonlySet<string> = new Set([
  'almonds',
  'bacon',
  'brown sugar',
  'cheddar',
  'chocolate chips',
  'cocoa powder',
  'cream',
  'hazelnuts',
  'honey',
  'oats',
  'peanut butter',
  'sugar',
  'toffee',
  'vanilla extract',
  'vitamins',
  'water',
]);

function indexWordLists(wordLists: WordLists): ReadonlyMap<string, Category> {
  const entries = Object.entries(wordLists) as [Category, string][];
  return new Map(
    entries.flatMap(([category, words]) => words.split(',').map((word) => [createKey(word), category])),
  );
}

export const getProductNounCategories = createLazyGetter(() => indexWordLists(PRODUCT_NOUNS));
export const getAmbiguousWordCategories = createLazyGetter(() => indexWordLists(AMBIGUOUS_WORDS));
export const getBrandCategories = createLazyGetter(() => indexWordLists(BRANDS));
