import fc from 'fast-check';
import { expect, it } from 'vitest';
import { samplePet } from '../../test/sample-records';
import { mergeCells } from './cells';
import { changedValues, toFields, toValues } from './record-fields';
import { stampEdit, stampNew } from './stamps';

/** Few names and stamps, so that clashes and ties are common. */
const name = fc.constantFrom('name', 'note', 'foods');
const value = fc.oneof(fc.constant(null), fc.nat(3), fc.string(), fc.array(fc.boolean()));
const liveCells = fc.dictionary(name, fc.tuple(fc.nat(3), value));
const cells = fc.option(liveCells, { freq: 20 });

it('merges to the same record in any order, however often', () => {
  fc.assert(
    fc.property(cells, cells, cells, (first, second, third) => {
      const merged = mergeCells(mergeCells(first, second), third);
      expect(mergeCells(third, mergeCells(second, first))).toEqual(merged);
      expect(mergeCells(first, mergeCells(second, third))).toEqual(merged);
      expect(mergeCells(merged, second)).toBe(merged);
    }),
  );
});

it('lets an edit win over what it replaced, whatever the clock', () => {
  fc.assert(
    fc.property(liveCells, name, value, fc.integer(), (before, field, written, now) => {
      const edited = stampEdit(before, { [field]: written }, now);
      expect(mergeCells(before, edited)[field][1]).toEqual(written);
    }),
  );
});

it('gives a pet back as it was saved, whatever its tags are called', () => {
  const pet = samplePet({ sensitivities: ['Chicken', '__proto__', 'name', 'Eiweiß', 'a:b'] });
  const stored = JSON.stringify(stampNew({}, toValues('pet', pet), 1));
  expect(toFields('pet', JSON.parse(stored))).toEqual(pet);
});

it('treats each sensitivity as a field of its own, in any letter case', () => {
  const before = samplePet({ sensitivities: ['beef', 'chicken', 'egg'] });
  expect(changedValues('pet', before, { sensitivities: ['Chicken', 'egg', 'fish'] })).toEqual({
    'sensitivity:beef': null,
    'sensitivity:chicken': 'Chicken',
    'sensitivity:fish': 'fish',
  });
});
