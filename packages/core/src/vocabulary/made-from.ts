import { isPresent, mentionsIn, type Mention } from './mentions';
import { nameOf } from './names';
import { couldHide, FOODS, isWithin, termOf } from './terms/terms';

/** What a food is made from. Proteins and grains are names that work as sensitivity tags. */
export interface Sources {
  proteins: string[];
  grains: string[];
  /** The label's words for a protein or grain whose source it doesn't give. */
  vague: string[];
}

const PROTEIN_GROUPS = ['animals', 'egg', 'dairy', 'soy'];
const GRAIN_GROUPS = ['grains'];

/** "Poultry" and "cereals" were eaten too, though they don't say of what kind. "Meat" says too little. */
function namesSource(mention: Mention): boolean {
  return isPresent(mention) && mention.id in FOODS && termOf(mention.id).kind !== 'part';
}

export function sourcesOf(ingredients: readonly string[]): Sources {
  const mentions = ingredients.flatMap(mentionsIn);
  const namedWithin = (groups: string[]) =>
    mentions
      .filter(
        (mention) => namesSource(mention) && groups.some((group) => isWithin(mention.id, group)),
      )
      .map(({ id, token }) => nameOf(id, token.word));
  const vague = mentions
    .filter(({ status }) => status === 'vague')
    .filter(({ id }) => [...PROTEIN_GROUPS, ...GRAIN_GROUPS].some((group) => couldHide(id, group)))
    .map(({ quote }) => quote);

  return {
    proteins: [...new Set(namedWithin(PROTEIN_GROUPS))],
    grains: [...new Set(namedWithin(GRAIN_GROUPS))],
    vague: [...new Set(vague)],
  };
}
