import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button, Card, IconButton, Text, type TextVariant } from '../../components';
import { useHouseholdServices } from '../../contexts/HouseholdContext';
import { extendTimer, formatCountdown, pauseTimer, resumeTimer, type CookingTimer } from '../../domain';
import { useRemainingMs } from '../../hooks/useRemainingMs';
import { MAX_PINNED_FONT_SCALE } from '../../theme';

/** The window width, at normal text size, from which the largest digits fit beside the buttons. */
const MIN_WIDTH_WITH_LARGE_DIGITS = 370;
const MAX_LENGTH_WITHOUT_HOURS = '59:59'.length;

/** Returns the largest type in which `countdown` fits beside the buttons. */
function chooseCountdownVariant(countdown: string, windowWidth: number): TextVariant {
  const hasHours = countdown.length > MAX_LENGTH_WITHOUT_HOURS;
  if (windowWidth >= MIN_WIDTH_WITH_LARGE_DIGITS) return hasHours ? 'display' : 'timer';
  return hasHours ? 'headline' : 'title';
}

function TimerLayout({
  label,
  remainingMs,
  children,
}: {
  label: string;
  remainingMs: number;
  children: ReactNode;
}) {
  const { width, fontScale } = useWindowDimensions();
  const countdown = formatCountdown(remainingMs);
  const variant = chooseCountdownVariant(countdown, width / fontScale);

  return (
    <Card className="flex-row flex-wrap items-center justify-between gap-2 px-4 py-3.5">
      <View accessible role="timer">
        <Text variant="caption">{label}</Text>
        <Text variant={variant} style={{ fontVariant: ['tabular-nums'] }}>
          {countdown}
        </Text>
      </View>
      <View className="grow flex-row items-center justify-end gap-2">{children}</View>
    </Card>
  );
}

export function IdleTimerCard({ durationMs, onStart }: { durationMs: number; onStart: () => void }) {
  return (
    <TimerLayout label="Timer" remainingMs={durationMs}>
      <IconButton variant="primary" size="large" icon={Play} isFilled label="Start timer" onPress={onStart} />
    </TimerLayout>
  );
}

export function ActiveTimerCard({ recipeId, timer }: { recipeId: string; timer: CookingTimer }) {
  const { saveTimer, removeTimer } = useHouseholdServices().cookingStore.getState();
  const remainingMs = useRemainingMs(timer);
  const isPaused = timer.state === 'paused';

  return (
    <TimerLayout label={isPaused ? 'Paused' : 'Timer'} remainingMs={remainingMs}>
      {isPaused ? (
        <IconButton
          variant="muted"
          icon={RotateCcw}
          label="Reset timer"
          onPress={() => removeTimer(recipeId, timer.id)}
        />
      ) : (
        <Button
          variant="secondary"
          size="small"
          label="+1 min"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          onPress={() => saveTimer(recipeId, extendTimer(timer, Date.now()))}
        />
      )}
      <IconButton
        variant="primary"
        size="large"
        icon={isPaused ? Play : Pause}
        isFilled
        label={isPaused ? 'Resume timer' : 'Pause timer'}
        onPress={() => saveTimer(recipeId, (isPaused ? resumeTimer : pauseTimer)(timer, Date.now()))}
      />
    </TimerLayout>
  );
}
