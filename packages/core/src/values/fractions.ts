type Fraction = [value: number, glyph: string];

const KITCHEN_FRACTIONS: Fraction[] = [
  [1 / 2, '½'],
  [1 / 4, '¼'],
  [3 / 4, '¾'],
  [1 / 3, '⅓'],
  [2 / 3, '⅔'],
];
const EIGHTHS: Fraction[] = [
  [1 / 8, '⅛'],
  [3 / 8, '⅜'],
  [5 / 8, '⅝'],
  [7 / 8, '⅞'],
];

/** From here on, a quarter more or less makes no difference. */
const WHOLE_FROM = 5;
export const MOST_ROUNDING = 0.1;

/** The nearest count that can be served by eye. One that is over a tenth away gives way to decimals. */
export function handyCount(count: number): number {
  if (count >= WHOLE_FROM) return Math.round(count);
  const gapTo = (other: number) => Math.abs(other - count);
  const nearest = (fractions: Fraction[]) =>
    fractions
      .map(([value]) => Math.floor(count) + value)
      .reduce((best, other) => (gapTo(other) < gapTo(best) ? other : best), Math.round(count));
  const close = [KITCHEN_FRACTIONS, EIGHTHS]
    .map(nearest)
    .find((handy) => gapTo(handy) <= count * MOST_ROUNDING);
  return close ?? Number(count.toFixed(2));
}

/** "1½" for 1.5. Null for a number that doesn't end in a half, third, quarter or eighth. */
export function asFraction(value: number): string | null {
  const whole = Math.floor(value);
  const [, glyph] =
    [...KITCHEN_FRACTIONS, ...EIGHTHS].find(([part]) => Math.abs(whole + part - value) < 1e-9) ??
    [];
  return glyph ? `${whole || ''}${glyph}` : null;
}
