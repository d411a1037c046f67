import { storedEntitlement } from '@/db/localValues';
import { ProRequired } from '@/domain/freeTier';
import type { Entitlements } from '@/services/entitlements/types';
import { openTestDatabase, saveOne, type TestDatabase } from '@test/database';

import { purchasePro, refreshEntitlement, restorePro } from './billing';

const offline = () => Promise.reject(new Error('offline'));
const storeThat = (answers: Partial<Entitlements>): Entitlements => ({
  isPro: offline,
  purchase: offline,
  restore: offline,
  ...answers,
});
const hasPro = async ({ db }: TestDatabase) => (await storedEntitlement.get(db))?.isPro ?? false;
const addDog = (database: TestDatabase) => saveOne(database, 'animal', { name: 'Bello', species: 'dog' });

test.each(['purchased', 'pending', 'cancelled', 'failed'] as const)(
  'only a completed purchase unlocks Pro: %s',
  async (result) => {
    const database = await openTestDatabase({ pro: false });
    expect(await purchasePro(database, storeThat({ purchase: async () => result }))).toBe(result);
    expect(await hasPro(database)).toBe(result === 'purchased');
  },
);

test.each([true, false])('an unreachable or unsure store leaves Pro at %s', async (pro) => {
  const database = await openTestDatabase({ pro });
  await refreshEntitlement(database, storeThat({}));
  await refreshEntitlement(database, storeThat({ isPro: async () => null }));
  expect(await purchasePro(database, storeThat({}))).toBe('unreachable');
  expect(await restorePro(database, storeThat({}))).toBe('unreachable');
  expect(await hasPro(database)).toBe(pro);
});

test('a refund keeps the animals and blocks another, until a purchase is restored', async () => {
  const database = await openTestDatabase();
  await addDog(database);
  await addDog(database);
  await refreshEntitlement(database, storeThat({ isPro: async () => false }));
  await expect(addDog(database)).rejects.toBeInstanceOf(ProRequired);
  expect(await restorePro(database, storeThat({ restore: async () => false }))).toBe('notOwned');
  expect(await restorePro(database, storeThat({ restore: async () => true }))).toBe('purchased');
  await addDog(database);
  expect(await database.db.rows('select count(*) from animal', [])).toEqual([[3]]);
});

test('a slow answer does not undo a purchase made meanwhile', async () => {
  let time = 0;
  const database = await openTestDatabase({ now: () => ++time });
  const store = storeThat({
    purchase: async () => 'purchased',
    isPro: () => purchasePro(database, store).then(() => false),
  });
  await refreshEntitlement(database, store);
  expect(await hasPro(database)).toBe(true);
});
