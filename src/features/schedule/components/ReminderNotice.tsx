import { Callout } from '@/components/common/Callout';
import { attempt } from '@/hooks/actions';
import { useText } from '@/i18n/locale';
import { notifier } from '@/services/notifier/notifier';

import { refreshReminders, useReminderState } from '../useReminders';

/** Says why no reminders will come, with the way to change that. Nothing while they work. */
export function ReminderNotice() {
  const t = useText();
  const status = useReminderState((state) => state.status);
  if (!status || status === 'granted') return null;
  const { openSettings } = notifier;
  const actions = {
    undetermined: {
      label: t('schedule.allow'),
      onPress: () => attempt(notifier.requestPermission).then(refreshReminders),
    },
    denied: openSettings
      ? { label: t('common.openSettings'), onPress: () => attempt(openSettings) }
      : undefined,
    failed: { label: t('common.retry'), onPress: refreshReminders },
    unavailable: undefined,
  };
  return (
    <Callout
      tone={status === 'undetermined' ? 'info' : 'warning'}
      icon="notifications-off-outline"
      text={t(`schedule.notice.${status}`)}
      action={actions[status]}
    />
  );
}
