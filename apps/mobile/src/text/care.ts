import type { CareDetail, CareKind } from '@pfs/core/diary/care/care';
import type { NextDose } from '@pfs/core/diary/care/vaccinations';
import { FAST_LOSS_PCT_PER_WEEK, type WeightTrend } from '@pfs/core/diary/care/weight-trend';
import { loggedDay } from '@pfs/core/values/moment';
import type { Formats } from './formats';
import { countOf } from './grammar';

export const CARE_NAMES: Record<CareKind, string> = {
  walk: 'Walk',
  weight: 'Weight',
  vaccination: 'Vaccination',
};

export function careDetailText(detail: CareDetail, formats: Formats): string {
  switch (detail.kind) {
    case 'walk':
      return detail.distanceKm === null
        ? `${detail.minutes} min`
        : `${detail.minutes} min · ${formats.distance(detail.distanceKm)}`;
    case 'weight':
      return formats.bodyWeight(detail.weightKg);
    case 'vaccination':
      return detail.dueOn === null
        ? detail.name
        : `${detail.name} · next due ${formats.date(detail.dueOn)}`;
  }
}

export function nextDoseText(
  { name, dueOn, daysLeft, status }: NextDose,
  formats: Formats,
): string {
  switch (status) {
    case 'overdue':
      return `${name} overdue since ${formats.date(dueOn)}`;
    case 'due':
      return daysLeft === 0 ? `${name} due today` : `${name} due in ${countOf(daysLeft, 'day')}`;
    case 'later':
      return `${name} due ${formats.date(dueOn)}`;
  }
}

export function weightTrendText(
  { first, latest, changeKg }: WeightTrend,
  formats: Formats,
): string {
  const weight = formats.bodyWeight(latest.weightKg);
  const firstDate = formats.loggedDate(first);
  if (weight === formats.bodyWeight(first.weightKg))
    return `${weight}, the same as on ${firstDate}.`;
  const change = `${changeKg > 0 ? 'up' : 'down'} ${formats.bodyWeight(Math.abs(changeKg))}`;
  return `${weight}, ${change} since ${firstDate}.`;
}

export function fastLossText(
  { latest, fallingFastSince }: WeightTrend,
  formats: Formats,
): string | null {
  if (fallingFastSince === null) return null;
  const [from, to] = [fallingFastSince, latest].map(
    ({ weightKg, ...moment }) =>
      `${formats.bodyWeight(weightKg)} on ${formats.shortDate(loggedDay(moment, formats.timeZone))}`,
  );
  return `Weight fell from ${from} to ${to}, faster than ${FAST_LOSS_PCT_PER_WEEK}% a week.`;
}
