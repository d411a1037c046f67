import { and, count, eq, gt, sql } from 'drizzle-orm';

import { findRecord, rowsById } from '@/db/find';
import { among, live } from '@/db/sql';
import { animals } from '@/db/tables/animals';
import { groupMoves, groups } from '@/db/tables/groups';
import type { Writer } from '@/db/writer';
import type { IsoDate } from '@/domain/dates';
import { InvalidInput } from '@/domain/problems';
import type { Patch } from '@/domain/records';
import { MAX_BULK_ANIMALS } from '@/domain/records/fields';
import { tagRange } from '@/domain/tagRange';
import { matchKey } from '@/domain/text';
import type { Sex } from '@/domain/vocabulary';
import { i18n } from '@/i18n';

import { matchingIds } from './queries';

const refusal = (field: string, text: string) => new InvalidInput({ [field]: { text } });

function refuseTooMany(head: number): void {
  if (head > MAX_BULK_ANIMALS) throw refusal('count', i18n.t('groups.tooMany', { limit: MAX_BULK_ANIMALS }));
}

async function liveGroup(writer: Writer, groupId: string) {
  const group = await findRecord(writer.db, 'group', groupId);
  if (!group) throw refusal('groupId', i18n.t('common.gone'));
  return group;
}

/** Without this, an animal that leaves its group would fall back to the operation it was created in. */
async function keepInOperation(writer: Writer, ids: readonly string[]): Promise<void> {
  const rows = [...(await rowsById(writer.db, 'animal', ids)).values()].filter(({ deleted }) => !deleted);
  await writer.saveAll(
    'animal',
    rows.map(({ id, homeOperationId }) => ({ id, operationId: homeOperationId })),
  );
}

/** Moves animals into a group, or out of theirs, and returns how many were not there already. */
export async function moveAnimals(
  writer: Writer,
  ids: readonly string[],
  groupId: string | null,
  date: IsoDate,
): Promise<number> {
  refuseTooMany(ids.length);
  if (groupId) await liveGroup(writer, groupId);
  const rows = await writer.db
    .select({ id: animals.id, groupId: animals.groupId })
    .from(animals)
    .where(and(live(animals), among(animals.id, ids)));
  const moving = rows.filter((row) => row.groupId !== groupId).map(({ id }) => id);
  // A move dated before the latest one would leave the animal where it is, unnoticed.
  const [later] = await writer.db
    .select({ date: groupMoves.date })
    .from(groupMoves)
    .where(and(live(groupMoves), among(groupMoves.animalId, moving), gt(groupMoves.date, date)))
    .limit(1);
  if (later) throw refusal('date', i18n.t('groups.movedLater'));
  if (!groupId) await keepInOperation(writer, moving);
  await writer.saveAll(
    'groupMove',
    moving.map((animalId) => ({ animalId, groupId, date })),
  );
  return moving.length;
}

async function presentAmong(writer: Writer, ids: string[]): Promise<string[]> {
  refuseTooMany(ids.length);
  return matchingIds(writer.db, { ids });
}

export async function setStatus(
  writer: Writer,
  ids: string[],
  fields: Pick<Patch<'vitalReading'>, 'status' | 'date'>,
) {
  const readings = (await presentAmong(writer, ids)).map((animalId) => ({ ...fields, animalId }));
  return (await writer.saveAll('vitalReading', readings)).length;
}

export async function markAsLeft(
  writer: Writer,
  ids: string[],
  fields: Pick<Patch<'animal'>, 'leftOn' | 'leftReason'>,
) {
  const patches = (await presentAmong(writer, ids)).map((id) => ({ ...fields, id }));
  return (await writer.saveAll('animal', patches)).length;
}

/** Adds or takes away unnamed head. A backdated loss must leave enough for the losses after it. */
export async function changeHeadCount(writer: Writer, fields: Patch<'headChange'>): Promise<void> {
  const { groupId, date, change } = await writer.save('headChange', fields);
  const short = await writer.db.values(sql`
    select 1 from (
      select date, sum(change) over (order by date) as head from headChange where deleted = 0 and groupId = ${groupId})
    where date >= ${date} and head < 0`);
  if (change < 0 && short.length > 0) throw refusal('change', i18n.t('groups.belowZero'));
}

interface RangeInput {
  groupId: string;
  firstTag: string;
  count: number;
  sex: Sex;
  birthDate: IsoDate | null;
  date: IsoDate;
}

/** Creates one animal for each tag of a range, named by its tag. */
export async function addTagRange(writer: Writer, input: RangeInput): Promise<string[]> {
  const { groupId, firstTag, count: head, sex, birthDate, date } = input;
  if (!Number.isInteger(head)) throw new InvalidInput({ count: { code: 'notWhole' } });
  if (head < 1) throw new InvalidInput({ count: { code: 'notPositive' } });
  if (birthDate && date < birthDate) throw new InvalidInput({ date: { code: 'beforeBirth' } });
  refuseTooMany(head);
  const tags = tagRange(firstTag, head);
  if (!tags) throw refusal('firstTag', i18n.t('groups.needsDigits'));
  const { operationId, species, subSpecies } = await liveGroup(writer, groupId);
  const saved = await writer.saveAll(
    'animal',
    tags.map((tag) => ({ name: tag, earTag: tag, operationId, species, subSpecies, sex, birthDate })),
  );
  const ids = saved.map(({ id }) => id);
  await moveAnimals(writer, ids, groupId, date);
  return ids;
}

/** How many animals already carry one of these tags. */
export async function countTagged(db: Writer['db'], tags: string[]): Promise<number> {
  const [row] = await db
    .select({ head: count() })
    .from(animals)
    .where(and(live(animals), among(animals.tagKey, tags.map(matchKey))));
  return row!.head;
}

/** The members stay in the group's operation, and its entries stay in their histories. */
export async function deleteGroup(writer: Writer, groupId: string): Promise<void> {
  await keepInOperation(writer, await matchingIds(writer.db, { groupId, presence: 'any' }));
  await writer.remove('group', [groupId]);
}

/** Deletes an operation and hands its groups and animals to another. */
export async function deleteOperation(writer: Writer, id: string, heirId: string): Promise<void> {
  if (id === heirId || !(await findRecord(writer.db, 'operation', heirId))) {
    throw refusal('heirId', i18n.t('common.gone'));
  }
  for (const [kind, table] of [
    ['group', groups],
    ['animal', animals],
  ] as const) {
    const rows = await writer.db
      .select({ id: table.id })
      .from(table)
      .where(and(live(table), eq(table.operationId, id)));
    await writer.saveAll(
      kind,
      rows.map((row) => ({ id: row.id, operationId: heirId })),
    );
  }
  await writer.remove('operation', [id]);
}
