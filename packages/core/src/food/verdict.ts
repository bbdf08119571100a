import type { Pet } from '../pets/pet';
import { daysBetween } from '../values/days';
import type { Day } from '../values/schemas';
import type { Species } from '../values/species';
import {
  holdsUnknownFood,
  isRecognised,
  isUnknownFood,
  namesTaurine,
} from '../vocabulary/mentions';
import { meaningOfTag } from '../vocabulary/sensitivity-tags';
import { isEnglish } from '../vocabulary/words/language';
import { findInIngredients, subjectOf, type Finding } from './findings';
import type { Listing } from './listing';
import type { Doubt, Product } from './product';

export type VerdictLevel = 'avoid' | 'unknown' | 'caution' | 'suitable';
export interface Evidence {
  product: Product;
  origin: 'catalogue' | 'label-photo' | 'label-text' | 'food-photo';
  listing: Listing | null;
  confirmed: boolean;
}
export type JudgedPet = Pick<Pet, 'species' | 'sensitivities' | 'birthDate'>;

/** Something that the evidence doesn't show well enough. */
export type Gap =
  | Doubt
  | 'food-photo'
  | 'unconfirmed-source'
  | 'species-unknown'
  | 'no-taurine'
  | 'no-energy'
  | 'no-protein';

export type Reason = (
  | Finding
  | { code: 'wrong-species'; level: 'avoid'; madeFor: Species }
  | { code: 'no-ingredients'; level: 'unknown' }
  | { code: 'named-elsewhere'; level: 'caution'; food: string; quote: string }
  | { code: 'unknown-ingredient'; level: 'caution'; quote: string }
  | { code: 'untranslated-tag'; level: 'caution'; word: string }
  | { code: Gap; level: 'caution' }
) & {
  /** It comes from a catalogue entry that disagrees with the one shown. */
  inOtherEntry?: boolean;
};

export type Note =
  | { code: 'complementary' | 'adult-food-for-young' }
  | { code: 'word-only'; word: string; alsoChecked: string[] };

export interface Verdict {
  level: VerdictLevel;
  /** The gravest first, one for each sensitivity or toxin. */
  reasons: Reason[];
  /** Every flagged ingredient, for marking the list. */
  findings: Finding[];
  /** Worth knowing, but no part of the level. */
  notes: Note[];
}

const PRECEDENCE = ['avoid', 'unknown', 'caution'] as const;
const DAYS_OF_GROWTH = 365;
const MAIN_INGREDIENT_COUNT = 10;

function findInProduct({ ingredients, alsoListed }: Product, pet: JudgedPet): Finding[] {
  const unnumbered = findInIngredients(alsoListed, pet).map((finding) => ({
    ...finding,
    position: null,
  }));
  return [...findInIngredients(ingredients, pet), ...unnumbered];
}

function wrongSpecies({ species }: Product, pet: JudgedPet): Reason[] {
  if (species === null || species === 'both' || species === pet.species) return [];
  return [{ code: 'wrong-species', level: 'avoid', madeFor: species }];
}

function avoidedInOtherEntries({ listing }: Evidence, pet: JudgedPet): Reason[] {
  return (listing?.disagreeing ?? [])
    .flatMap((entry) => [
      ...findInProduct(entry, pet).map((finding) => ({ ...finding, position: null })),
      ...wrongSpecies(entry, pet),
    ])
    .filter(({ level }) => level === 'avoid')
    .map((reason) => ({ ...reason, inOtherEntry: true }));
}

/** Chicken in the title but not in the list suggests a line that the camera missed. */
function namedElsewhere({ product }: Evidence, pet: JudgedPet): Reason[] {
  return findInIngredients(product.namedElsewhere, pet)
    .filter(({ code }) => code !== 'may-hide')
    .map((finding) => ({
      code: 'named-elsewhere',
      level: 'caution',
      food: subjectOf(finding),
      quote: finding.quote,
    }));
}

function untranslatedTags({ ingredients }: Product, pet: JudgedPet): Reason[] {
  const words = pet.sensitivities.flatMap((tag) => meaningOfTag(tag).words);
  if (words.length === 0 || isEnglish(ingredients)) return [];
  return words.map((word) => ({ code: 'untranslated-tag', level: 'caution', word }));
}

