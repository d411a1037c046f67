import { distinct } from '@/domain/lists';
import { dailyGrams } from '@/domain/nutrition/analysis';
import { type Adjustable, balance, HORSE_FORAGE_PER_KG, type Need } from '@/domain/nutrition/balance';
import type { Format } from '@/i18n/format';

import { readLoose } from './components/LooseNumber';
import { feedName } from './describe';
import type { Plan, PlanFeed } from './queries';

export type TrialValues = Record<string, string>;

/** The plan's items with the names of their fields. An animal cannot change its group's. */
export const trialRows = (plan: Plan, isGroup: boolean) =>
  plan.portions.map((portion, index) => ({
    ...portion,
    isOwn: isGroup || portion.item.groupId === null,
    gramsPerUnit: dailyGrams({ ...portion.item, amount: 1 }, plan.head),
    fields: { amount: `amount${index}`, min: `min${index}`, max: `max${index}` },
  }));

type Rows = ReturnType<typeof trialRows>;

/** A ruminant's forage starts with today's amount as its minimum, so only the user can allow a cut. */
export function trialValues(plan: Plan, rows: Rows, format: Format): TrialValues {
  const keepsForage = plan.system === 'ruminantMe' || plan.system === 'nel';
  return Object.fromEntries(
    rows.flatMap(({ item, feed, fields }) => [
      [fields.amount, format.input(item.amount)],
      [fields.min, keepsForage && feed.isForage ? format.input(item.amount) : ''],
      [fields.max, ''],
    ]),
  );
}

/** Amounts for the rows, or the reason why there are none. */
export function propose(plan: Plan, rows: Rows, values: TrialValues, format: Format): number[] | string {
  const { t, language } = format;
  const { target, weightKg } = plan;
  const isEquine = plan.system === 'horseDe';
  if (!target?.energyKcal) return t('feeding.balance.needsEnergy');
  if (isEquine && !weightKg) return t('feeding.balance.needsWeight');

  const items: Adjustable<PlanFeed>[] = [];
  for (const { item, feed, isOwn, gramsPerUnit, fields } of rows) {
    const read = (name: string, blank: number) =>
      values[name]!.trim() === '' ? blank : (readLoose(values[name]!, language) ?? NaN);
    const [min, max] = isOwn ? [read(fields.min, 0), read(fields.max, Infinity)] : [item.amount, item.amount];
    const amount = read(fields.amount, 0);
    if (!(min <= max) || Number.isNaN(amount))
      return t('feeding.balance.badLimits', { feed: feedName(feed, format) });
    items.push({ feed, gramsPerUnit, amount, min, max: max === Infinity ? null : max });
  }

  const result = balance(items, {
    ...target,
    forage: isEquine && weightKg ? HORSE_FORAGE_PER_KG * weightKg : null,
  });
  if (result.kind === 'proposal') return result.amounts;
  const nameOf = (need: Need, forage: string) => (need === 'forage' ? forage : t(`feeding.nutrient.${need}`));
  if (result.kind === 'impossible') {
    return t('feeding.balance.impossible', {
      needs: result.needs.map((need) => nameOf(need, t('feeding.balance.forage'))).join(', '),
    });
  }
  return t('feeding.balance.unknown', {
    need: nameOf(result.need, t('feeding.label.moistureG')),
    feeds: distinct(result.feeds)
      .map((feed) => feedName(feed, format))
      .join(', '),
  });
}
