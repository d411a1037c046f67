import { FormPage } from '@/components/form/FormShells';
import { AwaitPage } from '@/components/layout/Page';
import type { Db } from '@/db/database';
import { findRecord } from '@/db/find';
import { mayGiveFood } from '@/domain/species';
import { lastBlockedDay } from '@/domain/withdrawal';
import { deleteWithUndo } from '@/hooks/actions';
import { confirmDanger } from '@/hooks/feedback';
import { useEntryForm } from '@/hooks/form/useEntryForm';
import { useSnapshot } from '@/hooks/queries';
import type { ScreenProps } from '@/hooks/routing';
import { useToday } from '@/hooks/useToday';
import { useFormat, useText } from '@/i18n/locale';

import { HealthFields } from '../components/HealthFields';
import { healthValues, readHealthValues } from '../healthForm';

type Params = ScreenProps<'HealthForm'>;

async function load(db: Db, { animalId, eventId }: Params) {
  const animal = await findRecord(db, 'animal', animalId);
  const event = await findRecord(db, 'healthEvent', eventId);
  return animal && (event || !eventId) ? { animal, event } : null;
}

export function HealthFormScreen(params: Params) {
  const t = useText();
  return (
    <AwaitPage
      query={useSnapshot(['healthForm', params], (db) => load(db, params))}
      title={t('health.event')}
    >
      {(data) => <Editor {...data} />}
    </AwaitPage>
  );
}

function Editor({ animal, event }: NonNullable<Awaited<ReturnType<typeof load>>>) {
  const format = useFormat();
  const { t } = format;
  const form = useEntryForm({
    draftKey: `health:${event?.id ?? animal.id}`,
    initial: healthValues(event, useToday(), format),
    read: readHealthValues,
    save: (writer, fields) =>
      writer.save('healthEvent', event ? { ...fields, id: event.id } : { ...fields, animalId: animal.id }),
  });

  async function remove() {
    if (!event) return null;
    const question = {
      title: t('health.keepTitle'),
      message: t('health.keepHint'),
      label: t('common.delete'),
    };
    if (lastBlockedDay(event) && !(await confirmDanger(question))) return null;
    return deleteWithUndo('healthEvent', event.id);
  }

  return (
    <FormPage form={form} title={t('health.event')} onDelete={event ? remove : undefined}>
      <HealthFields form={form} givesFood={mayGiveFood(animal)} />
    </FormPage>
  );
}
