import { ADDITIVES } from '../terms/additives';
import { couldHide, FOODS, isFood, isWithin, termOf } from '../terms/terms';
import type { Clause } from './clauses';
import { exact, isEnglishWord, isPart, namesTerm, termsOf } from './reading';
import { hasRole, type Token } from './tokens';

const REACH = 5;
const ROUNDING_PCT = 0.5;
/** In brackets after a fat, these are what keeps it fresh and not what it is made from. */
const PRESERVATIVES = ['rosemary'];
const FLAVOURINGS = ['flavouring', 'natural flavouring'];
/** In brackets after a plant, these are the plant's own: "peas (protein, starch)". */
const PARTS_OF_PLANTS = ['protein', 'oil', 'meal', 'flour', 'starch', 'seeds', ...FLAVOURINGS];
const PLURAL = /(?<!grain)s$/;

/** Liver must come from an animal and flour from a plant, but oil can come from any food. */
function canBeMadeFrom(partId: string, sourceId: string): boolean {
  const [origin] = termOf(partId).parents ?? [];
  if (origin === undefined)
    return isFood(sourceId) || ['plants', 'animals', 'sugar'].some((id) => isWithin(sourceId, id));
  return sourceId !== origin && isWithin(sourceId, origin) && termOf(sourceId).kind !== 'part';
}

function sureTermsOf(token: Token | undefined): string[] {
  return token && token.match !== 'unsure' ? termsOf(token) : [];
}

function isClass(id: string): boolean {
  return termOf(id).kind === 'class';
}

/** "Beef flavour" tells what a flavouring is made from, but only how meat tastes. */
function givesOnlyTasteOf(id: string, token: Token | undefined): boolean {
  const isFlavour = (other: string) => FLAVOURINGS.includes(other);
  return !isFlavour(id) && (hasRole(token, 'flavoured') || sureTermsOf(token).some(isFlavour));
}

/** "Heart", and "vegetable oils" too. */
function endsWithPart(token: Token | undefined): boolean {
  return isPart(token) || isPart(exact(token?.word.split(' ').at(-1) ?? ''));
}

/** English puts a source first, so "fat rice" is two ingredients that lost their comma. */
function canFollow(part: Token, source: Token, between: Token[]): boolean {
  const isOnlyEnglish = (token: Token) => token.senses.every(({ language }) => language === 'en');
  const isInEnglish = [part, source].every(isEnglishWord) && [part, source].some(isOnlyEnglish);
  return !isInEnglish || source.gap === '-' || between.some((token) => hasRole(token, 'of'));
}

/**
 * Walks outwards from a part. "And" or a slash is crossed only between parts: "beef heart and
 * liver". "With" never is, since the liver in "beef with liver" may be any animal's.
 */
function leadsToSource(partId: string, part: Token, outwards: Token[]): boolean {
  for (const [index, token] of outwards.entries()) {
    const followsPart = token.start > part.start;
    const later = followsPart ? token : (outwards[index - 1] ?? part);
    if ((/[/\\|]/.test(later.gap) || later.standsApart) && !isPart(token)) return false;

    const ids = sureTermsOf(token).filter((id) => id !== 'by-products');
    if (ids.some((id) => canBeMadeFrom(partId, id))) {
      if (!followsPart) return true;
      const between = outwards.slice(0, index);
      return canFollow(part, token, between) && !givesOnlyTasteOf(partId, outwards[index + 1]);
    }
    if (hasRole(token, 'with') || givesOnlyTasteOf(partId, token)) return false;
    const isLink = hasRole(token, 'and') || hasRole(token, 'or');
    if (isLink && !(followsPart ? isPart : endsWithPart)(outwards[index + 1])) return false;
    const isOtherWord =
      token.match === 'unknown' && token.start !== part.start && !/^[a-z]{1,2}$/.test(token.word);
    if (isOtherWord || (ids.length > 0 && !isPart(token))) return false;
  }
  return false;
}

