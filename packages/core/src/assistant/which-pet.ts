import type { Product } from '../food/product';
import type { Pet } from '../pets/pet';
import { wordsOf } from '../vocabulary/words/search-words';

type NamedPet = Pick<Pet, 'name' | 'species'>;

const BY_SPECIES = {
  dog: / (my|our|the) (dog|pup|puppy|puppie)s? (?!food|treat|kibble|biscuit)/,
  cat: / (my|our|the) (cat|kitten|kitty)s? (?!food|treat|kibble|biscuit)/,
};

const spaced = (text: string) => ` ${wordsOf(text).join(' ')} `;

/** Any word of a name counts, since nobody calls Sir Biscuit that. */
export function petsNamedIn<P extends NamedPet>(question: string, pets: readonly P[]): P[] {
  const text = spaced(question);
  return pets.filter(({ name }) => {
    const words = wordsOf(name);
    const callings = [words.join(' '), ...words.filter((word) => word.length > 3)];
    return callings.some(
      (word) => word && (text.includes(` ${word} `) || text.includes(` ${word}s `)),
    );
  });
}

/** The pets, other than the chosen one, that a question may be about. */
export function otherPetsMeant<P extends NamedPet & { id: string }>(
  question: string,
  chosen: P,
  pets: readonly P[],
): P[] {
  const others = pets.filter(({ id }) => id !== chosen.id);
  const named = petsNamedIn(question, others);
  if (named.length > 0) return named;
  return others.filter(
    ({ species }) => species !== chosen.species && BY_SPECIES[species].test(spaced(question)),
  );
}

/** The first of `pets` that the food is made for, or else the first. */
export function petForFood<P extends NamedPet>(
  madeFor: Product['species'],
  pets: readonly P[],
): P | undefined {
  return pets.find(({ species }) => species === madeFor) ?? pets[0];
}
