import { parseFoodTable } from './parseTable';

/** The shops' own brands as tills print them. They name no food. */
export const STORE_BRANDS = `
  365wfm, ah, ahold, aldi, alesto, appleton, archer farms, asda, ashfield, bakers corner, baresa, benton
  bentons, berryhill, best choice, big y, birchwood, black gold, blue menu, boswell, bowl basket, bramwells
  brannans, bremer, brookdale, budgens, burmans, by sainsburys, carlini, casa mamita, central market
  chefs cupboard, cherrywood, cirkel, clancys, clover valley, cm, coles, community co, comp, compliments, coop
  countryside, cowbelle, creamfields, crestwood, cucina, dairy manor, dairyfine, dakota, dchy, deluxe, dillons
  dominion, drakes farm, duchy, dulano, earth grown, earthgrown, eastmans, ee, elevation, emporium, equate, es
  ess, essential everyday, essentials, estnl, everyday, extra special, farm boy, farmdale, farmers market
  favorite day, fd, fg, finest, first street, fit active, fl, food basics, food club, food lion, foodland
  fred meyer, freedom foods, freshco, freshness guaranteed, friendly farms, fs, full circle, fyfga, gardenline
  gg, giant, giant eagle, goldhen, good gather, goodness me, great value, greenwise, growers harvest, gv, gw
  hannaford, happy farms, harris teeter, harvest morn, hcf, hearty food, hearty food co, heb, heritage farm
  hill country, hnfd, homebrand, ht, htgf, hubbards, hv, hyvee, iceland, iga, ingles, irresistibles, js
  just essentials, kirkland, kirkwood, kr, krgr, kro, kroger, ks, kwik trip, lacura, lidl, life smart
  little salad bar, livegfree, longos, loven fresh, lowes foods, luc, lucerne, macro, mama cozzi, mamia, mands
  market basket, market district, market pantry, marketside, meijer, members mark, merchant gourmet, metro
  milbona, millville, mjr, mks, mm, morr, morrisons, mp, ms, ms molly, nature promise, natures basket
  natures nectar, natures pick, natures promise, never any, nightingale, nisa, nn, no name, np, ntrs, oaklands
  ocado, odd bunch, oorg, open nature, opn, our family, our finest, pams, panache, park street, pbx, pc, pcbm
  pco, presidents choice, priano, price chopper, primo taglio, private selection, prsl, prvt, psst, pub
  publix, pueblo lindo, raleys, ralphs, redmere, refreshe, reggano, remano, rndy, rosedene, roundys, safeway
  sainsburys, sams, savoritz, sb, season choice, seasons choice, sel, selection, sfy, sgn, shoprite, sig
  signature, simple truth, simply nature, smart final, smart price, smart way, smtr, snackrite, sobeys
  southern grove, spar, specially selected, sprouts farmers, srbb, ssc, sstc, stamford, stater bros, sto
  stockwell, stonemill, sun harvest, sundae shoppe, suntrail, sweet harvest, taste difference, tesco, tj, tjs
  trader joes, ttd, tuscan garden, village bakery, vons, waitrose, waterfront, wb, weg, wegmans, weis
  wellsley, westacre, western family, wf, wfm, wholesome pantry, wild harvest, willow farm, winco, woodside
  woolworths, world table, wp, wr
`;

