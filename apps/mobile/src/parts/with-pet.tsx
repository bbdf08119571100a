import type { Stored } from '@pfs/core/sync/record-types';
import { StackActions, useNavigation } from '@react-navigation/native';
import PawPrint from 'lucide-react-native/icons/paw-print';
import type { ReactNode } from 'react';
import { usePets } from '../hooks/use-records';
import { Screen } from '../ui/screen';
import { EmptyState, Loaded } from '../ui/states';

interface WithPetProps {
  petId: string;
  children: (pet: Stored<'pet'>) => ReactNode;
}

/** Shows a screen about one pet, which another member may delete at any time. */
export function WithPet({ petId, children }: WithPetProps) {
  const navigation = useNavigation();
  const pets = usePets();
  const pet = pets.data?.find(({ id }) => id === petId);
  if (pet) return children(pet);

  const action = {
    label: 'See your pets',
    onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Pets' })),
  };
  return (
    <Screen title="Pet">
      <Loaded query={pets}>
        {() => <EmptyState icon={PawPrint} title="This pet is no longer here" action={action} />}
      </Loaded>
    </Screen>
  );
}
