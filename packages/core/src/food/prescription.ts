import type { Prescription } from '../pets/vet-orders';
import { fingerprint } from '../values/fingerprint';
import type { Day } from '../values/schemas';
import { keyOfItem } from './coverage';
import type { Food } from './food';
import { allListed, hasIngredients } from './product';
import { foodFoundBy, gravestOfEachTopic, isRisk, topicOf, type Reason } from './reasons';
import { judgeFood, type JudgedPet } from './verdict';

const NEVER_COVERED: Reason['code'][] = ['toxic', 'wrong-species', 'needs-update'];

function listOf({ product, otherLists, disputed }: Food): string {
  return fingerprint([allListed(product), otherLists, disputed].flat().map(keyOfItem).sort());
}

/** A Caution that becomes an Avoid, or a limit that is changed, is a new warning. */
function warningOf(reason: Reason): string {
  const limit = reason.code === 'limit' ? [reason.limit.value, reason.limit.unit] : [];
  return [reason.level, topicOf(reason), ...limit].join(' ');
}

function canBeCovered(reason: Reason, { sensitivities }: JudgedPet): boolean {
  const found = foodFoundBy(reason);
  const isToxin = found !== null && !sensitivities.includes(found);
  return isRisk(reason) && !isToxin && !NEVER_COVERED.includes(reason.code);
}

/** What "My vet prescribed this" would store now. Null when there is no warning that it could cover. */
export function prescriptionFor(food: Food, pet: JudgedPet, today: Day): Prescription | null {
  const { reasons } = judgeFood(food, pet, today);
  const warnings = reasons.filter((reason) => canBeCovered(reason, pet)).map(warningOf);
  const isForAnother = reasons.some(({ code, from }) => code === 'wrong-species' && !from);
  return warnings.length > 0 && hasIngredients(food) && !isForAnother
    ? { list: listOf(food), warnings }
    : null;
}

export interface DailyWarnings {
  /** The risks that no prescription covers, the gravest first. */
  risks: Reason[];
  isPrescribed: boolean;
}

/** What the plan, the card and the meal form say of a food. Its verdict is unchanged. */
export function dailyWarnings(food: Food, pet: JudgedPet, today: Day): DailyWarnings {
  const { reasons, findings } = judgeFood(food, pet, today);
  const covered = pet.prescriptions.find(({ list }) => list === listOf(food))?.warnings ?? [];
  const isCovered = (reason: Reason) =>
    canBeCovered(reason, pet) && covered.includes(warningOf(reason));
  // A toxin that is also a sensitivity has one reason between them, so it is taken from the findings.
  const toxins = findings.filter(({ code }) => code === 'toxic');
  const risks = gravestOfEachTopic([
    ...reasons.filter((reason) => isRisk(reason) && !isCovered(reason)),
    ...toxins,
  ]);
  return { risks, isPrescribed: reasons.some(isCovered) };
}
