import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../redux/hooks';
import { selectHistoryEntry, selectUser } from '../../redux/selectors';
import TopicCard from './TopicCard';

const LastTopicCard: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastTopic = useAppSelector(selectUser)?.lastTopic;
  const entry = useAppSelector(
    state => lastTopic && selectHistoryEntry(state, lastTopic.sessionId),
  );

  function openLastSession(): void {
    if (entry) {
      navigation.navigate('SessionDetail', { entry });
    } else {
      navigation.navigate('Tabs', { screen: 'History' });
    }
  }

  if (!lastTopic) {
    return null;
  }
  return (
    <TopicCard
      icon="chatbubble-ellipses"
      caption={t('home.lastTime')}
      title={lastTopic.text}
      onPress={openLastSession}
    />
  );
};

export default LastTopicCard;
