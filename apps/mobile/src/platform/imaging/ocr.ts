import { linesFromWords } from '@pfs/core/reading/photo/word-boxes';
import { recognizeText } from 'expo-mlkit-ocr';
import { Image } from 'react-native';
import type { Ocr } from '../../ports/imaging';
import { unlessAborted } from './unless-aborted';

/** Apple's Vision on iOS and ML Kit on Android. Neither reports progress, or can be stopped. */
export const ocr: Ocr = {
  prepare: () => Promise.resolve(true),

  async read({ uri }, { signal, onProgress }) {
    const [{ blocks }, size] = await unlessAborted(signal, () =>
      Promise.all([recognizeText(uri), Image.getSize(uri)]),
    );
    onProgress(1);
    const words = blocks.flatMap(({ lines }) => lines.map(({ elements }) => elements));
    return { ...size, lines: linesFromWords(words) };
  },
};
