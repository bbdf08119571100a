export interface Source {
  name: string;
  url: string;
}

/** One sentence on health or the law. It says no more than its source does. */
export interface Claim {
  /** Keys of descriptions. A claim about a food also holds for its members and what is made of it. */
  about: string[];
  text: string;
  source: Source;
}

function from(name: string, url: string, texts: Record<string, string>): Claim[] {
  return Object.entries(texts).map(([keys, text]) => ({
    about: keys.split(', '),
    text,
    source: { name, url },
  }));
}

const ALLERGY = [
  ...from('Mueller and others, 2016', 'https://pmc.ncbi.nlm.nih.gov/articles/PMC4710035', {
    beef: 'Among dogs and cats that do have a food allergy, beef is the cause most often reported.',
    chicken:
      'Among dogs and cats that do have a food allergy, chicken is one of the commoner causes.',
    'dairy, {red meat} + dairy':
      'Among dogs that do have a food allergy, dairy is one of the commoner causes.',
    wheat:
      'Among dogs that do have a food allergy, wheat is reported less often than beef, dairy or chicken.',
    fish: 'Among cats that do have a food allergy, fish is one of the commoner causes.',
  }),
  ...from('Trial of two hydrolysed diets, 2016', 'https://pubmed.ncbi.nlm.nih.gov/27307314', {
    'hydrolysed + {animals} + protein, hydrolysed + {animals} + liver':
      'An allergic pet may still react: in one trial, 4 of 10 dogs allergic to chicken did so to hydrolysed chicken liver.',
  }),
];

const LABEL_LAW = [
  ...from(
    'WikiVet, on EU labels',
    'https://en.wikivet.net/index.php?title=Special%3AMobileDiff%2F192440',
    {
      'meat and animal derivatives':
        'In the EU it covers any warm-blooded land animal, poultry included.',
    },
  ),
  ...from(
    'Weeth Nutrition, on US definitions',
    'https://weethnutrition.wordpress.com/2014/12/10/a-sum-of-its-parts-understanding-pet-food-labels-part-2-of-2/',
    {
      '{meat} + by-products':
        'A US label must name the animal unless it is cattle, pig, sheep or goat.',
    },
  ),
  ...from(
    'Petfood Industry, on US definitions',
    'https://www.petfoodindustry.com/blogs/10-debunking-pet-food-myths-and-misconceptions/post/9766-not-all-meat-meals-in-pet-food-are-created-equal',
    {
      '{poultry} + by-products':
        'The US definition takes in heads, feet, organs and whole carcasses.',
      '{poultry} + by-products + meal':
        'The US definition takes in necks, feet, undeveloped eggs, organs and whole carcasses.',
    },
  ),
];

const ADDITIVES = [
  ...from('European Food Safety Authority', 'https://www.efsa.europa.eu/en/efsajournal/pub/5215', {
    BHA: 'The EU’s food safety authority accepts up to 150 mg in a kilogram of feed.',
  }),
  ...from('European Food Safety Authority, 2022', 'https://doi.org/10.2903/j.efsa.2022.7166', {
    ethoxyquin:
      'The EU’s food safety authority notes that it holds an impurity that may damage DNA.',
  }),
  ...from('European Food Safety Authority, 2023', 'https://doi.org/10.2903/j.efsa.2023.7860', {
    carrageenan:
      'The EU’s food safety authority accepts the semi-refined kind at 6 g in a kilogram of wet food for dogs, and at 0.75 g for cats, on which it had no data.',
  }),
  ...from('European Food Safety Authority', 'https://www.efsa.europa.eu/de/efsajournal/pub/3532', {
    'vitamin K':
      'The EU’s food safety authority found no concern with K3 at the levels used in feed.',
  }),
  ...from(
    'European Food Safety Authority',
    'https://www.efsa.europa.eu/en/news/titanium-dioxide-no-longer-considered-safe-feed-additive',
    {
      'titanium dioxide':
        'The EU’s food safety authority no longer accepts it in feed, as it couldn’t rule out damage to DNA.',
    },
  ),
  ...from(
    'US regulation 21 CFR 582.1666',
    'https://law.lawstack.com/laws/21-cfr_s_582-1666_propylene-glycol',
    {
      'propylene glycol': 'The US accepts it in dog food, but not in cat food.',
    },
  ),
  ...from(
    'Vetwest, citing the Australian Veterinary Association',
    'https://www.vetwest.com.au/news/meats-and-mince-diets-high-in-preservatives-cause-concern/',
    {
      sulphites: 'At high levels they destroy vitamin B1, and can leave a dog or cat short of it.',
    },
  ),
  ...from('Review of phosphorus in cat food', 'https://pmc.ncbi.nlm.nih.gov/articles/PMC7694857', {
    'sodium + phosphates, {minerals} + phosphates':
      'High doses of soluble phosphates harmed cats’ kidneys in trials, which hasn’t been shown for foods on sale.',
  }),
];

