import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Banner, Row, RowGroup, StackScreen, SwitchRow, useBottomInset } from '../../components';
import { useAdapters } from '../../contexts/AdaptersContext';
import {
  composeReminderMessage,
  countDaysBetween,
  formatDate,
  planReminders,
  type CalendarDate,
} from '../../domain';
import { useKitchenRows } from '../../hooks/useKitchenRows';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useNow } from '../../hooks/useNow';
import { useReminderSettings } from '../../hooks/useReminderSettings';
import { getReminderTiming } from '../../services/reminderSchedule';
import { formatTime } from './formatTime';
import { NotificationPreview } from './NotificationPreview';

const CLOCK_INTERVAL_MS = 60_000;
const EXAMPLE_MESSAGE = composeReminderMessage([['Spinach'], [], ['Milk']]);

export function RemindersScreen() {
  const { DateTimePicker, system } = useAdapters();
  const bottomInset = useBottomInset();
  const items = useKitchenRows('pantry');
  const { settings, enableReminders, disableReminders, setReminderTime } = useReminderSettings();
  const { permission } = useNotificationPermission();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isEnabled = settings.isEnabled === true;
  const isPermissionMissing = isEnabled && permission !== undefined && permission !== 'granted';
  const timeLabel = formatTime(settings.reminderTime);
  const now = useNow(() => CLOCK_INTERVAL_MS);
  const timing = getReminderTiming(settings, now);
  const [nextReminder] = planReminders(items, timing);
  const { title, body } = nextReminder ?? EXAMPLE_MESSAGE;

  function getPreviewCaption(): string {
    if (!nextReminder) return 'Example';
    if (!isEnabled || isPermissionMissing) return 'Preview';
    return `Next reminder: ${formatDay(nextReminder.date, timing.today)}`;
  }

  function confirmTime(time: string) {
    setIsPickerOpen(false);
    setReminderTime(time);
  }

  return (
    <StackScreen title="Reminders">
      <ScrollView contentContainerStyle={{ paddingBottom: bottomInset }}>
        <View className="gap-4 px-5 py-2">
          {isPermissionMissing && (
            <Banner
              tone="warning"
              icon={BellOff}
              title="Notifications are off"
              message="Allow them for Sorrel to get your reminders."
              action={{ label: 'Open settings', onPress: () => void system.openSettings() }}
            />
          )}
          <NotificationPreview
            title={title}
            body={body}
            caption={getPreviewCaption()}
            timeLabel={timeLabel}
          />
          <RowGroup footnote="You hear from us two days before food expires and on its last day, never more than once a day. This applies to this phone only.">
            <SwitchRow
              title="Expiry reminders"
              icon={Bell}
              tone="primary"
              isOn={isEnabled}
              onChange={(isOn) => (isOn ? enableReminders() : disableReminders())}
            />
            <Row
              title="Time"
              icon={Clock}
              tone="info"
              value={timeLabel}
              onPress={() => setIsPickerOpen(true)}
            />
          </RowGroup>
        </View>
      </ScrollView>
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title="Reminder time"
          value={settings.reminderTime}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </StackScreen>
  );
}

function formatDay(date: CalendarDate, today: CalendarDate): string {
  return ['today', 'tomorrow'][countDaysBetween(today, date)] ?? formatDate(date, 'ddd D MMM');
}
