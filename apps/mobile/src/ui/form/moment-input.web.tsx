import { useImperativeHandle, useRef } from 'react';
import { space, typography, useColors } from '../theme';
import { useInputBox } from './field';
import type { MomentInputProps } from './moment-input-props';

/** Without a maximum, browsers take years of six digits. */
const LAST_DAY = '9999-12-31';

export function MomentInput({
  ref,
  mode,
  label,
  value,
  onChange,
  onBlur,
  max = LAST_DAY,
  error,
  disabled,
}: MomentInputProps) {
  const colors = useColors();
  const box = useInputBox({ error, disabled });
  const input = useRef<HTMLInputElement>(null);
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }));
  return (
    <input
      ref={input}
      type={mode}
      aria-label={label}
      aria-invalid={Boolean(error)}
      value={value}
      max={mode === 'date' ? max : undefined}
      readOnly={disabled}
      onChange={(event) => onChange(event.target.value)}
      onBlur={onBlur}
      style={{
        ...box,
        boxSizing: 'border-box',
        width: '100%',
        paddingInline: space.md,
        color: colors.text,
        fontFamily: 'inherit',
        fontSize: typography.body.fontSize,
      }}
    />
  );
}
