import { isCounted } from '../../vocabulary/words/language';
import { hasRole, isLink } from '../../vocabulary/words/tokens';
import { joinCaptions, withoutCaption } from './captions';
import { isBrief, splitItems, type Item } from './items';
import { captionOf, endsInMidair, nameOf, opensSentence, readPieces, type Piece } from './pieces';
import type { Section } from './sections';
import { countRecognised, splitSentences, type Sentence } from './sentences';

/** A run of lines and sentences that belong together. */
export interface Passage {
  kind: Sentence['kind'];
  pieces: Piece[];
  items: Item[];
  section: Section['kind'];
  opensSection: boolean;
  /** The kind of passage or section that comes right after it, if any. */
  followedBy: Sentence['kind'] | Section['kind'] | null;
  /** The sentence after it in its section. */
  sequel: string;
}

export const DOSE = /\d ?(?:mg|mcg|i\.?[ue]|[l1]\.[ue]|u\.?i)(?![a-z])/i;
const DOSED_ADDITIVE = new RegExp(
  `^(?:vit|taurin|e\\d|\\d[ab]\\d{3})[^%]{0,60}?${DOSE.source}`,
  'i',
);
/** No pack is this wide, so a line this long was ended on purpose. */
const LONGEST_WRAPPED_LINE = 160;
const LEAST_KNOWN_SHARE = 0.7;
const MOST_WORDS_IN_A_NAME = 6;
/** In a row, between two that read as ingredients. */
const MOST_ODD_NAMES = 4;

export function hasHeading({ section, opensSection }: Passage): boolean {
  return section === 'ingredients' && opensSection;
}

function wrapsToNextLine({ text, last }: Sentence): boolean {
  return (
    last.mark !== 'stop' &&
    !last.joint.includes('\n\n') &&
    text.length - text.lastIndexOf('\n') <= LONGEST_WRAPPED_LINE
  );
}

function isWellKnown(sentence: Sentence): boolean {
  const words = sentence.words.filter(isCounted);
  return (
    words.filter(({ match }) => match !== 'unknown').length >= words.length * LEAST_KNOWN_SHARE
  );
}

/** "With lamb", on a line of its own above that flavour's list. */
function isFlavourName({ pieces, first, last, words }: Sentence): boolean {
  const opensWithLink = hasRole(words[0], 'with') || (isLink(words[0]) && isLink(words[1]));
  return pieces.length === 1 && last.mark === 'line' && opensWithLink && opensSentence(first);
}

function startsSomethingElse(last: Sentence, next: Sentence): boolean {
  const { text, first, isFootnote } = next;
  return (
    isFlavourName(next) ||
    (isFootnote && !last.isFootnote) ||
    DOSED_ADDITIVE.test(text) ||
    captionOf(first) !== null
  );
}

function isAName({ items, words, kind }: Sentence): boolean {
  return kind !== 'note' && items.length === 1 && nameOf(words).length <= MOST_WORDS_IN_A_NAME;
}

/** A name among other names is an ingredient, whatever its words: "Daily Health Blend". */
function isOneOfTheNames(last: Sentence, next: Sentence, later: Sentence[]): boolean {
  if (!isAName(last) || !isAName(next)) return false;
  const resumesAt = later.findIndex(({ kind }) => kind === 'list');
  const isSetAlike = (other: Sentence) => isAName(other) && other.last.joint === last.last.joint;
  if (resumesAt !== -1 && [next, ...later.slice(0, resumesAt)].every(isSetAlike)) return true;
  return wrapsToNextLine(last) && isBrief(next) && countRecognised(next.items) > 0;
}

function continuesList(last: Sentence, next: Sentence, later: Sentence[]): boolean {
  const hasSeveralFoods = countRecognised(next.items) > 1;
  if (endsInMidair(last.last))
    return next.kind !== 'prose' || hasSeveralFoods || next.items.every(isBrief);
  if (startsSomethingElse(last, next) || isFlavourName(last)) return false;
  if (isOneOfTheNames(last, next, later)) return true;

  if (wrapsToNextLine(last)) {
    if (next.kind === 'noise') return next.words.some(isCounted) || /^[\d(]/.test(next.text);
    return next.kind === 'list' || (next.kind === 'prose' && hasSeveralFoods);
  }
  const isAPhrase =
    !isBrief(next) || hasRole(next.words[0], 'with') || (DOSE.test(next.text) && !isAName(last));
  const isASentence = last.last.mark === 'stop' && !hasSeveralFoods && isAPhrase;
  return next.kind === 'list' && isWellKnown(next) && !isASentence;
}

/** An unknown word above a list is a title, unless the list too has one item on each line. */
function leadsIntoList(last: Sentence, next: Sentence): boolean {
  return (
    next.kind === 'list' &&
    (endsInMidair(last.last) || isWellKnown(last) || next.pieces.length === 1)
  );
}

function continuesOther(kind: Sentence['kind'], last: Sentence, next: Sentence): boolean {
  if (!wrapsToNextLine(last)) return false;
  if (kind === 'noise') return leadsIntoList(last, next);
  if (kind === 'prose') return next.kind === 'prose';
  if (endsInMidair(last.last)) return true;
  const isStillDenied =
    next.kind !== 'list' && next.words.some(({ stance }) => stance === 'denied');
  return kind === 'note' ? countRecognised(next.items) < 3 : isStillDenied;
}

function canOpenList({ kind, words, items }: Sentence): boolean {
  return countRecognised(items) > 0 || (kind === 'noise' && words.some(isCounted));
}

/** Under a heading that promises a list, the first words are one whatever they look like. */
function groupSentences({
  kind: section,
  text,
}: Section): { kind: Sentence['kind']; sentences: Sentence[] }[] {
  const promisesList = section !== 'opening' && section !== 'other';
  const groups: ReturnType<typeof groupSentences> = [];
  splitSentences(joinCaptions(readPieces(text))).forEach((next, index, sentences) => {
    const [group, last] = [groups.at(-1), sentences[index - 1]];
    const continues =
      group &&
      last &&
      (group.kind === 'list'
        ? continuesList(last, next, sentences.slice(index + 1, index + 1 + MOST_ODD_NAMES))
        : continuesOther(group.kind, last, next));
    if (continues) {
      group.sentences.push(next);
      if (group.kind === 'noise') group.kind = next.kind;
    } else {
      const kind = promisesList && !last && canOpenList(next) ? 'list' : next.kind;
      groups.push({ kind, sentences: [next] });
    }
  });
  return groups;
}

export function splitPassages(sections: Section[]): Passage[] {
  return sections.flatMap((section, sectionIndex) =>
    groupSentences(section).map(({ kind, sentences }, index, groups): Passage => {
      const pieces = sentences.flatMap((sentence) => sentence.pieces);
      const next = groups[index + 1];
      return {
        kind,
        pieces,
        items: splitItems(kind === 'list' ? withoutCaption(pieces) : pieces),
        section: section.kind,
        opensSection: index === 0,
        followedBy: next?.kind ?? sections[sectionIndex + 1]?.kind ?? null,
        sequel: next?.sentences[0]?.text ?? '',
      };
    }),
  );
}
