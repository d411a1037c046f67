import type { Phrases } from '../phrases';

export const environment = {} satisfies Phrases;
