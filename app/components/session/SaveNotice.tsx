import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_SUMMARIZED_SESSION_SEC } from '../../../contract/limits';
import { LEVELS } from '../../../contract/primitives';
import type { SessionSnapshot } from '../../engine/types';
import Notice from '../Notice';

interface SaveNoticeProps {
  snapshot: SessionSnapshot;
}

/** The progress of the save, or the level change that it returned. */
const SaveNotice: FC<SaveNoticeProps> = ({ snapshot }) => {
  const { t } = useTranslation();
  const levelChange = snapshot.saveResult?.levelChange;

  if (snapshot.elapsedSec < MIN_SUMMARIZED_SESSION_SEC) {
    return (
      <Notice
        icon="timer-outline"
        title={t('summary.tooShortTitle')}
        body={t('summary.tooShortBody', {
          seconds: MIN_SUMMARIZED_SESSION_SEC,
        })}
        style={styles.notice}
      />
    );
  }
  if (snapshot.state === 'ending') {
    return (
      <Notice
        icon="hourglass-outline"
        title={t('summary.saving')}
        style={styles.notice}
      />
    );
  }
  if (snapshot.state === 'failed') {
    return (
      <Notice
        icon="cloud-upload-outline"
        title={t('summary.savedLaterTitle')}
        body={t('summary.savedLaterBody')}
        style={styles.notice}
      />
    );
  }
  if (!levelChange) {
    return null;
  }
  const isUp =
    LEVELS.indexOf(levelChange.to) > LEVELS.indexOf(levelChange.from);
  return (
    <Notice
      icon={isUp ? 'trending-up' : 'leaf-outline'}
      title={t(isUp ? 'summary.levelUp' : 'summary.levelDown', {
        from: t(`levels.${levelChange.from}`),
        to: t(`levels.${levelChange.to}`),
      })}
      style={styles.notice}
    />
  );
};

const styles = StyleSheet.create({
  notice: { marginTop: 16 },
});

export default SaveNotice;
