/** The same for a name however its case, accents and spaces were typed. */
export function keyOfName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\p{Cf}\p{P}\s]/gu, '');
}
