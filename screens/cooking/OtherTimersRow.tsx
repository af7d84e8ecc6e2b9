import { useNavigation } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import TimerIcon from 'lucide-react-native/icons/timer';
import { View } from 'react-native';
import { Chip, ChipRow, Icon } from '../../components';
import { formatCountdown, type CookingTimer } from '../../domain';
import { useCookingStore } from '../../hooks/useCookingStore';
import { useRemainingMs } from '../../hooks/useRemainingMs';
import type { CookingSession } from '../../stores/cookingStore';

function TimerChip({ label, timer, onPress }: { label: string; timer: CookingTimer; onPress: () => void }) {
  const text = `${formatCountdown(useRemainingMs(timer))} · ${label}`;
  const isPaused = timer.state === 'paused';

  return (
    <Chip
      label={text}
      aria-label={`${text}, ${isPaused ? 'paused' : 'running'} timer`}
      leading={<Icon icon={isPaused ? Pause : TimerIcon} color="primary" size={16} />}
      onPress={onPress}
    />
  );
}

interface OtherTimersRowProps {
  session: CookingSession;
  onSelectStep: (stepIndex: number) => void;
}

/** The timers of the other steps and of other recipes in progress. Each leads to its step. */
export function OtherTimersRow({ session, onSelectStep }: OtherTimersRowProps) {
  const navigation = useNavigation();
  const sessions = useCookingStore((state) => state.sessions);
  const saveSession = useCookingStore((state) => state.saveSession);

  function openOtherRecipe(other: CookingSession, stepIndex: number) {
    saveSession({ ...other, stepIndex });
    navigation.navigate('Cooking', { recipeId: other.recipeId, servings: other.servings });
  }

  const stepChips = session.timers
    .filter(({ stepIndex }) => stepIndex !== session.stepIndex)
    .map((timer) => (
      <TimerChip
        key={timer.id}
        label={`Step ${timer.stepIndex + 1}`}
        timer={timer}
        onPress={() => onSelectStep(timer.stepIndex)}
      />
    ));
  const recipeChips = sessions
    .filter(({ recipeId }) => recipeId !== session.recipeId)
    .flatMap((other) =>
      other.timers.map((timer) => (
        <TimerChip
          key={`${other.recipeId}/${timer.id}`}
          label={other.title}
          timer={timer}
          onPress={() => openOtherRecipe(other, timer.stepIndex)}
        />
      )),
    );
  if (stepChips.length + recipeChips.length === 0) return null;

  return (
    <View className="-mx-5 -my-1">
      <ChipRow>
        {stepChips}
        {recipeChips}
      </ChipRow>
    </View>
  );
}
