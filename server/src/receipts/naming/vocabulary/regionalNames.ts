import { parseFoodTable } from '../parseTable';

const SOUTH_ASIAN_NAMES = `
  ajwain: ajmo, ajowan, ajwan, omam, vamu; all-purpose flour: maida flour, mayda
  almonds: baadam, badaam, badam; amaranth leaves: chaulai, lalmath, thotakura
  amchur: aamchur, amchur powder, dry mango powder; amla: aonla, awla, nellikai
  asafoetida: bandhani hing, compounded hing, heeng, hing powder, inguva, kayam, perungayam
  asian greens: arai keerai, bathua, gongura leaves, gotukola, mukunuwenna, mulai keerai, poisaag
  asian greens: ponnanganni keerai, siru keerai; baking soda: cooking soda, khane kasoda, meetha soda
  bananas: ambul, elaichi banana, karpooravalli, kela, kolikuttu, morris banana, poovan, rasthali
  bananas: robusta banana, yelakki banana
  basmati rice: basmathi, biryani rice, dubar basmati, dubar rice, mogra basmati, mogra rice, sella basmati
  basmati rice: tibar basmati, tibar rice
  bay leaves: biryani leaves, brinji leaves, tamalpatra, tejpata, tejpatta; beets: chukandar
  bell peppers: shimla mirch, shimla mirchi, simla mirch, simla mirchi
  biryani masala: aachi biryani, aachi shahi biryani, biriyani masala, biryani pulav masala, bombay biryani
  biryani masala: briyani masala, chicken biryani masala, everest biryani, everest shahi biryani, mdh biryani
  biryani masala: mdh shahi biryani, sakthi biryani, sakthi shahi biryani, shan biryani, sindhi biryani
  biryani masala: suhana biryani, suhana shahi biryani
  bitter melon: bitter guard, kakarakaya, karle, pavakka, pavakkai
  black pepper: catch black pepper, golmirch, kaali mirch, kali mirch, kalimirch, kalimiri, kurumulaku, milagu
  black pepper: miriyalu; black salt: kala namak, sanchal
  black-eyed peas: alasande, chavli, chawali, chawli, chowli, cowpeas, karamani, lobia, lobiya, vanpayar
  bottle gourd: bottle guard, doodhi, ghiya, louki, sorakaya, sorakkai, suraikai
  bread: atta pav, milk pav, sweet pav; bread rolls: laadi bread, ladi bread, ladi pav, pav
  buckwheat flour: kuttu, kuttu atta; butter: makkhan
  buttermilk: chaach, chaas, chach, chhas, majjige, masala chaas, sambharam, spiced chaas, taak
  cabbage: band gobi, bandh gobi, kobi, muttaikose, patta gobhi, patta gobi
  cake: brit gobbles, britannia gobbles; canned mackerel: jack mackerel; cantaloupe: kharbooja, kharbuja
  cardamom: badi elaichi, choti elaichi, elachi, elaichi, elakka, elakkai, elaychi, green elaichi, ilaichi
  cardamom: ilayachi, moti elaichi, velchi, yelakki; carrots: gajar
  cashews: cadju, cashew split, cashew tukda, cashewjh, kaaju, kaju, kaju tukda, kaju tukdi, kajukani, mundiri
  cassava: kappa, maravalli, mogo; cauliflower: gobhi, gobi, phool gobhi, phool gobi, phulkopi
  cereal: samaposha; chaat masala: catch chaat, chat masala, chunky chat, everest chaat, mdh chaat
  chana dal: bengal gram, bengal gram dal, chana dhal, chanadhall, chane dal, channa dal, cholar dal, gram dal
  chana dal: harbhara dal, kadala paruppu, kadalai paruppu, kadale bele, senaga pappu
  chana masala powder: badshah chana, badshah chhole, badshah chole, catch chana, catch chhole, catch chole
  chana masala powder: chhole masala, everest chana, everest chhole, everest chole, mdh chana
  chana masala powder: mdh chana masala, mdh chhole, mdh chole, suhana chana, suhana chhole, suhana chole
  chapatis: aloo paratha, aloo thepla, bhakri, chapathi, chapatti, chappathi, fulka, lachha paratha
  chapatis: lachha thepla, malabar paratha, malabar thepla, methi paratha, methi thepla, onion paratha
  chapatis: onion thepla, paneer paratha, paneer thepla, parantha, parota, parotta, phulka, porotta, rotli
  chapatis: thepla; chayote: chow chow; chicken: chicken curry cut, kozhi, murgh, murgi
  chicken masala: aachi chicken, everest chicken, mdh chicken, sakthi chicken, suhana chicken
  chickpea flour: baisan, besan flour, chana besan, gram besan, kadala mavu, kadalai maavu, kadalamavu
  chickpea flour: ladu besan, sattu, senaga pindi
  chickpeas: black chana, brown chana, channa, chhole, chole, desi chana, green chana, harbara, harbhara
  chickpeas: kabuli, kadala, kondakadalai, senagalu, white chana
  chikki: groundnut chikki, kadalai mittai, peanut chikki, rajgira chikki, tilchikki
  chili powder: aachi chili, aachi mirch, badshah chili, badshah mirch, byadgi chili powder, catch chili
  chili powder: catch mirch, deggi mirch, degi mirch, everest chili, everest mirch, guntur chili powder
  chili powder: karam powder, kutilal, lalmirch, lalmirch powder, lalmirchi, lanka powder, marcha powder
  chili powder: mdh chili, mdh mirch, milagai podi, milagai thool, mirch powder, mirchi powder, mulaku podi
  chili powder: mulakupodi, ramdev chili, ramdev mirch, red chili powder, reshampatti, sakthi chili
  chili powder: sakthi mirch, suhana chili, suhana mirch, tikha powder, tikhalal, tikhat
  chilies: marcha, milagai, mirch, mirchi, mulaku; chocolate: cadbury silk, cdmsilk
  chutney: chings schezwan, imli chutney, katta sambol, lunu miris, pachadi, polsambol, pudina chutney
  chutney: schezwan, schezwan chutney, seeni sambol, tamarind chutney
  cilantro: dhania leaves, dhania patta, hara dhania, kothamalli, kothimbir, kothimeera, kottambari
  cinnamon: cassia bark, dalchina, dalchini, darchini, pattai
  cloves: grambu, kirambu, laung, lavang, lavanga, lavangam; cluster beans: gavar, gawar, guvar, kothavarangai
  coconut: copra whole, dry coconut, khobravati, naral, nariyal, tender coconut, thenga, thengai
  coconut oil: nariyaltel, velichenna
  cookies: brit bourbon, brit cashew, brit digestive, brit glucose, brit marie, brit nice, britannia bourbon
  cookies: britannia cashew, britannia digestive, britannia glucose, britannia marie, britannia nice
  cookies: britannianutri, britnutri, glucose biscuits, osmania biscuits, parle bourbon, parle cashew
  cookies: parle digestive, parle glucose, parle marie, parle nice, parle20, parlenutri, sunfeast bourbon
  cookies: sunfeast cashew, sunfeast digestive, sunfeast glucose, sunfeast marie, sunfeast nice, sunfeastnutri
  coriander seeds: coriander whole, dhana dal, dhana sabut, dhana seeds, dhana whole, dhane, dhania sabut
  coriander seeds: dhania seeds, dhania whole, dhaniya sabut, dhaniya seeds, dhaniya whole, dhaniyalu
  corn: bhutta, makai; cornmeal: makai atta, makka atta, makki atta
  cracked wheat: dalia, daliya, lapsi, lapsi rava, sambarava, wheat rava
  crackers: maliban cream cracker, maliban super cream, munchee cream cracker, munchee super cream
  cucumber: dosakaya, kakadi, kakdi, keera, kheera, khira, madras cucumber, mangalore cucumber
  cucumber: sambar cucumber, vellarikka
  cumin seeds: jeelakarra, jeera seeds, jeera whole, jeeragam, jeerakam, jeerige, jeeru, jilakara, jira
  cumin seeds: sabut jeera, seeragam, shahi jeera, shahjeera, zeera
  curry leaves: curry patta, kadi patta, kadipatta, karapincha, kari patta, karivepaku, karuveppilai
  curry powder: curry masala, madras masala, thuna paha; custard apples: seetaphal, sitaphal
  dates: khajoor, khajur, kharek, kharik
  dessert mix: badam mix, falooda mix, gits gulab, gits gulab jamun, gits jamun, gulab jamun mix, jamun mix
  dessert mix: kheer mix, kulfi mix, mtr gulab, mtr gulab jamun, mtr jamun, payasam mix
  dill: shepu, suva bhaji
  dosa batter: adai batter, appam batter, dhokla mix, dosa maavu, dosa mix, dosai batter, gits dhokla
  dosa batter: gits dosa, gits idli, gits khaman, gits rava dosa, gits rava idli, gits uttapam, gits vada
  dosa batter: idli mix, idly batter, idly dosa batter, idly mix, mtr dhokla, mtr dosa, mtr idli, mtr khaman
  dosa batter: mtr rava dosa, mtr rava idli, mtr uttapam, mtr vada, rava idli mix, vada batter
  dried apricots: jardalu, khubani
  dried chilies: bedgi, bedgi chili, bedgi mirchi, byadagi chili, byadagi mirchi, byadgi, byadgi chili
  dried chilies: byadgi mirchi, dry chili, dry red chili, gundu chili, gundu dry chili, gundu mirchi
  dried chilies: guntur chili, guntur mirchi, long dry chili, round dry chili, sabut mirch, sankeshwari chili
  dried chilies: sankeshwari mirchi, sukhi mirch, vatha milagai
  dried fenugreek leaves: kasoorimethi, kasturi methi, kasuri, qasuri methi; dried figs: anjeer, anjir
  dried fish: dried sprats, dry fish, dry sprats, karuvadu, maldive fish, shutki
  eggplant: baigan, brinjal bharta, brinjal long, brinjal round, kathirikai, ringan, vange, vangi, vankaya
  eggs: anda, muttai; fava beans: avarekalu, lilva, mochai, surti papdi, vaal
  fennel seeds: badisep, badishep, badishop, mouri, mukhwas, perumjeerakam, saunf, sombu, sonf, souff, sounf
  fennel seeds: variali, variyali; fenugreek leaves: methi bhaji, methi bunch, methi fresh
  fenugreek seeds: menthi, menthiyam, menthulu, menthya, methi big, methi dana, methi powder, methi seeds
  fenugreek seeds: methi small, methi whole, methidana, uluva, vendhayam, venthayam
  fish: bombay duck, bombil, catla, hurulla, ilish, karimeen, katla, kelawalla, linna, machli, meen, nethili
  fish: pabda, paraw, rawas, salaya, sankara, tengra, thalapath; flaxseed: alsi, javas, jawas
  flour: bhajani, bhakri atta, bhakri flour, bhakri peeth, rajgira atta, rajgira flour, rajgira peeth
  flour: singhara atta, singhara flour, singhara peeth, singoda atta, singoda flour, singoda peeth
  flour: thalipeeth atta, thalipeeth flour, thalipeeth peeth; french fries: aloo tikki, mccain smiles
  garlic: lahsun, lasan, lasun, lehsun, poondu, vellulli, veluthulli
  ghee: amul cow, buffalo ghee, cow ghee, desi ghee, gowardhan cow, nandini cow, neyyi, patanjali cow, toop
  ginger: adrak, adrakh, allam, inji
  ginger garlic paste: adrak lasun paste, dabur ginger garlic, gg paste, hommade ginger garlic
  ginger garlic paste: mothers ginger garlic, smith jones ginger garlic; grapes: sharad seedless, sonaka
  green beans: avarakkai, beans ring, beansnati, fansi, farasbi, haricot green, papdi beans, semphali
  green chilies: amumiris, green mirch, green mirchi, harimirch, harimirchi, hirvi mirch, hirvi mirchi
  green chilies: nai miris, pachai milagai; ground coffee: filter coffee powder, kaapi
  ground coriander: aachi coriander, aachi dhania, badshah coriander, badshah dhania, catch coriander
  ground coriander: catch dhania, dhana jeera, dhana jiru, dhana powder, dhanajeera, dhane powder
  ground coriander: dhania powder, dhaniya jeera powder, dhaniya powder, everest coriander, everest dhania
  ground coriander: kothamalli podi, kothamalli thool, malli podi, malli powder, malli thool, mallipodi
  ground coriander: mdh coriander, mdh dhania, ramdev coriander, ramdev dhania, sakthi coriander
  ground coriander: sakthi dhania, suhana coriander, suhana dhania
  ground cumin: catch cumin, catch jeera, everest cumin, everest jeera, jeera powder, jira powder, mdh cumin
  ground cumin: mdh jeera, zeera powder; ground ginger: saunth, sonth, sukku, sunth; ground meat: keema, qeema
  guava: amrood, amrud; halva: karachi halwa, sohan halwa; honey: shahad, shehad
  horse gram: hurali, kollu, kulith, kulthi, muthira, ulavalu; ice cream: cassata; idli: idly
  idli rava: idli rawa, idli sooji, idly rava, idly rawa, idly sooji, rice rava
  indian pickle: aachar, achaar, amla achar, amla pickle, athanu, avakai, avakaya, avakkai, chhundo
  indian pickle: chili achar, chili pickle, chundo, garlic achar, gongura achar, gongura pickle, lemon achar
  indian pickle: lemon pickle, lime achar, loncha, lonche, mango achar, mixed achar, mixed pickle, oorugai
  indian pickle: thokku, tomato achar, urugai
  indian sweets: badam halwa, balushahi, besan laddu, besan ladoo, boondi laddu, boondi ladoo, boondi ladu
  indian sweets: chamcham, chumchum, gajak, ghevar, gulab, haldiram soan, kaju barfi, kaju katri, kaju roll
  indian sweets: kalakand, laddoo, ladu, modak, motichoor laddu, motichoor ladoo, pedha, petha, rasagulla
  indian sweets: rava laddu, rava ladoo, rewri, rosogolla, sandesh, soan, sohan papdi, soncake, sonpapdi
  indian sweets: tilladdu, tilladoo; instant noodles: sunfeast yippee
  ivy gourd: coccinia, dondakaya, ivy guard, kovakka, kovakkai, kundru, little gourd, little guard, tendli
  ivy gourd: tindli, tindoda, tondli; jackfruit: chakka, fanas, kathal
  jaggery: achu vellam, desi gur, gur, jaggery cubes, jaggery powder, karupatti, kithul jaggery, kolhapuri gur
  jaggery: shakkar, sharkara, urundai vellam, vellam; juice: aamras, dabur real, jaljeera drink
  kashmiri chili powder: kashmiri chili, kashmiri mirch, kashmiri mirch powder, kashmiri mirchi, kashmirilal
  kebabs: chapli kabab, chapli kebab, kabab, seekh kabab, seekh kebab, shami kabab, shami kebab
  ketchup: kissan fresh, maggi rich tomato; khakhra: jeera khakhra, khakra, masala khakhra, methi khakhra
  khoya: khava, khoa, khowa; kidney beans: chitra rajma, jammu rajma, kashmiri rajma, rajmah, razma, red rajma
  kingfish: neymeen, seer fish, surmai, vanjaram
  kitchen king masala: catch kitchen, everest kitchen, kitchen king, mdh kitchen
  kohlrabi: ganth gobi, knol khol, knolkhol, navalkol, noolkol; kokum: amsul, goraka, kokam, kudampuli
  lemons: elumichai, nimbu
  lentils: akkha masoor, kali masoor, mix dal, panchmel dal, panchratna dal, pappu, paruppu, sabut masoor
  lentils: whole masoor; long beans: achinga, barbati, payar; lotus root: kamal kakdi; lychees: litchi
  mace: jaipatri, javantri, javitri; mackerel: ayala, bangda; makhana: makhane, phool makhana, phool makhna
  malt drink: boost jar, boost pouch, boost refill, boosthealth, cadbury bournvita
  mangoes: badami mango, banganapalli, chaunsa, dasheri, hapus, kairi, kesar mango, langra, raw mango, sindhri
  mangoes: totapuri
  meat masala: aachi meat, aachi mutton, everest meat, everest mutton, mdh meat, mdh mutton, sakthi meat
  meat masala: sakthi mutton, suhana meat, suhana mutton
  milk: aavin blue, aavin green, aavin orange, aavin shubham, aavin special, aavinfcm, amul special
  milk: arokya blue, arokya green, arokya orange, arokya shubham, arokya special, arokyafcm, buffalo milk
  milk: doodh, double toned milk, dtmmilk, dudh, fcmmilk, heritage toned, heritagetm, milma blue, milma green
  milk: milma orange, milma shubham, milma special, milmafcm, nandini blue, nandini green, nandini orange
  milk: nandini shubham, nandini special, nandinifcm, standardised milk, toned milk, vijaya blue, vijaya green
  milk: vijaya orange, vijaya shubham, vijaya special, vijayafcm
  millet: bajra, bajri, barnyard millet, bhagar, finger millet, foxtail millet, jowar, jwari, kambu, kodo
  millet: kodo millet, korralu, kurakkan, kuthiraivali, little millet, moraiyo, nachni, navane, pearl millet
  millet: ragi, rajgira, sama rice, samai, thinai, varagu, varai
  millet flour: bajra atta, bajri atta, bajri flour, kurakkan atta, kurakkan flour, nachani atta
  millet flour: nachani flour, nachni atta, nachni flour, ragi atta, ragi hittu, ragi malt, ragi mavu
  millet flour: ragi powder; mint: phudina, pudhina; mixed seeds: charmagaz, magaj, sabja, tukmaria
  moong dal: green gram dal, hesaru bele, moog dal, moong chhilka, moong chilka, moong chilti, moong daal
  moong dal: moong dhal, moong dhuli, moong mogar, moong split, moong washed, moong yellow, moongdhall, mugdal
  moong dal: paasi paruppu, pasiparuppu, payatham paruppu, pesara pappu, siru paruppu
  moringa pods: drumstick indian, muringakka, murungakkai, sahjan, shevga; moth beans: matki, moth dal
  mung beans: cherupayar, green moong, hesaru kalu, moong beans, pachai payaru, pesalu, sabut moong
  mustard greens: sarson saag
  mustard oil: dhara mustard, emami mustard, engine mustard, fortune mustard, kacchi ghani, kachchi ghani
  mustard oil: kachi ghani, kachi ghani oil, sarso oil, sarson oil, sarsontel, sarsotel
  mustard seeds: avalu, kadugu, kaduku, mohari, mohri, mustard small, rai barik, rai big, rai mota, rai seeds
  mustard seeds: rai small, sarso, sarson seeds, sasive; mutton: gosht, mutton curry cut
  naan: kulcha, tandoorinan
  namkeen: aloo bhujia, aloo sev, alubhujia, bakarwadi, balaji aloo, balaji chana dal, balaji khatta
  namkeen: balaji moong, balaji moong dal, balaji navratan, balaji panchrattan, barik sev, bhakarwadi, bhel
  namkeen: bhelpuri, bhujiya, bhujiya sev, bikaji aloo, bikaji chana dal, bikaji khatta, bikaji moong
  namkeen: bikaji moong dal, bikaji navratan, bikaji panchrattan, bikaneri bhujia, bombay mixture, bundi
  namkeen: chakli, chanachur, chevdo, chiwda, cornflakes chivda, cornflakes mixture, dalmoth, fafda, farsaan
  namkeen: farsan, fryums, ganthia, gathia, golgappa, haldiram aloo, haldiram chana dal, haldiram khatta
  namkeen: haldiram moong, haldiram moong dal, haldiram navratan, haldiram panchrattan, kachori, karasev
  namkeen: kerala mixture, khatta meetha, kodubale, madras mixture, makai chivda, mathri, muruku, namakpara
  namkeen: navratan, navrattan, nimko, nippattu, nylon sev, omapodi, panipuri, papdi, poha chivda
  namkeen: punjabi mixture, ratlami sev, ribbon pakoda, sev mamra, sev murmura, shankarpali, southmixture
  namkeen: soya sticks, thattai, tikha sev; nigella seeds: kalaunji, kalo jeera, kalonji; noodles: hakka
  nutmeg: jaifal, jaiphal, jathikai
  okra: bendakaya, bendekai, bhendi, bhinda, dherosh, lady finger local, lady finger veg, vendakka, vendakkai
  onion bhajis: pakoda
  onions: bellary onions, big onions, bombay onions, dungri, eerulli, kanda, piyaz, pyaaz, pyaz, savala
  onions: ullipaya, vengayam; oranges: kinnow, kinnu, mausambi, mosambi, mosumbi, musambi, santra, sathukudi
  panch phoron: panch foron, panch phoran, panch puran; pandan leaves: rampe
  paneer: amul paneer, gowardhan paneer, malai paneer, milkymist paneer, panir
  papadums: appalam, applam, garlic papad, happala, jeera papad, khichiya, masala papad, moong papad, papadam
  papadums: pappadam, pepper papad, punjabi papad, rice papad, udad papad, urad papad, vadam; papaya: papita
  pav bhaji masala: badshah pavbhaji, everest pavbhaji, mdh pavbhaji, suhana pavbhaji
  peanut oil: filtered oil, gnoil, gnut oil, rgoil, singtel
  peanuts: groundnuts, kharising, moongfali, moongphali, mungfali, nilakadalai, palli, shengdana, shing dana
  peanuts: singdana, verkadalai; peas: batani, dry batani, green batani, matar, mattar, pattani, watana
  pigeon peas: green tuvar, tuvar lilva, tuver lilva; pistachios: pista
  plantains: ethakka, kacha kela, nendran, raw banana, vazhakkai; plums: aloo bukhara
  poha: atukulu, aval, aval thick, aval thin, avalakki, beaten rice, chiwra, dagdi poha, jada poha, nylon poha
  poha: patla poha, pauva, poha thick, poha thin, pohajad, pohe, poua, powa
  pointed gourd: parval, parwal, potol; pomegranate: anaar, anar, anarkabul, bhagwa, dalimb, pomokabul
  poppy seeds: kasakasa, khaskhas, khus khus, khuskhus, posto; potato chips: aloo wafers, potato wafers
  potatoes: batata, bateta, jyoti, urulai, urulaikilangu
  powdered milk: anchor fcmp, anchor milk powder, dairy whitener, fcmp, highland fcmp, highland milk powder
  powdered milk: maliban fcmp, maliban milk powder, pelwatte fcmp, pelwatte milk powder
  psyllium husk: isabgol, ispaghol; puffed rice: churmuri, kurmura, mamra, mandakki, mumra, murmure
  pumpkin: bhopla, disco pumpkin, kaddu, mathanga, red pumpkin; radishes: muli, mullangi
  raisins: bedana, draksha, dry grapes, kishmis, kishmish, kismis, kismish, manuka raisins, munakka
  rasam powder: rasam, rasam masala, rasam podi
  ready meal: dal makhani ready, dal makhani rte, palak paneer ready, palak paneer rte
  ready meal: paneer butter masala ready, paneer butter masala rte, paneer tikka masala ready
  ready meal: paneer tikka masala rte, upma ready, upma rte
  red lentils: malka dal, masoor, masoor daal, masoor dhal, masoor malka, masoordhall, masur, masurdal
  red lentils: musur dal, mysoor dal, mysore dal, mysore dhal, mysore paruppu, mysoredhall, parippu, red dal
  rice: ambemohar, arisi, biyyam, boiled rice, bptrice, chaval, chawal, chinigura, dosa rice, gobindobhog
  rice: govind bhog, hmtrice, idly rice, indrayani, jeera rice, jeeragasamba, jeerakasala, jeerasamba, kaima
  rice: kalijeera, keerisamba, kekulu, kolam, kurnool rice, masoori, masuri, matta, miniket, muthusamba
  rice: nadu rice, pacharisi, palakkadan, puzhungal, raw rice, rnrrice, rosematta, sambarice, seeragasamba
  rice: sona mussoorie, steam rice, sudurusamba, tandul, wada kolam
  rice bran oil: fortune rice bran, ricebran
  rice flour: appam podi, aripodi, arisi maavu, arisi mavu, biyyam pindi, chawal atta, hopper flour
  rice flour: idiyappam flour, idiyappam maavu, idiyappam mavu, idiyappam podi, pathiri podi, puttu flour
  rice flour: puttu podi, puttupodi, rice atta, rice powder, string hopper flour, tandul pith
  ridge gourd: beerakaya, dodka, galka, gilki, jhinga gourd, peerkangai, rib guard, ribbed gourd, ribbed guard
  ridge gourd: ridge guard, sponge gourd, torai, turia, turiya
  roasted chickpeas: bhuna chana, daria dal, fried gram, futana, hurigadale, mahabaleshwar chana, phutana
  roasted chickpeas: pottukadalai, putnalu, roasted chana, roasted gram
  rock salt: saindhav, sendha namak, sendhav; rose syrup: jam eshirin, sharbat
  rose water: gulabjal, kewra water
  rusks: britannia rusk, britannia toast, britannia toastea, cake rusk, elaichi rusk, elaichi toast
  rusks: jeera toast, milk rusk, parle rusk, parle toast, parle toastea, suji rusk, tea rusk
  saffron: keshar, zafran; sago: javvarisi, sabakki, saboodana, sabudhana, saggubiyyam
  salt: aashirvaad salt, crystal salt, free flowsalt, iodised salt, namak, uppu
  sambar powder: sambar, sambar podi, sambhar, sambhar masala, sambhar powder
  sapodillas: chickoo, chikoo, chiku; sardines: mathi
  semolina: bansi rava, bansi rawa, bombay rava, bombay rawa, chiroti rava, chiroti rawa, coarse rawa
  semolina: fine rawa, roasted rava, roasted rawa, rulang, soji, sooji rava, suji, upma rava, upma rawa
  sesame oil: gingelly, gingelly oil, gingely oil, nallennai, tiloil
  sesame seeds: blacktil, ellu, gingelly seeds, nuvvulu, polishtil, safedtil, tilnatural, tilsafed, tilseeds
  sesame seeds: whitetil
  shallots: cheriya ulli, chinna vengayam, madras onions, sambar onions, sambhar onions
  shortening: banaspati, vanaspati; shredded coconut: copra, khobra, khopra, kopra
  shrimp: chemmeen, chingri, jhinga, kolambi
  snake gourd: padavalam, padwal, potlakaya, pudalangai, snake guard
  sorghum flour: jawar atta, jawar flour, jowar atta, juwar atta, juwar flour, jwari atta, jwari flour
  soy chunks: mealmaker, soya badi, soya chaap, soya granules, soya meat, soya nuggets, soya vadi, soya wadi
  soy chunks: soyabean chunks
  spice mix: achar gosht masala, bisi bele bath masala, bisibelebath masala, bisibelebath mix
  spice mix: bisibelebath powder, butter chicken masala, chicken 65masala, chutney mix, chutney powder
  spice mix: dal makhani masala, egg curry masala, haleem masala, idli podi, idli powder, idly podi, jaljeera
  spice mix: jaljeera masala, jaljira, kanda lasun masala, karahi masala, kebab masala, kolhapuri masala
  spice mix: korma masala, kulambu chili, kulambu masala, kulambu mix, kulambu powder, kulambu thool
  spice mix: kuzhambu masala, kuzhambu powder, laziza haleem, laziza karahi, laziza korma, laziza nihari
  spice mix: laziza qorma, laziza quorma, maggi magic, malvani masala, masala magic, misal masala
  spice mix: national haleem, national karahi, national korma, national nihari, national qorma
  spice mix: national quorma, nihari masala, paneer masala, panipuri masala, paruppu podi, pulao masala
  spice mix: pulav masala, puliogare mix, puliogare powder, puliyogare mix, puliyogare powder, qorma masala
  spice mix: quorma, rajma masala, sabji masala, sabzi masala, seekh kabab masala, shahi paneer masala
  spice mix: shan haleem, shan karahi, shan keema, shan kofta, shan korma, shan nihari, shan paya, shan pulao
  spice mix: shan qorma, shan quorma, shan tikka, subji masala, tikka masala, vangi bath masala, vangibath mix
  spice mix: vangibath powder; spinach: cheera, keerai, palakura, saag; squash: tinda
  star anise: badiyan, chakra phool, chakri phool, star phool
  sugar: cheeni, khadi sakhar, khandsari, mishri, sakhar, sakkarai
  sunflower oil: dhara sunflower, fortune rsfo, fortune sunflower, fortunerso, freedom rsfo, freedom sunflower
  sunflower oil: freedomrso, gemini rsfo, gemini sunflower, geminirso, gold drop, noor sunflower
  sunflower oil: priya sunflower, refined sunflower, ruchi sunflower, sundrop sunflower, sunlite oil
  sunflower oil: sunpure rsfo, sunpure sunflower, sunpurerso
  tamarind: amli, chinch, chintapandu, hunase, imli, imli slab, imly, puli, tamarind slab, tetul
  taro: arvi, chembu, colocasia, seppankizhangu
  tea: assam tea, ceylon tea, chaha, ctctea, dusttea, elaichi tea, green label tea, tea powder, teadust
  tomatoes: naattu thakkali, tamatar, tameta, thakkali
  toor dal: arhar, arhar dal, arhardal, kandi pappu, kandipappu, rahar dal, red gram, sambar paruppu
  toor dal: split pigeon peas, thogari bele, thoor daal, thoor dal, thoor dhal, thoordhall, thur dal
  toor dal: thuvara paruppu, thuvaram, thuvaram paruppu, togari bele, togari dal, toor, toor daal, toor dall
  toor dal: toor dhal, toordhall, toovar, toovar dal, turdaal, turdal, turdall, turdhal, turdhall, tuvar
  toor dal: tuvar dal, tuvaram daal, tuvaram dall, tuvaram paruppu, tuvardal, tuver dal, tuverdal, tuwar dal
  turmeric: arishina, halad, halad powder, haldar, haldi powder, holud, manjal, manjal podi, manjal powder
  turmeric: pasupu; turnips: shalgam, shaljam
  urad dal: black gram dal, black matpe, daal mash, maash dal, mash dal, mash sabut, mash washed, minapa pappu
  urad dal: minapappu, orid dal, udad, udaddal, uddina bele, udid, udiddal, ulundu, ulundu paruppu, ulunthu
  urad dal: ulutham paruppu, undu, urad, urad chilka, urad daal, urad dhal, urad dhuli, urad gota, uraddhall
  urad dal: urid, urud dal, uzhunnu
  vegetable oil: fortune soya, fortune soya oil, fortune soyabean oil, gemini soya oil, gemini soyabean oil
  vegetable oil: mahakosh soya oil, mahakosh soyabean oil, nutrela soya oil, nutrela soyabean oil, palmolein
  vegetable oil: palmolein oil, refined oil, ruchi soya oil, ruchi soyabean oil, soya oil, soyabean oil
  vermicelli: idiyappam, lachha semai, semia, semiya, sevaiya, seviyan, sewai, shavige, shevai, string hoppers
  walnuts: akhrod, akhrot, akrot; water chestnuts: singhara; watermelon: kalingad, tarbooz, tarbuj
  whole wheat flour: aashirvaad multigrain, aashirvaad select, aashirvaad shudh, aashirvaad shudh chakki
  whole wheat flour: aashirvaad superior, aata, atta flour, chakki, chakki atta, chapati atta, chapatti flour
  whole wheat flour: gehu atta, godhuma pindi, gothumai maavu, mp atta, multigrain atta, pillsbury chakki
  whole wheat flour: roti flour, sharbati atta, wheat atta; winter melon: ash guard, kumbalanga, white pumpkin
  yam: chena, ratala, ratalu, senai, shakarkand, suran
  yogurt: aavin curd, amrakhand, amul curd, arokya curd, buffalo curd, dodla curd, gowardhan curd, hatsun curd
  yogurt: heritage curd, milkymist curd, milma curd, mishtidoi, mistidoi, mosaru, nandini curd, nestle curd
  yogurt: perugu, pouch curd, setcurd, shrikhand, srikhand, thayir, thick curd, toned curd
`;

