import { parseTable } from '../parseTable';

/** Foods, flavors and descriptors, and a few words of shops in Australia and the euro area. */
const WORD_ABBREVIATIONS = `
  agd: aged; alb albcr: albacore; alf alfd alfr: alfredo; ap: all purpose
  alm almd almds almn almnd almnds alms: almond; almmlk: almond milk; alum: aluminum; amer amr amrcn: american
  anch: anchovy; andl: andouille; angl: angel; anml: animal; apl app appl manzana manzanas pomme: apple
  acv: apple cider vinegar; aj: apple juice; apfel appels pommes: apples; aplsc applsce: applesauce
  apr aprct apric: apricot; artchk artich: artichoke; arug: arugula; asia: asiago
  asp aspar aspgs asprg asprgs: asparagus; aub: aubergine; aguacate avcd avcdo avo avoc avocs avos: avocado
  bby: baby; bbck: baby back; bck: back; bk: back, black; bac bacn bcn bcon bkn: bacon
  bc: bacon, betty crocker; bagl bgl bgls: bagel; bagt bgt: baguette; bkd: baked; beanz: baked beans
  bkwl: bakewell; bkg bkng: baking; bal: balance, balsamic; bals balsm blsm blsmc: balsamic
  ban bana bnana bnn bnna bnns nana: banana; bananen bananes platanos: bananas; barbq: barbecue
  bbqsce: barbecue sauce; bsl: basil; basm bsmti: basmati; btrd bttrd: battered; batt: batteries
  bav bvrn: bavarian; frijol: bean; frijoles: beans; bn bns: beans, bun; bef bf boeuf: beef; bt: beet, butter
  btroot: beetroot; belg: belgian; brry bry: berry; bev: beverage; bilt: biltong
  bics bikkies bisc bisct bisk bisks bsct bscts bscuit: biscuit; bisq bsq: bisque; blk: black
  blkbn blkbns: black beans; bl: black, boneless, bell, blue; blackb blkb blkbrry blkbry: blackberry
  blkcrnt: blackcurrant; blnc: blanc; blch: bleach; bld blnd: blend; blu: blue; bleuets bluets: blueberries
  bbry blbrry blbry blub bluberry blubrry blubry bluby blueb bluebry bluebs blues: blueberry; bdy: body
  bwash: body wash; bolgn bolo: bologna; blgn: bologna, belgian; bolog: bologna, bolognese
  bol: bolognese, bologna; bnin: bone in; bnl bnls bnlss: boneless
  blsl bnlsknls bnsl bs bsls: boneless skinless; bttl: bottle; bouil: bouillon; brbn: bourbon; bwl: bowl
  brts: brats; brat: bratwurst; brnschwgr: braunschweiger; bd bred brood loaf: bread; brd: bread, breaded
  brdd brded: breaded; bfast bfst bkfast bkfst brekkie brekky brk brkf brkfs brkfst: breakfast
  brest brs brst bst pechuga: breast; br: breast, bar, brown; bri: brie, brioche; brch: brioche
  brskt: brisket; brcli broc brocc: broccoli; bro: broccoli, broth, brown; brth: broth; brot: broth, bread
  brn brwn: brown; brwne brwni brwnie: brownie; brsl brsls brssl brus brussel: brussels; bflo buff: buffalo
  bgr brg brgr brgrs burg: burger; brrto brto burr: burrito; bur: burrito, burger
  beurre boter btr bttr but butr butt buttr mantequilla: butter; btrcrm bttrcrm: buttercream
  bfly bttfly: butterfly; bmilk btrm btrmk btrmlk bttrmlk butrmilk: buttermilk; bnut btrnt: butternut
  cabb cabg cbbg cbg repollo: cabbage; cab: cabbage, cabernet; cabsau cabsauv cabsav: cabernet sauvignon
  caes ceasar cesar csr: caesar; caj cjn: cajun; cke: cake; ck: cake, chicken, cookie; clzn: calzone
  cam cmbrt: camembert; cndl: candle; cdy cnds cndy: candy; cnd: canned; cann: cannellini, canned
  cnla: canola; cant cantlp cntlp lope rockmelon: cantaloupe; cprs: capers; poivron poivrons: capsicum
  caps: capsicum, capsules; caram carm carmel carml crmel crml: caramel; carbo: carbonara
  car carr carrts crrt crt zanahoria zanahorias: carrot; carottes: carrots; cash cshw: cashew
  csh cshws: cashews; cass cssrl: casserole; ctfsh: catfish; caul caulf cauli clflr clflwr: cauliflower
  cel clry: celery; cer cerl crl ctc: cereal; chakal: chakalaka; cham: chamomile; chard: chard, chardonnay
  chardy: chardonnay; chd chdd chdder chddr chdr ched chedd cheddr chedr tasty: cheddar
  che chee chees cheez cheeze ches chese chs chse chz fromage kaas kaese kase queso: cheese
  ch: cheese, chicken, chocolate, cheddar; chsburg: cheeseburger; chscake chsck: cheesecake; chsy: cheesy
  chry: cherry; chwy: chewy; chw: chewy, chew
  chck chcken chckn chick chik chikn chix chkin chkn chkns chn chx ckn pollo poulet: chicken
  chkbrst: chicken breast; chkth: chicken thigh; chic: chicken, chickpea; chk: chicken, chunk, chuck
  chkpea chpea: chickpea; chilly chl chli: chili; chimi: chimichanga, chimichurri; chipo chipos: chipolatas
  chipolte chpt chptl chptle: chipotle; chp chps: chips, chop, chopped; chv: chive
  cdm chc chclt chco chlt cho choclt choco: chocolate; chcchp chchp: chocolate chip; chcmlk: chocolate milk
  chpd: chopped; chor chrzo: chorizo; chowmein: chow mein; chwdr: chowder; choi: choy; xmas: christmas
  chuk: chuck; chnk: chunk; chky cnk: chunky; chut: chutney; ciab: ciabatta; cdr: cider
  cil cilan clntro: cilantro; cin cinn cinna cinnmn cnm cnn cnnmn: cinnamon; clm: clam; clms: clams
  clsc: classic; clnr: cleaner; clem clems clmntn: clementine; clstr clstrs: cluster; ctd: coated
  ccktl ckt cktl: cocktail; cacao: cocoa, chocolate; cnut: coconut; ccnt cocnt coco: coconut, cocoa
  cfe cff cof coff coffe: coffee; clby: colby; cllrd: collard; cncrd: concord
  cndns cndnsd cndsd cndsnd: condensed; cond: conditioner, condensed; conf: confectioners; ckd: cooked
  ckie cks cky coo cook: cookie; cki ckis: cookies; ckng: cooking; cordl: cordial; cori corr: coriander
  crn elote maiz: corn; crnbrd: cornbread; cornfl: cornflour; cot cott ctg cttg: cottage
  cotchs: cottage cheese; cntry cnty ctry: country; courg: courgette; cous: couscous
  cov coverd crvrd cvd cvr cvrd: covered; crb: crab; crkd: cracked; crack crax crckr crk crkr crkrs: cracker
  crck crckrs: crackers; cran cranb crnb crnbry: cranberry; cr crea crm: cream; crmchs: cream cheese
  crem: cream, cremini; crmd: creamed; crmr: creamer; crimini: cremini; cresc crescnt crscnt: crescent
  crnk crnkl: crinkle; crsp crsps: crisps; crspy: crispy; crois croiss crsnt crssnt: croissant
  crout crtn: crouton; crwn crwns: crown; crmb crmbs: crumb; crbd: crumbed; crmbl crmbld: crumbled
  crmpt: crumpet; crch crnch: crunch; crsh crshd: crushed; crst: crust
  ccmbr concombre cuc cucmbr cucu cucum cuk cuke gurke pepino: cucumber; cumb: cucumber, cumberland
  cmn: cumin; cpck: cupcake; crd: curd, cured; crry: curry; cstrd: custard; ctlt cutl: cutlet; df: dairy free
  daal dahl dhall: dal; dnsh: danish; dk drk: dark; dts: dates; dauph: dauphinoise; dcf: decaf; dem: demerara
  deo deod: deodorant; desic: desiccated; dess dsrt dssrt: dessert; det deterg dtrg dtrgnt: detergent
  dpr dprs: diapers; dc dcd dic: diced; dt: diet; dgstv digest: digestive; dij djn: dijon
  din dinn dnr: dinner; dp: dip, deep; dsh: dish; dist distl: distilled; dgs: dog; dnt dnts dnut doughn: donut
  dbl dble: double; dgh: dough; dres dress drs drsg drsng: dressing; drd: dried; drnk: drink
  dmstk drm drms drmstck drmstk drmstks drmstx drum drums: drumstick; dmpl dmplng dump dumpl: dumpling
  ez: easy; edm: edamame; eg egs huevo oeuf: egg; eggplnt: eggplant; eier eieren huevos oeufs: eggs
  ench enchlda: enchilada; ener enrgy: energy; eng: english; engmuf: english muffin; esp: espresso
  evap evapor evp: evaporated; ex xt xtr xtra: extra; xshp xshrp: extra sharp; xv xvirgin xvoo: extra virgin
  evo evoo: extra virgin olive oil; ext xtrct: extract; faj: fajita; fcy: fancy; farflle: farfalle
  ff: fat free; fta: feta; fett: fettuccine; fgs: figs; filld fld flld: filled; fil flt flts: fillet
  fllng flng: filling; fngr fngrs: finger; fngrlng: fingerling; fsh pescado poisson: fish; flk flks: flake
  flky: flaky; flnk: flank; flatbrd fltbrd: flatbread; flav flv: flavor; flx: flax; flrt flrts: floret
  flndr: flounder; farine harina mehl: flour; flr: flour, floret; flwr: flower; frk frks: franks
  frzr: freezer; frch fren frn: french; frd: fried; frs: fries; frstd: frosted; frstflk: frosted flakes
  frst: frosted, frosting, forest; frstg frsting frstng fstg: frosting; froz frz frzn fz fzn: frozen
  fro: frozen, frosted; frt frut: fruit; fdg: fudge; fus: fusilli; gam: gammon; garb garbz: garbanzo
  gard gdn grdn: garden; ajo gar garl grl grlc: garlic; grmn: german; gher gherk: gherkins; ging gngr: ginger
  gngrale: ginger ale; gngrbrd: gingerbread; glz glzd: glazed; glouc: gloucester; glv glvs: gloves
  gnoc: gnocchi; gt: goat; gld: gold; gldn: golden; gldsyr: golden syrup; gldfsh: goldfish; gorg: gorgonzola
  gda: gouda; gaurd: gourd; grah grhm grm grms: graham; grnsmth grsmith: granny smith; grano grnl: granola
  grnla: granola, granulated; gran: granola, granulated, granny; grans: granules; grp grpe grps: grape
  grpfrt grpft: grapefruit; uvas: grapes; grtd: grated; grvy gvy: gravy; gk grk: greek
  grnbn grnbns: green beans; grn: green, ground, grain; grig: grigio; grndr: grinder; grts: grits
  grd grnd hache molida: ground; grbf grndbf: ground beef; gr: ground, green, grain; guac: guacamole
  gmmy: gummy; gyz: gyoza; hab habnro: habanero; had hadd: haddock; hr: hair; hf hlf: half
  hlfhlf hnh: half and half; hlbt: halibut; hall halloom hallumi hlmi: halloumi; hlvs: halves
  hm jambon jamon: ham; hamb hbgr hmbg hmbgr hmbrgr: hamburger; harvst hrv hrvst hvst: harvest; hsh: hash
  hshbrn: hashbrown; hav: havarti; hzl hzlnt: hazelnut; hd: head, hot dog; hrt hrts: heart; hrty: hearty
  hvy thickened: heavy; hvycrm: heavy cream; hwc: heavy whipping cream; hlpr: helper; hrb: herb
  hckry hick hkr hkry: hickory; hmst hmsty hmstyl hmstyle: homestyle; hom homo: homogenized
  hny hon hone: honey; hnymst: honey mustard; hcrisp hnycrsp: honeycrisp; hnydw: honeydew
  hrsrdsh: horseradish; frank franks frnk frnks hdog htdg: hot dog
  hmms hms hmus hoummus houmus humm hums: hummus; ic icecream icecrem icecrm icrm: ice cream
  iceb icebrg iceburg: iceberg; icd: iced; icng: icing; im imit imitn imtn: imitation; inst: instant
  isl islnd: island; ital italn itl itln: italian; jck jk: jack
  jal jala jalap jalp jalpn jalpno jlp jlpno: jalapeno; jalf: jalfrezi; jas jasm: jasmine; jly: jelly
  jrky: jerky; jnt: joint; jc jce jugo jui juic: juice; kal: kalamata; kasoori: kasuri; kfr: kefir
  kern kernal krnl krnls: kernel; ketch ktch ktchp: ketchup; kdny kid: kidney; kbsa kiel klbsa: kielbasa
  kw: kiwi; komb: kombucha; kshr: kosher; kum: kumara; lact: lactose; lgr: lager; lmb: lamb; lg lge lrg: large
  las lasag lsgn lsgna: lasagna; ldry lndry: laundry; lav lvnd lvndr: lavender; lyr: layer; ln: lean, loin
  lvs: leaves; lk lks: leek, link; lqtr lqtrs: leg quarters; leic: leicester; lem lmn: lemon
  lemnade lmd lmnade lmnd: lemonade; lent lntl: lentil; laitue lechuga let lett ltc ltce lttc: lettuce
  lght lgt lt: light; limon limones lme: lime; lm: lime, lemon; lincs: lincolnshire; ling: linguine
  lnk lnks: link; liq: liquid, liqueur; ltl: little; lof: loaf; lbstr lob: lobster; lorr: lorraine
  ltn: lotion; lcky: lucky; lnch: lunch; lnchmt: lunchmeat; maca macad mcdm mcdmia: macadamia; mac: macaroni
  mack: mackerel; mand mandrn mndrn mndrns: mandarin; mtout: mangetout; mng mngo mngs: mango; mpl: maple
  mrbl: marble; marg marga: margarine; mrnd: marinade; mari marin mrnra: marinara; mkt: market
  marm: marmalade; mallow mallows marsh mrsh mrshmlw: marshmallow; mmlw mrshml mshmlw: marshmallows
  msla: masala; masc: mascarpone; mshd: mashed; mat: mature; mayo mayon mayonn: mayonnaise; mt: meat, mountain
  mbls mtball mtbl mtbls: meatball; mtlf mtloaf: meatloaf; medit meditrn: mediterranean; med: medium
  mel mln: melon; merl: merlot; mesq msqt msqte: mesquite; mex: mexican; mcro mcwv mic micro mw: microwave
  lait leche melk mik milch mk mlk mlks: milk; mlkshk: milkshake; mnc mnce: mince; mnrl: mineral; mnt: mint
  mxd: mixed; mxbry: mixed berry; mx: mixed, mix; mntry mont: monterey; mtn: mountain
  moz mozarella mozz mozza mzrella mzrl mzrla mzz: mozzarella; muen munster: muenster
  mnstr: muenster, monster; msli: muesli; mffn mffns mfn muf muff: muffin
  mgrain mltgr mltgrn multigr: multigrain; msh mshr mshrm mshroom mush mushr mushrm mushs shroom: mushroom
  champignons mshrms: mushrooms; msls mssls: mussels; mst mstd mstrd must: mustard; mus: mustard, mushroom
  nch: nacho; nappa: napa; npkn npkns: napkins; neap neopoli: neapolitan; nctr necta: nectar
  nect: nectarine, nectar; nctrn: nectarines; neuf: neufchatel; nf: nonfat; ndl ndle ndls nood nudl: noodle
  nggt ngt ngts nug nugg nuggs: nugget; nt nts: nut; nystrip: ny strip; ot ots: oat; oatmlk otmlk: oat milk
  oatm oatml otml: oatmeal; aceite huile: oil; ol: oil, olive; olv: olive
  cebolla oignon oni onin onio onn ons: onion; cebollas oignons uien zwiebeln: onions
  naranja naranjas oran orn orng ornge ornges orngs: orange; oj: orange juice; orchiette orech: orecchiette
  oreg: oregano; orgn: organic, original; ovn: oven; oystr: oyster; panc pnck pncke: pancake; pancet: pancetta
  ppya: papaya; ptwl: paper towels; papr: paprika; parm parmesn parmsan prmsn: parmesan; pars prsly: parsley
  parsnp: parsnip; passn pssn: passion; pfruit: passionfruit; past pst psta: pasta, paste; pstrmi: pastrami
  pastr: pastrami, pastry; pstry: pastry; patt ptts ptty pty: patty; pch: peach; pean pnts pnut: peanut
  pb pbtr pnb pnbtr pntb pntbtr pnutbtr: peanut butter; pnt: peanut, pint; pcan pcn pec: pecan; pen: penne
  pepp pepr pppr ppr: pepper; pepjack pprjck: pepper jack; pep: pepper, pepperoni; ppcrns: peppercorns
  pepmnt peprmnt pprmnt: peppermint; pepni pepprni pepproni pepron peproni pprni pproni: pepperoni
  pepprs peps pprs: peppers; pers: persian, persimmon; prsmn: persimmons; pckl pckls pic pick pkl pkls: pickle
  pierogy pyrohy: pierogi; pilch: pilchards; pinapl pine pineap pnapl pnapp pnappl pnapple pnpl: pineapple
  pnk: pink; pno: pinot; pnto: pinto; pist pstchio: pistachio; ptd: pitted; piz pizz pz pza pzza: pizza
  plnt: plant, plantain; platano: plantain; pltr: platter; plm: plum; plms: plums; plngr: plunger
  pob: poblano; pds: pods; pllck: pollock; pmgrnt pom pomg pomgrn: pomegranate; pcorn pcrn popc ppcrn: popcorn
  poppad ppdm: poppadoms; cerdo porc prk puerco: pork; porr: porridge; phouse: porterhouse
  portabella portabello portabl portobella: portobello
  papa patata pot pota potat pots ptato pto ptt ptto tater: potato; aardappelen kartoffeln patatas: potatoes
  potstk potstkr: potsticker; pdr pow powd pwder: powder; pwd pwdr: powder, powdered; pwdrd: powdered
  prwn: prawn; pres prsv: preserves; pret pretz prtz prtzl prtzls: pretzel; pros prosc: prosciutto
  prsco: prosecco; prot prtn: protein; prov prvln: provolone; pdng pud pudd puddg puds: pudding; pfs: puffs
  pkn pmkn pmpkn pump pumpk: pumpkin; pnch: punch; prpl: purple; qtr qtrs: quarter; qsdla ques: quesadilla
  quin: quinoa; rad rdsh: radish; rais rsn: raisin; rsns: raisins; rnch: ranch; rshr rshrs: rasher
  framboises: raspberries; rasb rasp raspb rasps razz rsbry rsp rspb rspbrry rspbry: raspberry; rav: ravioli
  rdy: ready; rd: red; refr rfrd: refried; regg: reggiano; rel rlsh: relish; rhub: rhubarb; rb rbs: rib
  rbeye rbye: ribeye; arroz rc rce riz: rice; ric: rice, ricotta; rica ricot: ricotta; rig: rigatoni
  rng: ring; ripp rppl: ripple; rst: roast; rstbf: roast beef; rstd: roasted; rl rll rls: roll
  rmne rom romn: romaine; rmn: romaine, ramen; rt: root; rtbeer rtbr: root beer; rsmry: rosemary
  rotis rtsr rtssr: rotisserie; rot: rotisserie, rotini; rnd: round; rmp: rump; rsst russ: russet; sald: salad
  sala: salad, salami; sal: salad, salami, salmon, salsa; sld: salad, solid; slmi: salami; slm: salami, salmon
  salsbry slsbry: salisbury; salm saumon slmn: salmon; sals slsa: salsa; slt: salt; sltd: salted; slty: salty
  sand sandw sandwch sarnie sdw sdwch snd sndw sndwch sndwich swch swich: sandwich; sard: sardine
  sats: satsuma; sce: sauce; sau sauc: sauce, sausage; sc: sauce, sour cream
  saug sausg sge snags ssage ssg ssge: sausage; saus: sausage, sauce; sauv: sauvignon; sav: sauvignon, savoury
  svry: savory; scal: scallion; scllns: scallions; sclp: scallop; schnit schntzl: schnitzel
  schn: schnitzel, schneiders; scn: scone; scns: scones; seaslt ssalt ssl: sea salt; ssnd: seasoned
  seas seasng ssn ssng ssnng: seasoning; sd sds: seed, soda; sdls sdlss: seedless; sls: seedless, salsa
  seltz sltzr: seltzer; sskim: semi skimmed; serr: serrano; ses sesm ssm: sesame; shk: shake; shal: shallot
  shllt: shallots; shamp shmpoo: shampoo; shp shrp: sharp; shl shll shls: shell; sherb shrbt: sherbet
  shiit shtk: shiitake; shz: shiraz; shstrng: shoestring; shrt: short; shrtbrd: shortbread; shldr: shoulder
  shld: shoulder, shelled; shd shr shrd shrdd shred: shredded
  camaron crevettes shmp shri shrim shrm shrmp: shrimp; sgl: single; sngls: singles; sirl srln: sirloin
  sklt: skillet; skim skm skmd: skim, skimmed; sknon: skin on; skln skls sknl sknls sknlss: skinless
  slcs: slice; sl slcd sli: sliced; slppy: sloppy; smk smkd: smoked; smky: smoky; smthie smthy: smoothie
  snck snk snks: snack; snp: snap; sckeye: sockeye; sda: soda; sdium: sodium; sft: soft; sftnr: softener
  sou: soup, sour; sp: soup, spring; srcrm: sour cream; sco: sour cream onion; sr: sour, self raising
  sdgh sdough sourdo srdgh srdo: sourdough; sthrn: southern; sthwst swest: southwest; soymlk: soymilk
  sgti spag spagh spg spgh spghti spgt: spaghetti; sprrb sprrbs: spare ribs
  spark sparkl spk spkg spkl spklg sprk sprkl sprklng: sparkling; sprmnt: spearmint; sprs: spears
  spcy spicey: spicy; epinards espinaca spin spn spnach spnc spnch: spinach; sprl: spiral; splt: split
  spry: spray; spd sprd: spread; spr sprg: spring; sprt sprts: sprout; sprtd: sprouted; sqr sqrs: square
  sq sqsh squ: squash; sri srir: sriracha; stea: steak; stks: steak, stick; stk: steak, stick, stock
  stw: stew; stwd: stewed; stix: stick, steak; stkr stkrs: sticker; stcks stx: sticks; stilt: stilton
  stirfry strfry: stir fry; stck: stock, stick; stonegrnd: stone ground; fraises fresas: strawberries
  fresa stb stbry straw strawb strawbry strawbs strb strbry strby strw strwb strwbr strwbrs: strawberry
  strwbry stwbry stwby: strawberry; stban strban strwban: strawberry banana; strky: streaky; strsl: streusel
  str: string, strawberry, strip; strps: strips; stf stfd stffd: stuffed
  stff stffng stfng stuf stuff: stuffing; azucar sgar sgr sucre sug sugr zucker: sugar; sf: sugar free
  sult sults: sultanas; smr: summer; snflwr sunfl: sunflower; swt: sweet; swtpot: sweet potato
  sw: sweet, swiss; swtcrn: sweetcorn; swtnd: sweetened; swtnr: sweetener; swrl: swirl; swis sws: swiss
  silverbeet: swiss chard; swrdfsh: swordfish; syr syrp: syrup; tagl: tagliatelle; tahin: tahini
  tang: tangerine; tngrn: tangerines; taq tqts: taquitos; tele: telegraph; tenderln tloin tndrln: tenderloin
  tndrlns: tenderloins; tnd tndr tndrs: tenders; tend: tenders, tenderloin; teq: tequila
  teri teriy tryki: teriyaki; tx: texas; thg thgh thghs thgs thi: thigh; thous thsnd: thousand; thym: thyme
  tik tkka: tikka; til tilap tlpa: tilapia; tiss tssu: tissue; tst: toast; tstd: toasted; tstr: toaster
  toff: toffee; tp: toilet paper; tmtllo tomtl: tomatillos
  jitomate tmato tmt tmto tmtos tmts tom toma tomat tomate tomatoe toms: tomato; tomsce: tomato sauce
  tomaten tomates: tomatoes; tbrush tthbrsh: toothbrush; thpst tpaste tpst tpste tthpst: toothpaste
  tor tort tortil tortl tortla tortll torts trt trtl trtla trtlla: tortilla; twl twls: towels; trl: trail
  trpl: triple; trop: tropical, tropicana; trffl trfl truf: truffle
  tokpokki topoki topokki toppoki toppokki: tteokbokki; tna tun: tuna
  dinde tky trk trkey trky tur turk: turkey; trmrc tumeric turm: turmeric; trnp: turnips; twst: twist
  tzat: tzatziki; unsal unsalt unsl unslt unsltd: unsalted; unsmk unsmkd: unsmoked; uns: unsweet
  unsw unswt unswtd: unsweetened; vlly vly: valley; van vnl vnla vnlla: vanilla; vrt vrty vty: variety
  vgn: vegan; vege veggies vegs vg vgtbl vgtble: vegetable; vermi: vermicelli; vic: victoria
  vina vinaig vinaigr vingrt vngrt vngrtt vngt: vinaigrette; vn: vine; vin vineg ving vingr vngr: vinegar
  vrg vrgn: virgin; vit: vitamin; vdka: vodka; wfr: wafer; waf waff wffl wfl: waffle; wal wlnt: walnut
  agua eau wat watr wtr: water; wtrcrs: watercress
  sandia waterm wmelon wmln wtrmel wtrmln wtrmlon: watermelon; wdgs wedg: wedge; wens: wensleydale
  whpd: whipped; whip whp whpg: whipping, whipped; whsky: whiskey; whte: white; wht wt: white, wheat
  whl wl: whole; wk: whole kernel; vollmilch: whole milk; whlwht: whole wheat; wwbrd: whole wheat bread
  ww: whole wheat, wholemeal; wh: whole, white, wheat; wg: wholegrain; wholeml wmeal wml: wholemeal
  wein weiner: wiener; wnr wnrs: wieners; wld: wild; wn: wine; wng wngs: wing; wps: wipes
  worc worcs wrcstr: worcestershire; wrp wrps: wrap; yst: yeast; yel yelw yllw ylw: yellow
  joghurt yaourt yg ygh yghrt yght ygr ygrt ygrts ygt ygurt yo yog yogh yoghrt yoghu yogourt yogrt: yogurt
  yogt yogur: yogurt; yorks yrk: yorkshire; yng: young; ykn yuk: yukon; zsty: zesty; zin zinf: zinfandel
  zcchn zuc zucc zucch zuch: zucchini
`;

