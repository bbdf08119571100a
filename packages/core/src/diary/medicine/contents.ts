import { findInIngredients, type Eater } from '../../food/findings';
import { namedFood, type Food } from '../../food/food';
import { findInFood, knownContents, reasonsBeyondList } from '../../food/list-reasons';
import { foodFoundBy, gravestOfEachTopic, type Reason } from '../../food/reasons';
import { sourcesOf } from '../../vocabulary/made-from';
import type { Medicine } from './records';

export type Contents = Pick<Medicine, 'name' | 'flavouring' | 'label'>;

function flavoursOf({ flavouring }: Contents): string[] {
  return flavouring?.split(/[,;]/).map((flavour) => flavour.trim()) ?? [];
}

/** What its name, flavouring or label holds that this pet reacts to, and what couldn't be checked. */
export function reasonsToAsk(medicine: Contents, pet: Eater): Reason[] {
  const { name, label } = medicine;
  const inFlavouring = findInIngredients(flavoursOf(medicine), pet);
  return gravestOfEachTopic([
    ...inFlavouring.map((finding) => ({ ...finding, position: null })),
    ...findInFood(namedFood(name), pet),
    ...(label ? [...findInFood(label, pet), ...reasonsBeyondList(label, pet)] : []),
  ]);
}

/** Those that list or may hide one sensitivity. */
export function medicinesWith(
  tag: string,
  species: Eater['species'],
  medicines: readonly Contents[],
): { name: string; match: Reason }[] {
  return medicines.flatMap((medicine) =>
    reasonsToAsk(medicine, { species, sensitivities: [tag] })
      .filter((reason) => foodFoundBy(reason) === tag)
      .map((match) => ({ name: medicine.name, match })),
  );
}

/** The proteins, grains and vague terms in it that none of a trial's foods names. */
export function sourcesOutside(trialFoods: readonly Food[], medicine: Contents): string[] {
  const { name, label } = medicine;
  const foods = label ? [namedFood(name), label] : [namedFood(name)];
  const { proteins, grains, vague } = sourcesOf([
    ...flavoursOf(medicine),
    ...foods.flatMap(knownContents),
  ]);
  const diet = sourcesOf(trialFoods.flatMap(knownContents));
  const allowed = [...diet.proteins, ...diet.grains];
  return [...[...proteins, ...grains].filter((source) => !allowed.includes(source)), ...vague];
}
