import type { Descriptions } from './description';

const VITAMINS: Descriptions = {
  vitamins:
    'Vitamins are added in tiny amounts, usually as a ready-made mix. They make up for what the other ingredients lack or lose in cooking.',
  'vitamin A':
    'A fat-soluble vitamin, also called retinol, that is found in liver and fish oil. It is added in a form that keeps well.',
  'beta-carotene':
    'The orange pigment of carrots. It is related to vitamin A, and is added as an antioxidant.',
  thiamine: {
    title: 'thiamine (vitamin B1)',
    text: 'A B vitamin, usually added as thiamine mononitrate or hydrochloride. Heat destroys it, so makers add more to cooked food.',
  },
  riboflavin: {
    title: 'riboflavin (vitamin B2)',
    text: 'A yellow B vitamin that is found in liver, milk and eggs. A tiny amount tops up what the other ingredients bring.',
  },
  niacin: {
    title: 'niacin (vitamin B3)',
    text: 'A B vitamin that is found in meat and fish. It is also called nicotinic acid, but is not nicotine.',
  },
  'pantothenic acid': {
    title: 'pantothenic acid (vitamin B5)',
    text: 'A B vitamin that is found in most foods. It is added as calcium pantothenate, which keeps better.',
  },
  'vitamin B6':
    'A B vitamin that is found in meat, fish and grains. It is usually added as pyridoxine hydrochloride.',
  biotin: {
    title: 'biotin (vitamin B7)',
    text: 'A B vitamin that is found in liver and egg yolk. A tiny amount tops up what the other ingredients bring.',
  },
  'folic acid': {
    title: 'folic acid (vitamin B9)',
    text: 'The manufactured form of folate, a B vitamin found in liver and leaves. A tiny amount tops up what the other ingredients bring.',
  },
  'vitamin B12':
    'A B vitamin that is found in animal foods but not in plants. The supplement is made by fermentation.',
  'vitamin C':
    'Ascorbic acid, often in a form that stands up to cooking. It is added as an antioxidant.',
  'vitamin D':
    'A fat-soluble vitamin that is found in oily fish, liver and eggs. It is added in tiny, measured amounts, usually as D3.',
  'vitamin E':
    'A fat-soluble vitamin and antioxidant that is found in plant oils. As a supplement it is there for the pet, and not to preserve the food.',
  tocopherols:
    'Forms of vitamin E, usually taken from plant oils. They are added to slow fat from going rancid.',
  'tocopherols + acetate': {
    title: 'vitamin E',
    text: 'Tocopherol acetate is a form of vitamin E that keeps well. It is there for the pet, and not to preserve the food.',
  },
  'vitamin K':
    'A fat-soluble vitamin. In pet food it is nearly always the manufactured form K3, or menadione.',
  choline:
    'A vitamin-like nutrient that is found in liver, eggs and soy. It is usually added as choline chloride, in larger amounts than the true vitamins.',
  inositol:
    'A vitamin-like substance that is found in grains and organ meats. A small amount is added with the vitamins.',
};

const BOUND_MINERAL =
  '{name} that is bound to amino acids or other small molecules, a form called a chelate. It is added to supply that mineral.';

