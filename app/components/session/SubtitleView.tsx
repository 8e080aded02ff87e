import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE, PAGE_MARGIN } from '../../context/theme';
import type { SessionSnapshot } from '../../engine/types';
import { formatTimer } from '../../i18n/formatters';
import AppText from '../AppText';
import Badge from '../Badge';
import SessionOrb from './SessionOrb';
import { getSessionStatus } from './sessionStatus';
import SubtitleList from './SubtitleList';

interface SubtitleViewProps {
  snapshot: SessionSnapshot;
}

const SubtitleView: FC<SubtitleViewProps> = ({ snapshot }) => {
  const { t } = useTranslation();
  const status = getSessionStatus(snapshot);

  return (
    <>
      <View style={styles.header}>
        <SessionOrb size={64} status={status} />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="button"
            weight="bold"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {t('common.doran')}
          </AppText>
          <AppText
            testID="session-status"
            variant="detail"
            color="accent"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {t(`session.status.${status}`)}
          </AppText>
        </View>
        <Badge testID="session-timer" text={formatTimer(snapshot.elapsedSec)} />
      </View>
      <SubtitleList lines={snapshot.lines} />
      {status !== snapshot.activity && (
        <AppText
          variant="detail"
          color="secondaryText"
          isCentered
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.hint}
        >
          {t(`session.hint.${status}`)}
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 12,
  },
  titles: { flex: 1 },
  hint: { paddingHorizontal: PAGE_MARGIN, paddingTop: 8 },
});

export default SubtitleView;
