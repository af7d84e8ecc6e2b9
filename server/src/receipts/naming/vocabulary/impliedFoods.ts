import { parseFoodTable } from '../parseTable';

/** Varieties, cuts and brands that imply a food only if the description names no other. */
export const IMPLIED_FOODS = parseFoodTable(`
  1% milk: 1%; 2% milk: 2%, british semi, green top, semi skim, semi skimmed; adobo seasoning: adobo
  alfredo sauce: alfredo; almonds: blue diamond; american cheese: deluxe american, singles
  apples: ambrosia, arkansas black, autumn glory, braeburn, bramley, cortland, cosmic, cosmic crisp, cox
  apples: crimson snow, cripps pink, empire, envy, evercrisp, fuji, gala, golden delicious, honeycrisp, idared
  apples: jazz, jonagold, jonaprince, jonathan, kanzi, kissabel, koru, lady alice, lucy glo, macoun, mcintosh
  apples: modi, mutsu, opal, pazazz, pinata, pink lady, red del, red delicious, rockit, royal gala, smitten
  apples: snapdragon, spartan, sugarbee, sundowner, sweetango, winesap, zestar; arborio rice: carnaroli
  avocados: hass, ripe ready, shepard; back bacon: smoked back, unsmoked back
  bacon: middle rashers, rashers, rindless, streaky; bagels: thomas; baguette: baton
  baked beans: bushs, bushs best; baking soda: bicarbonate; bananas: cavendish, chiquita
  barbecue sauce: hickory barbecue, honey barbecue
  beer: bock, kolsch, longneck, pilsener, saison, shinerbock, stubbies, tallboy, witbier
  berries: driscolls, naturipe; black-eyed peas: black eyed, blackeye; borlotti beans: borlotti
  bottled water: purified
  bread: abbotts, arnold, best both, burgen, country harvest, farmhouse, fifty fifty, franz, freyas, granary
  bread: multigrain, multiseed, nimble, saralee, sasko, split top, sprouted, thick slice, toastie, villaggio
  bread: vogels, warb, wholegrain, wholemeal, wonder; bread flour: strong white; broccolini: tenderstem
  brown sugar: dark brown, demerara, light brown, muscovado, turbinado; burgers: patties
  butter: anchor, country life, gay lea, kerrygold, landolakes, spreadable, unsalted quarters
  caesar dressing: caesar; canned corn: whole kernel
  canned tomatoes: cirio, fire roasted, muirglen, mutti, redgold, san marzano, stewed
  canned tuna: chunk white, flaked light, skipjack, solid light; canola oil: rapeseed; caster sugar: caster
  cereal: generalmills, gmls, kelloggs, kllg, kllgs, naturespath; chamomile tea: chamomile
  cheddar: blackdiamond, extra mature, extra old, extra sharp, extra tasty, mature red, mature white
  cheddar: mild white, sharp; cheese: armstrong, cabot, coon, mainland, shreds, tillamook, velveeta
  cherries: bing, rainier
  chicken: bellevans, fosterfarms, ingham, justbare, lilydale, maplelodge, perdue, sanderson, steggles, tegel
  chicken: tyson; chicken breasts: breast; chicken nuggets: dippers, goujons
  chicken tenders: crispy strips, tenders; chicken thighs: thigh; chocolate: truffles
  chocolate chips: semi sweet, semisweet; clementines: afourer, cuties, halos, nadorcott
  clotted cream: clotted
  coffee: americano, arabica, blonde roast, colombian, crema blend, flat white, kcups, long black, mocha
  coffee: original roast, rich roast, roast blend, roast ground, starbucks, sumatra; condensed milk: condensed
  cooked chicken: rotisserie; cookies: arnotts, bear paws; cooking spray: pam; corned beef: corned
  cottage cheese: cottage, small curd; crab: dungeness; cremini mushrooms: bellas; crescent rolls: crescent
  cucumber: long english, telegraph; dark chocolate: bittersweet; dates: deglet, medjool
  deli meat: boarshead, buddig, dietzwatson, hillshire, land o frost, oscarmayer; deli turkey: oven roasted
  eggs: blacktail, brown large, burnbrae, cage free, dozen large, egglands, extra large brown
  eggs: extra large white, free range, free range large, free run, grade aa, grade large, gray ridge
  eggs: happy egg, jumbo white, large brown, large dozen, large grade, large white, medium brown, mixed weight
  eggs: nellies, nulaid, pasture raised, pete gerrys, vital farms; evaporated milk: evaporated
  farfalle: bow tie; flank steak: flank; flour: goldmedal, kingarthur, odlums, robinhood, whitewings
  french fries: arbys, crinkles, mccain, ore ida, seasoned curly, straight cut; frozen vegetables: greengiant
  garam masala: garam; granola bars: chewy; granulated sugar: granulated
  grapes: autumn crisp, black seedless, concord, crimson, green seedless, moon drops, muscat, ralli, red globe
  grapes: red seedless, sable, sweet globe, sweet sapphire, thompson, white seedless; grapeseed oil: grapeseed
  greek yogurt: greek; ground beef: 73% lean, 80% lean, 85% lean, 90% lean, 93% lean
  ham: black forest, honey roast, off the bone; heavy cream: heavy whipping, whipping; honey: capilano, manuka
  hot cross buns: hot cross; hot dogs: hebrew national, nathans; ice cream: half baked, rocky road, soft scoop
  instant noodles: maggi masala; jam: kaya; jasmine rice: jasmine, thai fragrant; juice: motts, naked
  kale: cavolo; kiwis: sungold, zespri; lactose-free milk: lactose free; lentils: dal, dhal
  long-grain rice: long grain; macaroni: elbows
  mangoes: alphonso, ataulfo, calypso, haden, keitt, kensington pride, kesar, tommy atkins
  maraschino cherries: maraschino; margarine: buttery, clover, spread; mashed potatoes: mashed
  mexican cheese blend: fiesta
  milk: avonmore, beatrice, cravendale, dairy farmers, dairyland, dairymaid, darigold, fairlife, garelick
  milk: hood, horizon, lactaid, lactantia, natrel, neilson, pauls, prairiefarms, sealtest, ultra filtered
  monterey jack: monterey; mung beans: moong, mung; mushrooms: closed cup; noodles: hokkien
  nut butter: justins, maranatha, mayvers, nuttzo; nuts: planters; oat milk: barista edition
  oats: old fashioned, quaker, steel cut; orange juice: no pulp, pulp free, some pulp
  oranges: cara cara, jaffa, lane late, midknight, navel, valencia; parmesan: grana; parsley: flat leaf
  pasta: spirals; pasta shells: shells; peanuts: dry roasted
  pears: abate, anjou, bartlett, bosc, comice, concorde, conference, corella, danjou, forelle, packham, rocha
  pears: seckel, starkrimson, taylors gold, williams; pecorino: romano; persimmons: fuyu, hachiya
  pickles: half sour; pizza: stonebaked, supreme, wood fired, woodfired
  plant milk: califia, elmhurst, malk, milkadamia, sodelicious; plum tomatoes: roma; poppy seeds: poppy
  pork chops: chops; pork ribs: baby back, st louis
  potato chips: hand cooked, handcooked, kettle, ridged, ripple, rippled, ripples, wavy
  potatoes: agria, all rounder, aloo, baby pearl, bintje, carisma, charlotte, coliban, desiree, fingerling
  potatoes: idaho, ilam hardy, jersey royals, kennebec, kestrel, king edward, kipfler, lady balfour, marabel
  potatoes: maris, maris peer, maris piper, nadine, perlas, pontiac, red rascal, rooster, sebago, spunta
  potatoes: vivaldi, yukon; powdered sugar: confectioners; prosciutto: parma; pumpkin: jarrahdale
  raisins: sun maid; ranch dressing: hvr; ravioli: agnolotti; refried beans: refried
  rice: extra long grain, sella, spekko, tastic; russet potatoes: russet; rye bread: rye
  salad dressing: catalina; salad greens: earthbound, freshexpress, greens, organicgirl, taylorfarms
  salami: cabanossi, genoa, kabanos, sopressa; salmon: chinook, coho, sockeye, steelhead; salsa: pace, picante
  salt: cerebos, himalayan, iodized, maldon, morton, saxa
  sausages: aidells, clonakilty, cumberland, galtee, heck, jimmy dean, johnsonville, lincolnshire, links
  sausages: lorne, richmond, superquinn; savoy cabbage: savoy; self-raising flour: self raising, self rising
  sesame oil: kadoya; sesame seeds: sesame; shishito peppers: shishito; shortcrust pastry: shortcrust
  shortening: crisco; shredded coconut: desiccated; shrimp: tail off; skim milk: skimmed
  smoked sausage: polska; smoothie: innocent; soda: kirks, schweppes, seagrams; soda bread: wheaten
  soup: campbells; sour cream: daisy, soured; soy milk: soya; soy sauce: kikkoman
  sparkling water: lightly sparkling, sparkling; steak: tomahawk; stewing beef: braising, chuck, stewing
  sub rolls: hoagie; sugar: domino, huletts, silverspoon, tatelyle; sun-dried tomatoes: sun dried, sundried
  sunflower seeds: sunflower; sweet onions: vidalia, walla walla; sweet pickle: branston
  sweet potatoes: beauregard; swiss cheese: swiss; tartar sauce: tartar, tartare; tea: lipton, loose leaf
  teriyaki sauce: teriyaki; tofu: extra firm, morinu, nasoya, silken
  tomatoes: beefsteak, campari, kumato, on the vine, truss; tortilla chips: nacho, scoops
  tortillas: guerrero, la banderita, mission, taco size
  tuna: bumble bee, clover leaf, johnwest, sirena, starkist, wildplanet, yellowfin
  turkey: butterball, honeysuckle, jennieo, shadybrook
  white bread: enriched white, gardenia, giant white, sliced white, superior white, white medium, white thick
  white fish: dory, moki, trevally, warehou; white wine: chenin; whole milk: homogenized
  whole wheat bread: stoneground wholemeal; wine: pinot, sauvignon, vino; worcestershire sauce: worcester
  yeast: active dry, fast action; yogurt: parfait; yorkshire puddings: yorkshires
`);
