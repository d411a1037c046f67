import { Card } from '@/components/common/Card';
import { Txt } from '@/components/common/Txt';
import { FormPage } from '@/components/form/FormShells';
import { AwaitPage } from '@/components/layout/Page';
import type { Db } from '@/db/database';
import { findRecord } from '@/db/find';
import { energySystemOf } from '@/domain/nutrition/targets';
import { taxonOf } from '@/domain/species';
import { useEntryForm } from '@/hooks/form/useEntryForm';
import { useSnapshot } from '@/hooks/queries';
import type { ScreenProps, Subject } from '@/hooks/routing';
import { useFormat, useText } from '@/i18n/locale';

import { NutrientFields } from '../components/NutrientFields';
import { SuggestionCard } from '../components/SuggestionCard';
import { nutrientValues, readNutrients } from '../nutrientValues';
import { findSubject } from '../queries';

async function load(db: Db, { animalId, groupId }: Subject) {
  const subject = animalId ? { animalId } : { groupId };
  const owner = await findSubject(db, subject);
  return owner && { subject, owner, target: await findRecord(db, 'nutrientTarget', owner.id) };
}

export function TargetFormScreen(params: ScreenProps<'TargetForm'>) {
  const t = useText();
  return (
    <AwaitPage
      query={useSnapshot(['targetForm', params], (db) => load(db, params))}
      title={t('feeding.targets')}
    >
      {(data) => <Editor {...data} />}
    </AwaitPage>
  );
}

function Editor({ subject, owner, target }: NonNullable<Awaited<ReturnType<typeof load>>>) {
  const format = useFormat();
  const { t } = format;
  const taxon = taxonOf(owner);
  const form = useEntryForm({
    draftKey: `target:${owner.id}`,
    initial: {
      ...nutrientValues(target, format),
      basis:
        target?.stage && target.weightKg
          ? { stage: target.stage, weightKg: target.weightKg, milkKg: target.milkKg }
          : null,
    },
    read: ({ basis }, reader) => ({ ...readNutrients(reader), ...basis }),
    save: (writer, fields) => writer.save('nutrientTarget', { ...fields, ...subject, id: owner.id }),
  });
  return (
    <FormPage form={form} title={t('feeding.targets')}>
      <SuggestionCard
        taxon={taxon}
        weightKg={'weightKg' in owner ? owner.weightKg : null}
        last={form.values.basis}
        onSuggest={(values, basis) => form.change({ ...nutrientValues(values, format), basis })}
      />
      <Card look="grey" title={owner.name}>
        <Txt variant="small" colour="muted">
          {t('feeding.targetsHint')}
        </Txt>
        <NutrientFields form={form} />
        <Txt variant="caption" colour="muted">
          {t(`feeding.system.${energySystemOf(taxon, form.values.basis?.stage) ?? 'own'}`)}
        </Txt>
      </Card>
    </FormPage>
  );
}
