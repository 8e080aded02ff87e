import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useAppDispatch } from '../redux/hooks';
import { subscribeToInputLevel } from '../redux/thunks/sessionControlThunks';
import { useIsMotionEnabled } from './useIsMotionEnabled';

const SMOOTHING_MS = 100;

/** The learner's voice level, 0 to 1. It changes too often to pass through redux. */
export function useInputLevel(): Animated.Value {
  const dispatch = useAppDispatch();
  const isMotionEnabled = useIsMotionEnabled();
  const [inputLevel] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!isMotionEnabled) {
      return undefined;
    }
    const unsubscribe = dispatch(
      subscribeToInputLevel(toValue => {
        Animated.timing(inputLevel, {
          toValue,
          duration: SMOOTHING_MS,
          easing: Easing.linear,
          useNativeDriver: true,
        }).start();
      }),
    );
    return () => {
      unsubscribe?.();
      inputLevel.setValue(0);
    };
  }, [dispatch, inputLevel, isMotionEnabled]);

  return inputLevel;
}
