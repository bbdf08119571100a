import { missingFields } from '@pfs/core/food/missing-fields';
import type { Product } from '@pfs/core/food/product';
import { MAIN_NUTRIENTS } from '@pfs/core/vocabulary/pack/nutrients';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../hooks/use-formats';
import { useProGate } from '../../hooks/use-pro-gate';
import { FIELD_NAMES, NOT_LISTED } from '../../text/scans';
import { Button } from '../../ui/button';
import { Card, Column, Row } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { space } from '../../ui/theme';
import type { ShownScan } from './shown-scan';

export function MissingData({ scanId, scan }: ShownScan) {
  const navigation = useNavigation();
  const { gated } = useProGate();
  const fields = missingFields(scan.product);
  if (fields.length === 0) return null;
  return (
    <Card gap="none" style={styles.missing}>
      <Heading>Missing data</Heading>
      {fields.map((field) => (
        <Row key={field} spread>
          <Text>{FIELD_NAMES[field]}</Text>
          <Button
            label="Add"
            spokenLabel={`Add ${FIELD_NAMES[field].toLowerCase()}`}
            variant="plain"
            {...gated(() => navigation.navigate('ScanCorrection', { scanId, field }))}
          />
        </Row>
      ))}
    </Card>
  );
}

function Figure({ name, value, unit = '' }: { name: string; value: number | null; unit?: string }) {
  const formats = useFormats();
  return (
    <Row accessible role="listitem" gap="xs" wrap spread>
      <Text>{name}</Text>
      {value === null ? (
        <Text color="textMuted">{NOT_LISTED}</Text>
      ) : (
        <Text variant="bodyStrong">{formats.number(value, 2) + unit}</Text>
      )}
    </Row>
  );
}

export function Analysis({ product }: { product: Product }) {
  const {
    kcalPerKg,
    servings: [serving],
  } = product;
  return (
    <Card>
      <Heading>Guaranteed analysis</Heading>
      <Column role="list" aria-label="Guaranteed analysis" gap="sm">
        {MAIN_NUTRIENTS.map((field) => (
          <Figure key={field} name={FIELD_NAMES[field]} value={product[field]} unit="%" />
        ))}
        <Figure name="Calories" value={kcalPerKg} unit=" kcal/kg" />
        {serving && (
          <Figure name={`Calories per ${serving.unit}`} value={serving.kcal} unit=" kcal" />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ missing: { paddingRight: 0, paddingBottom: space.xs } });
