import { parseFoodTable } from './parseTable';

/** The shops' own brands as tills print them. They name no food. */
export const STORE_BRANDS = `
  ah, ahold, aldi, alesto, appleton, archer farms, asda, ashfield, bakers corner, baresa, benton, bentons
  berryhill, best choice, birchwood, blue menu, boswell, bowl basket, bramwells, bremer, brookdale, budgens
  burmans, by sainsburys, carlini, casa mamita, central market, chefs cupboard, clancys, clover valley, cm
  coles, community co, comp, compliments, coop, countryside, cowbelle, creamfields, cucina, dakota, dchy
  deluxe, dillons, duchy, dulano, earth grown, eastmans, ee, emporium, equate, es, ess, essential everyday
  essentials, estnl, everyday, extra special, farmdale, farmers market, favorite day, fd, fg, first street, fl
  food club, food lion, freshness guaranteed, friendly farms, full circle, fyfga, gg, giant, goldhen
  good gather, great value, greenwise, growers harvest, gv, gw, hannaford, happy farms, harris teeter, hcf
  hearty food, heb, heritage farm, hill country, hnfd, homebrand, ht, htgf, hubbards, hv, hyvee, iceland
  ingles, irresistibles, js, just essentials, kirkland, kirkwood, kr, krgr, kro, kroger, ks, lidl, livegfree
  loven fresh, luc, lucerne, macro, mands, market basket, market pantry, marketside, meijer, members mark
  milbona, millville, mjr, mks, mm, morr, morrisons, mp, ms, nature promise, natures pick, natures promise
  nightingale, nisa, nn, no name, np, ntrs, oaklands, ocado, odd bunch, oorg, open nature, opn, our finest
  pams, park street, pbx, pc, pcbm, pco, presidents choice, priano, primo taglio, private selection, prsl
  prvt, psst, pub, publix, pueblo lindo, redmere, refreshe, reggano, rndy, rosedene, roundys, safeway
  sainsburys, sams, savoritz, sb, sel, selection, sfy, sgn, shoprite, sig, signature, simple truth
  simply nature, smart price, smart way, smtr, southern grove, spar, specially selected, srbb, ssc, sstc
  stamford, sto, stonemill, suntrail, sweet harvest, taste difference, tesco, tj, tjs, trader joes, ttd
  tuscan garden, waitrose, waterfront, wb, weg, wegmans, wellsley, western family, wf, wfm, wild harvest
  willow farm, winco, woodside, woolworths, wp, wr
`;

/** Makers of many foods, and makers whose name has a food word that is not the product. */
export const MAKER_BRANDS = `
  amys, annies, apple eve, applegate, arm hammer, aunt bessies, aylmer, badia, bar s, batchelors, bb, bc
  betty crocker, bh, birds eye, black diamond, boars head, bob evans, bobs red mill, bolthouse, bryan
  butterball, califia, camp, cascadian farm, cento, club house, cmpbl, coleman, contadina, continental
  cracker barrel, del monte, dlmt, dm, dole, domino, dr oetker, driscolls, earthbound, edgell, foster farms
  fresh express, garden fresh, general mills, gm, gold medal, golden circle, goya, green giant, heinz
  hillshire, hnts, hnz, hormel, hrml, hunts, hz, jd, jennie o, john west, justins, kell, kelloggs, kft
  king arthur, klg, knorr, kraft, krft, land o lakes, lawrys, libbys, lol, maggi, maple leaf, masterfoods, mcc
  mccormick, mck, mcrmck, morton, mssn, muir glen, mutti, nab, nabisco, napolina, nestle, newmans own, oep
  old el paso, om, organic valley, ortega, oscar mayer, pac, pepperidge farm, perdue, pf, pills, pillsbury
  plsby, prdu, primo, princes, prog, qkr, quaker, sanitarium, sara lee, schneiders, schwartz, smithfield, spc
  taylor farms, tg, tyson, uncle tobys, unico, watties
`;

