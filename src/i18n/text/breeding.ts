import type { Phrases } from '../phrases';

export const breeding = {} satisfies Phrases;
