import { MAX_LABEL_TEXT_LENGTH, type Product } from '../../food/product';
import { namesTaurine } from '../../vocabulary/mentions';
import { foldInPlace } from '../../vocabulary/words/fold';
import { readAnalysis } from './analysis';
import { doubtsAboutWords } from './doubts';
import { readEnergy } from './energy';
import { readLists, withinLimits } from './ingredient-lists';
import { splitSections } from './sections';
import { splitItems, trimItem } from './split-items';
import { readStatedName, readStatements, readTitle } from './statements';
import { tidyText } from './tidy-text';

export interface ReadingOptions {
  /** The text came from OCR: its slips are repaired, and it is doubted sooner. */
  fromPhoto?: boolean;
}

function accept(text: string): string {
  if (text.length > MAX_LABEL_TEXT_LENGTH) {
    throw new RangeError(`A label's text can have at most ${MAX_LABEL_TEXT_LENGTH} characters.`);
  }
  return tidyText(text);
}

/** Reads what a pack says. Callers check the length first: past the limit, this throws. */
export function readLabel(labelText: string, { fromPhoto = false }: ReadingOptions = {}): Product {
  const text = accept(labelText);
  const folded = foldInPlace(text);
  const { analysis, starts: analysisStarts } = readAnalysis(folded, fromPhoto);
  const { energy, starts: energyStarts } = readEnergy(folded, analysis);
  const sections = splitSections(text, folded, [...analysisStarts, ...energyStarts]);
  const lists = readLists(sections, fromPhoto);
  const title = fromPhoto ? null : readTitle(sections);

  return {
    name: readStatedName(text, folded, fromPhoto) ?? title,
    brand: null,
    ...readStatements(folded),
    ...lists,
    ...analysis,
    ...energy,
    taurine: sections.flatMap((section) => splitItems(section.text)).some(namesTaurine),
  };
}

/** A list as its owner corrected it: one ingredient on each line, or one line with commas. */
export function readCorrectedIngredients(typed: string): Pick<Product, 'ingredients' | 'doubts'> {
  const text = accept(typed);
  const isOneOnEachLine = text.includes('\n') && !/[,;]\n/.test(text);
  const lines = text.split('\n').map(trimItem);
  const ingredients = withinLimits(isOneOnEachLine ? lines : splitItems(text));
  return { ingredients, doubts: doubtsAboutWords(ingredients, false) };
}
