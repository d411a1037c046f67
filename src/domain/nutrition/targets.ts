import { roundTo } from '../numbers';
import type { Taxon } from '../species';
import { byNutrient, type Nutrients } from './analysis';
import { KCAL_PER_MJ } from './label';

export type EnergySystem = 'petMe' | 'horseDe' | 'ruminantMe' | 'nel';

const SYSTEMS: Partial<Record<Taxon, EnergySystem>> = {
  dog: 'petMe',
  cat: 'petMe',
  horse: 'horseDe',
  donkey: 'horseDe',
  mule: 'horseDe',
  cattle: 'ruminantMe',
  sheep: 'ruminantMe',
  goat: 'ruminantMe',
};

/** The system that an animal's energy is counted in. Null where the catalogue has no figures for it. */
export const energySystemOf = (taxon: Taxon, stage?: string | null): EnergySystem | null =>
  taxon === 'cattle' && stage === 'dairyCow' ? 'nel' : (SYSTEMS[taxon] ?? null);

type Formula = (kg: number, milkKg: number) => Partial<Nutrients>;

const metabolic = (kg: number) => kg ** 0.75;

/** Protein and fat are grams per 1000 kcal. Less energy does not lower the protein an adult needs. */
const pet =
  (factor: number, protein: number, fat: number, leastProtein: (kg: number) => number): Formula =>
  (kg) => {
    const energyKcal = 70 * metabolic(kg) * factor;
    return {
      energyKcal,
      proteinG: Math.max((protein * energyKcal) / 1000, leastProtein(kg)),
      fatG: (fat * energyKcal) / 1000,
    };
  };
const dog = (factor: number, protein = 45, fat = 13.75) =>
  pet(factor, protein, fat, (kg) => 4.95 * metabolic(kg));
const cat = (factor: number, protein = 62.5) => pet(factor, protein, 22.5, (kg) => 6.25 * kg ** 0.67);
const horse =
  (kcalPerKg: number, proteinPerKg: number): Formula =>
  (kg) => ({ energyKcal: kcalPerKg * kg, proteinG: proteinPerKg * kg });
const milker =
  (upkeepMj: number, mjPerKgMilk: number): Formula =>
  (kg, milkKg) => ({ energyKcal: (upkeepMj * metabolic(kg) + mjPerKgMilk * milkKg) * KCAL_PER_MJ });
/** The table is for a 70 kg ewe. Her upkeep of 11 MJ and 90 g scales with weight; the lambs' part does not. */
const ewe =
  (mj: number, protein: number): Formula =>
  (kg) => ({
    energyKcal: (mj + 11 * (metabolic(kg / 70) - 1)) * KCAL_PER_MJ,
    proteinG: protein + 90 * (metabolic(kg / 70) - 1),
  });

const METHODS = {
  dog: {
    neutered: dog(1.6),
    intact: dog(1.8),
    inactive: dog(1.2),
    weightLoss: dog(1),
    young: dog(3, 62.5, 21.25),
    growing: dog(2, 50, 21.25),
  },
  cat: {
    neutered: cat(1.2),
    intact: cat(1.4),
    inactive: cat(1),
    weightLoss: cat(0.8),
    growing: cat(2.5, 70),
  },
  horse: {
    upkeep: horse(33.3, 1.26),
    easyKeeper: horse(30.3, 1.08),
    hardKeeper: horse(36.3, 1.44),
    lightWork: horse(33.3 * 1.2, 1.398),
    moderateWork: horse(33.3 * 1.4, 1.536),
    heavyWork: horse(33.3 * 1.6, 1.724),
    veryHeavyWork: horse(36.3 * 1.9, 2.008),
  },
  cattle: { dairyCow: milker(0.293, 0.38 * 4 + 0.21 * 3.4 + 1.05) },
  goat: { upkeep: milker(0.45, 0), milking: milker(0.45, 5) },
  sheep: {
    upkeep: ewe(11, 90),
    latePregnancy: ewe(15.5, 160),
    oneLamb: ewe(18.4, 220),
    twins: ewe(22.4, 300),
  },
  rabbit: { upkeep: (kg) => ({ energyKcal: 100 * metabolic(kg) }) },
} satisfies Partial<Record<Taxon, Record<string, Formula>>>;

export type SuggestedTaxon = keyof typeof METHODS;
export type Stage = { [T in SuggestedTaxon]: keyof (typeof METHODS)[T] }[SuggestedTaxon];

export interface Basis {
  stage: string;
  weightKg: number;
  milkKg: number | null;
}

export const hasSuggestions = (taxon: Taxon): taxon is SuggestedTaxon => taxon in METHODS;
export const stagesOf = (taxon: SuggestedTaxon) => Object.keys(METHODS[taxon]) as Stage[];
export const givesMilk = (stage: string): boolean => stage === 'dairyCow' || stage === 'milking';

/** Daily targets. A nutrient without a published figure stays empty. */
export function suggestTargets(taxon: SuggestedTaxon, { stage, weightKg, milkKg }: Basis): Nutrients {
  const values = (METHODS[taxon] as Record<string, Formula>)[stage]?.(weightKg, milkKg ?? 0);
  return byNutrient((nutrient) => {
    const value = values?.[nutrient];
    return value == null ? null : roundTo(value, value >= 100 ? 0 : 1);
  });
}

const NOTABLE_CHANGE = 0.03;

/** Whether suggested targets rest on another weight than today's. A diet rests on the ideal weight. */
export const isOutdated = (
  target: { stage: string | null; weightKg: number | null } | null,
  weightKg: number | null,
): boolean =>
  !!target?.weightKg &&
  !!weightKg &&
  target.stage !== 'weightLoss' &&
  Math.abs(weightKg / target.weightKg - 1) > NOTABLE_CHANGE;
