import { meaningOfTag } from './sensitivity-tags';
import { isWithin } from './terms/terms';

/** Foods so closely related that a pet which reacts to one may react to another. */
const FAMILIES = [
  ['chicken', 'turkey', 'duck', 'goose', 'quail', 'pheasant', 'guinea fowl', 'partridge'],
  ['beef', 'buffalo', 'lamb', 'goat'],
  ['salmon', 'trout'],
  ['cod', 'haddock', 'pollock', 'hake', 'whiting'],
  ['herring', 'sardine', 'anchovy', 'menhaden'],
  ['tuna', 'mackerel'],
  ['shrimp', 'crab', 'lobster', 'krill'],
  ['wheat', 'barley', 'rye'],
  ['pea', 'chickpea', 'lentil'],
];

/** Turkey for chicken, buffalo for beef. Each works as a tag, and the tag itself covers none. */
export function relativesOf(tag: string): string[] {
  const { ids } = meaningOfTag(tag);
  return FAMILIES.filter((family) => ids.some((id) => family.includes(id)))
    .flat()
    .filter((relative) => !ids.some((id) => isWithin(relative, id)));
}
