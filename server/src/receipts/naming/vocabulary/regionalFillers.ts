/** Regional shops and makers of many foods. They name no food. */
export const REGIONAL_BRANDS = `
  aachi, adabi, al ain, al alali, al islami, al kabeer, al wadi, alain, alfamart, ambewela, ambika, americana
  araliya, asian taste, ayam brand, baraka, bayara, bb popular, bb royal, beksul, brahmins, california garden
  cargills, carrefour, cdo, chitale, cholimex, choripdong, chtoura, cjo, cjw, conchita, cortas
  crosse blackwell, dabur, daesang, daily delight, dangote, dmart, dona maria, dufil, dunns river, durra
  dynasty, ebara, el guapo, finna, fresho, fudco, giant value, golden penny, goldiee, goldilocks, gopi
  govardhan, gowardhan, haday, haechandle, haitai, halwani, harischandra, hatsun, havista, heera, hmart
  honeywell, imei, indofood, indomaret, jalpur, jfc, karoun, keells, kimbo, kist, kokita, kotmale, krinos
  lancewood, larich, lasco, lotuss, lulu, mantra, marmarabirlik, mehran, milky mist, milkymist, monde
  mother dairy, mydin, nagatanien, naivas, nanyang, nipuna, nirapara, nissin monde, nola, otg, otoki
  pampangas best, pantai, parmalat, patanjali, pinar, pran, prb, premia, purefoods, quickmart, rajdhani
  ramdev, reliance, sakthi, samlip, sampann, saras, sasa, sau tao, shree, sm bonus, spinneys, sri sri, tai sun
  tamek, tata sampann, telugu, tesco choice, tropical heat, tropical sun, twin marquis, udhaiyam, udupi, ufc
  union coop, universal robina, warana, weikfield, wel pac, welpac, wijaya, wu mu, yayla, zarrin
`;

/** Regional words for a color, a size, a grade or an origin. They name no food. */
export const REGIONAL_DESCRIPTORS = `
  akha akkha bada badi bareek barik bersih besar botol bungkus chilka chota choti curah desi dhuli gavran gota
  gred halus hara hijau hitam hybrid jada kala kaleng kali kecil kuning lakhnavi latur lokal lucknowi madrasi
  merah mota moti naadan nashik nattu ooty organik peela pili polished pula puti putih rajwadi sabut safed
  segar shudh sortex swadeshi tempatan tukda tukdi unpolished
`;
