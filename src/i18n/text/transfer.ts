import type { Phrases } from '../phrases';

export const transfer = {} satisfies Phrases;
