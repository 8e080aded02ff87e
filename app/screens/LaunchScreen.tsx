import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Orb from '../components/Orb';
import { usePalette } from '../context/theme';

/** Continues the native launch screen while the caches are read. */
const LaunchScreen: FC = () => {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.page, { backgroundColor: usePalette().page }]}
    >
      <Orb size={200} />
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

export default LaunchScreen;
