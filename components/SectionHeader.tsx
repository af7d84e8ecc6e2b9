import { clsx } from 'clsx';
import { View } from 'react-native';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  variant?: 'section' | 'overline';
  detail?: string;
  className?: string;
}

export function SectionHeader({ title, variant = 'section', detail, className }: SectionHeaderProps) {
  return (
    <View className={clsx('flex-row items-center gap-3', className)}>
      <Text
        role="heading"
        aria-level={2}
        variant={variant}
        className={clsx('flex-1', variant === 'overline' && 'pl-1')}
      >
        {title}
      </Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
    </View>
  );
}
