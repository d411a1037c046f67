import { and, eq } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { rowsById } from '@/db/find';
import { live } from '@/db/sql';
import { rationItems } from '@/db/tables/feeding';
import { addToDate, dayNumber, type IsoDate } from '@/domain/dates';
import { distinct } from '@/domain/lists';
import { roundTo, sum } from '@/domain/numbers';
import { dailyGrams } from '@/domain/nutrition/analysis';
import { energyOf } from '@/domain/nutrition/catalogue';
import type { EnergySystem } from '@/domain/nutrition/targets';
import type { Point } from '@/domain/series';

/** The daily kcal of an animal's own ration from each change on. It starts after the last period with an unknown value. */
export async function plannedEnergy(
  db: Db,
  animalId: string,
  system: EnergySystem | null,
  today: IsoDate,
): Promise<Point[]> {
  const items = await db
    .select()
    .from(rationItems)
    .where(and(live(rationItems), eq(rationItems.animalId, animalId)));
  const feeds = await rowsById(db, 'feed', distinct(items.map(({ feedId }) => feedId)));
  const changes = distinct(
    items.flatMap(({ startDate, endDate }) => [startDate, endDate && addToDate(endDate, 1)]),
  );
  let points: Point[] = [];
  for (const day of changes.filter((it) => it <= today).sort()) {
    const fed = items.filter(({ startDate, endDate }) => startDate <= day && (!endDate || endDate >= day));
    const kcal = sum(
      fed.map((item) => {
        const feed = feeds.get(item.feedId);
        return (((feed && energyOf(feed, system).energyKcal) ?? NaN) * dailyGrams(item, 1)) / 100;
      }),
    );
    if (Number.isNaN(kcal)) points = [];
    else points.push({ x: dayNumber(day), y: roundTo(kcal, 1) });
  }
  return points;
}