const MINERALS: Descriptions = {
  minerals:
    'Minerals, such as calcium, phosphorus and zinc, are added as purified salts. They make up for what the other ingredients lack.',
  'salt + minerals': {
    title: 'mineral salts',
    text: 'Purified salts of minerals such as calcium, phosphorus and zinc. They make up for what the other ingredients lack.',
  },
  calcium:
    'A mineral that is plentiful in bone and scarce in meat. Recipes without much bone have it added.',
  phosphates:
    'Salts of phosphorus. They supply that mineral, and also hold water, adjust acidity or add taste.',
  phosphorus:
    'A mineral that is found in meat and bone. It is balanced against the food’s calcium.',
  'phosphoric acid':
    'A sour mineral acid. It makes a food more acid, for taste and keeping, and adds phosphorus.',
  sodium: 'A mineral, best known as half of table salt. It is added as one of several salts.',
  salt: 'Ordinary salt, or sodium chloride. It supplies both of those minerals.',
  potassium: 'A mineral that is found in meat and vegetables. It is added as one of several salts.',
  magnesium:
    'A mineral that is found in bone, grains and green leaves. A small amount tops up what they bring.',
  iron: 'A trace mineral that is found in liver and red meat. A small amount tops up what the other ingredients bring.',
  zinc: 'A trace mineral that is found in meat. A small amount tops up what the other ingredients bring.',
  copper:
    'A trace mineral that is found in liver. A tiny amount tops up what the other ingredients bring.',
  manganese:
    'A trace mineral that is found in whole grains. A tiny amount tops up what the other ingredients bring.',
  iodine:
    'A trace mineral, added in tiny amounts as a salt such as calcium iodate or potassium iodide.',
  selenium: 'A trace mineral, added in tiny, measured amounts, most often as sodium selenite.',
  cobalt: 'A trace mineral that forms part of vitamin B12. Only a tiny amount is added.',
  charcoal: 'Charred plant matter, ground fine. It colours a biscuit black.',
  clays: {
    title: 'clay or silica',
    text: 'A fine mineral powder. It keeps dry ingredients from caking, or binds them together.',
  },
  '{minerals} + sulphate':
    'A simple mineral salt, added to supply {name}. It is one of the commonest and cheapest forms.',
  '{minerals} + oxide':
    'A simple compound of {name} and oxygen. It is added to supply that mineral.',
  '{minerals} + chloride':
    'A simple mineral salt that dissolves in water. It is added to supply {name} and chloride.',
  '{minerals} + carbonate':
    'A simple mineral salt that supplies {name}. It also makes a food less acid.',
  '{minerals} + citrate':
    'A salt of citric acid that supplies {name}. It also adjusts a food’s acidity.',
  '{minerals} + lactate':
    'A salt of lactic acid that dissolves easily. It is added to supply {name}.',
  '{minerals} + gluconate':
    'A mild salt, made from glucose, that dissolves easily. It is added to supply {name}.',
  '{minerals} + proteinate':
    '{name} that is bound to fragments of protein, a form called a chelate. It is added to supply that mineral.',
  '{minerals} + chelate': BOUND_MINERAL,
  ...Object.fromEntries(
    ['amino acids', 'methionine', 'lysine', 'prebiotics'].flatMap((carrier) =>
      [carrier, `${carrier} + chelate`].map((rest) => [
        `{minerals} + ${rest}`,
        { title: '{name} chelate', text: BOUND_MINERAL },
      ]),
    ),
  ),
  '{minerals} + phosphates': {
    title: '{name} phosphate',
    text: 'A mineral salt that supplies {name} and phosphorus. It also adjusts a food’s acidity.',
  },
  'calcium + phosphates': {
    title: 'calcium phosphate',
    text: 'A mineral salt, made from rock or bone, in a mono-, di- or tricalcium form. It supplies both calcium and phosphorus.',
  },
  'sodium + phosphates': {
    title: 'sodium phosphate',
    text: 'One of a family of soluble salts that hold water in meat, add taste or coat dental kibble. It adds to the food’s phosphorus and sodium.',
  },
  'calcium + carbonate':
    'Ground limestone or chalk. It supplies the calcium that meat lacks, without adding phosphorus.',
  'calcium + sulphate':
    'The mineral gypsum, ground. It supplies calcium, and helps a wet food to set.',
  'sodium + bicarbonate': 'Baking soda. It makes a food less acid, or makes a biscuit rise.',
  'sodium + butyrate':
    'A salt of butyric acid, which gut bacteria also make from fibre. It is there for the acid, and not for its sodium.',
  '{minerals} + hydroxide':
    'An alkaline compound of {name}. It supplies that mineral or makes a food less acid.',
  '{minerals} + acetate':
    'A salt of the acid in vinegar. It supplies {name} or adjusts a food’s acidity.',
  '{minerals} + fumarate': 'A salt of fumaric acid. It is added to supply {name}.',
  'ammonium + chloride': 'A sharp-tasting salt. It is added to some cat foods as an acidifier.',
  'sodium + bisulphate':
    'A dry, sour salt that makes a food more acid. It is not one of the sulphite preservatives.',
};

