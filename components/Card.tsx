import { clsx } from 'clsx';
import { Pressable, View, type ViewProps } from 'react-native';
import { SHADOWS, TONES, type Tone } from '../theme';

interface CardProps extends ViewProps {
  /** Tints the card and removes its shadow. */
  tone?: Tone;
  onPress?: () => void;
}

export function Card({ tone, onPress, className, style, ...viewProps }: CardProps) {
  const cardClassName = clsx('rounded-card', tone ? TONES[tone].className : 'bg-surface', className);
  const cardStyle = tone ? style : [SHADOWS.card, style];

  if (!onPress) return <View {...viewProps} className={cardClassName} style={cardStyle} />;

  return (
    <Pressable
      role="button"
      {...viewProps}
      onPress={() => onPress()}
      className={clsx(cardClassName, 'active:opacity-80')}
      style={cardStyle}
    />
  );
}
