import { memo, type FC } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { usePalette } from '../context/theme';
import { useOscillation } from '../hooks/useOscillation';
import OrbFace, { type OrbState } from './OrbFace';

interface OrbProps {
  /** The diameter of the outer ring. */
  size: number;
  state?: OrbState;
  /** The learner's voice level, 0 to 1. */
  inputLevel?: Animated.Value;
}

const FACE_RATIO = 0.66;
const RINGS = [
  { ratio: 1, opacity: 0.1, maxScale: 1.2 },
  { ratio: 0.83, opacity: 0.17, maxScale: 1.14 },
];

const Orb: FC<OrbProps> = ({ size, state = 'listening', inputLevel }) => {
  const palette = usePalette();
  const pulseScale = useOscillation(state === 'speaking', {
    center: 1,
    amplitude: 0.045,
    periodMs: 800,
  });
  const driftOffset = useOscillation(state === 'thinking', {
    center: 0,
    amplitude: size * 0.04,
    periodMs: 2200,
  });
  const backgroundColor =
    state === 'inactive' ? palette.inactiveOrbEnd : palette.decoration;

  return (
    <View aria-hidden style={[styles.orb, { width: size, height: size }]}>
      {RINGS.map(({ ratio, opacity, maxScale }) => {
        const scale =
          state === 'listening' && inputLevel
            ? inputLevel.interpolate({
                inputRange: [0, 1],
                outputRange: [1, maxScale],
              })
            : pulseScale;
        return (
          <Animated.View
            key={ratio}
            style={[
              styles.ring,
              {
                width: size * ratio,
                height: size * ratio,
                opacity,
                backgroundColor,
                transform: [{ scale }],
              },
            ]}
          />
        );
      })}
      <Animated.View
        style={{
          transform: [{ translateX: driftOffset }, { scale: pulseScale }],
        }}
      >
        <OrbFace size={size * FACE_RATIO} state={state} />
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  orb: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderRadius: 999 },
});

export default memo(Orb);
