import { and, count, desc, eq, gte, isNull, max, sql } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { currentMembers } from '@/db/membership';
import { live, type Page } from '@/db/sql';
import { animals } from '@/db/tables/animals';
import { groupMoves, groups, headChanges } from '@/db/tables/groups';
import type { IsoDate } from '@/domain/dates';
import { type AnimalFilter, matchingAnimals, selectCards } from '@/features/animals/queries';

/** Groups with their head counts, of one operation or of all. */
export const listGroups = (db: Db, today: IsoDate, operationId?: string) =>
  db
    .select({
      id: groups.id,
      name: groups.name,
      operationId: groups.operationId,
      species: groups.species,
      subSpecies: groups.subSpecies,
      named: count(animals.id),
      unnamed: sql<number>`(select max(0, total(h.change)) from headChange h
        where h.groupId = animalGroup.id and h.deleted = 0 and h.date <= ${today})`,
      withdrawalThrough: max(animals.withdrawalThrough),
    })
    .from(groups)
    .leftJoin(animals, and(live(animals), eq(animals.groupId, groups.id), isNull(animals.leftOn)))
    .where(and(live(groups), operationId ? eq(groups.operationId, operationId) : undefined))
    .groupBy(groups.id)
    .orderBy(groups.sortKey);

export type GroupSummary = Awaited<ReturnType<typeof listGroups>>[number];

/** How many members there are of each sex and status, and how many of them are under withdrawal. */
export const tallyMembers = (db: Db, groupId: string, today: IsoDate) =>
  db
    .select({
      sex: animals.sex,
      status: animals.healthStatus,
      head: count(),
      blocked: sql<number>`total(${gte(animals.withdrawalThrough, today)})`,
      through: max(animals.withdrawalThrough),
    })
    .from(animals)
    .where(currentMembers(groupId))
    .groupBy(animals.sex, animals.healthStatus);

const MEMBER_ORDERS = {
  tag: animals.tagSortKey,
  age: sql`${animals.birthDate} nulls last`,
  weight: sql`${animals.weightKg} desc nulls last`,
  gain: sql`(select (${animals.weightKg} - w.baseValue) / (julianday(${animals.weighedOn}) - julianday(w.date))
    from measurement w where w.animalId = ${animals.id} and w.series = 'weight' and w.deleted = 0
    order by w.date, w.createdAt desc limit 1) nulls last`,
  status: sql`case ${animals.healthStatus} when 'sick' then 0 when 'watch' then 1 when 'recovering' then 2 else 3 end`,
  withdrawal: sql`${animals.withdrawalThrough} desc nulls last`,
};
export type MemberOrder = keyof typeof MEMBER_ORDERS;
export const MEMBER_ORDER_NAMES = Object.keys(MEMBER_ORDERS) as MemberOrder[];

export const listMembers = (db: Db, filter: AnimalFilter, order: MemberOrder, { limit, offset }: Page) =>
  selectCards(db)
    .where(matchingAnimals(filter))
    .orderBy(MEMBER_ORDERS[order], animals.tagSortKey, animals.id)
    .limit(limit)
    .offset(offset);

export const matchingIds = async (db: Db, filter: AnimalFilter): Promise<string[]> =>
  (await db.select({ id: animals.id }).from(animals).where(matchingAnimals(filter))).map(({ id }) => id);

/** The groups that an animal has been in, latest first. A deleted group keeps its name here. */
export const listStays = (db: Db, animalId: string) =>
  db
    .select({
      id: groupMoves.id,
      from: groupMoves.date,
      until: groupMoves.until,
      groupId: groups.id,
      name: groups.name,
      isDeleted: groups.deleted,
    })
    .from(groupMoves)
    .innerJoin(groups, eq(groups.id, groupMoves.groupId))
    .where(and(live(groupMoves), eq(groupMoves.animalId, animalId)))
    .orderBy(desc(groupMoves.date), desc(groupMoves.createdAt));

export const latestHeadChanges = (db: Db, groupId: string) =>
  db
    .select()
    .from(headChanges)
    .where(and(live(headChanges), eq(headChanges.groupId, groupId)))
    .orderBy(desc(headChanges.date), desc(headChanges.createdAt))
    .limit(10);
