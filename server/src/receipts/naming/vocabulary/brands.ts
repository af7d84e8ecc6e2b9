/** The shops' own brands as tills print them. They name no food. */
export const STORE_BRANDS = `
  365wfm, ah, ahold, albertsons, aldi, aldis, alesto, always fresh, always save, amazon fresh, amazon kitchen
  aplenty, appleton, archer farms, asda, ashfield, bakers corner, baresa, barissimo, bay fishmongers, beaumont
  belle vie, benner, benton, bentons, berkley jensen, berryhill, best choice, best yet, bettergoods, big y
  birchwood, bjs, black gold, blue menu, boswell, bowl basket, bramwells, brannans, breakfast best, bremer
  broad oak, brookdale, brookshires, budgens, burmans, by sainsburys, byerlys, carlini, casa mamita, centra
  central market, checkers, chef select, chefs cupboard, cherrywood, cirkel, clancys, clover valley, cls, cm
  cold storage, coles, colway, community co, comp, compliments, cooks ingredients, coolree, coop, coop irr
  corale, countryside, cowbelle, cp, cp irr, crav n, creamfields, crestwood, crownfield, cucina, daily basics
  dairy manor, dairyfine, dakota, damora, dchy, deluxe, deutsche kuche, dillons, dominion, drakes farm, ds
  duchy, dulano, dunnes, dunnes stores, earth grown, earthgrown, eastmans, ee, elevation, emporium, equate
  eridanous, es, ess, essential everyday, essentials, essev, estnl, everyday, everyday essentials
  extra special, fairprice, fairway, farm boy, farmdale, farmers harvest, farmers market, farmfoods
  favorite day, fd, fg, finest, first choice, first street, fit active, fl, food basics, food city, food club
  food lion, food lovers, foodhold, foodland, foodtown, forresters, four seasons, fred meyer, frederiks
  freedom foods, fremont, fresh market, freshco, freshness guaranteed, freshona, friendly farms, frys, fs
  full circle, fyfga, gardenline, gdgthr, gelatelli, gg, giant, giant eagle, glensallagh, goldenvale, goldhen
  good gather, goodness me, great value, greengrocer, greenvale, greenwise, grocery outlet, growers harvest
  gu, gv, gw, h w nevills, hannaford, happy belly, happy farms, harris teeter, harvest basket, harvest fare
  harvest morn, hcf, hearty food, hearty food co, heb, hebo, heinens, heritage farm, hill country, hillcrest
  hmstd, hnfd, homebrand, homeland, housebrand, ht, htgf, hubbards, hv, hyvee, iceland, iga, imperfectly tasty
  ingles, inisvale, inner goodness, irres, irresistibles, italiamo, j james, jewel osco, journey to, js
  just essentials, kania, key food, king soopers, kirkland, kirkwood, kr, krgr, kro, kro nat, kroger, ks
  kwik trip, lacura, laura lynn, lidl, life smart, little salad bar, livegfree, logix, longos, loven fresh
  lowes foods, luc, lucerne, lunch buddies, lunds, lyttos, macro, mama cozzi, mamia, market basket
  market district, market fare, market pantry, marketside, marks and spencer, mary anns, mccolls, meijer
  members mark, merchant gourmet, merevale, metro, mi tienda, milbona, millville, mjer, mjr, mks, mm, mns
  morr, morrisons, mp, ms, ms molly, naturally imperfect, nature nectar, nature promise, nature sweet
  natures basket, natures nectar, natures pick, natures place, natures promise, never any, nevills, new world
  newgate, nightingale, nisa, nn, no frills, no name, np, ntrs, o organics, oaklands, ocado, ocean rise
  ocean royale, odd bunch, oorg, oorgnc, open nature, opn, opn nat, organic market, our family, our finest
  pak n save, pams, panache, park street, parkview, pasar, pbx, pc, pc blk, pc org, pc splendido, pcbm, pco
  pick n pay, piggly wiggly, plant chef, pnp, presidents choice, priano, price chopper, primo taglio
  private selection, prsl, prvt, psr, psst, pub, publix, pueblo lindo, puraqua, pure valley, purple cow
  raleys, ralphs, redmere, redmere farms, refreshe, reggano, remano, ritebrand, rndy, rooster brand, rosedene
  rosedene farms, roundys, rowan hill, safeway, sainsburys, sams, sams choice, save a lot, save mart, save on
  savoritz, sb, schnucks, se grocers, season choice, seasons choice, seg, sel, selec, selection, sfwy, sfy
  sgn, shaws, sheng siong, shoprite, shurfine, sig, sig sel, signature, signature tastes, simple truth
  simply better, simply nature, smart buy, smart final, smart price, smart way, smpl trth, smtr, snackrite
  sobeys, soleil, sondey, southern grove, spar, spartan brand, spec sel, specially sel, specially selected
  sprinters, sprouts farmers, srbb, ssc, sstc, stamford, stater bros, sto, stockwell, stonemill, sun harvest
  sundae shoppe, sunny select, sunspun, suntrail, suntrail farms, supervalu, suraj, sv, sweet additions
  sweet harvest, taste difference, taste of inspirations, taste republic, tesco, tfin, thats smart
  the fishmonger, tj, tjs, tnt, tops, tower gate, trader joes, true goodness, tsc, ttd, tuscan garden
  urban eats, valu time, value corner, vemondo, village bakery, vitasia, vons, waitrose, walmart, warren sons
  waterfront, wb, weg, wegmans, weis, wellsley, westacre, western family, wf, wfm, wgmn, wgmns
  wholesome pantry, wild fork, wild harvest, willow farm, winco, winn dixie, woodcote, woodside, wool
  woolworths, world kitchen, world table, worldwide foods, wp, wr, wr ess, wress, yes organic, yoguri
`;

