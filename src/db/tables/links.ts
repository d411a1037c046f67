import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * Derived: a row for each animal that a live entry applies to, its own or its group's, so that an
 * animal's history is one range of one index.
 */
const entryLinks = (name: string) =>
  sqliteTable(
    name,
    {
      entryId: text().notNull(),
      animalId: text().notNull(),
      date: text().notNull(),
      createdAt: integer().notNull(),
      /** The entry's type or product. */
      topic: text().notNull(),
      /** The last day on which the entry bears on the animal's care. */
      relevantUntil: text(),
    },
    (t) => [
      index(`${name}_entry`).on(t.entryId),
      index(`${name}_history`).on(t.animalId, t.date, t.createdAt),
      index(`${name}_topic`).on(t.animalId, t.topic, t.date, t.createdAt),
      index(`${name}_relevant`).on(t.animalId, t.relevantUntil),
    ],
  );

export type LinkTable = ReturnType<typeof entryLinks>;

export const healthLinks = entryLinks('healthLink');
export const productionLinks = entryLinks('productionLink');
