import { nameOf } from '../names';
import { allNames, splitNames } from '../terms/term';
import { lineageOf, termOf } from '../terms/terms';
import type { Clause } from '../words/clauses';
import { stemOf } from '../words/lexicon';
import { hasNamedSource } from '../words/named-sources';
import { canBeMadeFrom, sureTermsOf } from '../words/parts';
import { once, remember } from '../words/remember';
import { wordsOf } from '../words/search-words';
import { hasRole, type Token } from '../words/tokens';
import { hasEntry, isDescribed } from './entries';
import { FORMS, KINDS } from './kinds';

/** One meaningful word of an ingredient's name. */
export interface Thing {
  /** In English. */
  name: string;
  /** Null for a form, such as "dried". */
  term: string | null;
  /** What it is, then each group that it belongs to: whey, dairy. */
  lineage: string[];
  /** It could be made from several things, and the label doesn't say which. */
  isVague: boolean;
  token: Token;
}

const stemsOf = (name: string) => wordsOf(name).map(stemOf).join(' ');

function byStems(namesById: [id: string, names?: string][]): Map<string, string> {
  return new Map(
    namesById.flatMap(([id, names]) =>
      [id, ...splitNames(names)].map((name) => [stemsOf(name), id] as const),
    ),
  );
}

const forms = once(() => byStems(Object.entries(FORMS)));
const kindsOf = remember((term) =>
  byStems([
    ...allNames(termOf(term))
      .filter(isDescribed)
      .map((name): [string] => [name]),
    ...Object.entries(KINDS[term] ?? {}),
  ]),
);

/** A stem loses one ending, and "brewers" or "kidneys" have two. */
function lookUp(index: Map<string, string>, { word }: Token): string | undefined {
  return index.get(stemsOf(word)) ?? index.get(stemsOf(stemsOf(word))) ?? index.get(word);
}

function thingsAt(clause: Clause, token: Token, at: number): Thing[] {
  const terms = sureTermsOf(token);
  const isHydrolysed = hasRole(token, 'hydrolysed') && clause.tokens.length > 1;
  if (isHydrolysed || terms.length === 0) {
    const form = isHydrolysed ? 'hydrolysed' : lookUp(forms(), token);
    return form ? [{ name: form, term: null, lineage: [form], isVague: false, token }] : [];
  }
  return terms.map((term) => {
    const kind = lookUp(kindsOf(term), token);
    return {
      name: kind ?? (term === 'plants' ? 'vegetable' : nameOf(term, token.word)),
      term,
      lineage: [...new Set([kind ?? term, ...lineageOf(term)])],
      isVague: termOf(term).mayHide !== undefined && !hasNamedSource(term, clause, at),
      token,
    };
  });
}

/** The "fish" of "menhaden fish" adds nothing. The "gluten" of "wheat gluten" does. */
function withoutRepeats(things: Thing[]): Thing[] {
  return things.filter(({ lineage: [key = ''] }, at) =>
    things.every(({ lineage }, otherAt) => {
      const depth = lineage.indexOf(key);
      return depth === 0 ? otherAt >= at : depth === -1 || hasEntry(`${lineage[0]} + ${key}`);
    }),
  );
}

function opensAName(token: Token): boolean {
  const isLink = (['and', 'or', 'with'] as const).some((role) => hasRole(token, role));
  return isLink || token.standsApart || token.gap.includes('/');
}

function splitIntoNames(clause: Clause): Thing[][] {
  const names: Thing[][] = [[]];
  for (const [at, token] of clause.tokens.entries()) {
    if (opensAName(token)) names.push([]);
    names.at(-1)?.push(...thingsAt(clause, token, at));
  }
  return names.map(withoutRepeats);
}

export function isPart({ term }: Thing): boolean {
  return term !== null && termOf(term).kind === 'part';
}

/** The liver is the lamb's in "lamb heart and liver" and in "lamb (heart, liver)". */
function withSource(name: Thing[], around: Thing[]): Thing[] {
  const part = name.find((thing) => isPart(thing) && !thing.isVague)?.term;
  if (!part || name.some((thing) => thing.term !== null && !isPart(thing))) return name;
  const [source, another] = around.filter(
    (thing) => thing.term !== null && !isPart(thing) && canBeMadeFrom(part, thing.term),
  );
  return source && !another ? withoutRepeats([source, ...name]) : name;
}

/** A clause holds several names where "and", "or" or "with" joins them. */
export function namesIn(clause: Clause): Thing[][] {
  const names = splitIntoNames(clause);
  const around = [...names, ...(clause.head ? splitIntoNames(clause.head) : [])].flat();
  return names.map((name) => withSource(name, around));
}
