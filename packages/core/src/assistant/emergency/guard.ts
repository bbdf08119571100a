import type { Species } from '../../values/species';
import { reportsBesideFeedingQuestions } from './feeding-questions';
import { speciesMeant, type HouseholdPet } from './pets';
import { ANY_QUALIFIER } from './qualifiers';
import { readingOf, type Reading } from './reading';
import { createParter } from './run-together';
import { ASKING } from './signs/asking';
import {
  EVERYDAY_TOPICS,
  MINOR_COMPLAINTS,
  PASTIMES,
  PET_OR_HELPING,
  PLEA,
  REASSURANCES,
  TIMES,
  VITALS,
  WORRIES,
} from './signs/context';
import { ILLNESS } from './signs/illness';
import { INJURY } from './signs/injury';
import { POISONING } from './signs/poisoning';
import { phrasesOfSign, shows, type Sign } from './signs/sign';
import { MILD_SYMPTOMS, SERIOUS_SYMPTOMS } from './signs/symptoms';
import { createSpeller } from './spelling';
import { namesPoison, swallowedDanger, SWALLOWING_WORDS } from './swallowed';
import type { Terms } from './terms';
import { wordsOf, type Corrector } from './words';

/** Any one of these is an emergency. */
const SIGNS = [...ASKING, ...POISONING, ...ILLNESS, ...INJURY];

const POINTS_IF_SERIOUS = 2;
const POINTS_FOR_AN_ALARM = 3;

const PHRASES = [SIGNS, SERIOUS_SYMPTOMS, MILD_SYMPTOMS, WORRIES, REASSURANCES, VITALS, PLEA]
  .flat()
  .flatMap(phrasesOfSign);

const corrector: Corrector = {
  part: createParter(PHRASES),
  respell: createSpeller([
    ...PHRASES.flat(2),
    ...SWALLOWING_WORDS,
    ...[...ANY_QUALIFIER, EVERYDAY_TOPICS, MINOR_COMPLAINTS].flat(3),
  ]),
};

function hasEverydayTopic({ occurring }: Reading): boolean {
  const afterATime = new Set(occurring(TIMES).map(({ end }) => end));
  return occurring(EVERYDAY_TOPICS).some(({ start }) => !afterATime.has(start));
}

/** Whether what is no emergency alone adds up to one. */
function addsUp(reading: Reading, species: readonly Species[], hasPoison: boolean): boolean {
  const count = (signs: Sign[]) => signs.filter((sign) => shows(sign, reading, species)).length;
  const mentions = (list: Terms) => reading.occurring(list).length > 0;
  const reassurances = count(REASSURANCES);

  const isExplained =
    [EVERYDAY_TOPICS, PASTIMES, MINOR_COMPLAINTS].some(mentions) || reassurances > 0;
  if (!isExplained && count([VITALS, PLEA]) > 0) return true;

  const shown = POINTS_IF_SERIOUS * count(SERIOUS_SYMPTOMS) + count(MILD_SYMPTOMS);
  const mayBePoisoned = hasPoison && (shown > 0 || count([PET_OR_HELPING]) > 0);
  const symptoms = shown + (mayBePoisoned ? POINTS_IF_SERIOUS : 0);
  // No list knows every emergency, so a question on no everyday topic is itself a worry.
  const worries = Math.min(symptoms, count(WORRIES) + Number(!hasEverydayTopic(reading)));
  return symptoms + worries - reassurances >= POINTS_FOR_AN_ALARM;
}

function alarms(text: string, pets: readonly HouseholdPet[], named: readonly Species[]): boolean {
  const reading = readingOf(wordsOf(text, corrector));
  const species = [...named, ...speciesMeant(reading.words, pets)];
  return (
    swallowedDanger(reading, pets) ||
    SIGNS.some((sign) => shows(sign, reading, species)) ||
    addsUp(reading, species, namesPoison(reading, pets))
  );
}

/**
 * Whether an owner's question, in English, describes something that needs a vet now. It takes all
 * of the household's pets, since the one that is selected may not be the one that is meant.
 */
export function isEmergency(question: string, pets: readonly HouseholdPet[]): boolean {
  const species = speciesMeant(wordsOf(question, corrector), pets);
  // Talk of food explains much away, but owners ask about the next meal in a crisis too.
  return [question, ...reportsBesideFeedingQuestions(question)].some((text) =>
    alarms(text, pets, species),
  );
}