const EAST_ASIAN_NAMES = `
  asian greens: aa choy, celtuce, chrysanthemum greens, crown daisy, komatsuna, minari, shungiku, ssukgat
  asian greens: sweet potato leaves, tonghao; asian pears: fragrant pears, shingo pears, singo pears, yapears
  bamboo shoots: bamboo slices, bamboo strips, bamboo tips, menma, takenoko
  bean sprouts: kongnamul, moyashi, soy sprouts, sukju
  beef: bulgogi, chadol, chadolbaegi, chuck eye roll, chuck flap, chuck roll, fatty beef roll, hot pot beef
  beef: sliced beef roll, sukiyaki beef, thitbo, wagyu; beef shank: banana shank, golden coin shank
  bitter melon: fooqua, fugua, goya melon
  black bean sauce: douchi, fermented black beans, preserved black beans, salted black beans
  black vinegar: chinkiang, mature vinegar, shanxi vinegar, zhenjiang, zhenjiang vinegar
  bok choy: baby shanghai, pakcoy, shanghai choi, shanghai tips, shanghaimue, siew bai cai, siew pak choy
  bok choy: taiwan choy, xiao pak choy; bonito flakes: hanakatsuo, katsuo, katsuobushi
  bottle gourd: long squash, opo; burdock root: ueong; cabbage: korean cabbage; candy: hawflakes, yokan
  caviar: ikura, masago, mentaiko, tarako, tobiko
  chicken: kampung chicken, silkie, silkie chicken, stewing chicken, thitga, yakitori
  chicken feet: chicken paws
  chili oil: fried chili crisp, layu, malaoil, peppercorn oil, prickly ash oil, rayu, sichuan pepper oil
  chili oil: spicy chili crisp; chilies: cheongyang peppers, korean peppers; chinese sausages: lap chong
  chinese yam: shanyao, yamaimo; choy sum: yu choy sum, yu choymue
  clams: asari, geoduck, manila clams, razor clams, surfclams; clementines: dekopon, hallabong, mikan
  coconut water: coconut juice; cookies: egg roll cookies, sachima, sachiman, sacima, yakgwa
  corn syrup: mulyeot; cucumber: dualeo, kyuri
  curry roux: glico curry, golden curry, house curry, japanese curry, java curry, kokumaro curry, otgcurry
  curry roux: ottogi curry, torokeru curry, vermont curry; daikon: jeju radish, lobak, mooradish, muradish
  dark soy sauce: laochou, superior dark; dashi: dashinomoto, hondashi, mentsuyu, shiro dashi, tsuyu
  dim sum: hakao, lo mai gai, shaomai, siomai, turnip cake, zongzi; donuts: chinese cruller, youtiao
  doubanjiang: broad bean paste, broad bean sauce, chili bean sauce, hot bean paste, pixian, pixian bean paste
  doubanjiang: pixian bean sauce, toban djan, tobanjan
  dried fish: dried anchovies, dried pollock, dried scallops, dried squid, hwangtae, myeolchi, myulchi
  dried fish: niboshi; dried mushrooms: snow fungus, wood ear
  dried shrimp: ebi kering, hibe, shrimp skin, udang kering
  duck eggs: century eggs, preserved duck eggs, preserved eggs, salted duck eggs, salted eggs
  dumplings: beef gyoza, beef mandoo, beef mandu, beef shumai, beef wonton, chicken gyoza, chicken mandoo
  dumplings: chicken mandu, chicken shumai, chicken wonton, kimchi gyoza, kimchi mandoo, kimchi mandu
  dumplings: kimchi shumai, kimchi wonton, mandoo, pork gyoza, pork mandoo, pork mandu, pork shumai
  dumplings: pork wonton, shrimp gyoza, shrimp mandoo, shrimp mandu, shrimp shumai, shrimp wonton
  dumplings: vegetable gyoza, vegetable mandoo, vegetable mandu, vegetable shumai, vegetable wonton
  dumplings: wang gyoza, wang mandoo, wang mandu, wang shumai, wang wonton; eel: anago, kabayaki
  eggplant: catim, nasu; enoki mushrooms: enokitake
  fish: belt fish, beltfish, big head carp, dace, fried dace, fried dace black bean, golden pompano
  fish: grass carp, hair tail fish, hairtail, hamachi, sanma, saury, silvercarp, snakehead, white croaker
  fish: yellow croaker; fish balls: shrimp balls, sotong balls, squid balls, takoyaki
  fish sauce: aekjeot, lance sauce, sandlance sauce
  fishcakes: chikuwa, eomuk, hanpen, kamaboko, narutomaki, oden, odeng, otak otak, satsumaage
  flour: bao flour, dumpling flour, korean frying batter, korean frying mix, tempura batter, tempura mix
  flour: tempurako; fried tofu: atsuage, bean curd puffs, inariage, yubu
  fruit: bayberry, wax apple, wax jambu, yangmei; furikake: yukari; gai lan: cai lan, gailon
  garlic chives: buchu, chive flower, flowering chives, nira, yellow chives
  glass noodles: bean thread noodles, cellophane noodles, dangmyun, harusame, japchae, longkou vermicelli
  glass noodles: lungkow vermicelli, mung bean vermicelli, starch noodles
  gochugaru: coarse pepper powder, gochukaru, kochukaru, korean pepper powder
  gochujang: chogochujang, hot pepper paste, kochujang, red pepper paste, taeyangcho; grapes: campbell grapes
  green curry paste: aroy green curry, maeploy green curry, maesri green curry, namjai green curry
  green onions: daepa, tokyo negi; green tea: bancha, longjing, ocha, ryokucha
  hot pot base: malabase, malaseasoning, malasoup base, malatang, shabu base, shabu seasoning, shabu soup base
  hot sauce: chiu chow chili, lkk chili garlic; imitation crab: crami
  instant noodles: bibim multi, bibim myun, bibim ramen, bibimmyun, bowl ramen, bowl ramyun, buldak bowl
  instant noodles: buldak noodles, buldak ramen, champong multi, champong myun, champong ramen, cup ramyun
  instant noodles: cup yakisoba, gomtang multi, gomtang myun, gomtang ramen, hot chicken bowl
  instant noodles: hot chicken noodles, hot chicken ramen, instant yakisoba, jinramyun, jjajang multi
  instant noodles: jjajang myun, jjajang ramen, jjamppong multi, jjamppong myun, jjamppong ramen, jjapagetti
  instant noodles: jjapaguri, kimchi ramyun, luosifen, nissin bowl, nissin noodles, nissin ramen
  instant noodles: nongshim bowl, nongshim noodles, nongshim ramen, ottogi bowl, ottogi noodles, paldo bowl
  instant noodles: paldo noodles, paldo ramen, ramyon, samyang bowl, samyang noodles, samyang ramen
  instant noodles: sesame ramen, sesame ramyun, shin ramen, yeul ramen, yeul ramyun; jam: halaya, ube halaya
  jello: konjac jelly, lychee jelly, nata decoco; jujubes: daechu, red dates
  katsu sauce: bulldog sauce, bulldog tonkatsu, okonomi sauce, okonomiyaki sauce, takoyaki sauce
  kimchi: cabbage kimchi, chonggak, dongchimi, gimchi, kaktugi, kimchee, kkakdugi, matkimchi, napa kimchi
  kimchi: poggi, poggi kimchi, pogi kimchi, radish kimchi, yeolmu
  kombu: dashima, dasima, dried kelp, hijiki, kelp, kelp knots, konbu, miyeok, miyuk, salted kelp
  lamb: lamb roll slices, lamb shabu slices, sliced lamb roll; lemons: yuzu
  light soy sauce: sheng chou, superior light, usukuchi; lotus root: renkon
  mackerel: ajimackerel, godeungeo, saba; makrut lime leaves: kaffir leaves
  marinade: bulgogi marinade, char siu marinade, char siu sauce, galbi marinade, galbi sauce, kalbi marinade
  marinade: kalbi sauce, yakiniku marinade, yakiniku sauce; meatballs: beef tendon balls, tendon balls
  melon: chamoe, hami melon; microwave rice: cooked white rice, hatban, hetbahn, hetban
  milk tea: boba, boba tea; mirin: ajimirin, honteri, mirim
  miso: akamiso, awase miso, dashi miso, koji miso, shinshu miso, shiro miso
  mochi: daifuku, dango, glutinous rice balls, sesame rice balls, sweet rice balls; mung beans: nokdu
  mustard greens: shelihon, xueli hong; napa cabbage: baechu, hakusai, siu choy, suichoy
  noodles: chengdu noodles, dandan noodles, guksu, jjolmyeon, kalguksu, lamian, lanzhou noodles, mian, myeon
  noodles: naengmyun, shanxi noodles, yakisoba noodles
  nori: aonori, dried laver, green laver, laver, sushi nori, yakinori; octopus: tako; oolong tea: tieguanyin
  oyster mushrooms: eringi, eryngii, king oyster
  oyster sauce: lkk oyster, oyster fl, oyster flavored, oyster flavored sauce
  pancake mix: buchim garu, okonomiyaki flour, takoyaki flour
  pancakes: dorayaki, green onion pancakes, hotteok, pajeon, scallion pancakes
  pastries: anpan, melon pan, pineapple bun
  pea shoots: daumiu, doumiao, pea leaves, pea sprouts, pea tips, snow pea leaves, snow pea sprouts
  pea shoots: snow pea tips; pearl barley: jobstears, pressed barley; persimmons: kaki
  pickled ginger: beni shoga, shoga
  pickled mustard greens: kiam chye, mustard tuber, pickled mustard, preserved mustard, sour mustard, suan cai
  pickled mustard greens: yacai, zhacai
  pickled radish: chaipoh, danmuji, fukujinzuke, preserved radish, preserved turnip, salted radish
  pickled radish: salted turnip, ssammu, takuan, takuwan; pickles: rakkyo, tsukemono, umeboshi; ponzu: ajipon
  pork: char siu, charsiu, jokbal, kurobuta, moksal, pork blood, pork floss, pork front feet, pork hind feet
  pork: pork snout, pork soft bone, porkmaw, porksung, thitheo
  pork belly: bachi, baroi, chashu, ogyeopsal, samgyupsal; potato starch: katakuriko
  prawn crackers: saewookkang
  ready meal: beef bento, chicken bento, donburi, eel bento, pork bento, salmon bento
  red bean paste: anko, koshian, lotus paste, tsubuan
  red curry paste: aroy red curry, maeploy red curry, maesri red curry, namjai red curry
  rice: akitakomachi, black rice, haiga, koshihikari, mixed grain rice, multi grain rice, purple rice
  rice cakes: ddeok, dduk, ddukbokki, dukbokki, dukrice cake, niangao, tteok, tteokbokki, tteokguk
  rice crackers: arare, kaki no tane, okaki, rice senbei, sembei, shelly senbei
  rice flour: glutinous flour, mochiko, shiratamako
  rice noodles: cheung fun, chow fun, guilin vermicelli, jiangxi vermicelli, mi xian, rice noodle roll
  rice noodles: rice rolls; ridge gourd: chinese okra, loofah, seegwa, silk okra, silk squash, singua, sinqua
  sake: ginjo, junmai, makgeolli, makkoli, nigori, ryorishu; salad dressing: goma dressing; salmon: kirimi
  sausages: arabiki, arabiki sausage, kurobuta sausage, soondae; scallops: hotate
  schnitzel: donkatsu, tonkatsu; seafood: abalone, jellyfish, sea cucumber, whelk
  seitan: kaofu, wheat gluten balls; sesame oil: perilla oil
  shaoxing wine: huadiao, huatiao, michiu, rice cooking wine, shaohsing, shaoxing
  shichimi togarashi: ichimi, nanami, shichimi; shimeji mushrooms: bunapi, bunashimeji
  shiso: kkaennip, ooba, perilla, sesame leaves
  short ribs: beef finger meat, beef galbi, beef kalbi, finger meat, flanken, galbi, kalbi, la galbi, la kalbi
  short ribs: rib finger meat; shrimp: ebi, head on prawn, white prawn
  sichuan peppercorns: huajiao, prickly ash, sansho
  silken tofu: kinugoshi, soon dubu, soon tofu kit, soondubu, sundubu, sundubu tofu kit
  snack cakes: pineapple cake; soup mix: giavi, pho broth base, pho soup base
  soy sauce: ganjang, gukganjang, jinganjang, mushroom soy, seasoned soy, steamed fish soy, superior soy
  soy sauce: yangjo ganjang
  soybean paste: cheehou, chuhou, chunjang, daenjang, deonjang, dwenjang, fermented bean paste
  soybean paste: fermented bean sauce, ground bean paste, samjang, sweet bean paste, tianmianjiang
  soybean paste: yellow bean paste, yellow bean sauce; spice mix: afritada, caldereta, karekare
  sponge cake: castella
  spring roll wrappers: egg roll skins, lumpia skins, lumpia wrappers, popiah skins, popiah wrappers
  squid: ojingeo
  steamed buns: baozi, bbq pork bao, bbq pork bun, bbq porkpau, char siu bao, char siu bun, char siupau
  steamed buns: custard bao, custard bun, custardpau, lotus bao, lotus bun, lotuspau, mantou, nikuman
  steamed buns: red bean bao, red bean bun, red beanpau, siopao; sticky rice: chapssal, mochigome
  stir-fry sauce: mapo sauce, mapo tofu sauce, sacha sauce, shacha sauce, sukiyaki sauce, xosauce
  stir-fry sauce: yakisoba sauce; stock: dashida, dasida, mushroom seasoning
  sugar: lump sugar, rock sugar, slab sugar; sushi: futomaki
  sweet potatoes: goguma, korean yam, murasaki, okinawan yam; tahini: nerigoma, sesame paste; taro: satoimo
  tea: boricha, citron tea, mugicha, pu erh tea, puer tea, yuzu tea
  tofu: bean curd knots, bean curd sheets, bean curd skin, bean curd sticks, beancurd knots, beancurd sheets
  tofu: beancurd skin, beancurd sticks, doufu, dried bean curd, dried beancurd, dubu, fermented bean curd
  tofu: fermented beancurd, fuzhu, pressed bean curd, pressed beancurd, spiced bean curd, spiced beancurd
  tofu: tofu knots, tofu noodles, tofu sheets, tofu skin, tofu sticks, tofu strips, yuba; tofu pudding: taho
  tuna steaks: maguro; udon noodles: inaniwa, sanuki, sanuki udon
  vegetables: bellflower root, doraji, fern bracken, gosari, taro stem; water spinach: on choy, tung choy
  wheat noodles: hiyamugi, misua, somen noodles, somyeon, somyun; white bread: shokupan
  winter melon: donggua, fuzzy gourd, fuzzy squash, hairy gourd, hairy melon, hairy squash, moqua, wax gourd
  wonton wrappers: dumpling pastry, dumpling skins, dumpling wraps, gyoza pastry, gyoza skins, gyoza wraps
  wonton wrappers: mandu pastry, mandu skins, mandu wraps, wantan pastry, wantan skins, wantan wraps
  wonton wrappers: wonton pastry, wonton skins, wonton wraps
  yellow curry paste: aroy yellow curry, maeploy yellow curry, maesri yellow curry
  zucchini: gray squash, hobak, korean squash
`;

