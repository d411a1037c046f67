import { openTestDatabase, saveOne } from '@test/database';
import { memoryPhotoFiles } from '@test/photoFiles';
import fc from 'fast-check';

import type { Database } from '@/db/database';
import { forEachEnvelopePage } from '@/db/envelopes';
import { findRecord } from '@/db/find';
import { mergeIncoming } from '@/db/merge';
import { write } from '@/db/write';
import type { Envelope } from '@/domain/records/envelope';

import { restoreBackup, writeBackup } from './backup';
import { isBackupDue, lastBackupDate } from './lastBackup';

const newDevice = async (pro = true) => ({
  database: await openTestDatabase({ pro }),
  photos: memoryPhotoFiles(),
});
type Device = Awaited<ReturnType<typeof newDevice>>;

async function backupOf({ database, photos }: Device): Promise<Uint8Array> {
  const pieces: Uint8Array[] = [];
  await writeBackup(database, photos, (bytes) => pieces.push(bytes));
  return new Uint8Array(Buffer.concat(pieces));
}

const restoreTo = ({ database, photos }: Device, bytes: Uint8Array, size = bytes.length) =>
  restoreBackup(database, photos, {
    size,
    read: async (offset, length) => bytes.slice(offset, offset + length),
    release: () => undefined,
  });

async function contentsOf({ database, photos }: Device) {
  const records: Envelope[] = [];
  await forEachEnvelopePage(database.db, async (page) => void records.push(...page));
  const names = (await photos.list()).sort();
  const files = await Promise.all(names.map(async (name) => [name, [...(await photos.read(name))!]]));
  return { records, files };
}

interface Pet {
  name: string;
  weights: number[];
  photo: Uint8Array;
  deleted: boolean;
}

async function deviceWith(pets: Pet[]): Promise<Device> {
  const device = await newDevice();
  for (const [index, { name, weights, photo, deleted }] of pets.entries()) {
    const animalId = `pet${index}`;
    await device.photos.write(`${animalId}.jpg`, photo);
    await write(device.database, async ({ save, saveAll }) => {
      await save('animal', { id: animalId, name: `A${name}`, species: 'dog' });
      await save('photo', { animalId, localUri: `${animalId}.jpg`, takenAt: '2024-01-01T10:00' });
      await saveAll(
        'measurement',
        weights.map((value) => ({
          animalId,
          kind: 'weight',
          value,
          unit: 'kg',
          date: '2024-01-01',
          deleted,
        })),
      );
    });
  }
  return device;
}

const REX: Pet = { name: 'Rex', weights: [4.25], photo: Uint8Array.of(80, 75, 3, 4, 255), deleted: false };

test('a backup gives every record and photo back on an empty device on the free tier', async () => {
  const pet = fc.record({
    name: fc.string({ unit: 'grapheme', maxLength: 5 }),
    weights: fc.array(fc.double({ min: 0.001, max: 2000, noNaN: true })),
    photo: fc.uint8Array({ maxLength: 300 }),
    deleted: fc.boolean(),
  });
  const roundTrip = fc.asyncProperty(fc.array(pet, { maxLength: 5 }), async (pets) => {
    const [source, target] = [await deviceWith(pets), await newDevice(false)];
    await restoreTo(target, await backupOf(source));
    expect(await contentsOf(target)).toEqual(await contentsOf(source));
  });
  await fc.assert(roundTrip, { seed: 7, numRuns: 20 });
});

test('several pages of records and a kind from a newer version come back', async () => {
  const source = await deviceWith([
    { ...REX, weights: Array.from({ length: 600 }, (_, index) => index + 1) },
  ]);
  const record = { id: 'h', createdAt: 1, updatedAt: 1, deleted: false, frames: 10 };
  await source.database.transaction((db) => mergeIncoming(db, [{ kind: 'hive', record }]));
  const target = await newDevice();
  expect(await restoreTo(target, await backupOf(source))).toEqual({ records: 603, photos: 1 });
  expect(await contentsOf(target)).toEqual(await contentsOf(source));
});

test('an old backup leaves newer edits alone', async () => {
  const device = await deviceWith([REX]);
  const old = await backupOf(device);
  await saveOne(device.database, 'animal', { id: 'pet0', name: 'Renamed' });
  expect(await restoreTo(device, old)).toEqual({ records: 0, photos: 0 });
  expect((await findRecord(device.database.db, 'animal', 'pet0'))?.name).toBe('Renamed');
});

test('a foreign, newer, oversized, cut or altered file is refused and changes nothing', async () => {
  const good = await backupOf(await deviceWith([REX]));
  const altered = (at: number) => good.map((byte, index) => (index === at ? byte ^ 2 : byte));
  const target = await newDevice();
  const before = await contentsOf(target);
  const refuses = (bytes: Uint8Array, reason: string, size?: number) =>
    expect(restoreTo(target, bytes, size)).rejects.toMatchObject({ reason });

  await refuses(new Uint8Array(), 'foreign');
  await refuses(Buffer.from('Name,Species\nRex,Dog'), 'foreign');
  await refuses(altered(11), 'newer');
  await refuses(good, 'tooLarge', 17e9);
  for (let at = 12; at < good.length; at += 17) {
    await refuses(altered(at), 'damaged');
    await refuses(good.slice(0, at), 'damaged');
  }
  expect(await contentsOf(target)).toEqual(before);
});

test('a backup is due 30 days after the first animal or the last backup', async () => {
  const database: Database = await openTestDatabase({ now: () => new Date(2026, 0, 1, 12).getTime() });
  expect(await isBackupDue(database.db, '2027-01-01')).toBe(false);
  await saveOne(database, 'animal', { name: 'Rex', species: 'dog' });
  expect(await isBackupDue(database.db, '2026-01-30')).toBe(false);
  expect(await isBackupDue(database.db, '2026-01-31')).toBe(true);
  await lastBackupDate.set(database.db, '2026-01-31');
  expect(await isBackupDue(database.db, '2026-03-01')).toBe(false);
  expect(await isBackupDue(database.db, '2026-03-02')).toBe(true);
});
