import { allAt } from './kitchen-food';

const LEAN_AND_PLAIN = 'Cook it through, without seasoning, and take off bones, skin and fat.';
const STONED = 'A little ripe flesh only. The stone can block the gut, and is poisonous if chewed.';
const LEAFY = 'A few cooked leaves, and none for a pet with kidney trouble or bladder stones.';
const SALTY = 'Very salty and fatty, so a scrap at most.';

const MEAT_AND_FISH = allAt('care', [
  { name: 'Chicken', advice: LEAN_AND_PLAIN },
  { name: 'Turkey', advice: LEAN_AND_PLAIN },
  { name: 'Duck', advice: LEAN_AND_PLAIN },
  { name: 'Beef', also: 'steak, mince, veal', advice: LEAN_AND_PLAIN },
  { name: 'Pork', also: 'pork chop', advice: LEAN_AND_PLAIN },
  { name: 'Lamb', also: 'mutton, lamb chop', advice: LEAN_AND_PLAIN },
  {
    name: 'Liver',
    mayHold: 'chicken, beef, lamb, pork',
    advice: 'Cooked, in small pieces, and seldom: its vitamin A builds up, above all in cats.',
  },
  { name: 'Ham and bacon', also: 'ham, bacon, gammon, prosciutto', holds: 'pork', advice: SALTY },
  {
    name: 'Sausage and deli meat',
    also: 'sausage, hot dog, hotdog, salami, pepperoni, chorizo, bologna, deli meat, lunch meat',
    holds: '',
    mayHold: 'pork, beef, chicken, turkey, wheat, milk, soy',
    advice: `${SALTY} Give none that lists onion or garlic.`,
  },
  {
    name: 'Burgers and fried meat',
    also: `burger, hamburger, cheeseburger, meatball, fried chicken, chicken nugget,
      rotisserie chicken`,
    holds: '',
    mayHold: 'beef, pork, lamb, chicken, wheat, milk, egg, soy',
    advice:
      'Most are fatty, and seasoned with onion or garlic. Give a scrap only if you know it has neither, and no bone.',
  },
  {
    name: 'Raw bones',
    also: 'bone, marrow bone',
    holds: '',
    mayHold: 'beef, lamb, pork, chicken',
    advice:
      'Ask your vet first: they can break teeth, block the gut and carry bacteria. Give only one too large to swallow, and watch.',
  },
  {
    name: 'Stock and gravy',
    also: 'stock, broth, bone broth, gravy',
    holds: '',
    mayHold: 'chicken, beef, pork, lamb, fish, wheat, yeast',
    advice: 'Only home-made, without salt, onion, garlic or leek. Bought kinds usually hold them.',
  },
  { name: 'Egg', also: 'egg yolk, egg white', advice: 'Cook it through, without salt or butter.' },
  { name: 'Salmon', advice: 'Cooked, plain and boned. Don’t give it raw or smoked.' },
  {
    name: 'White fish',
    also: 'fish, cod, haddock, pollock, tilapia',
    holds: 'fish',
    advice: 'Cooked, plain and boned, without batter.',
  },
  {
    name: 'Tuna',
    also: 'tuna fish',
    advice: 'Cooked, or tinned in water, and seldom, since it carries mercury.',
    cat: {
      level: 'care',
      advice:
        'Cooked, or tinned in water, and seldom. It lacks nutrients that cats need, and some then refuse their own food.',
    },
  },
  { name: 'Sardines', also: 'pilchard', advice: 'Tinned in water, without salt or sauce.' },
  { name: 'Prawns', also: 'shrimp', advice: 'Cooked and plain, without shell, head or tail.' },
]);

const DAIRY = allAt('care', [
  {
    name: 'Cheese',
    also: 'cheddar, mozzarella, parmesan, cottage cheese, cream cheese, string cheese',
    advice:
      'A small cube of a plain, mild kind. It is fatty, and its lactose upsets many stomachs. No blue cheese, and none with onion, garlic or chives.',
  },
  {
    name: 'Milk',
    also: 'dairy, cow milk, goat milk',
    advice: 'A spoonful at most. Most grown pets digest lactose poorly, and get diarrhoea.',
  },
  {
    name: 'Yoghurt',
    also: 'yogurt, greek yoghurt, greek yogurt, kefir',
    advice: 'A spoonful, plain and unsweetened. Check that it lists no xylitol.',
  },
  {
    name: 'Butter and cream',
    also: 'butter, cream, whipped cream, sour cream',
    holds: 'butter, cream',
    advice: 'A lick at most. So much fat upsets the stomach, and can inflame the pancreas.',
  },
  {
    name: 'Ice cream',
    also: 'icecream, custard, rice pudding',
    holds: 'milk, sugar',
    mayHold: 'egg, nuts, soy',
    advice:
      'A lick of a plain kind at most, and none with chocolate, coffee, raisins, macadamias or xylitol.',
  },
]);

