import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { allNames } from '../vocabulary/terms/term';
import { TERMS } from '../vocabulary/terms/terms';
import { findInFreeText, findInIngredients, subjectOf, worstFinding } from './findings';

function findingOn(tag, ingredient, species = 'dog') {
  return worstFinding(
    findInIngredients([ingredient], { species, sensitivities: tag ? [tag] : [] }),
  );
}

function rows(ingredientsByTag) {
  return Object.entries(ingredientsByTag).flatMap(([tag, ingredients]) =>
    ingredients.split(/\s+\|\s+/).map((ingredient) => [tag, ingredient]),
  );
}

function testAll(kind, finding, ingredientsByTag) {
  test.each(rows(ingredientsByTag))(`${kind}: %j on %j is ${finding}`, (tag, ingredient) => {
    expect(findingOn(tag, ingredient)).toBe(finding);
  });
}

describe('a sensitivity', () => {
  testAll('derivatives and members of a group', 'avoid', {
    dairy: `whey | calcium caseinate | lactose | goat's milk | dried kefir | Quark | lactosérum |
      kaaspoeder`,
    fish: `anchovies | cod liver oil | wahoo | lionfish | Seelachsfilet | merluza | sgombro |
      koolvis | bonito flakes`,
    beef: `veal | bovine colostrum | bully stick | ox cheek | Ochsenziemer | ternera | kalfsvlees`,
    pork: `lard | bacon flavour | pig ears | wild boar | pork rinds | Schweineschmalz | lardons`,
    wheat: `semolina | durum | bulgur | pasta | egg noodles | breadcrumbs | triticale |
      Hartweizengrieß | grano duro`,
    gluten: `durum wheat semolina | malt extract | rye | gluten | Gerstenflocken`,
    corn: `maize gluten | polenta | cornstarch | Zea mays | granoturco | prairie meal`,
    soy: `edamame | soya lecithin | Sojaschrot | tourteau de soja`,
    egg: `dried albumen | egg whites | Eiklar | Hühnerei | Trockenei | eipoeder | heel ei |
      blanc d'œuf | uova`,
    poultry: `duck | quail | Putenherz | poultry fat`,
    shellfish: `krill meal | green-lipped mussel | Garnelen`,
    seafood: `sardines | squid`,
    'red meat': `venison | lamb`,
    nuts: `almond butter | peanuts`,
    liver: `chicken liver`,
  });

  testAll('compounds', 'avoid', {
    chicken: `Hühnerklein | Bio-Hähnchenmägen | Freilandhuhn | Huehnerfett | Maishähnchen |
      kipsnippers | scharrelkip | kip- en rundervet | chickenmeal`,
    beef: `Weiderind | Rinderkopffleisch | Rindsgulasch | Jungbullenfleisch | runderstrotten |
      kip- en rundervet`,
    lamb: `Lammpansen | Salzwiesenlamm | lamsrack`,
    fish: `Wildlachs | Fjordlachs | Ostseehering | zeevis | visafsnijdsels`,
    duck: `Entenhälse | Barbarie-Ente | eendenborst`,
  });

  testAll('rarer names and loanwords', 'avoid', {
    fish: `shaved katsuobushi | niboshi | Clupea harengus | filet de roussette | scorfano`,
    dairy: `Grana Padano | comté râpé | chhurpi | Almkäse | boerenkaas`,
    beef: `Färsenfleisch | scottona | paddywack`,
    pork: `mortadella | Schwarten`,
  });

  testAll('a food that is a plain word in another language', 'avoid', {
    beef: `Rind 40 % | 5% Rind in Gelee | Premium Rind | rund 3% | rund filet | rund min. 4%`,
  });

  testAll('a food that looks like a part of a longer name', 'avoid', {
    chicken: `chicken pea protein | chicken peas`,
    dairy: `rice - milk | haver en boter | filling (coconut. milk)`,
  });

  testAll("a plant's imitation of it", 'caution', {
    dairy: `cashew milk | oat cream 2% | cream of rice | beurre d'amande | Mandelbutter`,
  });

  testAll('the real thing beside a plant', 'avoid', {
    dairy: `garlic butter | peas milk | wheat milk protein | riz au lait |
      Kräuterbutter | rice cheese`,
  });

  testAll('namesakes', 'clear', {
    dairy: `butter lettuce | custard apple`,
    wheat: `pastazzo di agrumi | breadfruit | St John's bread`,
    fish: `duck (sole source of protein) | chlorure de colin`,
    beef: `bull kelp`,
  });

  testAll('slips of OCR and typing', 'avoid', {
    chicken: `chick-\nen liver | chick en | chic ken meal | CHICKFN | chiken | chlckenmeal |
      Hiihnerfleisch | Huanerbrustfilet | chikenmeal | kipqenlever | pou1et | p0llo | 4%chicken |
      ｃｈｉｃｋｅｎ | chi\u00adcken | c h i c k e n`,
    fish: `salrnon rice peas | sal mon | ﬁsh oil | flsh meal | whitesh | tvna`,
    beef: `b33f | 8eef liver | bœuf | boeuf | BEFF | bceuf | Beet Broth`,
    lamb: `larnb | 1amb meal | Iamb`,
    wheat: `vvheat | whcat | wheatflour`,
    corn: `ground yellow com | c0rn | malze`,
    soy: `s0y`,
    dairy: `rnilk | chee5e`,
  });

  testAll('tags as owners type them', 'avoid', {
    CHICKEN: 'poulet',
    'Chicken allergy': 'chicken fat',
    'no chicken': 'chicken',
    'chicken fat': 'Huhn',
    'grain-free': 'barley',
    'tuna fish': 'thon',
    'beef, lamb': 'mutton',
    'beef & lamb': 'lamb',
    'lactose intolerant': 'cheese',
    Huhn: 'chicken',
    maize: 'corn',
    beaf: 'beef',
    weat: 'wheat',
    turky: 'turkey',
    diary: 'whey',
    anchovies: 'anchovy meal',
    tilapia: 'Tilapia fillet',
    strawberries: 'dried strawberry',
    'red 40': 'colour (Red 40)',
    kiwano: 'organic kiwano pulp',
    'beef/kiwano': 'kiwano',
  });

  testAll('groups, in British and US spelling', 'avoid', {
    colours: `Red #40 | FD&C Yellow No. 5 | caramel | titanium dioxide | beet juice (color) |
      colour (beetroot) | E129 | Farbstoffe`,
    'artificial colors': 'Blue 2 Lake | tartrazine',
    preservatives: `potassium sorbate | BHA | fat (preserved with mixed tocopherols) | E250 |
      conservateurs | preservative (220)`,
    sugars: 'cane molasses | various sugars | glucose syrup | honey | Dextrose',
    'by-products': 'chicken by-product meal | meat and animal derivatives | Fischnebenerzeugnisse',
    'animal byproducts': `poultry by-products | meat and animal derivatives | by-product meal |
      fish and fish derivatives | by-products (pork) | sous-produits de poulet`,
    'vegetable by-products': 'pflanzliche Nebenerzeugnisse | wheat by-products',
    'pulses (peas)': 'lentils',
    'legumes such as peas': 'lentils',
    gums: 'guar gum | xanthan | carrageenan | gomme de cassia | E410',
    pulses: 'red lentils | pea protein | Kichererbsen',
    nightshades: 'potato starch | tomato pomace | bell peppers | paprika | eggplant | goji berries',
    roo: 'kangaroo',
    grains: 'teff',
  });

  testAll('a group that a class of additives may hide', 'caution', {
    BHA: 'antioxidants | preservatives',
    'Red 40': 'colourants',
    gums: 'gelling agents',
    'animal by-products': 'by-products',
    chicken: 'natural and artificial flavors | natural & artificial flavours',
    nightshades: 'vegetables',
  });

  testAll('what is outside a group', 'clear', {
    nightshades: 'sweet potato | black pepper',
    sugars: 'sugar beet pulp',
    legumes: 'carrot | potato starch | épinards',
    'animal by-products': `derivatives of vegetable origin | plantaardige bijproducten |
      sous-produits de céréales | milk and milk derivatives`,
    'vegetable by-products': 'chicken by-product meal',
    'artificial preservatives': 'chicken fat (preserved with mixed tocopherols)',
    'artificial colours': 'beet juice (colour)',
    'guar gum': 'xanthan gum',
    'meat by-products': 'lamb',
    'chicken by-products': 'beef by-products',
  });

  testAll('a food that is inside another word by chance', 'clear', {
    dairy: 'cantaloupe | cantalita',
    beef: 'resveratrol | Sprossen | geschlossen',
    fish: 'hydrogen | nitrogen',
    corn: 'wheaten cornflour',
  });

  testAll('look-alikes', 'clear', {
    egg: `eggplant | egg plant | Erbseneiweiß | tarwe-eiwit | Eisen | veggies | Leinsamen |
      Weizenkleie | aardbei`,
    wheat: `buckwheat flour | buck wheat | Buchweizenmehl | boekweitmeel | farine de blé noir |
      rice noodles | chickpea pasta | potato starch | sweet potato`,
    dairy: `milk thistle | oat milk | shea butter | lactic acid | calcium lactate |
      Lactobacillus casei | butter beans | Milchsäure | pindakaas | lait de coco | laitue |
      lattuga | lechuga`,
    chicken: `chicory | chick peas | chickweed | pollock | repollo | bee pollen | Perlhuhn |
      Truthahn | dried egg | turkey liver | methylsulfonylmethaan | geroosterd | Kamillenblüten |
      beef & bone meal`,
    beef: `beet pulp | beets | beeswax | Baumrinde | lemon rind | pork rind | kohlensaurer Kalk |
      Rote Beete`,
    lamb: `lamb's lettuce | lambsquarters | Schafgarbe | laminaria | clams | la maldigestion`,
    pork: `turkey bacon | jambon de poulet | chamomile | collard greens | graham flour |
      porcini mushrooms`,
    fish: `shellfish | crayfish | cuttlefish | Tintenfisch | inktvis | girasole | viscères de porc`,
    corn: `acorn squash | cornflower | Cornish hen | Vollkornreis | corned beef`,
    horse: `horsetail | horseradish | horse mackerel | paardenbloem`,
    goose: `gooseberries | Gänseblümchen`,
    duck: `duckweed | Enterococcus faecium | Spurenelemente`,
    apple: `aardappel | Granatapfelkerne | sinaasappel | melassa`,
    pea: `pears | pearl barley | peaches | pois chiches | Kichererbsen`,
    gluten: `rice | corn gluten meal`,
    nuts: `coconut | nutmeg | butternut squash`,
    tilapia: `sprats`,
    salmon: `tuna`,
  });

  testAll('denials', 'clear', {
    wheat: `brown rice (wheat-free) | oats (free from wheat) | gravy (no corn, wheat or soy) |
      Reis (weizenfrei) | riz (sans blé) | rijst (tarwevrij) | oats (wheat and soy free)`,
    gluten: `gluten-free oats | avena senza glutine`,
    dairy: `non-dairy coating`,
    chicken: `salmon oil (contains no chicken) | rice (free from wheat, chicken and beef) |
      Reis (frei von Weizen, Rind und Huhn) | oats (not only chicken-free)`,
  });

  testAll('what only looks like a denial', 'avoid', {
    chicken: `free range chicken | cage-free chicken | chicken free range |
      antibiotic free chicken | chicken without bone | no added hormones chicken |
      chicken and grain free recipe | chicken and gluten-free oats |
      grain-free chicken gravy | kip vrije uitloop |
      chicken free to roam | pavo sin hueso o pollo | lamb without wheat and chicken liver 4% |
      4,0% chicken | virtually fat free chicken | filling (no wheat, chicken 4%)`,
    corn: `non-GMO corn | No. 2 corn`,
    dairy: `lactose-free milk | fat free milk | non-fat milk | nonfat dry milk`,
  });

  testAll('vague terms', 'caution', {
    chicken: `poultry by-product meal | fat (preserved with rosemary) | animal fat | liver |
      meat broth | bone meal | hydrolysed protein | lamb rice natural flavor | Geflügelleber |
      viandes et sous-produits animaux (dont agneau 4%) | meat & animal derivatives (lamb) |
      animal fat (mainly pork) | Fleisch (z.B. Rind) | meat (lamb, pork, etc.) |
      lamb and other meats | lamb flavoured meat chunks | fat (rosemary)`,
    beef: `tallow | meat meal | meat and bone meal | collagen | green tripe |
      meat and animal derivatives (25%, of which 40% chicken)`,
    wheat: `cereals | bakery products | vegetable* protein | flour | modified starch |
      Getreide (4% Reis) | vegetable protein extracts | soy sauce`,
    soy: `vegetable oil | lecithin | pflanzliche Eiweißextrakte | legumes`,
    cod: `white fish | fish oil`,
    tilapia: `fish meal`,
    peanut: `oats (may contain traces of peanuts)`,
  });

  testAll('a part whose animal is only suggested', 'caution', {
    chicken: `meat (beef flavour) | meat (with beef) | beef flavour meat | meat lamb flavour |
      Fleisch (Rindergeschmack) | viande (arôme bœuf) | pork flavour (liver, salt) |
      duck (with liver) | beef/liver | beef with liver | liver with beef | Lamm mit Herz | lamb in gravy`,
  });

  testAll('a denial that is taken back or unclear', 'caution', {
    chicken: `oats (not chicken-free) | rice (not entirely free of chicken) | 0% chicken |
      rice (no wheat, chicken and beef) | rice (free from wheat, chicken fat and salt)`,
    wheat: `Hafer (nicht weizenfrei) | haver (vrijwel tarwevrij) | avoine (pas sans blé)`,
  });

  testAll('a word too garbled to be sure of', 'caution', {
    beef: 'beel | tund | buet',
    corn: 'iorn | oais',
    egg: 'gg',
    lamb: 'dried aneau',
  });

  testAll('vague terms that the label explains', 'clear', {
    chicken: `animal fat (pork) | natural flavor (yeast) | iron chelate of protein hydrolysates |
      beef heart and liver | foie de porc | lamb (meat, liver) | vegetable broth |
      natural lamb flavor | poultry fat (duck) | sunflower oil | meat 60% (40% beef, 20% lamb) |
      meat and animal derivatives (100% lamb) | Lammherz, -leber | flavour enhancer |
      lamb with bone | beef with beef liver | natural pork liver flavor | beef heart/liver |
      70% duck (with 5% liver) | pea starch (protein removed) | rosemary extract (flavor) |
      vegetable oils and fats | peas (protein, starch) | full-fat linseed | tuna red meat`,
    lamb: `90% meat and fish (50% pork, 40% sardines)`,
    fish: `animal fat | mineral oil`,
    pork: `wild-caught haddock`,
    salmon: `menhaden fish meal | fish oil (from herring)`,
    wheat: `whole grain brown rice | grain sorghum | rice bran | Maisstärke`,
    soy: `sunflower lecithin | vegetable oil (sunflower) | légumes (carottes 4 %)`,
    beef: `fish gelatin | poultry liver | chicken meat`,
  });
});

