import { advance, mapPath, pathHeading, pathLength } from '@pfs/core/reading/photo/geometry';
import { mean, sum } from '@pfs/core/reading/photo/statistics';
import type { Sampler } from '../sampling';
import { type Band, MIDDLE_ROWS, rowOf, straighten, STRIP_HEIGHT_PX, type Strip } from './strip';

const SURVEY_STRETCH = 1.5;
const INK = { minReachRows: 9, faintestShare: 0.08, marginAbove: 0.11, marginBelow: 0.18 };
const STRETCH = { pxPerStroke: 13.5, least: 0.7, most: 2.4, reachInHeights: 3 };

function changesAlong(values: number[]): number[] {
  return values.map((value, column) => Math.abs(value - (values[column - 1] ?? value)));
}

/** Narrows a generous band to its ink. Cut too close, a comma reads as a stop and "f" as "t". */
export function fitToInk(sampler: Sampler, band: Band): Band {
  const survey = straighten(sampler, band, () => SURVEY_STRETCH);
  const inkByRow = Array.from({ length: STRIP_HEIGHT_PX }, (_, row) =>
    sum(changesAlong(rowOf(survey, row)).map((change) => change ** 2)),
  );
  const most = mean(MIDDLE_ROWS.map((row) => inkByRow[row] ?? 0));
  const reachOf = (outwards: number[]) => {
    const least = Math.min(...outwards);
    const reach = outwards.findIndex((ink) => ink <= least + INK.faintestShare * (most - least));
    return Math.max(INK.minReachRows, reach);
  };
  const up = reachOf(inkByRow.slice(0, STRIP_HEIGHT_PX / 2).reverse());
  const down = reachOf(inkByRow.slice(STRIP_HEIGHT_PX / 2));

  const rowHeight = band.height / STRIP_HEIGHT_PX;
  const above = (up + (up + down) * INK.marginAbove) * rowHeight;
  const below = (down + (up + down) * INK.marginBelow) * rowHeight;
  const downwards = pathHeading(band.path) + Math.PI / 2;
  return {
    path: mapPath(band.path, (point) => advance(point, downwards, (below - above) / 2)),
    height: above + below,
  };
}

/** The stations at which a row swings between light and dark by more than its noise. */
function findStrokeEdges(strip: Strip, row: number): number[] {
  const values = rowOf(strip, row);
  const minSwing = 1.5 * mean(changesAlong(values));
  let direction = 1;
  let extreme = values[0] ?? 0;
  return strip.stations.filter((_, column) => {
    const value = values[column] ?? 0;
    const gain = (value - extreme) * direction;
    const hasTurned = gain < -minSwing;
    if (hasTurned) direction = -direction;
    if (hasTurned || gain > 0) extreme = value;
    return hasTurned;
  });
}

/**
 * The recogniser's time grows with a strip's width, so each stroke gets the room that it needs and
 * no more: wide type is squeezed, and print that curves away round a tin is stretched.
 */
export function stretchToStrokes(sampler: Sampler, band: Band): (station: number) => number {
  const survey = straighten(sampler, band, () => SURVEY_STRETCH);
  const edges = MIDDLE_ROWS.flatMap((row) => findStrokeEdges(survey, row));
  const reach = STRETCH.reachInHeights * band.height;
  const [first, last] = [band.height / 3, pathLength(band.path) - band.height / 3];

  return (station) => {
    const [from, to] = [Math.max(first, station - reach), Math.min(last, station + reach)];
    const strokes =
      edges.filter((edge) => edge >= from && edge <= to).length / 2 / MIDDLE_ROWS.length;
    const unstretchedPx = Math.max(1, ((to - from) / band.height) * STRIP_HEIGHT_PX);
    const stretch = (strokes * STRETCH.pxPerStroke) / unstretchedPx;
    return Math.max(STRETCH.least, Math.min(STRETCH.most, stretch));
  };
}