/** Makers of many foods, and makers whose name has a food word that is not the product. */
export const MAKER_BRANDS = `
  aashirvaad, ajinomoto, al fez, amoy, amul, amys, annies, apple eve, applegate, arm hammer, ashoka
  aunt bessies, ayam, aylmer, badia, bar s, barkers, batchelors, bb, bc, bertolli, betty crocker, bh, bibigo
  birds eye, black diamond, blue dragon, boars head, bob evans, bobs red mill, bolthouse, bonduelle, borden
  bruces, bryan, buitoni, butterball, califia, camp, carnation, cascadian farm, cento, cerebos
  charlie bighams, chelsea, chings, cirio, cj, club house, cmpbl, colavita, coleman, contadina, continental
  cracker barrel, craigs, csr sugar, deep foods, del monte, delmaine, dennys, dietz watson, divina, dlmt, dm
  dole, domino, dr oetker, driscolls, earthbound, east end, eckrich, eden, edgell, edmonds, el mexicano
  everest, farmland, filippo berio, fishers, fleischmanns, foster farms, frenchs, fresh express, garden fresh
  general mills, gits, gm, gold medal, golden circle, goya, grace, green giant, greggs, gullon, hatfield
  heinz, hellers, higgidy, hillshire, hnts, hnz, homepride, horizon, hormel, hrml, hunts, huttons, hz, inghams
  jamie oliver, jd, jennie o, john west, juanitas, justins, kadoya, kame, keens, kell, kelloggs, kerry, kft
  king arthur, klg, knorr, knudsen, koon chun, kraft, krft, la costena, la preferida, land o lakes, lawrys
  laxmi, lee kum kee, libbys, lilydale, linda mccartney, lkk, lol, lundberg, mae ploy, maggi, maple leaf
  marukan, masterfoods, maxims, mcc, mccormick, mck, mcrmck, mdh, meadow fresh, mezzetta, mizkan, morton, mssn
  mtr, muir glen, mutti, nab, nabisco, nandos, napolina, nasoya, natco, natures path, nestle, newmans own, oak
  odlums, oep, old el paso, olymel, om, organic valley, ortega, oscar mayer, ottogi, pac, pacific foods
  pearl river, pepperidge farm, perdue, pf, pills, pillsbury, plsby, prairie farms, prdu, primo, princes, prog
  pulmuone, qkr, quaker, rana, red gold, robin hood, sacla, sanitarium, saputo, sara lee, sarsons, saxa
  schneiders, schwartz, sealord, shan, silver spoon, simply organic, smithfield, spc, spice islands, steggles
  swad, talleys, tassal, tate lyle, taylor farms, tegel, tg, thai kitchen, three deer, tyson, uncle tobys
  unico, watties, wei chuan, white wings, yeos, youngs
`;

