import { parseFoodTable } from '../parseTable';

/** Names that only shops use for a food. They match like the catalog's names, in any order. */
export const SHOP_NAMES = parseFoodTable(`
  2% milk: light blue milk; almond milk: almond beverage, almond nondairy, so good almond
  american cheese: american singles, american slices, burger cheese slices, cheese food, cheese melt
  american cheese: cheese product, cheesy slices, white american, yellow american; anchovies: ikan bilis
  apples: pacific rose; applesauce: apple pouches, apple squeeze
  arugula: arugula salad, rocket salad, roquette, wild roquette
  asian greens: a choy, amaranth, bayam, chinese spinach, en choy, malabar spinach, tong ho, tung ho
  asian greens: yam leaves; baby carrots: baby cut, baby peeled
  bacon: bacon ends, bacon lardon pieces, bacon medallions, bacon rashers, center cut bacon, cooking bacon
  bacon: middle bacon, peameal, shortcut bacon, shoulder bacon, smoked medallions, unsmoked medallions
  bacon bits: bacon pieces, crumbled bacon
  baguette: demi baguette, ficelle, flute bread, french loaf, white baton
  baked beans: beans maple, beans molasses, beans tomato sauce; bananas: cooking bananas, lady finger bananas
  bay leaves: bay; bean sprouts: mung sprouts
  bean sprouts: moong sprouts
  beef: barbacoa, beef bulgogi, beef cheeks, beef goulash, beef milanesa, beef shabu, beef tendon, beef tongue
  beef: shaved beef
  beef curry: beef madras, beef rendang, lamb bhuna, lamb rogan josh, lamb vindaloo, massaman beef
  beef roast: blade roast, bolar blade, bottom round roast, brisket point roast, cross rib roast
  beef roast: eye round roast, inside round roast, outside round roast, roasting beef, roasting joint
  beef roast: shoulder roast, sirloin tip roast, standing rib; beef tenderloin: eye fillet
  beer: draught, hazy, hefeweizen
  bell peppers: mini peppers, pointed peppers, ramiro peppers, romano peppers, salad peppers
  bell peppers: peppers, tri color peppers
  berries: berry blend, berry medley, black forest fruits, forest fruits, four berry, summer fruits
  berries: triple berry; bird's eye chilies: birdseye chilies, chili padi
  biscuit dough: flaky biscuits, flaky layers, grands biscuits, homestyle biscuits, jumbo biscuits
  biscuit dough: southern biscuits; black beans: frijoles negros; black pepper: pepper mill
  black pudding: clonakilty pudding, morcilla; black tea: ceylon
  blue cheese: blue crumbles, crumbled blue, danish blue; blueberries: berry blue
  bok choy: baby choy, bai cai, bok choy mui, bok choy sprouts, nai bai, pechay, pok choy, shanghai bok
  bok choy: shanghai choy, shanghai greens, xiao bai cai
  bottled water: alkaline water, artesian water, distilled water, drinking water, eau de source
  bottled water: purified water; bouillon: caldo pollo, caldo tomate, consomme, knorr tomate
  boxed dinner: cheeseburger macaroni, skillet dinner, skillet meal
  bratwurst: cheddarwurst, knockwurst, weisswurst
  bread: batch loaf, bread loaf, butter top, cob loaf, farmhouse loaf, farmhouse white, half loaf
  bread: hi fibre loaf, malted bloomer, malted grain, medium sliced, medium white, milk loaf
  bread: multiseed farmhouse, pain de campagne, pain de mie, pain tranche, pane di casa, potato loaf
  bread: sandwich loaf, super soft loaf, texas loaf, thick sliced, thick white, tin loaf, toast loaf
  bread: vienna loaf
  bread rolls: barms, blaa, brioche slider, cheese bacon rolls, cheese topped, cobs rolls, crusty rolls
  bread rolls: damper rolls, deli rolls, finger rolls, floury baps, hawaiian rolls, kaiser, knot rolls
  bread rolls: long rolls, lunch rolls, morning rolls, oven bottom, pandesal, panini rolls, papo seco
  bread rolls: parker house, petit pain, portuguese rolls, pretzel buns, pretzel rolls, sandwich skinnys
  bread rolls: scotch rolls, slider buns, slider rolls, soft rolls, submarine rolls, sweet rolls, telera
  bread rolls: teleras, tiger rolls, yeast rolls
  breaded fish: battered cod, battered haddock, beer battered fillets, breaded cod, breaded flounder
  breaded fish: breaded haddock, breaded plaice, breaded pollock, breaded sole, breaded tilapia, chip shop cod
  breaded fish: chip shop fillets, cod bites, cod goujons, crispy battered, crispy fish fillets, crumbed hoki
  breaded fish: crunchy fish, english style fish, fish bites, fish goujons, fish nuggets, lightly dusted
  breaded fish: oven bake crumb, sole goujons, tempura fish; breakfast biscuits: soft bakes
  breakfast sausages: breakfast links, breakfast patties; broccoli: broccoli florets
  brownie mix: fudge brownie mix; brussels sprouts: brussels
  burdock root: burdock
  burger buns: brioche burger, hamburger rolls, sandwich buns, seeded buns, sesame buns
  burger sauce: boom boom sauce, secret sauce, special sauce, yum yum sauce
  burgers: angus patties, beef quarter pounders, cheeseburger, chuck patties, grill steaks
  burgers: ground beef patties, ground chuck patties, quarter pounders, sirloin patties, sliders beef
  burgers: smash burgers, wagyu patties
  butter: butter quarters, butter solids, cultured butter, european butter, semi soft butter
  butter: spreadable butter, sweet cream butter, whipped butter; butter lettuce: bibb, boston lettuce
  cabbage: beijing cabbage, drumhead, flat cabbage, round cabbage, sugarloaf, taiwan cabbage, york cabbage
  cake: angel food, angel slices, bakewell, banana cake, bar cake, bara brith, barmbrack, battenberg
  cake: black forest cake, bundt, butter cake, buttercream cake, caterpillar cake, celebration cake
  cake: cherry bakewells, chocolate log, chocolate torte, coffee walnut, creme cake, date squares
  cake: dessert shells, fudge cake, gateau, genoa cake, ginger cake, hedgehog slice, lava cake, layer cake
  cake: lemon drizzle, lemon slices, loaf cake, marble cake, mud cake, nanaimo bar, parkin, party cake
  cake: photo cake, red velvet, rocky road bites, sheet cake, shortcake cups, strawberry shortcake
  cake: swiss gateau, tea loaf, tray bake, tres leches, tuxedo cake, yule log; cake mix: super moist
  candy: barley sugar, bulk candy, bulk confectionery, butterscotch discs, candy sticks, chocolate limes
  candy: circus peanuts, coconut ice, dinosaur lollies, fizzy belts, fizzy cola bottles, fizzy laces
  candy: fizzy sweets, flying saucers, foam bananas, fruit bonbons, fruit drops, gum drops, hard candy
  candy: jelly rings, jelly snakes, killer pythons, lemon drops, midget gems, musk sticks, party mix lollies
  candy: pear drops, pick mix, rock candy, snakes alive, sour balls, sour belts, sour bites, sour straws
  candy: sour worms, spice drops, strawberry laces, strawberry pencils; canned chicken: chunk chicken
  canned chili: chili no beans
  canned chopped tomatoes: diced tomatoes chilies, finely chopped tomatoes, polpa, tomatoes green chilies
  canned corn: corn kernels, corn niblets, golden corn, kernel corn, peaches cream corn, super sweet kernels
  canned corn: sweetcorn water; canned green beans: cut green beans, french style green beans
  canned peaches: delmonte peaches, diced peaches, peach cups, peach halves syrup, peach slices juice
  canned peaches: peaches light syrup, sliced peaches syrup
  canned pineapple: pineapple chunks juice, pineapple slices juice, pineapple tidbits
  canned tomatoes: pomodori pelati
  canned tuna: albacore, chunk light, flaked tuna, light tuna, solid white albacore, tuna brine, tuna chunks
  canned tuna: tuna creations, tuna flakes, tuna pouch, tuna springwater
  canned whole tomatoes: peeled tomatoes, plum tomatoes juice, tomatoes whole basil; canola oil: canola
  carrots: chantenay
  cereal: apple cinnamon os, benefit flakes, bite size wheats, bran cereal, choco balls, choco crackles
  cereal: choco hoops, choco pillows, choco pops, choco rice, choco shells, choco wheaties, cinnamon crunch
  cereal: cinnamon squares, cocoa rice, corn squares, crisp rice, crispy oats, crispy rice, crunch berries
  cereal: crunchy flakes, frosted shredded wheat, frosted wheats, fruit fibre, fruit rings, fruit rounds
  cereal: honey hoops, honey nut cornflakes, honey nut flakes, honey nut os, honey oat clusters
  cereal: honey oat flakes, honey oats, honey puffs, hoops, joes os, malted wheats, malties
  cereal: marshmallows stars, multigrain hoops, oat flakes, oat squares, puffed wheat, rice pops, rice snaps
  cereal: rice squares, special flakes, sugar frosted, tasteeos, toasted oats, wheat shreds, wheat squares
  cheddar: cheddar bar, cheddar jack, cheddar sticks, cheese tasty, everyday cheese, mature cheese
  cheddar: mild cheese, old cheese, seriously sharp, sharp cheese, strong bitey, tasty block, vintage cheese
  cheese: cheese bar, cheese blend, cheese cubes, cheese platter, cheese tray, fancy shredded, finely shredded
  cheese: four cheese blend, italian blend, italian blend cheese, pizza blend, pizza cheese, quesadilla cheese
  cheese: queso quesadilla, shredded blend, three cheese blend; cheese puffs: cheese nibbles, protein puffs
  cheese spread: port wine cheese, pub cheese; cheesecake: bavarian
  cherry tomatoes: baby plum, baby roma tomatoes, cherry vine tomatoes, cherubs, constellation tomatoes
  cherry tomatoes: flavor bombs, medley tomatoes, mini roma tomatoes, perino, piccolo tomatoes, rosa tomatoes
  cherry tomatoes: snacking tomatoes, sugar bombs, sugar plum tomatoes, sugardrop, sunburst tomatoes
  cherry tomatoes: sweet solanato, tomatoes medley, wild wonders, zima
  chewing gum: extra peppermint, extra spearmint, polar ice, spearmint gum
  chicken: braai pack, chicken backs, chicken braai, chicken carcass, chicken crown, chicken frames
  chicken: chicken halves, chicken offcuts, chicken shawarma, chicken souvlaki, chicken steaks
  chicken: chicken stir fry, chicken variety pack, cut up chicken, half chicken, kampong chicken, picnic pack
  chicken: pollo asado
  chicken breasts: boneless skinless breast, breast fillets, breast portions, breast strips, chicken escalopes
  chicken breasts: chicken sizzlers, chicken supremes, split breast, thin sliced breast
  chicken curry: chicken bhuna, chicken dopiaza, chicken katsu, chicken madras, chicken makhani
  chicken curry: chicken pasanda, chicken rogan josh, chicken saag, chicken vindaloo, thai green chicken
  chicken curry: thai red chicken; chicken drumsticks: chicken drumstick fillets, lovely legs
  chicken legs: chicken maryland, leg quarters; chicken noodle soup: chicken noodle
  chicken nuggets: battered chicken, boneless wyngz, breaded chicken fillets, breaded chicken steaks
  chicken nuggets: chicken chargrills, chicken chunks breaded, chicken dinosaurs, chicken fries
  chicken nuggets: chicken grills, chicken poppers, chicken pops, chicken rings, crispy chicken, dino nuggets
  chicken nuggets: karaage, southern fried chicken, tempura chicken, turkey dinosaurs
  chicken sausages: chicken apple; chicken skewers: chicken yakitori
  chicken tenders: inner fillets, mini fillets; chicken thighs: oyster thighs, thigh cutlets, thigh fillets
  chicken wings: buffalo wings, chicken drumlets, mid joint wings, mid wings, party wings, wing portions
  chicken wings: wing sections; chickpeas: ceci, chana, garbanzo, kabuli chana, kala chana
  chili beans: chili hot beans; chili crisp: chili crunch, chili onion crunch, crunchy chili
  chili flakes: pepper crushed, pepper flakes
  chilies: caribe peppers, cayenne chilies, cubanelle peppers, finger chilies, fresno peppers, hatch chilies
  chilies: hungarian peppers, long chilies, long hot peppers, manzano peppers, pasilla peppers
  chinese sausages: lap xuong, taiwanese sausages; chinese yam: japanese yam
  chocolate: advent calendar, chocolate assortment, chocolate bark, chocolate block, chocolate box
  chocolate: chocolate bunny, chocolate caramels, chocolate gift, chocolate honeycomb, chocolate liqueurs
  chocolate: chocolate mints, chocolate orange segments, chocolate reindeer, chocolate santa
  chocolate: chocolate seashells, chocolate slab, chocolate squares, fruit nut chocolate, mint thins
  chocolate: nonpareils, peppermint bark, pralines, rocky road bar, sea salt caramels, selection box
  chocolate: whole nut chocolate
  chocolate biscuits: chocolate chunk biscuits, chocolate rounds, chocolate thins, chocolate wheaties
  chocolate chips: morsels, semi sweet chips, semisweet chips; chocolate milk: fairlife chocolate
  chocolate milk: 1% chocolate milk, 2% chocolate milk
  chocolate spread: choco nussa; chopped tomatoes: chopped tomatoes herbs, tomatoes chopped puree
  choy sum: cai xin, caixin, choy sim, chye sim, yau choy, yu choi
  cilantro: chinese parsley, coriander bunch, dhania, dhaniya, kothmir
  clams: cherrystones, littlenecks, pipis
  clementines: easy peel citrus, easy peel oranges, honey murcott, lukan, murcott, naartjies, orri, ponkan
  clementines: soft citrus, sumo citrus, sweetclems, tangors
  cocktail mixer: daiquiri mix, mojito mix, pina colada mix, sour mix
  cocktail sauce: marie rose, seafood sauce
  coffee: arabica beans, breakfast blend, caffe verona, classic roast, colombian roast, colombian supremo
  coffee: dark roast, donut blend, espresso roast, filter coffee, french roast, gold blend, ground roast
  coffee: house blend, italian roast, kona blend, kopi, light roast, medium roast, morning blend, pike place
  coffee: pike roast, plunger, whole bean
  coffee creamer: coffee enhancer, coffee whitener, french vanilla creamer, sweet cream creamer
  coffee pods: coffee cups, donut shop cups, espresso capsules, espresso pods, k cups pods, kcup, lungo
  coffee pods: ristretto, single serve coffee; colby jack: cojack, marble jack
  coleslaw mix: angel hair slaw, beetroot slaw, coleslaw kit, dry slaw, fine cut slaw, kale slaw, kaleslaw
  coleslaw mix: rainbow slaw, ranchslaw, shredded slaw, slaw kit, tri color coleslaw, tri color slaw
  condensed milk: carnation condensed, sweet condensed, sweetened condensed
  cooked chicken: barbecue chicken, chicken tikka pieces, chicken tikka slices, chook, cooked chicken slices
  cooked chicken: flame grilled chicken, fried chicken, grilled chicken strips, hot chicken
  cooked chicken: hot cooked chicken, pulled chicken, roasted chicken, whole cooked chicken
  cookies: afghans, all butter biscuits, almond thins, anzac, arrowroot biscuits, assorted creams
  cookies: black white cookies, bourbon cream, bourbon creams, butter cookies, butter thins
  cookies: choc chunk cookies, coconut rings, digestive creams, frosted sugar, fruit shortcake, fudge grahams
  cookies: fudge mint, galletas, garibaldi, ginger crinkles, ginger thins, gingerbread, iced oatmeal
  cookies: jam creams, jam rings, jam sandwich creams, khari, lemon puffs, malted milk, malted milks
  cookies: maple cremes, maple leaf cookies, marias, marie biscuits, melting moments, milk arrowroot
  cookies: morning coffee, nankhatai, nice biscuits, nice creams, oat crumbles, oat crunch biscuits, oaties
  cookies: oatmeal raisin, pizzelle, rugelach, shortcake biscuits, snickerdoodles, social tea, speculoos
  cookies: sprinkle cookies, sugar wafers, vanilla wafers, white chocolate macadamia, wine biscuits, yo yos
  cooking sauce: casserole sauce, chasseur sauce, cook in sauce, cook sauce, mole sauce, recaito, sofrito
  cooking sauce: sweet sour cook; cooking spray: canola spray, nonstick spray
  cordial: apple blackcurrant squash, blackcurrant nas, diluting juice, double concentrate orange
  cordial: double strength squash, elderflower cordial, fruit barley, lemon barley, lime squash, nas squash
  cordial: orange barley, orange double strength, orange nas, orange pineapple squash, quadruple strength
  cordial: summer fruits squash, tropical squash
  corn: bicolor corn, cobettes, corn cobettes, corn ears, mealies, white corn, yellow corn
  cornbread mix: corn muffin mix, jiffy corn muffin; corned beef: corned silverside
  cornflakes: corn flake cereal; cornish hens: game hens; cornstarch: argo starch
  crab: blue crab, crab claws, crab clusters, king crab, mud crab, snow crab
  crackers: arnotts shapes, biscuits for cheese, brioche toasts, butter puffs, buttery rounds
  crackers: cheese savouries, cheese thins, cornbread crisps, cracker assortment, cracker selection, crostini
  crackers: entertainer crackers, fig olive crisps, golden rounds, oyster crackers, pita crackers, rice thins
  crackers: rosemary crisps, sandwich crackers, seeded flatbread crackers, snack crackers, soda crackers
  crackers: table water, taralli, water thins, wheat crackers, woven wheats
  cream: cooking cream, dessert cream, fresh cream, pouring cream
  cream cheese: cream cheese bar, cream cheese block, garlic herb soft cheese, schmear, whipped cream cheese
  cream of chicken soup: cream chicken; cream of mushroom soup: cream mushroom
  cremini mushrooms: baby bella, baby portobello, cremini; croquettes: potato croquettes
  crusty bread: tiger bread, tiger loaf
  cucumber: continental cucumber, dosakai, field cucumber, hothouse cucumber, japanese cucumber, kirby
  cucumber: pickling cucumbers, qukes, salad cucumber, seedless cucumber, telegraph cucumber
  cumin seeds: jeera
  curry paste: balti paste, butter chicken paste, laksa paste, madras paste, panang paste, rendang paste
  curry paste: rogan josh paste, spice paste, tandoori paste; curry powder: ground curry, madras powder
  curry sauce: balti sauce, bhuna sauce, chip shop curry, jalfrezi sauce, katsu curry sauce, madras sauce
  curry sauce: rogan josh sauce, tikka sauce, vindaloo sauce
  custard tarts: egg custards, pasteis nata, pastel de nata; daikon: chinese radish, korean radish, lo bok
  dark chocolate: bittersweet bar, cocoa dark chocolate, dark chocolate bar; dark soy sauce: dark soy
  deli meat: antipasto selection, charcuterie selection, chicken loaf, chicken luncheon, continental meat
  deli meat: continental selection, deli trio, devon, dutch loaf, head cheese, italian combo
  deli meat: italian selection, liver cheese, lunch tongue, luncheon roll, luncheon sausage
  deli meat: montreal smoked meat, olive loaf, ox tongue, pickle loaf, pork lunch, shaved chicken
  deli meat: sliced chicken breast, smoked meat, spanish selection, strasburg, sub kit, wafer thin chicken
  deli turkey: bh turkey, boarshead turkey, buddig turkey, cracked pepper turkey, hillshire turkey
  deli turkey: honey turkey, mesquite turkey, om turkey, oscarmayer turkey, oven roasted turkey
  deli turkey: ovengold turkey, shaved turkey, turkey lunchmeat, wafer thin turkey
  diced tomatoes: petite diced; digestive biscuits: chocolate digestive biscuits, milk chocolate digestives
  dip: artichoke dip, bean dip, beetroot dip, buffalo chicken dip, capsicum dip, caramel dip, cheese chive dip
  dip: crab dip, dill dip, dip selection, eggplant dip, elote dip, french onion dip, fruit dip
  dip: garlic herb dip, garlic spread, layer dip, onion dip, onion garlic dip, ranch dip, sour cream chive
  dip: sour cream chive dip, spinach dip, taco dip, veggie dip
  donuts: berliners, boston creme, crullers, donettes, glazed rings, koeksisters, long johns, paczki
  donuts: ring donuts, timbits, yum yums
  dried fruit: dried banana, dried berries, dried papaya, dried peaches, fruit mix
  dried mango: chili spiced mango, just mango slices, soft juicy mango
  drink mix: breakfast essentials, drink enhancer, drink sticks, electrolyte mix, hydration mix
  drink mix: instant breakfast, lemonade drink mix, lemonade mix
  dumplings: jiaozi, mandu, momos, pelmeni, shu mai, shumai, siew mai, soup dumplings, tang yuan
  dumplings: xiao long bao; egg bites: egg white bites, sous vide egg; egg whites: egg beaters
  edamame: edamame soybeans, green soybeans, soybean peas, soybean pods
  eggplant: baingan, chinese eggplant, graffiti eggplant, japanese eggplant, ravaiya, talong
  eggs: barn eggs, caged eggs, colony eggs, kampong eggs, large white eggs, omega eggs, white eggs
  energy drink: energy shot, energy stim, energy ultra, energy zero, stimulation drink, yerba mate
  energy drink: monster energy, monster ultra, monster zero
  english muffins: muffin splits, toasting muffins
  evaporated milk: carnation milk
  everything bagel seasoning: everything but bagel, everything seasoning
  feta: greek salad cheese, salad cheese
  firm tofu: medium firm tofu, pressed tofu, super firm tofu, tau kwa, taukwa
  fish: amberjack, basa steaks, batang, battered fillets, blue grenadier, bluefish, bluenose, butterfish
  fish: corvina, croaker, crumbed fillets, drum fish, elephant fish, flake fillets, gemfish, hapuka, hilsa
  fish: kingklip, lemon fish, lingcod, megrim, nile perch, ocean perch, opah, pangasius, porgy, red cod
  fish: redfish, ribbon fish, river cobbler, rohu, skate wing, snoek, sprats, tenggiri, threadfin, tilefish
  fish: wahoo, whitefish; fish balls: cuttlefish balls, fish tofu, fishballs, lobster balls
  fish sticks: breaded fish sticks, cod fingers, cod sticks, gortons sticks, haddock fingers, omega fingers
  fish sticks: pollock fingers, salmon fingers
  flatbreads: gyro bread, khobz, piadina, sangak, wraps flatbread; flavored milk: vanilla milk
  flavored water: flavored water; flour: high grade flour, maida, standard flour
  french fries: beer batter chips, crinkle chips, crinkle cut, crinkle cut potatoes, crinkle fries
  french fries: crinkle potatoes, fast food fries, frites, gastro chips, golden crinkles, home chips
  french fries: homestyle chips, micro chips, shoestring, skin on fries, slap chips, steak cut chips
  french fries: steak fries, straight cut chips, superfries, thin cut chips, triple cooked chips, waffle fries
  fresh mozzarella: ciliegine, mozzarella pearls; fried onions: french fried onions, frenchs onions
  fried tofu: aburaage, inari, soy puffs, tau pok, taupok
  frozen vegetables: asian medley, broccoli normandy, california blend, country mix, fiesta vegetables
  frozen vegetables: gumbo mix, normandy blend, oriental blend, peas carrots, peas corn, southwest blend
  frozen vegetables: soycutash, steam vegetables, succotash, winter blend
  fruit cocktail: fruit bowls juice, fruit pots, mixed fruit cups, two fruits; fruit leather: fruit wrap
  fruit salad: cut fruit, fruit bowl, fruit chunks, fruit medley, fruit tray, melon medley, melon mix
  fruit salad: mixed fruit, rainbow fruit, tropical fruit salad; gai lan: gailan, kailan
  garlic: garlic whole cloves, peeled garlic
  garlic bread: cheese garlic bread, cheesy garlic, dough balls, garlic breadsticks, garlic ciabatta
  garlic bread: garlic flatbread, garlic flatbread cheese, garlic loaf, garlic pizza bread, garlic tear share
  garlic bread: texas garlic; garlic chives: chinese leek
  glass noodles: bean thread, bean vermicelli, dangmyeon, sweet potato noodles, tang hoon
  goat cheese: goat log; goat meat: curry goat, goat cubes, goat curry cut; graham crackers: grahams
  granola: granola cereal
  granola bars: baked oat bars, chewy bars, chewy dipped, chewy granola, crunchy bars, dipped bars
  granola bars: dipped granola, fruit bars, fruit grain bars, oat slices, oaty bars, sweet salty bars
  grapes: candy snaps, cotton candy grapes, flame grapes, grapes selection, gum drop grapes, kyoho
  grapes: shine muscat; gravy: demi glace, gravy browning, poutine sauce; green apples: granny
  green beans: beans round, bobby beans, french cut beans, haricots verts, sliced beans, stringless beans
  green beans: trimmed beans; green bell peppers: green sweet peppers
  green onions: bunch onions, bunching onions, negi, shallots bunch, spring eschallot, spring onion bunch
  ground beef: beef mince steak, ground angus, ground beef roll, ground brisket, ground medium beef
  ground beef: ground wagyu, kheema, lean ground, lean mince, lean steak mince, medium ground beef
  ground beef: premium mince, prime mince, round mince, savoury mince, star mince, topside mince
  ground turkey: turkey breast mince, turkey thigh mince; guava: guayaba
  gummies: gold bears, gummy rings, gummy sharks, peach rings, sour gummy
  half-and-half: 10% cream, half half creamer
  ham: applewood ham, black forest ham, boiled ham, breaded ham, brown sugar ham, champagne ham
  ham: cooked ham slices, crumbed ham, danish ham, double smoked ham, english ham, french ham, gypsy ham
  ham: ham ends, ham off bone, ham offcuts, ham trimmings, honey ham, honey roast ham, jambon, leg ham
  ham: manuka ham, maple ham, rosemary ham, shaved ham, shoulder ham, smoked picnic, spiral ham, tavern ham
  ham: triple smoked ham, uncured ham, virginia ham, wafer thin ham, wiltshire, yorkshire ham
  hamburger buns: burger bread, hamburger bread
  hard cider: dark fruits
  hash browns: crispy crowns, latkes, potato alphabet, potato crowns, potato crunchies, potato nuggets
  hash browns: potato patties, potato pops, potato puffs, potato royals, potato stars, potatoes obrien
  hash browns: shredded potatoes, tasti taters, tater crowns, tater puffs, tater rounds
  heavy cream: 33% cream, 35% cream, dollop cream, extra thick cream, pure cream, whipping 35%
  herbal tea: barley tea, chrysanthemum tea, fruit infusion, ginger tea, herbal infusion, hibiscus tea
  herbal tea: lemon ginger tea, sleepytime, throat coat
  hot chocolate: cocoa marshmallows, hot cocoa marshmallows, instant hot chocolate, milk chocolate cocoa
  hot cross buns: hot x buns; hot dog buns: hotdog rolls
  hot dogs: ballpark beef, beef franks, bockwurst, bun length hot dogs, bun size hot dogs, cheese dogs
  hot dogs: chili dogs, cocktail franks, dinner franks, frankfurts, jumbo franks, meat franks, nathans beef
  hot dogs: polish dogs, red hots, skinless franks, smokies, viennas; hot pockets: stuffed sandwiches
  hot sauce: cayenne sauce, chamoy, habanero sauce, jalapeno sauce, salsa picante, scotch bonnet sauce, zhoug
  hummus: hummous, humous
  ice cream: americone dream, bunny tracks, cherry garcia, chunky monkey, cornish dairy, frozen dairy dessert
  ice cream: goody gum drops, hokey pokey, homemade vanilla, kulfi, moose tracks, neapolitan, phish food
  ice cream: raspberry ripple, rum raisin, spumoni, tiger tail, tin roof, tonight dough
  ice cream cones: cake cones, sugar cones, wafer cones, waffle cones
  ice pops: bomb pop, freezies, fruit splits, iceblocks, paletas, rocket lollies
  iced buns: boston bun, cream buns, iced fingers, sally lunn
  iced coffee: caffe latte, canned coffee, caramel latte, caramel macchiato, cold coffee, doubleshot
  iced coffee: iced latte, iced long black, iced mocha, mocha drink, nitro brew
  iced tea: arnold palmer, green tea drink, lemon ice tea, lemon tea drink, oolong drink, peach ice tea
  iced tea: peach tea, tea lemonade, unsweet tea
  imitation crab: crab delights, crab flakes, kanikama, krab, seafood extender, seafood highlighter
  indian sweets: burfi, gajar halwa, kaju katli, laddu, mithai, mysore pak, peda, rasmalai
  instant coffee: blend 43, coffee granules, coffee mix, coffee sachets, gold roast, nescafe original
  instant coffee: rich roast instant; instant mashed potatoes: potato flakes
  instant noodles: beef flavor noodles, bibim men, bowl noodles, chicken flavor noodles, curry noodles
  instant noodles: instant noodle bowl, kimchi ramen, maggi noodles, masala noodles, mee goreng
  instant noodles: minute noodles, myun, noodle soup bowl, ramen cup, ramyeon, ramyun, shin black
  instant noodles: stir fry ramen, tonkotsu ramen, yakisoba bowl; jam: fruit conserve
  jasmine rice: fragrant rice, hom mali, scented rice
  juice: aloe vera drink, apple drink, apple mango drink, breakfast juice, cran apple, cran cherry, cran grape
  juice: cran mango, cran pineapple, cran raspberry, cranberry cocktail, fruit blend juice
  juice: fruit cocktail juice, fruit nectar, juice blend, juice cocktail, lychee drink, mango drink
  juice: multivitamin drink, nectar, peach nectar, tropical drink, tropical juice; kalamata olives: kalamata
  kale: kalettes, redbor, tuscan cabbage; kebabs: doner, gyro meat, seekh, shish kebab, souvlaki
  kidney beans: dark kidney, light kidney, rajma, red kidney
  lamb: lamb backstrap, lamb fillet, lamb knuckles, lamb riblets, lamb rump
  lamb chops: barnsley chop, chump chops, forequarter chops, lamb leg steaks, lamb loin chops, lamb midloin
  lamb chops: lamb shoulder chops; lemon juice: realemon; lentils: lentil beans
  lettuce: artisan lettuce, baby cos, batavia, coral lettuce, cos hearts, fancy lettuce, frillice
  lettuce: frilly lettuce, gourmet lettuce, green leaf, green oak, living lettuce, lollo rosso, midi cos
  lettuce: oak leaf, oakleaf, red leaf, red oak, salanova, shredded iceberg, sweet gem, sweet gems, twin cos
  light cream: 18% cream, coffee cream; light soy sauce: superior light soy; lime juice: realime
  luncheon meat: chopped pork, deviled ham, flakes of ham, potted meat, treet
  mac and cheese: deluxe macaroni, kraft macaroni, macaroni cheddar, macaroni dinner, shells cheddar
  mac and cheese: velveeta shells; mangoes: champagne mangoes, honey mangoes, mango fingers
  margarine: baking spread, butter substitute, soft spread; marinade: mojo, mojo criollo
  mashed potatoes: buttery mash, colcannon, creamy mash, mash potatoes
  meat pie: aussie pies, bacon egg pie, butter chicken pie, cheese onion pasty, chicken bake
  meat pie: chicken balti pie, chicken gravy pie, chicken ham pie, chicken leek pie, chicken mushroom pie
  meat pie: corned beef slice, curry puffs, jamaican patties, mince cheese pie, mince onion pie
  meat pie: minced beef onion, pepper steak pie, peppered steak slice, potato top pie, sausage bean melt
  meat pie: scotch pie, steak ale pie, steak cheese pie, steak gravy pie, steak kidney pie, steak slice
  meat pie: tourtiere
  melon: canary melon, casaba, hami, korean melon, piel de sapo, santa claus melon, spanspek, yellow melon
  mexican cheese blend: fiesta blend, mexican blend, mexican four cheese, mexican shredded
  mexican cheese blend: mexican style blend, nacho blend, taco blend, tex mex cheese, tex mex shredded
  milk: filtered milk, long life milk, uht milk; milk chocolate: milk chocolate bar
  millionaire shortbread: caramel shortbread, caramel shortcake, millionaires slices; mint: pudina
  mints: mint imperials; mixed herbs: herb blend, italian herb blend
  moringa pods: saragva, vegetable drumsticks; mozzarella: pizza mozzarella
  multigrain bread: 12 grain, 21 grain, 7 grain, 9 grain, grain toast, mixed grain, multigrain toast
  multigrain bread: seeded batch, soy linseed; mung beans: green gram, moong whole
  mushrooms: baby buttons, cup mushrooms, field mushrooms, king trumpet, lions mane, portabellini
  mushrooms: seafood mushrooms, straw mushrooms, swiss browns, white buttons; mustard: frenchs yellow
  napa cabbage: napa, wong bok; navy beans: great northern
  noodles: ban mian, chow mein noodle, chow mein noodles, hakka noodles, knife cut noodles, konjac noodles
  noodles: lo mein noodles, mee kia, mee pok, mee sua, naengmyeon, pancit, ribbon noodles, shanghai noodles
  noodles: shirataki, singapore noodles, stir fry noodles, straight to wok, wonton noodles, yakisoba
  noodles: yellow noodles; nuts: nut medley, nut selection, party nuts
  oat milk: barista oat, oat barista, oat beverage, oat original drink
  oats: instant oatmeal, jumbo oats, maple brown sugar oatmeal, oat sachets, oatlets, overnight oats
  oats: porridge sachets, scottish oats; oil: blended oil, rice bran oil, soybean oil
  okra: ladies finger, lady finger okra, ladys finger; olive oil: olive extra virgin
  olives: castelvetrano, manzanilla, olive bar, pimento stuffed, stuffed queen; omelette: tortilla espanola
  orange juice: orange calcium, orange concentrate, orange juicy bits, orange no pulp, orange pulp free
  orange juice: orange some pulp, orange with bits, squeezed orange; oranges: juice oranges
  orange soda: orange soft drink
  pain au chocolat: pain au chocolate; pancake mix: complete pancake, pancake shake, pancake shaker
  palak paneer: spinach paneer
  pancake syrup: lite syrup, original syrup, table syrup; parmesan: parmesan reggiano, parmigiano
  pasta: acini di pepe, cellentani, elicoidali, mafalde, mostaccioli, paccheri, pasta bows, pasta quills
  pasta: pasta spirals, pasta twists, pastina, radiatore, rotelle, spaghettini, tortiglioni, trofie
  pasta salad: chicken bacon pasta, pasta pot, tomato basil pasta
  pasta sauce: amatriciana, arrabbiata, blush sauce, bolognese pasta sauce, chunky garden, four cheese sauce
  pasta sauce: garden combo, homepride pasta bake, lasagna sauce, meat flavored sauce, mushroom pasta sauce
  pasta sauce: napoletana, pasta bake sauce, pomodoro sauce, puttanesca, ragu sauce, roasted garlic sauce
  pasta sauce: rose sauce, stir through, sugo, sunday sauce, tomato basil sauce, tomato chili sauce
  pasta sauce: tomato garlic sauce, tomato herb sauce, tomato mascarpone sauce, tomato pasta bake sauce
  pasta sauce: traditional sauce; pasta side dish: knorr pasta, pasta sides
  pastries: almond danish, apple danish, apple lattice, apple puffs, bear claws, butter tarts, cheese danish
  pastries: cheese onion rolls, cheese straws pastry, chocolate twist, cream horns, cream slices
  pastries: croissant almond, custard danish, eccles, elephant ears, fruit lattice, kolaches, kouign amann
  pastries: kringle, maple pecan plait, palmiers, pecan plait, raspberry crown, scrolls, sfogliatelle
  pastries: vanilla crown; peaches: donut peaches, saturn peaches; peanut butter: peanut butter spread
  pears: beurre bosc; pepperoni: pepperoni minis, pepperoni slices, turkey pepperoni
  pickled ginger: sushi ginger
  pickles: baby dill, bread butter chips, burger pickles, dill chips, dill pickle spears, dill slices
  pickles: dill spears, dill stackers, dills, garlic dill, gherkins sliced, hamburger dill, kosher dill
  pickles: pickle spears, polish dill, sandwich stackers, sweet gherkins, whole dill, yum yum pickles
  pickles: zesty dill
  pie: bakewell tart, banoffee, cream pie, frangipane, galette, jam tarts, key lime pie, lemon meringue
  pie: tarte citron, tarte tatin, treacle tart; pinto beans: pinto
  pizza: bbq chicken pizza, cheese feast, cheese tomato pizza, crust pizza, deep dish, deep pan
  pizza: four cheese pizza, four meat, hawaiian pizza, margherita, meat feast, meat lovers, party pizza
  pizza: pepperoni passion, quattro formaggi, rising crust, stonebaked pepperoni, stuffed crust, thin crispy
  pizza: thin crust, three meat; pizza rolls: hot pkt, totinos rolls
  pork: crackling joint, hog jowl, pigs feet, pork bones, pork cheek, pork country style, pork crackling joint
  pork: pork cushion, pork feet, pork jowl, pork leg steak, pork neck bones, pork neckbones, pork ribeye
  pork: pork riblets, pork rump, pork shabu, pork sirloin, pork skin, pork stew meat, pork stir fry
  pork: pork strips, pork tails, pork trotters
  pork belly: belly slices, belly strips, pork rashers, samgyeopsal, side pork
  pork chops: assorted chops, center cut chops, loin chops, loin steaks, pork shoulder steaks, rib chops
  pork chops: sirloin chops; pork ribs: back ribs, country style ribs, side ribs, st louis ribs
  pork sausages: pork apple sausages, pork fennel sausages, pork leek sausages
  pork shoulder: boston butt, pork blade, pork butt roast, pork picnic, pork scotch, pork shoulder blade
  pork shoulder: pork shoulder roast, shoulder butt
  potato chips: all dressed, barbecue chips, cheddar onion, cheddar sour cream, cheese onion, classic mix
  potato chips: classic variety, crinkle crisps, dill pickle chips, honey soy chicken chips, ketchup chips
  potato chips: kettle chips, meaty variety, original chips, party ripple, party wavy, pickled onion crisps
  potato chips: potato hoops, potato sticks, prawn cocktail crisps, prawn shells, ready salted, ridged chips
  potato chips: ripple chips, rippled chips, roast beef crisps, salt malt vinegar, salt pepper chips
  potato chips: salt vinegar, sea salt vinegar, smoky bacon crisps, sour cream onion, sweet chili sour cream
  potato chips: thin cut crisps, variety crisps, wavy chips; potato scones: tattie scones
  potatoes: baker potatoes, brushed potatoes, bubble squeak, chat potatoes, creamer potatoes, dutch cream
  potatoes: gemstone potatoes, kerr pinks, little potatoes, maris piper, mini potatoes, miniature potatoes
  potatoes: petite potatoes, potato medley, queens potatoes, roast potatoes, roasties, roosters, spuds
  potatoes: washed potatoes
  premixed cocktails: bourbon cola, espresso martini, gin diet tonic, gin tonic, hard tea, margarita cocktail
  premixed cocktails: mojito, moscow mule, pornstar martini, ranch water, rum cola, vodka lime, vodka soda
  premixed cocktails: whisky cola; prosciutto: crudo, iberico ham, jamon iberico, jamon serrano, speck
  protein shake: equate shake, high protein shake, meal replacement, nutrition drink, nutritional shake
  protein shake: protein milk, protein smoothie
  pudding: banana pudding, bread butter pudding, bread pudding, chia pudding, chocolate pots
  pudding: christmas pudding, dessert pots, fruit fool, jam roly poly, lemon posset, melt in middle
  pudding: protein pudding, semolina pudding, sponge pudding, sticky toffee, syrup sponge, tapioca pudding
  pudding: treacle sponge
  pumpkin: buttercup squash, crown pumpkin, grey pumpkin, jap pumpkin, kent pumpkin, pie pumpkin
  pumpkin: queensland blue, sugar pumpkin; pumpkin purée: libbys pumpkin, pure pumpkin
  pâté: ardennes, beef paste, brussels pate, chicken paste, crab paste, cretons, liver spread, meat paste
  pâté: potted beef, rillettes, salmon paste, sardine tomato paste, terrine; quiche: quiche lorraine
  ready meal: baked ziti, bangers mash, beef black bean, beef bourguignon, beef broccoli, beef cannelloni
  ready meal: beef casserole, beef casserole dumplings, beef dinner, beef hotpot, beef wellington, bento
  ready meal: burrito bowl, chicken arrabbiata, chicken black bean, chicken cacciatore, chicken casserole
  ready meal: chicken chasseur, chicken dinner, chicken hotpot, chicken marsala, chicken piccata, chili rice
  ready meal: hot bar, hot food bar, hunters chicken, korma rice, lamb hotpot, lamb tagine, lancashire hotpot
  ready meal: liver bacon mash, meatballs pasta, mince potatoes, mongolian beef, power bowl, protein bowl
  ready meal: roast dinner, salisbury steak, sausage casserole, sausage mash, sesame chicken
  ready meal: spaghetti meatballs, spinach ricotta cannelloni, stuffed shells, teriyaki bowl, tikka rice
  ready meal: tuna bake, tuna mornay, turkey dinner; red bell peppers: red sweet peppers
  red wine: barbera, barolo, beaujolais, bordeaux, bourgogne rouge, cab merlot, cab sauv, cabernet merlot
  red wine: carmenere, chateauneuf, gamay, garnacha, lambrusco, nero davola, pinotage, primitivo, red blend
  red wine: valpolicella, vino tinto
  rice: broken rice, calrose, golden sella, idli rice, matta rice, medium grain, parboiled, pilau rice, ponni
  rice: ready rice, sona masoori, sona masuri, steamed rice
  rice mix: knorr sides, rice sides, spanish rice, yellow rice
  rice noodles: banh pho, bee hoon, bihon, ho fun, hor fun, kway teow, pad thai noodles, pho noodles
  rice noodles: rice sticks, sevai; roasted red peppers: roasted red bell peppers
  rosé: blush wine, pink moscato, pinot blush, provence rose, zinfandel rose
  round steak: bottom round, eye round, top round
  salad dressing: coleslaw dressing, green goddess, honey mustard dressing, poppyseed dressing
  salad dressing: sesame dressing, thousand island
  salad greens: american blend, arcadian, arugula blend, baby leaf, baby leaves, baby spring, babyleaf
  salad greens: babyleaf salad, bistro salad, butterhead salad, chef salad, classic iceberg, cobb salad
  salad greens: crispy salad, cruciferous crunch, crunchy salad, field greens, fifty fifty blend, four leaf
  salad greens: garden salad, half half salad, herb salad, house salad, iceberg salad, italian blend salad
  salad greens: italian salad, italian style salad, leaf mix, leaf salad, leafy mix, leafy salad
  salad greens: lettuce blend, mediterranean salad, mixed salad, peppery salad, power greens, rainbow salad
  salad greens: romaine blend, salad bag, salad bar, salad blend, santa fe salad, side salad, spinach arugula
  salad greens: spinach rocket, spring salad, super greens, supergreens, sweet crunchy salad, sweet leaf
  salad greens: tender greens, veggie lovers, very veggie
  salad kit: apple dijon kit, asian chopped, asian kit, avocado ranch kit, bacon caesar, baja kit, caesar bowl
  salad kit: caesar kit, caesar salad, caesar supreme, chipotle cheddar kit, chopped kit, chopped salad
  salad kit: dill pickle kit, everything chopped, farmhouse ranch kit, maple bourbon chopped
  salad kit: mediterranean crunch, poppyseed kit, southwest chopped, southwest kit, street corn kit
  salad kit: sunflower crunch, sweet kale, thai chili mango, ultimate caesar
  salami: cervelat, danish salami, finocchiona, fuet, hungarian salami, milano salami, pepperoni salami
  salami: saucisson, twiggy sticks; salmon: salmon belly, salmon darnes, salmon portions, salmon side
  salsa: chunky salsa, restaurant style salsa, salsa roja; salt: salt grinder
  samosas: indian selection, indian snack selection
  sandwich: all day breakfast, bacon egg cheese, bacon lettuce tomato, bacon muffin, banh mi, biscuit sandwich
  sandwich: blt, breakfast roll, breakfast triple, caesar wrap, cheese onion sandwich, cheese pickle
  sandwich: cheese ploughmans, cheese toastie, cheesesteak, chicken bacon sandwich, chicken bacon sub
  sandwich: chicken bacon wrap, chicken baguette, chicken caesar wrap, chicken club, chicken fillet roll
  sandwich: chicken mayo, chicken salad sandwich, chicken stuffing sandwich, chicken sweetcorn
  sandwich: chicken tender sub, chicken triple, club sandwich, club wrap, croissant sandwich, croque monsieur
  sandwich: cuban sandwich, deli sub, egg bacon sandwich, egg cress, egg mayo, egg salad sandwich
  sandwich: falafel wrap, ham cheese baguette, ham cheese sandwich, ham cheese wrap, ham mustard sandwich
  sandwich: ham sub, ham swiss, hoisin duck wrap, hoisin wrap, italian sub, just ham, meatball sub
  sandwich: philly cheesesteak, pinwheels, ploughmans sandwich, prawn mayo, salmon cucumber
  sandwich: sausage egg cheese, sausage muffin, southern fried wrap, sweet chili wrap, tuna cucumber
  sandwich: tuna mayo, tuna sub, tuna sweetcorn, turkey club, turkey provolone, turkey sub
  sandwich cookies: duplex cremes, sandwich creme cookies, sandwich cremes
  sauce mix: au jus, bolognese mix, chasseur mix, cheese sauce mix, chili con carne mix, cook in bag
  sauce mix: cottage pie mix, hotpot mix, meal base, meatloaf mix, shepherds pie mix, sloppy joe mix, stew mix
  sauce mix: stroganoff mix, white sauce mix
  sausages: beef sausages, braaiwors, cheese kransky, cocktail sausages, hot links, jumbo sausages, kransky
  sausages: linguica, longaniza, merguez, pigs blankets, pork links, precooked sausages, sausage chub
  sausages: sausage coil, sizzlers, snags, thick pork, thick sausages, thin pork, thin sausages, wors
  saveloys: cheerios cocktail, cocktail saveloys, little boys; schnitzel: chicken parma, crumbed steak
  scotch eggs: picnic eggs, savoury eggs, snack eggs
  seafood mix: marinara mix, seafood marinara, seafood medley, seafood selection
  seaweed snacks: crispy seaweed, roasted laver, seasoned laver; sesame oil: pure sesame
  shallots: echalion, eschalots
  shrimp: argentine red, banana prawns, cocktail shrimp, easy peel shrimp, headless shrimp, key west pink
  shrimp: prawn cutlets, shrimp ring, vannamei; silken tofu: egg tofu, japanese tofu, smooth tofu, soon tofu
  sirloin steak: ny strip, strip loin; skim milk: calci trim, nonfat milk, trim milk
  skirt steak: flap meat, flap steak; sloppy joe sauce: sloppy joe
  smoked salmon: gravadlax, gravlax, hot smoked salmon, nova salmon
  smoked sausage: beef smoked sausage, cabanossi sausage, garlic sausage, kabana, kolbassa, little smokies
  smoked sausage: polish kielbasa, rookworst, turkey kielbasa; snack bars: bar, chewy bar
  snack cakes: cake slices, creme pies, cupcakes creme, fairy cakes, mini rolls chocolate, nutty bars
  snack cakes: oatmeal cream, oatmeal creme, swiss cake rolls, viennese fingers
  snack mix: boondi, cajun mix, chakri, chivda, gathiya, murukku, oriental mix, sev
  soda: american dry, birch beer, bitter lemon, cherryade, creaming soda, diet orange, dry ginger
  soda: elderflower presse, fizzy orange, italian soda, lemon lime bitters, orange crush, orangeade
  soda: prebiotic soda, sarsaparilla, shandy, soda pop, sparkling orange; soda bread: brown soda, soda farls
  soup: bisque, broccoli cheddar soup, chicken rice soup, cock a leekie, hot sour soup, italian wedding
  soup: leek potato, pea ham, soup bar, tomato basil soup; soup mix: onion dip mix
  sour cream: cacique crema, crema agria, crema mexicana, crema salvadorena
  sourdough: sourdough batard, sourdough bloomer, sourdough boule, sourdough cob
  soy milk: soy beverage, soy original drink, soya bean drink, soya bean milk, soya light, soya sweetened
  soy milk: soya unsweetened, soybean milk; soy sauce: liquid aminos
  sparkling water: infused water, mineral water sparkling, sparkling beverage; sparkling wine: brut
  spice mix: complete seasoning, greek seasoning, season all, seasoning mix, seasoning salute
  spinach: palak, spinach salad; split peas: chana daal, matar dal, vatana
  squash: calabaza, carnival squash, gem squash, hubbard squash, red kuri, sweet dumpling squash
  steak: bbq steak, beef flat iron, beef medallions, beef minute, beef schnitzel, beef sizzle, bistro steak
  steak: blade steak, cap steak, carne asada, chuck eye, chuck tender, club steak, coulotte, delmonico
  steak: denver steak, eye steak, flat iron, frying steak, hanger steak, minute steak, oyster blade
  steak: peppered steak, petite sirloin, picanha, quick fry steak, ranch steak, round tip, sandwich steak
  steak: sirloin tips, sizzle steak, sizzling steak, steak tips, swiss steak, tenderised steak, top blade
  steak: topside steak; steak seasoning: montreal steak, steak rub, steak spice
  stew: brunswick stew, irish stew
  stewing beef: beef casserole steak, beef chunks, beef cubes, beef for stew, beef stew, braising beef
  stewing beef: casserole beef, casserole steak, chuck diced, shin beef, stew beef, stir fry beef
  stewing lamb: lamb stew
  stir-fry sauce: bulgogi sauce, chow mein sauce, general tso sauce, honey garlic sauce, kung pao sauce
  stir-fry sauce: orange sauce, pad thai sauce, szechuan sauce, wok sauce
  stock cubes: beef base, broth base, chicken powder, stock melts; string cheese: string mozzarella
  stuffing: sage onion; sugar: raw sugar
  sushi: dragon roll, gimbap, hand roll, kimbap, maki, nigiri, onigiri, rainbow roll, salmon roll
  sweet chili sauce: sweet chili dipping; sweet potatoes: boniato, camote, garnet yams, jewel yams, satsumaimo
  swordfish: swordfish steaks; taco kit: burrito kit, enchilada kit, taco dinner; taco shells: stand stuff
  tater tots: tots
  tea: assam, ceylon blend, darjeeling, decaf bags, english breakfast, everyday tea, genmaicha, gold tea
  tea: hojicha, irish breakfast, masala tea, orange pekoe, original blend tea, pekoe, pu erh, red label
  tea: sencha; teriyaki sauce: soyaki, teriyaki marinade; toaster pastries: toaster tarts
  tofu: soybean curd
  tofu pudding: soy dessert, soy pudding, tofu dessert, tofu fa; tomato soup: cream tomato
  tomatoes: gourmet tomatoes, greenhouse tomatoes, hothouse tomatoes, round tomatoes, salad tomatoes
  tomatoes: slicing tomatoes, tasti lee
  tortilla chips: cantina chips, cool ranch, corn dippers, corn tortilla chips, nacho cheese chips
  tortilla chips: nacho chips, restaurant style chips, restaurant tortilla, rolled corn tortilla
  tortilla chips: rolled tortilla, tortilla rounds, tortilla triangles, totopos, white corn rounds
  tortillas: burrito tortillas, carb balance, fajita tortillas, flour burrito, mini wraps, plain wraps
  tortillas: seeded wraps, soft taco, spinach wraps, street taco tortillas, white wraps, wholemeal wraps
  trail mix: cashew cranberry mix, fruit nut mix, gorp, monster mix, mountain mix, omega mix, scroggin
  trail mix: student mix, trek mix; tuna: tuna oil; turkey: turkey steaks, turkey tenderloin; turmeric: haldi
  trail mix: nuts raisins, peanuts raisins
  vanilla extract: imitation vanilla, pure vanilla, vanilla alcohol free; vegan mayonnaise: vegenaise
  vegetable curry: aloo gobi, bombay aloo, channa masala, chickpea curry, dal makhani, malai kofta, tarka dal
  vegetable curry: vegetable jalfrezi, vegetable korma
  vegetables: broccoli carrots, broccoli cauliflower, cabbage leek, carrot cauliflower broccoli, carrot swede
  vegetables: casserole vegetables, chargrilled vegetables, crudites, fajita vegetables, grilling vegetables
  vegetables: mediterranean vegetables, mirepoix, prepared vegetables, rainbow vegetables, roasting vegetables
  vegetables: root vegetables, soup vegetables, stew pack, vegetable bag, vegetable blend, vegetable medley
  vegetables: vegetable selection, vegetable tray, veggie tray, winter vegetables
  vegetarian sausages: plant sausages, veggie dogs, veggie links
  veggie burgers: beyond burger, black bean patties, garden burgers, impossible burger, plant burgers
  veggie burgers: quinoa burgers, veggie patties
  veggie chips: beet chips, cassava chips, chickpea puffs, hummus chips, kale chips, lentil curls, pea crisps
  veggie chips: pea snaps, quinoa chips, root vegetable crisps, taro chips; venison: venison steaks
  vienna sausages: armour vienna; vine tomatoes: cluster tomatoes, tov
  waffles: belgian waffles, liege waffles, toaster waffles
  watermelon: personal melon, seedless melon, water melon; wheat biscuits: wheat bisks
  whiskey: blended canadian, blended scotch, kentucky straight, single malt
  white bread: classic white bread, pain blanc, sandwich white, sliced pan, soft white bread, supersoft white
  white bread: toastie pan, toastie white, white bloomer, white loaf, white pan, white sandwich loaf
  white bread: white sliced loaf, white tin, white toast
  white wine: blanc de blancs, classic dry white, fiano, gavi, gewurztraminer, gruner, liebfraumilch
  white wine: marlborough sauvignon, muscadet, picpoul, pouilly fume, sancerre, sauv blanc, sauvignon semillon
  white wine: soave, torrontes, verdejo, verdelho, vermentino, vinho branco, vinho verde
  whole chicken: bone in whole chicken, butterflied chicken, chicken fryer, chicken roaster
  whole chicken: oven ready chicken, roasting chicken, spatchcock chicken, spring chicken, whole bird
  whole chicken: whole fryer, young chicken
  whole milk: 3% milk, blue top, filtered whole, full cream, homo milk, milk vitamin d, standard milk
  whole milk: vitamin d milk, whole vitamin d
  whole wheat bread: 100% wheat, 100% whole wheat, brown loaf, brown pan, honey wheat, sandwich wheat
  whole wheat bread: wheat toast, wheatmeal, wholemeal loaf, wholemeal medium, wholemeal sandwich
  whole wheat bread: wholemeal thick, wholemeal toast, wholewheat loaf
  whole wheat flour: white whole wheat flour; whole wheat pasta: wholemeal pasta
  wholegrain mustard: coarse ground mustard, old style mustard, stoneground mustard
  yogurt: amasi, crunch corner, curd yogurt, desi dahi, fruit bottom, fruit corner, kids yogurt, yogurt cups
  yogurt: yogurt pouches, yogurt tub; yogurt drink: cholesterol drink, cholesterol lowering
  yorkshire puddings: bessies york, yorkshire puds
  zucchini: baby marrow, calabacita, italian squash, mexican squash
`);
