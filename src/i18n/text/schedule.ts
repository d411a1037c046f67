import type { Phrases } from '../phrases';

export const schedule = {} satisfies Phrases;
