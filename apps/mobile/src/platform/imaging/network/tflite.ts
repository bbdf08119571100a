import { Builder } from 'flatbuffers';

/** Each operator's number in LiteRT's schema, and that of its table of options. */
const OPERATORS = {
  add: [0, 11],
  averagePool: [1, 5],
  concatenate: [2, 10],
  convolve: [3, 1],
  convolveDepthwise: [4, 2],
  depthToSpace: [5, 94],
  sigmoid: [14, 0],
  multiply: [18, 21],
  relu: [19, 0],
  relu6: [21, 0],
  reshape: [22, 0],
  softmax: [25, 9],
  pad: [34, 0],
  transpose: [39, 0],
  mean: [40, 27],
  subtract: [41, 28],
  slice: [65, 0],
  inverseRoot: [76, 0],
  enlarge: [97, 74],
  hardSwish: [117, 0],
  multiplyMatrices: [126, 101],
} as const;
const OPERATOR_NAMES = Object.keys(OPERATORS);
const TENSOR_TYPES = { float32: 0, int32: 2 };
const SCHEMA_VERSION = 3;
const BUFFER_ALIGNMENT = 16;

export type Operator = keyof typeof OPERATORS;

/** A graph's input, a constant, or what an operator makes of other tensors. */
export interface Tensor {
  shape: number[];
  values?: Float32Array | Int32Array;
  /** `options` are the fields of the operator's table, in the schema's order. */
  source?: { operator: Operator; inputs: Tensor[]; options: number[] };
}

/** A field of a table: a whole number, or something written before the table. */
type Field = number | { offset: number } | undefined;

/** One for every file, since fresh memory for the weights costs more than all the writing. */
const builder = new Builder();

function table(...fields: Field[]) {
  builder.startObject(fields.length);
  fields.forEach((field, slot) => {
    if (typeof field === 'number') builder.addFieldInt32(slot, field, 0);
    else if (field) builder.addFieldOffset(slot, field.offset, 0);
  });
  return { offset: builder.endObject() };
}

function list(items: NonNullable<Field>[]) {
  builder.startVector(4, items.length, 4);
  for (const item of [...items].reverse()) {
    if (typeof item === 'number') builder.addInt32(item);
    else builder.addOffset(item.offset);
  }
  return { offset: builder.endVector() };
}

function bytes({ buffer, byteOffset, byteLength }: ArrayBufferView) {
  builder.prep(BUFFER_ALIGNMENT, byteLength);
  return { offset: builder.createByteVector(new Uint8Array(buffer, byteOffset, byteLength)) };
}

/** Numbers the tensors that lead to `output`, each after those that it is made from. */
function numberTensors(output: Tensor, numbers = new Map<Tensor, number>()): Map<Tensor, number> {
  if (numbers.has(output)) return numbers;
  for (const input of output.source?.inputs ?? []) numberTensors(input, numbers);
  return numbers.set(output, numbers.size);
}

/**
 * Writes a graph as a .tflite file, which lasts until the next is written. The tables and their
 * fields follow LiteRT's schema.fbs.
 */
export function writeTflite(input: Tensor, output: Tensor): Uint8Array {
  const numbers = numberTensors(output);
  const all = [...numbers.keys()];
  const numbersOf = (some: Tensor[]) => list(some.flatMap((tensor) => numbers.get(tensor) ?? []));

  builder.clear();
  const name = { offset: builder.createString('tensor') };
  const buffers = [table(), ...all.map(({ values }) => table(values && bytes(values)))];
  const tensors = all.map(({ shape, values }, number) => {
    const type = values instanceof Int32Array ? TENSOR_TYPES.int32 : TENSOR_TYPES.float32;
    return table(list(shape), type, number + 1, name);
  });
  const operations = all.flatMap((tensor) => {
    if (!tensor.source) return [];
    const { operator, inputs, options } = tensor.source;
    const [, optionsType] = OPERATORS[operator];
    return table(
      OPERATOR_NAMES.indexOf(operator),
      numbersOf(inputs),
      numbersOf([tensor]),
      optionsType,
      optionsType && table(...options),
    );
  });
  const codes = Object.values(OPERATORS).map(([code]) => table(code, undefined, undefined, code));
  const graph = table(list(tensors), numbersOf([input]), numbersOf([output]), list(operations));
  const model = table(SCHEMA_VERSION, list(codes), list([graph]), undefined, list(buffers));
  builder.finish(model.offset, 'TFL3');
  return builder.asUint8Array();
}
