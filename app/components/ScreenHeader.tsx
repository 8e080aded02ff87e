import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { PAGE_MARGIN } from '../context/theme';
import AppText from './AppText';
import IconButton from './IconButton';

interface ScreenHeaderProps {
  title: string;
}

/** The title and back button of a pushed screen. */
const ScreenHeader: FC<ScreenHeaderProps> = ({ title }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 12,
    paddingLeft: 8,
    paddingRight: PAGE_MARGIN,
  },
  title: { flex: 1 },
});

export default ScreenHeader;
