import type { ListedProduct } from '@pfs/core/food/listing';

export function fitQueryNote(petName: string): string {
  return `The search sends ${petName}’s species and sensitivities to the server, which doesn’t keep them.`;
}

export function onTrialNote(petName: string): string {
  return `${petName} is on a food trial, so ask your vet before giving any other food.`;
}

/** Closes a list of suggested foods, with the credit that the import's licence asks for. */
export function checkThePack(listed: readonly ListedProduct[]): string {
  const isImported = listed.some(({ listing }) => listing.source === 'open-pet-food-facts');
  const credit = isImported ? ' Includes data from Open Pet Food Facts (ODbL).' : '';
  return `Recipes change, so check the pack.${credit}`;
}
