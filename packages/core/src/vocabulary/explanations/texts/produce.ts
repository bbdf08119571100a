import type { Descriptions } from './description';

const VEGETABLES: Descriptions = {
  vegetables:
    'Vegetables add fibre, colour and small amounts of vitamins. Fresh ones are mostly water.',
  nightshades:
    'A plant of the same family as the potato and the tomato. Only a small amount is used.',
  potato:
    'A starchy tuber, used fresh or as dried flakes. It supplies energy and binds kibble, often in place of grain.',
  'sweet potato':
    'A starchy root that supplies energy, fibre and beta-carotene, often in place of grain. It is no close relative of the potato.',
  tapioca:
    'Starch from the root of the cassava plant, with almost no protein. It binds or thickens a food, often in place of grain.',
  carrot: 'A root vegetable, used fresh or dried. It adds fibre, colour and beta-carotene.',
  pumpkin:
    'The flesh of a pumpkin or other squash. It adds soluble fibre, moisture and beta-carotene.',
  squash:
    'A sweet relative of the pumpkin, most often butternut. It adds soluble fibre, moisture and beta-carotene.',
  beet: 'A sweet root vegetable. It adds fibre, and the red kind adds colour.',
  'beet + pulp':
    'What is left of sugar beet once the sugar has been taken out. It is added for fibre, and holds little sugar.',
  peppers: 'The fruit of the pepper plant, fresh or ground as paprika. It adds colour and taste.',
  tomato:
    'Ripe tomato, used dried or as a paste. It adds fibre, taste and the red pigment lycopene.',
  spinach:
    'A leafy vegetable, usually added in small amounts. It brings fibre, folate and vitamin K.',
  broccoli:
    'A vegetable of the cabbage family, usually added in small amounts. It brings fibre and vitamins C and K.',
  kale: 'A leafy cabbage, usually added in small amounts. It brings fibre, beta-carotene and vitamin K.',
  cabbage: 'A leafy vegetable. It adds fibre and a little vitamin C.',
  cauliflower: 'A vegetable of the cabbage family. It adds fibre and few calories.',
  celery:
    'A stalk or root vegetable, added for fibre and taste. As a powder it is also used to cure meat, since it is rich in nitrate.',
  fennel:
    'A plant that tastes of aniseed. Its bulb is used as a vegetable and its seed as a spice.',
  courgette: 'A soft summer squash, also called zucchini. It adds moisture and a little fibre.',
  lettuce: 'A salad leaf that is nearly all water. It adds a little fibre.',
  watercress: 'A peppery leaf of the cabbage family. It adds small amounts of fibre and vitamins.',
  artichoke: 'A vegetable of the daisy family. It is added for inulin, a soluble fibre.',
  turnip: 'A root vegetable of the cabbage family, whose leaves are used too. It adds fibre.',
  parsnip: 'A sweet, pale root related to the carrot. It adds starch and fibre.',
  asparagus: 'The young shoots of the asparagus plant. They add fibre and folate.',
  mushroom: 'An edible fungus, usually dried. It adds fibre and a savoury taste.',
  greens: 'The leaves of a vegetable or herb. They add fibre and small amounts of vitamins.',
  '{plants} + greens':
    'The leaves of the {name} plant. They add fibre and small amounts of vitamins.',
  seaweed: 'Seaweed or other algae, usually dried and ground. It adds fibre and minerals.',
  kelp: 'A brown seaweed, dried and ground. It adds minerals, above all iodine.',
  spirulina:
    'A blue-green microbe that is grown in ponds and dried. It is rich in protein and pigments, but little is used.',
  microalgae:
    'Single-celled algae, grown in tanks and dried. Some kinds are added for the omega-3 fat DHA.',
  'seaweed + oil': {
    title: 'algae oil',
    text: 'Oil from algae that are grown in tanks. It supplies the omega-3 fat DHA without fish.',
  },
  '{seaweed} + meal': 'Seaweed, dried and ground. It adds fibre and minerals, above all iodine.',
};

