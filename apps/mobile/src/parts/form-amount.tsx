import {
  amountOf,
  gramsOf,
  handy,
  kcalOf,
  measuredIn,
  quantityOf,
  type Helping,
  type Measure,
  type Size,
} from '@pfs/core/diary/feeding/amount';
import { retyped, splitUnit, type AmountEntry } from '@pfs/core/diary/feeding/typed-amount';
import type { Unit } from '@pfs/core/values/units';
import { useState } from 'react';
import { amountEntryOf, amountField, sizeEntries } from '../fields/amount-field';
import { useFormats } from '../hooks/use-formats';
import { sizeWord } from '../text/amounts';
import { kcalText } from '../text/feeding';
import type { Formats } from '../text/formats';
import { Chip } from '../ui/chip';
import { FormNumber, useFormField } from '../ui/form/form';
import { Column, Halves, Row } from '../ui/layout';
import { Note } from '../ui/text';
import { MeasureChips } from './measure-chips';

/** A decimal keypad has no key for these. */
const FRACTIONS = { '¼': '1/4', '⅓': '1/3', '½': '1/2', '⅔': '2/3', '¾': '3/4' };
const WHOLE_NUMBER = /^\s*(\p{Nd}+)\s*\p{No}?\s*$/u;

interface FormAmountProps {
  /** The form's field that holds an `AmountEntry`. */
  name: string;
  label?: string;
  /** Those known for the food. */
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

  function unitText(): string | undefined {
    if (entry.measure === 'weight') return (splitUnit(entry.typed).weightUnit ?? weightUnit).symbol;
    return size ? sizeWord(size, amount ? quantityOf(amount) : 0) : undefined;
  }

  function type(typed: string) {
    setIsTyped(true);
    change(retyped(entry, typed, sizeEntries(sizes, formats, weightUnit)));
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
        unit={unitText()}
        hint={amount && comesToText({ amount, kcalPerKg }, formats)}
        autoFocus={autoFocus}
        onChangeText={type}
      />
      {size && !readOnly && (
        <Row role="group" aria-label="Fractions" gap="sm" wrap>
          {Object.entries(FRACTIONS).map(([glyph, written]) => (
            <Chip
              key={glyph}
              label={written}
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
          <Note>To count its calories, fill in whichever you know.</Note>
        </>
      )}
    </Column>
  );
}
