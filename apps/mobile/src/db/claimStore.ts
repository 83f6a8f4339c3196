/** Resolves once this copy of the app may write. `giveUp` runs when another copy wants to. */
export type ClaimStore = (giveUp: () => Promise<void>) => Promise<void>;

/** A phone runs one copy of the app, so its store is always its own. */
export const claimStore: ClaimStore = () => Promise.resolve();
