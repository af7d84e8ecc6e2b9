import { clsx } from 'clsx';
import { View } from 'react-native';

export function Divider({ className }: { className?: string }) {
  return <View className={clsx('h-px bg-border', className)} />;
}