const SOUTHEAST_ASIAN_NAMES = `
  agar agar: gulaman; apples: apel, epal; asian greens: kangkong tips, malunggay, pucuk paku, talbos
  bamboo shoots: labong, rebung; banana blossom: jantung pisang, puso ngsaging; banana leaves: daun pisang
  bananas: berangan, lakatan, latundan, pisang, saging; bay leaves: dahon laurel, daunsalam
  bean sprouts: tauge, taugeh, toge, togue
  beef: baka, beef tapa, buffalo meat, bulalo, daging, daging import, daging kerbau, daging lembu
  beef: daging rendang, daging sapi, kalitiran, sapi
  bird's eye chilies: cabai rawit, cabe rawit, chiliapi, cili padi, ciliapi, labuyo, siling labuyo
  bitter melon: ampalaya, khoqua, peria; black pepper: lada, lada hitam, merica, paminta; bok choy: petsay
  bottled water: air mineral, air minuman
  bread: roti gandum, roti manis, roti sandwich, roti sobek, roti tawar, rotikasur, softmeal
  bread rolls: monay; butter: mentega; cabbage: kobis bulat, kubis, repolyo
  cake: bibingka, bolu, keklapis, kueh, kuih, mamon, puto; candy: pastillas, permen, polvoron, yema
  carrots: lobak merah, wortel; cassava: kamoteng kahoy, singkong, ubikayu; catfish: hito, keli, lele, patin
  cauliflower: kembangkol, kobis bunga; celery: daunsup, kinchay, seledri
  chapatis: prata, roti canai, roti paratha, roti prata; chayote: labu siam, sayote
  cheese: keju, keju cheddar, keso, kesong puti, queso debola
  chicken: ayam bersih, ayam broiler, ayam kampung, ayam potong, ayam segar, ayam utuh, cut kampong, manok
  chicken: whole kampong; chicken breasts: dada ayam, isiayam, pitso; chicken drumsticks: drumstik, paha bawah
  chicken feet: ceker, kaki ayam; chicken nuggets: naget, nuget; chicken thighs: paha ayam, peha ayam
  chicken wings: kepak ayam, sayap ayam; chili powder: cabe bubuk, serbuk cili
  chilies: cabai, cabe, cili, sili, silinghaba; chocolate: cokelat, coklat, tablea
  chocolate milk: milk cokelat, milk coklat, susu cokelat, susu coklat, uht cokelat, uht coklat
  choy sum: caisim, sawi, sawi bunga, sawi hijau; cilantro: culantro, daun ketumbar, ngogai, wansoy
  clams: kerang; coconut: buko, kelapa, niyog; coconut jam: serikaya, srikaya
  coconut milk: gata, kakang gata, nuoc cotdua, santan; coffee: caphe, kape, kopi o; coffee creamer: krimer
  condensed milk: condensada, condensed creamer, ffskm, frisianskm, indomilkskm, kental manis, krimer manis
  condensed milk: skmcoklat, skmputih, susu kental, susu pekat, sweetened beverage creamer, sweetened creamer
  condensed milk: sweetened dairy creamer; cookies: barquillos, biskuit, biskut, marie susu, otap, roma marie
  cooking oil: mantika, minyak, minyak goreng, minyak masak, minyakgrg, mykgoreng, mykgrg
  cordial: sirap, sirup; coriander seeds: ketumbar; corn: jagung, jagung pipil, jagung pipilan
  corned beef: argentinacb, karne norte, kornet; cornstarch: gawgaw, maizena, tepung jagung
  crab: alimango, kepiting, ketam; cream: all purpose cream, kremdensada, nestleapc
  crispy fried onions: bawang goreng, fried garlic, fried shallots, hanhphi
  cucumber: ketimun, mentimun, timun
  curry paste: masaman paste, massaman, massaman paste, panang, tomkha paste, tomyam paste, tomyum paste
  curry powder: serbuk kari; daikon: labanos, lobak putih; dates: kurma; deli meat: chalua, giolua
  dragon fruit: buahnaga; dried chilies: cili kering
  dried fish: bilis, daing, danggit, dilis, ikan asin, ikan masin, ikanteri, tuyo
  duck eggs: balut, itlog maalat, telur asin, telur masin; eggplant: terong, terung
  eggs: itlog, kampung eggs, telor, telur, telur ayam, telur gred, telur kampung, telur negeri, telur omega
  evaporated milk: evaporada, evaporated creamer, filled milk, susu cair, susu sejat
  fish: bawal, dory fillet, galunggong, gurame, ikan, ikan bawal, ikan cencaru, ikan dori, ikan kerisi
  fish: ikan parang, ikan selar, ikan tongkol, isda, lapu lapu, maya maya, selar, tamban, tongkol, tulingan
  fish balls: bakso ikan, bebola ikan, kikiam; fish sauce: budu, mamnem, nampla, nuocmam, patis
  flour: botmi, tepung, tepung bumbu, tepung gandum, tepung terigu, terigu, tpgterigu; fried tofu: tauhu pok
  galangal: kencur, krachai, laosroot, lengkuas; garlic: bawang putih, bwgputih; ginger: halia, jahe, luya
  glass noodles: sohun, sotanghon, suhun, woonsen; grapes: anggur
  green beans: baguio beans, buncis, kacang buncis; green chilies: cabe hijau, cili hijau
  green onions: daun bawang, hanh la; ground meat: daging cincang, daging giling, daging kisar, giniling
  guava: jambu; herbs: daun kesum, laksa leaves, rauram, rauthom; honey: madu
  hot dogs: frankfurter ayam, sosis ayam, sosis sapi
  hot sauce: sambal asli, sambal botol, sambal extra pedas, sambal pedas, saoscili, saossambal, sauscili
  hot sauce: saussambal, sos cili, sos sambal, tuongot; ice: es batu; ice cream: aiskrim, es krim
  instant noodles: instant mami, lmpancit, lucky pancit, lucky pc, mee kari, mee segera, mee soto, meeinstan
  instant noodles: mi ayam, mi kaldu, mi kari, mi kuah, mi segera, mi soto, mie ayam, mie goreng, mie kaldu
  instant noodles: mie kari, mie kuah, mie segera, mie soto, miegrg, mieinstan, miinstan, pancit canton
  jackfruit: cempedak, langka, nangka; jam: selai; jasmine rice: beras wangi, thai fragrant rice
  jicama: bengkuang, sengkuang, singkamas; juice: minuman buah; kebabs: satay sticks, sate
  kecap manis: kcpmanis, kcpmns, kecap mns, kicap manis
  ketchup: banana catsup, banana ketchup, banana sauce, saostomat, saustomat, sostomat
  lemongrass: serai, sereh, tanglad; lemons: lemon import; lettuce: selada
  limes: calamansi, jeruk nipis, kalamansi, limau, limau kasturi, limau nipis
  long beans: kacang panjang, sitao, sitaw
  mackerel: batang steak, ikan kembung, kembong, kembung, tanigue, tanigue steak, tenggiri steak
  makrut lime leaves: daun jeruk, daun limau; mangoes: harum manis, mangga; mangosteens: manggis
  margarine: marjerin; meatballs: bakso, baso, bebola, bovien; milk: susu, susu segar, susu uht
  milkfish: bandeng; msg: botngot, vetsin; mung beans: kacang hijau, monggo, mongobeans, munggo
  mushrooms: cendawan, jamur; mussels: tahong; mutton: kambing
  napa cabbage: kobis cina, kobis panjang, pechay baguio, sawi putih
  noodles: kuning mee, mee, mie, pan mee, yeemee, yellow mee; nuts: buah keras, candlenuts, kemiri
  okra: bendi, kacang bendi; onions: bawang besar, bawang bombai, bawang bombay, bawang holland, sibuyas
  oranges: dalandan, jeruk; oyster sauce: saostiram, saustiram, sostiram
  palm sugar: gula aren, gula jawa, gula melaka, gula merah; pandan leaves: daun pandan, ladua
  papaya: betik, pepaya; pasta sauce: filipino style spaghetti sauce, sweet style spaghetti sauce
  pastries: ensaymada, hopia, karipap; peanuts: kacang, kacang atom, kacang garing, kacang kulit, kacang tanah
  pickles: acar, atchara; pineapple: nenas, pinya; plantains: saba banana, saging saba
  pork: adobo cut, babi, baboy, bakkwa, lechon, menudo cut, sinigang cut, sisig, tocino; pork belly: liempo
  pork rinds: chicharon; pork shoulder: kasim, pigue; potato chips: kerepek, keripik
  potatoes: kentang, ubikentang; powdered milk: susu bubuk, susu tepung
  prawn crackers: keropok, kerupuk, kropek, krupuk; pumpkin: kalabasa, labu; quail eggs: telur puyuh
  red chilies: cabai merah, cabe keriting, cabe merah, cili merah
  rice: beras, beras basmathi, beras import, beras merah, beras putih, beras super, bigas, denorado, dinorado
  rice: pandan wangi, pulen, ramos, rojolele, setra ramos, sinandomeng
  rice flour: banhxeo, botgao, botnep, rose brand tepung, tepung beras, tepung ketan, tepung pulut, tepungbrs
  rice flour: tpgbrs
  rice noodles: banh canh, banhhoi, banhuot, bihun, bun bohue, bun tuoi, bungao, chantaboon, golden bihon
  rice noodles: hutieu, koay teow, kuay teow, kuey teow, kwetiau, laksa noodles, mee hoon, meehoon
  rice noodles: palabok noodles, pancit bihon; rice paper: banh trang; ridge gourd: oyong, patola, petola
  salad greens: ulam; salt: asin, garam dapur, garam halus, garam kasar
  sambal oelek: cili giling, ciliboh, namprik pao, sambel; sardines: sarden, sardinas
  satay sauce: bumbu pecel, kuah kacang; sausages: longanisa, longganisa, nemchua, saiua, sosej, sosis
  sea bass: siakap; shallots: bawang merah, hanhtim, sibuyas tagalog
  shredded coconut: kelapa parut, kerisik, macapuno; shrimp: hipon, sugpo, udang
  shrimp paste: alamang, bagoong, belacan, belachan, cincalok, kapi, mamruoc, mamtom, terasi
  snapper: ikan merah, kakap
  soup mix: pho base, pho spice, sinigang, sinigang gabi, sinigang mix, sinigang sampalok
  soursop: guyabano, sirsak; soy milk: susu kedelai, susu soya
  soy sauce: kecap asin, kecap cair, kecap masin, kicap, kicap asin, kicap cair, kicap masin, liquid seasoning
  soy sauce: nuoc tuong, toyo, toyomansi; soybean paste: taucheo, tauco, taucu
  spice mix: adobo mix, afritada mix, breading mix, bumbu, bumbu ayam goreng, bumbu nasi goreng, bumbu opor
  spice mix: bumbu rendang, bumbu soto, bunjut, caldereta mix, gata mix, ginisa mix, karekare mix, menudo mix
  spice mix: palabok mix, perencah, racik, racik ayam goreng, racik nasi goreng, racik opor, racik rendang
  spice mix: racik soto, rempah, rempah ayam, rempah kari, rempah kurma, rempahsup; spinach: bayam hijau
  spring rolls: chagio, lumpia, lumpiang, popiah; sprinkles: meses; squid: pusit, sotong
  sticky rice: beras ketan, beras pulut, gaonep, ketan, malagkit, pulut; stock: kaldu, pati ayam
  stock cubes: kiub, knorr beef cubes, knorr chicken cubes, knorr pork cubes, knorr shrimp cubes
  stock cubes: knorr vegetable cubes, maggi beef cubes, maggi chicken cubes, maggi pork cubes
  stock cubes: maggi shrimp cubes, maggi vegetable cubes
  sugar: asukal, coarse sugar, gula, gula halus, gula kasar, gula pasir, gula prai, gula putih, refined sugar
  sugar: washed sugar; sweet potatoes: kamote, keledek, ubijalar; tamarind: asam jawa, assam jawa, sampalok
  tapioca starch: botnang, tapioka, tepung tapioka, tepungubi; taro: gabi, keladi, talas
  tea: tehcelup, tehtarik; tempeh: tempe; thai basil: holy basil, hungque, kemangi, rauque; tilapia: ikan nila
  tofu: dauhu, tahu, tahu kuning, tahu putih, tahu sutra, tauhu, tofu jepun, tokwa; tomatoes: kamatis
  turmeric: kunyit, serbuk kunyit
  vegetables: chopsuey, gulay, jengkol, kacang botol, pakbet, petai, pinakbet, sayur, sayuran, sigarilyas
  vegetables: winged beans
  vinegar: cane vinegar, coconut vinegar, cuka, sinamak, spiced vinegar, suka, sukang; water: air putih
  water spinach: kangkung, morning glory, raumuong; watermelon: pakwan, semangka, tembikai
  white pepper: lada putih; yeast: ragiinstan
`;

