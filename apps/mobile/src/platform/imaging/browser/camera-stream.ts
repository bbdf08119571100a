import type { CameraAccess } from '../../../ports/imaging';
import { LONG_SIDE_PX } from '../photo-sizes';

// Part of the Image Capture standard, which TypeScript's DOM types lack.
declare global {
  interface MediaTrackCapabilities {
    torch?: boolean;
  }
  interface MediaTrackConstraintSet {
    torch?: boolean;
  }
}

export function openStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: { ideal: LONG_SIDE_PX.reading } },
  });
}

export function closeStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

export function hasTorch(stream: MediaStream): boolean {
  return stream.getVideoTracks().some((track) => track.getCapabilities().torch === true);
}

export async function switchTorch(stream: MediaStream, torch: boolean): Promise<void> {
  await stream.getVideoTracks()[0]?.applyConstraints({ advanced: [{ torch }] });
}

/** A page can only ask by opening the camera. */
export async function requestAccess(): Promise<CameraAccess> {
  try {
    closeStream(await openStream());
    return 'granted';
  } catch (error) {
    const refused = error instanceof DOMException && error.name === 'NotAllowedError';
    return refused ? 'denied' : 'no-camera';
  }
}