/** A group is narrowed by a member beside it, as in "menhaden fish", unless it is a plural. */
function isNamedBeside(id: string, { tokens }: Clause, at: number): boolean {
  const token = tokens[at];
  if (!token) return false;
  if (termOf(id).kind === 'part') {
    const before = tokens.slice(Math.max(0, at - REACH), at).reverse();
    const after = tokens.slice(at + 1, at + 1 + REACH);
    return [before, after].some((outwards) => leadsToSource(id, token, outwards));
  }
  const isAttached = (later?: Token) => later && /^-?$/.test(later.gap) && !later.standsApart;
  const neighbours = [
    ...(isAttached(token) ? sureTermsOf(tokens[at - 1]) : []),
    ...(isAttached(tokens[at + 1]) ? sureTermsOf(tokens[at + 1]) : []),
  ];
  const isMember = (other: string) => other !== id && isWithin(other, id);
  return id in FOODS && !PLURAL.test(token.word) && neighbours.some(isMember);
}

/** "Lamb (heart, liver)" and "rosemary extract (flavour)", but not "duck (with liver)". */
function isNamedByHead(id: string, clause: Clause, at: number): boolean {
  const { head } = clause;
  if (!head || (termOf(id).kind !== 'part' && !FLAVOURINGS.includes(id))) return false;
  const name = head.tokens.slice(-REACH);
  const contents = head.details
    .slice(0, 2 * REACH)
    .flatMap(({ tokens }) => tokens.slice(0, 2 * REACH));
  const followsWith = [contents[0], ...clause.tokens.slice(Math.max(0, at - REACH), at)].some(
    (token) => hasRole(token, 'with'),
  );
  // With a share, it is a part of the animal's share: "78% duck (with 3% liver)".
  const isAdded = followsWith && (head.sharePct === null || clause.sharePct === null);
  if (isAdded || name.some((token) => givesOnlyTasteOf(id, token))) return false;

  const sources = name.flatMap(sureTermsOf).filter((source) => canBeMadeFrom(id, source));
  if (sources.some((source) => isWithin(source, 'animals'))) return termOf(id).kind === 'part';
  return (
    sources.some(
      (source) => isFood(source) && isWithin(source, 'plants') && !termOf(source).mayHide,
    ) &&
    contents.flatMap(termsOf).every((other) => PARTS_OF_PLANTS.includes(other)) &&
    contents.every(({ match, word }) => match === 'exact' || /^\d/.test(word))
  );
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

/** Brackets belong to the last name before them, if a lost comma has left two. */
function ownsBrackets({ tokens }: Clause, at: number): boolean {
  if (tokens.length - at > 2 * REACH) return false;
  const opensAnother = (token: Token) =>
    !isPart(token) && termsOf(token).some((id) => isFood(id) || id === 'natural flavouring');
  return !tokens
    .slice(at + 1)
    .some((token, index) => opensAnother(token) && namesTerm(tokens[at + index]));
}

/** An additive's class is spelt out by the additive beside it, and by-products by any food. */
function isSpeltOut(id: string, { tokens, head, details }: Clause, at: number): boolean {
  const round = [
    ...tokens.slice(Math.max(0, at - REACH), at + REACH),
    ...(head?.tokens.slice(-REACH) ?? []),
    ...details.slice(0, REACH).flatMap((detail) => detail.tokens.slice(0, REACH)),
  ];
  const canBeOne = (other: string) =>
    !(id in ADDITIVES) || !(isWithin(other, 'animals') || termOf(other).mayHide);
  return round.flatMap(sureTermsOf).some((other) => !isClass(other) && canBeOne(other));
}

/** Whether the label says what the vague term at this place in a clause is made from. */
export function hasNamedSource(id: string, clause: Clause, at: number): boolean {
  if (isClass(id)) return isSpeltOut(id, clause, at);
  return (
    isNamedBeside(id, clause, at) ||
    isNamedByHead(id, clause, at) ||
    (ownsBrackets(clause, at) && isNamedInBrackets(id, clause))
  );
}
