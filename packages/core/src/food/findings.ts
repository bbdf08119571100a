import type { Pet } from '../pets/pet';
import type { Species } from '../values/species';
import { isPresent, mentionsIn, type Mention } from '../vocabulary/mentions';
import { meaningOfTag } from '../vocabulary/sensitivity-tags';
import { EVERYDAY_WORDS } from '../vocabulary/terms/plain-words';
import { allNames, type Language } from '../vocabulary/terms/term';
import { couldHide, FOODS, isWithin, termOf } from '../vocabulary/terms/terms';
import { fold } from '../vocabulary/words/fold';
import { isEnglish, languagesOf, wordsIn } from '../vocabulary/words/language';
import { stemOf } from '../vocabulary/words/lexicon';
import { PRINTED_WORD } from '../vocabulary/words/printed-words';
import { isEnglishWord, isWordOf } from '../vocabulary/words/reading';
import { once, remember } from '../vocabulary/words/remember';
import { tokenize } from '../vocabulary/words/tokens';

export type Eater = Pick<Pet, 'species' | 'sensitivities'>;

type Match = { /** The label's own words. */ quote: string } & (
  | { code: 'lists'; level: 'avoid'; tag: string; hydrolysed: boolean }
  | { code: 'may-hide'; level: 'caution'; tag: string; isTrace: boolean }
  | { code: 'toxic'; level: 'avoid' | 'caution'; toxin: string; species: Species }
);

export type Finding = Match & {
  /** The index in the numbered list, or null for words printed outside it. */
  position: number | null;
};

/** In a sentence, a short word one slip from a food is more likely just another word. */
const SHORTEST_MISSPELT_IN_A_SENTENCE = 6;

const FEWEST_WORDS_OF_A_LANGUAGE = 6;

/** Added in small amounts, unlike an unnamed meat or cereal. */
const FLAVOURINGS = ['natural flavouring', 'flavouring'];
const EVERYDAY = new Set(allNames(EVERYDAY_WORDS));

export function lists(mention: Pick<Mention, 'id' | 'status'>, id: string): boolean {
  // "Chicken liver" lists liver, but "corn gluten" holds none of what a gluten tag means.
  if (mention.status === 'sourced') return mention.id === id && !(id in FOODS);
  return isPresent(mention) && isWithin(mention.id, id);
}

export function mayHide(mention: Pick<Mention, 'id' | 'status'>, id: string): boolean {
  if (mention.status !== 'possible') return mention.status === 'vague' && couldHide(mention.id, id);
  return (
    isWithin(mention.id, id) || (termOf(mention.id).kind !== 'part' && couldHide(mention.id, id))
  );
}

/** A text's stems, both as printed and with its slips and compounds resolved. */
const spellingsOf = remember((text) =>
  [fold(text).match(PRINTED_WORD) ?? [], tokenize(text).flatMap(({ word }) => word.split(' '))]
    .filter((words) => words.length > 0)
    .map((words) => ` ${words.map(stemOf).join(' ')} `),
);

function printsWord(ingredient: string, word: string): boolean {
  return spellingsOf(word).some((sought) =>
    spellingsOf(ingredient).some((text) => text.includes(sought)),
  );
}

export function isFlavouring({ id }: Mention): boolean {
  return FLAVOURINGS.some((flavouring) => isWithin(id, flavouring));
}

function matchTag(ingredient: string, mentions: Mention[], tag: string): Match[] {
  const { ids, assortedIds, words } = meaningOfTag(tag);
  const listed = mentions.filter((mention) => ids.some((id) => lists(mention, id)));
  const plainest = listed.find(({ hydrolysed }) => !hydrolysed) ?? listed[0];
  if (plainest || words.some((word) => printsWord(ingredient, word))) {
    const { quote = ingredient, hydrolysed = false } = plainest ?? {};
    return [{ code: 'lists', level: 'avoid', tag, hydrolysed, quote }];
  }
  const vague = mentions.filter((mention) =>
    [...ids, ...assortedIds].some((id) => mayHide(mention, id)),
  );
  const largest = vague.find((mention) => !isFlavouring(mention)) ?? vague[0];
  if (!largest) return [];
  return [
    {
      code: 'may-hide',
      level: 'caution',
      tag,
      quote: largest.quote,
      isTrace: isFlavouring(largest),
    },
  ];
}

function matchToxin(mention: Mention, species: Species): Match[] {
  const { id: toxin, quote } = mention;
  const level = termOf(toxin).toxic?.[species];
  if (!level) return [];
  return [{ code: 'toxic', level: isPresent(mention) ? level : 'caution', toxin, species, quote }];
}

function matchAll(text: string, mentions: Mention[], pet: Eater): Match[] {
  return [
    ...mentions.flatMap((mention) => matchToxin(mention, pet.species)),
    ...pet.sensitivities.flatMap((tag) => matchTag(text, mentions, tag)),
  ];
}

/** A repair into another language than the list's is only a guess: "runner" is no "runder". */
function doubtIfForeign(mention: Mention, languages: () => Language[]): Mention {
  const { token } = mention;
  const isWholeWord = token.end - token.start <= token.word.length + 1;
  const isGuess = token.match !== 'exact' && isWholeWord && isPresent(mention);
  if (!isGuess || languages().length === 0) return mention;
  const fits = languages().some((language) => isWordOf(language, token));
  return fits ? mention : { ...mention, status: 'possible' };
}

/** Every ingredient that matters to this pet, on sensitivities and toxins alone. */
export function findInIngredients(ingredients: readonly string[], pet: Eater): Finding[] {
  const languages = once(() => {
    const words = ingredients.flatMap(wordsIn);
    return words.length < FEWEST_WORDS_OF_A_LANGUAGE ? [] : languagesOf(words);
  });
  return ingredients.flatMap((ingredient, position) => {
    const mentions = mentionsIn(ingredient).map((mention) => doubtIfForeign(mention, languages));
    return matchAll(ingredient, mentions, pet).map((match) => ({ ...match, position }));
  });
}

/** Foods named in a sentence that are toxic to this pet or match its sensitivities. */
export function findInFreeText(text: string, pet: Eater): Finding[] {
  const isInEnglish = isEnglish([text]);
  // Unlike on a label, an aside such as "(no appetite, ate grapes)" leaves nothing in doubt.
  const mentions = mentionsIn(text.replace(/[([{]/g, ';'))
    .filter((mention) => isPresent(mention) && !EVERYDAY.has(mention.token.word))
    .filter(({ token }) => !isInEnglish || isEnglishWord(token))
    .filter(
      ({ token }) =>
        token.match === 'exact' || token.word.length >= SHORTEST_MISSPELT_IN_A_SENTENCE,
    )
    .map((mention) => ({ ...mention, quote: text.slice(mention.token.start, mention.token.end) }));
  return matchAll(text, mentions, pet)
    .filter(({ code }) => code !== 'may-hide')
    .map((match) => ({ ...match, position: null }));
}

/** The sensitivity or toxin that a finding is about. */
export function subjectOf(finding: Finding): string {
  return finding.code === 'toxic' ? finding.toxin : finding.tag;
}

export function worstFinding(findings: readonly Finding[]): 'avoid' | 'caution' | 'clear' {
  if (findings.some(({ level }) => level === 'avoid')) return 'avoid';
  return findings.length > 0 ? 'caution' : 'clear';
}