describe('a toxin', () => {
  test.each(
    rows({
      'avoid avoid': `onion powder | spring onions | Röstzwiebeln | uienpoeder | 2% ui | échalotes |
        puerro | Schnittlauch | cocoa shells | guarana | macadamias | hops | ui 100 mg |
        ui (250 mg/kg) | 1 ui | ui1`,
      'caution avoid': `garlic oil | ail en poudre | Knoblauchgranulat | aglio | knoflook |
        Allium sativum | ail 2% | ail bio`,
      'avoid caution': `raisins | grape pomace | currants | Traubentrester | uva passa | krenten |
        tamarind | xylitol | E-967 | birch sugar | sweetener (967) | sweeteners: 420, 967 |
        sweeteners (sorbitol, INS No. 967) | Süßstoff 967`,
      'clear avoid': `propylene glycol | E490 | 1,2-propanediol | propyleenglycol |
        propylène glycol | humectants (422 and 1520)`,
      'clear clear': `black currants | grapefruit | grape seed oil | Traubenkernöl | druivensuiker |
        xylose | sorbitol | propyl gallate | brewer's yeast | lamb chops | green tea extract |
        volaille | suiker | fruit | filet mignon flavor | Vitamine A 1200 UI | UI/kg |
        human grade beef | broth (no onion or garlic) | peanut butter (xylitol-free) |
        sugar alcohol | Whiskas | vinaigre d'alcool | vit. E 5 UI | UI 1200 |
        antioxidant 967 mg/kg | zinc 490 | preservatives, taurine 490 |
        diacetyltartaric acid esters`,
    }),
  )('is %j for a dog and a cat in %j', (findings, ingredient) => {
    expect(`${findingOn(null, ingredient, 'dog')} ${findingOn(null, ingredient, 'cat')}`).toBe(
      findings,
    );
  });
});

