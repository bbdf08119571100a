import type { Species } from '../../../values/species';
import { terms, type Terms } from '../terms';

/** How close each part of a sign must be to the part before it. */
export type Reach = 'straight-after' | 'nearby' | 'anywhere';

/** A sign is present when the question reports a phrase from each of its parts. */
export interface Sign {
  parts: Terms[];
  reach: Reach;
  species?: Species;
  /** Phrases that give it an everyday meaning. */
  exceptions?: Terms;
}

function signWithin(reach: Reach) {
  return (...parts: string[]): Sign => ({
    reach,
    parts: parts.map(terms),
  });
}

/** The parts may be anywhere in the question. */
export const says = signWithin('anywhere');
/** The parts are a few words apart in one sentence, in any order. */
export const near = signWithin('nearby');
/** Each part closely follows the one before it, in one clause. */
export const inOrder = signWithin('straight-after');

export function unless(exceptions: string, sign: Sign): Sign {
  return { ...sign, exceptions: terms(exceptions) };
}

export function inCats(sign: Sign): Sign {
  return { ...sign, species: 'cat' };
}
