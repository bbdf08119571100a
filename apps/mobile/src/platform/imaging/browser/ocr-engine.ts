import wasmAddress from 'onnxruntime-web/ort-wasm-simd-threaded.wasm';
import pLimit from 'p-limit';
import type { Ocr } from '../../../ports/imaging';
import { readPicture } from '../paddle/read-picture';
import { fitWithin, LONG_SIDE_PX } from '../photo-sizes';
import { decodePicture, pixelsOf } from './canvas';
import { download } from './download';
import type { OcrFiles } from './ocr-worker';
import { startOcrWorker } from './ocr-worker-client';

export type OcrEngine = Pick<Ocr, 'read'>;

/** Each worker holds its own copy of the recogniser, so more would crowd a phone's memory. */
const MAX_WORKERS = 3;

/** copy-ocr-files.mjs fills /ocr. */
async function downloadFiles(): Promise<OcrFiles> {
  const [wasm, detector, recogniser, dictionary] = await Promise.all([
    download(wasmAddress),
    download('/ocr/ch_PP-OCRv4_det_infer.onnx'),
    download('/ocr/ch_PP-OCRv4_rec_infer.onnx'),
    download('/ocr/ppocr_keys_v1.txt'),
  ]);
  const runtimeAddress = new URL('/ocr/ort.wasm.bundle.min.mjs', window.location.href).href;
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

  const read: Ocr['read'] = async ({ uri }, options) => {
    options.signal.throwIfAborted();
    const bitmap = await decodePicture(uri);
    const picture = pixelsOf(bitmap, fitWithin(bitmap, LONG_SIDE_PX.reading));
    bitmap.close();
    try {
      await Promise.all(workers.map((worker) => worker.call('open', picture)));
      const lines = await readPicture({
        findLines: (angle) => leader.call('findLines', angle),
        lineReaders: workers.map((worker) => (trace) => worker.call('readLine', trace)),
        ...options,
      });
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