const AMINO_ACIDS: Descriptions = {
  'amino acids':
    'Amino acids are what proteins are built from. Single ones are added to balance a recipe’s protein, or for taste.',
  taurine:
    'An amino acid that is found in meat, heart and fish, but hardly at all in plants. Some is lost in processing, so makers add it.',
  methionine:
    'An amino acid that holds sulphur. It is added to balance protein from plants or meals, which can be low in it.',
  lysine:
    'An amino acid that grains are low in and that cooking can damage. It is added to balance a recipe’s protein.',
  carnitine:
    'A substance made from amino acids and found in red meat. Makers add it most often to light and senior recipes.',
  tryptophan:
    'An amino acid that corn and gristle are low in. It is added to balance a recipe’s protein.',
  threonine: 'An amino acid, made by fermentation. It is added to balance a recipe’s protein.',
  arginine: 'An amino acid that is plentiful in meat. It is added to balance a recipe’s protein.',
  glycine:
    'The simplest amino acid, with a sweet taste. Heated with sugars, it gives a meaty flavour.',
  cysteine: 'An amino acid that holds sulphur. Heated with sugars, it gives a meaty flavour.',
  betaine:
    'A relative of choline, first found in sugar beet. It can stand in for part of a recipe’s choline.',
};

const SUPPLEMENTS: Descriptions = {
  supplements:
    'Something added in a small amount for its nutrients. The label’s words say no more than that.',
  'omega fatty acids': {
    title: 'omega fats',
    text: 'Unsaturated fats of the omega-3 or omega-6 family. They come from fish, algae or seed oils.',
  },
  prebiotics: 'Fibre that the pet doesn’t digest itself. It is added as food for gut bacteria.',
  inulin: 'A soluble fibre, usually from chicory root. It is added as food for gut bacteria.',
  'fructo-oligosaccharides':
    'Short chains of fruit sugar, or FOS, that act as a soluble fibre and not as a sugar. They are added as food for gut bacteria.',
  'mannan-oligosaccharides':
    'A fibre from the cell walls of yeast, also called MOS. Makers add a little with the gut’s bacteria in mind.',
  'fructo + prebiotics': {
    title: 'fructo-oligosaccharides',
    text: 'Short chains of fruit sugar, or FOS, that act as a soluble fibre. They are added as food for gut bacteria.',
  },
  'mannan + prebiotics': {
    title: 'mannan-oligosaccharides',
    text: 'A fibre from the cell walls of yeast, or MOS. Makers add a little with the gut’s bacteria in mind.',
  },
  glucan: {
    title: 'beta-glucans',
    text: 'Fibres from the cell walls of yeast, oats or mushrooms. Only a small amount is added.',
  },
  probiotics: {
    title: 'probiotics',
    text: 'Microbes that were grown in a tank and dried. The name doesn’t say how many are still alive in the food.',
  },
  Lactobacillus:
    'Bacteria of the kind that sours yogurt, grown and dried as a probiotic. The name doesn’t say how many are still alive in the food.',
  Enterococcus:
    'Lactic acid bacteria from the gut, grown and dried as a probiotic. The name doesn’t say how many are still alive in the food.',
  Bifidobacterium:
    'Bacteria of the large intestine, grown and dried as a probiotic. The name doesn’t say how many are still alive in the food.',
  Bacillus:
    'Bacteria that are grown and dried as a probiotic. They form spores, which stand heat and storage better than most.',
  Aspergillus:
    'A mould that is grown in tanks for the enzymes that it makes. The dried product is added for those enzymes.',
  Trichoderma:
    'A fungus that is grown in tanks for enzymes that break down fibre. The dried product is added for those enzymes.',
  enzymes:
    'Enzymes are proteins that break down starch, fat, fibre or other proteins. They come from microbes or fruit, and cooking stops them working.',
  glucosamine:
    'A building block of cartilage, made from shells or by fermentation and sold for joints.',
  chondroitin:
    'A substance taken from the cartilage of cattle, pigs, birds or fish. It is sold for joints, usually with glucosamine.',
  MSM: 'Methylsulfonylmethane, a manufactured sulphur compound. It is often added beside glucosamine.',
  'plant pigments':
    'A coloured or bitter compound from plants or algae. A small amount is added as an antioxidant.',
  fibre: 'The part of plants that a pet doesn’t digest itself. It adds bulk with few calories.',
  cellulose: 'Purified plant fibre, usually from wood pulp. It adds bulk with almost no calories.',
  pectin: 'A soluble fibre from apples or citrus peel. It forms a gel, which thickens the food.',
  nucleotide: {
    title: 'nucleotides',
    text: 'The building blocks of DNA, usually taken from yeast. They also give a savoury taste.',
  },
};

export const ADDED_NUTRIENTS: Descriptions = {
  ...VITAMINS,
  ...MINERALS,
  ...AMINO_ACIDS,
  ...SUPPLEMENTS,
};
