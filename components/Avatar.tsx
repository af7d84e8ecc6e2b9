import { clsx } from 'clsx';
import { View } from 'react-native';
import { useMemberIndex } from '../hooks/useHousehold';
import { TONES, type Tone } from '../theme';
import { Badge } from './Badge';
import { Text } from './Text';

const MEMBER_TONES: Tone[] = ['primary', 'info', 'success', 'warning'];

/** Tones follow the order of joining, so that the first four members all differ. */
function useMemberTone(userId: string): Tone {
  return MEMBER_TONES[useMemberIndex(userId) % MEMBER_TONES.length] ?? 'primary';
}

interface MemberProps {
  name: string;
  /** Selects the tone, so that a member keeps it on every screen and after a rename. */
  userId: string;
}

export function Avatar({ name, userId, size = 40 }: MemberProps & { size?: number }) {
  const tone = TONES[useMemberTone(userId)];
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

export function getFirstName(name: string): string {
  const [firstName = ''] = name.trim().split(/\s+/);
  return firstName;
}

export function NameBadge({ name, userId }: MemberProps) {
  const tone = useMemberTone(userId);
  return <Badge label={getFirstName(name)} tone={tone} className="max-w-24" />;
}
