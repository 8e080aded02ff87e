import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useMutation } from '../../hooks/useMutation';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  selectNudgeTopic,
  selectStartBlocker,
  type StartBlocker,
} from '../../redux/selectors';
import { syncAccount } from '../../redux/thunks/accountThunks';
import { requestSession } from '../../redux/thunks/sessionThunks';
import Button from '../Button';
import ErrorText from '../ErrorText';
import type { IconName } from '../Icon';
import Notice from '../Notice';
import ScreenFooter from '../ScreenFooter';
import TopicCard from './TopicCard';

const BLOCKER_ICONS: Record<StartBlocker, IconName> = {
  deletionPending: 'trash',
  offline: 'cloud-offline',
  connectionFailed: 'alert-circle',
  microphoneDenied: 'mic-off',
};

/** Start, under today's nudge or the reason that it is blocked. */
const StartPanel: FC = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const blocker = useAppSelector(selectStartBlocker);
  const nudgeTopic = useAppSelector(selectNudgeTopic);
  const isRetry =
    blocker === 'connectionFailed' || blocker === 'deletionPending';
  const isOnline = useAppSelector(state => state.device.isOnline);
  const { runMutation, isPending, errorMessage } = useMutation(() =>
    dispatch(isRetry ? syncAccount() : requestSession(null)),
  );

  return (
    <ScreenFooter>
      {blocker && (
        <Notice
          icon={BLOCKER_ICONS[blocker]}
          title={t(`home.blockers.${blocker}.title`)}
          body={t(`home.blockers.${blocker}.body`)}
        />
      )}
      {!blocker && nudgeTopic && (
        <TopicCard
          icon="hand-left"
          caption={t('home.nudgeCaption')}
          title={t('home.nudgeTitle')}
          onPress={() => dispatch(requestSession(nudgeTopic))}
        />
      )}
      {errorMessage && <ErrorText message={errorMessage} isCentered />}
      <Button
        label={t(isRetry ? 'common.retry' : 'home.start')}
        icon={isRetry ? 'refresh' : 'mic'}
        variant={blocker === 'microphoneDenied' ? 'dimmed' : 'primary'}
        isDisabled={!isOnline}
        isBusy={isPending}
        onPress={runMutation}
      />
    </ScreenFooter>
  );
};

export default StartPanel;
