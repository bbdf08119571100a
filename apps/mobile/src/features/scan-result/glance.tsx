import type { Food } from '@pfs/core/food/food';
import { factsOf, solidsOf, type Fact, type Solid } from '@pfs/core/food/glance';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/chip';
import { Card, Row } from '../../ui/layout';
import type { ColorName } from '../../ui/palette';
import { Heading, Note } from '../../ui/text';
import { radius, space, useColors } from '../../ui/theme';

const FACT_NAMES: Record<Fact, string> = {
  complete: 'Complete',
  complementary: 'Complementary',
  growth: 'For growth',
  adult: 'For adults',
  senior: 'For seniors',
  all: 'All life stages',
  'named-meat': 'Named meat',
  'unnamed-meat': 'Unnamed meat',
  sugar: 'Added sugar',
  colours: 'Added colours',
};

function SolidsBar({ solids }: { solids: Record<Solid, number> }) {
  const colors = useColors();
  const parts: [name: string, percent: number, fill: ColorName][] = [
    ['Protein', solids.protein, 'accent'],
    ['Fat', solids.fat, 'accentMid'],
    ['Carbs about', solids.carbohydrate, 'accentFaint'],
    ['Fibre and ash', solids.fibre + solids.ash, 'outline'],
  ];

  return (
    <>
      <View aria-hidden style={styles.bar}>
        {parts.map(([name, percent, fill]) => (
          <View key={name} style={{ flex: percent, backgroundColor: colors[fill] }} />
        ))}
      </View>
      <Row role="list" aria-label="Without water" gap="none" wrap>
        {parts.map(([name, percent, fill]) => (
          <Row key={name} accessible role="listitem" gap="xs" style={styles.entry}>
            <View style={[styles.swatch, { backgroundColor: colors[fill] }]} />
            <Note>
              {name} {Math.round(percent)}%
            </Note>
          </Row>
        ))}
      </Row>
    </>
  );
}

export function Glance({ food }: { food: Food }) {
  const solids = solidsOf(food.product);
  const facts = factsOf(food);
  if (!solids && facts.length === 0) return null;

  return (
    <Card gap="sm">
      <Row gap="xs" wrap spread>
        <Heading>At a glance</Heading>
        {solids && <Note>without water</Note>}
      </Row>
      {solids && <SolidsBar solids={solids} />}
      {facts.length > 0 && (
        <Row gap="sm" wrap>
          {facts.map((fact) => (
            <Badge key={fact} label={FACT_NAMES[fact]} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: space.lg,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
  entry: { marginRight: space.md },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
