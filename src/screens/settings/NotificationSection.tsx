import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Linking } from 'react-native';
import { ListGroup } from '../../components/base/ListGroup';
import { SwitchRow } from '../../components/base/ListRow';
import { Notice } from '../../components/base/Notice';
import { useAnnouncement } from '../../components/base/useAnnouncement';
import { addDays } from '../../domain/localTime';
import { useFormatter } from '../../i18n/FormatterContext';
import type { Formatter } from '../../i18n/formatter';
import { useAppState, useStore } from '../../state/StoreContext';
import type { ScheduledNotification } from '../../state/records';
import { setNotificationEnabled, updateSettings } from '../../state/settingsActions';
import { TimeRow } from '../common/TimeRow';

function describeNextNotification(
  format: Formatter,
  scheduled: ScheduledNotification | null,
  notifyTime: string,
): string {
  if (!scheduled) return format.t('settings.notification.nonePlanned');
  const { forDate } = scheduled;
  return format.t('settings.notification.next', {
    time: format.formatClockTime(notifyTime),
    when: format.formatDayPhrase(addDays(forDate, -1)),
    day: format.formatWeekday(forDate),
  });
}

export function NotificationSection() {
  const store = useStore();
  const format = useFormatter();
  const { t } = format;
  const { settings, notification, notificationProblem } = useAppState();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const problemText = notificationProblem && t(`settings.notification.${notificationProblem}`);
  const settingsAction = { label: t('common.openSettings'), onPress: () => void Linking.openSettings() };
  useAnnouncement(problemText, useIsFocused());

  return (
    <>
      <ListGroup title={t('settings.notification.title')}>
        <SwitchRow
          icon="Bell"
          title={t('settings.notification.toggle')}
          subtitle={
            settings.notifyEnabled
              ? describeNextNotification(format, notification.scheduled, settings.notifyTime)
              : t('settings.notification.off')
          }
          value={settings.notifyEnabled}
          onChange={(isEnabled) => void setNotificationEnabled(store, isEnabled)}
        />
        <TimeRow
          icon="AlarmClock"
          title={t('settings.notification.time')}
          label={t('settings.notification.timeLabel')}
          value={settings.notifyTime}
          isOpen={isPickerOpen}
          onOpenChange={setIsPickerOpen}
          onChange={(notifyTime) => void updateSettings(store, { notifyTime })}
        />
      </ListGroup>
      {problemText !== null && (
        <Notice
          icon="TriangleAlert"
          tone="workable"
          text={problemText}
          action={notificationProblem === 'permission_denied' ? settingsAction : undefined}
        />
      )}
    </>
  );
}
