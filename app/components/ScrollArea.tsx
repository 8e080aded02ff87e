import type { FC } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { PAGE_MARGIN } from '../context/theme';

/** Scrolls inside the page margins. It takes focus, so that a keyboard can scroll plain text. */
const ScrollArea: FC<ScrollViewProps> = ({
  contentContainerStyle,
  ...scrollViewProps
}) => (
  <ScrollView
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    {...scrollViewProps}
    contentContainerStyle={[styles.content, contentContainerStyle]}
  />
);

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: PAGE_MARGIN,
    paddingBottom: PAGE_MARGIN,
  },
});

export default ScrollArea;
