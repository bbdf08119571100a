import type { Species } from '../../../values/species';
import type { Reading } from '../reading';
import { terms, type Terms } from '../terms';
import { clearOf, wordsBetween, type Mention } from '../words';

const MOST_WORDS_BETWEEN = 4;
const MOST_WORDS_BETWEEN_IN_ORDER = 3;

type Reach = (first: Mention, second: Mention) => boolean;

const anywhere: Reach = (first, second) => wordsBetween(first, second) >= 0;
const nearby: Reach = (first, second) =>
  first.sentence === second.sentence && wordsBetween(first, second) <= MOST_WORDS_BETWEEN;
const straightAfter: Reach = (first, second) =>
  first.clause === second.clause &&
  first.end <= second.start &&
  wordsBetween(first, second) <= MOST_WORDS_BETWEEN_IN_ORDER;

/** A sign is present when the question reports a phrase from each of its parts. */
export interface Sign {
  parts: Terms[];
  /** How close each part must be to the part before it. */
  reach: Reach;
  species?: Species;
  /** Everyday phrases that its words may be part of. */
  idioms?: Terms;
  /** Words that give it an everyday meaning when they stand near its first part. */
  excuses?: Terms;
}

function signWithin(reach: Reach) {
  return (...parts: string[]): Sign => ({ reach, parts: parts.map(terms) });
}

/** The parts may be anywhere in the question. */
export const says = signWithin(anywhere);
/** The parts are a few words apart in one sentence, in any order. */
export const near = signWithin(nearby);
/** Each part closely follows the one before it, in one clause. */
export const inOrder = signWithin(straightAfter);

export function except(idioms: string, sign: Sign): Sign {
  return { ...sign, idioms: terms(idioms) };
}

export function unless(excuses: string, sign: Sign): Sign {
  return { ...sign, excuses: terms(excuses) };
}

export function inCats(sign: Sign): Sign {
  return { ...sign, species: 'cat' };
}

export function phrasesOfSign({ parts, idioms = [], excuses = [] }: Sign): Terms {
  return [...parts, idioms, excuses].flat();
}

export function shows(sign: Sign, reading: Reading, species: readonly Species[]): boolean {
  if (sign.species && !species.includes(sign.species)) return false;
  const { parts, reach, idioms = [], excuses = [] } = sign;
  const [first = [], ...later] = parts.map((part) =>
    clearOf(reading.reported(part), reading.occurring(idioms)),
  );
  const excusing = reading.named(excuses);
  const chainEnds = later.reduce(
    (earlier, next) => next.filter((second) => earlier.some((one) => reach(one, second))),
    first.filter((mention) => !excusing.some((excuse) => nearby(excuse, mention))),
  );
  return chainEnds.length > 0;
}
