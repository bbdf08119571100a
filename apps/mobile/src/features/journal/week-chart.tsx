import type { Stored } from '@pfs/core/sync/record-types';
import { addDays, daysBetween } from '@pfs/core/values/days';
import { loggedDay, widestSpanOf } from '@pfs/core/values/moment';
import type { Day } from '@pfs/core/values/schemas';
import { loadEpisodes } from '../../data/episodes';
import { loadMealDays } from '../../data/feeding/meals';
import { loadPlan } from '../../data/feeding/plans';
import { useFormats, useToday } from '../../hooks/use-formats';
import { useLiveQuery } from '../../hooks/use-live-query';
import { Chart } from '../../ui/chart/chart';
import type { Plot } from '../../ui/chart/plot';
import { Card } from '../../ui/layout';
import { Heading } from '../../ui/text';
import { weekSummary } from './journal-text';

const DAYS = 7;

export function useWeek(pet: Stored<'pet'>) {
  const today = useToday();
  const { timeZone } = useFormats();
  const firstDay = addDays(today, 1 - DAYS);
  return useLiveQuery({
    key: ['feeding-week', pet, today, timeZone],
    load: async ({ records }) => ({
      firstDay,
      days: await loadMealDays(records, pet.id, [firstDay, today], timeZone),
      episodes: await loadEpisodes(records, { petId: pet.id, ...widestSpanOf(firstDay, today) }),
      kcalTarget: (await loadPlan(records, pet, today)).kcalTarget,
    }),
    keepPrevious: true,
  });
}

type Week = NonNullable<ReturnType<typeof useWeek>['data']>;

export function WeekChart({ firstDay, days, episodes, kcalTarget }: Week) {
  const today = useToday();
  const formats = useFormats();
  if (days.every(({ intake }) => intake.kcal === 0)) return null;

  const xOf = ({ day }: { day: Day }) => daysBetween(firstDay, day);
  const reactionDays = [...new Set(episodes.map((episode) => loggedDay(episode, formats.timeZone)))]
    .filter((day) => day >= firstDay && day <= today)
    .map((day) => ({ day }));
  const uncountedDays = days.filter(({ intake }) => intake.uncountedMeals > 0);
  const plot: Plot = {
    xRange: [-0.5, DAYS - 0.5],
    xTicks: Array.from({ length: DAYS }, (_day, x) => ({
      x,
      label: formats.weekday(addDays(firstDay, x)),
    })),
    bars: days.map((day) => ({ x: xOf(day), y: day.intake.kcal })),
    target: kcalTarget === null ? undefined : { y: kcalTarget, label: 'Target' },
    markers: [
      { label: 'Reaction', shape: 'circle', tone: 'danger', at: reactionDays.map(xOf) },
      { label: 'Not all counted', shape: 'square', tone: 'textMuted', at: uncountedDays.map(xOf) },
    ],
  };
  return (
    <Card gap="sm">
      <Heading>Calories, last {DAYS} days</Heading>
      <Chart
        plot={plot}
        summary={weekSummary(days, kcalTarget, today)}
        formatY={(kcal) => formats.number(kcal)}
      />
    </Card>
  );
}
