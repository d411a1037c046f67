import { openTestDatabase, saveOne } from '@test/database';

import { findRecord } from '@/db/find';
import { write } from '@/db/write';
import type { Command } from '@/db/writer';
import { tagRange } from '@/domain/tagRange';
import { FIRST_OPERATION_ID } from '@/domain/vocabulary';

import { addTagRange, deleteGroup, deleteOperation, moveAnimals } from './commands';
import { listGroups, listMembers, listStays, tallyMembers } from './queries';

const TODAY = '2026-06-01';
const range = { firstTag: 'Ewe 9', count: 3, sex: 'female', birthDate: null, date: '2026-04-01' } as const;

async function farm() {
  const database = await openTestDatabase({ now: () => new Date(2026, 5, 1, 12).getTime() });
  const run = <T>(command: Command<T>) => write(database, command);
  const hill = (await saveOne(database, 'operation', { name: 'Hill' })).id;
  const a = (
    await saveOne(database, 'group', { name: 'A', species: 'ungulate', operationId: FIRST_OPERATION_ID })
  ).id;
  const b = (await saveOne(database, 'group', { name: 'B', species: 'ungulate', operationId: hill })).id;
  const ids = (await run((writer) => addTagRange(writer, { ...range, groupId: a }))).value;
  const counts = async () => (await listGroups(database.db, TODAY)).map(({ named }) => named);
  return { db: database.db, run, hill, a, b, ids, counts };
}

test('a tag range counts up in its last digits and keeps leading zeros', () => {
  expect(tagRange('DE 01 05 12345001', 40)?.at(-1)).toBe('DE 01 05 12345040');
  expect(tagRange('009a', 2)).toEqual(['009a', '010a']);
  expect(tagRange('Bella', 2)).toBeNull();
});

test('three animals and a group are saved and listed', async () => {
  const { db, a, counts } = await farm();
  const members = await listMembers(db, { groupId: a }, 'tag', { limit: 9, offset: 0 });
  expect(members.map(({ earTag }) => earTag)).toEqual(['Ewe 9', 'Ewe 10', 'Ewe 11']);
  expect(await counts()).toEqual([3, 0]);
  expect(await tallyMembers(db, a, TODAY)).toMatchObject([{ sex: 'female', head: 3, blocked: 0 }]);
});

test('a move is dated and can be undone', async () => {
  const { db, run, b, ids, counts } = await farm();
  const moved = await run((writer) => moveAnimals(writer, ids.slice(0, 2), b, '2026-05-10'));
  expect(await counts()).toEqual([1, 2]);
  expect(await listStays(db, ids[0]!)).toMatchObject([
    { name: 'B', until: null },
    { name: 'A', until: '2026-05-10' },
  ]);
  await moved.undo();
  expect(await counts()).toEqual([3, 0]);
});

test('a refused action changes nothing', async () => {
  const { run, b, ids, counts } = await farm();
  await expect(run((writer) => moveAnimals(writer, ids, b, '2026-03-01'))).rejects.toThrow('later one');
  await expect(run((writer) => addTagRange(writer, { ...range, groupId: b, count: 10_001 }))).rejects.toThrow(
    'at most',
  );
  await expect(
    run((writer) => addTagRange(writer, { ...range, groupId: b, date: '2027-01-01' })),
  ).rejects.toThrow('inFuture');
  expect(await counts()).toEqual([3, 0]);
});

test('deleting a group or an operation leaves every animal a home', async () => {
  const { db, run, hill, b, ids } = await farm();
  await run((writer) => moveAnimals(writer, ids, b, TODAY));
  await run((writer) => deleteGroup(writer, b));
  expect(await findRecord(db, 'animal', ids[0])).toMatchObject({ groupId: null, homeOperationId: hill });
  await run((writer) => deleteOperation(writer, hill, FIRST_OPERATION_ID));
  expect(await findRecord(db, 'animal', ids[0])).toMatchObject({ homeOperationId: FIRST_OPERATION_ID });
});

test('members sort by daily gain, with the unweighed last', async () => {
  const { db, run, a, ids } = await farm();
  const weights = [
    [1, '2026-05-01', 20],
    [1, '2026-05-11', 25],
    [2, '2026-05-01', 40],
    [2, '2026-05-31', 46],
  ] as const;
  await run((writer) =>
    writer.saveAll(
      'measurement',
      weights.map(
        ([ewe, date, value]) => ({ animalId: ids[ewe], kind: 'weight', unit: 'kg', date, value }) as const,
      ),
    ),
  );
  const members = await listMembers(db, { groupId: a }, 'gain', { limit: 9, offset: 0 });
  expect(members.map(({ name }) => name)).toEqual(['Ewe 11', 'Ewe 10', 'Ewe 9']);
});
