import type { Stored } from '@pfs/core/sync/record-types';
import { StyleSheet } from 'react-native';
import { CareSegment } from '../../features/care/care-segment';
import { JournalSegment } from '../../features/journal/journal-segment';
import { MedicinesLink } from '../../features/medicine/medicines-link';
import { PetActions, PetSummary } from '../../features/pets/pet-header';
import { PlanSegment } from '../../features/plan/plan-segment';
import { PetScans } from '../../features/saved-scans/pet-scans';
import { TrialLinks } from '../../features/trial/trial-links';
import { WithPet } from '../../parts/with-pet';
import type { PetSegment, ScreenProps } from '../../routes';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Segmented, type Option } from '../../ui/segmented';
import { space } from '../../ui/theme';

const SEGMENTS: Option<PetSegment>[] = [
  { value: 'journal', label: 'Journal' },
  { value: 'care', label: 'Care' },
  { value: 'plan', label: 'Plan' },
  { value: 'scans', label: 'Scans' },
];

export function PetDetailScreen({ route, navigation }: ScreenProps<'PetDetail'>) {
  const segment = SEGMENTS.find(({ value }) => value === route.params.segment)?.value ?? 'journal';
  return (
    <WithPet petId={route.params.petId}>
      {(pet) => (
        <Screen title={pet.name} actions={<PetActions pet={pet} />} scrolls={false}>
          <Column style={styles.header}>
            <PetSummary pet={pet} />
            <Segmented
              as="tab"
              label={`${pet.name}’s records`}
              options={SEGMENTS}
              value={segment}
              onChange={(chosen) => navigation.setParams({ segment: chosen })}
            />
          </Column>
          <Segment key={pet.id} pet={pet} segment={segment} />
        </Screen>
      )}
    </WithPet>
  );
}

function Segment({ pet, segment }: { pet: Stored<'pet'>; segment: PetSegment }) {
  switch (segment) {
    case 'journal':
      return (
        <JournalSegment
          pet={pet}
          renderLinks={({ isEmpty }) => <TrialLinks pet={pet} hasHistory={!isEmpty} />}
        />
      );
    case 'care':
      return <CareSegment pet={pet} header={<MedicinesLink petId={pet.id} />} />;
    case 'plan':
      return <PlanSegment pet={pet} />;
    case 'scans':
      return <PetScans pet={pet} />;
  }
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
