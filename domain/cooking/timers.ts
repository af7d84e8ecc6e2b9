export const MINUTE_MS = 60_000;

export interface TimerDefinition {
  /** Unique within one cooking session. */
  id: string;
  stepIndex: number;
  durationMs: number;
}

/** A running timer stores its end time, so it stays correct while the app is suspended or closed. */
export type CookingTimer = TimerDefinition &
  ({ state: 'running'; endsAt: number } | { state: 'paused'; remainingMs: number });

export function getRemainingMs(timer: CookingTimer, now: number): number {
  return timer.state === 'paused' ? timer.remainingMs : Math.max(timer.endsAt - now, 0);
}

export function hasTimerEnded(timer: CookingTimer, now: number): boolean {
  return timer.state === 'running' && timer.endsAt <= now;
}

function toDefinition({ id, stepIndex, durationMs }: TimerDefinition): TimerDefinition {
  return { id, stepIndex, durationMs };
}

export function startTimer(definition: TimerDefinition, now: number): CookingTimer {
  return { ...toDefinition(definition), state: 'running', endsAt: now + definition.durationMs };
}

export function pauseTimer(timer: CookingTimer, now: number): CookingTimer {
  return { ...toDefinition(timer), state: 'paused', remainingMs: getRemainingMs(timer, now) };
}

export function resumeTimer(timer: CookingTimer, now: number): CookingTimer {
  return { ...toDefinition(timer), state: 'running', endsAt: now + getRemainingMs(timer, now) };
}

/** Adds one minute. A timer that has ended runs for one minute from `now`. */
export function extendTimer(timer: CookingTimer, now: number): CookingTimer {
  const remainingMs = getRemainingMs(timer, now) + MINUTE_MS;
  return timer.state === 'paused' ? { ...timer, remainingMs } : { ...timer, endsAt: now + remainingMs };
}

/** Returns "8:42" or "1:05:00". Rounds up, so "0:00" appears only at the end. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.ceil(remainingMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const padDigits = (value: number) => String(value).padStart(2, '0');
  const prefix = hours > 0 ? `${hours}:${padDigits(minutes)}` : String(minutes);
  return `${prefix}:${padDigits(totalSeconds % 60)}`;
}
