import type { Descriptions } from './description';

const GRAINS: Descriptions = {
  grains: {
    title: 'cereals',
    text: 'Grains such as wheat, corn, barley or rice, whole or milled. Their starch supplies energy and holds kibble together.',
  },
  gluten:
    'The protein of a grain, left when its starch is washed out. It adds protein and binds the food.',
  wheat:
    'A cereal grain that is mostly starch, with some protein. It supplies energy, and its gluten helps to bind the food.',
  spelt:
    'An old kind of wheat, used for its starch. It holds gluten, and the app counts it as wheat.',
  wheatgrass:
    'The young leaves of wheat, cut before any grain forms. They add a little fibre, and the app counts them as wheat.',
  triticale: 'A cross of wheat and rye, used for its starch. The app counts it as both.',
  barley:
    'A cereal grain that supplies starch and soluble fibre. Pearled barley has had its husk and bran polished off.',
  rye: 'A cereal grain related to wheat. It supplies starch and fibre, and holds gluten.',
  oats: 'A cereal grain, used hulled, rolled or ground. It supplies starch and soluble fibre, with more fat and protein than most grains.',
  corn: 'A cereal grain, also called maize. Its starch supplies energy and shapes kibble, and it brings some protein and oil.',
  rice: 'A cereal grain that is nearly all starch once polished. It supplies energy and has a mild taste.',
  millet: 'A small, round cereal grain without gluten. It supplies starch and some fibre.',
  sorghum:
    'A cereal grain without gluten, also called milo. It supplies starch, much as corn does.',
  teff: 'A tiny cereal grain from East Africa, without gluten. It supplies starch and fibre.',
  buckwheat:
    'A starchy seed that is used like a grain. Despite its name, it is no relative of wheat.',
  quinoa:
    'A seed that is used like a grain, though it is no cereal. It supplies starch and some protein.',
  malt: 'Grain, usually barley, that has been sprouted and dried. It adds a sweet taste and a brown colour.',
  bread: 'Baked dough, usually of wheat, dried and crumbled. It adds starch and binds the food.',
  pasta: 'Shaped dough, usually of wheat. It adds starch and visible pieces.',
  semolina:
    'Coarse particles from milling a grain, usually wheat. They supply starch, with some bran and protein.',
  'bakery products':
    'A European group name for bread, biscuits, pasta and the like. They supply starch.',
  'brown + rice':
    'Rice with its bran left on. It supplies starch, with more fibre and minerals than white rice.',
  'brewers + rice':
    'Small pieces of white rice that broke off in milling. They supply the same starch as whole grains, at a lower price.',
  'broken + rice':
    'Pieces of white rice that broke off in milling. They supply the same starch as whole grains.',
  'wheat + gluten':
    'The protein of wheat, left when its starch is washed out. It adds protein, and gives the chunks of a wet food their meaty texture.',
  '{grains} + gluten':
    'The protein that is left when starch is taken from {name}. It raises a food’s protein figure, and is a different protein from the gluten of wheat.',
  'corn + gluten + meal':
    'The protein that is left when starch is taken from corn, dried and ground. It raises a food’s protein figure, and is a different protein from the gluten of wheat.',
  'corn + protein + meal':
    'A newer name for corn gluten meal: the protein that is left when starch is taken from corn. It raises a food’s protein figure without meat.',
  'corn + sugar': {
    title: 'corn syrup',
    text: 'A sugar syrup made from corn starch. It sweetens a soft food and keeps it moist.',
  },
  '{grains} + meal':
    '{name}, ground to a meal or flour. Its starch supplies energy and holds the food together.',
  '{grains} + bran':
    'The outer layer of the grain, taken off in milling. It adds fibre, with some oil and B vitamins.',
  '{grains} + bran + oil':
    'Oil taken from the outer layer of the grain. It supplies calories and omega-6 fat.',
  '{grains} + germ + oil':
    'Oil pressed from the germ of the grain. It supplies omega-6 fat and vitamin E.',
  '{grains} + bread': {
    title: '{name} bread or biscuit',
    text: 'Baked {name} dough, dried and broken up. It adds starch and crunch.',
  },
  '{grains} + germ':
    'The part of the grain that would sprout. It holds oil, protein and vitamin E.',
  '{grains} + germ + meal':
    'The germ of the grain, ground after its oil has been pressed out. It adds protein and fibre.',
  '{grains} + groats':
    'Kernels with their husks taken off, whole or coarsely cut. They supply starch and fibre.',
  '{grains} + grass':
    'The young leaves of {name}, cut before any grain forms. They add a little fibre and green colour.',
};

