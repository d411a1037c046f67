import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Callout } from '@/components/common/Callout';
import { Txt } from '@/components/common/Txt';
import { FieldRow } from '@/components/form/FieldFrame';
import { NumberField } from '@/components/form/Fields';
import { FormPage, MoreFields } from '@/components/form/FormShells';
import { AwaitPage } from '@/components/layout/Page';
import { analyse } from '@/domain/nutrition/analysis';
import { useEntryForm } from '@/hooks/form/useEntryForm';
import { useSnapshot } from '@/hooks/queries';
import type { ScreenProps } from '@/hooks/routing';
import { useToday } from '@/hooks/useToday';
import { useFormat, useText } from '@/i18n/locale';

import { changeRationItem, endRationItem } from '../commands';
import { readLoose } from '../components/LooseNumber';
import { NutrientTotals } from '../components/NutrientTotals';
import { feedName, servingText } from '../describe';
import { loadPlan, type Plan } from '../queries';
import { propose, trialRows, trialValues } from '../trial';

export function TrialScreen(subject: ScreenProps<'RationTrial'>) {
  const t = useText();
  const today = useToday();
  return (
    <AwaitPage
      query={useSnapshot(['rationTrial', subject], (db) => loadPlan(db, subject, today))}
      title={t('feeding.balance.title')}
    >
      {(plan) => <Editor plan={plan} isGroup={!subject.animalId} />}
    </AwaitPage>
  );
}

function Editor({ plan, isGroup }: { plan: Plan; isGroup: boolean }) {
  const format = useFormat();
  const { t } = format;
  const rows = trialRows(plan, isGroup);
  const own = rows.filter(({ isOwn }) => isOwn);
  const [outcome, setOutcome] = useState<{ text: string; isProposal: boolean } | null>(null);
  const form = useEntryForm({
    draftKey: `trial:${isGroup}:${rows.map(({ item }) => `${item.id}@${item.updatedAt}`).join()}`,
    initial: trialValues(plan, rows, format),
    read: (_values, reader) =>
      own.map(({ item, fields }) => {
        const amount = reader.number(fields.amount);
        if (amount < 0) reader.refuse(fields.amount, { code: 'tooSmall', values: { limit: 0 } });
        return { ...item, amount };
      }),
    async save(writer, items) {
      for (const { id, feedId, amount, unit, timesPerDay, isShared } of items) {
        if (amount === 0) await endRationItem(writer, id);
        else await changeRationItem(writer, id, { feedId, amount, unit, timesPerDay, isShared });
      }
    },
  });
  const portions = rows.map((row) => ({
    ...row,
    grams: (readLoose(form.values[row.fields.amount]!, format.language) ?? 0) * row.gramsPerUnit,
  }));

  function runBalancer() {
    const result = propose(plan, rows, form.values, format);
    if (typeof result === 'string') return setOutcome({ text: result, isProposal: false });
    form.change(
      Object.fromEntries(rows.map(({ fields }, index) => [fields.amount, format.input(result[index])])),
    );
    const isPriced = rows.every(({ feed }) => feed.pricePerKg !== null);
    setOutcome({
      text: t(isPriced ? 'feeding.balance.cheapest' : 'feeding.balance.closest'),
      isProposal: true,
    });
  }

  return (
    <FormPage form={form} title={t('feeding.balance.title')}>
      <Button look="outline" icon="options-outline" label={t('feeding.balance.run')} onPress={runBalancer} />
      {outcome && <Callout isAlert tone={outcome.isProposal ? 'good' : 'warning'} text={outcome.text} />}
      {own.map((row) => {
        const [feed, unit] = [feedName(row.feed, format), t(`units.${row.item.unit}`)];
        const { amount, min, max } = row.fields;
        return (
          <Card key={amount} look="grey">
            <NumberField
              form={form}
              name={amount}
              label={feed}
              trailing={unit}
              hint={t('feeding.balance.before', { serving: servingText(row, format) })}
            />
            <MoreFields
              label={t('feeding.balance.limits')}
              isInUse={!!(form.values[min] || form.values[max])}
            >
              <FieldRow minWidth={110}>
                <NumberField
                  form={form}
                  name={min}
                  label={t('feeding.balance.min')}
                  trailing={unit}
                  onSubmitEditing={runBalancer}
                />
                <NumberField
                  form={form}
                  name={max}
                  label={t('feeding.balance.max')}
                  trailing={unit}
                  onSubmitEditing={runBalancer}
                />
              </FieldRow>
            </MoreFields>
          </Card>
        );
      })}
      <Txt variant="caption" colour="muted">
        {t('feeding.balance.hint')}
      </Txt>
      <Card title={t('feeding.totals')}>
        <NutrientTotals plan={{ ...plan, portions, totals: analyse(portions, plan.target) }} />
      </Card>
    </FormPage>
  );
}
