import type { Stored } from '@pfs/core/sync/record-types';
import { useNavigation } from '@react-navigation/native';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { VaccinationNotice } from '../../features/care/vaccination-notice';
import { EarlierCopyOffer } from '../../features/household/earlier-copy-offer';
import { NewsNotice } from '../../features/household/news-notice';
import { SyncStatusLine } from '../../features/household/sync-status-line';
import { FeedingSummary } from '../../features/journal/feeding-summary';
import { DosesToday } from '../../features/medicine/doses-today';
import { PetCard } from '../../features/pets/pet-card';
import { PlanStatus } from '../../features/plan/plan-status';
import { DueNow } from '../../features/reminders/due-now';
import { TrialStatus } from '../../features/trial/trial-status';
import { useProGate } from '../../hooks/use-pro-gate';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { usePets } from '../../hooks/use-records';
import { IconButton } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { EmptyState, Loaded } from '../../ui/states';

export function PetsScreen() {
  const navigation = useNavigation();
  const pets = usePets();
  const refreshControl = usePullToRefresh();
  const addPet = useProGate().gated(() => navigation.navigate('PetForm'));

  const actions = (
    <>
      {Boolean(pets.data?.length) && (
        <IconButton label="Add pet" icon={Plus} onPress={addPet.onPress} />
      )}
      <IconButton
        label="Settings"
        icon={Settings}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
  const noPets = (
    <EmptyState
      icon={PawPrint}
      title="Add your first dog or cat"
      action={{ label: 'Add pet', ...addPet }}
      otherAction={{ label: 'Import from a file', onPress: () => navigation.navigate('Import') }}
    />
  );

  return (
    <Screen title="Pets" actions={actions} refreshControl={refreshControl}>
      <NewsNotice />
      <EarlierCopyOffer canPostpone />
      <Loaded query={pets}>{(all) => (all.length === 0 ? noPets : <PetList pets={all} />)}</Loaded>
      <SyncStatusLine />
    </Screen>
  );
}

function PetList({ pets }: { pets: Stored<'pet'>[] }) {
  return (
    <>
      <DueNow />
      {pets.map((pet) => (
        <PetCard key={pet.id} pet={pet}>
          <VaccinationNotice pet={pet} />
          <FeedingSummary pet={pet} />
          <PlanStatus pet={pet} />
          <DosesToday pet={pet} />
          <TrialStatus pet={pet} />
        </PetCard>
      ))}
    </>
  );
}
