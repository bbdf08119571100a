import { describe, expect, test } from 'vitest';
import { CORPUS_TAGS, LABEL_CORPUS } from '../../../test/label-corpus';
import { findInIngredients, worstFinding } from '../../food/findings';
import { holdsUnknownFood } from '../../vocabulary/mentions';
import { readCorrectedIngredients, readLabel } from './read-label';

describe.each(LABEL_CORPUS)('$style', ({ text, fromPhoto, first, count, avoid, caution }) => {
  const read = () => readLabel(text, { fromPhoto });

  test('gives its list, undoubted', () => {
    const { ingredients, doubts } = read();
    expect(ingredients).toHaveLength(count);
    expect(ingredients[0]).toBe(first);
    expect([...doubts, ...ingredients.filter(holdsUnknownFood)]).toEqual([]);
  });

  test('gives its findings and no others', () => {
    const { ingredients, alsoListed, namedElsewhere } = read();
    const findingOn = (tag) =>
      worstFinding(
        findInIngredients([...ingredients, ...alsoListed, ...namedElsewhere], {
          species: 'dog',
          sensitivities: [tag],
        }),
      );
    const tagsWith = (finding) => new Set(CORPUS_TAGS.filter((tag) => findingOn(tag) === finding));
    expect(tagsWith('avoid')).toEqual(new Set(avoid?.split(' ')));
    expect(tagsWith('caution')).toEqual(new Set(caution?.split(' ')));
  });

  test('reads back as itself from the correction box', () => {
    const { ingredients } = read();
    expect(readCorrectedIngredients(ingredients.join('\n')).ingredients).toEqual(ingredients);
  });
});
