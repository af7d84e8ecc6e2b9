import { parseFoodTable } from './parseTable';

/** Names that only shops use for a food. They match like the catalog's names, in any order. */
export const SHOP_NAMES = parseFoodTable(`
  2% milk: light blue milk, lite milk, partly skimmed milk; almond milk: almond beverage
  american cheese: american singles, cheese singles, white american, yellow american; apples: pacific rose
  arugula: arugula salad, rocket salad; baby carrots: baby cut, baby peeled
  bacon: bacon rashers, middle bacon, peameal, shortcut bacon, shoulder bacon; baking soda: bicarb soda
  bay leaves: bay; bean sprouts: mung sprouts, soybean sprouts
  beef roast: blade roast, bottom round roast, eye round roast, prime rib, rib roast, sirloin tip roast
  beef roast: standing rib; beef tenderloin: eye fillet; beer: draught, hazy, hefeweizen
  bell peppers: mini peppers, pointed peppers, ramiro peppers, romano peppers, salad peppers
  bell peppers: tri color peppers; berries: berry blend, berry medley
  biscuit dough: flaky biscuits, grands biscuits; black beans: frijoles negros
  black pepper: pepper grinder, pepper mill; black tea: ceylon; blue cheese: blue crumbles, crumbled blue
  bok choy: bok choy sprouts, shanghai choy; bottled water: distilled water, drinking water, purified water
  bread: bread loaf, cob loaf, farmhouse white, half loaf, medium sliced, medium white, pain de campagne
  bread: pane di casa, thick sliced, thick white, tin loaf, vienna loaf
  bread rolls: barms, crusty rolls, finger rolls, hawaiian rolls, kaiser, morning rolls, pandesal, petit pain
  bread rolls: pretzel buns, pretzel rolls, sandwich thins, slider buns, telera; broccoli: broccoli florets
  brussels sprouts: brussels; burger buns: brioche burger, sandwich buns, seeded buns, sesame buns
  burgers: angus patties, cheeseburger, chuck patties, ground beef patties, ground chuck patties
  burgers: quarter pounders; butter: sweet cream butter; butter lettuce: bibb, boston lettuce
  cabbage: drumhead, sugarloaf
  cake: angel food, angel slices, bakewell, battenberg, lemon drizzle, loaf cake, madeira cake, mud cake
  cake: red velvet, tres leches, victoria sponge; cake mix: super moist
  candy: fruit chews, fruit jellies, lollies, sour belts, sour worms, taffy; canned chicken: chunk chicken
  canned chili: chili no beans, chili with beans; canned corn: corn kernels, corn niblets, kernel corn
  canned peaches: diced peaches, peach halves syrup, peach slices juice, peaches light syrup
  canned pineapple: crushed pineapple, pineapple chunks juice, pineapple slices juice, pineapple tidbits
  canned tuna: albacore, chunk light, light tuna, solid white albacore, tuna brine, tuna chunks, tuna flakes
  canned whole tomatoes: peeled tomatoes; canola oil: canola; carrots: chantenay
  cereal: choco hoops, choco pillows, cocoa rice, corn squares, crisp rice, crispy rice, crunch berries
  cereal: frosted flake, frosted shredded wheat, frosted wheats, fruit fibre, fruit rings, honey hoops
  cereal: honey oat clusters, honey oat flakes, honey oats, hoops, malted wheats, malties, multigrain hoops
  cereal: oat clusters, oat flakes, oat squares, rice pops, rice snaps, rice squares, toasted oats
  cereal: wheat squares
  cheddar: cheddar bar, cheddar jack, cheddar sticks, cheese tasty, mature cheese, mild cheese, old cheese
  cheddar: sharp cheese, tasty block, vintage cheese
  cheese: cheese bar, cheese blend, fancy shredded, finely shredded, four cheese blend, italian blend cheese
  cheese: pizza cheese, shredded blend, three cheese blend
  cherry tomatoes: cherry vine tomatoes, cherubs, cocktail tomatoes, perino, piccolo tomatoes
  cherry tomatoes: snacking tomatoes, sweet solanato; chicken: chicken steaks
  chicken breasts: boneless skinless breast, chicken cutlets, chicken escalopes, chicken fillets
  chicken breasts: chicken sizzlers, split breast; chicken legs: chicken maryland, leg quarters
  chicken noodle soup: chicken noodle; chicken sausages: chicken apple
  chicken tenders: chicken fingers, mini fillets; chicken thighs: thigh cutlets, thigh fillets
  chicken wings: chicken nibbles, party wings, wing sections; chickpeas: garbanzo, kabuli chana, kala chana
  chili flakes: pepper crushed, pepper flakes
  chilies: anaheim peppers, cubanelle peppers, finger chilies, fresno peppers, hatch chilies, long hot peppers
  chilies: pasilla peppers; chinese yam: japanese yam
  chocolate: chocolate almonds, chocolate block, chocolate coins, chocolate raisins, chocolate slab, pralines
  chocolate chips: morsels, semi sweet chips, semisweet chips
  chopped tomatoes: chopped tomatoes herbs, tomatoes chopped puree; cilantro: coriander bunch, dhania
  clementines: murcott, soft citrus, sumo citrus
  coffee: breakfast blend, classic roast, dark roast, espresso roast, french roast, gold blend, ground roast
  coffee: house blend, light roast, medium roast, pike place, plunger, whole bean; coffee pods: kcup
  colby jack: cojack, marble cheese, marble jack; coleslaw: slaw
  condensed milk: sweet condensed, sweetened condensed
  cooked chicken: barbecue chicken, chicken tikka pieces, fried chicken, hot chicken, roasted chicken
  cooked chicken: whole cooked chicken
  cookies: anzac, bourbon creams, garibaldi, ginger snaps, gingerbread, malted milk, milk arrowroot
  cookies: nice biscuits, shortcake biscuits, snickerdoodles, stroopwafels, wafer rolls
  cooking spray: canola spray, nonstick spray
  cordial: apple blackcurrant squash, blackcurrant nas, double strength squash, high juice, nas squash
  cordial: orange nas, summer fruits squash; cornbread mix: corn muffin mix, jiffy corn muffin
  corned beef: corned silverside; cornflakes: corn flake cereal; cornstarch: argo starch
  crackers: arnotts shapes, oyster crackers, rosemary crisps, table water, water biscuits, water thins
  cream of chicken soup: cream chicken; cream of mushroom soup: cream mushroom
  cremini mushrooms: baby bella, baby portobello, cremini; crusty bread: tiger bread, tiger loaf
  cucumber: continental cucumber, lebanese cucumber, salad cucumber, telegraph cucumber; cumin seeds: jeera
  curry powder: ground curry, madras powder; curry sauce: cooking sauce
  dark chocolate: bittersweet bar, cocoa dark chocolate, dark chocolate bar
  deli meat: chicken roll, cooked meat, devon, luncheon, montreal smoked meat, smoked meat
  deli turkey: bh turkey, boarshead turkey, buddig turkey, hillshire turkey, honey turkey, om turkey
  deli turkey: oscarmayer turkey, oven roasted turkey, ovengold turkey, shaved turkey
  diced tomatoes: petite diced; digestive biscuits: chocolate digestives, milk chocolate digestives
  dip: artichoke dip, eggplant dip, onion dip, spinach dip
  donuts: apple fritters, crullers, timbits, yum yums; dried fruit: fruit mix
  drink mix: lemonade drink mix, lemonade mix; dumplings: mandu, shumai; egg whites: egg beaters
  eggs: barn eggs, colony eggs, large white eggs, white eggs; english muffins: breakfast muffins
  everything bagel seasoning: everything but bagel, everything seasoning
  feta: greek salad cheese, salad cheese; fish: battered fillets, crumbed fillets
  fish sticks: breaded fish sticks, cod fingers, cod sticks, gortons sticks, haddock fingers, omega fingers
  fish sticks: pollock fingers, salmon fingers; flatbreads: lebanese bread, turkish bread
  flour: high grade flour, maida, standard flour
  french fries: beer batter chips, chunky chips, crinkle chips, crinkle cut, home chips, shoestring
  french fries: steak fries, straight cut chips, waffle fries; fresh mozzarella: ciliegine, mozzarella pearls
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
  hot dog buns: hotdog buns, hotdog rolls
  hot dogs: ballpark beef, bun length hot dogs, bun size hot dogs, nathans beef, red hots
  hummus: hummous, humous; ice cream: frozen dairy dessert, neapolitan
  ice cream cones: cake cones, sugar cones, wafer cones, waffle cones
  iced coffee: cappuccino, cold coffee, iced latte, iced long black, iced mocha
  iced tea: ice tea, lemon ice tea, peach ice tea, unsweet tea, unsweetened tea
  imitation crab: krab, seafood extender, seafood sticks; instant coffee: coffee granules
  instant mashed potatoes: potato flakes
  instant noodles: beef flavor noodles, bowl noodles, chicken flavor noodles, curry noodles, maggi noodles
  instant noodles: minute noodles, myun, noodle bowl, noodle cup, ramen cup, ramyeon, ramyun
  juice: aloe drink, fruit cocktail juice, fruit nectar, juice cocktail, multivitamin drink, nectar
  juice: orange drink, peach nectar, tropical drink; kalamata olives: kalamata
  kidney beans: rajma, red kidney; lamb: lamb fillet, lamb ribs, lamb rump, lamb steaks
  lamb chops: forequarter chops, lamb loin chops; lentils: lentil beans
  lettuce: coral lettuce, fancy lettuce, green leaf, green oak, oak leaf, red leaf, red oak
  light cream: coffee cream, table cream
  mac and cheese: deluxe macaroni, kraft macaroni, macaroni cheddar, macaroni dinner, shells cheddar
  mac and cheese: velveeta shells; mangoes: champagne mangoes, honey mangoes
  margarine: baking spread, butter substitute, olive spread, soft spread, sunflower spread
  mashed potatoes: mash potatoes; meat pie: mince cheese pie, steak bake, steak kidney pie, steak slice
  mexican cheese blend: fiesta blend, mexican blend, mexican shredded, taco blend
  milk chocolate: milk chocolate bar; mint: pudina; mints: mint imperials
  moringa pods: saragva, vegetable drumsticks; mozzarella: pizza mozzarella
  multigrain bread: 12 grain, 21 grain, 7 grain, 9 grain, grain toast, mixed grain, multigrain toast
  multigrain bread: seeded batch, seeded loaf, soy linseed; mushrooms: swiss browns; mustard: frenchs yellow
  napa cabbage: napa, wombok; navy beans: great northern
  noodles: chow mein noodles, hakka noodles, pancit, stir fry noodles, straight to wok, yakisoba
  oat milk: oat barista, oat beverage; oats: instant oatmeal
  oil: blended oil, mustard oil, rice bran oil, soybean oil; olive oil: olive extra virgin
  olives: castelvetrano, manzanilla, olive bar; orange juice: orange juicy bits, orange with bits
  oranges: juice oranges; pain au chocolat: pain au chocolate
  pancake syrup: lite syrup, original syrup, table syrup; parmesan: parmesan reggiano, parmigiano
  pasta sauce: arrabbiata, bolognese pasta sauce, napoletana, pasta bake sauce, pomodoro sauce, puttanesca
  pasta sauce: stir through, tomato basil sauce, vodka sauce; pasta side dish: pasta sides
  pastries: bear claws, cinnamon swirl, maple pecan plait, pain aux raisins, palmiers
  peanut butter: peanut butter spread; pears: beurre bosc
  pickles: baby dill, bread butter chips, dill chips, dill slices, dill spears, dill stackers, dills
  pickles: garlic dill, hamburger dill, kosher dill, polish dill, whole dill, zesty dill; pinto beans: pinto
  pizza: classic crust pizza, deep dish, deep pan, hawaiian pizza, margherita, meat feast, meat lovers
  pizza: rising crust, rising crust pizza, stonebaked pepperoni, stuffed crust, stuffed crust pizza
  pizza: thin crispy, thin crust, thin crust cheese, thin crust pepperoni, thin crust pizza
  pizza rolls: totinos rolls
  pork: pork cushion, pork medallions, pork ribeye, pork rump, pork sirloin, pork stir fry
  pork chops: loin chops, pork cutlets; pork ribs: back ribs, country style ribs, side ribs, st louis ribs
  pork sausages: pork apple sausages, pork fennel sausages, pork leek sausages
  pork shoulder: boston butt, pork leg, pork picnic, pork scotch
  potato chips: kettle chips, prawn cocktail crisps, ready salted, ripple chips, salt vinegar
  potatoes: dutch cream, maris piper, roast potatoes, roasties, spuds
  pumpkin: crown pumpkin, jap pumpkin, pie pumpkin; pumpkin purée: libbys pumpkin, pure pumpkin
  quiche: quiche lorraine; ready meal: hot food bar; red bell peppers: red sweet peppers
  red wine: beaujolais, bordeaux, cab sauv, cabernet merlot, carmenere, primitivo, red blend
  rice: calrose, idli rice, medium grain, parboiled, pilau rice, ponni, sona masoori
  rice mix: knorr sides, rice sides, risotto, spanish rice, yellow rice
  roasted red peppers: roasted bell peppers, roasted red bell peppers; rosé: white zinfandel, zinfandel rose
  round steak: bottom round, eye round, top round; salad dressing: thousand island
  salad greens: baby greens, baby leaf, baby leaves, babyleaf salad, bistro salad, butterhead salad
  salad greens: crispy salad, field greens, garden salad, herb salad, house salad, italian salad
  salad greens: italian style salad, leaf mix, leaf salad, leafy mix, lettuce blend, mixed leaf, mixed salad
  salad greens: power greens, rainbow salad, salad bar, side salad, spring salad, super greens
  salad greens: sweet crunchy salad, tender greens
  salad kit: caesar kit, caesar salad, chopped kit, chopped salad; salmon: salmon steaks; salt: salt grinder
  sandwich: all day breakfast, blt, cheese ploughmans, chicken bacon sub, chicken bacon wrap
  sandwich: chicken caesar wrap, chicken club, chicken mayo, chicken wrap, club sandwich, egg cress, egg mayo
  sandwich: falafel wrap, ham cheese sandwich, ham cheese wrap, ham mustard sandwich, ham sub
  sandwich: hoisin duck wrap, italian sub, panini, ploughmans sandwich, prawn mayo, tuna sweetcorn, turkey sub
  sausages: beef sausages, cheese kransky, kransky, pigs blankets, precooked sausages, sausage patties
  sausages: sizzlers, snags, thick pork, thin pork; shallots: echalion, eschalots; short ribs: beef ribs
  shrimp: prawn cutlets; sirloin steak: ny strip, strip loin; skim milk: calci trim, nonfat milk, trim milk
  skirt steak: flap meat, flap steak; smoked sausage: little smokies; snack bars: bar, chewy bar
  snack cakes: creme pies, honey buns, nutty bars, oatmeal cream, oatmeal creme; soup: bisque, cup soup
  sour cream: crema mexicana
  sourdough: sourdough batard, sourdough bloomer, sourdough boule, sourdough cob, sourdough loaf
  soy milk: soy beverage, soya sweetened, soya unsweetened; soy sauce: liquid aminos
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
  white bread: sandwich white, soft white bread, toastie white, white bloomer, white sandwich loaf
  white bread: white sliced loaf, white toast; white wine: picpoul, sauv blanc, soave, vinho verde
  whole chicken: butterflied chicken, chicken fryer, chicken roaster, oven ready chicken, roasting chicken
  whole chicken: spatchcock chicken, whole fryer, young chicken
  whole milk: 3% milk, blue top, full cream, homogenized milk, milk vitamin d, standard milk
  whole wheat bread: honey wheat, sandwich wheat, wheat bread, wheat toast, wheatmeal, wholemeal medium
  whole wheat bread: wholemeal sandwich, wholemeal thick, wholemeal toast
  whole wheat flour: white whole wheat flour; whole wheat pasta: wholemeal pasta
  wholegrain mustard: coarse ground mustard, old style mustard, stone ground mustard, stoneground mustard
  zucchini: green squash, italian squash
`);

