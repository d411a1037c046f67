import { useState } from 'react';

import { PickerField } from '@/components/form/Fields';
import { PickerSheet } from '@/components/modal/Sheet';
import { isIsoDate } from '@/domain/dates';
import type { EntryForm } from '@/hooks/form/useEntryForm';
import { useLiveQuery } from '@/hooks/queries';
import { useText } from '@/i18n/locale';

import { entryCandidates, type EntryScope } from '../entryMembers';
import { AnimalChecklist } from './AnimalChecklist';

/** The animals that a group entry applies to, each of which can be unticked. Save with `entryMemberIds`. */
export function MembersField({
  form,
  ...scope
}: EntryScope & { form: EntryForm<{ untickedIds: string[] }> }) {
  const t = useText();
  const [isOpen, setOpen] = useState(false);
  const ids = useLiveQuery(['entryCandidates', scope], async (db) =>
    isIsoDate(scope.day) ? entryCandidates(db, scope) : [],
  ).data;
  const except = (list: string[]) => {
    const left = new Set(list);
    return ids?.filter((id) => !left.has(id)) ?? [];
  };
  const ticked = except(form.values.untickedIds);
  const error = form.errors.untickedIds;
  if (ids?.length === 0 && !error) return null;
  return (
    <>
      <PickerField
        label={t('groups.appliesTo')}
        error={error}
        text={ids && t('groups.someOf', { some: ticked.length, all: ids.length })}
        onPress={() => setOpen(true)}
      />
      {isOpen && ids && (
        <PickerSheet tall title={t('groups.appliesTo')} onClose={() => setOpen(false)}>
          <AnimalChecklist
            filter={{ ids, presence: 'any' }}
            selected={ticked}
            onChange={(next) => form.change({ untickedIds: except(next) })}
          />
        </PickerSheet>
      )}
    </>
  );
}
