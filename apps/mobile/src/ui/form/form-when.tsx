import type { Day } from '@pfs/core/values/schemas';
import { StyleSheet, View } from 'react-native';
import { Row } from '../layout';
import { FormMoment } from './form';

export function FormWhen({ name, today }: { name: string; today: Day }) {
  return (
    <Row stacks align="flex-start">
      <View style={styles.part}>
        <FormMoment name={`${name}.day`} label="Date" mode="date" max={today} />
      </View>
      <View style={styles.part}>
        <FormMoment name={`${name}.time`} label="Time" mode="time" />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  part: { flexGrow: 1, flexShrink: 1 },
});
