import type { ScannedCode } from '@pfs/core/food/barcode-symbols';
import type { PhotoLines } from '@pfs/core/reading/photo/text-line';
import type { ComponentType, Ref } from 'react';

/** An upright JPEG without EXIF data, at an address that `Image` can show. */
export interface Photo {
  uri: string;
}

export type CameraAccess = 'granted' | 'denied' | 'no-camera';

export interface ViewfinderHandle {
  takePhoto: () => Promise<Photo>;
}

export interface ViewfinderProps {
  ref?: Ref<ViewfinderHandle>;
  /** The camera is released while false. */
  active: boolean;
  torchOn: boolean;
  onReady: (abilities: { hasTorch: boolean }) => void;
  onError: () => void;
  /** Looks for barcodes while set, and reports a code only after two equal reads. */
  onBarcode?: (code: ScannedCode) => void;
}

export interface Camera {
  /** Asks the user only if they haven't answered yet. */
  requestAccess: () => Promise<CameraAccess>;
  /** Null in a browser, whose settings a page can't open. */
  openSettings: (() => Promise<void>) | null;
  /** Fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export type PickOutcome =
  | { status: 'picked'; photos: Photo[] }
  | { status: 'cancelled' | 'not-an-image' | 'too-large' | 'no-camera' };

export type PhotoPurpose = 'reading' | 'record' | 'portrait';

export interface Gallery {
  /** A browser's file dialog knows no limit, so there one photo too many can come back. */
  pick: (options: { limit: number; purpose: PhotoPurpose }) => Promise<PickOutcome>;
  /** One photo from the system's own camera. A computer's browser offers its files instead. */
  take: (options: { purpose: PhotoPurpose }) => Promise<PickOutcome>;
}

export interface BarcodeReader {
  /** Rejects when the reader must be downloaded and can't be. */
  read: (photo: Photo) => Promise<ScannedCode | null>;
}

export interface Ocr {
  /** Loads the engine. False when it must be downloaded and can't be; a later call tries again. */
  prepare: () => Promise<boolean>;
  /** Rejects when `signal` aborts. */
  read: (
    photo: Photo,
    options: { signal: AbortSignal; onProgress: (fraction: number) => void },
  ) => Promise<PhotoLines>;
}
