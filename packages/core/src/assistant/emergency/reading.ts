import { DENIAL, FILLER, HARMLESS, LONG_AGO, ONCE_MORE, REPORT, SUPPOSITION } from './qualifiers';
import type { Terms } from './terms';
import { mentionsOf, type Mention, type Word } from './words';

/** Three ever stricter ways to look for phrases in one question. */
export interface Reading {
  occurring: (phrases: Terms) => Mention[];
  /** Leaves out figures of speech and what is denied. */
  named: (phrases: Terms) => Mention[];
  /** Also leaves out what is only supposed, or long past. */
  reported: (phrases: Terms) => Mention[];
}

export function overlap(one: Mention, other: Mention): boolean {
  return one.start < other.end && other.start < one.end;
}

export function readingOf(words: Word[]): Reading {
  const occurring = (phrases: Terms) => mentionsOf(phrases, words);
  const harmless = occurring(HARMLESS);
  const denials = occurring(DENIAL);
  const fillers = new Set(occurring(FILLER).map(({ start }) => start));
  const suppositions = occurring(SUPPOSITION);
  const reports = occurring(REPORT);
  const pastTimes = occurring(ONCE_MORE).length > 0 ? [] : occurring(LONG_AGO);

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
      ({ clause, start, end }) =>
        clause === mention.clause &&
        start < mention.start &&
        !reports.some((report) => report.start >= end && report.start <= mention.start),
    );
  }

  const isFigurative = (mention: Mention) => harmless.some((phrase) => overlap(phrase, mention));
  const isPast = (mention: Mention) => pastTimes.some(({ clause }) => clause === mention.clause);

  const named = (phrases: Terms) =>
    occurring(phrases).filter((mention) => !isFigurative(mention) && !isDenied(mention));
  const reported = (phrases: Terms) =>
    named(phrases).filter((mention) => !isSupposed(mention) && !isPast(mention));
  return { occurring, named, reported };
}
