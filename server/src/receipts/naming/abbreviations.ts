import { parseTable } from './parseTable';

/**
 * Shop abbreviations that are too short or irregular for `scoreReading`, and a few words of shops
 * in Australia and the euro area. The first meaning is the most likely; a meaning may be several words.
 */
export const ABBREVIATIONS = parseTable(`
  alf alfd alfr: alfredo; ap: all purpose; alm almd: almond; amer amr: american; apl app appl: apple
  acv: apple cider vinegar; aj: apple juice; apfel appels pommes: apples; aplsc applsce: applesauce
  apr: apricot; artich: artichoke; asia: asiago; asp: asparagus; avcd avo avoc avos: avocado; bby: baby
  bac bacn bc bcn: bacon; bgl: bagel; bagt bgt: baguette; bkd: baked; beanz: baked beans; bkg: baking
  bals: balsamic; ban bana bnn bnna nana: banana; bananen bananes platanos: bananas; basm bsmti: basmati
  bn bns: beans, bun; bf: beef; brry bry: berry; bev: beverage; bisc bsct: biscuit; blk: black
  blkbry: blackberry; blnd: blend; blu: blue; blbry blubry bluebry blues: blueberry; bolo: bologna
  bouil: bouillon; bd brd bred brood brot loaf: bread; bfast bkfst brkfst: breakfast; br brs brst: breast
  broc: broccoli; brth: broth; brn brwn: brown; brsl brus brussel: brussels; brgr burg: burger
  beurre boter btr bttr but buttr: butter; bmilk btrmlk: buttermilk; bnut: butternut; cab cabb cbg: cabbage
  cdbry: cadbury; ck cke: cake; cndy: candy; cnd: canned; cnla: canola; cant lope rockmelon: cantaloupe
  car carr crrt crt: carrot; cshw: cashew; cauli: cauliflower; cel clry: celery; cer cerl crl: cereal
  chard: chard, chardonnay; chd chddr chdr ched chedd tasty: cheddar
  chee chees cheez cheeze ches chs chse chz fromage kaas kaese kase queso: cheese; chry: cherry
  chck chckn chic chick chik chikn chix chk chkin chkn chn chx ckn: chicken; chp chps: chips, chop, chopped
  chc chclt cho choclt choco: chocolate; chuk: chuck; cil cilan clntro: cilantro; cin cinn: cinnamon
  clem clems: clementine; cacao: cocoa, chocolate; ccnt cocnt coco: coconut, cocoa
  cfe cff cof coff coffe: coffee; conf: confectioners; ckie ckies cks cky coo cook: cookie; crn: corn
  cot cott ctg cttg: cottage; crack crax crckr crk crkr crkrs: cracker; cran crnbry: cranberry; crm: cream
  crmr: creamer; crimini: cremini; crois crsnt: croissant; crmb crmbs: crumb; crsh crshd: crushed
  cuc cucu cucum cuke gurke: cucumber; dk drk: dark; dnt dnts: donut; dbl: double
  dres dress drs drsg drsng: dressing; drnk: drink; drmstk drum drums: drumstick; eg egs: egg
  eggplnt: eggplant; eier eieren huevos oeufs: eggs; enrgy: energy; eng: english; esp: espresso
  xv xvoo: extra virgin; evoo: extra virgin olive oil; ext xtrct: extract; farflle: farfalle
  fett: fettuccine; fil flt: fillet; fsh: fish; flk flks: flake; farine flr harina mehl: flour
  frstd: frosted; fro froz frz frzn fz fzn: frozen; frt: fruit; garb garbz: garbanzo
  gar garl grl grlc: garlic; gngr: ginger; gld: gold; grm grms: graham crackers
  gran grnla: granola, granulated; grp grps: grape; grpfrt: grapefruit; grk: greek
  grn: green, ground, grain; gr grd grnd: ground; guac: guacamole; hf hlf: half; hm: ham
  hamb hmbrgr: hamburger; hvy thickened: heavy; hny hon: honey; frank franks frnk hd: hot dog
  hmms humm: hummus; ic icecrm icrm: ice cream; icd: iced; ital: italian; jck jk: jack; jal: jalapeno
  jas jasm: jasmine; jly: jelly; jc jce jui juic: juice; ketch ktch ktchp: ketchup; kdny kid: kidney
  komb: kombucha; lmb: lamb; las lasag: lasagna; lem lmn: lemon; lemnade lmnd: lemonade; lntl: lentil
  let lett ltc ltce lttc: lettuce; lm: lime, lemon; ling: linguine; mac: macaroni; mand mndrn: mandarin
  mng mngo: mango; mpl: maple; marg: margarine; mrnra: marinara; marsh mrsh: marshmallow
  mayo mayonn: mayonnaise; mtball mtbl: meatball; mex: mexican; lait leche melk mik milch mk mlk: milk
  mnc: mince; mx mxd: mixed; mxbry: mixed berry; mntry mont: monterey; moz mozz mozza mzrl: mozzarella
  mfn muf muff: muffin; msh mshrm mush mushr mushrm shroom: mushroom; mstrd must: mustard; nect: nectarine
  ndl ndls nood: noodle; nug nugg: nugget; oatml otml: oatmeal; ol: oil, olive; olv: olive
  oni onin onn ons: onion; cebollas oignons uien zwiebeln: onions; orn orng ornge: orange; oj: orange juice
  oreg: oregano; pnck pncke: pancake; papr: paprika; parm: parmesan; pars prsly: parsley
  pst psta: pasta, paste; ptty pty: patty; pch: peach; pean pnt pnut: peanut; pb: peanut butter; pcn: pecan
  pepp pepr peps ppr pprs: pepper; pep: pepper, pepperoni; pepprni pepproni peproni pproni: pepperoni
  pckl pkl pkls: pickle; pine pineap pnapl: pineapple; pist: pistachio; piz pizz pza pzza: pizza
  pom pomg: pomegranate; pcorn ppcrn: popcorn; prk: pork; portabl: portobello
  pot pota pots ptto tater: potato; aardappelen kartoffeln patatas: potatoes; pdr powd pwd pwdr: powder
  pres prsv: preserves; pretz prtzl: pretzel; pros prosc: prosciutto; prov: provolone; rad: radish
  rais rsn: raisin; rnch: ranch; rasp raspb rasps rspbry: raspberry; rd: red; refr rfrd: refried
  rbeye: ribeye; rc: rice; rica ricot: ricotta; rig: rigatoni; rst: roast; rl rls: roll; rom: romaine
  rotis rtsr: rotisserie; rnd: round; sld: salad; sal: salad, salami, salmon; salm slmn: salmon; slsa: salsa
  slt: salt; sltd: salted; sand sandw sndw sndwch: sandwich; sc sce: sauce; sau sauc: sauce, sausage
  saug sausg sge snags ssge: sausage; saus ssg: sausage, sauce; sauv: sauvignon; scal: scallion
  seas ssnng: seasoning; seltz sltzr: seltzer; sskim: semi skimmed; shl shll shls: shell; shmp shrmp: shrimp
  sirl srln: sirloin; skim skm skmd: skim, skimmed; smk smkd: smoked; sp: soup; sr: sour, self raising
  sdough sourdo srdgh: sourdough; spag: spaghetti; spk spkl spklg sprk: sparkling; spin spn spnch: spinach
  spr sprg: spring; sprt sprts: sprout; sq sqsh: squash; stk: steak, stock, stick; stck: stock, stick
  stbry straw strawb strawbs strb strw strwb strwbry: strawberry; sgar sgr sucre sug zucker: sugar
  swt: sweet; swis sws: swiss; silverbeet: swiss chard; syr syrp: syrup; tloin tndrln: tenderloin
  tndr tndrs: tenders; teri: teriyaki; thg thgh thghs thi: thigh; tlpa: tilapia
  tmt tmto tmts tom toma toms: tomato; tomaten tomates: tomatoes; tort tortl trt trtla: tortilla
  tky trk trkey trky tur turk: turkey; unsltd: unsalted; van: vanilla; veggies vegs vg: vegetable
  vin vineg vngr: vinegar; wffl wfl: waffle; wlnt: walnut; wat watr wtr: water; wmelon wtrmln: watermelon
  whip whp whpg: whipping, whipped; wht: white, wheat; homo wh whl: whole; vollmilch: whole milk
  ww: whole wheat; wmeal: wholemeal; wng wngs: wing; worc worcs: worcestershire; yst: yeast; yel ylw: yellow
  joghurt yaourt yght ygr ygrt ygt yo yog yogh yogrt yogur: yogurt; zuc zucc: zucchini
`);