/** Varieties, cuts and brands that imply a food only if the description names no other. */
export const IMPLIED_FOODS = parseFoodTable(`
  1% milk: 1%; 2% milk: 2%, british semi, semi skimmed; alfredo sauce: alfredo; almonds: blue diamond
  american cheese: singles
  apples: ambrosia, autumn glory, braeburn, bramley, cortland, cosmic, cosmic crisp, cox, cripps pink, empire
  apples: envy, evercrisp, fuji, gala, golden delicious, honeycrisp, jazz, jonagold, jonathan, kanzi, koru
  apples: macoun, mcintosh, modi, opal, pinata, pink lady, red del, red delicious, rockit, smitten, snapdragon
  apples: spartan, sugarbee, sweetango; arborio rice: carnaroli; avocados: hass, shepard
  back bacon: smoked back, unsmoked back; bacon: middle rashers, rashers, rindless, streaky
  baked beans: bushs; baking soda: bicarbonate; bananas: cavendish, chiquita
  barbecue sauce: hickory barbecue, honey barbecue; black-eyed peas: black eyed, blackeye
  borlotti beans: borlotti; bottled water: purified
  bread: abbotts, arnold, burgen, country harvest, farmhouse, franz, freyas, granary, multigrain, nimble
  bread: sprouted, toastie, villaggio, vogels, warb, wholegrain, wholemeal, wonder; bread flour: strong white
  broccolini: tenderstem; brown sugar: dark brown, demerara, light brown, muscovado, turbinado
  burgers: patties; butter: anchor, country life, gay lea, spreadable, unsalted quarters
  caesar dressing: caesar; canned corn: whole kernel; canned tomatoes: fire roasted, san marzano, stewed
  canola oil: rapeseed; caster sugar: caster; chamomile tea: chamomile
  cheddar: extra mature, extra sharp, sharp
  cheese: armstrong, cabot, coon, mainland, shreds, tillamook, velveeta; cherries: bing, rainier
  chicken: ingham, tegel; chicken breasts: breast; chicken nuggets: dippers, goujons; chicken tenders: tenders
  chicken thighs: thigh; chocolate chips: semi sweet, semisweet
  clementines: afourer, cuties, halos, nadorcott; clotted cream: clotted
  coffee: americano, arabica, colombian, flat white, long black, mocha, starbucks, sumatra
  condensed milk: condensed; cooked chicken: rotisserie; cookies: arnotts, bear paws; cooking spray: pam
  corned beef: corned; cottage cheese: cottage, small curd; cremini mushrooms: bellas
  crescent rolls: crescent; cucumber: telegraph; dark chocolate: bittersweet; dates: deglet, medjool
  deli meat: buddig, land o frost
  eggs: brown large, burnbrae, cage free, egglands, free range, free run, grade aa, grade large, gray ridge
  eggs: happy egg, jumbo white, large brown, large grade, large white, nellies, pasture raised, vital farms
  evaporated milk: evaporated; farfalle: bow tie; flank steak: flank
  french fries: crinkles, mccain, ore ida, seasoned curly; garam masala: garam; granola bars: chewy
  granulated sugar: granulated
  grapes: autumn crisp, concord, crimson, green seedless, moon drops, muscat, red globe, red seedless, sable
  grapes: thompson; grapeseed oil: grapeseed; greek yogurt: greek; ham: black forest
  heavy cream: heavy whipping, whipping; honey: capilano, manuka; hot cross buns: hot cross
  hot dogs: hebrew national, nathans; ice cream: rocky road; jasmine rice: jasmine; juice: berri, motts
  kale: cavolo; kiwis: sungold, zespri; lactose-free milk: lactose free; lentils: dal, dhal
  long-grain rice: long grain; macaroni: elbows
  mangoes: alphonso, ataulfo, calypso, keitt, kensington pride, kesar, tommy atkins
  maraschino cherries: maraschino; margarine: buttery; mashed potatoes: mashed; mexican cheese blend: fiesta
  milk: beatrice, cravendale, dairy farmers, dairyland, fairlife, hood, lactaid, lactantia, natrel, neilson
  milk: pauls, sealtest; monterey jack: monterey; mushrooms: closed cup; noodles: hokkien; nuts: planters
  oats: old fashioned, steel cut; oranges: cara cara, jaffa, navel, valencia; parmesan: grana
  parsley: flat leaf; pasta: spirals; pasta shells: shells; peanuts: dry roasted
  pears: anjou, bartlett, bosc, comice, concorde, conference, danjou, forelle, packham, rocha, seckel
  pears: taylors gold, williams; pecorino: romano; persimmons: fuyu, hachiya; pizza: stonebaked, supreme
  plum tomatoes: roma; poppy seeds: poppy; pork chops: chops; pork ribs: baby back, st louis
  potato chips: kettle, ripples
  potatoes: agria, charlotte, desiree, fingerling, idaho, jersey royals, kestrel, king edward, kipfler
  potatoes: marabel, maris, maris piper, nadine, perlas, rooster, sebago, vivaldi, yukon
  powdered sugar: confectioners; prosciutto: parma; pumpkin: jarrahdale; raisins: sun maid
  ranch dressing: hvr; ravioli: agnolotti; refried beans: refried; russet potatoes: russet; rye bread: rye
  salad greens: greens; salami: cabanossi, genoa, kabanos, sopressa; salmon: chinook, coho, sockeye, steelhead
  salsa: pace, picante; salt: himalayan, iodized, maldon
  sausages: aidells, cumberland, jimmy dean, johnsonville, lincolnshire, links, richmond; savoy cabbage: savoy
  self-raising flour: self raising, self rising; sesame seeds: sesame; shishito peppers: shishito
  shortcrust pastry: shortcrust; shortening: crisco; shredded coconut: desiccated; skim milk: skimmed
  smoked sausage: polska; smoothie: innocent; soda: kirks, schweppes, seagrams; soup: campbells
  sour cream: daisy, soured; soy milk: soya; soy sauce: kikkoman; sparkling water: sparkling
  stewing beef: braising, chuck, stewing; sub rolls: hoagie; sun-dried tomatoes: sun dried, sundried
  sweet onions: vidalia, walla walla; sweet pickle: branston; swiss cheese: swiss
  tartar sauce: tartar, tartare; tea: lipton; teriyaki sauce: teriyaki; tofu: extra firm, silken
  tomatoes: beefsteak, campari, kumato, on the vine, truss; tortillas: guerrero, la banderita, mission
  tuna: bumble bee, clover leaf, sirena, starkist, yellowfin; turkey: butterball; white bread: sliced white
  white fish: dory, moki, trevally, warehou; white wine: chenin; whole milk: homogenized
  wine: pinot, sauvignon, vino; worcestershire sauce: worcester; yeast: active dry, fast action
  yorkshire puddings: yorkshires
`);
