import { ScrollView, View } from 'react-native';
import { Banner, Row, RowGroup, SorrelLeaf, StackScreen, Text, useBottomInset } from '../../components';
import { version } from '../../package.json';

const CREDITS = [
  { title: 'USDA FoodKeeper', subtitle: 'How long foods keep. Public domain.' },
  { title: 'USDA FoodData Central', subtitle: 'Food and product data. Public domain (CC0).' },
  { title: 'Fluent Emoji', subtitle: 'Food icons by Microsoft. MIT License.' },
  { title: 'Lucide', subtitle: 'Interface icons. ISC License.' },
  { title: 'Fraunces and Plus Jakarta Sans', subtitle: 'Typefaces. SIL Open Font License.' },
  { title: 'PaddleOCR', subtitle: 'Reads receipts and cookbook pages. Apache License 2.0.' },
];

export function AboutScreen() {
  const bottomInset = useBottomInset();
  return (
    <StackScreen title="About">
      <ScrollView
        tabIndex={0}
        contentContainerClassName="gap-5 px-5 pt-2"
        contentContainerStyle={{ paddingBottom: bottomInset + 12 }}
      >
        <View className="items-center">
          <View className="mb-3 rounded-[28px] bg-primary-subtle p-4">
            <SorrelLeaf size={60} />
          </View>
          <Text variant="title">Sorrel</Text>
          <Text variant="caption">Version {version}</Text>
        </View>
        <Banner
          tone="info"
          title="About our recipes"
          message="They were written by an AI model and haven't been tested in a kitchen. Check allergens, and that food is cooked through."
        />
        <RowGroup title="Credits">
          {CREDITS.map((credit) => (
            <Row key={credit.title} {...credit} />
          ))}
        </RowGroup>
      </ScrollView>
    </StackScreen>
  );
}
