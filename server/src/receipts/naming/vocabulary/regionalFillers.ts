/** Regional shops and makers of many foods. They name no food. */
export const REGIONAL_BRANDS = `
  aachi, adabi, al ain, al alali, al islami, al kabeer, al wadi, alain, alfamart, ambewela, ambika, americana
  araliya, asian taste, ayam brand, baraka, bayara, bb popular, bb royal, beksul, brahmins, california garden
  cargills, carrefour, cdo, chitale, cholimex, choripdong, chtoura, cjo, cjw, conchita, cortas
  crosse blackwell, dabur, daesang, daily delight, dangote, dmart, dona maria, dufil, dunns river, durra
  dynasty, ebara, el guapo, finna, fudco, giant value, golden penny, goldiee, goldilocks, gopi, govardhan
  gowardhan, haday, haechandle, haitai, halwani, harischandra, hatsun, havista, heera, hmart, honeywell, imei
  indofood, indomaret, jalpur, jfc, karoun, keells, kimbo, kist, kokita, kotmale, krinos, lancewood, larich
  lasco, lotuss, lulu, mantra, marmarabirlik, mehran, milky mist, milkymist, monde, mother dairy, mydin
  nagatanien, naivas, nanyang, nipuna, nirapara, nissin monde, nola, otg, otoki, pampangas best, pantai
  parmalat, patanjali, pinar, pran, prb, premia, purefoods, quickmart, rajdhani, ramdev, reliance, sakthi
  samlip, sampann, saras, sasa, sau tao, shree, sm bonus, spinneys, sri sri, tai sun, tamek, tata sampann
  telugu, tesco choice, tropical heat, tropical sun, twin marquis, udhaiyam, udupi, ufc, union coop
  universal robina, warana, weikfield, wel pac, welpac, wijaya, wu mu, yayla, zarrin
`;

/** Regional words for a color, a size, a grade or an origin. They name no food. */
export const REGIONAL_DESCRIPTORS = `
  akha akkha bada badi baguio baladi bangladesh bareek barik beijing bersih besar botol brastagi bungkus
  chilka chota choti curah davao desi dhuli egypt egyptian gavran gota gred halus hara hijau hitam hybrid
  indonesia iran iranian jada jordanian kala kaleng kali kampong kampung kecil kenya kenyan kerala kuning
  lakhnavi lanka latur lebanon lokal lucknowi madrasi malaysia malaysian medan merah moroccan morocco mota
  moti myanmar naadan nashik nattu oman omani ooty organik pakistan pakistani peela philippine pili polished
  pula puti putih rajwadi sabut safed saudi segar shudh sortex srilanka swadeshi syria syrian tempatan
  thailand tukda tukdi tunisia tunisian uganda unpolished yemen
`;
