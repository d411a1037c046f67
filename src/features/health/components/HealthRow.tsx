import { Badge } from '@/components/common/Badge';
import { ListRow } from '@/components/common/ListRow';
import { joinParts } from '@/domain/text';
import { WithdrawalBadge } from '@/features/animals/components/StatusBadges';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/i18n/locale';

import { courseText } from '../describe';
import type { HealthEntry } from '../queries';

const ICONS = {
  vaccination: 'shield-checkmark-outline',
  deworming: 'bug-outline',
  medication: 'medical-outline',
  vetVisit: 'medkit-outline',
  injury: 'bandage-outline',
  allergy: 'alert-circle-outline',
} as const;

export function HealthRow({ event, onPress }: { event: HealthEntry; onPress(): void }) {
  const format = useFormat();
  const { t } = format;
  const today = useToday();
  const { groupId, groupName, nextDue, withdrawalThrough } = event;
  const hasBadges = groupId !== null || nextDue !== null || (withdrawalThrough ?? '') >= today;
  return (
    <ListRow
      icon={ICONS[event.type]}
      title={event.title}
      caption={joinParts(
        format.date(event.date),
        t(`healthType.${event.type}`),
        courseText(event, format),
        event.notes?.slice(0, 200),
      )}
      badges={
        hasBadges && (
          <>
            {groupId && (
              <Badge
                tone="info"
                icon="grid"
                label={groupName ? t('health.ofGroup', { name: groupName }) : t('health.groupEntry')}
              />
            )}
            {nextDue && <Badge icon="calendar" label={t('health.dueOn', { date: format.date(nextDue) })} />}
            <WithdrawalBadge through={withdrawalThrough} />
          </>
        )
      }
      onPress={onPress}
    />
  );
}
