import { appDatabase } from '@/db/appDatabase';
import type { IsoDate } from '@/domain/dates';
import type { LeavingReason } from '@/domain/vocabulary';
import { confirmDanger } from '@/hooks/feedback';
import { currentFormat } from '@/i18n/locale';

import { withdrawalText } from './describe';
import { withdrawalsAmong } from './queries';

/** Warns, with product and date, before an animal under withdrawal could reach the food chain. */
export async function confirmLeaving(ids: string[], leaving: { leftReason: LeavingReason; leftOn: IsoDate }) {
  if (leaving.leftReason === 'died') return true;
  const withdrawals = await withdrawalsAmong(appDatabase().db, ids, leaving.leftOn);
  if (withdrawals.length === 0) return true;
  const format = currentFormat();
  const message = withdrawals.map((withdrawal) => withdrawalText(withdrawal, format)).join('\n');
  return confirmDanger({
    title: format.t('animals.stillBlocked'),
    message,
    label: format.t('animals.saveAnyway'),
  });
}
