import { parseTable } from './parseTable';

/**
 * Shop abbreviations that are too short or irregular for `scoreReading`, and a few words of shops
 * in Australia and the euro area. The first meaning is the most likely; a meaning may be several words.
 */
export const ABBREVIATIONS = parseTable(`
  alb albcr: albacore; alf alfd alfr: alfredo; ap: all purpose; alm almd almds almnd alms: almond
  amer amr: american; anch: anchovy; apl app appl: apple; acv: apple cider vinegar; aj: apple juice
  apfel appels pommes: apples; aplsc applsce: applesauce; apr: apricot; artich: artichoke; arug: arugula
  asia: asiago; asp: asparagus; aub: aubergine; aguacate avcd avo avoc avos: avocado; bby: baby; bck: back
  bk: back, black; bac bacn bc bcn: bacon; bagl bgl: bagel; bagt bgt: baguette; bkd: baked; beanz: baked beans
  bkg: baking; bals: balsamic; ban bana bnana bnn bnna nana: banana; bananen bananes platanos: bananas
  bsl: basil; basm bsmti: basmati; frijoles: beans; bn bns: beans, bun; bef bf boeuf: beef; bt: beet, butter
  brry bry: berry; bev: beverage; bics bisc bisk bisks bsct: biscuit; bisq: bisque; blk: black
  bl: black, bell, blue, boneless; blackb blkb blkbry: blackberry; blkcrnt: blackcurrant; blnc: blanc
  blnd: blend; blu: blue; blbry bluberry blubry blueb bluebry blues: blueberry; bolo bolog: bologna
  bol: bolognese, bologna; bnl bnls bnlss: boneless; bnlsknls bs bsls: boneless skinless; bttl: bottle
  bouil: bouillon; brat: bratwurst; bd brd bred brood brot loaf: bread; bfast bkfst brkfst: breakfast
  br brest brs brst bst: breast; bri: brie, brioche; brcli broc brocc: broccoli; bro: broccoli, broth, brown
  brth: broth; brn brwn: brown; brwni brwnie: brownie; brsl brus brussel: brussels; brgr burg: burger
  burr: burrito; bur: burrito, burger; beurre boter btr bttr but buttr: butter; bmilk btrmlk: buttermilk
  bnut btrnt: butternut; cabb cbg: cabbage; cab: cabbage, cabernet; cdbry: cadbury
  caes ceasar cesar csr: caesar; ck cke: cake; cndy: candy; cnd: canned; cann: cannellini, canned
  cnla: canola; cant lope rockmelon: cantaloupe; caps: capsicum; carm crml: caramel; car carr crrt crt: carrot
  carottes: carrots; cshw: cashew; cass cssrl: casserole; cauli: cauliflower; cel clry: celery
  cer cerl crl: cereal; cham: chamomile; chard: chard, chardonnay; chd chddr chdr ched chedd tasty: cheddar
  chrs: cheerios; chee chees cheez cheeze ches chs chse chz fromage kaas kaese kase queso: cheese
  chry: cherry; chwy: chewy
  chck chckn chic chick chik chikn chix chk chkin chkn chn chx ckn pollo poulet: chicken
  chkpea chpea: chickpea; chl: chili; chpt: chipotle; chp chps: chips, chop, chopped
  cdm chc chclt cho choclt choco: chocolate; chpd: chopped; chor: chorizo; chwdr: chowder; chuk: chuck
  chnk: chunk; chut: chutney; ciab: ciabatta; cdr: cider; cil cilan clntro: cilantro; cin cinn: cinnamon
  clem clems clmntn: clementine; cacao: cocoa, chocolate; ccnt cocnt coco: coconut, cocoa
  cfe cff cof coff coffe: coffee; clby: colby; cond: conditioner, condensed; conf: confectioners; ckd: cooked
  ckie cks cky coo cook: cookie; cori corr: coriander; crn: corn; cot cott ctg cttg: cottage; courg: courgette
  cous: couscous; crack crax crckr crk crkr crkrs: cracker; cran crnbry: cranberry; crm: cream
  crem: cream, cremini; crmr: creamer; crimini: cremini; cresc crescnt crscnt: crescent
  crois crsnt: croissant; crout crtn: crouton; crwn crwns: crown; crmb crmbs: crumb; crmbl crmbld: crumbled
  crsh crshd: crushed; crst: crust; cuc cucu cucum cuk cuke gurke: cucumber; cumb: cucumber, cumberland
  cstrd: custard; dk drk: dark; dcd: diced; dt: diet; dij djn: dijon; din dinn dnr: dinner; dp: dip
  dnt dnts: donut; dbl dble: double; dgh: dough; dres dress drs drsg drsng: dressing; drd: dried; drnk: drink
  dmstk drmstck drmstk drum drums: drumstick; dmplng dump: dumpling; eg egs: egg; eggplnt: eggplant
  eier eieren huevos oeufs: eggs; ench: enchilada; enrgy: energy; eng: english; esp: espresso
  evap: evaporated; xtra: extra; xv xvirgin xvoo: extra virgin; evoo: extra virgin olive oil
  ext xtrct: extract; faj: fajita; farflle: farfalle; ff: fat free; fett: fettuccine; fil flt flts: fillet
  fngr fngrs: finger; fsh: fish; flk flks: flake; flrt flrts: floret; farine harina mehl: flour
  flr: flour, floret; flwr: flower; frch fren frn: french; frstd: frosted; frstng: frosting
  fro froz frz frzn fz fzn: frozen; frt frut: fruit; fus: fusilli; gam: gammon; garb garbz: garbanzo
  gar garl grl grlc: garlic; gngr: ginger; gnoc: gnocchi; gld: gold; gorg: gorgonzola
  grah grhm grm grms: graham; gran grnla: granola, granulated; grp grpe grps: grape; grpfrt: grapefruit
  grtd: grated; grvy: gravy; grk: greek; grn: green, ground, grain; grig: grigio; grndr: grinder
  gr grd grnd: ground; guac: guacamole; gmmy: gummy; had hadd: haddock; hf hlf: half; hm jambon jamon: ham
  hamb hmbrgr: hamburger; hshbrn: hashbrown; hav: havarti; hzl hzlnt: hazelnut; hrt hrts: heart
  hvy thickened: heavy; hlpr: helper; hrb: herb; homo: homogenized; hny hon: honey; hnycrsp: honeycrisp
  hnydw: honeydew; frank franks frnk hd: hot dog; hmms humm hums: hummus; ic icecrm icrm: ice cream
  iceb icebrg: iceberg; icd: iced; inst: instant; ital: italian; jck jk: jack; jal jalap jlpno: jalapeno
  jas jasm: jasmine; jly: jelly; jrky: jerky; jc jce jugo jui juic: juice; kal: kalamata
  ketch ktch ktchp: ketchup; kdny kid: kidney; kiel: kielbasa; komb: kombucha; lmb: lamb; lg lge lrg: large
  las lasag: lasagna; ln: lean, loin; lk lks: leek, link; leic: leicester; lem lmn: lemon
  lemnade lmnade lmnd: lemonade; lntl: lentil; laitue lechuga let lett ltc ltce lttc: lettuce; lt: light
  lm: lime, lemon; lincs: lincolnshire; ling: linguine; lnk lnks: link; mac: macaroni; mand mndrn: mandarin
  mng mngo: mango; mpl: maple; mrbl: marble; marg: margarine; mari marin mrnra: marinara; marm: marmalade
  marsh mrsh: marshmallow; masc: mascarpone; mshd: mashed; mat: mature; mayo mayonn: mayonnaise; mt: meat
  mtball mtbl mtbls: meatball; med: medium; mel mln: melon; mex: mexican; micro: microwave
  lait leche melk mik milch mk mlk: milk; mlkshk: milkshake; mnc mnce: mince; mx mxd: mixed
  mxbry: mixed berry; mntry mont: monterey; moz mozz mozza mzrl: mozzarella; muen: muenster
  mfn muf muff: muffin; msh mshrm mush mushr mushrm shroom: mushroom; mstrd must: mustard
  mus: mustard, mushroom; nect: nectarine; nf: nonfat; ndl ndls nood: noodle; nug nugg: nugget; nt nts: nut
  ot ots: oat; oatm oatml otml: oatmeal; ol: oil, olive; olv: olive; oni onin onn ons: onion
  cebollas oignons uien zwiebeln: onions; oran orn orng ornge: orange; oj: orange juice; oreg: oregano
  panc pnck pncke: pancake; ppya: papaya; papr: paprika; parm: parmesan; pars prsly: parsley; parsnp: parsnip
  past pst psta: pasta, paste; pastr: pastrami, pastry; patt ptts ptty pty: patty; pch: peach
  pean pnt pnut: peanut; pb pbtr pnutbtr: peanut butter; pcn: pecan; pen: penne; pepp pepr ppr: pepper
  pepjack pprjck: pepper jack; pep: pepper, pepperoni; pepprni pepproni peproni pproni: pepperoni
  pepprs peps pprs: peppers; pckl pic pick pkl pkls: pickle; pine pineap pnapl pnapple: pineapple; pnto: pinto
  pist: pistachio; piz pizz pz pza pzza: pizza; plnt: plant, plantain; pob: poblano; pom pomg: pomegranate
  pcorn ppcrn: popcorn; porc prk: pork; portabella portabello portabl portobella: portobello
  pot pota potat pots ptto tater: potato; aardappelen kartoffeln patatas: potatoes; pdr powd pwd pwdr: powder
  prwn: prawn; pres prsv: preserves; pretz prtzl: pretzel; pros prosc: prosciutto; prot prtn: protein
  prov: provolone; pud pudd puds: pudding; pmpkn pump: pumpkin; pnch: punch; qtr qtrs: quarter; quin: quinoa
  rad: radish; rais rsn: raisin; rnch: ranch; rasp raspb rasps razz rsp rspb rspbry: raspberry; rav: ravioli
  rdy: ready; rd: red; refr rfrd: refried; regg: reggiano; rel rlsh: relish; rb rbs: rib; rbeye: ribeye
  arroz rc riz: rice; ric: rice, ricotta; rica ricot: ricotta; rig: rigatoni; rst: roast; rstd: roasted
  rl rls: roll; rom: romaine; rmn: romaine, ramen; rotis rtsr: rotisserie; rot: rotisserie, rotini; rnd: round
  rsst russ: russet; sld: salad; sal: salad, salami, salmon, salsa; salm slmn: salmon; slsa: salsa; slt: salt
  sltd: salted; sand sandw sndw sndwch: sandwich; sard: sardine; sc sce: sauce; sau sauc: sauce, sausage
  saug sausg sge snags ssge: sausage; saus ssg: sausage, sauce; sauv: sauvignon; scal: scallion
  seas seasng ssn ssng ssnng: seasoning; sd sds: seed, soda; sdls sdlss: seedless; seltz sltzr: seltzer
  sskim: semi skimmed; shk: shake; shal: shallot; shrp: sharp; shl shll shls: shell; shz: shiraz
  shldr: shoulder; shd shr shrd shrdd shred: shredded; shmp shri shrim shrmp: shrimp; sgl: single
  sirl srln: sirloin; skim skm skmd: skim, skimmed; sknls sknlss: skinless; slcd sli: sliced; smk smkd: smoked
  smthie smthy: smoothie; snk snks: snack; sda: soda; sp: soup; sou: soup, sour; sr: sour, self raising
  sdough sourdo srdgh: sourdough; spag spgh spghti spgt: spaghetti
  spk spkg spkl spklg sprk sprklng: sparkling; spin spn spnch: spinach; spry: spray; sprd: spread
  spr sprg: spring; sprt sprts: sprout; sq sqsh squ: squash; sri srir: sriracha; stea: steak
  stk: steak, stock, stick; stix stks: stick, steak; stkr stkrs: sticker; stck: stock, stick
  fraises fresas: strawberries; stbry straw strawb strawbry strawbs strb strw strwb strwbr strwbry: strawberry
  str: string, strawberry, strip; stff stuf: stuffing; sgar sgr sucre sug zucker: sugar
  snflwr sunfl: sunflower; swt: sweet; swtcrn: sweetcorn; swtnd: sweetened; swis sws: swiss
  silverbeet: swiss chard; syr syrp: syrup; tahin: tahini; tang: tangerine; tenderln tloin tndrln: tenderloin
  tndr tndrs: tenders; tend: tenders, tenderloin; teri: teriyaki; tx: texas; thg thgh thghs thi: thigh
  til tlpa: tilapia; tst: toast; tmt tmto tmts tom toma tomat toms: tomato; tomaten tomates: tomatoes
  tor tort tortil tortl tortla torts trt trtla: tortilla; trl: trail; tna: tuna
  tky trk trkey trky tur turk: turkey; tzat: tzatziki; unsltd: unsalted; unsmk: unsmoked
  van vnl vnla: vanilla; veggies vegs vg: vegetable; vinaig vngrt: vinaigrette; vin vineg vngr: vinegar
  vit: vitamin; wfr: wafer; waf waff wffl wfl: waffle; wal wlnt: walnut; agua eau wat watr wtr: water
  wtrcrs: watercress; waterm wmelon wtrmln wtrmlon: watermelon; whip whp whpg: whipping, whipped; whte: white
  wht wt: white, wheat; whl: whole; wk: whole kernel; vollmilch: whole milk; whlwht: whole wheat
  wh: whole, white, wheat; wg: wholegrain; wholeml wmeal wml ww: wholemeal; wein weiner: wiener; wn: wine
  wng wngs: wing; worc worcs: worcestershire; wrp wrps: wrap; yst: yeast; yel yelw yllw ylw: yellow
  joghurt yaourt yg yght ygr ygrt ygt yo yog yogh yogourt yogrt yogur: yogurt; yrk: yorkshire
  zuc zucc zucch zuch: zucchini
`);

