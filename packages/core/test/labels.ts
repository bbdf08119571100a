import { judgeFood } from '../src/food/verdict';
import { readLabel } from '../src/reading/label/read-label';
import { foodWith } from './sample-foods';
import { samplePet } from './sample-records';

export const US_LABEL = `INGREDIENTS: Lamb, Lamb Broth, Brown Rice, Dried Beet Pulp, Salmon Oil (Preserved
With Mixed Tocopherols), Minerals [Zinc Sulfate, Copper Sulfate], Taurine. K204518
GUARANTEED ANALYSIS: Crude Protein (Min) 10.5%, Crude Fat (Min) 5%, Crude Fiber (Max) 1.5%,
Moisture (Max) 78%, Ash (Max) 2.5%
CALORIE CONTENT (calculated): 1,120 kcal ME/kg; 95 kcal ME/3 oz can
Meadow Lamb, Rice & Gravy Dinner is formulated to meet the nutritional levels established by the
AAFCO Cat Food Nutrient Profiles for all life stages.`;

/** The verdict on a label's words alone, for a dog with one sensitivity. */
export function levelFor(tag, text, options) {
  const product = { ...readLabel(text, options), proteinPct: 25, kcalPerKg: 3600 };
  const pet = samplePet({ species: 'dog', sensitivities: [tag] });
  return judgeFood(foodWith(product), pet, '2027-01-01').level;
}
