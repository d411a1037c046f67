import { optionsOf } from '@/components/form/Choices';
import { FieldRow } from '@/components/form/FieldFrame';
import { ChoiceField, DateField, NumberField, TextField } from '@/components/form/Fields';
import { FormSheet, MoreFields } from '@/components/form/FormShells';
import { AwaitSheet } from '@/components/modal/Sheet';
import type { Db } from '@/db/database';
import { findRecord } from '@/db/find';
import { dateOf, toWallTime } from '@/domain/dates';
import { distinct } from '@/domain/lists';
import { type MassUnit, SYSTEM_UNITS } from '@/domain/units';
import { deleteWithUndo } from '@/hooks/actions';
import { useEntryForm } from '@/hooks/form/useEntryForm';
import { useSnapshot } from '@/hooks/queries';
import type { ScreenProps } from '@/hooks/routing';
import { useFormat, useText } from '@/i18n/locale';

import { findSubject } from '../queries';

const OUTCOMES = ['planned', 'different', 'refused'] as const;

async function load(db: Db, { mealId, ...subject }: ScreenProps<'MealEntry'>) {
  const owner = await findSubject(db, subject);
  const meal = await findRecord(db, 'meal', mealId);
  return owner && (meal || !mealId)
    ? { subject, owner, meal, when: meal?.date ?? toWallTime(Date.now()) }
    : null;
}

export function MealSheet(params: ScreenProps<'MealEntry'>) {
  const t = useText();
  return (
    <AwaitSheet query={useSnapshot(['meal', params], (db) => load(db, params))} title={t('feeding.log.meal')}>
      {(data) => <Editor {...data} />}
    </AwaitSheet>
  );
}

function Editor({ subject, owner, meal, when }: NonNullable<Awaited<ReturnType<typeof load>>>) {
  const format = useFormat();
  const { t } = format;
  const offered: readonly MassUnit[] = SYSTEM_UNITS[format.units].mass;
  const form = useEntryForm({
    draftKey: `meal:${meal?.id ?? owner.id}`,
    initial: {
      outcome: meal?.outcome ?? 'different',
      amount: format.input(meal?.amount),
      unit: meal?.unit ?? offered[owner.species === 'ungulate' ? 1 : 0]!,
      date: dateOf(when),
      time: when.slice(11),
      notes: meal?.notes ?? '',
    },
    read: ({ outcome, unit, notes }, reader) => ({
      outcome,
      notes,
      date: reader.wallTime('date', 'time'),
      ...(outcome === 'different' ? { amount: reader.number('amount'), unit } : { amount: null, unit: null }),
    }),
    save: (writer, fields) =>
      writer.save('meal', meal ? { ...fields, id: meal.id } : { ...fields, ...subject }),
  });
  const { outcome, unit, notes } = form.values;
  return (
    <FormSheet
      form={form}
      title={t('feeding.log.meal')}
      onDelete={meal ? () => deleteWithUndo('meal', meal.id) : undefined}
    >
      <ChoiceField
        form={form}
        name="outcome"
        label={t('feeding.log.outcome')}
        options={optionsOf(OUTCOMES, (it) => t(`feeding.log.${it}`))}
      />
      {outcome === 'different' && (
        <FieldRow minWidth={120}>
          <NumberField form={form} name="amount" label={t('feeding.amount')} />
          <ChoiceField
            form={form}
            name="unit"
            look="segments"
            label={t('common.unit')}
            options={optionsOf(distinct([...offered, unit]), (it) => t(`units.${it}`))}
          />
        </FieldRow>
      )}
      <FieldRow minWidth={140}>
        <DateField form={form} name="date" label={t('common.date')} />
        <DateField form={form} name="time" mode="time" label={t('common.time')} />
      </FieldRow>
      <MoreFields label={t('common.addNote')} isInUse={notes !== ''}>
        <TextField form={form} name="notes" label={t('common.notes')} multiline />
      </MoreFields>
    </FormSheet>
  );
}
