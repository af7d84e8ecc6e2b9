/** The shops' own brands as tills print them. They name no food. */
export const STORE_BRANDS = `
  365wfm, ah, ahold, albertsons, aldi, aldis, alesto, always fresh, always save, always tender, amazon fresh
  amazon kitchen, americas choice, aplenty, appleton, archer farms, asda, ashfield, bakers corner, bakers life
  baresa, barissimo, bashas, bay fishmongers, beaumont, belle vie, benner, benton, bentons, berkley jensen
  berryhill, best buy, best choice, best yet, bettergoods, bi lo, big y, birchwood, bjs, black gold, blue menu
  boswell, bowl basket, bramwells, brannans, breakfast best, bremer, broad oak, brookdale, brookshires
  budgens, burmans, by sainsburys, byerlys, carlini, casa mamita, centra, central market, centrella, checkers
  chef select, chefs cupboard, chefs larder, cherrywood, cirkel, city market, clancys, clover valley, cls, cm
  cold storage, coles, coles kitchen, coles simply, colway, community co, comp, compliments, cooks ingredients
  coolree, coop, coop irr, corale, countryside, cowbelle, cp, cp irr, crav n, creamfields, crestwood
  crownfield, cucina, culinary circle, daily basics, dairy manor, dairyfine, dakota, damora, dchy
  deli originals, deluxe, demoulas, deutsche kuche, dillons, dominion, drakes farm, ds, duchy, dulano, dunnes
  dunnes stores, earth fare, earth grown, earthgrown, eastmans, ee, elevation, elmsbury, emporium, equate
  eridanous, es, ess, essensia, essential everyday, essentials, essev, estnl, everyday, everyday essentials
  everyday value, extra special, fairprice, fairway, farm boy, farmdale, farmers harvest, farmers market
  farmfoods, farmwood, favorite day, fd, fg, finast, finest, first choice, first street, fit active, fl
  flavorite, fmv, food basics, food city, food club, food lion, food lovers, foodhold, foodland, foodtown
  forresters, four seasons, fred meyer, frederiks, freedom foods, fremont, fresh market, fresh selections
  freshco, freshness guaranteed, freshona, friendly farms, frys, fs, full circle, fyfga, gardenline, gdgthr
  gelatelli, genuardis, gg, giant, giant eagle, glensallagh, gnws, goldenvale, goldhen, good gather
  goodness me, great value, greengrocer, greenvale, greenwise, grocery outlet, growers harvest, gu
  guaranteed value, gv, gw, h w nevills, hannaford, happy belly, happy farms, harris teeter, harvest basket
  harvest fare, harvest morn, hcf, hearty food, hearty food co, heb, hebo, heinens, hemis fares, hemisfares
  heritage farm, hfc, hill country, hillcrest, hmstd, hnfd, homebrand, homeland, honest value, housebrand, ht
  htgf, hubbards, hv, hwn, hy top, hyv, hyvee, iceland, iga, imperfectly tasty, ingles, inisvale
  inner goodness, inspired cuisine, international cuisine, ironbark, irres, irresistibles, italiamo, j james
  jewel osco, jindurra, journey to, js, just essentials, just organic, kania, key food, king kullen
  king soopers, kirkland, kirkland signature, kirkwood, kr, krgr, kro, kro nat, kroger, ks, kwik trip, lacura
  laura lynn, lidl, life smart, lighthouse bay, little salad bar, livegfree, logix, longos, loven fresh
  lowes foods, luc, lucerne, lunch buddies, lunds, lyttos, macro, mama cozzi, mamia, marianos, market 32
  market basket, market district, market fare, market pantry, market street, marketside, marks and spencer
  mary anns, master choice, mccolls, meadow fresh, meijer, members mark, merchant gourmet, merevale, metro
  mi tienda, milbona, millville, mjer, mjr, mks, mkside, mktsd, mm, mns, monarc, morr, morrisons, mp, ms
  ms molly, natural grocers, naturally imperfect, nature nectar, nature promise, nature sweet, natures basket
  natures nectar, natures pick, natures place, natures promise, never any, nevills, new world, newgate
  nightingale, nisa, nn, no frills, no name, np, ntrs, o organics, oak lane, oaklands, ocado, ocean rise
  ocean royale, odd bunch, oh so natural, oorg, oorgnc, open nature, opn, opn nat, organic market, our family
  our finest, pak n save, pams, pams value, panache, parade, park street, parkview, pasar, pathmark, pavilions
  pbx, pc, pc blk, pc org, pc splendido, pcbm, pco, pick n pay, picknsave, piggly wiggly, plant chef, pnp
  presidents choice, priano, price chopper, price rite, primo taglio, private selection, prsl, prvt, psel, psr
  psst, pub, publix, pueblo lindo, puraqua, pure valley, purple cow, pvt, qfc, raleys, ralphs, randalls
  redmere, redmere farms, refreshe, reggano, remano, richfood, ritebrand, rndy, rooster brand, rosedene
  rosedene farms, roundys, rowan glen, rowan hill, safeway, safeway select, sainsburys, sams, sams choice
  save a lot, save mart, save on, savers, savoritz, sb, schnucks, se grocers, season choice, seasons choice
  seg, sel, selec, selection, sfm, sfwy, sfy, sgn, shaws, sheng siong, shoppers value, shoprite, shurfine
  shurfresh, sig, sig cafe, sig sel, signature, signature cafe, signature select, signature tastes, sigsel
  simple truth, simple truth organic, simply balanced, simply better, simply enjoy, simply nature
  simply sumptuous, smart buy, smart final, smart option, smart price, smart sense, smart way, smpl trth
  smpltr, smtr, snackrite, snaktastic, sobeys, soleil, sondey, southern grove, southern home, spar
  spartan brand, spec sel, specially sel, specially selected, sprinters, sprouts farmers, srbb, ssc, sstc
  stamford, stater bros, stew leonards, sto, stockwell, stonemill, stop and shop, strathvale, sun harvest
  sundae shoppe, sunny select, sunspun, suntrail, suntrail farms, supervalu, suraj, sv, sweet additions
  sweet harvest, sweet vine, taste difference, taste of inspirations, taste republic, tesco, tfin, thats smart
  the fishmonger, tippy toes, tj, tjs, tnt, topco, tops, tower gate, trader joes, true goodness, tsc, ttd
  tuscan garden, ukrops, urban eats, valu time, value corner, vemondo, village bakery, vitasia, vons, waitrose
  walmart, warren sons, waterfront, wb, weg, wegmans, weis, wellsley, westacre, western family, wf, wfm, wfmo
  wgmn, wgmns, white mill, wholesome pantry, wild fork, wild harvest, willow farm, winco, winn dixie, woodcote
  woodside, wool, woolworths, woolworths cook, world kitchen, world table, worldwide foods, wp, wr, wr ess
  wress, ww, wylwood, yes organic, yoguri
`;

