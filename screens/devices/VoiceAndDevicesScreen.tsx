import CloudOff from 'lucide-react-native/icons/cloud-off';
import { ScrollView } from 'react-native';
import { Banner, StackScreen, useBottomInset } from '../../components';
import { useKitchenStore } from '../../hooks/useKitchenStore';
import { MAX_PINNED_FONT_SCALE } from '../../theme';
import { OvenSection } from '../ovens';
import { VoiceSection } from './voice/VoiceSection';

export function VoiceAndDevicesScreen() {
  const isOnline = useKitchenStore((state) => state.isOnline);
  const bottomInset = useBottomInset();

  return (
    <StackScreen title="Voice & devices">
      {!isOnline && (
        <Banner
          icon={CloudOff}
          message="You're offline. Reconnect to link or unlink."
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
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
