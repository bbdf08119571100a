import { convolution } from './convolution';
import {
  add,
  chain,
  constant,
  hardSwish,
  type Layer,
  meanAlong,
  multiply,
  relu,
  relu6,
  type Stride,
} from './operators';
import {
  scaleInputs,
  scaleOutputs,
  type Scaling,
  takeFilter,
  takeNormalisedFilter,
  takeScaling,
  type Weights,
} from './weights';

interface BlockPlan {
  stride?: Stride;
  isGated?: boolean;
  /** Whether the two convolutions have no activation between them. */
  isLinear?: boolean;
}

const UNSCALED: Scaling = { factors: Float32Array.of(1), shifts: Float32Array.of(0) };

export function scaling({ factors, shifts }: Scaling): Layer {
  return (input) => add(multiply(input, constant(factors)), constant(shifts));
}

/** Squeeze and excitation: how much each channel counts, from 0 to 1, given the whole picture. */
export function channelShares(next: Weights, slope: number): Layer {
  const squeeze = convolution(takeFilter(next));
  const toSixths = { factors: Float32Array.of(6 * slope), shifts: Float32Array.of(3) };
  const excite = convolution(scaleOutputs(takeFilter(next), toSixths));
  const sixths = chain(squeeze, relu, excite, relu6);
  return (input) => multiply(sixths(meanAlong(input, [1, 2])), constant([1 / 6]));
}

function gate(next: Weights): Layer {
  const shares = channelShares(next, 1 / 6);
  return (input) => multiply(input, shares(input));
}

/** The first layer of PP-LCNetV3, on which both models are built. */
export function stem(next: Weights): Layer {
  return convolution(takeNormalisedFilter(next), [2, 2]);
}

/** A block of PP-LCNetV3: a depthwise convolution, then one that mixes the channels. */
function block(next: Weights, { stride, isGated, isLinear }: BlockPlan): Layer {
  const takeScaledFilter = () => scaleOutputs(takeFilter(next), takeScaling(next));
  const depthwise = convolution(takeScaledFilter(), stride);
  const between = isLinear ? UNSCALED : takeScaling(next);
  const mix = isGated
    ? chain(scaling(between), gate(next), convolution(takeScaledFilter()))
    : convolution(scaleInputs(takeScaledFilter(), between));
  const activated = isLinear ? depthwise : chain(depthwise, hardSwish);
  return chain(activated, mix, hardSwish, scaling(takeScaling(next)));
}

export function blocks(next: Weights, plans: BlockPlan[]): Layer {
  return chain(...plans.map((plan) => block(next, plan)));
}
