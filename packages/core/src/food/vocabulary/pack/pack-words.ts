import type { Names } from '../term';
import { BOUNDS, CRUDE, NUTRIENT_NAMES } from './analysis';
import { KILOCALORIES } from './energy';
import { HEADINGS } from './headings';
import { COMPLEMENTARY, COMPLETE, LIFE_STAGES } from './statements';

/** The words by which the parts of a label are found. Slips in them are mended before it is read. */
export const PACK_WORDS: Names[] = [
  ...Object.values(HEADINGS),
  ...Object.values(NUTRIENT_NAMES),
  ...Object.values(LIFE_STAGES),
  BOUNDS,
  COMPLEMENTARY,
  COMPLETE,
  CRUDE,
  KILOCALORIES,
];
