import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Mic from 'lucide-react-native/icons/mic';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Card, Icon, Sheet, Text } from '../../../components';
import { ASSISTANTS } from './assistants';
import { PhraseList } from './PhraseList';

export function VoiceIntroduction() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Card tone="primary" className="gap-3 px-4 pb-1 pt-4">
      <Text variant="section">Hands full? Just say it.</Text>
      <View className="flex-row items-center gap-2.5">
        <View className="h-10 w-10 items-center justify-center rounded-full bg-primary">
          <Icon icon={Mic} color="on-primary" />
        </View>
        <View className="shrink rounded-card rounded-bl-md bg-surface px-4 py-2.5">
          <Text variant="bodyMedium">“Add two liters of milk and eggs”</Text>
        </View>
      </View>
      <Pressable
        role="button"
        onPress={() => setIsSheetOpen(true)}
        className="-mt-1 min-h-11 flex-row items-center gap-1 self-start active:opacity-70"
      >
        <Text variant="captionStrong" color="primary">
          What you can say
        </Text>
        <Icon icon={ChevronRight} color="primary" size={16} />
      </Pressable>
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title="What you can say">
        {Object.values(ASSISTANTS).map(({ name, phrases }) => (
          <PhraseList key={name} title={name} phrases={phrases} />
        ))}
      </Sheet>
    </Card>
  );
}
