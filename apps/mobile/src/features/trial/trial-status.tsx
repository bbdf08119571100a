import type { Stored } from '@pfs/core/sync/record-types';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState } from 'react';
import { useToday } from '../../hooks/use-formats';
import { useProGate } from '../../hooks/use-pro-gate';
import { DueRow } from '../../parts/due-row';
import { stageText } from '../../text/trial';
import { Button } from '../../ui/button';
import { Note, Text } from '../../ui/text';
import { ItchSheet } from './itch-sheet';
import { useTrialToday } from './use-trial-today';

/** The trial's part of a pet's card. A pet without one shows nothing. */
export function TrialStatus({ pet }: { pet: Stored<'pet'> }) {
  const navigation = useNavigation();
  const today = useToday();
  const { gated } = useProGate();
  const [scoring, setScoring] = useState(false);
  const current = useTrialToday(pet.id);
  if (!current) return null;

  const { trial, stage, score } = current;
  const scoreLabel = score ? `Itch ${score.score} today` : 'Score itch';
  return (
    <>
      <DueRow
        label={`Food trial, ${stageText(stage)}, ${pet.name}`}
        icon={ClipboardList}
        onPress={() => navigation.navigate('Trial', { petId: pet.id })}
        button={
          stage.kind !== 'upcoming' && (
            <Button
              label={scoreLabel}
              spokenLabel={`${scoreLabel} for ${pet.name}`}
              variant={score ? 'plain' : 'secondary'}
              {...gated(() => setScoring(true))}
            />
          )
        }
      >
        <Note>Food trial</Note>
        <Text variant="bodyStrong">{stageText(stage)}</Text>
      </DueRow>
      {scoring && (
        <ItchSheet pet={pet} trial={trial} lastDay={today} onClose={() => setScoring(false)} />
      )}
    </>
  );
}
