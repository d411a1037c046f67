import { distinct } from '../lists';
import { sum } from '../numbers';
import { type MassUnit, toBase } from '../units';

export const NUTRIENTS = ['proteinG', 'fatG', 'fibreG', 'energyKcal'] as const;
export type Nutrient = (typeof NUTRIENTS)[number];

/** Null is unknown, not zero. */
export type Nutrients = Record<Nutrient, number | null>;

export const byNutrient = <T>(valueOf: (nutrient: Nutrient) => T) =>
  Object.fromEntries(NUTRIENTS.map((nutrient) => [nutrient, valueOf(nutrient)])) as Record<Nutrient, T>;

interface Serving {
  amount: number;
  unit: MassUnit;
  timesPerDay: number;
  isShared: boolean;
}

/** What one animal gets in a day. Nobody gets a share of a group without animals. */
export function dailyGrams({ amount, unit, timesPerDay, isShared }: Serving, head: number): number {
  const grams = toBase(amount, unit) * 1000 * timesPerDay;
  if (!isShared) return grams;
  return head > 0 ? grams / head : 0;
}

/** A day's grams of a feed whose values are per 100 g as fed. */
export interface Portion<Feed extends Nutrients> {
  feed: Feed;
  grams: number;
}

export type Verdict = 'low' | 'met' | 'high' | 'uncertain';

export interface Total<Feed> {
  nutrient: Nutrient;
  amount: number;
  /** What each feed with a known value adds. */
  shares: { feed: Feed; amount: number }[];
  /** The feeds that lack the value. With any, the amount is a lower bound. */
  lacking: Feed[];
  target: number | null;
  percent: number | null;
  verdict: Verdict | null;
}

const ENERGY_TOLERANCE_PERCENT = 10;

/** Energy can be too high; the other targets are minimums. It judges the percentage as it is shown. */
function verdictOn(nutrient: Nutrient, percent: number, isComplete: boolean): Verdict {
  const gap = Math.round(percent) - 100;
  const isEnergy = nutrient === 'energyKcal';
  if (isEnergy && gap > ENERGY_TOLERANCE_PERCENT) return 'high';
  if (!isEnergy && gap >= 0) return 'met';
  if (!isComplete) return 'uncertain';
  return isEnergy && gap >= -ENERGY_TOLERANCE_PERCENT ? 'met' : 'low';
}

/** Each nutrient's daily total against its target. Portions of one feed must hold the same object. */
export function analyse<Feed extends Nutrients>(
  portions: Portion<Feed>[],
  targets: Nutrients | null,
): Total<Feed>[] {
  const feeds = distinct(portions.map(({ feed }) => feed));
  const gramsOf = (feed: Feed) => sum(portions.filter((it) => it.feed === feed).map(({ grams }) => grams));
  return NUTRIENTS.map((nutrient) => {
    const shares = feeds.flatMap((feed) => {
      const per100 = feed[nutrient];
      return per100 === null ? [] : [{ feed, amount: (gramsOf(feed) * per100) / 100 }];
    });
    const lacking = feeds.filter((feed) => feed[nutrient] === null);
    const amount = sum(shares.map((share) => share.amount));
    const target = targets?.[nutrient] ?? null;
    const percent = target === null ? null : (100 * amount) / target;
    const verdict = percent === null ? null : verdictOn(nutrient, percent, lacking.length === 0);
    return { nutrient, amount, shares, lacking, target, percent, verdict };
  });
}
