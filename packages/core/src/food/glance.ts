import { isPresent, mentionsIn, type Mention } from '../vocabulary/mentions';
import { isWithin, termOf } from '../vocabulary/terms/terms';
import { isFlavouring, mayHide } from './findings';
import type { Food } from './food';
import { compositionOf, type Composition } from './food-energy';
import { isWhollyKnown } from './list-reasons';
import { allListed, type Product } from './product';

export type Solid = Exclude<keyof Composition, 'moisture'>;

/** What the food is made of once its water is gone, in percent. They add up to 100. */
export function solidsOf(product: Product): Record<Solid, number> | null {
  const composition = compositionOf(product);
  if (composition === null) return null;
  const { protein, fat, carbohydrate, fibre, ash } = composition;
  const onePercent = (protein + fat + carbohydrate + fibre + ash) / 100;
  if (onePercent === 0) return null;
  return {
    protein: protein / onePercent,
    fat: fat / onePercent,
    carbohydrate: carbohydrate / onePercent,
    fibre: fibre / onePercent,
    ash: ash / onePercent,
  };
}

export type Fact =
  | NonNullable<Product['completeness'] | Product['lifeStage']>
  | 'named-meat'
  | 'unnamed-meat'
  | 'sugar'
  | 'colours';

/** "Named" is a claim about the whole list, so any doubt, or a plain "broth", withholds it. */
function meatFact(food: Food, mentions: Mention[]): Fact | null {
  const mayBeMeat = mentions.filter(
    (mention) => mayHide(mention, 'chicken') && !isFlavouring(mention),
  );
  if (mayBeMeat.some((mention) => isPresent(mention) && isWithin(mention.id, 'animals')))
    return 'unnamed-meat';
  const isNamed = ({ id, status }: Mention) =>
    status === 'named' && isWithin(id, 'meat') && !termOf(id).kind;
  return mayBeMeat.length === 0 && isWhollyKnown(food) && mentions.some(isNamed)
    ? 'named-meat'
    : null;
}

/** What the label says, none of it for or against the food. */
export function factsOf(food: Food): Fact[] {
  const { product } = food;
  const mentions = allListed(product).flatMap(mentionsIn);
  const present = mentions.filter(isPresent).map(({ id }) => id);
  const isColour = (id: string) => isWithin(id, 'colourings');
  const facts: (Fact | null)[] = [
    product.completeness,
    product.lifeStage,
    meatFact(food, mentions),
    present.some((id) => isWithin(id, 'sugar') && !isColour(id)) ? 'sugar' : null,
    present.some(isColour) ? 'colours' : null,
  ];
  return facts.filter((fact) => fact !== null);
}
