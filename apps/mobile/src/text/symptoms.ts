import {
  isAllWell,
  sortedSigns,
  STOOLS,
  stoolScore,
  type Observation,
  type Sign,
  type Stool,
} from '@pfs/core/diary/symptoms/symptom';
import { SEVERITY_NAMES } from './feeding';
import { capitalised } from './grammar';

export const SIGN_NAMES: Record<Sign, string> = {
  vomiting: 'vomiting',
  diarrhoea: 'diarrhoea',
  itching: 'itching',
  'red-skin': 'red skin',
  'sore-ears': 'sore ears',
  wind: 'wind',
  refused: 'refused food',
  thirst: 'drinking more',
  'low-energy': 'low energy',
  coughing: 'coughing',
  other: 'other',
  'hard-breathing': 'trouble breathing',
  'swollen-face': 'swollen face',
  'swollen-belly': 'swollen belly',
  blood: 'blood in vomit or stool',
  'no-urine': 'can’t pee',
  seizure: 'seizure',
  collapse: 'wobbly or collapsed',
};

export const STOOL_DESCRIPTIONS: Record<Stool, string> = {
  hard: 'Small dry lumps, like pebbles.',
  firm: 'Well shaped, and leaves the ground clean.',
  moist: 'Keeps its shape in the bag, but leaves a mark.',
  soft: 'Has a shape until you pick it up.',
  loose: 'A mound, with no sausage shape.',
  mushy: 'Spreads out, like porridge.',
  watery: 'Runs, with nothing solid in it.',
};

/** Names both ends, since a vet may know a scale that runs the other way. */
export const STOOL_SCALE = `Stools are scored from 1, hard, to ${STOOLS.length}, watery.`;

export function stoolText(stool: Stool): string {
  return `${stool} stool (${stoolScore(stool)} of ${STOOLS.length})`;
}

/** "Vomiting, itching, mushy stool (6 of 7)" */
export function signsText({ signs, stool }: Observation): string {
  const names = sortedSigns(signs).map((sign) => SIGN_NAMES[sign]);
  if (stool) names.push(stoolText(stool));
  return capitalised(names.join(', ') || SIGN_NAMES.other);
}

/** "Vomiting, itching · moderate" */
export function observationText(seen: Observation): string {
  return isAllWell(seen)
    ? signsText(seen)
    : `${signsText(seen)} · ${SEVERITY_NAMES[seen.severity]}`;
}
