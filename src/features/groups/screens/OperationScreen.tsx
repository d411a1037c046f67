import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Loaded } from '@/components/common/States';
import { Txt } from '@/components/common/Txt';
import { AwaitPage, ScrollPage } from '@/components/layout/Page';
import { listPlaces } from '@/features/animals/places';
import { EnvironmentCard } from '@/features/environment/components/EnvironmentCard';
import { perform } from '@/hooks/actions';
import { ask } from '@/hooks/feedback';
import { useLiveQuery, useRecord } from '@/hooks/queries';
import { type ScreenProps, useAppNavigation } from '@/hooks/routing';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/i18n/locale';

import { deleteOperation } from '../commands';
import { GroupList } from '../components/GroupList';
import { listGroups } from '../queries';

export function OperationScreen({ operationId }: ScreenProps<'Operation'>) {
  const { t, operationName } = useFormat();
  const navigation = useAppNavigation();
  const today = useToday();
  const groups = useLiveQuery(['groups', operationId, today], (db) => listGroups(db, today, operationId));
  const places = useLiveQuery(['places'], listPlaces).data;
  const others = places?.operations.filter(({ id }) => id !== operationId) ?? [];
  const edit = () => navigation.navigate('OperationForm', { operationId });

  async function remove() {
    const heirId = await ask({
      title: t('groups.deleteOperation'),
      message: t('groups.deleteOperationHint'),
      choices: others.map((other) => ({
        value: other.id,
        label: t('groups.moveTo', { name: operationName(other) }),
      })),
    });
    if (!heirId) return;
    if (await perform((writer) => deleteOperation(writer, operationId, heirId), t('common.deleted')))
      navigation.goBack();
  }

  return (
    <AwaitPage query={useRecord('operation', operationId)} title={t('common.operation')}>
      {(operation) => (
        <ScrollPage
          title={operationName(operation)}
          action={{ icon: 'create-outline', label: t('common.edit'), onPress: edit }}
        >
          {operation.location && <Txt colour="muted">{operation.location}</Txt>}
          <Card look="grey" title={t('groups.title')}>
            <Loaded query={groups}>{(rows) => <GroupList operationId={operationId} groups={rows} />}</Loaded>
          </Card>
          <EnvironmentCard operationId={operationId} />
          {others.length > 0 && (
            <Button look="danger" icon="trash-outline" label={t('groups.deleteOperation')} onPress={remove} />
          )}
        </ScrollPage>
      )}
    </AwaitPage>
  );
}
