import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface NumberedStepProps {
  number: number;
  text: string;
  children?: ReactNode;
}

export function NumberedStep({ number, text, children }: NumberedStepProps) {
  return (
    <View className="flex-row items-start gap-3">
      <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-primary-subtle px-2 py-1">
        <Text variant="captionStrong" color="primary">
          {number}
        </Text>
      </View>
      <View className="flex-1 gap-2 pt-0.5">
        <Text>{text}</Text>
        {children}
      </View>
    </View>
  );
}
