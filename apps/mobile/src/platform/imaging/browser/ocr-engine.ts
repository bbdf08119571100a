import { supportsFeature } from '@litertjs/core';
import plainWasm from '@litertjs/core/wasm/litert_wasm_compat_internal.wasm';
import fastWasm from '@litertjs/core/wasm/litert_wasm_internal.wasm';
import pLimit from 'p-limit';
import type { Ocr } from '../../../ports/imaging';
import { findLines } from '../paddle/find-lines';
import type { PartMapper } from '../paddle/map-print';
import { readPicture } from '../paddle/read-picture';
import { pixelsOfPhoto } from './canvas';
import { download } from './download';
import type { OcrFiles } from './ocr-worker';
import { startOcrWorker } from './ocr-worker-client';

export type OcrEngine = Pick<Ocr, 'read'>;

/** Each worker holds its own copy of the recogniser, so more would crowd a phone's memory. */
const MAX_WORKERS = 4;

/** copy-ocr-files.mjs fills /ocr. */
async function downloadFiles(): Promise<OcrFiles> {
  const runtime = (await supportsFeature('relaxedSimd'))
    ? { wasm: fastWasm, script: '/ocr/litert_wasm_internal.js' }
    : { wasm: plainWasm, script: '/ocr/litert_wasm_compat_internal.js' };
  const [wasm, detector, recogniser, dictionary] = await Promise.all([
    download(runtime.wasm),
    download('/ocr/ch_PP-OCRv4_det_infer.onnx'),
    download('/ocr/ch_PP-OCRv4_rec_infer.onnx'),
    download('/ocr/ppocr_keys_v1.txt'),
  ]);
  const runtimeAddress = new URL(runtime.script, window.location.href).href;
  return { runtimeAddress, wasm, detector, recogniser, dictionary };
}

/** After a failure, such as running out of memory, the engine stops so that a new one can start. */
export async function startOcrEngine({ onStopped }: { onStopped: () => void }): Promise<OcrEngine> {
  const files = await downloadFiles();
  const helperCount = Math.min(MAX_WORKERS, navigator.hardwareConcurrency) - 1;
  const leader = startOcrWorker();
  const workers = [leader, ...Array.from({ length: helperCount }, startOcrWorker)];
  const stopWorkers = () => workers.forEach((worker) => worker.stop());

  try {
    await Promise.all(workers.map((worker) => worker.call('load', files)));
  } catch (error) {
    stopWorkers();
    throw error;
  }

  const mapper: PartMapper = (part, half) => (workers[half] ?? leader).call('mapPart', part);
  const read: Ocr['read'] = async (photo, options) => {
    options.signal.throwIfAborted();
    const picture = await pixelsOfPhoto(photo);
    try {
      const opening = Promise.all(workers.map((worker) => worker.call('open', picture)));
      const reading = readPicture({
        findLines: (angle) => findLines(picture, mapper, angle),
        lineReaders: workers.map((worker) => (trace) => worker.call('readLine', trace)),
        ...options,
      });
      const [lines] = await Promise.all([reading, opening]);
      return { width: picture.width, height: picture.height, lines };
    } catch (error) {
      if (options.signal.aborted) throw error;
      stopWorkers();
      onStopped();
      throw error;
    }
  };

  // The workers hold one picture at a time.
  const inTurn = pLimit(1);
  return { read: (photo, options) => inTurn(() => read(photo, options)) };
}
