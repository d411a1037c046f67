/** The store's word on the one Pro purchase. Each call rejects when the store cannot be reached. */
export interface Entitlements {
  /** Null when the store gives no definite answer. */
  isPro(): Promise<boolean | null>;
  purchase(): Promise<'purchased' | 'pending' | 'cancelled' | 'failed'>;
  /** Whether the user owns Pro. It may ask them to sign in, so call it only after a tap. */
  restore(): Promise<boolean>;
}
