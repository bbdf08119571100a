import { describe, expect, test } from 'vitest';
import { levelFor } from '../../../test/labels';

describe('for a dog that is sensitive to chicken', () => {
  test.each([
    ['avoid', 'With lamb: lamb, rice, minerals. With chicken: chicken, rice, minerals.'],
    ['avoid', 'Ingredients\nTuna:\nTuna (55%), rice.\n\nChicken:\nChicken (55%), rice.'],
    ['avoid', 'Ingredients: Chicken: heart, liver, stomach'],
    ['avoid', 'Ingredients: lamb, rice, gravy*. *Made from chicken.'],
    ['avoid', 'Ingredients: lamb, rice. Contains chicken.'],
    ['avoid', 'Ingredients: lamb, rice. Contains 2% or less of: salt, chicken fat.'],
    ['avoid', 'Ingredients: lamb, rice. Additives: chicken flavouring 200 mg'],
    ['avoid', 'Ingredients: lamb, rice, Best before 2028\npeas, chicken fat, salt.'],
    ['avoid', 'Ingredients: Non-GMO chicken, rice.'],
    ['avoid', 'Lamb, rice, peas, barley.\n\nFreshly prepared deboned British chicken'],
    ['avoid', 'lamb, rice, no added sugar, chicken fat'],
    ['avoid', 'Ingredients: lamb, oats\nno added salt\nchicken fat\npeas'],
    ['avoid', 'Ingredients: lamb, oats.\nNo added salt, chicken fat, peas.'],
    ['avoid', 'Lamb, rice, oats, additives (chicken digest).'],
    ['avoid', 'Ingredients (contains chicken): lamb, rice.'],
    ['avoid', 'Never frozen chicken, peas, potato.'],
    ['avoid', 'Lamm, Erbsen, Reis. Ohne Getreide: Huhn, Erbsen, Karotten.'],
    ['avoid', 'Lamb, rice, peas.\nNo nasties\nChicken fat'],
    ['suitable', 'Lamb, rice, peas. Free from: beef, chicken, wheat gluten, soya.'],
    ['avoid', 'Sans céréales\nPoulet 60%, carottes'],
    ['avoid', 'Ingredients: lamb, rice. Protein 9%, fat 5%. Allergy advice: contains chicken.'],
    ['avoid', 'Ingredients: lamb, crude protein 9%, crude fat 5%, ch1cken meal, salt.'],
    ['caution', 'Ingredients: lamb, rice. No fillers, just chicken.'],
    ['caution', 'Ingredients: lamb, rice. No soy, may contain chicken.'],
    ['caution', 'Ingredients: lamb, rice. We cannot guarantee that it is free from chicken.'],
    ['caution', 'Ingredients: lamb, rice. Baked on the same line as chicken treats.'],
    ['caution', 'Lamb, rice, peas. Protein 9%, fat 5%.\nWith game: animal derivatives, minerals.'],
    ['caution', 'Ingredients: rice, dried thicken, peas.'],
    ['suitable', 'Ingredients: lamb, rice. Grain free, no beef, chicken, or soy.'],
    ['suitable', 'Ingredients: lamb, rice. A lamb recipe free from soy, chicken, beef and egg.'],
    ['caution', 'Composition : agneau, riz. Convient aux animaux allergiques au poulet.'],
    ['suitable', 'Zusammensetzung: Lammherz, -leber, -lunge, Reis.'],
    ['caution', 'Ingredients: lamb, rice. May contain traces of egg, chicken and fish.'],
    ['caution', 'Chicken Dinner for dogs\nIngredients: rice, peas, salt.'],
    ['caution', 'Ingredients: lamb, zorblax, rice, peas, salt.'],
    ['caution', 'Zorblax\nRice\nPeas\nBarley\nSalt'],
    ['caution', 'Ingredients: Zorblax.\nRice, peas, barley, salt.'],
    ['caution', 'Frango, arroz, farinha de milho, sal.'],
    ['suitable', 'Ingredients: lamb, rice. No beef, chicken, wheat or soy.'],
    ['suitable', 'Free from: wheat, chicken, beef, soy\nIngredients: lamb, rice.'],
    ['suitable', 'Made without beef,\nchicken or soy.\nIngredients: lamb, rice.'],
    ['suitable', 'A chicken-free recipe. Ingredients: lamb, rice.'],
    ['caution', 'Ingredients: lamb, rice. Not chicken-free.'],
    ['caution', 'Ingredients: lamb, rice. 99% chicken free.'],
    ['caution', 'Ingredients: lamb, rice (98% chicken-free).'],
    ['suitable', 'Ingredients: lamb, rice. 100% chicken free.'],
    ['avoid', 'Ingredients: 95% chicken free range, rice.'],
    ['caution', "Ingredients: lamb, rice. This lamb recipe isn't 100% chicken free."],
    ['caution', 'Ingredients: lamb, rice. Not wheat, soy or chicken free.'],
    ['caution', 'Ingredients: lamb, rice. This lamb recipe may contain chicken.'],
    ['caution', 'May contain chicken.\nIngredients: lamb, rice.'],
    ['caution', 'Composición: cordero, arroz. No está libre de pollo.'],
    ['caution', 'Ingredients: lamb, rice. No. 1 for chicken lovers'],
    ['caution', 'Lamb, rice, peas. No added sugar, chicken, barley.'],
    ['caution', 'Lamb, rice, peas. No added sugar; ch1cken; barley.'],
    ['caution', 'Lamb, rice, peas. No added sugar, liver, barley.'],
    ['caution', 'Lamb, rice, peas. No wheat, chicken 60%, carrots.'],
    ['caution', 'Agneau, riz, pois. Sans céréales, poulet et carottes.'],
    ['suitable', 'Lamm, Reis, Erbsen. Ohne Zucker, Huhn und Soja.'],
    ['suitable', 'Lamb, rice, peas. No corn, chicken, soy.'],
    ['suitable', 'Lamb, rice, peas. Made without sugar, chicken and soy.'],
    ['suitable', 'Ingredients: lamb, rice. 0% chicken.'],
    ['suitable', 'Composition : agneau, riz\n0 % blé, 0 % poulet'],
    ['caution', 'Ingredients: 0% chicken, rice, peas.'],
    ['suitable', 'Ingredients: lamb, rice. 0% beef, chicken or soy.'],
    ['caution', 'Ingredients: lamb, peas. 0% chicken, rice, sunflower or rapeseed oil.'],
    ['avoid', 'chicken\npeas\npotato\nvitamins A, D3, E'],
    ['avoid', 'lamb * rice * chicken * peas'],
    ['avoid', 'Lamb\nRice\nDaily Health Formula\nChicken'],
    ['avoid', 'lamb, no added sugar, chicken fat, sunflower or rapeseed oil'],
    ['avoid', 'lamb, oats free from gluten, chicken, rice'],
    ['unknown', 'Ingredients: chicken, wheat and soy free.'],
    ['caution', 'Lamb, rice. Cannot be guaranteed free from chicken.'],
    ['caution', 'Lamb, rice. Chicken-free cannot be guaranteed.'],
    ['caution', "Lamb, rice. We can't promise it's free of egg, chicken or soy."],
    ['caution', 'Lamb, rice. Supposedly chicken free.'],
    ['caution', 'Lamb, rice.\nChicken free: no\nGrain free: yes'],
    ['caution', 'Lamm, Reis. Kann nicht garantiert frei von Huhn sein.'],
    ['caution', 'Agneau, riz. Ne peut être garanti sans poulet.'],
    ['suitable', 'Lamb, rice. Loved by dogsFree from corn, chicken and dairyRich in fibre'],
    ['suitable', 'Lamb, rice. Great for trainingWithout beef, egg or chickenZippered bag'],
    ['suitable', 'Lamb, rice. Chicken, soy and dairy free.'],
    ['suitable', "Lamb, rice. We don't add corn, chicken, or soy."],
    ['suitable', 'Lamb, rice. It is completely free from nasty stuff like chicken and soy.'],
    ['suitable', 'Lamb, rice.\nFree from:\n- wheat\n- chicken\n- dairy'],
    ['suitable', 'Lamb, rice, no artificial colours, flavours or preservatives'],
    ['unknown', 'Состав: курица, рис, кукуруза.'],
  ])('the verdict is %s on %j', (level, text) => {
    expect(levelFor('chicken', text)).toBe(level);
  });
});

