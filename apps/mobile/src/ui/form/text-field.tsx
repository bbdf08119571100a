import { use, useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Row } from '../layout';
import { RevealContext } from '../scroll/reveal';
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
  const reveal = use(RevealContext);
  // The input runs on under its unit, so that the whole box takes a tap and the focus ring.
  const [unitWidth, setUnitWidth] = useState(0);
  const underUnit = unit ? { marginRight: -unitWidth, paddingRight: unitWidth } : null;
  return (
    <Field label={label} hint={hint} error={error}>
      <Row gap="none" style={box}>
        <TextInput
          aria-label={unit ? `${label} (${unit})` : label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textMuted}
          // An iPhone's number pad has no key that closes it, unless one is named.
          enterKeyHint={input.inputMode === 'decimal' ? 'done' : undefined}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            underUnit,
            { color: colors.text },
            style,
          ]}
          {...input}
          onFocus={(event) => {
            reveal(event.target);
            input.onFocus?.(event);
          }}
        />
        {unit ? (
          <Text
            aria-hidden
            color="textMuted"
            style={styles.unit}
            onLayout={({ nativeEvent }) => setUnitWidth(nativeEvent.layout.width)}
          >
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
  // A phone's field grows with its text, and would carry the caret under the keyboard.
  multiline: { minHeight: 96, maxHeight: 240, verticalAlign: 'top' },
  unit: { flexShrink: 0, paddingHorizontal: space.md, pointerEvents: 'none' },
});
