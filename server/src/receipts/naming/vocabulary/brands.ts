import { parseFoodTable } from './parseTable';

/** The shops' own brands as tills print them. They name no food. */
export const STORE_BRANDS = `
  365wfm, ah, ahold, aldi, aldis, alesto, appleton, archer farms, asda, ashfield, bakers corner, baresa
  benton, bentons, berryhill, best choice, bettergoods, big y, birchwood, black gold, blue menu, boswell
  bowl basket, bramwells, brannans, bremer, brookdale, budgens, burmans, by sainsburys, carlini, casa mamita
  central market, chefs cupboard, cherrywood, cirkel, clancys, clover valley, cls, cm, coles, community co
  comp, compliments, coop, coop irr, countryside, cowbelle, creamfields, crestwood, cucina, dairy manor
  dairyfine, dakota, dchy, deluxe, dillons, dominion, drakes farm, duchy, dulano, earth grown, earthgrown
  eastmans, ee, elevation, emporium, equate, es, ess, essential everyday, essentials, essev, estnl, everyday
  extra special, farm boy, farmdale, farmers market, favorite day, fd, fg, finest, first choice, first street
  fit active, fl, food basics, food club, food lion, foodland, fred meyer, frederiks, freedom foods, freshco
  freshness guaranteed, friendly farms, fs, full circle, fyfga, gardenline, gdgthr, gg, giant, giant eagle
  goldhen, good gather, goodness me, great value, greenwise, growers harvest, gu, gv, gw, hannaford
  happy farms, harris teeter, harvest morn, hcf, hearty food, hearty food co, heb, hebo, heritage farm
  hill country, hmstd, hnfd, homebrand, homeland, ht, htgf, hubbards, hv, hyvee, iceland, iga, ingles, irres
  irresistibles, js, just essentials, kirkland, kirkwood, kr, krgr, kro, kro nat, kroger, ks, kwik trip
  lacura, lidl, life smart, little salad bar, livegfree, longos, loven fresh, lowes foods, luc, lucerne, macro
  mama cozzi, mamia, mands, market basket, market district, market pantry, marketside, meijer, members mark
  merchant gourmet, metro, mi tienda, milbona, millville, mjer, mjr, mks, mm, mns, morr, morrisons, mp, ms
  ms molly, nature promise, natures basket, natures nectar, natures pick, natures place, natures promise
  never any, nightingale, nisa, nn, no name, np, ntrs, oaklands, ocado, odd bunch, oorg, oorgnc, open nature
  opn, opn nat, our family, our finest, pams, panache, park street, pbx, pc, pc org, pcbm, pco
  presidents choice, priano, price chopper, primo taglio, private selection, prsl, prvt, psst, pub, publix
  pueblo lindo, purple cow, raleys, ralphs, redmere, refreshe, reggano, remano, rndy, rosedene, roundys
  safeway, sainsburys, sams, sams choice, savoritz, sb, season choice, seasons choice, sel, selec, selection
  sfwy, sfy, sgn, shoprite, shurfine, sig, sig sel, signature, simple truth, simply nature, smart final
  smart price, smart way, smpl trth, smtr, snackrite, sobeys, southern grove, spar, spartan brand
  specially selected, sprouts farmers, srbb, ssc, sstc, stamford, stater bros, sto, stockwell, stonemill
  sun harvest, sundae shoppe, sunny select, suntrail, sweet harvest, taste difference, taste of inspirations
  tesco, tfin, tj, tjs, tops, trader joes, true goodness, tsc, ttd, tuscan garden, village bakery, vons
  waitrose, waterfront, wb, weg, wegmans, weis, wellsley, westacre, western family, wf, wfm, wgmn, wgmns
  wholesome pantry, wild harvest, willow farm, winco, woodside, wool, woolworths, world table, wp, wr, wr ess
  wress
`;

