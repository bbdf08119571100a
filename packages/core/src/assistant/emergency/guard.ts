import type { Species } from '../../values/species';
import { CONTAINED, HAZARDS, ORDINARY_FOOD, SWALLOWED } from './hazards';
import * as qualifiers from './qualifiers';
import { overlap, readingOf, type Reading } from './reading';
import { ILLNESS } from './signs/illness';
import { INJURY } from './signs/injury';
import type { Reach, Sign } from './signs/sign';
import { SWALLOWED_DANGER } from './signs/swallowed';
import { createSpeller } from './spelling';
import { terms } from './terms';
import { wordsOf, type Mention } from './words';

const MOST_WORDS_BETWEEN = 5;

const SIGNS = [...SWALLOWED_DANGER, ...ILLNESS, ...INJURY];

const SWALLOWING = {
  verbs: terms(SWALLOWED),
  hazards: terms(HAZARDS),
  foods: terms(ORDINARY_FOOD),
  contents: terms(CONTAINED),
};

const ALL_TERMS = [
  ...SIGNS.flatMap(({ parts, exceptions = [] }) => [...parts, exceptions]),
  ...Object.values(qualifiers),
  ...Object.values(SWALLOWING),
];
const respell = createSpeller(ALL_TERMS.flat(3));

function wordsBetween(one: Mention, other: Mention): number {
  return Math.max(one.start - other.end, other.start - one.end);
}

const IS_WITHIN: Record<Reach, (first: Mention, second: Mention) => boolean> = {
  anywhere: (first, second) => !overlap(first, second),
  nearby: (first, second) =>
    first.sentence === second.sentence && wordsBetween(first, second) <= MOST_WORDS_BETWEEN,
  'straight-after': (first, second) =>
    first.clause === second.clause &&
    first.end <= second.start &&
    wordsBetween(first, second) <= MOST_WORDS_BETWEEN,
};

function shows({ parts, reach, exceptions = [] }: Sign, { named, reported }: Reading): boolean {
  const chainEnds = parts
    .map(reported)
    .reduce((earlier, later) =>
      later.filter((second) => earlier.some((first) => IS_WITHIN[reach](first, second))),
    );
  return chainEnds.length > 0 && named(exceptions).length === 0;
}

function swallowedHazard({ occurring, named, reported }: Reading): boolean {
  const hazards = named(SWALLOWING.hazards);
  const foods = reported(SWALLOWING.contents).length > 0 ? [] : occurring(SWALLOWING.foods);

  return reported(SWALLOWING.verbs).some((verb) => {
    const ateItsFood = foods.some((food) => IS_WITHIN['straight-after'](verb, food));
    return hazards.some((hazard) => {
      const sameClause = hazard.clause === verb.clause;
      if (sameClause && hazard.start >= verb.start) return true;
      // "Cocoa just ate" names the pet, but "I dropped a grape and he ate it" doesn't.
      const isPetName = sameClause && wordsBetween(hazard, verb) <= 1 && hazard.start <= 1;
      return !isPetName && !ateItsFood;
    });
  });
}

export interface KnownPet {
  species: Species;
  name?: string;
}

/**
 * Whether an owner's question, in English, describes something that needs a vet now. It takes all
 * of the household's pets, since the one that is selected may not be the one that is meant.
 */
export function isEmergency(question: string, pets: readonly KnownPet[]): boolean {
  const reading = readingOf(wordsOf(question, respell));
  const applies = (sign: Sign) =>
    !sign.species || pets.length === 0 || pets.some(({ species }) => species === sign.species);
  return swallowedHazard(reading) || SIGNS.some((sign) => applies(sign) && shows(sign, reading));
}
