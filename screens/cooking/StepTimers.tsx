import BellOff from 'lucide-react-native/icons/bell-off';
import { Banner } from '../../components';
import { useAdapters } from '../../contexts/AdaptersContext';
import type { Recipe, TimerDefinition } from '../../domain';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import type { CookingSession } from '../../stores/cookingStore';
import { ActiveTimerCard, IdleTimerCard } from './TimerCard';

function NotificationsOffBanner() {
  const { system } = useAdapters();
  const { permission } = useNotificationPermission();
  if (permission !== 'denied') return null;

  return (
    <Banner
      tone="warning"
      icon={BellOff}
      message="Notifications are off, so keep Sorrel open to see timers end."
      action={{ label: 'Settings', onPress: () => void system.openSettings() }}
    />
  );
}

interface StepTimersProps {
  recipe: Recipe;
  session: CookingSession;
  onStart: (definition: TimerDefinition) => void;
}

/** The current step's timers: first the recipe's, then those that the cook added. */
export function StepTimers({ recipe, session, onStart }: StepTimersProps) {
  const activeTimers = session.timers.filter(({ stepIndex }) => stepIndex === session.stepIndex);
  const recipeTimers = recipe.timers
    .filter(({ stepIndex }) => stepIndex === session.stepIndex)
    .map(({ stepIndex, seconds }, index) => ({
      id: `${stepIndex}/${index}`,
      stepIndex,
      durationMs: seconds * 1000,
    }));
  const addedTimers = activeTimers.filter((timer) => !recipeTimers.some(({ id }) => id === timer.id));

  return (
    <>
      {[...recipeTimers, ...addedTimers].map((definition) => {
        const timer = activeTimers.find(({ id }) => id === definition.id);
        return timer ? (
          <ActiveTimerCard key={timer.id} recipeId={recipe.id} timer={timer} />
        ) : (
          <IdleTimerCard
            key={definition.id}
            durationMs={definition.durationMs}
            onStart={() => onStart(definition)}
          />
        );
      })}
      {activeTimers.length > 0 && <NotificationsOffBanner />}
    </>
  );
}
