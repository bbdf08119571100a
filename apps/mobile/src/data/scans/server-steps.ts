import { lookUpProduct } from '@pfs/core/api/catalogue';
import { parseLabel, recogniseFoodPhoto } from '@pfs/core/api/labels';
import type { Route, RouteInput, RouteOutput } from '@pfs/core/api/route';
import { mergePhotoTexts } from '@pfs/core/reading/photo/read-photos';
import { addKnownFood, addServerReading } from '@pfs/core/reading/scan/readings';
import { hasIngredients } from '@pfs/core/reading/scan/scan';
import { fromByteArray } from 'base64-js';
import { hasModelConsent } from '../model-consent';
import { failed, SCAN_TIMEOUT_MS, type ScanServices, type Step, type StepOutcome } from './step';

export function createServerSteps({ api, data, online }: ScanServices) {
  async function ask<R extends Route>(
    route: R,
    input: RouteInput<R>,
    signal: AbortSignal,
    outcomeOf: (answer: RouteOutput<R>) => StepOutcome,
  ): Promise<StepOutcome> {
    if (!online.get()) return { status: 'draft' };
    const result = await api.call(route, input, { signal, timeoutMs: SCAN_TIMEOUT_MS });
    if (result.ok) return outcomeOf(result.value);
    if (result.code === 'unreachable') return { status: 'draft' };
    if (result.code === 'timeout') return failed('server-timeout');
    return { status: 'failed', failure: { code: 'refused', message: result.message } };
  }

  const lookUp: Step = ({ mode, scan }, { signal }) =>
    ask(lookUpProduct, { barcode: scan.barcode ?? '' }, signal, ({ found }) => {
      if (found) {
        return { status: 'done', scan: addKnownFood(scan, { ...found, origin: 'catalogue' }) };
      }
      if (scan.origin === 'label-photo' && hasIngredients(scan)) {
        return { status: 'next', step: 'parse-label', scan };
      }
      if (mode !== 'food') return failed('not-found');
      return { status: 'next', step: 'recognise-food', scan: { ...scan, origin: 'food-photo' } };
    });

  const parse: Step = async ({ scan }, { signal }) => {
    const input = {
      text: mergePhotoTexts(scan.labelTexts),
      fromPhoto: scan.origin !== 'label-text',
      modelConsent: await hasModelConsent(data.local, 'scans'),
    };
    return ask(parseLabel, input, signal, (reading) => ({
      status: 'done',
      scan: addServerReading(scan, reading),
    }));
  };

  const recogniseFood: Step = async ({ scan }, { signal }) => {
    const photoId = scan.photoIds.at(-1);
    const consented = await hasModelConsent(data.local, 'scans');
    const jpeg = consented && photoId ? await data.photos.bytes(photoId) : null;
    if (jpeg === null) return { status: 'done', scan };

    const input = { jpegBase64: fromByteArray(jpeg), modelConsent: true as const };
    return ask(recogniseFoodPhoto, input, signal, (reading) => ({
      status: 'done',
      scan: addServerReading(scan, reading),
    }));
  };

  return { 'look-up': lookUp, 'parse-label': parse, 'recognise-food': recogniseFood };
}
