import Bell from 'lucide-react-native/icons/bell';
import { View } from 'react-native';
import { Card, Icon, Text, useIsLargeText } from '../../components';
import type { ReminderMessage } from '../../domain';

interface NotificationPreviewProps extends ReminderMessage {
  caption: string;
  timeLabel: string;
}

/** A drawing of a reminder as the lock screen shows it. */
export function NotificationPreview({ title, body, caption, timeLabel }: NotificationPreviewProps) {
  const isLargeText = useIsLargeText();
  return (
    <Card tone="primary" className="gap-4 px-3.5 pb-4 pt-6">
      <View className="items-center">
        <Text variant="captionStrong" color="primary">
          {caption}
        </Text>
        <Text variant="display">{timeLabel}</Text>
      </View>
      <Card className="flex-row gap-3 p-3.5">
        {!isLargeText && (
          <View className="h-10 w-10 items-center justify-center rounded-input bg-primary">
            <Icon icon={Bell} color="on-primary" />
          </View>
        )}
        <View className="flex-1">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption">{body}</Text>
        </View>
      </Card>
    </Card>
  );
}
