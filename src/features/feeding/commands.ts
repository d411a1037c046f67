import { findRecord, rowsById } from '@/db/find';
import type { Writer } from '@/db/writer';
import { addToDate } from '@/domain/dates';
import type { Language } from '@/domain/numbers';
import { catalogueFeed } from '@/domain/nutrition/catalogue';
import type { Fields } from '@/domain/records';

const SERVING_FIELDS = ['feedId', 'amount', 'unit', 'timesPerDay', 'isShared'] as const;
type Serving = Pick<Fields<'rationItem'>, (typeof SERVING_FIELDS)[number]>;

/** Takes an item out of the plan from today. The days on which it was fed keep it. */
export async function endRationItem(writer: Writer, id: string): Promise<void> {
  const item = await findRecord(writer.db, 'rationItem', id);
  if (!item) return;
  if (item.startDate >= writer.today) return writer.remove('rationItem', [id]);
  const yesterday = addToDate(writer.today, -1);
  if (!item.endDate || item.endDate > yesterday) await writer.save('rationItem', { id, endDate: yesterday });
}

/** A change starts a new period today, so that earlier days stay as they were. */
export async function changeRationItem(writer: Writer, id: string, serving: Serving): Promise<void> {
  const item = await findRecord(writer.db, 'rationItem', id);
  if (!item || item.startDate >= writer.today) {
    await writer.save('rationItem', { ...serving, id });
    return;
  }
  if (SERVING_FIELDS.every((name) => item[name] === serving[name])) return;
  await endRationItem(writer, id);
  await writer.save('rationItem', {
    ...serving,
    // Two devices that change the item on one day make one successor.
    id: `${id.replace(/:[\d-]{10}$/, '')}:${writer.today}`,
    animalId: item.animalId,
    groupId: item.groupId,
    startDate: writer.today,
    endDate: item.endDate,
  });
}

/** Copies a catalogue feed into the library on its first use, where it can be adjusted. Returns the id. */
export async function adoptFeed(writer: Writer, id: string, language: Language): Promise<string> {
  const entry = catalogueFeed(id);
  if (!entry) return id;
  const hasCopy = (await rowsById(writer.db, 'feed', [id])).has(id);
  await writer.save('feed', hasCopy ? { id } : { ...entry.values, id, name: entry.name[language] });
  return id;
}
