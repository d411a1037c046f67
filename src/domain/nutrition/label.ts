import { roundTo, sum } from '../numbers';
import type { Nutrients } from './analysis';

/** Per 100 g as fed. */
export type Composition = Nutrients &
  Record<'moistureG' | 'ashG' | 'calciumG' | 'phosphorusG', number | null>;

export const KCAL_PER_MJ = 1000 / 4.184;
export const MAX_KCAL_PER_100_G = 950;

/** Each unit in grams or kcal per 100 g. */
export const CONTENT_UNITS = { '%': 1, 'g/100 g': 1, 'g/kg': 0.1 };
export const ENERGY_UNITS = {
  'kcal/100 g': 1,
  'kcal/kg': 0.1,
  'kJ/100 g': KCAL_PER_MJ / 1000,
  'MJ/kg': KCAL_PER_MJ / 10,
};

export interface LabelUnits {
  contentUnit: keyof typeof CONTENT_UNITS;
  energyUnit: keyof typeof ENERGY_UNITS;
  /** Needs the moisture, which itself is always as fed. */
  inDryMatter: boolean;
}

export function asFed(
  printed: Composition,
  { contentUnit, energyUnit, inDryMatter }: LabelUnits,
): Composition {
  const scaled = (value: number | null, factor: number) =>
    value === null ? null : roundTo(value * factor, 6);
  const moistureG = scaled(printed.moistureG, CONTENT_UNITS[contentUnit]);
  const share = inDryMatter ? 1 - (moistureG ?? NaN) / 100 : 1;
  const content = (value: number | null) => scaled(value, CONTENT_UNITS[contentUnit] * share);
  return {
    moistureG,
    proteinG: content(printed.proteinG),
    fatG: content(printed.fatG),
    fibreG: content(printed.fibreG),
    ashG: content(printed.ashG),
    calciumG: content(printed.calciumG),
    phosphorusG: content(printed.phosphorusG),
    energyKcal: scaled(printed.energyKcal, ENERGY_UNITS[energyUnit] * share),
  };
}

/** The parts that do not overlap: calcium and phosphorus are inside the ash. */
export const MAIN_PARTS = ['proteinG', 'fatG', 'fibreG', 'ashG', 'moistureG'] as const;
type MainParts = Pick<Composition, (typeof MAIN_PARTS)[number]>;

const mainSum = (parts: MainParts) => sum(MAIN_PARTS.map((name) => parts[name] ?? 0));

/** Analysed values of lean meat add up to a little over 100, so that much passes. */
const ANALYSIS_ERROR = 1;
export const fitsIn100 = (parts: MainParts): boolean => mainSum(parts) <= 100 + ANALYSIS_ERROR;

const DIGESTION = {
  dog: { base: 91.2, perFibre: 1.43, urineLoss: 1.04 },
  cat: { base: 87.9, perFibre: 0.88, urineLoss: 0.77 },
};

/** Metabolisable kcal per 100 g by the four steps of NRC 2006. Null unless all main parts are known. */
export function estimatePetEnergy(parts: MainParts, pet: 'dog' | 'cat'): number | null {
  const { proteinG, fatG, fibreG, ashG, moistureG } = parts;
  if (proteinG === null || fatG === null || fibreG === null || ashG === null || moistureG === null)
    return null;
  if (moistureG >= 100) return 0;
  const { base, perFibre, urineLoss } = DIGESTION[pet];
  const gross = 5.7 * proteinG + 9.4 * fatG + 4.1 * (Math.max(0, 100 - mainSum(parts)) + fibreG);
  const digestibility = base - (perFibre * 100 * fibreG) / (100 - moistureG);
  return Math.max(0, roundTo((gross * digestibility) / 100 - urineLoss * proteinG, 2));
}
