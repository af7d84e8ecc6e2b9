/** Reanimated skips an animation that uses this configuration when the system asks for reduced motion. */
export const SPRING = { damping: 30, stiffness: 380, mass: 0.9 };
