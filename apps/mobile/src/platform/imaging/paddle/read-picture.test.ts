import { mapPath, pathHeading, rotate } from '@pfs/core/reading/photo/geometry';
import { expect, test, vi } from 'vitest';
import { readPicture } from './read-picture';

const LINE_COUNT = 8;

/** Eight lines that run at `angle`, and readers that make sense of them only that way round. */
function jobFor(angle: number) {
  const traces = Array.from({ length: LINE_COUNT }, (_, row) => ({
    path: mapPath(
      [
        { x: 0, y: 30 * row },
        { x: 300, y: 30 * row },
      ],
      (point) => rotate(point, angle % Math.PI),
    ),
    thickness: 10,
  }));
  const readLine = vi.fn(async ({ path }) => {
    const isForwards = Math.cos(pathHeading(path) - angle) > 0;
    return {
      path,
      height: 30,
      text: isForwards ? 'lamb, rice' : 'a3u qwel',
      clarity: isForwards ? 0.95 : 0.5,
    };
  });
  const cancel = new AbortController();
  const job = {
    findLines: async () => traces,
    lineReaders: [readLine, readLine],
    signal: cancel.signal,
    onProgress: vi.fn(),
  };
  return { job, traces, readLine, cancel };
}

const ALL_READ = Array(LINE_COUNT).fill({ text: 'lamb, rice' });

test.each([0, 20, 90, 180, 270])('print turned by %i° is read forwards', async (degrees) => {
  expect(await readPicture(jobFor((degrees * Math.PI) / 180).job)).toMatchObject(ALL_READ);
});

test('upright print is read once, with progress that rises to the end', async () => {
  const { job, readLine } = jobFor(0);
  await readPicture(job);
  const fractions = job.onProgress.mock.calls.flat();
  expect(readLine).toHaveBeenCalledTimes(LINE_COUNT);
  expect(fractions).toEqual(fractions.toSorted((first, second) => first - second));
  expect(fractions.at(-1)).toBeCloseTo(1);
});

test('sideways print that the detector missed is looked for again, turned', async () => {
  const { job, traces } = jobFor(Math.PI / 2);
  const findLines = async (angle) => (angle === 0 ? [] : traces);
  expect(await readPicture({ ...job, findLines })).toMatchObject(ALL_READ);
});

test('no further line is read after a cancel', async () => {
  const { job, readLine, cancel } = jobFor(0);
  await expect(readPicture({ ...job, onProgress: () => cancel.abort() })).rejects.toThrow(
    'aborted',
  );
  expect(readLine).toHaveBeenCalledTimes(4);
});
