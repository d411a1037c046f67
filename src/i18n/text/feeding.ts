import type { Phrases } from '../phrases';

export const feeding = {} satisfies Phrases;
