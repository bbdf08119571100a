import { ADDITIVES } from '../terms/additives';
import { couldHide, FOODS, isFood, isWithin, termOf } from '../terms/terms';
import type { Clause } from './clauses';
import {
  canBeMadeFrom,
  FLAVOURINGS,
  givesOnlyTasteOf,
  hasSourceBeside,
  namesOnlySome,
  sureTermsOf,
} from './parts';
import { isPart, namesTerm, termsOf } from './reading';
import { hasRole, type Token } from './tokens';

const REACH = 5;
const ROUNDING_PCT = 0.5;
/** In brackets after a fat, these are what keeps it fresh and not what it is made from. */
const PRESERVATIVES = ['rosemary'];
/** In brackets after a plant, these are the plant's own: "peas (protein, starch)". */
const PARTS_OF_PLANTS = ['protein', 'oil', 'meal', 'flour', 'starch', 'seeds', ...FLAVOURINGS];
const PLURAL = /(?<!grain)s$/;

function isClass(id: string): boolean {
  return termOf(id).kind === 'class';
}

/** A group is narrowed by a member beside it, as in "menhaden fish". Not so "cereals" or "poultry". */
function isNamedBeside(id: string, { tokens }: Clause, at: number): boolean {
  const token = tokens[at];
  if (!token) return false;
  if (termOf(id).kind === 'part') return hasSourceBeside(id, tokens, at);
  const isAttached = (later?: Token) => later && /^-?$/.test(later.gap) && !later.standsApart;
  const neighbours = [
    ...(isAttached(token) ? sureTermsOf(tokens[at - 1]) : []),
    ...(isAttached(tokens[at + 1]) ? sureTermsOf(tokens[at + 1]) : []),
  ];
  const isMember = (other: string) => other !== id && isWithin(other, id);
  return (
    id in FOODS && !isWithin(id, 'meat') && !PLURAL.test(token.word) && neighbours.some(isMember)
  );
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

function namesOneFood({ tokens }: Clause): boolean {
  return tokens.flatMap(sureTermsOf).some((id) => isFood(id) && !termOf(id).mayHide);
}

function sumOf(clauses: Clause[]): number {
  return clauses.reduce((sum, { sharePct }) => sum + (sharePct ?? 0), 0);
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

  const sumPct = sumOf(naming);
  if (addsUpTo(sumPct, 100)) return true;
  if (details.some(({ tokens }) => tokens.some(namesOnlySome))) return false;
  if (sumPct === 0) return termOf(id).kind !== 'category';
  // "90% meat and fish (50% pork, 40% sardines)" leaves no room for other meat.
  return [naming, details.filter(namesOneFood)].some((named) => addsUpTo(sumOf(named), sharePct));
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

function termsRound({ tokens, head, details }: Clause, at: number): string[] {
  return [
    ...tokens.slice(Math.max(0, at - REACH), at + REACH),
    ...(head?.tokens.slice(-REACH) ?? []),
    ...details.slice(0, REACH).flatMap((detail) => detail.tokens.slice(0, REACH)),
  ].flatMap(sureTermsOf);
}

/** By-products are an animal's, unless all that is named round them is plants, milk or egg. */
export function kindsOfByProducts(clause: Clause, at: number): string[] {
  const round = termsRound(clause, at);
  const names = (group: string) => round.some((id) => isWithin(id, group));
  const isAnimal = names('animals') || !['plants', 'dairy', 'egg'].some(names);
  return [
    ...(isAnimal ? ['animal by-products'] : []),
    ...(names('plants') ? ['vegetable by-products'] : []),
  ];
}

/** An additive's class is spelt out by the additive beside it, and by-products by any food. */
function isSpeltOut(id: string, clause: Clause, at: number): boolean {
  const canBeOne = (other: string) =>
    !(id in ADDITIVES) || !(isWithin(other, 'animals') || termOf(other).mayHide);
  return termsRound(clause, at).some((other) => !isClass(other) && canBeOne(other));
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