/** Abbreviations with a slash or an ampersand that stand for more than one word. */
export const PUNCTUATED_ABBREVIATIONS = parseTable(`
  b/eye: birdseye; b/berries b/berry: blueberries; b/s bnls/sknls: boneless skinless; c/cup: button
  e/v x/v: extra virgin; f/f: fat free; f/r f/range: free range; g/f: gluten free; h&h: half and half
  i/c i/cream: ice cream; l/f l/fat: low fat; l/s: low sodium; m&c: mac and cheese
  c/mush c/mushr: mushrooms; o/j: orange juice; p/butter: peanut butter; p&d: peeled; r/f r/fat: reduced fat
  s&v: salt and vinegar flavor; s/r s/raising: self raising; s/skim s/skimmed s/skm s/skmd: semi skimmed
  s/cream: sour cream; s/onion s/onions: spring onions; s/dried: sun dried; w/w: whole wheat
  w/g w/grain: wholegrain
`);

/** Sizes, grades, cuts and packaging. Like the catalog's descriptors, they name no food. */
export const SHOP_DESCRIPTORS = `
  aa abf alaskan ambrosia angus anjou applewood artisan assorted asst asstd astd ataulfo atl atlantic
  australian authentic bagged bakery bartlett bg bi bio bnch bnl bnls bnlss bone bosc braeburn brit british
  brown brushed bs btl btls bulk bx cage calif california campari cara carved cavendish center cf chnk chnky
  chpd chunky ckd closed cn conference continental conv conventional cooked cornish country creamy crmbl
  crmy crnchy crowns crunchy crwn ctn cubed cumberland cured curly cut cv danjou dcd deli delicious deluxe
  diet dlx domestic doz dutch dz ea each empire enr enriched envy fairtrade fam family fancy farm farmers
  farmhouse farms fashioned fat ff fine flat flavor florida flrt flvr fncy forest fp fr frsh fuji gala
  garnet gf giant gold gourmet grade grassfed green grilled grld grtd hardwood hass hearty heirloom hereford
  hg hickory hnycrsp homestyle homogenized honeycrisp hot hothouse hrt hrts idaho imperfect import imported
  inst iqf irish jazz jersey jewel jmb jr jum kent king lacinato lar lebanese lf lg lge lincolnshire lite ln
  loose lowfat lrg ls lse lt marinated mcintosh md mdm med mega mesquite mexico meyer mld multi nat natl
  navel nf nonfat norwegian nsa og old opal org orga orgnc orgnic orig oven ovengold pacific pack packham
  party pasture pc pck per perfectly perkg perlb persian petite piccolo pkg pkt plain pld pln pointed ppk
  prem prepack prev produce ps pulp qtr qtrs quarters quick raised rdc rdcd rdy ready red reg rf ripen
  roasted royal rspca rstd rtc rte rustic sav saver savers scot scottish sdls sdlss seasnd seasng seasoned
  seasoning shaved shd shr shrd shrdd shred shreds shrp signature single sknls sknlss slc slcd slcs sli sltd
  sm sml smoked smooth smth snack sngl snk sockeye special spicy split ssng star stew stlk style sweetheart
  swtnd thck thick thk thn tiger trad traditional truss tuscan twin uht ultimate unbl unblchd uncured unsltd
  unsmkd unsw unsweet unswt unswtd unswtnd unwashed usda val valencia value var variety vidalia vine vintage
  vit vitd vp walla washed wdg white wide wm wonky wt xl xlg xsharp xtra yellow zero
`;
