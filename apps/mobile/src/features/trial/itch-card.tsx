import type { TrialTimeline } from '@pfs/core/diary/trial/timeline';
import type { Stored } from '@pfs/core/sync/record-types';
import { useState } from 'react';
import { trialSummaryText } from '../../text/trial';
import { Button } from '../../ui/button';
import { Chart } from '../../ui/chart/chart';
import { trialPlot } from '../../ui/chart/trial-plot';
import { Card } from '../../ui/layout';
import { Heading } from '../../ui/text';
import { ItchSheet } from './itch-sheet';

export function ItchCard({ pet, timeline }: { pet: Stored<'pet'>; timeline: TrialTimeline }) {
  const [scoring, setScoring] = useState(false);
  const { trial, stage, reachedDay, scores } = timeline;
  const isDue = stage.kind !== 'ended' && scores.at(-1)?.day !== reachedDay;
  return (
    <Card>
      <Heading>Itch score</Heading>
      <Chart plot={trialPlot(timeline)} summary={trialSummaryText(timeline)} />
      <Button
        label={isDue ? 'Score today' : 'Change a score'}
        variant={isDue ? 'primary' : 'secondary'}
        onPress={() => setScoring(true)}
      />
      {scoring && (
        <ItchSheet pet={pet} trial={trial} lastDay={reachedDay} onClose={() => setScoring(false)} />
      )}
    </Card>
  );
}
