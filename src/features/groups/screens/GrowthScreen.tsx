import { useState } from 'react';

import { type ChartRange, rangeStart, RangeToggle } from '@/components/charts/RangeToggle';
import { TimeChart } from '@/components/charts/TimeChart';
import { Card, Figures } from '@/components/common/Card';
import { Headline } from '@/components/common/Headline';
import { ListRow } from '@/components/common/ListRow';
import { Blank, Loaded } from '@/components/common/States';
import { ScrollPage } from '@/components/layout/Page';
import { displayUnit, fromBase } from '@/domain/units';
import { SubjectTitle } from '@/features/animals/components/SubjectTitle';
import { useLiveQuery } from '@/hooks/queries';
import { type ScreenProps, useAppNavigation } from '@/hooks/routing';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/i18n/locale';

import { SampleWeights } from '../components/SampleWeights';
import { groupGrowth } from '../weighing';

export function GrowthScreen({ groupId }: ScreenProps<'GroupGrowth'>) {
  const format = useFormat();
  const { t } = format;
  const navigation = useAppNavigation();
  const [range, setRange] = useState<ChartRange>('all');
  const from = rangeStart(range, useToday());
  const query = useLiveQuery(['growth', groupId, from], (db) => groupGrowth(db, groupId, from), {
    keepPrevious: true,
  });
  const mass = (kg: number) => format.amount(kg, 'mass');
  const gainText = (kg: number) => format.signed(kg, format.amount(kg, 'mass', 1));
  const weigh = { label: t('groups.weighDay'), onPress: () => navigation.navigate('WeighDay', { groupId }) };
  return (
    <ScrollPage title={<SubjectTitle groupId={groupId} section={t('groups.growth')} />}>
      <RangeToggle value={range} onChange={setRange} />
      <Loaded query={query}>
        {({ growth, slowest }) => {
          if (!growth) return <Blank icon="scale-outline" title={t('groups.noWeights')} action={weigh} />;
          const { days, latest, meanGain } = growth;
          const unit = displayUnit(latest.mean, 'mass', format.units);
          return (
            <>
              <Headline
                label={t('groups.meanWeight')}
                figure={mass(latest.mean)}
                caption={t('groups.animals', { count: latest.head })}
              />
              <Card>
                <TimeChart
                  title={t('groups.meanWeight')}
                  unit={t(`units.${unit}`)}
                  points={days.map(({ x, mean }) => ({ x, y: fromBase(mean, unit) }))}
                  band={{
                    label: t('groups.spread'),
                    points: days.map(({ x, min, max }) => ({
                      x,
                      y0: fromBase(min, unit),
                      y: fromBase(max, unit),
                    })),
                  }}
                />
                <Figures
                  items={[
                    { label: t('groups.median'), value: mass(latest.median) },
                    { label: t('groups.spread'), value: `${mass(latest.min)} – ${mass(latest.max)}` },
                    ...(meanGain === null
                      ? []
                      : [{ label: t('measurements.dailyGain'), value: gainText(meanGain) }]),
                  ]}
                />
              </Card>
              {slowest.length > 0 && (
                <Card title={t('groups.slowest')}>
                  {slowest.map(({ animalId, name, gain }) => (
                    <ListRow
                      key={animalId}
                      bare
                      title={name}
                      value={gainText(gain)}
                      onPress={() => navigation.push('AnimalDetail', { animalId })}
                    />
                  ))}
                </Card>
              )}
            </>
          );
        }}
      </Loaded>
      <SampleWeights groupId={groupId} />
    </ScrollPage>
  );
}
