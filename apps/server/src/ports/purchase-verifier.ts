/** A subscription as its store describes it now. */
export interface Subscription {
  /** The store's lasting name for it, which `lookUp` takes. */
  reference: string;
  /** The user that the app named to the store when buying, if the store recorded one. */
  buyerId: string | null;
  /** False after a refund, and while it is unpaid, paused or expired. */
  inGoodStanding: boolean;
  /** The end of the paid period, or of the grace period after it. */
  expiresAt: number;
  /** Paused, or not yet paid for: it may come to life however long ago it expired. */
  dormant?: boolean;
  /** The reference of the subscription that this one takes over from. */
  replaces?: string;
  /** Present while the store is waiting to hear that the purchase was honoured. */
  acknowledge?: () => Promise<void>;
}

export interface StoreNotification {
  body: object;
  authorization: string | undefined;
}

/** What claims to come from a store doesn't bear its signature. */
export class NotFromStore extends Error {}

/** Calls reject with `NotFromStore`, or with another error when the store cannot be asked. */
export interface PurchaseVerifier {
  referenceIn: (purchaseToken: string) => Promise<string>;
  /** Null when it is about no subscription, as a test notification is. */
  referenceInNotification: (notification: StoreNotification) => Promise<string | null>;
  /** Null when the store knows no such subscription to Pro. */
  lookUp: (reference: string) => Promise<Subscription | null>;
}
