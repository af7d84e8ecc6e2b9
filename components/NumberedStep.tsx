import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StepNumber } from './StepMarkers';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

interface NumberedStepProps {
  number: number;
  text: string;
  children?: ReactNode;
}

export function NumberedStep({ number, text, children }: NumberedStepProps) {
  const isLargeText = useIsLargeText();

  return (
    <View className="flex-row items-start gap-3">
      <View className={isLargeText ? 'pt-2' : undefined}>
        <StepNumber stepIndex={number - 1} />
      </View>
      <View className="flex-1 gap-2 pt-0.5">
        <Text>{text}</Text>
        {children}
      </View>
    </View>
  );
}
