import { usePreventRemove } from '@react-navigation/native';
import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../components/Button';
import ConfirmSheet from '../components/ConfirmSheet';
import DoubleTapGuard from '../components/DoubleTapGuard';
import Screen from '../components/Screen';
import ScreenFooter from '../components/ScreenFooter';
import RoundControl from '../components/session/RoundControl';
import SubtitleView from '../components/session/SubtitleView';
import VoiceView from '../components/session/VoiceView';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { selectUser } from '../redux/selectors';
import {
  endSession,
  resumeSession,
  setMuted,
} from '../redux/thunks/sessionControlThunks';

const SessionScreen: FC = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const snapshot = useAppSelector(state => state.session.snapshot);
  const subtitlesDefault = useAppSelector(
    state => selectUser(state)?.subtitlesDefault ?? true,
  );
  const [hasSubtitles, setHasSubtitles] = useState(subtitlesDefault);
  const [isEndSheetOpen, setIsEndSheetOpen] = useState(false);
  // Android's back asks first.
  usePreventRemove(snapshot?.endReason === null, () => setIsEndSheetOpen(true));

  if (!snapshot) {
    return null;
  }
  const { muted } = snapshot;

  return (
    <Screen>
      {hasSubtitles && snapshot.state !== 'countdown' ? (
        <SubtitleView snapshot={snapshot} />
      ) : (
        <VoiceView snapshot={snapshot} />
      )}
      <ScreenFooter>
        {snapshot.pauseReason && (
          <Button
            icon="play"
            label={t('session.resume')}
            onPress={() => dispatch(resumeSession())}
          />
        )}
        <DoubleTapGuard style={styles.controls}>
          <RoundControl
            icon={muted ? 'mic-off' : 'mic-outline'}
            label={t(muted ? 'session.unmute' : 'session.mute')}
            tone={muted ? 'active' : 'neutral'}
            onPress={() => dispatch(setMuted(!muted))}
          />
          <RoundControl
            icon="close"
            label={t('session.end')}
            tone="danger"
            onPress={() => dispatch(endSession())}
          />
          <RoundControl
            icon={
              hasSubtitles ? 'chatbox-ellipses' : 'chatbox-ellipses-outline'
            }
            label={t('session.subtitles')}
            tone={hasSubtitles ? 'active' : 'neutral'}
            isChecked={hasSubtitles}
            onPress={() => setHasSubtitles(!hasSubtitles)}
          />
        </DoubleTapGuard>
      </ScreenFooter>
      <ConfirmSheet
        isOpen={isEndSheetOpen}
        title={t('session.endTitle')}
        body={t('session.endBody')}
        confirmLabel={t('session.endConfirm')}
        cancelLabel={t('session.keepTalking')}
        onConfirm={() => dispatch(endSession())}
        onClose={() => setIsEndSheetOpen(false)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 4,
    paddingTop: 4,
  },
});

export default SessionScreen;
