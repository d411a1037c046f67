import type { Phrases } from '../phrases';

export const sync = {} satisfies Phrases;
