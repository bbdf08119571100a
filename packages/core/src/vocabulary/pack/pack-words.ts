import type { Names } from '../terms/term';
import { BOUNDS, CRUDE } from './analysis';
import { KILOCALORIES } from './energy';
import { HEADINGS } from './headings';
import { MAIN_NUTRIENTS, NUTRIENTS } from './nutrients';
import { COMPLEMENTARY, COMPLETE, LIFE_STAGES } from './statements';

/** The words by which the parts of a label are found. Slips in them are mended before it is read. */
export const PACK_WORDS: Names[] = [
  ...Object.values(HEADINGS),
  ...MAIN_NUTRIENTS.map((nutrient) => NUTRIENTS[nutrient].names),
  NUTRIENTS.fibrePct.ambiguousNames ?? {},
  ...Object.values(LIFE_STAGES),
  ...Object.values(BOUNDS),
  COMPLEMENTARY,
  COMPLETE,
  CRUDE,
  KILOCALORIES,
];
