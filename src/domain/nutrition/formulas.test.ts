import { byNutrient } from './analysis';
import { catalogueFor } from './catalogue';
import { asFed, estimatePetEnergy, fitsIn100, KCAL_PER_MJ } from './label';
import { isOutdated, suggestTargets } from './targets';

const blank = { ...byNutrient(() => null), moistureG: null, ashG: null, calciumG: null, phosphorusG: null };

test('a label is converted to 100 g as fed', () => {
  const units = { contentUnit: 'g/kg', energyUnit: 'MJ/kg', inDryMatter: false } as const;
  expect(asFed({ ...blank, energyKcal: 8 }, units).energyKcal).toBeCloseTo(191.2, 1);
  expect(asFed({ ...blank, proteinG: 100, moistureG: 120 }, { ...units, inDryMatter: true })).toMatchObject({
    proteinG: 8.8,
    moistureG: 12,
    fatG: null,
  });
});

test.each([
  ['dog', 10.5, 6.5, 0.7, 2.3, 76, 111.11],
  ['cat', 9, 7, 1, 2, 75, 116.1],
  ['dog', 21, 9, 3, 8, 8, 346.55],
] as const)(
  'the energy of %s food follows from its label',
  (pet, proteinG, fatG, fibreG, ashG, moistureG, kcal) => {
    expect(estimatePetEnergy({ proteinG, fatG, fibreG, ashG, moistureG }, pet)).toBeCloseTo(kcal, 1);
  },
);

test('every catalogue feed can be saved', () => {
  expect(catalogueFor(null)).toHaveLength(70);
  expect(catalogueFor(null).filter(({ values }) => !fitsIn100(values))).toEqual([]);
});

test.each([
  ['cat', 'neutered', 4, 238],
  ['dog', 'neutered', 34, 1577],
  ['horse', 'lightWork', 500, 19_980],
  ['horse', 'veryHeavyWork', 500, 34_485],
  ['rabbit', 'upkeep', 2, 168],
] as const)('a %s (%s, %d kg) needs %d kcal', (taxon, stage, weightKg, kcal) => {
  expect(suggestTargets(taxon, { stage, weightKg, milkKg: null }).energyKcal).toBe(kcal);
});

test.each([
  ['cattle', 'dairyCow', 650, 0, 37.7, null],
  ['cattle', 'dairyCow', 650, 20, 103.4, null],
  ['goat', 'upkeep', 60, 0, 9.7, null],
  ['sheep', 'twins', 70, 0, 22.4, 300],
] as const)('%s (%s, %d kg, %d kg of milk) needs %d MJ', (taxon, stage, weightKg, milkKg, mj, proteinG) => {
  const targets = suggestTargets(taxon, { stage, weightKg, milkKg });
  expect(targets.energyKcal! / KCAL_PER_MJ).toBeCloseTo(mj, 1);
  expect(targets.proteinG).toBe(proteinG);
});

test('a new weight outdates a suggestion, but not a diet', () => {
  expect(isOutdated({ stage: 'neutered', weightKg: 4 }, 4.5)).toBe(true);
  expect(isOutdated({ stage: 'weightLoss', weightKg: 4 }, 6)).toBe(false);
});
