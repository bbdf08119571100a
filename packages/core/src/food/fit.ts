import { needsGrowthFood } from '../pets/life-stage';
import type { Pet } from '../pets/pet';
import type { Day } from '../values/schemas';
import type { Species } from '../values/species';
import type { Food } from './food';
import { foodKind, type FoodKind } from './food-kind';
import { foodName } from './food-name';
import type { KnownPet, PetVerdict } from './pet-verdicts';
import { dailyWarnings } from './prescription';
import type { Reason } from './reasons';
import { isSameFood } from './same-food';
import { judgeFood, type JudgedPet } from './verdict';

/** The pack settles the first, and the others say nothing against a food. */
const HARMLESS_GAPS: Reason['code'][] = ['unconfirmed-source', 'no-energy', 'no-protein'];

function isMadeFor({ product }: Food, species: Species): boolean {
  return product.species === species || product.species === 'both';
}

function isForLifeStage({ product: { lifeStage } }: Food, pet: Pet, today: Day): boolean {
  return lifeStage === 'all' || (lifeStage === 'growth') === needsGrowthFood(pet, today);
}

/** Whether a food can be suggested for a pet. What the label can't tell counts against it. */
export function fits(food: Food, pet: JudgedPet, today: Day): boolean {
  const isTreat = foodKind(food.product) === 'treat';
  const isHarmless = ({ code }: Reason) =>
    HARMLESS_GAPS.includes(code) || (isTreat && code === 'no-taurine');
  return (
    isMadeFor(food, pet.species) &&
    (isTreat || isForLifeStage(food, pet, today)) &&
    judgeFood(food, pet, today).reasons.every(isHarmless)
  );
}

/** Not the cat when the dog's food is scanned, nor a pet whose vet prescribed it. */
export function petsNeedingOthers(
  food: Food,
  verdicts: readonly PetVerdict[],
  today: Day,
): KnownPet[] {
  const meantFor = verdicts.filter(({ pet }) => isMadeFor(food, pet.species));
  return (meantFor.length > 0 ? meantFor : verdicts)
    .filter(({ verdict }) => verdict.level === 'avoid')
    .map(({ pet }) => pet)
    .filter((pet) => dailyWarnings(food, pet, today).risks[0]?.level === 'avoid');
}

export interface Replacing {
  avoided: Food;
  pet: JudgedPet;
  kind: FoodKind;
  today: Day;
}

/** Each size of a bag has its own barcode. */
function looksTheSame(first: Food, second: Food): boolean {
  const nameOf = ({ product }: Food) => foodName(product).toLowerCase();
  return nameOf(first) === nameOf(second) || isSameFood(first, second);
}

/** The first `most` different foods of the kind that fit the pet. */
export function chooseAlternatives<Candidate extends Food>(
  candidates: readonly Candidate[],
  { avoided, pet, kind, today }: Replacing,
  most: number,
): Candidate[] {
  const chosen: Candidate[] = [];
  for (const food of candidates) {
    if (chosen.length === most) break;
    const isOffered =
      foodKind(food.product) === kind &&
      fits(food, pet, today) &&
      ![avoided, ...chosen].some((other) => looksTheSame(food, other));
    if (isOffered) chosen.push(food);
  }
  return chosen;
}
