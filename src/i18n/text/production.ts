import type { Phrases } from '../phrases';

export const production = {} satisfies Phrases;
