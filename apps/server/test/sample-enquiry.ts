import type { ModelEnquiry } from '../src/ports/models';

export function sampleEnquiry(question = 'How much pumpkin can she have?'): ModelEnquiry {
  return {
    question,
    notAnEmergency: false,
    earlier: [],
    pet: {
      species: 'cat',
      ageMonths: 30,
      weightKg: 4.2,
      sensitivities: ['fish'],
      recentMeals: [{ hoursAgo: 3, foods: [{ name: 'Duck pâté', grams: 85 }], reaction: null }],
      scannedFood: null,
    },
  };
}
