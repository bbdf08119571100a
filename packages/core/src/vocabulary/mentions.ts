import { isFood, termOf } from './terms/terms';
import { splitClauses, type Clause } from './words/clauses';
import { isOfASentence } from './words/denial-reach';
import { mayBeImitation } from './words/imitations';
import { isCounted } from './words/language';
import { hasNamedSource, kindsOfByProducts } from './words/named-sources';
import { namesTerm, termsOf } from './words/reading';
import { remember } from './words/remember';
import { foodsMistakenFor, rivalsOf } from './words/rivals';
import { readStances } from './words/stances';
import { hasRole, isAmount, tokenize, type Token } from './words/tokens';

/** A term of the vocabulary as one ingredient uses it. */
export interface Mention {
  id: string;
  /**
   * - `named`: it is there.
   * - `vague`: it is there, and its source isn't given.
   * - `sourced`: it only describes another food, as "meal" does in "chicken meal".
   * - `possible`: a trace, an unclear denial, or a word too garbled to be sure of.
   */
  status: 'named' | 'vague' | 'sourced' | 'possible';
  hydrolysed: boolean;
  /** The whole ingredient, or of a long one the part around the term. */
  quote: string;
  token: Token;
}

const LONGEST_QUOTE = 70;
const MOST_WORDS_IN_A_NAME = 3;

function quoteAround(text: string, { tokens }: Clause, token: Token): string {
  if (text.length <= LONGEST_QUOTE) return text.trim();
  const clause = text.slice(tokens[0]?.start, tokens.at(-1)?.end);
  return clause.length <= LONGEST_QUOTE ? clause : text.slice(token.start, token.end);
}

function statusOf(id: string, clause: Clause, at: number): Mention['status'] {
  const { mayHide, kind } = termOf(id);
  if (!mayHide && kind !== 'part') return 'named';
  if (!hasNamedSource(id, clause, at)) return 'vague';
  return kind === 'class' ? 'named' : 'sourced';
}

/** A slip can spell a word that only sentences use, and which then has no sentence round it. */
function isOutOfPlace(text: string, clause: Clause, token: Token): boolean {
  if (!isOfASentence(token) || clause.tokens.filter(isCounted).length > MOST_WORDS_IN_A_NAME)
    return false;
  return tokenize(text).filter(isOfASentence).length === 1 && tokenize(text).some(namesTerm);
}

/** A repair is only the likeliest reading, so the others stay possible. */
function rivalMentions(text: string, clause: Clause, token: Token): Mention[] {
  const isWholeIngredient = clause.head === null && clause.tokens.length === 1;
  if (token.match === 'unknown' && !isWholeIngredient) return [];
  const rivals = isOutOfPlace(text, clause, token)
    ? foodsMistakenFor(token)
    : rivalsOf(token, text.slice(token.start, token.end));
  return rivals.map((id) => ({
    id,
    status: 'possible',
    hydrolysed: false,
    quote: quoteAround(text, clause, token),
    token,
  }));
}

/** Everything that an ingredient names, apart from what it denies ("wheat-free"). */
export const mentionsIn = remember((text): Mention[] => {
  const affirmed = readStances(tokenize(text)).map((word): Token => {
    if (word.stance === 'affirmed') return word;
    return word.stance === 'denied' ? { ...word, senses: [] } : { ...word, match: 'unsure' };
  });

  return splitClauses(text, affirmed).flatMap((clause) => {
    const note = clause.details[0]?.tokens ?? [];
    const hydrolysed = [...clause.tokens, ...note.slice(0, 1)].some((token) =>
      hasRole(token, 'hydrolysed'),
    );

    const mentions = clause.tokens.flatMap((token, at) =>
      termsOf(token).flatMap((id): Mention[] => {
        const isUnsure = token.match === 'unsure' || mayBeImitation(clause.tokens, at);
        const status = isUnsure ? 'possible' : statusOf(id, clause, at);
        const mention = { id, status, hydrolysed, quote: quoteAround(text, clause, token), token };
        if (id === 'by-products' && status === 'named')
          return [
            mention,
            ...kindsOfByProducts(clause, at).map((kind) => ({ ...mention, id: kind })),
          ];
        const { usually } = termOf(id);
        return usually && status === 'vague'
          ? [mention, { ...mention, id: usually, status: 'named' }]
          : [mention];
      }),
    );
    return [...mentions, ...clause.tokens.flatMap((token) => rivalMentions(text, clause, token))];
  });
});

export function isPresent({ status }: Pick<Mention, 'status'>): boolean {
  return status === 'named' || status === 'vague';
}

export function foodsIn(text: string): string[] {
  return mentionsIn(text)
    .filter((mention) => isPresent(mention) && isFood(mention.id))
    .map(({ id }) => id);
}

export function isRecognised(ingredient: string): boolean {
  return mentionsIn(ingredient).some(isPresent);
}

/** Units, Roman numerals and a compound's joints are shorter. */
const SHORTEST_STRANGE = { word: 3, inCompound: 4 };
/** Chinese, Japanese and Korean. */
const WORD_IN_ONE_SIGN = /[\u3041-\ud7a3]/;

function isStrange({ match, senses, word }: Token, shortest: number): boolean {
  const isForeign = senses.every(({ role }) => role === 'foreign');
  const letterCount = word.replace(/\P{L}/gu, '').length;
  const isAWord = letterCount >= shortest || WORD_IN_ONE_SIGN.test(word);
  return (match === 'unknown' || isForeign) && isAWord && !/^\d\d/.test(word);
}

/** Words that name nothing known and deny nothing: a rare food, or "Salon" for "Salmon". */
export const isUnknownFood = remember((ingredient): boolean => {
  const tokens = tokenize(ingredient);
  const isSure = (token: Token) =>
    token.match !== 'unsure' && (namesTerm(token) || hasRole(token, 'without'));
  const hasWords = tokens.some(
    (token) => isCounted(token) || (/\p{L}{2}/u.test(token.word) && !isAmount(token)),
  );
  const isAScrap = /^\p{L}\d{0,2}(?![\p{L}\d])/u.test(ingredient);
  return (hasWords || isAScrap) && !tokens.some(isSure);
});

export function strangeWordsIn(ingredient: string): Token[] {
  return tokenize(ingredient).filter((token, at, tokens) => {
    const isInCompound = [tokens[at - 1], tokens[at + 1]].some(
      (other) => other?.start === token.start,
    );
    return isStrange(token, SHORTEST_STRANGE[isInCompound ? 'inCompound' : 'word']);
  });
}

/** An unknown food, or any unknown word beside known ones: "capybara liver", "rice capybara". */
export const holdsUnknownFood = remember(
  (ingredient): boolean => strangeWordsIn(ingredient).length > 0 || isUnknownFood(ingredient),
);

export function namesTaurine(text: string): boolean {
  return mentionsIn(text).some((mention) => mention.id === 'taurine' && isPresent(mention));
}
