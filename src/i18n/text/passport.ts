import type { Phrases } from '../phrases';

export const passport = {} satisfies Phrases;
