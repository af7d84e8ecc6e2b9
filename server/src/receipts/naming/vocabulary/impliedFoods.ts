import { parseFoodTable } from '../parseTable';

/** Varieties, cuts and brands that imply a food only if the description names no other. */
export const IMPLIED_FOODS = parseFoodTable(`
  1% milk: 1%; 2% milk: 2%, british semi, green top, semi skim, semi skimmed; adobo seasoning: adobo
  alfredo sauce: alfredo; almonds: blue diamond
  american cheese: deluxe american, easi singles, kraft singles, kraft sngl, singles
  apples: ambrosia, arkansas black, autumn glory, braeburn, bramley, bravo, cortland, cosmic, cosmic crisp
  apples: cox, crimson snow, cripps pink, egremont, empire, envy, evercrisp, fuji, gala, golden delicious
  apples: honeycrisp, idared, jazz, jonagold, jonaprince, jonathan, juici, kanzi, kissabel, koru, lady alice
  apples: lucy glo, macintosh, macoun, mcintosh, modi, mutsu, opal, pacific queen, pazazz, pinata, pink lady
  apples: red del, red delicious, rockit, royal gala, smitten, snapdragon, spartan, sugarbee, sundowner
  apples: sweetango, wild twist, winesap, zestar; arborio rice: carnaroli; avocados: hass, ripe ready, shepard
  back bacon: smoked back, unsmoked back
  bacon: applewood smoked, center cut, hardwood smoked, hickory smoked, middle rashers, rashers, rindless
  bacon: short cut, streaky, thick cut; bagels: thomas; baguette: baton; baked beans: bushs, bushs best
  baking soda: bicarbonate; bananas: cavendish, chiquita; barbecue sauce: hickory barbecue, honey barbecue
  beer: bock, kolsch, longneck, pilsener, saison, shinerbock, stubbies, tallboy, witbier
  berries: driscolls, naturipe; biscuit dough: grands; black-eyed peas: black eyed, blackeye
  blue cheese: bleu, cambozola, cashel, dolcelatte, shropshire blue; borlotti beans: borlotti
  bottled water: purified
  bread: abbotts, arnold, best both, burgen, buttertop, country harvest, farmhouse, fifty fifty, franz, freyas
  bread: granary, multigrain, multiseed, nimble, sandwich white, saralee, sasko, split top, sprouted
  bread: thick slice, toast, toastie, villaggio, vogels, warb, wholegrain, wholemeal, wonder
  bread flour: strong white; breaded chicken: janes; broccolini: tenderstem
  brown sugar: dark brown, demerara, light brown, muscovado, turbinado; burgers: patties
  butter: anchor, country life, gay lea, kerrygold, landolakes, spreadable, unsalted quarters
  caesar dressing: caesar; candy: bonbons, chews, humbugs, pastilles; canned corn: whole kernel
  canned tomatoes: aylmer, cirio, fire roasted, muirglen, mutti, redgold, san marzano, stewed
  canned tuna: chunk white, flaked light, skipjack, solid light; canola oil: rapeseed; caster sugar: caster
  cereal: generalmills, gmls, hubbards, kelloggs, kllg, kllgs, naturespath; chamomile tea: chamomile
  cheddar: blackdiamond, extra mature, extra old, extra sharp, extra tasty, mature red, mature white
  cheddar: mild white, sharp
  cheese: appenzeller, armstrong, asadero, beaufort, butterkase, cabot, caerphilly, chaource, chihuahua, coon
  cheese: egmont, epoisses, gloucester, kasseri, kefalotyri, leicester, limburger, maasdam, mainland, morbier
  cheese: ossau iraty, panela, reblochon, shreds, tillamook, tilsit, tomme, toscano, vacherin, velveeta, yarg
  cherries: bing, rainier
  chicken: bellevans, fosterfarms, ingham, justbare, lilydale, maplelodge, perdue, sanderson, steggles, tegel
  chicken: tyson; chicken breasts: breast; chicken nuggets: dippers, goujons
  chicken tenders: crispy strips, tenders; chicken thighs: thigh
  chocolate: bounty bar, bueno, flake bar, mars, truffles; chocolate chips: semi sweet, semisweet, toll house
  clementines: afourer, cuties, halos, nadorcott; clotted cream: clotted
  coffee: americano, arabica, blonde roast, colombian, crema blend, flat white, kcups, long black, mocha
  coffee: original roast, rich roast, roast blend, roast ground, starbucks, sumatra; condensed milk: condensed
  cooked chicken: rotisserie; cookies: arnotts, bear paws, florentines, shortcake, shorties
  cooking spray: pam; corned beef: corned; cottage cheese: cottage, small curd; crab: dungeness
  cremini mushrooms: bellas; crescent rolls: crescent; cucumber: long english, telegraph
  dark chocolate: bittersweet; dates: deglet, medjool
  deli meat: boarshead, buddig, dietzwatson, fritz, hillshire, land o frost, oscarmayer, stras
  deli turkey: oven roasted, ovengold
  eggs: blacktail, brown large, burnbrae, cage free, dozen large, egglands, extra large brown
  eggs: extra large white, free range, free range large, free run, grade a, grade aa, grade large, gray ridge
  eggs: happy egg, jumbo white, large brown, large dozen, large grade, large loose, large white, medium brown
  eggs: mixed weight, nellies, nulaid, pasture raised, pete gerrys, size 6, size 7, vital farms, xl white
  evaporated milk: evaporated; farfalle: bow tie
  filled pasta: cappelletti, girasoli, medaglioni, mezzelune, perline, raviolini, sacchetti
  flank steak: flank; flour: goldmedal, kingarthur, odlums, robinhood, whitewings
  french fries: arbys, crinkles, mccain, ore ida, seasoned curly, straight cut
  frosting: creamy supreme, rich creamy; frozen vegetables: greengiant, steamable, steamables
  garam masala: garam; gelatin: knox; granola bars: chewy; granulated sugar: granulated
  grapes: autumn crisp, black seedless, concord, crimson, green seedless, moon drops, muscat, ralli, red globe
  grapes: red seedless, sable, sweet globe, sweet sapphire, thompson, white seedless; grapeseed oil: grapeseed
  greek yogurt: greek
  ground beef: 73% lean, 80% lean, 85% lean, 90% lean, 93% lean, extra lean ground, ground lean, ground medium
  ground beef: halal ground; ham: black forest, honey roast, off the bone
  heavy cream: heavy whipping, thickened, whipping; honey: capilano, manuka; hot cross buns: hot cross
  hot dogs: hebrew national, nathans; hummus: cedars; ice cream: half baked, rocky road, soft scoop
  instant noodles: maggi masala; jam: compote, kaya; jasmine rice: jasmine, thai fragrant; juice: motts, naked
  kale: cavolo; kiwis: sungold, zespri; lactose-free milk: lactose free; lentils: dal, dhal
  licorice: all sorts, allsorts; long-grain rice: long grain; macaroni: elbows
  mangoes: alphonso, ataulfo, calypso, haden, keitt, kensington pride, kesar, tommy atkins
  maraschino cherries: maraschino; margarine: buttery, clover, spread; mashed potatoes: mashed
  mexican cheese blend: fiesta
  milk: avonmore, beatrice, cravendale, dairy farmers, dairyland, dairymaid, darigold, fairlife, garelick
  milk: hood, horizon, lactaid, lactantia, natrel, neilson, pauls, prairiefarms, sealtest, ultra filtered
  monterey jack: monterey; mozzarella sticks: farm rich; msg: accent; mung beans: moong, mung
  mushrooms: closed cup; mussels: green lipped, greenshell, moules; noodles: hokkien
  nut butter: justins, maranatha, mayvers, nuttzo; nuts: planters; oat milk: barista edition
  oats: old fashioned, quaker, steel cut; olives: halkidiki, lindsay, nocellara, pearls pitted, pitted ripe
  orange juice: no pulp, pulp free, some pulp
  oranges: cara cara, jaffa, lane late, midknight, navel, valencia; parmesan: grana; parsley: flat leaf
  pasta: latina, spirals; pasta sauce: bertolli; pasta shells: shells; peanuts: dry roasted
  pears: abate, anjou, bartlett, bosc, comice, concorde, conference, corella, danjou, forelle, packham, rocha
  pears: seckel, starkrimson, taylors gold, williams; peas: le sueur; pecorino: romano
  persimmons: fuyu, hachiya; pickles: half sour; pizza: stonebaked, supreme, wood fired, woodfired
  plant milk: califia, elmhurst, malk, milkadamia, sodelicious; plum tomatoes: roma; poppy seeds: poppy
  pork chops: chops; pork ribs: baby back, st louis
  potato chips: hand cooked, handcooked, kettle, ridged, ripple, rippled, ripples, wavy
  potatoes: agria, albert bartlett, all rounder, aloo, baby pearl, baby reds, bintje, carisma, charlotte
  potatoes: coliban, desiree, dutch yellow, fingerling, hasselback, idaho, ilam hardy, jersey royals, kennebec
  potatoes: kestrel, king edward, kipfler, lady balfour, marabel, maris, maris peer, maris piper, nadine
  potatoes: parmentier, perlas, pontiac, red rascal, rooster, russett, sebago, spunta, vivaldi, yukon, yukons
  powdered milk: nido; powdered sugar: confectioners; prosciutto: parma
  pudding: eton mess, posset, pud, snack pack, spotted dick; pumpkin: jarrahdale; raisins: sun maid
  ranch dressing: hvr; ravioli: agnolotti
  ready meal: bourguignon, gastropub, goulash, hotpot, jambalaya, stroganoff, tagine; refried beans: refried
  rice: extra long grain, sella, spekko, tastic; russet potatoes: russet; rye bread: rye
  salad dressing: catalina; salad greens: earthbound, freshexpress, greens, organicgirl, taylorfarms
  salami: calabrese, genoa, nduja, sopressa; salmon: chinook, coho, sockeye, steelhead; salsa: pace, picante
  salt: cerebos, himalayan, iodized, maldon, morton, saxa
  sausages: aidells, clonakilty, cumberland, galtee, grimms, heck, jimmy dean, johnsonville, lincolnshire
  sausages: links, lorne, richmond, superquinn, toulouse; savoy cabbage: savoy; seasoned salt: lawrys
  self-raising flour: self raising, self rising; sesame oil: kadoya; sesame seeds: sesame
  shishito peppers: shishito; shortcrust pastry: shortcrust; shortening: crisco; shredded coconut: desiccated
  shrimp: tail off; skim milk: skimmed; smoked sausage: polska; smoothie: innocent
  soda: kirks, presse, schweppes, seagrams; soda bread: wheaten; soup: campbells, condensed soup, panera
  sour cream: daisy, soured; soy milk: soya; soy sauce: kikkoman
  sparkling water: lightly sparkling, polar, sparkling; sprinkles: jimmies, wilton; steak: tomahawk
  steak sauce: heinz 57; stewing beef: braising, chuck, stewing; sub rolls: hoagie
  sugar: csr, domino, huletts, silverspoon, tatelyle; sun-dried tomatoes: sun dried, sundried
  sunflower seeds: sunflower; sweet onions: vidalia, walla walla; sweet pickle: branston
  sweet potatoes: beauregard; swiss cheese: swiss; tartar sauce: tartar, tartare; tea: lipton, loose leaf
  teriyaki sauce: teriyaki; tofu: extra firm, morinu, nasoya, silken
  tomatoes: beefsteak, campari, kumato, on the vine, truss; tortilla chips: nacho, restaurant style, scoops
  tortillas: guerrero, la banderita, mission, taco size
  tuna: bumble bee, clover leaf, johnwest, sirena, starkist, wildplanet, yellowfin
  turkey: butterball, honeysuckle, jennieo, shadybrook; vinegar: sarsons
  white bread: enriched white, gardenia, giant white, sliced white, superior white, white medium, white thick
  white fish: dory, moki, trevally, warehou; white wine: chenin; whole milk: british whole, homogenized
  whole wheat bread: stoneground wholemeal; wine: pinot, sauvignon, vino; worcestershire sauce: worcester
  yeast: active dry, fast action, fleischmanns, quick rise, rapid rise; yogurt: parfait
  yorkshire puddings: yorkshires
`);
