import { parseFoodTable } from '../parseTable';

const SOUTH_ASIAN_BRAND_FOODS = `
  bottled water: bailley, bisleri, kinley, rail neer
  candy: alpenliebe, hajmola, kaccha mango, mango bite, melody toffee, pulse candy; cereal: kelloggs chocos
  cheese puffs: bingo mad, bingo tedhe, mad angles, solid masti, tedhe medhe
  chewing gum: boomer gum, center fresh, centre fresh, happydent
  chocolate: 5 star chocolate, amul dark, cadbury fuse, cadbury gems, cadbury perk, dairy milk silk
  chocolate: five star chocolate, kitkat dessert, nestle munch; cola: thumps up
  condensed milk: milkmaid, mithai mate
  cookies: bikis, britannia good, britannia milk, britannia tiger, britannia treat, hawaian cookies, jim jam
  cookies: jimjam, karachi bakery, little hearts, marie gold, marie light, mariegold, milano parle, moms magic
  cookies: nutrichoice, parle hide, pure magic, sooper, sunfeast bounce, sunfeast farmlite, sunfeast moms
  cookies: tiger krunch, treat jim, unibic, vita marie
  cooking oil: fortune vivo, ruchi gold, saffola active, saffola gold, saffola tasty, saffola total
  crackers: britannia 5050, maska chaska, nutri choice cracker, parle monaco
  drink mix: badam drink, glucon d, glucond, rasna; flavored milk: amul kool, cavins
  ground coffee: bru green label, cothas, leo coffee, narasus; honey: dabur honey
  ice cream: arun icecream, havmor, kwality, kwality walls, vadilal ice
  instant coffee: bru gold, bru instant, continental xtra, nescafe sunrise
  instant noodles: chings noodles, knorr soupy, kottu mee, maggi atta, maggi min, maggi minute, prima kottu
  instant noodles: yippee; jam: kissan mix, kissan mixed
  juice: b natural, paper boat, paperboat, real activ, real fruit power, shezan
  ketchup: kissan fresh tomato, kissan tomato, maggi hot sweet; malt drink: complan, maltova, nestomalt
  mango juice: mazaa; margarine: amul delicious, astra margarine, nutralite
  mayonnaise: funfoods veg, veeba eggless, veeba mayo
  milk: amul gold, amul moti, amul shakti, amul slim, amul taaza, amul taza, arokya, goodlife, milkpak
  milk: nandini toned, olpers, taaza; papadums: lijjat; popcorn: act2
  potato chips: balaji wafers, bingo chips, too yumm, uncle chips
  powdered milk: amulya, nestle everyday, ratthi, sagar smp; rusks: toastea; sesame oil: idhayam
  shortening: dalda; soda: appy fizz, bovonto, campa, elephant house, jeeru masala, lahori zeera, pakola
  soy chunks: lanka soy, nutrela; sunflower oil: gold winner, goldwinner, sunlite, sunpure, sunrich
  sweetener: sugar free gold, sugar free natura
  tea: avt premium, chakra gold, danedar, girnar, ispahani, kanan devan, society tea, tapal, tata agni
  tea: tata chakra, three roses, watawala; yogurt: amul masti, epigamia
`;

const EAST_ASIAN_BRAND_FOODS = `
  beer: cass fresh, hite; bottled water: samdasoo; candy: kasugai, malang cow, puccho
  cheese puffs: banana kick, jolly pong, kkokkalcorn, turtle chips; chili oil: lgm; coffee: ucc
  cookies: chocorooms, couque dasse, home run ball, kancho; energy drink: bacchus, vita 500
  hot pot base: little sheep; ice cream bars: babambar; iced tea: vita lemon, wanglaoji, wong lo kat
  instant coffee: kanu, maxim mocha, maxim original, maxim white, mocha gold
  instant noodles: ansung, ansungtangmyun, baijia, demae iccho, doll noodle, donbei, gomtang, jml, kokomen
  instant noodles: ksf, master kong, nissin demae, nissin raoh, nongshim shin, raoh, teumsae, tung i
  instant noodles: unif bowl, unif noodle; jello: jin jin; kimchi: chongga; miso: hikari miso, marukome
  natto: okame; potato chips: honey butter chip, jagariko, pocachip, swing chip
  rice crackers: bin bin, kameda; snack cakes: moncher; soda: arctic ocean, hey song, heysong
  soju: chamisul, chum churum, chumchurum, jinro; soy milk: vegemil; sparkling water: chi forest, genki forest
  sports drink: pocari sweat
`;

