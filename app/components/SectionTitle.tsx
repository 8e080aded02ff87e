import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

interface SectionTitleProps {
  title: string;
  icon?: IconName;
}

const SectionTitle: FC<SectionTitleProps> = ({ title, icon }) => (
  <View style={styles.row}>
    {icon && <Icon name={icon} size={15} color="secondaryText" />}
    <AppText
      role="heading"
      variant="detail"
      weight="semiBold"
      color="secondaryText"
      style={styles.title}
    >
      {title}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 4,
    paddingTop: 20,
    paddingBottom: 8,
  },
  title: { flexShrink: 1 },
});

export default SectionTitle;
