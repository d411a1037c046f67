import fc from 'fast-check';

import { MASS_UNITS, fromBase } from '../units';
import { analyse, byNutrient, dailyGrams, type Nutrients } from './analysis';

const values = (known: Partial<Nutrients>): Nutrients => ({ ...byNutrient(() => null), ...known });
const targets = values({ proteinG: 100, energyKcal: 100 });

test.each([
  [130, 'met', 'high'],
  [100, 'met', 'met'],
  [95, 'low', 'met'],
  [80, 'low', 'low'],
])('at %d %% protein is %s and energy is %s', (percent, protein, energy) => {
  const totals = analyse([{ feed: values({ proteinG: 10, energyKcal: 10 }), grams: percent * 10 }], targets);
  expect(totals.map(({ verdict }) => verdict)).toEqual([protein, null, null, energy]);
});

test('a gap is not called too little while a feed lacks the value', () => {
  const portions = [values({ proteinG: 10 }), values({})].map((feed) => ({ feed, grams: 100 }));
  expect(analyse(portions, targets)[0]).toMatchObject({ amount: 10, verdict: 'uncertain' });
});

test('the unit of an amount never changes a day’s grams', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 50_000 }), fc.constantFrom(...MASS_UNITS), (grams, unit) => {
      const serving = { amount: fromBase(grams / 1000, unit), unit, timesPerDay: 3, isShared: false };
      expect(dailyGrams(serving, 1)).toBeCloseTo(3 * grams, 6);
    }),
    { seed: 4 },
  );
});

test('the feeds’ shares add up to the total of all portions', () => {
  const feeds = [5, 20, 47].map((proteinG) => values({ proteinG }));
  const portion = fc.record({ feed: fc.constantFrom(...feeds), grams: fc.integer({ min: 1, max: 9000 }) });
  fc.assert(
    fc.property(fc.array(portion), (portions) => {
      const expected = portions.reduce((all, { feed, grams }) => all + (grams * feed.proteinG!) / 100, 0);
      const total = analyse(portions, null)[0]!;
      expect(total.amount).toBeCloseTo(expected, 6);
      expect(total.shares.reduce((all, { amount }) => all + amount, 0)).toBeCloseTo(expected, 6);
    }),
    { seed: 4 },
  );
});
