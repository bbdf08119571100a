import { FOODS } from '../vocabulary/terms';
import { TOXINS } from '../vocabulary/toxins';
import { isPart, namesTerm, termsOf } from './reading';
import { hasRole, type Token } from './tokens';

/** A denial reaches no further than this, however long the text. */
const REACH = 16;

function followsClosely(token: Token | undefined): boolean {
  return token !== undefined && /^[-‐‑–'’]?$/.test(token.gap);
}

function isFood(token: Token | undefined): boolean {
  return token !== undefined && termsOf(token).some((id) => id in FOODS || id in TOXINS);
}

/**
 * "No wheat", "without wheat and soy", "no corn, wheat or soy". The food must come at once, so
 * "raised without antibiotics chicken" denies nothing, and a comma is crossed only to reach "or".
 */
function deniedAfter(following: Token[]): Token[] {
  const named: Token[] = [];
  let deniedCount = 0;
  let link: 'none' | 'binding' | 'loose' = 'binding';

  for (const token of following) {
    if (token.gap === ',' && named.length > 0) link = 'loose';
    else if (token.gap === '/' || (token.gap === ':' && named.length === 0)) link = 'binding';
    else if (!followsClosely(token)) break;

    if (namesTerm(token)) {
      if (link === 'none' && !isPart(token)) break;
      const extendsDenied = link === 'none' && deniedCount === named.length;
      named.push(token);
      if (link === 'binding' || extendsDenied) deniedCount = named.length;
      link = 'none';
    } else if (
      isFood(named[0]) &&
      (hasRole(token, 'or') || (hasRole(token, 'and') && deniedCount === named.length))
    ) {
      link = 'binding';
    } else if (link === 'none' && /^\d/.test(token.word)) {
      // A food with an amount is in the recipe: "lamb without wheat and chicken liver 4%".
      return named.slice(0, 1);
    } else if (!hasRole(token, 'added') && !hasRole(token, 'of')) {
      break;
    }
  }
  return named.slice(0, deniedCount);
}

/** "Wheat-free", and "wheat and soy free", but not the chicken in "chicken and gluten-free oats". */
function deniedBefore(tokens: Token[], at: number): Token[] {
  const [first, link, last, free, next] = [-3, -2, -1, 0, 1].map((offset) => tokens[at + offset]);
  if (!last || !followsClosely(free) || free?.match !== 'exact') return [];
  const mayStartAnotherName =
    free.gap === '' &&
    free.start !== last.start &&
    (next?.match === 'unknown' || next?.gap === '-');
  if (followsClosely(next)) return mayStartAnotherName ? [] : [last];
  return first && hasRole(link, 'and') ? [first, last] : [last];
}

/** The tokens that the text says are absent. */
export function findDenied(tokens: Token[]): Set<Token> {
  return new Set(
    tokens.flatMap((token, index) => {
      if (hasRole(token, 'without')) return deniedAfter(tokens.slice(index + 1, index + REACH));
      return hasRole(token, 'free') ? deniedBefore(tokens, index) : [];
    }),
  );
}

/** The tokens from "may contain" to the end of its brackets or its sentence. */
export function findTraces(tokens: Token[]): Set<Token> {
  let isTrace = false;
  return new Set(
    tokens.filter((token) => {
      isTrace = hasRole(token, 'traces') || (isTrace && !/[.)\]]/.test(token.gap));
      return isTrace;
    }),
  );
}
