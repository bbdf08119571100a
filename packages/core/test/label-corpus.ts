export const CORPUS_TAGS = 'chicken beef lamb pork fish dairy egg wheat corn soy'.split(' ');

const MEATS = 'chicken beef lamb pork';

/**
 * Whole labels, written and labelled by a model in the styles that packs and shops use. Of the ten
 * tags, those under neither `avoid` nor `caution` are clear.
 */
export const LABEL_CORPUS = [
  {
    style: 'US kibble',
    text: `INGREDIENTS: Deboned Turkey, Turkey Meal, Ground Yellow Corn, Brewers Rice, Chicken Fat
(Preserved With Mixed Tocopherols), Natural Flavor, Dried Egg Product, Salt, Vitamins [Vitamin E
Supplement, Niacin (Vitamin B-3), Thiamine Mononitrate], Minerals [Zinc Proteinate, Ferrous
Sulfate], L-Valine, Red #40. R412207
GUARANTEED ANALYSIS: Crude Protein (Min) 26%, Crude Fat (Min) 14%, Moisture (Max) 10%`,
    first: 'Deboned Turkey',
    count: 12,
    avoid: 'chicken corn egg',
    caution: 'beef lamb pork fish',
  },
  {
    style: 'US tin with claims',
    text: `No corn, wheat or soy. No artificial flavors, colors or preservatives.
Ingredients: Whitefish, Fish Broth, Liver, Dried Whey, Guar Gum, Carrageenan, Taurine.
Calorie Content: 1,050 kcal/kg, 89 kcal/can`,
    first: 'Whitefish',
    count: 7,
    avoid: 'fish dairy',
    caution: MEATS,
  },
  {
    style: 'US treat with minor ingredients',
    text: 'Ingredients: Beef Cheek, Vegetable Glycerin, Contains 2% or less of: Cantaloupe, Rosemary Extract (Flavor). Made in a facility that also processes wheat and egg.',
    first: 'Beef Cheek',
    count: 4,
    avoid: 'beef',
    caution: 'wheat egg',
  },
  {
    style: 'British categories',
    text: `Complete pet food for adult dogs. Composition: Cereals (4% rice), Meat and Animal Derivatives (22%, including 4% Lamb), Derivatives of Vegetable Origin, Oils and Fats, Minerals.
Additives per kg: Antioxidants; Nutritional additives: Vitamin A: 9000 IU, Zinc: 80 mg.
Analytical constituents (%): Protein: 21; Fat content: 10; Inorganic matter: 7.5`,
    first: 'Cereals (4% rice)',
    count: 5,
    avoid: 'lamb',
    caution: 'chicken beef pork fish wheat corn soy',
  },
  {
    style: 'British open declaration',
    text: 'Duck 55% (Freshly Prepared Duck 30%, Dried Duck 20%, Duck Fat 5%), Sweet Potato (24%), Pea Starch (Protein Removed), Linseed, Seaweed, Milk Thistle, FOS (90mg/kg)',
    first: 'Duck 55% (Freshly Prepared Duck 30%, Dried Duck 20%, Duck Fat 5%)',
    count: 7,
  },
  {
    style: 'a shop page that lost its line breaks',
    text: 'Gentle on tummiesFree from corn, soya and dairyRich in fibreNo beef or porkIngredientsVenison 60%, Potato, Carrot, Chicory Root. Typical Analysis Protein 24%, Fat 9%',
    first: 'Venison 60%',
    count: 4,
  },
  {
    style: 'a shop page with a description',
    text: `Salmon (40%), Brown Rice, Peas, Sunflower Oil, Minerals
Typical Analysis

Protein 10%, Fat 6%, Fibre 1%, Ash 3%, Moisture 75%.

About this food

Our kitchen cooks every tray slowly. We never use beef, pork or soya. It is free from common allergens (wheat, dairy and egg), so it suits the fussiest of dogs.`,
    first: 'Salmon (40%)',
    count: 5,
    avoid: 'fish',
  },
  {
    style: 'HTML',
    text: '<h3>Composition</h3><ul><li>Agneau 40&nbsp;%</li><li>Bl&#233; complet</li><li>&OElig;ufs entiers</li><li>Levure</li></ul>',
    first: 'Agneau 40 %',
    count: 4,
    avoid: 'lamb wheat egg',
  },
  {
    style: 'one on each line',
    text: 'Ingredients\nRabbit\nModified Food Starch\nRice\nMilk\nPeas\nVitamins A, D3, E',
    first: 'Rabbit',
    count: 6,
    avoid: 'dairy',
    caution: 'wheat corn',
  },
  {
    style: 'stars as bullets',
    text: 'Ingredients:\n* Goat\n* Peanut butter\n* Chicken\n* Peas',
    first: 'Goat',
    count: 4,
    avoid: 'chicken',
  },
  {
    style: 'Australian',
    text: 'Ingredients: Meat (Kangaroo &/or Sheep), Wheaten Cornflour, Vegetable Oils and Fats, Gelling Agents, Preservative (202).',
    first: 'Meat (Kangaroo &/or Sheep)',
    count: 5,
    avoid: 'lamb wheat',
    caution: 'corn soy',
  },
  {
    style: 'a variety pack',
    text: `With tuna: Fish and fish derivatives (tuna 4%), minerals, various sugars.
With cheese: Fish and fish derivatives, milk and milk derivatives (cheese 4%), minerals.`,
    first: 'Fish and fish derivatives (tuna 4%)',
    count: 3,
    avoid: 'fish dairy',
  },
  {
    style: 'German tin',
    text: `Alleinfuttermittel für Katzen. Ohne Weizen, Soja und Zucker.
Zusammensetzung: 68 % Rind (Muskelfleisch, Herz, Leber), 28,5 % Rinderbrühe, 2 % Sprossen, Mineralstoffe, 0,2 % Lachsöl.
Zusatzstoffe/kg: Vitamin D3 200 I.E., Taurin 1.500 mg.`,
    first: '68 % Rind (Muskelfleisch, Herz, Leber)',
    count: 5,
    avoid: 'beef fish',
  },
  {
    style: 'German semicolons',
    text: 'Geflügelprotein, aschearm, getrocknet (28 %); Vollkornmais; Buchweizen; Rübenfaser, entzuckert; Vollei, getrocknet; Bierhefe\nAnalytische Bestandteile: Protein 25,0 %; Fettgehalt 13,0 %',
    first: 'Geflügelprotein, aschearm, getrocknet (28 %)',
    count: 6,
    avoid: 'corn egg',
    caution: 'chicken',
  },
  {
    style: 'German in the wrong encoding',
    text: 'Zutaten: Karotten, KÃ¤se, HÃ¼hnerfett, SÃ¼ÃŸkartoffel, Hefe',
    first: 'Karotten',
    count: 5,
    avoid: 'dairy chicken',
  },
  {
    style: 'French categories',
    text: 'Aliment complet pour chats. Composition : viandes et sous-produits animaux (dont bœuf 4 %), légumes (carottes 4 %), substances minérales, sucres. Additifs nutritionnels (UI/kg) : vit. D3 : 250. Sans colorant ni conservateur.',
    first: 'viandes et sous-produits animaux (dont bœuf 4 %)',
    count: 4,
    avoid: 'beef',
    caution: 'chicken lamb pork',
  },
  {
    style: 'French full stops',
    text: 'Protéines de porc déshydratées. Riz. Farine de blé noir. Graisse de canard. Pulpe de betterave. Huile de soja.',
    first: 'Protéines de porc déshydratées',
    count: 6,
    avoid: 'pork soy',
  },
  {
    style: 'Dutch with footnotes',
    text: 'Samenstelling: 60% kalkoen¹ (spiervlees, hart), wortel¹, ei¹, erwteneiwit, biergist, mineralen. ¹biologisch\nRuw eiwit 11%, ruw vet 6%, vocht 76%',
    first: '60% kalkoen* (spiervlees, hart)',
    count: 6,
    avoid: 'egg',
  },
  {
    style: 'Dutch without commas',
    text: 'Lam 45% Hert 30% Kippenlever 15% Pompoen 10%\nBevat geen tarwe of soja.',
    first: 'Lam 45%',
    count: 4,
    avoid: 'lamb chicken',
  },
  {
    style: 'Spanish',
    text: 'Alimento completo para perros. Composición: harina de pollo (26%), maíz, trigo sarraceno, grasa animal, pulpa de remolacha, aceite de pescado. Puede contener trazas de huevo.',
    first: 'harina de pollo (26%)',
    count: 6,
    avoid: 'chicken corn fish',
    caution: 'beef lamb pork egg',
  },
  {
    style: 'Italian',
    text: 'COMPOSIZIONE: tonnetto 55%, prosciutto di tacchino 4%, riso 1,5%, amido di tapioca, olio di girasole. Senza glutine, soia o latticini. COMPONENTI ANALITICI: proteina grezza 14%, umidità 82%.',
    first: 'tonnetto 55%',
    count: 5,
    avoid: 'fish',
  },
  {
    style: 'three languages',
    text: 'GB Composition: horse 70%, potato, parsley. DE Zusammensetzung: Pferd 70 %, Kartoffel, Petersilie. NL Samenstelling: paard 70%, aardappel, peterselie.',
    first: 'horse 70%',
    count: 3,
  },
  {
    style: 'a photo in capitals, with stops for commas',
    fromPhoto: true,
    text: `INGREDIENTS: LAMB. BROWN RICE, MODIFIED FOOD
STARCH. CH1CKEN FAT, VITAMIN E. DRIED EGG
PRODUCT. SALT.

GUARANTEED ANALYSIS: CRUDE PROTEIN 22% MIN`,
    first: 'LAMB',
    count: 7,
    avoid: 'lamb chicken egg',
    caution: 'wheat corn',
  },
  {
    style: 'a photo with sales copy',
    fromPhoto: true,
    text: `Ingredients: Salrnon, Rice, Peas, Carots.
Vet recommended, wholesome meal, strong bones

Iams

Strong bones. Healthy heart. Great flavor

Facebook.com/meadowpets`,
    first: 'Salmon',
    count: 4,
    avoid: 'fish',
  },
  {
    style: 'a photo that lost brackets and commas',
    fromPhoto: true,
    text: `INGREDIENTS: Duck, Duck Broth, Taurine, vitamins Vitamin E
Supplement, Biotin, Folic Acid), lodized Salt
DL-Methionine, minerals (Zinc Oxide, Copper Sulfate, Guar Gum.
Storage: keep cool`,
    first: 'Duck',
    count: 8,
  },
];
