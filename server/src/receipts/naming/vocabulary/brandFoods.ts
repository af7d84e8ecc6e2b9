import { parseFoodTable } from '../parseTable';

/** Brands that shops print in place of the food, often with only a flavor. */
export const BRAND_FOODS = parseFoodTable(`
  almond milk: alm breeze, almond breeze; applesauce: fruit squeezies, gogo squeez, musselmans
  baby food: beech nut, cow gate, ellas kitchen, gerber, happy baby, heinz baby, hipp organic, kiddylicious
  baby food: little bellies, little spoon, once upon a farm, only organic, organix, plum organics, purity baby
  baby food: raffertys garden, squish; baby formula: aptamil, enfamil, karicare, kendamil, similac, sma
  bagels: abes bagels, einstein bros, lenders, new york bakery, ny bakery
  baked beans: branston beans, grillin beans, heinz beanz, showboat, van camps; baking mix: bisquick
  baking powder: calumet, clabber girl, rumford
  barbecue sauce: blues hog, bulls eye, diana sauce, g hughes, head country, jack daniels sauce
  barbecue sauce: kc masterpiece, open pit, reggae reggae, sb rays, sticky fingers, stubbs, sweet baby rays
  beer: allagash, amstel, asahi, athletic brewing, balter, bass ale, beamish, beavertown, becks
  beer: bells two hearted, birra moretti, birra peroni, bishops finger, bitburger, black label beer, blue moon
  beer: boddingtons, brewdog, bud ice, bud light, bud lt, budvar, budweiser, busch, busch lt, camden, carling
  beer: carlsberg, carlsberg export, carlton, carlton draught, carlton dry, castle lager, castle lite, coopers
  beer: coors, coors banquet, coors light, coors lt, corona, corona extra, creemore, cruzcampo, db draught
  beer: deschutes, desperados, dogfish, doom bar, dos equis, elysian, emu export, erdinger, estrella
  beer: export gold, fat tire, firestone, fosters, furphy, galahad, garage project, goose island
  beer: great northern brewing, great northern original, great northern super, greene king, grolsch
  beer: haagen lager, hahn, harp lager, harpoon, heineken, hobgoblin, hoegaarden, holsten, hop house, icehouse
  beer: innis gunn, iron jack, james squire, john smiths, karbach, keiths, keystone, kirin, kokanee
  beer: kona big wave, kronenbourg, labatt, lagunitas, land shark, leffe, leinenkugels, lion brown, lion red
  beer: little creatures, london pride, lone star, lucky lager, macs gold, madri, mich ultra, michelob
  beer: michelob ultra, miller high life, miller lite, miller lt, milwaukees best, modelo, molson
  beer: molson canadian, monteiths, moosehead, moretti, natty daddy, natty light, natural light, neck oil
  beer: negra modelo, new belgium, newcastle brown, old milwaukee, old speckled hen, pabst, pacifico, panhead
  beer: paulaner, perlenbacher, peroni, presidente, proper job, punk ipa, pure blonde, rainier beer
  beer: red stripe, rheinbacher, rockshore, rolling rock, sainte etienne, sam adams, san miguel, sapporo
  beer: shiner, shock top, sierra nevada, sleeman, smithwicks, sol lager, speights, st austell, staropramen
  beer: steam whistle, steel reserve, steinlager, stella, stella artois, stone wood, tecate, tennents
  beer: theakstons, tiger beer, tooheys, tribute ale, tsingtao, tuatara, tuborg, tui, tyskie, vb cans
  beer: vb stubbies, victoria beer, victoria bitter, voodoo ranger, waikato, west end draught, windhoek
  beer: xxxx gold, yuengling, zywiec
  bottled water: aquafina, arrowhead, ballygowan, bonaqua, brecon carreg, buxton, cool ridge, core hydration
  bottled water: crystal geyser, dasani, dasani water, deep riverrock, deer park, dejablu, eska, essentia
  bottled water: evian, fiji, frantelle, glaceau, harrogate, highland spring, ice mountain, icelandic glacial
  bottled water: ishka, lifewtr, mount franklin, naya, nestle pure, niagara, nu pure, ozarka, poland spring
  bottled water: pump water, pure life, real canadian water, riverrock, saskia, smartwater, strathmore, valpre
  bottled water: volvic, voss, zephyrhills
  bouillon: better than bouillon, bovril cubes, herb ox, kallo, knorr caldo, knorr cubes, oxo, wylers cubes
  boxed dinner: cheesy skillets, chicken helper, hamburger helper, helper, tuna helper, velv skillet
  boxed dinner: velveeta skillets; brandy: courvoisier, hennessy
  bread: abbotts bakery, abbotts village, ace bakery, albany, allinsons, alpine bread, alvarado, arnold bread
  bread: artesano, aunt millies, bakers delight, bfree, bills organic, bimbo, blue ribbon bread, braces
  bread: brennans, brownberry, bunny bread, buttercup bread, butternut bread, canyon bakehouse
  bread: country harvest bread, country hearth, couplands, d ital, daves good, daves killer, dempsters
  bread: dimpflmeier, ditaliano, dkb, ezekiel, franz bread, freihofers, gadoua, genius bread, good seed
  bread: heiners, helgas, holsum, hovis, irish pride, jacksons, jasons, johnston mooney, kingsmill, la brea
  bread: lawsons, lewis bake, little northern, mackenzie bread, maiers, marco polo, mighty soft, molenberg
  bread: mothers pride, mrs bairds, nat own, natures fresh, natures harvest, natures own, natures own bread
  bread: nickles, old tyme, oroweat, pat the baker, pepp farm swirl, pepperidge farmhouse, ploughmans
  bread: ploughmans bakery, pom bread, promise gluten, roberts bakery, sara lee bread, schar bread, schmidt
  bread: schwebels, seed sensations, silver hills, stonemill bread, stroehmann, sunbeam, sunblest, t top
  bread: tip top, tuscan pane, veda bread, village hearth, warbs, warburtons, wholesome harvest, wonder bread
  bread: wonder white; bread rolls: kings hawaiian, martins potato, rhodes rolls, sister schubert
  breaded fish: donegal catch, mrs pauls, youngs chip shop, youngs gastro; breakfast biscuits: belvita
  brown sauce: chef sauce, daddies, yr sauce; burgers: bubba, bubba burger, rustlers, white castle
  burritos: el monterey, jose ole, reds burrito
  butter: challenge, connacht gold, dairygold, kerrygold butter, lurpak, nordpak, norpak, plugra
  butter: president butter, scs butter, tararua butter, vital farms butter, western star, westgold
  cajun seasoning: slap ya mama, tony chachere; cake: colin caterpillar, colin the caterpillar
  cake mix: duncan hines, funfetti, moist supreme, supermoist
  candy: airheads, allens, baby bottle pop, bassetts, big red candy, bit o honey, black forest gummy
  candy: black jacks, blow pop, brachs, campino, candy kittens, charleston chew, chewits, chupa chups, dip dab
  candy: dolly mixture, dots candy, drumstick squashies, dum dums, dweebs, eclairs candy, fizzers, flumps
  candy: fox glacier, fruit pastilles, fruit salad chews, fruit sherbets, fruit tella, fruittella, fuzzy peach
  candy: gobstopper, good plenty, haribo, hi chew, hot tamales, jelly belly, jelly tots, jet planes
  candy: jolly rancher, juicy drop, jujubes candy, jujyfruits, kopiko, laffy taffy, lemonhead, life savers
  candy: love hearts, macintosh lollies, maoam, maynards, mike ike, minties, natural confectionery, nerds
  candy: nerds gummy, now later, parma violets, pascall, peeps, percy pig, pez, pineapple lumps, pop rocks
  candy: push pop, rainbow belts, red vines, refreshers, ricola, ring pop, rjs, rowntrees, runts
  candy: scandinavian swimmers, sherbet lemons, skittles, smart sweets, smarties candy, sour patch, sour punch
  candy: sour skittles, sour straps, squashies, starburst, starmix, sugar babies, supermix, swedish fish
  candy: sweetarts, swizzels, tangfastics, tootsie, tootsie pops, trolli, twizzlers, warheads, werthers, wham
  candy: white rabbit, wonka, zappos
  canned chili: dennisons, hormel chili, hrml chili, nalley chili, skyline chili, stagg, wolf brand
  canned chili: wolf chili; canned fruit: goulburn valley
  canned pasta: alphaghetti, beefaroni, chef boy, chef boyardee, heinz hoops, heinz ravioli, heinz spag
  canned pasta: heinz spaghetti, spaghettios, spc spaghetti, watties spag, watties spaghetti, zoodles
  canned tomatoes: rotel
  canned tuna: chicken of sea, chicken of the sea, chkn of sea, chkn of the sea, genova tuna, greenseas
  canned tuna: rio mare, safcol, safe catch; canned vegetables: veg all
  cereal: all bran, alpen cereal, alpha bits, apple jacks, barbaras, berry colossal, cap n crunch, capn crunch
  cereal: catalina crunch, cheerios, chex, cini minis, cinn toast, cinnamon toast, cinnamon toast crunch
  cereal: coco pops, coco shreddies, cocoa crunch, cocoa dyno, cocoa krispies, cocoa pebbles, cocoa puffs
  cereal: cocoa wheats, cookie crisp, corn pops, count chocula, cracklin oat, crispix, cruesli, crunchy nut
  cereal: curiously cinnamon, fiber one cereal, fibre plus, froot loops, frosted flakes, frosted mini
  cereal: frosties, fruit loops, fruit n fiber, fruit n fibre, fruity dyno, fruity pebbles, golden crisp
  cereal: golden crunch, golden grahams, golden morn, golden nuggets, grape nuts, great grains, harvest crunch
  cereal: hbo, heritage flakes, hny bnch, hny bnch oat, honey bunches, honey bunches oats
  cereal: honey bunches of oats, honey monster, honey nut cheerios, honey ohs, honey smacks, honey stars
  cereal: honeycomb cereal, hubbards cereal, jordans, just right, just right cereal, kashi, kix, koko krunch
  cereal: krave, krisp rice, krispies, life cereal, light n tasty, lucky charms, magic spoon, malt o meal
  cereal: marshmallow mateys, mesa sunrise, milo cereal, mini wheats, mueslix, multi cheerios, nesquik cereal
  cereal: nutri grain, nutri grain cereal, nutrigrain cereal, oat crisp, oat so crunchy, oat squares, oatibix
  cereal: oatmeal squares, oreo os, oreo puffs, panda puffs, pebbles, pronutro, puffins, quaker life
  cereal: raisin bran, reeses puffs, rice bubbles, ricies, shreddie, shreddies, smart start, special k
  cereal: sugar crisp, sugar puffs, sugar smacks, sultana bran, sultana buds, three wishes, toast crunch
  cereal: toby plus, tobys plus, trix, vector, waffle crisp, weet bix bites, weetabix minis, weeties, weetos
  cereal: wheaties, wheetos
  cheddar: charleville, cheer tasty, coastal cheddar, colliers, kilmeaden, mclelland, wexford, wyke farms
  cheese: alouette, amooza, apetina, applewood cheese, athenos, babybel, balderson, beechers, bega, belgioioso
  cheese: bellavitano, borden singles, bothwell, boursin, cacique, calvita, castello, castello blue, cathedral
  cheese: cathedral city, cheer, cheestrings, cracker barrel cheese, cracker cuts, crkr brl, crystal farms
  cheese: dairylea, davidstow, dodoni, dubliner, frigo, galbani, heluva cheese, ilchester, ile de france
  cheese: ivanhoe, kapiti, kaukauna, kerrygold cheese, king island, la vache, laughing cow, leerdammer, lemnos
  cheese: mainland cheese, mersey valley, mini babybel, oka cheese, perfect italiano, pilgrims choice, polly o
  cheese: port salut, puhoi, rolling meadow, rondele, saint agur, sargento, sartori, seriously strong
  cheese: snowdonia, south cape, stella cheese, tasmanian heritage, tre stelle
  cheese crackers: cheddar bunnies, cheez it, cheeze it, goldfish, mini cheddars, moon cheese, parm crisps
  cheese crackers: penguin crackers, whisps
  cheese puffs: andy capp, bamba, burger rings, cheesy puffs, cheez balls, cheez doodles, cheezels, cheezies
  cheese puffs: chesters, flamin hot, frazzles, funyuns, ghost pops, hawkins, hippeas, hot cheetos, hot fries
  cheese puffs: jax puffs, johnnies, kurkure, monster munch, nik naks, pirates booty, puffcorn, quavers
  cheese puffs: rashuns, space raiders, super ring, tangy toms, toobs, twisties, wotsits
  cheese snacks: bal breaks, balanced breaks, bega stringers, cheese dippers, cheese heads, dairylea dunkers
  cheese snacks: ficello, strings things; cheese spread: cheez whiz, easy cheese, primula
  chewing gum: airwaves, big league chew, bubble yum, bubblicious, dentyne, doublemint, excel gum, extra gum
  chewing gum: five gum, hubba, hubba bubba, juicy fruit, orbit, stride gum, trident, wrigleys
  chicken nuggets: anytizers, dino buddies; chili oil: lao gan ma
  chocolate: aero, aero bar, after eight, almond joy, alter eco, andes mints, baby ruth, bar one, barkthins
  chocolate: beacon slab, big turk, black magic, boost bar, bounty bar, bournville, brookside, buncha crunch
  chocolate: butterfinger, cad, cad dm, cadbury, cadbury heroes, cadburys, caramac, caramello, caramilk
  chocolate: caramilk bar, cdby, celebrations, cherry ripe, choc orange, choceur, chocolate orange, chocolove
  chocolate: chokito, chomp bar, chunky kit kat, coffee crisp, creme egg, crispy crunch, crunch bar, crunchie
  chocolate: crunchie rocks, curly wurly, daim, dairy box, dairy milk, darrell lea, divine chocolate
  chocolate: double decker, dove choc, dove promises, eat more, endangered species, feastables, ferrero
  chocolate: ferrero collection, ferrero rocher, fin carre, flake bar, freddo, freia, frys turkish
  chocolate: furry friends, fuse bar, galaxy, ghirardelli, ghrdl, giant buttons, glosette, godiva
  chocolate: green blacks, guylian, heath bar, hershey kisses, hersheys, hrshy, hu chocolate, hu kitchen
  chocolate: jd gross, junior mints, kinder, kinder bueno, kinder joy, kinder surprise, kit kat, krackel
  chocolate: lilys, lindor, lindt, lindt lindor, lion bar, lndr, lunch bar, maltesers, mars bar, matchmakers
  chocolate: milk duds, milk tray, milka, milky bar, milky way, milkybar, milkyway, mini eggs, minstrels
  chocolate: mister choc, montezumas, moro bar, moser roth, mounds, mr big, mr goodbar, mr tom, musketeers
  chocolate: nestle crunch, oh henry, old gold, payday, peppermint crisp, perky nana, picnic bar, pinky bar
  chocolate: pot of gold, pound plus, quality street, raffaello, raisinets, reeses pieces, revels, riesen
  chocolate: ripple bar, ritter sport, rolo, roses choc, roses tub, russell stover, sanders caramels
  chocolate: schogetten, scorched almonds, sees candies, skor, smarties, snickers, star bar, take five, terrys
  chocolate: tex bar, theo chocolate, thorntons, timeout, titan bar, toblerone, toffee crisp, toffee crisp bar
  chocolate: toffifee, tonys chocolonely, topic bar, tv bar, twirl, twix, violet crumble, walnut whip
  chocolate: whatchamacallit, whittakers, whoppers, wispa, wispa gold, wunderbar, york patties, yorkie
  chocolate biscuits: breakaway, cadbury fingers, cadbury snack, choco leibniz, club biscuit
  chocolate biscuits: extremely chocolatey, mcvities club, seal bars
  chocolate milk: chocomel, milo rtd, nesquik rtd, primo choc, yoohoo
  chocolate syrup: cottees topping, ice magic, magic shell
  coating mix: louisiana fish fry, shake bake, shake n bake, tandaco
  coconut water: harmless harvest, vita coco, zico
  coffee: alcafe, allpress, azera, balzacs, bellarom, bewleys, black rifle, blue bottle, bones coffee
  coffee: bru coffee, bustelo, cafe bustelo, cafe direct, cafe la llave, cafe ole, camerons, caribou
  coffee: carte noire, chock full, community coffee, costa coffee, daley street, death wish, donut shop
  coffee: douwe egberts, dunkin, dwe eg, eight oclock, ethical bean, folgers, frisco, gevalia, green mountain
  coffee: grinders coffee, harris coffee, havana coffee, hills bros, hot lava java, hummingbird coffee, illy
  coffee: intelligentsia, jacobs kronung, jeds, kauai coffee, kenco, kicking horse, koffiehuis, la colombe
  coffee: lavazza, lavazza rossa, lazy sunday, lazzio, lor classique, lor espresso, maxwell, maxwell house
  coffee: mayorga, mccafe, melitta, mellow birds, millicano, moccona, muskoka, nabob, nescafe, nescafe gold
  coffee: new england coffee, old town coffee, peets, percol, rich italian, ricoffy, robert harris, ruta maya
  coffee: san francisco bay, seattles best, second cup, segafredo, stumptown, tasters choice, taylors coffee
  coffee: tim hortons, tims orig, union coffee, van houtte, vittoria coffee, yuban
  coffee creamer: coffee mate, coffeemate, cremora, ellis brown, int delight, international delight
  coffee creamer: intl delight, intl dlght, natural bliss, nutpods
  coffee pods: dolce gusto, expressi, keurig, nespresso, pacific bold, summit roast, tassimo
  coffee syrup: davinci, monin, skinny syrups, torani
  cola: cherry coke, coca cola, cocacola, coke, coke classic, coke diet, coke no sugar, coke zero, diet coke
  cola: diet rite, dt coke, dt pepsi, freeway cola, pepsi, pepsi max, rc cola, sams cola, summit cola
  cola: tab cola; cold brew: stok; condensed milk: eagle brand, la lechera; cookie dough: toll house dough
  cookies: archway, arnotts kingston, bahlsen, bakers biscuits, bakers tennis, barnums, belmont, biscoff
  cookies: biscolata, biscuiteers, blue riband, bn biscuits, border biscuits, bourbon biscuit, britannia
  cookies: butter biscuits, cameo cremes, chessmen, chips ahoy, chips deluxe, chips more, chit chat
  cookies: chocolate monte, cookie time, crawfords, crinkle crunch, dads cookies, dare cookies, dare ultimate
  cookies: dark fantasy, delta cream, dunkaroos, eet sum mor, el fudge, elite tea cakes, enjoy life
  cookies: ernest adams, famous amos, farmbake, fig newtons, foxs, foxs crunch, foxs viennese, fudge stripes
  cookies: fudgee o, gamesa, gingernuts, go ahead biscuit, good day, grandmas, griffins, heavenly hunks
  cookies: hello panda, hide seek, highland shortbread, hob nobs, hobnobs, iced vovo, jacobs mikado
  cookies: jammie dodgers, joe joes, julies, kimberley, koala march, kooky, krackjack, krispie biscuits
  cookies: le petit ecolier, leclerc, leibniz, lemon creams, loacker, lofthouse, lorna doone, lotus biscoff
  cookies: lu biscuits, mallomars, mallowpuffs, marie biscuit, maryland, mcvities, mikado, milano, milk bikis
  cookies: milk bikkies, mint slice, monte carlo, mothers cookies, newtons, nice biscuit, nilla, nutter butter
  cookies: nuttikrust, oreo, parle, parle g, partake, party rings, pc decadent, pecan sandies, peek freans
  cookies: penguin, pepero, pepperidge milano, pirate cookies, pirouette, pocky, rich tea, rocky bar
  cookies: romany creams, scotch finger, shrewsbury, squiggles, stauffers, sultana pasties, sunfeast, tates
  cookies: teddy grahams, teevee snacks, tennis biscuits, tim tam, tiny teddy, toffee pops, toffypops
  cookies: tunnocks, tunnocks teacakes, venetian biscuit, vienna fingers, viennese whirls, viscount
  cookies: viva puffs, voortman, wagon wheels, walkers shortbread, whippet, yan yan; cooking spray: frylight
  cordial: belvoir, bickfords, bottlegreen, brookes, cottees, jucee, miwadi, oros, ribena, robinsons, robs
  cordial: rooh afza, sunquick, vimto; corn chips: fritos; corn dogs: state fair; corn syrup: karo
  cornbread mix: jiffy; cottage cheese: friendship dairies, good culture, longley farm, muuna
  crackers: ak mak, arnotts sao, back to nature crackers, bacon kips, barbecue shapes, bbq shapes
  crackers: better cheddars, blue diamond thins, breton, captains wafers, carrs, cheese nips
  crackers: chicken in a biskit, chickn biskt, club crackers, cornish wafers, crispers, crix, crunchmaster
  crackers: cruskits, fantastic crackers, firehook, flipsides, good thins, grissol, huntley palmers, hup seng
  crackers: in a biskit, jacobs, jatz, keebler, krackawheat, la panzanella, lance, le snak, lesley stowe
  crackers: marys gone, meal mates, miltons, monaco, munchys, nairns, nut thins, olinas, ottotto, peckish
  crackers: peters yard, pizza shapes, prem plus, premium plus, premium saltine, provita, raincoast, ritz
  crackers: ritz bits, ryvita, sakata, salada, saladas, salticrax, sao crackers, savoritz crackers
  crackers: savoury shapes, savoy crackers, shapes bbq, shapes pizza, simple mills, sky flakes, snax
  crackers: stoned wheat, toppables, town house, triscuit, tuc, twiglets, vinta, vita weat, vitawheat, wasa
  crackers: waterthins, wheat thins, wheatsworth, zesta; cream: elmlea; cream cheese: philadelphia, philly
  curry sauce: chicken tonight, kanton, maya kaimal, mcdonnells, passage to india, pataks, sharwoods
  curry sauce: spice tailor, taste of india; custard: ambrosia custard, ambrosia devon
  deli meat: billy bear, carl buddig, castle wood, deli fresh, deli select, deli shaved, don stras, everroast
  deli meat: hormel natural choice, hrml ntrl, land o frost, lunchmate, natural choice, pillers
  dip: bison dip, bitchin sauce, black swan, chris dips, deans dip, heluva good, la terra fina, top the tater
  dip: wattle valley; donuts: krispy kreme; dried beans: camellia, hursts
  drink mix: bournvita, country time, crystal light, emergen c, gatorade powder, horlicks, kool aid, liquid iv
  drink mix: milo, mio, nesquik, ovaltine, raro, tang powder, true lemon, vitafresh, wylers
  dumplings: ling ling, mr chens, wanchai ferry
  energy drink: 5 hour energy, alani, alani nu, amp energy, bang, bloom energy, boost energy, bucked up
  energy drink: celsius, emerge energy, full throttle, ghost energy, gorilla mind, guayaki, guru energy
  energy drink: kickstart, live plus, lucozade, monster, mother energy, nos energy, prime energy, red bull
  energy drink: red thunder, reign, relentless, rip it, rockstar, score energy, switch energy, tenzing, v blue
  energy drink: v energy, v green, venom energy, xyience, zoa; evaporated milk: pet evap, pet milk
  fish: gortons, high liner; fish sticks: van de kamp; flatbreads: deli kitchen, flatout, mountain bread
  flavored milk: big m, milk2go, oak milk, primo milk, trumoo
  flour: bero, five roses flour, five roses flr, martha white, mcdougalls, white lily
  french fries: alexia, checkers fries, lamb weston, mccain superfries, strong roots
  fromage frais: fruche, petits filous, wildlife choobs
  frozen fruit: creative gourmet, europes best, pitaya foods, sambazon, tru fru, wymans
  frozen meal: amys bowl, banquet, banquet mega, barber foods, bertolli skillet, birds eye voila
  frozen meal: blue menu entree, boston market, devour, evol, fit kitchen, healthy choice, hungry man
  frozen meal: innovasian, kershaws, kid cuisine, lean cuisine, lean pockets, life cuisine, marie callenders
  frozen meal: mccain meal, michelinas, my muscle chef, night hawk, on the menu, pf changs, saffron road
  frozen meal: smart ones, stouffers, swanson dinner, tai pei, weight watchers meal, youfoodz
  frozen vegetables: arctic gardens, green isle, picsweet, pictsweet, steamfresh
  fruit snacks: bear yoyo, black forest snacks, fruit by the foot, fruit roll ups, fruit winders, gushers
  fruit snacks: motts snacks, roll ups, stretch island, yoyo bear
  gin: beefeater, bombay sapphire, gordons, hendricks, tanqueray, whitley neill; ginger ale: canada dry
  ginger beer: bundaberg, old jamaica; golden syrup: lyles; graham crackers: honey maid
  granola: bear naked, blue frog, fuel10k, kind granola, lizis, love crunch, purely elizabeth
  granola bars: alpen bar, aussie bites, be natural, bel vita bar, bobos, brunch bars, carmans, chewy dipps
  granola bars: chewy quaker, deliciously ella, dipps, eat natural, fiber one, fibre now, fibre one, frusli
  granola bars: go ahead, hello bar, jordans frusli, jungle bar, kind bar, kind bars, kudos, larabar
  granola bars: made good, mother earth, nakd, nat val, nature valley, natures bakery, nice natural
  granola bars: nutri grain bar, nutri grain bars, quaker chewy, rice krispie squares, sunbelt, tasti
  granola bars: thats it, tracker bar, trubar, val nature, z bar
  gravy: bisto, goldenfry, gravox, mayflower gravy, st hubert sauce; green tea: oi ocha; gummies: albanese
  hard cider: 5 seeds, ace cider, angry orchard, aspall, bold rock, brothers cider, bulmers, crumpton oaks
  hard cider: frosty jacks, growers cider, henry westons, hunters dry, inchs, kopparberg, magners, old mout
  hard cider: orchard pig, orchard thieves, rekorderlig, savanna dry, scrumpy, sheppys, somersby
  hard cider: stowford press, strongbow, thatchers, westons, woodchuck, zeffer
  hard seltzer: high noon, truly, white claw; hash browns: alphabites, simply potatoes
  honey: airborne, arataki, billy bee, nature nates, rowse
  hot chocolate: abuelita, highlights choc, nestle cocoa, options choc, swiss miss
  hot dogs: ball park, bar s franks, bryan wieners, juicy jumbos, kayem franks, koegel, sahlens, top dogs
  hot dogs: vienna beef, wikinger, zweigles
  hot sauce: cholula, crystal hot, el yucateco, encona, franks red hot, franks redhot, huy fong, louisiana hot
  hot sauce: nali, secret aardvark, tapatio, texas pete, valentina, yellowbird
  hummus: fontaine sante, hope hummus, obela, sabra
  ice cream: alden organic, arctic roll, ben jerry, blue bell, blue bunny, blue ribbon ice, breyers
  ice cream: bulla creamy, cadbury tub, carte d or, carte dor, carvel, chapmans, coaticook, connoisseur
  ice cream: country fresh ice, cream o galloway, creamy classics, creamy creations, dreyers, edys
  ice cream: enlightened, friendlys, golden north, graeters, haagen dazs, hagen dazs, halo top, hb hazelbrook
  ice cream: hb vanilla, hood ice, hudsonville, jenis, jude ice, kapiti ice, kawartha, kellys cornish
  ice cream: kemps ice, killinchy, little moons, mackies, magnolia ice, mayfield, muchmoore, nadamoo
  ice cream: nestle parlour, nestle real dairy, nicks ice, perrys, peters original, rebel ice, scotsburn
  ice cream: streets blue ribbon, swedish glace, talenti, tillamook ice, tip top ice, turkey hill, umpqua
  ice cream: van leeuwen, viennetta, weis sorbet
  ice cream bars: brunch ice, chipwich, choc wedge, cornetto, creamsicle, dove bar, drumstick cones
  ice cream bars: drumstick ice, eskimo pie, fat boy, feast bar, fudgsicle, golden gaytime, good humor
  ice cream bars: haagen bars, hold the cone, iceberger, its it, jelly tip, king cone, klondike, loop the loop
  ice cream bars: magnum, mars ice, maxibon, melona, memphis meltdown, nestle drumstick, nobbly bobbly, nuii
  ice cream bars: oreo sandwich, paddle pop, peters drumstick, samanco, skinny cow, snickers ice, solero
  ice cream bars: splice bar, tonibell, trumpet, twister, weis bar, yasso
  ice pops: calippo, del monte lolly, fab lollies, fab lolly, fla vor ice, frosty fruits, fruju, goodpop
  ice pops: jonny pops, luigis, mr freeze, otter pops, outshine, popsicle, rowntrees lolly, zooper dooper
  iced coffee: arctic coffee, barista bros, boss coffee, dare dbl, dare double, dare espresso, dare iced
  iced coffee: dare mocha, emmi caffe, farmers union iced, high brew, ice break, java monster, jimmys iced
  iced tea: arizona, brisk, fuze, gold peak, good host, honest tea, lipton ice, liptons iced, milos famous
  iced tea: milos sweet, milos tea, nestea, peace tea, pure leaf, red diamond, snapple, steaz, swiss tea
  iced tea: tejava, turkey hill tea; instant coffee: int roast, international roast, nescafe azera
  instant mashed potatoes: deb mash, hungry jack mashed, idahoan, potato buds, smash instant
  instant noodles: a sha, buldak, chapagetti, cup noodle, demae, fantastic noodles, gefen noodles, hao hao
  instant noodles: indomie, itsu noodle, jin ramen, kabuto, kang shi fu, koka, lucky me, mama noodles, mamee
  instant noodles: maruchan, mi goreng, mr noodles, mug shot, myojo, naked noodle, neoguri, nissin, nong shim
  instant noodles: nongshim, ottogi ramen, paldo, pot noodle, samyang, sapporo ichiban, shin ramyun, soba cup
  instant noodles: suimin, super noodles, top ramen, wai wai, yum yum noodles
  jam: anathoth, bonne maman, dalfour, hartleys, ixl, polaner, robertsons, smuckers, tiptree
  jello: aeroplane jelly, greggs jelly, jell o
  jerky: chomps, dukes sausages, epic bar, fridge raiders, hot rods, jack links, mattessons fridge, oberto
  jerky: old trapper, peperami, pepperettes, slim jim
  juice: apple time, bai antioxidant, berri juice, bolthouse juice, capri sun, cawston, ceres juice, charlies
  juice: clamato, clover krush, copella, cranberry classic, daily juice, del valle, dole juice
  juice: dole pineapple juice, don simon, evolution fresh, fairlee, five alive, fresh up, frooti, fruit shoot
  juice: fruitopia, golden circle juice, good2grow, happy monkey, hawaiian punch, homegrown juice, honest kids
  juice: innocent juice, izze, j2o, juicy juice, juicy water, jumex, just juice, keri, knudsen just
  juice: kool aid jammers, koolaid jamm, langers, liqui fruit, little hug, maaza, marigold peel, martinellis
  juice: mccoy juice, minute maid, mogu mogu, naked juice, nantucket nectars, nippys, nudie, oasis
  juice: ocean spray, odwalla, old orchard, peel fresh, pom wonderful, pop tops, prima juice, rougemont
  juice: rubicon mango, rubicon still, shloer, simply apple, simply cranberry, simply fruit, simply juice
  juice: simply squeezed, spring valley juice, sqeez, squeez, suja, sun rype, suncrest, sunexotic
  juice: sunkist drink, sunkist juice, sunny d, sunrype, tampico, the juice brothers, thriftee, tree top
  juice: trop50, tropika, um bongo, v8, welchs; kefir: lifeway; kombucha: gts, health ade, kevita, synergy
  lemonade: calypso lemonade, r whites, simply lemon, simply lemonade
  liqueur: archers, disaronno, jagermeister, southern comfort, tia maria
  lunch kit: hillshire snacking, lunchables, lunchly, lunchmakers
  mac and cheese: cracker barrel mac, easy mac, goodles, kd, kraft dinner
  margarine: becel, bertolli spread, blue bonnet, brummel brown, cant believe, clover spread, country crock
  margarine: earth balance, flora, flora buttery, golden cow, i cant believe, i cant believe its not butter
  margarine: icbinb, imperial spread, low low, meadow lea, nuttelex, olivani, olivio, parkay, rama
  margarine: smart balance, stork, stork bake, utterly butterly, vitalite, willow spread
  marshmallows: jet puffed; masa harina: harina pan, maseca
  mayonnaise: best foods, blue plate, dukes, heinz seriously, hellmanns, kewpie, kraft real, miracle whip
  mayonnaise: perinaise, praise, sir kensingtons
  meat pie: big ben, four n twenty, fray bentos, georgie pie, ginsters, herbert adams, hollands pies, irvines
  meat pie: mrs mac, mrs macs, national pies, pieminister, pukka pie, pukka pies, sargents
  milk: a2 milk, alta dena, anchor blue, anchor lite, anchor trim, arla bob, brownes milk, byrne dairy
  milk: clover milk, complete dairy, dairy dale, dairy pure, dairy pure milk, darigold milk
  milk: devondale long life, douglasdale, farmhouse milk, grahams milk, hiland, kemps milk, lactofree
  milk: lewis road, maola, masters milk, meadow fresh lite, meadow gold, mootopia, norco, oak farms
  milk: parmalat milk, physical milk, premier dairies, pura, purfiltre, purity milk, riverina, scotsburn milk
  milk: shamrock farms, smarter white, sungold milk, supermilk, t g lee, trutaste, yeo milk, zymil
  milkshake: frijj, nesquik shake, shaken udder, steri stumpie, super m, yazoo
  mints: altoids, breath savers, eclipse, fishermans friend, ice breakers, mentos, murray mints, polo mints
  mints: smint, softmints, tic tac, trebor, xxx mints; muesli: alpen, dorset cereals; muffins: otis spunkmeyer
  mustard: colmans, grey poupon, guldens; naan: stonefire; nuts: emerald nuts, fisher nuts, kp nuts, nobbys
  oat milk: boring oat, chobani oat, earths own, minor figures, oatly, oatside, oatsome, planet oat
  oats: flahavans, harraways, oat so simple, porage, ready brek; oil: crisp n dry, mazola, wesson
  olive oil: calif olive ranch, california olive ranch, carbonell, cobram, graza, la espanola, partanna
  olive oil: pompeian, red island, squeaky gate, terra delyssa; omelette: just crack an egg
  orange juice: floridas natural, simply orange, tropicana; pancake mix: hungry jack, kodiak, krusteaz
  pancake syrup: log cabin, mrs butterworths
  pasta: american beauty, anthonys pasta, banza, barilla, catelli, creamette, de cecco, diamond pasta, divella
  pasta: fattis monis, garofalo, granoro, guzzardi, la doria, la molisana, muellers, prince pasta, ronzoni
  pasta: rummo, san giorgio, san remo, skinner, vetta; pasta salad: suddenly salad, suddenly sld
  pasta sauce: bertolli sauce, carbone, classico, dolmio, five bros, francesco rinaldi, leggos, loyd grossman
  pasta sauce: michaels of brooklyn, newmans sauce, prego, prgo, ragu, raguletto, raos, sockarooni
  pasta side dish: pasta roni, sidekicks
  peanut butter: adams creamy, adams crunchy, bega crunchy, bega smooth, fix fogg, goober, jif, kraft crunchy
  peanut butter: kraft smooth, manilife, meridian, pb2, peter pan, pics crunchy, pics smooth, pip nut, skippy
  peanut butter: smuckers natural, sun pat, teddie, whole earth; peanut butter cups: reese, reeses
  pectin: sure jell
  pickles: best maid, bicks, bubbies, claussen, famous daves pickle, gedney, grillos, milwaukee dill
  pickles: mrs elswood, mt olive, strubs, vlasic, wickles; pie: mrs smiths; pie crust: tenderflake
  pierogi: cheemo, mrs ts; pita chips: stacys
  pizza: banza pizza, brew pub, california pizza, casa di mama, caulipower, celeste, chicago town, cpk, crosta
  pizza: crosta mollica, delissio, digiorno, doet rist, dr oetker rist, dr oetker ristorante, elios
  pizza: freschetta, giuseppe, goodfellas, heggies, home run inn, jacks pizza, jenos, lotzza motzza
  pizza: mama cozzis, mccain pizza, motor city, newmans pizza, outsiders pizza, palermos, papa giuseppi
  pizza: pizza express, red baron, risto, ristorante, ristorante pizza, romanos pizza, screamin sicilian
  pizza: takeaway pizza, tombstone, tonys pizza, totinos, wild mikes, zizzi
  pizza rolls: bagel bites, hot pocket, pillsbury pizza pops, pizza pops
  plant milk: alpro, australias own, little island, milklab, non dairy milk, not milk, nutty bruce, plenish
  plant milk: pureharvest, ripple milk, rude health, silk, vitasoy oat
  plant-based meat: beyond beef, beyond meat, boca, cauldron, frys family, gardein, impossible, lightlife
  plant-based meat: mccartney, meatless farm, morningstar, mrngstr, naked glory, sunfed, this isnt, tofurky
  plant-based meat: vegie delights, vivera, yves
  popcorn: act ii, angies, boom chicka pop, butterkist, cobs popcorn, cracker jack, cretors, jolly time
  popcorn: lesser evil, metcalfes, orville, pop n good, pop secret, pop weaver, popcorn indiana, popcorners
  popcorn: propercorn, skinny pop, smart food, smartfood; pork pie: melton mowbray, pork farms
  pork rinds: bakenets, macs skins, mr porky
  potato chips: baked lays, ballreichs, better made, better made chips, bluebird, boulder canyon, burts chips
  potato chips: calbee, cape cod, cape cod chips, chipmix, chipsticks, copper kettle, corkers, covered bridge
  potato chips: deep river, delisio, dirty chips, discos, eta ripples, eta uppercuts, frito lay, golden flake
  potato chips: golden wonder, grain waves, grippos, hardbite, hawaiian kettle, heartland chips, herrs
  potato chips: hickory sticks, hoola hoops, hula hoops, humpty dumpty, hunky dorys, jack n jill, jagabee
  potato chips: jays chips, jumpys, keoghs, kettle brand, kettle chip, kettle cooked, kettle foods
  potato chips: king crisps, krunchers, lays, lays stax, mackies crisps, manomasa, martins chips, mccoys
  potato chips: middleswarth, mikesells, miss vickies, mister potato, ms vickies, natural chip, nice n spicy
  potato chips: o donnells, old dutch, pipers, pom bear, popchips, popped chips, pringles, proper crisps
  potato chips: red rock deli, ridgies, roysters, ruffles, salt n shake, samboy, scampi fries, seabrook
  potato chips: sensations, simba, skips, smiths, snacka changi, snackachangi, snackrite hoops, snax crisps
  potato chips: sprinters chips, squares crisps, stackers, sun bites, sun chips, sunbites, tayto, terra chips
  potato chips: thins chips, tim cascade, tims cascade, tyrells, tyrrells, uncle chipps, uppercuts, utz
  potato chips: walkers, walkers baked, walkers max, wavy lays, wheat crunchies, willards, wise chips, wlkrs
  potato chips: zapps; powdered milk: marvel milk
  premixed cocktails: bacardi breezer, beatbox, buzzballz, cayman jack, cutwater, four loko, hard rated
  premixed cocktails: mikes hard, nutrl, palm bay, seagrams escapes, smirnoff ice, surfside, twisted tea
  premixed cocktails: vodka cruiser, wkd, woodstock cola
  pretzels: dots pretzels, pretzel crisps, rold gold, snyders
  protein bars: aloha bar, atkins, barebells, builders bar, built bar, clif, fit crunch, fulfil, gomacro
  protein bars: grenade, kind prot, kind protein, kirkland protein, lenny larry, luna, met rx, musashi, no cow
  protein bars: nothing naughty, nugo, one bar, optimum bar, perfect bar, power crunch, pure protein, quest
  protein bars: robert irvine, rxbar, simply protein, think thin, trek, zone perfect
  protein shake: boost drink, core power, ensure, fairlife shake, glucerna, huel, muscle milk, orgain, owyn
  protein shake: pediasure, premier protein, rokeby, slimfast, sustagen, ufit, up go
  pudding: aunty puddings, bonne maman dessert, cadbury pots, gu puds, milkybar dessert, pots co, rolo dessert
  pudding: snack pack pudding, sticky toffee pud, swiss miss pudding; puff pastry: jus rol puff, pampas puff
  raisin bread: soreen
  ready meal: balanced for you, compleats, count on us, gym kitchen, hormel compl, kevins natural, kirstys
  ready meal: lite n easy, pinch of nom, slimming world, strength meals
  rice: aeroplane rice, aunt caroline, bens original, botan, calrose rice, carolina rice, daawat
  rice: golden phoenix, india gate, kohinoor, kokuho, laila, mahatma, minute rice, nishiki, riceland
  rice: royal umbrella, songhe, success rice, sunrice, three ladies, tilda, uncle bens, veetee, zebra basmati
  rice cakes: crispy minis, quaker rice crisps, snack a jacks, sunrice thins; rice mix: rice a roni, zatarains
  rice pudding: kozy shack, muller rice; rice vinegar: nakano
  root beer: a w root, dads root beer, ibc root, virgils
  rum: bacardi, bundaberg rum, captain morgan, havana club, kraken, malibu
  salad dressing: briannas, hidden valley, kens, kens steak house, kens steakhouse, litehouse, marzetti
  salad dressing: olive garden, renees, wishbone
  salsa: chi chis, fresh cravings, green mountain gringo, herdez, mrs renfros; sandwich: uncrustables
  sandwich thins: warbs thins, warburtons thins; sardines: king oscar
  sausages: banquet brown, british bangers, brown n serve, jmdn, jolly hog, jones dairy, odoms
  sausages: peppercorn sausages, porkinsons, powters, purnells, swaggertys, tennessee pride
  shortening: cookeen, copha, kremelta, trex; sloppy joe sauce: manwich
  smoked sausage: conecuh, kiolbassa, lil smokies, litl smokies, roger wood, zummos
  snack bars: brunch bar, k time, kind dark, kind minis, kind nut, kind thins, lcms, one square meal
  snack bars: rice krispie treats, rice krispies squares, rice krispies treats, special k bar
  snack cakes: ah caramel, angel cake slices, balconi, barny, choco pie, chocodiles, cloud cakes
  snack cakes: cosmic brownies, devil dogs, ding dongs, drakes, entenmanns, french fancies, gansito, ho hos
  snack cakes: hostess, jos louis, kipling, krimpets, little bites, little debbie, marinela, may west
  snack cakes: moon pie, mr kip, mr kipling, mrs crimbles, mrs freshleys, nutty buddy, passion flakie
  snack cakes: pinguinos, ring dings, sno balls, star crunch, suzy q, tastykake, twinkies, vachon, yodels
  snack cakes: zebra cakes
  snack mix: balaji, bhuja, bikaji, bikano, bits bites, bugles, cheerios mix, chex mix, combos, crispy mix
  snack mix: gardettos, graze, haldirams, munchies mix, munchos, twistos
  soda: 7up, appletiser, barqs, barritts, barrs, big k, big red, big red soda, big shot, cactus cooler
  soda: calpico, calpis, cheerwine, chilsung, cidona, club lemon, club orange can, crush grape, crush orange
  soda: crush soda, culture pop, dads root, dalstons, dandelion burdock, diet dew, dr bob, dr pep, dr pepp
  soda: dr pepper, dr perky, dr thunder, fanta, fanta zero, faygo, fentimans, fever tree, fresca, fresca zero
  soda: grapette, inca kola, irn bru, jarritos, jones soda, kickapoo, kirks lemonade, kirks pasito, l and p
  soda: lemon paeroa, lemsecco, lift lemon, lilt, limca, manzanita, mello yello, milkis, mirinda
  soda: mirinda orange, mountain dew, mountain holler, mountain lightning, mountain lion, moxie, mr pibb
  soda: mt dew, mtdew, mtn dew, mug root, nehi, olipop, orangina, pasito, passiona, pepper zero, pepsi zero
  soda: pibb, poppi, ramune, rock shandy, royal crown, rubicon, sanpell, sarsi, seven up, shasta cola, sidral
  soda: sierra mist, solo can, solo lemon, solo zero, sparkling duet, sparletta, sprite, squirt, squirt soda
  soda: squirt zero, starry, sun drop, sun kist, sunkist, tango, tango orange, thums up, tizer, twist up
  soda: twizza, vernors, vimto fizzy, zevia; soda bread: mccambridge
  soup: amys soup, avonmore soup, baxters, campbells chunky, chunky soup, covent garden, cully sully soup
  soup: cup a soup, dinty moore, erin soup, glorious soup, habitant, hansells soup, heinz big soup
  soup: heinz classic, la zuppa, maggi soup, new covent, new covent garden, pitango, progresso, well yes
  soup: yorkshire provender; soup mix: bear creek, mrs grass, recipe secrets; soy milk: bonsoy, vitasoy
  sparkling water: aha sparkling, bubblr, bubly, bubly bounce, canada dry seltzer, clear american
  sparkling water: gerolsteiner, klarbrunn, la croix, liquid death, mineragua, montellier, nixie, pellegrino
  sparkling water: perrier, poland sparkling, polar seltzer, san pellegrino, schweppes infused, sodaly
  sparkling water: sparkling ice, spindrift, topo chico, waterloo
  sparkling wine: andre brut, bucks fizz, chandon, cooks brut, freixenet, jansz, korbel, la marca, lanson
  sparkling wine: lindauer, martini asti, mionetto, moet, nozeco, veuve
  spice mix: aromat, grill mates, johnnys seasoning, mrs dash, weber seasoning
  sports drink: 100plus, aquarius, bodyarmor, electrolit, energade, gatorade, gatorlyte, hundred plus
  sports drink: lucozade sport, maximus, mizone, pedialyte, pocari, powerade, prime hydration, propel
  sports drink: vitamin water; spring rolls: chiko roll
  stock: campbells real, college inn, kettle fire, massel, swanson; stuffing: paxo, stove top; suet: atora
  sugar: billingtons, dixie crystals, imperial sugar, lantic, redpath
  sunflower seeds: bigs, david seeds, spitz
  sushi: bento sushi, hissho, snowfox, sushi daily, wasabi sushi, zenshi; sweet pickle: branston pickle
  sweetener: canderel, hermesetas, lakanto, natvia, splenda, sugar twin, sweet n low, truvia
  taquitos: delimex
  tea: barrys, barrys gold, bell tea, bigelow, boh tea, brooke bond, bushells, celestial, choysa, clipper
  tea: dilmah, five roses tea, freshpak, glen tea, good earth tea, harney, higher living, joko, lipton yellow
  tea: luzianne, lyons, lyons gold, madura, nerada, numi, pg tips, pukka, red rose, salada tea, stash
  tea: taj mahal, tata tea, tazo, teapigs, tetley, thompsons tea, traditional medicinals, twinings, typhoo
  tea: wagh bakri, yogi, yorkshire gold
  tequila: casamigos, don julio, espolon, hornitos, jose cuervo, patron, sauza
  teriyaki sauce: bachans, mr yoshidas, soy vay; toaster pastries: pop tart, toaster strudel
  tortilla chips: calidad, ccs, donkey chips, doritos, doritos cool, el milagro chips, food should taste good
  tortilla chips: garden of eatin, juanitas chips, julios, late july, manomasa chips, mexicano, mi nina
  tortilla chips: mission chips, old dutch arriba, on the border, paqui, que pasa, santitas, siete chips
  tortilla chips: takis, tia rosa, tostitos, xochitl
  tortillas: farrahs, la tortilla factory, mission carb, ole xtreme, romeros, tortillaland, tumaros
  tortillas: wonder wraps, xtreme well, xtreme wellness
  vegan cheese: bio cheese, chao, daiya, follow your heart, miyokos, sheese, violife
  vegetarian sausages: field roast, tonzu; veggie burgers: dr praegers, gardenburger
  veggie chips: eat real, harvest snaps, inner peas, off the eaten path, sensible portions, vege chips
  veggie chips: veggie straw
  vodka: absolut, belvedere, ciroc, glens, grey goose, ketel, ketel one, new amsterdam, pinnacle
  vodka: russian standard, skyy, smirnoff, stoli, svedka, titos; waffles: eggo
  wheat biscuits: vita brits, wheat bix; whipped cream: cool whip, reddi wip
  whiskey: bells whisky, black velvet, buffalo trace, bulleit, bushmills, canadian club, chivas, crown royal
  whiskey: dewars, evan williams, famous grouse, fireball, glenfiddich, glenlivet, grants whisky, jack daniels
  whiskey: jameson, jb rare, jim beam, johnnie walker, makers mark, seagrams vo, southern comfort black
  whiskey: teachers whisky, tullamore, whyte mackay, wild turkey, woodford
  wine: alamos, andrew peace, apothic, banrock, barefoot, barefoot cellars, beefsteak club, beringer
  wine: black box, black stallion, black tower, blossom hill, bogle, bonterra, bota box, brancott
  wine: bread butter wine, brown brothers, buckfast, campo viejo, carlo rossi, casillero, cavit, chapel down
  wine: charles shaw, chateau, clos du bois, cloudy bay, coastal ridge, columbia crest, cono sur, coppola
  wine: cupcake vineyards, dark horse, de bortoli, dino wine, domaine, drostdy, ecco domani, echo falls
  wine: faustino, four cousins, franzia, gallo family, giesen, gnarly head, graham norton, grant burge, hardys
  wine: i heart, isla negra, j lohr, jackson triggs, jacobs creek, jam shed, josh cellars, kendall jackson
  wine: kim craw, kim crawford, kumala, kylie minogue, la crema, la gioiosa, la vieille ferme, lambrini
  wine: liberty creek, liberty school, lindemans, matua, mcguigan, mcwilliams, meiomi, menage a trois, mondavi
  wine: most wanted, mount riley, mud house, ned wine, nederburg, nineteen crimes, nobilo, noble vines
  wine: oak leaf cellars, oak leaf wine, oyster bay, peller, penfolds, porta six, ravenswood, red diamond wine
  wine: rex goliath, rodney strong, ruffino, santa rita, squealing pig, ste michelle, stella rosa, stoneleigh
  wine: sutter home, taparoo, taylors wine, tempus two, toasted head, trivento, twin oaks, two oceans
  wine: vendange, villa maria, wairau, whitehaven, winking owl, wither hills, wolf blass, woodbridge, wyndham
  wine: wynns, yalumba, yellow tail, yellowglen; worcestershire sauce: lea perrins
  yeast extract: bovril, promite
  yogurt: activia, alpro yogurt, anchor uno, arla protein, arla skyr, astro, astro original, biobest, biotiful
  yogurt: brooklea, brown cow, carbmaster, chbn, chob, chobani, chobani flip, cocojune, coolea, coyo, cyclops
  yogurt: dairy farmers thick, danimals, danio, dannon, danone, danone light, danone oikos, danonino
  yogurt: de winkel, dnn, easiyo, ehrmann, ellenos, fage, fage total, farmers union, fit protein, five am
  yogurt: forager, fresh n fruity, frubes, frusion, getpro, gippsland, glenilen, glenisk, gogurt, gopala
  yogurt: greek gods, icelandic provisions, iogo, iogo nano, irish yogurts, jalna, jersey dairy, killowen
  yogurt: krema, la yogurt, lancashire farm, liberte, light fit, light free, lindahls, little yeos, maple hill
  yogurt: meadow fresh yoghurt, milbona yogurt, mlight, moo tubes, mountain high, muller, muller corner
  yogurt: muller light, munch bunch, nancys, noosa, nounos, nutriday, oikos, olympic krema, onken, oui
  yogurt: painterland, parmalat yogurt, puhoi yoghurt, rachels, raglan, ratio keto, ratio protein, siggis
  yogurt: silhouette, simply go gurt, ski yogurt, skotidakis, source yogurt, stonyfield, suckies, symbio
  yogurt: tamar valley, the collective, too good, trimona, trix yogurt, two good, vaalia, wallaby, yami
  yogurt: yeo valley, yocrunch, yoghurt shop, yogood, yopl, yoplait, yoplait go, yoplait light, yoplait petit
  yogurt: yoplait yoplus, yopro, yoqi, yplt
  yogurt drink: actimel, benecol, calci yum, chobani drink, danactive, vitagen, yakult, yogi sip, yop
`);
