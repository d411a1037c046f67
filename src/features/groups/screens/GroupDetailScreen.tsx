import { Button } from '@/components/common/Button';
import { Card, SummaryCard } from '@/components/common/Card';
import { Headline } from '@/components/common/Headline';
import { Callout } from '@/components/common/Callout';
import { Line } from '@/components/common/Stack';
import { Txt } from '@/components/common/Txt';
import { AwaitPage, ScrollPage } from '@/components/layout/Page';
import type { Db } from '@/db/database';
import { findRecord } from '@/db/find';
import { unnamedHeadOn } from '@/db/membership';
import type { IsoDate } from '@/domain/dates';
import { distinct } from '@/domain/lists';
import { sum } from '@/domain/numbers';
import { joinParts } from '@/domain/text';
import { HEALTH_STATUSES, SEXES } from '@/domain/vocabulary';
import { FeedingCard } from '@/features/feeding/components/FeedingCard';
import { listGroupEvents } from '@/features/health/queries';
import { ProductionCard } from '@/features/production/components/ProductionCard';
import { perform } from '@/hooks/actions';
import { confirmDanger } from '@/hooks/feedback';
import { useLiveQuery } from '@/hooks/queries';
import { type ScreenProps, useAppNavigation } from '@/hooks/routing';
import { useToday } from '@/hooks/useToday';
import { useFormat, useText } from '@/i18n/locale';

import { deleteGroup } from '../commands';
import { tallyMembers } from '../queries';

async function load(db: Db, groupId: string, today: IsoDate) {
  const group = await findRecord(db, 'group', groupId);
  return (
    group && {
      group,
      tally: await tallyMembers(db, groupId, today),
      unnamed: await unnamedHeadOn(db, groupId, today),
    }
  );
}

export function GroupDetailScreen({ groupId }: ScreenProps<'GroupDetail'>) {
  const t = useText();
  const today = useToday();
  const query = useLiveQuery(['group', groupId, today], (db) => load(db, groupId, today));
  return (
    <AwaitPage query={query} title={t('common.group')}>
      {(data) => <Detail {...data} />}
    </AwaitPage>
  );
}

function Detail({ group, tally, unnamed }: NonNullable<Awaited<ReturnType<typeof load>>>) {
  const { t, number, date, taxon } = useFormat();
  const navigation = useAppNavigation();
  const groupId = group.id;
  const events = useLiveQuery(['latestGroupHealth', groupId], (db) =>
    listGroupEvents(db, groupId, { limit: 3, offset: 0 }),
  ).data;
  const headOf = (rows: typeof tally) => sum(rows.map(({ head }) => head));
  const blocked = sum(tally.map((row) => row.blocked));
  const through = distinct(tally.map((row) => row.through))
    .sort()
    .pop();
  const sexes = SEXES.map((sex) => {
    const head = headOf(tally.filter((row) => row.sex === sex));
    return head > 0 && sex !== 'unknown' && `${t(`sex.${sex}`)} ${number(head)}`;
  });
  const statuses = HEALTH_STATUSES.flatMap((status) => {
    const head = headOf(tally.filter((row) => row.status === status));
    return head > 0 ? { label: t(`status.${status}`), value: number(head) } : [];
  });
  const pill = { compact: true, look: 'outline' } as const;
  const edit = () => navigation.navigate('GroupForm', { groupId });

  async function remove() {
    const question = {
      title: t('animals.deleteTitle', { name: group.name }),
      message: t('groups.deleteHint'),
    };
    if (!(await confirmDanger({ ...question, label: t('common.delete') }))) return;
    if (await perform((writer) => deleteGroup(writer, groupId), t('common.deleted'))) navigation.goBack();
  }

  return (
    <ScrollPage
      title={group.name}
      action={{ icon: 'create-outline', label: t('common.edit'), onPress: edit }}
    >
      <Headline
        label={taxon(group)}
        figure={t('groups.animals', { count: headOf(tally) + unnamed })}
        caption={joinParts(...sexes, unnamed > 0 && `${t('groups.unnamed')} ${number(unnamed)}`)}
      />
      {blocked > 0 && through && (
        <Callout
          tone="warning"
          icon="hourglass"
          title={t('health.withdrawalThrough', { date: date(through) })}
          text={t('groups.animals', { count: blocked })}
        />
      )}
      <Line wrap>
        <Button
          {...pill}
          icon="medkit-outline"
          label={t('groups.treat')}
          onPress={() => navigation.navigate('HealthForm', { groupId })}
        />
        <Button
          {...pill}
          icon="checkmark-done"
          label={t('groups.select')}
          onPress={() => navigation.navigate('GroupSelect', { groupId })}
        />
        <Button
          {...pill}
          icon="scale-outline"
          label={t('groups.weighDay')}
          onPress={() => navigation.navigate('WeighDay', { groupId })}
        />
        <Button
          {...pill}
          icon="trending-up"
          label={t('groups.growth')}
          onPress={() => navigation.navigate('GroupGrowth', { groupId })}
        />
      </Line>
      <SummaryCard
        icon="paw-outline"
        title={t('groups.members')}
        facts={statuses}
        emptyText={t('groups.noMembers')}
        onPress={() => navigation.navigate('GroupMembers', { groupId })}
      />
      <SummaryCard
        icon="medkit-outline"
        title={t('health.title')}
        facts={events?.map((event) => ({
          label: event.title,
          value: event.nextDue ? t('health.dueOn', { date: date(event.nextDue) }) : date(event.date),
        }))}
        emptyText={t('health.emptyTitle')}
        onPress={() => navigation.navigate('GroupHealth', { groupId })}
      />
      <Card title={t('groups.fill')}>
        <Line wrap>
          <Button
            {...pill}
            icon="calculator-outline"
            label={t('groups.unnamed')}
            onPress={() => navigation.navigate('GroupHeadCount', { groupId })}
          />
          <Button
            {...pill}
            icon="pricetags-outline"
            label={t('groups.tagRange')}
            onPress={() => navigation.navigate('GroupTagRange', { groupId })}
          />
          <Button
            {...pill}
            icon="checkbox-outline"
            label={t('groups.pick')}
            onPress={() => navigation.navigate('GroupPick', { groupId })}
          />
          <Button
            {...pill}
            icon="add"
            label={t('animals.add')}
            onPress={() => navigation.navigate('AnimalForm', { groupId })}
          />
        </Line>
      </Card>
      <FeedingCard groupId={groupId} />
      <ProductionCard groupId={groupId} />
      {group.notes && (
        <Card title={t('common.notes')}>
          <Txt variant="small">{group.notes}</Txt>
        </Card>
      )}
      <Button look="danger" icon="trash-outline" label={t('groups.deleteGroup')} onPress={remove} />
    </ScrollPage>
  );
}
