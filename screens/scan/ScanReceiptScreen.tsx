import { View } from 'react-native';

export function ScanReceiptScreen() {
  return <View testID="unbuilt-screen" className="flex-1 bg-background" />;
}
