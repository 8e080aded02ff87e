import { useId, type FC } from 'react';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import { usePalette } from '../context/theme';

export type OrbState = 'listening' | 'thinking' | 'speaking' | 'inactive';

interface OrbFaceProps {
  size: number;
  state: OrbState;
}

const OPEN_EYES = 'M35 39v7M65 39v7';
const SMILE = 'M39 61q11 11 22 0';

/** Paths in a 100 by 100 view box. */
const FEATURES: Record<OrbState, { eyes: string; mouth: string }> = {
  listening: { eyes: OPEN_EYES, mouth: SMILE },
  thinking: { eyes: 'M39 35v5M69 35v5', mouth: 'M47 64q7 2 13-2' },
  speaking: { eyes: OPEN_EYES, mouth: 'M41 61h18a9 9 0 0 1-18 0z' },
  inactive: { eyes: 'M29 44q6 5 12 0M59 44q6 5 12 0', mouth: 'M44 64h12' },
};

const OrbFace: FC<OrbFaceProps> = ({ size, state }) => {
  const palette = usePalette();
  const gradientId = useId();
  const isInactive = state === 'inactive';
  const { eyes, mouth } = FEATURES[state];

  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <LinearGradient id={gradientId} x1="0.15" y1="0.1" x2="0.85" y2="0.9">
          <Stop
            offset="0"
            stopColor={isInactive ? palette.inactiveOrbStart : palette.orbStart}
          />
          <Stop
            offset="1"
            stopColor={isInactive ? palette.inactiveOrbEnd : palette.orbEnd}
          />
        </LinearGradient>
      </Defs>
      <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
      <Path
        d={eyes}
        fill="none"
        stroke={palette.onButton}
        strokeWidth={isInactive ? 4 : 7.5}
        strokeLinecap="round"
      />
      <Path
        d={mouth}
        fill={state === 'speaking' ? palette.onButton : 'none'}
        stroke={palette.onButton}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
};

export default OrbFace;
