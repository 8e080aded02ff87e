import {
  useState,
  type FC,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

interface OrbStageProps extends PropsWithChildren {
  maxOrbSize: number;
  /** Omits the orb if too little height is left. */
  isOrbOptional?: boolean;
  renderOrb: (size: number) => ReactNode;
}

const MIN_ORB_SIZE = 64;

/** Centers an orb above `children`, and gives the orb the height that is left. */
const OrbStage: FC<OrbStageProps> = ({
  maxOrbSize,
  isOrbOptional,
  renderOrb,
  children,
}) => {
  const [orbSize, setOrbSize] = useState(maxOrbSize);
  const isOrbOmitted = isOrbOptional && orbSize < MIN_ORB_SIZE;
  const minHeight = isOrbOptional ? 0 : MIN_ORB_SIZE;

  return (
    <View style={styles.stage}>
      <View
        style={[styles.orbSlot, { minHeight, maxHeight: maxOrbSize }]}
        onLayout={event => setOrbSize(event.nativeEvent.layout.height)}
      >
        {!isOrbOmitted && <View style={styles.orb}>{renderOrb(orbSize)}</View>}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'center', gap: 4, paddingBottom: 8 },
  orbSlot: { flexGrow: 1, marginBottom: 12 },
  // Out of the flow, so that the orb's size does not feed back into the slot's height.
  orb: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default OrbStage;
