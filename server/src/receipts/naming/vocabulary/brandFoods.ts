import { parseFoodTable } from '../parseTable';

/** Brands that shops print in place of the food, often with only a flavor. */
export const BRAND_FOODS = parseFoodTable(`
  almond milk: alm breeze, almond breeze; applesauce: fruit squeezies, gogo squeez, musselmans
  apples: crunch pak
  baby food: beech nut, cow gate, ellas kitchen, gerber, happy baby, heinz baby, hipp organic, kiddylicious
  baby food: little bellies, little spoon, once upon a farm, only organic, organix, plum organics, purity baby
  baby food: raffertys garden, squish; baby formula: aptamil, enfamil, karicare, kendamil, similac, sma
  bacon: black label bacon, hormel black label, hormel blk lbl, wright brand
  bagels: abes bagels, einstein bros, lenders, new york bakery, ny bakery
  baked beans: branston beans, grillin beans, heinz beanz, showboat, van camps
  baking chocolate: cadbury melts, candiquik, nestle melts, plaistowe, scotbloc; baking mix: bisquick
  baking powder: borwicks, calumet, clabber girl, rumford, sure to rise
  barbecue sauce: blues hog, bulls eye, cattlemens, diana sauce, g hughes, head country, jack daniels sauce
  barbecue sauce: kc masterpiece, open pit, reggae reggae, sb rays, sbr, sticky fingers, stubbs
  barbecue sauce: sweet baby rays, swt baby ray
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
  breadcrumbs: progresso bread crumbs, progresso crumbs, progresso panko
  breaded fish: donegal catch, mrs pauls, youngs chip shop, youngs gastro; breakfast biscuits: belvita
  breakfast sandwich: jd biscuit, jd croissant, jd delights, jimmy dean delights
  brown sauce: chef sauce, daddies, yr sauce
  brownie mix: bc brownie, bc fudge, ghir brownie, ghirardelli brownie
  burgers: bubba, bubba burger, rustlers, white castle; burritos: el monterey, jose ole, reds burrito
  butter: challenge, connacht gold, dairygold, hotel bar, kellers, kerrygold butter, lurpak, nordpak, norpak
  butter: plugra, president butter, scs butter, tararua butter, vital farms butter, western star, westgold
  cajun seasoning: slap ya mama, tony chachere; cake: colin caterpillar, colin the caterpillar
  cake flour: softasilk, swans down; cake mix: duncan hines, funfetti, moist supreme, supermoist
  candy: airheads, allens, baby bottle pop, barratt, bassetts, big red candy, bit o honey, black forest gummy
  candy: black jacks, blow pop, brachs, campino, candy kittens, charleston chew, chewits, chupa chups, dip dab
  candy: dolly mixture, dots candy, drumstick squashies, dum dums, dweebs, eclairs candy, fizzers, flumps
  candy: fox glacier, fruit pastilles, fruit salad chews, fruit sherbets, fruit tella, fruittella, fuzzy peach
  candy: gobstopper, goetzes, good plenty, haribo, hi chew, hot tamales, jelly belly, jelly tots, jet planes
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
  cereal: toby plus, tobys plus, trix, vector, weet bix bites, weetabix minis, weeties, weetos, wheaties
  cereal: wheetos
  cheddar: charleville, cheer tasty, coastal cheddar, colliers, kilmeaden, mclelland, wexford, wyke farms
  cheese: alouette, amooza, apetina, applewood cheese, athenos, babybel, balderson, beechers, bega, belgioioso
  cheese: bellavitano, borden singles, bothwell, boursin, cacique, calvita, castello, castello blue, cath city
  cheese: cathedral, cathedral city, cheer, cheestrings, cracker barrel cheese, cracker cuts, crkr brl
  cheese: crystal farms, dairylea, davidstow, dodoni, drunken goat, dubliner, frigo, galbani, heluva cheese
  cheese: humboldt fog, ilchester, ile de france, ivanhoe, kapiti, kaukauna, kerrygold cheese, king island
  cheese: la vache, laughing cow, leerdammer, lemnos, lghng cow, mainland cheese, mersey valley, mini babybel
  cheese: oka cheese, perfect italiano, pilgrims choice, polly o, port salut, ptit quebec, puhoi
  cheese: rolling meadow, rondele, saint agur, saint andre, sarg, sargento, sartori, seriously strong
  cheese: snowdonia, south cape, srgnt, stella cheese, tasmanian heritage, tre stelle, velveeta loaf
  cheese crackers: cheddar bunnies, cheez it, cheeze it, goldfish, mini cheddars, moon cheese, parm crisps
  cheese crackers: penguin crackers, whisps
  cheese puffs: andy capp, bamba, burger rings, cheesy puffs, cheez balls, cheez doodles, cheezels, cheezies
  cheese puffs: chesters, flamin hot, frazzles, funyuns, ghost pops, hawkins, hippeas, hot cheetos, hot fries
  cheese puffs: jax puffs, johnnies, kurkure, monster munch, nik naks, pirates booty, puffcorn, quavers
  cheese puffs: rashuns, space raiders, super ring, tangy toms, toobs, twisties, wotsits
  cheese sauce: tostitos queso
  cheese snacks: bal breaks, balanced breaks, bega stringers, cheese dippers, cheese heads, dairylea dunkers
  cheese snacks: ficello, strings things
  cheese spread: cheez whiz, easy cheese, primula, seriously spreadable; cherry tomatoes: naturesweet
  chewing gum: airwaves, big league chew, bubble yum, bubblicious, dentyne, doublemint, eclipse gum, excel gum
  chewing gum: extra gum, extra ice, extra white, five gum, hubba, hubba bubba, juicy fruit, mentos gum, orbit
  chewing gum: pur gum, stride gum, trident, trident layers, wrigley extra, wrigleys
  chicken nuggets: anytizers, dino buddies; chili oil: lao gan ma
  chocolate: aero, aero bar, after eight, almond joy, alter eco, andes mints, baby ruth, bar one, barkthins
  chocolate: beacon slab, big turk, black magic, boost bar, bounty bar, bournville, brookside, buncha crunch
  chocolate: butterfinger, cad, cad dm, cadb, cadbury, cadbury heroes, cadbury roses, cadburys, caramac
  chocolate: caramello, caramilk, caramilk bar, cdby, celebrations, cherry ripe, choc orange, choceur
  chocolate: chocolate orange, chocolove, chokito, chomp bar, chunky kit kat, clinkers, coffee crisp
  chocolate: creme egg, crispy crunch, crunch bar, crunchie, crunchie rocks, curly wurly, daim, dairy box
  chocolate: dairy milk, darkmilk, darrell lea, divine chocolate, double decker, dove choc, dove dark
  chocolate: dove milk, dove promises, dreemy, eat more, endangered species, feastables, ferrero
  chocolate: ferrero collection, ferrero rocher, fin carre, flake bar, freddo, freia, frys cream, frys turkish
  chocolate: furry friends, fuse bar, galaxy, ghir squares, ghirardelli, ghrdl, giant buttons, glosette
  chocolate: godiva, green blacks, guylian, hazella, heath bar, hersh, hershey kisses, hershey nuggets
  chocolate: hersheys, hrshy, hu chocolate, hu kitchen, hu salty, jd gross, jive bars, junior mints, kinder
  chocolate: kinder bueno, kinder joy, kinder surprise, kit kat, kitkat chunky, krackel, lilys, lindor, lindt
  chocolate: lindt excellence, lindt lindor, lion bar, lndr, lunch bar, maltesers, maltsr, mars bar
  chocolate: matchmakers, milk duds, milk tray, milka, milky bar, milky way, milky way minis, milkybar
  chocolate: milkyway, mini eggs, mini rolos, minstrels, mister choc, montezumas, moro bar, moser roth, mounds
  chocolate: mr big, mr goodbar, musketeers, nestle crunch, oh henry, old gold, payday, peppermint crisp
  chocolate: perky nana, picnic bar, pinky bar, poppets, pot of gold, pound plus, quality street, raffaello
  chocolate: raisinets, reeses pieces, revels, riesen, ripple bar, ritter sport, rolo, roses choc, roses tub
  chocolate: russell stover, sanders caramels, schogetten, scorched almonds, sees candies, skor, smarties
  chocolate: snickers, snkrs, star bar, take five, terrys, tex bar, theo chocolate, thorntons, timeout
  chocolate: timeout wafer, titan bar, toblerone, toblerone milk, toffee crisp, toffee crisp bar, toffifee
  chocolate: tonys chocolonely, topic bar, tv bar, twirl, twirl bites, twix, violet crumble, walnut whip
  chocolate: whatchamacallit, whit creamy, whittakers, whoppers, wispa, wispa gold, wunderbar, york patties
  chocolate: yorkie
  chocolate biscuits: breakaway, cadbury fingers, cadbury snack, choco leibniz, club biscuit
  chocolate biscuits: extremely chocolatey, mcvities club, seal bars
  chocolate milk: chocomel, milo rtd, nesquik rtd, primo choc, yoohoo; chocolate spread: nutoka
  chocolate syrup: cottees topping, ice magic, magic shell; chutney: geetas; clotted cream: roddas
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
  cola: cf diet coke, cherry coke, coca cola, cocacola, coke, coke btl, coke classic, coke diet, coke mini
  cola: coke no sugar, coke zero, coke zro, diet coke, diet pepsi, diet rite, dt coke, dt cola, dt pepsi
  cola: freeway cola, mexican coke, pepsi, pepsi max, pepsi wild, rc cola, sams cola, summit cola, tab cola
  cola: wild cherry pepsi; cold brew: stok; condensed milk: eagle brand, la lechera
  cooked chicken: grilled ready, grld rdy, perdue short cuts; cookie dough: toll house dough
  cookies: archway, arnotts kingston, b ready, bahlsen, bakers biscuits, bakers tennis, balocco, barnums
  cookies: belmont, belvita bites, biscoff, biscoff cookies, biscolata, biscuiteers, blue riband, bn biscuits
  cookies: bonne maman tartlets, border biscuits, bourbon biscuit, britannia, butter biscuits, cameo cremes
  cookies: cheryls, chessmen, chips ahoy, chips deluxe, chips more, chit chat, chocolate monte, cookie time
  cookies: crawfords, crinkle crunch, dads cookies, dare cookies, dare ultimate, dark fantasy, delta cream
  cookies: dunkaroos, dunkers choc, eet sum mor, el fudge, elite tea cakes, enjoy life, ernest adams
  cookies: famous amos, farmbake, fig newtons, foxs, foxs crunch, foxs viennese, fudge stripes, fudgee o
  cookies: gamesa, gingernuts, go ahead biscuit, good day, grandmas, griffins, gullon maria, heavenly hunks
  cookies: hello panda, hide seek, highland shortbread, hob nobs, hobnobs, iced vovo, jacobs mikado
  cookies: jammie dodgers, joe joes, julies, keebler fudge, kimberley, koala march, kooky, krackjack
  cookies: krispie biscuits, lazzaroni, le petit ecolier, leclerc, leibniz, lemon creams, loacker, lofthouse
  cookies: lorna doone, lotus biscoff, lu biscuits, mallomars, mallowpuffs, marie biscuit, maryland, mcvities
  cookies: mikado, milano, milk bikis, milk bikkies, mint slice, monte carlo, mothers cookies, mrs fields
  cookies: mulino bianco, murray cookies, newtons, nice biscuit, nilla, nutella biscuits, nutter butter
  cookies: nuttikrust, oreo, parle, parle g, partake, party rings, pc decadent, pecan sandies, peek freans
  cookies: penguin, pepero, pepperidge milano, pirate cookies, pirouette, pirouline, pocky, rich tea
  cookies: rocky bar, romany creams, sandies, scotch finger, shrewsbury, squiggles, st michel, stauffers
  cookies: stella doro, sultana pasties, sunfeast, tates, teddy grahams, teevee snacks, tennis biscuits
  cookies: tim tam, tiny teddy, toffee pops, toffypops, tunnocks, tunnocks teacakes, venetian biscuit
  cookies: vienna fingers, viennese whirls, viscount, viva puffs, voortman, wagon wheels, walkers shortbread
  cookies: whippet, yan yan; cooking spray: frylight
  cordial: belvoir, bickfords, bottlegreen, brookes, cottees, jucee, miwadi, oros, ribena, robinsons, robs
  cordial: rooh afza, sunquick, vimto; corn chips: fritos; corn dogs: state fair; corn syrup: karo
  cornbread mix: jiffy; cottage cheese: friendship dairies, good culture, longley farm, muuna, nordica
  crackers: ak mak, arnotts sao, austin crackers, back to nature crackers, bacon kips, barbecue shapes
  crackers: bbq shapes, better cheddars, blue diamond thins, breton, captains wafers, carrs, cheese nips
  crackers: chicken in a biskit, chickn biskt, club crackers, club minis, cornish wafers, crackerbread
  crackers: crispers, crix, crunchmaster, cruskits, delites, dr karg, fantastic crackers, fantastic delites
  crackers: finn crisp, firehook, flipsides, good thins, grissol, huntley palmers, hup seng, in a biskit
  crackers: jacobs, jacobs cream, jatz, keebler, krackawheat, krispy saltines, la panzanella, lance, le snak
  crackers: lesley stowe, marys gone, meal mates, miltons, monaco, munchys, nairns, nekot, nut thins, olinas
  crackers: ottotto, peckish, peters yard, pizza shapes, prem plus, premium plus, premium saltine
  crackers: pretzel flipsides, provita, raincoast, ritz, ritz bits, ritz toasted, rw garcia, ryvita, sakata
  crackers: salada, saladas, salticrax, sao crackers, savoritz crackers, savoury shapes, savoy crackers
  crackers: shapes bbq, shapes pizza, simple mills, sky flakes, snapd, snax, stoned wheat, toastchee
  crackers: toppables, town house, triscuit, tuc, twiglets, vinta, vita weat, vitawheat, wasa, waterthins
  crackers: wheat thins, wheatsworth, zesta; cream: elmlea; cream cheese: philadelphia, philly, temp tee
  curry sauce: chicken tonight, kanton, maya kaimal, mcdonnells, passage to india, pataks, sharwoods
  curry sauce: spice tailor, taste of india; custard: ambrosia custard, ambrosia devon
  deli meat: billy bear, carl buddig, castle wood, deli fresh, deli select, deli shaved, don stras, everroast
  deli meat: hormel natural choice, hrml ntrl, land o frost, lunchmate, natural choice, pillers
  dip: bison dip, bitchin sauce, black swan, chris dips, deans dip, heluva good, la terra fina, top the tater
  dip: wattle valley; donuts: krispy kreme; dried beans: camellia, hursts
  drink mix: akta vite, country time, crusha, crystal light, crystal lt, emergen c, flavor aid
  drink mix: gatorade powder, kool aid, liquid iv, lmnt, milo, mio, nesquik, nuun, ovaltine malt, propel packs
  drink mix: raro, starburst singles, tang powder, true lemon, true lime, vitafresh, wylers, wylers light
  drink mix: zipfizz, zuko; dumplings: ling ling, mr chens, wanchai ferry
  egg noodles: light n fluffy, no yolks
  energy drink: 5 hour energy, alani, alani nu, amp energy, bang, bloom energy, boost energy, bucked up
  energy drink: celsius, emerge energy, full throttle, ghost energy, gorilla mind, guayaki, guru energy
  energy drink: kickstart, kong strong, live plus, lucozade, monster, mother energy, nos energy, prime energy
  energy drink: red bull, red thunder, reign, relentless, rip it, rockstar, score energy, switch energy
  energy drink: tenzing, v blue, v energy, v green, venom energy, xyience, zoa
  evaporated milk: pet evap, pet milk; fish: gortons, high liner; fish sauce: poonsin, red boat, three crabs
  fish sticks: van de kamp; flatbreads: deli kitchen, flatout, mountain bread
  flavored milk: big m, milk2go, oak milk, primo milk, trumoo
  flour: bero, five roses flour, five roses flr, martha white, mcdougalls, white lily, wondra
  french fries: alexia, checkers fries, lamb weston, mccain superfries, strong roots
  fromage frais: fruche, petits filous, wildlife choobs
  frozen fruit: creative gourmet, europes best, pitaya foods, sambazon, tru fru, wymans
  frozen meal: amys bowl, banquet, banquet mega, barber foods, bertolli skillet, birds eye voila
  frozen meal: blue menu entree, boston market, cafe steamers, crave frozen, deep indian, devour, evol
  frozen meal: fit kitchen, healthy choice, hungry man, innovasian, kahiki, kershaws, kid cuisine
  frozen meal: lean cuisine, lean pockets, life cuisine, marie callenders, mccain meal, michael angelos
  frozen meal: michelinas, my muscle chef, night hawk, on the menu, pf changs, power bowls, real good foods
  frozen meal: saffron road, simply steamers, smart made, smart ones, smartmade, stouffers, swanson dinner
  frozen meal: swanson skillet, sweet earth, tai pei, tattooed chef, vh steamers, weight watchers frozen
  frozen meal: weight watchers meal, youfoodz, zatarains frozen
  frozen vegetables: arctic gardens, green isle, picsweet, pictsweet, steamfresh
  fruit snacks: annies bunny fruit, bear yoyo, black forest snacks, frt smiles, fruit by the foot
  fruit snacks: fruit gushers, fruit roll ups, fruit smiles, fruit strings, fruit winders, funables, gushers
  fruit snacks: motts snacks, roll ups, scooby snacks, stretch island, yoyo bear, yumearth
  gin: beefeater, bombay sapphire, gordons, hendricks, tanqueray, whitley neill; ginger ale: canada dry
  ginger beer: bundaberg, old jamaica; golden syrup: lyles; graham crackers: honey maid
  granola: bear naked, blue frog, fuel10k, kind granola, lizis, love crunch, purely elizabeth
  granola bars: alpen bar, aussie bites, be natural, bel vita bar, bobos, brunch bars, carmans, chewy dipps
  granola bars: chewy quaker, deliciously ella, eat natural, fiber one, fibre now, fibre one, frusli, go ahead
  granola bars: hello bar, jordans frusli, jungle bar, kind bar, kind bars, kudos, larabar, made good
  granola bars: mother earth, nakd, nat val, nature valley, natures bakery, nice natural, nutri grain bar
  granola bars: nutri grain bars, quaker chewy, rice krispie squares, sunbelt, tasti, thats it, tracker bar
  granola bars: trubar, val nature, z bar; gravy: bisto, goldenfry, gravox, mayflower gravy, st hubert sauce
  green tea: oi ocha; gummies: albanese
  hard cider: 5 seeds, ace cider, angry orchard, aspall, bold rock, brothers cider, bulmers, crumpton oaks
  hard cider: frosty jacks, growers cider, henry westons, hunters dry, inchs, kopparberg, magners, old mout
  hard cider: orchard pig, orchard thieves, rekorderlig, savanna dry, scrumpy, sheppys, somersby
  hard cider: stowford press, strongbow, taurus cider, thatchers, westons, woodchuck, zeffer
  hard seltzer: high noon, truly, white claw; hash browns: alphabites, simply potatoes
  honey: airborne, arataki, beechworth, billy bee, nature nates, rowse, sue bee
  hot chocolate: abuelita, highlights choc, nestle cocoa, options choc, swiss miss
  hot dogs: ball park, bar s franks, bryan wieners, juicy jumbos, kayem franks, koegel, sahlens, top dogs
  hot dogs: vienna beef, wikinger, ye olde oak, zweigles
  hot sauce: cholula, crystal hot, culleys, el pato, el yucateco, encona, franks red hot, franks redhot
  hot sauce: huy fong, kaitaia fire, louisiana hot, marie sharps, melindas, nali, secret aardvark, tapatio
  hot sauce: texas pete, trappeys, valentina, yellowbird; hummus: fontaine sante, hope hummus, obela, sabra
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
  ice cream bars: paddle pop, peters drumstick, samanco, skinny cow, snickers ice, solero, splice bar
  ice cream bars: tonibell, trumpet, twister, weis bar, yasso; ice cream cones: askeys, joy cones
  ice pops: calippo, del monte lolly, fab lollies, fab lolly, fla vor ice, frosty fruits, fruju, fruttare
  ice pops: goodpop, jonny pops, luigis, mr freeze, otter pops, outshine, popsicle, rowntrees lolly
  ice pops: zooper dooper
  iced coffee: arctic coffee, barista bros, boss coffee, dare dbl, dare double, dare espresso, dare iced
  iced coffee: dare mocha, emmi caffe, farmers union iced, high brew, ice break, java monster, jimmys iced
  iced tea: arizona, brisk, fuze, gold peak, good host, honest tea, lipton brisk, lipton ice, liptons iced
  iced tea: milos famous, milos sweet, milos tea, nestea, peace tea, pure leaf, pureleaf tea, red diamond
  iced tea: snapple, steaz, swiss tea, tejava, tradewinds, turkey hill iced, turkey hill tea
  instant coffee: int roast, international roast, nescafe azera, sanka
  instant mashed potatoes: deb mash, hungry jack mashed, idahoan, potato buds, smash instant
  instant noodles: a sha, buldak, chapagetti, cup noodle, demae, fantastic noodles, gefen noodles, hao hao
  instant noodles: indomie, itsu noodle, jin ramen, kabuto, kang shi fu, koka, lucky me, mama noodles, mamee
  instant noodles: maruchan, mi goreng, mr noodles, mug shot, myojo, naked noodle, neoguri, nissin, nong shim
  instant noodles: nongshim, ottogi ramen, paldo, pot noodle, samyang, sapporo ichiban, shin ramyun, soba cup
  instant noodles: suimin, super noodles, top ramen, wai wai, yum yum noodles
  jam: anathoth, beerenberg, bonne mam, bonne maman, crofters, dalfour, duerrs, fruitfield, hartleys, ixl
  jam: knotts, mackays, polaner, robertsons, smckr, smkr, smuckers, st dalf, tiptree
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
  lemonade: calypso lemonade, country time lemonade, huberts, r whites, simply lemon, simply lemonade
  liqueur: archers, disaronno, jagermeister, southern comfort, tia maria
  lunch kit: hillshire snacking, lunchables, lunchly, lunchmakers
  mac and cheese: cracker barrel mac, easy mac, goodles, kd, kraft dinner
  malt drink: bournvita, horlicks, ovaltine
  margarine: becel, bertolli light, bertolli spread, blue bonnet, brummel brown, cant believe, clover spread
  margarine: country crock, earth balance, flora, flora buttery, golden cow, i cant believe
  margarine: i cant believe its not butter, icbinb, imperial spread, low low, meadow lea, nuttelex, olivani
  margarine: olivio, parkay, rama, shedds, smart balance, stork, stork bake, utterly butterly, vitalite
  margarine: willow spread; marmalade: golden shred; marshmallows: jet puffed; masa harina: harina pan, maseca
  mayonnaise: best foods, blue plate, dukes, heinz seriously, hellmanns, kewpie, kraft real, miracle whip
  mayonnaise: perinaise, praise, sir kensingtons, thomy, zoosh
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
  mints: smint, softmints, tic tac, trebor, xxx mints; molasses: brer rabbit; muesli: alpen, dorset cereals
  muffins: otis spunkmeyer; mustard: colmans, grey poupon, guldens, kosciusko, maille, plochmans
  naan: stonefire; noodles: kan tong noodles, wokka; nuts: emerald nuts, fisher nuts, kp nuts, nobbys
  oat milk: boring oat, chobani oat, earths own, minor figures, oatly, oatside, oatsome, planet oat
  oats: better oats, flahavans, harraways, lowan, mornflake, mush oats, oat so simple, oats overnight, porage
  oats: quick sachets, ready brek, scotts porage; oil: crisp n dry, mazola, wesson
  olive oil: calif olive ranch, california olive ranch, carbonell, cobram, graza, la espanola, partanna
  olive oil: pompeian, red island, squeaky gate, terra delyssa; omelette: just crack an egg
  orange juice: fl natural, fla nat, floridas natural, simply orange, trop prem, trop pure, tropicana, trpcna
  orange juice: uncle matts; orange liqueur: grand marnier; pancake mix: hungry jack, kodiak, krusteaz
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
  pecorino: locatelli; pectin: sure jell
  pickles: best maid, bicks, bubbies, claussen, famous daves pickle, gedney, grillos, milwaukee dill
  pickles: mrs elswood, mt olive, strubs, vlasic, wickles; pie: mrs smiths
  pie crust: pet ritz, ready crust, tenderflake; pie filling: comstock, lucky leaf; pierogi: cheemo, mrs ts
  pita chips: stacys
  pizza: banza pizza, brew pub, california pizza, casa di mama, caulipower, celeste, chicago town, cpk, crosta
  pizza: crosta mollica, delissio, digiorno, doet rist, dr oetker rist, dr oetker ristorante, ellios
  pizza: freschetta, giuseppe, goodfellas, heggies, home run inn, jacks pizza, jenos, lotzza motzza
  pizza: mama cozzis, mccain pizza, motor city, newmans pizza, outsiders pizza, palermos, papa giuseppi
  pizza: pizza express, red baron, risto, ristorante, ristorante pizza, romanos pizza, screamin sicilian
  pizza: takeaway pizza, tombstone, tonys pizza, totinos, wild mikes, zizzi
  pizza rolls: bagel bites, hot pkt, hot pkts, hot pocket, pillsbury pizza pops, pizza pops, tot pizza roll
  pizza rolls: totinos pizza rolls
  plant milk: alpro, australias own, little island, milklab, non dairy milk, not milk, nutty bruce, plenish
  plant milk: pureharvest, ripple milk, rude health, silk, vitasoy oat
  plant-based meat: beyond beef, beyond meat, boca, cauldron, frys family, gardein, impossible, lightlife
  plant-based meat: mccartney, meatless farm, morningstar, mrngstr, naked glory, sunfed, this isnt, tofurky
  plant-based meat: vegie delights, vivera, yves
  popcorn: act ii, angies, boom chicka pop, butterkist, cobs popcorn, cracker jack, cretors, crunch n munch
  popcorn: fiddle faddle, jolly time, lesser evil, metcalfes, orville, pop n good, pop secret, pop weaver
  popcorn: popcorn indiana, popcorners, poppycock, propercorn, skinny pop, smart food, smartfood
  pork pie: melton mowbray, pork farms; pork rinds: bakenets, macs skins, mr porky
  potato chips: baked lays, ballreichs, better made, better made chips, bluebird, boulder canyon, burts chips
  potato chips: calbee, cape cod, cape cod chips, chipmix, chipsticks, copper kettle, corkers, covered bridge
  potato chips: deep river, delisio, dirty chips, discos, eta ripples, eta uppercuts, frito lay
  potato chips: frito lay variety, golden flake, golden wonder, grain waves, grippos, hardbite
  potato chips: hawaiian kettle, heartland chips, herrs, hickory sticks, hoola hoops, hula hoops
  potato chips: humpty dumpty, hunky dorys, jack n jill, jagabee, jays chips, jumpys, keoghs, kettle brand
  potato chips: kettle chip, kettle cooked, kettle foods, king crisps, krunchers, ktl brand, lays
  potato chips: lays classic, lays stax, mackies crisps, manomasa, martins chips, mccoys, middleswarth
  potato chips: mikesells, miss vickies, mister potato, ms vickies, natural chip, nice n spicy, o donnells
  potato chips: old dutch, pipers, pom bear, popchips, popped chips, pringles, proper crisps, red rock deli
  potato chips: ridgies, roysters, rrd, ruffles, salt n shake, samboy, scampi fries, seabrook, sensations
  potato chips: simba, skips, smiths, snacka changi, snackachangi, snackrite hoops, snax crisps
  potato chips: sprinters chips, squares crisps, stackers, stackz, sun bites, sun chips, sunbites, tayto
  potato chips: terra chips, thins chips, tim cascade, tims cascade, tyrells, tyrrells, uncle chipps
  potato chips: uncle rays, uppercuts, utz, walkers, walkers baked, walkers max, wavy lays, wheat crunchies
  potato chips: willards, wise chips, wlkrs, zapps; powdered milk: marvel milk
  premixed cocktails: bacardi breezer, beatbox, buzzballz, cayman jack, cutwater, four loko, hard rated
  premixed cocktails: mikes hard, nutrl, palm bay, seagrams escapes, smirnoff ice, surfside, twisted tea
  premixed cocktails: vodka cruiser, wkd, woodstock cola
  pretzels: dots pretzels, flipz, parkers pretzels, pretzel crisps, rold gold, snyders, unique splits
  protein bars: aloha bar, atkins, barebells, builders bar, built bar, clif, fit crunch, fulfil, gomacro
  protein bars: grenade, kind prot, kind protein, kirkland protein, lenny larry, luna, met rx, musashi, no cow
  protein bars: nothing naughty, nugo, one bar, optimum bar, perfect bar, power crunch, pure protein, quest
  protein bars: robert irvine, rxbar, simply protein, think thin, trek, zone perfect
  protein powder: gold standard whey, isopure, myprotein, vega one, vital proteins
  protein shake: boost drink, core power, ensure, fairlife shake, for goodness shakes, glucerna, huel
  protein shake: iconic protein, ka chava, muscle milk, nurri, oikos pro shake, orgain, owyn, pediasure
  protein shake: premier protein, rokeby, slimfast, soylent, sustagen, svelte, ufit, up go
  pudding: aunty puddings, bonne maman dessert, cadbury pots, gu puds, milkybar dessert, pots co, rolo dessert
  pudding: snack pack pudding, sticky toffee pud, swiss miss pudding; pudding mix: my t fine, shirriff
  puff pastry: jus rol puff, pampas puff; pâté: shippams; raisin bread: soreen
  ready meal: balanced for you, compleats, count on us, gym kitchen, hormel compl, kevins natural, kirstys
  ready meal: lite n easy, pinch of nom, slimming world, strength meals
  rice: aeroplane rice, aunt caroline, bens original, botan, calrose rice, carolina rice, daawat
  rice: golden phoenix, india gate, kohinoor, kokuho, laila, mahatma, minute rice, nishiki, riceland
  rice: royal umbrella, songhe, success rice, sunrice, three ladies, tilda, uncle bens, veetee, zebra basmati
  rice cakes: crispy minis, quaker rice crisps, snack a jacks, sunrice thins; rice mix: rice a roni, zatarains
  rice pudding: ambrosia rice, kozy shack, muller rice; rice vinegar: nakano
  root beer: a w root, dads root beer, ibc root, virgils
  rum: bacardi, bundaberg rum, captain morgan, havana club, kraken, malibu
  salad dressing: briannas, hidden valley, kens, kens steak house, kens steakhouse, litehouse, marzetti
  salad dressing: olive garden, renees, wishbone
  salsa: chi chis, fresh cravings, green mountain gringo, herdez, mrs renfros; sandwich: uncrustables
  sandwich cookies: dbl stuf, double stuf, golden oreo, mega stuf, oreo dbl stuf, oreo double stuf, oreo thins
  sandwich cookies: twist shout; sandwich thins: warbs thins, warburtons thins; sardines: king oscar
  sausages: banquet brown, british bangers, brown n serve, jmdn, jolly hog, jones dairy, odoms
  sausages: peppercorn sausages, porkinsons, powters, purnells, swaggertys, tennessee pride
  sherry: croft original, harveys bristol; shortening: cookeen, copha, kremelta, trex
  sloppy joe sauce: manwich; smoked sausage: conecuh, kiolbassa, lil smokies, litl smokies, roger wood, zummos
  snack bars: brunch bar, k time, kind dark, kind minis, kind nut, kind thins, lcms, one square meal
  snack bars: rice krispie treats, rice krispies squares, rice krispies treats, special k bar, walks into
  snack cakes: ah caramel, angel cake slices, balconi, barny, choco pie, chocodiles, cloud cakes
  snack cakes: cosmic brownies, devil dogs, ding dongs, drakes, entenmanns, french fancies, gansito, ho hos
  snack cakes: hostess, jos louis, kipling, krimpets, little bites, little debbie, marinela, may west
  snack cakes: moon pie, mr kip, mr kipling, mrs crimbles, mrs freshleys, nutty buddy, passion flakie
  snack cakes: pinguinos, ring dings, sno balls, star crunch, suzy q, tastykake, twinkies, vachon, yodels
  snack cakes: zebra cakes
  snack mix: balaji, bhuja, bikaji, bikano, bits bites, bugles, cheerios mix, chex mix, combos, crispy mix
  snack mix: gardettos, graze, haldirams, munchies mix, munchos, twistos
  soda: 7up, agrum, appletiser, barqs, barritts, barrs, ben shaws, big k, big red, big red soda, big shot
  soda: cactus cooler, calpico, calpis, cheerwine, chilsung, cidona, club lemon, club orange can, crush grape
  soda: crush orange, crush soda, culture pop, dads root, dalstons, dandelion burdock, diet dew, dr bob
  soda: dr pep, dr pepp, dr pepper, dr perky, dr thunder, drpepper zero, dt dew, dt dr pepper, fanta
  soda: fanta org, fanta zero, faygo, fentimans, fever tree, fresca, fresca zero, grapette, hansens, inca kola
  soda: irn bru, iron brew, jarritos, jones soda, kickapoo, kirks lemonade, kirks pasito, l and p
  soda: lemon paeroa, lemsecco, lift lemon, lilt, limca, manzanita, mello yello, milkis, mirinda
  soda: mirinda orange, mountain dew, mountain holler, mountain lightning, mountain lion, moxie, mr pibb
  soda: mt dew, mtdew, mtn dew, mtn dw, mug root, nehi, olipop, orangina, pasito, passiona, pepper zero
  soda: pepsi zero, pibb, poppi, ramune, rock shandy, royal crown, rubicon, sanpell, sarsi, seven up
  soda: shasta cola, shasta soda, shasta twist, sidral, sierra mist, solo can, solo lemon, solo zero
  soda: sparkling duet, sparletta, sprite, sprite zero, squirt, squirt soda, squirt zero, starry, sun drop
  soda: sun kist, sunkist, tango, tango orange, thums up, tizer, twist up, twizza, vernors, vimto fizzy, zevia
  soda bread: mccambridge
  soup: amys soup, avonmore soup, campbells chunky, chunky soup, covent garden, cully sully soup, cup a soup
  soup: dinty moore, erin soup, glorious soup, habitant, hansells soup, heinz big soup, heinz classic
  soup: la zuppa, maggi soup, new covent, new covent garden, pitango, progresso, well yes, yorkshire provender
  soup mix: bear creek, mrs grass, recipe secrets; soy milk: bonsoy, vitasoy
  sparkling water: aha sparkling, bubblr, bubly, bubly bounce, canada dry seltzer, clear american
  sparkling water: gerolsteiner, klarbrunn, la croix, liquid death, mineragua, montellier, nixie, pellegrino
  sparkling water: perrier, poland sparkling, polar seltzer, san pellegrino, schweppes infused, sodaly
  sparkling water: sparkling ice, spindrift, topo chico, waterloo
  sparkling wine: andre brut, bucks fizz, chandon, cooks brut, freixenet, jansz, korbel, la marca, lanson
  sparkling wine: lindauer, martini asti, mionetto, moet, nozeco, veuve
  spice mix: aromat, grill mates, johnnys seasoning, mrs dash, weber seasoning
  sports drink: 100plus, aquarius, bodyarmor, bodyarmour, electrolit, energade, g zero, gatorade
  sports drink: gatorade frost, gatorade zero, gatorlyte, gatrd, gtrd, hundred plus, lucozade sport, maximus
  sports drink: mizone, pedialyte, pocari, powerade, prime hydration, propel, pwrade, vitamin water
  spring rolls: chiko roll; sprinkles: cake mate, dollar sweets
  stock: campbell real, campbells real, college inn, imagine broth, kettle fire, kitchen basics stock, massel
  stock: pacific broth, swanson; stuffing: paxo, stove top; suet: atora
  sugar: billingtons, dixie crystals, imperial sugar, lantic, redpath
  sunflower seeds: bigs, david seeds, spitz
  sushi: bento sushi, hissho, snowfox, sushi daily, wasabi sushi, zenshi; sweet pickle: branston pickle
  sweetener: canderel, hermesetas, lakanto, natvia, splenda, sugar twin, sweet n low, truvia
  taquitos: delimex
  tea: barrys, barrys gold, bell tea, bigelow, boh tea, brooke bond, bushells, celestial, choysa, clipper
  tea: dilmah, five roses tea, freshpak, glen tea, good earth tea, harney, higher living, joko, king cole
  tea: lipton yellow, luzianne, lyons, lyons gold, madura, nambarrie, nerada, numi, pg tips, pukka, punjana
  tea: red rose, salada tea, scottish blend, stash, taj mahal, tata tea, tazo, teapigs, tetley, thompsons tea
  tea: traditional medicinals, twinings, typhoo, wagh bakri, yogi, yorkshire gold
  tequila: casamigos, don julio, espolon, hornitos, jose cuervo, patron, sauza
  teriyaki sauce: bachans, mr yoshidas, soy vay; toaster pastries: pop tart, toaster strudel
  tortilla chips: calidad, ccs, donkey chips, doritos, doritos cool, el milagro chips, food should taste good
  tortilla chips: garden of eatin, juanitas chips, julios, late july, latej, manomasa chips, mexicano, mi nina
  tortilla chips: mission chips, old dutch arriba, on the border, paqui, que pasa, santitas, siete chips
  tortilla chips: takis, tia rosa, tostitos, xochitl
  tortillas: casa mendosa, farrahs, la tortilla factory, mission carb, ole xtreme, romeros, tortillaland
  tortillas: tumaros, wonder wraps, xtreme well, xtreme wellness
  vegan cheese: bio cheese, chao, daiya, follow your heart, miyokos, sheese, violife
  vegetarian sausages: field roast, tonzu; veggie burgers: dr praegers, gardenburger
  veggie chips: eat real, harvest snaps, inner peas, off the eaten path, sensible portions, vege chips
  veggie chips: veggie straw
  vodka: absolut, belvedere, ciroc, glens, grey goose, ketel, ketel one, new amsterdam, pinnacle
  vodka: russian standard, skyy, smirnoff, stoli, svedka, titos; waffles: eggo
  wheat biscuits: vita brits, wheat bix; whipped cream: cool whip, reddi wip
  whipped topping: anchor squirty, dream whip, truwhip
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
