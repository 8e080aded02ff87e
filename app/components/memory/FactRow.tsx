import { useNavigation } from '@react-navigation/native';
import { memo, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MemoryFact } from '../../../contract/fact';
import {
  CARD_PADDING,
  CARD_RADIUS,
  CARD_SHADOW,
  usePalette,
} from '../../context/theme';
import { formatDate } from '../../i18n/formatters';
import { useAppSelector } from '../../redux/hooks';
import { toLocalDateTime } from '../../utils/localTime';
import AppText from '../AppText';
import Divider from '../Divider';
import IconButton from '../IconButton';

interface FactRowProps {
  fact: MemoryFact;
  isFirst: boolean;
  isLast: boolean;
  onDelete: (fact: MemoryFact) => void;
}

/** Each row draws its own part of the category's card, so that the list stays virtualized. */
const FactRow: FC<FactRowProps> = ({ fact, isFirst, isLast, onDelete }) => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(state => state.device.today);
  const timeZone = useAppSelector(state => state.device.timeZone);
  const { date } = toLocalDateTime(fact.updatedAt, timeZone);

  return (
    <View
      style={[
        { backgroundColor: usePalette().card },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <Divider />}
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText>{fact.text}</AppText>
          <AppText variant="caption" color="secondaryText">
            {formatDate(i18n, date, today, 'shortDate')}
          </AppText>
        </View>
        <IconButton
          icon="create-outline"
          size={21}
          color="secondaryText"
          label={t('memory.editFact', { text: fact.text })}
          onPress={() => navigation.navigate('EditFact', { fact })}
        />
        <IconButton
          icon="trash-outline"
          size={21}
          color="secondaryText"
          label={t('memory.deleteFact', { text: fact.text })}
          onPress={() => onDelete(fact)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  first: {
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  last: {
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
    boxShadow: CARD_SHADOW,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: CARD_PADDING,
    paddingRight: 4,
    paddingVertical: 11,
  },
  texts: { flex: 1 },
});

export default memo(FactRow);
