import { expect, test } from 'vitest';
import { mentionsIn } from '../mentions';
import { meaningOfTag } from '../sensitivity-tags';
import { allNames, splitNames } from './term';
import { FOODS, TERMS } from './terms';

test('every parent and every hidden food is a term', () => {
  const referred = Object.values(TERMS).flatMap(({ parents = [], mayHide = [], usually = [] }) =>
    [parents, mayHide, usually].flat(),
  );
  expect(referred.filter((id) => !(id in TERMS))).toEqual([]);
});

function idsIn(name, { usually }) {
  return mentionsIn(name)
    .map(({ id }) => id)
    .filter((id) => id !== usually);
}

test('every name is read as its own term and no other, but for true homographs', () => {
  const misread = Object.entries(TERMS).flatMap(([id, term]) =>
    allNames(term).filter((name) => idsIn(name, term).join() !== id),
  );
  expect(new Set(misread)).toEqual(new Set(['Hühnereiweiß', 'legume']));
});

test('an English name of several words is still read in the plural', () => {
  const plural = (name) => `${name.replace(/(?<=o|sh|ch)$/, 'e').replace(/(?<![aeo])y$/, 'ie')}s`;
  const misread = Object.entries(TERMS).flatMap(([id, term]) =>
    splitNames(term.en)
      .filter((name) => / .*[a-rt-z]$/.test(name))
      .map(plural)
      .filter((name) => idsIn(name, term).join() !== id),
  );
  expect(misread).toEqual([]);
});

test('the id of every food works as a sensitivity tag', () => {
  const ids = Object.keys(FOODS).filter((id) => FOODS[id].en && FOODS[id].kind !== 'assorted');
  expect(ids.filter((id) => !meaningOfTag(id).ids.includes(id))).toEqual([]);
});
