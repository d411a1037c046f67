import { getTableColumns, getTableName, type Table } from 'drizzle-orm';

import { chunks } from '@/domain/lists';

import type { SqlValue } from './connection';
import type { Db } from './database';

const ROWS_PER_STATEMENT = 500;

/**
 * Inserts rows that all have the same keys, in multi-row statements. With `key`, a row that is
 * already there gets the given columns and keeps its others.
 */
export async function insertRows(
  db: Db,
  table: Table,
  rows: readonly Record<string, unknown>[],
  key: readonly string[] = [],
): Promise<void> {
  const columns = Object.values(getTableColumns(table)).filter(({ name }) => rows[0] && name in rows[0]);
  const names = columns.map(({ name }) => `"${name}"`);
  const updates = columns
    .filter(({ name }) => !key.includes(name))
    .map(({ name }) => `"${name}" = excluded."${name}"`);
  const onConflict = key.length > 0 ? `on conflict (${key.join()}) do update set ${updates.join()}` : '';

  for (const chunk of chunks(rows, ROWS_PER_STATEMENT)) {
    const params: SqlValue[] = [];
    // Most fields of most records are empty, and binding a parameter costs more than parsing a null.
    const tuples = chunk.map((row) => {
      const slots = columns.map((column) => {
        const value = row[column.name];
        if (value == null) return 'null';
        params.push(column.mapToDriverValue(value) as SqlValue);
        return '?';
      });
      return `(${slots.join()})`;
    });
    await db.rows(
      `insert into "${getTableName(table)}" (${names.join()}) values ${tuples.join()} ${onConflict}`,
      params,
    );
  }
}
