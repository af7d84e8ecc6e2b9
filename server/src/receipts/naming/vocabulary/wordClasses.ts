import { tokenize } from '../../../../../domain';

export const createTokenSet = (words: string): ReadonlySet<string> => new Set(tokenize(words));

/** Words that say what a product is wherever they stand: "YOGURT PEACH" is yogurt, not a peach. */
export const PRODUCT_FORMS = createTokenSet(`
  yogurt juice soup broth stock chips crisps cereal sauce dip dressing jam jelly cookies biscuits crackers
  cake pie pizza muffins bagels bread tea coffee soda candy bar syrup vinegar oil flour milk salsa hummus
  granola smoothie sausage salad powder paste kombucha seltzer ramen popcorn spam creamer ravioli tortellini
  tortillas pickles pretzels waffles donuts croissants scones dumplings burritos lasagna quiche pudding jerky
  kefir lemonade vinaigrette seasoning pesto sorbet gelato oatmeal tofu gum wine gnocchi fries pastry risotto
  croutons noodles nectar preserves marmalade chutney relish ketchup mayonnaise aioli gravy marinade
  cheesecake brownies cupcakes pancakes crumpets wafers shortbread mousse trifle samosas baguette focaccia
  naan muesli porridge couscous tortelloni guacamole milkshake cordial burgers meatballs nuggets schnitzel
  kebabs stuffing breadcrumbs pierogi perogies brioche houmous hommus mayo catsup conserve bisque chowder
  lager coleslaw pate calzone taquitos empanadas sushi frittata omelette fishcakes
`);

/** Nouns that name the product only at the end: "BAGEL SANDWICH", but "SANDWICH HAM". */
export const FINAL_PRODUCT_FORMS = createTokenSet('sandwich');

/** Product forms of several words: "COOKIE DOUGH ICE CREAM" is ice cream, and "POUND CAKE MIX" is cake mix. */
export const PRODUCT_PHRASES: ReadonlySet<string> = new Set([
  'brownie mix',
  'cake mix',
  'corn dog',
  'cottage cheese',
  'cream cheese',
  'drink mix',
  'frozen dairy dessert',
  'granola bar',
  'hot chocolate',
  'hot dog',
  'ice cream',
  'mac cheese',
  'macaroni cheese',
  'muesli bar',
  'muffin mix',
  'pancake mix',
  'protein bar',
  'protein shake',
  'snack mix',
  'sparkling water',
  'trail mix',
]);

/** Nouns that name no food alone, but a product with the food before them: "GARLIC SAUCE" is not garlic. */
export const GENERIC_NOUNS = createTokenSet(`
  sauce paste powder seasoning rub mix spread drink beverage syrup extract bites kit bowl dessert puffs
  filling glaze shake snacks treats bake curry stew casserole masala
`);

/** Shapes that make another product of the food before them: "CASHEW CLUSTERS" are not cashews. */
export const SHAPE_NOUNS = createTokenSet(
  'clusters cones fingers toasts squares straws thins twists melts rolls chews drops laces crunch',
);

/** Portions that are a shape after a flavor: "STRAWBERRY BALLS", but not "MOZZARELLA BALLS". */
export const FLAVORED_SHAPES = createTokenSet('balls');

