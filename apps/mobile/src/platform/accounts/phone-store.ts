import { PRO_PRODUCT_ID } from '@pfs/core/api/billing';
import {
  fetchProducts,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';

const isPro = (purchase: Purchase) => purchase.productId === PRO_PRODUCT_ID;

export async function fetchPlan(): Promise<{ price: string; offerToken: string | null }> {
  await initConnection();
  const [product] = (await fetchProducts({ skus: [PRO_PRODUCT_ID], type: 'subs' })) ?? [];
  if (product?.type !== 'subs') throw new Error('The store does not list Pro.');
  if (product.platform === 'ios') return { price: product.displayPrice, offerToken: null };

  // The base plan has one phase. A trial or discount has more, and shows its opening price.
  const basePlan = product.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  if (!basePlan?.offerTokenAndroid) throw new Error('Pro has no base plan.');
  return { price: basePlan.displayPrice, offerToken: basePlan.offerTokenAndroid };
}

/** Shows the store's sheet. The store keeps `buyerId` with the purchase, for the server to check. */
export async function buyPro(buyerId: string): Promise<Purchase> {
  const { offerToken } = await fetchPlan();
  const sku = PRO_PRODUCT_ID;
  const request = {
    apple: { sku, appAccountToken: buyerId },
    google: {
      skus: [sku],
      obfuscatedAccountId: buyerId,
      subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
    },
  };

  const listeners: { remove: () => void }[] = [];
  return new Promise<Purchase>((resolve, reject) => {
    listeners.push(
      purchaseUpdatedListener((purchase) => isPro(purchase) && resolve(purchase)),
      purchaseErrorListener(reject),
    );
    requestPurchase({ type: 'subs', request }).catch(reject);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

/** What the phone already knows to be paid for. Asking never prompts the user. */
export async function paidPurchase(): Promise<Purchase | null> {
  await initConnection();
  const purchases = await getAvailablePurchases();
  return purchases.find((held) => isPro(held) && held.purchaseState === 'purchased') ?? null;
}

/** On iOS this may ask for the user's Apple password. */
export async function reloadPurchases(): Promise<void> {
  await initConnection();
  await restorePurchases();
}
