import { ENERGY_UNITS } from '@pfs/core/food/energy-units';
import type { Label } from '@pfs/core/reading/scan/label';
import {
  MAIN_NUTRIENTS,
  NUTRIENT_FIELDS,
  type Nutrient,
} from '@pfs/core/vocabulary/pack/nutrients';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../hooks/use-formats';
import { FIELD_NAMES, NOT_LISTED, servingName } from '../../text/scans';
import { Button } from '../../ui/button';
import { FormChoice, FormNumber, FormText, useFormField } from '../../ui/form/form';
import { Row } from '../../ui/layout';
import { RowGroup } from '../../ui/list-row';
import { ToggleRow } from '../../ui/toggle-row';

const SPECIES_OPTIONS = [
  { value: 'dog', label: 'Dogs' },
  { value: 'cat', label: 'Cats' },
  { value: 'both', label: 'Both' },
];
const ENERGY_OPTIONS = ENERGY_UNITS.map((unit) => ({ value: unit, label: unit }));

function FormCheckbox({ name, ...words }: { name: string; label: string; detail?: string }) {
  const { value, readOnly, change } = useFormField<boolean>(name);
  return (
    <RowGroup>
      <ToggleRow as="checkbox" value={value} disabled={readOnly} onChange={change} {...words} />
    </RowGroup>
  );
}

const MINOR_NUTRIENTS = NUTRIENT_FIELDS.filter((nutrient) => !MAIN_NUTRIENTS.includes(nutrient));

function Percentages({
  nutrients,
  focused,
}: {
  nutrients: Nutrient[];
  focused: string | undefined;
}) {
  return (
    <Row wrap align="flex-start">
      {nutrients.map((name) => (
        <View key={name} style={styles.percent}>
          <FormNumber
            name={name}
            autoFocus={name === focused}
            label={FIELD_NAMES[name]}
            unit="%"
            placeholder={NOT_LISTED}
          />
        </View>
      ))}
    </Row>
  );
}

/** `focused` is the field that "Add" was tapped for. */
export function CorrectionFields({
  label,
  focused,
}: {
  label: Label;
  focused: string | undefined;
}) {
  const formats = useFormats();
  const { doubts, namedElsewhere, servings } = label.product;
  const [showsMinor, setShowsMinor] = useState(
    MINOR_NUTRIENTS.some((nutrient) => nutrient === focused || label.product[nutrient] !== null),
  );
  const field = (name: string) => ({ name, autoFocus: name === focused });
  return (
    <>
      <FormText {...field('name')} label={FIELD_NAMES.name} />
      <FormText
        {...field('ingredients')}
        label={FIELD_NAMES.ingredients}
        hint="In the pack’s order, one on each line or with commas."
        multiline
        autoCorrect={false}
        style={styles.list}
      />
      {(doubts.length > 0 || namedElsewhere.length > 0) && (
        <FormCheckbox
          name="wholeList"
          label="This is the whole list"
          detail="Tick once you have checked it against the pack, to its end."
        />
      )}
      <FormText
        name="alsoListed"
        label="Also on the label"
        hint="Additives and other recipes. They are checked too."
        multiline
        autoCorrect={false}
      />
      <FormCheckbox name="taurine" label="The label lists taurine" />
      <FormChoice name="species" label="Made for" options={SPECIES_OPTIONS} />
      <Percentages nutrients={MAIN_NUTRIENTS} focused={focused} />
      {showsMinor ? (
        <Percentages nutrients={MINOR_NUTRIENTS} focused={focused} />
      ) : (
        <Button
          label="Add minerals and fatty acids"
          variant="plain"
          onPress={() => setShowsMinor(true)}
        />
      )}
      <FormNumber
        {...field('kcalPerKg')}
        name="kcalPerKg.typed"
        label="Calories"
        placeholder={NOT_LISTED}
      />
      <FormChoice name="kcalPerKg.unit" label="Calories are given in" options={ENERGY_OPTIONS} />
      {servings.map((serving, index) => (
        <FormNumber
          key={index}
          name={`servings.${index}`}
          label={`One ${servingName(serving, formats)}`}
          unit="kcal"
          placeholder={NOT_LISTED}
        />
      ))}
      <FormText name="brand" label="Brand" />
      {label.origin !== 'catalogue' && (
        <FormText
          name="barcode"
          label="Barcode"
          hint="With it, the next scan of this pack finds the food at once."
          inputMode="numeric"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { minHeight: 200 },
  percent: { flexGrow: 1, flexBasis: 150 },
});
