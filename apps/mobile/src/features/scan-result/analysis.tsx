import { compareFoods } from '@pfs/core/food/compare';
import type { Food } from '@pfs/core/food/food';
import { useFormats } from '../../hooks/use-formats';
import { useBasis } from '../../parts/basis-switch';
import { figureText } from '../../text/analysis';
import { qualifierOf } from '../../text/limits';
import { servingName } from '../../text/scans';
import { Card, Column, Row } from '../../ui/layout';
import { Heading, Note, Text } from '../../ui/text';

function FigureRow({
  name,
  qualifier,
  value,
}: {
  name: string;
  qualifier?: string;
  value: string;
}) {
  return (
    <Row accessible role="listitem" gap="xs" wrap spread>
      <Text>{name}</Text>
      <Text variant="bodyStrong">
        {qualifier ? <Note>{qualifier} </Note> : null}
        {value}
      </Text>
    </Row>
  );
}

export function Analysis({ food }: { food: Food }) {
  const formats = useFormats();
  const { basis, basisSwitch } = useBasis([food]);
  const rows = compareFoods([food], basis);
  const servings = food.product.servings.filter(({ kcal }) => kcal !== null);
  if (rows.length + servings.length === 0) return null;

  return (
    <Card>
      <Heading>Analysis</Heading>
      {basisSwitch}
      <Column role="list" aria-label="Analysis" gap="sm">
        {rows.map(
          ({ title, unit, amounts: [figure] }) =>
            typeof figure === 'object' && (
              <FigureRow
                key={title}
                name={title}
                qualifier={qualifierOf(figure)}
                value={figureText(figure, unit, formats)}
              />
            ),
        )}
        {servings.map((serving, index) => (
          <FigureRow
            key={index}
            name={`Calories per ${servingName(serving, formats)}`}
            value={`${formats.number(serving.kcal ?? 0, 2)} kcal`}
          />
        ))}
      </Column>
      {food.isEnergyEstimated && <Note>The calories are estimated from the other figures.</Note>}
    </Card>
  );
}
