import { missingFields } from '@pfs/core/food/missing-fields';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { ShownScan } from '../../data/scans/scan-records';
import { useProGate } from '../../hooks/use-pro-gate';
import { FIELD_NAMES } from '../../text/scans';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Note } from '../../ui/text';
import { space } from '../../ui/theme';

export function MissingData({ scanId, food }: ShownScan) {
  const navigation = useNavigation();
  const { gated } = useProGate();
  const fields = missingFields(food.product);
  const [field] = fields;
  if (field === undefined) return null;

  return (
    <Row gap="xs" spread style={styles.line}>
      <Note>Missing data: {fields.map((each) => FIELD_NAMES[each].toLowerCase()).join(', ')}</Note>
      <Button
        label="Add"
        spokenLabel="Add missing data"
        variant="plain"
        {...gated(() => navigation.navigate('ScanCorrection', { scanId, field }))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ line: { marginVertical: -space.sm, paddingLeft: space.xs } });
