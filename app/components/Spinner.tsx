import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../context/theme';

const Spinner: FC = () => {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={usePalette().accent}
      style={styles.spinner}
    />
  );
};

const styles = StyleSheet.create({
  spinner: { padding: 16 },
});

export default Spinner;
