import { useState } from 'react';

import { Blank, NoMatches } from '@/components/common/States';
import { Choices, optionsOf } from '@/components/form/Choices';
import { SearchBox } from '@/components/form/Input';
import { Page } from '@/components/layout/Page';
import { PagedList, Toolbar } from '@/components/layout/PagedList';
import { AnimalCard } from '@/features/animals/components/AnimalCard';
import { SubjectTitle } from '@/features/animals/components/SubjectTitle';
import { usePagedQuery } from '@/hooks/queries';
import { type ScreenProps, useAppNavigation } from '@/hooks/routing';
import { useText } from '@/i18n/locale';

import { listMembers, MEMBER_ORDER_NAMES, type MemberOrder } from '../queries';

export function MembersScreen({ groupId }: ScreenProps<'GroupMembers'>) {
  const t = useText();
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState<MemberOrder>('tag');
  const list = usePagedQuery(['members', groupId, search, order], (db, page) =>
    listMembers(db, { groupId, search }, order, page),
  );
  const pick = { label: t('groups.pick'), onPress: () => navigation.navigate('GroupPick', { groupId }) };
  return (
    <Page title={<SubjectTitle groupId={groupId} section={t('groups.members')} />}>
      <Toolbar>
        <SearchBox label={t('animals.search')} value={search} onChange={setSearch} />
        <Choices
          look="strip"
          label={t('groups.sortBy')}
          options={optionsOf(MEMBER_ORDER_NAMES, (name) => t(`groups.order.${name}`))}
          value={order}
          onChange={setOrder}
        />
      </Toolbar>
      <PagedList
        query={list}
        empty={search ? <NoMatches /> : <Blank icon="paw" title={t('groups.noMembers')} action={pick} />}
        renderRow={(animal) => (
          <AnimalCard
            animal={animal}
            onPress={() => navigation.push('AnimalDetail', { animalId: animal.id })}
          />
        )}
      />
    </Page>
  );
}
