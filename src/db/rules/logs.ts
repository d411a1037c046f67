import { productionLinks } from '../tables/links';
import type { Rules } from '../writer';
import { relinkEntries } from './entryLinks';

export const logRules: Rules = {
  productionEntry: {
    project: (db, changes) =>
      relinkEntries(db, productionLinks, changes, ({ product }) => ({ topic: product, relevantUntil: null })),
  },
};
