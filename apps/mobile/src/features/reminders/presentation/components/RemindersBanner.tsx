import { deadlineFeed } from '@entitybook/core/deadlines';
import { Button, Inline, Notice, useTask } from '@/components';
import { useCalendarExport } from '@/features/transfer';
import { usePortfolio, useToday } from '@/infrastructure/store';
import { enableReminders, useReminderStatus, webNoticeDismissed } from '../../data/reminders';
import { t } from '../../strings';

function WebNotice() {
  const calendar = useCalendarExport();
  const { run, busy, error } = useTask();
  if (webNoticeDismissed.useValue()) return null;
  return (
    <Notice icon="notifications-off" title={t('web.title')} message={error ?? t('web.help')}>
      <Inline wrap>
        <Button
          compact
          variant="secondary"
          label={t('web.calendar')}
          busy={busy}
          onPress={() => run(calendar.save)}
        />
        <Button
          compact
          variant="ghost"
          label={t('web.dismiss')}
          onPress={() => webNoticeDismissed.set(true)}
        />
      </Inline>
    </Notice>
  );
}

/** Says so when there are deadlines and this device will not remind of them. */
export function RemindersBanner() {
  const status = useReminderStatus();
  const hasDeadlines = deadlineFeed(usePortfolio(), useToday()).length > 0;
  if (!hasDeadlines || status === null || status === 'granted') return null;
  if (status === 'unsupported') return <WebNotice />;
  if (status === 'failed') {
    return <Notice tone="warning" title={t('failed.title')} message={t('failed.help')} />;
  }
  return (
    <Notice tone="warning" icon="notifications-off" title={t('off.title')} message={t('off.help')}>
      <Inline>
        <Button compact label={t(`off.${status}`)} onPress={enableReminders} />
      </Inline>
    </Notice>
  );
}
