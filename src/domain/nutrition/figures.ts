import { sum } from '../numbers';
import type { Portion } from './analysis';
import type { Composition } from './label';

type Feed = Composition & { pricePerKg: number | null };

export const dryShare = ({ moistureG }: Pick<Composition, 'moistureG'>) =>
  moistureG === null ? null : 1 - moistureG / 100;

/** A day's dry matter, calcium to phosphorus ratio and cost. Each is null unless every feed has its value. */
export function rationFigures(portions: Portion<Feed>[]) {
  function total(perKg: (feed: Feed) => number | null): number | null {
    const amounts = portions.map(({ feed, grams }) => ((perKg(feed) ?? NaN) * grams) / 1000);
    return Number.isNaN(sum(amounts)) ? null : sum(amounts);
  }
  const [calcium, phosphorus] = [total((feed) => feed.calciumG), total((feed) => feed.phosphorusG)];
  return {
    dryMatterKg: total(dryShare),
    mineralRatio: calcium !== null && phosphorus ? calcium / phosphorus : null,
    cost: total((feed) => feed.pricePerKg),
  };
}