/** Makers of many foods, and makers whose name has a food word that is not the product. */
export const MAKER_BRANDS = `
  aashirvaad, ainsley, ajinomoto, al fez, al fresco, alpha foods, amoy, amul, amylu, amys, angas park
  annalisa, annie chun, annies, aplgt, apple eve, applegate, applegate farms, ardmona, argo, arm hammer
  armour, aroy d, arrowhead mills, ashoka, assi, aunt bessies, aunt jemima, avonmore, ayam, aylmer, badia
  badshah, bakers, bakery fresh, ballymaloe, banquet foods, bar s, barkers, batchelors, bb, bc, beehive
  belazu, bell evans, bellevan, bernard matthews, bertocchi, bertolli, betty crocker, bh, bibigo, binggrae
  biona, birch benders, birds eye, birdseye, black cat, black diamond, blue bay, blue dragon, blue ridge
  boars head, bob evans, bobs red mill, bokomo, bolthouse, bolthouse farms, bonduelle, bonne chere, borden
  brady family, bragg, brds, breakstones, brinks, bruces, bryan, buitoni, bush brothers, butterball, califia
  camp, carnation, carolina, carrolls, casa fiesta, cascadian farm, cavendish farms, cento, cerebos, changs
  chaokoh, charlie bighams, chelsea, chin su, ching secret, chings, chiq, chosen foods, christie
  chung jung one, cirio, cj, cj foods, clonakilty, clover sonoma, club house, cmpbl, cock brand, colavita
  coleman, columbus, contadina, continental, cooks co, cracker barrel, craigs, csr sugar, cully sully
  daawat foods, dairy fresh, dak, dan d pak, david, deans, deep foods, del monte, del real, delm, delmaine
  denny, dennys, devondale, di lusso, dietz, dietz watson, divina, dlmt, dm, doet, dole, domino, don, dongwon
  dorot, dorsogna, double horse, dr oetker, dragon brand, driscolls, earthbound, east end, eckrich, ed smith
  eden, edgell, edmonds, el mexicano, enterprise, eskort, eta, everest, farmer brown, farmer john, farmland
  farmland foods, fatti monis, feather brand, ferndale, filippo berio, fiorucci, fishers, fleischmanns
  fortune, foster farms, fountain, frank cooper, frenchs, fresh express, fresh gourmet, frtl, fud, galtee
  garden fresh, gardenia, gefen, general mills, gits, glenryck, glico, gm, gmls, gold medal, golden boy
  golden circle, good seasons, gourmet garden, goya, grace, great lakes, green giant, greggs, gregs
  gressingham, grimmway, gullon, gwaltney, haidilao, haioreum, hans, hatfield, healtheries, healthy boy, heck
  heinz, hellers, hemplers, higgidy, hillandale, hillshire, hlsh, hnts, hnz, home chef, homepride, honeysuckle
  horizon, hormel, house foods, hoyts, hrml, huletts, hunts, huon, huttons, hz, iberia, idaho spuds, imana
  ina paarman, indian life, inghams, italpasta, ito en, itsu, iwisa, jamie oliver, janes, jd, jennie o, jhnsv
  john west, jongga, josephs, juanitas, jus rol, just bare, justins, kadoya, kame, kawan, kayem, keelings
  keens, kell, kelloggs, kerry, kft, khong guan, king arthur, kiran, kitchen basics, kite hill, klg, kllg
  kllgs, knorr, knudsen, koo, koon chun, kp, kraft, krakus, kretschmar, krft, la choy, la costena, la fe
  la gina, la moderna, la morena, la preferida, la victoria, land o lakes, latina, lawrys, laxmi, le sueur
  lee brand, lee kum kee, libby, libbys, lilydale, linda mccartney, lisas, lkk, lloyds, lndlks, lol
  loma linda, lotte, louis kemp, lucky star, lundberg, ma ling, mae ploy, mae ranong, maesri, maggi, magnolia
  mai kai, mama lucia, mama sita, manischewitz, manning valley, maple leaf, maple lodge, marcangelo
  margaret holmes, margherita, mariani, marigold, martins, marukan, marys, mash direct, masterfoods
  mattessons, maxims, mcc, mccain foods, mccanns, mccormick, mck, mckenzies, mcrmck, mdh, meadow fresh
  megachef, meiji, melissas, mezzetta, mingle, mister bee, mizkan, mori nu, morinaga, morton, moy park
  mr organic, mrs balls, mssn, mtr, muir glen, murrays, mutti, mzta, nab, nabisco, nalley, nanak, nandos
  napolina, nasoya, natco, nature raised, natures path, naturipe, nbsc, near east, nestle, newmans own
  nielsen massey, niman ranch, nirav, nirmal, nulaid, oak, obento, odlums, odysea, oep, old el paso, olivieri
  olymel, om, organic girl, organic valley, orid, orion, ortega, oscar mayer, oscm, osmy, otafuku, ottogi, pac
  pace farm, pace foods, pacific foods, pams finest, panda brand, pandaroo, panera, patel, pbry, pearl milling
  pearl river, pepperidge farm, perdue, pero, pf, pfrm, pics, pilgrims, pills, pillsbury, plainville, plsby
  pokka, prairie farms, prdu, prima della, prima taste, primal kitchen, primo, princes, priya, prog, pulmuone
  qkr, quaker, rachael ray, rainbow chicken, rajah, rana, ready pac, red gold, resers, rhodes
  robertsons spice, robin hood, roma foods, rosarita, royco, rudds, sabrett, sacla, sadaf, sadia, sanderson
  sanitarium, sanpellegrino foods, santa cruz, saputo, sara lee, sarsons, sasko, saxa, sbux, schneiders
  schwartz, sealord, seapak, seeds of change, sempio, seng choon, shady brook, shan, shana, shaws meats
  shirakiku, shultz, signature farms, silver spoon, simply asia, simply organic, sinsin, smart chicken, smfd
  smithfield, snowflake, so delicious, spc, spectrum, spekko, spice islands, spice world, squid brand, srle
  st dalfour, st hubert, stahl meyer, star fine, steggles, stonewall, sugardale, sujata, sun luck
  sunbeam foods, sunny queen, sunrise soya, sunset, sunshine, sunsweet, surasang, swad, synear, tai hua
  talleys, tanimura, tararua, tassal, tasteful selections, tastic, tasty bite, tata, tate lyle, taylor farms
  tegel, tg, thai kitchen, three deer, tiparos, toufayan, tropical cheese, trs, tyson, uncle tobys, unico
  vadilal, val verde, valcom, valley fresh, verde valle, verka, very lazy, vh, vigo, village farms, vita
  volpi, vtlfr, waitoa, wang, want want, watkins, watties, wei chuan, wellingtons, whataburger, white wings
  whitworths, wholesome, wholly, wild planet, windset, woh hup, wonderful, woodland, wright, yamasa, yeos
  youngs, yutaka, ziyad, zuru
`;
