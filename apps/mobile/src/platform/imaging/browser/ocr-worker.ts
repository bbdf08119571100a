import type * as OnnxRuntime from 'onnxruntime-web/wasm';
import { latinAlphabet } from '../paddle/decode';
import { findLines } from '../paddle/find-lines';
import { type Reading, readLine, type Recogniser } from '../paddle/read-line';
import type { Trace } from '../paddle/trace-lines';
import type { Picture } from '../picture';
import { createSampler, type Model, type Sampler } from '../sampling';

export interface OcrFiles {
  runtimeAddress: string;
  wasm: Blob;
  detector: Blob;
  recogniser: Blob;
  dictionary: Blob;
}

export interface Tasks {
  load: { input: OcrFiles; output: void };
  open: { input: Picture; output: void };
  findLines: { input: number; output: Trace[] };
  readLine: { input: Trace; output: Reading };
}
export interface Request<Name extends keyof Tasks> {
  name: Name;
  input: Tasks[Name]['input'];
}
export type Reply<Name extends keyof Tasks> =
  { output: Tasks[Name]['output'] } | { failure: string };

type Handlers = {
  [Name in keyof Tasks]: (
    input: Tasks[Name]['input'],
  ) => Tasks[Name]['output'] | Promise<Tasks[Name]['output']>;
};

async function openModel(
  { InferenceSession, Tensor }: typeof OnnxRuntime,
  file: Blob,
): Promise<Model> {
  const session = await InferenceSession.create(await file.arrayBuffer());
  return async ({ data, width, height }) => {
    const [output] = Object.values(
      await session.run({ x: new Tensor(data, [1, 3, height, width]) }),
    );
    if (!(output?.data instanceof Float32Array)) throw new Error('The model gave no likelihoods');
    const [rows = 0, columns = 0] = output.dims.slice(-2);
    return { data: output.data, width: columns, height: rows };
  };
}

async function loadModels(files: OcrFiles): Promise<{ detect: Model; recogniser: Recogniser }> {
  const runtime = (await import(/* @metro-ignore */ files.runtimeAddress)) as typeof OnnxRuntime;
  // Whole lines in separate workers use the cores better than the runtime's own threads do.
  runtime.env.wasm.numThreads = 1;
  runtime.env.wasm.wasmBinary = await files.wasm.arrayBuffer();
  runtime.env.logLevel = 'error';

  // Opened on first use, since only one of the workers ever detects.
  let detector: Model | undefined;
  return {
    async detect(input) {
      detector ??= await openModel(runtime, files.detector);
      return detector(input);
    },
    recogniser: {
      model: await openModel(runtime, files.recogniser),
      alphabet: latinAlphabet(await files.dictionary.text()),
    },
  };
}

let models: Awaited<ReturnType<typeof loadModels>>;
let sampler: Sampler;

const handlers: Handlers = {
  async load(files) {
    models = await loadModels(files);
  },
  open(picture) {
    sampler = createSampler(picture);
  },
  findLines: (angle) => findLines(sampler, models.detect, angle),
  readLine: (trace) => readLine(sampler, models.recogniser, trace),
};

async function answer<Name extends keyof Tasks>({
  name,
  input,
}: Request<Name>): Promise<Reply<Name>> {
  try {
    return { output: await handlers[name](input) };
  } catch (error) {
    return { failure: String(error) };
  }
}

self.onmessage = async ({ data, ports }: MessageEvent<Request<keyof Tasks>>) => {
  ports[0]?.postMessage(await answer(data));
};
