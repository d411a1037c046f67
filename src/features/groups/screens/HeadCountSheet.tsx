import { Fact } from '@/components/common/Card';
import { optionsOf } from '@/components/form/Choices';
import { ChoiceField, DateField, NumberField, TextField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/FormShells';
import { joinParts } from '@/domain/text';
import { showUndo } from '@/hooks/actions';
import { useEntryForm } from '@/hooks/form/useEntryForm';
import { useLiveQuery } from '@/hooks/queries';
import { type ScreenProps, useAppNavigation } from '@/hooks/routing';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/i18n/locale';

import { changeHeadCount } from '../commands';
import { latestHeadChanges } from '../queries';

const DIRECTIONS = ['addition', 'loss'] as const;

export function HeadCountSheet({ groupId }: ScreenProps<'GroupHeadCount'>) {
  const { t, date, signed, number } = useFormat();
  const navigation = useAppNavigation();
  const latest = useLiveQuery(['headChanges', groupId], (db) => latestHeadChanges(db, groupId)).data;
  const form = useEntryForm({
    draftKey: `headCount:${groupId}`,
    initial: {
      direction: 'addition' as (typeof DIRECTIONS)[number],
      change: '',
      date: useToday(),
      notes: '',
    },
    read({ direction, notes }, reader) {
      const head = reader.number('change');
      if (head <= 0) reader.refuse('change', { code: 'notPositive' });
      return { groupId, notes, change: direction === 'loss' ? -head : head, date: reader.date('date') };
    },
    save: changeHeadCount,
    onSaved(written) {
      navigation.goBack();
      showUndo(t('common.saved'), written);
    },
  });
  return (
    <FormSheet form={form} title={t('groups.unnamed')}>
      <ChoiceField
        form={form}
        name="direction"
        look="segments"
        label={t('measurements.change')}
        options={optionsOf(DIRECTIONS, (it) => t(`groups.${it}`))}
      />
      <NumberField form={form} name="change" whole autoFocus label={t('groups.headCount')} />
      <DateField form={form} name="date" label={t('common.date')} />
      <TextField form={form} name="notes" label={t('common.notes')} />
      {latest?.map((row) => (
        <Fact
          key={row.id}
          label={joinParts(date(row.date), row.notes)}
          value={signed(row.change, number(row.change))}
        />
      ))}
    </FormSheet>
  );
}
