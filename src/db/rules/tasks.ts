import type { Rules } from '../writer';

export const taskRules: Rules = {};
