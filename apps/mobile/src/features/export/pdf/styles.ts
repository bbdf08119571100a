import { colorString, type Color } from '@cantoo/pdf-lib';
import { PALETTES, type ColorName } from '../../../ui/palette';

export interface TextStyle {
  size: number;
  lineHeight: number;
  weight: 'regular' | 'bold';
  color: Color;
}

export function ink(name: ColorName): Color {
  return colorString(PALETTES.light[name]).rgb;
}

function style(size: number, weight: TextStyle['weight'], color: ColorName = 'text'): TextStyle {
  return { size, lineHeight: Math.round(size * 1.38), weight, color: ink(color) };
}

export const TEXT = {
  title: style(20, 'bold'),
  heading: style(13, 'bold'),
  label: style(9.5, 'bold', 'accent'),
  body: style(9.5, 'regular'),
  strong: style(9.5, 'bold'),
  alert: style(9.5, 'bold', 'danger'),
  muted: style(9.5, 'regular', 'textMuted'),
  small: style(8, 'regular', 'textMuted'),
};

export const RULE_INK = ink('divider');