const PULSES_AND_SEEDS: Descriptions = {
  legumes: {
    title: 'pulses',
    text: 'The seeds of plants such as peas, beans and lentils. They supply starch, protein and fibre.',
  },
  soy: 'A bean that is rich in protein and oil. It is used beside meat or in place of it.',
  'soy sauce':
    'A salty sauce of fermented soybeans, often brewed with wheat. It is added for taste.',
  pea: 'A pulse that supplies starch, protein and fibre. It often takes the place of grain, and counts towards the protein figure.',
  chickpea:
    'A pulse, also called garbanzo, that supplies starch, protein and fibre. It often takes the place of grain.',
  lentil: 'A pulse that supplies starch, protein and fibre. It often takes the place of grain.',
  beans: 'Pulses that supply starch, protein and fibre. They often take the place of grain.',
  'green + beans':
    'The young pods of the bean plant, used as a vegetable. They add fibre and few calories.',
  lupin: 'A pulse that is high in protein and fibre and low in starch. It is used much as soy is.',
  peanut:
    'An oily seed of the bean family, often ground to a butter. It adds fat, protein and taste.',
  nuts: 'Nuts are oily seeds with a hard shell. They add fat, with some protein and fibre.',
  alfalfa:
    'A leafy fodder plant of the pea family, also called lucerne. Dried or concentrated, it adds fibre, protein and minerals.',
  flaxseed:
    'An oily seed, also called linseed. It supplies fibre and ALA, an omega-3 fat that differs from those in fish.',
  sunflower: 'The oily seed of the sunflower. It supplies omega-6 fat, protein and vitamin E.',
  rapeseed: 'An oily seed, also called canola. It supplies fat and protein.',
  sesame: 'A small, oily seed. It adds fat and a nutty taste.',
  coconut: 'The flesh of the coconut, or milk pressed from it. It adds saturated fat and fibre.',
  'soy + meal': {
    title: 'soybean meal',
    text: 'Soybeans, ground after their oil has been taken out. It is nearly half protein, and is used beside meat or in place of it.',
  },
  'rapeseed + meal':
    'Rapeseed, or canola, ground after its oil has been taken out. It adds protein and fibre.',
  'flaxseed + meal':
    'Ground flaxseed, often with much of its oil pressed out. It adds fibre, protein and some omega-3 fat.',
  'alfalfa + meal':
    'A leafy fodder plant of the pea family, dried and ground. It adds fibre, protein and minerals.',
  'flaxseed + seeds': {
    title: 'flaxseed',
    text: 'An oily seed, also called linseed. It supplies fibre and the omega-3 fat ALA.',
  },
  'sunflower + oil':
    'Oil pressed from sunflower seeds. It supplies calories and the omega-6 fat linoleic acid.',
  'soy + oil': 'Oil taken from soybeans. It supplies calories and the omega-6 fat linoleic acid.',
  'rapeseed + oil':
    'Oil pressed from rapeseed, also called canola. It supplies calories, with both omega-6 and omega-3 fats.',
  'flaxseed + oil':
    'Oil pressed from flaxseed. About half of it is ALA, an omega-3 fat that differs from those in fish.',
  'coconut + oil':
    'A mostly saturated fat pressed from coconut. It supplies calories, with very little omega-3 or omega-6.',
};

const YEASTS: Descriptions = {
  yeast:
    'A single-celled fungus, usually dried so that it can’t ferment. It adds a savoury taste, protein and B vitamins.',
  'selenium yeast':
    'Yeast that was grown with selenium and has taken it up. A tiny amount is added to supply that trace mineral.',
  'brewers + yeast':
    'Yeast left from brewing, dried so that it can’t ferment. It adds a savoury taste, protein and B vitamins.',
  'grains + distillers + yeast': {
    title: 'distillers yeast',
    text: 'Yeast left from fermenting grain, separated and dried. It adds protein and B vitamins.',
  },
  'yeast + extract': 'The soluble contents of yeast cells. It gives a strong savoury taste.',
  'hydrolysed + yeast':
    'Yeast whose cells have been broken open by enzymes. It adds a savoury taste, and fibre from the cell walls.',
};

