import { Callout } from '@/components/common/Callout';
import { FormPage } from '@/components/form/FormShells';
import { AwaitPage } from '@/components/layout/Page';
import type { Db } from '@/db/database';
import { findRecord } from '@/db/find';
import { mayGiveFood } from '@/domain/species';
import { lastBlockedDay } from '@/domain/withdrawal';
import { MembersField } from '@/features/groups/components/MembersField';
import { entryMemberIds } from '@/features/groups/entryMembers';
import { useSelection } from '@/features/groups/selection';
import { deleteWithUndo, showUndo } from '@/hooks/actions';
import { confirmDanger } from '@/hooks/feedback';
import { useEntryForm } from '@/hooks/form/useEntryForm';
import { useSnapshot } from '@/hooks/queries';
import { type ScreenProps, useAppNavigation } from '@/hooks/routing';
import { useToday } from '@/hooks/useToday';
import { useFormat, useText } from '@/i18n/locale';

import { HealthFields } from '../components/HealthFields';
import { healthValues, readHealthValues } from '../healthForm';

type Params = ScreenProps<'HealthForm'>;

async function load(db: Db, params: Params) {
  const animal = await findRecord(db, 'animal', params.animalId);
  const event = await findRecord(db, 'healthEvent', params.eventId);
  const groupId = event ? event.groupId : params.groupId;
  const subject = animal ?? (await findRecord(db, 'group', groupId));
  const fixedIds = event?.memberIds ?? (params.scope ? useSelection.getState().ids : undefined);
  return subject && (event || !params.eventId) ? { subject, event, groupId, fixedIds } : null;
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

function Editor({ subject, event, groupId, fixedIds }: NonNullable<Awaited<ReturnType<typeof load>>>) {
  const format = useFormat();
  const { t } = format;
  const navigation = useAppNavigation();
  const form = useEntryForm({
    draftKey: `health:${event?.id ?? `${subject.id}${fixedIds ? ':selection' : ''}`}`,
    initial: healthValues(event, useToday(), format),
    read: (values, reader) => ({ fields: readHealthValues(values, reader), values }),
    async save(writer, { fields, values: { date, untickedIds } }) {
      const owner = groupId
        ? {
            groupId,
            memberIds: await entryMemberIds(writer.db, { groupId, day: date, fixedIds }, untickedIds),
          }
        : { animalId: event?.animalId ?? subject.id };
      return writer.save('healthEvent', { ...fields, ...owner, id: event?.id });
    },
    onSaved(written) {
      navigation.goBack();
      if (groupId) showUndo(t('common.saved'), written);
    },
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
      {groupId && event && (
        <Callout icon="grid" title={t('health.groupEntry')} text={t('health.changesAll')} />
      )}
      {groupId && <MembersField form={form} groupId={groupId} day={form.values.date} fixedIds={fixedIds} />}
      <HealthFields form={form} givesFood={mayGiveFood(subject)} />
    </FormPage>
  );
}
