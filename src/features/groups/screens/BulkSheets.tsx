import { useState } from 'react';

import { optionsOf } from '@/components/form/Choices';
import { FieldRow } from '@/components/form/FieldFrame';
import { ChoiceField, DateField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/FormShells';
import { SelectField } from '@/components/form/SelectField';
import type { Written } from '@/db/write';
import { toWallTime } from '@/domain/dates';
import { joinParts } from '@/domain/text';
import { HEALTH_STATUSES, type HealthStatus, LEAVING_REASONS, type LeavingReason } from '@/domain/vocabulary';
import { listPlaces } from '@/features/animals/places';
import { confirmLeaving } from '@/features/health/confirmLeaving';
import { showUndo } from '@/hooks/actions';
import { useEntryForm } from '@/hooks/form/useEntryForm';
import { useLiveQuery } from '@/hooks/queries';
import { type ScreenProps, useAppNavigation } from '@/hooks/routing';
import { useToday } from '@/hooks/useToday';
import { useFormat, useText } from '@/i18n/locale';

import { markAsLeft, moveAnimals, setStatus } from '../commands';
import { select, useSelection } from '../selection';

function useBulkAction(name: string) {
  const t = useText();
  const navigation = useAppNavigation();
  const [{ ids }] = useState(useSelection.getState);
  function onSaved(written: Written<number>) {
    select([]);
    navigation.goBack();
    showUndo(joinParts(t('common.saved'), t('groups.animals', { count: written.value })), written);
  }
  return { ids, onSaved, title: joinParts(name, t('groups.animals', { count: ids.length })) };
}

const NO_GROUP = 'none';

export function BulkMoveSheet({ groupId: fromId }: ScreenProps<'BulkMove'>) {
  const { t, operationName } = useFormat();
  const { ids, title, onSaved } = useBulkAction(t('groups.move'));
  const places = useLiveQuery(['places'], listPlaces).data;
  const form = useEntryForm({
    draftKey: `bulkMove:${fromId}`,
    initial: { groupId: null as string | null, date: useToday() },
    read: (_values, reader) => ({ groupId: reader.required('groupId'), date: reader.date('date') }),
    save: (writer, { groupId, date }) =>
      moveAnimals(writer, ids, groupId === NO_GROUP ? null : groupId, date),
    onSaved,
  });
  const options = places?.operations.flatMap((operation) =>
    places.groups
      .filter(({ id, operationId }) => id !== fromId && operationId === operation.id)
      .map(({ id, name }) => ({ id, label: name, caption: operationName(operation) })),
  );
  return (
    <FormSheet form={form} title={title}>
      <SelectField
        label={t('common.group')}
        options={[...(options ?? []), { id: NO_GROUP, label: t('animals.noGroup') }]}
        value={form.values.groupId}
        error={form.errors.groupId}
        onChange={(groupId) => form.change({ groupId })}
      />
      <DateField form={form} name="date" label={t('common.date')} />
    </FormSheet>
  );
}

export function BulkStatusSheet() {
  const t = useText();
  const { ids, title, onSaved } = useBulkAction(t('groups.setStatus'));
  const [now] = useState(() => toWallTime(Date.now()));
  const form = useEntryForm({
    draftKey: 'bulkStatus',
    initial: { status: null as HealthStatus | null, date: now.slice(0, 10), time: now.slice(11) },
    read: (_values, reader) => ({ status: reader.required('status'), date: reader.wallTime('date', 'time') }),
    save: (writer, fields) => setStatus(writer, ids, fields),
    onSaved,
  });
  return (
    <FormSheet form={form} title={title}>
      <ChoiceField
        form={form}
        name="status"
        label={t('groups.status')}
        options={optionsOf(HEALTH_STATUSES, (it) => t(`status.${it}`))}
      />
      <FieldRow>
        <DateField form={form} name="date" label={t('common.date')} />
        <DateField form={form} name="time" mode="time" label={t('common.time')} />
      </FieldRow>
    </FormSheet>
  );
}

export function BulkLeaveSheet() {
  const t = useText();
  const { ids, title, onSaved } = useBulkAction(t('animals.leave'));
  const form = useEntryForm({
    draftKey: 'bulkLeave',
    initial: { leftReason: null as LeavingReason | null, leftOn: useToday() },
    read: (_values, reader) => ({ leftReason: reader.required('leftReason'), leftOn: reader.date('leftOn') }),
    confirm: (fields) => confirmLeaving(ids, fields),
    save: (writer, fields) => markAsLeft(writer, ids, fields),
    onSaved,
  });
  return (
    <FormSheet form={form} title={title}>
      <ChoiceField
        form={form}
        name="leftReason"
        label={t('animals.reason')}
        options={optionsOf(LEAVING_REASONS, (it) => t(`leftReason.${it}`))}
      />
      <DateField form={form} name="leftOn" label={t('common.date')} />
    </FormSheet>
  );
}