/** Abbreviations with a slash or an ampersand that stand for more than one word. */
export const PUNCTUATED_ABBREVIATIONS = parseTable(`
  b/eye: birdseye; b/berries b/berry: blueberries; b/s bnls/sknls: boneless skinless; c/cup: button
  e/v x/v: extra virgin; f/f: fat free; f/r f/range: free range; g/f: gluten free; h&h: half and half
  i/c i/cream: ice cream; l/f l/fat: low fat; l/s: low sodium; m&c: mac and cheese
  c/mush c/mushr: mushrooms; o/j: orange juice; p/butter: peanut butter; p&d: peeled; r/f r/fat: reduced fat
  s&v: salt and vinegar flavor; s/r s/raising: self raising; s/skim s/skimmed s/skm s/skmd: semi skimmed
  s/cream: sour cream; s/onion s/onions: spring onions; s/dried: sun dried; w/w: whole wheat
  w/g w/grain: wholegrain; b&j: ben jerry; g&g: good gather; m&m m&ms: chocolate; m&s: mands; pb&j: pbj flavor
  b/l: boneless; b/fast: breakfast; b/beans: baked beans; c/cheese: cream cheese; c/flakes: cornflakes
  c/flower: cauliflower; e/mature: extra mature; f/cream: full cream; g/beans: green beans; l/d: little debbie
  o/m: oscar mayer; p/corn: popcorn; r/berries r/berry: raspberries; s/berries s/berry: strawberries
  s/corn: sweetcorn; s/dough: sourdough; s/less: seedless; s/potato s/potatoes: sweet potatoes; s/wich: sandwich
  k/mill: kingsmill; w/wheat: whole wheat; t/tissue t/roll: toilet tissue; w/up: washing up; m/wave: microwave
  t/bags: tea bags; w/melon: watermelon; c&o: cheese and onion flavor; sc&o: sour cream and onion flavor
`);

