import { describe, expect, test } from 'vitest';
import { PALETTES } from './palette';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const levels = pair.map((hex) => luminance(hex) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const INKS = ['text', 'textMuted', 'accent', 'danger', 'warning'];
const GROUNDS = ['canvas', 'surface', 'inset', 'accentSoft', 'dangerSoft', 'warningSoft'];
const PAIRS = [
  ...INKS.flatMap((ink) => GROUNDS.map((ground) => [ink, ground])),
  ...['suitable', 'caution', 'avoid'].map((level) => [`${level}Fg`, `${level}Bg`]),
  ['onAccent', 'accent'],
  ['toastText', 'toastBg'],
  ['toastAction', 'toastBg'],
];

describe.each(Object.entries(PALETTES))('the %s palette', (_name, colors) => {
  test('gives all text a contrast of at least 4.5', () => {
    expect(PAIRS.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual(
      [],
    );
  });
});
