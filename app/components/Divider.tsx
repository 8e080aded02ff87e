import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_PADDING, usePalette } from '../context/theme';

const Divider: FC = () => (
  <View style={[styles.divider, { backgroundColor: usePalette().border }]} />
);

const styles = StyleSheet.create({
  divider: { height: 1, marginHorizontal: CARD_PADDING },
});

export default Divider;
