import { parseLabel, recogniseFoodPhoto } from '@pfs/core/api/labels';
import { BLANK_PRODUCT, MAX_LABEL_TEXT_LENGTH } from '@pfs/core/food/product';
import { readLabel } from '@pfs/core/reading/label/read-label';
import { HOUR_MS, MINUTE_MS } from '@pfs/core/values/days';
import type { Api } from '../../http/api';
import type { Context } from '../../http/context';
import { spend, type RateLimit } from '../../http/rate-limit';
import { Refused } from '../../http/refusal';
import { callModel } from '../assistant/call-model';
import { cleanJpeg } from '../media/clean-jpeg';
import { fillGaps, hasGaps, withModelIngredients } from './fill-gaps';

// A whole scan has 30 s, and the device has used some of them to read the photo.
const MODEL_DEADLINE_MS = 12_000;

const MODEL_SCANS: RateLimit = {
  name: 'model-scans',
  uses: 120,
  perMs: HOUR_MS,
  message: 'You have sent a lot of scans to the AI service.',
};

const READINGS: RateLimit = {
  name: 'label-readings',
  uses: 100,
  perMs: 2 * MINUTE_MS,
  message: 'You have sent a lot of labels.',
};

/** One character can stand for eighteen, and the reader spells them all out. */
function checkSpeltLength(text: string): void {
  if (text.normalize('NFKC').length <= 2 * MAX_LABEL_TEXT_LENGTH) return;
  throw new Refused('too-large', 'That text is too long to be a label.');
}

export function mountLabelRoutes(api: Api, context: Context): void {
  const { labelParser, foodRecogniser } = context.models;

  api.mount(parseLabel, async ({ input: { text, fromPhoto, modelConsent }, caller }) => {
    await spend(context, READINGS, caller.userId);
    checkSpeltLength(text);
    const reading = readLabel(text, { fromPhoto });
    if (!labelParser || !modelConsent || !hasGaps(reading, text)) return reading;

    try {
      const parsed = await callModel(context, MODEL_SCANS, caller.userId, () =>
        labelParser.parse(text, AbortSignal.timeout(MODEL_DEADLINE_MS)),
      );
      return fillGaps(reading, parsed, text);
    } catch (error) {
      // A list that the reader found stands without the model.
      if (error instanceof Refused && reading.ingredients.length > 0) return reading;
      throw error;
    }
  });

  api.mount(recogniseFoodPhoto, async ({ input, caller }) => {
    if (!foodRecogniser) return BLANK_PRODUCT;

    const foods = await callModel(context, MODEL_SCANS, caller.userId, async () => {
      const jpeg = await cleanJpeg(Buffer.from(input.jpegBase64, 'base64'));
      return foodRecogniser.nameFoods(jpeg, AbortSignal.timeout(MODEL_DEADLINE_MS));
    });
    return withModelIngredients(BLANK_PRODUCT, foods);
  });
}
