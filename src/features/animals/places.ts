import type { Db } from '@/db/database';
import { live } from '@/db/sql';
import { groups, operations } from '@/db/tables/groups';

/** Every operation and group, to choose from. */
export async function listPlaces(db: Db) {
  return {
    operations: await db
      .select({ id: operations.id, name: operations.name })
      .from(operations)
      .where(live(operations))
      .orderBy(operations.sortKey),
    groups: await db
      .select({
        id: groups.id,
        name: groups.name,
        operationId: groups.operationId,
        species: groups.species,
        subSpecies: groups.subSpecies,
      })
      .from(groups)
      .where(live(groups))
      .orderBy(groups.sortKey),
  };
}

export type Places = Awaited<ReturnType<typeof listPlaces>>;