const DIETS = [
  ...from(
    'US Food and Drug Administration',
    'https://www.fda.gov/animal-veterinary/animal-health-literacy/questions-answers-fda-center-veterinary-medicines-investigation-possible-connection-between-diet-and',
    {
      'pea, lentil, chickpea':
        'The US regulator has looked into reports of heart disease in dogs on diets rich in pulses, as a possible link and not a proven one.',
    },
  ),
  ...from('Barbeau-Grégoire and others, 2022', 'https://pmc.ncbi.nlm.nih.gov/articles/PMC9499673', {
    'glucosamine, chondroitin':
      'A review of trials in dogs and cats found that glucosamine and chondroitin didn’t ease the pain of arthritis.',
    '{seafood} + oil':
      'A review of trials found that diets enriched with omega-3 eased the pain of arthritis, though a list can’t show whether a food has that much.',
  }),
];

const NUTRIENTS = [
  ...from(
    'Nutrients (journal), 2020',
    'https://pmc.ncbi.nlm.nih.gov/articles/PMC7551072/table/nutrients-12-02867-t001',
    {
      thiamine: 'The body needs it to get energy from glucose.',
      riboflavin: 'Cells need it to release energy from food.',
      niacin: 'Cells need it to turn food into energy.',
      'pantothenic acid': 'The body makes it into coenzyme A, on which many enzymes depend.',
      'vitamin B6': 'The body needs it to build and break down amino acids.',
      biotin: 'Several of the body’s enzymes depend on it.',
      'folic acid': 'The body needs it to make the building blocks of DNA.',
      'vitamin B12': 'It works with folate in the body’s cells.',
    },
  ),
  ...from(
    'A Review of Feline Nutrition, 1988',
    'http://petsdocbox.com/Cats/72122938-A-review-of-feline-nutrition.html',
    {
      'vitamin A': 'Cats need it ready-made in their food.',
      arginine: 'Cats must get it from their food.',
    },
  ),
  ...from('Vetbook, on taurine', 'https://www.vetbook.org/wiki/cat/index.php/Taurine_deficiency', {
    taurine: 'Cats that get too little can develop heart and eye disease.',
  }),
  ...from('UVMA, on minerals', 'http://www.uvma.org/nutrition-minerals.html', {
    'vitamin D': 'It works with calcium and phosphorus to form bones and teeth.',
    calcium: 'The body needs calcium for bones, teeth, nerves and the clotting of blood.',
    magnesium: 'The body needs magnesium for muscles, nerves and many enzymes.',
    potassium: 'The body needs potassium for muscles, nerves and its balance of fluids.',
    salt: 'The body needs some to keep its fluids in balance.',
  }),
  ...from('UVMA, on trace elements', 'http://www.uvma.org/nutrition-trace-elements.html', {
    iron: 'The blood needs iron to carry oxygen.',
    zinc: 'The body needs zinc for growth, skin and coat.',
    copper: 'The body needs copper for many enzymes, and to make use of iron.',
    manganese: 'The body needs manganese for enzymes, growth and reproduction.',
    iodine: 'The thyroid gland needs iodine to make its hormones.',
    selenium: 'Muscles and the heart need a little selenium, and too much is harmful.',
  }),
];

const TOXINS = [
  ...from(
    'Neumeister Animal Hospital',
    'https://neumeisteranimalhospital.com/topics/onion-allium-poisoning-in-cats-and-dogs/',
    {
      'onion, leek, chives, garlic':
        'In enough quantity the onion family poisons dogs, and cats more easily, even when cooked or dried.',
    },
  ),
  ...from(
    'Animal Poisons Helpline',
    'https://animalpoisons.com.au/common-poisons/grapes-sultanas-currants-and-raisins',
    {
      'grapes, tamarind, cream of tartar':
        'It can damage a dog’s kidneys, probably through tartaric acid.',
    },
  ),
  ...from(
    'Phoenix Veterinary Internal Medicine',
    'https://www.phoenixvetinternalmedicine.com/blog/90851-xylitol-is-toxic-to-pets',
    {
      xylitol: 'In dogs a small amount makes blood sugar fall, and more can damage the liver.',
    },
  ),
  ...from(
    'Frontiers in Veterinary Science, 2016',
    'https://frontiersin.org/articles/10.3389/fvets.2016.00026/full',
    {
      'chocolate, caffeine': 'It is poisonous to dogs and cats.',
      'macadamia, alcohol, raw dough': 'It has poisoned pets, mostly dogs.',
    },
  ),
];

export const CLAIMS: Claim[] = [
  ...ALLERGY,
  ...LABEL_LAW,
  ...ADDITIVES,
  ...DIETS,
  ...NUTRIENTS,
  ...TOXINS,
];
