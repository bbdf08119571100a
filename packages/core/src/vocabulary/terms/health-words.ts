import type { Names } from './term';

/** The nutrients for which a vet may set a limit. */
export type LimitedNutrient =
  'phosphorus' | 'fat' | 'carbohydrate' | 'protein' | 'sodium' | 'calcium';

/** What pets react to without eating it. */
export const NOT_FOOD: Names = {
  en: `pollen, grass, tree, weed, ragweed, birch, hay, hay fever, hayfever, dust, house dust, mite,
    dustmite, storage mite, flea, flea bite, flea saliva, FAD, tick, mosquito, bee sting, wasp,
    wasp sting, insect bite, insect sting, mould, mold, mildew, spore, dander, cigarette smoke,
    perfume, fragrance, shampoo, detergent, cleaning product, latex, rubber, plastic, wool, nylon,
    environment, environmental, seasonal, atopy, penicillin, amoxicillin, vaccine, vaccination,
    anaesthetic, anesthetic, anaesthesia, anesthesia, ivermectin, NSAID`,
  de: `Gräser, Gräserpollen, Staub, Hausstaub, Milbe, Hausstaubmilbe, Futtermilbe, Vorratsmilbe,
    Floh, Flohspeichel, Schimmel, Schimmelpilz`,
  fr: 'graminées, poussière, acarien, puce, moisissure',
  es: 'polen, ácaro, ácaros del polvo, pulga, moho',
  it: 'polline, acaro, acari della polvere, pulce, muffa',
  nl: 'stuifmeel, graspollen, huisstof, mijt, huisstofmijt, vlo, vlooien',
};

/** These turn an organ, which is also a food, into an illness: "kidney disease". */
export const AILMENTS: Names = {
  en: `disease, failure, problem, issue, condition, trouble, insufficiency, disorder, syndrome,
    stones, crystals, murmur, shunt, infection, damage, cancer, diet, support, chronic, weak,
    enlarged, failing`,
  de: 'krank, insuffizienz, versagen, schwäche, steine, diät',
  fr: 'maladie, insuffisance, calculs',
  es: 'enfermedad, insuficiencia, cálculos',
  it: 'malattia, insufficienza, calcoli',
  nl: 'ziekte, falen, stenen, gruis, dieet',
};

interface Illness {
  /** Openings of the words that name it by themselves. */
  names: string;
  /** Openings of the words that name it beside an ailment. */
  organs?: string;
  /** What vets most often limit for it. */
  limits: LimitedNutrient[];
}

export const ILLNESSES: Illness[] = [
  {
    names: 'CKD, CRF, CNI, renal, nephr, nefr',
    organs: 'kidney, nier, rein, riñon, reni',
    limits: ['phosphorus', 'protein', 'sodium'],
  },
  {
    names: 'pancreatit, pankreatit, hyperlipid, lymphangiect',
    organs: 'pancrea, pankrea, bauchspeichel, alvlees, gallbladder',
    limits: ['fat'],
  },
  { names: 'diabet, suikerziek, zuckerkrank', limits: ['carbohydrate'] },
  {
    names: 'CHF, DCM, HCM, MMVD, cardia, cardio, kardio, hypertensi',
    organs: 'heart, herz, cœur, corazón, cuore, hart',
    limits: ['sodium'],
  },
  {
    names: 'hepat, epati',
    organs: 'liver, leber, foie, hígado, fegato, lever',
    limits: ['protein'],
  },
  { names: 'obes, overweight, übergewicht, surpoids, sobrepeso, overgewicht', limits: ['fat'] },
  {
    names: `urinar, struvit, FLUTD, cystitis, IBD, IBS, colitis, gastritis, arthritis, epilep,
      hyperthyroid, hypothyroid, thyroid, cushing, addison, dermatitis, sensitive stomach,
      upset stomach`,
    organs: 'bladder, stomach, bowel, lung, blood, bone, joint, skin, brain, magen, darm, maag',
    limits: [],
  },
];

export const LIMITED_NUTRIENTS: [LimitedNutrient, Names][] = [
  ['phosphorus', { en: 'phosphorus, phosphorous, phosphate', any: 'Phosphor, fósforo' }],
  ['fat', { en: 'fat, fatty, greasy', any: 'Fett, graisse, matières grasses, grasa, grasso, vet' }],
  ['carbohydrate', { en: 'carbohydrate, carb', any: 'Kohlenhydrat, glucide, koolhydraten' }],
  ['protein', { en: 'protein', any: 'protéine' }],
  ['sodium', { en: 'sodium, salt', any: 'Natrium, Salz, sel, sodio, sal, zout' }],
  ['calcium', { en: 'calcium', any: 'Kalzium, calcio' }],
];

/** What owners write round a nutrient: "low fat diet". */
export const AMOUNT_WORDS: Names = {
  en: `low, high, no, too, much, reduced, restricted, limited, rich, in, diet, food, content, level,
    intolerance, sensitive, sensitivity`,
};
