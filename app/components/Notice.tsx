import type { FC } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CARD_PADDING, COMPACT_FONT_SCALE, usePalette } from '../context/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

interface NoticeProps {
  icon: IconName;
  title: string;
  body?: string;
  isDanger?: boolean;
  style?: StyleProp<ViewStyle>;
}

const Notice: FC<NoticeProps> = ({ icon, title, body, isDanger, style }) => {
  const palette = usePalette();
  const color = isDanger ? 'danger' : 'accent';
  const backgroundColor = isDanger ? palette.dangerTint : palette.tint;

  return (
    <View
      aria-live="polite"
      style={[styles.notice, { backgroundColor }, style]}
    >
      <Icon name={icon} size={20} color={color} />
      <View style={styles.texts}>
        <AppText
          weight="semiBold"
          color={color}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </AppText>
        {body !== undefined && (
          <AppText
            variant="detail"
            color="secondaryText"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {body}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 12,
    borderRadius: 14,
  },
  texts: { flex: 1 },
});

export default Notice;
