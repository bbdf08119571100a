import { BLANK_FOOD, type Food } from '../food/food';
import type { KnownPet } from '../food/pet-verdicts';
import { petSchema } from '../pets/pet';
import { readLabel } from './label/read-label';

const LABEL = `Complete dry food for adult dogs.
Ingredients: Lamb meal, brown rice, potatoes, chicken fat, dried beet pulp, flaxseed, chicory root,
salt, potassium chloride, zinc sulphate, ferrous sulphate, vitamin E supplement, vitamin A supplement,
vitamin D3 supplement.
Guaranteed analysis: crude protein 26%, crude fat 14%, crude fibre 4%, crude ash 7%, moisture 10%.
Calorie content: 3500 kcal/kg.`;

function dog(name: string, weightKg: number, sensitivities: string[]): KnownPet {
  const fields = {
    species: 'dog',
    birthDate: '2022-05-01',
    sex: 'male',
    neutered: true,
    breeding: 'none',
    activity: 'normal',
    bodyScore: 5,
    mealsPerDay: 2,
    photoId: null,
  };
  return { id: name, ...petSchema.parse({ ...fields, name, weightKg, sensitivities }) };
}

/** For a newcomer to see the real rules at work: a "lamb" food with chicken in its list. */
export function exampleScan(): { food: Food; pets: KnownPet[] } {
  const product = { ...readLabel(LABEL), name: 'Lamb & Rice' };
  return {
    food: { ...BLANK_FOOD, origin: 'label-text', product },
    pets: [dog('Biscuit', 20, ['chicken']), dog('Rex', 12, ['wheat', 'dairy'])],
  };
}
