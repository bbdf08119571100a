/** A valid EAN-13 for each number. Its first three digits tell the brand's country. */
export function barcodeAt(index: number, prefix = 999): string {
  const digits = String(prefix * 1_000_000_000 + index).padStart(12, '0');
  // The check digit, with the weights 1 and 3 negated modulo ten.
  const sum = [...digits].reduce((total, digit, at) => total + Number(digit) * (at % 2 ? 7 : 9), 0);
  return `${digits}${sum % 10}`;
}
