import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/theme';
import { useAppSelector } from '../../redux/hooks';
import { selectProgress } from '../../redux/selectors';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';

const ProgressCard: FC = () => {
  const { t } = useTranslation();
  const palette = usePalette();
  const { todaySec, goalSec, streakDays } = useAppSelector(selectProgress);
  const percent = Math.min(100, (100 * todaySec) / goalSec);

  return (
    <Card style={styles.card}>
      <View accessible style={styles.today}>
        <AppText variant="caption" color="secondaryText">
          {t('home.today')}
        </AppText>
        <View style={styles.figure}>
          <AppText
            testID="today-minutes"
            variant="heading"
            style={styles.minutes}
          >
            {Math.floor(todaySec / 60)}{' '}
            <AppText variant="detail" color="secondaryText">
              {t('home.goal', { minutes: Math.round(goalSec / 60) })}
            </AppText>
          </AppText>
          {percent === 100 && (
            <Icon name="checkmark-circle" size={20} color="correction" />
          )}
        </View>
        <View style={[styles.track, { backgroundColor: palette.tint }]}>
          <View
            style={[
              styles.bar,
              { width: `${percent}%`, backgroundColor: palette.decoration },
            ]}
          />
        </View>
      </View>
      <View accessible style={[styles.streak, { borderColor: palette.border }]}>
        <View style={styles.figure}>
          <Icon
            name="flame"
            size={22}
            color={streakDays > 0 ? 'flame' : 'controlOutline'}
          />
          <AppText testID="streak-days" variant="heading">
            {t('home.streakCount', { days: streakDays })}
          </AppText>
        </View>
        <AppText variant="caption" color="secondaryText" isCentered>
          {t('home.streakLabel')}
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 18 },
  today: { flex: 1 },
  figure: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  minutes: { flexShrink: 1 },
  track: { marginTop: 6, borderRadius: 4, overflow: 'hidden' },
  bar: { height: 8, borderRadius: 4 },
  streak: {
    minWidth: 94,
    maxWidth: '45%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 16,
    borderLeftWidth: 1,
  },
});

export default ProgressCard;
