import {
  mainAxis,
  pathHeading,
  pathLength,
  reversePath,
  runsAlong,
} from '@pfs/core/reading/photo/geometry';
import { mean, sum } from '@pfs/core/reading/photo/statistics';
import type { TextLine } from '@pfs/core/reading/photo/text-line';
import type { Reading } from './read-line';
import { isLong, type Trace } from './trace-lines';

interface PictureJob {
  findLines: (angle: number) => Promise<Trace[]>;
  /** They work side by side, and each takes its lines in turn. */
  lineReaders: ((trace: Trace) => Promise<Reading>)[];
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Lines that point the same way, of which a few have been read to see whether that is forwards. */
interface Trial {
  readings: Reading[];
  unread: Trace[];
  clarity: number;
}

/** An even number, so that no reader waits. */
const TRIAL_LINES = 4;
/** The back of a sack has about 150. Beyond this, the shortest go unread. */
const MAX_LINES = 400;
/** A trace much taller than it is long is a scrap of a picture, or of print that runs upwards. */
const MIN_EFFORT = 0.6;
const PROGRESS_AFTER_TRIAL = 0.25;
/** Print read upside down or across its lines scores well under this. */
const SURE_CLARITY = 0.8;
const NOISE = { maxLetters: 3, maxClarity: 0.8 };
const QUARTER_TURN = Math.PI / 2;

function effortOf({ path, thickness }: Trace): number {
  return pathLength(path) / thickness;
}

async function readAll(job: PictureJob, traces: Trace[], onRead?: (trace: Trace) => void) {
  const readings: Reading[] = [];
  const waiting = traces.entries();
  await Promise.all(
    job.lineReaders.map(async (readLine) => {
      for (const [index, trace] of waiting) {
        if (job.signal.aborted) return;
        readings[index] = await readLine(trace);
        onRead?.(trace);
      }
    }),
  );
  job.signal.throwIfAborted();
  return readings;
}

function pointTowards(trace: Trace, angle: number): Trace {
  const isBackwards = Math.cos(pathHeading(trace.path) - angle) < 0;
  return isBackwards ? { ...trace, path: reversePath(trace.path) } : trace;
}

async function tryDirection(job: PictureJob, traces: Trace[], angle: number): Promise<Trial> {
  const longestFirst = traces
    .map((trace) => pointTowards(trace, angle))
    .sort((first, second) => effortOf(second) - effortOf(first));
  const readings = await readAll(job, longestFirst.slice(0, TRIAL_LINES));
  const clarity = mean(readings.map((reading) => reading.clarity));
  return { readings, unread: longestFirst.slice(TRIAL_LINES, MAX_LINES), clarity };
}

async function surerOf<Tried extends Trial>(first: Tried, trySecond: () => Promise<Tried>) {
  if (first.clarity >= SURE_CLARITY) return first;
  const second = await trySecond();
  return second.clarity > first.clarity ? second : first;
}

async function tryAxis(job: PictureJob, traces: Trace[], axis: number): Promise<Trial> {
  const forwards = await tryDirection(job, traces, axis);
  return surerOf(forwards, () => tryDirection(job, traces, axis + Math.PI));
}

async function tryView(job: PictureJob, angle: number) {
  const traces = (await job.findLines(angle)).filter((trace) => effortOf(trace) >= MIN_EFFORT);
  const axis = mainAxis(traces.filter(isLong).map(({ path }) => path));
  const along = traces.filter(({ path }) => runsAlong(path, axis));
  const across = traces.filter((trace) => isLong(trace) && !runsAlong(trace.path, axis));
  return { ...(await tryAxis(job, along, axis)), axis, across };
}

/** Packs also carry print at right angles to the rest, which is tried on its own. */
async function readSidePrint(job: PictureJob, traces: Trace[], axis: number): Promise<Reading[]> {
  const { readings, unread } = await tryAxis(job, traces, axis);
  return [...readings, ...(await readAll(job, unread))];
}

/** A long line stays however badly it was read, so that the label reader sees that it is garbled. */
function isNoise({ text, clarity }: Reading): boolean {
  return text.length <= NOISE.maxLetters && clarity <= NOISE.maxClarity;
}

/** Reads every line of print, whichever way up the picture is. */
export async function readPicture(job: PictureJob): Promise<TextLine[]> {
  const main = await surerOf(await tryView(job, 0), () => tryView(job, QUARTER_TURN));

  const effort = sum(main.unread.map(effortOf));
  let progress = PROGRESS_AFTER_TRIAL;
  job.onProgress(progress);
  const rest = await Promise.all([
    readAll(job, main.unread, (trace) => {
      progress += ((1 - PROGRESS_AFTER_TRIAL) * effortOf(trace)) / effort;
      job.onProgress(Math.min(1, progress));
    }),
    readSidePrint(job, main.across, main.axis - QUARTER_TURN),
  ]);
  return [...main.readings, ...rest.flat()].filter((reading) => !isNoise(reading));
}
