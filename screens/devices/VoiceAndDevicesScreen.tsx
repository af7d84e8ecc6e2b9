import WifiOff from 'lucide-react-native/icons/wifi-off';
import { ScrollView } from 'react-native';
import { Banner, StackScreen, useBottomInset } from '../../components';
import { useKitchenStore } from '../../hooks/useKitchenStore';
import { OvenSection } from './ovens/OvenSection';
import { VoiceSection } from './voice/VoiceSection';

export function VoiceAndDevicesScreen() {
  const isOnline = useKitchenStore((state) => state.isOnline);
  const bottomInset = useBottomInset();

  return (
    <StackScreen title="Voice & Devices">
      {!isOnline && (
        <Banner
          icon={WifiOff}
          title="Offline"
          message="Linking and unlinking need a connection."
          className="mx-5 mb-3"
        />
      )}
      <ScrollView
        contentContainerClassName="gap-6 px-5 pt-1"
        contentContainerStyle={{ paddingBottom: bottomInset + 20 }}
      >
        <VoiceSection />
        <OvenSection />
      </ScrollView>
    </StackScreen>
  );
}
