import type { Stored } from '@pfs/core/sync/record-types';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useFormats, useToday } from '../../hooks/use-formats';
import { useLeaveGuard } from '../../hooks/use-leave-guard';
import { useProGate } from '../../hooks/use-pro-gate';
import { WithPet } from '../../parts/with-pet';
import type { ScreenProps } from '../../routes';
import { Button } from '../../ui/button';
import { Form } from '../../ui/form/form';
import { useForm } from '../../ui/form/use-form';
import { Screen } from '../../ui/screen';
import { DeletePet } from './delete-pet';
import { PetFields } from './pet-fields';
import { petFormSchema, valuesOf } from './pet-form-values';
import { useSavePet } from './use-save-pet';

export function PetFormScreen({ route }: ScreenProps<'PetForm'>) {
  const petId = route.params?.petId;
  if (petId === undefined) return <PetForm pet={null} />;
  return <WithPet petId={petId}>{(pet) => <PetForm pet={pet} />}</WithPet>;
}

function PetForm({ pet }: { pet: Stored<'pet'> | null }) {
  const navigation = useNavigation();
  const formats = useFormats();
  const today = useToday();
  const { isPro, gated } = useProGate();
  const [opened] = useState(pet);
  const save = useSavePet(opened);
  const [initialValues] = useState(() => valuesOf(opened, today, formats));

  const form = useForm({
    initialValues,
    schema: useMemo(() => petFormSchema(today, formats.units.bodyWeight), [today, formats]),
    async onSubmit(typed, { values }) {
      // The fields show rounded weights, which must not replace the stored ones.
      const { weightKg } = opened && values.weight === initialValues.weight ? opened : typed;
      const { adultWeightKg } =
        opened && values.adultWeight === initialValues.adultWeight ? opened : typed;
      if (await save({ ...typed, weightKg, adultWeightKg }, values.newPhoto))
        leave(typed.sensitivities);
    },
  });
  const release = useLeaveGuard(form.dirty);

  function leave(sensitivities: string[]) {
    release();
    const added = sensitivities.filter((tag) => opened && !opened.sensitivities.includes(tag));
    if (added.length === 0) navigation.goBack();
    else
      navigation.dispatch(
        StackActions.replace('SensitivityCheck', {
          petId: opened?.id,
          tags: JSON.stringify(added),
        }),
      );
  }

  return (
    <Screen
      title={opened ? `Edit ${opened.name}` : 'Add pet'}
      footer={<Button label="Save" {...gated(form.submit)} />}
    >
      <Form form={form} readOnly={!isPro}>
        <PetFields values={form.values} />
      </Form>
      {opened && <DeletePet pet={opened} onDeleted={release} />}
    </Screen>
  );
}
