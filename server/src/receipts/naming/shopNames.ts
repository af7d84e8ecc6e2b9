import { parseFoodTable } from './parseTable';

/** Names that only shops use for a food. They match like the catalog's names, in any order. */
export const SHOP_NAMES = parseFoodTable(`
  2% milk: partly skimmed milk; almond milk: almond beverage
  american cheese: american singles, cheese singles, white american, yellow american
  arugula: arugula salad, rocket salad; bacon: bacon rashers; baking soda: bicarb soda; bay leaves: bay
  beef roast: bottom round roast, eye round roast, sirloin tip roast
  bell peppers: mini peppers, salad peppers, tri color peppers; berries: berry blend, berry medley
  biscuit dough: flaky biscuits, grands biscuits; black beans: frijoles negros
  black pepper: pepper grinder, pepper mill; black tea: ceylon; blue cheese: blue crumbles, crumbled blue
  bottled water: distilled water, drinking water, purified water
  bread: bread loaf, farmhouse white, medium sliced, medium white, thick sliced, thick white
  bread rolls: barms, finger rolls, hawaiian rolls, kaiser, petit pain, pretzel buns, pretzel rolls
  bread rolls: sandwich thins, slider buns; broccoli: broccoli florets; brussels sprouts: brussels
  burgers: angus patties, cheeseburger, quarter pounders; butter: sweet cream butter
  butter lettuce: bibb, boston lettuce; cake: bakewell; cake mix: super moist; candy: lollies, sour worms
  canned chicken: chunk chicken; canned chili: chili no beans, chili with beans
  canned tuna: albacore, chunk light, solid white albacore; canned whole tomatoes: peeled tomatoes
  canola oil: canola; carrots: chantenay
  cereal: crunch berries, fruit fibre, honey oat clusters, hoops, malted wheats, multigrain hoops
  cereal: toasted oats
  cheddar: cheddar bar, cheddar jack, cheese tasty, mature cheese, mild cheese, old cheese, sharp cheese
  cheddar: vintage cheese; cheese: cheese bar, cheese blend, italian blend cheese, pizza cheese
  cherry tomatoes: cherubs, snacking tomatoes
  chicken breasts: boneless skinless breast, chicken cutlets, split breast
  chicken legs: chicken maryland, leg quarters; chicken noodle soup: chicken noodle
  chicken sausages: chicken apple; chicken tenders: mini fillets; chickpeas: garbanzo
  chili flakes: pepper crushed, pepper flakes; chilies: anaheim peppers, pasilla peppers
  chocolate: chocolate block, chocolate coins, chocolate slab; chocolate chips: morsels
  chopped tomatoes: tomatoes chopped puree; clementines: soft citrus
  coffee: breakfast blend, classic roast, dark roast, french roast, gold blend, ground roast, house blend
  coffee: light roast, medium roast, pike place; coffee pods: kcup
  colby jack: cojack, marble cheese, marble jack; coleslaw: slaw; cooked chicken: barbecue chicken
  cookies: bourbon creams, gingerbread, malted milk, shortcake biscuits
  cooking spray: canola spray, nonstick spray
  cordial: apple blackcurrant squash, double strength squash, nas squash; cornflakes: corn flake cereal
  crackers: arnotts shapes; cream of chicken soup: cream chicken; cream of mushroom soup: cream mushroom
  cremini mushrooms: baby bella, baby portobello, cremini; crusty bread: tiger bread, tiger loaf
  cucumber: salad cucumber; curry sauce: cooking sauce; dark chocolate: dark chocolate bar
  deli meat: cooked meat
  deli turkey: bh turkey, boarshead turkey, buddig turkey, hillshire turkey, honey turkey, om turkey
  deli turkey: oscarmayer turkey, oven roasted turkey, ovengold turkey, shaved turkey
  diced tomatoes: petite diced; digestive biscuits: chocolate digestives, milk chocolate digestives
  dip: onion dip; drink mix: lemonade drink mix, lemonade mix; dumplings: mandu, shumai
  eggs: large white eggs, white eggs; english muffins: breakfast muffins
  everything bagel seasoning: everything seasoning; fish sticks: breaded fish sticks
  french fries: crinkle cut, shoestring, steak fries, straight cut chips, waffle fries
  fruit salad: fruit bowl, fruit tray, mixed fruit; garlic bread: garlic flatbread, texas garlic, texas toast
  goat cheese: goat log; graham crackers: grahams; granola: granola cereal; granola bars: chewy granola
  grapes: cotton candy grapes; green apples: granny; green beans: round beans
  green bell peppers: green sweet peppers; ground beef: ground angus, lean ground; gummies: gummy
  half-and-half: half half creamer; ham: black forest ham, wafer thin ham; hot cross buns: hot x buns
  hot dog buns: hotdog buns, hotdog rolls; hot dogs: bun length hot dogs, bun size hot dogs
  ice cream: frozen dairy dessert, neapolitan; iced coffee: cappuccino; iced tea: ice tea
  instant mashed potatoes: potato flakes; instant noodles: maggi noodles
  juice: fruit nectar, mango nectar, multivitamin drink, orange drink, peach nectar, tropical drink
  kalamata olives: kalamata; kidney beans: red kidney; lettuce: green leaf, red leaf
  light cream: coffee cream, table cream
  mac and cheese: deluxe macaroni, kraft macaroni, macaroni cheddar, macaroni dinner, shells cheddar
  mangoes: champagne mangoes, honey mangoes; margarine: butter substitute, olive spread, sunflower spread
  mashed potatoes: mash potatoes
  mexican cheese blend: fiesta blend, mexican blend, mexican shredded, taco blend
  milk chocolate: milk chocolate bar; mints: mint imperials; mozzarella: pizza mozzarella
  multigrain bread: 12 grain, 21 grain, 7 grain, 9 grain, seeded batch; napa cabbage: napa, wombok
  navy beans: great northern; oat milk: oat barista, oat beverage; oats: instant oatmeal
  olive oil: olive extra virgin; olives: castelvetrano, manzanilla; oranges: juice oranges
  pain au chocolat: pain au chocolate; pancake syrup: lite syrup, original syrup, table syrup
  parmesan: parmesan reggiano; pasta sauce: arrabbiata, tomato basil sauce, vodka sauce
  pasta side dish: pasta sides; peanut butter: peanut butter spread
  pickles: dill chips, dill spears, dills, kosher dill; pinto beans: pinto
  pizza: classic crust pizza, deep dish, deep pan, margherita, rising crust pizza, stuffed crust pizza
  pizza: thin crust pizza; pork chops: loin chops, pork cutlets; pork ribs: back ribs, st louis ribs
  pork shoulder: boston butt, pork picnic; potato chips: kettle chips, ready salted, salt vinegar
  potatoes: dutch cream, spuds; pumpkin: pie pumpkin; red bell peppers: red sweet peppers; rice: pilau rice
  rice mix: rice sides, risotto, spanish rice, yellow rice
  roasted red peppers: roasted bell peppers, roasted red bell peppers
  round steak: bottom round, eye round, top round; salad dressing: thousand island
  salad greens: baby greens, baby leaf, bistro salad, field greens, garden salad, italian salad, leafy mix
  salad greens: lettuce blend, mixed salad, power greens, super greens
  salad kit: caesar kit, caesar salad, chopped kit, chopped salad; salt: salt grinder
  sandwich: blt, chicken wrap, panini; sausages: beef sausages, sausage patties
  sirloin steak: ny strip, strip loin; skim milk: nonfat milk; smoked sausage: little smokies
  snack bars: bar, chewy bar; snack cakes: creme pies, honey buns, nutty bars, oatmeal cream, oatmeal creme
  soup: bisque, cup soup; soy milk: soy beverage, soya sweetened, soya unsweetened; soy sauce: liquid aminos
  sparkling water: carbonated water, sparkling beverage, sparkling mineral water; sparkling wine: brut
  spinach: spinach salad; steak: flat iron, minute steak, sizzle steak
  stewing beef: beef stew, diced beef, stir fry beef; stewing lamb: lamb stew; stir-fry vegetables: stir fry
  string cheese: string mozzarella; sweet potatoes: kumara; tater tots: tots
  tea: english breakfast, orange pekoe; toaster pastries: toaster tarts; tomato soup: cream tomato
  tomatoes: salad tomatoes, slicing tomatoes
  tortilla chips: corn tortilla chips, restaurant tortilla, tortilla rounds, tortilla strips
  tortillas: burrito tortillas, carb balance, flour burrito, soft taco; tuna: tuna oil
  vanilla extract: imitation vanilla, pure vanilla, vanilla alcohol free
  vegetables: vegetable blend, vegetable medley, vegetable tray
  veggie burgers: beyond burger, impossible burger; vinaigrette: balsamic dressing
  vine tomatoes: cluster tomatoes, tov, truss tomatoes; watermelon: seedless melon, water melon
  waxy potatoes: gold potatoes, yellow potatoes; wheat biscuits: wheat bisks
  white bread: sandwich white, toastie white; whole chicken: chicken fryer, whole fryer
  whole milk: full cream, homogenized milk, milk vitamin d
  whole wheat bread: honey wheat, sandwich wheat, wheat bread; whole wheat pasta: wholemeal pasta
  zucchini: green squash, italian squash
`);