const SOUTHEAST_ASIAN_BRAND_FOODS = `
  beer: bintang, red horse, singha; black pepper: ladaku
  bottled water: absolute distilled, cactus mineral, cleo, le minerale, natures spring, spritzer, summit water
  bottled water: wilkins; bread: sari roti, sariroti; burgers: ramly; canned tuna: century tuna, san marino
  cereal: energen, nestum; cheese: eden cheese, prochiz, quickmelt
  cheese puffs: cheez it ring, chiki, chippy, clover chips, taro net
  chocolate: beng beng, choc nut, chocnut, cloud 9, silverqueen; chocolate milk: chuckie, moo choco
  coffee: cafe du monde, kapal api, trung nguyen; cookies: roma kelapa, slai olai
  cooking oil: alif, baguio oil, bimoli, buruh, cap helang, filma, fortune minyak, golden fiesta, knife oil
  cooking oil: kunci mas, minola, saji, sania, seri murni, sunco, tropical minyak, vesawit; cordial: marjan
  corn nuts: boy bawang; crackers: fita, gery malkist, magic flakes, malkist, ping pong cracker, rebisco
  drink mix: nutrisari; fish sauce: 3 crabs; flour: cakra kembar, cap sauh, segitiga biru; gravy: mang tomas
  hot dogs: tender juicy; ice cream: aice
  iced tea: c2 apple, c2 green, c2 lemon, frestea, fruit tea sosro, heaven earth, ichitan, nu green tea
  iced tea: oishi green, pucuk harum, sosro, teh botol, teh gelas, teh kotak, teh pucuk
  instant coffee: abc kopi, ah huat, aik cheong, alicafe, good day cappuccino, good day coffee
  instant coffee: good day mocacinno, indocafe, kopiko black, kopiko blanca, kopiko brown, luwak, mocacinno
  instant coffee: oldtown, owl kopitiam, san mig coffee, top coffee, torabika, vinacafe
  instant noodles: acecook, cintan, maggi asam, maggi ayam, maggi curry, maggi hot cup, maggi kari, maggi mee
  instant noodles: maggi tomyam, mama creamy, mama cup, mama pork, mama shrimp, mama tom yum, mi sedaap
  instant noodles: mie sedaap, mykuali, omachi, payless xtra, pop mie, popmie, quickchow, sarimi, sedaap
  instant noodles: supermi, vifon; jello: inaco; juice: buavita, floridina, zest o, zesto; kecap manis: bango
  ketchup: jufran; margarine: blue band, blueband, dari creme, star margarine; mayonnaise: ladys choice
  milk: bear brand, bearbrand, cowhead, dutch lady, farm fresh uht, frisian flag, goodday milk, greenfields
  milk: hl milk, indomilk, magnolia fresh, ultra milk, ultramilk, vinamilk
  peanuts: dua kelinci, nagaraya, ngan yin, tong garden
  potato chips: chitato, japota, nova cheddar, nova country, nova multigrain, piattos, potabee, qtela, vcut
  powdered milk: anlene, birch tree, dancow, fernleaf; sardines: ligo, mega sardines, youngs town
  sausages: kanzler; seaweed snacks: tao kae noi, taokaenoi; snack cakes: apollo layer, fudgee barr
  spice mix: sajiku; stock: magic sarap, masako; sugar: gulaku; tea: boh, chatramue, sariwangi, tong tji
  tofu: unicurd; wafers: nabati, richeese, stik o, tango wafer; yogurt drink: cimory, dutch mill, solivite
`;

const MIDDLE_EASTERN_BRAND_FOODS = `
  bottled water: al ain water, arwa, berain, hayat water, mai dubai, masafi
  cheese spread: puck jar, puck spread; cooking oil: afia; cream cheese: kiri; croissants: 7days
  evaporated milk: luna milk, rainbow evap, rainbow milk; ground coffee: mehmet efendi, najjar
  juice: lacnor essentials, rani float, suntop; malta: barbican, fayrouz, moussy
  potato chips: chipsy, oman chips, sohar chips; tea: ahmad tea, al kbous, alokozay, caykur, do ghazal, rabea
`;

const LATIN_AMERICAN_BRAND_FOODS = `
  candy: de la rosa, duvalin, mazapan, pulparindo, vero mango; coffee: cafe caribe, pilon, sello rojo
  cookies: canelitas, chokis, emperador; crackers: ducales, excelsior water, saladitas; hot chocolate: ibarra
  hot sauce: pickapeppa; jerk seasoning: walkerswood; juice: boing
  malta: amstel malta, malta goya, malta guinness, maltina, pony malta, supermalt, vitamalt
  milkshake: nurishment, supligen; potato chips: sabritas; snack cakes: submarinos
  soda: bigga, guarana, mundet, postobon, sangria senorial
`;

const AFRICAN_BRAND_FOODS = `
  beer: gulder, hansa, tusker; bottled water: aquelle, eva water, keringet; buttermilk: inkomazi
  cereal: weetbix bokomo; cheese spread: melrose; chewing gum: chappies
  cookies: choc kits, nuvita, zoo biscuits
  cooking oil: elianto, excella, fresh fri, freshfri, kings oil, mamador, power oil, salit, top fry
  corned beef: bull brand; custard: ultramel; flour: ajab, golden cloud; hard cider: hunters gold, savanna
  juice: afia juice, chi active, chi exotic, chivita, pick n peel; ketchup: all gold tomato, peptang
  maize meal: ace maize, dola maize, hostess maize, impala maize, jogoo, ndovu maize, nyala, pembe maize
  maize meal: soko maize; margarine: prestige margarine; pasta: fattis, santa lucia
  porridge: famila, futurelife, jungle oats, maltabella, morvite; potato chips: urban bites
  powdered milk: cowbell, peak powder, peak refill; rice: mama gold, royal stallion; rooibos: laager
  rusks: ouma; salt: kensalt; sardines: titus; shortening: kasuku, kimbo fat
  soda: bigi, fanta chapman, krest, lacasera, stoney; spice mix: six gun
  stock cubes: knorrox, maggi cubes, maggi star; sugar: dangote sugar, illovo, kabras, mumias, selati
  sunflower oil: sunfoil; tea: fahari, five roses, kericho gold, ketepa, trinco; tomato paste: gino, tasty tom
  vegetable oil: devon kings; yogurt: daima yoghurt
`;

/** Regional brands that shops print in place of the food. They match like `BRAND_FOODS`. */
export const REGIONAL_BRAND_FOODS = parseFoodTable(
  [
    SOUTH_ASIAN_BRAND_FOODS,
    EAST_ASIAN_BRAND_FOODS,
    SOUTHEAST_ASIAN_BRAND_FOODS,
    MIDDLE_EASTERN_BRAND_FOODS,
    LATIN_AMERICAN_BRAND_FOODS,
    AFRICAN_BRAND_FOODS,
  ].join(''),
);
