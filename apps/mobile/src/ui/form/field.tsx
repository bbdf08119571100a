import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../layout';
import { Note, Text } from '../text';
import { radius, size, useColors } from '../theme';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A visible label above a control, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xs">
      <Text variant="secondaryStrong">{label}</Text>
      {children}
      {error ? (
        <Note role="alert" color="danger">
          {error}
        </Note>
      ) : null}
      {hint && !error ? <Note>{hint}</Note> : null}
    </Column>
  );
}

export function useInputBox({ error, disabled }: { error?: string; disabled?: boolean }) {
  const colors = useColors();
  return {
    ...styles.box,
    backgroundColor: disabled ? colors.inset : colors.surface,
    borderColor: error ? colors.danger : colors.outline,
  };
}

const styles = StyleSheet.create({
  box: {
    minHeight: size.target,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'solid',
  },
});
