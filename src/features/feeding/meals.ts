import { and, desc, eq, ne, type SQL } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { live, type Page } from '@/db/sql';
import { meals } from '@/db/tables/feeding';
import { useLiveQuery } from '@/hooks/queries';
import type { Subject } from '@/hooks/routing';

/** Newest first. */
export const listMeals = (db: Db, { animalId, groupId = '' }: Subject, { limit, offset }: Page, only?: SQL) =>
  db
    .select()
    .from(meals)
    .where(and(live(meals), animalId ? eq(meals.animalId, animalId) : eq(meals.groupId, groupId), only))
    .orderBy(desc(meals.date), desc(meals.createdAt))
    .limit(limit)
    .offset(offset);

/** The latest meal that was not refused. */
export const useLastFed = (subject: Subject) =>
  useLiveQuery(
    ['lastFed', subject],
    async (db) =>
      (await listMeals(db, subject, { limit: 1, offset: 0 }, ne(meals.outcome, 'refused')))[0] ?? null,
  );
