import { parseTable } from '../parseTable';

/**
 * Shop abbreviations that are too short or irregular for `getEditCost`, and a few words of shops
 * in Australia and the euro area. The first meaning is the most likely; a meaning may be several words.
 * A slash stands for any mark or space: "m/c" also reads "M&C".
 */
export const ABBREVIATIONS = parseTable(`
  alb albcr: albacore; alf alfd alfr: alfredo; ap: all purpose; alm almd almds almnd almnds alms: almond
  almmlk: almond milk; amer amr amrcn: american; anch: anchovy; angl: angel
  apl app appl manzana manzanas pomme: apple; acv: apple cider vinegar; aj: apple juice
  apfel appels pommes: apples; aplsc applsce: applesauce; apr: apricot; ariz: arizona
  artchk artich: artichoke; arug: arugula; asia: asiago; asp aspar asprg asprgs: asparagus; aub: aubergine
  aguacate avcd avcdo avo avoc avocs avos: avocado; bby: baby; bck: back; bk: back, black
  bac bacn bc bcn bcon bkn: bacon; bagl bgl bgls: bagel; bagt bgt: baguette; bkd: baked; beanz: baked beans
  bkg bkng: baking; bal: balance, balsamic; bals: balsamic; ban bana bnana bnn bnna bnns nana: banana
  bananen bananes platanos: bananas; bbqsce: barbecue sauce; bsl: basil; basm bsmti: basmati
  btrd bttrd: battered; frijol: bean; frijoles: beans; bn bns: beans, bun; bef bf boeuf: beef
  bt: beet, butter; btroot: beetroot; brry bry: berry; bev: beverage
  bics bikkies bisc bisct bisk bisks bsct bscts bscuit: biscuit; bisq: bisque; blk: black
  blkbn blkbns: black beans; bl: black, bell, blue, boneless; blackb blkb blkbrry blkbry: blackberry
  blkcrnt: blackcurrant; blnc: blanc; blnd: blend; blu: blue; bleuets: blueberries
  blbrry blbry blub bluberry blubrry blubry blueb bluebry bluebs blues: blueberry; bolo bolog: bologna
  bol: bolognese, bologna; bnl bnls bnlss: boneless; blsl bnlsknls bnsl bs bsls: boneless skinless
  bttl: bottle; bouil: bouillon; bwl: bowl; brat: bratwurst; bd brd bred brood loaf: bread
  brdd brded: breaded; bfast bkfast bkfst brekkie brekky brkfs brkfst: breakfast
  brest brs brst bst pechuga: breast; br: breast, bar, brown; bri: brie, brioche; brch: brioche
  brskt: brisket; brcli broc brocc: broccoli; bro: broccoli, broth, brown; brth: broth; brot: broth, bread
  brn brwn: brown; brwni brwnie: brownie; brsl brssl brus brussel: brussels; brgr brgrs burg: burger
  brrto brto burr: burrito; bur: burrito, burger; beurre boter btr bttr but butt buttr mantequilla: butter
  bmilk btrmk btrmlk bttrmlk: buttermilk; bnut btrnt: butternut; cabb cabg cbbg cbg repollo: cabbage
  cab: cabbage, cabernet; cabsau cabsauv cabsav: cabernet sauvignon; cdbry: cadbury
  caes ceasar cesar csr: caesar; ck cke: cake; cam cmbrt: camembert; cndy: candy; cnd: canned
  cann: cannellini, canned; cnla: canola; cant cantlp cntlp lope rockmelon: cantaloupe
  caps poivron poivrons: capsicum; carm crml: caramel; car carr carrts crrt crt zanahoria zanahorias: carrot
  carottes: carrots; cash cshw: cashew; cass cssrl: casserole; caul cauli clflwr: cauliflower
  cel clry: celery; cer cerl crl ctc: cereal; cham: chamomile; chard: chard, chardonnay; chardy: chardonnay
  chd chdder chddr chdr ched chedd tasty: cheddar; chrs: cheerios
  chee chees cheez cheeze ches chs chse chz fromage kaas kaese kase queso: cheese; chsburg: cheeseburger
  chscake chsck: cheesecake; chry: cherry; chwy: chewy
  chck chcken chckn chick chik chikn chix chk chkin chkn chkns chn chx ckn pollo poulet: chicken
  chkbrst: chicken breast; chkth: chicken thigh; chic: chicken, chickpea; chkpea chpea: chickpea
  chl chilly: chili
  chpt: chipotle; chp chps: chips, chop, chopped; chob: chobani; cdm chc chclt cho choclt choco: chocolate
  chcmlk: chocolate milk; chpd: chopped; chor chrzo: chorizo; chowmein: chow mein; chwdr: chowder; choi: choy
  chuk: chuck; chnk: chunk; chut: chutney; ciab: ciabatta; cdr: cider; cil cilan clntro: cilantro
  cin cinn cinna cinnmn cnnmn: cinnamon; clsc: classic; clem clems clmntn: clementine; clstr clstrs: cluster
  ccktl cktl: cocktail; cacao: cocoa, chocolate; cnut: coconut; ccnt cocnt coco: coconut, cocoa
  cfe cff cof coff coffe: coffee; clby: colby; cond: conditioner, condensed; conf: confectioners; ckd: cooked
  ckie cks cky coo cook: cookie; ckng: cooking; cordl: cordial; cori corr: coriander; crn elote maiz: corn
  cot cott ctg cttg: cottage; cotchs: cottage cheese; courg: courgette; cous: couscous; crb: crab
  crack crax crckr crk crkr crkrs: cracker; cran crnbry: cranberry; crea crm: cream; crmchs: cream cheese
  crem: cream, cremini; crmr: creamer; crimini: cremini; cresc crescnt crscnt: crescent; crnk crnkl: crinkle
  crsp crsps: crisps; crspy: crispy; crois croiss crsnt crssnt: croissant; crout crtn: crouton
  crwn crwns: crown; crmb crmbs: crumb; crbd: crumbed; crmbl crmbld: crumbled; crmpt: crumpet; crnch: crunch
  crsh crshd: crushed; crst: crust; concombre cuc cucmbr cucu cucum cuk cuke gurke pepino: cucumber
  cumb: cucumber, cumberland; cpck: cupcake; crry: curry; cstrd: custard; ctlt cutl: cutlet
  daal dahl dhall: dal; dnsh: danish; dk drk: dark; dcf: decaf; dc dcd dic: diced; dt: diet
  dgstv digest: digestive; dij djn: dijon; din dinn dnr: dinner; dp: dip; dgs: dog
  dnt dnts dnut doughn: donut; dor dorit: doritos; dbl dble: double; dgh: dough
  dres dress drs drsg drsng: dressing; drd: dried; drnk: drink
  dmstk drmstck drmstk drmstks drmstx drum drums: drumstick; dmpl dmplng dump dumpl: dumpling; ez: easy
  eg egs huevo oeuf: egg; eggplnt: eggplant; eier eieren huevos oeufs: eggs; ench: enchilada; enrgy: energy
  eng: english; engmuf: english muffin; esp: espresso; evap evapor evp: evaporated; xtra: extra
  xv xvirgin xvoo: extra virgin; evoo: extra virgin olive oil; ext xtrct: extract; faj: fajita
  farflle: farfalle; ff: fat free; fta: feta; fett: fettuccine; fil flt flts: fillet; fngr fngrs: finger
  fsh pescado poisson: fish; flk flks: flake; flatbrd fltbrd: flatbread; flav flv: flavor; flrt flrts: floret
  farine harina mehl: flour; flr: flour, floret; flwr: flower; frch fren frn: french; frs: fries
  frstd: frosted; frstflk: frosted flakes; frstng: frosting; fro froz frz frzn fz fzn: frozen; frt frut: fruit
  fus: fusilli; gam: gammon; garb garbz: garbanzo; ajo gar garl grl grlc: garlic; gat gtrd gtrde: gatorade
  gngr: ginger; gnoc: gnocchi; gt: goat; gld: gold; gldn: golden; gorg: gorgonzola; gda: gouda
  grah grhm grm grms: graham; grano grnl: granola; grnla: granola, granulated
  gran: granola, granulated, granny; grans: granules; grp grpe grps: grape; grpfrt grpft: grapefruit
  uvas: grapes; grtd: grated; grvy: gravy; grk: greek; grnbn grnbns: green beans; grn: green, ground, grain
  grig: grigio; grndr: grinder; grd grnd hache molida: ground; grbf grndbf: ground beef; gr: ground, green
  guac: guacamole; gmmy: gummy; gyz: gyoza; had hadd: haddock; hr: hair; hf hlf: half
  hall halloom hallumi hlmi: halloumi; hm jambon jamon: ham; hamb hmbrgr: hamburger; hsh: hash
  hshbrn: hashbrown; hav: havarti; hzl hzlnt: hazelnut; hrt hrts: heart; hvy thickened: heavy
  hvycrm: heavy cream; hlpr: helper; hrb: herb; homo: homogenized; hny hon hone: honey; hnycrsp: honeycrisp
  hnydw: honeydew; hrsrdsh: horseradish; frank franks frnk frnks hd hdog htdg: hot dog
  hmms hms hmus hoummus houmus humm hums: hummus; ic icecream icecrem icecrm icrm: ice cream
  iceb icebrg iceburg: iceberg; icd: iced; inst: instant; ital: italian; jck jk: jack
  jal jalap jalp jlp jlpno: jalapeno; jas jasm: jasmine; jly: jelly; jrky: jerky; jnt: joint
  jc jce jugo jui juic: juice; kal: kalamata; kasoori: kasuri; kern krnl krnls: kernel
  ketch ktch ktchp: ketchup; kdny kid: kidney; kbsa kiel klbsa: kielbasa; kw: kiwi; komb: kombucha
  kum: kumara; lgr: lager; lmb: lamb; lg lge lrg: large; las lasag: lasagna; ln: lean, loin
  lk lks: leek, link; leic: leicester; lem lmn: lemon; lemnade lmnade lmnd: lemonade; lent lntl: lentil
  laitue lechuga let lett ltc ltce lttc: lettuce; lt: light; limon limones: lime; lm: lime, lemon
  lincs: lincolnshire; ling: linguine; lnk lnks: link; liq: liquid, liqueur; ltl: little; lbstr lob: lobster
  lorr: lorraine; lnch: lunch; lnchmt: lunchmeat; mac: macaroni; mack: mackerel
  mand mandrn mndrn mndrns: mandarin; mng mngo mngs: mango; mpl: maple; mrbl: marble; marg marga: margarine
  mrnd: marinade; mari marin mrnra: marinara; mkt: market; marm: marmalade
  mallow mallows marsh mrsh mrshmlw: marshmallow; msla: masala; masc: mascarpone; mshd: mashed; mat: mature
  mayo mayonn: mayonnaise; mcv: mcvities; mt: meat; mbls mtball mtbl mtbls: meatball; mtlf: meatloaf
  med: medium; mel mln: melon; merl: merlot; mex: mexican; micro: microwave
  lait leche melk mik milch mk mlk mlks: milk; mlkshk: milkshake; mnc mnce: mince; mnrl: mineral; mnt: mint
  barbq: barbecue; mx: mixed, mix; mxd: mixed; evo: extra virgin olive oil; drm drms: drumstick; mxbry: mixed berry; mntry mont: monterey; moz mozz mozza mzrella mzrl mzrla mzz: mozzarella
  muen munster: muenster; msli: muesli; mffn mffns mfn muf muff: muffin; mgrain mltgrn multigr: multigrain
  msh mshr mshrm mshroom mush mushr mushrm mushs shroom: mushroom; champignons mshrms: mushrooms
  mstd mstrd must: mustard; mus: mustard, mushroom; nch: nacho; nappa: napa; nctr necta: nectar
  nect: nectarine, nectar; nf: nonfat; ndl ndle ndls nood nudl: noodle; nggt ngt ngts nug nugg nuggs: nugget
  nt nts: nut; ot ots: oat; oatm oatml otml: oatmeal; aceite huile: oil; ol: oil, olive; olv: olive
  cebolla oignon oni onin onio onn ons: onion; cebollas oignons uien zwiebeln: onions
  naranja naranjas oran orn orng ornge ornges orngs: orange; oj: orange juice; orchiette orech: orecchiette
  oreg: oregano; panc pnck pncke: pancake; ppya: papaya; papr: paprika; parm prmsn: parmesan
  pars prsly: parsley; parsnp: parsnip; past pst psta: pasta, paste; pastr: pastrami, pastry; pstry: pastry
  patt ptts ptty pty: patty; pch: peach; pean pnt pnts pnut: peanut
  pb pbtr pnbtr pntbtr pnutbtr: peanut butter; pcn: pecan; pen: penne; pepp pepr ppr: pepper
  pepjack pprjck: pepper jack; pep: pepper, pepperoni; ppcrns: peppercorns
  pepni pepprni pepproni pepron peproni pprni pproni: pepperoni; pepprs peps pprs: peppers
  pers: persian, persimmon; pckl pckls pic pick pkl pkls: pickle; pierogy pyrohy: pierogi
  pinapl pine pineap pnapl pnapp pnappl pnapple pnpl: pineapple; pno: pinot; pnto: pinto
  pist pstchio: pistachio; piz pizz pz pza pzza: pizza; plnt: plant, plantain; platano: plantain; plm: plum
  plngr: plunger; pob: poblano; pom pomg: pomegranate; pcorn pcrn ppcrn: popcorn; cerdo porc prk puerco: pork
  porr: porridge; phouse: porterhouse; portabella portabello portabl portobella: portobello
  papa patata pot pota potat pots ptato ptt ptto tater: potato; aardappelen kartoffeln patatas: potatoes
  potstk potstkr: potsticker; pdr powd pwder: powder; pwd pwdr: powder, powdered; prwn: prawn
  pres prsv: preserves; pretz prtzl prtzls: pretzel; pring: pringles; pros prosc: prosciutto; prsco: prosecco
  prot prtn: protein; prov prvln: provolone; pud pudd puds: pudding; pkn pmpkn pump pumpk: pumpkin
  pnch: punch; qtr qtrs: quarter; qsdla ques: quesadilla; quin: quinoa; rad: radish; rais rsn: raisin
  rnch: ranch; rshr rshrs: rasher; framboises: raspberries; rasp raspb rasps razz rsp rspb rspbry: raspberry
  rav: ravioli; rdy: ready; rd: red; refr rfrd: refried; regg: reggiano; rel rlsh: relish; rhub: rhubarb
  rb rbs: rib; rbeye rbye: ribeye; arroz rc riz: rice; ric: rice, ricotta; rica ricot: ricotta; rig: rigatoni
  ripp rppl: ripple; rst: roast; rstbf: roast beef; rstd: roasted; rl rls: roll; rom romn: romaine
  rmn: romaine, ramen; rsmry: rosemary; rotis rtsr rtssr: rotisserie; rot: rotisserie, rotini; rnd: round
  ruf ruff: ruffles; rmp: rump; rsst russ: russet; sald sld: salad; sala: salad, salami
  sal: salad, salami, salmon, salsa; slmi: salami; salm saumon slmn: salmon; sals slsa: salsa; slt: salt
  sltd: salted; sand sandw sandwch sarnie sndw sndwch sndwich swch swich: sandwich; sard: sardine
  sats: satsuma; sc sce: sauce; sau sauc: sauce, sausage; saug sausg sge snags ssage ssg ssge: sausage
  saus: sausage, sauce; sauv sav: sauvignon; scal: scallion; sclp: scallop; schn: schneiders
  schnit schntzl: schnitzel; scn: scone; ssnd: seasoned; seas seasng ssn ssng ssnng: seasoning
  sd sds: seed, soda; sdls sdlss: seedless; seltz sltzr: seltzer; sskim: semi skimmed; ses sesm ssm: sesame
  shk: shake; shal: shallot; shrp: sharp; shl shll shls: shell; shz: shiraz; shrtbrd: shortbread
  shldr: shoulder; shd shr shrd shrdd shred: shredded; camaron crevettes shmp shri shrim shrm shrmp: shrimp
  sgl: single; sngls: singles; sirl srln: sirloin; skim skm skmd: skim, skimmed; sknls sknlss: skinless
  slcs: slice; slcd sli: sliced; smk smkd: smoked; smthie smthy: smoothie; snck snk snks: snack; sda: soda
  sdium: sodium; sp: soup; sou: soup, sour; srcrm: sour cream; sco: sour cream onion; sr: sour, self raising
  sdgh sdough sourdo srdgh srdo: sourdough; spag spgh spghti spgt: spaghetti
  spark sparkl spk spkg spkl spklg sprk sprkl sprklng: sparkling
  epinards espinaca spin spn spnach spnc spnch: spinach; spry: spray; sprd: spread; spr sprg: spring
  sprt sprts: sprout; sqr sqrs: square; sq sqsh squ: squash; sri srir: sriracha; stea: steak
  stks: steak, stick; stk: steak, stock, stick; stix: stick, steak; stkr stkrs: sticker; stck: stock, stick
  stonegrnd: stone ground; fraises fresas: strawberries
  fresa stbry straw strawb strawbry strawbs strb strbry strw strwb strwbr strwbrs strwbry stwbry: strawberry
  str: string, strawberry, strip; stff stuf stuff: stuffing; azucar sgar sgr sucre sug sugr zucker: sugar
  smr: summer; snflwr sunfl: sunflower; swt: sweet; swtpot: sweet potato; swtcrn: sweetcorn; swtnd: sweetened
  swtnr: sweetener; swis sws: swiss; silverbeet: swiss chard; syr syrp: syrup; tagl: tagliatelle
  tahin: tahini; tang: tangerine; tele: telegraph; tenderln tloin tndrln: tenderloin; tndr tndrs: tenders
  tend: tenders, tenderloin; teq: tequila; teri: teriyaki; tx: texas; thg thgh thghs thgs thi: thigh
  thym: thyme; til tlpa: tilapia; tst: toast
  jitomate tmato tmt tmto tmtos tmts tom toma tomat tomate tomatoe toms: tomato; tomsce: tomato sauce
  tomaten tomates: tomatoes; tor tort tortil tortl tortla tortll torts trt trtl trtla trtlla: tortilla
  trl: trail; trffl truf: truffle; tokpokki topoki topokki toppoki toppokki: tteokbokki; tna tun: tuna
  dinde tky trk trkey trky tur turk: turkey; trmrc tumeric turm: turmeric; tzat: tzatziki; unsltd: unsalted
  unsmk unsmkd: unsmoked; uns: unsweet; unsw unswt unswtd: unsweetened; van vnl vnla vnlla: vanilla
  vege veggies vegs vg vgtbl vgtble: vegetable; velv: velveeta; vermi: vermicelli; vinaig vngrt: vinaigrette
  vn: vine; vin vineg vngr: vinegar; vit: vitamin; vdka: vodka; wfr: wafer; waf waff wffl wfl: waffle
  wal wlnt: walnut; warbs: warburtons; agua eau wat watr wtr: water; wtrcrs: watercress
  sandia waterm wmelon wmln wtrmel wtrmln wtrmlon: watermelon; wdgs: wedge; whip whp whpg: whipping, whipped
  whsky: whiskey; whte: white; wht wt: white, wheat; whl: whole; wk: whole kernel; vollmilch: whole milk
  whlwht: whole wheat; wwbrd: whole wheat bread; wh: whole, white, wheat; wg: wholegrain
  wholeml wmeal wml ww: wholemeal; wein weiner: wiener; wn: wine; wng wngs: wing
  worc worcs wrcstr: worcestershire; wrp wrps: wrap; yst: yeast; yel yelw yllw ylw: yellow
  joghurt yaourt yg ygh yghrt yght ygr ygrt ygrts ygt ygurt yo yog yogh yoghrt yoghu yogourt yogrt: yogurt
  yogt yogur: yogurt; yrk: yorkshire; zin zinf: zinfandel; zcchn zuc zucc zucch zuch: zucchini
  blgn bolgn: bologna; brts: brats; cnds: candy; cprs: capers; clms: clams; cki ckis: cookies; cmn: cumin
  aspgs: asparagus; bluets: blueberries; mirwhip mirwip mrclwhp: miraclewhip; mnstr: muenster, monster
  dts: dates; edm: edamame; fgs: figs; frks: franks; grts: grits; kfr: kefir; lvs: leaves; lmd: lemonade
  msls: mussels; orgn: organic, original; plms: plums; pds: pods; pfs: puffs; rdsh: radish; rsns: raisins
  rce: rice; slm: salami, salmon; sls: seedless, salsa; scns: scones; tqts: taquitos; vina: vinaigrette
  gaurd: gourd
  a/juice: apple juice; b/plum: baby plum; b/bean b/beans: baked beans; b/root: beetroot; b/j: ben jerry
  b/eye: birdseye; b/curr b/currant: blackcurrant; b/berries b/berry: blueberries; b/wash: bodywash
  b/l b/less bn/less: boneless; b/s bnls/sknls: boneless skinless; b/crumbs: breadcrumbs; b/fast: breakfast
  b/sprouts: brussels sprouts; b/milk: buttermilk; b/nut: butternut; c/cup: button; c/flower: cauliflower
  c/o ch/on chs/on: cheese and onion; c/cake: cheesecake; b/gum: chewing gum
  c/breast ch/breast: chicken breast; m/m m/ms: chocolate; c/chip ch/chip: chocolate chip
  c/milk: chocolate milk; c/nut: coconut; c/slaw: coleslaw; c/chips: corn chips; c/flakes: cornflakes
  c/cheese: cream cheese; c/fraiche: creme fraiche; d/free: dairy free; d/choc: dark chocolate
  d/wash: dishwash; d/stick d/sticks: drumsticks; e/drink: energy drink; x/large: extra large
  x/lean: extra lean; e/mature: extra mature; e/v x/v: extra virgin; f/soft: fabric softener; f/f: fat free
  f/finger f/fingers: fish fingers; f/r f/range: free range; f/cream f/crm: full cream; g/bread: garlic bread
  g/nut: ginger nuts; g/f: gluten free; g/g: good gather; g/fruit: grapefruit; g/beans: green beans
  h/h: half and half; h/burger: hamburger; h/wash: handwash; h/brown h/browns: hash browns; h/nut: hazelnut
  h/made: homemade; h/style: homestyle; h/roast: honey roast; h/dog: hot dog; i/c i/cream: ice cream
  i/coffee: iced coffee; k/mill: kingsmill; k/fruit: kiwifruit; l/free: lactose free; l/d: little debbie
  l/life: long life; l/f l/fat: low fat; l/s: low sodium; m/c mac/ch mac/chs: mac and cheese
  m/s: marksandspencer; m/balls: meatballs; m/wave: microwave; m/choc: milk chocolate; m/shake: milkshake
  m/grain: multigrain; m/pack: multipack; c/mush c/mushr m/room m/rooms: mushrooms; n/zealand: nz
  o/oil: olive oil; o/j o/juice: orange juice; o/m: oscar mayer; p/towel p/towels: paper towels
  p/fruit: passionfruit; p/sauce p/sce: pasta sauce; pb/j: pbj; p/nut: peanut; p/butter: peanut butter
  p/d: peeled; p/grigio p/gris: pinot grigio; p/noir: pinot noir; p/corn: popcorn; p/house: porterhouse
  p/chips: potato chips; p/pack: prepack; r/berries r/berry: raspberries; r/salted: ready salted
  r/f r/fat: reduced fat; r/less: rindless; a/w: root beer; s/v s/vin s/vinegar: salt and vinegar
  s/w s/wich: sandwich; s/roll s/rolls: sausage rolls; s/blanc: sauvignon blanc; s/salt: sea salt
  s/less: seedless; s/r s/raising: self raising; s/skim s/skimmed s/skm s/skmd: semi skimmed
  s/bread: shortbread; s/cut: shortcut; s/gel: shower gel; s/beet: silverbeet; s/side: silverside
  s/milk: skim milk; f/n l/p s/drink: soda; s/cream: sour cream; sc/o: sour cream and onion
  s/dough: sourdough; s/fried: southern fried; m/water s/water sp/water: sparkling water
  s/onion s/onions: spring onions; s/fry: stir fry; s/baked: stonebaked; s/berries s/berry: strawberries
  s/free: sugar free; s/dried: sun dried; s/flower: sunflower; s/chili s/chilli: sweet chili
  s/potato s/potatoes: sweet potatoes; s/corn: sweetcorn; t/bone: t bone; t/bags: tea bags; t/loin: tenderloin
  t/stem: tenderstem; t/paper: toilet paper; t/roll t/tissue: toilet tissue; t/sauce t/sce: tomato sauce
  t/brush: toothbrush; t/paste: toothpaste; u/smoked un/smkd: unsmoked; w/thin: wafer thin; w/up: washing up
  w/melon: watermelon; w/choc: white chocolate; w/milk: whole milk; w/w w/wheat: whole wheat
  p/apple: pineapple; b/berry b/berries: blueberries; c/berry: cranberry; b/currant: blackcurrant
  b/nut: butternut; c/nut: coconut; h/nut: hazelnut; g/fruit: grapefruit; c/flower: cauliflower
  b/root: beetroot; c/cake: cheesecake; f/jack: flapjack; m/mallow m/mallows: marshmallows; b/milk: buttermilk
  w/g w/grain w/grn: wholegrain; w/meal: wholemeal; y/pudding y/puds: yorkshire puddings
`);