/** Where two fit a name equally well, the earlier wins. */
const MADE_FROM_PLANTS: Descriptions = {
  '{plants} + flavouring': 'A concentrated taste of {name}. Only a small amount is used.',
  '{plants} + colourings': {
    title: '{name} colouring',
    text: 'A colour taken from a plant. It changes how the food looks to the buyer.',
  },
  '{plants} + oil':
    'A plant oil, pressed or extracted and then filtered. It supplies calories and unsaturated fats.',
  '{plants} + seeds + oil': {
    title: '{name} seed oil',
    text: 'Oil pressed from {name} seeds. It supplies calories and unsaturated fats.',
  },
  '{plants} + protein':
    '{name} with most of the starch and fibre taken out. It raises a food’s protein figure without meat.',
  'hydrolysed + {plants} + protein':
    '{name} protein that has been cut into small pieces. It is used for taste, and in some diets that vets prescribe.',
  '{plants} + starch':
    'The starch alone, washed out of the plant, with very little of its protein. It binds kibble or thickens gravy, and supplies energy.',
  'modified + {plants} + starch':
    '{name} starch, treated so that it stays smooth through cooking and storage. It thickens a gravy or binds a treat.',
  '{plants} + fibre':
    'The fibrous part of the plant, left when its starch, juice or oil is taken. It adds bulk with few calories.',
  '{plants} + flour':
    '{name}, dried and finely ground. It supplies energy and holds the food together.',
  '{plants} + meal': '{name}, dried and ground. In that form it mixes evenly into the food.',
  '{plants} + semolina': {
    title: '{name} middlings',
    text: 'Coarse particles and bits of husk left from milling {name}. They add fibre, with some starch and protein.',
  },
  '{plants} + by-products':
    'What is left of a crop after milling or pressing, such as bran, husks or pulp. It mostly adds fibre.',
  '{plants} + lecithin': 'A fatty substance taken from {name} oil. It keeps fat and water mixed.',
  '{plants} + glycerin':
    'A sweet, syrupy liquid made from plant oil. It holds moisture, which keeps a treat soft.',
  '{plants} + vinegar':
    'Vinegar fermented from {name}. It makes a food more acid, which helps it to keep.',
  '{plants} + pectin':
    'A soluble fibre taken from {name}. It forms a gel, which thickens the food.',
  '{plants} + seeds':
    'The seeds of the {name} plant, whole or ground. They add fibre, with some oil and protein.',
  '{plants} + hulls':
    'The outer coats of the seed or fruit, ground. They are nearly all fibre, and add bulk with few calories.',
  '{plants} + pulp':
    'What is left of a fruit or root once its juice has been taken. It is added for fibre.',
  '{plants} + pomace':
    'The skin, seeds and flesh that are left after pressing. It is added for fibre.',
  '{plants} + juice': 'Pressed juice, often concentrated. A little is added for colour or taste.',
  '{plants} + broth':
    'Water in which vegetables or other plants have been cooked. It gives a food moisture and taste.',
};

const UNNAMED: Descriptions = {
  plants: {
    title: 'plant material',
    text: 'Something that comes from plants. The label’s words say no more than that.',
  },
  'vegetable derivatives': {
    title: 'derivatives of vegetable origin',
    text: 'A European group name for what is left when crops are processed, such as bran, husks or beet pulp. It mostly adds fibre.',
  },
  'vegetable protein':
    'Protein concentrated from crops. It raises a food’s protein figure without meat, and gives chunks their texture.',
  'vegetable oil':
    'Oil pressed or extracted from plants. It supplies calories and unsaturated fats.',
  'vegetable fibre': 'The fibrous parts of plants. They add bulk with few calories.',
  'oils and fats':
    'A European group name for fat from animals or plants. It supplies calories and taste.',
  oil: 'Liquid fat. It supplies calories and carries taste.',
  flour: 'A milled crop, usually a grain. It supplies starch and holds the food together.',
  bran: 'The outer layer of a grain, taken off in milling. It adds fibre.',
  meal: 'Something that has been dried and ground. The word is used both for meat and for grain.',
  protein:
    'Protein that has been separated from a food. It raises the protein figure on the label.',
  starch:
    'The carbohydrate that plants store, washed out and dried. It binds kibble or thickens gravy, and supplies energy.',
  seeds: 'The seeds of plants, whole or ground. They add oil and fibre.',
  lecithin: 'A fatty substance found in oilseeds and egg yolk. It keeps fat and water mixed.',
};

export const FROM_CROPS: Descriptions = {
  ...GRAINS,
  ...PULSES_AND_SEEDS,
  ...YEASTS,
  ...MADE_FROM_PLANTS,
  ...UNNAMED,
};
