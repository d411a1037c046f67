import { growthOf, isLikelyTypo } from './growth';

test('a group’s gain is the mean of its animals’ gains, and a day counts an animal once', () => {
  const rows = [
    ['a', 0, 20],
    ['b', 0, 30],
    ['a', 10, 99],
    ['a', 10, 24],
    ['c', 10, 50],
    ['b', 20, 34],
  ] as const;
  const growth = growthOf(rows.map(([animalId, x, y]) => ({ animalId, x, y })))!;
  expect(growth.days.map(({ mean }) => mean)).toEqual([25, 37, 34]);
  expect(growth.latest).toEqual({ head: 3, mean: 36, median: 34, min: 24, max: 50 });
  expect(growth.gains).toEqual([
    { animalId: 'b', gain: 0.2 },
    { animalId: 'a', gain: 0.4 },
  ]);
  expect(growth.meanGain).toBeCloseTo(0.3);
});

test('a slipped digit is a likely typo, and ordinary growth is not', () => {
  expect([450, 4.5, 47].map((weight) => isLikelyTypo(weight, 44))).toEqual([true, true, false]);
  expect(isLikelyTypo(450, null)).toBe(false);
});
