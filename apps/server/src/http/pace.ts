import { Transform, type Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { Mutex } from 'async-mutex';

/** With chunks of up to 64 kB, this is about 25 MB a second for the whole process. */
const BETWEEN_CHUNKS_MS = 2;

const inTurn = new Mutex();

/**
 * For a body that is only passed on or thrown away. Read as fast as it can come, it would keep the
 * process from every other request.
 */
export function paced(body: Readable): Readable {
  const pacer = new Transform({
    transform(chunk: Buffer, _encoding, passOn) {
      void inTurn.runExclusive(() => sleep(BETWEEN_CHUNKS_MS)).then(() => passOn(null, chunk));
    },
  });
  return body.pipe(pacer);
}

/** A client that is still sending may not read its reply until it has finished. */
export function discardRest(body: Readable): void {
  paced(body.unpipe()).resume();
}
