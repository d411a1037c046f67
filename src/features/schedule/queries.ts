import { and, desc, eq, getTableColumns, gt, isNull, lte, ne, sql } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { live, type Page } from '@/db/sql';
import { animals } from '@/db/tables/animals';
import { groups } from '@/db/tables/groups';
import { tasks } from '@/db/tables/tasks';
import type { WallTime } from '@/domain/dates';
import { soonestTimes } from '@/domain/repeats';

const selectTasks = (db: Db) =>
  db
    .select({
      ...getTableColumns(tasks),
      subjectName: sql<string | null>`coalesce(${animals.name}, ${groups.name})`,
    })
    .from(tasks)
    .leftJoin(animals, eq(animals.id, tasks.animalId))
    .leftJoin(groups, eq(groups.id, tasks.groupId));

/** Open, and not for an animal that has left or for a subject that another device deleted. */
const isToDo = and(
  live(tasks),
  eq(tasks.status, 'open'),
  isNull(animals.leftOn),
  sql`${animals.deleted} is not 1 and ${groups.deleted} is not 1`,
);

export const listOpenTasks = (db: Db, { limit, offset }: Page) =>
  selectTasks(db).where(isToDo).orderBy(tasks.dueAt).limit(limit).offset(offset);

export type ListedTask = Awaited<ReturnType<typeof listOpenTasks>>[number];

/** The last one ticked comes first. */
export const listDoneTasks = (db: Db, { limit, offset }: Page) =>
  selectTasks(db)
    .where(and(live(tasks), eq(tasks.status, 'done')))
    .orderBy(desc(tasks.doneAt))
    .limit(limit)
    .offset(offset);

/** iOS holds 64 pending notifications. */
const MAX_REMINDERS = 60;

export async function upcomingTimes(db: Db, now: WallTime) {
  const ahead = await selectTasks(db)
    .where(and(isToDo, gt(tasks.dueAt, now)))
    .orderBy(tasks.dueAt)
    .limit(MAX_REMINDERS);
  const unticked = await selectTasks(db).where(and(isToDo, lte(tasks.dueAt, now), ne(tasks.repeat, 'none')));
  return soonestTimes([...ahead, ...unticked], now, MAX_REMINDERS);
}
