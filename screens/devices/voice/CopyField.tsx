import { View } from 'react-native';
import { IconButton, Text } from '../../../components';
import { useCopyAction } from './useCopyAction';

export function CopyField({ label, value }: { label: string; value: string }) {
  const { isCopied, icon, copyText } = useCopyAction(value);

  return (
    <View className="flex-row items-center rounded-input border border-border bg-surface pl-3.5 pr-1">
      <View className="flex-1 py-2">
        <Text variant="caption">{label}</Text>
        <Text variant="bodyMedium" numberOfLines={1}>
          {value}
        </Text>
      </View>
      <IconButton
        variant="ghost"
        icon={icon}
        color={isCopied ? 'success' : 'primary'}
        label={`Copy ${label}`}
        onPress={copyText}
      />
    </View>
  );
}
