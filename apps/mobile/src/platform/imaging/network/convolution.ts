import {
  apply,
  chain,
  constant,
  firstChannels,
  type Layer,
  pad,
  sizeOf,
  type Stride,
  UNPADDED,
} from './operators';
import type { Tensor } from './tflite';
import type { Filter } from './weights';

const KERNELS_AT_ONCE = 16;

/** Lays the weights out anew: `placeOf` says where each goes. */
function arrange(
  { kernels, height, width }: Filter,
  placeOf: (output: number, pixel: number, input: number) => number,
): Float32Array {
  const pixels = height * width;
  const values = new Float32Array(kernels.length * pixels * inputsOf({ kernels, height, width }));
  kernels.forEach(({ weights }, output) => {
    weights.forEach((weight, at) => {
      values[placeOf(output, at % pixels, Math.floor(at / pixels))] = weight;
    });
  });
  return values;
}

function inputsOf({ kernels, height, width }: Filter): number {
  return (kernels[0]?.weights.length ?? 0) / (height * width);
}

/** A filter of one input channel is depthwise: each kernel sees only its own channel. */
function plainConvolution(filter: Filter, [down, across]: Stride): Layer {
  const [inputs, outputs] = [inputsOf(filter), filter.kernels.length];
  const pixels = filter.height * filter.width;
  const isDepthwise = inputs === 1;
  const weights: Tensor = isDepthwise
    ? {
        shape: [1, filter.height, filter.width, outputs],
        values: arrange(filter, (output, pixel) => pixel * outputs + output),
      }
    : {
        shape: [outputs, filter.height, filter.width, inputs],
        values: arrange(
          filter,
          (output, pixel, input) => (output * pixels + pixel) * inputs + input,
        ),
      };
  const biases = constant(filter.kernels.map(({ bias }) => bias));

  return (input) => {
    const { height, width } = sizeOf(input);
    // LiteRT's own padding is lopsided when it strides, and these models learnt with an even one.
    const padded = pixels > 1 ? pad(input, filter.height >> 1, filter.width >> 1) : input;
    const shape = [1, Math.ceil(height / down), Math.ceil(width / across), outputs];
    return isDepthwise
      ? apply('convolveDepthwise', [padded, weights, biases], shape, [UNPADDED, across, down, 1])
      : apply('convolve', [padded, weights, biases], shape, [UNPADDED, across, down]);
  };
}

/**
 * LiteRT works on several kernels at once, and fills up a short last group with stale memory, on
 * which the sums can take ten times as long. So empty kernels fill it instead.
 */
export function convolution(filter: Filter, stride: Stride = [1, 1]): Layer {
  const { length } = filter.kernels;
  const missing = Math.ceil(length / KERNELS_AT_ONCE) * KERNELS_AT_ONCE - length;
  if (missing === 0) return plainConvolution(filter, stride);

  const weights = new Float32Array(inputsOf(filter) * filter.height * filter.width);
  const empty = Array.from({ length: missing }, () => ({ weights, bias: 0 }));
  return chain(
    plainConvolution({ ...filter, kernels: [...filter.kernels, ...empty] }, stride),
    (output) => firstChannels(output, length),
  );
}
