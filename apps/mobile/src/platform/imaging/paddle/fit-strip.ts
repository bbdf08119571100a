import { advance, mapPath, pathHeading, pathLength } from '@pfs/core/reading/photo/geometry';
import { mean } from '@pfs/core/reading/photo/statistics';
import type { Sampler } from '../sampling';
import { findTurns } from '../turns';
import { type Band, MIDDLE, rowOf, rowsAt, straighten, type Strip } from './strip';

const SURVEY = { rows: 48, columnsPerHeight: 96 };
const INK = {
  minReachRows: 9,
  faintestShare: 0.08,
  marginAbove: 0.11,
  marginBelow: 0.18,
};
const STROKES = { leastPerHeight: 2.5, mostPerHeight: 8.5, reachInHeights: 3 };
/** Shares of the survey's height. */
const THROUGH_SMALL_LETTERS = [0.45, 0.49, 0.53, 0.57];

function meanChange(row: Float32Array, power: 1 | 2): number {
  let total = 0;
  for (let column = 1; column < row.length; column++) {
    const change = Math.abs((row[column] ?? 0) - (row[column - 1] ?? 0));
    total += power === 1 ? change : change * change;
  }
  return total / row.length;
}

/** Narrows a generous band to its ink. Cut too close, a comma reads as a stop and "f" as "t". */
function fitToInk(survey: Strip, band: Band): Band {
  const inkByRow = Array.from({ length: survey.height }, (_, row) =>
    meanChange(rowOf(survey, row), 2),
  );
  const most = mean(rowsAt(survey, MIDDLE).map((row) => meanChange(row, 2)));
  const reachOf = (outwards: number[]) => {
    const least = Math.min(...outwards);
    const reach = outwards.findIndex((ink) => ink <= least + INK.faintestShare * (most - least));
    return Math.max(INK.minReachRows, reach);
  };
  const up = reachOf(inkByRow.slice(0, survey.height / 2).reverse());
  const down = reachOf(inkByRow.slice(survey.height / 2));

  const rowHeight = band.height / survey.height;
  const above = (up + (up + down) * INK.marginAbove) * rowHeight;
  const below = (down + (up + down) * INK.marginBelow) * rowHeight;
  const downwards = pathHeading(band.path) + Math.PI / 2;
  return {
    path: mapPath(band.path, (point) => advance(point, downwards, (below - above) / 2)),
    height: above + below,
  };
}

/** The stations at which a row swings between light and dark by more than its noise. */
function findStrokeEdges({ stations }: Strip, row: Float32Array): number[] {
  return findTurns(row, 1.5 * meanChange(row, 1)).map((column) => stations[column] ?? 0);
}

function strokeDensity(survey: Strip, band: Band): (station: number) => number {
  const rows = rowsAt(survey, THROUGH_SMALL_LETTERS);
  const edges = rows.flatMap((row) => findStrokeEdges(survey, row));
  const reach = STROKES.reachInHeights * band.height;
  const [first, last] = [band.height / 3, pathLength(band.path) - band.height / 3];

  return (station) => {
    const [from, to] = [Math.max(first, station - reach), Math.min(last, station + reach)];
    const nearby = edges.reduce(
      (count, edge) => (edge >= from && edge <= to ? count + 1 : count),
      0,
    );
    const perHeight = (nearby / 2 / rows.length / Math.max(1, to - from)) * band.height;
    return (
      Math.max(STROKES.leastPerHeight, Math.min(STROKES.mostPerHeight, perHeight)) / band.height
    );
  };
}

/** Finds the band that a line's ink needs, and how many strokes it has to a pixel along it. */
export function surveyLine(sampler: Sampler, generous: Band) {
  const density = SURVEY.columnsPerHeight / generous.height;
  const survey = straighten(sampler, generous, SURVEY.rows, () => density);
  const band = fitToInk(survey, generous);
  return { band, strokesAt: strokeDensity(survey, band) };
}
