import { findInIngredients } from '../../food/findings';
import type { Species } from '../../values/species';
import { sourcesOf } from '../../vocabulary/made-from';
import { addCounts, knownContents, type MealCount, type Menu } from './menus';

/** The usual allergens, and the proteins that trial diets are most often made from. */
const COMMON_PROTEINS = [
  'beef',
  'chicken',
  'dairy',
  'duck',
  'egg',
  'fish',
  'goat',
  'horse',
  'insect',
  'kangaroo',
  'lamb',
  'pork',
  'rabbit',
  'soy',
  'turkey',
  'venison',
];

export interface EatenSource extends MealCount {
  name: string;
}

export interface EatenSources {
  total: MealCount | null;
  /** The most eaten first. */
  proteins: EatenSource[];
  grains: EatenSource[];
  /** Common proteins that no meal names, each with the number of meals that may have hidden it. */
  neverLogged: { name: string; mayHideCount: number }[];
  unknownMealCount: number;
  vagueMealCount: number;
}

function tally<Read extends Menu>(menus: Read[], namesIn: (menu: Read) => string[]): EatenSource[] {
  const counts = new Map<string, MealCount>();
  for (const menu of menus) {
    for (const name of new Set(namesIn(menu))) counts.set(name, addCounts(counts.get(name), menu));
  }
  return [...counts]
    .map(([name, count]) => ({ name, ...count }))
    .sort(
      (first, second) =>
        second.mealCount - first.mealCount || first.name.localeCompare(second.name),
    );
}

function mealsIn(menus: Menu[]): number {
  return menus.reduce((total, { mealCount }) => total + mealCount, 0);
}

export function eatenSources(menus: readonly Menu[], species: Species): EatenSources {
  const proteinsIn = (contents: string[]) =>
    findInIngredients(contents, { species, sensitivities: COMMON_PROTEINS }).filter(
      (finding) => finding.code !== 'toxic',
    );
  const read = menus.map((menu) => {
    const contents = menu.foods.flatMap(knownContents);
    const findings = proteinsIn(contents);
    const listed = findings.filter(({ code }) => code === 'lists');
    const possible = [...findings, ...proteinsIn(menu.listedNow ?? [])];
    return { ...menu, ...sourcesOf(contents), listed, possible };
  });
  const menusWith = (certainty: 'listed' | 'possible', protein: string) =>
    read.filter((menu) => menu[certainty].some(({ tag }) => tag === protein));

  return {
    total: menus.reduce<MealCount | undefined>(addCounts, undefined) ?? null,
    proteins: tally(read, ({ proteins }) => proteins),
    grains: tally(read, ({ grains }) => grains),
    neverLogged: COMMON_PROTEINS.filter((name) => menusWith('listed', name).length === 0).map(
      (name) => ({ name, mayHideCount: mealsIn(menusWith('possible', name)) }),
    ),
    unknownMealCount: mealsIn(
      read.filter(({ foods }) => foods.some(({ ingredients }) => ingredients.length === 0)),
    ),
    vagueMealCount: mealsIn(read.filter(({ vague }) => vague.length > 0)),
  };
}
