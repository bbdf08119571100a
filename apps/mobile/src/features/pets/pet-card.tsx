import type { Stored } from '@pfs/core/sync/record-types';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../hooks/use-formats';
import { PetAvatar } from '../../parts/pet-avatar';
import { listOf } from '../../text/grammar';
import { SPECIES_NAMES } from '../../text/pets';
import { Icon } from '../../ui/icon';
import { Card, Column } from '../../ui/layout';
import { listRow } from '../../ui/list-row';
import { SyncMark } from '../../ui/sync-mark';
import { Note, Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const MOST_NAMED = 4;

function sensitivitiesText(tags: string[]): string {
  const named = tags.length > MOST_NAMED ? tags.slice(0, MOST_NAMED - 1) : tags;
  const rest = tags.length - named.length;
  return `No ${listOf(rest > 0 ? [...named, `${rest} more`] : named, 'or')}`;
}

export function PetCard({ pet, children }: { pet: Stored<'pet'>; children: ReactNode }) {
  const navigation = useNavigation();
  const detail = [
    SPECIES_NAMES[pet.species],
    useFormats().bodyWeight(pet.weightKg),
    ...(pet.sensitivities.length > 0 ? [sensitivitiesText(pet.sensitivities)] : []),
  ].join(' · ');
  return (
    <Card flush role="group" aria-label={pet.name}>
      <Touchable
        label={`${pet.name}, ${detail}`}
        onPress={() => navigation.navigate('PetDetail', { petId: pet.id })}
        style={[listRow, styles.header]}
      >
        <PetAvatar pet={pet} size={48} />
        <Column gap="none" grow>
          <Text variant="heading">{pet.name}</Text>
          <Note>{detail}</Note>
        </Column>
        <Icon glyph={ChevronRight} color="textMuted" size={20} />
      </Touchable>
      <Column gap="sm" style={styles.body}>
        {pet.syncState === 'refused' && <SyncMark state="refused" />}
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.md, paddingBottom: space.xs },
  body: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
