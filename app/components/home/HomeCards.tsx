import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  selectHistoryEntry,
  selectNudgeTopic,
  selectStartBlocker,
  selectUser,
  type StartBlocker,
} from '../../redux/selectors';
import { requestSession } from '../../redux/thunks/sessionThunks';
import type { IconName } from '../Icon';
import Notice from '../Notice';
import TopicCard from './TopicCard';

const BLOCKER_ICONS: Record<StartBlocker, IconName> = {
  deletionPending: 'trash',
  offline: 'cloud-offline',
  connectionFailed: 'alert-circle',
  microphoneDenied: 'mic-off',
};

/** The cards above Start: the last topic, then today's nudge or the reason Start is blocked. */
const HomeCards: FC = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const blocker = useAppSelector(selectStartBlocker);
  const nudgeTopic = useAppSelector(selectNudgeTopic);
  const lastTopic = useAppSelector(selectUser)?.lastTopic;
  const lastEntry = useAppSelector(
    state => lastTopic && selectHistoryEntry(state, lastTopic.sessionId),
  );

  function openLastSession(): void {
    if (lastEntry) {
      navigation.navigate('SessionDetail', { entry: lastEntry });
    } else {
      navigation.navigate('Tabs', { screen: 'History' });
    }
  }

  return (
    <>
      {lastTopic && (
        <TopicCard
          icon="chatbubble-ellipses"
          caption={t('home.lastTime')}
          title={lastTopic.text}
          onPress={openLastSession}
        />
      )}
      {nudgeTopic && !blocker && (
        <TopicCard
          icon="hand-left"
          caption={t('home.nudgeCaption')}
          title={t('home.nudgeTitle')}
          onPress={() => dispatch(requestSession(nudgeTopic))}
        />
      )}
      {blocker && (
        <Notice
          icon={BLOCKER_ICONS[blocker]}
          title={t(`home.blockers.${blocker}.title`)}
          body={t(`home.blockers.${blocker}.body`)}
        />
      )}
    </>
  );
};

export default HomeCards;
