import { parseFoodTable } from '../parseTable';

const SOUTH_ASIAN_IMPLIED_FOODS = `
  asafoetida: vandevi; basmati rice: charminar, dawat, dubar, falak, lalqilla, rozana, tibar, zeeba
  cookies: anmol, bisk farm, biskfarm, cremica, maliban, munchee, priyagold
  cooking oil: dhara, mahakosh, saffola; cottage cheese: large curd
  indian pickle: bedekar, mothers recipe, nilons, pachranga, pravin; instant coffee: bru; ketchup: kissan
  mayonnaise: veeba; milk: aavin, dodla, gokul, mahanand, milma, nandini, toned
  namkeen: bhikharam, chhedas, jabsons; rice: surti; spice mix: laziza, radhuni, suhana
  sugar: madhur, parrys, uttam; vermicelli: bambino
  whole wheat flour: aashirwad, ashirvad, ashirwad, elephant atta, shakti bhog, sharbati; yogurt: curd
`;

const EAST_ASIAN_IMPLIED_FOODS = `
  green tea: yamamotoyama; rice: kagayaki, kokuho rose, rheechun, sukoyaka, tamaki, tamanishiki
  soy sauce: kimlan, wanja shan
`;

const SOUTHEAST_ASIAN_IMPLIED_FOODS = `
  bread: massimo; curry paste: tomyam, tomyum; curry powder: alagappas, babas
  rice: faiza, jasmine super, jati; soy sauce: golden mountain, marca pina, silverswan; vinegar: datu puti
`;

const MIDDLE_EASTERN_IMPLIED_FOODS = `
  basmati rice: abukass, alwalimah, mahmood; bread: lusine; cheese: puck; cookies: ulker
  milk: almarai, alrawabi, baladna, juhayna, lacnor, marmum, nadec, rawabi, saudia
`;

const LATIN_AMERICAN_IMPLIED_FOODS = `
  rice: canilla; tortillas: el milagro
`;

const AFRICAN_IMPLIED_FOODS = `
  bread: blue ribbon, broadways, sunbake, supaloaf, superloaf; chicken: countyfair, goldi, kenchic
  maize meal: pembe, soko, unga; milk: daima, faircape, gold crown, hollandia, ilara, three crowns, tuzo
  sausages: farmers choice
`;

/** Regional varieties and brands that imply a food only if the description names no other. */
export const REGIONAL_IMPLIED_FOODS = parseFoodTable(
  [
    SOUTH_ASIAN_IMPLIED_FOODS,
    EAST_ASIAN_IMPLIED_FOODS,
    SOUTHEAST_ASIAN_IMPLIED_FOODS,
    MIDDLE_EASTERN_IMPLIED_FOODS,
    LATIN_AMERICAN_IMPLIED_FOODS,
    AFRICAN_IMPLIED_FOODS,
  ].join(''),
);
