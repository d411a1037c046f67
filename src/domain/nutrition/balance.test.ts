import fc from 'fast-check';

import { sum } from '../numbers';
import { analyse } from './analysis';
import { type Adjustable, balance } from './balance';
import { solveMix } from './mix';

const ingredient = ([price, protein, fat, fibre, salt]: number[]) => ({
  adds: { mass: 1, protein: protein!, fat: fat!, fibre: fibre!, salt: salt! },
  price: price!,
  amount: 0,
  min: 0,
  max: null,
  weight: 1,
});
const costOf = (rows: number[][], amounts: number[] | null) =>
  sum(amounts!.map((amount, index) => amount * rows[index]![0]!));

test('the solver finds the published cat food optimum, and no mix where there is none', () => {
  const rows = [
    [0.013, 0.1, 0.08, 0.001, 0.002],
    [0.008, 0.2, 0.1, 0.005, 0.005],
    [0.01, 0.15, 0.11, 0.003, 0.007],
    [0.002, 0, 0.01, 0.1, 0.002],
    [0.005, 0.04, 0.01, 0.15, 0.008],
    [0.001, 0, 0, 0, 0],
  ];
  const can = {
    mass: { equal: 100 },
    protein: { min: 8 },
    fat: { min: 6 },
    fibre: { max: 2 },
    salt: { max: 0.4 },
  };
  expect(costOf(rows, solveMix(rows.map(ingredient), can))).toBeCloseTo(0.52);
  expect(solveMix(rows.map(ingredient), { ...can, protein: { min: 25 } })).toBeNull();
});

test('the solver finds the published corn and soybean optimum', () => {
  const rows = [
    [0.3, 0.09 - 0.3, 0, 0.02 - 0.05, 0],
    [0.9, 0.6 - 0.3, 0, 0.06 - 0.05, 0],
  ];
  const needs = { mass: { min: 800 }, protein: { min: 0 }, fibre: { max: 0 } };
  expect(costOf(rows, solveMix(rows.map(ingredient), needs))).toBeCloseTo(437.65);
});

const feed = { fatG: null, fibreG: null, pricePerKg: null };
const inKg = { gramsPerUnit: 1000, min: 0, max: null };
const hay: Adjustable = {
  ...inKg,
  amount: 9,
  feed: { ...feed, proteinG: 8.08, energyKcal: 170.6, moistureG: 14, isForage: true },
};
const oats: Adjustable = {
  ...inKg,
  amount: 0.5,
  feed: { ...feed, proteinG: 10.65, energyKcal: 289.2, moistureG: 12, isForage: false },
};
const horse = { proteinG: 768, fatG: null, fibreG: null, energyKcal: 23_310, forage: 7500 };

test('it names an unknown value or a need out of reach, and proposes nothing', () => {
  expect(balance([hay, oats], { ...horse, fatG: 100 })).toMatchObject({ kind: 'unknown', need: 'fatG' });
  expect(balance([{ ...hay, max: 5 }, oats], horse)).toEqual({ kind: 'impossible', needs: ['forage'] });
});

test('every proposal meets its limits and needs after rounding', () => {
  const tenths = (min: number, max: number) => fc.integer({ min, max }).map((value) => value / 10);
  fc.assert(
    fc.property(
      tenths(0, 100),
      tenths(20, 60),
      fc.option(tenths(1, 9)),
      fc.option(tenths(1, 9)),
      (min, max, hayPrice, oatPrice) => {
        const items = [
          { ...hay, min, feed: { ...hay.feed, pricePerKg: hayPrice } },
          { ...oats, max, feed: { ...oats.feed, pricePerKg: oatPrice } },
        ];
        const result = balance(items, horse);
        if (result.kind !== 'proposal') throw new Error(`No proposal: ${result.kind}`);
        const [hayKg, oatsKg] = result.amounts as [number, number];
        const totals = analyse(
          items.map((item, index) => ({ feed: item.feed, grams: 1000 * result.amounts[index]! })),
          horse,
        );
        expect(hayKg).toBeGreaterThanOrEqual(Math.max(min, 7.5 / 0.86));
        expect(oatsKg).toBeLessThanOrEqual(max);
        expect(totals[0]!.percent).toBeGreaterThanOrEqual(100);
        expect(Math.abs(totals[3]!.percent! - 100)).toBeLessThanOrEqual(5);
      },
    ),
    { seed: 4 },
  );
});
