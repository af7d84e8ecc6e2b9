import { parseFoodTable } from './parseTable';

/** Names that only shops use for a food. They match like the catalog's names, in any order. */
export const SHOP_NAMES = parseFoodTable(`
  2% milk: light blue milk, lite milk, partly skimmed milk; almond milk: almond beverage
  american cheese: american singles, cheese singles, white american, yellow american; apples: pacific rose
  arugula: arugula salad, rocket salad
  bacon: bacon rashers, middle bacon, peameal, shortcut bacon, shoulder bacon; baking soda: bicarb soda
  bay leaves: bay; bean sprouts: mung sprouts, soybean sprouts
  beef roast: blade roast, bottom round roast, eye round roast, prime rib, rib roast, sirloin tip roast
  beef roast: standing rib; beef tenderloin: eye fillet; beer: draught, hazy, hefeweizen
  bell peppers: mini peppers, pointed peppers, ramiro peppers, romano peppers, salad peppers
  bell peppers: tri color peppers; berries: berry blend, berry medley
  biscuit dough: flaky biscuits, grands biscuits; black beans: frijoles negros
  black pepper: pepper grinder, pepper mill; black tea: ceylon; blue cheese: blue crumbles, crumbled blue
  bottled water: distilled water, drinking water, purified water
  bread: bread loaf, cob loaf, farmhouse white, half loaf, medium sliced, medium white, pain de campagne
  bread: pane di casa, thick sliced, thick white, tin loaf, vienna loaf
  bread rolls: barms, crusty rolls, finger rolls, hawaiian rolls, kaiser, morning rolls, pandesal, petit pain
  bread rolls: pretzel buns, pretzel rolls, sandwich thins, slider buns, telera; broccoli: broccoli florets
  brussels sprouts: brussels
  burgers: angus patties, cheeseburger, chuck patties, ground beef patties, ground chuck patties
  burgers: quarter pounders; butter: sweet cream butter; butter lettuce: bibb, boston lettuce
  cabbage: drumhead, sugarloaf
  cake: angel food, angel slices, bakewell, battenberg, lemon drizzle, loaf cake, madeira cake, mud cake
  cake: red velvet, tres leches, victoria sponge; cake mix: super moist
  candy: fruit chews, fruit jellies, lollies, sour belts, sour worms, taffy; canned chicken: chunk chicken
  canned chili: chili no beans, chili with beans; canned corn: corn kernels, corn niblets, kernel corn
  canned tuna: albacore, chunk light, light tuna, solid white albacore, tuna brine, tuna chunks, tuna flakes
  canned whole tomatoes: peeled tomatoes; canola oil: canola; carrots: chantenay
  cereal: choco hoops, crunch berries, frosted wheats, fruit fibre, honey hoops, honey oat clusters, hoops
  cereal: malted wheats, malties, multigrain hoops, rice pops, rice snaps, toasted oats
  cheddar: cheddar bar, cheddar jack, cheddar sticks, cheese tasty, mature cheese, mild cheese, old cheese
  cheddar: sharp cheese, tasty block, vintage cheese
  cheese: cheese bar, cheese blend, four cheese blend, italian blend cheese, pizza cheese, three cheese blend
  cherry tomatoes: cherry vine tomatoes, cherubs, cocktail tomatoes, perino, piccolo tomatoes
  cherry tomatoes: snacking tomatoes, sweet solanato; chicken: chicken steaks
  chicken breasts: boneless skinless breast, chicken cutlets, chicken escalopes, chicken fillets
  chicken breasts: chicken sizzlers, split breast; chicken legs: chicken maryland, leg quarters
  chicken noodle soup: chicken noodle; chicken sausages: chicken apple; chicken tenders: mini fillets
  chicken thighs: thigh cutlets, thigh fillets; chicken wings: chicken nibbles, party wings, wing sections
  chickpeas: garbanzo, kabuli chana, kala chana; chili flakes: pepper crushed, pepper flakes
  chilies: anaheim peppers, cubanelle peppers, finger chilies, fresno peppers, hatch chilies, long hot peppers
  chilies: pasilla peppers; chinese yam: japanese yam
  chocolate: chocolate almonds, chocolate block, chocolate coins, chocolate raisins, chocolate slab, pralines
  chocolate chips: morsels; chopped tomatoes: chopped tomatoes herbs, tomatoes chopped puree
  cilantro: coriander bunch, dhania; clementines: murcott, soft citrus, sumo citrus
  coffee: breakfast blend, classic roast, dark roast, espresso roast, french roast, gold blend, ground roast
  coffee: house blend, light roast, medium roast, pike place, plunger, whole bean; coffee pods: kcup
  colby jack: cojack, marble cheese, marble jack; coleslaw: slaw
  cooked chicken: barbecue chicken, chicken tikka pieces, fried chicken, hot chicken, roasted chicken
  cooked chicken: whole cooked chicken
  cookies: anzac, bourbon creams, garibaldi, ginger snaps, gingerbread, malted milk, milk arrowroot
  cookies: nice biscuits, shortcake biscuits, snickerdoodles, stroopwafels, wafer rolls
  cooking spray: canola spray, nonstick spray
  cordial: apple blackcurrant squash, blackcurrant nas, double strength squash, high juice, nas squash
  cordial: orange nas, summer fruits squash; cornbread mix: corn muffin mix, jiffy corn muffin
  cornflakes: corn flake cereal
  crackers: arnotts shapes, oyster crackers, rosemary crisps, table water, water biscuits, water thins
  cream of chicken soup: cream chicken; cream of mushroom soup: cream mushroom
  cremini mushrooms: baby bella, baby portobello, cremini; crusty bread: tiger bread, tiger loaf
  cucumber: continental cucumber, lebanese cucumber, salad cucumber, telegraph cucumber; cumin seeds: jeera
  curry powder: ground curry, madras powder; curry sauce: cooking sauce
  dark chocolate: cocoa dark chocolate, dark chocolate bar
  deli meat: chicken roll, cooked meat, devon, luncheon
  deli turkey: bh turkey, boarshead turkey, buddig turkey, hillshire turkey, honey turkey, om turkey
  deli turkey: oscarmayer turkey, oven roasted turkey, ovengold turkey, shaved turkey
  diced tomatoes: petite diced; digestive biscuits: chocolate digestives, milk chocolate digestives
  dip: artichoke dip, eggplant dip, onion dip, spinach dip
  donuts: apple fritters, crullers, timbits, yum yums; dried fruit: fruit mix
  drink mix: lemonade drink mix, lemonade mix; dumplings: mandu, shumai; egg whites: egg beaters
  eggs: barn eggs, colony eggs, large white eggs, white eggs; english muffins: breakfast muffins
  everything bagel seasoning: everything but bagel, everything seasoning
  feta: greek salad cheese, salad cheese; fish: battered fillets, crumbed fillets
  fish sticks: breaded fish sticks; flatbreads: lebanese bread, turkish bread
  flour: high grade flour, maida, standard flour
  french fries: beer batter chips, chunky chips, crinkle chips, crinkle cut, curly fries, home chips
  french fries: shoestring, steak fries, straight cut chips, waffle fries
  fresh mozzarella: ciliegine, mozzarella pearls
  fruit salad: fruit bowl, fruit medley, fruit platter, fruit tray, melon medley, mixed fruit
  garlic: garlic whole cloves, peeled garlic
  garlic bread: cheese garlic bread, dough balls, garlic flatbread, texas garlic, texas toast
  goat cheese: goat log; graham crackers: grahams; granola: granola cereal; granola bars: chewy granola
  grapes: cotton candy grapes; green apples: granny
  green beans: dwarf beans, haricots verts, round beans, stringless beans
  green bell peppers: green sweet peppers; green onions: bunching onions
  ground beef: ground angus, lean ground, lean mince, premium mince, prime mince; gummies: gummy
  half-and-half: half half creamer
  ham: black forest ham, champagne ham, french ham, ham steaks, honey ham, leg ham, spiral ham, virginia ham
  ham: wafer thin ham, wiltshire; heavy cream: dollop cream, pure cream; hot cross buns: hot x buns
  hot dog buns: hotdog buns, hotdog rolls; hot dogs: bun length hot dogs, bun size hot dogs, red hots
  hummus: hummous, humous; ice cream: frozen dairy dessert, neapolitan
  iced coffee: cappuccino, cold coffee, iced latte, iced long black, iced mocha; iced tea: ice tea
  imitation crab: krab, seafood extender, seafood sticks; instant coffee: coffee granules
  instant mashed potatoes: potato flakes
  instant noodles: maggi noodles, noodle bowl, noodle cup, ramyeon, ramyun
  juice: aloe drink, fruit cocktail juice, fruit nectar, juice cocktail, multivitamin drink, nectar
  juice: orange drink, peach nectar, tropical drink; kalamata olives: kalamata
  kidney beans: rajma, red kidney; lamb: lamb fillet, lamb ribs, lamb rump, lamb steaks
  lamb chops: forequarter chops, lamb loin chops; lentils: lentil beans
  lettuce: coral lettuce, fancy lettuce, green leaf, green oak, oak leaf, red leaf, red oak
  light cream: coffee cream, table cream
  mac and cheese: deluxe macaroni, kraft macaroni, macaroni cheddar, macaroni dinner, shells cheddar
  mac and cheese: velveeta shells; mangoes: champagne mangoes, honey mangoes
  margarine: baking spread, butter substitute, olive spread, soft spread, sunflower spread
  mashed potatoes: mash potatoes
  mexican cheese blend: fiesta blend, mexican blend, mexican shredded, taco blend
  milk chocolate: milk chocolate bar; mint: pudina; mints: mint imperials
  moringa pods: saragva, vegetable drumsticks; mozzarella: pizza mozzarella
  multigrain bread: 12 grain, 21 grain, 7 grain, 9 grain, seeded batch; mushrooms: swiss browns
  mustard: frenchs yellow; napa cabbage: napa, wombok; navy beans: great northern
  noodles: chow mein noodles, hakka noodles, pancit, yakisoba; oat milk: oat barista, oat beverage
  oats: instant oatmeal; oil: blended oil, mustard oil, rice bran oil, soybean oil
  olive oil: olive extra virgin; olives: castelvetrano, manzanilla
  orange juice: orange juicy bits, orange with bits; oranges: juice oranges
  pain au chocolat: pain au chocolate; pancake syrup: lite syrup, original syrup, table syrup
  parmesan: parmesan reggiano, parmigiano
  pasta sauce: arrabbiata, bolognese pasta sauce, napoletana, pasta bake sauce, pomodoro sauce, puttanesca
  pasta sauce: stir through, tomato basil sauce, vodka sauce; pasta side dish: pasta sides
  pastries: bear claws, cinnamon swirl, maple pecan plait, pain aux raisins, palmiers
  peanut butter: peanut butter spread; pears: beurre bosc
  pickles: dill chips, dill spears, dills, kosher dill; pinto beans: pinto
  pizza: classic crust pizza, deep dish, deep pan, hawaiian pizza, margherita, meat feast, meat lovers
  pizza: rising crust pizza, stuffed crust pizza, thin crust, thin crust pizza
  pork: pork cushion, pork medallions, pork ribeye, pork rump, pork sirloin, pork stir fry
  pork chops: loin chops, pork cutlets; pork ribs: back ribs, country style ribs, side ribs, st louis ribs
  pork shoulder: boston butt, pork leg, pork picnic, pork scotch
  potato chips: kettle chips, prawn cocktail crisps, ready salted, ripple chips, salt vinegar
  potatoes: dutch cream, maris piper, roast potatoes, roasties, spuds
  pumpkin: crown pumpkin, jap pumpkin, pie pumpkin; quiche: quiche lorraine
  red bell peppers: red sweet peppers
  red wine: beaujolais, bordeaux, cab sauv, cabernet merlot, carmenere, primitivo, red blend
  rice: calrose, idli rice, medium grain, parboiled, pilau rice, ponni, sona masoori
  rice mix: rice sides, risotto, spanish rice, yellow rice
  roasted red peppers: roasted bell peppers, roasted red bell peppers; rosé: white zinfandel, zinfandel rose
  round steak: bottom round, eye round, top round; salad dressing: thousand island
  salad greens: baby greens, baby leaf, baby leaves, bistro salad, crispy salad, field greens, garden salad
  salad greens: house salad, italian salad, leaf mix, leaf salad, leafy mix, lettuce blend, mixed salad
  salad greens: power greens, rainbow salad, side salad, super greens, tender greens
  salad kit: caesar kit, caesar salad, chopped kit, chopped salad; salmon: salmon steaks; salt: salt grinder
  sandwich: blt, chicken club, chicken wrap, club sandwich, egg cress, egg mayo, ham cheese sandwich, ham sub
  sandwich: italian sub, panini, ploughmans sandwich, tuna sweetcorn, turkey sub
  sausages: beef sausages, pigs blankets, precooked sausages, sausage patties, sizzlers, snags, thick pork
  sausages: thin pork; shallots: echalion, eschalots; short ribs: beef ribs; shrimp: prawn cutlets
  sirloin steak: ny strip, strip loin; skim milk: calci trim, nonfat milk, trim milk
  skirt steak: flap meat, flap steak; smoked sausage: little smokies; snack bars: bar, chewy bar
  snack cakes: creme pies, honey buns, nutty bars, oatmeal cream, oatmeal creme; soup: bisque, cup soup
  sour cream: crema mexicana; soy milk: soy beverage, soya sweetened, soya unsweetened
  soy sauce: liquid aminos
  sparkling water: carbonated water, flavored water, sparkling beverage, sparkling mineral water
  sparkling wine: brut; spinach: palak, spinach salad
  steak: blade steak, carne asada, denver steak, flat iron, frying steak, hanger steak, minute steak
  steak: oyster blade, sandwich steak, sizzle steak
  stewing beef: beef stew, casserole beef, casserole steak, diced beef, stir fry beef; stewing lamb: lamb stew
  stir-fry vegetables: stir fry; string cheese: string mozzarella; sugar: raw sugar
  swordfish: swordfish steaks; tater tots: tots
  tea: assam, darjeeling, english breakfast, gold tea, orange pekoe, red label
  toaster pastries: toaster tarts; tofu pudding: soy dessert, soy pudding, tofu dessert, tofu fa
  tomato soup: cream tomato; tomatoes: salad tomatoes, slicing tomatoes
  tortilla chips: corn tortilla chips, restaurant tortilla, tortilla rounds, tortilla strips
  tortillas: burrito tortillas, carb balance, flour burrito, soft taco; trail mix: fruit nut mix, scroggin
  tuna: tuna oil; turkey: turkey drumsticks, turkey steaks, turkey tenderloin, turkey thighs, turkey wings
  turmeric: haldi; vanilla extract: imitation vanilla, pure vanilla, vanilla alcohol free
  vegetables: casserole vegetables, root vegetables, soup vegetables, vegetable blend, vegetable medley
  vegetables: vegetable tray, winter vegetables; veggie burgers: beyond burger, impossible burger
  venison: venison steaks; vinaigrette: balsamic dressing
  vine tomatoes: cluster tomatoes, tov, truss tomatoes; watermelon: seedless melon, water melon
  waxy potatoes: gold potatoes, yellow potatoes; wheat biscuits: wheat bisks
  white bread: sandwich white, toastie white; white wine: picpoul, sauv blanc, soave, vinho verde
  whole chicken: chicken fryer, whole fryer
  whole milk: 3% milk, blue top, full cream, homogenized milk, milk vitamin d, standard milk
  whole wheat bread: honey wheat, sandwich wheat, wheat bread; whole wheat flour: white whole wheat flour
  whole wheat pasta: wholemeal pasta; zucchini: green squash, italian squash
`);

