import { isRecognised } from '../../vocabulary/mentions';
import { HEADINGS, PART_OF_LIST } from '../../vocabulary/pack/headings';
import { allNames } from '../../vocabulary/terms/term';
import { hasRole, isLink, tokenize } from '../../vocabulary/words/tokens';
import { anyOf, textAfter, textBefore, wholeWords } from './patterns';

type HeadingKind = keyof typeof HEADINGS;

export interface Section {
  /** The `opening` is whatever comes before the first heading. */
  kind: HeadingKind | 'opening';
  text: string;
}

interface Heading {
  kind: Section['kind'];
  start: number;
  end: number;
}

const headingEnds = allNames(HEADINGS.ingredients)
  .filter((name) => !name.includes(' '))
  .flatMap((name) => [2, 3, 4, 5].map((lostLetters) => name.slice(lostLetters)))
  .filter(({ length }) => length >= 4);
/** A photo's edge that leaves "redients:" has cropped the list too. */
const CROPPED_HEADING = {
  kind: 'highlights' as const,
  pattern: new RegExp(`^${anyOf({ any: headingEnds.join(', ') })}(?= ?:|$)`, 'gm'),
};
const PATTERNS = (['highlights', 'ingredients', 'additives', 'analysis', 'other'] as const).map(
  (kind) => ({
    kind,
    pattern: wholeWords(anyOf(HEADINGS[kind]), 'g'),
  }),
);
const synonym = ` ?/ ?${anyOf(HEADINGS.ingredients)}`;
const perKg = ' ?(?:/|[a-z]{2,4}) ?kg';
/** What still belongs to a heading: "Ingredients / composition:", "Additives (per kg):". */
const TAIL = new RegExp(
  `^(?:${synonym}|${perKg}| ?[([][^()[\\],]{1,25}[)\\]]){0,3}(?:\\s?[:;.=-])?`,
);

/** "…, nutrients and other ingredients: salt". */
const IN_MID_LIST = /(?:,|\sand)\sother\s$/;

const SAYS_PARTIAL = {
  before: new RegExp(`(?<![a-z])${anyOf(PART_OF_LIST)} (?:\\d{1,2} |three |five |ten )?$`),
  tail: wholeWords(anyOf(PART_OF_LIST)),
};

/** What is printed round a word that may be a heading. */
interface Surroundings {
  before: string;
  tail: string;
  after: string;
  /** It has a capital, and the word before it has none. */
  standsOut: boolean;
}

function isIngredientsHeading({ before, tail, after, standsOut }: Surroundings): boolean {
  if (/[(*] ?$/.test(before) && !before.endsWith('**')) return false;
  if (IN_MID_LIST.test(before)) return false;
  if (tail.endsWith(':')) return true;
  if (/(?:^|\n)\W{0,3}$/.test(before) && (tail !== '' || after.startsWith('\n'))) return true;

  // Without a colon it may be a word in a sentence: "natural ingredients", "ingredients from…".
  const previous = /[a-z][ ']$/.test(before) ? tokenize(before).at(-1) : undefined;
  const isDescribed = previous?.match === 'exact' && !hasRole(previous, 'prose') && !standsOut;
  const firstItem = /^[^,;.:()*]*/.exec(after)?.[0] ?? '';
  const [next] = tokenize(firstItem);
  const leadsOn = isLink(next) || hasRole(next, 'prose');
  return !isDescribed && !leadsOn && isRecognised(firstItem);
}

function isHeading(kind: HeadingKind, surroundings: Surroundings): boolean {
  if (kind === 'ingredients') return isIngredientsHeading(surroundings);
  const { before, tail, after } = surroundings;
  if (tail.endsWith(':') || (kind === 'other' && before.endsWith('\n'))) return true;
  const isDenied = tokenize(/[a-z ]*$/.exec(before)?.[0] ?? '').some((token) =>
    hasRole(token, 'without'),
  );
  return !isDenied && !/^ ?[,)]/.test(after);
}

function byStart(first: Heading, second: Heading): number {
  return first.start - second.start;
}

function findHeadings(text: string, folded: string): Heading[] {
  const found = [...PATTERNS, CROPPED_HEADING]
    .flatMap(({ kind, pattern }) =>
      [...folded.matchAll(pattern)].flatMap(({ 0: name, index: start }) => {
        const tail = TAIL.exec(textAfter(folded, start + name.length))?.[0] ?? '';
        const end = start + name.length + tail.length;
        // The brackets in "Additives (egg lecithin)" belong to the list.
        const listStart = isRecognised(tail) ? start + name.length : end;
        const [before, after] = [textBefore(folded, start, 30), textAfter(folded, end)];
        const standsOut = /(?:^| )\p{Ll}+ \p{Lu}$/u.test(textBefore(text, start + 1, 30));
        const isPartial =
          kind === 'ingredients' &&
          (SAYS_PARTIAL.before.test(before) || SAYS_PARTIAL.tail.test(tail));
        return isHeading(kind, { before, tail, after, standsOut })
          ? [{ kind: isPartial ? ('highlights' as const) : kind, start, end: listStart }]
          : [];
      }),
    )
    .sort(byStart);
  // "Key ingredients:" holds another heading.
  return found.filter(({ end }, index) => end > (found[index - 1]?.end ?? 0));
}

/** Cuts a label at its headings, and where figures show that an analysis starts without one. */
export function splitSections(text: string, folded: string, analysisStarts: number[]): Section[] {
  const headings: Heading[] = [
    { kind: 'opening', start: 0, end: 0 },
    ...findHeadings(text, folded),
    ...analysisStarts.map((start): Heading => ({ kind: 'analysis', start, end: start })),
  ];
  return headings.sort(byStart).map(({ kind, end }, index) => ({
    kind,
    text: text.slice(end, headings[index + 1]?.start).trimStart(),
  }));
}
