import type { Stored } from '@pfs/core/sync/record-types';
import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { Fragment, type ReactNode } from 'react';
import { useProGate } from '../../hooks/use-pro-gate';
import { usePets } from '../../hooks/use-records';
import { Field } from '../../ui/form/field';
import { PetPicker } from '../../ui/pet-picker';
import { Screen } from '../../ui/screen';
import { EmptyState, Loaded } from '../../ui/states';

export interface ChosenPet {
  pet: Stored<'pet'>;
  picker: ReactNode;
}

interface WithChosenPetProps {
  title: string;
  petId: string | undefined;
  onChoose: (petId: string) => void;
  children: (chosen: ChosenPet) => ReactNode;
}

/** Starts its screen afresh for each pet, so that nothing of one carries over to the next. */
export function WithChosenPet({ title, petId, onChoose, children }: WithChosenPetProps) {
  const navigation = useNavigation();
  const pets = usePets();
  const { gated } = useProGate();
  const pet = pets.data?.find(({ id }) => id === petId) ?? pets.data?.[0];

  if (!pets.data || !pet) {
    const action = { label: 'Add a pet', ...gated(() => navigation.navigate('PetForm')) };
    return (
      <Screen title={title}>
        <Loaded query={pets}>
          {() => <EmptyState icon={FileText} title="Add a pet first" action={action} />}
        </Loaded>
      </Screen>
    );
  }
  const picker = (
    <Field label="Pet">
      <PetPicker pets={pets.data} chosenId={pet.id} onChoose={onChoose} />
    </Field>
  );
  return <Fragment key={pet.id}>{children({ pet, picker })}</Fragment>;
}
