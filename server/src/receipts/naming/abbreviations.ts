function parseTable(entries: string): ReadonlyMap<string, string[]> {
  return new Map(
    entries
      .trim()
      .split(/\s*[;\n]\s*/)
      .flatMap((entry) => {
        const [keys = '', meanings = ''] = entry.split(': ');
        return keys.split(' ').map((key) => [key, meanings.split(', ')] as const);
      }),
  );
}

/**
 * Shop abbreviations that are too short or irregular for `scoreReading`, and a few words of shops
 * in the euro area. The first meaning is the most likely; a meaning may be several words.
 */
export const ABBREVIATIONS = parseTable(`
  alm: almond; ap: all purpose; app apl: apple; asp: asparagus; avo avoc: avocado; ban: banana
  bc bcn: bacon; bf: beef; bgl: bagel; bkd: baked; bkg: baking; blk: black; blu: blue; bn bns: beans
  bluebry blubry blbry: blueberry; br brs brst: breast; brd: bread; brn brwn: brown; broc: broccoli
  brgr: burger; bry brry: berry; btr bttr: butter; cab: cabbage; cacao: cocoa, chocolate; car crt: carrot; cauli: cauliflower
  ched chd chdr: cheddar; chs chz chse cheez cheeze: cheese; chp chps: chips, chop, chopped
  chix chx chk ckn chkn chic chick chckn: chicken; cho chc choco: chocolate; cin cinn: cinnamon
  ck cke: cake; cky ckie cook: cookie; cnd: canned; cof coff: coffee; cott: cottage; cer crl: cereal
  crkr crckr crax: cracker; crm: cream; crn: corn; cuke cuc: cucumber; dbl: double; dk drk: dark
  drsg drs: dressing; eng: english; evoo: extra virgin olive oil; xv xvoo: extra virgin
  flr: flour; flt fil: fillet; frnk frank franks: hot dog; frt: fruit; frz frzn fzn froz: frozen
  gar garl: garlic; gld: gold; gr grd grnd: ground; grk: greek; grn: green, ground, grain
  grm grms: graham crackers; grp: grape; hmbrgr hamb: hamburger; hny: honey; homo: whole; hvy: heavy
  ic: ice cream; ital: italian; jal: jalapeno; jc jce: juice; lem lmn: lemon; lett ltc: lettuce; loaf: bread
  mac: macaroni; mayo: mayonnaise; mlk: milk; mnc: mince; moz mozz: mozzarella; mpl: maple
  mush shroom: mushroom; mxd mx: mixed; mxbry: mixed berry; ndl: noodle; oj: orange juice; olv: olive; oni onn: onion
  orng: orange; parm: parmesan; pb: peanut butter; pch: peach; pep: pepper, pepperoni; ppr: pepper
  pnt pnut: peanut; pot pots: potato; prk: pork; prov: provolone; pwd pdr: powder; pza piz: pizza
  rasp: raspberry; rc: rice; rd: red; rnd: round; rom: romaine; rst: roast; saus ssg: sausage, sauce
  sce sc: sauce; sgr sug: sugar; shl shls shll: shell; sld: salad; slmn: salmon; slt: salt; smk smkd: smoked; spag: spaghetti
  spin: spinach; sr: sour, self raising; stk: steak, stock, stick; straw strw strwb: strawberry
  swt: sweet; syr: syrup; thgh: thigh; tky trky turk: turkey; tom toms tmto: tomato; tort: tortilla
  unsltd: unsalted; sltd: salted; van: vanilla; vin: vinegar; wh whl: whole; wht: white, wheat; wtr: water; ww: whole wheat
  yel ylw: yellow; yog ygt ygrt: yogurt; zuc zucc: zucchini; sskim: semi skimmed; wmeal: wholemeal
  milch lait leche melk: milk; vollmilch: whole milk; eier oeufs huevos eieren: eggs; brot brood: bread
  beurre boter: butter; kase kaese fromage queso kaas: cheese; mehl farine harina: flour; zucker sucre: sugar
  kartoffeln patatas aardappelen: potatoes; zwiebeln oignons cebollas uien: onions; apfel pommes appels: apples
  tomaten tomates: tomatoes; bananen bananes platanos: bananas; joghurt yaourt yogur: yogurt; gurke: cucumber
`);

/** Abbreviated sizes, grades and packaging. Like the catalog's descriptors, they name no food. */
export const SHOP_DESCRIPTORS = `
  org orgnc og bio lg lrg med sm sml xl jmb bnls bnlss sknls sknlss bnl bs bi ln slcd slc shrd shred shrdd
  dcd chpd pld sdls sdlss frsh nat natl orig reg asst astd assorted unsltd unswt unswtnd sltd rdcd lf ff rf
  nf gf fr ls lt shrp mld pkg pkt bnch btl ea each per perkg perlb prepack ppk bulk fp vp deluxe dlx grade
  cage pasture raised fat creamy crunchy smooth chunky chnky style snack snk fairtrade australian irish usda
  red green yellow white brown gold vine hothouse bagged twin multi party roasted rstd smoked spicy hot stew seasoning seasng ssng
`;

/** Store brands of US, UK and Australian shops, and their abbreviations. They start a description. */
export const STORE_BRANDS = `
  gv mm ks kirkland kro krgr kroger sto simple truth prsl sig signature lucerne luc publix pub pbx gw
  greenwise gg mp sb np tj tjs wfm ee heb hcf wb meijer wegmans winco aldi lidl tesco js ssc sstc ttd
  sainsburys asda morrisons waitrose wr ess ms coop coles woolworths macro essentials homebrand
`;

/** Makers' brands that shops print in place of the food. Keys have no spaces. */
export const BRAND_FOODS = parseTable(`
  cheerios wheaties chex weetabix weetbix shreddies specialk frootloops luckycharms krispies: cereal
  ritz triscuit triscuits wheatthins townhouse ryvita jatz: crackers; cheezit cheezeit goldfish: cheese crackers
  lays ruffles pringles walkers smiths: potato chips; doritos tostitos: tortilla chips; fritos: corn chips
  oreo oreos chipsahoy timtam timtams hobnobs: cookies; eggo: waffles; manwich: sloppy joe sauce
  coke cocacola pepsi: cola; sprite fanta drpepper mtndew: soda; lacroix perrier pellegrino: sparkling water
  dasani aquafina evian: bottled water; gatorade powerade: sports drink; tropicana: orange juice
  chobani fage yoplait oikos activia dannon danone siggis twogood muller noosa: yogurt; philadelphia: cream cheese
  lurpak kerrygold: butter; magnum klondike: ice cream bars; haagendazs breyers benjerry: ice cream
  jif skippy: peanut butter; hellmanns: mayonnaise; prego ragu dolmio: pasta sauce; barilla: pasta
  folgers nescafe lavazza stok: coffee; pgtips tetley twinings lipton: tea; digiorno totinos: pizza
  redbaron tombstone freschetta: pizza; vitasoy: soy milk; oatly: oat milk; almondbreeze: almond milk
  silk alpro: plant milk; bega tillamook sargento cathedralcity babybel: cheese; jordans alpen: cereal
  hovis warburtons kingsmill tiptop: bread; snickers twix kitkat hersheys cadbury lindt: chocolate
`);
