import { Button } from '@/components/common/Button';
import { Card, Fact } from '@/components/common/Card';
import { Line } from '@/components/common/Stack';
import { toWallTime } from '@/domain/dates';
import { perform } from '@/hooks/actions';
import { type Subject, useAppNavigation } from '@/hooks/routing';
import { useFormat } from '@/i18n/locale';

import { useLastFed } from '../meals';

export function MealCard(subject: Subject) {
  const format = useFormat();
  const { t } = format;
  const navigation = useAppNavigation();
  const last = useLastFed(subject).data;
  const logPlanned = () =>
    perform(
      (writer) => writer.save('meal', { ...subject, date: toWallTime(writer.now), outcome: 'planned' }),
      t('common.saved'),
    );
  return (
    <Card look="blue">
      {last && <Fact label={t('feeding.log.lastFed')} value={format.dateTime(last.date)} />}
      <Line wrap>
        <Button compact once icon="checkmark" label={t('feeding.log.planned')} onPress={logPlanned} />
        <Button
          compact
          look="outline"
          label={t('feeding.log.other')}
          onPress={() => navigation.navigate('MealEntry', subject)}
        />
      </Line>
    </Card>
  );
}