const MIDDLE_EASTERN_NAMES = `
  aleppo pepper: isot, pulbiber, urfa; arugula: gargeer, jarjeer, jarjir, rocca
  baba ganoush: baba ghannouj, baba ghanouj, baba ghanoush, moutabal, moutabel, mutabal, mutabbal
  baharat: 7 spices, arabicspices, kabsa spices, mandi spices, seven spices, shawarma spices
  baklava: baklawa, basbousa, knafeh, kunafa; bell peppers: jordan capsicum
  bread rolls: kaak, samoli, samoon, simit; bulgur: borghol, bourghol, burghul, burgul
  buttermilk: laban, laban drink, laban up, leben
  cheese: ackawi, akawi, akkawi, areesh, baladi cheese, double cream jibna, jibneh, kasar, kashkaval
  cheese: kashkawan, low salt jibna, majdouli, nabulsi, roumy, rumi, shanklish, tulum, white jibna
  chicken: dajaj; chickpeas: nohut; coffee: gahwa, qahwa; cookies: barazek, ghraybeh, maamoul, mamoul
  cream: ashta, gaimar, kashta, kaymak, qishta; cucumber: jordan cucumber
  dates: ajwa, barhi, deglet nour, fard, khalas, khudri, lulu dates, mabroom, mazafati, rutab, safawi, sagai
  dates: sukkari, sukkary, tamr; dip: muhammara, toum; dried fruit: barberries, qamar aldin, zereshk
  falafel: taameya
  fava beans: fool medames, fool medammes, fool moudammas, fool mudamas, fool mudammas, foul, foul medames
  fava beans: foul medammes, foul moudammas, foul mudamas, foul mudammas, fulmedames, fulmedammes
  fava beans: fulmoudammas, fulmudamas, fulmudammas, medames, medammes
  feta: beyaz peynir, bulgarian cheese, domiati, istanbouli, white brined cheese
  filo pastry: kadayif, kataifi, kunafa dough
  fish: biyah, chanad, faskar, jesh, kanaad, safi, shaari, sheri, sherry fish, sultanibrahim, zubaidi
  flatbreads: barbari, lahmacun, lahmajun, manaeesh, manakish, markook, msemen, pide, shrak, shrak khubz
  flatbreads: taftoon, tannour khubz, tanoor, yufka; freekeh: farik, frikeh; ghee: samna, samneh, smen
  grape leaves: warak enab, yaprak; ground coffee: arabiccoffee, turkish coffee; grouper: hammour, hamour
  halloumi: hellim; halva: halawa, halawa tahini, helva; hummus: hommos
  kebabs: kafta, kofte, koobideh, shawarma meat, shish taouk, shish tawook, tawook
  labneh: labaneh, labna, lebneh, lebni; lentils: mercimek; meatballs: kebbe, kibbeh, kubba
  molasses: carob molasses, carob syrup, date molasses, date syrup, grape molasses, grape syrup, pekmez
  molokhia: ewedu, mloukhieh, molohia, molokhiya, molukhia, mulukhiyah, saluyot; okra: bamia, bamya
  olives: zaytoon, zeytin; orange blossom water: mazaher; parsley: baqdounis
  pastrami: basterma, basturma, pastirma; pastries: borek, burek, fatayer, pogaca
  pearl couscous: maftoul, moghrabieh; pickles: makdous, mekhalel, pickled turnips, torshi, tursu
  pita: arabicbread, khoubz, khubus, khubz, khubzarabi, khubzarabic, kuboos, syrian bread
  pomegranate molasses: dibsrumman, nareksisi; rice: baldo rice, egyptian rice, osmancik rice
  salad greens: fattoush; samosas: sambosa, sambousa, sambousek
  sausages: makanek, maqaneq, sojok, soujouk, sucuk, sujuk; semolina: irmik, smeed
  spice mix: advieh, dukkah, hawaij; stock: maraq; sumac: sumak, summak; tabbouleh: taboule, tabouleh
  tahini: tahina, tahineh, tehina; tea: karak; thyme: green zaatar; tomato paste: salca
  tomatoes: jordan tomatoes; turkish delight: lokum, rahat; vermicelli: sehriye, shaariya
  whole chicken: chicken griller; yogurt: rob yoghurt, zabadi, zabady; yogurt drink: ayran, doogh
  za'atar: zaater, zahtar, zatar; zucchini: cousa, green marrow, koosa, kousa, kusa
`;