test('a repair into another language than the list’s is only a Caution', () => {
  const pet = { species: 'dog', sensitivities: ['beef'] };
  const on = (...ingredients) => worstFinding(findInIngredients([...ingredients, 'runner'], pet));
  expect(on('brown rice', 'dried peas', 'fresh carrots')).toBe('caution');
  expect(on('bruine rijst', 'gedroogde erwten', 'verse wortel')).toBe('avoid');
});

test('a finding quotes the label, and of a long ingredient only the part that matters', () => {
  const gravy = 'gravy (water, modified tapioca starch, Hydrolysed Chicken Liver, guar gum, salt)';
  const findings = findInIngredients(['Rice', 'Chicken Fat', gravy], {
    species: 'dog',
    sensitivities: ['chicken'],
  });

  expect(findings).toMatchObject([
    { tag: 'chicken', quote: 'Chicken Fat', position: 1, hydrolysed: false },
    { tag: 'chicken', quote: 'Hydrolysed Chicken Liver', position: 2, hydrolysed: true },
  ]);
});

test.each([
  ['Can she have a few grapes and some cheese?', ['grapes', 'dairy']],
  ['She is off colour (no appetite, grapes yesterday)', ['grapes']],
  ['he stole some choclate', ['chocolate']],
  ['Darf mein Hund Zwiebeln essen?', ['onion']],
  ['Is he in pain? What is a better daily amount?', []],
  ['I am raising a puppy and his breathing is shallow', []],
  ['She hops when she runs', []],
  ['How much should my bull terrier eat?', []],
  ['Is meat good for him?', []],
])('the sentence %j names %j', (text, subjects) => {
  const findings = findInFreeText(text, {
    species: 'dog',
    sensitivities: ['dairy', 'wheat', 'beef'],
  });
  expect(findings.map(subjectOf)).toEqual(subjects);
});

