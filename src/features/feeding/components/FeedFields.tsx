import { Txt } from '@/components/common/Txt';
import { optionsOf } from '@/components/form/Choices';
import { CheckField, ChoiceField, NumberField, TextField } from '@/components/form/Fields';
import { MoreFields } from '@/components/form/FormShells';
import { CONTENT_UNITS, ENERGY_UNITS } from '@/domain/nutrition/label';
import type { EntryForm } from '@/hooks/form/useEntryForm';
import { useText } from '@/i18n/locale';

import type { FeedValues } from '../feedForm';
import { NutrientFields } from './NutrientFields';

const EXTRAS = ['moistureG', 'ashG', 'calciumG', 'phosphorusG'] as const;
const unitOptions = <T extends object>(units: T) => optionsOf(Object.keys(units) as (keyof T)[], String);

export function FeedFields({ form }: { form: EntryForm<FeedValues> }) {
  const t = useText();
  const { values } = form;
  const hasExtras = EXTRAS.some((name) => values[name] || form.errors[name]);
  return (
    <>
      <TextField form={form} name="name" label={t('common.name')} />
      <Txt variant="small" colour="muted">
        {t('feeding.labelHint')}
      </Txt>
      <NutrientFields
        form={form}
        unitOf={(nutrient) => (nutrient === 'energyKcal' ? values.energyUnit : values.contentUnit)}
      />
      <MoreFields
        label={t('feeding.label.more')}
        isInUse={hasExtras || values.inDryMatter || values.isForage || values.pricePerKg !== ''}
      >
        <ChoiceField
          form={form}
          name="contentUnit"
          label={t('feeding.label.contentUnit')}
          options={unitOptions(CONTENT_UNITS)}
        />
        <ChoiceField
          form={form}
          name="energyUnit"
          label={t('feeding.label.energyUnit')}
          options={unitOptions(ENERGY_UNITS)}
        />
        <CheckField form={form} name="inDryMatter" label={t('feeding.label.inDryMatter')} />
        {EXTRAS.map((name) => (
          <NumberField
            key={name}
            form={form}
            name={name}
            label={t(`feeding.label.${name}`)}
            trailing={values.contentUnit}
            hint={name === 'moistureG' ? t('feeding.label.moistureHint') : undefined}
          />
        ))}
        {values.energyKcal.trim() === '' && (
          <ChoiceField
            form={form}
            name="energyEstimatedFor"
            isOptional
            label={t('feeding.label.estimate')}
            options={optionsOf(['dog', 'cat'] as const, (pet) => t(`species.${pet}`))}
          />
        )}
        <NumberField form={form} name="pricePerKg" label={t('feeding.label.pricePerKg')} />
        <CheckField form={form} name="isForage" label={t('feeding.label.isForage')} />
      </MoreFields>
    </>
  );
}
