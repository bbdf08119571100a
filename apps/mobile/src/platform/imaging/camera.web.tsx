import {
  type CSSProperties,
  type RefObject,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type { Camera, ViewfinderProps } from '../../ports/imaging';
import {
  closeStream,
  hasTorch,
  openStream,
  requestAccess,
  switchTorch,
} from './browser/camera-stream';
import { captureFrame, watchForBarcodes } from './browser/video-frames';

type VideoRef = RefObject<HTMLVideoElement | null>;

const FILL: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

function useStream(videoRef: VideoRef, { active, onError }: ViewfinderProps): MediaStream | null {
  const [stream, setStream] = useState<MediaStream | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current;
    if (!active || !video) return undefined;
    let released = false;
    const opening = openStream();
    opening.then(
      (opened) => {
        if (released) return;
        // A track ends by itself when the camera is unplugged or its permission is withdrawn.
        for (const track of opened.getTracks()) track.onended = () => reportError();
        video.srcObject = opened;
        setStream(opened);
      },
      () => {
        if (!released) reportError();
      },
    );
    return () => {
      released = true;
      video.srcObject = null;
      setStream(null);
      opening.then(closeStream, () => undefined);
    };
  }, [active, videoRef]);

  return stream;
}

function useTorch(stream: MediaStream | null, { torchOn, onError }: ViewfinderProps): void {
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    if (stream && hasTorch(stream)) switchTorch(stream, torchOn).catch(() => reportError());
  }, [stream, torchOn]);
}

function useBarcodes(videoRef: VideoRef, { active, onBarcode, onError }: ViewfinderProps): void {
  const reportBarcode = useEffectEvent(onBarcode ?? (() => undefined));
  const reportError = useEffectEvent(onError);
  const scanning = active && onBarcode !== undefined;

  useEffect(() => {
    if (!scanning || !videoRef.current) return undefined;
    const watch = new AbortController();
    watchForBarcodes(videoRef.current, watch.signal, (code) => reportBarcode(code)).catch(() => {
      if (!watch.signal.aborted) reportError();
    });
    return () => watch.abort();
  }, [scanning, videoRef]);
}

function Viewfinder({ ref, ...props }: ViewfinderProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const stream = useStream(videoRef, props);
  useTorch(stream, props);
  useBarcodes(videoRef, props);
  useImperativeHandle(ref, () => ({ takePhoto: () => captureFrame(videoRef.current) }));

  return (
    <video
      ref={videoRef}
      style={FILL}
      aria-hidden
      autoPlay
      muted
      playsInline
      onLoadedData={() => props.onReady({ hasTorch: stream !== null && hasTorch(stream) })}
    />
  );
}

export const camera: Camera = { requestAccess, openSettings: null, Viewfinder };
