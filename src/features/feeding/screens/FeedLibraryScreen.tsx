import { useState } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { Blank, NoMatches } from '@/components/common/States';
import { SearchBox } from '@/components/form/Input';
import { Page } from '@/components/layout/Page';
import { PagedList, Toolbar } from '@/components/layout/PagedList';
import { type Nutrients, NUTRIENTS } from '@/domain/nutrition/analysis';
import { catalogueFeed } from '@/domain/nutrition/catalogue';
import { joinParts, matchKey, searchTextOf } from '@/domain/text';
import { useLiveQuery } from '@/hooks/queries';
import { useAppNavigation } from '@/hooks/routing';
import { useFormat } from '@/i18n/locale';

import { nutrientText } from '../describe';
import { listFeeds } from '../queries';

export function FeedLibraryScreen() {
  const format = useFormat();
  const { t } = format;
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const { data, isError, refetch } = useLiveQuery(['feeds'], listFeeds);
  const matches = data?.filter(({ name }) => searchTextOf(name).includes(matchKey(search)));
  const add = { label: t('feeding.newFeed'), onPress: () => navigation.navigate('FeedForm', {}) };

  function valuesText(feed: Nutrients) {
    const values = NUTRIENTS.map((nutrient) => {
      const value = feed[nutrient];
      return (
        value !== null && `${t(`feeding.nutrient.${nutrient}`)} ${nutrientText(nutrient, value, format)}`
      );
    });
    const known = joinParts(...values);
    return known && t('feeding.per100', { values: known });
  }

  return (
    <Page title={t('feeding.library')} action={{ icon: 'add', ...add }}>
      <Toolbar>
        <SearchBox label={t('feeding.search')} value={search} onChange={setSearch} />
      </Toolbar>
      <PagedList
        query={{ data: matches, isError, refetch }}
        empty={
          search ? <NoMatches /> : <Blank icon="library-outline" title={t('feeding.noFeeds')} action={add} />
        }
        renderRow={(feed) => (
          <ListRow
            title={feed.name}
            caption={joinParts(catalogueFeed(feed.id) && t('feeding.typical'), valuesText(feed))}
            onPress={() => navigation.navigate('FeedForm', { feedId: feed.id })}
          />
        )}
      />
    </Page>
  );
}