/** Words that make a product non-food even beside a food word: "LEMON DISH SOAP", "CAT FOOD TUNA". */
export const NON_FOOD_WORDS = createTokenSet(`
  soap shampoo conditioner lotion deodorant toothpaste toothbrush floss mouthwash razor shave sunscreen
  detergent bleach cleaner cleanser disinfectant softener laundry dishwasher dishwashing freshener wipes
  tissue towel napkin toilet diaper nappy tampon foil trash bin liner candle battery charger cable earbuds
  headphones greeting magazine newspaper shirt socks toy cat dog kitten puppy litter pet vitamin ibuprofen
  paracetamol aspirin bandage mascara lipstick polish balm filter charcoal colgate tide persil clorox lysol
  charmin kleenex andrex pampers huggies ziploc duracell febreze purina whiskas pedigree friskies tylenol
  advil pantene nivea gillette aluminum facial sponge bodywash handwash glade palmolive reynolds swiffer
  windex listerine dettol lenor suave catnip temptations dreamies felix sheba iams kibble carrier forks
  dishwash vitapet plate ajax ariel aveeno cetaphil cif cottonelle domestos downy energizer fluoride flushable
  garnier gladwrap harpic hefty kotex loreal lynx maybelline morningfresh mucinex napisan neutrogena nurofen
  olay omo oralb panadol purex quilton radox revlon rexona sensodyne sistema sorbent tampax tresemme vanish
  vaseline vicks zyrtec antibacterial antiseptic cigarettes clingfilm cosmetic envelope eyeliner fertilizer
  firewood glue hairbrush incense lottery moisturising mop notebook ointment pencil perfume propane sanitizer
  scourer serum shower slippers stamps stationery tobacco toner tulips underwear lightbulb tums antacid pepto
  sandals sneakers leggings sweater hoodie pajamas spatula pillow marker puzzle lego balloon mulch comic cigar
  vape rizla marlboro airwick oldspice chapstick strepsils lemsip melatonin pinesol fabuloso winalot dentastix
  softsoap sharpie hanes fancyfeast meowmix milkbone bluebuffalo tidycats beneful benadryl claritin dayquil
  nyquil robitussin gaviscon rennie imodium bandaid elastoplast carex sanex aquafresh oxiclean snuggle brawny
  scotties cushelle bouquet grater saucepan colander whisk tongs tumbler hanger thermometer bookmark notepad
  binder scissors stapler blanket curtain doormat jeans boots scarf cologne moisturiser exfoliating
  antiperspirant aftershave concealer lipgloss hairdye condoms supplement lozenges giftwrap giftcard burtsbees
  upup
  agarbatti dhoop camphor kapoor pooja puja phenyl lizol santoor cinthol medimix lifebuoy godrej hamam margo
  ujala surfexcel domex odonil odomos mortein goodknight allout pepsodent closeup dantkanti sunsilk vatika
  stayfree whisper sofy mamypoko savlon boroline mehendi henna matchbox scotchbrite sabun syampu sampo pewangi
  rinso molto soklin baygon ridsect darlie shokubutsu safeguard zonrox jik staysoft handyandy sunlight maq
  toiletries
`);

/** Foods that often name the flavor of a product whose own name is missing or unknown. */
export const FLAVOR_WORDS = createTokenSet(`
  strawberry raspberry blueberry blackberry cranberry berry cherry grape lemon lime orange grapefruit peach
  mango pineapple coconut watermelon vanilla chocolate caramel honey cinnamon mint ginger garlic pepper chili
  salt butter cream fruit chicken beef cheese pepperoni vegetable herb ranch pomegranate
`);

/** The nouns of products whose flavor can be a meat, a fish or a meal: "PROGRESSO CHICKEN". */
export const SAVORY_PRODUCTS = createTokenSet(`
  bouillon burgers burritos chili chips crackers dinner dish dumplings food gravy jerky kit meal meat mix
  noodles pasta paste pie pierogi pizza puffs rice rolls sandwich sauce seasoning soup stock stuffing
`);

/** Foods that only season the food before them: "HAM HONEY", "ALMONDS SEA SALT". */
export const SEASONING_WORDS = createTokenSet(`
  salt pepper garlic herb basil rosemary dill chive chili jalapeno chipotle honey lemon lime vanilla cinnamon
  ranch sugar water fruit sage thyme parsley oregano tarragon cilantro mustard teriyaki barbecue cajun
`);

/** Words that name the flavor of the product before them: "SARDINES TOMATO", "ICE CREAM BUTTER PECAN". */
export const TRAILING_FLAVOR_WORDS: ReadonlySet<string> = new Set([
  ...SEASONING_WORDS,
  ...tokenize(`
    almond apple apricot banana berry blackberry blackcurrant blueberry butter caramel cherry chocolate coconut
    cranberry ginger grape grapefruit hazelnut kiwi mango maple mint nut onion orange peach pecan pimento pineapple
    pistachio pomegranate raisin raspberry rhubarb sesame strawberry toffee tomato watermelon
  `),
]);

export const ANIMALS = createTokenSet('beef bison chicken duck lamb mutton pork turkey veal venison');

/** Nouns for a group of foods, which shops print before the food itself: "HERBS BASIL". */
export const GROUP_NOUNS = createTokenSet('berries fruit herbs nuts vegetables');

/** Foods of several words that also name a flavor: "ICE CREAM COOKIE DOUGH". */
export const FLAVOR_PHRASES: ReadonlySet<string> = new Set([
  'apple pie',
  'brown sugar',
  'cheddar sour cream',
  'cheese onion',
  'chocolate chip',
  'cookie dough',
  'dark chocolate',
  'fruit punch',
  'golden syrup',
  'maple syrup',
  'milk chocolate',
  'olive oil',
  'peanut butter',
  'salt vinegar',
  'sea salt vinegar',
  'sour cream',
  'sour cream onion',
  'white chocolate',
]);