/** Makers of many foods, and makers whose name has a food word that is not the product. */
export const MAKER_BRANDS = `
  aashirvaad, ajinomoto, al fez, amoy, amul, amys, annies, apple eve, applegate, ardmona, argo, arm hammer
  ashoka, assi, aunt bessies, ayam, aylmer, badia, bar s, barkers, batchelors, bb, bc, beehive
  bernard matthews, bertolli, betty crocker, bh, bibigo, birds eye, black diamond, blue dragon, boars head
  bob evans, bobs red mill, bolthouse, bonduelle, borden, brds, bruces, bryan, buitoni, butterball, califia
  camp, carnation, cascadian farm, cavendish farms, cento, cerebos, charlie bighams, chelsea, chings, chiq
  christie, chung jung one, cirio, cj, cj foods, club house, cmpbl, colavita, coleman, contadina, continental
  cracker barrel, craigs, csr sugar, deep foods, del monte, delm, delmaine, dennys, devondale, dietz watson
  divina, dlmt, dm, doet, dole, domino, dorsogna, dr oetker, driscolls, earthbound, east end, eckrich
  ed smith, eden, edgell, edmonds, el mexicano, everest, farmland, farmland foods, filippo berio, fishers
  fleischmanns, foster farms, fountain, frenchs, fresh express, frtl, garden fresh, general mills, gits, gm
  gmls, gold medal, golden circle, goya, grace, green giant, greggs, gregs, gullon, hans, hatfield, heinz
  hellers, higgidy, hillshire, hlsh, hnts, hnz, homepride, honeysuckle, horizon, hormel, hrml, hunts, huttons
  hz, inghams, jamie oliver, janes, jd, jennie o, jhnsv, john west, juanitas, jus rol, just bare, justins
  kadoya, kame, kayem, keens, kell, kelloggs, kerry, kft, king arthur, klg, kllg, kllgs, knorr, knudsen
  koon chun, kp, kraft, krft, la costena, la preferida, land o lakes, latina, lawrys, laxmi, lee kum kee
  libby, libbys, lilydale, linda mccartney, lkk, lndlks, lol, lundberg, mae ploy, maggi, maple leaf
  maple lodge, martins, marukan, masterfoods, mattessons, maxims, mcc, mccormick, mck, mcrmck, mdh
  meadow fresh, mezzetta, mizkan, morton, mssn, mtr, muir glen, mutti, mzta, nab, nabisco, nandos, napolina
  nasoya, natco, natures path, nbsc, nestle, newmans own, oak, odlums, oep, old el paso, olymel, om
  organic valley, orid, ortega, oscar mayer, oscm, osmy, ottogi, pac, pacific foods, pbry, pearl river
  pepperidge farm, perdue, pf, pfrm, pilgrims, pills, pillsbury, plsby, prairie farms, prdu, primo, princes
  prog, pulmuone, qkr, quaker, rana, red gold, resers, robin hood, sabrett, sacla, sanderson, sanitarium
  saputo, sara lee, sarsons, saxa, sbux, schneiders, schwartz, sealord, seapak, sempio, shady brook, shan
  silver spoon, simply organic, smfd, smithfield, spc, spice islands, srle, st hubert, steggles, sunbeam foods
  swad, talleys, tassal, tate lyle, taylor farms, tegel, tg, thai kitchen, three deer, tyson, uncle tobys
  unico, vh, wang, watkins, watties, wei chuan, white wings, yeos, youngs
`;