/** Brands that shops print in place of the food, often with only a flavor. */
export const BRAND_FOODS = parseFoodTable(`
  almond milk: alm breeze, almond breeze; applesauce: gogo squeez; baby food: beech nut, ellas kitchen, gerber
  baby formula: aptamil, enfamil, similac; baking mix: bisquick
  barbecue sauce: bulls eye, kc masterpiece, stubbs, sweet baby rays
  beer: amstel, asahi, birra moretti, blue moon, brewdog, bud light, bud lt, budweiser, busch, carling
  beer: carlsberg, coopers, coors, corona, dos equis, estrella, fosters, heineken, keystone, kronenbourg
  beer: labatt, lagunitas, madri, michelob, miller lite, modelo, molson, moretti, natural light, pabst
  beer: pacifico, peroni, sam adams, san miguel, sierra nevada, stella, stella artois, tooheys, yuengling
  bottled water: aquafina, arrowhead, buxton, crystal geyser, dasani, deer park, essentia, evian, fiji
  bottled water: highland spring, ice mountain, ozarka, poland spring, pure life, smartwater, volvic
  bottled water: zephyrhills; bouillon: better than bouillon, oxo
  boxed dinner: chicken helper, hamburger helper, helper, tuna helper
  bread: allinsons, brownberry, daves killer, dempsters, dkb, ezekiel, helgas, hovis, kingsmill, nat own
  bread: natures own, oroweat, sunbeam, tip top, warburtons; bread rolls: kings hawaiian
  burritos: el monterey; butter: kerrygold, lurpak, western star; cake mix: duncan hines
  candy: airheads, brachs, haribo, hi chew, jelly belly, jolly rancher, life savers, maynards, mike ike, nerds
  candy: rowntrees, skittles, sour patch, starburst, swedish fish, sweetarts, tootsie, trolli, twizzlers
  candy: werthers; canned pasta: chef boyardee, spaghettios; canned tomatoes: rotel
  cereal: apple jacks, capn crunch, cheerios, chex, cinn toast, cinnamon toast, cinnamon toast crunch
  cereal: coco pops, cocoa pebbles, cocoa puffs, cookie crisp, corn pops, crunchy nut, froot loops
  cereal: frosted flakes, frosties, fruit loops, fruity pebbles, golden grahams, grape nuts, hbo, hny bnch
  cereal: honey bunches, honeycomb cereal, jordans, just right, kashi, kix, krave, krispies, lucky charms
  cereal: malt o meal, mini wheats, raisin bran, reeses puffs, rice bubbles, shreddies, special k
  cereal: sultana bran, toast crunch, trix, weetos, wheaties
  cheese: babybel, bega, belgioioso, boursin, cathedral city, dairylea, laughing cow, leerdammer
  cheese: pilgrims choice, sargento; cheese crackers: cheez it, cheeze it, goldfish, mini cheddars
  cheese puffs: cheezels, frazzles, hippeas, monster munch, nik naks, pirates booty, quavers, twisties
  cheese puffs: wotsits; chewing gum: dentyne, hubba bubba, juicy fruit, orbit, trident, wrigleys
  chocolate: aero, after eight, almond joy, baby ruth, butterfinger, cadbury, caramilk, celebrations
  chocolate: cherry ripe, coffee crisp, crunchie, dairy milk, darrell lea, ferrero, freddo, galaxy
  chocolate: ghirardelli, godiva, hersheys, kinder, kit kat, lindor, lindt, maltesers, mars bar, milka
  chocolate: milky bar, milky way, minstrels, quality street, reeses, revels, ritter sport, rolo, snickers
  chocolate: thorntons, toblerone, twirl, twix, whittakers, whoppers, wispa, wunderbar, yorkie
  coffee: azera, bustelo, douwe egberts, dunkin, dwe eg, folgers, green mountain, illy, kenco, lavazza
  coffee: maxwell, maxwell house, mccafe, moccona, nabob, nescafe, peets, tim hortons, vittoria
  coffee creamer: coffee mate, int delight, international delight, intl delight, natural bliss, nutpods
  coffee pods: dolce gusto, keurig, nespresso, tassimo
  cola: coca cola, coke, coke zero, diet coke, pepsi, pepsi max; cold brew: stok
  cookies: biscoff, chips ahoy, famous amos, griffins, hobnobs, jammie dodgers, lorna doone, maryland
  cookies: mcvities, milano, newtons, nilla, nutter butter, oreo, rich tea, scotch finger, tates
  cookies: teddy grahams, tim tam, tunnocks, wagon wheels; cooking spray: frylight
  cordial: cottees, ribena, robinsons, vimto; corn chips: fritos; cornbread mix: jiffy
  crackers: breton, carrs, jacobs, jatz, keebler, premium plus, ritz, ryvita, saladas, town house, triscuit
  crackers: tuc, vita weat, wheat thins; cream cheese: philly; curry sauce: pataks, sharwoods
  drink mix: country time, crystal light, kool aid, liquid iv, milo, mio, nesquik, ovaltine
  energy drink: alani, celsius, lucozade, monster, red bull, rockstar; fish: gortons, high liner
  frozen meal: banquet, healthy choice, hot pocket, hungry man, lean cuisine, marie callenders, michelinas
  frozen meal: smart ones, stouffers; frozen vegetables: picsweet, pictsweet, steamfresh
  fruit snacks: fruit by the foot, fruit roll ups, gushers; gin: bombay sapphire, gordons, tanqueray
  ginger ale: canada dry; graham crackers: honey maid
  granola bars: belvita, fiber one, fibre one, kind bar, larabar, nakd, nat val, nature valley, nutri grain
  gravy: bisto, gravox; gummies: albanese
  hard cider: angry orchard, kopparberg, magners, strongbow, thatchers; hard seltzer: white claw
  hot chocolate: swiss miss; hot sauce: cholula, franks red hot, franks redhot, tapatio, texas pete, valentina
  hummus: sabra; ice cream: ben jerry, blue bell, blue bunny, breyers, bulla, carte dor, chapmans, connoisseur
  ice cream: creamy creations, dreyers, edys, haagen dazs, halo top, talenti, turkey hill
  ice cream bars: cornetto, klondike, magnum; ice pops: calippo, outshine
  iced tea: arizona, brisk, gold peak, nestea, pure leaf, snapple; instant mashed potatoes: idahoan
  instant noodles: cup noodle, indomie, maruchan, mr noodles, nissin, nongshim, pot noodle, samyang, top ramen
  jerky: chomps, jack links, slim jim
  juice: capri sun, copella, honest kids, juicy juice, minute maid, naked juice, ocean spray, suja, sunny d
  kefir: lifeway; kombucha: gts, health ade, kevita, synergy; lunch kit: lunchables
  mac and cheese: easy mac, kd, kraft dinner
  margarine: becel, blue bonnet, country crock, earth balance, flora, icbinb, meadow lea, nuttelex, parkay
  margarine: smart balance, stork; mayonnaise: best foods, hellmanns, kewpie, miracle whip
  mints: altoids, ice breakers, mentos, tic tac; mustard: colmans, grey poupon, guldens
  oat milk: oatly, planet oat; oats: oat so simple, ready brek
  orange juice: floridas natural, simply orange, tropicana; pancake mix: hungry jack, kodiak, krusteaz
  pancake syrup: log cabin, mrs butterworths
  pasta: banza, barilla, catelli, creamette, de cecco, muellers, ronzoni, san remo
  pasta sauce: classico, dolmio, leggos, loyd grossman, prego, ragu, raos
  pasta side dish: pasta roni, sidekicks; peanut butter: jif, peter pan, skippy, sun pat
  pickles: bicks, claussen, mt olive, vlasic; pierogi: mrs ts
  pizza: chicago town, delissio, digiorno, freschetta, goodfellas, home run inn, red baron, ristorante
  pizza: tombstone, totinos; plant milk: alpro, silk
  plant-based meat: beyond beef, beyond meat, gardein, impossible, morningstar, tofurky
  popcorn: act ii, boom chicka pop, butterkist, orville, pop secret, skinny pop, smartfood
  potato chips: bluebird, cape cod, herrs, hula hoops, kettle brand, lays, mccoys, miss vickies, old dutch
  potato chips: pom bear, popchips, pringles, red rock deli, ruffles, seabrook, sensations, smiths, sun chips
  potato chips: tyrrells, utz, walkers, wlkrs, zapps; pretzels: rold gold, snyders
  protein bars: clif, kind protein, luna, pure protein, quest, rxbar
  protein shake: core power, ensure, muscle milk, premier protein, slimfast
  rice: bens original, mahatma, minute rice, sunrice, tilda, uncle bens; rice mix: rice a roni, zatarains
  rice pudding: muller rice; rum: bacardi, captain morgan, malibu
  salad dressing: hidden valley, kens, marzetti, wishbone; salsa: herdez; sandwich: uncrustables
  sloppy joe sauce: manwich
  snack cakes: drakes, entenmanns, hostess, little bites, little debbie, mr kipling, tastykake, twinkies
  snack mix: chex mix, gardettos
  soda: barqs, big k, dr pep, dr pepp, dr pepper, fanta, faygo, fresca, irn bru, jarritos, lilt, mello yello
  soda: mountain dew, mt dew, mtn dew, olipop, poppi, sierra mist, sprite, squirt, starry, sunkist, tango
  soda: zevia; soup: baxters, cup a soup, habitant; soy milk: bonsoy, vitasoy
  sparkling water: bubly, clear american, la croix, pellegrino, perrier, polar seltzer, san pellegrino
  sparkling water: sparkling ice, spindrift, topo chico, waterloo
  sports drink: bodyarmor, gatorade, powerade, propel, vitamin water; stuffing: paxo, stove top
  sweetener: canderel, splenda, truvia
  tea: bigelow, celestial, dilmah, pg tips, pukka, tazo, tetley, twinings, typhoo, yogi
  toaster pastries: pop tart, toaster strudel; tortilla chips: doritos, late july, santitas, takis, tostitos
  vegan cheese: chao, daiya, violife; vodka: absolut, smirnoff, titos; waffles: eggo
  whipped cream: cool whip, reddi wip; whiskey: jack daniels, jameson, jim beam
  wine: barefoot, blossom hill, bota box, charles shaw, echo falls, hardys, jacobs creek, kendall jackson
  wine: sutter home, woodbridge, yellow tail
  yogurt: activia, astro, biobest, brown cow, carbmaster, chobani, danimals, dannon, danone, fage, frubes
  yogurt: gippsland, gogurt, icelandic provisions, iogo, jalna, la yogurt, liberte, light fit, muller, noosa
  yogurt: oikos, onken, oui, petits filous, siggis, stonyfield, tamar valley, two good, vaalia, wallaby
  yogurt: yeo valley, yocrunch, yoplait, yopro, yplt; yogurt drink: actimel, yakult
`);
