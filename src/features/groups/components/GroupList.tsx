import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { Txt } from '@/components/common/Txt';
import { taxonOf } from '@/domain/species';
import { joinParts } from '@/domain/text';
import { WithdrawalBadge } from '@/features/animals/components/StatusBadges';
import { useAppNavigation } from '@/hooks/routing';
import { useFormat } from '@/i18n/locale';

import type { GroupSummary } from '../queries';

/** An operation's groups with their head counts, and the way to add one. */
export function GroupList({ operationId, groups }: { operationId: string; groups: GroupSummary[] }) {
  const { t, taxon } = useFormat();
  const navigation = useAppNavigation();
  return (
    <>
      {groups.map((group) => (
        <ListRow
          key={group.id}
          title={group.name}
          caption={joinParts(taxon(group), t('groups.animals', { count: group.named + group.unnamed }))}
          leading={<Avatar taxon={taxonOf(group)} size={44} />}
          badges={group.withdrawalThrough && <WithdrawalBadge through={group.withdrawalThrough} />}
          onPress={() => navigation.navigate('GroupDetail', { groupId: group.id })}
        />
      ))}
      {groups.length === 0 && (
        <Txt variant="small" colour="muted">
          {t('groups.noGroups')}
        </Txt>
      )}
      <Button
        compact
        look="outline"
        icon="add"
        label={t('groups.add')}
        onPress={() => navigation.navigate('GroupForm', { operationId })}
      />
    </>
  );
}