/** Brands that shops print in place of the food, often with only a flavor. */
export const BRAND_FOODS = parseFoodTable(`
  almond milk: alm breeze, almond breeze; applesauce: gogo squeez
  baby food: beech nut, ellas kitchen, gerber, happy baby, heinz baby, little bellies, organix, plum organics
  baby food: raffertys; baby formula: aptamil, enfamil, similac; baking mix: bisquick
  baking powder: calumet, clabber girl, rumford
  barbecue sauce: bulls eye, kc masterpiece, sb rays, stubbs, sweet baby rays
  beer: amstel, asahi, becks, birra moretti, birra peroni, blue moon, boddingtons, brewdog, bud light, bud lt
  beer: budweiser, busch, camden, carling, carlsberg, carlton, carlton dry, coopers, coors, coors light
  beer: corona, desperados, dogfish, doom bar, dos equis, estrella, export gold, fat tire, fosters, furphy
  beer: goose island, great northern brewing, hahn, heineken, hobgoblin, hoegaarden, john smiths, keystone
  beer: kirin, kokanee, kronenbourg, labatt, lagunitas, land shark, leffe, lion red, london pride, macs gold
  beer: madri, michelob, miller high life, miller lite, modelo, molson, molson canadian, monteiths, moosehead
  beer: moretti, natural light, new belgium, old speckled hen, pabst, pacifico, peroni, rolling rock
  beer: sam adams, san miguel, sapporo, shiner, sierra nevada, sleeman, speights, steinlager, stella
  beer: stella artois, tecate, tennents, tooheys, tsingtao, tui, victoria bitter, voodoo ranger, waikato
  beer: xxxx gold, yuengling
  bottled water: aquafina, arrowhead, buxton, cool ridge, crystal geyser, dasani, deer park, dejablu, eska
  bottled water: essentia, evian, fiji, harrogate, highland spring, ice mountain, icelandic glacial, lifewtr
  bottled water: mount franklin, naya, niagara, ozarka, poland spring, pure life, smartwater, volvic, voss
  bottled water: zephyrhills; bouillon: better than bouillon, oxo
  boxed dinner: chicken helper, hamburger helper, helper, tuna helper; brandy: courvoisier, hennessy
  bread: allinsons, alvarado, arnold bread, artesano, aunt millies, bakers delight, bimbo, braces, brownberry
  bread: bunny bread, buttercup bread, butternut bread, daves killer, dempsters, ditaliano, dkb, ezekiel
  bread: freihofers, heiners, helgas, holsum, hovis, jacksons, jasons, kingsmill, lawsons, lewis bake, maiers
  bread: mighty soft, molenberg, mothers pride, mrs bairds, nat own, natures fresh, natures harvest
  bread: natures own, oroweat, pepperidge farmhouse, ploughmans bakery, roberts bakery, sara lee bread
  bread: schmidt, silver hills, stonemill bread, stroehmann, sunbeam, t top, tip top, warburtons, wonder white
  bread rolls: kings hawaiian, sister schubert; breakfast biscuits: belvita; burgers: bubba, rustlers
  burritos: el monterey; butter: challenge, kerrygold, lurpak, plugra, western star, westgold
  cajun seasoning: slap ya mama, tony chachere; cake mix: duncan hines
  candy: airheads, allens, bassetts, black forest gummy, brachs, candy kittens, chupa chups, dolly mixture
  candy: dots candy, drumstick squashies, dum dums, fruit pastilles, fruit tella, fruittella, haribo, hi chew
  candy: hot tamales, jelly belly, jolly rancher, laffy taffy, life savers, love hearts, macintosh lollies
  candy: maoam, maynards, mike ike, natural confectionery, nerds, pascall, percy pig, rainbow belts, red vines
  candy: refreshers, rjs, rowntrees, runts, skittles, sour patch, squashies, starburst, swedish fish
  candy: sweetarts, swizzels, tangfastics, tootsie, tootsie pops, trolli, twizzlers, werthers, wham
  canned chili: stagg, wolf brand; canned pasta: chef boyardee, spaghettios; canned tomatoes: rotel
  cereal: alpha bits, apple jacks, capn crunch, cheerios, chex, cini minis, cinn toast, cinnamon toast
  cereal: cinnamon toast crunch, coco pops, cocoa krispies, cocoa pebbles, cocoa puffs, cocoa wheats
  cereal: cookie crisp, corn pops, cracklin oat, crunchy nut, curiously cinnamon, fibre plus, froot loops
  cereal: frosted flakes, frosties, fruit loops, fruit n fibre, fruity pebbles, golden crisp, golden crunch
  cereal: golden grahams, golden nuggets, grape nuts, great grains, harvest crunch, hbo, hny bnch
  cereal: hny bnch oat, honey bunches, honey bunches oats, honey bunches of oats, honey monster, honey ohs
  cereal: honey smacks, honeycomb cereal, hubbards cereal, jordans, just right, kashi, kix, krave, krisp rice
  cereal: krispies, life cereal, light n tasty, lucky charms, magic spoon, malt o meal, mini wheats
  cereal: nesquik cereal, nutrigrain cereal, oat crisp, oat squares, oatibix, oatmeal squares, puffins
  cereal: raisin bran, reeses puffs, rice bubbles, ricies, shreddies, smart start, special k, sugar puffs
  cereal: sultana bran, sultana buds, toast crunch, trix, vector, weet bix bites, weetos, wheaties
  cheese: alouette, applewood cheese, athenos, babybel, balderson, bega, belgioioso, bothwell, boursin
  cheese: cacique, castello, cathedral city, cheer, cheestrings, cracker barrel cheese, cracker cuts, dairylea
  cheese: davidstow, dubliner, frigo, galbani, ilchester, ivanhoe, kapiti, kaukauna, laughing cow, leerdammer
  cheese: mainland cheese, mersey valley, pilgrims choice, polly o, port salut, puhoi, saint agur, sargento
  cheese: seriously strong, south cape, stella cheese, tre stelle
  cheese crackers: cheez it, cheeze it, goldfish, mini cheddars
  cheese puffs: bamba, burger rings, cheez doodles, cheezels, cheezies, flamin hot, frazzles, funyuns, hawkins
  cheese puffs: hippeas, hot cheetos, kurkure, monster munch, nik naks, pirates booty, puffcorn, quavers
  cheese puffs: rashuns, space raiders, twisties, wotsits; cheese spread: cheez whiz, easy cheese, primula
  chewing gum: dentyne, hubba bubba, juicy fruit, orbit, trident, wrigleys
  chicken nuggets: anytizers, dino buddies; chili oil: lao gan ma
  chocolate: aero, aero bar, after eight, almond joy, baby ruth, boost bar, bounty bar, bournville
  chocolate: butterfinger, cad, cad dm, cadbury, cadburys, caramilk, cdby, celebrations, cherry ripe, choceur
  chocolate: chocolove, coffee crisp, crunchie, curly wurly, daim, dairy milk, darrell lea, double decker
  chocolate: dove promises, ferrero, flake bar, freddo, galaxy, ghirardelli, ghrdl, godiva, green blacks
  chocolate: guylian, heath bar, hershey kisses, hersheys, hrshy, hu kitchen, kinder, kinder bueno
  chocolate: kinder surprise, kit kat, lindor, lindt, lindt lindor, lion bar, lndr, maltesers, mars bar
  chocolate: milk duds, milk tray, milka, milky bar, milky way, milkybar, minstrels, moro, moser roth, mounds
  chocolate: munchies, musketeers, oh henry, payday, picnic bar, pound plus, quality street, raisinets, reese
  chocolate: reeses, revels, ritter sport, rolo, roses tub, russell stover, skor, smarties, snickers, terrys
  chocolate: thorntons, toblerone, toffee crisp, toffifee, tonys chocolonely, twirl, twix, whittakers
  chocolate: whoppers, wispa, wunderbar, york patties, yorkie
  coconut water: harmless harvest, vita coco, zico
  coffee: azera, bustelo, cafe direct, cafe ole, caribou, carte noire, chock full, community coffee
  coffee: death wish, douwe egberts, dunkin, dwe eg, eight oclock, folgers, gevalia, green mountain
  coffee: hills bros, illy, jeds, kenco, kicking horse, la colombe, lavazza, maxwell, maxwell house, mccafe
  coffee: melitta, moccona, nabob, nescafe, nescafe gold, new england coffee, peets, robert harris
  coffee: seattles best, stumptown, tasters choice, taylors coffee, tim hortons, van houtte, vittoria, yuban
  coffee creamer: coffee mate, int delight, international delight, intl delight, natural bliss, nutpods
  coffee pods: dolce gusto, keurig, nespresso, tassimo
  cola: cherry coke, coca cola, coke, coke classic, coke zero, diet coke, dt coke, dt pepsi, pepsi, pepsi max
  cola: rc cola, sams cola; cold brew: stok; condensed milk: eagle brand, la lechera
  cookie dough: toll house dough
  cookies: archway, bahlsen, belmont, biscoff, biscolata, biscuiteers, blue riband, border biscuits, britannia
  cookies: chips ahoy, chit chat, cookie time, crawfords, dare cookies, famous amos, foxs, fudge stripes
  cookies: fudgee o, gamesa, gingernuts, good day, grandmas, griffins, hello panda, hide seek, hobnobs
  cookies: iced vovo, jammie dodgers, le petit ecolier, leclerc, leibniz, loacker, lofthouse, lorna doone
  cookies: lotus biscoff, lu biscuits, mallowpuffs, maryland, mcvities, milano, mint slice, monte carlo
  cookies: mothers cookies, newtons, nice biscuit, nilla, nutter butter, oreo, parle, parle g, party rings
  cookies: peek freans, penguin, pocky, rich tea, scotch finger, shrewsbury, squiggles, stauffers, sunfeast
  cookies: tates, teddy grahams, tim tam, tiny teddy, toffee pops, tunnocks, viennese whirls, voortman
  cookies: wagon wheels; cooking spray: frylight; cordial: cottees, miwadi, ribena, robinsons, robs, vimto
  corn chips: fritos; corn syrup: karo; cornbread mix: jiffy
  crackers: ak mak, better cheddars, blue diamond thins, breton, captains wafers, carrs, chicken in a biskit
  crackers: club crackers, crix, crunchmaster, cruskits, fantastic crackers, good thins, huntley palmers
  crackers: in a biskit, jacobs, jatz, keebler, lance, le snak, marys gone, meal mates, nairns, nut thins
  crackers: peckish, premium plus, raincoast, ritz, ritz bits, ryvita, sakata, salada, saladas, savoy crackers
  crackers: simple mills, snax, stoned wheat, toasteds, town house, triscuit, tuc, vinta, vita weat, wasa
  crackers: wheat thins, wheatsworth, zesta; cream: elmlea; cream cheese: philadelphia, philly
  curry sauce: chicken tonight, kanton, pataks, sharwoods; custard: ambrosia custard, ambrosia devon
  deli meat: carl buddig, castle wood, deli fresh, deli select, hormel natural choice, hrml ntrl, lunchmate
  deli meat: natural choice; dried beans: camellia, hursts
  drink mix: bournvita, country time, crystal light, horlicks, kool aid, liquid iv, milo, mio, nesquik
  drink mix: ovaltine, raro
  energy drink: alani, bang, celsius, ghost energy, lucozade, monster, red bull, reign, relentless, rockstar
  energy drink: v energy; fish: gortons, high liner
  flavored milk: big m, milk2go, oak milk, primo milk, trumoo
  flour: bero, five roses, martha white, mcdougalls, white lily
  frozen meal: amys bowl, banquet, banquet mega, bertolli skillet, birds eye voila, blue menu entree
  frozen meal: boston market, devour, evol, healthy choice, hot pocket, hungry man, innovasian, kid cuisine
  frozen meal: lean cuisine, marie callenders, michelinas, on the menu, pf changs, saffron road, smart ones
  frozen meal: stouffers, swanson dinner, tai pei; frozen vegetables: picsweet, pictsweet, steamfresh
  fruit snacks: fruit by the foot, fruit roll ups, gushers
  gin: beefeater, bombay sapphire, gordons, hendricks, tanqueray, whitley neill; ginger ale: canada dry
  ginger beer: bundaberg, old jamaica; golden syrup: lyles; graham crackers: honey maid
  granola: bear naked, lizis, purely elizabeth
  granola bars: alpen bar, bobos, carmans, fiber one, fibre one, go ahead, kind bar, larabar, made good, nakd
  granola bars: nat val, nature valley, nutri grain, sunbelt, z bar; gravy: bisto, gravox; gummies: albanese
  hard cider: angry orchard, aspall, bulmers, kopparberg, magners, old mout, rekorderlig, somersby, strongbow
  hard cider: thatchers, westons; hard seltzer: high noon, truly, white claw
  honey: airborne, arataki, billy bee, nature nates, rowse; hot chocolate: swiss miss
  hot dogs: ball park, bar s franks, top dogs
  hot sauce: cholula, crystal hot, el yucateco, encona, franks red hot, franks redhot, huy fong, tapatio
  hot sauce: texas pete, valentina; hummus: sabra
  ice cream: ben jerry, blue bell, blue bunny, breyers, bulla, cadbury tub, carte d or, carte dor, chapmans
  ice cream: connoisseur, creamy creations, dreyers, edys, friendlys, haagen dazs, hagen dazs, halo top, jenis
  ice cream: kapiti ice, kawartha, kellys cornish, mackies, mayfield, much moore, peters original, talenti
  ice cream: tillamook ice, turkey hill, umpqua, van leeuwen, viennetta
  ice cream bars: cornetto, drumstick cones, fat boy, feast bar, fudgsicle, golden gaytime, good humor
  ice cream bars: king cone, klondike, magnum, maxibon, nestle drumstick, nobbly bobbly, paddle pop
  ice cream bars: skinny cow, solero, trumpet, twister, weis bar, yasso
  ice pops: calippo, otter pops, outshine, zooper dooper; iced coffee: boss coffee, dare iced, ice break
  iced tea: arizona, brisk, fuze, gold peak, lipton ice, liptons iced, nestea, peace tea, pure leaf
  iced tea: red diamond, snapple; instant mashed potatoes: idahoan
  instant noodles: buldak, cup noodle, indomie, koka, mama noodles, maruchan, mi goreng, mr noodles, nissin
  instant noodles: nong shim, nongshim, paldo, pot noodle, samyang, sapporo ichiban, shin ramyun, soba cup
  instant noodles: super noodles, top ramen, wai wai
  jam: anathoth, bonne maman, dalfour, hartleys, ixl, polaner, robertsons, smuckers, tiptree
  jerky: chomps, dukes sausages, epic bar, fridge raiders, hot rods, jack links, mattessons fridge, oberto
  jerky: old trapper, peperami, pepperettes, slim jim
  juice: apple time, bolthouse juice, capri sun, cawston, charlies, clamato, copella, daily juice
  juice: evolution fresh, fresh up, frooti, fruit shoot, golden circle juice, hi c, honest kids
  juice: innocent juice, izze, j2o, juicy juice, jumex, just juice, keri, kool aid jammers, langers, maaza
  juice: martinellis, mccoy juice, minute maid, naked juice, nantucket nectars, nudie, oasis, ocean spray
  juice: old orchard, pom wonderful, rubicon still, simply apple, simply cranberry, simply juice, suja
  juice: sunkist juice, sunny d, sunrype, tree top, v8, welchs; kefir: lifeway
  kombucha: gts, health ade, kevita, synergy
  lemonade: calypso lemonade, r whites, simply lemon, simply lemonade
  liqueur: archers, disaronno, jagermeister, southern comfort, tia maria; lunch kit: lunchables
  mac and cheese: easy mac, kd, kraft dinner
  margarine: becel, bertolli spread, blue bonnet, clover spread, country crock, earth balance, flora, icbinb
  margarine: meadow lea, nuttelex, olivani, olivio, parkay, smart balance, stork, utterly butterly, vitalite
  marshmallows: jet puffed
  mayonnaise: best foods, dukes, hellmanns, kewpie, miracle whip, praise, sir kensingtons
  meat pie: four n twenty, fray bentos, ginsters, mrs macs, pukka pie
  milk: dairy dale, darigold milk, hiland, kemps milk, lactofree, norco, riverina, shamrock farms, zymil
  milkshake: frijj, yazoo
  mints: altoids, breath savers, eclipse, ice breakers, mentos, polo mints, tic tac, trebor
  muesli: alpen, dorset cereals; mustard: colmans, grey poupon, guldens; naan: stonefire
  nuts: emerald nuts, fisher nuts, kp nuts, nobbys; oat milk: oatly, planet oat
  oats: flahavans, harraways, oat so simple, porage, ready brek; oil: crisp n dry, mazola, wesson
  orange juice: floridas natural, simply orange, tropicana; pancake mix: hungry jack, kodiak, krusteaz
  pancake syrup: log cabin, mrs butterworths
  pasta: banza, barilla, catelli, creamette, de cecco, garofalo, la molisana, muellers, ronzoni, rummo
  pasta: san giorgio, san remo, vetta
  pasta sauce: bertolli sauce, carbone, classico, dolmio, five bros, francesco rinaldi, leggos, loyd grossman
  pasta sauce: michaels of brooklyn, newmans sauce, prego, prgo, ragu, raguletto, raos
  pasta side dish: pasta roni, sidekicks
  peanut butter: jif, meridian, peter pan, pip nut, skippy, sun pat, teddie
  pickles: bicks, claussen, mt olive, vlasic; pierogi: mrs ts; pita chips: stacys
  pizza: california pizza, casa di mama, celeste, chicago town, cpk, crosta mollica, delissio, digiorno
  pizza: dr oetker ristorante, elios, freschetta, giuseppe, goodfellas, home run inn, jacks pizza
  pizza: lotzza motzza, motor city, pizza express, red baron, risto, ristorante, screamin sicilian, tombstone
  pizza: tonys pizza, totinos; pizza rolls: bagel bites, pillsbury pizza pops, pizza pops
  plant milk: alpro, silk
  plant-based meat: beyond beef, beyond meat, cauldron, gardein, impossible, lightlife, morningstar, tofurky
  plant-based meat: vegie delights, yves
  popcorn: act ii, angies, boom chicka pop, butterkist, cracker jack, jolly time, lesser evil, metcalfes
  popcorn: orville, pop secret, popcorners, propercorn, skinny pop, smartfood
  potato chips: better made, bluebird, boulder canyon, calbee, cape cod, chipsticks, copper kettle, deep river
  potato chips: discos, eta ripples, golden flake, golden wonder, grain waves, hardbite, heartland chips
  potato chips: herrs, hickory sticks, hula hoops, hunky dorys, jumpys, kettle brand, kettle cooked
  potato chips: kettle foods, lays, mackies crisps, manomasa, mccoys, miss vickies, ms vickies, old dutch
  potato chips: pom bear, popchips, popped chips, pringles, proper crisps, red rock deli, roysters, ruffles
  potato chips: samboy, seabrook, sensations, skips, smiths, snacka changi, squares crisps, sun bites
  potato chips: sun chips, sunbites, tayto, terra chips, thins chips, tim cascade, tyrrells, utz, walkers
  potato chips: wheat crunchies, wise chips, wlkrs, zapps
  pretzels: dots pretzels, pretzel crisps, rold gold, snyders
  protein bars: atkins, barebells, built bar, clif, fit crunch, fulfil, gomacro, grenade, kind protein
  protein bars: kirkland protein, luna, met rx, musashi, no cow, nugo, perfect bar, power crunch, pure protein
  protein bars: quest, rxbar, think thin, trek, zone perfect
  protein shake: core power, ensure, huel, muscle milk, orgain, owyn, premier protein, slimfast, ufit, up go
  pudding: gu puds, rolo dessert, snack pack; raisin bread: soreen
  rice: bens original, botan, daawat, india gate, kohinoor, kokuho, laila, mahatma, minute rice, nishiki
  rice: riceland, success rice, sunrice, tilda, uncle bens; rice mix: rice a roni, zatarains
  rice pudding: kozy shack, muller rice
  rum: bacardi, bundaberg rum, captain morgan, havana club, kraken, malibu
  salad dressing: briannas, hidden valley, kens, litehouse, marzetti, olive garden, renees, wishbone
  salsa: herdez; sandwich: uncrustables; sausages: jmdn, odoms, swaggertys; sloppy joe sauce: manwich
  snack bars: brunch bar, k time, lcms, one square meal, rice krispies treats, special k bar
  snack cakes: barny, cosmic brownies, ding dongs, drakes, entenmanns, ho hos, hostess, jos louis
  snack cakes: little bites, little debbie, moon pie, mr kip, mr kipling, tastykake, twinkies, vachon
  snack cakes: zebra cakes; snack mix: bikaji, bugles, chex mix, gardettos, haldirams, munchos
  soda: appletiser, barqs, barritts, barrs, big k, big red soda, cactus cooler, cheerwine, crush soda
  soda: diet dew, dr pep, dr pepp, dr pepper, dr perky, dr thunder, fanta, faygo, fever tree, fresca, irn bru
  soda: jarritos, lift lemon, lilt, mello yello, mirinda, mountain dew, mountain lightning, mt dew, mtn dew
  soda: mug root, olipop, orangina, pasito, pibb, poppi, ramune, royal crown, rubicon, seven up, shasta cola
  soda: sierra mist, solo lemon, sprite, squirt, squirt soda, squirt zero, starry, sun drop, sunkist, tango
  soda: thums up, twist up, vernors, vimto fizzy, zevia
  soup: baxters, covent garden, cup a soup, habitant, heinz big soup, progresso; soy milk: bonsoy, vitasoy
  sparkling water: bubly, clear american, la croix, liquid death, montellier, nixie, pellegrino, perrier
  sparkling water: polar seltzer, san pellegrino, sodaly, sparkling ice, spindrift, topo chico, waterloo
  sparkling wine: freixenet, korbel, la marca, lindauer, moet, veuve
  sports drink: bodyarmor, electrolit, gatorade, pocari, powerade, prime hydration, propel, vitamin water
  stock: college inn, swanson; stuffing: paxo, stove top
  sugar: billingtons, dixie crystals, imperial sugar, lantic, redpath; sweet pickle: branston pickle
  sweetener: canderel, splenda, truvia
  tea: bell tea, bigelow, bushells, celestial, clipper, dilmah, harney, madura, pg tips, pukka, red rose
  tea: stash, tazo, teapigs, tetley, traditional medicinals, twinings, typhoo, wagh bakri, yogi
  tequila: casamigos, don julio, espolon, hornitos, jose cuervo, patron, sauza
  toaster pastries: pop tart, toaster strudel
  tortilla chips: calidad, ccs, doritos, doritos cool, juanitas chips, late july, mission chips, on the border
  tortilla chips: santitas, siete chips, takis, tostitos, xochitl; vegan cheese: chao, daiya, violife
  vegetarian sausages: field roast, tonzu
  vodka: absolut, belvedere, ciroc, glens, grey goose, ketel, ketel one, new amsterdam, pinnacle
  vodka: russian standard, skyy, smirnoff, stoli, svedka, titos; waffles: eggo
  whipped cream: cool whip, reddi wip
  whiskey: bulleit, bushmills, canadian club, chivas, crown royal, dewars, evan williams, famous grouse
  whiskey: fireball, glenfiddich, glenlivet, jack daniels, jameson, jim beam, johnnie walker, makers mark
  whiskey: wild turkey, woodford
  wine: apothic, barefoot, beringer, black box, black tower, blossom hill, bogle, bota box, brancott
  wine: campo viejo, casillero, cavit, charles shaw, clos du bois, cloudy bay, cupcake vineyards, echo falls
  wine: franzia, hardys, isla negra, jackson triggs, jacobs creek, jam shed, josh cellars, kendall jackson
  wine: kim crawford, la crema, liberty creek, lindemans, mcguigan, meiomi, menage a trois, mondavi
  wine: nineteen crimes, oak leaf wine, oyster bay, peller, penfolds, rex goliath, stoneleigh, sutter home
  wine: trivento, villa maria, winking owl, wither hills, wolf blass, woodbridge, yalumba, yellow tail
  yeast extract: bovril, promite
  yogurt: activia, anchor uno, arla protein, astro, biobest, brooklea, brown cow, carbmaster, chbn, chobani
  yogurt: cyclops, danimals, danio, dannon, danone, de winkel, dnn, fage, farmers union, five am
  yogurt: fresh n fruity, frubes, gippsland, glenilen, gogurt, gopala, greek gods, icelandic provisions, iogo
  yogurt: jalna, krema, la yogurt, lancashire farm, liberte, light fit, meadow fresh yoghurt, milbona yogurt
  yogurt: mlight, mountain high, muller, muller corner, muller light, munch bunch, nancys, noosa, oikos
  yogurt: olympic krema, onken, oui, petits filous, rachels, siggis, silhouette, skotidakis, source yogurt
  yogurt: stonyfield, tamar valley, the collective, too good, two good, vaalia, wallaby, yami, yeo valley
  yogurt: yocrunch, yoghurt shop, yoplait, yoplait light, yoplait petit, yoplait yoplus, yopro, yplt
  yogurt drink: actimel, benecol, danactive, yakult, yop
`);
