export const READINGS = ['waterPh', 'waterTemp', 'ammoniaPpm', 'airTemp', 'humidityPct'] as const;
export type ReadingName = (typeof READINGS)[number];

export const RANGE_LIMITS = ['phMin', 'phMax', 'ammoniaMax', 'humidityMin', 'humidityMax'] as const;
export type Ranges = Record<(typeof RANGE_LIMITS)[number], number>;

/** The values outside the operation's ranges. A value on a limit is inside. */
export function flagsOf(reading: Record<ReadingName, number | null>, ranges: Ranges) {
  const limits = [
    ['waterPh', ranges.phMin, ranges.phMax],
    ['ammoniaPpm', 0, ranges.ammoniaMax],
    ['humidityPct', ranges.humidityMin, ranges.humidityMax],
  ] as const;
  return limits.flatMap(([name, min, max]) => {
    const value = reading[name];
    if (value === null || (value >= min && value <= max)) return [];
    return { name, side: value < min ? 'low' : 'high' } as const;
  });
}
