import * as z from 'zod/mini';

import { MASS_UNITS } from '../units';
import * as field from './fields';

const gramsPer100 = () => field.optional(field.between(0, 100));
const dailyTarget = () => field.optional(field.positive());

/** Values are per 100 g as fed. Null is unknown, not zero. */
const feed = z.object({
  name: field.text(),
  proteinG: gramsPer100(),
  fatG: gramsPer100(),
  fibreG: gramsPer100(),
  energyKcal: field.optional(field.between(0, 950)),
});

const rationItem = z
  .object({
    ...field.subject,
    feedId: field.id(),
    amount: field.positive(),
    unit: field.choice(MASS_UNITS),
    timesPerDay: field.whole(1, 24),
    startDate: field.date(),
    endDate: field.optional(field.date()),
  })
  .check(field.hasOneSubject);

/** Its id is that of its animal or group, so each has one. */
const nutrientTarget = z
  .object({
    ...field.subject,
    proteinG: dailyTarget(),
    fatG: dailyTarget(),
    fibreG: dailyTarget(),
    energyKcal: dailyTarget(),
  })
  .check(field.hasOneSubject);

export const feedingKinds = {
  feed: field.recordKind(feed),
  rationItem: field.recordKind(rationItem, ['startDate']),
  nutrientTarget: field.recordKind(nutrientTarget),
};
