import { useEffect, useMemo, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useIsMotionEnabled } from './useIsMotionEnabled';

const PHASES = Array.from({ length: 17 }, (_, index) => index / 16);

/** A sine wave around `center` that loops on the native thread, and rests there while inactive. */
export function useOscillation(
  isActive: boolean,
  {
    center,
    amplitude,
    periodMs,
  }: { center: number; amplitude: number; periodMs: number },
): Animated.AnimatedInterpolation<number> {
  const isRunning = useIsMotionEnabled() && isActive;
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const loop = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: periodMs,
        easing: Easing.linear,
        isInteraction: false,
        useNativeDriver: true,
      }),
    );
    loop.start();
    return () => {
      loop.stop();
      phase.setValue(0);
    };
  }, [isRunning, periodMs, phase]);

  return useMemo(
    () =>
      phase.interpolate({
        inputRange: PHASES,
        outputRange: PHASES.map(
          value => center + amplitude * Math.sin(2 * Math.PI * value),
        ),
      }),
    [amplitude, center, phase],
  );
}
