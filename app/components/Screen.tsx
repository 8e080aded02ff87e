import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../context/theme';

interface ScreenProps extends PropsWithChildren {
  /** The tab bar already covers the bottom inset. */
  isTab?: boolean;
}

const Screen: FC<ScreenProps> = ({ isTab, children }) => {
  const insets = useSafeAreaInsets();
  const pageStyle = {
    backgroundColor: usePalette().page,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.page, pageStyle]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: 600 },
});

export default Screen;
