import type { Stored } from '@pfs/core/sync/record-types';
import type { ReactNode } from 'react';
import type { Records } from '../../data/household-data';
import { useLiveQuery } from '../../hooks/use-live-query';
import { WithPet } from '../../parts/with-pet';
import { Screen } from '../../ui/screen';
import { Loaded } from '../../ui/states';

interface PetScreenProps<Data> {
  title: string;
  query: {
    key: unknown[];
    load: (records: Records, pet: Stored<'pet'>) => Promise<Data>;
  };
  children: (pet: Stored<'pet'>, data: Data) => ReactNode;
}

/** Stands in for a pet's screen until the records that it shows have been read. */
export function PetScreen<Data>({ petId, ...props }: PetScreenProps<Data> & { petId: string }) {
  return (
    <WithPet petId={petId}>{(pet) => <WithRecords key={petId} pet={pet} {...props} />}</WithPet>
  );
}

function WithRecords<Data>({
  pet,
  title,
  query,
  children,
}: PetScreenProps<Data> & { pet: Stored<'pet'> }) {
  const loaded = useLiveQuery({
    key: [...query.key, pet],
    // The key changes at midnight, and when the pet does, which must not close an open form.
    keepPrevious: true,
    load: ({ records }) => query.load(records, pet),
  });
  if (loaded.data !== undefined) return children(pet, loaded.data);
  return (
    <Screen title={title}>
      <Loaded query={loaded}>{() => null}</Loaded>
    </Screen>
  );
}