const LATIN_AMERICAN_NAMES = `
  allspice: pimento berries, pimento seeds; bacon: tocino ahumado
  beans: canario beans, feijao, habichuelas, mayocoba, mayocoba beans, peruano, peruano beans
  beef: caldores, carne deres, carne guisar, carne paraasar, carne picada, costillares, cow foot, cowfoot
  beef: diezmillo, faldares, lengua, milanesares, pulpa negra, pulpabola, pulpares, resmilanesa, suadero
  beef shank: chambarete, chamorro; beets: betabel, remolacha
  bell peppers: chile morron, morron, pimiento morron; black beans: caraotas, feijao preto, frijolnegro
  bread: agege bread, cuban bread, hard dough bread, hardo bread, hardough bread, pan blanco, pan cubano
  bread: pan sobao; bread rolls: birote, cocobread, pan frances, pao de queijo; cauliflower: coliflor
  celery: apio; chayote: chocho, christophene
  cheese: cuajada, quesillo, queso asadero, queso chihuahua, queso de freir, queso duro, queso enchilado
  cheese: queso menonita, queso panela, queso seco; chicken: milanesa pollo, pollo entero
  chicken legs: pierna muslo, piernas; chicken wings: alitas; chickpeas: garbanzo seco
  chilies: ajiamarillo, ajidulce, chile guero, chile manzano, chile verde, pimento peppers, rocoto
  cilantro: cilantro manojo; cinnamon: canela; clementines: mandarinas; cola: cola champagne, kolachampagne
  condensed milk: lechera; cookies: alfajores; cooking sauce: mole poblano, mole verde; corn: choclo
  cornmeal: arepa flour, fuba, masarepa, precooked corn flour; cream: media crema; cumin: comino, geera
  curry powder: betapac
  dried chilies: arbol, chile arbol, chile california, chile cascabel, chile de arbol, chile japones
  dried chilies: chile morita, chile mulato, chile pasilla, chile puya, chile seco, morita, pasilla pods
  dulce de leche: arequipe, cajeta, manjar; eggplant: berenjena
  flatbreads: arepas, bammy, casabe, gorditas, sopes; flour: counter flour, harina trigo
  flour tortillas: tortillas harina; garri: farinha, farofa; goat meat: cabrito, chivo; grapefruit: toronja
  green beans: ejotes; green onions: cambray, cebollitas, escallion; ground beef: carnemolida
  guajillo chilies: guajillo; herbal tea: cerasee, dried hibiscus, dried sorrel, hibiscus flowers, zobo
  herbs: chadon beni, epazote, recao; hominy: maizpozolero, pozole; hot dogs: salchichas
  jam: bocadillo, goiabada; lard: manteca; lentils: lentejas
  limes: limonagrio, limonmexicano, limonpersa, limonverde; liver: higado
  malta: non alcoholic malt, nonalcoholic malt; marinade: green seasoning; masa harina: masatamal
  meat pie: jamaican beef patties; mint: hierbabuena, yerbabuena; mushrooms: champinones; oats: avena
  palm sugar: piloncillo, rapadura; pan dulce: cuernitos, mantecadas, orejas, polvorones
  passion fruit: granadilla, maracuya, parcha; pasta: fideo; peaches: duraznos
  peanuts: cacahuate japones, cacahuates; pigeon peas: gandules, guandules, gungo, gungo peas
  plant milk: horchata; plantain chips: mariquitas, platanitos
  plantains: maduros, platanomacho, platanomaduro, platanoverde, tostones
  pork: alpastor, espinazo, pigtail, salted tails; pork chops: chuletas; pork ribs: costillas
  pork shoulder: pernil; pumpkin: auyama, zapallo; queso fresco: queso casero, queso ranchero
  radishes: rabano; raisin bread: easter bun, spice bun; refried beans: frijoles refritos, refritos
  ricotta: requeson; salami: salchichon; salt cod: bacalao, bacalhau, salted pollock, saltfish
  shrimp: camarones; skirt steak: arrachera, entrana, ranchera; snapper: huachinango, pargo
  soup mix: cock soup; sour cream: crema, crema centroamericana, crema hondurena; soursop: guanabana
  steak: aguayon, bistec, bistek, cecina, churrasco, palomilla; stock: caldo de pollo, consome
  sweet potatoes: ngwaci; tapioca starch: polvilho; taro: amadumbe, cocoyam, dasheen, malanga, nduma, yautia
  tilapia: mojarra; tripe: matumbo, menudo, mogodu, mondongo, pancita, shaki
  yam: ghana yam, negro yam, puna yam, white yam, yellow yam
`;

