import { parseTable } from './parseTable';

/** Brands of US, UK and Australian shops, and of makers of many foods, with their abbreviations. */
export const GENERAL_BRANDS = `
  ah ahold aldi alesto appleton archer asda ashfield baresa batchelors bb bc benton bentons bh bigk birdseye
  boars boswell bushs camp campbells central clancys cm cmpbl coles coop cowbelle creamfields dakota dchy
  delmonte dlmt dole duchy dulano eastmans ee equate es ess essentials favorite fd fg fl foodlion freshness
  friendly fyfga gather gg giant gm good goya great greenwise growers gv gw hannaford harris hcf hearty heb
  heinz heritage hill hillshire hnfd hnts hnz homebrand hormel hrml ht htgf hubbards hunts hv hyvee hz
  iceland jd joes js kell kelloggs kft kirkland kirkwood klg knorr kraft krft krgr kro kroger ks lidl lol
  luc lucerne macro mands mark market marketside mayer mcc mccormick meijer members milbona millville mjr
  mks mm morrisons mp ms mssn mueller muellers nab nabisco napolina nature nestle nightingale nisa np oep om
  oorg open opn ortega oscar pac pantry pbx perdue pf pills pillsbury prdu primo princes private prog
  progresso prsl prvt psst pub publix qkr quaker redmere refreshe reggano rosedene sainsburys sams sanremo
  sb schwartz sel selection sgn shoprite sig signature simple simply smtr specially srbb ssc sstc stamford
  sto suntrail swanson taglio teeter tesco tg tj tjs trader truth ttd tyson waitrose waterfront wb weg
  wegmans wfm willow winco woodside woolworths wp wr
`;

/** Makers' brands that shops print in place of the food, often with only a flavor. Keys have no spaces. */
export const BRAND_FOODS = parseTable(`
  almondbreeze: almond milk
  budlight budweiser carling coors corona heineken michelob modelo peroni stella: beer
  aquafina buxton dasani deerpark evian fiji ozarka polandspring purelife smartwater volvic: bottled water
  daveskiller helgas hovis kingsmill naturesown oroweat tiptop warburtons: bread; kerrygold lurpak: butter
  haribo nerds skittles sourpatch starburst twizzlers: candy
  alpen applejacks capncrunch cheerios chex cinntoast cocoapuffs cocopops crunchynut frootloops: cereal
  frostedflakes grapenuts honeybunches jordans kix krispies luckycharms miniwheats nutrigrain: cereal
  raisinbran shreddies specialk trix weetabix weetbix wheaties: cereal
  babybel bega cathedralcity sargento: cheese; cheezeit cheezit goldfish: cheese crackers
  cheetos quavers wotsits: cheese puffs; orbit trident: chewing gum
  cadbury dairymilk galaxy ghirardelli hersheys kinder kitkat lindt maltesers milka reeses: chocolate
  snickers toblerone twix: chocolate; nutella: chocolate spread
  bustelo folgers illy kenco lavazza maxwell moccona nescafe peets stok: coffee
  coffeemate intdelight intldelight: coffee creamer; cocacola coke cokezero dietcoke pepsi pepsimax: cola
  biscoff chipsahoy hobnobs jammiedodgers maryland mcvities milano nutterbutter oreo oreos timtam: cookies
  timtams: cookies; ribena robinsons vimto: cordial; fritos: corn chips
  carrs jacobs jatz keebler ritz ryvita saladas townhouse triscuit triscuits tuc wheatthins: crackers
  philadelphia philly: cream cheese; celsius lucozade monster redbull rockstar: energy drink
  banquet hotpocket hotpockets leancuisine stouffers: frozen meal; canadadry: ginger ale
  belvita kindbar kindbars larabar nakd naturevalley natval: granola bars; whiteclaw: hard seltzer
  swissmiss: hot chocolate; sabra: hummus
  benjerry benjerrys bluebell bluebunny breyers cartedor dreyers edys haagendazs halotop talenti: ice cream
  klondike magnum: ice cream bars; arizona goldpeak pureleaf snapple: iced tea; maruchan: instant noodles
  caprisun juicyjuice minutemaid oceanspray: juice; healthade synergy: kombucha
  bluebonnet countrycrock flora stork: margarine; hellmanns: mayonnaise; oatly: oat milk
  simplyorange tropicana: orange juice; barilla: pasta; classico dolmio prego ragu raos: pasta sauce
  jif skippy: peanut butter; digiorno freschetta goodfellas redbaron tombstone totinos: pizza
  alpro silk: plant milk; butterkist orville popsecret smartfood: popcorn
  capecod hulahoops kettlechips lays mccoys pringles ruffles smiths sunchips tyrrells utz: potato chips
  walkers wlkrs: potato chips; roldgold snyders: pretzels; clif clifbar rxbar: protein bars
  manwich: sloppy joe sauce
  drpep drpepp drpepper fanta fresca irnbru mountaindew mtdew mtndew olipop poppi sprite sunkist tango: soda
  zevia: soda; vitasoy: soy milk
  bubly lacroix pellegrino perrier spindrift topochico waterloo: sparkling water
  bodyarmor gatorade powerade: sports drink
  bigelow lipton pgtips pukka tazo tetley twinings typhoo yogi: tea; poptart poptarts: toaster pastries
  doritos takis tostitos: tortilla chips; eggo: waffles; coolwhip reddiwip: whipped cream
  activia carbmaster chobani danimals dannon danone fage gogurt jalna liberte muller noosa oikos: yogurt
  onken oui siggis stonyfield twogood vaalia yeovalley yoplait: yogurt
`);

/** Varieties, cuts and brands that imply a food only if the description names no other. Keys have no spaces. */
export const IMPLIED_FOODS = parseTable(`
  1%: 1% milk; 2%: 2% milk; singles: american cheese
  braeburn cosmiccrisp envy fuji gala hnycrsp honeycrisp jazz mcintosh pinklady: apples; hass: avocados
  toastie warb wholemeal wonder: bread; tenderstem: broccolini; cabot cathcity tillamook: cheese
  breast breasts: chicken breasts; thigh thighs: chicken thighs; cuties halos: clementines
  starbucks: coffee; rotisserie: cooked chicken; arnotts: cookies
  babybella babybellas bellas: cremini mushrooms; egglands: eggs; mccain oreida: french fries
  ballpark: hot dogs; smuckers: jam; mac: mac and cheese; elbow elbows: macaroni
  cravendale fairlife lactaid: milk; caracara navel navels valencia: oranges
  anjou bartlett bosc conference: pears; claussen vlasic: pickles; roma romas: plum tomatoes
  skinnypop: popcorn; fingerling kingedward marispiper yukon yukons: potatoes
  russet russets: russet potatoes; sockeye: salmon; johnsonville link links: sausages; daisy: sour cream
  stirfry: stir-fry vegetables; vidalia: sweet onions; campari: tomatoes; mission: tortillas
  albacore starkist: tuna
`);
