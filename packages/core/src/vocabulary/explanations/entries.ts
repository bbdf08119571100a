import { once } from '../words/remember';
import { OTHER_ADDITIVES } from './texts/additives';
import { FROM_ANIMALS } from './texts/animals';
import { FROM_CROPS } from './texts/crops';
import type { Descriptions } from './texts/description';
import { ADDED_NUTRIENTS } from './texts/nutrients';
import { FROM_PRODUCE } from './texts/produce';

const DESCRIPTIONS: Descriptions = {
  ...FROM_ANIMALS,
  ...FROM_CROPS,
  ...FROM_PRODUCE,
  ...ADDED_NUTRIENTS,
  ...OTHER_ADDITIVES,
};

export interface Piece {
  id: string;
  /** It stands for its members too. */
  isGroup: boolean;
}

export interface Entry {
  key: string;
  pieces: Piece[];
  title: string | null;
  text: string;
}

function piecesOf(key: string): Piece[] {
  const pieces = key.split(' + ');
  return pieces.map((piece) => ({
    id: piece.replace(/[{}]/g, ''),
    isGroup: pieces.length === 1 || piece.startsWith('{'),
  }));
}

export const entries = once(() =>
  Object.entries(DESCRIPTIONS).map(([key, description]): Entry => ({
    key,
    pieces: piecesOf(key),
    ...(typeof description === 'string' ? { title: null, text: description } : description),
  })),
);

const describedIds = once(
  () => new Set(entries().flatMap(({ pieces }) => pieces.map(({ id }) => id))),
);

export function hasEntry(key: string): boolean {
  return key in DESCRIPTIONS;
}

/** Alone, or as a piece of a longer name. */
export function isDescribed(id: string): boolean {
  return describedIds().has(id);
}