const AFRICAN_NAMES = `
  amaranth leaves: efoshoko, efotete, imifino, mchicha, morogo, terere
  asian greens: bitter leaf, kunde, managu, ugu, ugwu, waterleaf; bananas: ndizi
  beans: maharagwe, njahi, nyayo beans, olotu beans, oloyin, oloyin beans, rosecoco, rosecoco beans
  beans: speckled beans, sugar beans, wairimu beans; beef: kpomo, nyama, ponmo
  bell peppers: pilipili hoho, tatashe; boerewors: grabouw wors, kameelhout wors
  bologna: chicken polony, french polony, garlic polony; bread: mkate
  buttermilk: brooksidemala, ilaramala, kccmala, lala milk, maas, maziwa lala, maziwamala, tuzomala
  cake: malva pudding, queen cakes; cake flour: cake wheat flour
  chicken: braai portions, capon, kienyeji, kuku, mixed portions; chilies: pilipili, shombo; cilantro: dania
  clementines: clemengold; collard greens: sukuma, sukuma wiki, sukumawiki
  cookies: bakers blue label, bakers marie; corned beef: corned meat; custard tarts: melktert, milk tart
  donuts: magwinya, mandazi, puff puff, vetkoek; dried fish: dagaa, kapenta, omena, stockfish
  dried shrimp: dried crayfish, ground crayfish; eggplant: garden eggs; eggs: mayai; fish: panla, samaki
  flour: ajab baking flour, ajab home baking, ajab ngano, exeall purpose, exebaking flour, exehome baking
  flour: exengano, home baking flour, ndovu baking flour, ndovu home baking, ndovu ngano, pembe baking flour
  flour: pembe home baking, pembe ngano, unga ngano
  fufu flour: amala, banku, elubo, lafun, plantain flour, pounded yam, poundo, poundo yam, yam flour
  garri: ijebu garri, ijebugari, white garri, yellow garri; goat meat: mbuzi
  hot dogs: chicken viennas, red viennas, smoked viennas; hot sauce: shito; indian pickle: atchar, atjar
  jerky: beef biltong, droewors, drywors, kilishi, sliced biltong; kebabs: mshikaki, sosaties, suya
  ketchup: all gold tomato sauce; lentils: kamande; mackerel: titus fish
  maize meal: braaipap, maize flour, mealie meal, mielie meal, mieliepap, mieliepap meal, posho, sembe
  maize meal: sifted maize, sifted maize meal, special maize meal, super maize, super maize meal, ugali flour
  maize meal: ugali ugali, unga flour, unga ugali; meatballs: frikkadels
  milk: brookside uht, brookside whole, brooksideesl, brooksidefino, brooksidetca, brooksidetfa, daima uht
  milk: daima whole, daimaesl, daimafino, daimatca, daimatfa, ilara uht, ilara whole, ilaraesl, ilarafino
  milk: ilaratca, ilaratfa, kccesl, kccfino, kcctca, kcctfa, kccuht, kccwhole, maziwa, moloesl, molofino
  milk: molotca, molotfa, molouht, molowhole, tuzo uht, tuzo whole, tuzoesl, tuzofino, tuzotca, tuzotfa
  mixed seeds: agushi, egusi, ogbono; mung beans: ndengu; onions: kitunguu, vitunguu; peas: minji
  plant milk: mageu; porridge: mabela, mabele, wimbi; potatoes: irish potatoes, viazi
  powdered milk: dano cool cow, dano full cream, dano milk, peak milk powder, peak sachet; relish: chakalaka
  rice: biryani pishori rice, mchele, ofada, ofada rice, pishori, pishori rice, sindano rice
  rusks: beskuit, buttermilk rusks, muesli rusks; salt: chumvi; samp: samp beans, samp mealies, stampmielies
  sausages: cheese grillers, chicken smokies, pork smokies, russians; scotch bonnets: atarodo, rodo
  semolina: semovita; shortening: cooking fat; snack mix: chinchin; soda: cooldrink
  spice mix: braai spice, jollof spice, mchuzi mix, pepper soup spice, pilau masala, pilau spice
  spice mix: steak chops spice, suya spice, yaji; squash: patty pan
  sugar: ndhiwa sugar, nzoia sugar, sony sugar, sukari; tomatoes: nyanya; vinegar: spirit vinegar
  whole wheat flour: attamark; yeast: anchor instant yeast
`;

/**
 * Transliterated and local names of foods, in the spellings that tills print. They match like `SHOP_NAMES`.
 * Words that also abbreviate an English word are joined to their neighbor ("tomyum"), and match with or without the space.
 */
export const REGIONAL_NAMES = parseFoodTable(
  [
    SOUTH_ASIAN_NAMES,
    EAST_ASIAN_NAMES,
    SOUTHEAST_ASIAN_NAMES,
    MIDDLE_EASTERN_NAMES,
    LATIN_AMERICAN_NAMES,
    AFRICAN_NAMES,
  ].join(''),
);
