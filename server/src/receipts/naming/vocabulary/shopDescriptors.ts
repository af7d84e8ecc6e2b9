/** Sizes, grades, cuts and packaging. Like the catalog's descriptors, they name no food. */
export const SHOP_DESCRIPTORS = `
  aa abf alaskan alcohol alcoholic allnat ambrosia american amish angus anjou antibiotic applewood approx
  artisan aseptic asian asrt asrtd assort assorted assrt assrtd asst asstd astd ataulfo atl atlantic aus
  aussie aust australian authentic bagged bakery barrel bartlett basics batch bc bg bi bicolor bigger biggest
  bio blonde bnch boil bone bonus bosc braeburn brand breakfast brined brit british brown brushed bs btl btls
  budget bulk bundt bunnies bursts butterscotch bx cage calif california campari can canada canadian canton
  cara carved case catering caught cavendish cello center cf chargrilled cheap chef chilean china chinese
  chnky chocolatey chunky clamshell class classics closed club cluster cn cntr coated colored colossal colour
  coloured complete conc concentrate conference confetti continental conv conventional cooked cooler cornish
  country cracking crafted creamery creamy crinkle crisp crispy crmbl crmy crnchy crowns crumbed crunchy crwn
  cryo cs ctn cubed cubes cultured cumberland cup cured curly cut cv danjou dark deboned decadent deep deli
  delicious delight delux deluxe diet display dlx domestic double doz dry dsp dusted dutch dz dzn ea each easy
  economy ecuador edition empire english enr enriched envy everyday exotic extras fairtrade fam family fancy
  farm farmers farmhouse farms fashioned fat favorite favourite favourites ff field fine finely flame flat
  flavor flavors flavourful flavours florida flrt flvr fmly fncy forest fortified fp fr french fresco frm frsh
  fruity ftg fuji funsize gal gala garden garnet gf giant ginseng glazed gluten gm gms gold golden gourmet
  grade grain grande grassfed green greenhouse grilled grld grmt grown grtd gusto halal half handmade happy
  hardwood harvest hass hawaiian healthy hearty heat heavy heirloom hereford heritage hg hgal hickory hint
  hldy hmrj holiday holland home homemade homestyle homogenized honeycrisp hot hothouse hrt hrts hydro
  hydroponic icelandic idaho imp imperfect import imported indian indiv individual inst instore intense
  international iqf irish italian japanese jazz jersey jewel jmb jr juicy jum jumbo kent kgs kids kilo king
  korean kosher label lacinato lar lb lbs lebanese lf limited lincolnshire line lite living loose loosepack
  lower lowfat lrw ls lse lt ltr luxury marinated matchstick maxi mcintosh md mdm mega mellow mesquite mexican
  mexico meyer microwaveable min minimum minis minted misc miscellaneous mixed mld morning mountain mrj multi
  multipk nat natl natrl naturally navel net new nonfat nongmo norwegian nsa ntl ntrl nutritious nz odd og old
  omega ontario opal org orga orgnc orgnic orgnl orig oven ovengold pacific pack packaged packed packham pak
  pantry part pasture pc pce pces pck pckt peachy per perfectly perkg perlb persian peru petit petite piccolo
  picked pink pkg pkgs pks pkt plain plas pld pln plstc plu plump plus pmp pointed pouch pp ppk pr prem
  prepack prepacked prepared prev price prime pro probiotic produce provisions ps pt pulp punnets purple qt
  qtr qtrs quarters quick rainbow raised rdc rdcd rdy ready real recipe red refill refrigerated reg regal
  reserve rf rich ripe ripen ripened roasted roaster royal rspca rtb rtc rte rts rtu rustic sachet sales sav
  saver savers savings savory savoury scalloped scot scottish sealed seasnd seasonal seasoned seeded selected
  semi serve serving shanghai share sharing shaved shipper shpr shreds signature simply single skin slc slcs
  slct sleeve slightly sltd sm sml smoked smokehouse smokey smoky smooth smth snack snacking snackpack sngl
  snk sockeye southern spanish spec special speciality specialty spicy split squeeze squeezy sqz sqze standard
  std steakhouse steam steamable steamed stlk strong sty styl style summer sunrise super superior supersweet
  sweet sweetened sweetest sweetheart sz taiwan tangy taste tender thai thck thick thirst thk thn tiger tips
  toasting topped trad traditional trdtnl tree triple tropical truss tubs tuscan twin twinpack uht ult
  ultimate ultra unbl unblchd uncured unpeeled unripe unsltd unsmkd unsw unsweet unswt unswtd unswtnd unwashed
  usa usda vac vacuum val valencia valley valu value var variety velvet vidalia vietnamese vine vintage vit
  vitd vp walking walla washed wdg weighed whipped white wholefood wholesome wide winter wm wonky wrapped wt
  xl xlean xlg xsharp yellow young yummy zero zesty
`;
