import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

/** Something that has just happened, and the milliseconds since. */
export interface Motion<Event> {
  event: Event;
  elapsed: Animated.Value;
}

/** A value that passes through `frames`, which are keyed by milliseconds, and rests at the last. */
export function keyframes<Value extends number | string>(
  { elapsed }: Motion<unknown>,
  frames: Record<number, Value>
): Animated.AnimatedInterpolation<Value> {
  return elapsed.interpolate({
    inputRange: Object.keys(frames).map(Number),
    outputRange: Object.values(frames) as number[] | string[],
    extrapolate: 'clamp',
  });
}

function useReducedMotion(): boolean {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const listener = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => listener.remove();
  }, []);
  return reduced;
}

/** Animates the latest event for `duration` ms. There is no motion for someone who wants less. */
export function useMotion<Event>(
  duration: number
): [Motion<Event> | undefined, (event: Event) => void] {
  const reduced = useReducedMotion();
  const [motion, setMotion] = useState<Motion<Event>>();

  useEffect(() => {
    if (!motion) return undefined;
    const animation = Animated.timing(motion.elapsed, {
      toValue: duration,
      duration,
      easing: Easing.linear,
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [motion, duration]);

  return [
    motion,
    (event) => setMotion(reduced ? undefined : { event, elapsed: new Animated.Value(0) }),
  ];
}
