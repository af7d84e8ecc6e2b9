import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { TONES, type Tone } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useIsLargeText } from './useIsLargeText';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  primary: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

/** In a narrower window, an action beside a title leaves the text a few words a line. */
const MIN_SIDE_ACTION_WIDTH = 360;

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  maxFontSizeMultiplier?: number;
  className?: string;
}

export function Banner({
  message,
  title,
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  action,
  onDismiss,
  maxFontSizeMultiplier,
  className,
}: BannerProps) {
  const { color } = TONES[tone];
  const isUrgent = tone === 'danger' || tone === 'warning';
  useAnnouncement(isUrgent ? [title, message].filter(Boolean).join('. ') : undefined);
  const { width } = useWindowDimensions();
  const isActionBelow = useIsLargeText() || (Boolean(title) && width < MIN_SIDE_ACTION_WIDTH);

  const actionButton = action && (
    <Pressable
      role="button"
      onPress={() => action.onPress()}
      className={clsx(
        'min-h-11 min-w-11 justify-center active:opacity-70',
        isActionBelow ? '-mb-1.5' : 'max-w-[40%] pr-3.5',
      )}
    >
      <Text variant="captionStrong" color={tone === 'neutral' ? 'foreground' : color}>
        {action.label}
      </Text>
    </Pressable>
  );

  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      className={clsx('flex-row items-center rounded-input pl-3.5', TONES[tone].className, className)}
    >
      <Icon icon={icon} color={color} size={18} />
      <View className="flex-1 py-2.5 pl-2.5 pr-3">
        {title ? (
          <Text variant="captionStrong" maxFontSizeMultiplier={maxFontSizeMultiplier}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" color="foreground" maxFontSizeMultiplier={maxFontSizeMultiplier}>
          {message}
        </Text>
        {isActionBelow && actionButton}
      </View>
      {!isActionBelow && actionButton}
      {onDismiss && <IconButton variant="ghost" icon={X} label="Dismiss" onPress={onDismiss} />}
    </View>
  );
}
