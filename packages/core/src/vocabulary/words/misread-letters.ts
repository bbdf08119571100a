import { PLAIN_WORDS } from '../terms/plain-words';
import { allNames } from '../terms/term';
import { fold } from './fold';
import { isShort } from './partly-known';
import { namesTerm, shareLanguage, unknown, type Reading } from './reading';
import { belongsInAList, repairedAs } from './repairs';

/** What OCR often prints, and the letters that it stands for. */
const MISREADINGS: [RegExp, string][] = [
  // The crossbars run together: "Karoffe".
  [/(?<!ee)[ft]{2,3}/g, 'tt'],
  // "ß" looks like a capital B: "EiweiB".
  [/(?<=ei|ie|[ou])b/g, 'ss'],
  // One of two thin letters is lost: "bira".
  [/(?<=[aeiou])[lrt](?=[aeiou])/g, '$&$&'],
  // The Dutch "ij" loses or gains a stroke: "rjst".
  [/iji|(?<=[^aeiou])ji?/g, 'ij'],
  // A one-storey "a", but only at the start, since a vole is no "vale".
  [/^o/g, 'a'],
];
const LENGTH = { least: 4, most: 30 };
const PLAIN = new Set(allNames(PLAIN_WORDS).map(fold));

function spellingsMisreadAs(word: string): string[] {
  if (word.length < LENGTH.least || word.length > LENGTH.most) return [];
  return MISREADINGS.flatMap(([printed, meant]) =>
    [...word.matchAll(printed)].map(
      ({ 0: letters, index }) =>
        word.slice(0, index) + letters.replace(/.+/, meant) + word.slice(index + letters.length),
    ),
  );
}

/** By chance alone, a changed letter spells a short food, or words of several languages. */
function isTelling(printed: string, readings: Reading[]): boolean {
  if (isShort(unknown(printed)))
    return readings.every((reading) => PLAIN.has(reading.word) && !namesTerm(reading));
  const mended = readings.filter(({ word }) => !printed.includes(word));
  if (mended.length === 0 || mended.some(isShort)) return false;
  return readings.every(
    (reading) =>
      belongsInAList(reading.word) && readings.every((other) => shareLanguage(reading, other)),
  );
}

/** Mends a usual misreading where a free guess can't: in a compound, or in a short word. */
export function readMisread(
  printed: string,
  readAsSpelt: (word: string) => Reading[] | null,
): Reading[] | null {
  const readings = spellingsMisreadAs(printed)
    .map(readAsSpelt)
    .find((spelt) => spelt && isTelling(printed, spelt));
  return readings?.flatMap(({ word }) => repairedAs([word]) ?? []) ?? null;
}
