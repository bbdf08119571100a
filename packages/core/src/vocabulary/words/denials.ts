import { FOODS } from '../terms/terms';
import { TOXINS } from '../terms/toxins';
import { isOpeningBracket } from './clauses';
import { isPart, namesTerm, termsOf } from './reading';
import { hasRole, type Token } from './tokens';

/** A denial reaches no further than this, however long the text. */
const REACH = 16;

export function followsClosely(token: Token | undefined): boolean {
  return token !== undefined && /^[-‐‑–'’]?$/.test(token.gap);
}

export function opensBrackets(token: Token | undefined): boolean {
  return isOpeningBracket(token?.gap.at(-1) ?? '');
}

function isFood(token: Token | undefined): boolean {
  return token !== undefined && termsOf(token).some((id) => id in FOODS || id in TOXINS);
}

/**
 * "No wheat", "without wheat and soy", "no corn, wheat or soy". The food must come at once, so
 * "raised without antibiotics chicken" denies nothing, and a comma is crossed only to reach "or",
 * or the "and" of a plain list: "(free from wheat, soy and corn)".
 */
function deniedAfter(tokens: Token[], at: number): Token[] {
  const opensList = hasRole(tokens[at], 'withoutAny') && (at === 0 || opensBrackets(tokens[at]));
  const named: Token[] = [];
  let deniedCount = 0;
  let link: 'none' | 'binding' | 'loose' = 'binding';

  for (const token of tokens.slice(at + 1, at + REACH)) {
    if (token.gap === ',' && named.length > 0) link = 'loose';
    else if (token.gap === '/' || (/^[:%]$/.test(token.gap) && named.length === 0))
      link = 'binding';
    else if (!followsClosely(token)) break;

    const bindsWithAnd = deniedCount === named.length || (opensList && !named.some(isPart));
    if (namesTerm(token)) {
      if (link === 'none' && !isPart(token)) break;
      const extendsDenied = link === 'none' && deniedCount === named.length;
      named.push(token);
      if (link === 'binding' || extendsDenied) deniedCount = named.length;
      link = 'none';
    } else if (
      isFood(named[0]) &&
      (hasRole(token, 'or') || (hasRole(token, 'and') && bindsWithAnd))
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

/** "0%", but not the end of "4,0%". */
export function isZeroShare(tokens: Token[], at: number): boolean {
  if (tokens[at]?.word !== '0' || tokens[at + 1]?.gap !== '%') return false;
  return tokens[at].gap !== '' || !/\d$/.test(tokens[at - 1]?.word ?? '');
}

/** The tokens that the word at this place says are absent. */
export function deniedBy(tokens: Token[], at: number): Token[] {
  if (hasRole(tokens[at], 'without') || isZeroShare(tokens, at)) return deniedAfter(tokens, at);
  return hasRole(tokens[at], 'free') ? deniedBefore(tokens, at) : [];
}

export function findDenied(tokens: Token[]): Set<Token> {
  return new Set(tokens.flatMap((_, index) => deniedBy(tokens, index)));
}
