import type { TrialStage } from '@pfs/core/diary/trial/diet';
import { CHALLENGE_DAYS } from '@pfs/core/diary/trial/records';
import type { TrialTimeline } from '@pfs/core/diary/trial/timeline';
import type { Stored } from '@pfs/core/sync/record-types';
import { useFormats, useToday } from '../../hooks/use-formats';
import { foodListText, stageText, trialDatesText } from '../../text/trial';
import { Card, Column } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { SyncMark } from '../../ui/sync-mark';
import { Heading, Note, Text } from '../../ui/text';
import { NewChallenge } from './new-challenge';

function fractionOf(stage: TrialStage): number | null {
  if (stage.kind === 'elimination') return stage.dayNumber / stage.lengthDays;
  return stage.kind === 'challenge' ? stage.dayNumber / CHALLENGE_DAYS : null;
}

export function TrialProgress({ pet, timeline }: { pet: Stored<'pet'>; timeline: TrialTimeline }) {
  const formats = useFormats();
  const today = useToday();
  const { trial, stage } = timeline;
  const fraction = fractionOf(stage);
  return (
    <Card>
      <Heading variant="title">{stageText(stage)}</Heading>
      {fraction !== null && <ProgressBar label="Days so far" fraction={fraction} />}
      <Column gap="xs">
        <Text>Diet: {foodListText(trial.foods)}</Text>
        <Note>{trialDatesText(trial, formats)}</Note>
        <SyncMark state={trial.syncState} />
      </Column>
      {stage.kind === 'between-challenges' && (
        <NewChallenge key={today} pet={pet} timeline={timeline} />
      )}
    </Card>
  );
}
