import { loadLiteRt } from '@litertjs/core';
import pLimit from 'p-limit';
import { detector } from '../network/detector';
import { recogniser } from '../network/recogniser';
import { readWeights } from '../network/weights';
import { latinAlphabet } from '../paddle/decode';
import { mapPart, type ViewPart } from '../paddle/map-print';
import { type Reading, readLine, type Recogniser } from '../paddle/read-line';
import type { Trace } from '../paddle/trace-lines';
import type { Picture } from '../picture';
import { createSampler, type Model, type Planes, type Sampler } from '../sampling';
import { liteRtModel } from './litert-model';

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
  mapPart: { input: ViewPart; output: Planes };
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

const BLANK_STRIP: Planes = { data: new Float32Array(3 * 256 * 32), width: 256, height: 32 };

async function weightsIn(file: Blob) {
  return readWeights(new Uint8Array(await file.arrayBuffer()));
}

async function loadModels(files: OcrFiles): Promise<{ detect: Model; recogniser: Recogniser }> {
  // Emscripten's settings. Left alone, it would look for its code beside this worker, and log each run.
  const Module = { wasmBinary: await files.wasm.arrayBuffer(), printErr: () => undefined };
  Object.assign(self, { Module });
  await loadLiteRt(files.runtimeAddress);

  const { alphabet, classes } = latinAlphabet(await files.dictionary.text());
  return {
    detect: liteRtModel(detector(await weightsIn(files.detector))),
    recogniser: {
      model: liteRtModel(recogniser(await weightsIn(files.recogniser), classes)),
      alphabet,
    },
  };
}

let models: Awaited<ReturnType<typeof loadModels>>;
let sampler: Sampler;

const handlers: Handlers = {
  async load(files) {
    models = await loadModels(files);
    // A browser optimises code only once it has run, which is better done before the first photo.
    await models.detect(BLANK_STRIP);
    await models.recogniser.model(BLANK_STRIP);
  },
  open(picture) {
    sampler = createSampler(picture);
  },
  mapPart: (part) => mapPart(sampler, models.detect, part),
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

const inTurn = pLimit(1);

self.onmessage = async ({ data, ports }: MessageEvent<Request<keyof Tasks>>) => {
  ports[0]?.postMessage(await inTurn(() => answer(data)));
};