/** A slash stands for any mark or space: "m/c" also reads "M&C". */
const PUNCTUATED_ABBREVIATIONS = `
  a/juice: apple juice; b/plum: baby plum; b/bean b/beans: baked beans; b/powder: baking powder
  b/soda: baking soda; b/burger b/burgers: beef burgers; b/root: beetroot; b/pepp b/pepper: black pepper
  b/curr b/currant: blackcurrant; b/berries b/berry: blueberries; b/wash: bodywash; b/i: bone in
  b/l b/less bn/less: boneless; b/s bnls/sknls: boneless skinless; b/crumbs: breadcrumbs; b/fast: breakfast
  b/rice: brown rice; b/sugar: brown sugar; b/sprouts: brussels sprouts; b/milk: buttermilk; b/nut: butternut
  b/scotch: butterscotch; c/cup: button; r/melon: cantaloupe; c/flower: cauliflower
  c/o ch/on chs/on: cheese and onion; c/cake: cheesecake; b/gum: chewing gum
  c/breast ch/breast: chicken breast; c/pea c/peas: chickpeas; c/chip ch/chip: chocolate chip
  c/milk: chocolate milk; c/nut: coconut; c/slaw: coleslaw; c/chips: corn chips; c/flakes: cornflakes
  c/flour: cornflour; c/berry: cranberry; c/cheese: cream cheese; c/fraiche: creme fraiche
  c/bread: crispbread; d/free: dairy free; d/choc d/chocolate: dark chocolate; d/wash: dishwash
  d/cream: double cream; d/stick d/sticks: drumsticks; e/plant: eggplant; e/drink: energy drink
  x/large: extra large; x/lean: extra lean; e/mature: extra mature; e/v x/v: extra virgin
  f/soft: fabric softener; f/f: fat free; f/finger f/fingers: fish fingers; f/jack: flapjack
  f/bread: flatbread; f/r f/range: free range; f/cream f/crm: full cream; f/c: fully cooked
  g/bread: garlic bread; g/ale: ginger ale; g/beer: ginger beer; g/nut: ginger nuts; g/f: gluten free
  g/smith: granny smith; g/fruit: grapefruit; g/beans: green beans; h/h: half and half; h/burger: hamburger
  h/wash: handwash; h/brown h/browns: hash browns; h/nut: hazelnut; t/cream: heavy cream; h/made: homemade
  h/s h/style: homestyle; h/roast: honey roast; h/comb: honeycomb; h/crisp: honeycrisp; h/dew: honeydew
  h/cross: hot cross; h/dog: hot dog; i/c i/cream: ice cream; i/coffee: iced coffee; k/beans: kidney beans
  k/mill: kingsmill; k/towel: kitchen towel; k/fruit: kiwifruit; l/free: lactose free; l/ade: lemonade
  l/wurst: liverwurst; l/grain: long grain; l/life: long life; l/f l/fat: low fat; l/s: low sodium
  m/c m/cheese mac/ch mac/chs: mac and cheese; m/piper: maris piper; m/mallow m/mallows: marshmallows
  m/balls: meatballs; m/w m/wave: microwave; m/choc m/chocolate: milk chocolate; m/shake: milkshake
  m/m m/ms: mms; m/wash: mouthwash; m/grain: multigrain; m/pack: multipack
  c/mush c/mushr m/room m/rooms: mushrooms; n/d: non dairy; n/zealand: nz; o/oil: olive oil
  o/j o/juice: orange juice; o/r: oven roasted; p/cake p/cakes: pancakes
  p/towel p/towels ppr/twl: paper towels; p/fruit: passionfruit; p/sauce p/sce: pasta sauce; pb/j: pbj
  p/nut: peanut; p/butter: peanut butter; p/d: peeled; p/mint: peppermint; p/apple: pineapple
  p/lady: pink lady; p/grigio p/gris: pinot grigio; p/noir: pinot noir; p/corn: popcorn; p/house: porterhouse
  p/chip p/chips: potato chips; p/pack: prepack; r/berries r/berry: raspberries; r/salted: ready salted
  r/wine: red wine; r/f r/fat: reduced fat; r/less: rindless; r/s: roasted salted; a/w r/beer: root beer
  s/p: salt and pepper; s/v s/vin s/vinegar: salt and vinegar; s/caramel s/crml: salted caramel
  s/w s/wich: sandwich; s/roll s/rolls: sausage rolls; s/blanc: sauvignon blanc; s/salt: sea salt
  s/less: seedless; s/r s/raising: self raising; s/skim s/skimmed s/skm s/skmd: semi skimmed
  s/bread: shortbread; s/cake: shortcake; s/cut: shortcut; s/gel: shower gel; s/beet: silverbeet
  s/side: silverside; s/milk: skim milk; f/n l/p s/drink: soda; s/cream s/crm sr/crm: sour cream
  sc/o: sour cream and onion; s/dough: sourdough; s/fried: southern fried
  m/water s/water sp/water: sparkling water; s/wine: sparkling wine; s/onion s/onions: spring onions
  s/fry: stir fry; s/baked: stonebaked; s/berries s/berry: strawberries; s/f s/free: sugar free
  s/d s/dried: sun dried; s/flower: sunflower; s/s: sweet and sour, semi skimmed
  s/chili s/chilli: sweet chili; s/potato s/potatoes: sweet potatoes; s/corn: sweetcorn; t/bone: t bone
  t/bag t/bags t/bgs: tea bags; t/loin: tenderloin; t/stem: tenderstem; t/paper: toilet paper
  t/roll t/tissue: toilet tissue; t/sauce t/sce: tomato sauce; t/brush: toothbrush; t/paste: toothpaste
  u/s: unsalted; u/smoked un/smkd: unsmoked; w/thin: wafer thin; w/up: washing up; w/melon: watermelon
  w/choc w/chocolate: white chocolate; w/wine: white wine; w/milk: whole milk; w/w w/wheat: whole wheat
  w/g w/grain w/grn: wholegrain; w/meal: wholemeal; y/pudding y/puds: yorkshire puddings
`;

