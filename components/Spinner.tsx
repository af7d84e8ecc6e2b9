import { ActivityIndicator } from 'react-native';
import { useColors, type ColorToken } from '../theme';

interface SpinnerProps {
  color?: ColorToken;
  size?: 'small' | 'large';
  label?: string;
}

export function Spinner({ color = 'primary', size = 'small', label = 'Loading' }: SpinnerProps) {
  return <ActivityIndicator aria-label={label} color={useColors()[color]} size={size} />;
}