test('a claim to be wheat gluten free lists no wheat', () => {
  expect(levelFor('wheat', 'Ingredients: duck, rice\nWheat gluten free | No soya')).toBe(
    'suitable',
  );
});

describe.each([false, true])('with fromPhoto %j, one wrong character', (fromPhoto) => {
  test.each([
    ['fish', 'sal.on'],
    ['wheat', "Wei'en"],
    ['egg', '.gg'],
    ['chicken', "'ollo"],
    ['corn', 'iorn'],
    ['beef', 'lalb'],
  ])('leaves %s possible in %j', (tag, word) => {
    const text = `Ingredients: ${'brown rice, '.repeat(12)}dried ${word}, salt.`;
    expect(levelFor(tag, text, { fromPhoto })).toBe('caution');
  });
});

test.each([
  ['avoid', 'beef', 'wortel, ui¹, mineralen. ¹biologisch'],
  ['avoid', 'wheat', 'carottes, bl&#233;, levure'],
  ['avoid', 'wheat', 'carottes, bl&amp;eacute;, levure'],
  ['caution', 'wheat', 'carottes, bl?, levure'],
  ['avoid', 'dairy', 'Karotten, KÃ¤se, Hefe'],
  ['caution', 'dairy', 'Karotten, K¤se, Hefe'],
])('a short word with an odd character is %s for %s in %j', (level, tag, text) => {
  expect(levelFor(tag, text)).toBe(level);
});

