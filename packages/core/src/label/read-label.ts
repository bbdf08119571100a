import { namesTaurine } from '../food/mentions';
import { MAX_LABEL_TEXT_LENGTH, type Product } from '../food/product';
import { foldInPlace } from '../food/words/fold';
import { readAnalysis } from './analysis';
import { doubtsAboutWords } from './doubts';
import { readEnergy } from './energy';
import { readLists, withinLimits } from './ingredient-lists';
import { splitSections } from './sections';
import { splitItems, trimItem } from './split-items';
import { readStatedName, readStatements } from './statements';
import { tidyText } from './tidy-text';

export interface ReadingOptions {
  /** The text came from OCR: its slips are repaired, and it is doubted sooner. */
  fromPhoto?: boolean;
}

const TITLE = /^\p{L}[^\n:.!?%]{2,79}(?=\n)/u;

function accept(text: string): string {
  if (text.length > MAX_LABEL_TEXT_LENGTH) {
    throw new RangeError(`A label's text can have at most ${MAX_LABEL_TEXT_LENGTH} characters.`);
  }
  return tidyText(text);
}

/** People who type or paste a label put its name on the first line. A photo can start anywhere. */
function titleOf(text: string, opening: string, [firstIngredient = '']: string[]): string | null {
  const title = TITLE.exec(text)?.[0];
  if (!title || !opening.startsWith(title)) return null;
  const opensList = firstIngredient.startsWith(title) || title.startsWith(`${firstIngredient},`);
  return opensList ? null : title;
}

/** Reads what a pack says. Callers check the length first: past the limit, this throws. */
export function readLabel(labelText: string, { fromPhoto = false }: ReadingOptions = {}): Product {
  const text = accept(labelText);
  const folded = foldInPlace(text);
  const { analysis, starts: analysisStarts } = readAnalysis(folded, fromPhoto);
  const { energy, starts: energyStarts } = readEnergy(folded, analysis);
  const sections = splitSections(text, folded, [...analysisStarts, ...energyStarts]);
  const lists = readLists(sections, fromPhoto);
  const title = fromPhoto ? null : titleOf(text, sections[0]?.text ?? '', lists.ingredients);

  return {
    name: readStatedName(text, folded) ?? title,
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
