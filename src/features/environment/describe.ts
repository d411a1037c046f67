import { flagsOf, type Ranges, type ReadingName, READINGS } from '@/domain/environment';
import type { Stored } from '@/domain/records';
import { joinParts } from '@/domain/text';
import { toCelsius } from '@/domain/units';
import type { Format } from '@/i18n/format';

type Reading = Stored<'environmentReading'>;

export const isTemperature = (name: ReadingName): boolean => name === 'waterTemp' || name === 'airTemp';

/** "pH 7.2 · Water 8 °C · Humidity 55 %". */
export const valuesText = (reading: Reading, { t, number, temperature }: Format): string =>
  joinParts(
    ...READINGS.map((name) => {
      const stored = reading[name];
      if (stored === null) return null;
      const value = isTemperature(name)
        ? temperature(toCelsius(stored, reading.temperatureUnit))
        : number(stored, 3);
      return t(`environment.value.${name}`, { value });
    }),
  );

export const flagTexts = (reading: Reading, ranges: Ranges, { t }: Format): string[] =>
  flagsOf(reading, ranges).map(({ name, side }) =>
    t(`environment.${side}`, { name: t(`environment.flagged.${name}`) }),
  );
