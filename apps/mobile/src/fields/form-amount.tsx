import {
  amountOf,
  gramsOf,
  handy,
  kcalOf,
  measuredIn,
  type Helping,
  type Measure,
  type Size,
} from '@pfs/core/diary/feeding/amount';
import { retyped, splitUnit, type AmountEntry } from '@pfs/core/diary/feeding/typed-amount';
import type { Unit } from '@pfs/core/values/units';
import { useState } from 'react';
import { useFormats } from '../hooks/use-formats';
import { SIZE_PLURALS } from '../text/amounts';
import { kcalText } from '../text/feeding';
import type { Formats } from '../text/formats';
import { Chip } from '../ui/chip';
import { FormNumber, useFormField } from '../ui/form/form';
import { Column, Halves, Row } from '../ui/layout';
import { Note } from '../ui/text';
import { amountEntryOf, amountField } from './amount-field';
import { MeasureChips } from './measure-chips';

/** A decimal keypad has no key for these. */
const FRACTIONS = {
  '¼': 'A quarter',
  '⅓': 'A third',
  '½': 'A half',
  '⅔': 'Two thirds',
  '¾': 'Three quarters',
};
const WHOLE_NUMBER = /^\s*(\p{Nd}+)\s*\p{No}?\s*$/u;

interface FormAmountProps {
  /** The form's field that holds an `AmountEntry`. */
  name: string;
  label?: string;
  /** The food's sizes, from its label. */
  sizes: readonly Size[];
  kcalPerKg: number | null;
  weightUnit: Unit;
  autoFocus?: boolean;
}

/** What a count comes to, so that the wrong size shows before it is saved. */
function comesToText(helping: Helping, formats: Formats): string | undefined {
  const [grams, kcal] = [gramsOf(helping), kcalOf(helping)];
  const figures = [grams && formats.food(grams), kcal && kcalText(kcal)].filter(Boolean);
  return 'size' in helping.amount && figures.length > 0 ? figures.join(' · ') : undefined;
}

/** A weight, or a number of cans, pouches, cups or pieces. `amountField` reads it. */
export function FormAmount(props: FormAmountProps) {
  const { name, label = 'Amount', kcalPerKg, weightUnit, autoFocus } = props;
  const formats = useFormats();
  const { value: entry, readOnly, change } = useFormField<AmountEntry>(name);
  const size = entry.measure === 'weight' ? null : entry.measure;
  const [openedSize] = useState(size);
  // The owner's own number is kept when a chip is tapped. One that the app filled in is replaced.
  const [isTyped, setIsTyped] = useState(false);

  const sizes = openedSize?.isOwn ? [...props.sizes, openedSize] : props.sizes;
  const amount = amountField(weightUnit).safeParse(entry).data;
  const figure = isTyped ? splitUnit(entry.typed).figure.trim() : '';

  function type(typed: string) {
    setIsTyped(true);
    change(retyped(entry, typed, sizes));
  }

  function choose(measure: Measure) {
    const same = amount && measuredIn(measure, { amount, kcalPerKg });
    const one = measure === 'weight' ? null : amountOf(1, measure);
    const next = amountEntryOf(same ? handy(same) : one, formats, weightUnit);
    change({ ...next, typed: figure || next.typed });
  }

  return (
    <Column gap="sm">
      <FormNumber
        name={`${name}.typed`}
        label={label}
        unit={size ? SIZE_PLURALS[size.unit] : (entry.measure ?? undefined) && weightUnit.symbol}
        hint={amount && comesToText({ amount, kcalPerKg }, formats)}
        autoFocus={autoFocus}
        onChangeText={type}
      />
      {size && !readOnly && (
        <Row role="group" aria-label="Fractions" gap="sm" wrap>
          {Object.entries(FRACTIONS).map(([glyph, spoken]) => (
            <Chip
              key={glyph}
              label={glyph}
              spokenLabel={spoken}
              onPress={() => type(`${WHOLE_NUMBER.exec(figure)?.[1] ?? ''}${glyph}`)}
            />
          ))}
        </Row>
      )}
      {!readOnly && (
        <MeasureChips
          offersOwn
          sizes={sizes}
          value={entry.measure}
          weightUnit={weightUnit}
          onChange={choose}
        />
      )}
      {size?.isOwn && (
        <>
          <Halves>
            <FormNumber
              name={`${name}.weightOfOne`}
              label={`One ${size.unit} weighs`}
              unit={weightUnit.symbol}
            />
            <FormNumber name={`${name}.kcalInOne`} label={`One ${size.unit} has`} unit="kcal" />
          </Halves>
          <Note>Fill in whichever you know.</Note>
        </>
      )}
    </Column>
  );
}
