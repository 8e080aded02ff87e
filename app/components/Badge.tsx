import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../context/theme';
import AppText from './AppText';

interface BadgeProps {
  text: string;
  testID?: string;
}

const Badge: FC<BadgeProps> = ({ text, testID }) => (
  <View style={[styles.badge, { backgroundColor: usePalette().tint }]}>
    <AppText
      testID={testID}
      variant="detail"
      weight="semiBold"
      color="accent"
      style={styles.text}
    >
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 12, paddingVertical: 4, borderRadius: 999 },
  text: { fontVariant: ['tabular-nums'] },
});

export default Badge;
