import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { PAGE_MARGIN } from '../context/theme';

/** Pins a screen's main action below its scrolling content. */
const ScreenFooter: FC<PropsWithChildren> = ({ children }) => (
  <View style={styles.footer}>{children}</View>
);

const styles = StyleSheet.create({
  footer: {
    gap: 12,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 8,
    paddingBottom: 16,
  },
});

export default ScreenFooter;
