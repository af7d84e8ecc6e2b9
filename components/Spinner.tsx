import { ActivityIndicator } from 'react-native';
import { useColors, type ColorToken } from '../theme';

interface SpinnerProps {
  color?: ColorToken;
  label?: string;
}

export function Spinner({ color = 'primary', label = 'Loading' }: SpinnerProps) {
  return <ActivityIndicator aria-label={label} color={useColors()[color]} />;
}
