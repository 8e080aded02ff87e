import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatTime, formatTimer } from '../../i18n/formatters';
import { useAppSelector } from '../../redux/hooks';
import type { HistoryEntry } from '../../types/history';
import { toLocalDateTime } from '../../utils/localTime';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import Icon from '../Icon';

interface HistoryCardProps {
  entry: HistoryEntry;
  /** Shortens the summary, for a list. */
  isPreview?: boolean;
}

const HistoryCard: FC<HistoryCardProps> = ({ entry, isPreview }) => {
  const { t, i18n } = useTranslation();
  const timeZone = useAppSelector(state => state.device.timeZone);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText weight="bold" style={styles.text}>
          {formatTime(i18n, toLocalDateTime(entry.startedAt, timeZone).time)}
        </AppText>
        <Badge text={formatTimer(entry.durationSec)} />
      </View>
      <View style={styles.row}>
        {entry.summary === null && (
          <Icon name="hourglass-outline" size={16} color="secondaryText" />
        )}
        <AppText
          color={isPreview ? 'secondaryText' : 'text'}
          numberOfLines={isPreview ? 3 : undefined}
          style={styles.text}
        >
          {entry.summary ?? t('history.waiting')}
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
});

export default HistoryCard;
