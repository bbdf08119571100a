import { checkDayLimits } from '@pfs/core/diary/feeding/day-limits';
import { withKnownEnergy } from '@pfs/core/diary/feeding/entries';
import { plannedFoods, type Portion } from '@pfs/core/diary/feeding/portions';
import { menuKey, type Food } from '@pfs/core/food/food';
import { checkLimit, type LimitCheck } from '@pfs/core/food/limits';
import type { Limit } from '@pfs/core/pets/vet-orders';
import type { LoggedFood } from '@pfs/core/reports/foods-logged';
import type { PresentReport } from '@pfs/core/reports/vet-report';
import { listOf } from '../../../text/grammar';
import { limitCheckText, limitText } from '../../../text/limits';
import { alert, plain, strong, type Paragraph, type Table } from '../pdf/content';

/** With the calories that the whole day is worked out from. */
function asPlanned(portion: Portion): Food {
  return { ...withKnownEnergy(portion), isEnergyEstimated: portion.energySource === 'estimate' };
}

function checkText(check: LimitCheck, remark = ''): Paragraph {
  return (check.outcome === 'past' ? alert : plain)(`${limitCheckText(check)}${remark}.`);
}

function wholeDayText({ pet, plan }: PresentReport, limit: Limit): Paragraph {
  const [check] = checkDayLimits(plan, { ...pet, limits: [limit] }) ?? [];
  if (!check) return plain('It can’t be checked without a planned weight of each food.');
  const lacking = plan.portions
    .filter((portion) => typeof checkLimit(asPlanned(portion), limit).figure === 'string')
    .map(({ name }) => name);
  return checkText(check, typeof check.figure === 'string' ? ` (see ${listOf(lacking)})` : '');
}

export function limitsText(present: PresentReport): Paragraph[] {
  return present.pet.limits.flatMap((limit) => {
    const day = wholeDayText(present, limit);
    const past = present.plan.portions
      .filter((portion) => checkLimit(asPlanned(portion), limit).outcome === 'past')
      .map(({ name }) => name);
    return [
      strong(limitText(limit)),
      { ...day, text: `Whole day: ${day.text}` },
      ...(past.length > 0 ? [alert(`Past the limit taken alone: ${listOf(past)}.`)] : []),
    ];
  });
}

/** The planned day, each of its foods, and whatever else was eaten in the period. */
export function limitsDetail(present: PresentReport, eaten: LoggedFood[]): Table[] {
  const planned = plannedFoods(present.plan);
  const plannedKeys = planned.map((food) => menuKey([food]));
  const foods = [
    ...planned.map((portion) => ({ name: portion.name, food: asPlanned(portion) })),
    ...eaten
      .filter(({ food }) => !plannedKeys.includes(menuKey([food])))
      .map(({ name, food }) => ({ name: `${name} (eaten, not in the plan)`, food })),
  ];
  if (foods.length === 0) return [];

  return present.pet.limits.map((limit) => ({
    columns: [
      { title: 'Food', widthPct: 36 },
      { title: limitText(limit), widthPct: 64 },
    ],
    groups: [
      () => [[strong('The whole planned day, without treats'), wholeDayText(present, limit)]],
      ...foods.map(({ name, food }) => () => [[plain(name), checkText(checkLimit(food, limit))]]),
    ],
  }));
}
