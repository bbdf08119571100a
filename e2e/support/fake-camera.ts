import { rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { CHROMIUM_FLAGS, chromiumPath } from './chromium';

const VIDEO_FILE = join(tmpdir(), `pfs-camera-${process.pid}.y4m`);
const SIDE = 1280;

export const FAKE_CAMERA = {
  executablePath: chromiumPath,
  args: [
    ...CHROMIUM_FLAGS,
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${VIDEO_FILE}`,
  ],
};

/** Chromium plays this picture, as a looping grey video, from the next time the camera starts. */
export async function holdUpToCamera(picture: Buffer) {
  const brightness = await sharp(picture)
    .resize(SIDE, SIDE, { fit: 'contain', background: 'white' })
    .greyscale()
    .raw()
    .toBuffer();
  const noColour = Buffer.alloc((SIDE * SIDE) / 2, 128);
  const frame = ['FRAME\n', brightness, noColour];
  await writeFile(`${VIDEO_FILE}.new`, [
    `YUV4MPEG2 W${SIDE} H${SIDE} F5:1 Ip A1:1 C420jpeg\n`,
    ...frame,
    ...frame,
  ]);
  await rename(`${VIDEO_FILE}.new`, VIDEO_FILE);
}

export function removeCameraVideo() {
  return rm(VIDEO_FILE, { force: true });
}
