import { write } from '@/db/write';
import { dayNumber } from '@/domain/dates';
import { rationFigures } from '@/domain/nutrition/figures';
import { suggestTargets } from '@/domain/nutrition/targets';
import type { Patch } from '@/domain/records';
import { FIRST_OPERATION_ID } from '@/domain/vocabulary';
import { createFormat } from '@/i18n/format';

import { openTestDatabase, saveOne, type TestDatabase } from '../../../test/database';
import { adoptFeed, changeRationItem, endRationItem } from './commands';
import { plannedEnergy } from './history';
import { feedingSummary } from './planSummary';
import { loadPlan } from './queries';

const TODAY = '2027-03-10';
const START = '2027-02-01';
const serving = { feedId: 'feed', amount: 200, unit: 'g', timesPerDay: 2, isShared: false } as const;
const rex = { animalId: 'rex' };
const format = createFormat({ language: 'en', tag: 'en-GB', units: 'metric' });
let database: TestDatabase;

const addItem = (patch: Patch<'rationItem'>) =>
  saveOne(database, 'rationItem', { ...serving, startDate: START, ...patch });
const protein = async (subject: object, day = TODAY) =>
  (await loadPlan(database.db, subject, day))!.totals[0];

beforeEach(async () => {
  database = await openTestDatabase({ now: () => new Date(`${TODAY}T12:00`).getTime() });
  await saveOne(database, 'animal', { id: 'rex', name: 'Rex', species: 'dog' });
  await saveOne(database, 'feed', { id: 'feed', name: 'Kibble', proteinG: 20, energyKcal: 350 });
});

test('a blank value is unknown, and only a target gives a percentage', async () => {
  await saveOne(database, 'feed', { id: 'treat', name: 'Treat', energyKcal: 100 });
  await addItem(rex);
  await addItem({ ...rex, feedId: 'treat', amount: 50 });
  await saveOne(database, 'nutrientTarget', { ...rex, id: 'rex', energyKcal: 1000 });

  const summary = await feedingSummary(database.db, 'rex', TODAY, format);
  expect(summary.items[0]).toEqual({ feed: 'Kibble', amount: '200 g, 2 × a day' });
  expect(summary.totals.map(({ value }) => value)).toEqual([
    'at least 80 g',
    'unknown',
    'unknown',
    '1,500 kcal · 150 % of 1,000 kcal',
  ]);
  expect((await protein(rex))!.lacking).toMatchObject([{ name: 'Treat' }]);
});

test('a changed amount leaves earlier days as they were', async () => {
  const { id } = await addItem(rex);
  await write(database, (writer) => changeRationItem(writer, id, { ...serving, amount: 300 }));
  expect((await protein(rex))!.amount).toBeCloseTo(120);
  expect((await protein(rex, '2027-03-09'))!.amount).toBeCloseTo(80);
  expect(await plannedEnergy(database.db, 'rex', 'petMe', TODAY)).toEqual([
    { x: dayNumber(START), y: 1400 },
    { x: dayNumber(TODAY), y: 2100 },
  ]);
});

test('removing an item keeps its past, and can be undone', async () => {
  const { id } = await addItem(rex);
  const removal = await write(database, (writer) => endRationItem(writer, id));
  expect(await protein(rex)).toBeUndefined();
  expect((await protein(rex, START))!.amount).toBeCloseTo(80);
  await removal.undo();
  expect((await protein(rex))!.amount).toBeCloseTo(80);
});

test('deleting a feed in use leaves totals whole', async () => {
  await addItem(rex);
  await write(database, (writer) => writer.remove('feed', ['feed']));
  expect((await protein(rex, START))!.amount).toBeCloseTo(80);
});

test('a shared ration is divided by the head count, and adds to a member’s own', async () => {
  const flock = { groupId: 'flock' };
  await saveOne(database, 'group', {
    id: 'flock',
    name: 'Flock',
    species: 'dog',
    operationId: FIRST_OPERATION_ID,
  });
  await addItem({ ...flock, amount: 6000, timesPerDay: 1, isShared: true });
  expect(await loadPlan(database.db, flock, TODAY)).toMatchObject({ head: 0, totals: [] });

  await saveOne(database, 'headChange', { ...flock, date: START, change: 50 });
  expect((await protein(flock))!.amount).toBeCloseTo(24);

  await saveOne(database, 'headChange', { ...flock, date: START, change: 9 });
  await saveOne(database, 'groupMove', { ...flock, ...rex, date: START });
  await addItem(rex);
  expect((await protein(flock))!.amount).toBeCloseTo(20);
  expect((await protein(rex))!.amount).toBeCloseTo(100);
});

test('a label that adds up to more than 100 % is refused', async () => {
  await expect(saveOne(database, 'feed', { name: 'Typo', proteinG: 80, fatG: 30 })).rejects.toMatchObject({
    fields: { proteinG: { code: 'labelOver100' } },
  });
});

test('hay and oats from the catalogue count in the horse’s energy system', async () => {
  const horse = { animalId: 'horse' };
  const basis = { stage: 'lightWork', weightKg: 500, milkKg: null };
  await saveOne(database, 'animal', { id: 'horse', name: 'Luna', species: 'ungulate', subSpecies: 'horse' });
  await saveOne(database, 'nutrientTarget', {
    ...horse,
    id: 'horse',
    ...basis,
    ...suggestTargets('horse', basis),
  });
  for (const [feedId, amount] of [
    ['catalogue:hay_first_mid', 9],
    ['catalogue:oats', 1.5],
  ] as const) {
    await write(database, (writer) => adoptFeed(writer, feedId, 'en'));
    await addItem({ ...horse, feedId, amount, unit: 'kg', timesPerDay: 1 });
    await addItem({ ...rex, feedId });
  }
  const { totals, portions } = (await loadPlan(database.db, horse, TODAY))!;
  expect(totals[0]).toMatchObject({ amount: expect.closeTo(887, 0), target: 699 });
  expect(totals[3]).toMatchObject({ amount: expect.closeTo(19_692, 0), percent: expect.closeTo(98.6, 1) });
  expect(rationFigures(portions)).toEqual({
    dryMatterKg: expect.closeTo(9.06),
    mineralRatio: null,
    cost: null,
  });
  expect((await loadPlan(database.db, rex, TODAY))!.totals[3]!.lacking).toHaveLength(2);
});
