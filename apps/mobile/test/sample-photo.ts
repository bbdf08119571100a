import sharp from 'sharp';
import { photoOf } from './memory-storage';

const create = { width: 8, height: 8, channels: 3, background: 'sienna' } as const;

export const SAMPLE_PHOTO = photoOf(await sharp({ create }).jpeg().toBuffer());
