import { write } from '@/db/write';
import { suggestTargets } from '@/domain/nutrition/targets';

import { fill, launchApp, press, see } from '../../../test/app';
import { adoptFeed } from './commands';

test('a horse in moderate work is balanced, and nothing is saved until the user accepts', async () => {
  const database = await launchApp();
  await write(database, async (writer) => {
    const basis = { stage: 'moderateWork', weightKg: 500, milkKg: null };
    const { id: animalId } = await writer.save('animal', {
      name: 'Luna',
      species: 'ungulate',
      subSpecies: 'horse',
    });
    await writer.save('nutrientTarget', {
      id: animalId,
      animalId,
      ...basis,
      ...suggestTargets('horse', basis),
    });
    for (const [key, amount] of [
      ['hay_first_mid', 9],
      ['oats', 0.5],
    ] as const) {
      const feedId = await adoptFeed(writer, `catalogue:${key}`, 'en');
      await writer.save('rationItem', {
        animalId,
        feedId,
        amount,
        unit: 'kg',
        timesPerDay: 1,
        startDate: writer.today,
      });
    }
  });
  const saved = async () =>
    (await database.db.rows('select amount from rationItem order by feedId', [])).flat();
  await press(/^Luna/);
  await press(/Feeding plan/);
  await see('72 % of 23,310 kcal');
  await press('Try and balance');
  await fill('Oats, whole with hulls', '1');
  await see('78 % of 23,310 kcal');
  await press('Balance ration');
  await see('99 % of 23,310 kcal');
  expect(await saved()).toEqual([9, 0.5]);

  await press('Save');
  await see('2.67 kg a day');
  expect(await saved()).toEqual([9, 2.67]);

  await press('Fed as planned');
  await see('Last fed');
  await press('Other amount or refusal');
  await press('Refused', 'radio');
  await press('Save');
  await press('Feeding log');
  await see('Refused');
  expect((await database.db.rows('select outcome from meal order by createdAt', [])).flat()).toEqual([
    'planned',
    'refused',
  ]);
}, 180_000);