/** Sizes, grades, cuts and packaging. Like the catalog's descriptors, they name no food. */
export const SHOP_DESCRIPTORS = `
  aa abf alaskan alcohol alcoholic ambrosia american angus anjou applewood artisan asian assorted asst asstd
  astd ataulfo atl atlantic australian authentic bagged bakery barrel bartlett bc bg bi bio blonde bnch boil
  bone bonus bosc braeburn brand breakfast brit british brown brushed bs btl btls bulk bundt bunnies bursts
  butterscotch bx cage calif california campari can cara carved case caught cavendish cello center cf chef
  chilean chnky chocolatey chunky clamshell closed club cluster cn colossal complete conference confetti
  continental conv conventional cooked cooler cornish country creamery creamy crinkle crisp crispy crmbl crmy
  crnchy crowns crunchy crwn ctn cubed cumberland cup cured curly cut cv danjou dark deep deli delicious
  deluxe diet dlx domestic double doz dry dutch dz ea each easy empire english enr enriched envy everyday
  fairtrade fam family fancy farm farmers farmhouse farms fashioned fat ff fine flat flavor florida flrt flvr
  fncy forest fp fr french frsh fruity fuji gala garden garnet gf giant ginseng gluten gold golden gourmet
  grade grain grassfed green greenhouse grilled grld grown grtd halal half happy hardwood hass hearty heat
  heavy heirloom hereford hg hickory hint hmrj home homemade homestyle homogenized honeycrisp hot hothouse hrt
  hrts icelandic idaho imperfect import imported inst international iqf irish italian jazz jersey jewel jmb jr
  jum jumbo kent kids king korean kosher lacinato lar lb lebanese lf lincolnshire line lite loose lower lowfat
  lrw ls lse lt marinated maxi mcintosh md mdm mega mesquite mexican mexico meyer minis mixed mld morning
  mountain mrj multi nat natl naturally navel new nonfat nongmo norwegian nsa og old opal org orga orgnc
  orgnic orig oven ovengold pacific pack packham pantry part pasture pc pck peachy per perfectly perkg perlb
  persian petite piccolo pink pkg pkt plain pld pln plump pointed pouch ppk prem prepack prev prime pro
  probiotic produce provisions ps pulp purple qtr qtrs quarters quick raised rdc rdcd rdy ready real red
  refill reg reserve rf rich ripe ripen roasted royal rspca rtc rte rustic sales sav saver savers scalloped
  scot scottish seasnd seasoned seeded semi serve shaved shreds signature simply single skin slc slcs sltd sm
  sml smoked smokehouse smooth smth snack sngl snk sockeye southern spanish special spicy split steakhouse
  stlk style sunrise sweet sweetened sweetheart taste tender thai thck thick thirst thk thn tiger trad
  traditional triple truss tuscan twin uht ultimate ultra unbl unblchd uncured unsltd unsmkd unsw unsweet
  unswt unswtd unswtnd unwashed usda val valencia value var variety velvet vidalia vine vintage vit vitd vp
  walking walla washed wdg whipped white wholesome wide wm wonky wt xl xlg xsharp yellow young zero
`;
