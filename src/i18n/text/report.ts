import type { Phrases } from '../phrases';

export const report = {} satisfies Phrases;
