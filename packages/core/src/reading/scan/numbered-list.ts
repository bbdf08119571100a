import { distance } from 'fastest-levenshtein';
import { keyOfItem } from '../../food/coverage';
import { oldestFirst } from '../../values/lists';
import { holding, isMisreadingOf, weave, without } from './item-lists';
import type { Scan } from './scan';

const WORD = /[\p{L}\p{N}]+/gu;

/** An item that the owner retyped. */
interface Mend {
  wrong: string;
  right: string;
}

const wordsOf = (item: string): string[] => item.match(WORD) ?? [];

function isRetyping({ wrong, right }: Mend): boolean {
  const [before, after] = [keyOfItem(wrong), keyOfItem(right)];
  const isCompleted = before.split(' ').every((word) => after.includes(word));
  return isCompleted || distance(before, after) * 2 <= before.length;
}

/** Mends of pieces of the list that a further photo has since shown whole, or split another way. */
function overtakenMends({ listEdits }: Scan, read: string[]): Mend[] {
  return listEdits
    .flatMap(({ removed, added }) =>
      without(removed, read).flatMap((wrong) =>
        added.ingredients.map((right) => ({ wrong, right })),
      ),
    )
    .filter(isRetyping);
}

/** Carries a mended word over to the item that now stands where the mended one did. */
function withMendedWord(
  list: string[],
  { wrong, right }: Mend,
  { arrangement, listEdits }: Scan,
): string[] {
  const [misread, ...otherMisread] = without(wordsOf(wrong), wordsOf(right));
  const [meant, ...otherMeant] = without(wordsOf(right), wordsOf(wrong));
  if (!misread || !meant || otherMisread.length + otherMeant.length > 0) return list;

  const place = arrangement.indexOf(right);
  const wasShown = holding([...arrangement, ...listEdits.flatMap(({ removed }) => removed)]);
  return list.map((item, index) => {
    const mended = item.replace(WORD, (word) => (word === misread ? meant : word));
    const isInPlace =
      place >= 0 && [-1, 1].some((side) => list[index + side] === arrangement[place + side]);
    return !wasShown(item) && (isInPlace || wasShown(mended)) ? mended : item;
  });
}

/** The list as it is now read, with the owner's edits laid over it. */
export function numberedList(scan: Scan, read: string[], added: string[]): string[] {
  const { listEdits, arrangement } = scan;
  if (listEdits.length === 0) return read;
  const removed = listEdits.flatMap((edit) => edit.removed);
  const everAdded = [...added, ...listEdits.flatMap((edit) => edit.added.ingredients)];
  const wasKept = holding(arrangement);
  const mends = overtakenMends(scan, [...read, ...everAdded]);

  // A further photo may misread a word that the owner has already put right.
  const mended = mends
    .reduce((list, mend) => withMendedWord(list, mend, scan), read)
    .map((item) =>
      wasKept(item) ? item : (everAdded.find((right) => isMisreadingOf(item, right)) ?? item),
    );
  const kept = without(mended, without(removed, added));

  // Once the owner has seen the fuller list and saved it, only what they left in it stays.
  const isShownAnew = (item: string) =>
    without(wordsOf(item), kept.flatMap(wordsOf)).length === 0 &&
    wordsOf(item).some(holding(without(kept, arrangement).flatMap(wordsOf)));
  const absorbed = mends
    .map(({ right }) => right)
    .filter((right) => !wasKept(right) || isShownAnew(right));
  const standing = without(added, absorbed);
  // Only what one edit added is in order: another member's item has no place among it.
  const byEdit = oldestFirst(listEdits).map((edit) =>
    standing.filter(holding(edit.added.ingredients)),
  );
  return [kept, ...byEdit].reduce(weave, arrangement.filter(holding([...kept, ...standing])));
}
