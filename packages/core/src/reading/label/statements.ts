import { MAX_PRODUCT_NAME_LENGTH, type Product } from '../../food/product';
import { speciesSchema, type Species } from '../../values/species';
import * as words from '../../vocabulary/pack/statements';
import { foldInPlace } from '../../vocabulary/words/fold';
import { anyOf, textAfter, textBefore, wholeWords } from './patterns';
import type { Section } from './sections';

type Statements = Pick<Product, 'species' | 'completeness' | 'lifeStage'>;

const animal = (species: Species) =>
  wholeWords(`${anyOf(words.ANIMALS[species])}([\\s-]?${anyOf(words.FOOD)})?`, 'g');
const ANIMAL = { dog: animal('dog'), cat: animal('cat') };
const NOT_AN_ANIMAL = wholeWords(`${anyOf(words.NOT_ANIMALS)}(?!\\d)`, 'g');
const anyAnimal = anyOf(words.ANIMALS.dog, words.ANIMALS.cat);
const SHARES_THE_FOOD = new RegExp(
  `^-?\\s?(?:and|und|en|[&/+])\\s?${anyAnimal}[\\s-]?${anyOf(words.FOOD)}`,
);
const [dogs, cats] = [anyOf(words.ANIMALS.dog), anyOf(words.ANIMALS.cat)];
const BOTH_ANIMALS = new RegExp(`^(?:${dogs}[^.!?]{1,30}${cats}|${cats}[^.!?]{1,30}${dogs})`);
const LONGEST_STATEMENT = 120;
const AFTER_FOR = new RegExp(`(?<![a-z])${anyOf(words.FOR)}\\s[^.:;!?]{0,50}$`);
const AFTER_NOT = new RegExp(`(?<![a-z])${anyOf(words.NOT_FOR)}\\s(?:[a-z']+\\s){0,4}$`);
const BEFORE_NOT = new RegExp(`^\\s${anyOf(words.UNSUITABLE)}`);
const COMPLEMENTARY = wholeWords(anyOf(words.COMPLEMENTARY));
const COMPLETE = wholeWords(anyOf(words.COMPLETE));
const STAGES = (['all', 'senior', 'growth', 'adult'] as const).map((stage) => ({
  stage,
  pattern: wholeWords(anyOf(words.LIFE_STAGES[stage]), 'g'),
}));
const AFTER_THE_NAME = wholeWords(anyOf(words.AFTER_THE_NAME));
const UP_TO_THE_NAME = new RegExp(`^[^]*(?::|\\n\\n|\\.\\s|${anyOf(words.BEFORE_THE_NAME)})`);
const TITLE = /^\p{L}[^\n:.!?%]{3,79}(?=\n|$)/u;
/** As in a medicine's "Active ingredient:". */
const START_OF_A_HEADING = /^(?:(?:in)?active|main|other)\s*$/i;
const MISREAD_TRADEMARK = /(?<=\p{L}{2})tm(?!\p{L})/giu;
const NOT_A_NAME = new RegExp(`^\\s?${anyOf(words.NOT_A_NAME)}\\s|%|kcal`);

/** Leaves out warnings such as "not suitable for cats". */
function affirmed(folded: string, pattern: RegExp): RegExpExecArray[] {
  return [...folded.matchAll(pattern)].filter(
    ({ 0: name, index }) =>
      !AFTER_NOT.test(textBefore(folded, index)) &&
      !BEFORE_NOT.test(textAfter(folded, index + name.length)),
  );
}

/** "Complete food for cats" outweighs "cat food", which outweighs a passing mention. */
function weightOf(folded: string, { 0: name, 1: food, index }: RegExpExecArray): number {
  const end = index + name.length;
  const sentence = /[^.!?]*$/.exec(textBefore(folded, end, LONGEST_STATEMENT))?.[0] ?? '';
  const isDeclared =
    food !== undefined || AFTER_FOR.test(sentence) || SHARES_THE_FOOD.test(textAfter(folded, end));
  if (!isDeclared) return 1;
  return completenessOf(sentence) === null ? 2 : 3;
}

/** A later "see our range for cats and dogs" doesn't make a dog's chew fit for a cat. */
function isFirstDeclaredForBoth(folded: string, weight: number): boolean {
  const starts = Object.values(ANIMAL)
    .flatMap((pattern) => affirmed(folded, pattern))
    .filter((mention) => weightOf(folded, mention) === weight)
    .map(({ index }) => index);
  return BOTH_ANIMALS.test(textAfter(folded, Math.min(...starts)));
}

function speciesOf(folded: string): Product['species'] {
  const text = folded.replace(NOT_AN_ANIMAL, '');
  const [dog = 0, cat = 0] = speciesSchema.options.map((species) =>
    Math.max(0, ...affirmed(text, ANIMAL[species]).map((mention) => weightOf(text, mention))),
  );
  if (dog === cat) return dog > 1 && isFirstDeclaredForBoth(text, dog) ? 'both' : null;
  return dog > cat ? 'dog' : 'cat';
}

function completenessOf(folded: string): Product['completeness'] {
  if (COMPLEMENTARY.test(folded)) return 'complementary';
  return COMPLETE.test(folded) ? 'complete' : null;
}

function stagesNamedIn(folded: string): NonNullable<Product['lifeStage']>[] {
  return STAGES.filter(({ pattern }) => affirmed(folded, pattern).length > 0).map(
    ({ stage }) => stage,
  );
}

/** A passing "try our puppy food" doesn't make a complete food for adults fit for a puppy. */
function lifeStageOf(folded: string): Product['lifeStage'] {
  const named = stagesNamedIn(folded);
  const namesBoth = named.includes('growth') && named.includes('adult');
  if (!namesBoth || named.includes('all')) return named[0] ?? null;
  const statements = folded.split(/[.!?]/).filter((sentence) => COMPLETE.test(sentence));
  return stagesNamedIn(statements.join('. '))[0] === 'adult' ? 'adult' : 'all';
}

export function readStatements(folded: string): Statements {
  return {
    species: speciesOf(folded),
    completeness: completenessOf(folded),
    lifeStage: lifeStageOf(folded),
  };
}

/** The subject of a sentence such as "Meadow Lamb Dinner is formulated to meet…". */
export function readStatedName(text: string, folded: string, isWrapped: boolean): string | null {
  const end = folded.search(AFTER_THE_NAME);
  if (end === -1) return null;
  const sentence = textBefore(folded, end, MAX_PRODUCT_NAME_LENGTH).replace(UP_TO_THE_NAME, '');
  const subject = isWrapped ? sentence : sentence.slice(sentence.trimEnd().lastIndexOf('\n') + 1);
  if (subject.length === MAX_PRODUCT_NAME_LENGTH || NOT_A_NAME.test(subject)) return null;
  const name = text.slice(end - subject.length, end).replace(MISREAD_TRADEMARK, '');
  return name.replace(/\s+/g, ' ').trim() || null;
}

/** People who type or paste a label put its name on the first line, above the list's heading. */
export function readTitle([opening, ...sections]: Section[]): string | null {
  const title = TITLE.exec(opening?.text ?? '')?.[0].replace(MISREAD_TRADEMARK, '');
  if (!title || START_OF_A_HEADING.test(title) || completenessOf(foldInPlace(title))) return null;
  return sections.some(({ kind }) => kind === 'ingredients') ? title : null;
}
