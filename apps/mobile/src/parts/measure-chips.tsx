import type { Measure, Size } from '@pfs/core/diary/feeding/amount';
import { ownSize } from '@pfs/core/diary/feeding/typed-amount';
import { servingSchema } from '@pfs/core/food/product';
import { uniqueBy } from '@pfs/core/values/lists';
import type { Unit } from '@pfs/core/values/units';
import { useState } from 'react';
import { useFormats } from '../hooks/use-formats';
import { SIZE_PLURALS, sizeName } from '../text/amounts';
import { capitalised } from '../text/grammar';
import { Chip } from '../ui/chip';
import { Row } from '../ui/layout';

const OWN_SIZES = servingSchema.shape.unit.options.map(ownSize);

interface MeasureChipsProps {
  /** Those known for the food. */
  sizes: readonly Size[];
  value: Measure | null;
  onChange: (measure: Measure) => void;
  weightUnit: Unit;
  /** Whether the owner can choose a size that the label doesn't give. */
  offersOwn?: boolean;
}

export function MeasureChips({ sizes, value, onChange, weightUnit, offersOwn }: MeasureChipsProps) {
  const formats = useFormats();
  const [showsOwn, setShowsOwn] = useState(false);

  function nameOf(measure: Measure): string {
    if (measure === 'weight') return weightUnit.symbol === 'oz' ? 'Ounces' : 'Grams';
    const onLabel = sizes.filter(({ unit, isOwn }) => unit === measure.unit && !isOwn);
    if (measure.isOwn && onLabel.length > 0) return `Other ${measure.unit}`;
    const needsMark = !measure.isOwn && (measure.grams !== null || onLabel.length > 1);
    return needsMark ? sizeName(measure, formats) : capitalised(SIZE_PLURALS[measure.unit]);
  }

  const offered: Measure[] = [
    'weight',
    ...sizes,
    ...(showsOwn ? OWN_SIZES : []),
    value ?? 'weight',
  ];
  return (
    <Row role="radiogroup" aria-label="Measured in" gap="sm" wrap>
      {uniqueBy(offered, nameOf).map((measure) => {
        const isChosen = value !== null && nameOf(measure) === nameOf(value);
        return (
          <Chip
            key={nameOf(measure)}
            role="radio"
            label={nameOf(measure)}
            selected={isChosen}
            onPress={() => {
              setShowsOwn(false);
              if (!isChosen) onChange(measure);
            }}
          />
        );
      })}
      {offersOwn && !showsOwn && (
        <Chip
          label={sizes.length > 0 || value !== 'weight' ? 'More…' : 'Cans, cups…'}
          onPress={() => setShowsOwn(true)}
        />
      )}
    </Row>
  );
}
