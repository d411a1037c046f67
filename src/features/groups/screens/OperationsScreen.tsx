import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Loaded } from '@/components/common/States';
import { ScrollPage } from '@/components/layout/Page';
import { listPlaces } from '@/features/animals/places';
import { useLiveQuery } from '@/hooks/queries';
import { useAppNavigation } from '@/hooks/routing';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/i18n/locale';

import { GroupList } from '../components/GroupList';
import { listGroups } from '../queries';

export function OperationsScreen() {
  const { t, operationName } = useFormat();
  const navigation = useAppNavigation();
  const today = useToday();
  const query = useLiveQuery(['operations', today], async (db) => ({
    operations: (await listPlaces(db)).operations,
    groups: await listGroups(db, today),
  }));
  const add = () => navigation.navigate('OperationForm', {});
  return (
    <ScrollPage
      isTab
      title={t('tabs.Operations')}
      action={{ icon: 'add', label: t('groups.addOperation'), onPress: add }}
    >
      <Loaded query={query}>
        {({ operations, groups }) =>
          operations.map(({ id, name }) => (
            <Card key={id} look="grey">
              <ListRow
                bare
                icon="home-outline"
                title={operationName({ name })}
                onPress={() => navigation.navigate('Operation', { operationId: id })}
              />
              <GroupList operationId={id} groups={groups.filter(({ operationId }) => operationId === id)} />
            </Card>
          ))
        }
      </Loaded>
    </ScrollPage>
  );
}
