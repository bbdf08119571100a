import { judgeFood } from '../src/food/verdict';
import { readLabel } from '../src/label/read-label';

/** The verdict on a label's words alone, for a dog with one sensitivity. */
export function levelFor(tag, text, options) {
  const product = { ...readLabel(text, options), proteinPct: 25, kcalPerKg: 3600 };
  const pet = { species: 'dog', sensitivities: [tag], birthDate: '2020-01-01' };
  return judgeFood(
    { product, origin: 'label-text', listing: null, confirmed: false },
    pet,
    '2027-01-01',
  ).level;
}
