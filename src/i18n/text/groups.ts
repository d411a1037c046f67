import type { Phrases } from '../phrases';

export const groups = {} satisfies Phrases;
