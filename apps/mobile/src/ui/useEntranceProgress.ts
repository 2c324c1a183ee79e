import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReduceMotion } from './useReduceMotion.ts';

const ENTRANCE_DURATION_MS = 220;

/** Animates from 0 to 1 when the component mounts, or jumps to 1 under Reduce Motion. */
export function useEntranceProgress(): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  const duration = useReduceMotion() ? 0 : ENTRANCE_DURATION_MS;
  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration,
      easing: Easing.bezier(0.2, 0, 0, 1),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress, duration]);
  return progress;
}
