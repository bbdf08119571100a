import { MEALS_IN_CONTEXT, MESSAGES_IN_CONTEXT, type Enquiry } from '../api/assistant';
import type { Meal } from '../feeding/meal';
import type { Product } from '../food/product';
import type { Pet } from '../pets/pet';
import { dayOf, HOUR_MS, wholeMonthsBetween } from '../values/days';
import type { ChatMessage } from './chat';

interface Circumstances {
  pet: Pet;
  /** Newest first, like `messages`. */
  meals: Meal[];
  messages: ChatMessage[];
  scannedFood: Product | null;
  now: number;
  timeZone: string;
}

/** Picks each field by name, so that nothing leaves the device that the consent didn't list. */
export function enquiryOf(
  question: string,
  { pet, meals, messages, scannedFood, now, timeZone }: Circumstances,
): Enquiry {
  const earlier = messages
    .slice(0, MESSAGES_IN_CONTEXT)
    .filter(({ at }) => now - at <= HOUR_MS)
    .map(({ role, text }) => ({ role, text }))
    .reverse();
  const recentMeals = meals.slice(0, MEALS_IN_CONTEXT).map(({ at, foods, reaction }) => ({
    hoursAgo: Math.max(0, Math.round((now - at) / HOUR_MS)),
    foods: foods.map(({ name, grams }) => ({ name, grams })),
    reaction,
  }));

  return {
    question,
    // Some models reject a conversation that doesn't start with the user.
    earlier: earlier[0]?.role === 'assistant' ? earlier.slice(1) : earlier,
    pet: {
      species: pet.species,
      ageMonths: Math.max(0, wholeMonthsBetween(pet.birthDate, dayOf(now, timeZone))),
      weightKg: pet.weightKg,
      sensitivities: pet.sensitivities,
      recentMeals,
      scannedFood,
    },
  };
}
