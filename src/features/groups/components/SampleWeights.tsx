import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { useLiveQuery } from '@/hooks/queries';
import { useAppNavigation } from '@/hooks/routing';
import { useFormat } from '@/i18n/locale';

import { listSampleWeights } from '../weighing';

/** Mean weights of a few unnamed head, newest first. */
export function SampleWeights({ groupId }: { groupId: string }) {
  const { t, date, amount } = useFormat();
  const navigation = useAppNavigation();
  const samples = useLiveQuery(['sampleWeights', groupId], (db) => listSampleWeights(db, groupId)).data;
  const open = (entryId?: string) => navigation.navigate('SampleWeight', { groupId, entryId });
  return (
    <Card look="grey" title={t('groups.unnamed')}>
      <Button compact look="outline" icon="add" label={t('groups.sampleWeight')} onPress={() => open()} />
      {samples?.map((sample) => (
        <ListRow
          key={sample.id}
          bare
          title={date(sample.date)}
          caption={t('groups.animals', { count: sample.sampleSize ?? 1 })}
          value={amount(sample.baseValue, 'mass')}
          onPress={() => open(sample.id)}
        />
      ))}
    </Card>
  );
}
