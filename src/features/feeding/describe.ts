import type { Nutrient, Total } from '@/domain/nutrition/analysis';
import { joinParts } from '@/domain/text';
import type { Format } from '@/i18n/format';

import type { Plan, PlanFeed } from './queries';

export const feedName = (feed: PlanFeed, { t }: Format): string => feed.name ?? t('feeding.unknownFeed');

export const nutrientUnit = (nutrient: Nutrient): string => (nutrient === 'energyKcal' ? 'kcal' : 'g');

export const nutrientText = (nutrient: Nutrient, amount: number, format: Format): string =>
  `${format.number(amount, amount >= 100 ? 0 : amount >= 1 ? 1 : 3)} ${nutrientUnit(nutrient)}`;

/** "80 g", or "at least 80 g" when a feed lacks the value. */
export function totalText({ nutrient, amount, shares, lacking }: Total<PlanFeed>, format: Format): string {
  if (shares.length === 0) return format.t('feeding.unknown');
  const text = nutrientText(nutrient, amount, format);
  return lacking.length > 0 ? format.t('feeding.atLeast', { amount: text }) : text;
}

export function percentText({ nutrient, percent, target, shares }: Total<PlanFeed>, format: Format) {
  if (percent === null || target === null || shares.length === 0) return null;
  return format.t('feeding.ofTarget', {
    percent: format.number(percent, 0),
    target: nutrientText(nutrient, target, format),
  });
}

export const totalFacts = (plan: Plan, format: Format) =>
  plan.totals.map((total) => ({
    label: format.t(`feeding.nutrient.${total.nutrient}`),
    value: joinParts(totalText(total, format), percentText(total, format)),
  }));

/** "200 g, 2 × a day" */
export function servingText({ item }: Plan['portions'][number], format: Format): string {
  const { t } = format;
  return joinParts(
    t('feeding.serving', { amount: format.quantity(item.amount, item.unit), times: item.timesPerDay }),
    item.groupId && t(item.isShared ? 'feeding.shared' : 'feeding.perHead'),
  );
}
