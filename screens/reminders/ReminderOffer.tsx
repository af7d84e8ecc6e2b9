import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { Banner } from '../../components';
import { useKitchenRows } from '../../hooks/useKitchenRows';
import { useReminderSettings } from '../../hooks/useReminderSettings';
import { showToast } from '../../stores/toastStore';
import { formatTime } from './formatTime';

/** Offers reminders once the pantry holds food with an expiry date, until the user answers. */
export function ReminderOffer() {
  const navigation = useNavigation();
  const items = useKitchenRows('pantry');
  const { settings, enableReminders, disableReminders } = useReminderSettings();
  if (settings.isEnabled !== null || !items.some(({ expiresOn }) => expiresOn !== null)) return null;

  async function acceptOffer() {
    const openSettings = () => navigation.navigate('Reminders');
    if ((await enableReminders()) !== 'granted') return openSettings();
    showToast({
      message: `Reminders will come at ${formatTime(settings.reminderTime)}`,
      action: { label: 'Change', onPress: openSettings },
    });
  }

  return (
    <Banner
      icon={Bell}
      message={'Get a reminder before food\u00a0expires'}
      action={{ label: 'Turn on', onPress: acceptOffer }}
      onDismiss={disableReminders}
      className="mx-5 mt-2.5"
    />
  );
}
