import {
  extendTimer,
  formatCountdown,
  getRemainingMs,
  hasTimerEnded,
  MINUTE_MS,
  pauseTimer,
  resumeTimer,
  startTimer,
} from './timers';

const toMs = (minutes) => minutes * MINUTE_MS;
const TEN_MINUTE_TIMER = startTimer({ id: 'pasta', stepIndex: 0, durationMs: toMs(10) }, 0);

describe('timers', () => {
  it('has 6 of 10 minutes left after 4', () => {
    expect(getRemainingMs(TEN_MINUTE_TIMER, toMs(4))).toBe(toMs(6));
  });

  it('stops at 0', () => {
    expect(getRemainingMs(TEN_MINUTE_TIMER, toMs(11))).toBe(0);
  });

  it('ends exactly at its end time', () => {
    expect([toMs(10) - 1, toMs(10)].map((now) => hasTimerEnded(TEN_MINUTE_TIMER, now))).toEqual([
      false,
      true,
    ]);
  });

  it('does not count the time while it is paused', () => {
    const timer = resumeTimer(pauseTimer(TEN_MINUTE_TIMER, toMs(4)), toMs(30));

    expect(getRemainingMs(timer, toMs(31))).toBe(toMs(5));
  });

  it('adds a minute to a running timer', () => {
    expect(extendTimer(TEN_MINUTE_TIMER, toMs(4))).toMatchObject({ endsAt: toMs(11) });
  });

  it('adds a minute to a paused timer without resuming it', () => {
    const timer = extendTimer(pauseTimer(TEN_MINUTE_TIMER, toMs(4)), toMs(5));

    expect(timer).toMatchObject({ state: 'paused', remainingMs: toMs(7) });
  });

  it('runs an ended timer for one minute from now', () => {
    expect(extendTimer(TEN_MINUTE_TIMER, toMs(15))).toMatchObject({ endsAt: toMs(16) });
  });
});

test.each([
  [0, '0:00'],
  [1, '0:01'],
  [522_000, '8:42'],
  [toMs(65), '1:05:00'],
])('formatCountdown(%i) is %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});
