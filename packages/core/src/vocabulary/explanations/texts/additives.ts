import type { Descriptions } from './description';

const FOR_THE_BUYER = 'It changes how the food looks to the buyer, and adds no nourishment.';

const COLOURS: Descriptions = {
  colourings: { title: 'added colour', text: `A dye or pigment. ${FOR_THE_BUYER}` },
  'artificial colours': `A manufactured dye or pigment. ${FOR_THE_BUYER}`,
  'natural colours': `A pigment of a kind that is found in plants, algae or insects. ${FOR_THE_BUYER}`,
  'Red 3': `A manufactured pink dye, also called erythrosine or E127. ${FOR_THE_BUYER}`,
  'Red 40': `A manufactured red dye, also called Allura Red or E129. ${FOR_THE_BUYER}`,
  'Yellow 5': `A manufactured yellow dye, also called tartrazine or E102. ${FOR_THE_BUYER}`,
  'Yellow 6': `A manufactured orange dye, also called Sunset Yellow or E110. ${FOR_THE_BUYER}`,
  'Blue 1': `A manufactured blue dye, also called Brilliant Blue or E133. ${FOR_THE_BUYER}`,
  'Blue 2': `A manufactured blue dye, also called indigotine or E132. ${FOR_THE_BUYER}`,
  annatto: `An orange pigment from the seeds of a tropical shrub. ${FOR_THE_BUYER}`,
  carmine: `A red pigment made from cochineal insects. ${FOR_THE_BUYER}`,
  'titanium dioxide': 'A white mineral pigment. It makes a food look paler, like poultry or fish.',
  'iron oxide':
    'A red, yellow or black mineral pigment. It is there for colour, and not as a source of iron.',
  caramel: 'Sugar that has been heated until it is dark. It colours a food or its gravy brown.',
};

const PRESERVATIVES: Descriptions = {
  preservatives:
    'A preservative makes a food keep longer. It slows mould and bacteria, or stops fat from going rancid.',
  antioxidants:
    'Antioxidants slow fat from going rancid. They can be plant extracts or manufactured.',
  BHA: 'Butylated hydroxyanisole, a manufactured antioxidant. It slows fat from going rancid.',
  BHT: 'Butylated hydroxytoluene, a manufactured antioxidant. It slows fat from going rancid.',
  TBHQ: 'Tertiary butylhydroquinone, a manufactured antioxidant. It slows fat from going rancid.',
  ethoxyquin:
    'A manufactured antioxidant. It has mostly been used to keep fish meal from spoiling.',
  'propyl gallate':
    'A manufactured antioxidant, often used with BHA. It slows fat from going rancid.',
  sorbates:
    'Sorbic acid or one of its salts, such as potassium sorbate. It stops mould and yeast from growing in a moist food.',
  benzoates:
    'Benzoic acid or one of its salts. It stops yeast and bacteria from growing in an acid food.',
  sulphites:
    'Preservatives that give off sulphur dioxide. They keep meat looking red and smelling fresh.',
  nitrites: 'Curing salts, as used in ham. They keep meat pink and hold back bacteria.',
  propionates: 'Propionic acid or one of its salts, as used in bread. It stops mould from growing.',
  'citric acid':
    'The acid of lemons, made by fermentation. It helps antioxidants to keep fat fresh, and adjusts acidity.',
  'lactic + acid':
    'The acid of yogurt, usually made by fermenting sugar and not from milk. It adds sourness and helps a food to keep.',
  'malic + acid': 'The acid of apples. It adds sourness and helps a food to keep.',
  'lipoic + acid':
    'A sulphur compound that is found in small amounts in meat. It is added to some dog foods as an antioxidant.',
  vinegar: 'A weak acid, made by fermentation. It adds sourness and helps a food to keep.',
};

const TEXTURES: Descriptions = {
  thickeners:
    'A thickener turns the water in a food into gravy or jelly. It also keeps the pieces from settling.',
  gums: 'A soluble fibre from seeds, sap, seaweed or microbes. A little thickens a gravy or sets a jelly.',
  carrageenan: 'A gelling agent taken from red seaweed. It sets a wet food into a loaf or a jelly.',
  'guar gum':
    'A soluble fibre ground from guar beans. A little thickens a wet food and keeps it from separating.',
  'xanthan gum': 'A thickener that bacteria make from sugar. A little keeps a gravy smooth.',
  'cassia gum':
    'A gelling agent ground from the seeds of a senna plant. It sets a wet food, usually with another gum.',
  'locust bean gum':
    'A thickener ground from the seeds of the carob tree. It gives a wet food a soft, springy set.',
  agar: 'A gelling agent taken from red seaweed. It sets a wet food, as gelatin would.',
  alginate:
    'A gelling agent taken from brown seaweed. It holds chunks together or thickens a gravy.',
  emulsifiers: 'An emulsifier, usually made from fat. It keeps fat and water from separating.',
  glycerin:
    'A sweet, syrupy liquid made from fats or oils. It holds moisture, which keeps a treat soft.',
  water:
    'Water is added so that a food can be mixed and cooked. It has no calories, which is why wet and dry foods are best compared without it.',
  jelly: 'The liquid round the pieces of a wet food. It is mostly water, with a thickener.',
  'mineral oil':
    'A clear oil refined from petroleum. A trace keeps powders such as vitamin mixes from making dust.',
};

const TASTES: Descriptions = {
  sugar:
    'Sugar or syrup of some kind. A little browns a food and adds taste as it cooks, and more keeps a treat soft.',
  molasses: 'The dark syrup that is left from refining sugar. It sweetens, colours and binds.',
  honey: 'Honey is mostly sugar. It sweetens a treat and keeps it moist.',
  maltodextrin:
    'Starch that has been partly broken down into a bland powder. It carries flavours or binds a treat.',
  sweeteners: 'A sweet substance other than ordinary sugar. It adds taste or keeps a treat moist.',
  sorbitol:
    'A sweet sugar alcohol that keeps a treat soft. It is a different substance from xylitol.',
  xylose:
    'A simple sugar that browns with protein to give a roasted taste. It is a different substance from xylitol.',
  flavouring: 'A concentrated taste, mixed in or sprayed on. Only a small amount is used.',
  'natural flavouring':
    'A concentrated taste made from animals, plants or yeast, often from liver. Only a small amount is used.',
  'natural and artificial flavours':
    'A mix of concentrated tastes, some from animals or plants and some manufactured. Only a small amount is used.',
  'added flavours':
    'A manufactured flavour or a seasoning. A very small amount is added for smell and taste.',
};

const UNSPECIFIC: Descriptions = {
  compounds: 'A salt or an acid. Such compounds carry a nutrient or adjust a food’s acidity.',
  'additive classes':
    'This names the job that an additive does. It doesn’t say which substance does it.',
  'other additives':
    'An additive that is used in small amounts. The app knows its name, but has nothing more particular to say of it.',
};

export const OTHER_ADDITIVES: Descriptions = {
  ...COLOURS,
  ...PRESERVATIVES,
  ...TEXTURES,
  ...TASTES,
  ...UNSPECIFIC,
};
