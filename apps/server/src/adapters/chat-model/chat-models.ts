import { MAX_ANSWER_LENGTH } from '@pfs/core/assistant/chat';
import { forEachNutrient } from '@pfs/core/vocabulary/pack/nutrients';
import { z } from 'zod';
import type { Assistant, FoodRecogniser, LabelParser, Models } from '../../ports/models';
import { chatEndpoint, type ChatEndpoint, type EndpointSettings } from './endpoint';
import {
  ASSISTANT_INSTRUCTIONS,
  FOOD_PHOTO_INSTRUCTIONS,
  LABEL_INSTRUCTIONS,
} from './instructions';
import { plainText } from './plain-text';
import { callsForEmergencyReply } from './read-reply';

interface ChatModelSettings extends EndpointSettings {
  /** A model that accepts images, or null to send no photos. */
  visionModel: string | null;
}

const parsedLabelSchema = z.object({
  ingredients: z.array(z.string()),
  ...forEachNutrient(() => z.number().nullable()),
  kcalPerKg: z.number().nullable(),
});

const visibleFoodsSchema = z.object({ foods: z.array(z.string()) });

function assistantAt(endpoint: ChatEndpoint): Assistant {
  return {
    async answer({ question, notAnEmergency, earlier, pet }, deadline) {
      const result = await endpoint.text(
        [
          { role: 'system', content: ASSISTANT_INSTRUCTIONS },
          ...earlier.map(({ role, text }) => ({ role, content: text })),
          { role: 'user', content: JSON.stringify({ pet, question, notAnEmergency }) },
        ],
        deadline,
      );
      if (!result.ok) return result;

      const text = plainText(result.value);
      if (callsForEmergencyReply(text)) return { ok: true, value: { kind: 'emergency' } };
      if (text === '' || text.length > MAX_ANSWER_LENGTH)
        return { ok: false, failure: 'malformed' };
      return { ok: true, value: { kind: 'answer', text } };
    },
  };
}

function labelParserAt(endpoint: ChatEndpoint): LabelParser {
  return {
    parse: (text, deadline) =>
      endpoint.json(
        [
          { role: 'system', content: LABEL_INSTRUCTIONS },
          { role: 'user', content: text },
        ],
        parsedLabelSchema,
        deadline,
      ),
  };
}

function foodRecogniserAt(endpoint: ChatEndpoint): FoodRecogniser {
  return {
    async nameFoods(jpeg, deadline) {
      const url = `data:image/jpeg;base64,${jpeg.toString('base64')}`;
      const result = await endpoint.json(
        [
          { role: 'system', content: FOOD_PHOTO_INSTRUCTIONS },
          { role: 'user', content: [{ type: 'image_url', image_url: { url } }] },
        ],
        visibleFoodsSchema,
        deadline,
      );
      return result.ok ? { ok: true, value: result.value.foods } : result;
    },
  };
}

/** For any OpenAI-compatible chat completions endpoint, hosted or local. */
export function chatModels({ visionModel, ...settings }: ChatModelSettings): Models {
  const endpoint = chatEndpoint(settings);
  return {
    assistant: assistantAt(endpoint),
    labelParser: labelParserAt(endpoint),
    foodRecogniser: visionModel
      ? foodRecogniserAt(chatEndpoint({ ...settings, model: visionModel }))
      : null,
  };
}