/** Varieties, cuts and brands that imply a food only if the description names no other. */
export const IMPLIED_FOODS = parseFoodTable(`
  1% milk: 1%; 2% milk: 2%, british semi, semi skimmed; alfredo sauce: alfredo; almonds: blue diamond
  american cheese: singles
  apples: ambrosia, braeburn, cosmic, cosmic crisp, cox, cripps pink, empire, envy, fuji, gala
  apples: golden delicious, honeycrisp, jazz, jonagold, kanzi, mcintosh, pink lady, red delicious, sugarbee
  avocados: hass; bacon: middle rashers, rashers, streaky; baked beans: bushs; bananas: cavendish, chiquita
  bread: abbotts, arnold, burgen, country harvest, farmhouse, franz, freyas, multigrain, nimble, sprouted
  bread: toastie, villaggio, vogels, warb, wholemeal, wonder; broccolini: tenderstem; burgers: patties
  butter: anchor, country life, gay lea, spreadable, unsalted quarters; caesar dressing: caesar
  cheddar: extra mature, extra sharp, sharp
  cheese: armstrong, cabot, coon, mainland, shreds, tillamook, velveeta; chicken breasts: breast
  chicken nuggets: dippers, goujons; chicken tenders: tenders; chicken thighs: thigh
  clementines: cuties, halos; coffee: arabica, colombian, starbucks, sumatra; cooked chicken: rotisserie
  cookies: arnotts; cooking spray: pam; cottage cheese: cottage, small curd; cremini mushrooms: bellas
  crescent rolls: crescent; deli meat: buddig, land o frost
  eggs: cage free, egglands, free range, free run, large brown, large grade, pasture raised, vital farms
  farfalle: bow tie; french fries: mccain, ore ida; granola bars: chewy
  grapes: crimson, green seedless, red seedless, thompson; greek yogurt: greek; ham: black forest
  heavy cream: heavy whipping; honey: capilano, manuka; hot dogs: ball park, hebrew national, nathans
  ice cream: rocky road; jam: bonne maman, hartleys, smuckers; jasmine rice: jasmine
  juice: berri, motts, oasis, welchs; long-grain rice: long grain; macaroni: elbows
  milk: beatrice, cravendale, dairy farmers, dairyland, fairlife, hood, lactaid, lactantia, natrel, neilson
  milk: pauls, sealtest; monterey jack: monterey; nuts: planters; oats: old fashioned, steel cut
  oranges: cara cara, jaffa, navel, valencia; pasta: spirals; pasta shells: shells
  pears: anjou, bartlett, bosc, conference, danjou, packham; pecorino: romano; pizza: stonebaked
  plum tomatoes: roma; pork chops: chops; potato chips: kettle
  potatoes: charlotte, desiree, fingerling, idaho, jersey royals, king edward, maris, maris piper, rooster
  potatoes: sebago, yukon; raisins: sun maid; ranch dressing: hvr; russet potatoes: russet; rye bread: rye
  salad greens: greens; salami: genoa; salmon: coho, sockeye; salsa: pace
  sausages: aidells, cumberland, jimmy dean, johnsonville, lincolnshire, links, richmond; shortening: crisco
  skim milk: skimmed; smoothie: innocent; soda: kirks, schweppes, seagrams; soup: campbells, progresso
  sour cream: daisy; soy milk: soya; soy sauce: kikkoman; stewing beef: chuck; stock: swanson
  sweet onions: vidalia; swiss cheese: swiss; tea: lipton; tomatoes: beefsteak, campari, kumato
  tortillas: guerrero, la banderita, mission; tuna: bumble bee, clover leaf, sirena, starkist, yellowfin
  turkey: butterball; white bread: sliced white; whole milk: homogenized
`);
