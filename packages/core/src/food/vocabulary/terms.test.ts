import { expect, test } from 'vitest';
import { mentionsIn } from '../mentions';
import { meaningOfTag } from '../sensitivity-tags';
import { allNames } from './term';
import { FOODS, TERMS } from './terms';

test('every parent and every hidden food is a term', () => {
  const referred = Object.values(TERMS).flatMap(({ parents = [], mayHide = [], usually = [] }) =>
    [parents, mayHide, usually].flat(),
  );
  expect(referred.filter((id) => !(id in TERMS))).toEqual([]);
});

test('every name is read as its own term and no other, but for one true homograph', () => {
  const misread = Object.entries(TERMS).flatMap(([id, term]) =>
    allNames(term).flatMap((name) => {
      const ids = mentionsIn(name)
        .map((mention) => mention.id)
        .filter((other) => other !== term.usually);
      return ids.join() === id ? [] : [`${name} is ${id}, read as ${ids.join()}`];
    }),
  );
  expect(misread).toEqual([
    'legume is legumes, read as legumes,vegetables',
    'légume is vegetables, read as legumes,vegetables',
  ]);
});

test('the id of every food works as a sensitivity tag', () => {
  const ids = Object.keys(FOODS).filter((id) => FOODS[id].en && FOODS[id].kind !== 'assorted');
  expect(ids.filter((id) => !meaningOfTag(id).ids.includes(id))).toEqual([]);
});
