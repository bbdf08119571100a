import { MAX_LABEL_TEXT_LENGTH, type Product } from '../../food/product';
import { splitOutsideBrackets } from '../../vocabulary/words/brackets';
import { foldInPlace } from '../../vocabulary/words/fold';
import { termsOf } from '../../vocabulary/words/reading';
import { readAnalysis } from './analysis';
import {
  doubtsAboutEnd,
  doubtsAboutList,
  doubtsAboutOtherLists,
  doubtsAboutWords,
  doubtsWithoutList,
} from './doubts';
import { readEnergy } from './energy';
import { findFurtherFoods } from './further-foods';
import { splitAtCommas } from './items';
import { withinLimits } from './list-limits';
import { splitOffTail } from './list-tail';
import { withLostCommas } from './lost-commas';
import { chooseMainList } from './main-list';
import { splitPassages, type Passage } from './passages';
import { repairPhotographed } from './photo-repair';
import { isNamed, wordsOf } from './pieces';
import { splitSections } from './sections';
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

function namesTaurine({ pieces }: Passage): boolean {
  return wordsOf(pieces).some((word) => isNamed(word) && termsOf(word).includes('taurine'));
}

/** Reads what a pack says. Callers check the length first: past the limit, this throws. */
export function readLabel(labelText: string, { fromPhoto = false }: ReadingOptions = {}): Product {
  const text = accept(labelText);
  const folded = foldInPlace(text);
  const { analysis, starts: analysisStarts } = readAnalysis(folded, fromPhoto);
  const { energy, starts: energyStarts } = readEnergy(folded, analysis);
  const sections = splitSections(text, folded, [...analysisStarts, ...energyStarts]);
  const asRead = splitPassages(sections);
  const passages = fromPhoto ? repairPhotographed(asRead) : asRead.map(withLostCommas);
  const main = chooseMainList(passages);
  const { alsoListed, namedElsewhere } = findFurtherFoods(passages, main);
  const { numbered, tail } = splitOffTail(main?.items ?? []);
  const title = fromPhoto ? null : readTitle(sections);

  return {
    name: readStatedName(text, folded, fromPhoto) ?? title,
    brand: null,
    ...readStatements(folded),
    ingredients: withinLimits(numbered.map((item) => item.text)),
    alsoListed: withinLimits([...tail.map((item) => item.text), ...alsoListed]),
    namedElsewhere: withinLimits(namedElsewhere),
    doubts: main
      ? [
          ...new Set([
            ...doubtsAboutList(main, fromPhoto),
            ...doubtsAboutOtherLists(passages, main),
            ...(fromPhoto ? doubtsAboutEnd(passages, main) : []),
          ]),
        ]
      : doubtsWithoutList(passages),
    ...analysis,
    ...energy,
    taurine: passages.some(namesTaurine),
  };
}

/** A list as its owner corrected it, in which every line and every comma ends an ingredient. */
export function readCorrectedIngredients(typed: string): Pick<Product, 'ingredients' | 'doubts'> {
  const items = splitOutsideBrackets(accept(typed), /\n+/g).flatMap(splitAtCommas);
  const ingredients = withinLimits(items.map(({ text }) => text));
  return { ingredients, doubts: doubtsAboutWords(ingredients, false) };
}
