import { sum } from '@pfs/core/reading/photo/statistics';
import type { Operator, Tensor } from './tflite';

/** Adds its work to a graph. A picture's shape is 1 × height × width × channels. */
export type Layer = (input: Tensor) => Tensor;
/** Down, then across. */
export type Stride = readonly [number, number];

/** In the operators' options. */
export const UNPADDED = 1;
const KEEP_AXES = 1;
const BITS_OF_ONE = 0x3f800000;

export function apply(
  operator: Operator,
  inputs: Tensor[],
  shape: number[],
  options: number[] = [],
): Tensor {
  return { shape, source: { operator, inputs, options } };
}

export function chain(...layers: Layer[]): Layer {
  return (input) => layers.reduce((tensor, layer) => layer(tensor), input);
}

export function constant(values: ArrayLike<number>): Tensor {
  return { shape: [values.length], values: new Float32Array(values) };
}

function integers(values: number[], shape = [values.length]): Tensor {
  return { shape, values: new Int32Array(values) };
}

export function sizeOf({ shape: [, height = 1, width = 1, channels = 1] }: Tensor) {
  return { height, width, channels };
}

function onEach(operator: Operator, options?: number[]): Layer {
  return (input) => apply(operator, [input], input.shape, options);
}

export const relu = onEach('relu');
export const relu6 = onEach('relu6');
export const sigmoid = onEach('sigmoid');
export const hardSwish = onEach('hardSwish');
export const inverseRoot = onEach('inverseRoot');
export const softmax = onEach('softmax', [BITS_OF_ONE]);

/** The second tensor is repeated to fill the first one's shape. */
function onPairs(operator: Operator) {
  return (first: Tensor, second: Tensor) => apply(operator, [first, second], first.shape);
}

export const add = onPairs('add');
export const subtract = onPairs('subtract');
export const multiply = onPairs('multiply');

export function multiplyMatrices(left: Tensor, right: Tensor): Tensor {
  const shape = [...left.shape.slice(0, -1), ...right.shape.slice(-1)];
  return apply('multiplyMatrices', [left, right], shape);
}

export function meanAlong(input: Tensor, axes: number[]): Tensor {
  const shape = input.shape.map((length, axis) => (axes.includes(axis) ? 1 : length));
  return apply('mean', [input, integers(axes)], shape, [KEEP_AXES]);
}

export function reshape(input: Tensor, shape: number[]): Tensor {
  return apply('reshape', [input, integers(shape)], shape);
}

export function transpose(input: Tensor, axes: number[]): Tensor {
  const shape = axes.map((axis) => input.shape[axis] ?? 1);
  return apply('transpose', [input, integers(axes)], shape);
}

export function joinChannels(first: Tensor, ...rest: Tensor[]): Tensor {
  const channels = sum([first, ...rest].map((input) => sizeOf(input).channels));
  return apply('concatenate', [first, ...rest], [...first.shape.slice(0, 3), channels], [3]);
}

export function firstChannels(input: Tensor, count: number): Tensor {
  const shape = [...input.shape.slice(0, 3), count];
  return apply('slice', [input, integers([0, 0, 0, 0]), integers(shape)], shape);
}

export function pad(input: Tensor, rows: number, columns: number): Tensor {
  const { height, width, channels } = sizeOf(input);
  const margins = integers([0, 0, rows, rows, columns, columns, 0, 0], [4, 2]);
  return apply('pad', [input, margins], [1, height + 2 * rows, width + 2 * columns, channels]);
}

export function averagePool(input: Tensor, [down, across]: Stride): Tensor {
  const { height, width, channels } = sizeOf(input);
  const shape = [1, Math.floor(height / down), Math.floor(width / across), channels];
  return apply('averagePool', [input], shape, [UNPADDED, across, down, across, down]);
}

/** Repeats each pixel. */
export function enlarge(input: Tensor, times: number): Tensor {
  const { height, width, channels } = sizeOf(input);
  const size = [height * times, width * times];
  return apply('enlarge', [input, integers(size)], [1, ...size, channels]);
}

/** Spreads each pixel's channels over two by two pixels. */
export function depthToSpace(input: Tensor): Tensor {
  const { height, width, channels } = sizeOf(input);
  return apply('depthToSpace', [input], [1, 2 * height, 2 * width, channels / 4], [2]);
}
