import { useEffect, useState, type FC } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export const DOUBLE_TAP_TIMEOUT_MS = 400;

/** Ignores touches just after it mounts, for controls that appear where the learner has tapped. */
const DoubleTapGuard: FC<ViewProps> = ({ style, ...viewProps }) => {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  // Without `collapsable`, React Native would flatten the view and remount its native children.
  return (
    <View
      {...viewProps}
      collapsable={false}
      style={[style, isBlocking && styles.blocking]}
    />
  );
};

const styles = StyleSheet.create({
  blocking: { pointerEvents: 'none' },
});

export default DoubleTapGuard;
