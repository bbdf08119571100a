import { blocks, channelShares, stem } from './backbone';
import { convolution } from './convolution';
import {
  add,
  chain,
  constant,
  depthToSpace,
  enlarge,
  joinChannels,
  type Layer,
  multiply,
  relu,
  reshape,
  sigmoid,
} from './operators';
import {
  scaleOutputs,
  takeBatchNorm,
  takeFilter,
  takeLinearFilter,
  takeNormalisedFilter,
  takeUnbiasedFilter,
  type Weights,
} from './weights';

const HALVING = { stride: [2, 2], isLinear: true } as const;

function gatedConvolution(next: Weights): Layer {
  const convolve = convolution(takeUnbiasedFilter(next));
  const shares = channelShares(next, 0.2);
  return chain(convolve, (input) => multiply(input, add(shares(input), constant([1]))));
}

function four(make: () => Layer) {
  return [make(), make(), make(), make()] as const;
}

/**
 * PP-OCRv4's detector, which gives each pixel's likelihood of being print. A number in a name says
 * how many times smaller than the picture that level is.
 */
export function detector(next: Weights): Layer {
  const shrinkTo4 = chain(stem(next), blocks(next, [{}, HALVING, {}]));
  const shrinkTo8 = blocks(next, [HALVING, {}]);
  const shrinkTo16 = blocks(next, [HALVING, {}, {}, {}, {}]);
  const shrinkTo32 = blocks(next, [{ ...HALVING, isGated: true }, { isGated: true }, {}, {}]);
  const [narrow4, narrow8, narrow16, narrow32] = four(() => convolution(takeFilter(next)));
  const [widen32, widen16, widen8, widen4] = four(() => gatedConvolution(next));
  const [smooth32, smooth16, smooth8, smooth4] = four(() => gatedConvolution(next));
  const head = chain(
    convolution(takeNormalisedFilter(next)),
    relu,
    convolution(scaleOutputs(takeLinearFilter(next), takeBatchNorm(next))),
    relu,
    depthToSpace,
    convolution(takeLinearFilter(next)),
    depthToSpace,
    (map) => sigmoid(reshape(map, map.shape.slice(1, 3))),
  );

  return (picture) => {
    const level4 = shrinkTo4(picture);
    const level8 = shrinkTo8(level4);
    const level16 = shrinkTo16(level8);
    const sum32 = widen32(narrow32(shrinkTo32(level16)));
    const sum16 = add(widen16(narrow16(level16)), enlarge(sum32, 2));
    const sum8 = add(widen8(narrow8(level8)), enlarge(sum16, 2));
    const sum4 = add(widen4(narrow4(level4)), enlarge(sum8, 2));
    return head(
      joinChannels(
        enlarge(smooth32(sum32), 8),
        enlarge(smooth16(sum16), 4),
        enlarge(smooth8(sum8), 2),
        smooth4(sum4),
      ),
    );
  };
}
