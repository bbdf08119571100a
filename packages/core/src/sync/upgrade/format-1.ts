import type { Values } from '../cell-layouts';
import type { Cell, Cells } from '../cells';
import { isBlank } from '../stamps';
import {
  upgradeChosenFood,
  upgradeFoodCopy,
  upgradeFixedAmount,
  upgradeMealFood,
  type OldFixedFood,
  type OldMealFood,
  type OldChosenFood,
  type OldFoodCopy,
} from './format-1-foods';
import { upgradeScan, type OldScan } from './format-1-scans';

/** Format 1 had one cell for each field, and checked it against its schema before storing it. */
type OldCells<Fields> = { [Field in keyof Fields]: [stamp: number, value: Fields[Field]] };

interface OldRecords {
  scan: OldScan;
  plan: {
    mainFood: OldChosenFood | null;
    fixedFoods: OldFixedFood[];
    corrections: OldChosenFood[];
  };
  meal: { foods: OldMealFood[] };
  trial: { petId: string; foods: OldFoodCopy[] };
  challenge: { food: OldFoodCopy };
}

function mapCell<Value>([stamp, value]: [number, Value], upgrade: (value: Value) => unknown): Cell {
  return [stamp, upgrade(value)];
}

function scanCells(old: OldCells<OldScan>): Cells {
  const { createdAt, barcode, saved, petIds, confirmed, ...label } = old;
  const fields = Object.fromEntries(Object.entries(old).map(([name, [, value]]) => [name, value]));
  const scan = upgradeScan(fields as Values & OldScan);
  const labelStamp = Math.max(...Object.values(label).map(([stamp]) => stamp));
  const labelValues: [string, unknown][] = [
    ['recipe', scan.recipe],
    ['arrangement', scan.arrangement],
    ['wholeList', scan.wholeList],
    ...scan.sources.map((source): [string, unknown] => [`source:${source.id}`, source]),
    ...scan.corrections.map((made): [string, unknown] => [`correction:${made.field}`, made]),
    ...scan.listEdits.map((edit): [string, unknown] => [`edit:${edit.id}`, edit]),
  ];
  return {
    createdAt,
    barcode,
    saved,
    confirmation: mapCell(confirmed, () => scan.confirmation),
    ...Object.fromEntries(scan.petIds.map((id) => [`pet:${id}`, mapCell(petIds, () => id)])),
    ...Object.fromEntries(
      labelValues.map(([name, value]): [string, Cell] => [
        name,
        [isBlank(value) ? 0 : labelStamp, value],
      ]),
    ),
  };
}

function planCells({ corrections: [, corrections], ...old }: OldCells<OldRecords['plan']>): Cells {
  const correctionOf = (food: OldChosenFood | null) =>
    corrections.find(({ scanId }) => scanId === food?.scanId);
  const upgrade = (food: OldChosenFood) => upgradeChosenFood({ ...food, ...correctionOf(food) });
  const [[mainStamp, main], [fixedStamp, fixed]] = [old.mainFood, old.fixedFoods];
  // A corrected food outranks the same one uncorrected, but no later choice of another.
  return {
    ...old,
    mainFood: [mainStamp + (correctionOf(main) ? 1 : 0), main && upgrade(main)],
    fixedFoods: [
      fixedStamp + (fixed.some(correctionOf) ? 1 : 0),
      fixed.map(upgradeFixedAmount).map(upgrade),
    ],
  };
}

const UPGRADES: { [Type in keyof OldRecords]: (old: OldCells<OldRecords[Type]>) => Cells } = {
  scan: scanCells,
  plan: planCells,
  meal: (old) => ({ ...old, foods: mapCell(old.foods, (foods) => foods.map(upgradeMealFood)) }),
  // A trial's pet never changes, so that cell's stamp is when the trial was made.
  trial: (old) => ({
    ...old,
    createdAt: [old.petId[0], old.petId[0]],
    foods: mapCell(old.foods, (foods) => foods.map(upgradeFoodCopy)),
  }),
  challenge: (old) => ({ ...old, food: mapCell(old.food, upgradeFoodCopy) }),
};

/** The other types are the same in both formats. */
export const UPGRADED_TYPES = Object.keys(UPGRADES);

/** Keeps the stamps, so that device and server end with the same cells and neither sees an edit. */
export function upgradeCells(type: string, cells: Cells): Cells {
  if (!Object.hasOwn(UPGRADES, type)) return cells;
  return UPGRADES[type as keyof OldRecords](cells as never);
}
