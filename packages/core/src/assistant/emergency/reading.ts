import { DENIAL, FILLER, LONG_AGO, ONCE_MORE, REPORT, SUPPOSITION, UNTIL_NOW } from './qualifiers';
import type { Terms } from './terms';
import { mentionsOf, wordsBetween, type Mention, type Word } from './words';

/** A post without punctuation is one long clause, so a qualifier also has a reach in words. */
const QUALIFIER_REACH = 6;

/** Three ever stricter ways to look for phrases in one question. */
export interface Reading {
  words: Word[];
  occurring: (phrases: Terms) => Mention[];
  /** Leaves out what is denied. */
  named: (phrases: Terms) => Mention[];
  /** Also leaves out what is only supposed, or long past. */
  reported: (phrases: Terms) => Mention[];
}

function reaches(qualifier: Mention, mention: Mention): boolean {
  return qualifier.clause === mention.clause && wordsBetween(qualifier, mention) <= QUALIFIER_REACH;
}

export function readingOf(words: Word[]): Reading {
  const occurring = (phrases: Terms) => mentionsOf(phrases, words);
  const untilNow = occurring(UNTIL_NOW);
  const denials = occurring(DENIAL).filter((denial) => !untilNow.some((at) => reaches(at, denial)));
  const fillers = new Set(occurring(FILLER).map(({ start }) => start));
  const suppositions = occurring(SUPPOSITION);
  const reports = occurring(REPORT);
  const present = new Set(occurring(ONCE_MORE).map(({ sentence }) => sentence));
  const pastTimes = occurring(LONG_AGO).filter(({ sentence }) => !present.has(sentence));

  function isDenied(mention: Mention): boolean {
    return denials.some(
      ({ clause, end }) =>
        clause === mention.clause &&
        end <= mention.start &&
        words.slice(end, mention.start).every((_, offset) => fillers.has(end + offset)),
    );
  }

  function isSupposed(mention: Mention): boolean {
    return suppositions.some(
      (supposition) =>
        reaches(supposition, mention) &&
        supposition.start < mention.start &&
        !reports.some(({ start }) => start >= supposition.end && start <= mention.start),
    );
  }

  const isPast = (mention: Mention) => pastTimes.some((time) => reaches(time, mention));

  const named = (phrases: Terms) => occurring(phrases).filter((mention) => !isDenied(mention));
  const reported = (phrases: Terms) =>
    named(phrases).filter((mention) => !isSupposed(mention) && !isPast(mention));
  return { words, occurring, named, reported };
}
