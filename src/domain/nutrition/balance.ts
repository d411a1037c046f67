import { sum } from '../numbers';
import { type Nutrient, NUTRIENTS, type Nutrients } from './analysis';
import { dryShare } from './figures';
import { solveMix } from './mix';

type Feed = Nutrients & { moistureG: number | null; pricePerKg: number | null; isForage: boolean };

/** A ration item. `amount` and its limits are in the item's own unit, per feeding. */
export interface Adjustable<F extends Feed = Feed> {
  feed: F;
  /** What an amount of 1 gives one animal in a day. */
  gramsPerUnit: number;
  amount: number;
  min: number;
  max: number | null;
}

export type Need = Nutrient | 'forage';

export type Balanced<F> =
  | { kind: 'proposal'; amounts: number[] }
  | { kind: 'unknown'; need: Need; feeds: F[] }
  | { kind: 'impossible'; needs: Need[] };

/** The least forage dry matter for a horse, in grams a day per kg of body weight. */
export const HORSE_FORAGE_PER_KG = 15;
const ENERGY_TOLERANCE = 0.05;
/** Room for rounding, as a share of each need. The first whose rounded amounts hold is taken. */
const MARGINS = [0.01, 0.001, 0];

function perGram(feed: Feed, need: Need): number | null {
  if (need === 'forage') return feed.isForage ? dryShare(feed) : 0;
  return feed[need] === null ? null : feed[need] / 100;
}

function rounded(solved: number, { amount, min, max }: Adjustable): number {
  if (Math.abs(solved - amount) < 1e-6) return amount;
  return Math.min(max ?? Infinity, Math.max(min, solved < 1e-6 ? 0 : Number(solved.toPrecision(3))));
}

/** Amounts that keep energy within 5 % of its target and reach every other need, also after rounding. */
export function balance<F extends Feed>(
  items: Adjustable<F>[],
  wanted: Nutrients & { forage: number | null },
): Balanced<F> {
  const needs = [...NUTRIENTS, 'forage' as const].filter((need) => wanted[need] !== null);
  for (const need of needs) {
    const feeds = items.map(({ feed }) => feed).filter((feed) => perGram(feed, need) === null);
    if (feeds.length > 0) return { kind: 'unknown', need, feeds };
  }

  // Each need is counted as a share of its target, which keeps the solver's numbers near 1.
  const ingredients = items.map(({ feed, gramsPerUnit, ...limits }) => ({
    ...limits,
    weight: gramsPerUnit,
    price: feed.pricePerKg === null ? null : feed.pricePerKg * gramsPerUnit,
    adds: Object.fromEntries(
      needs.map((need) => [need, (perGram(feed, need)! * gramsPerUnit) / wanted[need]!]),
    ),
  }));
  const range = (need: Need, margin: number) => {
    const room = ENERGY_TOLERANCE - 4 * margin;
    return need === 'energyKcal' ? { min: 1 - room, max: 1 + room } : { min: 1 + margin, max: Infinity };
  };
  const attempt = (kept: Need[], margin: number) =>
    solveMix(ingredients, Object.fromEntries(kept.map((need) => [need, range(need, margin)])));
  const holds = (amounts: number[], need: Need) => {
    const share = sum(ingredients.map(({ adds }, index) => adds[need]! * amounts[index]!));
    return share >= range(need, 0).min && share <= range(need, 0).max;
  };

  for (const margin of MARGINS) {
    const amounts = attempt(needs, margin)?.map((solved, index) => rounded(solved, items[index]!));
    if (amounts && needs.every((need) => holds(amounts, need))) return { kind: 'proposal', amounts };
  }
  const alone = needs.filter((need) => !attempt([need], 0));
  const clashing = needs.filter((need) =>
    attempt(
      needs.filter((other) => other !== need),
      0,
    ),
  );
  return { kind: 'impossible', needs: [alone, clashing].find((list) => list.length > 0) ?? needs };
}
