import { parseFoodTable } from '../parseTable';

/** Varieties, cuts and brands that imply a food only if the description names no other. */
export const IMPLIED_FOODS = parseFoodTable(`
  1% milk: 1%; 2% milk: 2%, british semi, green top, semi skim, semi skimmed; alfredo sauce: alfredo
  almond milk: almond unsweetened, unsweetened vanilla almond; almonds: blue diamond; american cheese: singles
  apples: ambrosia, arkansas black, autumn glory, braeburn, bramley, cortland, cosmic, cosmic crisp, cox
  apples: crimson snow, cripps pink, empire, envy, evercrisp, fuji, gala, ginger gold, golden delicious
  apples: honey crisp, honeycrisp, idared, jazz, jonagold, jonaprince, jonathan, kanzi, kissabel, koru
  apples: lady alice, lucy glo, macoun, mcintosh, modi, mutsu, opal, pazazz, pinata, pink lady, red del
  apples: red delicious, rockit, royal gala, smitten, snapdragon, spartan, sugarbee, sundowner, sweetango
  apples: winesap, zestar; arborio rice: carnaroli; avocados: hass, ripe ready, shepard
  back bacon: smoked back, unsmoked back; bacon: middle rashers, rashers, rindless, streaky; bagels: thomas
  baked beans: bushs, bushs best; baking soda: bicarbonate; bananas: cavendish, chiquita
  barbecue sauce: hickory barbecue, honey barbecue
  beer: kolsch, longneck, pilsener, saison, stubbies, tallboy, witbier; black-eyed peas: black eyed, blackeye
  borlotti beans: borlotti; bottled water: purified
  bread: abbotts, arnold, burgen, country harvest, farmhouse, fifty fifty, franz, freyas, granary, multigrain
  bread: multiseed, nimble, sandwich slice, sprouted, thick slice, toastie, villaggio, vogels, warb
  bread: wholegrain, wholemeal, wonder; bread flour: strong white; broccolini: tenderstem
  brown sugar: dark brown, demerara, light brown, muscovado, turbinado; burgers: patties
  butter: anchor, country life, gay lea, kerrygold, spreadable, unsalted quarters; caesar dressing: caesar
  canned corn: whole kernel; canned tomatoes: fire roasted, san marzano, stewed; canola oil: rapeseed
  caster sugar: caster; chamomile tea: chamomile
  cheddar: black diamond, extra mature, extra old, extra sharp, mature red, mature white, mild white, sharp
  cheese: armstrong, cabot, coon, mainland, shreds, tillamook, velveeta; cherries: bing, rainier
  chicken: foster farms, ingham, lilydale, perdue, steggles, tegel; chicken breasts: breast
  chicken nuggets: dippers, goujons; chicken tenders: tenders; chicken thighs: thigh
  chocolate chips: semi sweet, semisweet; clementines: afourer, cuties, halos, nadorcott
  clotted cream: clotted
  coffee: americano, arabica, blonde roast, colombian, crema blend, flat white, kcups, long black, mocha
  coffee: roast blend, starbucks, sumatra; condensed milk: condensed; cooked chicken: rotisserie
  cookies: arnotts, bear paws; cooking spray: pam; corned beef: corned; cottage cheese: cottage, small curd
  cremini mushrooms: bellas; crescent rolls: crescent; cucumber: telegraph; dark chocolate: bittersweet
  dates: deglet, medjool; deli meat: buddig, land o frost; deli turkey: oven roasted
  eggs: brown large, burnbrae, cage free, dozen large, egglands, extra large brown, extra large white
  eggs: free range, free range large, free run, grade aa, grade large, gray ridge, happy egg, jumbo white
  eggs: large brown, large dozen, large grade, large white, medium brown, medium white, nellies, nulaid
  eggs: pasture raised, pete gerrys, vital farms; evaporated milk: evaporated; farfalle: bow tie
  flank steak: flank; french fries: arbys, crinkles, mccain, ore ida, seasoned curly, straight cut
  garam masala: garam; granola bars: chewy; granulated sugar: granulated
  grapes: autumn crisp, black seedless, concord, crimson, green seedless, moon drops, muscat, ralli, red globe
  grapes: red seedless, sable, sweet globe, sweet sapphire, thompson, white seedless; grapeseed oil: grapeseed
  greek yogurt: greek; ground beef: 73% lean, 80% lean, 85% lean, 90% lean, 93% lean
  ham: black forest, honey roast, off the bone; heavy cream: heavy whipping, whipping; honey: capilano, manuka
  hot cross buns: hot cross; hot dogs: hebrew national, nathans; ice cream: half baked, rocky road
  instant noodles: maggi masala; jasmine rice: jasmine; juice: motts; kale: cavolo; kiwis: sungold, zespri
  lactose-free milk: lactose free; lentils: dal, dhal; long-grain rice: long grain; macaroni: elbows
  mangoes: alphonso, ataulfo, calypso, haden, honey gold, keitt, kensington pride, kesar, tommy atkins
  maraschino cherries: maraschino; margarine: buttery, clover, spread; mashed potatoes: mashed
  mexican cheese blend: fiesta
  milk: avonmore, beatrice, cravendale, dairy farmers, dairyland, dairymaid, darigold, fairlife, garelick
  milk: hood, horizon, lactaid, lactantia, natrel, neilson, pauls, prairiefarms, sealtest
  monterey jack: monterey; mushrooms: closed cup; noodles: hokkien
  nut butter: justins, maranatha, mayvers, nuttzo; nuts: planters; oats: old fashioned, steel cut
  orange juice: no pulp, pulp free, some pulp
  oranges: cara cara, jaffa, lane late, midknight, navel, valencia; parmesan: grana; parsley: flat leaf
  pasta: spirals; pasta shells: shells; peanuts: dry roasted
  pears: abate, anjou, bartlett, bosc, comice, concorde, conference, corella, danjou, forelle, packham, rocha
  pears: seckel, starkrimson, taylors gold, williams; pecorino: romano; persimmons: fuyu, hachiya
  pizza: stonebaked, supreme; plant milk: califia, elmhurst, malk, milkadamia, sodelicious
  plum tomatoes: roma; poppy seeds: poppy; pork chops: chops; pork ribs: baby back, st louis
  potato chips: hand cooked, kettle, ridged, ripple, rippled, ripples, wavy
  potatoes: agria, bintje, carisma, charlotte, coliban, desiree, fingerling, idaho, ilam hardy, jersey royals
  potatoes: kennebec, kestrel, king edward, kipfler, lady balfour, marabel, maris, maris peer, maris piper
  potatoes: nadine, perlas, pontiac, red rascal, rooster, sebago, spunta, vivaldi, yukon
  powdered sugar: confectioners; prosciutto: parma; pumpkin: jarrahdale; raisins: sun maid
  ranch dressing: hvr; ravioli: agnolotti; refried beans: refried; rice: easy cook, spekko, tastic
  russet potatoes: russet; rye bread: rye; salad greens: greens; salami: cabanossi, genoa, kabanos, sopressa
  salmon: chinook, coho, sockeye, steelhead; salsa: pace, picante; salt: himalayan, iodized, maldon
  sausages: aidells, clonakilty, cumberland, galtee, heck, jimmy dean, johnsonville, lincolnshire, links
  sausages: richmond, superquinn; savoy cabbage: savoy; self-raising flour: self raising, self rising
  sesame seeds: sesame; shishito peppers: shishito; shortcrust pastry: shortcrust; shortening: crisco
  shredded coconut: desiccated; skim milk: skimmed; smoked sausage: polska; smoothie: innocent
  soda: kirks, schweppes, seagrams; soup: campbells; sour cream: daisy, soured; soy milk: soya
  soy sauce: kikkoman; sparkling water: sparkling; stewing beef: braising, chuck, stewing; sub rolls: hoagie
  sun-dried tomatoes: sun dried, sundried; sweet onions: vidalia, walla walla; sweet pickle: branston
  swiss cheese: swiss; tartar sauce: tartar, tartare; tea: lipton; teriyaki sauce: teriyaki
  tofu: extra firm, silken; tomatoes: beefsteak, campari, kumato, on the vine, truss
  tortilla chips: nacho, scoops; tortillas: guerrero, la banderita, mission
  tuna: bumble bee, clover leaf, sirena, starkist, yellowfin; turkey: butterball
  white bread: gardenia, giant white, sliced white, white medium, white thick
  white fish: dory, moki, trevally, warehou; white wine: chenin; whole milk: homogenized
  wine: pinot, sauvignon, vino; worcestershire sauce: worcester; yeast: active dry, fast action
  yorkshire puddings: yorkshires
`);
