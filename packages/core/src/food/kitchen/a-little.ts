import { allAt } from './kitchen-food';

const CUT_SMALL = 'Raw or cooked, plain, and cut small.';
const WINDY = 'A small piece, cooked and plain. More causes wind.';
const BERRIES = 'A few, fresh or frozen, without sugar.';
const BOILED = 'A spoonful, cooked and plain.';

export const A_LITTLE = allAt('little', [
  {
    name: 'Carrot',
    advice: CUT_SMALL,
    cat: { level: 'little', advice: 'Cooked soft, plain, and cut small.' },
  },
  { name: 'Celery', advice: CUT_SMALL },
  { name: 'Cucumber', advice: 'Fresh, not pickled, and cut small.' },
  { name: 'Courgette', also: 'zucchini', advice: CUT_SMALL },
  { name: 'Green beans', also: 'string bean, french bean', advice: BOILED },
  { name: 'Peas', also: 'snap pea, snow pea, mangetout', advice: 'A few, fresh or frozen.' },
  {
    name: 'Bell pepper',
    also: 'pepper, sweet pepper, capsicum',
    advice: 'A strip without seeds or stem. Never hot peppers.',
  },
  { name: 'Lettuce', also: 'romaine', advice: 'A washed leaf, without dressing.' },
  { name: 'Broccoli', advice: WINDY },
  { name: 'Cauliflower', advice: WINDY },
  { name: 'Cabbage', advice: WINDY },
  { name: 'Brussels sprouts', advice: WINDY },
  { name: 'Asparagus', advice: 'A tip or two, cooked and plain.' },
  { name: 'Parsnip', advice: BOILED },
  {
    name: 'Pumpkin',
    also: 'butternut, butternut squash',
    advice: 'A spoonful, cooked or tinned plain. Not pie filling.',
  },
  { name: 'Blueberries', advice: BERRIES },
  { name: 'Strawberries', advice: BERRIES },
  { name: 'Raspberries', advice: BERRIES },
  { name: 'Blackberries', advice: BERRIES },
  { name: 'Cranberries', advice: BERRIES },
  { name: 'Banana', advice: 'A small piece, peeled. It is sugary.' },
  {
    name: 'Melon',
    also: 'cantaloupe, honeydew',
    advice: 'A small piece, without seeds. The rind can block the gut.',
  },
  { name: 'Pineapple', advice: 'A small piece. The skin and core can block the gut.' },
  { name: 'Rice', advice: BOILED },
  {
    name: 'Oats',
    also: 'oatmeal, porridge',
    mayHold: 'milk',
    advice: 'A spoonful, cooked in water, without sugar or raisins.',
  },
  {
    name: 'Pasta',
    also: 'spaghetti, macaroni, noodle',
    holds: 'wheat',
    mayHold: 'egg',
    advice: 'A spoonful, cooked, without sauce.',
  },
]);
