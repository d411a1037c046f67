import type { Row } from '@/db/tables';
import {
  asFed,
  estimatePetEnergy,
  type LabelUnits,
  MAIN_PARTS,
  MAX_KCAL_PER_100_G,
} from '@/domain/nutrition/label';
import type { Reader } from '@/hooks/form/reader';
import type { Format } from '@/i18n/format';

import { nutrientValues, readNutrients } from './nutrientValues';

const AS_STORED: LabelUnits = { contentUnit: '%', energyUnit: 'kcal/100 g', inDryMatter: false };

export const feedValues = (feed: Row<'feed'> | null, format: Format) => ({
  name: feed?.name ?? '',
  ...AS_STORED,
  // An estimate is left blank, so that it follows the other values.
  ...nutrientValues(feed?.energyEstimatedFor ? { ...feed, energyKcal: null } : feed, format),
  moistureG: format.input(feed?.moistureG),
  ashG: format.input(feed?.ashG),
  calciumG: format.input(feed?.calciumG),
  phosphorusG: format.input(feed?.phosphorusG),
  pricePerKg: format.input(feed?.pricePerKg),
  isForage: feed?.isForage ?? false,
  energyEstimatedFor: feed?.energyEstimatedFor ?? null,
});

export type FeedValues = ReturnType<typeof feedValues>;

/** A label as it was typed, per 100 g as fed. */
export function readFeed(
  values: FeedValues,
  reader: Pick<Reader<FeedValues>, 'optionalNumber' | 'refuse'>,
  { t }: Format,
) {
  const printed = {
    ...readNutrients(reader),
    moistureG: reader.optionalNumber('moistureG'),
    ashG: reader.optionalNumber('ashG'),
    calciumG: reader.optionalNumber('calciumG'),
    phosphorusG: reader.optionalNumber('phosphorusG'),
  };
  if (values.inDryMatter && printed.moistureG === null)
    reader.refuse('moistureG', { text: t('feeding.label.neededForDryMatter') });
  const parts = asFed(printed, values);
  if ((parts.energyKcal ?? 0) > MAX_KCAL_PER_100_G)
    reader.refuse('energyKcal', { text: t('feeding.label.impossibleEnergy') });
  const pet = parts.energyKcal === null ? values.energyEstimatedFor : null;
  for (const name of MAIN_PARTS) {
    if (pet && parts[name] === null) reader.refuse(name, { text: t('feeding.label.neededForEstimate') });
  }
  return {
    ...parts,
    name: values.name,
    energyKcal: pet ? estimatePetEnergy(parts, pet) : parts.energyKcal,
    energyEstimatedFor: pet,
    pricePerKg: reader.optionalNumber('pricePerKg'),
    isForage: values.isForage,
  };
}
