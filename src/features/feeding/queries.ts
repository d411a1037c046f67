import { and, eq, gte, isNull, lte, or } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { findRecord, rowsById } from '@/db/find';
import { currentHeadCount } from '@/db/membership';
import { live } from '@/db/sql';
import { feeds, rationItems } from '@/db/tables/feeding';
import type { IsoDate } from '@/domain/dates';
import { distinct } from '@/domain/lists';
import { analyse, byNutrient, dailyGrams } from '@/domain/nutrition/analysis';
import { energyOf } from '@/domain/nutrition/catalogue';
import type { Composition } from '@/domain/nutrition/label';
import { energySystemOf } from '@/domain/nutrition/targets';
import { taxonOf } from '@/domain/species';
import { sortKeyOf } from '@/domain/text';
import { useLiveQuery } from '@/hooks/queries';
import type { Subject } from '@/hooks/routing';
import { useToday } from '@/hooks/useToday';

export type PlanFeed = Composition & {
  id: string;
  name: string | null;
  pricePerKg: number | null;
  isForage: boolean;
  isEnergyRough: boolean;
};

/** Stands for a feed that has not reached this device yet. */
const MISSING_FEED: PlanFeed = {
  id: '',
  name: null,
  ...byNutrient(() => null),
  moistureG: null,
  ashG: null,
  calciumG: null,
  phosphorusG: null,
  pricePerKg: null,
  isForage: false,
  isEnergyRough: false,
};

export async function listFeeds(db: Db) {
  const rows = await db.select().from(feeds).where(live(feeds));
  return rows.sort((a, b) => (sortKeyOf(a.name) < sortKeyOf(b.name) ? -1 : 1));
}

export const findSubject = (db: Db, { animalId, groupId }: Subject) =>
  animalId ? findRecord(db, 'animal', animalId) : findRecord(db, 'group', groupId);

const itemsOn = (db: Db, owner: 'animalId' | 'groupId', id: string, day: IsoDate) =>
  db
    .select()
    .from(rationItems)
    .where(
      and(
        live(rationItems),
        eq(rationItems[owner], id),
        lte(rationItems.startDate, day),
        or(isNull(rationItems.endDate), gte(rationItems.endDate, day)),
      ),
    )
    .orderBy(rationItems.createdAt);

/** Today's ration and its analysis per head. An animal's own items come before its share of its group's. */
export async function loadPlan(db: Db, subject: Subject, today: IsoDate) {
  const owner = await findSubject(db, subject);
  if (!owner) return null;
  const isAnimal = 'leftOn' in owner;
  const groupId = !isAnimal ? owner.id : owner.leftOn ? null : owner.groupId;
  const head = groupId ? await currentHeadCount(db, groupId, today) : 1;
  const items = [
    ...(isAnimal ? await itemsOn(db, 'animalId', owner.id, today) : []),
    ...(groupId ? await itemsOn(db, 'groupId', groupId, today) : []),
  ];
  // Deleted feeds are read too: leaving the library must not change a total.
  const feedsById = await rowsById(db, 'feed', distinct(items.map(({ feedId }) => feedId)));
  const target = await findRecord(db, 'nutrientTarget', owner.id);
  const taxon = taxonOf(owner);
  const system = energySystemOf(taxon, target?.stage);
  const planFeeds = new Map([...feedsById].map(([id, feed]) => [id, { ...feed, ...energyOf(feed, system) }]));
  const portions = items.map((item) => {
    const feed: PlanFeed = planFeeds.get(item.feedId) ?? MISSING_FEED;
    return { item, feed, grams: dailyGrams(item, head) };
  });
  const isFed = portions.length > 0 && head > 0;
  const weightKg = (isAnimal ? owner.weightKg : null) ?? target?.weightKg ?? null;
  return { head, taxon, system, target, weightKg, portions, totals: isFed ? analyse(portions, target) : [] };
}

export type Plan = NonNullable<Awaited<ReturnType<typeof loadPlan>>>;

export function usePlan({ animalId, groupId }: Subject) {
  const today = useToday();
  return useLiveQuery(['feedingPlan', animalId, groupId, today], (db) =>
    loadPlan(db, { animalId, groupId }, today),
  );
}
