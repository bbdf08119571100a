import type { MealEntry } from '@pfs/core/diary/feeding/entries';
import { useFormikContext } from 'formik';
import { EATEN_SHARES } from '../../text/feeding';
import { Field } from '../../ui/form/field';
import { useFormField } from '../../ui/form/form';
import { Segmented } from '../../ui/segmented';

const HINTS: Partial<Record<number, string>> = {
  0.25: 'A quarter of it is counted',
  0: 'None of it is counted',
};

/** A refusal is stored as the meal's reaction, so that it reaches the vet with the others. */
export function EatenField() {
  const { values, setValues } = useFormikContext<MealEntry>();
  const { value: eatenShare, readOnly } = useFormField<number>('eatenShare');
  const isRefused = values.reaction === 'refused';

  function choose(share: number) {
    const reaction = isRefused ? null : values.reaction;
    void setValues({ ...values, eatenShare: share || 1, reaction: share ? reaction : 'refused' });
  }

  const share = isRefused ? 0 : eatenShare;
  return (
    <Field label="Eaten" hint={HINTS[share]}>
      <Segmented
        label="Eaten"
        options={EATEN_SHARES}
        value={share}
        disabled={readOnly}
        onChange={choose}
      />
    </Field>
  );
}
