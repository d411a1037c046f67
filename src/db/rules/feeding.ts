import type { Rules } from '../writer';

export const feedingRules: Rules = {};
