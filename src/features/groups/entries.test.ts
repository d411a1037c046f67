import { openTestDatabase, saveOne } from '@test/database';
import fc from 'fast-check';

import { unnamedHeadOn } from '@/db/membership';
import { write } from '@/db/write';
import type { Command } from '@/db/writer';
import { addToDate } from '@/domain/dates';
import { FIRST_OPERATION_ID } from '@/domain/vocabulary';
import { listHealthEvents, withdrawalsAmong } from '@/features/health/queries';

import { addTagRange, changeHeadCount, deleteGroup, markAsLeft, moveAnimals, setStatus } from './commands';
import { entryMemberIds } from './entryMembers';
import { tallyMembers } from './queries';

async function farm() {
  const database = await openTestDatabase({ now: () => new Date(2026, 5, 1, 12).getTime() });
  const { db } = database;
  const run = async <T>(command: Command<T>) => (await write(database, command)).value;
  async function flock(name: string) {
    const { id } = await saveOne(database, 'group', {
      name,
      species: 'ungulate',
      operationId: FIRST_OPERATION_ID,
    });
    const range = { groupId: id, firstTag: `${name}1`, count: 3, birthDate: null, date: '2026-04-01' };
    return { id, ewes: await run((writer) => addTagRange(writer, { ...range, sex: 'female' })) };
  }
  const worm = (groupId: string, day: string, title: string, unticked: string[] = []) =>
    run(async (writer) => {
      const memberIds = await entryMemberIds(writer.db, { groupId, day }, unticked);
      return writer.save('healthEvent', {
        groupId,
        memberIds,
        date: day,
        title,
        type: 'deworming',
        withdrawalMeatDays: 6,
      });
    });
  const history = async (animalId: string) =>
    (await listHealthEvents(db, { animalId }, { limit: 99, offset: 0 })).map(({ title }) => title);
  return { db, run, worm, history, a: await flock('A'), b: await flock('B') };
}

test('a ewe shows only the entries of the group she was in that day', async () => {
  const { run, worm, history, a, b } = await farm();
  await worm(a.id, '2026-05-01', 'with A');
  await run((writer) => moveAnimals(writer, [a.ewes[0]!], b.id, '2026-05-10'));
  await worm(b.id, '2026-05-05', 'with B');
  expect(await history(a.ewes[0]!)).toEqual(['with A']);
  expect(await history(b.ewes[0]!)).toEqual(['with B']);
});

test('sold and unticked animals get no entry, and withdrawal follows the entry', async () => {
  const { db, run, worm, a } = await farm();
  await run((writer) => markAsLeft(writer, [a.ewes[0]!], { leftReason: 'sold', leftOn: '2026-05-01' }));
  expect((await worm(a.id, '2026-05-02', 'Drench', [a.ewes[1]!])).memberIds).toEqual([a.ewes[2]]);
  expect(await withdrawalsAmong(db, a.ewes, '2026-05-08')).toEqual([
    { food: 'meat', through: '2026-05-08', product: 'Drench' },
  ]);
  expect(await withdrawalsAmong(db, a.ewes.slice(0, 2), '2026-05-08')).toEqual([]);
  await expect(worm(a.id, '2026-05-02', 'Nobody', a.ewes)).rejects.toThrow('untickedIds');
});

test('a status is set for the whole selection', async () => {
  const { db, run, a } = await farm();
  await run((writer) => setStatus(writer, a.ewes, { status: 'watch', date: '2026-06-01T08:00' }));
  expect(await tallyMembers(db, a.id, '2026-06-01')).toMatchObject([{ status: 'watch', head: 3 }]);
});

test('unnamed head are a dated count that no day takes below zero', async () => {
  const { db, run, a } = await farm();
  const change = (head: number, date: string) =>
    run((writer) => changeHeadCount(writer, { groupId: a.id, change: head, date }));
  await change(60, '2026-05-01');
  await change(-10, '2026-05-20');
  await expect(change(-55, '2026-05-10')).rejects.toThrow('change');
  expect([await unnamedHeadOn(db, a.id, '2026-05-19'), await unnamedHeadOn(db, a.id, '2026-05-20')]).toEqual([
    60, 50,
  ]);
});

test('no moves, departures or deletions change whom a past entry applies to', async () => {
  const step = fc.tuple(fc.constantFrom('toA', 'toB', 'out', 'leave', 'deleteA'), fc.nat(5), fc.nat(60));
  const property = fc.asyncProperty(fc.array(step, { minLength: 3, maxLength: 10 }), async (steps) => {
    const { run, worm, history, a, b } = await farm();
    const all = [...a.ewes, ...b.ewes];
    await worm(a.id, '2026-05-01', 'Drench');
    let isDeleted = false;
    for (const [action, index, days] of steps.sort((x, y) => x[2] - y[2])) {
      const [ids, day] = [[all[index]!], addToDate('2026-04-01', days)];
      const target = action === 'toB' ? b.id : action === 'toA' && !isDeleted ? a.id : null;
      if (action === 'leave')
        await run((writer) => markAsLeft(writer, ids, { leftReason: 'died', leftOn: day }));
      else if (action === 'deleteA') await run((writer) => deleteGroup(writer, a.id));
      else await run((writer) => moveAnimals(writer, ids, target, day));
      isDeleted ||= action === 'deleteA';
    }
    expect(await Promise.all(all.map(history))).toEqual([['Drench'], ['Drench'], ['Drench'], [], [], []]);
  });
  await fc.assert(property, { seed: 3, numRuns: 20 });
});
