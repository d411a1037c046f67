import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Txt } from '@/components/common/Txt';
import { Choices, optionsOf } from '@/components/form/Choices';
import { roundTo } from '@/domain/numbers';
import type { Nutrients } from '@/domain/nutrition/analysis';
import { type Basis, givesMilk, hasSuggestions, stagesOf, suggestTargets } from '@/domain/nutrition/targets';
import type { Taxon } from '@/domain/species';
import { fromBase, SYSTEM_UNITS, toBase } from '@/domain/units';
import { useFormat } from '@/i18n/locale';

import { LooseNumber, readLoose } from './LooseNumber';

interface Props {
  taxon: Taxon;
  weightKg: number | null;
  last: Basis | null;
  onSuggest(targets: Nutrients, basis: Basis): void;
}

/** Works out targets from kind, weight and stage. They only fill the form; the user saves them. */
export function SuggestionCard({ taxon, weightKg, last, onSuggest }: Props) {
  const format = useFormat();
  const { t, language } = format;
  const unit = SYSTEM_UNITS[format.units].mass[1];
  const typed = (kg: number | null | undefined) =>
    format.input(kg == null ? null : roundTo(fromBase(kg, unit), 2));
  const [chosen, choose] = useState(last?.stage);
  const [weight, setWeight] = useState(
    typed(last?.stage === 'weightLoss' ? last.weightKg : (weightKg ?? last?.weightKg)),
  );
  const [milk, setMilk] = useState(typed(last?.milkKg));
  const [isAsked, setAsked] = useState(false);
  if (!hasSuggestions(taxon)) return null;

  const stages = stagesOf(taxon);
  const stage = stages.find((it) => it === chosen) ?? stages[0]!;

  const suggest = () => {
    setAsked(true);
    const [mass, yielded] = [readLoose(weight, language), givesMilk(stage) ? readLoose(milk, language) : 0];
    if (!mass || yielded === null) return;
    const basis = {
      stage,
      weightKg: toBase(mass, unit),
      milkKg: givesMilk(stage) ? toBase(yielded, unit) : null,
    };
    onSuggest(suggestTargets(taxon, basis), basis);
  };

  const field = { unit: t(`units.${unit}`), isRequired: isAsked };
  return (
    <Card look="blue" title={t('feeding.suggest.title')}>
      <Choices
        label={t('feeding.suggest.stage')}
        options={optionsOf(stages, (it) => t(`feeding.stage.${it}`))}
        value={stage}
        onChange={choose}
      />
      <LooseNumber
        {...field}
        isPositive
        label={t(stage === 'weightLoss' ? 'feeding.suggest.idealWeight' : 'feeding.suggest.weight')}
        value={weight}
        onChange={setWeight}
      />
      {givesMilk(stage) && (
        <LooseNumber {...field} label={t('feeding.suggest.milk')} value={milk} onChange={setMilk} />
      )}
      <Txt variant="caption" colour="muted">
        {`${t(`feeding.method.${taxon === 'dog' || taxon === 'cat' ? 'pet' : taxon}`)} ${t('feeding.suggest.caution')}`}
      </Txt>
      <Button look="outline" label={t('feeding.suggest.apply')} onPress={suggest} />
    </Card>
  );
}
