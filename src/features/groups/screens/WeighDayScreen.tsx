import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Callout } from '@/components/common/Callout';
import { Line } from '@/components/common/Stack';
import { Heading, Txt } from '@/components/common/Txt';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Input } from '@/components/form/Input';
import { AwaitPage, ScrollPage } from '@/components/layout/Page';
import { appDatabase } from '@/db/appDatabase';
import type { AnimalRow } from '@/db/tables/animals';
import { daysBetween } from '@/domain/dates';
import { isLikelyTypo } from '@/domain/growth';
import { parseDecimal } from '@/domain/numbers';
import { joinParts } from '@/domain/text';
import { SYSTEM_UNITS, toBase } from '@/domain/units';
import { attempt, perform } from '@/hooks/actions';
import { confirmDanger } from '@/hooks/feedback';
import { useLiveQuery, useSnapshot } from '@/hooks/queries';
import type { ScreenProps } from '@/hooks/routing';
import { useToday } from '@/hooks/useToday';
import { problemText } from '@/i18n';
import { useFormat, useText } from '@/i18n/locale';

import { membersByTag, nextToWeigh, saveWeight, weighProgress } from '../weighing';

export function WeighDayScreen({ groupId }: ScreenProps<'WeighDay'>) {
  const t = useText();
  const today = useToday();
  const query = useSnapshot(['weighDay', groupId], async (db) => ({
    first: await nextToWeigh(db, groupId, today),
  }));
  return (
    <AwaitPage query={query} title={t('groups.weighDay')}>
      {({ first }) => <Scale groupId={groupId} first={first} />}
    </AwaitPage>
  );
}

function Scale({ groupId, first }: { groupId: string; first: AnimalRow | null }) {
  const format = useFormat();
  const { t } = format;
  const today = useToday();
  const unit = SYSTEM_UNITS[format.units].mass[1];
  const progress = useLiveQuery(['weighed', groupId, today], (db) => weighProgress(db, groupId, today)).data;
  const [{ animal, isScanned }, setTurn] = useState({ animal: first, isScanned: false });
  const [tag, setTag] = useState('');
  const [weight, setWeight] = useState('');
  const [errors, setErrors] = useState<{ tag?: string; weight?: string }>({});
  const [lastSaved, setLastSaved] = useState<string | null>(null);
  const tagBox = useRef<TextInput>(null);
  const weightBox = useRef<TextInput>(null);
  const isBusy = useRef(false);
  const mass = (kg: number) => format.amount(kg, 'mass');

  /** One step at a time, so that a weight cannot go to an animal that is being replaced. */
  async function step(job: () => Promise<unknown>) {
    if (isBusy.current) return;
    isBusy.current = true;
    setErrors({});
    await attempt(job);
    isBusy.current = false;
  }

  async function find() {
    if (tag.trim() === '') return weightBox.current?.focus();
    setTag('');
    const matches = await membersByTag(appDatabase().db, groupId, tag);
    setTurn({ animal: matches.length === 1 ? matches[0]! : null, isScanned: true });
    if (matches.length === 1) weightBox.current?.focus();
    else setErrors({ tag: t(matches.length > 0 ? 'groups.tagNotUnique' : 'groups.tagNotFound', { tag }) });
  }

  async function advance() {
    const next = isScanned ? null : await nextToWeigh(appDatabase().db, groupId, today, animal ?? undefined);
    setTurn({ animal: next, isScanned: false });
    (next ? weightBox : tagBox).current?.focus();
  }

  async function save() {
    if (!animal || tag.trim() !== '') return setErrors({ tag: t('groups.tagFirst') });
    const value = parseDecimal(weight, format.language);
    if (typeof value !== 'number') return setErrors({ weight: problemText(value) });
    if (value <= 0) return setErrors({ weight: problemText({ code: 'notPositive' }) });
    const { id, name, weightKg: last, weighedOn } = animal;
    const kg = toBase(value, unit);
    if (last !== null && isLikelyTypo(kg, last)) {
      const title = t('groups.typo', { weight: mass(kg), last: mass(last) });
      if (!(await confirmDanger({ title, label: t('animals.saveAnyway') }))) return;
    }
    setWeight('');
    if (!(await perform((writer) => saveWeight(writer, id, value, unit)))) return setWeight(weight);
    const days = weighedOn ? daysBetween(weighedOn, today) : 0;
    const gain = last !== null && days > 0 ? (kg - last) / days : null;
    const gainText = gain !== null && `${t('measurements.dailyGain')} ${format.signed(gain, mass(gain))}`;
    setLastSaved(joinParts(name, mass(kg), gainText));
    await advance();
  }

  function skip() {
    setWeight('');
    return advance();
  }

  return (
    <ScrollPage title={t('groups.weighDay')}>
      <FieldFrame label={t('groups.scanTag')} error={errors.tag}>
        <Input
          ref={tagBox}
          label={t('groups.scanTag')}
          value={tag}
          onChangeText={setTag}
          autoCorrect={false}
          autoCapitalize="characters"
          submitBehavior="submit"
          blurOnSubmit={false}
          onSubmitEditing={() => step(find)}
        />
      </FieldFrame>
      <Card look="blue">
        <Line>
          <Heading fill aria-live="polite">
            {animal
              ? joinParts(animal.name, animal.earTag !== animal.name && animal.earTag)
              : t(progress?.some === progress?.all ? 'groups.allWeighed' : 'groups.scanNext')}
          </Heading>
          {progress && <Txt variant="label">{t('groups.someOf', progress)}</Txt>}
        </Line>
        <FieldFrame
          label={t('measurements.kind.weight')}
          error={errors.weight}
          warning={
            animal?.weighedOn === today ? t('groups.replacesToday', { weight: mass(animal.weightKg!) }) : null
          }
          hint={
            animal?.weighedOn &&
            t('measurements.last', { value: mass(animal.weightKg!), date: format.date(animal.weighedOn) })
          }
        >
          <Input
            ref={weightBox}
            label={t('measurements.kind.weight')}
            value={weight}
            onChangeText={setWeight}
            trailing={t(`units.${unit}`)}
            autoFocus
            keyboardType="decimal-pad"
            submitBehavior="submit"
            blurOnSubmit={false}
            onSubmitEditing={() => step(save)}
          />
        </FieldFrame>
        <Line>
          <Button look="outline" label={t('groups.skip')} onPress={() => step(skip)} />
          <Button label={t('common.save')} style={{ flex: 1 }} onPress={() => step(save)} />
        </Line>
      </Card>
      {lastSaved && (
        <Callout tone="good" icon="checkmark-circle" title={t('common.saved')} text={lastSaved} />
      )}
    </ScrollPage>
  );
}
