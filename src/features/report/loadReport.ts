import { toBase64 } from '@exodus/bytes/base64.js';
import { eq, sql } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { findRecord } from '@/db/find';
import { productionLinks } from '@/db/tables/links';
import { productionEntries } from '@/db/tables/logs';
import { addToDate, type IsoDate } from '@/domain/dates';
import { groupBy } from '@/domain/lists';
import { isEquine } from '@/domain/species';
import { dimensionOf, toBase } from '@/domain/units';
import type { Animal } from '@/features/animals/queries';
import { feedingSummary } from '@/features/feeding/planSummary';
import { careOn, listHealthEvents } from '@/features/health/queries';
import { latestMeasurement, measurementCurve } from '@/features/measurements/queries';
import { listVitals } from '@/features/vitals/queries';
import type { Format } from '@/i18n/format';
import { photoFiles } from '@/services/photos/files';

const EVERYTHING = { limit: Number.MAX_SAFE_INTEGER, offset: 0 };

/** Inlined, because iOS prints no local files. A photo that cannot be read is left out. */
async function photoAddress(fileName: string | null): Promise<string | null> {
  const bytes = fileName ? await photoFiles.read(fileName).catch(() => null) : null;
  return bytes && `data:image/jpeg;base64,${toBase64(bytes)}`;
}

/** Per product and dimension, with the group's yield kept apart from the animal's own. */
async function productionTotals(db: Db, animalId: string, today: IsoDate) {
  const { product, unit, quantity, date, groupId } = productionEntries;
  const ofGroup = sql`${groupId} is not null`.mapWith(Boolean);
  const sums = await db
    .select({
      product,
      unit,
      ofGroup,
      all: sql<number>`total(${quantity})`,
      recent: sql<number>`total(iif(${date} between ${addToDate(today, -29)} and ${today}, ${quantity}, 0))`,
    })
    .from(productionLinks)
    .innerJoin(productionEntries, eq(productionEntries.id, productionLinks.entryId))
    .where(eq(productionLinks.animalId, animalId))
    .groupBy(product, ofGroup, unit);
  return [...groupBy(sums, (sum) => `${sum.product} ${sum.ofGroup} ${dimensionOf(sum.unit)}`).values()].map(
    (same) => {
      const inBase = (span: 'all' | 'recent') =>
        same.reduce((total, sum) => total + toBase(sum[span], sum.unit), 0);
      const first = same[0]!;
      return {
        product: first.product,
        ofGroup: first.ofGroup,
        dimension: dimensionOf(first.unit),
        all: inBase('all'),
        recent: inBase('recent'),
      };
    },
  );
}

export async function loadReport(db: Db, animal: Animal, today: IsoDate, format: Format) {
  const { id } = animal;
  return {
    animal,
    today,
    photo: await photoAddress(animal.photoFile),
    sire: await findRecord(db, 'animal', animal.sireId),
    dam: await findRecord(db, 'animal', animal.damId),
    passport: isEquine(animal) ? await findRecord(db, 'equinePassport', id) : null,
    care: await careOn(db, id, today),
    vitals: await listVitals(db, id, { limit: 5, offset: 0 }),
    events: await listHealthEvents(db, { animalId: id }, EVERYTHING),
    latestWeight: await latestMeasurement(db, id, 'weight'),
    weights: await measurementCurve(db, id, 'weight', null),
    feeding: await feedingSummary(db, id, today, format),
    production: await productionTotals(db, id, today),
  };
}

export type Report = Awaited<ReturnType<typeof loadReport>>;
