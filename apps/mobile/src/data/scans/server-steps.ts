import { lookUpProduct } from '@pfs/core/api/catalogue';
import { parseLabel, recogniseFoodPhoto } from '@pfs/core/api/labels';
import type { Route, RouteInput, RouteOutput } from '@pfs/core/api/route';
import { hasIngredients, type Product } from '@pfs/core/food/product';
import { mergePhotoTexts } from '@pfs/core/reading/photo/merge-paragraphs';
import { addCatalogueEntry, addModelAnswer } from '@pfs/core/reading/scan/add-source';
import { labelOf } from '@pfs/core/reading/scan/label';
import { photoIdsIn, sourcesOfKind, type Scan } from '@pfs/core/reading/scan/scan';
import { fromByteArray } from 'base64-js';
import { hasModelConsent } from '../model-consent';
import { failed, SCAN_TIMEOUT_MS, type ScanServices, type Step, type StepOutcome } from './step';

export function createServerSteps({ api, data, online, clock, newId }: ScanServices) {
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

  const withAnswer =
    (scan: Scan) =>
    (answer: Product): StepOutcome => ({
      status: 'done',
      scan: addModelAnswer(scan, answer, { id: newId(), at: clock.now() }),
    });

  const lookUp: Step = ({ mode, scan }, { signal }) =>
    ask(lookUpProduct, { barcode: scan.barcode ?? '' }, signal, ({ found }) => {
      if (found) return { status: 'done', scan: addCatalogueEntry(scan, found, clock.now()) };
      if (hasIngredients(labelOf(scan))) {
        return mode === 'barcode'
          ? { status: 'done', scan }
          : { status: 'next', step: 'parse-label', scan };
      }
      return mode === 'food'
        ? { status: 'next', step: 'recognise-food', scan }
        : failed('not-found');
    });

  const parse: Step = async ({ scan }, { signal }) => {
    const photos = sourcesOfKind(scan, 'photo');
    const typed = sourcesOfKind(scan, 'typed').findLast(({ at }) =>
      photos.every((photo) => photo.at < at),
    );
    const input = {
      text: typed?.text ?? mergePhotoTexts(photos.map(({ print }) => print.text)),
      fromPhoto: !typed,
      modelConsent: await hasModelConsent(data.local, 'scans'),
    };
    return ask(parseLabel, input, signal, withAnswer(scan));
  };

  const recogniseFood: Step = async ({ scan }, { signal }) => {
    const photoId = photoIdsIn(scan).at(-1);
    const consented = await hasModelConsent(data.local, 'scans');
    const jpeg = consented && photoId ? await data.photos.bytes(photoId) : null;
    if (jpeg === null) return { status: 'done', scan };

    const input = { jpegBase64: fromByteArray(jpeg), modelConsent: true as const };
    return ask(recogniseFoodPhoto, input, signal, withAnswer(scan));
  };

  return { 'look-up': lookUp, 'parse-label': parse, 'recognise-food': recogniseFood };
}
