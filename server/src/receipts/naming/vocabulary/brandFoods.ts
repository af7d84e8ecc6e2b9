import { parseFoodTable } from '../parseTable';

/** Brands that shops print in place of the food, often with only a flavor. */
export const BRAND_FOODS = parseFoodTable(`
  almond milk: alm breeze, almond breeze; applesauce: gogo squeez
  baby food: beech nut, cow gate, ellas kitchen, gerber, happy baby, heinz baby, hipp organic, kiddylicious
  baby food: little bellies, little spoon, once upon a farm, only organic, organix, plum organics, purity baby
  baby food: raffertys garden, squish; baby formula: aptamil, enfamil, karicare, kendamil, similac, sma
  baking mix: bisquick; baking powder: calumet, clabber girl, rumford
  barbecue sauce: bulls eye, kc masterpiece, sb rays, stubbs, sweet baby rays
  beer: amstel, asahi, becks, birra moretti, birra peroni, bitburger, black label beer, blue moon, boddingtons
  beer: brewdog, bud ice, bud light, bud lt, budweiser, busch, camden, carling, carlsberg, carlsberg export
  beer: carlton, carlton dry, castle lager, castle lite, coopers, coors, coors banquet, coors light, corona
  beer: desperados, dogfish, doom bar, dos equis, estrella, export gold, fat tire, fosters, furphy
  beer: garage project, goose island, great northern brewing, great northern original, haagen lager, hahn
  beer: heineken, hobgoblin, hoegaarden, hop house, icehouse, innis gunn, james squire, john smiths, keiths
  beer: keystone, kirin, kokanee, kronenbourg, labatt, lagunitas, land shark, leffe, lion red
  beer: little creatures, london pride, macs gold, madri, mich ultra, michelob, michelob ultra
  beer: miller high life, miller lite, modelo, molson, molson canadian, monteiths, moosehead, moretti
  beer: natural light, negra modelo, new belgium, old milwaukee, old speckled hen, pabst, pacifico, panhead
  beer: peroni, punk ipa, red stripe, rockshore, rolling rock, sam adams, san miguel, sapporo, shiner
  beer: shock top, sierra nevada, sleeman, smithwicks, speights, staropramen, steinlager, stella
  beer: stella artois, stone wood, tecate, tennents, tiger beer, tooheys, tsingtao, tuatara, tuborg, tui
  beer: tyskie, victoria bitter, voodoo ranger, waikato, windhoek, xxxx gold, yuengling, zywiec
  bottled water: aquafina, arrowhead, ballygowan, bonaqua, brecon carreg, buxton, cool ridge, core hydration
  bottled water: crystal geyser, dasani, dasani water, deep riverrock, deer park, dejablu, eska, essentia
  bottled water: evian, fiji, frantelle, glaceau, harrogate, highland spring, ice mountain, icelandic glacial
  bottled water: ishka, lifewtr, mount franklin, naya, nestle pure, niagara, nu pure, ozarka, poland spring
  bottled water: pump water, pure life, real canadian water, riverrock, saskia, smartwater, strathmore, valpre
  bottled water: volvic, voss, zephyrhills; bouillon: better than bouillon, oxo
  boxed dinner: chicken helper, hamburger helper, helper, tuna helper; brandy: courvoisier, hennessy
  bread: abbotts village, albany, allinsons, alvarado, arnold bread, artesano, aunt millies, bakers delight
  bread: bimbo, blue ribbon bread, braces, brennans, brownberry, bunny bread, buttercup bread, butternut bread
  bread: country harvest bread, country hearth, couplands, d ital, daves good, daves killer, dempsters
  bread: dimpflmeier, ditaliano, dkb, ezekiel, freihofers, gadoua, good seed, heiners, helgas, holsum, hovis
  bread: irish pride, jacksons, jasons, johnston mooney, kingsmill, lawsons, lewis bake, little northern
  bread: mackenzie bread, maiers, mighty soft, molenberg, mothers pride, mrs bairds, nat own, natures fresh
  bread: natures harvest, natures own, natures own bread, oroweat, pat the baker, pepperidge farmhouse
  bread: ploughmans, ploughmans bakery, pom bread, promise gluten, roberts bakery, sara lee bread, schar bread
  bread: schmidt, silver hills, stonemill bread, stroehmann, sunbeam, sunblest, t top, tip top, village hearth
  bread: warburtons, wonder bread, wonder white; bread rolls: kings hawaiian, sister schubert
  breakfast biscuits: belvita; burgers: bubba, rustlers; burritos: el monterey, jose ole, reds burrito
  butter: challenge, connacht gold, dairygold, kerrygold butter, lurpak, plugra, president butter, scs butter
  butter: tararua butter, vital farms butter, western star, westgold
  cajun seasoning: slap ya mama, tony chachere; cake: colin caterpillar, colin the caterpillar
  cake mix: duncan hines
  candy: airheads, allens, bassetts, big red candy, black forest gummy, brachs, campino, candy kittens
  candy: chewits, chupa chups, dolly mixture, dots candy, drumstick squashies, dum dums, dweebs, eclairs candy
  candy: fizzers, flumps, fox glacier, fruit pastilles, fruit salad chews, fruit tella, fruittella, gobstopper
  candy: good plenty, haribo, hi chew, hot tamales, jelly belly, jelly tots, jolly rancher, jujubes candy
  candy: laffy taffy, lemonhead, life savers, love hearts, macintosh lollies, maoam, maynards, mike ike
  candy: minties, natural confectionery, nerds, now later, pascall, peeps, percy pig, pez, pineapple lumps
  candy: pop rocks, rainbow belts, red vines, refreshers, ring pop, rjs, rowntrees, runts, sherbet lemons
  candy: skittles, smart sweets, sour patch, squashies, starburst, starmix, supermix, swedish fish, sweetarts
  candy: swizzels, tangfastics, tootsie, tootsie pops, trolli, twizzlers, warheads, werthers, wham
  candy: white rabbit, wonka; canned chili: stagg, wolf brand
  canned pasta: alphaghetti, chef boyardee, spaghettios, zoodles; canned tomatoes: rotel
  cereal: all bran, alpen cereal, alpha bits, apple jacks, barbaras, cap n crunch, capn crunch
  cereal: catalina crunch, cheerios, chex, cini minis, cinn toast, cinnamon toast, cinnamon toast crunch
  cereal: coco pops, cocoa crunch, cocoa krispies, cocoa pebbles, cocoa puffs, cocoa wheats, cookie crisp
  cereal: corn pops, count chocula, cracklin oat, crispix, crunchy nut, curiously cinnamon, fibre plus
  cereal: froot loops, frosted flakes, frosties, fruit loops, fruit n fibre, fruity pebbles, golden crisp
  cereal: golden crunch, golden grahams, golden morn, golden nuggets, grape nuts, great grains, harvest crunch
  cereal: hbo, hny bnch, hny bnch oat, honey bunches, honey bunches oats, honey bunches of oats, honey monster
  cereal: honey ohs, honey smacks, honey stars, honeycomb cereal, hubbards cereal, jordans, just right
  cereal: just right cereal, kashi, kix, koko krunch, krave, krisp rice, krispies, life cereal, light n tasty
  cereal: lucky charms, magic spoon, malt o meal, mini wheats, mueslix, nesquik cereal, nutri grain
  cereal: nutri grain cereal, nutrigrain cereal, oat crisp, oat squares, oatibix, oatmeal squares, oreo os
  cereal: pebbles, pronutro, puffins, quaker life, raisin bran, reeses puffs, rice bubbles, ricies, shreddie
  cereal: shreddies, smart start, special k, sugar crisp, sugar puffs, sultana bran, sultana buds
  cereal: three wishes, toast crunch, trix, vector, weet bix bites, weeties, weetos, wheaties, wheetos
  cheddar: charleville, cheer tasty, coastal cheddar, colliers, kilmeaden, mclelland, wexford, wyke farms
  cheese: alouette, applewood cheese, athenos, babybel, balderson, bega, belgioioso, bothwell, boursin
  cheese: cacique, castello, cathedral city, cheer, cheestrings, cracker barrel cheese, cracker cuts, dairylea
  cheese: davidstow, dubliner, frigo, galbani, ilchester, ivanhoe, kapiti, kaukauna, laughing cow, leerdammer
  cheese: mainland cheese, mersey valley, pilgrims choice, polly o, port salut, puhoi, saint agur, sargento
  cheese: seriously strong, south cape, stella cheese, tre stelle
  cheese crackers: cheez it, cheeze it, goldfish, mini cheddars
  cheese puffs: bamba, burger rings, cheesy puffs, cheez doodles, cheezels, cheezies, chesters, flamin hot
  cheese puffs: frazzles, funyuns, ghost pops, hawkins, hippeas, hot cheetos, hot fries, johnnies, kurkure
  cheese puffs: monster munch, nik naks, pirates booty, puffcorn, quavers, rashuns, space raiders, super ring
  cheese puffs: tangy toms, twisties, wotsits; cheese spread: cheez whiz, easy cheese, primula
  chewing gum: airwaves, big league chew, bubble yum, bubblicious, dentyne, doublemint, excel gum, extra gum
  chewing gum: five gum, hubba, hubba bubba, juicy fruit, orbit, stride gum, trident, wrigleys
  chicken nuggets: anytizers, dino buddies; chili oil: lao gan ma
  chocolate: aero, aero bar, after eight, almond joy, baby ruth, bar one, barkthins, beacon slab, big turk
  chocolate: boost bar, bounty bar, bournville, brookside, buncha crunch, butterfinger, cad, cad dm, cadbury
  chocolate: cadbury heroes, cadburys, caramello, caramilk, cdby, celebrations, cherry ripe, choceur
  chocolate: chocolove, chokito, chomp bar, coffee crisp, creme egg, crispy crunch, crunch bar, crunchie
  chocolate: curly wurly, daim, dairy milk, darrell lea, double decker, dove choc, dove promises
  chocolate: endangered species, ferrero, ferrero rocher, fin carre, flake bar, freddo, freia, frys turkish
  chocolate: galaxy, ghirardelli, ghrdl, godiva, green blacks, guylian, heath bar, hershey kisses, hersheys
  chocolate: hrshy, hu chocolate, hu kitchen, jd gross, kinder, kinder bueno, kinder joy, kinder surprise
  chocolate: kit kat, lilys, lindor, lindt, lindt lindor, lion bar, lndr, lunch bar, maltesers, mars bar
  chocolate: milk duds, milk tray, milka, milky bar, milky way, milkybar, milkyway, mini eggs, minstrels
  chocolate: mister choc, moro, moser roth, mounds, mr big, mr goodbar, musketeers, oh henry, old gold, payday
  chocolate: perky nana, picnic bar, pound plus, quality street, raffaello, raisinets, reese, reeses, revels
  chocolate: ritter sport, rolo, roses choc, roses tub, russell stover, schogetten, skor, smarties, snickers
  chocolate: star bar, take five, terrys, tex bar, theo chocolate, thorntons, timeout, toblerone, toffee crisp
  chocolate: toffee crisp bar, toffifee, tonys chocolonely, topic bar, tv bar, twirl, twix, violet crumble
  chocolate: whatchamacallit, whittakers, whoppers, wispa, wispa gold, wunderbar, york patties, yorkie
  coconut water: harmless harvest, vita coco, zico
  coffee: azera, bewleys, blue bottle, bru coffee, bustelo, cafe bustelo, cafe direct, cafe ole, camerons
  coffee: caribou, carte noire, chock full, community coffee, costa coffee, death wish, donut shop
  coffee: douwe egberts, dunkin, dwe eg, eight oclock, ethical bean, folgers, frisco, gevalia, green mountain
  coffee: harris coffee, hills bros, hummingbird coffee, illy, intelligentsia, jacobs kronung, jeds, kenco
  coffee: kicking horse, koffiehuis, la colombe, lavazza, lavazza rossa, maxwell, maxwell house, mccafe
  coffee: melitta, moccona, nabob, nescafe, nescafe gold, new england coffee, old town coffee, peets, ricoffy
  coffee: robert harris, san francisco bay, seattles best, segafredo, stumptown, tasters choice
  coffee: taylors coffee, tim hortons, van houtte, vittoria coffee, yuban
  coffee creamer: coffee mate, coffeemate, cremora, ellis brown, int delight, international delight
  coffee creamer: intl delight, intl dlght, natural bliss, nutpods
  coffee pods: dolce gusto, keurig, nespresso, tassimo
  cola: cherry coke, coca cola, coke, coke classic, coke zero, diet coke, dt coke, dt pepsi, pepsi, pepsi max
  cola: rc cola, sams cola; cold brew: stok; condensed milk: eagle brand, la lechera
  cookie dough: toll house dough
  cookies: archway, bahlsen, bakers tennis, barnums, belmont, biscoff, biscolata, biscuiteers, blue riband
  cookies: border biscuits, bourbon biscuit, britannia, butter biscuits, chips ahoy, chips more, chit chat
  cookies: cookie time, crawfords, dads cookies, dare cookies, dark fantasy, eet sum mor, ernest adams
  cookies: famous amos, farmbake, fig newtons, foxs, fudge stripes, fudgee o, gamesa, gingernuts
  cookies: go ahead biscuit, good day, grandmas, griffins, hello panda, hide seek, hob nobs, hobnobs
  cookies: iced vovo, jammie dodgers, joe joes, julies, kimberley, koala march, kooky, krackjack
  cookies: le petit ecolier, leclerc, leibniz, lemon creams, loacker, lofthouse, lorna doone, lotus biscoff
  cookies: lu biscuits, mallomars, mallowpuffs, marie biscuit, maryland, mcvities, mikado, milano, milk bikis
  cookies: milk bikkies, mint slice, monte carlo, mothers cookies, newtons, nice biscuit, nilla, nutter butter
  cookies: nuttikrust, oreo, parle, parle g, party rings, peek freans, penguin, pepero, pepperidge milano
  cookies: pocky, rich tea, rocky bar, romany creams, scotch finger, shrewsbury, squiggles, stauffers
  cookies: sunfeast, tates, teddy grahams, tennis biscuits, tim tam, tiny teddy, toffee pops, toffypops
  cookies: tunnocks, viennese whirls, viscount, voortman, wagon wheels, whippet, yan yan
  cooking spray: frylight
  cordial: belvoir, bickfords, bottlegreen, brookes, cottees, jucee, miwadi, oros, ribena, robinsons, robs
  cordial: rooh afza, sunquick, vimto; corn chips: fritos; corn dogs: state fair; corn syrup: karo
  cornbread mix: jiffy
  crackers: ak mak, back to nature crackers, bacon kips, better cheddars, blue diamond thins, breton
  crackers: captains wafers, carrs, cheese nips, chicken in a biskit, club crackers, crispers, crix
  crackers: crunchmaster, cruskits, fantastic crackers, good thins, huntley palmers, hup seng, in a biskit
  crackers: jacobs, jatz, keebler, krackawheat, lance, le snak, marys gone, meal mates, monaco, munchys
  crackers: nairns, nut thins, ottotto, peckish, prem plus, premium plus, provita, raincoast, ritz, ritz bits
  crackers: ryvita, sakata, salada, saladas, salticrax, savoritz crackers, savoy crackers, simple mills
  crackers: sky flakes, snax, stoned wheat, toppables, town house, triscuit, tuc, vinta, vita weat, vitawheat
  crackers: wasa, wheat thins, wheatsworth, zesta; cream: elmlea; cream cheese: philadelphia, philly
  curry sauce: chicken tonight, kanton, maya kaimal, passage to india, pataks, sharwoods, spice tailor
  curry sauce: taste of india; custard: ambrosia custard, ambrosia devon
  deli meat: carl buddig, castle wood, deli fresh, deli select, hormel natural choice, hrml ntrl, lunchmate
  deli meat: natural choice; dried beans: camellia, hursts
  drink mix: bournvita, country time, crystal light, emergen c, gatorade powder, horlicks, kool aid, liquid iv
  drink mix: milo, mio, nesquik, ovaltine, raro, tang powder, true lemon, vitafresh, wylers
  energy drink: alani, alani nu, bang, c4, celsius, full throttle, ghost energy, guru energy, live plus
  energy drink: lucozade, monster, mother energy, nos energy, red bull, red thunder, reign, relentless
  energy drink: rockstar, score energy, switch energy, v energy, zoa; fish: gortons, high liner
  flavored milk: big m, milk2go, oak milk, primo milk, trumoo
  flour: bero, martha white, mcdougalls, white lily
  frozen meal: amys bowl, banquet, banquet mega, barber foods, bertolli skillet, birds eye voila
  frozen meal: blue menu entree, boston market, devour, evol, fit kitchen, healthy choice, hungry man
  frozen meal: innovasian, kershaws, kid cuisine, lean cuisine, lean pockets, life cuisine, marie callenders
  frozen meal: mccain meal, michelinas, my muscle chef, night hawk, on the menu, pf changs, saffron road
  frozen meal: smart ones, stouffers, swanson dinner, tai pei, weight watchers meal, youfoodz
  frozen vegetables: picsweet, pictsweet, steamfresh
  fruit snacks: bear yoyo, black forest snacks, fruit by the foot, fruit roll ups, fruit winders, gushers
  fruit snacks: motts snacks, roll ups, stretch island, yoyo bear
  gin: beefeater, bombay sapphire, gordons, hendricks, tanqueray, whitley neill; ginger ale: canada dry
  ginger beer: bundaberg, old jamaica; golden syrup: lyles; graham crackers: honey maid
  granola: bear naked, lizis, purely elizabeth
  granola bars: alpen bar, be natural, bobos, brunch bars, carmans, chewy dipps, deliciously ella, dipps
  granola bars: eat natural, fiber one, fibre one, go ahead, jungle bar, kind bar, kind bars, kudos, larabar
  granola bars: made good, mother earth, nakd, nat val, nature valley, natures bakery, nice natural
  granola bars: nutri grain bar, sunbelt, tasti, thats it, tracker bar, val nature, z bar
  gravy: bisto, gravox; green tea: oi ocha; gummies: albanese
  hard cider: angry orchard, aspall, bulmers, frosty jacks, henry westons, hunters dry, kopparberg, magners
  hard cider: old mout, orchard thieves, rekorderlig, savanna dry, scrumpy, somersby, strongbow, thatchers
  hard cider: westons; hard seltzer: high noon, truly, white claw
  honey: airborne, arataki, billy bee, nature nates, rowse
  hot chocolate: abuelita, highlights choc, nestle cocoa, options choc, swiss miss
  hot dogs: ball park, bar s franks, bryan wieners, top dogs, vienna beef
  hot sauce: cholula, crystal hot, el yucateco, encona, franks red hot, franks redhot, huy fong, louisiana hot
  hot sauce: nali, secret aardvark, tapatio, texas pete, valentina, yellowbird; hummus: sabra
  ice cream: ben jerry, blue bell, blue bunny, blue ribbon ice, breyers, bulla, cadbury tub, carte d or
  ice cream: carte dor, chapmans, connoisseur, country fresh ice, creamy creations, dreyers, edys, enlightened
  ice cream: friendlys, graeters, haagen dazs, hagen dazs, halo top, hb hazelbrook, hudsonville, jenis
  ice cream: kapiti ice, kawartha, kellys cornish, kemps ice, killinchy, mackies, magnolia ice, mayfield
  ice cream: muchmoore, nadamoo, nestle parlour, perrys, peters original, rebel ice, scotsburn, swedish glace
  ice cream: talenti, tillamook ice, turkey hill, umpqua, van leeuwen, viennetta
  ice cream bars: cornetto, creamsicle, dove bar, drumstick cones, drumstick ice, eskimo pie, fat boy
  ice cream bars: feast bar, fudgsicle, golden gaytime, good humor, hold the cone, iceberger, jelly tip
  ice cream bars: king cone, klondike, magnum, maxibon, melona, nestle drumstick, nobbly bobbly, paddle pop
  ice cream bars: peters drumstick, samanco, skinny cow, solero, tonibell, trumpet, twister, weis bar, yasso
  ice pops: calippo, otter pops, outshine, zooper dooper; iced coffee: boss coffee, dare iced, ice break
  iced tea: arizona, brisk, fuze, gold peak, lipton ice, liptons iced, nestea, peace tea, pure leaf
  iced tea: red diamond, snapple; instant mashed potatoes: idahoan
  instant noodles: a sha, buldak, chapagetti, cup noodle, demae, fantastic noodles, gefen noodles, hao hao
  instant noodles: indomie, jin ramen, kang shi fu, koka, lucky me, mama noodles, mamee, maruchan, mi goreng
  instant noodles: mr noodles, myojo, neoguri, nissin, nong shim, nongshim, ottogi ramen, paldo, pot noodle
  instant noodles: samyang, sapporo ichiban, shin ramyun, soba cup, suimin, super noodles, top ramen, wai wai
  instant noodles: yum yum noodles
  jam: anathoth, bonne maman, dalfour, hartleys, ixl, polaner, robertsons, smuckers, tiptree
  jerky: chomps, dukes sausages, epic bar, fridge raiders, hot rods, jack links, mattessons fridge, oberto
  jerky: old trapper, peperami, pepperettes, slim jim
  juice: apple time, bolthouse juice, capri sun, cawston, ceres juice, charlies, clamato, clover krush
  juice: copella, cranberry classic, daily juice, dole juice, don simon, evolution fresh, five alive, fresh up
  juice: frooti, fruit shoot, fruitopia, golden circle juice, hawaiian punch, homegrown juice, honest kids
  juice: innocent juice, izze, j2o, juicy juice, jumex, just juice, keri, kool aid jammers, langers
  juice: liqui fruit, maaza, marigold peel, martinellis, mccoy juice, minute maid, mogu mogu, naked juice
  juice: nantucket nectars, nudie, oasis, ocean spray, odwalla, old orchard, peel fresh, pom wonderful
  juice: pop tops, prima juice, rubicon still, simply apple, simply cranberry, simply juice, simply squeezed
  juice: sqeez, squeez, suja, sun rype, sunexotic, sunkist juice, sunny d, sunrype, tampico, tree top, tropika
  juice: um bongo, v8, welchs; kefir: lifeway; kombucha: gts, health ade, kevita, synergy
  lemonade: calypso lemonade, r whites, simply lemon, simply lemonade
  liqueur: archers, disaronno, jagermeister, southern comfort, tia maria; lunch kit: lunchables
  mac and cheese: cracker barrel mac, easy mac, goodles, kd, kraft dinner
  margarine: becel, bertolli spread, blue bonnet, brummel brown, cant believe, clover spread, country crock
  margarine: earth balance, flora, flora buttery, golden cow, i cant believe, i cant believe its not butter
  margarine: icbinb, imperial spread, low low, meadow lea, norpak, nuttelex, olivani, olivio, parkay, rama
  margarine: smart balance, stork, stork bake, utterly butterly, vitalite, willow spread
  marshmallows: jet puffed; masa harina: harina pan, maseca
  mayonnaise: best foods, dukes, hellmanns, kewpie, miracle whip, praise, sir kensingtons
  meat pie: four n twenty, fray bentos, ginsters, mrs macs, pukka pie
  milk: a2 milk, anchor blue, anchor lite, anchor trim, dairy dale, dairy pure, darigold milk, douglasdale
  milk: farmhouse milk, hiland, kemps milk, lactofree, maola, meadow fresh lite, norco, pura, purfiltre
  milk: purity milk, riverina, shamrock farms, supermilk, trutaste, zymil
  milkshake: frijj, nesquik shake, shaken udder, steri stumpie, super m, yazoo
  mints: altoids, breath savers, eclipse, ice breakers, mentos, polo mints, tic tac, trebor
  muesli: alpen, dorset cereals; mustard: colmans, grey poupon, guldens; naan: stonefire
  nuts: emerald nuts, fisher nuts, kp nuts, nobbys
  oat milk: boring oat, chobani oat, earths own, minor figures, oatly, oatside, oatsome, planet oat
  oats: flahavans, harraways, oat so simple, porage, ready brek; oil: crisp n dry, mazola, wesson
  orange juice: floridas natural, simply orange, tropicana; pancake mix: hungry jack, kodiak, krusteaz
  pancake syrup: log cabin, mrs butterworths
  pasta: american beauty, anthonys pasta, banza, barilla, catelli, creamette, de cecco, diamond pasta, divella
  pasta: fattis monis, garofalo, granoro, guzzardi, la doria, la molisana, muellers, prince pasta, ronzoni
  pasta: rummo, san giorgio, san remo, skinner, vetta
  pasta sauce: bertolli sauce, carbone, classico, dolmio, five bros, francesco rinaldi, leggos, loyd grossman
  pasta sauce: michaels of brooklyn, newmans sauce, prego, prgo, ragu, raguletto, raos, sockarooni
  pasta side dish: pasta roni, sidekicks; peanut butter: jif, meridian, peter pan, pip nut, skippy, sun pat
  pickles: bicks, claussen, mt olive, vlasic; pie: mrs smiths; pierogi: mrs ts; pita chips: stacys
  pizza: brew pub, california pizza, casa di mama, celeste, chicago town, cpk, crosta mollica, delissio
  pizza: digiorno, dr oetker ristorante, elios, freschetta, giuseppe, goodfellas, heggies, home run inn
  pizza: jacks pizza, jenos, lotzza motzza, mama cozzis, mccain pizza, motor city, palermos, pizza express
  pizza: red baron, risto, ristorante, screamin sicilian, takeaway pizza, tombstone, tonys pizza, totinos
  pizza: wild mikes; pizza rolls: bagel bites, hot pocket, pillsbury pizza pops, pizza pops
  plant milk: alpro, non dairy milk, silk
  plant-based meat: beyond beef, beyond meat, boca, cauldron, frys family, gardein, impossible, lightlife
  plant-based meat: mccartney, meatless farm, morningstar, mrngstr, naked glory, sunfed, this isnt, tofurky
  plant-based meat: vegie delights, vivera, yves
  popcorn: act ii, angies, boom chicka pop, butterkist, cobs popcorn, cracker jack, cretors, jolly time
  popcorn: lesser evil, metcalfes, orville, pop n good, pop secret, pop weaver, popcorn indiana, popcorners
  popcorn: propercorn, skinny pop, smart food, smartfood
  potato chips: ballreichs, better made, bluebird, boulder canyon, calbee, cape cod, cape cod chips, chipmix
  potato chips: chipsticks, copper kettle, covered bridge, deep river, dirty chips, discos, eta ripples
  potato chips: frito lay, golden flake, golden wonder, grain waves, hardbite, heartland chips, herrs
  potato chips: hickory sticks, hoola hoops, hula hoops, hunky dory, hunky dorys, jack n jill, jagabee, jumpys
  potato chips: keoghs, kettle brand, kettle chip, kettle cooked, kettle foods, king crisps, krunchers, lays
  potato chips: mackies crisps, manomasa, mccoys, middleswarth, mikesells, miss vickies, mister potato
  potato chips: ms vickies, natural chip, o donnells, old dutch, pipers, pom bear, popchips, popped chips
  potato chips: pringles, proper crisps, red rock deli, ridgies, roysters, ruffles, samboy, seabrook
  potato chips: sensations, simba, skips, smiths, snacka changi, snackachangi, squares crisps, stackers
  potato chips: sun bites, sun chips, sunbites, tayto, terra chips, thins chips, tim cascade, tims cascade
  potato chips: tyrrells, uncle chipps, utz, walkers, wavy lays, wheat crunchies, willards, wise chips, wlkrs
  potato chips: zapps; pretzels: dots pretzels, pretzel crisps, rold gold, snyders
  protein bars: aloha bar, atkins, barebells, builders bar, built bar, clif, fit crunch, fulfil, gomacro
  protein bars: grenade, kind prot, kind protein, kirkland protein, lenny larry, luna, met rx, musashi, no cow
  protein bars: nothing naughty, nugo, one bar, optimum bar, perfect bar, power crunch, pure protein, quest
  protein bars: robert irvine, rxbar, simply protein, think thin, trek, zone perfect
  protein shake: boost drink, core power, ensure, fairlife shake, glucerna, huel, muscle milk, orgain, owyn
  protein shake: pediasure, premier protein, rokeby, slimfast, sustagen, ufit, up go
  pudding: gu puds, rolo dessert, snack pack pudding; raisin bread: soreen
  rice: aeroplane rice, aunt caroline, bens original, botan, calrose rice, carolina rice, daawat
  rice: golden phoenix, india gate, kohinoor, kokuho, laila, mahatma, minute rice, nishiki, riceland
  rice: royal umbrella, songhe, success rice, sunrice, three ladies, tilda, uncle bens, veetee, zebra basmati
  rice mix: rice a roni, zatarains; rice pudding: kozy shack, muller rice
  rum: bacardi, bundaberg rum, captain morgan, havana club, kraken, malibu
  salad dressing: briannas, hidden valley, kens, kens steak house, kens steakhouse, litehouse, marzetti
  salad dressing: olive garden, renees, wishbone; salsa: herdez; sandwich: uncrustables
  sausages: jmdn, odoms, swaggertys; sloppy joe sauce: manwich
  snack bars: brunch bar, k time, kind dark, kind minis, kind nut, kind thins, lcms, one square meal
  snack bars: rice krispie treats, rice krispies squares, rice krispies treats, special k bar
  snack cakes: angel cake slices, barny, choco pie, cloud cakes, cosmic brownies, devil dogs, ding dongs
  snack cakes: drakes, entenmanns, french fancies, ho hos, hostess, jos louis, little bites, little debbie
  snack cakes: moon pie, mr kip, mr kipling, mrs freshleys, star crunch, tastykake, twinkies, vachon
  snack cakes: zebra cakes
  snack mix: balaji, bhuja, bikaji, bikano, bugles, cheerios mix, chex mix, combos, crispy mix, gardettos
  snack mix: haldirams, munchos
  soda: 7up, appletiser, barqs, barritts, barrs, big k, big red, big red soda, cactus cooler, calpico, calpis
  soda: cheerwine, chilsung, cidona, club lemon, club orange, crush orange, crush soda, dandelion burdock
  soda: diet dew, dr bob, dr pep, dr pepp, dr pepper, dr perky, dr thunder, fanta, fanta zero, faygo
  soda: fever tree, fresca, inca kola, irn bru, jarritos, kickapoo, kirks pasito, l and p, lemon paeroa
  soda: lift lemon, lilt, limca, manzanita, mello yello, milkis, mirinda, mountain dew, mountain lightning
  soda: mountain lion, moxie, mt dew, mtdew, mtn dew, mug root, olipop, orangina, pasito, pepsi zero, pibb
  soda: poppi, ramune, rock shandy, royal crown, rubicon, sarsi, seven up, shasta cola, sidral, sierra mist
  soda: solo lemon, sparletta, sprite, squirt, squirt soda, squirt zero, starry, sun drop, sun kist, sunkist
  soda: tango, thums up, tizer, twist up, twizza, vernors, vimto fizzy, zevia; soda bread: mccambridge
  soup: baxters, chunky soup, covent garden, cully sully soup, cup a soup, dinty moore, glorious soup
  soup: habitant, hansells soup, heinz big soup, maggi soup, new covent, progresso, well yes
  soup: yorkshire provender; soy milk: bonsoy, vitasoy
  sparkling water: aha sparkling, bubblr, bubly, bubly bounce, canada dry seltzer, clear american
  sparkling water: gerolsteiner, klarbrunn, la croix, liquid death, mineragua, montellier, nixie, pellegrino
  sparkling water: perrier, poland sparkling, polar seltzer, san pellegrino, schweppes infused, sodaly
  sparkling water: sparkling ice, spindrift, topo chico, waterloo
  sparkling wine: freixenet, korbel, la marca, lindauer, moet, veuve
  sports drink: 100plus, aquarius, bodyarmor, electrolit, energade, gatorade, gatorlyte, hundred plus
  sports drink: lucozade sport, maximus, mizone, pedialyte, pocari, powerade, prime hydration, propel
  sports drink: vitamin water; steak sauce: a1
  stock: campbells real, college inn, kettle fire, massel, swanson; stuffing: paxo, stove top
  sugar: billingtons, dixie crystals, imperial sugar, lantic, redpath
  sunflower seeds: bigs, david seeds, spitz
  sushi: bento sushi, hissho, snowfox, sushi daily, wasabi sushi, zenshi; sweet pickle: branston pickle
  sweetener: canderel, splenda, truvia; taquitos: delimex
  tea: barrys, barrys gold, bell tea, bigelow, boh tea, brooke bond, bushells, celestial, choysa, clipper
  tea: dilmah, five roses, freshpak, glen tea, good earth tea, harney, higher living, joko, lipton yellow
  tea: luzianne, lyons, lyons gold, madura, nerada, numi, pg tips, pukka, red rose, salada tea, stash
  tea: taj mahal, tata tea, tazo, teapigs, tetley, thompsons tea, traditional medicinals, twinings, typhoo
  tea: wagh bakri, yogi, yorkshire gold
  tequila: casamigos, don julio, espolon, hornitos, jose cuervo, patron, sauza
  toaster pastries: pop tart, toaster strudel
  tortilla chips: calidad, ccs, donkey chips, doritos, doritos cool, garden of eatin, juanitas chips
  tortilla chips: late july, manomasa chips, mexicano, mission chips, on the border, paqui, que pasa, santitas
  tortilla chips: siete chips, takis, tia rosa, tostitos, xochitl; vegan cheese: chao, daiya, violife
  vegetarian sausages: field roast, tonzu
  vodka: absolut, belvedere, ciroc, glens, grey goose, ketel, ketel one, new amsterdam, pinnacle
  vodka: russian standard, skyy, smirnoff, stoli, svedka, titos; waffles: eggo
  whipped cream: cool whip, reddi wip
  whiskey: bells whisky, black velvet, buffalo trace, bulleit, bushmills, canadian club, chivas, crown royal
  whiskey: dewars, evan williams, famous grouse, fireball, glenfiddich, glenlivet, grants whisky, jack daniels
  whiskey: jameson, jb rare, jim beam, johnnie walker, makers mark, seagrams vo, southern comfort black
  whiskey: teachers whisky, tullamore, whyte mackay, wild turkey, woodford
  wine: alamos, apothic, banrock, barefoot, barefoot cellars, beringer, black box, black stallion, black tower
  wine: blossom hill, bogle, bota box, brancott, brown brothers, campo viejo, casillero, cavit, charles shaw
  wine: chateau, clos du bois, cloudy bay, coastal ridge, columbia crest, cono sur, cupcake vineyards
  wine: dark horse, domaine, drostdy, ecco domani, echo falls, four cousins, franzia, gallo family
  wine: graham norton, hardys, i heart, isla negra, jackson triggs, jacobs creek, jam shed, josh cellars
  wine: kendall jackson, kim crawford, kumala, la crema, la vieille ferme, liberty creek, lindemans, mcguigan
  wine: meiomi, menage a trois, mondavi, mud house, nederburg, nineteen crimes, oak leaf cellars
  wine: oak leaf wine, oyster bay, peller, penfolds, porta six, ravenswood, rex goliath, ruffino, santa rita
  wine: ste michelle, stella rosa, stoneleigh, sutter home, taparoo, toasted head, trivento, twin oaks
  wine: two oceans, villa maria, winking owl, wither hills, wolf blass, woodbridge, wyndham, yalumba
  wine: yellow tail, yellowglen; yeast extract: bovril, promite
  yogurt: activia, alpro yogurt, anchor uno, arla protein, arla skyr, astro, astro original, biobest, brooklea
  yogurt: brown cow, carbmaster, chbn, chobani, cocojune, coyo, cyclops, dairy farmers thick, danimals, danio
  yogurt: dannon, danone, danone oikos, danonino, de winkel, dnn, ehrmann, ellenos, fage, fage total
  yogurt: farmers union, five am, forager, fresh n fruity, frubes, frusion, gippsland, glenilen, gogurt
  yogurt: gopala, greek gods, icelandic provisions, iogo, iogo nano, irish yogurts, jalna, jersey dairy
  yogurt: killowen, krema, la yogurt, lancashire farm, liberte, light fit, lindahls, little yeos
  yogurt: meadow fresh yoghurt, milbona yogurt, mlight, moo tubes, mountain high, muller, muller corner
  yogurt: muller light, munch bunch, nancys, noosa, nutriday, oikos, olympic krema, onken, oui, painterland
  yogurt: parmalat yogurt, petits filous, rachels, siggis, silhouette, simply go gurt, ski yogurt, skotidakis
  yogurt: source yogurt, stonyfield, suckies, symbio, tamar valley, the collective, too good, trix yogurt
  yogurt: two good, vaalia, wallaby, yami, yeo valley, yocrunch, yoghurt shop, yogood, yoplait, yoplait go
  yogurt: yoplait light, yoplait petit, yoplait yoplus, yopro, yplt
  yogurt drink: actimel, benecol, calci yum, chobani drink, danactive, vitagen, yakult, yogi sip, yop
`);
