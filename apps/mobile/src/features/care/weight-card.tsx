import { weightTrend, type Weighing } from '@pfs/core/diary/care/weight-trend';
import { loggedDay } from '@pfs/core/values/moment';
import { toShown } from '@pfs/core/values/units';
import { useFormats } from '../../hooks/use-formats';
import { fastLossText, weightTrendText } from '../../text/care';
import { Chart } from '../../ui/chart/chart';
import type { Plot } from '../../ui/chart/plot';
import { Card } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Heading } from '../../ui/text';

export function WeightCard({ weighings }: { weighings: Weighing[] }) {
  const formats = useFormats();
  const trend = weightTrend(weighings);
  if (trend === null) return null;

  const unit = formats.units.bodyWeight;
  const fastLoss = fastLossText(trend, formats);
  const xRange: Plot['xRange'] = [trend.first.at, trend.latest.at];
  const plot: Plot = {
    xRange,
    xTicks: weighings
      .filter((_, index) => index === 0 || index === weighings.length - 1)
      .map((end) => ({
        x: end.at,
        label: formats.shortDate(loggedDay(end, formats.timeZone)),
      })),
    line: weighings.map(({ at, weightKg }) => ({
      x: at,
      y: toShown(weightKg, unit),
    })),
  };
  return (
    <>
      {fastLoss ? (
        <Notice tone="warning" title="Ask a vet about this weight loss" message={fastLoss} />
      ) : null}
      <Card gap="sm">
        <Heading>Weight, in {unit.symbol}</Heading>
        <Chart
          plot={plot}
          summary={weightTrendText(trend, formats)}
          formatY={(weight) => formats.number(weight, unit.decimals)}
        />
      </Card>
    </>
  );
}
