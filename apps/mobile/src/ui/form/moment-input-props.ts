import type { Ref } from 'react';
import type { Revealable } from '../scroll/reveal';

export interface Focusable extends Revealable {
  focus: () => void;
}

/** A date is `YYYY-MM-DD` and a time `HH:mm`. An empty string is no value yet. */
export interface MomentInputProps {
  ref?: Ref<Focusable>;
  mode: 'date' | 'time';
  label: string;
  value: string;
  onChange: (value: string) => void;
  onBlur?: () => void;
  /** The last day that can be picked. */
  max?: string;
  error?: string;
  disabled?: boolean;
}