test('a biscuit that is only a serving lists no wheat', () => {
  expect(levelFor('wheat', 'Ingredients: oats, apple. 28 kcal per biscuit')).toBe('suitable');
});

test('the last of more ingredients than a product can number is still checked', () => {
  expect(levelFor('chicken', `${'rice, '.repeat(3000)}chicken.`)).toBe('avoid');
});

test.each([
  ['caution', 'chicken', 'lamb\tliver\trice'],
  ['caution', 'chicken', 'lamb ~ liver ~ rice'],
  ['caution', 'chicken', '<span>lamb</span><span>liver</span><span>rice</span>'],
  ['avoid', 'dairy', 'oats    rice    milk    peas'],
  ['suitable', 'chicken', 'lamb\tliver, brown\trice'],
  ['caution', 'chicken', 'rice, animal fat (usually pork)'],
  ['caution', 'chicken', 'rice, animal fat (other than pork)'],
  ['caution', 'chicken', 'Reis, Fleisch (außer Schwein)'],
  ['caution', 'chicken', 'riz, viandes (bœuf et autres)'],
  ['caution', 'chicken', 'rice, liver mostly from pork'],
  ['caution', 'chicken', 'rice, non-pork liver'],
  ['caution', 'chicken', 'rice, no-salt-added broth, peas'],
  ['caution', 'chicken', 'oats without gluten and chicken, rice'],
  ['caution', 'egg', 'lamb, rice. Egg free? No.'],
  ['caution', 'egg', 'lamb, rice.\nEgg free\tno'],
  ['caution', 'egg', 'Lamm, Reis. Kann Ei enthalten.'],
  ['suitable', 'egg', 'Lamm, Reis. Ohne Ei.'],
  ['caution', 'beef', 'lam, rijst. Kan ui bevatten.'],
  ['caution', 'chicken', 'lamb, rice. The kibble is coated with animal fat.'],
  ['caution', 'chicken', 'lamb, rice.\nFilling: digest.'],
  ['caution', 'BHA', 'lamb, rice. This food is preserved with BHA.'],
  ['caution', 'chicken', 'lamb, rice, peas.\nOther ingredients: zorblax, salt.'],
  ['caution', 'chicken', 'lamb, rice, ???, peas'],
  ['caution', 'chicken', 'lamb, rice, peas 鸡肉, oats, barley'],
  ['caution', 'soy', 'lamb, rice, 50y, peas'],
  ['caution', 'egg', 'Lamm, E (4%), Reis'],
  ['caution', 'egg', 'Lamm, El getrocknet, Reis'],
  ['suitable', 'egg', 'agneau, riz. Additifs : E1 (Fer) : 40 mg'],
  ['caution', 'corn', 'duck, coin syrup, peas'],
  ['suitable', 'beef', 'duck, coin syrup, peas'],
  ['avoid', 'chicken', 'duck*, rice, *equivalent to 9% duck and 4% chicken'],
  ['caution', 'chicken', 'duck*, rice, *with 2% animal fat'],
  ['caution', 'chicken', 'duck*, rice, peas, oats, *with 2% zorblax'],
  ['avoid', 'BHA', 'duck, rice, vitamin A 900 IU, zinc 20 mg, BHA'],
  ['caution', 'chicken', 'duck, rice, vitamin A 900 IU, zinc 20 mg, zorblax'],
  ['caution', 'fish', 'duck, rice, vitamin A 900 IU, zinc 20 mg, salon'],
  ['avoid', 'colours', 'duck, rice. Colourants, antioxidants.'],
  ['caution', 'chicken', 'duck consisting of duck hearts, liver, rice'],
  ['caution', 'chicken', 'duck, rice, oats, peas, dried vole flakes with rice'],
  ['caution', 'beef', 'duck, rice, cheese (milk, salt, rennet)'],
  ['suitable', 'chicken', 'duck, rice, cheese (milk, salt, rennet)'],
  ['avoid', 'sweet potato', 'Ente, SuBkartoffel, Reis'],
])('the verdict is %s for %s on the list %j', (level, tag, list) => {
  expect(levelFor(tag, `Ingredients: ${list}`)).toBe(level);
});
