import { View } from 'react-native';
import { SectionHeader, Text } from '../../../components';

export function PhraseList({ title, phrases }: { title: string; phrases: string[] }) {
  return (
    <View className="gap-2">
      <SectionHeader variant="overline" title={title} />
      {phrases.map((phrase) => (
        <View key={phrase} className="self-start rounded-card rounded-bl-md bg-surface-muted px-4 py-2.5">
          <Text variant="bodyMedium">“{phrase}”</Text>
        </View>
      ))}
    </View>
  );
}