/** Varieties, cuts and brands that imply a food only if the description names no other. */
export const IMPLIED_FOODS = parseFoodTable(`
  1% milk: 1%; 2% milk: 2%, british semi, semi skimmed; alfredo sauce: alfredo; almonds: blue diamond
  american cheese: singles
  apples: ambrosia, autumn glory, braeburn, cortland, cosmic, cosmic crisp, cox, cripps pink, empire, envy
  apples: evercrisp, fuji, gala, golden delicious, honeycrisp, jazz, jonagold, jonathan, kanzi, koru, macoun
  apples: mcintosh, modi, opal, pinata, pink lady, red delicious, rockit, smitten, snapdragon, spartan
  apples: sugarbee, sweetango; avocados: hass, shepard; bacon: middle rashers, rashers, rindless, streaky
  baked beans: bushs; bananas: cavendish, chiquita
  bread: abbotts, arnold, burgen, country harvest, farmhouse, franz, freyas, multigrain, nimble, sprouted
  bread: toastie, villaggio, vogels, warb, wholemeal, wonder; broccolini: tenderstem; burgers: patties
  butter: anchor, country life, gay lea, spreadable, unsalted quarters; caesar dressing: caesar
  cheddar: extra mature, extra sharp, sharp
  cheese: armstrong, cabot, coon, mainland, shreds, tillamook, velveeta; cherries: bing, rainier
  chicken: ingham, tegel; chicken breasts: breast; chicken nuggets: dippers, goujons; chicken tenders: tenders
  chicken thighs: thigh; clementines: afourer, cuties, halos, nadorcott
  coffee: americano, arabica, colombian, flat white, long black, mocha, starbucks, sumatra
  cooked chicken: rotisserie; cookies: arnotts, bear paws; cooking spray: pam
  cottage cheese: cottage, small curd; cremini mushrooms: bellas; crescent rolls: crescent
  cucumber: telegraph; dates: deglet; deli meat: buddig, land o frost
  eggs: burnbrae, cage free, egglands, free range, free run, gray ridge, happy egg, large brown, large grade
  eggs: nellies, pasture raised, vital farms; farfalle: bow tie; french fries: mccain, ore ida
  granola bars: chewy
  grapes: autumn crisp, concord, crimson, green seedless, moon drops, muscat, red globe, red seedless, sable
  grapes: thompson; greek yogurt: greek; ham: black forest; heavy cream: heavy whipping
  honey: capilano, manuka; hot dogs: ball park, hebrew national, nathans; ice cream: rocky road
  jasmine rice: jasmine; juice: berri, motts, oasis; kiwis: sungold, zespri; lentils: dal, dhal
  long-grain rice: long grain; macaroni: elbows
  mangoes: alphonso, ataulfo, calypso, keitt, kensington pride, kesar, tommy atkins
  milk: beatrice, cravendale, dairy farmers, dairyland, fairlife, hood, lactaid, lactantia, natrel, neilson
  milk: pauls, sealtest; monterey jack: monterey; nuts: planters; oats: old fashioned, steel cut
  oranges: cara cara, jaffa, navel, valencia; pasta: spirals; pasta shells: shells
  pears: anjou, bartlett, bosc, comice, concorde, conference, danjou, forelle, packham, rocha, seckel
  pears: taylors gold, williams; pecorino: romano; persimmons: fuyu, hachiya; pizza: stonebaked, supreme
  plum tomatoes: roma; pork chops: chops; potato chips: kettle, ripples
  potatoes: agria, charlotte, desiree, fingerling, idaho, jersey royals, kestrel, king edward, kipfler
  potatoes: marabel, maris, maris piper, nadine, perlas, rooster, sebago, vivaldi, yukon; pumpkin: jarrahdale
  raisins: sun maid; ranch dressing: hvr; russet potatoes: russet; rye bread: rye; salad greens: greens
  salami: genoa; salmon: chinook, coho, sockeye, steelhead; salsa: pace
  sausages: aidells, cumberland, jimmy dean, johnsonville, lincolnshire, links, richmond; shortening: crisco
  skim milk: skimmed; smoothie: innocent; soda: kirks, schweppes, seagrams; soup: campbells; sour cream: daisy
  soy milk: soya; soy sauce: kikkoman; stewing beef: chuck; sweet onions: vidalia, walla walla
  swiss cheese: swiss; tea: lipton; tomatoes: beefsteak, campari, kumato, on the vine, truss
  tortillas: guerrero, la banderita, mission; tuna: bumble bee, clover leaf, sirena, starkist, yellowfin
  turkey: butterball; white bread: sliced white; white fish: dory, moki, trevally, warehou
  whole milk: homogenized; wine: pinot, sauvignon, vino; yorkshire puddings: yorkshires
`);
