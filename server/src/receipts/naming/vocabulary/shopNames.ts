import { parseFoodTable } from '../parseTable';

/** Names that only shops use for a food. They match like the catalog's names, in any order. */
export const SHOP_NAMES = parseFoodTable(`
  2% milk: light blue milk, lite milk, partly skimmed milk; almond milk: almond beverage, almond nondairy
  american cheese: american singles, american slices, cheese food, cheese singles, white american
  american cheese: yellow american; anchovies: ikan bilis; apples: pacific rose
  applesauce: apple pouches, apple squeeze; arugula: arugula salad, rocket salad, roquette, wild roquette
  asian greens: a choy, amaranth, bayam, chinese spinach, en choy, malabar spinach, tong ho, tung ho
  asian greens: yam leaves; baby carrots: baby cut, baby peeled
  bacon: bacon ends, bacon lardon pieces, bacon medallions, bacon rashers, center cut bacon, cooking bacon
  bacon: middle bacon, peameal, shortcut bacon, shoulder bacon
  bacon bits: bacon crumbles, bacon pieces, crumbled bacon
  baguette: demi baguette, ficelle, flute bread, french loaf, white baton
  baked beans: beans maple, beans molasses, beans tomato sauce; baking soda: bicarb soda
  bananas: cooking bananas, lady finger bananas; bay leaves: bay; bean sprouts: mung sprouts, soybean sprouts
  beef: barbacoa, beef bulgogi, beef cheeks, beef goulash, beef milanesa, beef shabu, beef tendon, beef tongue
  beef: shaved beef
  beef roast: blade roast, bolar blade, bottom round roast, brisket point roast, cross rib roast
  beef roast: eye round roast, inside round roast, outside round roast, roasting beef, roasting joint
  beef roast: shoulder roast, sirloin tip roast, standing rib; beef tenderloin: eye fillet
  beer: draught, hazy, hefeweizen
  bell peppers: mini peppers, pointed peppers, ramiro peppers, romano peppers, salad peppers
  bell peppers: tri color peppers; berries: berry blend, berry medley
  bird's eye chilies: birdseye chilies, chili padi
  biscuit dough: flaky biscuits, flaky layers, grands biscuits, homestyle biscuits, jumbo biscuits
  biscuit dough: southern biscuits; black beans: frijoles negros; black pepper: pepper grinder, pepper mill
  black tea: ceylon; blue cheese: blue crumbles, crumbled blue; blueberries: berry blue
  bok choy: baby choy, bai cai, bok choy mui, bok choy sprouts, nai bai, pechay, pok choy, shanghai bok
  bok choy: shanghai choy, shanghai greens, xiao bai cai
  bottled water: alkaline water, artesian water, distilled water, drinking water, eau de source
  bottled water: purified water; bratwurst: cheddarwurst, knockwurst, weisswurst
  bread: batch loaf, bread loaf, cob loaf, farmhouse loaf, farmhouse white, half loaf, hi fibre loaf
  bread: medium sliced, medium white, milk loaf, pain de campagne, pain de mie, pain tranche, pane di casa
  bread: potato loaf, sandwich loaf, super soft loaf, texas loaf, thick sliced, thick white, tin loaf
  bread: toast loaf, vienna loaf
  bread rolls: barms, blaa, brioche slider, cobs rolls, crusty rolls, damper rolls, finger rolls, floury baps
  bread rolls: hawaiian rolls, kaiser, lunch rolls, morning rolls, pandesal, petit pain, portuguese rolls
  bread rolls: pretzel buns, pretzel rolls, sandwich skinnys, scotch rolls, slider buns, slider rolls
  bread rolls: sweet rolls, telera, tiger rolls
  breaded fish: battered cod, battered haddock, beer battered fillets, breaded cod, breaded flounder
  breaded fish: breaded haddock, breaded plaice, breaded pollock, breaded sole, breaded tilapia, chip shop cod
  breaded fish: chip shop fillets, crispy fish fillets, crumbed fish, crumbed hoki, oven bake crumb
  breakfast biscuits: soft bakes; breakfast sausages: breakfast links, breakfast patties
  broccoli: broccoli florets; brussels sprouts: brussels
  burger buns: brioche burger, burger rolls, hamburger rolls, sandwich buns, seeded buns, sesame buns
  burgers: angus patties, beef quarter pounders, cheeseburger, chuck patties, grill steaks
  burgers: ground beef patties, ground chuck patties, quarter pounders, rissoles, sirloin patties
  burgers: sliders beef, smash burgers, wagyu patties
  butter: butter quarters, butter solids, cultured butter, european butter, semi soft butter
  butter: spreadable butter, sweet cream butter, whipped butter; butter lettuce: bibb, boston lettuce
  cabbage: beijing cabbage, drumhead, flat cabbage, round cabbage, sugarloaf, taiwan cabbage, york cabbage
  cake: angel food, angel slices, bakewell, banana cake, barmbrack, battenberg, butter cake, caterpillar cake
  cake: cherry bakewells, creme cake, gateau, layer cake, lemon drizzle, lemon slices, loaf cake, madeira cake
  cake: marble cake, mud cake, red velvet, sheet cake, swiss gateau, tray bake, tres leches, victoria sponge
  cake mix: super moist
  candy: cola bottles, fizzy cola bottles, fizzy sweets, fruit chews, fruit jellies, hard candy, jelly snakes
  candy: lollies, midget gems, party mix lollies, rock candy, sour belts, sour straws, sour worms
  candy: strawberry laces, taffy; canned chicken: chunk chicken
  canned chili: chili no beans, chili with beans
  canned chopped tomatoes: diced tomatoes chilies, finely chopped tomatoes, polpa, tomatoes green chilies
  canned corn: corn kernels, corn niblets, golden corn, kernel corn, peaches cream corn, super sweet kernels
  canned corn: sweetcorn water; canned green beans: cut green beans, french style green beans
  canned peaches: delmonte peaches, diced peaches, peach cups, peach halves syrup, peach slices juice
  canned peaches: peaches juice, peaches light syrup, sliced peaches syrup
  canned pineapple: crushed pineapple, pineapple chunks juice, pineapple slices juice, pineapple tidbits
  canned tomatoes: pomodori pelati
  canned tuna: albacore, chunk light, flaked tuna, light tuna, solid white albacore, tuna brine, tuna chunks
  canned tuna: tuna creations, tuna flakes, tuna pouch, tuna springwater
  canned whole tomatoes: peeled plum tomatoes, peeled tomatoes, plum tomatoes juice, tomatoes whole basil
  canola oil: canola; carrots: chantenay
  cereal: apple cinnamon os, bran cereal, choco hoops, choco pillows, choco pops, choco rice, choco shells
  cereal: cinnamon crunch, cinnamon squares, cocoa rice, corn squares, crisp rice, crispy oats, crispy rice
  cereal: crunch berries, crunchy flakes, frosted flake, frosted shredded wheat, frosted wheats, fruit fibre
  cereal: fruit rings, fruit rounds, honey hoops, honey nut flakes, honey nut os, honey oat clusters
  cereal: honey oat flakes, honey oats, honey puffs, hoops, joes os, malted wheats, malties
  cereal: marshmallows stars, multigrain hoops, oat clusters, oat flakes, oat squares, puffed wheat, rice pops
  cereal: rice snaps, rice squares, special flakes, sugar frosted, tasteeos, toasted oats, wheat squares
  cheddar: cheddar bar, cheddar jack, cheddar sticks, cheese tasty, everyday cheese, mature cheese
  cheddar: mild cheese, old cheese, seriously sharp, sharp cheese, strong bitey, tasty block, vintage cheese
  cheese: cheese bar, cheese blend, cheese cubes, cheese platter, cheese snack, cheese tray, fancy shredded
  cheese: finely shredded, four cheese blend, italian blend, italian blend cheese, pizza blend, pizza cheese
  cheese: quesadilla cheese, queso quesadilla, shredded blend, three cheese blend
  cherry tomatoes: baby plum, baby roma tomatoes, cherry vine tomatoes, cherubs, cocktail tomatoes
  cherry tomatoes: constellation tomatoes, flavor bombs, medley tomatoes, mini roma tomatoes, perino
  cherry tomatoes: piccolo tomatoes, rosa tomatoes, snacking tomatoes, sugar bombs, sugar plum tomatoes
  cherry tomatoes: sugardrop, sunburst tomatoes, sweet solanato, tomatoes medley, wild wonders, zima
  chewing gum: extra peppermint, extra spearmint, polar ice, spearmint gum
  chicken: braai pack, chicken backs, chicken braai, chicken carcass, chicken frames, chicken shawarma
  chicken: chicken souvlaki, chicken steaks, kampong chicken
  chicken breasts: boneless skinless breast, chicken cutlets, chicken escalopes, chicken fillets
  chicken breasts: chicken sizzlers, chicken supremes, split breast
  chicken drumsticks: chicken drumstick fillets, lovely legs; chicken legs: chicken maryland, leg quarters
  chicken noodle soup: chicken noodle
  chicken nuggets: chicken chunks breaded, chicken fries, chicken poppers, chicken pops, dino nuggets, karaage
  chicken sausages: chicken apple; chicken tenders: chicken fingers, inner fillets, mini fillets
  chicken thighs: thigh cutlets, thigh fillets
  chicken wings: buffalo wings, chicken drumlets, chicken nibbles, mid joint wings, mid wings, party wings
  chicken wings: wing portions, wing sections; chickpeas: ceci, chana, garbanzo, kabuli chana, kala chana
  chili flakes: pepper crushed, pepper flakes
  chilies: anaheim peppers, caribe peppers, cayenne chilies, cubanelle peppers, finger chilies, fresno peppers
  chilies: hatch chilies, hungarian peppers, long chilies, long hot peppers, manzano peppers, pasilla peppers
  chinese sausages: lap xuong, taiwanese sausages; chinese yam: japanese yam
  chocolate: advent calendar, chocolate almonds, chocolate assortment, chocolate block, chocolate box
  chocolate: chocolate bunny, chocolate caramels, chocolate coins, chocolate covered almonds
  chocolate: chocolate peanuts, chocolate raisins, chocolate seashells, chocolate slab, chocolate squares
  chocolate: fruit nut chocolate, nonpareils, peppermint bark, pralines, selection box, whole nut chocolate
  chocolate biscuits: chocolate chunk biscuits, chocolate rounds, chocolate thins, chocolate wheaties
  chocolate chips: morsels, semi sweet chips, semisweet chips
  chopped tomatoes: chopped tomatoes herbs, tomatoes chopped puree
  choy sum: cai xin, caixin, choy sim, chye sim, yau choy, yu choi
  cilantro: chinese parsley, coriander bunch, dhania, dhaniya, kothmir
  clams: cherrystones, littlenecks, pipis
  clementines: easy peel citrus, easy peel oranges, honey murcott, lukan, murcott, naartjies, orri, ponkan
  clementines: soft citrus, sumo citrus, sweetclems, tangors
  coffee: arabica beans, breakfast blend, caffe verona, classic roast, colombian roast, colombian supremo
  coffee: dark roast, donut blend, espresso roast, filter coffee, french roast, gold blend, ground roast
  coffee: house blend, italian roast, kona blend, kopi, light roast, medium roast, morning blend, pike place
  coffee: pike roast, plunger, whole bean
  coffee creamer: coffee enhancer, coffee whitener, french vanilla creamer, sweet cream creamer
  coffee pods: coffee cups, donut shop cups, espresso capsules, espresso pods, k cups pods, kcup, lungo
  coffee pods: ristretto, single serve coffee; colby jack: cojack, marble cheese, marble jack; coleslaw: slaw
  coleslaw mix: angel hair slaw, coleslaw kit, dry slaw, kale slaw, rainbow slaw, shredded slaw, slaw kit
  coleslaw mix: tri color coleslaw, tri color slaw; condensed milk: sweet condensed, sweetened condensed
  cooked chicken: barbecue chicken, chicken tikka pieces, chicken tikka slices, chook, cooked chicken slices
  cooked chicken: flame grilled chicken, fried chicken, grilled chicken strips, hot chicken
  cooked chicken: hot cooked chicken, pulled chicken, roasted chicken, whole cooked chicken
  cookies: all butter biscuits, anzac, assorted creams, bourbon creams, butter cookies, choc chunk cookies
  cookies: garibaldi, ginger snaps, ginger thins, gingerbread, jam creams, jam rings, khari, lemon puffs
  cookies: malted milk, marie biscuits, milk arrowroot, nankhatai, nice biscuits, nice creams, oat crumbles
  cookies: oaties, shortcake biscuits, snickerdoodles, speculoos, stroopwafels, sugar wafers, vanilla wafers
  cookies: wafer rolls, wine biscuits; cooking spray: canola spray, nonstick spray
  cordial: apple blackcurrant squash, blackcurrant drink, blackcurrant nas, diluting juice
  cordial: double strength squash, high juice, lemon barley, lemon squash, lime squash, nas squash
  cordial: orange barley, orange nas, orange pineapple squash, summer fruits squash, tropical squash
  corn: bicolor corn, cobettes, corn cobettes, corn ears, mealies, white corn, yellow corn
  cornbread mix: corn muffin mix, jiffy corn muffin; corned beef: corned silverside
  cornflakes: corn flake cereal; cornstarch: argo starch
  crab: blue crab, crab claws, crab clusters, king crab, mud crab, snow crab
  crackers: arnotts shapes, buttery rounds, cheese thins, entertainer crackers, fig olive crisps
  crackers: golden rounds, oyster crackers, pita crackers, rice thins, rosemary crisps, sandwich crackers
  crackers: savoury biscuits, snack crackers, soda crackers, table water, water biscuits, water thins
  crackers: wheat crackers, woven wheats; cream: cooking cream, dessert cream, fresh cream, pouring cream
  cream cheese: cream cheese bar, cream cheese block, garlic herb soft cheese, schmear, whipped cream cheese
  cream of chicken soup: cream chicken; cream of mushroom soup: cream mushroom
  cremini mushrooms: baby bella, baby portobello, cremini; crusty bread: tiger bread, tiger loaf
  cucumber: continental cucumber, dosakai, field cucumber, hothouse cucumber, japanese cucumber, kirby
  cucumber: lebanese cucumber, pickling cucumbers, qukes, salad cucumber, seedless cucumber
  cucumber: telegraph cucumber; cumin seeds: jeera; curry powder: ground curry, madras powder
  curry sauce: balti sauce, bhuna sauce, chip shop curry, cooking sauce, jalfrezi sauce, katsu curry sauce
  curry sauce: madras sauce, rogan josh sauce, tikka sauce, vindaloo sauce
  daikon: chinese radish, korean radish, lo bok, white radish
  dark chocolate: bittersweet bar, cocoa dark chocolate, dark chocolate bar; dark soy sauce: dark soy
  deli meat: chicken loaf, chicken roll, cooked meat, deli chicken, devon, luncheon, luncheon sausage
  deli meat: montreal smoked meat, olive loaf, shaved chicken, sliced chicken breast, smoked meat, strasburg
  deli meat: wafer thin chicken
  deli turkey: bh turkey, boarshead turkey, buddig turkey, cracked pepper turkey, hillshire turkey
  deli turkey: honey turkey, mesquite turkey, om turkey, oscarmayer turkey, oven roasted turkey
  deli turkey: ovengold turkey, shaved turkey, turkey lunchmeat, turkey slices, wafer thin turkey
  diced tomatoes: petite diced
  digestive biscuits: chocolate digestive biscuits, chocolate digestives, milk chocolate digestives
  dip: artichoke dip, bean dip, beetroot dip, buffalo chicken dip, capsicum dip, eggplant dip
  dip: french onion dip, layer dip, onion dip, queso dip, ranch dip, sour cream chive dip, spinach dip
  donuts: apple fritters, berliners, boston creme, crullers, donettes, glazed rings, koeksisters, long johns
  donuts: paczki, ring donuts, timbits, yum yums
  dried fruit: dried banana, dried berries, dried papaya, dried peaches, dried strawberries, fruit mix
  drink mix: drink enhancer, drink sticks, electrolyte mix, hydration mix, lemonade drink mix, lemonade mix
  drink mix: water enhancer
  dumplings: jiaozi, mandu, momos, pelmeni, shu mai, shumai, siew mai, soup dumplings, tang yuan
  dumplings: xiao long bao; egg whites: egg beaters
  eggplant: baingan, chinese eggplant, graffiti eggplant, japanese eggplant, ravaiya, talong
  eggs: barn eggs, caged eggs, colony eggs, kampong eggs, large white eggs, omega eggs, white eggs
  energy drink: energy shot, energy zero, yerba mate; english muffins: breakfast muffins
  everything bagel seasoning: everything but bagel, everything seasoning
  feta: greek salad cheese, salad cheese
  firm tofu: medium firm tofu, pressed tofu, super firm tofu, tau kwa, taukwa
  fish: basa steaks, batang, battered fillets, carp, croaker, crumbed fillets, drum fish, hilsa, kingklip
  fish: mullet, ribbon fish, rohu, smelt, snoek, tenggiri, threadfin
  fish balls: cuttlefish balls, fish tofu, fishballs, lobster balls
  fish sticks: breaded fish sticks, cod fingers, cod sticks, gortons sticks, haddock fingers, omega fingers
  fish sticks: pollock fingers, salmon fingers
  flatbreads: gyro bread, khobz, lebanese bread, piadina, sangak, turkish bread, wraps flatbread
  flavored milk: vanilla milk; flour: high grade flour, maida, standard flour
  french fries: beer batter chips, chunky chips, crinkle chips, crinkle cut, crinkle cut potatoes
  french fries: crinkle fries, crinkle potatoes, fast food fries, frites, gastro chips, golden crinkles
  french fries: home chips, homestyle chips, micro chips, shoestring, shoestring potatoes, skin on fries
  french fries: slap chips, steak cut chips, steak fries, straight cut chips, superfries, thin cut chips
  french fries: triple cooked chips, waffle fries; fresh mozzarella: ciliegine, mozzarella pearls
  fried tofu: aburaage, inari, soy puffs, tau pok, taupok, tofu puff
  frozen vegetables: broccoli normandy, california blend, country mix, normandy blend, oriental blend
  frozen vegetables: peas carrots, peas corn, southwest blend, steam vegetables, winter blend
  fruit cocktail: fruit bowls juice, fruit pots, mandarin cups, mixed fruit cups, two fruits
  fruit salad: cut fruit, fruit bowl, fruit chunks, fruit medley, fruit platter, fruit tray, melon medley
  fruit salad: melon mix, mixed fruit, rainbow fruit, tropical fruit salad; gai lan: gailan, kailan
  garlic: garlic whole cloves, peeled garlic
  garlic bread: cheese garlic bread, dough balls, garlic breadsticks, garlic ciabatta, garlic flatbread
  garlic bread: garlic pizza bread, garlic tear share, texas garlic, texas toast; garlic chives: chinese leek
  glass noodles: bean thread, bean vermicelli, dangmyeon, sweet potato noodles, tang hoon
  goat cheese: goat log; goat meat: curry goat, goat cubes, goat curry cut; graham crackers: grahams
  granola: granola cereal
  granola bars: baked oat bars, chewy bars, chewy dipped, chewy granola, crunchy bars, dipped bars
  granola bars: dipped granola, fruit bars, fruit grain bars, oat slices, oaty bars, sweet salty bars
  grapes: candy snaps, cotton candy grapes, flame grapes, grapes selection, kyoho, shine muscat
  green apples: granny
  green beans: beans round, bobby beans, dwarf beans, french cut beans, haricots verts, round beans
  green beans: sliced beans, stringless beans, trimmed beans; green bell peppers: green sweet peppers
  green onions: bunch onions, bunching onions, negi, shallots bunch, spring eschallot, spring onion bunch
  ground beef: beef mince steak, carne ground, ground angus, ground beef roll, ground brisket, ground wagyu
  ground beef: kheema, lean ground, lean mince, lean steak mince, premium mince, prime mince, round mince
  ground beef: savoury mince, star mince, topside mince; guava: guayaba
  gummies: fruit gums, gold bears, gummy, gummy rings, gummy sharks, jelly sweets, peach rings, sour gummy
  half-and-half: 10% cream, half half creamer
  ham: black forest ham, boiled ham, breaded ham, champagne ham, cooked ham slices, crumbed ham, french ham
  ham: gypsy ham, ham off bone, ham trimmings, honey ham, honey roast ham, leg ham, manuka ham, rosemary ham
  ham: shaved ham, smoked picnic, spiral ham, tavern ham, virginia ham, wafer thin ham, wiltshire
  hash browns: potato crowns, potato patties, potato puffs, potato smiles, potatoes obrien, tasti taters
  hash browns: tater crowns, tater puffs, tater rounds
  heavy cream: 33% cream, 35% cream, dollop cream, extra thick cream, pure cream, whipping 35%
  herbal tea: barley tea, chrysanthemum tea, fruit infusion, ginger tea, herbal infusion, hibiscus tea
  herbal tea: lemon ginger tea, sleepytime, throat coat
  hot chocolate: cocoa marshmallows, hot cocoa marshmallows, instant hot chocolate, milk chocolate cocoa
  hot cross buns: hot x buns; hot dog buns: hotdog buns, hotdog rolls
  hot dogs: ballpark beef, beef franks, bun length hot dogs, bun size hot dogs, cocktail franks, frankfurts
  hot dogs: jumbo franks, meat franks, nathans beef, red hots, skinless franks, smokies, viennas
  hummus: hummous, humous
  ice cream: cherry garcia, chunky monkey, frozen custard, frozen dairy dessert, hokey pokey, kulfi
  ice cream: moose tracks, neapolitan, phish food, raspberry ripple
  ice cream cones: cake cones, sugar cones, wafer cones, waffle cones
  ice pops: bomb pop, freezies, fruit pops, fruit splits, ice blocks, iceblocks, italian ice, paletas
  ice pops: rocket lollies
  iced coffee: caffe latte, canned coffee, cappuccino, caramel latte, caramel macchiato, cold coffee
  iced coffee: doubleshot, iced latte, iced long black, iced mocha, mocha drink, nitro brew
  iced tea: arnold palmer, green tea drink, ice tea, lemon ice tea, lemon tea drink, oolong drink
  iced tea: peach ice tea, peach tea, tea lemonade, unsweet tea, unsweetened tea
  imitation crab: crab delights, crab flakes, kanikama, krab, seafood extender, seafood highlighter
  imitation crab: seafood sticks
  indian sweets: burfi, chikki, gajar halwa, kaju katli, laddu, mithai, mysore pak, peda, rasmalai
  instant coffee: blend 43, coffee granules, coffee mix, coffee sachets, nescafe original, rich roast instant
  instant mashed potatoes: potato flakes
  instant noodles: beef flavor noodles, bibim men, bowl noodles, chicken flavor noodles, curry noodles
  instant noodles: instant noodle bowl, kimchi ramen, maggi noodles, masala noodles, mee goreng
  instant noodles: minute noodles, myun, noodle bowl, noodle cup, noodle soup bowl, ramen cup, ramyeon, ramyun
  instant noodles: shin black, stir fry ramen, tonkotsu ramen, yakisoba bowl; jam: fruit conserve
  jasmine rice: fragrant rice, hom mali, scented rice
  juice: aloe drink, aloe vera drink, apple drink, apple mango drink, breakfast juice, cran apple, cran cherry
  juice: cran grape, cran mango, cran pineapple, cran raspberry, cranberry cocktail, fruit blend juice
  juice: fruit cocktail juice, fruit nectar, grape drink, juice blend, juice cocktail, lychee drink
  juice: mango drink, multivitamin drink, nectar, orange drink, peach nectar, tropical drink, tropical juice
  kalamata olives: kalamata; kale: kalettes, redbor, tuscan cabbage; kidney beans: rajma, red kidney
  lamb: lamb backstrap, lamb breast, lamb fillet, lamb knuckles, lamb riblets, lamb ribs, lamb rump
  lamb chops: forequarter chops, lamb loin chops; lentils: lentil beans
  lettuce: artisan lettuce, coral lettuce, fancy lettuce, frillice, frilly lettuce, gourmet lettuce
  lettuce: green leaf, green oak, lollo rosso, oak leaf, oakleaf, red leaf, red oak, salanova
  lettuce: shredded iceberg, sweet gem; light cream: 18% cream, coffee cream, table cream
  light soy sauce: superior light soy
  mac and cheese: deluxe macaroni, kraft macaroni, macaroni cheddar, macaroni dinner, shells cheddar
  mac and cheese: velveeta shells; mangoes: champagne mangoes, honey mangoes
  margarine: baking spread, butter substitute, soft spread, sunflower spread
  mashed potatoes: buttery mash, colcannon, creamy mash, mash potatoes
  meat pie: beef mince pie, butter chicken pie, cheese onion pasty, chicken bake, chicken leek pie
  meat pie: chicken mushroom pie, curry puffs, jamaican patties, mince cheese pie, party pies
  meat pie: pepper steak pie, steak ale pie, steak cheese pie, steak gravy pie, steak kidney pie, steak slice
  meat pie: tourtiere
  melon: canary melon, casaba, hami, korean melon, piel de sapo, santa claus melon, spanspek, yellow melon
  mexican cheese blend: fiesta blend, mexican blend, mexican four cheese, mexican shredded
  mexican cheese blend: mexican style blend, nacho blend, taco blend, tex mex cheese, tex mex shredded
  milk: filtered milk, long life milk, uht milk; milk chocolate: milk chocolate bar; mint: pudina
  mints: mint imperials; mixed herbs: herb blend, italian herb blend
  moringa pods: saragva, vegetable drumsticks; mozzarella: pizza mozzarella
  multigrain bread: 12 grain, 21 grain, 7 grain, 9 grain, grain toast, mixed grain, multigrain toast
  multigrain bread: seeded batch, seeded loaf, soy linseed; mung beans: green gram, moong whole
  mushrooms: baby buttons, cup mushrooms, field mushrooms, king trumpet, lions mane, portabellini
  mushrooms: seafood mushrooms, straw mushrooms, swiss browns, white buttons; mustard: frenchs yellow
  napa cabbage: napa, wombok, wong bok; navy beans: great northern
  noodles: ban mian, chow mein noodle, chow mein noodles, hakka noodles, knife cut noodles, konjac noodles
  noodles: lo mein noodles, mee kia, mee pok, mee sua, naengmyeon, pancit, ribbon noodles, shanghai noodles
  noodles: shirataki, singapore noodles, stir fry noodles, straight to wok, wonton noodles, yakisoba
  noodles: yellow noodles; nuts: nut medley, nut mix, nut selection, party nuts
  oat milk: barista oat, oat barista, oat beverage, oat original drink
  oats: instant oatmeal, jumbo oats, maple brown sugar oatmeal, oat bran, oat sachets, oatlets, overnight oats
  oats: porridge sachets, scottish oats; oil: blended oil, mustard oil, rice bran oil, soybean oil
  okra: ladies finger, lady finger okra, ladys finger; olive oil: olive extra virgin
  olives: castelvetrano, manzanilla, olive bar
  orange juice: orange calcium, orange concentrate, orange juicy bits, orange no pulp, orange pulp free
  orange juice: orange some pulp, orange with bits, squeezed orange; oranges: juice oranges
  pain au chocolat: pain au chocolate; pancake syrup: lite syrup, original syrup, table syrup
  parmesan: parmesan reggiano, parmigiano
  pasta: cellentani, elicoidali, mafalde, mostaccioli, paccheri, pasta bows, pasta quills, pasta spirals
  pasta: pasta twists, pastina, radiatore, rotelle, spaghettini, tortiglioni, trofie
  pasta salad: chicken bacon pasta, couscous salad, pasta pot, tomato basil pasta
  pasta sauce: arrabbiata, bolognese pasta sauce, four cheese sauce, garden combo, lasagna sauce
  pasta sauce: mushroom pasta sauce, napoletana, pasta bake sauce, pomodoro sauce, puttanesca, ragu sauce
  pasta sauce: roasted garlic sauce, stir through, sugo, sunday sauce, tomato basil sauce, tomato herb sauce
  pasta sauce: tomato mascarpone sauce, traditional sauce, vodka sauce; pasta side dish: pasta sides
  pastries: almond danish, apple lattice, bear claws, butter tarts, cheese twist, chocolate twist
  pastries: cinnamon swirl, custard slice, eccles, elephant ears, kolaches, maple pecan plait
  pastries: pain aux raisins, palmiers, pastel de nata, pecan plait, scrolls, vanilla slice
  peanut butter: peanut butter spread; pears: beurre bosc
  pepperoni: pepperoni minis, pepperoni slices, turkey pepperoni; pickled ginger: sushi ginger
  pickles: baby dill, bread butter chips, burger pickles, dill chips, dill pickle spears, dill slices
  pickles: dill spears, dill stackers, dills, garlic dill, gherkins sliced, hamburger dill, kosher dill
  pickles: pickle spears, polish dill, sandwich stackers, sweet gherkins, whole dill, yum yum pickles
  pickles: zesty dill; pinto beans: pinto
  pizza: bbq chicken pizza, cheese feast, cheese tomato pizza, crust pizza, deep dish, deep pan
  pizza: four cheese pizza, four meat, hawaiian pizza, margherita, meat feast, meat lovers, party pizza
  pizza: pepperoni passion, quattro formaggi, rising crust, stonebaked pepperoni, stuffed crust, thin crispy
  pizza: thin crust, three meat; pizza rolls: hot pkt, totinos rolls
  pork: pork bones, pork cheek, pork cushion, pork feet, pork jowl, pork medallions, pork neck bones
  pork: pork ribeye, pork riblets, pork rump, pork shabu, pork sirloin, pork skin, pork stir fry, pork strips
  pork: pork trotters; pork belly: belly slices, belly strips, pork rashers, samgyeopsal, side pork
  pork chops: assorted chops, center cut chops, loin chops, loin steaks, pork cutlets, pork shoulder steaks
  pork chops: rib chops, sirloin chops; pork ribs: back ribs, country style ribs, side ribs, st louis ribs
  pork sausages: pork apple sausages, pork fennel sausages, pork leek sausages
  pork shoulder: boston butt, pork blade, pork butt roast, pork picnic, pork scotch, pork shoulder blade
  pork shoulder: pork shoulder roast, shoulder butt
  potato chips: all dressed, cheddar sour cream, cheese onion, crinkle crisps, dill pickle chips
  potato chips: ketchup chips, kettle chips, party ripple, party wavy, potato hoops, potato snacks
  potato chips: potato sticks, prawn cocktail crisps, ready salted, ridged chips, ripple chips, rippled chips
  potato chips: salt malt vinegar, salt vinegar, sea salt vinegar, sour cream onion, variety crisps
  potato chips: wavy chips
  potatoes: brushed potatoes, chat potatoes, creamer potatoes, dutch cream, kerr pinks, little potatoes
  potatoes: maris piper, mini potatoes, miniature potatoes, petite potatoes, queens potatoes, roast potatoes
  potatoes: roasties, roosters, spuds
  protein shake: meal replacement, nutrition drink, protein milk, protein smoothie
  pudding: bread pudding, chocolate dessert, chocolate pots, creamed rice, dessert pots, sponge pudding
  pudding: sticky toffee, tapioca pudding
  pumpkin: buttercup squash, crown pumpkin, grey pumpkin, jap pumpkin, kent pumpkin, pie pumpkin
  pumpkin: queensland blue, sugar pumpkin; pumpkin purée: libbys pumpkin, pure pumpkin
  quiche: quiche lorraine
  ready meal: bangers mash, beef casserole dumplings, bento, burrito bowl, hot food bar, korma rice, meal kit
  ready meal: roast dinner, salisbury steak, sausage mash, tikka rice; red bell peppers: red sweet peppers
  red wine: barbera, barolo, beaujolais, bordeaux, bourgogne rouge, cab merlot, cab sauv, cabernet merlot
  red wine: carmenere, chateauneuf, gamay, garnacha, lambrusco, nero davola, pinotage, primitivo, red blend
  red wine: valpolicella, vino tinto
  rice: broken rice, calrose, golden sella, idli rice, matta rice, medium grain, parboiled, pilau rice, ponni
  rice: ready rice, sona masoori, sona masuri, steamed rice
  rice mix: knorr sides, rice sides, risotto, spanish rice, yellow rice
  rice noodles: banh pho, bee hoon, bihon, ho fun, hor fun, kway teow, pad thai noodles, pho noodles
  rice noodles: rice sticks, sevai; roasted red peppers: roasted bell peppers, roasted red bell peppers
  rosé: white zinfandel, zinfandel rose; round steak: bottom round, eye round, top round
  salad dressing: coleslaw dressing, green goddess, honey mustard dressing, poppyseed dressing
  salad dressing: sesame dressing, thousand island
  salad greens: arugula blend, baby greens, baby leaf, baby leaves, babyleaf, babyleaf salad, bistro salad
  salad greens: butter blend, butterhead salad, chef salad, cobb salad, crispy salad, crunchy salad
  salad greens: field greens, fifty fifty blend, garden salad, herb salad, house salad, iceberg salad
  salad greens: italian salad, italian style salad, leaf mix, leaf salad, leafy mix, leafy salad
  salad greens: lettuce blend, mixed leaf, mixed salad, power greens, rainbow salad, romaine blend, salad bar
  salad greens: salad blend, salad bowl, santa fe salad, side salad, spinach arugula, spinach rocket
  salad greens: spring salad, super greens, supergreens, sweet crunchy salad, tender greens, veggie lovers
  salad kit: asian chopped, avocado ranch kit, caesar bowl, caesar kit, caesar salad, chopped kit
  salad kit: chopped salad, dill pickle kit, southwest chopped, sunflower crunch, sweet kale
  salami: cervelat, danish salami, finocchiona, fuet, hungarian salami, milano salami, pepperoni salami
  salami: saucisson, twiggy sticks; salmon: salmon belly, salmon darnes, salmon portions, salmon side
  salsa: chunky salsa, restaurant style salsa, salsa roja; salt: salt grinder
  sandwich: all day breakfast, bacon egg cheese, bacon lettuce tomato, banh mi, biscuit sandwich, blt
  sandwich: breakfast triple, caesar wrap, cheese onion sandwich, cheese ploughmans, cheese toastie
  sandwich: chicken bacon sandwich, chicken bacon sub, chicken bacon wrap, chicken caesar wrap, chicken club
  sandwich: chicken mayo, chicken salad sandwich, chicken triple, club sandwich, club wrap, croissant sandwich
  sandwich: deli sub, egg bacon sandwich, egg cress, egg mayo, falafel wrap, ham cheese sandwich
  sandwich: ham cheese wrap, ham mustard sandwich, ham sub, hoisin duck wrap, hoisin wrap, italian sub
  sandwich: just ham, panini, ploughmans sandwich, prawn mayo, sausage biscuit, sausage egg cheese
  sandwich: southern fried wrap, tuna cucumber, tuna mayo, tuna sweetcorn, turkey club, turkey sub
  sandwich: turkey wrap, veggie wrap; sandwich cookies: duplex cremes, sandwich creme cookies, sandwich cremes
  sausages: beef sausages, braaiwors, cheese kransky, cocktail sausages, hot links, jumbo sausages, kransky
  sausages: linguica, longaniza, merguez, pigs blankets, pork links, precooked sausages, sausage chub
  sausages: sausage coil, sizzlers, snags, thick pork, thick sausages, thin pork, thin sausages, wors
  seaweed snacks: crispy seaweed, roasted laver, seasoned laver, seasoned seaweed; sesame oil: pure sesame
  shallots: echalion, eschalots
  shrimp: banana prawns, cocktail shrimp, easy peel shrimp, headless shrimp, prawn cutlets, shrimp ring
  shrimp: vannamei; silken tofu: egg tofu, japanese tofu, smooth tofu, soon tofu
  sirloin steak: ny strip, strip loin; skim milk: calci trim, nonfat milk, trim milk
  skirt steak: flap meat, flap steak
  smoked sausage: beef smoked sausage, cabanossi sausage, garlic sausage, kabana, kolbassa, little smokies
  smoked sausage: polish kielbasa, rookworst, turkey kielbasa; snack bars: bar, chewy bar
  snack cakes: brownie bites, cake slices, creme pies, cupcakes creme, fairy cakes, honey buns
  snack cakes: mini rolls chocolate, nutty bars, oatmeal cream, oatmeal creme, swiss cake rolls
  snack cakes: viennese fingers; snack mix: boondi, chakri, chivda, gathiya, murukku, sev
  soda: cherryade, creaming soda, diet orange, fizzy orange, lemon lime bitters, orange crush, orangeade
  soda: sarsaparilla, soda pop, sparkling orange; soda bread: brown soda, soda farls
  soup: bisque, broccoli cheddar soup, chicken rice soup, cock a leekie, cup soup, hot sour soup
  soup: italian wedding, leek potato, pea ham, scotch broth, soup bar, tomato basil soup
  sour cream: crema mexicana
  sourdough: sourdough batard, sourdough bloomer, sourdough boule, sourdough cob, sourdough loaf
  soy milk: soy beverage, soy original drink, soya bean drink, soya bean milk, soya light, soya sweetened
  soy milk: soya unsweetened, soybean milk; soy sauce: liquid aminos
  sparkling water: carbonated water, flavored water, infused water, mineral water sparkling
  sparkling water: sparkling beverage, sparkling mineral water; sparkling wine: brut
  spinach: palak, spinach salad; split peas: chana daal, matar dal, vatana
  squash: calabaza, carnival squash, gem squash, hubbard squash, red kuri
  steak: bbq steak, beef medallions, blade steak, cap steak, carne asada, chuck eye, club steak, denver steak
  steak: flat iron, frying steak, hanger steak, minute steak, oyster blade, peppered steak, petite sirloin
  steak: picanha, quick fry steak, ranch steak, sandwich steak, sizzle steak, swiss steak, tenderised steak
  steak: top blade
  stewing beef: beef chunks, beef cubes, beef stew, casserole beef, casserole steak, diced beef, shin beef
  stewing beef: stew beef, stir fry beef; stewing lamb: lamb stew
  stir-fry sauce: bulgogi sauce, chow mein sauce, general tso sauce, honey garlic sauce, kung pao sauce
  stir-fry sauce: orange sauce, pad thai sauce, szechuan sauce, wok sauce; stir-fry vegetables: stir fry
  stock cubes: beef base, broth base, chicken base, chicken powder, stock concentrate, stock melts
  stock cubes: stock powder; string cheese: string mozzarella; sugar: raw sugar
  sushi: california roll, dragon roll, gimbap, hand roll, kimbap, maki, nigiri, onigiri, rainbow roll
  sushi: salmon roll, spicy tuna roll; sweet potatoes: boniato, camote, garnet yams, jewel yams, satsumaimo
  swordfish: swordfish steaks; taco kit: burrito kit, enchilada kit, taco dinner; taco shells: stand stuff
  tater tots: tots
  tea: assam, ceylon blend, darjeeling, decaf bags, english breakfast, everyday tea, genmaicha, gold tea
  tea: hojicha, irish breakfast, masala tea, orange pekoe, original blend tea, pekoe, pu erh, red label
  tea: sencha; teriyaki sauce: soyaki, teriyaki marinade; toaster pastries: toaster tarts
  tofu pudding: soy dessert, soy pudding, tofu dessert, tofu fa; tomato soup: cream tomato
  tomatoes: gourmet tomatoes, greenhouse tomatoes, hothouse tomatoes, round tomatoes, salad tomatoes
  tomatoes: slicing tomatoes, tasti lee
  tortilla chips: cantina chips, cool ranch, corn dippers, corn tortilla chips, nacho cheese chips
  tortilla chips: nacho chips, restaurant style chips, restaurant tortilla, rolled corn tortilla
  tortilla chips: rolled tortilla, tortilla rounds, tortilla strips, tortilla triangles, totopos
  tortilla chips: white corn rounds
  tortillas: burrito tortillas, carb balance, fajita tortillas, flour burrito, mini wraps, plain wraps
  tortillas: seeded wraps, soft taco, spinach wraps, street taco tortillas, white wraps, wholemeal wraps
  trail mix: cashew cranberry mix, fruit nut mix, gorp, monster mix, mountain mix, omega mix, scroggin
  trail mix: student mix, trek mix; tuna: tuna oil
  turkey: turkey drumsticks, turkey steaks, turkey tenderloin, turkey thighs, turkey wings; turmeric: haldi
  vanilla extract: imitation vanilla, pure vanilla, vanilla alcohol free; vegan mayonnaise: vegenaise
  vegetables: casserole vegetables, mediterranean vegetables, mirepoix, prepared vegetables
  vegetables: roasting vegetables, root vegetables, soup vegetables, vegetable blend, vegetable medley
  vegetables: vegetable selection, vegetable tray, veggie tray, winter vegetables
  vegetarian sausages: meat free sausages, plant sausages, veggie dogs, veggie links
  veggie burgers: beyond burger, black bean patties, garden burgers, impossible burger, plant burgers
  veggie burgers: quinoa burgers, veggie patties; venison: venison steaks; vinaigrette: balsamic dressing
  vine tomatoes: cluster tomatoes, tov, truss tomatoes
  waffles: belgian waffles, liege waffles, toaster waffles
  watermelon: personal melon, seedless melon, sugar baby, water melon
  waxy potatoes: gold potatoes, yellow potatoes; wheat biscuits: wheat bisks
  white bread: classic white bread, pain blanc, sandwich white, sliced pan, soft white bread, supersoft white
  white bread: toastie pan, toastie white, white bloomer, white loaf, white pan, white sandwich loaf
  white bread: white sliced loaf, white tin, white toast
  white wine: blanc de blancs, gavi, gewurztraminer, gruner, marlborough sauvignon, muscadet, picpoul
  white wine: sancerre, sauv blanc, soave, verdejo, vermentino, vinho verde
  whole chicken: bone in whole chicken, butterflied chicken, chicken fryer, chicken roaster
  whole chicken: oven ready chicken, roasting chicken, spatchcock chicken, spring chicken, whole bird
  whole chicken: whole fryer, young chicken
  whole milk: 3% milk, blue top, full cream, full fat milk, homo milk, homogenized milk, milk vitamin d
  whole milk: standard milk, vitamin d milk, whole vitamin d
  whole wheat bread: 100% wheat, 100% whole wheat, brown loaf, brown pan, honey wheat, sandwich wheat
  whole wheat bread: wheat bread, wheat toast, wheatmeal, wholemeal loaf, wholemeal medium, wholemeal sandwich
  whole wheat bread: wholemeal thick, wholemeal toast, wholewheat loaf
  whole wheat flour: white whole wheat flour; whole wheat pasta: wholemeal pasta
  wholegrain mustard: coarse ground mustard, old style mustard, stone ground mustard, stoneground mustard
  yogurt: amasi, crunch corner, curd yogurt, desi dahi, fruit bottom, fruit corner, kids yogurt, yogurt cups
  yogurt: yogurt parfait, yogurt pouches, yogurt tub, yogurt tubes; yorkshire puddings: yorkshire puds
  zucchini: baby marrow, calabacita, green squash, grey squash, italian squash, mexican squash
`);
