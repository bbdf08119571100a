import { termOf } from '../terms/terms';
import { entries, type Entry, type Piece } from './entries';
import { isPart, type Thing } from './things';

/** An entry, and the thing that stands for each of its pieces. */
export interface Fit {
  entry: Entry;
  things: Thing[];
  /** What the rest is made from, or else the main thing. */
  subject: Thing;
}

/** These only carry what is named beside them: "potassium sorbate" isn't there for its potassium. */
const CARRIERS = ['sodium', 'potassium', 'calcium', 'compounds', 'supplements', 'additive classes'];

function fills({ id, isGroup }: Piece, { term, lineage }: Thing): boolean {
  return isGroup ? lineage.includes(id) : id === lineage[0] || id === term;
}

function fitOf(entry: Entry, name: Thing[]): Fit | null {
  const exact = entry.pieces.map((piece) =>
    piece.isGroup ? undefined : name.find((thing) => fills(piece, thing)),
  );
  const things = entry.pieces.flatMap(
    (piece, at) =>
      exact[at] ?? name.find((thing) => fills(piece, thing) && !exact.includes(thing)) ?? [],
  );
  if (new Set(things.map(({ token }) => token)).size < entry.pieces.length) return null;
  const subject =
    things[entry.pieces.findIndex(({ isGroup }) => isGroup)] ??
    things.find(({ term }) => term !== null);
  return subject ? { entry, things, subject } : null;
}

const termCount = ({ things }: Fit) => things.filter(({ term }) => term !== null).length;

/** How many steps up their groups the things are from the entry. */
function distanceOf({ entry, things }: Fit): number {
  return entry.pieces.reduce((sum, { id }, at) => sum + (things[at]?.lineage.indexOf(id) ?? 0), 0);
}

function closestFirst(one: Fit, other: Fit): number {
  return (
    termCount(other) - termCount(one) ||
    other.things.length - one.things.length ||
    distanceOf(one) - distanceOf(other)
  );
}

function allFits(name: Thing[]): Fit[] {
  if (name.length === 0) return [];
  const ids = new Set(name.flatMap(({ lineage }) => lineage));
  const [best] = entries()
    .filter(({ pieces }) => pieces.every(({ id }) => ids.has(id)))
    .flatMap((entry) => fitOf(entry, name) ?? [])
    .sort(closestFirst);
  return best ? [best, ...allFits(name.filter((thing) => !best.things.includes(thing)))] : [];
}

function onlyDescribes(thing: Thing): boolean {
  const { term, isVague } = thing;
  if (term === null || CARRIERS.includes(term)) return true;
  return !isVague && (isPart(thing) || termOf(term).kind === 'class');
}

/** The entries that explain one name, in its order. There are several where a comma is missing. */
export function fitsOf(name: Thing[]): Fit[] {
  const fits = allFits(name);
  const main = fits.filter(({ things }) => !things.every(onlyDescribes));
  return main.length > 0
    ? main.sort((one, other) => one.subject.token.start - other.subject.token.start)
    : fits.slice(0, 1);
}
