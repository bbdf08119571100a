import { keyOfLimit, type Limit } from '@pfs/core/pets/vet-orders';
import type { Species } from '@pfs/core/values/species';
import { limitsMeantBy } from '@pfs/core/vocabulary/tag-kinds';
import { useFormikContext } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { limitText } from '../../text/limits';
import { Button, IconButton } from '../../ui/button';
import { Field } from '../../ui/form/field';
import { useFormField } from '../../ui/form/form';
import { ListRow, RowGroup } from '../../ui/list-row';
import { LimitSheet } from './limit-sheet';
import type { PetFormValues } from './pet-form-values';
import { SensitivitiesField } from './sensitivities-field';

export function DietFields({ species }: { species: Species }) {
  const { setValues } = useFormikContext<PetFormValues>();
  const { value: limits, readOnly, change } = useFormField<Limit[]>('limits');
  /** `inPlaceOf` is an illness or a nutrient that was typed as a sensitivity. */
  const [adding, setAdding] = useState<{ inPlaceOf?: string } | null>(null);
  const [meant, another] = limitsMeantBy(adding?.inPlaceOf ?? '') ?? [];
  const without = (limit: Limit) =>
    limits.filter((other) => keyOfLimit(other) !== keyOfLimit(limit));

  function add(limit: Limit) {
    void setValues((values) => ({
      ...values,
      limits: [...without(limit), limit],
      sensitivities: values.sensitivities.filter((tag) => tag !== adding?.inPlaceOf),
    }));
  }

  return (
    <>
      <SensitivitiesField
        species={species}
        onLimitMeant={(inPlaceOf) => setAdding({ inPlaceOf })}
      />
      {limits.length > 0 && (
        <Field label="Limits from your vet">
          <RowGroup>
            {limits.map((limit) => (
              <ListRow
                key={keyOfLimit(limit)}
                title={limitText(limit)}
                trailing={
                  !readOnly && (
                    <IconButton
                      label={`Remove ${limitText(limit)}`}
                      icon={X}
                      onPress={() => change(without(limit))}
                    />
                  )
                }
              />
            ))}
          </RowGroup>
        </Field>
      )}
      {!readOnly && (
        <Button
          label="Add a nutrient limit from your vet"
          icon={Plus}
          variant="plain"
          onPress={() => setAdding({})}
        />
      )}
      {adding && (
        <LimitSheet
          nutrient={meant && !another ? meant : null}
          onAdd={add}
          onClose={() => setAdding(null)}
        />
      )}
    </>
  );
}
