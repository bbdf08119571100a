import { quantityOf, type Amount } from '@pfs/core/diary/feeding/amount';
import { plannedFoods, type Portion } from '@pfs/core/diary/feeding/portions';
import type { Food } from '@pfs/core/food/food';
import { foodName } from '@pfs/core/food/food-name';
import { dailyWarnings } from '@pfs/core/food/prescription';
import { isAmong } from '@pfs/core/food/same-food';
import type { SitterSheet } from '@pfs/core/reports/sitter-sheet';
import { addDays } from '@pfs/core/values/days';
import { weighedAmountText } from '../../../text/amounts';
import { stepDaysText } from '../../../text/food-switch';
import type { Formats } from '../../../text/formats';
import { briefText, wordReason } from '../../../text/verdicts';
import { alert, strong, type Paragraph, type Topic } from '../pdf/content';

type Serving = Food & { amount: Amount | null; kcalPerKg: number | null };

const servingOf = (portion: Portion): Serving => ({ ...portion, amount: portion.perMeal });

function servingLines(
  servings: Serving[],
  { pet, today }: SitterSheet,
  formats: Formats,
): Paragraph[] {
  return servings
    .filter(({ amount }) => amount === null || quantityOf(amount) > 0)
    .map((serving) => {
      const { amount, kcalPerKg, product } = serving;
      const { isPrescribed } = dailyWarnings(serving, pet, today);
      const name = foodName(product) + (isPrescribed ? ', prescribed by the vet' : '');
      return amount
        ? strong(`${weighedAmountText({ amount, kcalPerKg }, formats)} of ${name}`)
        : alert(`${name}: ask the owner how much`);
    });
}

/** What goes in the bowl at each meal. */
export function mealLines(sheet: SitterSheet, formats: Formats): Paragraph[] {
  const { switching, fixed, portions } = sheet.plan;
  if (switching)
    return [
      strong('That day’s mix from “Changing food”, below'),
      ...servingLines(fixed.map(servingOf), sheet, formats),
    ];
  const lines = servingLines(sheet.usual ?? portions.map(servingOf), sheet, formats);
  return lines.length > 0 ? lines : [alert('A meal: ask the owner what and how much')];
}

/** The steps of a food switch, from today on. */
export function switchTopics(sheet: SitterSheet, formats: Formats): Topic[] {
  const { switching } = sheet.plan;
  if (!switching) return [];
  const steps = switching.steps
    .filter(({ lastDay }) => lastDay >= sheet.today)
    .map((step) => ({ label: stepDaysText(step, formats), portions: step.portions }));
  if (switching.dayNumber === 0) {
    const label = `Until ${formats.shortDate(addDays(switching.startDay, -1))}`;
    steps.unshift({ label, portions: switching.portions });
  }
  return steps.map(({ label, portions }) => ({
    label,
    paragraphs: servingLines(portions.map(servingOf), sheet, formats),
  }));
}

/** Where the sheet would say both to feed a food and never to give it. */
export function clashes({ pet, today, plan, usual, trial }: SitterSheet): string[] {
  const planned = plannedFoods(plan);
  const isOffDiet = (food: Food) => {
    const isOverFirst =
      trial && food === plan.switching?.old && plan.switching.endDay <= trial.startDay;
    return trial !== null && !isOverFirst && !isAmong(trial.foods, food);
  };
  return (planned.length > 0 ? planned : (usual ?? [])).flatMap((food) => {
    const avoided = dailyWarnings(food, pet, today).risks.filter(({ level }) => level === 'avoid');
    const reasons = avoided.map((reason) => briefText(wordReason(reason)));
    if (isOffDiet(food)) reasons.push('Not part of the food trial');
    return reasons.length > 0 ? [`${foodName(food.product)}: ${reasons.join('. ')}.`] : [];
  });
}
