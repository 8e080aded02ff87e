import { useNavigation } from '@react-navigation/native';
import { memo, type FC } from 'react';
import { StyleSheet } from 'react-native';
import type { HistoryEntry } from '../../types/history';
import Touchable from '../Touchable';
import HistoryCard from './HistoryCard';

interface HistoryRowProps {
  entry: HistoryEntry;
  isFirst: boolean;
}

const HistoryRow: FC<HistoryRowProps> = ({ entry, isFirst }) => {
  const navigation = useNavigation();

  return (
    <Touchable
      testID="history-entry"
      onPress={() => navigation.navigate('SessionDetail', { entry })}
      style={!isFirst && styles.spaced}
    >
      <HistoryCard entry={entry} isPreview />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  spaced: { marginTop: 10 },
});

export default memo(HistoryRow);
