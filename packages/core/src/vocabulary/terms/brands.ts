/** Brands whose names hold a food that says nothing of the recipe. */
export const BRANDS_NAMING_FOODS = `Blue Buffalo, Chicken Soup for the Soul, Lily's Kitchen,
  Butternut Box, Bully Max, Muenster Milling`;
