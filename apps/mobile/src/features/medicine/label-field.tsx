import type { Food } from '@pfs/core/food/food';
import { foodName } from '@pfs/core/food/food-name';
import { dayOf } from '@pfs/core/values/days';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useFormats } from '../../hooks/use-formats';
import { useLiveQuery } from '../../hooks/use-live-query';
import { Button } from '../../ui/button';
import { Field } from '../../ui/form/field';
import { useFormField } from '../../ui/form/form';
import { Row } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Loaded } from '../../ui/states';
import { Note, Text } from '../../ui/text';

const SCANS_OFFERED = 20;

export function LabelField() {
  const { value: label, readOnly, change } = useFormField<Food | null>('label');
  const [choosing, setChoosing] = useState(false);

  function choose(food: Food) {
    change(food);
    setChoosing(false);
  }

  if (label) {
    return (
      <Field label="Scanned label">
        <Row spread stacks>
          <Text>{foodName(label.product)}</Text>
          {!readOnly && (
            <Button
              label="Remove"
              spokenLabel="Remove the label"
              variant="plain"
              onPress={() => change(null)}
            />
          )}
        </Row>
      </Field>
    );
  }
  return (
    <>
      {!readOnly && (
        <Button
          label="Use a scanned label"
          icon={ScanLine}
          variant="secondary"
          onPress={() => setChoosing(true)}
        />
      )}
      {choosing && (
        <Sheet title="Which scan is its label?" onClose={() => setChoosing(false)}>
          <Note>
            Photograph its ingredients on the Scan tab, and it will be at the top of this list.
          </Note>
          <LatestScans onChoose={choose} />
          <Button label="Cancel" variant="plain" onPress={() => setChoosing(false)} />
        </Sheet>
      )}
    </>
  );
}

function LatestScans({ onChoose }: { onChoose: (food: Food) => void }) {
  const { date, timeZone } = useFormats();
  const query = useLiveQuery({
    key: ['latest-scans'],
    load: ({ records }) => records.foods({ limit: SCANS_OFFERED }),
  });
  return (
    <Loaded query={query}>
      {(foods) =>
        foods.length > 0 && (
          <RowGroup>
            {foods.map((food) => (
              <ListRow
                key={food.id}
                title={foodName(food.product)}
                detail={date(dayOf(food.createdAt, timeZone))}
                onPress={() => onChoose(food)}
              />
            ))}
          </RowGroup>
        )
      }
    </Loaded>
  );
}
