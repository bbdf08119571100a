import { allAt, type Guidance } from './kitchen-food';

const never = (advice: string): Guidance => ({ level: 'never', advice });

const ALLIUM = {
  advice: 'Damages red blood cells, whether raw, cooked or powdered. Signs can take days to show.',
  cat: never(
    'Damages red blood cells, whether raw, cooked or powdered, and it takes very little in a cat. Signs can take days to show.',
  ),
};

const TARTARIC_ACID = {
  advice: 'Can cause kidney failure. No amount is known to be harmless.',
  cat: never('Can cause kidney failure in dogs. Less is known about cats, so don’t risk it.'),
};

export const POISONOUS = allAt('never', [
  {
    name: 'Chocolate',
    also: `choc, choccy, choco, cocoa, cacao, brownie, fudge, truffle, nutella, oreo, easter egg,
      tiramisu, milk chocolate, chocolate milk, chocolate chip, chocolate cake, chocolate bar`,
    mayHold: 'milk, soy, nuts',
    advice:
      'Its theobromine can cause a racing heart, tremors and seizures. Cocoa and dark chocolate hold the most.',
  },
  { name: 'Grapes', also: 'grape juice, grape jelly', ...TARTARIC_ACID },
  {
    name: 'Raisins',
    also: 'sultana, currant, dried fruit, trail mix, muesli, granola',
    ...TARTARIC_ACID,
  },
  {
    name: 'Fruit cake',
    also: `fruitcake, mince pie, mincemeat, christmas cake, christmas pudding, hot cross bun,
      malt loaf, fruit loaf, teacake, panettone, stollen, eccles cake, welsh cake, carrot cake,
      scone, bread pudding`,
    holds: 'raisins, wheat',
    mayHold: 'egg, butter, nuts',
    advice:
      'Such baking often holds raisins, which can cause kidney failure, and some holds alcohol.',
  },
  { name: 'Tamarind', ...TARTARIC_ACID },
  { name: 'Cream of tartar', ...TARTARIC_ACID },
  { name: 'Onion', also: 'shallot, scallion, spring onion, onion powder, onion ring', ...ALLIUM },
  {
    name: 'Garlic',
    also: 'aioli, garlic bread, garlic powder, garlic clove',
    ...ALLIUM,
    dog: never(
      'Damages red blood cells. The trace in some dog treats is unlikely to harm, but cloves and powder are far stronger.',
    ),
  },
  { name: 'Leek', ...ALLIUM },
  { name: 'Chives', ...ALLIUM },
  {
    name: 'Xylitol',
    also: 'birch sugar, sweetener, sugar free, sugarfree, sugarless, gum, chewing gum, bubble gum',
    advice:
      'This sweetener, found in much sugar-free gum and baking, makes a dog’s blood sugar crash and can injure the liver.',
    cat: never('This sweetener poisons dogs. That hasn’t been seen in cats, but don’t risk it.'),
  },
  {
    name: 'Coffee and tea',
    also: `coffee, coffee bean, espresso, latte, cappuccino, caffeine, tea, tea bag, teabag, matcha,
      cola, coke, kola nut, guarana, mocha, energy drink, red bull`,
    holds: 'caffeine',
    advice:
      'Caffeine, also in cola and energy drinks, can cause a racing heart, tremors and seizures. Grounds and tea bags hold the most.',
  },
  {
    name: 'Alcohol',
    also: `beer, lager, wine, cider, prosecco, champagne, vodka, whisky, whiskey, rum, gin, tequila,
      brandy, liquor, liqueur, baileys, cocktail, eggnog, egg nog`,
    advice: 'A small drink can slow a pet’s breathing and lower its temperature and blood sugar.',
  },
  {
    name: 'Macadamia nuts',
    also: 'macadamia, queensland nut',
    advice: 'They cause weak back legs, vomiting, tremors and fever.',
    cat: never('They poison dogs. Less is known about cats, so don’t risk it.'),
  },
  {
    name: 'Black walnuts',
    holds: 'walnuts',
    advice: 'They can cause vomiting, weak back legs and tremors, above all when mouldy.',
    cat: never('They poison dogs. Less is known about cats, so don’t risk it.'),
  },
  {
    name: 'Raw dough',
    also: 'dough, yeast dough, bread dough, pizza dough, sourdough starter, raw bread, raw pizza',
    mayHold: 'wheat, yeast',
    advice: 'Yeast keeps working in the stomach, where the dough swells and makes alcohol.',
  },
  { name: 'Hops', advice: 'Fresh or left from brewing, they can cause a dangerous fever.' },
  {
    name: 'Wild mushrooms',
    also: 'mushroom, toadstool, fungus, fungi',
    holds: 'mushrooms',
    advice: 'Some destroy the liver or kidneys, and they are hard to tell from harmless ones.',
  },
  {
    name: 'Mouldy food',
    also: `mouldy, moldy, mould, mold, rotten, compost, blue cheese, stilton, roquefort,
      gorgonzola`,
    holds: '',
    advice: 'Some moulds, including that of ripe blue cheese, can cause tremors and seizures.',
  },
  { name: 'Nutmeg', advice: 'A spoonful can cause confusion, a racing heart and seizures.' },
]);