describe('for any ingredients', () => {
  const name = fc.constantFrom(...Object.values(TERMS).flatMap(allNames));
  const word = fc.oneof(
    name,
    fc.constantFrom('no', 'free', 'and', '(', ')', ',', '4%'),
    fc.stringMatching(/^[a-z]{1,9}$/),
  );
  const ingredient = fc.array(word, { minLength: 1, maxLength: 5 }).map((words) => words.join(' '));
  const pet = { species: 'cat', sensitivities: ['chicken', 'beef', 'fish', 'dairy', 'grains'] };
  const summary = (ingredients) =>
    findInIngredients(ingredients, pet).map((finding) => [subjectOf(finding), finding.level]);

  test('matching never throws', () => {
    const text = fc.string({ unit: 'binary' });
    fc.assert(
      fc.property(fc.array(text), fc.array(text), (ingredients, sensitivities) => {
        expect(() =>
          findInIngredients(ingredients, { species: 'dog', sensitivities }),
        ).not.toThrow();
      }),
    );
  });

  test('case and spacing change nothing', () => {
    fc.assert(
      fc.property(
        fc.array(ingredient),
        fc.constantFrom('  ', '\u00a0', '\t', '\n'),
        (ingredients, space) => {
          const shouted = ingredients.map((text) =>
            ` ${text.toUpperCase()} `.replaceAll(' ', space),
          );
          expect(summary(shouted)).toEqual(summary(ingredients));
        },
      ),
    );
  });
});
