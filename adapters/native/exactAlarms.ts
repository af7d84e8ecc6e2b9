import { Alert, Platform } from 'react-native';
import notifee, { AndroidNotificationSetting } from 'react-native-notify-kit';
import { showSettingsFailure } from './settingsAlert';

/**
 * Android 14 and later deny exact alarms by default, and an inexact timer can ring minutes late.
 * The returned function offers the system setting at most once per launch.
 */
export function createExactAlarmPrompt(): () => Promise<void> {
  let hasPrompted = false;

  return async () => {
    if (Platform.OS !== 'android') return;
    const settings = await notifee.getNotificationSettings();
    if (hasPrompted || settings.android.alarm !== AndroidNotificationSetting.DISABLED) return;

    hasPrompted = true;
    Alert.alert(
      'Let timers ring on time',
      'Allow “Alarms & reminders” so that a timer rings to the second while your screen is off.',
      [
        { text: 'Not now', style: 'cancel' },
        {
          text: 'Open settings',
          onPress: () => notifee.openAlarmPermissionSettings().catch(showSettingsFailure),
        },
      ],
    );
  };
}