/** Makers of many foods, and makers whose name has a food word that is not the product. */
export const MAKER_BRANDS = `
  aashirvaad, adolphs, ainsley, ajinomoto, al fez, al fresco, alpha foods, amoy, amul, amylu, amys, andy boy
  angas park, annalisa, annie chun, annies, apple eve, applegate, applegate farms, aqua star, ardmona, argo
  arm hammer, armour, aroy d, arrowhead mills, ashoka, assi, aunt bessies, aunt jemima, avonmore, ayam, aylmer
  badia, badshah, bakers, bakery fresh, ballymaloe, banquet foods, bar s, barkers, batchelors, bb, bc, beehive
  belazu, bell evans, bellevan, bernard matthews, bertocchi, bertolli, betty crocker, bh, bibigo, binggrae
  biona, birch benders, birds eye, birdseye, black cat, black diamond, black farmer, blue bay, blue dragon
  blue ridge, boars head, bob evans, bobs red mill, bokomo, bolthouse, bolthouse farms, bonduelle, bonne chere
  borden, botticelli, bowery, brady family, bragg, brds, breakstones, bright farms, brinks, bruces, bryan
  buitoni, bush brothers, butcher box, butterball, cal organic, califia, carando, carnation, carolina
  carrolls, casa fiesta, cascadian farm, cavendish farms, cento, cerebos, changs, chaokoh, charlie bighams
  chelsea, chin su, ching secret, chings, chiq, chosen foods, christie, chung jung one, cirio, cj, cj foods
  clonakilty, clover sonoma, club house, cock brand, colavita, coleman, coleman natural, columbus, contadina
  continental, cooked perfect, cooks co, cracker barrel, craigs, csr sugar, cully sully, daawat foods
  dairy fresh, dak, dan d pak, david, deans, deep foods, del monte, del real, delmaine, denny, dennys
  devondale, di lusso, diestel, dietz, dietz watson, divina, dm, doet, dole, domino, don, dongwon, dorot
  dorsogna, double horse, dr oetker, dragon brand, driscolls, durkee, earthbound, east end, eckrich, ed smith
  eden, edgell, edmonds, el mexicano, el sembrador, enterprise, eskort, eta, everest, farmer brown
  farmer john, farmland, farmland foods, fatti monis, feather brand, ferndale, filippo berio, finnebrogue
  fiorucci, fishers, flav r pac, fleischmanns, florette, fortune, foster farms, fountain, frank cooper
  frenchs, fresh express, fresh gourmet, freshlike, frtl, fud, galtee, garden fresh, gardenia, gefen, geisha
  general mills, gits, glenryck, glico, gm, gold medal, gold n plump, golden boy, golden circle, good seasons
  gotham greens, gourmet garden, goya, grace, great lakes, green giant, greggs, gregs, gressingham, grimmway
  gullon, gwaltney, haddon house, haidilao, haioreum, hanover, hans, hatfield, healtheries, healthy boy, heck
  heinz, hellers, hemplers, higgidy, hillandale, hillshire, hillshire farm, home chef, homepride, honeysuckle
  horizon, hormel, house foods, house of raeford, hoyts, huletts, hunts, huon, huttons, hz, iberia
  idaho spuds, imana, immaculate, ina paarman, indian life, indiana kitchen, inghams, italpasta, ito en, itsu
  iwisa, jamie oliver, janes, jd, jennie o, john soules, john west, jongga, josephs, juanitas, jus rol
  just bare, justins, kadoya, kahns, kame, kawan, kayem, keelings, keens, kelloggs, kerry, khong guan
  king arthur, kiran, kitchen basics, kite hill, knorr, knudsen, koo, koon chun, kp, kraft, krakus, kretschmar
  kunzler, la cena, la choy, la costena, la fe, la gina, la moderna, la morena, la preferida, la victoria
  lakeside, land o lakes, latina, lawrys, laxmi, le sueur, leaderbrand, lee brand, lee kum kee, libby, libbys
  liebers, lilydale, linda mccartney, lisas, little leaf, lkk, lloyds, loma linda, lotte, louis kemp, lucks
  lucky star, lundberg, ma ling, mae ploy, mae ranong, maesri, maggi, magnolia, mai kai, mama lucia, mama sita
  manischewitz, manning valley, manns, maple leaf, maple lodge, marcangelo, margaret holmes, margaritaville
  margherita, mariani, marigold, martins, marukan, marys, mash direct, masterfoods, mastronardi, mattessons
  maxims, mccain foods, mccanns, mccormick, mckenzies, mdh, meadow fresh, megachef, meiji, melissas
  meredith dairy, mezzetta, mingle, mister bee, mizkan, mori nu, morinaga, morton, mountaire, moy park
  mr organic, mrs balls, mtr, mucci, muir glen, murrays, mutti, nabisco, nalley, nanak, nandos, napolina
  nasoya, natco, nature raised, natures path, naturipe, near east, nestle, newmans own, nielsen massey
  niman ranch, nirav, nirmal, nulaid, oak, obento, ocean mist, odlums, odysea, old el paso, olivieri, olymel
  om, orca bay, organic girl, organic valley, orion, ortega, oscar mayer, osem, otafuku, ottogi, pac
  pace farm, pace foods, pacific foods, pams finest, panda brand, pandaroo, panera, paskesz, patel
  pearl milling, pearl river, pepperidge farm, perdue, perfection fresh, pero, pf, pics, pilgrims, pillsbury
  plainville, pokka, prairie farms, prairie fresh, prima della, prima taste, primal kitchen, primo, princes
  priya, pulmuone, quaker, rachael ray, rainbow chicken, rajah, rana, ready pac, red gold, resers, rhodes
  rienzi, robertsons spice, robin hood, rokeach, roma foods, rosarita, rosella, rosina, royco, rudds, sabrett
  sacla, sadaf, sadia, sanderson, sanitarium, sanpellegrino foods, santa cruz, saputo, sara lee, sarsons
  sasko, saxa, schneiders, schwartz, sea best, sea cuisine, sealord, seapak, seeds of change, sempio
  seng choon, shady brook, shan, shana, shaws meats, shirakiku, shultz, signature farms, silver spoon
  simply asia, simply organic, sinsin, smart chicken, smithfield, snowflake, so delicious, sorrento, spc
  spectrum, spekko, spice classics, spice islands, spice world, spring gully, springer mountain, squid brand
  st dalfour, st helens, st hubert, stahl meyer, star fine, steggles, stonewall, sugardale, sujata, sun luck
  sunbeam foods, sunny queen, sunrise soya, sunset, sunshine, sunsweet, surasang, swad, synear, sysco
  taco bell, tai hua, talleys, tanimura, tararua, tassal, tasteful selections, tastic, tasty bite, tata
  tate lyle, taylor farms, tegel, tg, tgi fridays, tgif, thai kitchen, three deer, three threes, tiparos
  tones, toufayan, trident seafoods, tropical cheese, trs, tyson, uncle tobys, unico, vadilal, val verde
  valcom, valley fresh, verde valle, verka, very lazy, vh, vigo, village farms, vita, vitarroz, volpi, waitoa
  wang, want want, watkins, watties, wayne farms, wei chuan, wellingtons, whataburger, white wings, whitworths
  wholesome, wholesum, wholly, wild planet, windset, woh hup, wonderful, woodland, wright, yamasa, yeos
  youngs, yutaka, ziyad, zuru
`;
