import { couldHide, FOODS, isFood, isWithin, termOf } from '../terms/terms';
import type { Clause } from './clauses';
import { isPart, termsOf } from './reading';
import { hasRole, type Token } from './tokens';

const REACH = 5;
const ROUNDING_PCT = 0.5;
/** In brackets after a fat, these are what keeps it fresh and not what it is made from. */
const PRESERVATIVES = ['rosemary'];
const FLAVOURINGS = ['flavouring', 'natural flavouring'];

/** Liver must come from an animal and flour from a plant, but oil can come from anything. */
function canBeMadeFrom(partId: string, sourceId: string): boolean {
  const [origin] = termOf(partId).parents ?? [];
  if (origin === undefined) return sourceId in FOODS || termOf(sourceId).parents !== undefined;
  return sourceId !== origin && isWithin(sourceId, origin) && termOf(sourceId).kind !== 'part';
}

function sureTermsOf(token: Token | undefined): string[] {
  return token && token.match !== 'unsure' ? termsOf(token) : [];
}

/** "Beef flavour" tells what a flavouring is made from, but only how meat tastes. */
function givesOnlyTasteOf(id: string, token: Token | undefined): boolean {
  const isFlavour = (other: string) => FLAVOURINGS.includes(other);
  return !isFlavour(id) && (hasRole(token, 'flavoured') || sureTermsOf(token).some(isFlavour));
}

/**
 * Walks outwards from a part. "And" is crossed only between parts: "beef heart and liver".
 * "With" never is, since the liver in "beef with liver" may be any animal's.
 */
function leadsToSource(partId: string, part: Token | undefined, outwards: Token[]): boolean {
  for (const [index, token] of outwards.entries()) {
    const ids = sureTermsOf(token);
    if (ids.some((id) => canBeMadeFrom(partId, id))) {
      const followsPart = part !== undefined && token.start > part.start;
      return !(followsPart && givesOnlyTasteOf(partId, outwards[index + 1]));
    }
    if (hasRole(token, 'with') || givesOnlyTasteOf(partId, token)) return false;
    const isLink = hasRole(token, 'and') || hasRole(token, 'or');
    if (isLink && !isPart(outwards[index + 1])) return false;
    const isOtherWord =
      token.match === 'unknown' && token.start !== part?.start && !/^[a-z]{1,2}$/.test(token.word);
    if (isOtherWord || (ids.length > 0 && !isPart(token))) return false;
  }
  return false;
}

function isNamedBeside(id: string, { tokens }: Clause, at: number): boolean {
  if (termOf(id).kind === 'part') {
    const before = tokens.slice(Math.max(0, at - REACH), at).reverse();
    const after = tokens.slice(at + 1, at + 1 + REACH);
    return [before, after].some((outwards) => leadsToSource(id, tokens[at], outwards));
  }
  const neighbours = [...sureTermsOf(tokens[at - 1]), ...sureTermsOf(tokens[at + 1])];
  return id in FOODS && neighbours.some((other) => other !== id && isWithin(other, id));
}

function isNamedByHead(id: string, { head }: Clause): boolean {
  if (!head || termOf(id).kind !== 'part' || isWithin(id, 'plants')) return false;
  const name = head.tokens.slice(-REACH);
  if (name.some((token) => givesOnlyTasteOf(id, token))) return false;
  const headIds = name.flatMap(sureTermsOf);
  return headIds.some((source) => isWithin(source, 'animals') && canBeMadeFrom(id, source));
}

function addsUpTo(sumPct: number, wholePct: number | null): boolean {
  return wholePct !== null && Math.abs(sumPct - wholePct) <= ROUNDING_PCT;
}

/** "Flavour (yeast)" names a source that one wouldn't expect. "Meat (with beef)" names none. */
function namesSourceOf(id: string, { tokens }: Clause): boolean {
  if (tokens.some((token) => givesOnlyTasteOf(id, token))) return false;
  const withAt = tokens.findIndex((token) => hasRole(token, 'with'));
  const name = withAt === -1 ? tokens : tokens.slice(0, withAt);
  const isUsual = (other: string) => termOf(other).kind !== 'part' && couldHide(id, other);
  const standsAlone = tokens.filter((token) => !hasRole(token, 'of')).length === 1;
  const isPossible = (other: string) => standsAlone && isFood(other) && canBeMadeFrom(id, other);
  const sources = name
    .flatMap(sureTermsOf)
    .filter((other) => FLAVOURINGS.includes(id) || !PRESERVATIVES.includes(other));
  return sources.some((other) => isUsual(other) || isPossible(other));
}

/** "Animal fat (pork)" names all of it. "Cereals (4% rice)" leaves the rest unnamed. */
function isNamedInBrackets(id: string, { details, sharePct }: Clause): boolean {
  const naming = details.filter((detail) => namesSourceOf(id, detail));
  if (naming.length === 0) return false;

  const sumPct = naming.reduce((sum, detail) => sum + (detail.sharePct ?? 0), 0);
  if (addsUpTo(sumPct, 100)) return true;
  if (details.some(({ tokens }) => tokens.some((token) => hasRole(token, 'including'))))
    return false;
  return sumPct === 0 ? termOf(id).kind !== 'category' : addsUpTo(sumPct, sharePct);
}

/** Whether the label says what the vague term at this place in a clause is made from. */
export function hasNamedSource(id: string, clause: Clause, at: number): boolean {
  const reachesBrackets = clause.tokens.length - at <= 2 * REACH;
  return (
    isNamedBeside(id, clause, at) ||
    isNamedByHead(id, clause) ||
    (reachesBrackets && isNamedInBrackets(id, clause))
  );
}
