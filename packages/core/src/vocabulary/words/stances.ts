import { DENIAL_REACH } from './denial-reach';
import { denialAt } from './denials';
import { isPart, namesTerm } from './reading';
import { followsClosely, hasRole, type Token } from './tokens';

/**
 * What a text says of a word.
 * - `denied`: "no wheat", "wheat-free".
 * - `unclear`: a denial may or may not reach it.
 * - `warned`: it is part of a warning, such as "may contain egg" or "not wheat-free".
 */
export type Stance = 'affirmed' | 'denied' | 'unclear' | 'warned';

export type Word = Token & { stance: Stance };

/** In words: "cannot be guaranteed to be entirely free from", "egg-free is not guaranteed". */
const HEDGE_REACH = { before: 7, after: 2 };
const ADVERB = /(?:ly|ement|mente)$/;

/** "99% wheat free" admits to some wheat, where "20% gluten free oats" gives an amount of oats. */
function isNearlyAll(share: Token | undefined, food: Token | undefined): boolean {
  return /^9\d?$/.test(share?.word ?? '') && food?.gap === '%' && !isPart(food);
}

/** An adverb that the vocabulary lacks may weaken a denial as well as strengthen it. */
function isHedge(token: Token): boolean {
  if (token.match !== 'exact') return ADVERB.test(token.word);
  return hasRole(token, 'hedge') || hasRole(token, 'unpromised');
}

/** Where the words start that take back the denial at this place, or -1. */
function hedgeBefore(tokens: Token[], at: number): number {
  const followsItsFood = hasRole(tokens[at], 'free');
  for (let index = at - 1; index >= at - HEDGE_REACH.before; index -= 1) {
    const [token, next] = [tokens[index], tokens[index + 1]];
    const isInList = next?.gap === ',' && namesTerm(token) && namesTerm(next);
    if (!token || !(followsClosely(next) || next?.gap === '%' || isInList)) break;
    if (isHedge(token) || (followsItsFood && index === at - 2 && isNearlyAll(token, next)))
      return index;
    if (hasRole(token, 'instead') || (!followsItsFood && namesTerm(token))) break;
  }
  return -1;
}

/** "Egg-free cannot be guaranteed", and a table's "Grain free: no". */
function hedgeAfter(tokens: Token[], end: number): number {
  const [next, afterNext] = [tokens[end + 1], tokens[end + 2]];
  const isAnAnswer = /^[:?=|-]$/.test(next?.gap ?? '') && !followsClosely(afterNext);
  if (isAnAnswer && (hasRole(next, 'without') || hasRole(next, 'unpromised'))) return end + 1;
  for (let index = end + 1; index <= end + HEDGE_REACH.after; index += 1) {
    if (!followsClosely(tokens[index]) || tokens[index]?.lineBreaks) break;
    if (hasRole(tokens[index], 'unpromised')) return index;
  }
  return -1;
}

/** The one pass that settles denials, for an ingredient and for a whole label alike. */
export function readStances(tokens: Token[]): Word[] {
  const stances = new Map<Token, Stance>();
  const mark = (marked: Token[], stance: Stance) => {
    for (const token of marked) if (stances.get(token) !== 'warned') stances.set(token, stance);
  };

  let isTrace = false;
  tokens.forEach((token, at) => {
    // "May contain" runs to the end of its brackets, its sentence or its paragraph.
    if (token.lineBreaks > 1 || /[.)\]]/.test(token.gap)) isTrace = false;
    isTrace ||= hasRole(token, 'traces');
    if (isTrace) mark([token], 'warned');

    const denial = denialAt(tokens, at);
    if (!denial) return;
    mark(denial.denied, 'denied');
    mark(denial.unclear, 'unclear');

    const places = [
      at,
      ...denial.denied.map((denied) => tokens.indexOf(denied, Math.max(0, at - DENIAL_REACH))),
    ];
    const hedges = [hedgeBefore(tokens, at), hedgeAfter(tokens, Math.max(...places))];
    const span = [...places, ...hedges.filter((place) => place !== -1)];
    if (span.length > places.length)
      mark(tokens.slice(Math.min(...span), Math.max(...span) + 1), 'warned');
  });
  return tokens.map((token) => ({ ...token, stance: stances.get(token) ?? 'affirmed' }));
}
