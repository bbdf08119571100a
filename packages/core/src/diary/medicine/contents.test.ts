import { expect, test } from 'vitest';
import { foodWith } from '../../../test/sample-foods';
import { reasonsToAsk, sourcesOutside } from './contents';

const chew = (contents) => ({ name: 'Flea chew', flavouring: null, label: null, ...contents });
const labelled = (...ingredients) => ({ label: foodWith({ name: null, ingredients }) });

test.each([
  [{}, []],
  [{ name: 'Apoquel', flavouring: 'Unflavoured' }, []],
  [{ flavouring: 'Beef' }, ['lists']],
  [{ flavouring: 'pork, BEEF-flavoured' }, ['lists']],
  [{ flavouring: 'Liver' }, ['may-hide']],
  [{ flavouring: 'meat flavour' }, ['may-hide']],
  [{ name: 'Beef worming chew' }, ['lists']],
  [labelled('Corn starch', 'Beef flavouring', 'Glycerin'), ['lists']],
  [labelled('Water', 'Xylitol'), ['toxic']],
  [labelled(), ['no-ingredients']],
])('for a dog that reacts to beef, %j gives %j', (contents, codes) => {
  const reasons = reasonsToAsk(chew(contents), { species: 'dog', sensitivities: ['beef'] });
  expect(reasons.map(({ code }) => code)).toEqual(codes);
});

test.each([
  [{}, []],
  [{ flavouring: 'Venison' }, []],
  [{ flavouring: 'Beef flavour' }, ['beef']],
  [labelled('Pork liver powder', 'Venison'), ['pork']],
])('in a trial of venison, %j brings in %j', (contents, sources) => {
  const diet = [foodWith({ ingredients: ['Venison', 'Potato'] })];
  expect(sourcesOutside(diet, chew(contents))).toEqual(sources);
});