/** Brands that shops print in place of the food, often with only a flavor. */
export const BRAND_FOODS = parseFoodTable(`
  almond milk: alm breeze, almond breeze; applesauce: gogo squeez
  baby food: beech nut, ellas kitchen, gerber, happy baby, heinz baby, little bellies, organix, plum organics
  baby food: raffertys; baby formula: aptamil, enfamil, similac; baking mix: bisquick
  barbecue sauce: bulls eye, kc masterpiece, sb rays, stubbs, sweet baby rays
  beer: amstel, asahi, becks, birra moretti, birra peroni, blue moon, brewdog, bud light, bud lt, budweiser
  beer: busch, camden, carling, carlsberg, carlton, coopers, coors, corona, desperados, doom bar, dos equis
  beer: estrella, export gold, fat tire, fosters, furphy, goose island, great northern brewing, hahn, heineken
  beer: hobgoblin, hoegaarden, john smiths, keystone, kirin, kokanee, kronenbourg, labatt, lagunitas, leffe
  beer: lion red, madri, michelob, miller lite, modelo, molson, monteiths, moosehead, moretti, natural light
  beer: pabst, pacifico, peroni, sam adams, san miguel, sapporo, shiner, sierra nevada, sleeman, speights
  beer: steinlager, stella, stella artois, tecate, tennents, tooheys, tsingtao, tui, victoria bitter
  beer: voodoo ranger, xxxx gold, yuengling
  bottled water: aquafina, arrowhead, buxton, cool ridge, crystal geyser, dasani, deer park, dejablu, eska
  bottled water: essentia, evian, fiji, harrogate, highland spring, ice mountain, icelandic glacial, lifewtr
  bottled water: mount franklin, naya, niagara, ozarka, poland spring, pure life, smartwater, volvic, voss
  bottled water: zephyrhills; bouillon: better than bouillon, oxo
  boxed dinner: chicken helper, hamburger helper, helper, tuna helper; brandy: courvoisier, hennessy
  bread: allinsons, alvarado, aunt millies, brownberry, daves killer, dempsters, ditaliano, dkb, ezekiel
  bread: heiners, helgas, hovis, jacksons, kingsmill, mighty soft, molenberg, mrs bairds, nat own
  bread: natures fresh, natures own, oroweat, ploughmans bakery, roberts bakery, schmidt, stroehmann, sunbeam
  bread: tip top, warburtons, wonder white; bread rolls: kings hawaiian; burritos: el monterey
  butter: challenge, kerrygold, lurpak, plugra, western star, westgold; cake mix: duncan hines
  candy: airheads, bassetts, black forest gummy, brachs, candy kittens, chupa chups, fruit pastilles
  candy: fruittella, haribo, hi chew, hot tamales, jelly belly, jolly rancher, laffy taffy, life savers, maoam
  candy: maynards, mike ike, natural confectionery, nerds, pascall, percy pig, red vines, rowntrees, skittles
  candy: sour patch, squashies, starburst, swedish fish, sweetarts, swizzels, tangfastics, tootsie, trolli
  candy: twizzlers, werthers; canned chili: stagg, wolf brand; canned pasta: chef boyardee, spaghettios
  canned tomatoes: rotel
  cereal: apple jacks, capn crunch, cheerios, chex, cinn toast, cinnamon toast, cinnamon toast crunch
  cereal: coco pops, cocoa krispies, cocoa pebbles, cocoa puffs, cookie crisp, corn pops, crunchy nut
  cereal: curiously cinnamon, froot loops, frosted flakes, frosties, fruit loops, fruity pebbles, golden crisp
  cereal: golden grahams, golden nuggets, grape nuts, hbo, hny bnch, honey bunches, honeycomb cereal, jordans
  cereal: just right, kashi, kix, krave, krispies, life cereal, lucky charms, magic spoon, malt o meal
  cereal: mini wheats, oatibix, puffins, raisin bran, reeses puffs, rice bubbles, ricies, shreddies, special k
  cereal: sugar puffs, sultana bran, toast crunch, trix, vector, weetos, wheaties
  cheese: alouette, athenos, babybel, balderson, bega, belgioioso, boursin, castello, cathedral city, cheer
  cheese: cheestrings, cracker cuts, dairylea, davidstow, dubliner, frigo, galbani, kapiti, laughing cow
  cheese: leerdammer, mersey valley, pilgrims choice, polly o, port salut, puhoi, saint agur, sargento
  cheese: seriously strong, tre stelle; cheese crackers: cheez it, cheeze it, goldfish, mini cheddars
  cheese puffs: bamba, burger rings, cheezels, cheezies, frazzles, funyuns, hippeas, kurkure, monster munch
  cheese puffs: nik naks, pirates booty, quavers, rashuns, twisties, wotsits
  chewing gum: dentyne, hubba bubba, juicy fruit, orbit, trident, wrigleys; chili oil: lao gan ma
  chocolate: aero, after eight, almond joy, baby ruth, bounty bar, bournville, butterfinger, cadbury, cadburys
  chocolate: caramilk, cdby, celebrations, cherry ripe, choceur, chocolove, coffee crisp, crunchie
  chocolate: curly wurly, daim, dairy milk, darrell lea, dove promises, ferrero, flake bar, freddo, galaxy
  chocolate: ghirardelli, godiva, green blacks, guylian, hersheys, hu kitchen, kinder, kinder bueno, kit kat
  chocolate: lindor, lindt, lion bar, maltesers, mars bar, milk duds, milka, milky bar, milky way, milkybar
  chocolate: minstrels, moser roth, musketeers, oh henry, payday, quality street, reese, reeses, revels
  chocolate: ritter sport, rolo, russell stover, smarties, snickers, terrys, thorntons, toblerone
  chocolate: toffee crisp, toffifee, tonys chocolonely, twirl, twix, whittakers, whoppers, wispa, wunderbar
  chocolate: york patties, yorkie; coconut water: harmless harvest, vita coco, zico
  coffee: azera, bustelo, cafe direct, caribou, death wish, douwe egberts, dunkin, dwe eg, eight oclock
  coffee: folgers, gevalia, green mountain, illy, jeds, kenco, kicking horse, la colombe, lavazza, maxwell
  coffee: maxwell house, mccafe, melitta, moccona, nabob, nescafe, peets, robert harris, seattles best
  coffee: stumptown, taylors coffee, tim hortons, van houtte, vittoria, yuban
  coffee creamer: coffee mate, int delight, international delight, intl delight, natural bliss, nutpods
  coffee pods: dolce gusto, keurig, nespresso, tassimo
  cola: coca cola, coke, coke zero, diet coke, pepsi, pepsi max; cold brew: stok
  cookies: bahlsen, biscoff, britannia, chips ahoy, cookie time, famous amos, foxs, fudge stripes, gingernuts
  cookies: good day, griffins, hello panda, hobnobs, jammie dodgers, leibniz, lorna doone, lotus biscoff
  cookies: maryland, mcvities, milano, mint slice, newtons, nilla, nutter butter, oreo, parle, parle g
  cookies: peek freans, pocky, rich tea, scotch finger, tates, teddy grahams, tim tam, tiny teddy, toffee pops
  cookies: tunnocks, viennese whirls, voortman, wagon wheels; cooking spray: frylight
  cordial: cottees, ribena, robinsons, vimto; corn chips: fritos; cornbread mix: jiffy
  crackers: ak mak, breton, captains wafers, carrs, club crackers, crunchmaster, cruskits, huntley palmers
  crackers: jacobs, jatz, keebler, lance, marys gone, nairns, nut thins, premium plus, raincoast, ritz, ryvita
  crackers: sakata, salada, saladas, savoy crackers, simple mills, snax, town house, triscuit, tuc, vita weat
  crackers: wasa, wheat thins, wheatsworth; cream: elmlea; cream cheese: philadelphia, philly
  curry sauce: chicken tonight, kanton, pataks, sharwoods
  drink mix: bournvita, country time, crystal light, horlicks, kool aid, liquid iv, milo, mio, nesquik
  drink mix: ovaltine, raro
  energy drink: alani, bang, celsius, ghost energy, lucozade, monster, red bull, reign, relentless, rockstar
  energy drink: v energy; fish: gortons, high liner
  frozen meal: banquet, devour, evol, healthy choice, hot pocket, hungry man, kid cuisine, lean cuisine
  frozen meal: marie callenders, michelinas, on the menu, pf changs, saffron road, smart ones, stouffers
  frozen vegetables: picsweet, pictsweet, steamfresh; fruit snacks: fruit by the foot, fruit roll ups, gushers
  gin: beefeater, bombay sapphire, gordons, hendricks, tanqueray, whitley neill; ginger ale: canada dry
  ginger beer: bundaberg, old jamaica; graham crackers: honey maid
  granola: bear naked, lizis, purely elizabeth
  granola bars: alpen bar, belvita, bobos, carmans, fiber one, fibre one, go ahead, kind bar, larabar
  granola bars: made good, nakd, nat val, nature valley, nutri grain, sunbelt, z bar; gravy: bisto, gravox
  gummies: albanese
  hard cider: angry orchard, aspall, bulmers, kopparberg, magners, old mout, rekorderlig, somersby, strongbow
  hard cider: thatchers, westons; hard seltzer: high noon, truly, white claw
  honey: airborne, arataki, billy bee, nature nates, rowse; hot chocolate: swiss miss
  hot sauce: cholula, crystal hot, el yucateco, encona, franks red hot, franks redhot, huy fong, tapatio
  hot sauce: texas pete, valentina; hummus: sabra
  ice cream: ben jerry, blue bell, blue bunny, breyers, bulla, carte dor, chapmans, connoisseur
  ice cream: creamy creations, dreyers, edys, haagen dazs, hagen dazs, halo top, jenis, mackies, much moore
  ice cream: talenti, turkey hill, van leeuwen, viennetta
  ice cream bars: cornetto, fudgsicle, good humor, klondike, magnum, maxibon, paddle pop, skinny cow, solero
  ice cream bars: yasso; ice pops: calippo, otter pops, outshine, zooper dooper
  iced coffee: boss coffee, dare iced, ice break
  iced tea: arizona, brisk, gold peak, nestea, pure leaf, snapple; instant mashed potatoes: idahoan
  instant noodles: buldak, cup noodle, indomie, koka, mama noodles, maruchan, mi goreng, mr noodles, nissin
  instant noodles: nong shim, nongshim, paldo, pot noodle, samyang, sapporo ichiban, shin ramyun, soba cup
  instant noodles: super noodles, top ramen, wai wai
  jam: anathoth, bonne maman, dalfour, hartleys, ixl, polaner, robertsons, smuckers, tiptree
  jerky: chomps, epic bar, fridge raiders, jack links, oberto, old trapper, peperami, slim jim
  juice: capri sun, cawston, charlies, copella, daily juice, frooti, fruit shoot, honest kids, juicy juice
  juice: jumex, just juice, keri, langers, maaza, martinellis, minute maid, naked juice, nudie, ocean spray
  juice: old orchard, suja, sunny d, sunrype, tree top, welchs; kefir: lifeway
  kombucha: gts, health ade, kevita, synergy
  liqueur: archers, disaronno, jagermeister, southern comfort, tia maria; lunch kit: lunchables
  mac and cheese: easy mac, kd, kraft dinner
  margarine: becel, bertolli spread, blue bonnet, clover spread, country crock, earth balance, flora, icbinb
  margarine: meadow lea, nuttelex, olivani, olivio, parkay, smart balance, stork, utterly butterly, vitalite
  mayonnaise: best foods, dukes, hellmanns, kewpie, miracle whip, praise, sir kensingtons
  meat pie: four n twenty, fray bentos, ginsters, mrs macs, pukka pie; milkshake: frijj, yazoo
  mints: altoids, ice breakers, mentos, tic tac; muesli: alpen, dorset cereals
  mustard: colmans, grey poupon, guldens; naan: stonefire; oat milk: oatly, planet oat
  oats: oat so simple, ready brek; orange juice: floridas natural, simply orange, tropicana
  pancake mix: hungry jack, kodiak, krusteaz; pancake syrup: log cabin, mrs butterworths
  pasta: banza, barilla, catelli, creamette, de cecco, garofalo, la molisana, muellers, ronzoni, rummo
  pasta: san giorgio, san remo, vetta
  pasta sauce: classico, dolmio, five bros, francesco rinaldi, leggos, loyd grossman, prego, ragu, raguletto
  pasta sauce: raos; pasta side dish: pasta roni, sidekicks
  peanut butter: jif, meridian, peter pan, pip nut, skippy, sun pat, teddie
  pickles: bicks, claussen, mt olive, vlasic; pierogi: mrs ts; pita chips: stacys
  pizza: california pizza, chicago town, cpk, delissio, digiorno, freschetta, goodfellas, home run inn
  pizza: pizza express, red baron, ristorante, screamin sicilian, tombstone, totinos; pizza rolls: bagel bites
  plant milk: alpro, silk
  plant-based meat: beyond beef, beyond meat, cauldron, gardein, impossible, lightlife, morningstar, tofurky
  plant-based meat: vegie delights, yves
  popcorn: act ii, angies, boom chicka pop, butterkist, cracker jack, jolly time, lesser evil, metcalfes
  popcorn: orville, pop secret, popcorners, propercorn, skinny pop, smartfood
  potato chips: bluebird, calbee, cape cod, deep river, eta ripples, golden wonder, grain waves, hardbite
  potato chips: herrs, hula hoops, kettle brand, lays, mccoys, miss vickies, old dutch, pom bear, popchips
  potato chips: pringles, proper crisps, red rock deli, ruffles, seabrook, sensations, smiths, squares crisps
  potato chips: sun chips, tayto, terra chips, thins chips, tyrrells, utz, walkers, wise chips, wlkrs, zapps
  pretzels: dots pretzels, pretzel crisps, rold gold, snyders
  protein bars: barebells, built bar, clif, fulfil, gomacro, grenade, kind protein, kirkland protein, luna
  protein bars: musashi, perfect bar, power crunch, pure protein, quest, rxbar, think thin, trek, zone perfect
  protein shake: core power, ensure, huel, muscle milk, orgain, owyn, premier protein, slimfast, ufit, up go
  raisin bread: soreen
  rice: bens original, botan, daawat, india gate, kohinoor, kokuho, laila, mahatma, minute rice, nishiki
  rice: riceland, success rice, sunrice, tilda, uncle bens; rice mix: rice a roni, zatarains
  rice pudding: kozy shack, muller rice
  rum: bacardi, bundaberg rum, captain morgan, havana club, kraken, malibu
  salad dressing: briannas, hidden valley, kens, litehouse, marzetti, olive garden, renees, wishbone
  salsa: herdez; sandwich: uncrustables; sloppy joe sauce: manwich
  snack cakes: drakes, entenmanns, hostess, little bites, little debbie, mr kipling, tastykake, twinkies
  snack mix: bikaji, bugles, chex mix, gardettos, haldirams, munchos
  soda: appletiser, barqs, barrs, big k, cactus cooler, dr pep, dr pepp, dr pepper, fanta, faygo, fever tree
  soda: fresca, irn bru, jarritos, lilt, mello yello, mirinda, mountain dew, mt dew, mtn dew, olipop, orangina
  soda: pibb, poppi, ramune, rubicon, seven up, sierra mist, sprite, squirt, starry, sunkist, tango, thums up
  soda: zevia; soup: baxters, covent garden, cup a soup, habitant, heinz big soup, progresso
  soy milk: bonsoy, vitasoy
  sparkling water: bubly, clear american, la croix, pellegrino, perrier, polar seltzer, san pellegrino
  sparkling water: sparkling ice, spindrift, topo chico, waterloo
  sparkling wine: freixenet, korbel, la marca, lindauer, moet, veuve
  sports drink: bodyarmor, electrolit, gatorade, pocari, powerade, prime hydration, propel, vitamin water
  stock: college inn, swanson; stuffing: paxo, stove top; sweetener: canderel, splenda, truvia
  tea: bell tea, bigelow, bushells, celestial, clipper, dilmah, harney, madura, pg tips, pukka, red rose
  tea: stash, tazo, teapigs, tetley, traditional medicinals, twinings, typhoo, wagh bakri, yogi
  tequila: casamigos, don julio, espolon, hornitos, jose cuervo, patron, sauza
  toaster pastries: pop tart, toaster strudel
  tortilla chips: doritos, late july, on the border, santitas, siete chips, takis, tostitos
  vegan cheese: chao, daiya, violife; vegetarian sausages: field roast, tonzu
  vodka: absolut, belvedere, ciroc, glens, grey goose, ketel, ketel one, new amsterdam, pinnacle
  vodka: russian standard, skyy, smirnoff, stoli, svedka, titos; waffles: eggo
  whipped cream: cool whip, reddi wip
  whiskey: bulleit, bushmills, canadian club, chivas, crown royal, dewars, evan williams, famous grouse
  whiskey: fireball, glenfiddich, glenlivet, jack daniels, jameson, jim beam, johnnie walker, makers mark
  whiskey: wild turkey, woodford
  wine: apothic, barefoot, beringer, black box, blossom hill, bogle, bota box, brancott, campo viejo
  wine: casillero, charles shaw, cupcake vineyards, echo falls, franzia, hardys, isla negra, jacobs creek
  wine: josh cellars, kendall jackson, kim crawford, la crema, lindemans, mcguigan, meiomi, mondavi
  wine: oyster bay, penfolds, stoneleigh, sutter home, villa maria, winking owl, wolf blass, woodbridge
  wine: yalumba, yellow tail
  yogurt: activia, anchor uno, astro, biobest, brown cow, carbmaster, chobani, cyclops, danimals, dannon
  yogurt: danone, de winkel, fage, farmers union, fresh n fruity, frubes, gippsland, gogurt
  yogurt: icelandic provisions, iogo, jalna, krema, la yogurt, lancashire farm, liberte, light fit
  yogurt: mountain high, muller, munch bunch, nancys, noosa, oikos, onken, oui, petits filous, rachels, siggis
  yogurt: skotidakis, stonyfield, tamar valley, the collective, two good, vaalia, wallaby, yami, yeo valley
  yogurt: yocrunch, yoplait, yopro, yplt; yogurt drink: actimel, benecol, danactive, yakult, yop
`);
