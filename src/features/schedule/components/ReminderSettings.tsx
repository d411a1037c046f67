import { Card, Fact } from '@/components/common/Card';
import { Txt } from '@/components/common/Txt';
import { useText } from '@/i18n/locale';
import { notifier } from '@/services/notifier/notifier';

import { useReminderState } from '../useReminders';
import { ReminderNotice } from './ReminderNotice';

export function ReminderSettings() {
  const t = useText();
  const status = useReminderState((state) => state.status);
  return (
    <Card title={t('schedule.reminders')}>
      <Fact label={t('schedule.notifications')} value={status && t(`schedule.status.${status}`)} />
      <ReminderNotice />
      {notifier.needsOpenApp && (
        <Txt variant="caption" colour="muted">
          {t('schedule.whileOpen')}
        </Txt>
      )}
    </Card>
  );
}
