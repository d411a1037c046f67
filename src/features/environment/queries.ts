import { and, desc, eq } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { live, type Page } from '@/db/sql';
import { environmentReadings as readings } from '@/db/tables/logs';

/** Newest first. */
export const listReadings = (db: Db, operationId: string, { limit, offset }: Page) =>
  db
    .select()
    .from(readings)
    .where(and(live(readings), eq(readings.operationId, operationId)))
    .orderBy(desc(readings.date), desc(readings.createdAt))
    .limit(limit)
    .offset(offset);
