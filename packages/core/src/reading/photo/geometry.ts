import { sum } from './statistics';

export interface Point {
  x: number;
  y: number;
}

export type Path = [Point, ...Point[]];

export interface Size {
  width: number;
  height: number;
}

export interface Box extends Point, Size {}

export function distance(from: Point, to: Point): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

/** Angles are in radians, clockwise from "to the right", since y points down. */
export function heading(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function rotate({ x, y }: Point, angle: number): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

export function advance({ x, y }: Point, angle: number, length: number): Point {
  return { x: x + length * Math.cos(angle), y: y + length * Math.sin(angle) };
}

export function endOf(path: Path): Point {
  return path[path.length - 1] ?? path[0];
}

export function mapPath([first, ...rest]: Path, move: (point: Point) => Point): Path {
  return [move(first), ...rest.map(move)];
}

export function reversePath(path: Path): Path {
  return [endOf(path), ...path.slice(0, -1).reverse()];
}

export function pathHeading(path: Path): number {
  return heading(path[0], endOf(path));
}

export function pathLength(path: Path): number {
  return sum(path.map((point, index) => distance(path[index - 1] ?? point, point)));
}

/** Beyond either end, the path is taken to run straight on. */
export function pointAlong([first, ...rest]: Path, length: number): Point {
  let from = first;
  let remaining = length;
  for (const [index, to] of rest.entries()) {
    const leg = distance(from, to);
    if (remaining <= leg || index === rest.length - 1) {
      return advance(from, heading(from, to), remaining);
    }
    remaining -= leg;
    from = to;
  }
  return first;
}

/** The stretch between two lengths along the path, with its points about `step` apart. */
export function slicePath(path: Path, start: number, end: number, step: number): Path {
  const legs = Math.max(1, Math.round((end - start) / step));
  const pointAt = (leg: number) => pointAlong(path, start + ((end - start) * leg) / legs);
  return [pointAt(0), ...Array.from({ length: legs }, (_, leg) => pointAt(leg + 1))];
}

export function boxAround(points: Point[]): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function cornersOf({ x, y, width, height }: Box): Point[] {
  return [x, x + width].flatMap((side) => [y, y + height].map((level) => ({ x: side, y: level })));
}

/** The direction in which most of the paths' length runs, between -90° and 90°. */
export function mainAxis(paths: Path[]): number {
  // Doubling the angles makes opposite directions add up, where they would cancel.
  const axisOf = (voters: Path[]) =>
    Math.atan2(
      sum(voters.map((path) => pathLength(path) * Math.sin(2 * pathHeading(path)))),
      sum(voters.map((path) => pathLength(path) * Math.cos(2 * pathHeading(path)))),
    ) / 2;
  const rough = axisOf(paths);
  return axisOf(paths.filter((path) => runsAlong(path, rough)));
}

/** Whether the path is nearer to the axis, forwards or backwards, than across it. */
export function runsAlong(path: Path, axis: number): boolean {
  return Math.cos(2 * (pathHeading(path) - axis)) >= 0;
}
