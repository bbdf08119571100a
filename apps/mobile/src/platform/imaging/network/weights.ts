import { fromBinary } from '@bufbuild/protobuf';
import { ModelProtoSchema } from 'onnx-buf';

/** Gives a model's next array of learnt values, in the order in which its layers use them. */
export type Weights = () => { shape: number[]; values: Float32Array };

/** Multiplies and then adds, by one number for each channel or by one for all. */
export interface Scaling {
  factors: Float32Array;
  shifts: Float32Array;
}

/** One output channel of a convolution. Its weights go by input channel, then row, then column. */
export interface Kernel {
  weights: Float32Array;
  bias: number;
}

export interface Filter {
  kernels: Kernel[];
  height: number;
  width: number;
}

/** As Paddle names them. A file's other constants are shapes and fixed numbers. */
const LEARNT_NAME = /\.[wb]_\d/;
/** Processors take a hundred times as long over sums with the very smallest numbers. */
const NEGLIGIBLE = 1e-12;
export const NORM_EPSILON = 1e-5;

export function readWeights(onnxFile: Uint8Array): Weights {
  const nodes = fromBinary(ModelProtoSchema, onnxFile).graph?.node ?? [];
  const constants = new Map(nodes.map(({ output, attribute }) => [output[0], attribute[0]?.t]));
  const names = nodes.flatMap(({ input }) => input).filter((name) => LEARNT_NAME.test(name));
  return () => {
    const array = constants.get(names.shift());
    if (!array) throw new Error('The model has too few weights');
    return {
      shape: array.dims.map(Number),
      values: new Float32Array(new Uint8Array(array.rawData).buffer).map((value) =>
        Math.abs(value) < NEGLIGIBLE ? 0 : value,
      ),
    };
  };
}

export function takeScaling(next: Weights): Scaling {
  return { factors: next().values, shifts: next().values };
}

export function takeBatchNorm(next: Weights): Scaling {
  const { factors: gains, shifts } = takeScaling(next);
  const [means, variances] = [next().values, next().values];
  const factors = gains.map((gain, at) => gain / Math.sqrt((variances[at] ?? 0) + NORM_EPSILON));
  return {
    factors,
    shifts: shifts.map((shift, at) => shift - (means[at] ?? 0) * (factors[at] ?? 0)),
  };
}

function takeBiases(next: Weights): Scaling {
  return { factors: Float32Array.of(1), shifts: next().values };
}

export function takeUnbiasedFilter(next: Weights): Filter {
  const { shape, values } = next();
  const [outputs = 1, , height = 1, width = 1] = shape;
  const size = values.length / outputs;
  const kernels = Array.from({ length: outputs }, (_, output) => ({
    weights: values.subarray(output * size, (output + 1) * size),
    bias: 0,
  }));
  return { kernels, height, width };
}

export function takeFilter(next: Weights): Filter {
  return scaleOutputs(takeUnbiasedFilter(next), takeBiases(next));
}

export function takeNormalisedFilter(next: Weights): Filter {
  return scaleOutputs(takeUnbiasedFilter(next), takeBatchNorm(next));
}

/**
 * A linear layer or a transposed convolution, whose weights go by input first, as a 1 × 1 filter.
 * The latter gets all of its output channels for each pixel that it makes.
 */
export function takeLinearFilter(next: Weights): Filter {
  const { shape, values } = next();
  const [inputs = 1, outputs = 1, height = 1, width = 1] = shape;
  const pixels = height * width;
  const kernels = Array.from({ length: pixels * outputs }, (_, at) => ({
    weights: new Float32Array(inputs).map(
      (_, input) =>
        values[(input * outputs + (at % outputs)) * pixels + Math.floor(at / outputs)] ?? 0,
    ),
    bias: 0,
  }));
  return scaleOutputs({ kernels, height: 1, width: 1 }, takeBiases(next));
}

/** A filter that also does the scaling that follows it, at no cost. */
export function scaleOutputs(filter: Filter, { factors, shifts }: Scaling): Filter {
  const kernels = filter.kernels.map(({ weights, bias }, output) => {
    const factor = factors[output % factors.length] ?? 1;
    return {
      weights: weights.map((weight) => weight * factor),
      bias: bias * factor + (shifts[output % shifts.length] ?? 0),
    };
  });
  return { ...filter, kernels };
}

/** A 1 × 1 filter that also does the scaling of all channels alike that comes before it. */
export function scaleInputs(filter: Filter, { factors, shifts }: Scaling): Filter {
  const [[factor = 1], [shift = 0]] = [factors, shifts];
  const kernels = filter.kernels.map(({ weights, bias }) => ({
    weights: weights.map((weight) => weight * factor),
    bias: weights.reduce((total, weight) => total + weight * shift, bias),
  }));
  return { ...filter, kernels };
}
