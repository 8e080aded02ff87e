import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SessionSnapshot } from '../../engine/types';
import { formatTimer } from '../../i18n/formatters';
import AppText from '../AppText';
import Badge from '../Badge';
import Icon from '../Icon';
import OrbStage from '../OrbStage';
import ScrollArea from '../ScrollArea';
import SessionOrb from './SessionOrb';
import { getSessionStatus } from './sessionStatus';

interface VoiceViewProps {
  snapshot: SessionSnapshot;
}

/** The countdown, and the session without subtitles. */
const VoiceView: FC<VoiceViewProps> = ({ snapshot }) => {
  const { t } = useTranslation();
  const status = getSessionStatus(snapshot);
  const isCountdown = snapshot.state === 'countdown';

  return (
    <ScrollArea contentContainerStyle={styles.content}>
      <View style={styles.timer}>
        {!isCountdown && (
          <Badge
            testID="session-timer"
            text={formatTimer(snapshot.elapsedSec)}
          />
        )}
      </View>
      <OrbStage
        maxOrbSize={264}
        renderOrb={size => <SessionOrb size={size} status={status} />}
      >
        <AppText
          testID={isCountdown ? 'countdown' : 'session-status'}
          variant="title"
          isCentered
          style={isCountdown ? styles.countdown : styles.status}
        >
          {isCountdown ? snapshot.countdownSec : t(`session.status.${status}`)}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {t(isCountdown ? 'session.getReady' : `session.hint.${status}`)}
        </AppText>
      </OrbStage>
      {!snapshot.pauseReason && (
        <View style={styles.lockHint}>
          <Icon name="lock-closed-outline" size={15} color="secondaryText" />
          <AppText
            variant="caption"
            color="secondaryText"
            style={styles.lockText}
          >
            {t('session.lockHint')}
          </AppText>
        </View>
      )}
    </ScrollArea>
  );
};

const styles = StyleSheet.create({
  content: { paddingTop: 30, paddingBottom: 8 },
  timer: { minHeight: 28, alignItems: 'flex-end' },
  countdown: { fontSize: 64, lineHeight: 76 },
  status: { marginTop: 8 },
  lockHint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: 8,
  },
  lockText: { flexShrink: 1 },
});

export default VoiceView;
