import { clsx } from 'clsx';
import { View } from 'react-native';
import { TONES, type Tone } from '../theme';
import { Badge } from './Badge';
import { pickBySeed } from './pickBySeed';
import { Text } from './Text';

const MEMBER_TONES: [Tone, ...Tone[]] = ['primary', 'info', 'success', 'warning'];

interface MemberProps {
  name: string;
  /** Selects the tone, so that a member keeps it on every screen and after a rename. */
  userId: string;
}

export function Avatar({ name, userId, size = 40 }: MemberProps & { size?: number }) {
  const tone = TONES[pickBySeed(MEMBER_TONES, userId)];
  const [initial = ''] = name.trim();

  return (
    <View
      aria-hidden
      className={clsx('items-center justify-center rounded-full', tone.className)}
      style={{ width: size, height: size }}
    >
      <Text variant={size >= 56 ? 'headline' : 'card'} color={tone.color} allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

/** A member's first name. */
export function NameBadge({ name, userId }: MemberProps) {
  const [firstName = ''] = name.trim().split(/\s+/);
  return <Badge label={firstName} tone={pickBySeed(MEMBER_TONES, userId)} className="max-w-24" />;
}
