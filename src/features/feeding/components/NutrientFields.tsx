import { FieldRow } from '@/components/form/FieldFrame';
import { NumberField } from '@/components/form/Fields';
import { chunks } from '@/domain/lists';
import { NUTRIENTS } from '@/domain/nutrition/analysis';
import type { NamesOf } from '@/hooks/form/reader';
import type { EntryForm } from '@/hooks/form/useEntryForm';
import { useText } from '@/i18n/locale';

import { nutrientUnit } from '../describe';
import type { NutrientValues } from '../nutrientValues';

export function NutrientFields<V extends NutrientValues>({ form }: { form: EntryForm<V> }) {
  const t = useText();
  return chunks(NUTRIENTS, 2).map((pair) => (
    <FieldRow key={pair[0]} minWidth={110}>
      {pair.map((nutrient) => (
        <NumberField
          key={nutrient}
          form={form}
          name={nutrient as NamesOf<V, string>}
          label={t(`feeding.nutrient.${nutrient}`)}
          trailing={nutrientUnit(nutrient)}
        />
      ))}
    </FieldRow>
  ));
}
