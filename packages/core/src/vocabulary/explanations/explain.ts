import { unique, uniqueBy } from '../../values/lists';
import { strangeWordsIn } from '../mentions';
import { isWithin, termOf } from '../terms/terms';
import { splitClauses, type Clause } from '../words/clauses';
import { namesFood, namesTerm } from '../words/reading';
import { readStances } from '../words/stances';
import { tokenize, type Token } from '../words/tokens';
import { fitsOf, type Fit } from './fits';
import { CLAIMS, type Claim, type Source } from './texts/claims';
import { namesIn } from './things';

export interface Explanation {
  /** In English, but for a rare plant or fish that has no text of its own. */
  title: string;
  /** Two or three sentences. */
  text: string;
  /** Of the sentence on health or the law, if there is one. */
  source: Source | null;
  /** False where it says little more than "a plant" or "an additive". */
  isSpecific: boolean;
}

export interface ExplainedIngredient {
  /** The ingredient itself, then whatever is joined to it or listed in its brackets. */
  explanations: Explanation[];
  /** As printed. */
  unknownWords: string[];
  /** A word was taken for a slip of a known one. */
  isRepaired: boolean;
}

const UNSPECIFIC = [
  'plants',
  'other plants',
  'animal',
  'supplements',
  'compounds',
  'additive classes',
  'other additives',
];

/** As they stand before another noun: "oat fibre". */
const SINGULARS: Record<string, string> = {
  oats: 'oat',
  beans: 'bean',
  grains: 'cereal',
  grapes: 'grape',
  insects: 'insect',
  legumes: 'pulse',
  minerals: 'mineral',
  nuts: 'nut',
  peppers: 'pepper',
  vegetables: 'vegetable',
};

/** The brackets of "copper (II) sulphate" hold no ingredient. */
const VALENCY = /\(I{2,3}\)/gi;

function whatIsUnnamed(term: string, { details }: Clause): string {
  const { mayHide = [] } = termOf(term);
  if (details.some(({ sharePct, tokens }) => sharePct !== null && tokens.some(namesFood)))
    return 'The brackets name only a part of it.';
  if (mayHide.some((id) => isWithin(id, term))) return 'The label doesn’t say which kind.';
  if (mayHide.every((id) => isWithin(id, 'meat')))
    return 'The label doesn’t say from which animal.';
  const sources = [mayHide.slice(0, -1).join(', '), mayHide.at(-1)].filter(Boolean).join(' or ');
  return `The label doesn’t say what it is made from, which could include ${sources}.`;
}

/** A claim about a food is left out where it isn't known which food this is. */
function claimOn({ entry, subject }: Fit): Claim | undefined {
  const keys = [entry.key, ...(subject.isVague ? [] : subject.lineage)];
  return keys.flatMap((key) => CLAIMS.filter(({ about }) => about.includes(key)))[0];
}

function explain(fit: Fit, clause: Clause, isAllKnown: boolean): Explanation {
  const { entry, things, subject } = fit;
  const name = things.length > 1 ? (SINGULARS[subject.name] ?? subject.name) : subject.name;
  const worded = (text: string) =>
    text.replaceAll('{name}', name).replace(/^./, (first) => first.toUpperCase());
  const isInherited = things.length === 1 && entry.key !== subject.lineage[0];
  const ownTitle = entry.pieces.map(({ id, isGroup }) => (isGroup ? name : id)).join(' ');
  const vague = isAllKnown && subject.isVague && subject.term;
  const claim = claimOn(fit);
  return {
    title: worded((isInherited ? null : entry.title) ?? ownTitle),
    text: [worded(entry.text), vague && whatIsUnnamed(vague, clause), claim?.text]
      .filter(Boolean)
      .join(' '),
    source: claim?.source ?? null,
    isSpecific: !UNSPECIFIC.includes(entry.key),
  };
}

/** "Fish and fish derivatives" is one thing. */
function fitsIn(clause: Clause): Fit[] {
  const fits = namesIn(clause).flatMap(fitsOf);
  const groups = fits.filter(
    ({ things }) => things.length > 1 && things.some(({ term }) => term === 'by-products'),
  );
  return fits.filter(
    ({ things, subject }) =>
      things.length > 1 || !groups.some((group) => group.subject.term === subject.term),
  );
}

export function explainIngredient(printed: string): ExplainedIngredient {
  const ingredient = printed.replace(VALENCY, ' ');
  const tokens = readStances(tokenize(ingredient)).map((word): Token =>
    word.stance === 'denied' ? { ...word, senses: [] } : word,
  );
  const unknown = [
    ...strangeWordsIn(ingredient),
    ...tokens.filter(({ match }) => match === 'unsure'),
  ];
  const explanations = splitClauses(ingredient, tokens).flatMap((clause) =>
    fitsIn(clause).map((fit) => explain(fit, clause, unknown.length === 0)),
  );
  return {
    explanations: uniqueBy(explanations, ({ title }) => title),
    unknownWords: unique(unknown.map(({ start, end }) => ingredient.slice(start, end))),
    isRepaired: tokens.some((token) => token.match === 'repaired' && namesTerm(token)),
  };
}