const FRUIT = allAt('care', [
  { name: 'Apple', also: 'apple core', advice: 'A slice or two, without the core and pips.' },
  { name: 'Pear', advice: 'A slice or two, without the core and pips.' },
  { name: 'Cherries', advice: STONED },
  { name: 'Peach', also: 'nectarine', advice: STONED },
  { name: 'Plum', advice: STONED },
  { name: 'Apricot', advice: STONED },
  { name: 'Mango', advice: 'A little peeled flesh. The stone can block the gut.' },
  { name: 'Watermelon', also: 'water melon', advice: 'A cube or two, without rind and seeds.' },
  {
    name: 'Orange',
    also: 'satsuma, clementine, mandarin, tangerine',
    advice: 'One segment at most, without peel and pips, whose oils upset the stomach.',
    cat: {
      level: 'care',
      advice: 'Best left out. The oils of the peel, pith and pips are poisonous to cats.',
    },
  },
  {
    name: 'Dried cranberries',
    holds: 'cranberries',
    advice: 'Read the pack first: give none with raisins, grape juice or xylitol. Then one or two.',
  },

  {
    name: 'Coconut',
    also: 'coconut oil',
    advice: 'A pinch, unsweetened, since its fat loosens stools. No coconut water.',
  },
  {
    name: 'Tomato',
    also: 'cherry tomato, grape tomato, plum tomato',
    advice: 'Ripe flesh only. Leaves, stems and green fruit are poisonous.',
  },
]);

const VEGETABLES = allAt('care', [
  { name: 'Potato', advice: 'Peeled, boiled or baked, and plain. Never raw, green or sprouting.' },
  { name: 'Sweet potato', advice: 'Peeled, cooked and plain.' },
  { name: 'Sweetcorn', also: 'corn, sweet corn, maize', advice: 'Plain kernels, never the cob.' },
  {
    name: 'Shop mushrooms',
    also: 'mushroom, button mushroom',
    holds: 'mushrooms',
    advice: 'Only kinds sold as food, cooked without onion, garlic or butter.',
  },
  { name: 'Spinach', advice: LEAFY },
  { name: 'Kale', advice: LEAFY },
  {
    name: 'Beans and lentils',
    also: 'bean, kidney bean, lentil, chickpea',
    holds: 'pulses',

    advice: 'A spoonful, well cooked and plain. Raw dried beans are poisonous.',
  },
]);

const CUPBOARD = allAt('care', [
  {
    name: 'Peanut butter',
    also: 'peanutbutter',
    holds: 'peanuts',
    advice: 'Read the jar first: give none with xylitol or birch sugar. Then a thin smear.',
  },
  { name: 'Peanuts', advice: 'One or two, shelled and unsalted. They are fatty.' },
  {
    name: 'Other nuts',
    also: 'nut, almond, cashew, hazelnut, pistachio, pecan, walnut',
    holds: 'nuts',

    advice:
      'Best left out: they are fatty and can choke. Never macadamias, black walnuts, mixed nuts, or fallen or mouldy ones.',
  },
  {
    name: 'Bread',
    also: 'toast, bagel, crust, cracker',
    holds: 'wheat',
    mayHold: 'yeast, milk, egg, soy, rye, barley',
    advice: 'A corner, baked and plain. None with raisins, onion, garlic or xylitol.',
  },
  {
    name: 'Cake and biscuits',
    also: 'cake, biscuit, cookie, muffin, pancake, waffle, doughnut, donut, pastry, croissant',
    holds: 'wheat, sugar',
    mayHold: 'egg, butter, nuts, soy, oats',
    advice: 'A crumb at most, and none with chocolate, raisins, macadamias or xylitol.',
  },
  {
    name: 'Pizza',
    also: 'pizza crust',
    holds: 'wheat, cheese, tomato, yeast',
    mayHold: 'pork, beef, chicken',
    advice: 'A bit of bare, baked crust at most. The sauce usually holds onion and garlic.',
  },
  {
    name: 'Crisps and chips',
    also: 'crisp, chip, fries, french fries, potato chip',
    holds: 'potato',
    mayHold: 'corn, wheat, milk',
    advice: `${SALTY} Flavoured kinds often hold onion or garlic.`,
  },
  {
    name: 'Popcorn',
    holds: 'corn',
    mayHold: 'butter',
    advice: 'A few pieces without salt, sugar or butter. Pick out unpopped kernels.',
  },
  { name: 'Honey', advice: 'A dab at most, and none for the very young or a pet with diabetes.' },
  { name: 'Olive oil', advice: 'A few drops on food. More loosens stools and adds many calories.' },
]);

export const WITH_CARE = [MEAT_AND_FISH, DAIRY, FRUIT, VEGETABLES, CUPBOARD].flat();
