import { Button } from '@/components/common/Button';
import { Blank } from '@/components/common/States';
import { Page } from '@/components/layout/Page';
import { PagedList } from '@/components/layout/PagedList';
import { SubjectTitle } from '@/features/animals/components/SubjectTitle';
import { usePagedQuery } from '@/hooks/queries';
import { type ScreenProps, useAppNavigation } from '@/hooks/routing';
import { useText } from '@/i18n/locale';

import { HealthRow } from '../components/HealthRow';
import { listGroupEvents } from '../queries';

export function GroupHealthScreen({ groupId }: ScreenProps<'GroupHealth'>) {
  const t = useText();
  const navigation = useAppNavigation();
  const list = usePagedQuery(['groupHealth', groupId], (db, page) => listGroupEvents(db, groupId, page));
  const open = (eventId?: string) => navigation.navigate('HealthForm', { groupId, eventId });
  return (
    <Page
      title={<SubjectTitle groupId={groupId} section={t('health.title')} />}
      footer={<Button icon="add" label={t('health.add')} onPress={() => open()} />}
    >
      <PagedList
        query={list}
        empty={<Blank icon="medkit-outline" title={t('health.emptyTitle')} hint={t('health.emptyHint')} />}
        renderRow={(event) => <HealthRow event={event} onPress={() => open(event.id)} />}
      />
    </Page>
  );
}
