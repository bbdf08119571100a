import type { Stored } from '@pfs/core/sync/record-types';
import PawPrint from 'lucide-react-native/icons/paw-print';
import type { ReactNode } from 'react';
import type { Records, Topic } from '../../data/household-data';
import { useLiveQuery } from '../../hooks/use-live-query';
import { Screen } from '../../ui/screen';
import { EmptyState, Loaded } from '../../ui/states';

interface PetScreenProps<Data> {
  petId: string;
  title: string;
  query: {
    key: unknown[];
    topics: Topic[];
    load: (records: Records, pet: Stored<'pet'>) => Promise<Data>;
  };
  children: (pet: Stored<'pet'>, data: Data) => ReactNode;
}

/** Stands in for a pet's screen while its records load, if they can't, and if the pet is gone. */
export function PetScreen<Data>({ petId, title, query, children }: PetScreenProps<Data>) {
  const loaded = useLiveQuery({
    key: [...query.key, petId],
    topics: [...query.topics, 'pet'],
    // The key changes at midnight, which must not close an open sheet.
    keepPrevious: true,
    async load({ records }) {
      const pet = await records.get('pet', petId);
      return pet && { pet, data: await query.load(records, pet) };
    },
  });
  if (loaded.data) return children(loaded.data.pet, loaded.data.data);
  return (
    <Screen title={title}>
      <Loaded query={loaded}>
        {() => <EmptyState icon={PawPrint} title="This pet was deleted" />}
      </Loaded>
    </Screen>
  );
}
