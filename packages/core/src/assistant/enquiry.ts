import { z } from 'zod';
import { gramsOf } from '../diary/feeding/amount';
import { MAX_FOODS_PER_MEAL, mealSchema, shareEaten, type Meal } from '../diary/feeding/meal';
import { isCurrent } from '../diary/medicine/courses';
import { medicineSchema, type Medicine } from '../diary/medicine/records';
import { SIGNS, symptomSchema, type Symptom } from '../diary/symptoms/symptom';
import type { Food } from '../food/food';
import { foodName } from '../food/food-name';
import { productSchema } from '../food/product';
import { petSchema, type Pet } from '../pets/pet';
import { dayOf, HOUR_MS, wholeMonthsBetween } from '../values/days';
import { chatSchema, MAX_QUESTION_LENGTH, type ChatMessage } from './chat';

export const MEALS_IN_CONTEXT = 10;
export const SYMPTOMS_IN_CONTEXT = 10;
export const MEDICINES_IN_CONTEXT = 20;
export const MESSAGES_IN_CONTEXT = 6;

const recentMealSchema = z.object({
  hoursAgo: z.int().min(0),
  foods: z
    .array(
      z.object({ name: productSchema.shape.name.unwrap(), grams: z.number().min(0).nullable() }),
    )
    .max(MAX_FOODS_PER_MEAL),
  eatenShare: z.number().min(0).max(1).optional(),
  reaction: mealSchema.shape.reaction,
});

const recentSymptomSchema = symptomSchema.pick({ severity: true, stool: true }).extend({
  hoursAgo: recentMealSchema.shape.hoursAgo,
  signs: symptomSchema.shape.signs.max(SIGNS.length),
});

/** All that a model learns about the pet: no name, id, photo or note. */
const petContextSchema = petSchema
  .pick({ species: true, weightKg: true, sensitivities: true })
  .extend({
    ageMonths: z.int().min(0),
    recentMeals: z.array(recentMealSchema).max(MEALS_IN_CONTEXT),
    recentSymptoms: z.array(recentSymptomSchema).max(SYMPTOMS_IN_CONTEXT).optional(),
    /** Names only, so that a model has no dose to comment on. */
    medicines: z.array(medicineSchema.shape.name).max(MEDICINES_IN_CONTEXT).optional(),
    scannedFood: productSchema.nullable(),
  });

export const enquirySchema = z.object({
  question: z.string().trim().min(1).max(MAX_QUESTION_LENGTH),
  /** The conversation so far, oldest first, so that a follow-up question makes sense. */
  earlier: z.array(chatSchema.pick({ role: true, text: true })).max(MESSAGES_IN_CONTEXT),
  pet: petContextSchema,
});
export type Enquiry = z.infer<typeof enquirySchema>;

interface Circumstances {
  pet: Pet;
  /** Newest first, like `symptoms` and `messages`. */
  meals: Meal[];
  symptoms: Symptom[];
  messages: ChatMessage[];
  medicines: Medicine[];
  scannedFood: Food | null;
  now: number;
  timeZone: string;
}

/** Picks each field by name, so that nothing leaves the device that the consent didn't list. */
export function enquiryOf(
  question: string,
  { pet, meals, symptoms, messages, medicines, scannedFood, now, timeZone }: Circumstances,
): Enquiry {
  const today = dayOf(now, timeZone);
  const earlier = messages
    .slice(0, MESSAGES_IN_CONTEXT)
    .filter(({ at }) => now - at <= HOUR_MS)
    .map(({ role, text }) => ({ role, text }))
    .reverse();
  const hoursSince = (at: number) => Math.max(0, Math.round((now - at) / HOUR_MS));
  const recentMeals = meals.slice(0, MEALS_IN_CONTEXT).map((meal) => ({
    hoursAgo: hoursSince(meal.at),
    foods: meal.foods.map((food) => ({ name: foodName(food.product), grams: gramsOf(food) })),
    eatenShare: shareEaten(meal),
    reaction: meal.reaction,
  }));
  const recentSymptoms = symptoms
    .slice(0, SYMPTOMS_IN_CONTEXT)
    .map(({ at, signs, severity, stool }) => ({
      hoursAgo: hoursSince(at),
      signs,
      severity,
      stool,
    }));

  return {
    question,
    // Some models reject a conversation that doesn't start with the user.
    earlier: earlier[0]?.role === 'assistant' ? earlier.slice(1) : earlier,
    pet: {
      species: pet.species,
      ageMonths: Math.max(0, wholeMonthsBetween(pet.birthDate, today)),
      weightKg: pet.weightKg,
      sensitivities: pet.sensitivities,
      recentMeals,
      recentSymptoms,
      medicines: medicines.filter((medicine) => isCurrent(medicine, today)).map(({ name }) => name),
      scannedFood: scannedFood && {
        ...scannedFood.product,
        alsoListed: [
          ...scannedFood.product.alsoListed,
          ...scannedFood.otherLists,
          ...scannedFood.disputed,
        ],
      },
    },
  };
}
