import { linesFromWords } from '@pfs/core/reading/photo/word-boxes';
import { recognizeText } from 'expo-mlkit-ocr';
import type { Ocr } from '../../ports/imaging';
import { unlessAborted } from './unless-aborted';

/** Apple's Vision on iOS and ML Kit on Android. Neither reports progress, or can be stopped. */
export const ocr: Ocr = {
  prepare: () => Promise.resolve(true),

  async read({ uri }, { signal, onProgress }) {
    const { blocks } = await unlessAborted(signal, () => recognizeText(uri));
    onProgress(1);
    return linesFromWords(blocks.flatMap(({ lines }) => lines.map(({ elements }) => elements)));
  },
};