/** An ingredient that the vocabulary lacks could be another name for a sensitivity. */
function unknownIngredients({ ingredients, doubts }: Product, pet: JudgedPet): Reason[] {
  if (pet.sensitivities.length === 0 || doubts.length > 0) return [];
  return ingredients
    .filter((item, index) =>
      (index < MAIN_INGREDIENT_COUNT ? holdsUnknownFood : isUnknownFood)(item),
    )
    .map((quote) => ({ code: 'unknown-ingredient', level: 'caution', quote }));
}

function restsOnOneOutsider({ listing, confirmed }: Evidence): boolean {
  return (
    listing !== null &&
    !confirmed &&
    listing.source !== 'own-household' &&
    listing.agreeingSources < 2
  );
}

function lacksTaurine({ taurine, ingredients, alsoListed }: Product): boolean {
  return !taurine && !ingredients.some(namesTaurine) && !alsoListed.some(namesTaurine);
}

function gapsIn(evidence: Evidence, pet: JudgedPet): Gap[] {
  const { product, origin } = evidence;
  const isCat = pet.species === 'cat';
  const checks: [Gap, boolean][] = [
    ['food-photo', origin === 'food-photo'],
    ['unconfirmed-source', pet.sensitivities.length > 0 && restsOnOneOutsider(evidence)],
    ['species-unknown', isCat && product.species === null],
    ['no-taurine', isCat && product.species !== 'dog' && lacksTaurine(product)],
    ['no-energy', product.kcalPerKg === null],
    ['no-protein', product.proteinPct === null],
  ];
  return [...product.doubts, ...checks.filter(([, applies]) => applies).map(([gap]) => gap)];
}

function shortcomings(evidence: Evidence, pet: JudgedPet): Reason[] {
  const { product } = evidence;
  const asReason = (code: Gap): Reason => ({ code, level: 'caution' });
  if (!product.ingredients.some(isRecognised)) {
    const causes = product.doubts.filter((doubt) => doubt === 'unsupported-language');
    return [{ code: 'no-ingredients', level: 'unknown' }, ...causes.map(asReason)];
  }
  return [
    ...unknownIngredients(product, pet),
    ...untranslatedTags(product, pet),
    ...gapsIn(evidence, pet).map(asReason),
  ];
}

function topicOf(reason: Reason): string {
  if ('position' in reason) return `food ${subjectOf(reason)}`;
  if (reason.code === 'named-elsewhere') return `food ${reason.food}`;
  return reason.code === 'untranslated-tag' ? `food ${reason.word}` : reason.code;
}

/** Plain chicken outranks hydrolysed, whose reason would suggest that a vet might allow it. */
function rankOf(reason: Reason): number {
  return (
    2 * PRECEDENCE.indexOf(reason.level) + Number(reason.code === 'lists' && reason.hydrolysed)
  );
}

function gravestOfEachTopic(reasons: Reason[]): Reason[] {
  const byTopic = new Map<string, Reason>();
  for (const reason of [...reasons].sort((first, second) => rankOf(first) - rankOf(second))) {
    if (!byTopic.has(topicOf(reason))) byTopic.set(topicOf(reason), reason);
  }
  return [...byTopic.values()];
}

function notesOn(product: Product, pet: JudgedPet, today: Day): Note[] {
  const notes = pet.sensitivities
    .flatMap((tag) => meaningOfTag(tag).words)
    .map((word): Note => ({ code: 'word-only', word, alsoChecked: meaningOfTag(word).ids }));
  const isForGrown = product.lifeStage === 'adult' || product.lifeStage === 'senior';
  if (isForGrown && daysBetween(pet.birthDate, today) < DAYS_OF_GROWTH)
    notes.push({ code: 'adult-food-for-young' });
  if (product.completeness === 'complementary') notes.push({ code: 'complementary' });
  return notes;
}

/** A food is "suitable" only when no rule finds any reason against it. */
export function judgeFood(evidence: Evidence, pet: JudgedPet, today: Day): Verdict {
  const { product } = evidence;
  const findings = findInProduct(product, pet);
  const reasons = gravestOfEachTopic([
    ...findings,
    ...wrongSpecies(product, pet),
    ...avoidedInOtherEntries(evidence, pet),
    ...namedElsewhere(evidence, pet),
    ...shortcomings(evidence, pet),
  ]);
  return {
    level: reasons[0]?.level ?? 'suitable',
    reasons,
    findings,
    notes: notesOn(product, pet, today),
  };
}
