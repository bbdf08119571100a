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
  /** Present while the store is waiting to hear that the purchase was honoured. */
  acknowledge?: () => Promise<void>;
}

/** Calls reject when the store cannot be asked. */
export interface PurchaseVerifier {
  /** The reference that the app's purchase token claims to have. It proves nothing. */
  referenceIn: (purchaseToken: string) => string | null;
  /** Null when the store knows no such subscription to Pro. */
  lookUp: (reference: string) => Promise<Subscription | null>;
}