const FRUIT: Descriptions = {
  fruit: 'Fruit adds fibre, natural sugar and plant pigments. Most recipes hold only a little.',
  apple: 'Apple, used fresh or dried. It adds the soluble fibre pectin and a little sweetness.',
  banana: 'A starchy, sweet fruit. It adds taste, fibre and potassium.',
  blueberry: 'A berry that is rich in blue plant pigments. Most recipes hold only a little.',
  cranberry:
    'A sour red berry that brings fibre, fruit acids and plant pigments. Most recipes hold only a little.',
  goji: 'A small red berry of the nightshade family, usually dried. It adds plant pigments and sweetness.',
  pomegranate:
    'A red fruit, used dried or as an extract. It is added in small amounts for its polyphenols.',
  citrus:
    'Oranges, lemons or their relatives, mostly as peel or an extract. They add fibre, scent and plant compounds called flavonoids.',
  raspberry: 'A soft red berry. It adds fibre and plant pigments, in small amounts.',
  blackberry: 'A soft, dark berry. It adds fibre and plant pigments, in small amounts.',
  strawberry: 'A soft red fruit. It adds taste and a little vitamin C.',
  blackcurrant:
    'A dark berry that is rich in vitamin C. It is no relative of the dried grapes that are called currants.',
  papaya: 'A tropical fruit, usually dried. It adds fibre, and when raw holds the enzyme papain.',
  pineapple:
    'A tropical fruit, usually dried. It adds fibre, and when raw holds the enzyme bromelain.',
  pear: 'Pear, used fresh or dried. It adds fibre and a little sweetness.',
  rosehip: 'The fruit of the wild rose, dried and ground. It adds fibre and vitamin C.',
  avocado: 'An oily fruit, used as flesh or meal. It adds fat and fibre.',
  olive: 'An oily fruit. It adds unsaturated fat and polyphenols.',
  apricot: 'The flesh of the fruit, without its stone. It adds fibre and beta-carotene.',
  mango: 'A sweet tropical fruit. It adds fibre and beta-carotene.',
};

const PSYLLIUM = {
  title: 'psyllium',
  text: 'The seed of a small herb, or its husk. It is a soluble fibre that swells into a gel with water.',
};

const HERBS: Descriptions = {
  'other plants':
    'A plant, herb or spice. The app knows its name, but has nothing more particular to say of it.',
  herb: {
    title: 'herbs',
    text: 'Leaves of scented plants, dried. A pinch is added for smell and taste.',
  },
  spice: {
    title: 'spices',
    text: 'Scented seeds, roots or bark, ground. A pinch is added for smell and taste.',
  },
  rosemary: 'A scented kitchen herb. It adds taste, and helps to keep fat from going rancid.',
  'rosemary + extract':
    'An antioxidant taken from rosemary leaves. A tiny amount slows fat from going rancid.',
  'rosemary + oil':
    'A scented oil from rosemary leaves. A tiny amount adds smell and slows fat from going rancid.',
  '{other plants} + oil':
    'Oil pressed or distilled from {name}. Oils from seeds supply fat, and those from leaves are added for their scent.',
  'tea + tree + oil':
    'A strong-smelling oil distilled from an Australian shrub. It is unrelated to tea, and is not a food.',
  'borage + oil':
    'Oil pressed from the seeds of borage, or starflower. It is added for GLA, an omega-6 fat.',
  'primrose + oil':
    'Oil pressed from the seeds of the evening primrose. It is added for GLA, an omega-6 fat.',
  'safflower + oil': 'Oil pressed from safflower seeds. It supplies calories and omega-6 fats.',
  yucca:
    'A desert plant, used as a powder or an extract. Makers add a trace with the aim of making stools smell less.',
  chicory:
    'The root of a plant related to the dandelion, dried or as an extract. It is added for inulin, a soluble fibre that gut bacteria ferment.',
  'chicory + inulin':
    'A soluble fibre taken from chicory root. It is added as food for gut bacteria.',
  psyllium: PSYLLIUM,
  'psyllium + seeds': PSYLLIUM,
  'psyllium + hulls': PSYLLIUM,
  chia: 'A small seed that swells in water. It adds fibre and the omega-3 fat ALA.',
  hemp: 'The seed of the hemp plant. It adds oil, protein and fibre.',
  amaranth: 'A tiny seed that is used like a grain. It supplies starch and some protein.',
  carob:
    'The sweet pod of a Mediterranean tree, ground. It looks and tastes like cocoa, but is unrelated.',
  miscanthus:
    'A tall grass, dried and ground. It is nearly all fibre, and adds bulk with few calories.',
  'miscanthus + grass':
    'A tall grass that is grown as a crop and ground. It is nearly all fibre, and adds bulk with few calories.',
  grass: 'Grass, dried and ground. It adds fibre.',
  parsley: 'A green kitchen herb. A pinch is added for smell and colour.',
  turmeric:
    'A yellow spice from a root related to ginger. It adds colour, from its pigment curcumin.',
  ginger: 'A hot, scented root. A pinch is added as a spice.',
  cinnamon: 'The ground bark of a tropical tree. A pinch is added as a spice.',
  tea: 'Tea leaves, usually green and as an extract. A tiny amount slows fat from going rancid.',
  marigold:
    'Orange flower petals, dried or as an extract. They are added for the yellow pigment lutein.',
  'marigold + meal':
    'Orange flower petals, dried and ground. They are added for the yellow pigment lutein.',
  thyme: 'A kitchen herb of the mint family. A pinch is added for smell and taste.',
  sage: 'A kitchen herb with grey, scented leaves. A pinch is added for smell and taste.',
  oregano: 'A pungent kitchen herb of the mint family. A pinch is added for smell and taste.',
  marjoram: 'A mild kitchen herb related to oregano. A pinch is added for smell and taste.',
  basil: 'A sweet-smelling kitchen herb. A pinch is added for smell and taste.',
  mint: 'Peppermint, spearmint or a relative, dried or as an extract. It is added for its fresh smell.',
  dill: 'A feathery kitchen herb. A pinch is added for smell and taste.',
  aniseed: 'A seed that tastes like liquorice. A pinch is added for its smell.',
  fenugreek: 'A seed of the pea family that smells like maple syrup. A pinch is added as a spice.',
  cumin: 'An earthy-tasting seed of the carrot family. A pinch is added as a spice.',
  yarrow:
    'A meadow flower of the daisy family, dried. It is a traditional herb, added in very small amounts.',
  caraway: 'A scented seed of the carrot family. A pinch is added as a spice.',
  clove:
    'The dried flower bud of a tropical tree. A trace is added for its scent, or to help fat keep.',
  dandelion:
    'The leaves or root of the common weed, dried. The root holds the soluble fibre inulin.',
  chamomile: 'A daisy-like flower, dried. It is a traditional herb, added in very small amounts.',
  nettle: 'Nettle leaves, which lose their sting when dried. They add a little fibre and minerals.',
  'milk thistle':
    'The seed of a purple thistle, a traditional herb. It has nothing to do with milk.',
  burdock: 'The root of a plant of the daisy family, dried. It holds the soluble fibre inulin.',
  marshmallow:
    'The root of a marsh plant, and not the sweet. It holds a soluble fibre that turns slippery in water.',
  liquorice: 'A sweet-tasting root, dried or as an extract. A little is added for taste.',
  lavender: 'A scented flower, dried. A trace is added for its smell.',
  juniper: 'The scented berry of a conifer. A trace is added as a spice.',
  'juniper + fruit': {
    title: 'juniper berries',
    text: 'The scented berries of a conifer. A trace is added as a spice.',
  },
  aloe: 'Gel from the leaves of a succulent plant, usually concentrated. Only a trace is used.',
  ginseng:
    'An Asian root, dried or as an extract. It is a traditional herb, added in very small amounts.',
  echinacea:
    'The purple coneflower, dried or as an extract. It is a traditional herb, added in very small amounts.',
  catnip: 'A herb of the mint family. It is added because its scent attracts many cats.',
  valerian: 'A strong-smelling root. Its scent attracts many cats.',
  smoke: 'Wood smoke, usually caught in water. A trace is added for smell and taste.',
  'smoke + flavouring':
    'Wood smoke that has been caught in water and filtered. A trace is added for smell and taste.',
};