export const HARMFUL = allAt('never', [
  {
    name: 'Cooked bones',
    also: `bone, chicken bone, turkey bone, pork bone, lamb bone, beef bone, ham bone, fish bone,
      steak bone, rib, chicken wing, drumstick, carcass`,
    holds: '',
    advice: 'They splinter, and can choke a pet or block or pierce the gut.',
  },
  {
    name: 'Corn on the cob',
    also: 'cob, corn cob, corncob',
    holds: 'corn',
    advice: 'The cob isn’t digested and can block the gut. Cut the kernels off.',
  },
  {
    name: 'Fruit stones',
    also: 'stone, pit, apricot kernel',
    holds: '',
    advice: 'They can block the gut, and their kernels release cyanide when chewed.',
  },
  {
    name: 'Green or raw potato',
    also: `green potato, raw potato, potato peel, potato sprout, sprouted potato, sprouting potato,
      green tomato, unripe tomato, tomato leaf, tomato leaves, tomato plant`,
    holds: 'potato',
    advice:
      'Green potatoes, their sprouts, tomato plants and unripe tomatoes hold solanine, which is poisonous.',
  },
  {
    name: 'Raw beans',
    also: 'raw kidney bean, dried bean, dried kidney bean, uncooked bean, uncooked kidney bean',
    holds: 'pulses',
    advice: 'Until they are boiled, their lectins cause severe vomiting and diarrhoea.',
  },
  {
    name: 'Raw fish',
    also: 'raw salmon, raw trout, smoked salmon, sushi, sashimi',
    holds: 'fish',
    advice:
      'Raw or cold-smoked salmon and trout can carry an infection that kills dogs. Cook fish through.',
    cat: never('It can carry parasites, and some kinds destroy vitamin B1. Cook fish through.'),
  },
  {
    name: 'Fat trimmings',
    also: 'grease, bacon grease, bacon fat, lard, dripping, crackling, turkey skin',
    holds: '',
    advice: 'One fatty helping can inflame the pancreas.',
    cat: never('So much fat causes vomiting and diarrhoea.'),
  },
  {
    name: 'Mixed nuts',
    holds: 'nuts',
    advice: 'A mix often holds macadamias or raisins, which poison dogs.',
  },
  {
    name: 'Rhubarb and star fruit',
    also: 'rhubarb, star fruit, starfruit',
    holds: 'rhubarb',
    advice: 'Their oxalates can injure the kidneys. Rhubarb leaves hold the most.',
  },
  {
    name: 'Avocado',
    advice: 'The flesh can cause vomiting and diarrhoea, and the stone can block the gut.',
  },
  {
    name: 'Salt',
    also: 'soy sauce, brine, salt dough',
    advice: 'Don’t add it to food. A large amount causes vomiting, tremors and seizures.',
  },
  {
    name: 'Sweets',
    also: `candy, gummy, gummy bear, jelly bean, marshmallow, lollipop, liquorice, licorice,
      toffee`,
    holds: 'sugar',
    advice: 'Some hold xylitol, chocolate or raisins, and wrappers can block the gut.',
  },
  {
    name: 'Seasoned dishes',
    also: `curry, chilli, chili, spicy, jalapeno, salsa, guacamole, hummus, pesto, stuffing,
      bolognese, lasagne, lasagna, soup, stew, sauce, ketchup, baked bean, fried rice, kebab,
      hot pepper, chilli pepper, chili pepper, black pepper, ramen, instant noodle, pot noodle,
      stock cube, bouillon, gravy granule, baby food`,
    holds: '',
    advice:
      'Curries, sauces, soups, dips, stock cubes and even baby food often hold onion or garlic, and hot spice upsets the stomach.',
  },
]);
