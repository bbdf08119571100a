import { missingFields } from '@pfs/core/food/missing-fields';
import type { Product } from '@pfs/core/food/product';
import { MAIN_NUTRIENTS, NUTRIENT_FIELDS, NUTRIENTS } from '@pfs/core/vocabulary/pack/nutrients';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { ShownScan } from '../../data/scans/scan-records';
import { useFormats } from '../../hooks/use-formats';
import { useProGate } from '../../hooks/use-pro-gate';
import { FIELD_NAMES, NOT_LISTED, servingName } from '../../text/scans';
import { Button } from '../../ui/button';
import { Card, Column, Row } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { space } from '../../ui/theme';

export function MissingData({ scanId, food }: ShownScan) {
  const navigation = useNavigation();
  const { gated } = useProGate();
  const fields = missingFields(food.product);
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

const BOUND_WORDS = { min: 'at least ', max: 'at most ' };

function Figure({ name, value }: { name: string; value: string | false }) {
  return (
    <Row accessible role="listitem" gap="xs" wrap spread>
      <Text>{name}</Text>
      {value ? (
        <Text variant="bodyStrong">{value}</Text>
      ) : (
        <Text color="textMuted">{NOT_LISTED}</Text>
      )}
    </Row>
  );
}

export function Analysis({ product }: { product: Product }) {
  const formats = useFormats();
  const { kcalPerKg, servings, bounds } = product;
  return (
    <Card>
      <Heading>Guaranteed analysis</Heading>
      <Column role="list" aria-label="Guaranteed analysis" gap="sm">
        {NUTRIENT_FIELDS.map((nutrient) => {
          const [pct, bound] = [product[nutrient], bounds[nutrient]];
          const value =
            pct !== null &&
            `${bound ? BOUND_WORDS[bound] : ''}${formats.number(pct, NUTRIENTS[nutrient].decimals + 1)}%`;
          return (
            (value || MAIN_NUTRIENTS.includes(nutrient)) && (
              <Figure key={nutrient} name={FIELD_NAMES[nutrient]} value={value} />
            )
          );
        })}
        <Figure
          name="Calories"
          value={kcalPerKg !== null && `${formats.number(kcalPerKg, 2)} kcal/kg`}
        />
        {servings.map((serving, index) => (
          <Figure
            key={index}
            name={`Calories per ${servingName(serving, formats)}`}
            value={serving.kcal !== null && `${formats.number(serving.kcal, 2)} kcal`}
          />
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ missing: { paddingRight: 0, paddingBottom: space.xs } });