/** Each meaning is spelled as in `model/titles`, so that the brand is evidence for its foods. */
const BRAND_ABBREVIATIONS = `
  actv: activia; a/gold: all gold; almbrz: almond breeze; andr: andrex; aplgt applgt: applegate
  aqfna aquaf: aquafina; ariz: arizona; armstr: armstrong; arn arnld: arnold; arntts: arnotts
  a/bessies: aunt bessies; bbel bbybl: babybel; banq bnqt: banquet; baril brla brlla: barilla
  btchlrs: batchelors; b/j benjer bnj: ben and jerrys; b/matthews: bernard matthews; bert brtli: bertolli
  bstfd bstfds: best foods; btb: better than bouillon; b/crocker bcrocker btycrk: betty crocker; bglw: bigelow
  b/eye brdeye brdseye: birds eye; bisqk bsqk: bisquick; bdmnd: black diamond; blbell blbl: blue bell
  bdiam bldm bldmnd: blue diamond; bh brshd: boars head; brm: bobs red mill; bdyarmr: bodyarmor; bnty: bounty
  brkstn: breakstones; brey bryrs: breyers; budlt: bud light; bbee bmblb: bumble bee
  btbl btrball bttrbl: butterball; cad cadb cdbry: cadbury; camp cmpbl cmpblls cmpbls: campbells
  c/dry cdry cndry: canada dry; icbinb: cant believe its not butter; caprsn cprsn: capri sun; cscd: cascade
  c/city cath cathcity: cathedral city; celes clstl: celestial; chap chapm chpmn: chapmans; chrmn: charmin
  chrs: cheerios; chto chtos: cheetos; chez/it chz/it chzit chzt: cheez it; boyar chfboy: chef boyardee
  cots: chicken of the sea; chpahy: chips ahoy; chob: chobani; clsco: classico; clrx: clorox
  c/mate cfmt cmate coffmate cofmate: coffee mate; clgt colg: colgate; clwhp cwhip: cool whip
  cttnl: cottonelle; ccrock cntcrk: country crock; c/barrel crkbrl: cracker barrel; crav crvndl: cravendale
  d/farmers: dairy farmers; dsy: daisy; dann: dannon; dsni: dasani; dkb: daves killer bread
  delm dlmnt dlmt dm: del monte; demp dmpstr dmpstrs: dempsters; dgrno digi digorno: digiorno; dolm: dolmio
  dor dorit: doritos; dwny: downy; drp drpep drppr: dr pepper; dris drisc: driscolls
  d/hines dh dhines: duncan hines; dnkn dunk: dunkin; earthb ebf: earthbound; eb egglnd: egglands best
  elmont: el monterey; ent enten entm entnmn: entenmanns; fairlf frlf frlife: fairlife; fncyfst: fancy feast
  fbrz: febreze; flg flgr flgrs folg: folgers; frnchs: frenchs; frexp frshexp: fresh express
  frsk frsks: friskies; frto frtos: fritos; gat gtrd gtrde: gatorade; genmills gmills gmls: general mills
  gerb grbr: gerber; ghir ghird ghr: ghirardelli; g/circle: golden circle; g/g: good gather
  g/fellas gfellas: goodfellas; gortn grtn: gortons; g/giant ggiant grngnt: green giant
  gmcr grnmtn: green mountain; guer: guerrero; h/dazs hdaz hdazs: haagen dazs; hc hchc hlthchc: healthy choice
  hein hnkn: heineken; hnz hz: heinz; hell hellm hlmn hlmns: hellmanns; hersh hrsh hrshy hshy: hersheys
  hdnvly hvr: hidden valley ranch; hillsh hlsh hlshr hsf: hillshire; hbo hboo: honey bunches of oats
  hnc: honey nut cheerios; hrzn hrzon: horizon; hrml: hormel; hstss: hostess; hotpkt hpkt htpkt: hot pockets
  hggs: huggies; hnts: hunts; idhn: idahoan; innoc: innocent; indel intdel: international delight
  j/links jcklnk jlink jlinks: jack links; jcbs: jacobs; jennieo jeno jno: jennie o
  j/dean jd jdean: jimmy dean; j/west: john west; jhnsnvl jhnsv jville jvl jvlle: johnsonville
  kblr keeb: keebler; kel kelg kell klg klgs kllg kllgg kllgs: kelloggs; kgold krygld: kerrygold
  kikko kkmn: kikkoman; kaf: king arthur; khaw kngshaw: kings hawaiian; kmill kngsml: kingsmill; klnx: kleenex
  klndk: klondike; knr: knorr; k/aid kaid: kool aid; kft krft: kraft; krstz krust: krusteaz
  lacrx lcrx: la croix; lndlks lol: land o lakes; lwry: lawrys; l/cuisine lc lcuis lncsn: lean cuisine
  lipt lptn: lipton; litehse: litehouse; l/d ldeb ltldeb: little debbie; lfths: lofthouse; l/star: lucky star
  luco lzade: lucozade; lchbl lnchbl lnchbls: lunchables; lrpk lurp: lurpak; lysl: lysol
  mland mnland: mainland; m/leaf mlf mplf: maple leaf; mariecal mcal mcall: marie callenders
  m/s: marks and spencer; maru mrchn: maruchan; m/foods mfoods mstrfds: masterfoods
  maxhse mxhse mxwl: maxwell house; mcc mccor mccrmk mck mcrmck: mccormick; mcv: mcvities
  m/fresh: meadow fresh; mezz mzta: mezzetta; m/maid minmd mmaid: minute maid
  mirwhip mirwip mrclwhp: miracle whip; msn mssn: mission; mrnstr msf mstar: morningstar
  mdew mtdew mtndew: mountain dew; kip kipl mrkip: mr kipling; mtolv: mt olive; mllr: muller
  nab nabis nbc nbsc: nabisco; n/valley ntvly nv nvly: nature valley; natown nown: natures own
  neil nlsn: neilson; nesc: nescafe; nst nstl nstle: nestle; ntla nutel: nutella; ocnspr ocspry: ocean spray
  oik: oikos; oep: old el paso; oreid orid: ore ida; orgvly ov: organic valley; orowht orwt: oroweat
  orv orvl orvred: orville redenbacher; o/m om oscm osmy: oscar mayer; plmlv: palmolive; pmprs: pampers
  pedig: pedigree; p/farm pepfrm pf pfrm ppfarm: pepperidge farm; prdu: perdue
  phil phila philly: philadelphia; pbry pills plsbry plsby: pillsbury; plntr plntrs pltrs: planters
  plndspr polspr: poland spring; poptrt ptart ptrt: pop tarts; pwrade pwrd: powerade; prgo: prego
  prgl pring prng prngl: pringles; prgrs prgso prog: progresso; prna: purina; qkr qukr: quaker
  rbaron rdbrn: red baron; r/bull rbull rdbl: red bull; r/rock rrd: red rock deli; rddwp reddiwip: reddi wip
  reyn rynlds: reynolds; rar ricearoni: rice a roni; rchmnd: richmond; rbnsns robs: robinsons
  rldgld: rold gold; ronz: ronzoni; ruf ruff: ruffles; sbra: sabra; pell sanpell: san pellegrino
  sanit: sanitarium; slee srle: sara lee; sarg sgto srgnt srgto: sargento; schw schwp: schweppes
  sharw shwds: sharwoods; skppy skpy: skippy; sktl sktls: skittles; smrtfd smtfd: smartfood
  smf smfd smthfld: smithfield; smckr smkr smkrs smuck: smuckers; snick snkr snkrs: snickers
  sndrs snyd: snyders; spclk: special k; sbux sbx stbk strbk strbks: starbucks; strbrst: starburst
  stkst strkst: starkist; stnyfd stnyfld stony: stonyfield; stfr stfrs stouf stouff: stouffers
  snchp snchps: sun chips; swan swnsn: swanson; sbr swtbby: sweet baby rays; tlnti: talenti; tylr: taylor
  thms thom: thomas; till tilla tillmk tlmk: tillamook; t/top: tip top; tblrne: toblerone
  tmbstn tombst: tombstone; tost tostit tstos: tostitos; totno ttno: totinos; trisc trsct: triscuit
  trpcna: tropicana; tunn: tunnocks; twng: twinings; twiz twzlr: twizzlers; tys tysn: tyson
  u/tobys utobys: uncle tobys; uncrst: uncrustables; velv: velveeta; vtlfr vtlfrm: vital farms
  vlas vlsc: vlasic; wlkr wlkrs: walkers; warb warbs warbtn wbtn: warburtons; watt: watties
  wbix weetbx wtbx: weetabix; wlch wlchs: welchs; w/star: western star; whtthn whtthns: wheat thins
  whitt whttkrs: whittakers; wishb wshbn: wishbone; wndfl wndrfl: wonderful; y/valley yv: yeo valley
  yop yopl yplt: yoplait; zat ztrn: zatarains; zplc zplk: ziploc
`;

/**
 * Shop abbreviations that are too short or irregular for `getEditCost`, sorted by meaning.
 * The first meaning is the most likely; a meaning may be several words.
 */
export const ABBREVIATIONS = parseTable(WORD_ABBREVIATIONS + PUNCTUATED_ABBREVIATIONS + BRAND_ABBREVIATIONS);
