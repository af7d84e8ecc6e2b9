import { parseFoodTable } from '../parseTable';

/** Varieties, cuts and brands that imply a food only if the description names no other. */
export const IMPLIED_FOODS = parseFoodTable(`
  1% milk: 1%; 2% milk: 2%, british semi, green top, semi skim, semi skimmed; adobo seasoning: adobo
  alfredo sauce: alfredo; almonds: blue diamond, smokehouse
  american cheese: deluxe american, easi singles, kraft singles, kraft sngl, singles
  apples: ambrosia, arkansas black, autumn glory, braeburn, bramley, bravo, cortland, cosmic, cosmic crisp
  apples: cox, crimson snow, cripps pink, egremont, empire, envy, evercrisp, fuji, gala, golden delicious
  apples: honeycrisp, idared, jazz, jonagold, jonaprince, jonathan, juici, kanzi, kissabel, koru, lady alice
  apples: lucy glo, macintosh, macoun, mcintosh, modi, mutsu, opal, pacific queen, pazazz, pinata, pink lady
  apples: red del, red delicious, rockit, royal gala, smitten, snapdragon, spartan, sugarbee, sundowner
  apples: sweetango, wild twist, winesap, zestar; apricots: aprium; arborio rice: carnaroli
  avocados: hass, ripe ready, shepard; back bacon: smoked back, unsmoked back
  bacon: applewood smoked, center cut, hardwood smoked, hickory smoked, middle rashers, rashers, rindless
  bacon: short cut, smoked streaky, streaky, thick cut, wright; bagels: bialy, thomas; baguette: baton
  baked beans: bushs, bushs best; baking soda: bicarbonate; bananas: cavendish, chiquita
  barbecue sauce: hickory barbecue, honey barbecue, smokey barbecue; beef roast: arm roast, shoulder clod
  beer: bock, kolsch, longneck, pilsener, porter, radler, saison, shinerbock, stubbies, tallboy, witbier
  bell peppers: stoplight, sweet minis, traffic light; berries: driscolls, naturipe; biscuit dough: grands
  black-eyed peas: black eyed, blackeye, crowder, purple hull
  blue cheese: bleu, cambozola, cashel, dolcelatte, shropshire blue; borlotti beans: borlotti
  bottled water: caledonian, purified
  bread: abbotts, arnold, bannock, best both, burgen, buttertop, country harvest, damper, farmhouse
  bread: fifty fifty, filone, fougasse, franz, freyas, granary, hi fibre, lo gi, low gi, miche, multigrain
  bread: multiseed, nimble, pugliese, sandwich white, saralee, sasko, split top, sprouted, stottie
  bread: thick slice, toast, toastie, veda, villaggio, vogels, warb, wholegrain, wholemeal, wonder
  bread flour: strong white; breaded chicken: janes; brisket: burnt ends
  broccolini: broccolette, purple sprouting, tenderstem
  brown sugar: dark brown, demerara, light brown, muscovado, turbinado; brownies: blondies
  burgers: patties, sliders
  butter: anchor, country life, gay lea, kerrygold, landolakes, spreadable, unsalted quarters
  caesar dressing: caesar; cake: babka, chiffon, financiers, friands, petit fours, tiffin
  cake mix: bettycrocker; calzones: stromboli; candy: bonbons, chews, humbugs, pastilles
  canned chili: castleberrys; canned corn: niblets, whole kernel
  canned tomatoes: ardmona, aylmer, cento, cirio, contadina, dei fratelli, fire roasted, hunts, marzano
  canned tomatoes: muirglen, mutti, napolina, pastene, redgold, redpack, san marzano, sclafani, stewed
  canned tomatoes: tuttorosso; canned tuna: bumblebee, chunk white, flaked light, skipjack, solid light
  canola oil: rapeseed; carrots: grimmway, matchstick; caster sugar: caster
  cauliflower: broccoflower, caulilini
  cereal: generalmills, gmls, hubbards, kelloggs, kllg, kllgs, naturespath; chamomile tea: chamomile
  cheddar: blackdiamond, extra mature, extra old, extra sharp, extra tasty, mature, mature coloured
  cheddar: mature red, mature white, medium coloured, mild coloured, mild white, seriously, sharp
  cheese: appenzeller, armstrong, asadero, beaufort, borden, butterkase, cabot, caerphilly, chaource
  cheese: chihuahua, coon, egmont, epoisses, gjetost, gloucester, kasseri, kefalotyri, leicester, limburger
  cheese: longhorn, maasdam, mainland, mimolette, mizithra, morbier, ossau iraty, panela, reblochon, saputo
  cheese: scamorza, shreds, stracciatella, tillamook, tilsit, tomme, toscano, triple creme, vacherin, velveeta
  cheese: yarg; cherries: bing, rainier
  cherry tomatoes: angel sweet, glorys, pomodorino, santini, tomberry, vittoria
  chicken: bellevans, fosterfarms, ingham, justbare, lilydale, maplelodge, perdue, sanderson, steggles, tegel
  chicken: tyson; chicken breasts: breast; chicken nuggets: dippers, goujons
  chicken tenders: crispy strips, tenders; chicken thighs: thigh
  chocolate: bounty bar, bueno, flake bar, mars, truffles; chocolate chips: semi sweet, semisweet, toll house
  clams: quahog; clementines: afourer, cuties, halos, nadorcott, sumo; clotted cream: clotted; cod: scrod
  coffee: americano, arabica, blonde roast, colombian, crema blend, flat white, kcups, long black, mocha
  coffee: original roast, rich roast, roast blend, roast ground, starbucks, sumatra
  coffee creamer: italian sweet; condensed milk: condensed; cooked chicken: rotisserie
  cookies: arnotts, bear paws, christie, duplex, florentines, lebkuchen, nabisco, pepperidge, shortcake
  cookies: shorties; cooking spray: pam; corned beef: corned; cottage cheese: cottage, small curd
  crab: dungeness; cremini mushrooms: bellas; crescent rolls: crescent; cucumber: long english, telegraph
  dark chocolate: bittersweet; dates: deglet, medjool
  deli meat: applegate, boarshead, buddig, dietzwatson, fritz, haslet, hillshire, land o frost, oscarmayer
  deli meat: stras; deli turkey: oven roasted, ovengold, salsalito; diced tomatoes: aylmer diced, hunts diced
  donuts: beignets, bismark; dumplings: bibigo, weichuan; egg noodles: kluski, spaetzle
  eggs: blacktail, brown large, burnbrae, cage free, dozen large, egglands, extra large brown
  eggs: extra large white, free range, free range large, free run, grade a, grade aa, grade large, gray ridge
  eggs: happy egg, jumbo white, large brown, large dozen, large grade, large loose, large white, medium brown
  eggs: mixed weight, nellies, nulaid, pasture raised, pete gerrys, size 6, size 7, vital farms, xl white
  evaporated milk: carnation, evaporated; farfalle: bow tie
  filled pasta: buitoni, cappelletti, girasoli, medaglioni, mezzelune, olivieri, perline, rana, raviolini
  filled pasta: sacchetti; fish: sealord, youngs; flank steak: flank
  flour: goldmedal, kingarthur, odlums, robinhood, whitewings
  french fries: arbys, crinkles, mccain, ore ida, seasoned curly, straight cut
  frosting: creamy supreme, rich creamy; frozen vegetables: greengiant, steamable, steamables
  garam masala: garam; gelatin: knox; granola bars: chewy; granulated sugar: granulated
  grapefruit: rio star, ruby red
  grapes: autumn crisp, black seedless, concord, crimson, green seedless, moon drops, muscadine, muscat, ralli
  grapes: red globe, red seedless, sable, scuppernong, sweet globe, sweet sapphire, thompson, white seedless
  grapeseed oil: grapeseed; greek yogurt: greek
  ground beef: 73% lean, 80% lean, 85% lean, 90% lean, 93% lean, extra lean ground, ground lean, ground medium
  ground beef: halal ground; ham: black forest, black forrest, honey roast, off the bone, spiral sliced
  heavy cream: heavy whipping, thickened, whipping; hollandaise sauce: bearnaise; honey: capilano, manuka
  hot cross buns: hot cross; hot dogs: hebrew national, nathans, sabrett; hummus: cedars
  ice cream: half baked, rocky road, soft scoop; instant noodles: maggi masala; jam: compote, kaya
  jasmine rice: jasmine, thai fragrant; juice: appleeve, bolthouse, motts, naked; kale: cavolo
  kecap manis: kecap; kidney beans: dark red kidney, light red kidney; kiwis: sungold, zespri
  lactose-free milk: lactose free; lemons: meyer; lentils: dal, dhal; licorice: all sorts, allsorts
  liqueur: advocaat, frangelico, midori, ouzo, rumchata; long-grain rice: long grain; luncheon meat: underwood
  macaroni: elbows; mangoes: alphonso, ataulfo, calypso, haden, keitt, kensington pride, kesar
  maraschino cherries: maraschino; margarine: buttery, clover, spread; mashed potatoes: bobevans, mashed
  meat pie: bridies; meatballs: cookedperfect, faggots, rosina; melon: charentais, crenshaw
  mexican cheese blend: fiesta
  milk: avonmore, beatrice, cravendale, dairy farmers, dairyland, dairymaid, darigold, fairlife, garelick
  milk: hood, horizon, lactaid, lactantia, liddells, natrel, neilson, organicvalley, pauls, prairiefarms
  milk: sealtest, ultra filtered; monterey jack: monterey; mozzarella sticks: farm rich; msg: accent
  mung beans: moong, mung; mushrooms: closed cup; mussels: green lipped, greenshell, moules; noodles: hokkien
  nut butter: justins, maranatha, mayvers, nuttzo; nuts: planters; oat milk: barista edition
  oats: maypo, old fashioned, quaker, steel cut; olive oil: colavita, evo, extra virgin, filippoberio
  olives: halkidiki, lindsay, nocellara, pearls pitted, pitted ripe; onions: cipollini
  orange juice: no pulp, pulp free, some pulp
  oranges: cara cara, jaffa, lane late, midknight, navel, valencia; orzo: risoni
  pancake mix: auntjemima, pearlmilling; parmesan: grana; parsley: flat leaf
  pasta: fregola, latina, lumache, spirals, stelline, strozzapreti; pasta sauce: bertolli
  pasta shells: shells; peanuts: dry roasted
  pears: abate, anjou, bartlett, bosc, comice, concorde, conference, corella, danjou, forelle, packham, rocha
  pears: seckel, starkrimson, taylors gold, williams; peas: le sueur; pecorino: romano
  persimmons: fuyu, hachiya; pesto: sacla; pickled onions: haywards; pickles: half sour
  pineapple: honeyglow, pinkglow; pizza: stonebaked, supreme, wood fired, woodfired
  plant milk: califia, elmhurst, malk, milkadamia, sodelicious; plum tomatoes: roma; plums: damson, greengage
  popcorn: movie theater, sweet salty; poppy seeds: poppy
  pork: fatback, hatfield, neckbones, porchetta, prairiefresh, smithfield; pork chops: chops
  pork ribs: baby back, st louis
  potato chips: hand cooked, handcooked, kettle, ridged, ripple, rippled, ripples, wavy; potato gratin: gratin
  potato salad: resers; potato wedges: wedges
  potatoes: agria, albert bartlett, all rounder, aloo, baby pearl, baby reds, bintje, carisma, charlotte
  potatoes: coliban, desiree, dutch yellow, fingerling, hasselback, idaho, ilam hardy, jersey royals, kennebec
  potatoes: kestrel, king edward, kipfler, lady balfour, marabel, maris, maris peer, maris piper, nadine
  potatoes: parmentier, perlas, pontiac, red rascal, rooster, russett, sebago, spunta, vivaldi, yukon, yukons
  powdered milk: nido; powdered sugar: confectioners; pretzels: bachman; prosciutto: parma
  pudding: eton mess, posset, pud, snack pack, spotted dick; puff pastry: jusrol; pumpkin: jarrahdale
  quiche: higgidy; raisins: sun maid; ranch dressing: hvr; ravioli: agnolotti, celentano
  ready meal: bourguignon, gastropub, goulash, hotpot, stroganoff, tagine
  red wine: dry red, fruity red, house red, red cask, soft red, sweet red; refried beans: refried, rosarita
  rice: extra long grain, lundberg, sella, spekko, tastic; rice pilaf: neareast, pilaf
  russet potatoes: russet; rye bread: rye; salad dressing: catalina, goddess
  salad greens: brightfarms, earthbound, florette, freshexpress, gothamgreens, greens, littleleaf, organicgirl
  salad greens: readypac, taylorfarms
  salami: calabrese, columbus, fiorucci, genoa, landjaeger, nduja, sopressa, volpi
  salmon: chinook, coho, faroe island, huon, keta, mowi, sockeye, steelhead, tassal; salsa: pace, picante
  salt: cerebos, himalayan, iodized, maldon, morton, saxa
  saltines: nab premium, nabisco premium, unsalted tops; sardines: brisling
  sausages: aidells, blackfarmer, boudin, clonakilty, cumberland, galtee, grimms, heck, jimmy dean
  sausages: johnsonville, lincolnshire, links, lorne, mettwurst, richmond, superquinn, toulouse
  savoy cabbage: savoy; sea bream: bream, dorade; seasoned salt: lawrys
  self-raising flour: self raising, self rising; sesame oil: kadoya; sesame seeds: sesame
  shishito peppers: shishito; shortcrust pastry: shortcrust; shortening: crisco; shredded coconut: desiccated
  shrimp: aquastar, peeled deveined, seapak, tail off, tail on; skim milk: skimmed
  smoked haddock: arbroath, finnan; smoked sausage: eckrich, polska; smoothie: innocent
  soda: kirks, presse, schweppes, seagrams; soda bread: wheaten; sole: petrale
  soup: baxters, campbells, condensed soup, gumbo, panera
  sour cream: axelrod, breakstones, daisy, knudsen, soured; sourdough: levain; soy milk: soya
  soy sauce: kikkoman; sparkling water: lightly sparkling, polar, sparkling; sprinkles: jimmies, wilton
  steak: tomahawk; steak sauce: heinz 57; stewing beef: braising, chuck, stewing; sub rolls: hoagie
  sugar: csr, domino, huletts, silverspoon, tatelyle; sun-dried tomatoes: sun dried, sundried
  sunflower seeds: sunflower; sweet onions: vidalia, walla walla; sweet pickle: branston
  sweet potatoes: beauregard; swiss cheese: swiss; tartar sauce: remoulade, tartar, tartare
  tea: afternoon blend, lady grey, lipton, loose leaf, melbourne breakfast; tequila: anejo, reposado
  teriyaki sauce: teriyaki
  tofu: extra firm, hodo, housefoods, morinu, nasoya, pulmuone, silken, tofoo, wildwood
  tomatoes: beefsteak, campari, kumato, on the vine, truss; tortilla chips: nacho, restaurant style, scoops
  tortillas: guerrero, la banderita, mission, taco size
  tuna: bumble bee, clover leaf, johnwest, sirena, starkist, wildplanet, yellowfin
  turkey: butterball, honeysuckle, jennieo, shadybrook; vegetarian sausages: lindamccartney; vinegar: sarsons
  white beans: flageolet
  white bread: enriched white, gardenia, giant white, sliced white, soft white, superior white, white medium
  white bread: white thick; white fish: dory, moki, trevally, warehou
  white wine: chenin, crisp white, dry white, fruity white, house white, white cask
  whole milk: british whole, homogenized; whole wheat bread: stoneground wholemeal
  whole wheat bread: bakery wheat
  wine: pinot, sauvignon, vino; worcestershire sauce: worcester
  yeast: active dry, fast action, fleischmanns, quick rise, rapid rise; yogurt: kitehill, parfait
  yorkshire puddings: auntbessies, yorkshires
`);
