import { useEffect } from 'react';
import { Button, Dialog, formatStepText, Text } from '../../components';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useHouseholdServices } from '../../contexts/HouseholdContext';
import { extendTimer, hasTimerEnded, type CookingTimer } from '../../domain';
import { useCookingStore } from '../../hooks/useCookingStore';
import { useNow } from '../../hooks/useNow';
import { useRecipes } from '../../hooks/useRecipes';
import { useTimerNotifications } from '../../hooks/useTimerNotifications';
import { useUnitSystem } from '../../hooks/useUnitSystem';
import type { CookingSession } from '../../stores/cookingStore';

/** `setTimeout` overflows above 2^31 ms, so a longer wait is split. */
const MAX_TIMEOUT_MS = 3_600_000;

function EndedTimerDialog({ session, timer }: { session: CookingSession; timer: CookingTimer }) {
  const { haptics } = useAdapters();
  const { saveTimer, removeTimer } = useHouseholdServices().cookingStore.getState();
  const unitSystem = useUnitSystem();
  const stepText = useRecipes().recipesById.get(session.recipeId)?.steps[timer.stepIndex];
  const dismissTimer = () => removeTimer(session.recipeId, timer.id);

  useEffect(() => {
    haptics.trigger('warning');
  }, [haptics]);

  return (
    <Dialog
      isOpen
      title="Time's up"
      message={`${session.title}, step ${timer.stepIndex + 1}`}
      confirmLabel="Done"
      cancelLabel={null}
      onConfirm={dismissTimer}
      onClose={dismissTimer}
    >
      {stepText ? <Text variant="bodyMedium">{formatStepText(stepText, unitSystem)}</Text> : null}
      <Button
        variant="secondary"
        label="1 more minute"
        onPress={() => saveTimer(session.recipeId, extendTimer(timer, Date.now()))}
        className="-mb-2.5"
      />
    </Dialog>
  );
}

/** Announces each timer that ends: with a dialog over any screen, and with a notification. */
export function TimerAlerts() {
  useTimerNotifications();
  const sessions = useCookingStore((state) => state.sessions);
  const [next] = sessions
    .flatMap((session) =>
      session.timers.filter((timer) => timer.state === 'running').map((timer) => ({ session, timer })),
    )
    .sort((first, second) => first.timer.endsAt - second.timer.endsAt);
  const now = useNow((time) =>
    next && !hasTimerEnded(next.timer, time) ? Math.min(next.timer.endsAt - time, MAX_TIMEOUT_MS) : null,
  );

  if (!next || !hasTimerEnded(next.timer, now)) return null;
  return <EndedTimerDialog key={`${next.session.recipeId}/${next.timer.id}`} {...next} />;
}
