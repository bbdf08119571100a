import { recognizeText } from 'expo-mlkit-ocr';
import { expect, test, vi } from 'vitest';
import { ocr } from './ocr';

vi.mock('expo-mlkit-ocr', () => ({ recognizeText: vi.fn() }));
vi.mock('react-native', () => ({ Image: { getSize: async () => ({ width: 400, height: 300 }) } }));

const read = (signal) => ocr.read({ uri: 'file:///label.jpg' }, { signal, onProgress: vi.fn() });

function line(y, ...words) {
  const boxAt = (index) => ({ x: 100 * index, y, width: 80, height: 20 });
  return { elements: words.map((text, index) => ({ text, boundingBox: boxAt(index) })) };
}

test('every block’s lines come back with a path through their words', async () => {
  recognizeText.mockResolvedValue({
    blocks: [{ lines: [line(0, 'Chicken,', 'rice'), line(30)] }, { lines: [line(60, 'Taurine')] }],
  });
  const { lines, ...size } = await read(new AbortController().signal);
  expect(size).toEqual({ width: 400, height: 300 });
  expect(lines.map(({ text, path }) => [text, path[0], path.at(-1)])).toEqual([
    ['Chicken, rice', { x: 0, y: 10 }, { x: 180, y: 10 }],
    ['Taurine', { x: 0, y: 70 }, { x: 80, y: 70 }],
  ]);
});

test('an abort does not wait for the recogniser', async () => {
  recognizeText.mockReturnValue(new Promise(() => undefined));
  const controller = new AbortController();
  const reading = read(controller.signal);
  controller.abort();
  await expect(reading).rejects.toThrow('aborted');
});
