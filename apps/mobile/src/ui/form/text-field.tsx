import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Row } from '../layout';
import { Text } from '../text';
import { radius, space, typography, useColors } from '../theme';
import { Field, useInputBox, type FieldProps } from './field';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  unit?: string;
}

export function TextField({ label, hint, error, unit, style, ...input }: TextFieldProps) {
  const colors = useColors();
  const box = useInputBox({ error, disabled: input.readOnly });
  return (
    <Field label={label} hint={hint} error={error}>
      <Row gap="none" style={box}>
        <TextInput
          aria-label={unit ? `${label} (${unit})` : label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textMuted}
          style={[styles.input, input.multiline && styles.multiline, { color: colors.text }, style]}
          {...input}
        />
        {unit ? (
          <Text aria-hidden color="textMuted" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: space.md,
    borderRadius: radius.control,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 96, verticalAlign: 'top' },
  unit: { flexShrink: 0, paddingHorizontal: space.md },
});
