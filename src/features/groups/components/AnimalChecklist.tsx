import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Line } from '@/components/common/Stack';
import { NoMatches } from '@/components/common/States';
import { Txt } from '@/components/common/Txt';
import { CheckRow } from '@/components/form/Choices';
import { SearchBox } from '@/components/form/Input';
import { PagedList, Toolbar } from '@/components/layout/PagedList';
import { appDatabase } from '@/db/appDatabase';
import { distinct } from '@/domain/lists';
import { joinParts } from '@/domain/text';
import type { AnimalFilter } from '@/features/animals/queries';
import { attempt } from '@/hooks/actions';
import { usePagedQuery } from '@/hooks/queries';
import { useFormat } from '@/i18n/locale';

import { listMembers, matchingIds } from '../queries';

interface Props {
  filter: AnimalFilter;
  selected: string[];
  onChange(ids: string[]): void;
}

/** Animals to tick. The ticks outlast a search, and "all" takes every match, loaded or not. */
export function AnimalChecklist({ filter: base, selected, onChange }: Props) {
  const { t, taxon } = useFormat();
  const [search, setSearch] = useState('');
  const filter = { ...base, search };
  const list = usePagedQuery(['checklist', filter], (db, page) => listMembers(db, filter, 'tag', page));
  const ticked = new Set(selected);
  const tickAll = () =>
    attempt(async () => onChange(distinct([...selected, ...(await matchingIds(appDatabase().db, filter))])));
  return (
    <>
      <Toolbar>
        <SearchBox label={t('animals.search')} value={search} onChange={setSearch} />
        <Line wrap>
          <Txt variant="label" fill aria-live="polite">
            {t('groups.selected', { count: selected.length })}
          </Txt>
          <Button compact look="outline" label={t('common.all')} onPress={tickAll} />
          <Button compact look="outline" label={t('groups.selectNone')} onPress={() => onChange([])} />
        </Line>
      </Toolbar>
      <PagedList
        query={list}
        empty={<NoMatches />}
        renderRow={({ id, name, earTag, ...animal }) => (
          <CheckRow
            label={name}
            caption={joinParts(taxon(animal), earTag !== name && earTag, t(`status.${animal.healthStatus}`))}
            isChecked={ticked.has(id)}
            onChange={(isOn) => onChange(isOn ? [...selected, id] : selected.filter((it) => it !== id))}
          />
        )}
      />
    </>
  );
}
