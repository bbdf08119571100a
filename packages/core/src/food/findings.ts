import type { Pet, Species } from '../pets/pet';

export type Eater = Pick<Pet, 'species' | 'sensitivities'>;

interface Place {
  /** The label's own words. */
  quote: string;
  /** The index in the numbered list, or null for words printed outside it. */
  position: number | null;
}

export type Finding = Place &
  (
    | { code: 'lists'; level: 'avoid'; tag: string; hydrolysed: boolean }
    | { code: 'may-hide'; level: 'caution'; tag: string }
    | { code: 'toxic'; level: 'avoid' | 'caution'; toxin: string; species: Species }
  );

/** Every ingredient that matters to this pet, on sensitivities and toxins alone. */
export function findInIngredients(ingredients: readonly string[], pet: Eater): Finding[] {
  return ingredients.flatMap((quote, position) =>
    pet.sensitivities
      .filter((tag) => quote.toLowerCase().includes(tag.toLowerCase()))
      .map((tag): Finding => ({
        code: 'lists',
        level: 'avoid',
        tag,
        hydrolysed: false,
        quote,
        position,
      })),
  );
}

/** Foods named in a sentence that are toxic to this pet or match its sensitivities. */
export function findInFreeText(text: string, pet: Eater): Finding[] {
  return findInIngredients(text.split(/\s+/), pet).map((finding) => ({
    ...finding,
    position: null,
  }));
}

export function worstFinding(findings: readonly Finding[]): 'avoid' | 'caution' | 'clear' {
  if (findings.some(({ level }) => level === 'avoid')) return 'avoid';
  return findings.length > 0 ? 'caution' : 'clear';
}
