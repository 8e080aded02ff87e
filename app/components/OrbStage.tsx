import {
  useState,
  type FC,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

interface OrbStageProps extends PropsWithChildren {
  maxOrbSize: number;
  renderOrb: (size: number) => ReactNode;
}

const MIN_ORB_SIZE = 64;

/** Centers an orb above `children`, and gives the orb the height that is left. */
const OrbStage: FC<OrbStageProps> = ({ maxOrbSize, renderOrb, children }) => {
  const [orbSize, setOrbSize] = useState(maxOrbSize);

  return (
    <View style={styles.stage}>
      <View
        style={[styles.orbSlot, { maxHeight: maxOrbSize }]}
        onLayout={event =>
          setOrbSize(Math.max(MIN_ORB_SIZE, event.nativeEvent.layout.height))
        }
      >
        <View style={styles.orb}>{renderOrb(orbSize)}</View>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'center', gap: 4, paddingVertical: 8 },
  orbSlot: {
    flexGrow: 1,
    flexBasis: MIN_ORB_SIZE,
    minHeight: MIN_ORB_SIZE,
    marginBottom: 12,
  },
  // Out of the flow, so that the orb's size does not feed back into the slot's height.
  orb: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default OrbStage;
