import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../AppText';
import Card from '../Card';
import Icon, { type IconName } from '../Icon';
import IconTile from '../IconTile';
import Touchable from '../Touchable';

interface TopicCardProps {
  icon: IconName;
  caption: string;
  title: string;
  onPress: () => void;
}

const TopicCard: FC<TopicCardProps> = ({ icon, caption, title, onPress }) => (
  <Touchable onPress={onPress}>
    <Card style={styles.card}>
      <IconTile name={icon} />
      <View style={styles.texts}>
        <AppText variant="caption" color="secondaryText">
          {caption}
        </AppText>
        <AppText weight="semiBold" numberOfLines={1}>
          {title}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="secondaryText" />
    </Card>
  </Touchable>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 14,
  },
  texts: { flex: 1 },
});

export default TopicCard;
