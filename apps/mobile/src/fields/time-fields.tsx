import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '../ui/form/field';
import { MomentInput } from '../ui/form/moment-input';
import { Row } from '../ui/layout';
import { space, useLargeText } from '../ui/theme';

interface TimeFieldsProps {
  label: string;
  times: string[];
  nameOf: (index: number) => string;
  onChange: (times: string[]) => unknown;
}

/** A time is empty while it is being retyped. That isn't saved, and leaving brings the last one back. */
export function TimeFields({ label, times, nameOf, onChange }: TimeFieldsProps) {
  const largeText = useLargeText();
  const [emptiedIndex, setEmptiedIndex] = useState<number | null>(null);

  function change(changedIndex: number, typed: string) {
    setEmptiedIndex(typed === '' ? changedIndex : null);
    if (typed !== '') onChange(times.map((time, index) => (index === changedIndex ? typed : time)));
  }

  return (
    <View style={styles.fields}>
      <Field label={label}>
        <Row wrap gap="sm">
          {times.map((time, index) => (
            <View key={index} style={largeText ? styles.wholeRow : styles.halfRow}>
              <MomentInput
                mode="time"
                label={nameOf(index)}
                value={index === emptiedIndex ? '' : time}
                onChange={(typed) => change(index, typed)}
                onBlur={() => setEmptiedIndex(null)}
              />
            </View>
          ))}
        </Row>
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { padding: space.lg, paddingTop: space.md },
  halfRow: { width: '48%' },
  wholeRow: { width: '100%' },
});
