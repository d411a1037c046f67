import { TimeChart } from '@/components/charts/TimeChart';
import { Card } from '@/components/common/Card';
import { dayNumber, fromDayNumber } from '@/domain/dates';
import type { EnergySystem } from '@/domain/nutrition/targets';
import { displayUnit, fromBase } from '@/domain/units';
import { measurementCurve } from '@/features/measurements/queries';
import { useLiveQuery } from '@/hooks/queries';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/i18n/locale';

import { plannedEnergy } from '../history';

/** Planned energy above the weight curve, on one date axis. It shows once the ration is a day old. */
export function EnergyHistory({ animalId, system }: { animalId: string; system: EnergySystem | null }) {
  const { t, units } = useFormat();
  const today = useToday();
  const history = useLiveQuery(['energyHistory', animalId, system, today], async (db) => {
    const energy = await plannedEnergy(db, animalId, system, today);
    const start = energy[0]?.x;
    if (start === undefined || start >= dayNumber(today)) return null;
    return { start, energy, weight: await measurementCurve(db, animalId, 'weight', fromDayNumber(start)) };
  }).data;
  if (!history) return null;

  const { start, energy, weight } = history;
  const [end, last] = [dayNumber(today), energy.at(-1)!];
  const changes = energy.slice(1).map(({ x }) => x);
  const axis = {
    span: [start, end] as [number, number],
    marks: changes.length > 0 ? { label: t('feeding.rationChanged'), days: changes } : undefined,
    height: 150,
  };
  const unit = displayUnit(weight.points.at(-1)?.y ?? 0, 'mass', units);
  return (
    <Card title={t('feeding.history')}>
      <TimeChart
        {...axis}
        stepped
        title={t('feeding.plannedEnergy')}
        unit="kcal"
        points={last.x < end ? [...energy, { ...last, x: end }] : energy}
      />
      <TimeChart
        {...axis}
        title={t('measurements.kind.weight')}
        unit={t(`units.${unit}`)}
        count={weight.count}
        points={weight.points.map(({ x, y }) => ({ x, y: fromBase(y, unit) }))}
      />
    </Card>
  );
}
