import type { Stored } from '@pfs/core/sync/record-types';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/use-formats';
import { useProGate } from '../../hooks/use-pro-gate';
import { stageText } from '../../text/trial';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column, Divider, Row } from '../../ui/layout';
import { Note, Text } from '../../ui/text';
import { radius, size, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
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
      <Divider />
      <Row gap="sm" stacks>
        <Touchable
          label={`Food trial, ${stageText(stage)}, ${pet.name}`}
          style={styles.link}
          onPress={() => navigation.navigate('Trial', { petId: pet.id })}
        >
          <Icon glyph={ClipboardList} color="accent" />
          <Column gap="none" grow>
            <Note>Food trial</Note>
            <Text variant="bodyStrong">{stageText(stage)}</Text>
          </Column>
        </Touchable>
        {stage.kind !== 'upcoming' && (
          <Button
            label={scoreLabel}
            spokenLabel={`${scoreLabel} for ${pet.name}`}
            variant={score ? 'plain' : 'secondary'}
            {...gated(() => setScoring(true))}
          />
        )}
      </Row>
      {scoring && (
        <ItchSheet pet={pet} trial={trial} lastDay={today} onClose={() => setScoring(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.control,
  },
});
