import { BLANK_PRODUCT, MAX_LABEL_TEXT_LENGTH, type Product } from '../food/product';

export function readLabel(text: string, _options: { fromPhoto?: boolean } = {}): Product {
  return { ...BLANK_PRODUCT, ...readCorrectedIngredients(text) };
}

export function readCorrectedIngredients(text: string): Pick<Product, 'ingredients' | 'doubts'> {
  if (text.length > MAX_LABEL_TEXT_LENGTH) throw new RangeError('The label text is too long.');
  const items = text.replace(/^[^]*ingredients:/i, '').split(',');
  return { ingredients: items.map((item) => item.trim()).filter(Boolean), doubts: [] };
}
