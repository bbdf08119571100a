import type { TrialTimeline } from '@pfs/core/diary/trial/timeline';
import type { Stored } from '@pfs/core/sync/record-types';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState } from 'react';
import type { Records } from '../../data/household-data';
import { loadTrialTimeline } from '../../data/trial/trials';
import { useFormats, useToday } from '../../hooks/use-formats';
import { useProGate } from '../../hooks/use-pro-gate';
import type { ScreenProps } from '../../routes';
import { listOf } from '../../text/grammar';
import { observationText } from '../../text/symptoms';
import { foodListText, TRIAL_DISCLAIMER, trialDatesText } from '../../text/trial';
import { Button } from '../../ui/button';
import { ListRow, RowGroup, Section } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Note } from '../../ui/text';
import { ChallengeCard } from './challenge-card';
import { FlavouredMedicines } from './flavoured-medicines';
import { ItchCard } from './itch-card';
import { PetScreen } from './pet-screen';
import { PlanOffer } from './plan-offer';
import { TrialActions } from './trial-actions';
import { TrialEntries } from './trial-entries';
import { TrialProgress } from './trial-progress';

const isOpen = ({ endedAt }: Stored<'trial'>) => endedAt === null;

export function TrialScreen({ route, navigation }: ScreenProps<'Trial'>) {
  const { petId } = route.params;
  const { timeZone } = useFormats();
  const today = useToday();
  const { gated } = useProGate();
  const [pickedId, setPickedId] = useState<string | null>(null);

  async function load(records: Records) {
    const trials = await records.list('trial', { petId });
    const shown = trials.find(({ id }) => id === pickedId) ?? trials.find(isOpen) ?? trials[0];
    return {
      trials,
      timeline: shown && (await loadTrialTimeline(records, shown, today, timeZone)),
    };
  }

  const start = gated(() => {
    setPickedId(null);
    navigation.navigate('TrialSetup', { petId });
  });

  return (
    <PetScreen
      petId={petId}
      title="Food trial"
      query={{ key: ['trial', pickedId, today, timeZone], load }}
    >
      {(pet, { trials, timeline }) => (
        <Screen
          // Another trial opens at its top.
          key={timeline?.trial.id}
          title={`${pet.name}’s food trial`}
          footer={
            timeline && !trials.some(isOpen) && <Button label="Start another trial" {...start} />
          }
        >
          {timeline ? (
            <>
              <TrialDetails pet={pet} timeline={timeline} />
              <OtherTrials
                trials={trials.filter(({ id }) => id !== timeline.trial.id)}
                onPick={setPickedId}
              />
            </>
          ) : (
            <EmptyState
              icon={ClipboardList}
              title="One diet, and nothing else"
              detail="If your vet asks for a food trial, track the days, the itching and any slips here."
              action={{ label: 'Start a food trial', ...start }}
            />
          )}
        </Screen>
      )}
    </PetScreen>
  );
}

function TrialDetails({ pet, timeline }: { pet: Stored<'pet'>; timeline: TrialTimeline }) {
  const { trial, stage, challenges, slips, reactions } = timeline;
  return (
    <>
      <TrialProgress pet={pet} timeline={timeline} />
      {isOpen(trial) && <PlanOffer pet={pet} trial={trial} />}
      {isOpen(trial) && <FlavouredMedicines pet={pet} />}
      {stage.kind !== 'upcoming' && <ItchCard pet={pet} timeline={timeline} />}
      {challenges.length > 0 && (
        <Section title="Foods brought back">
          {[...challenges].reverse().map((result) => (
            <ChallengeCard key={result.challenge.id} result={result} trialIsOn={isOpen(trial)} />
          ))}
        </Section>
      )}
      <TrialEntries
        title="Slips"
        entries={slips.map(({ meal, foodNames, ...onDay }) => ({
          ...meal,
          ...onDay,
          source: 'meal',
          name: listOf(foodNames),
        }))}
      />
      <TrialEntries
        title="Reactions"
        entries={reactions.map((reaction) => ({ ...reaction, name: observationText(reaction) }))}
      />
      <Note>{TRIAL_DISCLAIMER}</Note>
      <TrialActions pet={pet} timeline={timeline} />
    </>
  );
}

function OtherTrials({
  trials,
  onPick,
}: {
  trials: Stored<'trial'>[];
  onPick: (id: string) => void;
}) {
  const formats = useFormats();
  if (trials.length === 0) return null;
  return (
    <Section title="Other trials">
      <RowGroup>
        {trials.map((trial) => (
          <ListRow
            key={trial.id}
            title={foodListText(trial.foods)}
            detail={trialDatesText(trial, formats)}
            onPress={() => onPick(trial.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
