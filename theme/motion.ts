/** Reanimated skips an animation that uses this configuration when the system asks for reduced motion. */
export const SPRING = { damping: 30, stiffness: 380, mass: 0.9 };

const MOMENTUM_SECONDS = 0.1;

/** Returns where a released drag would come to rest. `velocity` is in points per second. */
export function projectOffset(offset: number, velocity: number): number {
  'worklet';
  return offset + velocity * MOMENTUM_SECONDS;
}
