import type { Db } from '@/db/database';
import type { IsoDate } from '@/domain/dates';
import { joinParts } from '@/domain/text';
import type { Subject } from '@/hooks/routing';
import type { Format } from '@/i18n/format';

import { productionTotals, type ProductTotal } from './queries';

/** A product's 30-day total as text: the subject's own, then for an animal that of its groups. */
export function totalLines({ product, sums }: ProductTotal, { animalId }: Subject, { t, amount }: Format) {
  const name = t(`production.products.${product}`);
  const lines = [false, true].flatMap((ofGroup) => {
    const parts = sums
      .filter((sum) => sum.ofGroup === ofGroup)
      .map((sum) => amount(sum.amount, sum.dimension));
    const label = t(ofGroup && animalId ? 'production.groupTotal' : 'production.total', { name });
    return parts.length > 0 ? { label, value: joinParts(...parts) } : [];
  });
  return lines.length > 0 ? lines : [{ label: t('production.total', { name }), value: '0' }];
}

export const totalsText = (totals: ProductTotal[], subject: Subject, format: Format) =>
  totals.flatMap((total) => totalLines(total, subject, format));

/** An animal's 30-day totals as ready text. Empty when nothing was ever logged. */
export const productionSummary = async (db: Db, animalId: string, today: IsoDate, format: Format) =>
  totalsText(await productionTotals(db, { animalId }, today), { animalId }, format);
