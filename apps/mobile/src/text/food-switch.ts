import type { Mix, Switching, SwitchStep } from '@pfs/core/diary/feeding/portions';
import { amountText } from './amounts';
import type { Formats } from './formats';

const MIXES = ['all old', '¾ old, ¼ new', 'half old, half new', '¼ old, ¾ new', 'all new'];

export function mixText({ newShare }: Mix): string {
  return MIXES[newShare * (MIXES.length - 1)] ?? '';
}

/** "day 3 of 7: half old, half new". */
export function switchDayText(switching: Switching, formats: Formats): string {
  const { dayNumber, lengthDays, startDay, isHeld } = switching;
  if (dayNumber === 0) return `starts ${formats.shortDate(startDay)}`;
  return `${isHeld ? 'held at ' : ''}day ${dayNumber} of ${lengthDays}: ${mixText(switching)}`;
}

export function stepDaysText(
  { firstDay, lastDay, newShare }: SwitchStep,
  { shortDate }: Formats,
): string {
  if (newShare === 1) return `From ${shortDate(firstDay)}`;
  return [...new Set([firstDay, lastDay])].map(shortDate).join(' – ');
}

/** One meal of a mix, as "75 g + 77 g". Empty while an amount is unknown. */
export function mixAmountsText({ portions }: Mix, formats: Formats): string {
  const amounts = portions.flatMap(({ perMeal }) => (perMeal ? amountText(perMeal, formats) : []));
  return amounts.length === portions.length ? amounts.join(' + ') : '';
}
