import type { Assistant } from '@pfs/server/ports/models';

/** Stands in when no model is configured. It shows what a model would have been told. */
export const sampleAssistant: Assistant = {
  answer({ pet }) {
    const facts = [
      `a ${pet.species}`,
      `${pet.ageMonths} months old`,
      `${Number(pet.weightKg.toFixed(1))} kg`,
      `sensitivities: ${pet.sensitivities.join(', ') || 'none'}`,
      `recent meals: ${pet.recentMeals.length}`,
      ...(pet.scannedFood ? [`scanned ingredients: ${pet.scannedFood.ingredients.length}`] : []),
    ];
    const text =
      'This is a sample answer, since no model is connected. Set MODEL_URL and MODEL_NAME to use one.' +
      `\n\nA model would be sent your question with these facts: ${facts.join('; ')}.`;
    return Promise.resolve({ ok: true, value: { kind: 'answer', text } });
  },
};
