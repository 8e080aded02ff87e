import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useIsMotionEnabled } from './useIsMotionEnabled';
import { useSessionController } from './useSessionController';

const SMOOTHING_MS = 100;

/** The learner's voice level, 0 to 1. It changes too often to pass through redux. */
export function useInputLevel(): Animated.Value {
  const controller = useSessionController();
  const isMotionEnabled = useIsMotionEnabled();
  const [inputLevel] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!isMotionEnabled) {
      return undefined;
    }
    const unsubscribe = controller?.subscribeToInputLevel(toValue => {
      Animated.timing(inputLevel, {
        toValue,
        duration: SMOOTHING_MS,
        easing: Easing.linear,
        useNativeDriver: true,
      }).start();
    });
    return () => {
      unsubscribe?.();
      inputLevel.setValue(0);
    };
  }, [controller, inputLevel, isMotionEnabled]);

  return inputLevel;
}