const TOXINS: Descriptions = {
  onion: 'A bulb of the allium family. It gets into foods as a seasoning, often in stock or gravy.',
  leek: 'A vegetable of the onion family. It gets into foods as a seasoning.',
  chives: 'A herb of the onion family. It gets into foods as a seasoning.',
  garlic: 'A bulb of the onion family. Some dog foods and treats hold a little for taste.',
  'garlic + oil':
    'The pungent oil of garlic, a bulb of the onion family. A trace is added for taste.',
  grapes: 'Grapes, fresh or dried. Raisins, sultanas and baking currants are all dried grapes.',
  tamarind: 'The sour pulp of a tropical pod. It is rich in tartaric acid, as grapes are.',
  'cream of tartar':
    'Tartaric acid or its salt, which comes from grapes. It is used in baking and to add sourness.',
  xylitol: 'A sweetener, also called birch sugar. It is found in sugar-free foods made for people.',
  chocolate: 'Cocoa, or something made from it. It holds the stimulants theobromine and caffeine.',
  'chocolate + hulls': {
    title: 'cocoa shells',
    text: 'The husks of cocoa beans. Like chocolate, they hold theobromine.',
  },
  caffeine: 'A stimulant found in coffee, guarana and cola nuts. It has no use in a pet’s food.',
  macadamia: 'An oily nut from Australia. It is found in biscuits and nut mixes made for people.',
  alcohol: 'Ethanol, or a drink that holds it. It has no use in a pet’s food.',
  'raw dough': 'Unbaked dough with live yeast. It goes on rising, and makes alcohol as it does.',
  hops: 'The flowers that make beer bitter. They are also found in some herbal mixes.',
  'propylene glycol':
    'A slightly sweet, synthetic liquid. It holds moisture, which keeps a food soft.',
};

export const FROM_PRODUCE: Descriptions = { ...VEGETABLES, ...FRUIT, ...HERBS, ...TOXINS };
