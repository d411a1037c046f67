import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Fields } from '../../domain/records';
import { liveIndex, stamped } from './columns';

export const photos = sqliteTable(
  'photo',
  {
    ...stamped(),
    animalId: text().notNull(),
    localUri: text().notNull(),
    album: text().$type<Fields<'photo'>['album']>().notNull(),
    caption: text(),
    takenAt: text().notNull(),
  },
  (t) => [liveIndex('photo_animal', t.animalId, t.album, t.takenAt)],
);

export const photoTables = { photo: photos };
