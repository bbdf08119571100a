import { needsGrowthFood } from '../pets/life-stage';
import type { Pet } from '../pets/pet';
import type { Day } from '../values/schemas';
import type { Species } from '../values/species';
import { namesTaurine } from '../vocabulary/mentions';
import { relativesOf } from '../vocabulary/relatives';
import { speciesBesides } from './current-food';
import type { Finding } from './findings';
import type { Food } from './food';
import { checkLimit, type LimitCheck } from './limits';
import { findInFood, hasReadableList, reasonsBeyondList } from './list-reasons';
import { allListed, type Product } from './product';
import { cautionFor, foodFoundBy, gravestOfEachTopic, type Gap, type Reason } from './reasons';

export type VerdictLevel = 'avoid' | 'unknown' | 'caution' | 'suitable';
export type JudgedPet = Pet & { needsUpdate?: boolean };

export type Note = { code: 'complementary' } | { code: 'relative'; tag: string; quote: string };

export interface Verdict {
  level: VerdictLevel;
  /** The gravest first, one for each sensitivity or toxin. */
  reasons: Reason[];
  /** Every flagged ingredient, for marking the list. */
  findings: Finding[];
  /** The whole list was checked, and nothing in it is or may hide a sensitivity or a toxin. */
  isListClear: boolean;
  /** One for each of the pet's limits, met or not. */
  limits: LimitCheck[];
  /** Worth knowing, but no part of the level. */
  notes: Note[];
}

function wrongSpecies({ product, otherSpecies }: Food, pet: Pet): Reason[] {
  const asReason = (madeFor: Species): Reason => ({
    code: 'wrong-species',
    level: 'avoid',
    madeFor,
  });
  return [
    ...speciesBesides(pet.species, [product.species]).map(asReason),
    ...speciesBesides(pet.species, otherSpecies).map((species): Reason => ({
      ...asReason(species),
      from: 'other-source',
    })),
  ];
}

function limitReasons(check: LimitCheck): Reason[] {
  if (check.outcome === 'within') return [];
  return [{ ...check, code: 'limit', level: check.outcome === 'past' ? 'avoid' : 'caution' }];
}

function lacksTaurine(product: Product): boolean {
  return !product.taurine && !allListed(product).some(namesTaurine);
}

function nutritionGaps(product: Product, pet: Pet, today: Day): Gap[] {
  const isCat = pet.species === 'cat';
  const isForGrown = product.lifeStage === 'adult' || product.lifeStage === 'senior';
  const checks: [Gap, boolean][] = [
    ['not-for-growth', isForGrown && needsGrowthFood(pet, today)],
    ['species-unknown', isCat && product.species === null],
    ['no-taurine', isCat && product.species !== 'dog' && lacksTaurine(product)],
    ['no-energy', product.kcalPerKg === null],
    ['no-protein', product.proteinPct === null],
  ];
  return checks.filter(([, applies]) => applies).map(([gap]) => gap);
}

function notesOn(food: Food, { species, sensitivities }: Pet, reasons: Reason[]): Note[] {
  const notes = sensitivities
    .filter((tag) => !reasons.some((reason) => foodFoundBy(reason) === tag))
    .flatMap((tag): Note[] => {
      const relative = findInFood(food, { species, sensitivities: relativesOf(tag) }).find(
        ({ code }) => code === 'lists',
      );
      return relative ? [{ code: 'relative', tag, quote: relative.quote }] : [];
    });
  return food.product.completeness === 'complementary'
    ? [...notes, { code: 'complementary' }]
    : notes;
}

/** A food is "suitable" only when no rule finds any reason against it. */
export function judgeFood(food: Food, pet: JudgedPet, today: Day): Verdict {
  const { product } = food;
  const findings = findInFood(food, pet);
  const limits = pet.limits.map((limit) => checkLimit(food, limit));
  const beyondList = [
    ...reasonsBeyondList(food, pet),
    ...(pet.needsUpdate ? [cautionFor('needs-update')] : []),
  ];
  const reasons = gravestOfEachTopic([
    ...findings,
    ...wrongSpecies(food, pet),
    ...beyondList,
    ...limits.flatMap(limitReasons),
    ...(hasReadableList(food) ? nutritionGaps(product, pet, today).map(cautionFor) : []),
  ]);
  const notes = notesOn(food, pet, reasons);
  const isListClear = [...findings, ...beyondList].every(
    ({ code }) => code === 'unconfirmed-source',
  );
  return { level: reasons[0]?.level ?? 'suitable', reasons, findings, isListClear, limits, notes };
}

/** A Caution that says nothing against the food, and so is shown more quietly. */
export function lacksOnlyFigures({ reasons }: Verdict): boolean {
  return (
    reasons.length > 0 && reasons.every(({ code }) => code === 'no-energy' || code === 'no-protein')
  );
}

/** A reason when the tag is or may be in the food. Otherwise, whether that could be checked. */
export type TagCheck = Reason | 'unchecked' | 'not-listed';

/** The part of `judgeFood` that bears on one sensitivity. */
export function checkTag(food: Food, tag: string, species: Species): TagCheck {
  const pet = { species, sensitivities: [tag] };
  const reasons = gravestOfEachTopic([...findInFood(food, pet), ...reasonsBeyondList(food, pet)]);
  const found = reasons.find((reason) => foodFoundBy(reason) === tag);
  if (found) return found;
  return reasons.some((reason) => foodFoundBy(reason) === null) ? 'unchecked' : 'not-listed';
}
