import { type CompiledModel, loadAndCompile, Tensor } from '@litertjs/core';
import { type Layer, transpose } from '../network/operators';
import { writeTflite } from '../network/tflite';
import type { Model } from '../sampling';

const PLANES_TO_CHANNELS = [0, 2, 3, 1];

/**
 * LiteRT compiles a model for one size of input. Only the last is kept, since each holds its own
 * copy of the weights.
 */
export function liteRtModel(network: Layer): Model {
  let last: { size: string; model: CompiledModel } | undefined;

  async function compileFor(shape: number[]): Promise<CompiledModel> {
    if (last?.size === shape.join()) return last.model;
    last?.model.delete();
    const input = { shape };
    const file = writeTflite(input, network(transpose(input, PLANES_TO_CHANNELS)));
    last = { size: shape.join(), model: await loadAndCompile(file, { accelerator: 'wasm' }) };
    return last.model;
  }

  return async ({ data, width, height }) => {
    const shape = [1, 3, height, width];
    const model = await compileFor(shape);
    const input = new Tensor(data, shape);
    const [output] = await model.run(input);
    if (!output) throw new Error('The model gave no likelihoods');
    const likelihoods = new Float32Array(output.toTypedArray());
    const [rows = 0, columns = 0] = output.type.layout.dimensions;
    input.delete();
    output.delete();
    return { data: likelihoods, width: columns, height: rows };
  };
}
