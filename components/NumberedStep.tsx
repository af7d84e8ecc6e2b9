import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StepNumber } from './StepMarkers';
import { Text } from './Text';

interface NumberedStepProps {
  number: number;
  text: string;
  children?: ReactNode;
}

export function NumberedStep({ number, text, children }: NumberedStepProps) {
  return (
    <View className="flex-row items-start gap-3">
      <StepNumber stepIndex={number - 1} />
      <View className="flex-1 gap-2 pt-0.5">
        <Text>{text}</Text>
        {children}
      </View>
    </View>
  );
}
