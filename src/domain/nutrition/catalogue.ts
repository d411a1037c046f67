import entries from './catalogue.json';
import type { EnergySystem } from './targets';

/** The source's dietary fibre is another analysis than crude fibre, so those foods' fibre is unknown here. */
const CATALOGUE = entries.map((entry) => ({
  ...entry,
  id: `catalogue:${entry.key}`,
  energy: entry.energy as Partial<Record<EnergySystem, number>>,
}));

/** The entry that a feed with this id was copied from. */
export const catalogueFeed = (id: string) => CATALOGUE.find((entry) => entry.id === id);

/** The feeds that have an energy figure in the system; all of them for an animal without one. */
export const catalogueFor = (system: EnergySystem | null) =>
  CATALOGUE.filter(({ energy }) => system === null || system in energy);

/** A feed's own figure counts for any animal; a catalogue figure only in its own system. */
export function energyOf(
  feed: { id: string; energyKcal: number | null; energyEstimatedFor: string | null },
  system: EnergySystem | null,
) {
  if (feed.energyKcal !== null)
    return { energyKcal: feed.energyKcal, isEnergyRough: feed.energyEstimatedFor !== null };
  const entry = catalogueFeed(feed.id);
  return {
    energyKcal: (system && entry?.energy[system]) ?? null,
    isEnergyRough: system === 'horseDe' && !!entry?.isRoughForHorses,
  };
}
