import { deniedBy, followsClosely, isZeroShare, opensBrackets } from './denials';
import { isPart, namesTerm } from './reading';
import { hasRole, type Token } from './tokens';

/** In words: "not entirely without", "not suitable for a wheat-free". */
const HEDGE_REACH = { without: 2, free: 6 };
const LIST_REACH = 16;

/** "99% wheat free" admits to some wheat, where "20% gluten free oats" gives an amount of oats. */
function isNearlyAll(share: Token | undefined, food: Token | undefined): boolean {
  return /^9\d?$/.test(share?.word ?? '') && food?.gap === '%' && !isPart(food);
}

/** The words from "not" to the denial at this place, if they take it back. */
export function hedgeOn(tokens: Token[], at: number): Token[] {
  const role = (['without', 'free'] as const).find((denial) => hasRole(tokens[at], denial));
  if (!role) return [];
  for (let index = at - 1; index >= at - HEDGE_REACH[role]; index -= 1) {
    const [token, next] = [tokens[index], tokens[index + 1]];
    const isInList = next?.gap === ',' && namesTerm(token) && namesTerm(next);
    const runsOn = followsClosely(next) || next?.gap === '%' || isInList;
    if (!runsOn || hasRole(token, 'instead')) break;
    const isHedgeWord = token?.match === 'exact' && hasRole(token, 'hedge');
    if (isHedgeWord || (role === 'free' && index === at - 2 && isNearlyAll(token, next)))
      return tokens.slice(index, at + 1);
  }
  return [];
}

/** Each run from "may contain" to the end of its brackets or its sentence. */
function findTraces(tokens: Token[]): Token[][] {
  const runs: Token[][] = [];
  let isTrace = false;
  for (const token of tokens) {
    if (/[.)\]]/.test(token.gap)) isTrace = false;
    if (!isTrace && hasRole(token, 'traces')) {
      runs.push([]);
      isTrace = true;
    }
    if (isTrace) runs.at(-1)?.push(token);
  }
  return runs;
}

/** In "(no wheat, chicken, rice)" the foods after the comma may be absent or listed. */
function leftOpenBy(tokens: Token[], at: number): Token[] {
  if (!hasRole(tokens[at], 'without') || !opensBrackets(tokens[at])) return [];
  const following = tokens.slice(at + 1, at + LIST_REACH);
  const end = following.findIndex(
    (token) => /[.;)\]]/.test(token.gap) || hasRole(token, 'instead'),
  );
  const list = end === -1 ? following : following.slice(0, end);
  const comma = list.findIndex(({ gap }) => gap === ',');
  if (comma === -1 || list.some(({ word }) => /^\d/.test(word))) return [];
  const denied = deniedBy(tokens, at);
  return list.slice(comma).filter((token) => !denied.includes(token));
}

/** Phrases that say a food may be there: "may contain egg", "not wheat-free". */
export function findWarnings(tokens: Token[]): Token[][] {
  const hedged = tokens.flatMap((token, at) => {
    const hedge = hedgeOn(tokens, at);
    if (hedge.length === 0) return [];
    return [hasRole(token, 'without') ? [...hedge, ...deniedBy(tokens, at)] : hedge];
  });
  return [...findTraces(tokens), ...hedged];
}

/** The tokens that the text neither lists nor rules out. "0% beef" may be "40%", cropped. */
export function findUncertain(tokens: Token[]): Set<Token> {
  const halfDenied = tokens.flatMap((_, at) =>
    isZeroShare(tokens, at) || hedgeOn(tokens, at).length > 0
      ? deniedBy(tokens, at)
      : leftOpenBy(tokens, at),
  );
  return new Set([...findTraces(tokens).flat(), ...halfDenied]);
}
