import { goalProgress } from '@pfs/core/diary/care/goal-progress';
import { weightTrend, type Weighing } from '@pfs/core/diary/care/weight-trend';
import type { Pet } from '@pfs/core/pets/pet';
import { useFormats, useToday } from '../../hooks/use-formats';
import { fastLossText, weightTrendText } from '../../text/care';
import { goalProgressText } from '../../text/weight-goal';
import { Chart } from '../../ui/chart/chart';
import { weightPlot } from '../../ui/chart/weight-plot';
import { Card } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Heading } from '../../ui/text';

export function WeightCard({ pet, weighings }: { pet: Pet; weighings: Weighing[] }) {
  const formats = useFormats();
  const progress = goalProgress(pet, weighings, useToday(), formats.timeZone);
  const plot = weightPlot(weighings, progress, formats);
  if (plot === null) return null;

  const unit = formats.units.bodyWeight;
  const trend = weightTrend(weighings);
  const fastLoss = trend && fastLossText(trend, formats);
  const summary = [
    trend ? weightTrendText(trend, formats) : `${formats.bodyWeight(pet.weightKg)}.`,
    ...(progress ? [goalProgressText(progress, formats)] : []),
  ];
  return (
    <>
      {fastLoss ? (
        <Notice tone="warning" title="Ask a vet about this weight loss" message={fastLoss} />
      ) : null}
      <Card gap="sm">
        <Heading>Weight, in {unit.symbol}</Heading>
        <Chart
          plot={plot}
          summary={summary.join(' ')}
          formatY={(weight) => formats.number(weight, unit.decimals)}
        />
      </Card>
    </>
  );
}
