import { groupBy } from './lists';
import { mean } from './numbers';
import { dailyGain, type Point } from './series';

/** An animal's weight on a day. */
export type Weighing = Point & { animalId: string };

function spreadOf(values: number[]) {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return {
    head: sorted.length,
    mean: mean(sorted),
    median: (sorted[Math.floor(middle)]! + sorted[Math.ceil(middle)]!) / 2,
    min: sorted[0]!,
    max: sorted.at(-1)!,
  };
}

/** A group's growth from weighings in date order. An animal counts once a day, with its last weight. */
export function growthOf(weighings: readonly Weighing[]) {
  if (weighings.length === 0) return null;
  const daily = [...new Map(weighings.map((it) => [`${it.x}:${it.animalId}`, it])).values()];
  const byAnimal = [...groupBy(daily, ({ animalId }) => animalId)];
  const gains = byAnimal
    .flatMap(([animalId, points]) => {
      const gain = dailyGain(points[0], points.at(-1));
      return gain === null ? [] : { animalId, gain };
    })
    .sort((a, b) => a.gain - b.gain);
  return {
    days: [...groupBy(daily, ({ x }) => x)].map(([x, points]) => ({
      x,
      ...spreadOf(points.map(({ y }) => y)),
    })),
    /** Over each animal's latest weight. */
    latest: spreadOf(byAnimal.map(([, points]) => points.at(-1)!.y)),
    /** Slowest first. */
    gains,
    meanGain: gains.length > 0 ? mean(gains.map(({ gain }) => gain)) : null,
  };
}

const USUAL_CHANGE = 1.5;

/** Such as 450 after 44. Young animals do grow that fast, so this asks and never refuses. */
export const isLikelyTypo = (weight: number, last: number | null): boolean =>
  last !== null && (weight > last * USUAL_CHANGE || weight < last / USUAL_CHANGE);
