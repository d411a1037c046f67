import { and, count, desc, eq, gte, or, type SQL, sql } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { rowsById } from '@/db/find';
import { currentMembers } from '@/db/membership';
import { live } from '@/db/sql';
import { type AnimalRow, animals } from '@/db/tables/animals';
import { measurements } from '@/db/tables/health';
import type { Writer } from '@/db/writer';
import { dayNumber, type IsoDate } from '@/domain/dates';
import { growthOf } from '@/domain/growth';
import { matchKey, sortKeyOf } from '@/domain/text';
import type { MassUnit } from '@/domain/units';

const members = (db: Db, groupId: string, where: SQL | undefined, limit: number) =>
  db
    .select()
    .from(animals)
    .where(and(currentMembers(groupId), where))
    .orderBy(animals.tagSortKey, animals.id)
    .limit(limit);

/** The next member in tag order that has no weight of that day, from the top again after the last. */
export async function nextToWeigh(
  db: Db,
  groupId: string,
  day: IsoDate,
  after?: AnimalRow,
): Promise<AnimalRow | null> {
  const unweighed = sql`${animals.weighedOn} is not ${day}`;
  const later = after && sql`(${animals.tagSortKey}, ${animals.id}) > (${after.tagSortKey}, ${after.id})`;
  const [next] = await members(db, groupId, and(unweighed, later), 1);
  return next ?? (after ? nextToWeigh(db, groupId, day) : null);
}

/** Up to two members with this tag, chip or name; failing that, with a tag that ends in it. */
export async function membersByTag(db: Db, groupId: string, typed: string): Promise<AnimalRow[]> {
  const key = matchKey(typed);
  const isExact = or(
    eq(animals.tagKey, key),
    eq(animals.microchip, key),
    eq(animals.sortKey, sortKeyOf(typed.trim())),
  );
  const exact = await members(db, groupId, isExact, 2);
  return exact.length > 0
    ? exact
    : members(db, groupId, sql`substr(${animals.tagKey}, ${-key.length}) = ${key}`, 2);
}

export async function weighProgress(db: Db, groupId: string, day: IsoDate) {
  const [row] = await db
    .select({ all: count(), some: sql<number>`total(${eq(animals.weighedOn, day)})` })
    .from(animals)
    .where(currentMembers(groupId));
  return row!;
}

const isWeight = and(live(measurements), eq(measurements.series, 'weight'));

/** Saves today's weight. Weighing an animal again corrects that day's entry. */
export async function saveWeight(
  writer: Writer,
  animalId: string,
  value: number,
  unit: MassUnit,
): Promise<void> {
  const [earlier] = await writer.db
    .select({ id: measurements.id })
    .from(measurements)
    .where(and(isWeight, eq(measurements.animalId, animalId), eq(measurements.date, writer.today)))
    .orderBy(desc(measurements.createdAt))
    .limit(1);
  await writer.save('measurement', {
    id: earlier?.id,
    animalId,
    kind: 'weight',
    value,
    unit,
    date: writer.today,
  });
}

export const listSampleWeights = (db: Db, groupId: string) =>
  db
    .select()
    .from(measurements)
    .where(and(live(measurements), eq(measurements.groupId, groupId)))
    .orderBy(desc(measurements.date), desc(measurements.createdAt));

const SLOWEST_SHOWN = 10;

/** The growth of today's members from a day on, in kg. */
export async function groupGrowth(db: Db, groupId: string, from: IsoDate | null) {
  const rows = await db
    .select({ animalId: animals.id, date: measurements.date, y: measurements.baseValue })
    .from(animals)
    .innerJoin(measurements, and(isWeight, eq(measurements.animalId, animals.id)))
    .where(and(currentMembers(groupId), from ? gte(measurements.date, from) : undefined))
    .orderBy(measurements.date, measurements.createdAt);
  const growth = growthOf(rows.map(({ animalId, date, y }) => ({ animalId, x: dayNumber(date), y })));
  const slowest = growth?.gains.slice(0, SLOWEST_SHOWN) ?? [];
  const named = await rowsById(
    db,
    'animal',
    slowest.map(({ animalId }) => animalId),
  );
  return { growth, slowest: slowest.map((it) => ({ ...it, name: named.get(it.animalId)?.name ?? '' })) };
}
