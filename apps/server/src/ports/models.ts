import type { Enquiry } from '@pfs/core/assistant/enquiry';
import type { Figures } from '@pfs/core/food/analysis';
import type { Product } from '@pfs/core/food/product';

export type ModelFailure =
  'refused' | 'busy' | 'exhausted' | 'rejected' | 'malformed' | 'timeout' | 'unreachable';

/** A failure carries no text, since a provider's error may quote the request. */
export type ModelResult<Value> =
  { ok: true; value: Value } | { ok: false; failure: ModelFailure; httpStatus?: number };

type AssistantReply = { kind: 'answer'; text: string } | { kind: 'emergency' };

export type ModelEnquiry = Enquiry & { notAnEmergency: boolean };

export interface Assistant {
  answer: (enquiry: ModelEnquiry, deadline: AbortSignal) => Promise<ModelResult<AssistantReply>>;
}

export type ParsedLabel = Figures & Pick<Product, 'ingredients' | 'kcalPerKg'>;

export interface LabelParser {
  parse: (text: string, deadline: AbortSignal) => Promise<ModelResult<ParsedLabel>>;
}

export interface FoodRecogniser {
  nameFoods: (jpeg: Buffer, deadline: AbortSignal) => Promise<ModelResult<string[]>>;
}

/** Each is null unless the operator has configured it and left it on. */
export interface Models {
  assistant: Assistant | null;
  labelParser: LabelParser | null;
  foodRecogniser: FoodRecogniser | null;
}

export const NO_MODELS: Models = { assistant: null, labelParser: null, foodRecogniser: null };
