import type { Db } from '@/db/database';
import { currentMembers, memberIdsOn, unnamedHeadOn } from '@/db/membership';
import { animals } from '@/db/tables/animals';
import type { IsoDate } from '@/domain/dates';
import { InvalidInput } from '@/domain/problems';
import { i18n } from '@/i18n';

export interface EntryScope {
  groupId: string;
  day: IsoDate;
  /** The stored list of an entry that is being edited, or a selection. The day then changes nothing. */
  fixedIds?: string[];
}

/** That day's members, or today's if the group had none then. */
export async function entryCandidates(db: Db, { groupId, day, fixedIds }: EntryScope): Promise<string[]> {
  if (fixedIds) return fixedIds;
  const ids = await memberIdsOn(db, groupId, day);
  if (ids.length > 0 || (await unnamedHeadOn(db, groupId, day)) > 0) return ids;
  return (await db.select({ id: animals.id }).from(animals).where(currentMembers(groupId))).map(
    ({ id }) => id,
  );
}

/** The `memberIds` to save with a group entry. Refuses an entry that would apply to no animal. */
export async function entryMemberIds(db: Db, scope: EntryScope, untickedIds: string[]): Promise<string[]> {
  const unticked = new Set(untickedIds);
  const ids = (await entryCandidates(db, scope)).filter((id) => !unticked.has(id));
  const wasUnnamedOnly = scope.fixedIds?.length === 0;
  if (ids.length === 0 && !wasUnnamedOnly && (await unnamedHeadOn(db, scope.groupId, scope.day)) === 0) {
    throw new InvalidInput({ untickedIds: { text: i18n.t('groups.needsMembers') } });
  }
  return ids;
}
