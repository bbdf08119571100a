import { blocks, scaling, stem } from './backbone';
import { convolution } from './convolution';
import {
  add,
  averagePool,
  chain,
  constant,
  inverseRoot,
  joinChannels,
  type Layer,
  meanAlong,
  multiply,
  multiplyMatrices,
  reshape,
  sigmoid,
  sizeOf,
  softmax,
  subtract,
  transpose,
} from './operators';
import {
  NORM_EPSILON,
  takeLinearFilter,
  takeNormalisedFilter,
  takeScaling,
  type Weights,
} from './weights';

const ATTENTION_HEADS = 8;
const LOWER = { stride: [2, 1] } as const;
const NARROWER = { stride: [1, 2] } as const;

const swish: Layer = (input) => multiply(input, sigmoid(input));

function swishConvolution(next: Weights): Layer {
  return chain(convolution(takeNormalisedFilter(next)), swish);
}

function linear(next: Weights): Layer {
  return convolution(takeLinearFilter(next));
}

function layerNorm(next: Weights): Layer {
  const rescale = scaling(takeScaling(next));
  return (input) => {
    const centred = subtract(input, meanAlong(input, [3]));
    const variance = meanAlong(multiply(centred, centred), [3]);
    return rescale(multiply(centred, inverseRoot(add(variance, constant([NORM_EPSILON])))));
  };
}

function attention(next: Weights): Layer {
  const { kernels, ...size } = takeLinearFilter(next);
  const channels = kernels.length / 3;
  const headSize = channels / ATTENTION_HEADS;
  const byHead = (third: number, axes: number[]) =>
    chain(
      convolution({ ...size, kernels: kernels.slice(third * channels, (third + 1) * channels) }),
      (all) => transpose(reshape(all, [1, sizeOf(all).width, ATTENTION_HEADS, headSize]), axes),
    );
  const queries = byHead(0, [0, 2, 1, 3]);
  const keys = byHead(1, [0, 2, 3, 1]);
  const values = byHead(2, [0, 2, 1, 3]);
  const project = linear(next);

  return (steps) => {
    const scaled = multiply(queries(steps), constant([headSize ** -0.5]));
    const heads = multiplyMatrices(softmax(multiplyMatrices(scaled, keys(steps))), values(steps));
    return project(reshape(transpose(heads, [0, 2, 1, 3]), steps.shape));
  };
}

function residual(...layers: Layer[]): Layer {
  return (input) => add(input, chain(...layers)(input));
}

function transformer(next: Weights): Layer {
  return chain(
    residual(layerNorm(next), attention(next)),
    residual(layerNorm(next), linear(next), swish, linear(next)),
  );
}

/**
 * PP-OCRv4's recogniser, which gives each class's likelihood at each step along a strip. Of its
 * 6,625 classes, which are mostly Chinese, only `classes` are worked out.
 */
export function recogniser(next: Weights, classes: number[]): Layer {
  const backbone = chain(
    stem(next),
    blocks(next, [{}, {}, {}, LOWER, {}]),
    blocks(next, [NARROWER, {}, {}, {}, {}]),
    blocks(next, [{ ...LOWER, isGated: true }, { isGated: true }, LOWER, {}]),
  );
  const context = chain(
    swishConvolution(next),
    swishConvolution(next),
    transformer(next),
    transformer(next),
    layerNorm(next),
    swishConvolution(next),
  );
  const neck = chain(swishConvolution(next), swishConvolution(next));
  const { kernels, ...size } = takeLinearFilter(next);
  const classify = convolution({ ...size, kernels: classes.flatMap((at) => kernels.at(at) ?? []) });

  return (strip) => {
    const features = backbone(strip);
    const steps = averagePool(features, [sizeOf(features).height, 2]);
    const scores = classify(neck(joinChannels(steps, context(steps))));
    return softmax(reshape(scores, scores.shape.slice(2)));
  };
}
